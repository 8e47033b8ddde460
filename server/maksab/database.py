from datetime import datetime

from sqlalchemy import URL, DateTime, Engine, MetaData, Text, create_engine, make_url
from sqlalchemy.orm import DeclarativeBase, registry


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(
            naming_convention={
                "pk": "pk_%(table_name)s",
                "fk": "fk_%(table_name)s_%(column_0_N_name)s",
                "uq": "uq_%(table_name)s_%(column_0_N_name)s",
                "ix": "ix_%(table_name)s_%(column_0_N_name)s",
                "ck": "ck_%(table_name)s_%(constraint_name)s",
            }
        ),
        type_annotation_map={datetime: DateTime(timezone=True), str: Text},
    )


def parse_database_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(database_url: str, pool_size: int) -> Engine:
    return create_engine(
        parse_database_url(database_url),
        pool_size=pool_size,
        max_overflow=0,
        pool_timeout=10,
        pool_pre_ping=True,
        hide_parameters=True,
        # The idle timeout releases an account's row lock if its holder's host disappears mid-transaction.
        connect_args={"connect_timeout": 5, "options": "-c timezone=UTC -c idle_in_transaction_session_timeout=60s"},
    )
