from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import BaseModel, Field

from jualan.money import Currency
from jualan.schemas import LongText, Schema
from jualan.shopee.models import FailureReason, ProductImportStatus, SyncErrorCode
from jualan.shopee.payloads import Id

ConnectionState = Literal["not_configured", "disconnected", "connected", "needs_reconnect"]


class ShopeeAuthorizationPublic(Schema):
    url: str = Field(description="Opened in the browser. It works once, for 30 minutes.")


class ShopeeCallback(BaseModel):
    """The query of Shopee's redirect, in Shopee's field names."""

    state: LongText = ""
    code: LongText = ""
    shop_id: Id | None = None
    main_account_id: Id | None = None


class ShopeeSyncError(Schema):
    code: SyncErrorCode
    detail: str | None = Field(description="Shopee's own error code, for support.")
    at: datetime | None


class ShopeeFailedOrder(Schema):
    external_ref: str
    reason: FailureReason
    detail: str | None = Field(description="The currency, or the field that is invalid.")
    at: datetime
    is_retrying: bool


class ShopeeSales(Schema):
    currency: Currency
    revenue: int
    order_count: int


class ShopeeProductImportPublic(Schema):
    """The counts are of Shopee items, each of which is one product."""

    status: ProductImportStatus
    created_count: int
    matched_count: int = Field(description="Already in the catalogue.")
    skipped_count: int = Field(description="Without a price in MYR, SGD or BND, or past a limit.")
    error_code: SyncErrorCode | None


class ShopeeStatus(Schema):
    state: ConnectionState
    shop_id: str | None = None
    shop_name: str | None = None
    connected_at: datetime | None = None
    last_synced_at: datetime | None = None
    last_order_at: datetime | None = None
    last_error: ShopeeSyncError | None = None
    sales_today: list[ShopeeSales] = []
    pending_order_count: int = Field(default=0, description="Orders that await their first import.")
    failed_orders: list[ShopeeFailedOrder] = Field(default=[], description="The latest 50.")
    unmatched_listing_count: int = 0
    product_import: ShopeeProductImportPublic | None = None


class ShopeeListingPublic(Schema):
    id: str = Field(description="Equal to `channelItemRef` of the listing's order lines.")
    name: str
    variation_label: str | None
    sku: str | None
    line_count: int = Field(description="Order lines that a link would be applied to.")


class ShopeeListingPage(Schema):
    items: list[ShopeeListingPublic]
    next_cursor: str | None


class ShopeeListingLink(Schema):
    product_id: UUID
    variation_id: UUID | None = Field(None, description="Required if the product has options.")
