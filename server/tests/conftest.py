"""Shared fixtures. A run has its own database and Redis key prefix, and both are emptied before each test."""

from dataclasses import replace
from uuid import uuid4

import pytest
from hypothesis import settings
from redis import Redis

from dev.ai import AI_SETTINGS
from dev.billing import BILLING_SETTINGS
from dev.config import DEV_SECRET_KEY, get_database_url, get_redis_url
from dev.database import create_temporary_database, migrate_database
from dev.processes import launch_api, stop_processes, wait_until
from dev.services import create_dev_services
from maksab.app import create_app
from maksab.auth.codes import generate_random_code
from maksab.config import Config
from maksab.database import Base, create_database_engine
from tests.support import Mailbox, SocketListener, create_device

settings.register_profile("seeded", derandomize=True, database=None, deadline=None)
settings.load_profile("seeded")


def delete_redis_keys(redis, prefix):
    for key in redis.scan_iter(f"{prefix}*", count=1000):
        redis.delete(key)


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database(get_database_url()) as url:
        migrate_database(url)
        yield url


@pytest.fixture(scope="session")
def engine(database_url):
    """A connection pool for arranging and inspecting rows."""
    engine = create_database_engine(database_url, pool_size=3)
    yield engine
    engine.dispose()


@pytest.fixture(scope="session")
def redis():
    with Redis.from_url(get_redis_url()) as client:
        yield client


@pytest.fixture(scope="session")
def redis_key_prefix(redis):
    prefix = f"maksab_test_{uuid4().hex[:12]}"
    yield prefix
    delete_redis_keys(redis, prefix)


@pytest.fixture
def empty_stores(engine, redis, redis_key_prefix):
    with engine.begin() as connection:
        for table in reversed(Base.metadata.sorted_tables):
            if table.name != "sync_generation":
                connection.execute(table.delete())
    delete_redis_keys(redis, redis_key_prefix)


@pytest.fixture
def mailbox():
    return Mailbox()


@pytest.fixture
def config_overrides():
    """Config fields for `app`. Override this fixture, or parametrize it."""
    return {}


@pytest.fixture
def service_overrides():
    """Services fields for `app`. Override this fixture, or parametrize it."""
    return {}


@pytest.fixture
def build_app(database_url, redis_key_prefix, mailbox, empty_stores):
    """Builds an application with production's limits and the dev stand-ins. Tasks run inline unless told otherwise."""
    apps = []

    def build(config=None, services=None, run_tasks_inline=True):
        config_values = {
            "database_url": database_url,
            "database_pool_size": 5,
            "redis_url": get_redis_url(),
            "redis_key_prefix": redis_key_prefix,
            "secret_key": DEV_SECRET_KEY,
            **BILLING_SETTINGS,
            **AI_SETTINGS,
            **(config or {}),
        }
        service_values = {"mailer": mailbox, "generate_code": generate_random_code, **(services or {})}
        app = create_app(Config(**config_values), replace(create_dev_services(), **service_values))
        app.extensions["celery"].conf.task_always_eager = run_tasks_inline
        apps.append(app)
        return app

    yield build
    for app in apps:
        app.extensions["maksab"].engine.dispose()
        app.extensions["celery"].close()


@pytest.fixture
def app(build_app, config_overrides, service_overrides):
    return build_app(config_overrides, service_overrides)


@pytest.fixture
def client(app):
    return app.test_client()


@pytest.fixture
def sign_in(app):
    """`sign_in(email)` returns a Device with a new session, without going through a code."""
    return lambda email="owner@example.com": create_device(app, email)


@pytest.fixture
def device(sign_in):
    return sign_in()


@pytest.fixture
def auth_headers(device):
    return device.headers


@pytest.fixture(scope="session")
def server_environment(database_url, redis_key_prefix):
    """The environment that puts a child process on this run's database and Redis keys."""
    return {
        "DATABASE_URL": database_url,
        "REDIS_URL": get_redis_url(),
        "REDIS_KEY_PREFIX": redis_key_prefix,
        "SECRET_KEY": DEV_SECRET_KEY,
    }


@pytest.fixture(scope="session")
def live_api(server_environment):
    """The dev API on gunicorn. It accepts `app`'s tokens and receives its events through Redis."""
    api = launch_api(server_environment)
    yield api
    stop_processes(api.process)


@pytest.fixture
def connect_socket(live_api, redis, redis_key_prefix):
    """`connect_socket(token)` returns a SocketListener that is connected to `live_api`."""
    listeners = []

    def connect(token):
        listener = SocketListener()
        listeners.append(listener)
        listener.connect(live_api.url, token)
        wait_until(lambda: redis.pubsub_numsub(f"{redis_key_prefix}:sockets")[0][1], "the API's Redis subscription")
        return listener

    yield connect
    for listener in listeners:
        listener.close()
