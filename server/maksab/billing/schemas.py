from typing import Literal

from maksab.schemas import ApiModel, Timestamp


class Entitlement(ApiModel):
    tier: Literal["free", "pro"]
    plan: Literal["monthly", "yearly"] | None
    trial_ends_at: Timestamp | None
    expires_at: Timestamp | None
