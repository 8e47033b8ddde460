"""The payload of each record type. A payload is validated alone, never against another record."""

from decimal import Decimal
from typing import Annotated, Literal, Self

from pydantic import Field, StringConstraints, model_validator

from maksab.records.fields import (
    Amount,
    BaseUnit,
    CommissionBase,
    CommissionPct,
    Country,
    Currency,
    EntityId,
    MonthId,
    Name,
    PositiveAmount,
    VatRate,
    require_at_least,
    require_at_most,
)
from maksab.records.month_snapshot import MonthSnapshot
from maksab.schemas import Language, StrictModel, Timestamp

BUSINESS_ID = "business"
AI_CONSENT_ID = "consent"
MAX_SAFE_INTEGER = 2**53 - 1


class Payload(StrictModel):
    def derive_id(self) -> str | None:
        """Return the id that a record with this payload must have, or None if the device chooses it."""
        return None


class Business(Payload):
    name: Name
    type: Literal["food", "home", "service"]
    country: Country
    currency: Currency
    vat_rate: VatRate
    vat_included_in_price: bool
    language: Language

    def derive_id(self) -> str:
        return BUSINESS_ID


class Material(Payload):
    name: Name
    pack_size: PositiveAmount
    pack_unit: Literal["g", "kg", "ml", "L", "piece"]
    pack_price: Amount | None
    grams_per_ml: PositiveAmount | None
    grams_per_piece: PositiveAmount | None


class PriceHistory(Payload):
    material_id: EntityId
    old_price: Amount
    new_price: Amount
    old_pack_quantity: PositiveAmount
    new_pack_quantity: PositiveAmount
    base_unit: BaseUnit
    changed_at: Timestamp


class Item(Payload):
    name: Name
    kind: Literal["product", "recipe", "service"]
    batch_yield: Annotated[Amount, require_at_least(1)]
    yield_unit: BaseUnit
    waste_pct: Annotated[Amount, require_at_most(90)]
    commission_per_job: Amount
    job_commission_pct: CommissionPct
    base_price: Amount | None
    archived: bool
    icon_name: Annotated[str, StringConstraints(min_length=1, max_length=64)] | None

    @model_validator(mode="after")
    def validate_job_commission(self) -> Self:
        if self.kind != "service" and (Decimal(self.commission_per_job) or Decimal(self.job_commission_pct)):
            raise ValueError("commissionPerJob and jobCommissionPct must be 0 unless kind is service")
        return self


class Component(Payload):
    item_id: EntityId
    ref_type: Literal["material", "item"]
    ref_id: EntityId
    quantity: PositiveAmount
    unit: BaseUnit
    sort_index: int = Field(ge=-MAX_SAFE_INTEGER, le=MAX_SAFE_INTEGER)


class Channel(Payload):
    name: Name
    kind: Literal["inStore", "takeaway", "ownDelivery", "directOrder", "socialMedia", "deliveryApp", "category"]
    commission_pct: CommissionPct
    commission_base: CommissionBase
    fixed_fee: Amount
    packaging_cost: Amount
    usage_factor: PositiveAmount


class ChannelPrice(Payload):
    item_id: EntityId
    channel_id: EntityId
    price: Amount | None
    is_offered: bool

    def derive_id(self) -> str:
        return f"{self.item_id}:{self.channel_id}"


class SalesEstimate(Payload):
    item_id: EntityId
    channel_id: EntityId
    unit_count: Amount

    def derive_id(self) -> str:
        return f"{self.item_id}:{self.channel_id}"


class FixedCost(Payload):
    name: Name
    amount: Amount
    period: Literal["monthly", "semiannual", "yearly", "biennial"]


class MonthRecord(Payload):
    month: MonthId
    status: Literal["open", "closed"]
    income_total: Amount
    purchases_total: Amount
    closed_at: Timestamp | None
    snapshot: MonthSnapshot | None
    is_excluded_from_basis: bool

    def derive_id(self) -> str:
        return self.month


class ChannelIncome(Payload):
    month_id: MonthId
    channel_id: EntityId
    amount: Amount

    def derive_id(self) -> str:
        return f"{self.month_id}:{self.channel_id}"


class SaleLine(Payload):
    month_id: MonthId
    item_id: EntityId
    channel_id: EntityId
    units: Amount

    def derive_id(self) -> str:
        return f"{self.month_id}:{self.item_id}:{self.channel_id}"


class PurchaseLine(Payload):
    month_id: MonthId
    material_id: EntityId | None
    packs: Amount | None
    pack_quantity: PositiveAmount | None
    base_unit: BaseUnit | None
    amount: Amount

    @model_validator(mode="after")
    def validate_amount_only_line(self) -> Self:
        if self.material_id is None and (self.packs or self.pack_quantity or self.base_unit):
            raise ValueError("packs, packQuantity and baseUnit must be null when materialId is null")
        return self


class AiConsent(Payload):
    granted: bool
    granted_at: Timestamp | None
    # The provider that the consent sheet named. The consent covers no other.
    provider_name: Name | None

    def derive_id(self) -> str:
        return AI_CONSENT_ID


class SuggestionDismissal(Payload):
    kind: Literal["price", "deliveryPrice", "supplierRise", "slowStock", "bundle"]
    target_ids: list[EntityId] = Field(min_length=1, max_length=3)
    suggested_price: Amount | None

    def derive_id(self) -> str:
        return ":".join([self.kind, *self.target_ids])
