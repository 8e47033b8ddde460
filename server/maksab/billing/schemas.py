from typing import Literal

from pydantic import Field

from maksab.schemas import ApiModel, Timestamp

Plan = Literal["monthly", "yearly"]
Store = Literal["appStore", "googlePlay"]

MAX_TOKEN_LENGTH = 32_000


class Entitlement(ApiModel):
    tier: Literal["free", "pro"]
    plan: Plan | None = Field(description="Null on the free tier, and for access that the operator granted.")
    trial_ends_at: Timestamp | None = Field(description="In the past once the account's one trial is over.")
    expires_at: Timestamp | None = Field(description="On the free tier, when the paid tier ended, if it ever did.")


class PurchaseEvidence(ApiModel):
    store: Store
    token: str = Field(min_length=1, max_length=MAX_TOKEN_LENGTH, description="The store's proof of the purchase.")
