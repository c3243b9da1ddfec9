from datetime import datetime
from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import ForeignKeyConstraint, Index, Text, text
from sqlmodel import Field

from jualan.tables import BusinessRow

# `custom` is a website that posts Jualan's own JSON format with the business key.
WebsitePlatform = Literal["custom", "woocommerce", "shopify"]
DeliveryFailureReason = Literal[
    "invalid_json", "invalid_order", "no_items", "unsupported_currency", "import_error"
]


class WebsiteConnection(BusinessRow, table=True):
    __tablename__ = "website_connection"

    platform: WebsitePlatform = Field(sa_type=Text, primary_key=True)
    # The business key is only looked up; a signing secret has to be read back.
    key_hash: str | None = Field(default=None, unique=True)
    encrypted_secret: str | None = None
    connected_at: datetime
    last_delivery_at: datetime | None = None
    # The time of the last wrong signature, cleared by a correct one.
    signature_failed_at: datetime | None = None


class WebsiteDelivery(BusinessRow, table=True):
    """A webhook body that is waiting or has failed. It is deleted once imported or skipped."""

    __tablename__ = "website_delivery"
    __table_args__ = (
        ForeignKeyConstraint(
            ["business_id", "platform"],
            ["website_connection.business_id", "website_connection.platform"],
            ondelete="CASCADE",
        ),
        Index(
            "ix_website_delivery_unprocessed",
            "received_at",
            postgresql_where=text("failure_reason IS NULL"),
        ),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    platform: WebsitePlatform = Field(sa_type=Text)
    # Order ids are unique only within one WooCommerce site.
    site_host: str = ""
    body: bytes
    received_at: datetime
    external_ref: str | None = None
    failure_reason: DeliveryFailureReason | None = Field(default=None, sa_type=Text)
    failure_detail: str | None = None
