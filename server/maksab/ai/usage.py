from datetime import datetime, timedelta, timezone
from uuid import UUID

from sqlalchemy.orm import Session

from maksab.ai.models import UsageRow
from maksab.ai.schemas import Usage
from maksab.records.payloads import BUSINESS_ID
from maksab.sync.repository import read_payload

UTC_OFFSET_HOURS = {"BH": 3, "SA": 3, "KW": 3, "QA": 3, "AE": 4, "OM": 4}
DEFAULT_COUNTRY = "SA"


def read_time_zone(session: Session, account_id: UUID) -> timezone:
    business = read_payload(session, account_id, "business", BUSINESS_ID)
    return timezone(timedelta(hours=UTC_OFFSET_HOURS[business["country"] if business else DEFAULT_COUNTRY]))


def read_usage(session: Session, account_id: UUID, now: datetime) -> Usage:
    local_date = now.astimezone(read_time_zone(session, account_id)).date()
    row = session.get(UsageRow, (account_id, local_date))
    return Usage(date=local_date, questions=row.question_count if row else 0, scans=row.scan_count if row else 0)
