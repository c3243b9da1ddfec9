"""Finds the shops that have work due."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, or_, select

from jualan.database import open_read_session
from jualan.jobs import schedule_task
from jualan.periods import get_current_time
from jualan.shopee.models import ShopeeConnection, ShopeeOrderSync, ShopeeProductImport
from jualan.shopee.settings import find_partner
from jualan.shopee.sync import import_due_products, sync_shop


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
