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
