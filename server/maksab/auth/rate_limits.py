"""Limits per client address. While Redis is down each process counts by itself."""

import math
import time
from ipaddress import IPv6Address, ip_address, ip_network

from flask import Flask, Response, request
from flask_limiter import Limiter, RequestLimit

from maksab.config import Config
from maksab.context import get_config


def get_client_key() -> str:
    """Return the client's IPv4 address, or its IPv6 /64, which is what one subscriber is given."""
    try:
        address = ip_address(request.remote_addr or "")
    except ValueError:
        return "unknown"
    if isinstance(address, IPv6Address):
        return str(address.ipv4_mapped or ip_network((address.packed, 64), strict=False))
    return str(address)


def build_breach_response(limit: RequestLimit) -> Response:
    """Carry the remaining time to the error handler. Flask-Limiter takes an exception here for a storage failure."""
    return Response(status=429, headers={"Retry-After": str(max(1, math.ceil(limit.reset_at - time.time())))})


limiter = Limiter(get_client_key, on_breach=build_breach_response, in_memory_fallback_enabled=True)

limit_code_requests = limiter.shared_limit(
    lambda: f"{get_config().code_requests_per_ip_per_hour}/hour", scope="code_requests"
)
limit_code_checks = limiter.shared_limit(
    lambda: f"{get_config().code_checks_per_ip_per_hour}/hour", scope="code_checks"
)


def register_rate_limits(app: Flask, config: Config) -> None:
    app.config.update(
        RATELIMIT_STORAGE_URI=config.redis_url,
        RATELIMIT_STORAGE_OPTIONS={
            "key_prefix": f"{config.redis_key_prefix}:limits",
            "socket_connect_timeout": 1,
            "socket_timeout": 1,
        },
    )
    limiter.init_app(app)
