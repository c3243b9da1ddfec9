"""Shopee's background work. The API runs it after a response, and the worker runs what is left."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from jualan.shopee.client import ShopClient
from jualan.shopee.connections import record_error, record_success
from jualan.shopee.order_import import import_batch
from jualan.shopee.order_queue import lease_due_orders
from jualan.shopee.polling import poll_shop
from jualan.shopee.product_import import run_due_product_import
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
