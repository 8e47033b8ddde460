"""Reads the records that follow a cursor. A cursor is `GENERATION.REVISION`."""

import re
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from maksab.account.models import Account
from maksab.auth.sessions import AccountDeletedError
from maksab.sync import repository
from maksab.sync.models import SyncGeneration
from maksab.sync.schemas import MAX_PAGE_BYTES, PullQuery

CURSOR_PATTERN = re.compile(r"(?P<generation>[0-9a-f]{32})\.(?P<revision>[0-9]{1,18})")
# PostgreSQL prints JSONB with spaces, which can make a page larger than the sum of its compact sizes.
MAX_COMPACT_PAGE_BYTES = MAX_PAGE_BYTES // 2

SELECT_HEAD = select(select(SyncGeneration.id).scalar_subquery(), Account.revision).where(
    Account.id == bindparam("account_id")
)


class PullPage(NamedTuple):
    records_json: str
    cursor: str
    has_more: bool
    is_reset: bool


def parse_cursor(cursor: str, generation: UUID, head_revision: int) -> int | None:
    """Return the cursor's revision, or None if this database cannot have issued it."""
    match = CURSOR_PATTERN.fullmatch(cursor)
    if match is None or match["generation"] != generation.hex or int(match["revision"]) > head_revision:
        return None
    return int(match["revision"])


def read_changes(session: Session, account_id: UUID, query: PullQuery) -> PullPage:
    head = session.execute(SELECT_HEAD, {"account_id": account_id}).first()
    if head is None:
        raise AccountDeletedError
    generation, head_revision = head

    cursor_revision = parse_cursor(query.since, generation, head_revision) if query.since else 0
    since_revision = cursor_revision or 0
    if since_revision == head_revision:
        page = repository.RecordPage("[]", head_revision)
    else:
        page = repository.read_page(session, account_id, since_revision, query.limit, MAX_COMPACT_PAGE_BYTES)

    return PullPage(
        records_json=page.records_json,
        cursor=f"{generation.hex}.{page.last_revision}",
        has_more=page.last_revision < head_revision,
        is_reset=cursor_revision is None,
    )
