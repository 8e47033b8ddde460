"""Runs scans. The task carries only the job's key, and is safe to deliver any number of times."""

import logging
from datetime import UTC, datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from celery import shared_task

from maksab.ai.access import has_consent, require_provider
from maksab.ai.images import normalize_image
from maksab.ai.jobs import JobKey, complete_job, end_job, fail_job, find_pending_job
from maksab.ai.provider import ProviderError, TransientProviderError, UnreadableDocumentError
from maksab.ai.schemas import DocType
from maksab.context import begin_transaction, get_config
from maksab.errors import OUTAGE_ERRORS

logger = logging.getLogger(__name__)

MAX_RUN_COUNT = 3
STALL_MARGIN_SECONDS = 15


class ScanRun(NamedTuple):
    doc_type: DocType
    image: bytes
    is_last: bool


def begin_run(key: JobKey) -> ScanRun | None:
    """Count a run of the job. Returns None if the job has ended or must not reach the provider."""
    with begin_transaction() as session:
        job = find_pending_job(session, key)
        if job is None or job.doc_type is None or job.image is None:
            return None
        if not has_consent(session, key.account_id):
            end_job(job, None, "consent_required")
            return None
        if job.run_count >= MAX_RUN_COUNT:
            end_job(job, None, "provider_failed")
            return None
        job.run_count += 1
        job.last_activity_at = datetime.now(UTC)
        return ScanRun(job.doc_type, job.image, is_last=job.run_count == MAX_RUN_COUNT)


@shared_task(
    autoretry_for=(TransientProviderError, *OUTAGE_ERRORS), max_retries=8, retry_backoff=2, retry_backoff_max=60
)
def run_scan(account_id: str, job_id: str) -> None:
    key = JobKey(UUID(account_id), "scan", UUID(job_id))
    run = begin_run(key)
    if run is None:
        return
    try:
        jpeg = normalize_image(run.image)
        result = require_provider().read_document(run.doc_type, jpeg, get_config().ai_scan_timeout_seconds)
    except UnreadableDocumentError:
        fail_job(key, "unreadable_document")
    except ProviderError as error:
        logger.warning("ai_provider_failed", extra={"reason": str(error)})
        if isinstance(error, TransientProviderError) and not run.is_last:
            raise
        fail_job(key, "provider_failed")
    else:
        complete_job(key, result.model_dump(mode="json"))


def enqueue_scan(key: JobKey) -> None:
    run_scan.delay(str(key.account_id), str(key.id))


def requeue_stalled_scan(key: JobKey) -> None:
    """Enqueue a pending scan again if it has been idle for longer than a run can take.

    The broker redelivers a dead worker's task only after its visibility timeout, and never a task that it has lost.
    """
    now = datetime.now(UTC)
    max_idle_time = timedelta(seconds=get_config().ai_scan_timeout_seconds + STALL_MARGIN_SECONDS)
    with begin_transaction() as session:
        job = find_pending_job(session, key)
        if job is None or now - job.last_activity_at < max_idle_time:
            return
        job.last_activity_at = now
    enqueue_scan(key)
