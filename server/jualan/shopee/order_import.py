"""Fetches queued orders and saves each one, with its queue entry, in one transaction."""

import logging
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from datetime import timedelta
from typing import Any

from pydantic import ValidationError
from sqlmodel import select

from jualan.businesses.transaction import BusinessTransaction, begin_business_transaction
from jualan.money import COUNTRY_BY_CURRENCY
from jualan.orders.channel_import import CHANNEL_ACTOR, import_channel_order
from jualan.orders.records import load_order
from jualan.orders.status import complete_delivered_order
from jualan.shipments.timeline import save_changed_timeline
from jualan.shopee import order_queue
from jualan.shopee.client import ShopClient
from jualan.shopee.listings import build_listing, match_listings
from jualan.shopee.models import ShopeeConnection, ShopeeOrderSync, ShopeeReturn
from jualan.shopee.order_mapping import (
    Checkout,
    OrderReport,
    build_channel_order,
    build_checkout,
    is_abandoned,
)
from jualan.shopee.payloads import OrderDetail
from jualan.shopee.tracking import build_timeline, has_parcel
from jualan.shopee.transport import ShopeeError

logger = logging.getLogger(__name__)

TRACKING_NUMBER_INTERVAL = timedelta(minutes=5)
TIMELINE_INTERVAL = timedelta(minutes=30)
RECHECKED_ORDER_STATUSES = {"PROCESSED", "RETRY_SHIP", "SHIPPED"}


@contextmanager
def ignore_refusal() -> Iterator[None]:
    """Shopee refuses escrow and tracking calls for orders in some statuses."""
    try:
        yield
    except ShopeeError as error:
        if error.code != "shopee_refused":
            raise


def fetch_supplements(client: ShopClient, report: OrderReport) -> None:
    """Add the checkout amounts and the tracking data to `report`."""
    detail = report.detail
    if report.checkout is None:
        with ignore_refusal():
            report.checkout = build_checkout(client.fetch_escrow(detail.order_sn))
    if has_parcel(detail):
        with ignore_refusal():
            report.tracking_number = client.fetch_tracking_number(detail)
            if report.tracking_number:
                report.timeline = build_timeline(client.fetch_tracking_info(detail))


def get_recheck_delay(report: OrderReport) -> timedelta | None:
    """A parcel's progress does not change its order's `update_time`, so no poll would find it."""
    if report.detail.order_status not in RECHECKED_ORDER_STATUSES:
        return None
    return TIMELINE_INTERVAL if report.tracking_number else TRACKING_NUMBER_INTERVAL


def save_order(transaction: BusinessTransaction, report: OrderReport) -> None:
    session, business_id, detail = transaction.session, transaction.business.id, report.detail
    returns = session.exec(
        select(ShopeeReturn).where(
            ShopeeReturn.business_id == business_id, ShopeeReturn.order_sn == detail.order_sn
        )
    ).all()
    connected_at = session.get_one(ShopeeConnection, business_id).connected_at
    channel_order = build_channel_order(report, returns, connected_at)

    listings = [
        build_listing(business_id, line, line.model_id, line.model_name, line.model_sku)
        for line in detail.item_list
    ]
    variations = match_listings(transaction, listings)
    for line in channel_order.lines:
        if variation := variations.get(line.channel_item_ref or ""):
            line.product_id, line.variation_id = variation.product_id, variation.id

    order_id = import_channel_order(transaction, channel_order)
    if report.timeline:
        record = load_order(transaction, order_id)
        save_changed_timeline(transaction, record, report.timeline)
        # The timeline of a split order describes only its first package.
        if len(detail.package_list) <= 1:
            complete_delivered_order(transaction, record)


def save_report(lease: ShopeeOrderSync, report: OrderReport, *, is_complete: bool) -> None:
    """Save the order. An incomplete report leaves the entry's retry scheduled."""
    with begin_business_transaction(lease.business_id, CHANNEL_ACTOR) as transaction:
        entry = order_queue.lock_leased_entry(transaction.session, lease)
        if entry is None:
            return
        if entry.ordered_at or not is_abandoned(report.detail):
            save_order(transaction, report)
            entry.ordered_at = report.detail.create_time
            entry.checkout = report.checkout.model_dump() if report.checkout else None
        order_queue.clear_failure(entry)
        if is_complete:
            order_queue.complete_entry(entry, get_recheck_delay(report))


def import_order(client: ShopClient, lease: ShopeeOrderSync, payload: dict[str, Any]) -> None:
    detail = OrderDetail.model_validate(payload)
    report = OrderReport(detail, Checkout(**lease.checkout) if lease.checkout else None)
    if not is_abandoned(detail):
        if detail.currency not in COUNTRY_BY_CURRENCY:
            order_queue.record_failure(lease, "unsupported_currency", detail.currency)
            return
        try:
            fetch_supplements(client, report)
        except ShopeeError:
            # The sale does not wait for its breakdown or its timeline.
            save_report(lease, report, is_complete=False)
            raise
    save_report(lease, report, is_complete=True)


def import_batch(client: ShopClient, leases: Sequence[ShopeeOrderSync]) -> None:
    """Import the leased orders. Only an error that concerns the whole shop ends the batch."""
    payloads = client.fetch_order_details([lease.order_sn for lease in leases])
    payloads_by_order_sn = {payload.get("order_sn"): payload for payload in payloads}
    outage_error = None
    for lease in leases:
        if lease.order_sn not in payloads_by_order_sn:
            order_queue.record_failure(lease, "not_returned")
            continue
        try:
            import_order(client, lease, payloads_by_order_sn[lease.order_sn])
        except ShopeeError as error:
            if error.code != "shopee_unavailable":
                raise
            outage_error = error
        except ValidationError as error:
            field_path = ".".join(map(str, error.errors()[0]["loc"]))
            order_queue.record_failure(lease, "invalid_order", field_path)
        except Exception:
            logger.exception("Failed to import Shopee order %s", lease.order_sn)
            order_queue.record_failure(lease, "import_failed")
    if outage_error:
        raise outage_error
