from decimal import Decimal

import pytest

from jualan.database import get_engine
from jualan.exports import orders
from jualan.periods import get_current_time, get_local_date
from tests.support.factories import build_item, create_order, get_analytics, move_order
from tests.support.spreadsheets import read_csv

pytestmark = pytest.mark.usefixtures("clock")


def export_orders(account, start_date=None, end_date=None):
    today = get_local_date(get_current_time())
    parameters = {"from": start_date or today, "to": end_date or today}
    return account.get("/exports/orders", params=parameters)


def test_total_columns_sum_to_the_dashboard_revenue(owner):
    create_order(owner, items=[build_item(qty=2), build_item()], discount=135, shippingFee=800)
    create_order(owner, country="SG")
    create_order(owner, country="BN", shippingFee=1)
    move_order(owner, create_order(owner), "cancelled")
    move_order(owner, create_order(owner), "pending", "in_transit", "returned")
    rows = read_csv(export_orders(owner))
    sums = {
        currency: sum(Decimal(row[f"Total {currency}"] or 0) for row in rows) * 100
        for currency in ("MYR", "SGD", "BND")
    }
    assert sums == {"MYR": 8165, "SGD": 2500, "BND": 2501}
    assert sums == {total["currency"]: total["revenue"] for total in get_analytics(owner)["totals"]}


def test_each_line_has_a_row(owner):
    create_order(owner, items=[build_item(qty=2), build_item(nameSnapshot="Teh", unitPrice=5)])
    rows = read_csv(export_orders(owner))
    assert [(row["Order"], row["Item"], row["Line total"], row["Subtotal"]) for row in rows] == [
        ("1", "Gift Wrap", "50.00", "50.05"),
        ("1", "Teh", "0.05", ""),
    ]


def test_range_includes_both_local_dates(owner):
    for time in ("01-31T15:59:59", "01-31T16:00:00", "02-28T15:59:59", "02-28T16:00:00"):
        create_order(owner, createdAt=f"2025-{time}Z")
    rows = read_csv(export_orders(owner, "2025-02-01", "2025-02-28"))
    assert [row["Date"] for row in rows] == ["2025-02-01 00:00:00", "2025-02-28 23:59:59"]


def test_formulas_and_phone_numbers_stay_text(owner):
    create_order(owner, customerName="=1+1", customerPhone="0123456789", notes="@home")
    [row] = read_csv(export_orders(owner))
    assert (row["Customer"], row["Phone"], row["Notes"]) == ("'=1+1", "'0123456789", "'@home")


def test_file_starts_with_a_byte_order_mark(owner):
    assert export_orders(owner).content.startswith(b"\xef\xbb\xbfOrder,")


def test_pages_cover_orders_with_the_same_time(owner, monkeypatch):
    monkeypatch.setattr(orders, "PAGE_SIZE", 2)
    for _ in range(5):
        create_order(owner, createdAt="2025-02-01T00:00:00+08:00")
    rows = read_csv(export_orders(owner, "2025-02-01"))
    assert [row["Order"] for row in rows] == ["1", "2", "3", "4", "5"]


def test_no_connection_is_held_between_chunks(owner):
    create_order(owner)
    today = get_local_date(get_current_time())
    chunks = orders.stream_orders(owner.business_id, today, today)
    assert {get_engine().pool.checkedout() for _ in chunks} == {0}


def test_orders_of_another_business_are_excluded(owner, other_owner):
    create_order(other_owner)
    assert read_csv(export_orders(owner)) == []


def test_reversed_range_is_refused(owner):
    assert export_orders(owner, "2025-02-02", "2025-02-01").status_code == 422


def test_staff_are_refused(staff):
    assert export_orders(staff).status_code == 403
