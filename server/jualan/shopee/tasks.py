"""Shopee's background work. The API runs it after a response, and the worker runs what is left."""

import logging
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, or_, select

from jualan.database import open_read_session
from jualan.jobs import schedule_task
from jualan.periods import get_current_time
from jualan.shopee.client import ShopClient
from jualan.shopee.connections import record_error, record_success
from jualan.shopee.models import ShopeeConnection, ShopeeOrderSync, ShopeeProductImport
from jualan.shopee.order_import import import_batch
from jualan.shopee.order_queue import lease_due_orders
from jualan.shopee.polling import poll_shop
from jualan.shopee.product_import import run_due_product_import
from jualan.shopee.settings import find_partner
from jualan.shopee.transport import ShopeeError

logger = logging.getLogger(__name__)

# Bounds one run, so that a large shop's history does not delay the other shops.
MAX_BATCH_COUNT = 5


@contextmanager
def record_errors(business_id: UUID) -> Iterator[None]:
    """Record an error and continue. The failed work is still due in PostgreSQL."""
    try:
        yield
    except ShopeeError as error:
        record_error(business_id, error)
    except Exception:
        logger.exception("Shopee sync failed for business %s", business_id)


def import_due_orders(business_id: UUID, order_sn: str | None = None) -> None:
    with record_errors(business_id):
        for _ in range(MAX_BATCH_COUNT):
            leases = lease_due_orders(business_id, order_sn)
            if not leases:
                return
            import_batch(ShopClient(business_id), leases)
            record_success(business_id)


def import_due_products(business_id: UUID) -> None:
    with record_errors(business_id):
        run_due_product_import(ShopClient(business_id))


def sync_shop(business_id: UUID) -> None:
    with record_errors(business_id):
        poll_shop(ShopClient(business_id))
    import_due_orders(business_id)


def list_due_business_ids(*conditions: ColumnElement[bool]) -> Sequence[UUID]:
    if find_partner() is None:
        return []
    with open_read_session() as session:
        return session.exec(
            select(ShopeeConnection.business_id).where(
                ~col(ShopeeConnection.needs_reconnect), or_(*conditions)
            )
        ).all()


def has_due_row(model: type[ShopeeOrderSync | ShopeeProductImport]) -> ColumnElement[bool]:
    due_business_ids = select(model.business_id).where(col(model.due_at) <= get_current_time())
    return col(ShopeeConnection.business_id).in_(due_business_ids)


@schedule_task(timedelta(seconds=10))
def sync_due_shops() -> None:
    is_poll_due = col(ShopeeConnection.next_poll_at) <= get_current_time()
    for business_id in list_due_business_ids(is_poll_due, has_due_row(ShopeeOrderSync)):
        sync_shop(business_id)


@schedule_task(timedelta(seconds=30))
def resume_product_imports() -> None:
    for business_id in list_due_business_ids(has_due_row(ShopeeProductImport)):
        import_due_products(business_id)
