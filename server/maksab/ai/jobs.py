"""The life cycle of a question or scan, and the quota that it draws on.

A job is charged in the transaction that stores its result, so nothing ever needs a refund: a job that fails, or whose
process dies, merely stops reserving. Starting and finishing hold the account's row lock, which makes the count exact.
"""

import time
from datetime import UTC, datetime, timedelta
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import delete, func, select, tuple_
from sqlalchemy.orm import Session

from maksab.account.models import Account
from maksab.ai.models import AiJob, FailureCode, JobKind, UsageRow
from maksab.ai.schemas import DocType
from maksab.ai.usage import get_seconds_until_midnight, read_local_time
from maksab.auth.sessions import AccountDeletedError
from maksab.context import begin_transaction
from maksab.errors import ApiError
from maksab.sockets import notify_account

DAILY_QUOTA = 10
DAILY_ATTEMPT_LIMIT = 30
PENDING_LIFETIMES = {"question": timedelta(seconds=30), "scan": timedelta(minutes=15)}
OUTCOME_LIFETIME = timedelta(days=1)
POLL_INTERVAL_SECONDS = 0.2
CLEANUP_BATCH_SIZE = 100

# The provider's own status codes are never passed on: 401, 422 and 429 have other meanings in this API.
FAILURE_RESPONSES: dict[FailureCode, tuple[int, str]] = {
    "unreadable_document": (422, "No rows could be read from the image."),
    "provider_failed": (502, "The AI provider gave no usable response."),
    "provider_timeout": (504, "The AI provider did not respond in time."),
    "consent_required": (403, "The consent was withdrawn before the image was read."),
}


class JobKey(NamedTuple):
    account_id: UUID
    kind: JobKind
    id: UUID


def build_failure_error(code: FailureCode) -> ApiError:
    status, message = FAILURE_RESPONSES[code]
    return ApiError(status, code, message)


def lock_account(session: Session, account_id: UUID) -> bool:
    """Take the account's row lock. Returns False if the account no longer exists."""
    return session.get(Account, account_id, with_for_update={"key_share": True}) is not None


def find_job(session: Session, key: JobKey, *, for_update: bool = False) -> AiJob | None:
    job = session.get(AiJob, key, with_for_update=for_update)
    return job if job is not None and job.expires_at > datetime.now(UTC) else None


def find_pending_job(session: Session, key: JobKey) -> AiJob | None:
    """Return the job, locked, if it is still pending."""
    job = find_job(session, key, for_update=True)
    return job if job is not None and job.status == "pending" else None


def delete_job(session: Session, key: JobKey) -> None:
    session.execute(delete(AiJob).filter_by(**key._asdict()))


def delete_expired_jobs(now: datetime) -> int:
    """Delete one batch of any account's expired jobs, and return its row count."""
    key_columns = (AiJob.account_id, AiJob.kind, AiJob.id)
    expired_keys = (
        select(*key_columns).where(AiJob.expires_at <= now).limit(CLEANUP_BATCH_SIZE).with_for_update(skip_locked=True)
    )
    with begin_transaction() as session:
        statement = delete(AiJob).where(tuple_(*key_columns).in_(expired_keys)).returning(AiJob.id)
        return len(session.scalars(statement).all())


def count_attempt(session: Session, key: JobKey, local_time: datetime) -> None:
    """Count one attempt, or raise 429 if the day's quota or attempts are used up."""
    usage = session.get(UsageRow, (key.account_id, local_time.date()))
    if usage is None:
        usage = UsageRow(account_id=key.account_id, date=local_time.date())
        session.add(usage)
        session.flush()
    reserved_count = session.execute(
        select(func.count())
        .select_from(AiJob)
        .filter_by(account_id=key.account_id, kind=key.kind, status="pending", usage_date=usage.date)
        .where(AiJob.expires_at > local_time)
    ).scalar_one()

    if key.kind == "question":
        usage.question_attempt_count += 1
        charged_count, attempt_count = usage.question_count, usage.question_attempt_count
    else:
        usage.scan_attempt_count += 1
        charged_count, attempt_count = usage.scan_count, usage.scan_attempt_count

    reset_seconds = get_seconds_until_midnight(local_time)
    if charged_count + reserved_count >= DAILY_QUOTA:
        message = f"The daily quota of {DAILY_QUOTA} is used up for kind {key.kind}."
        raise ApiError(429, "quota_exceeded", message, retry_after_seconds=reset_seconds)
    if attempt_count > DAILY_ATTEMPT_LIMIT:
        message = f"The daily limit of {DAILY_ATTEMPT_LIMIT} attempts is reached for kind {key.kind}."
        raise ApiError(429, "attempt_limit_exceeded", message, retry_after_seconds=reset_seconds)


def start_job(key: JobKey, doc_type: DocType | None = None, image: bytes | None = None) -> bool:
    """Create a pending job. Returns False, and changes nothing, if `key` already names a job."""
    now = datetime.now(UTC)
    delete_expired_jobs(now)
    with begin_transaction() as session:
        if not lock_account(session, key.account_id):
            raise AccountDeletedError
        if find_job(session, key) is not None:
            return False
        # An expired row can outlast the cleanup batch.
        delete_job(session, key)
        local_time = read_local_time(session, key.account_id, now)
        count_attempt(session, key, local_time)
        session.add(
            AiJob(
                **key._asdict(),
                status="pending",
                usage_date=local_time.date(),
                expires_at=now + PENDING_LIFETIMES[key.kind],
                doc_type=doc_type,
                image=image,
                last_activity_at=now,
            )
        )
    return True


def end_job(job: AiJob, result: dict[str, Any] | None, failure_code: FailureCode | None) -> None:
    job.status = "failed" if failure_code else "succeeded"
    job.result = result
    job.failure_code = failure_code
    job.image = None
    job.expires_at = datetime.now(UTC) + OUTCOME_LIFETIME


def complete_job(key: JobKey, result: dict[str, Any]) -> None:
    """Store the result and charge the quota. Does nothing unless the job is pending."""
    with begin_transaction() as session:
        job = find_pending_job(session, key) if lock_account(session, key.account_id) else None
        if job is None:
            return
        end_job(job, result, None)
        usage = session.get_one(UsageRow, (key.account_id, job.usage_date))
        if key.kind == "question":
            usage.question_count += 1
        else:
            usage.scan_count += 1
    notify_account(key.account_id)


def fail_job(key: JobKey, failure_code: FailureCode) -> None:
    with begin_transaction() as session:
        if job := find_pending_job(session, key):
            end_job(job, None, failure_code)


def wait_for_result(key: JobKey, deadline: float) -> dict[str, Any] | None:
    """Return the job's result, raise its failure, or return None if it is pending at `deadline` (monotonic)."""
    while True:
        with begin_transaction() as session:
            job = find_job(session, key)
        if job is None:
            raise ApiError(404, "job_not_found", f"No {key.kind} has the id {key.id}, or it has expired.")
        if job.failure_code is not None:
            raise build_failure_error(job.failure_code)
        if job.result is not None:
            return job.result
        if time.monotonic() + POLL_INTERVAL_SECONDS >= deadline:
            return None
        time.sleep(POLL_INTERVAL_SECONDS)
