import logging
import time
from datetime import UTC, datetime
from uuid import UUID

import click
from flask import Blueprint
from kombu.exceptions import OperationalError as BrokerError

from maksab.ai.access import require_ai_access, require_provider
from maksab.ai.images import MAX_IMAGE_BYTES, decode_upload
from maksab.ai.jobs import (
    JobKey,
    build_failure_error,
    complete_job,
    delete_expired_jobs,
    delete_job,
    fail_job,
    start_job,
    wait_for_result,
)
from maksab.ai.provider import AiProvider, ProviderError, ProviderTimeoutError
from maksab.ai.schemas import (
    AiProviderResponse,
    AskRequest,
    AskResponse,
    ScanPendingResponse,
    ScanRequest,
    ScanResponse,
    Usage,
)
from maksab.ai.tasks import enqueue_scan, requeue_stalled_scan
from maksab.ai.usage import read_usage
from maksab.auth.sessions import authenticate_request
from maksab.context import begin_transaction, get_config, get_services
from maksab.openapi import document_operation
from maksab.parsing import DEFAULT_MAX_BODY_BYTES, parse_json_body

logger = logging.getLogger(__name__)

blueprint = Blueprint("ai", __name__, url_prefix="/ai", cli_group=None)

MAX_ASK_BODY_BYTES = 256 * 1024
# Base64 takes 4 characters for 3 bytes.
MAX_SCAN_BODY_BYTES = MAX_IMAGE_BYTES * 4 // 3 + DEFAULT_MAX_BODY_BYTES


def get_deadline() -> float:
    return time.monotonic() + get_config().ai_response_deadline_seconds


def read_current_usage(account_id: UUID) -> Usage:
    with begin_transaction() as session:
        return read_usage(session, account_id, datetime.now(UTC))


def run_question(provider: AiProvider, key: JobKey, body: AskRequest, deadline: float) -> None:
    try:
        answer = provider.answer_question(body, max(deadline - time.monotonic(), 0.001))
    except ProviderError as error:
        logger.warning("ai_provider_failed", extra={"reason": str(error)})
        fail_job(key, "provider_timeout" if isinstance(error, ProviderTimeoutError) else "provider_failed")
        return
    # The timeout limits each read, so a response that trickles in can still end after the app has stopped waiting.
    if time.monotonic() > deadline:
        fail_job(key, "provider_timeout")
    else:
        complete_job(key, {"answer": answer})


def enqueue_new_scan(key: JobKey) -> None:
    try:
        enqueue_scan(key)
    except BrokerError:
        with begin_transaction() as session:
            delete_job(session, key)
        raise


@blueprint.get("/provider")
@document_operation(responses={200: AiProviderResponse})
def get_ai_provider() -> AiProviderResponse:
    """Name the provider, for the consent sheet. Sends nothing to it."""
    authenticate_request()
    provider = get_services().ai_provider
    return AiProviderResponse(name=provider.name if provider else None)


@blueprint.post("/ask")
@document_operation(json=AskRequest, responses={200: AskResponse}, errors=(402, 403, 404, 429, 502, 504))
def ask_question() -> AskResponse:
    """Answer a question from a summary of the business's figures."""
    deadline = get_deadline()
    account_id = authenticate_request().account_id
    body = parse_json_body(AskRequest, MAX_ASK_BODY_BYTES)
    require_ai_access(account_id)
    provider = require_provider()

    key = JobKey(account_id, "question", body.id)
    if start_job(key):
        run_question(provider, key, body, deadline)
    result = wait_for_result(key, deadline)
    if result is None:
        raise build_failure_error("provider_timeout")
    return AskResponse(**result, usage=read_current_usage(account_id))


@blueprint.post("/scan")
@document_operation(
    json=ScanRequest, responses={200: ScanResponse, 202: ScanPendingResponse}, errors=(402, 403, 404, 422, 429, 502)
)
def scan_document() -> ScanResponse | tuple[ScanPendingResponse, int]:
    """Read a document's rows from a photo. After a 202, repeat the call with the same id."""
    deadline = get_deadline()
    account_id = authenticate_request().account_id
    body = parse_json_body(ScanRequest, MAX_SCAN_BODY_BYTES)
    require_ai_access(account_id)
    require_provider()

    key = JobKey(account_id, "scan", body.id)
    if body.image is not None and start_job(key, body.doc_type, decode_upload(body.image)):
        enqueue_new_scan(key)
    else:
        requeue_stalled_scan(key)
    result = wait_for_result(key, deadline)
    if result is None:
        return ScanPendingResponse(status="pending"), 202
    return ScanResponse(**result, usage=read_current_usage(account_id))


@blueprint.cli.command("delete-expired-ai-jobs")
def delete_all_expired_jobs() -> None:
    """Delete the photos, rows and answers of expired jobs. Run it every hour."""
    total_count = 0
    while batch_count := delete_expired_jobs(datetime.now(UTC)):
        total_count += batch_count
    click.echo(f"Deleted {total_count} expired jobs.")
