"""Finds changed orders and returns, so that a missed push loses nothing."""

from collections.abc import Iterator
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, update

from jualan.database import begin_transaction
from jualan.periods import get_current_time
from jualan.shopee.client import ShopClient
from jualan.shopee.connections import record_success, update_connection
from jualan.shopee.models import ShopeeConnection, ShopeeReturn
from jualan.shopee.order_queue import enqueue_orders
from jualan.shopee.payloads import ReturnRequest
from jualan.shopee.transport import ShopeeError

POLL_INTERVAL = timedelta(minutes=5)
POLL_RETRY_DELAY = timedelta(minutes=1)
OVERLAP = timedelta(minutes=15)
STALE_RESULT_OVERLAP = timedelta(hours=1)
# Shopee's limit is 15 days.
MAX_WINDOW = timedelta(days=14)
PERMISSION_ERRORS = {"error_permission", "error_api_permission"}


def split_period(start: datetime, end: datetime) -> Iterator[tuple[datetime, datetime]]:
    """Yield windows that share one second, because Shopee may exclude either boundary."""
    while start + MAX_WINDOW < end:
        yield start, start + MAX_WINDOW
        start += MAX_WINDOW - timedelta(seconds=1)
    yield start, end


def lease_due_poll(business_id: UUID) -> ShopeeConnection | None:
    now = get_current_time()
    with begin_transaction() as session:
        return session.scalar(
            update(ShopeeConnection)
            .where(
                col(ShopeeConnection.business_id) == business_id,
                col(ShopeeConnection.next_poll_at) <= now,
                ~col(ShopeeConnection.needs_reconnect),
            )
            .values(next_poll_at=now + POLL_RETRY_DELAY)
            .returning(ShopeeConnection)
        )


def save_return(session: Session, business_id: UUID, request: ReturnRequest) -> None:
    values = {
        "status": request.status,
        "is_refund_only": request.return_solution == 1,
        "unit_count": sum(line.amount for line in request.item),
        "refund_amount": request.refund_amount,
        "updated_at": request.update_time,
    }
    key = {"business_id": business_id, "order_sn": request.order_sn, "return_sn": request.return_sn}
    session.exec(
        insert(ShopeeReturn)
        .values(key | values)
        .on_conflict_do_update(
            index_elements=list(key),
            set_=values,
            where=col(ShopeeReturn.updated_at) <= request.update_time,
        )
    )


def poll_returns(client: ShopClient, start: datetime, end: datetime) -> None:
    try:
        for page in client.fetch_return_pages(start, end):
            with begin_transaction() as session:
                for request in page.returns:
                    save_return(session, client.business_id, request)
                order_sns = (request.order_sn for request in page.returns)
                enqueue_orders(session, client.business_id, order_sns)
    except ShopeeError as error:
        # A partner app without access to returns must still advance its checkpoint.
        if error.detail not in PERMISSION_ERRORS:
            raise


def poll_orders(client: ShopClient, start: datetime, end: datetime) -> bool:
    """Queue the orders updated in the window; return True if Shopee warned of stale results."""
    is_stale = False
    for page in client.fetch_order_pages(start, end):
        is_stale = is_stale or bool(page.warning)
        with begin_transaction() as session:
            order_sns = (order.order_sn for order in page.order_list)
            enqueue_orders(session, client.business_id, order_sns)
    return is_stale


def poll_shop(client: ShopClient) -> None:
    """Poll if it is due. The checkpoint advances only after every page has been committed."""
    connection = lease_due_poll(client.business_id)
    if connection is None:
        return
    now = get_current_time()
    is_stale = False
    for start, end in split_period(connection.polled_until - OVERLAP, now):
        is_stale = poll_orders(client, start, end) or is_stale
        poll_returns(client, start, end)
    # The seller may have connected another shop during the poll.
    is_same_shop = col(ShopeeConnection.shop_id) == connection.shop_id
    update_connection(
        client.business_id,
        is_same_shop,
        polled_until=max(connection.polled_until, now - STALE_RESULT_OVERLAP) if is_stale else now,
        next_poll_at=now + POLL_INTERVAL,
    )
    record_success(client.business_id)
    if connection.shop_name is None:
        update_connection(client.business_id, is_same_shop, shop_name=client.fetch_shop_name())
