from datetime import datetime
from typing import Any, Self
from uuid import UUID

from pydantic import Field, field_validator, model_validator

from jualan.schemas import Code, LongText, OptionalCode, Schema
from jualan.shipments.models import CourierErrorCode, CourierProvider, ShipmentStatus

SELF_DELIVERY_COURIERS = ("pickup", "own_delivery")
MAX_CREDENTIAL_COUNT = 20


class ShipmentWrite(Schema):
    courier: Code
    tracking_number: OptionalCode = Field(
        None, description="For `pickup` and `own_delivery`, defaults to the `shortReference`."
    )

    @model_validator(mode="after")
    def require_tracking_number(self) -> Self:
        if self.tracking_number is None and self.courier not in SELF_DELIVERY_COURIERS:
            raise ValueError("trackingNumber is required unless courier is pickup or own_delivery")
        return self


class TrackingEvent(Schema):
    at: datetime
    description: str
    location: str | None = None


class ShipmentPublic(Schema):
    id: UUID
    courier: str
    tracking_number: str
    status: ShipmentStatus
    last_checked_at: datetime | None
    events: list[TrackingEvent]


class CourierCredentialsWrite(Schema):
    credentials: dict[Code, LongText] = Field(description="A value for each name in `fields`.")

    # Pydantic checks a dict's `max_length` only after it has validated every entry.
    @field_validator("credentials", mode="before")
    @classmethod
    def limit_credential_count(cls, credentials: Any) -> Any:
        if isinstance(credentials, dict) and len(credentials) > MAX_CREDENTIAL_COUNT:
            raise ValueError(f"must have at most {MAX_CREDENTIAL_COUNT} entries")
        return credentials


class CredentialFieldPublic(Schema):
    name: str
    is_secret: bool
    is_numeric: bool


class CourierAccountPublic(Schema):
    provider: CourierProvider
    couriers: list[str] = Field(description="The courier codes that these credentials track.")
    fields: list[CredentialFieldPublic]
    saved_at: datetime | None = Field(description="Null while no credentials are saved.")
    error_code: CourierErrorCode | None = Field(description="Set if the last request failed.")
    error_at: datetime | None


class CourierAccountList(Schema):
    items: list[CourierAccountPublic]


class TrackedCouriers(Schema):
    couriers: list[str] = Field(
        description="Courier codes with a timeline. A Shopee order has one whatever its courier."
    )
