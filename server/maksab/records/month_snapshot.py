"""The results, names and terms that closing a month freezes. The app calculates them; the server stores them."""

from typing import Annotated

from pydantic import Field, StringConstraints

from maksab.records.fields import (
    MAX_NAME_LENGTH,
    Amount,
    BaseUnit,
    CommissionBase,
    CommissionPct,
    EntityId,
    PositiveAmount,
    VatRate,
)
from maksab.schemas import StrictModel

# Sums of products of amounts can exceed the 12 integer digits of an entered amount.
CalculatedAmount = Annotated[str, StringConstraints(pattern=r"^-?[0-9]{1,120}(\.[0-9]{1,6})?$")]
# Empty when a line refers to a record that had not reached the device.
SnapshotName = Annotated[str, StringConstraints(max_length=MAX_NAME_LENGTH)]


class SnapshotTerms(StrictModel):
    vat_rate: VatRate
    vat_included_in_price: bool
    monthly_fixed_cost: CalculatedAmount


class SnapshotTotals(StrictModel):
    income_total: CalculatedAmount
    vat: CalculatedAmount
    commission: CalculatedAmount
    fixed_fees: CalculatedAmount
    packaging_cost: CalculatedAmount
    job_commission: CalculatedAmount
    purchases_total: CalculatedAmount
    actual_net_profit: CalculatedAmount
    required_cost: CalculatedAmount
    material_variance: CalculatedAmount
    unitemized_purchases: CalculatedAmount
    incomplete_item_count: int = Field(ge=0, le=1_000_000)


class SnapshotChannel(StrictModel):
    id: EntityId
    name: SnapshotName
    commission_pct: CommissionPct
    commission_base: CommissionBase
    fixed_fee: Amount
    packaging_cost: Amount
    usage_factor: PositiveAmount
    income: Amount | None


class SnapshotJobTerms(StrictModel):
    commission_per_job: Amount
    job_commission_pct: CommissionPct


class SnapshotItem(StrictModel):
    """An item with a sale line. `units` and `prices` have one entry per channel, in the order of `channels`."""

    id: EntityId
    name: SnapshotName
    units: list[Amount | None]
    prices: list[Amount | None]
    job: SnapshotJobTerms | None


class SnapshotMaterial(StrictModel):
    """A material that was bought or required. The keys are short because they repeat for every material."""

    id: EntityId
    name: SnapshotName
    unit: BaseUnit
    bought: CalculatedAmount = Field(description="Quantity purchased, in `unit`.")
    paid: CalculatedAmount = Field(description="Amount of its purchase lines.")
    required: CalculatedAmount = Field(description="Quantity that the sale lines required, in `unit`.")
    cost: CalculatedAmount | None = Field(description="`required` at the month-end price; null without a price.")


class MonthSnapshot(StrictModel):
    terms: SnapshotTerms
    totals: SnapshotTotals
    channels: list[SnapshotChannel]
    items: list[SnapshotItem]
    materials: list[SnapshotMaterial]
