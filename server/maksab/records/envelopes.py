"""A record as it travels: its sync fields around a typed payload."""

from typing import Annotated, Literal, Self

from pydantic import Field, RootModel, StringConstraints, model_validator

from maksab.records import payloads
from maksab.records.fields import EntityId
from maksab.schemas import StrictModel, Timestamp


class RecordEnvelope(StrictModel):
    type: str
    id: Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9_.:-]{1,255}$")]
    updated_at: Timestamp
    device_id: EntityId
    is_deleted: bool
    payload: payloads.Payload

    @model_validator(mode="after")
    def validate_derived_id(self) -> Self:
        derived_id = self.payload.derive_id()
        if derived_id is not None and self.id != derived_id:
            raise ValueError(f"id must be {derived_id!r} for this payload")
        return self


class BusinessEnvelope(RecordEnvelope):
    type: Literal["business"]
    payload: payloads.Business


class MaterialEnvelope(RecordEnvelope):
    type: Literal["material"]
    payload: payloads.Material


class PriceHistoryEnvelope(RecordEnvelope):
    type: Literal["priceHistory"]
    payload: payloads.PriceHistory


class ItemEnvelope(RecordEnvelope):
    type: Literal["item"]
    payload: payloads.Item


class ComponentEnvelope(RecordEnvelope):
    type: Literal["component"]
    payload: payloads.Component


class ChannelEnvelope(RecordEnvelope):
    type: Literal["channel"]
    payload: payloads.Channel


class ChannelPriceEnvelope(RecordEnvelope):
    type: Literal["channelPrice"]
    payload: payloads.ChannelPrice


class SalesEstimateEnvelope(RecordEnvelope):
    type: Literal["salesEstimate"]
    payload: payloads.SalesEstimate


class FixedCostEnvelope(RecordEnvelope):
    type: Literal["fixedCost"]
    payload: payloads.FixedCost


class MonthRecordEnvelope(RecordEnvelope):
    type: Literal["monthRecord"]
    payload: payloads.MonthRecord


class ChannelIncomeEnvelope(RecordEnvelope):
    type: Literal["channelIncome"]
    payload: payloads.ChannelIncome


class SaleLineEnvelope(RecordEnvelope):
    type: Literal["saleLine"]
    payload: payloads.SaleLine


class PurchaseLineEnvelope(RecordEnvelope):
    type: Literal["purchaseLine"]
    payload: payloads.PurchaseLine


class AiConsentEnvelope(RecordEnvelope):
    type: Literal["aiConsent"]
    payload: payloads.AiConsent


class SuggestionDismissalEnvelope(RecordEnvelope):
    type: Literal["suggestionDismissal"]
    payload: payloads.SuggestionDismissal


AnyEnvelope = (
    BusinessEnvelope
    | MaterialEnvelope
    | PriceHistoryEnvelope
    | ItemEnvelope
    | ComponentEnvelope
    | ChannelEnvelope
    | ChannelPriceEnvelope
    | SalesEstimateEnvelope
    | FixedCostEnvelope
    | MonthRecordEnvelope
    | ChannelIncomeEnvelope
    | SaleLineEnvelope
    | PurchaseLineEnvelope
    | AiConsentEnvelope
    | SuggestionDismissalEnvelope
)


class SyncRecord(RootModel[AnyEnvelope]):
    root: AnyEnvelope = Field(discriminator="type")
