"""Access to the current application's settings, services and database, from requests, tasks and commands."""

from contextlib import AbstractContextManager
from dataclasses import dataclass

from flask import current_app
from redis import Redis
from sqlalchemy import Engine
from sqlalchemy.orm import Session, sessionmaker

from maksab.config import Config
from maksab.services import Services


@dataclass(frozen=True)
class Resources:
    config: Config
    services: Services
    engine: Engine
    session_factory: sessionmaker[Session]
    redis: Redis


def get_resources() -> Resources:
    resources: Resources = current_app.extensions["maksab"]
    return resources


def get_config() -> Config:
    return get_resources().config


def get_services() -> Services:
    return get_resources().services


def begin_transaction() -> AbstractContextManager[Session]:
    """Open a transaction that commits when the block ends and rolls back if it raises.

    The block holds a pooled connection: do not nest it, and wait for nothing slow inside it.
    """
    return get_resources().session_factory.begin()
