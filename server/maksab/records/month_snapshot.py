"""The results, names and terms that closing a month freezes."""

from maksab.records.fields import SignedAmount
from maksab.schemas import StrictModel


class MonthSnapshot(StrictModel):
    actual_net_profit: SignedAmount
