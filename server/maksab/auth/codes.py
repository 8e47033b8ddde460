"""One-time codes. Nothing here reads the accounts table, so known and unknown addresses are treated alike."""

import hmac
import math
import secrets
from datetime import UTC, datetime, timedelta

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from maksab.auth.code_mail import CODE_LIFETIME, CodePurpose
from maksab.auth.models import CodeState
from maksab.auth.schemas import CODE_LENGTH
from maksab.auth.tasks import send_code_mail
from maksab.context import begin_transaction, get_config, get_services
from maksab.errors import ApiError
from maksab.schemas import Language

MAX_ATTEMPTS_PER_CODE = 5
SEND_WINDOW = timedelta(hours=1)
FIRST_DELAYED_FAILURE = 5
FIRST_FAILURE_DELAY = timedelta(seconds=30)
MAX_DELAY_DOUBLINGS = 7
STATE_RETENTION = timedelta(days=7)


def generate_random_code(_email: str) -> str:
    return f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}d}"


def compute_digest(*parts: str) -> bytes:
    return hmac.digest(get_config().secret_key.get_secret_value().encode(), "\n".join(parts).encode(), "sha256")


def build_throttle_error(code: str, message: str, remaining_time: timedelta) -> ApiError:
    return ApiError(429, code, message, retry_after_seconds=math.ceil(remaining_time.total_seconds()))


def send_code(email: str, purpose: CodePurpose, language: Language) -> None:
    """Replace the address's code and queue its email, or raise a 429."""
    with begin_transaction() as session:
        state = lock_or_create_state(session, email)
        now = datetime.now(UTC)
        recent_send_times = [send_time for send_time in state.send_times if send_time > now - SEND_WINDOW]
        check_send_limits(recent_send_times, now)

        code = get_services().generate_code(email)
        state.code_digest = compute_digest("code", purpose, email, code)
        state.expires_at = now + CODE_LIFETIME
        state.attempt_count = 0
        state.send_times = [*recent_send_times, now]
        delete_stale_states(session, now)

        # Queued before the commit: if the broker is down, the previous code stays valid and no send is counted.
        send_code_mail.apply_async((email, purpose, language, code), expires=CODE_LIFETIME.total_seconds())


def lock_or_create_state(session: Session, email: str) -> CodeState:
    email_digest = compute_digest("email", email)
    statement = (
        insert(CodeState)
        .values(email_digest=email_digest, expires_at=datetime.now(UTC))
        .on_conflict_do_update(index_elements=[CodeState.email_digest], set_={"email_digest": email_digest})
        .returning(CodeState)
    )
    return session.scalars(statement).one()


def check_send_limits(recent_send_times: list[datetime], now: datetime) -> None:
    config = get_config()
    if len(recent_send_times) >= config.codes_per_hour:
        message = f"An address can receive {config.codes_per_hour} codes an hour."
        raise build_throttle_error("too_many_codes", message, recent_send_times[0] + SEND_WINDOW - now)
    if recent_send_times:
        remaining_time = recent_send_times[-1] + timedelta(seconds=config.code_resend_seconds) - now
        if remaining_time > timedelta(0):
            message = f"An address can receive one code every {config.code_resend_seconds} s."
            raise build_throttle_error("resend_too_soon", message, remaining_time)


def consume_code(email: str, purpose: CodePurpose, code: str) -> None:
    """Use up the address's code, or raise a 400 or 429."""
    with begin_transaction() as session:
        state = session.get(CodeState, compute_digest("email", email), with_for_update=True)
        now = datetime.now(UTC)
        if state is not None and state.blocked_until is not None and state.blocked_until > now:
            message = "Too many incorrect codes were entered for this address."
            raise build_throttle_error("too_many_attempts", message, state.blocked_until - now)
        if state is None or state.code_digest is None or state.expires_at <= now:
            raise ApiError(400, "code_expired", "The address has no valid code. Request a new one.")
        if hmac.compare_digest(state.code_digest, compute_digest("code", purpose, email, code)):
            state.code_digest = None
            state.failure_count = 0
            return
        record_failure(state, now)
    # Raised after the commit, so that the failure is counted.
    raise ApiError(400, "code_incorrect", "The code is incorrect.")


def record_failure(state: CodeState, now: datetime) -> None:
    state.attempt_count += 1
    state.failure_count += 1
    if state.attempt_count >= MAX_ATTEMPTS_PER_CODE:
        state.code_digest = None
    if state.failure_count >= FIRST_DELAYED_FAILURE:
        doubling_count = min(state.failure_count - FIRST_DELAYED_FAILURE, MAX_DELAY_DOUBLINGS)
        state.blocked_until = now + FIRST_FAILURE_DELAY * 2**doubling_count


def delete_stale_states(session: Session, now: datetime) -> None:
    stale_digests = (
        select(CodeState.email_digest)
        .where(CodeState.expires_at < now - STATE_RETENTION)
        .limit(100)
        .with_for_update(skip_locked=True)
    )
    session.execute(delete(CodeState).where(CodeState.email_digest.in_(stale_digests)))


def delete_code_state(session: Session, email: str) -> None:
    session.execute(delete(CodeState).where(CodeState.email_digest == compute_digest("email", email)))
