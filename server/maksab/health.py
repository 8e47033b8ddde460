from typing import Literal

from flask import Blueprint
from redis import RedisError
from sqlalchemy import select

from maksab.context import begin_transaction, get_resources
from maksab.openapi import document_operation
from maksab.schemas import ApiModel
from maksab.sync.models import SyncGeneration

blueprint = Blueprint("health", __name__)


class HealthResponse(ApiModel):
    status: Literal["ok", "degraded"]


@blueprint.get("/health")
@document_operation(responses={200: HealthResponse}, is_public=True)
def get_health() -> HealthResponse:
    """Report that the process is running."""
    return HealthResponse(status="ok")


@blueprint.get("/ready")
@document_operation(responses={200: HealthResponse}, is_public=True)
def get_readiness() -> HealthResponse:
    """Report whether the process can serve sync: 503 without PostgreSQL, and `degraded` without Redis."""
    with begin_transaction() as session:
        session.execute(select(SyncGeneration.id))
    try:
        get_resources().redis.ping()
    except RedisError:
        return HealthResponse(status="degraded")
    return HealthResponse(status="ok")
