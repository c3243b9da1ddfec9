"""Stores webhook deliveries and imports their orders.

Storing takes no business lock, so a delivery is kept even while that lock is contended.
"""

import logging
from dataclasses import replace
from uuid import UUID

from sqlalchemy import bindparam
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlmodel import Session, col, delete, select, update

from jualan.businesses.transaction import BusinessTransaction, begin_business_transaction
from jualan.database import begin_transaction
from jualan.errors import InvalidFieldError, NotFoundError, UnauthorizedError
from jualan.orders.channel_import import (
    CHANNEL_ACTOR,
    ChannelLine,
    find_channel_order_id,
    import_channel_order,
)
from jualan.orders.records import load_order
from jualan.products.sku_matching import match_skus
from jualan.website import custom, shopify, woocommerce
from jualan.website.models import WebsiteConnection, WebsiteDelivery
from jualan.website.payloads import ParsedOrder, PayloadError
from jualan.website.schemas import DeliveryFailure

logger = logging.getLogger(__name__)

MAX_FAILURE_COUNT = 100

UPDATE_DELIVERY_TIME = (
    update(WebsiteConnection)
    .filter_by(
        business_id=bindparam("delivery_business_id"), platform=bindparam("delivery_platform")
    )
    .values(last_delivery_at=bindparam("received_at"), signature_failed_at=None)
)
DELETE_EARLIER_FAILURES = delete(WebsiteDelivery).where(
    col(WebsiteDelivery.business_id) == bindparam("business_id"),
    col(WebsiteDelivery.external_ref) == bindparam("external_ref"),
    col(WebsiteDelivery.received_at) < bindparam("received_at"),
)


def record_delivery_time(session: Session, delivery: WebsiteDelivery) -> None:
    """Also locks the connection's row, so that it cannot be deleted before the commit."""
    result = session.connection().execute(
        UPDATE_DELIVERY_TIME,
        {
            "delivery_business_id": delivery.business_id,
            "delivery_platform": delivery.platform,
            "received_at": delivery.received_at,
        },
    )
    if result.rowcount == 0:
        raise UnauthorizedError("The website was disconnected during the request.")


def store_delivery(session: Session, delivery: WebsiteDelivery) -> None:
    record_delivery_time(session, delivery)
    session.add(delivery)


def parse_delivery(delivery: WebsiteDelivery) -> ParsedOrder | None:
    match delivery.platform:
        case "custom":
            return custom.parse_order(delivery.body, delivery.received_at)
        case "woocommerce":
            return woocommerce.parse_order(delivery.body, delivery.site_host)
        case "shopify":
            return shopify.parse_order(delivery.body)


def delete_earlier_failures(session: Session, delivery: WebsiteDelivery, external_ref: str) -> None:
    """Delete the failures of the same order, which `delivery` supersedes."""
    session.connection().execute(
        DELETE_EARLIER_FAILURES,
        {
            "business_id": delivery.business_id,
            "external_ref": external_ref,
            "received_at": delivery.received_at,
        },
    )


def link_products(
    transaction: BusinessTransaction, lines: list[ChannelLine], order_id: UUID | None
) -> None:
    """Match lines by SKU. Stored lines keep their link, so a changed catalogue moves no stock."""
    stored_items = load_order(transaction, order_id).items if order_id else []
    items_by_sku = {item.channel_item_ref: item for item in stored_items}
    new_skus = {line.channel_item_ref for line in lines} - items_by_sku.keys()
    matches = match_skus(transaction.session, transaction.business.id, new_skus)
    for line in lines:
        sku = line.channel_item_ref
        if sku and (link := items_by_sku.get(sku) or matches.get(sku)):
            line.product_id, line.variation_id = link.product_id, link.variation_id


def import_order(
    transaction: BusinessTransaction, delivery: WebsiteDelivery, parsed: ParsedOrder
) -> UUID | None:
    """Return the id of the order, or None if it neither exists nor was created."""
    session, order = transaction.session, parsed.order
    connection = session.get(WebsiteConnection, (delivery.business_id, delivery.platform))
    order_id = find_channel_order_id(transaction, order.source, order.external_ref)
    delete_earlier_failures(session, delivery, order.external_ref)
    if connection is None or not (parsed.can_update if order_id else parsed.can_create):
        return order_id

    link_products(transaction, order.lines, order_id)
    # Platforms report whole seconds.
    is_history_import = order.created_at < connection.connected_at.replace(microsecond=0)
    return import_channel_order(transaction, replace(order, is_history_import=is_history_import))


def record_failure(session: Session, delivery: WebsiteDelivery, error: PayloadError) -> None:
    session.exec(
        update(WebsiteDelivery)
        .filter_by(business_id=delivery.business_id, id=delivery.id)
        .values(
            failure_reason=error.reason,
            failure_detail=error.detail,
            external_ref=error.external_ref,
        )
    )
    if error.external_ref:
        delete_earlier_failures(session, delivery, error.external_ref)
    excess_ids = (
        select(WebsiteDelivery.id)
        .filter_by(business_id=delivery.business_id)
        .where(col(WebsiteDelivery.failure_reason).is_not(None))
        .order_by(col(WebsiteDelivery.received_at).desc())
        .offset(MAX_FAILURE_COUNT)
    )
    session.exec(
        delete(WebsiteDelivery)
        .filter_by(business_id=delivery.business_id)
        .where(col(WebsiteDelivery.id).in_(excess_ids))
    )


def delete_delivery(session: Session, business_id: UUID, delivery_id: UUID) -> bool:
    """Return False if the delivery does not exist."""
    result = session.exec(
        delete(WebsiteDelivery).filter_by(business_id=business_id, id=delivery_id)
    )
    return result.rowcount > 0


def process_delivery(delivery: WebsiteDelivery) -> None:
    """Import a stored delivery or record its failure. A database outage leaves it as it is."""
    try:
        parsed = parse_delivery(delivery)
        with begin_business_transaction(delivery.business_id, CHANNEL_ACTOR) as transaction:
            # The deletion commits with the import, so only one process imports a delivery.
            if delete_delivery(transaction.session, delivery.business_id, delivery.id) and parsed:
                import_order(transaction, delivery, parsed)
        return
    except (OperationalError, PoolTimeoutError):
        logger.warning("Database unavailable; delivery %s stays stored", delivery.id)
        return
    except PayloadError as error:
        failure = error
    except Exception as error:
        # An error response would make WooCommerce disable the webhook. The exception's message
        # can quote customer data, so only its type is recorded.
        failure = PayloadError("import_error", f"The import raised {type(error).__name__}.")
        logger.error("Delivery %s failed: %s", delivery.id, failure.detail)
    with begin_transaction() as session:
        record_failure(session, delivery, failure)


def receive_platform_delivery(delivery: WebsiteDelivery) -> None:
    with begin_transaction() as session:
        store_delivery(session, delivery)
    process_delivery(delivery)


def receive_custom_delivery(delivery: WebsiteDelivery) -> UUID:
    """Import the order; return its id. The sender sees the outcome, so only a failure is stored."""
    try:
        parsed = custom.parse_order(delivery.body, delivery.received_at)
    except PayloadError as error:
        with begin_transaction() as session:
            store_delivery(session, delivery)
            record_failure(session, delivery, error)
        response_error = InvalidFieldError(*next(iter(error.fields.items())))
        response_error.fields = error.fields
        raise response_error from error

    with begin_business_transaction(delivery.business_id, CHANNEL_ACTOR) as transaction:
        record_delivery_time(transaction.session, delivery)
        order_id = import_order(transaction, delivery, parsed)
        if order_id is None:
            raise NotFoundError(f"Order {parsed.order.external_ref} was not created.")
        return order_id


def get_delivery(session: Session, business_id: UUID, delivery_id: UUID) -> WebsiteDelivery:
    delivery = session.get(WebsiteDelivery, (business_id, delivery_id))
    if delivery is None:
        raise NotFoundError(f"Delivery {delivery_id} does not exist.")
    return delivery


def list_failures(session: Session, business_id: UUID) -> list[DeliveryFailure]:
    rows = session.connection().execute(
        select(WebsiteDelivery.id, col(WebsiteDelivery.platform))
        .add_columns(
            col(WebsiteDelivery.received_at),
            col(WebsiteDelivery.external_ref),
            col(WebsiteDelivery.failure_reason).label("reason"),
            col(WebsiteDelivery.failure_detail).label("detail"),
        )
        .where(
            col(WebsiteDelivery.business_id) == business_id,
            col(WebsiteDelivery.failure_reason).is_not(None),
        )
        .order_by(col(WebsiteDelivery.received_at).desc())
    )
    return [DeliveryFailure.model_validate(row) for row in rows]
