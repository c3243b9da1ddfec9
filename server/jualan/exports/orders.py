"""Orders as CSV, one row per line. An order's amounts are on its first row, so columns sum."""

from collections.abc import Iterator
from datetime import date, datetime, timedelta
from typing import get_args
from uuid import UUID

from sqlalchemy import tuple_
from sqlmodel import col

from jualan.database import open_read_session
from jualan.exports.spreadsheet import Cell, convert_to_major_units, encode_csv, escape_text
from jualan.money import Currency
from jualan.orders.models import Order
from jualan.orders.queries import SELECT_ORDERS
from jualan.orders.schemas import OrderPublic
from jualan.orders.transitions import VOID_STATUSES
from jualan.periods import LOCAL_TIME_ZONE, get_day_start_time
from jualan.statements import UNPREPARED

PAGE_SIZE = 500
CURRENCIES = get_args(Currency)
ORDER_HEADER = ("Order", "Date", "Status", "Source", "Customer", "Phone", "Currency")
ITEM_HEADER = ("Item", "Variation", "Quantity", "Unit price", "Line total")
SUMMARY_HEADER = (
    "Subtotal",
    "Discount",
    "Shipping fee",
    "Rounding",
    "Channel adjustment",
    *(f"Total {currency}" for currency in CURRENCIES),
    "Returned or cancelled total",
    "Payment method",
    "Paid at",
    "Reference",
    "Channel reference",
    "Country",
    "Address",
    "Courier",
    "Tracking number",
    "Notes",
)


def fetch_order_pages(
    business_id: UUID, start_date: date, end_date: date
) -> Iterator[list[OrderPublic]]:
    """Yield pages, oldest first. No connection is held while the client reads a page."""
    created_at, number = col(Order.created_at), col(Order.number)
    end_at = get_day_start_time(end_date + timedelta(days=1))
    last_key = (get_day_start_time(start_date), 0)
    while True:
        statement = (
            SELECT_ORDERS.where(tuple_(created_at, number) > last_key, created_at < end_at)
            .order_by(created_at, number)
            .limit(PAGE_SIZE)
        )
        with open_read_session() as session:
            documents = session.connection().scalars(
                statement, {"business_id": business_id}, execution_options=UNPREPARED
            )
            orders = [OrderPublic.model_validate_json(document) for document in documents]
        yield orders
        if len(orders) < PAGE_SIZE:
            return
        last_key = (orders[-1].created_at, int(orders[-1].number))


def format_local_time(moment: datetime | None) -> str | None:
    return f"{moment.astimezone(LOCAL_TIME_ZONE):%Y-%m-%d %H:%M:%S}" if moment else None


def build_summary_cells(order: OrderPublic) -> list[Cell]:
    is_void = order.status in VOID_STATUSES
    amounts = [
        order.subtotal,
        order.discount,
        order.shipping_fee,
        order.rounding_amount,
        order.channel_adjustment_amount,
        # One column per currency, without void orders: each sums to the Dashboard's revenue.
        *(order.total if order.currency == code and not is_void else None for code in CURRENCIES),
        order.total if is_void else None,
    ]
    texts = [
        order.short_reference,
        order.external_ref,
        order.country,
        order.address,
        order.shipment.courier if order.shipment else None,
        order.shipment.tracking_number if order.shipment else None,
        order.notes,
    ]
    return [
        *map(convert_to_major_units, amounts),
        order.payment_method,
        format_local_time(order.paid_at),
        *map(escape_text, texts),
    ]


def build_rows(order: OrderPublic) -> Iterator[list[Cell]]:
    order_cells: list[Cell] = [
        order.number,
        format_local_time(order.created_at),
        order.status,
        order.source,
        escape_text(order.customer_name),
        escape_text(order.customer_phone),
        order.currency,
    ]
    item_rows: list[list[Cell]] = [
        [
            escape_text(item.name_snapshot),
            escape_text(item.variation_label),
            item.qty,
            convert_to_major_units(item.unit_price),
            convert_to_major_units(item.unit_price * item.qty),
        ]
        for item in order.items
    ]
    first_item_cells, *other_item_rows = item_rows or [[None] * len(ITEM_HEADER)]
    yield [*order_cells, *first_item_cells, *build_summary_cells(order)]
    for item_cells in other_item_rows:
        yield [*order_cells, *item_cells, *[None] * len(SUMMARY_HEADER)]


def stream_orders(business_id: UUID, start_date: date, end_date: date) -> Iterator[bytes]:
    pages = (
        (row for order in orders for row in build_rows(order))
        for orders in fetch_order_pages(business_id, start_date, end_date)
    )
    return encode_csv((*ORDER_HEADER, *ITEM_HEADER, *SUMMARY_HEADER), pages)
