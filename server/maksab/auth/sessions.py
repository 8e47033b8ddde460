"""Session tokens. A token has no expiry of its own: it works until its session row is deleted or goes idle."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

from flask import Flask, request
from flask_jwt_extended import JWTManager, create_access_token, decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError
from sqlalchemy import bindparam, delete, select, update
from sqlalchemy.orm import Session

from maksab.account.models import Account
from maksab.auth.models import DeviceSession
from maksab.config import Config
from maksab.context import begin_transaction, get_config
from maksab.errors import ApiError

# last_used_at is written at most this often, so that most requests only read.
LAST_USED_RESOLUTION = timedelta(days=1)

SELECT_LAST_USED_AT = (
    select(DeviceSession.last_used_at)
    .select_from(Account)
    .outerjoin(DeviceSession, (DeviceSession.account_id == Account.id) & (DeviceSession.id == bindparam("session_id")))
    .where(Account.id == bindparam("account_id"))
)


@dataclass(frozen=True)
class Identity:
    account_id: UUID
    session_id: UUID


class UnauthorizedError(ApiError):
    def __init__(self) -> None:
        super().__init__(401, "unauthorized", "The bearer token is missing, invalid or revoked.")


class AccountDeletedError(ApiError):
    def __init__(self) -> None:
        super().__init__(401, "account_deleted", "The token's account has been deleted.")


def register_tokens(app: Flask, config: Config) -> None:
    app.config.update(
        JWT_SECRET_KEY=config.secret_key.get_secret_value(),
        JWT_ACCESS_TOKEN_EXPIRES=False,
        JWT_COOKIE_CSRF_PROTECT=False,
        # Allows for clock differences between the host that issued a token and the host that checks it.
        JWT_DECODE_LEEWAY=300,
    )
    JWTManager(app)


def get_idle_cutoff(now: datetime) -> datetime:
    return now - timedelta(days=get_config().session_idle_days)


def create_session_token(session: Session, account_id: UUID, now: datetime) -> str:
    session.execute(
        delete(DeviceSession).where(
            DeviceSession.account_id == account_id, DeviceSession.last_used_at < get_idle_cutoff(now)
        )
    )
    session_id = uuid4()
    session.add(DeviceSession(account_id=account_id, id=session_id, created_at=now, last_used_at=now))
    token: str = create_access_token(str(account_id), additional_claims={"sid": str(session_id)})
    return token


def decode_identity(token: str | None) -> Identity:
    if not token or not token.isascii():
        raise UnauthorizedError
    try:
        claims = decode_token(token)
    except (PyJWTError, JWTExtendedException, RecursionError):
        raise UnauthorizedError from None
    if claims["type"] != "access" or "sid" not in claims:
        raise UnauthorizedError
    return Identity(account_id=UUID(claims["sub"]), session_id=UUID(claims["sid"]))


def check_session(session: Session, identity: Identity) -> None:
    """Raise a 401 unless the identity's session is still valid, and record its use."""
    now = datetime.now(UTC)
    row = session.execute(
        SELECT_LAST_USED_AT, {"account_id": identity.account_id, "session_id": identity.session_id}
    ).first()
    if row is None:
        raise AccountDeletedError
    if row.last_used_at is None or row.last_used_at < get_idle_cutoff(now):
        raise UnauthorizedError
    if row.last_used_at < now - LAST_USED_RESOLUTION:
        session.execute(
            update(DeviceSession)
            .filter_by(account_id=identity.account_id, id=identity.session_id)
            .values(last_used_at=now)
        )


def authenticate_token(token: str | None) -> Identity:
    identity = decode_identity(token)
    with begin_transaction() as session:
        check_session(session, identity)
    return identity


def get_bearer_token() -> str | None:
    authorization = request.authorization
    return authorization.token if authorization and authorization.type == "bearer" else None


def authenticate_request() -> Identity:
    """Return who sent the current request, or raise a 401. Call it before reading the body."""
    return authenticate_token(get_bearer_token())


def list_session_ids(session: Session, account_id: UUID) -> Sequence[UUID]:
    return session.scalars(select(DeviceSession.id).where(DeviceSession.account_id == account_id)).all()


def delete_session(session: Session, identity: Identity) -> None:
    session.execute(delete(DeviceSession).filter_by(account_id=identity.account_id, id=identity.session_id))
