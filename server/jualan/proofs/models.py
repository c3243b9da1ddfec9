from datetime import datetime
from uuid import UUID

from sqlmodel import Field

from jualan.tables import BusinessRow, build_parent_constraint


class DeliveryProof(BusinessRow, table=True):
    __tablename__ = "delivery_proof"
    __table_args__ = (build_parent_constraint("order_id", "sales_order"),)

    order_id: UUID = Field(primary_key=True)
    id: UUID = Field(primary_key=True)
    photo_url: str
    thumbnail_url: str
    taken_at: datetime
    by_user_id: UUID | None
    by_name: str | None
    # The row outlives its files, so that a repeated upload cannot bring a deleted photo back.
    is_deleted: bool = False
