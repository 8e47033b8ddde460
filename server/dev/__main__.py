"""`python -m dev`: prepares the database, then runs the dev API and the worker until it is interrupted."""

import os
import signal
import sys
import threading

import psycopg
from redis import Redis, RedisError
from sqlalchemy import make_url

from dev.config import get_database_url, get_redis_url
from dev.database import create_database_if_missing, migrate_database
from dev.processes import start_api, start_worker, stop_processes
from dev.services import TEST_CODE, TEST_DOMAIN


def describe_failure(service_name: str, setting_name: str, url: str, error: Exception) -> str:
    address = make_url(url).render_as_string(hide_password=True)
    return f"Cannot use {service_name} at {address}. Start it, or set {setting_name}.\n  {str(error).splitlines()[0]}"


def prepare_dependencies() -> list[str]:
    """Create the database if it is missing, and return a message for each service that cannot be used."""
    failures = []
    try:
        create_database_if_missing(get_database_url())
    except psycopg.Error as error:
        failures.append(describe_failure("PostgreSQL", "DATABASE_URL", get_database_url(), error))
    try:
        Redis.from_url(get_redis_url(), socket_connect_timeout=5).ping()
    except RedisError as error:
        failures.append(describe_failure("Redis", "REDIS_URL", get_redis_url(), error))
    return failures


def run_dev_server() -> None:
    if failures := prepare_dependencies():
        sys.exit("\n".join(failures))
    migrate_database(get_database_url())

    stop_requested = threading.Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM, signal.SIGHUP):
        signal.signal(signal_number, lambda *_: stop_requested.set())

    host, port = os.environ.get("HOST", "127.0.0.1"), os.environ.get("PORT", "8000")
    processes = {"API": start_api({"HOST": host, "PORT": port}), "worker": start_worker({})}
    print(f"API: http://{host}:{port}. Any address at {TEST_DOMAIN} signs in with {TEST_CODE}.", flush=True)
    try:
        while not stop_requested.wait(0.2):
            for name, process in processes.items():
                if process.poll() is not None:
                    sys.exit(f"The {name} exited with status {process.returncode}.")
    finally:
        stop_processes(*processes.values())


if __name__ == "__main__":
    run_dev_server()
