from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from maksab.account.models import Account
from maksab.auth.codes import delete_code_state
from maksab.auth.sessions import list_session_ids
from maksab.context import begin_transaction
from maksab.sockets import disconnect_sessions


def find_account_id(session: Session, email: str) -> UUID | None:
    return session.scalar(select(Account.id).where(Account.email == email))


def get_or_create_account_id(session: Session, email: str, now: datetime) -> UUID:
    # DO UPDATE, unlike DO NOTHING, returns the existing row.
    statement = (
        insert(Account)
        .values(id=uuid4(), email=email, created_at=now)
        .on_conflict_do_update(index_elements=[Account.email], set_={"email": email})
        .returning(Account.id)
    )
    return session.execute(statement).scalar_one()


def erase_account(account_id: UUID) -> None:
    """Delete every row of the account and disconnect its devices."""
    with begin_transaction() as session:
        session_ids = list_session_ids(session, account_id)
        email = session.scalar(delete(Account).where(Account.id == account_id).returning(Account.email))
        if email is not None:
            delete_code_state(session, email)
    disconnect_sessions(session_ids)
