from datetime import datetime
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from jualan.schemas import Code, OptionalCode, Schema
from jualan.shipments.models import ShipmentStatus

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
