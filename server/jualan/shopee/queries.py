"""What the Channels screen shows about Shopee."""

from uuid import UUID

from sqlalchemy import ColumnElement, exists
from sqlmodel import Session, and_, col, func, select

from jualan.analytics.models import DailySales
from jualan.orders.models import OrderItem
from jualan.periods import get_current_time, get_local_date
from jualan.products.models import Product, Variation
from jualan.shopee.listings import build_active_variation_condition
from jualan.shopee.models import (
    ShopeeConnection,
    ShopeeListing,
    ShopeeOrderSync,
    ShopeeProductImport,
)
from jualan.shopee.schemas import (
    ShopeeFailedOrder,
    ShopeeListingPage,
    ShopeeListingPublic,
    ShopeeProductImportPublic,
    ShopeeSales,
    ShopeeStatus,
    ShopeeSyncError,
)
from jualan.shopee.settings import find_partner

MAX_FAILED_ORDER_COUNT = 50
LISTING_PAGE_SIZE = 100


def build_unmatched_condition(business_id: UUID) -> ColumnElement[bool]:
    is_linked = (
        exists()
        .select_from(Variation, Product)
        .where(
            build_active_variation_condition(business_id),
            col(Variation.id) == ShopeeListing.variation_id,
        )
    )
    return and_(ShopeeListing.business_id == business_id, ~is_linked)


def list_unmatched_listings(
    session: Session, business_id: UUID, cursor: str | None
) -> ShopeeListingPage:
    line_count = (
        select(func.count())
        .where(
            OrderItem.business_id == business_id,
            OrderItem.channel_item_ref == ShopeeListing.id,
            col(OrderItem.product_id).is_(None),
        )
        .correlate(ShopeeListing)
        .scalar_subquery()
    )
    rows = session.exec(
        select(ShopeeListing, line_count)
        .where(build_unmatched_condition(business_id), ShopeeListing.id > (cursor or ""))
        .order_by(ShopeeListing.id)
        .limit(LISTING_PAGE_SIZE + 1)
    ).all()
    items = [
        ShopeeListingPublic(
            id=listing.id,
            name=listing.name,
            variation_label=listing.variation_label,
            sku=listing.model_sku or listing.item_sku,
            line_count=count,
        )
        for listing, count in rows[:LISTING_PAGE_SIZE]
    ]
    next_cursor = items[-1].id if len(rows) > LISTING_PAGE_SIZE else None
    return ShopeeListingPage(items=items, next_cursor=next_cursor)


def list_failed_orders(session: Session, business_id: UUID) -> list[ShopeeFailedOrder]:
    entries = session.exec(
        select(ShopeeOrderSync)
        .where(
            ShopeeOrderSync.business_id == business_id, col(ShopeeOrderSync.failed_at).is_not(None)
        )
        .order_by(col(ShopeeOrderSync.failed_at).desc())
        .limit(MAX_FAILED_ORDER_COUNT)
    )
    return [
        ShopeeFailedOrder(
            external_ref=entry.order_sn,
            reason=entry.failure_reason,
            detail=entry.failure_detail,
            at=entry.failed_at,
            is_retrying=entry.due_at is not None,
        )
        for entry in entries
        if entry.failure_reason and entry.failed_at
    ]


def list_sales_today(session: Session, business_id: UUID) -> list[ShopeeSales]:
    rows = session.exec(
        select(DailySales).where(
            DailySales.business_id == business_id,
            DailySales.day == get_local_date(get_current_time()),
            DailySales.source == "shopee",
            DailySales.order_count > 0,
        )
    )
    return [ShopeeSales.model_validate(row) for row in rows]


def get_last_error(connection: ShopeeConnection) -> ShopeeSyncError | None:
    if connection.last_error_code is None:
        return None
    return ShopeeSyncError(
        code=connection.last_error_code,
        detail=connection.last_error_detail,
        at=connection.last_error_at,
    )


def get_status(session: Session, business_id: UUID) -> ShopeeStatus:
    if find_partner() is None:
        return ShopeeStatus(state="not_configured")
    unmatched_listing_count = session.exec(
        select(func.count())
        .select_from(ShopeeListing)
        .where(build_unmatched_condition(business_id))
    ).one()
    connection = session.get(ShopeeConnection, business_id)
    if connection is None:
        return ShopeeStatus(state="disconnected", unmatched_listing_count=unmatched_listing_count)

    is_own_entry = ShopeeOrderSync.business_id == business_id
    last_order_at = session.exec(select(func.max(ShopeeOrderSync.ordered_at)).where(is_own_entry))
    pending_order_count = session.exec(
        select(func.count()).where(
            is_own_entry,
            col(ShopeeOrderSync.due_at).is_not(None),
            col(ShopeeOrderSync.ordered_at).is_(None),
            col(ShopeeOrderSync.failed_at).is_(None),
        )
    )
    job = session.get(ShopeeProductImport, business_id)
    return ShopeeStatus(
        state="needs_reconnect" if connection.needs_reconnect else "connected",
        shop_id=str(connection.shop_id),
        shop_name=connection.shop_name,
        connected_at=connection.connected_at,
        last_synced_at=connection.last_synced_at,
        last_order_at=last_order_at.one(),
        last_error=get_last_error(connection),
        sales_today=list_sales_today(session, business_id),
        pending_order_count=pending_order_count.one(),
        failed_orders=list_failed_orders(session, business_id),
        unmatched_listing_count=unmatched_listing_count,
        product_import=ShopeeProductImportPublic.model_validate(job) if job else None,
    )
