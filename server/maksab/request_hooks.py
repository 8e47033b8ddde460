"""Gives each request an id and a log line, and each response its standard headers."""

import logging
import re
import time
from uuid import uuid4

from flask import Flask, Response, g, request

from maksab.logs import request_id

logger = logging.getLogger(__name__)

REQUEST_ID_HEADER = "X-Request-Id"
REQUEST_ID_PATTERN = re.compile(r"[A-Za-z0-9_-]{1,64}")


def start_request() -> None:
    proxy_request_id = request.headers.get(REQUEST_ID_HEADER, "")
    request_id.set(proxy_request_id if REQUEST_ID_PATTERN.fullmatch(proxy_request_id) else uuid4().hex)
    g.start_time = time.perf_counter()


def finish_request(response: Response) -> Response:
    response.headers[REQUEST_ID_HEADER] = request_id.get() or ""
    response.headers["Cache-Control"] = "no-store"
    response.headers["X-Content-Type-Options"] = "nosniff"
    logger.info(
        "request",
        extra={
            "method": request.method,
            "route": request.url_rule.rule if request.url_rule else None,
            "status": response.status_code,
            "duration_ms": round((time.perf_counter() - g.start_time) * 1000, 1),
        },
    )
    return response


def register_request_hooks(app: Flask) -> None:
    app.before_request(start_request)
    app.after_request(finish_request)
