from datetime import datetime
from typing import Any, Literal
from uuid import UUID, uuid4

from sqlalchemy import Index, Text, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from jualan.tables import BusinessRow, build_parent_constraint

ShipmentStatus = Literal[
    "label_created", "picked_up", "in_transit", "out_for_delivery", "delivered", "failed"
]
# A provider is one API. It serves one or more courier codes.
CourierProvider = Literal["jnt", "ninja_van", "spx", "dhl"]
CourierErrorCode = Literal["credentials_rejected", "rate_limited", "unreachable"]


class Shipment(BusinessRow, table=True):
    __table_args__ = (
        build_parent_constraint("order_id", "sales_order"),
        Index(
            "ix_shipment_next_check_at",
            "next_check_at",
            postgresql_where=text("next_check_at IS NOT NULL"),
        ),
    )

    order_id: UUID = Field(primary_key=True)
    id: UUID = Field(default_factory=uuid4)
    courier: str
    tracking_number: str
    status: ShipmentStatus = Field(default="label_created", sa_type=Text)
    # `TrackingEvent` objects, newest first. The timeline is only ever read and written whole.
    events: list[dict[str, Any]] = Field(default_factory=list, sa_type=JSONB)
    # The time of the last successful fetch.
    last_checked_at: datetime | None = None
    # None when there is nothing to fetch.
    next_check_at: datetime | None = None


class CourierAccount(BusinessRow, table=True):
    __tablename__ = "courier_account"

    provider: CourierProvider = Field(sa_type=Text, primary_key=True)
    # A JSON object of the adapter's credential fields.
    encrypted_credentials: str
    encrypted_access_token: str | None = None
    saved_at: datetime
    # The outcome of the last request, if it failed.
    error_code: CourierErrorCode | None = Field(default=None, sa_type=Text)
    error_at: datetime | None = None
    # Spaces requests for the courier's rate limit, and after an error.
    next_request_at: datetime
    # Set while a worker uses the account, so that no shipment is fetched twice at once.
    lease_expires_at: datetime | None = None
