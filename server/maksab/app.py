"""The application factory."""

from flask import Flask
from redis import Redis
from sqlalchemy.orm import sessionmaker
from werkzeug.middleware.proxy_fix import ProxyFix

from maksab.auth.rate_limits import register_rate_limits
from maksab.auth.sessions import register_tokens
from maksab.blueprints import register_blueprints
from maksab.config import Config
from maksab.context import Resources
from maksab.database import create_database_engine
from maksab.errors import register_error_handler
from maksab.parsing import DEFAULT_MAX_BODY_BYTES
from maksab.request_hooks import register_request_hooks
from maksab.services import Services
from maksab.sockets import register_sockets
from maksab.task_queue import create_celery


def create_app(config: Config, services: Services) -> Flask:
    """Build the application. Connections are opened on first use, so it starts while PostgreSQL or Redis is down."""
    app = Flask("maksab", static_folder=None)
    app.config["MAX_CONTENT_LENGTH"] = DEFAULT_MAX_BODY_BYTES

    engine = create_database_engine(config.database_url, config.database_pool_size)
    app.extensions["maksab"] = Resources(
        config=config,
        services=services,
        engine=engine,
        session_factory=sessionmaker(engine, expire_on_commit=False),
        redis=Redis.from_url(config.redis_url, socket_connect_timeout=1, socket_timeout=1),
    )
    app.extensions["celery"] = create_celery(app, config)

    register_request_hooks(app)
    register_error_handler(app)
    register_tokens(app, config)
    register_rate_limits(app, config)
    register_blueprints(app)
    register_sockets(app, config)

    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=config.trusted_proxy_count, x_proto=0)  # type: ignore[method-assign]
    return app
