"""A list runs the same number of statements whatever its number of rows."""

from unittest.mock import patch

import pytest
from psycopg import Cursor

from jualan.periods import get_current_time, get_local_date
from jualan.reads import read_pool
from tests.support.accounts import create_staff
from tests.support.factories import (
    adjust_stock,
    build_item,
    create_order,
    create_product,
    generate_id,
    move_order,
    read_json,
)

pytestmark = pytest.mark.usefixtures("clock")

LIST_PATHS = [
    "/orders",
    "/orders?q=aisyah",
    "/orders/counts?withBreakdown=true",
    "/orders/counts?q=aisyah",
    "/changes?cursor={cursor}",
    "/analytics?period=day",
    "/analytics?period=year",
    "/daily-summary",
    "/products",
    "/products?q=tote",
    "/products/{product_id}/sales",
    "/products/{product_id}/variations/{product_id}/stock-movements",
    "/customers",
    "/customers?q=aisyah",
    "/customers/suggestions",
    "/exports/orders?from={today}&to={today}",
    "/exports/products",
    "/channels/website",
    "/members",
    "/invites",
]


def count_statements(owner, path):
    """Count the statements of both pools."""
    with (
        patch.object(Cursor, "execute", autospec=True, side_effect=Cursor.execute) as execute,
        patch.object(read_pool, "fetch_rows", wraps=read_pool.fetch_rows) as fetch_rows,
    ):
        owner.get(path).raise_for_status()
    return execute.call_count + fetch_rows.call_count


def add_row_to_each_list(owner, product, index):
    order = create_order(
        owner,
        customerName=f"Aisyah {index}",
        customerPhone=f"012-345 678{index}",
        paymentMethod="qr",
        items=[build_item(product), build_item(create_product(owner, stock=5))],
    )
    move_order(owner, order, "pending", "in_transit")
    adjust_stock(owner, product, "add", quantity=1)
    create_staff(owner.client, owner)
    read_json(owner.post("/invites", json={"id": generate_id()}))
    key = read_json(owner.post("/channels/website/key"))["key"]
    # An invalid delivery is stored as a failure.
    owner.client.post("/webhooks/website", json={}, headers={"X-Business-Key": key})


@pytest.mark.parametrize("path_template", LIST_PATHS)
def test_statement_count_does_not_grow_with_the_row_count(owner, path_template):
    cursor = read_json(owner.get("/changes"))["nextCursor"]
    product = create_product(owner, stock=5)
    today = get_local_date(get_current_time())
    path = path_template.format(cursor=cursor, product_id=product["id"], today=today)
    add_row_to_each_list(owner, product, 0)
    initial_statement_count = count_statements(owner, path)

    add_row_to_each_list(owner, product, 1)
    add_row_to_each_list(owner, product, 2)

    assert count_statements(owner, path) == initial_statement_count > 0
