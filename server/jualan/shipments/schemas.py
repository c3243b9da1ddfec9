from datetime import datetime
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from jualan.schemas import Code, LongText, OptionalCode, Schema
from jualan.shipments.models import CourierErrorCode, CourierProvider, ShipmentStatus

SELF_DELIVERY_COURIERS = ("pickup", "own_delivery")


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
