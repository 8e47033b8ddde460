"""Creates, migrates and drops the databases of the dev server, the tests and the benchmarks."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

import psycopg
from alembic import command
from alembic.config import Config as AlembicConfig
from psycopg import sql
from sqlalchemy import make_url

SERVER_DIRECTORY = Path(__file__).parent.parent


def replace_database_name(database_url: str, database_name: str | None) -> str:
    """Return a libpq URL for another database of the same server."""
    url = make_url(database_url).set(drivername="postgresql", database=database_name)
    return url.render_as_string(hide_password=False)


def connect_to_server(database_url: str) -> psycopg.Connection:
    return psycopg.connect(replace_database_name(database_url, "postgres"), autocommit=True, connect_timeout=5)


def create_database_if_missing(database_url: str) -> None:
    database_name = make_url(database_url).database or ""
    with connect_to_server(database_url) as connection:
        if connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [database_name]).fetchone() is None:
            statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            connection.execute(statement.format(sql.Identifier(database_name)))


def build_alembic_config(database_url: str) -> AlembicConfig:
    return AlembicConfig(toml_file=SERVER_DIRECTORY / "pyproject.toml", attributes={"database_url": database_url})


def migrate_database(database_url: str) -> None:
    command.upgrade(build_alembic_config(database_url), "head")


@contextmanager
def create_temporary_database(server_url: str) -> Iterator[str]:
    """Yield the URL of a new, empty database on `server_url`'s server, and drop it afterwards."""
    database_name = f"maksab_test_{uuid4().hex[:12]}"
    database_url = replace_database_name(server_url, database_name)
    create_database_if_missing(database_url)
    try:
        yield database_url
    finally:
        with connect_to_server(server_url) as connection:
            connection.execute(sql.SQL("DROP DATABASE {} WITH (FORCE)").format(sql.Identifier(database_name)))
