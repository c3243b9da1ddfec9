"""Shopee's tables.

A token refresh holds the `ShopeeConnection` row lock during a network call, so no business
transaction writes that row: a sale would wait for Shopee.
"""

from datetime import datetime
from typing import Any, Literal
from uuid import UUID

from sqlalchemy import BigInteger, Index, Text, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel, col

from jualan.orders.models import OrderItem
from jualan.tables import BusinessRow

SyncErrorCode = Literal[
    "shopee_unavailable", "shopee_rate_limited", "shopee_refused", "shopee_authorization_ended"
]
FailureReason = Literal["unsupported_currency", "invalid_order", "not_returned", "import_failed"]
ProductImportStatus = Literal["running", "finished", "failed"]


class ShopeeAuthorization(BusinessRow, table=True):
    """An authorisation in progress. The callback deletes the row, so `state` works once."""

    __tablename__ = "shopee_authorization"

    state_hash: str = Field(primary_key=True, unique=True)
    expires_at: datetime


class ShopeeConnection(BusinessRow, table=True):
    __tablename__ = "shopee_connection"

    shop_id: int = Field(sa_type=BigInteger, unique=True)
    shop_name: str | None = None
    encrypted_access_token: str
    encrypted_refresh_token: str
    access_token_expires_at: datetime
    needs_reconnect: bool = False
    # Orders created before this time are history imports.
    connected_at: datetime
    # The checkpoint: every order updated before this time has been queued.
    polled_until: datetime
    next_poll_at: datetime = Field(index=True)
    last_synced_at: datetime | None = None
    last_error_code: SyncErrorCode | None = Field(default=None, sa_type=Text)
    last_error_detail: str | None = None
    last_error_at: datetime | None = None


class ConnectionRow(SQLModel):
    """Base of the tables whose rows are deleted with the connection, and so with the business."""

    business_id: UUID = Field(
        foreign_key="shopee_connection.business_id", ondelete="CASCADE", primary_key=True
    )


class ShopeeOrderSync(ConnectionRow, table=True):
    """The queue entry of one Shopee order, and the outcome of its last import."""

    __tablename__ = "shopee_order_sync"
    __table_args__ = (
        Index("ix_shopee_order_sync_due_at", "due_at", postgresql_where=text("due_at IS NOT NULL")),
        Index("ix_shopee_order_sync_ordered_at", "business_id", "ordered_at"),
        Index(
            "ix_shopee_order_sync_failed_at",
            "business_id",
            "failed_at",
            postgresql_where=text("failed_at IS NOT NULL"),
        ),
    )

    order_sn: str = Field(primary_key=True)
    # None when there is nothing to fetch.
    due_at: datetime | None = None
    # Identifies the one attempt that may save its result. Queueing the order again clears it.
    lease_id: UUID | None = None
    attempt_count: int = 0
    # A `Checkout`. Shopee never changes it, so it is fetched once.
    checkout: dict[str, Any] | None = Field(default=None, sa_type=JSONB)
    # The order's creation time, once it has been imported.
    ordered_at: datetime | None = None
    failure_reason: FailureReason | None = Field(default=None, sa_type=Text)
    failure_detail: str | None = None
    failed_at: datetime | None = None


class ShopeeReturn(ConnectionRow, table=True):
    __tablename__ = "shopee_return"

    order_sn: str = Field(primary_key=True)
    return_sn: str = Field(primary_key=True)
    status: str
    is_refund_only: bool
    unit_count: int
    refund_amount: int = Field(sa_type=BigInteger)
    updated_at: datetime


class ShopeeProductImport(ConnectionRow, table=True):
    """The latest product import."""

    __tablename__ = "shopee_product_import"

    status: ProductImportStatus = Field(sa_type=Text)
    due_at: datetime | None = None
    created_count: int = 0
    matched_count: int = 0
    skipped_count: int = 0
    error_code: SyncErrorCode | None = Field(default=None, sa_type=Text)


class ShopeeListing(BusinessRow, table=True):
    """One model of a Shopee item, and its link to a variation. It outlives the connection."""

    __tablename__ = "shopee_listing"

    # Equal to `channel_item_ref` of the listing's order lines.
    id: str = Field(primary_key=True)
    name: str
    variation_label: str | None = None
    model_sku: str | None = None
    item_sku: str | None = None
    variation_id: UUID | None = None


Index(
    "ix_order_item_unmatched",
    col(OrderItem.business_id),
    col(OrderItem.channel_item_ref),
    postgresql_where=text("product_id IS NULL AND channel_item_ref IS NOT NULL"),
)
