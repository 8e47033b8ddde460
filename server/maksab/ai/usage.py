"""The day's counters. A day starts at midnight in the business's country."""

from datetime import datetime, time, timedelta, timezone
from math import ceil
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from maksab.ai.models import UsageRow
from maksab.ai.schemas import Usage
from maksab.records.payloads import BUSINESS_ID
from maksab.sync.repository import read_payload

UTC_OFFSET_HOURS = {"BH": 3, "SA": 3, "KW": 3, "QA": 3, "AE": 4, "OM": 4}
DEFAULT_COUNTRY = "SA"

# Built once, since every pull runs it.
SELECT_COUNTS = select(UsageRow.question_count, UsageRow.scan_count).where(
    UsageRow.account_id == bindparam("account_id"), UsageRow.date == bindparam("date")
)


def read_local_time(session: Session, account_id: UUID, now: datetime) -> datetime:
    business = read_payload(session, account_id, "business", BUSINESS_ID)
    offset_hours = UTC_OFFSET_HOURS[business["country"] if business else DEFAULT_COUNTRY]
    return now.astimezone(timezone(timedelta(hours=offset_hours)))


def get_seconds_until_midnight(local_time: datetime) -> int:
    midnight = datetime.combine(local_time.date() + timedelta(days=1), time.min, local_time.tzinfo)
    return ceil((midnight - local_time).total_seconds())


def read_usage(session: Session, account_id: UUID, now: datetime) -> Usage:
    local_date = read_local_time(session, account_id, now).date()
    counts = session.execute(SELECT_COUNTS, {"account_id": account_id, "date": local_date}).first()
    question_count, scan_count = counts or (0, 0)
    return Usage(date=local_date, questions=question_count, scans=scan_count)
