import asyncio
from uuid import uuid4

import pytest

from jualan.businesses.transaction import Actor, begin_business_transaction
from jualan.orders import creation
from jualan.orders.schemas import OrderCreate
from jualan.products import service as product_service
from jualan.products.schemas import ProductCreate
from jualan.sync import changes
from tests.support.factories import (
    build_item,
    build_order,
    build_product,
    create_order,
    create_product,
    create_sale,
    get_error,
    move_order,
    read_json,
)


def get_changes(account, cursor=None):
    return read_json(account.get("/changes", params={"cursor": cursor} if cursor else {}))


def list_changed_ids(account, cursor):
    page = get_changes(account, cursor)
    row_ids = [row["id"] for row in page["orders"] + page["products"]]
    return row_ids + (list_changed_ids(account, page["nextCursor"]) if page["hasMore"] else [])


@pytest.fixture
def cursor(owner):
    return get_changes(owner)["nextCursor"]


def test_request_without_cursor_returns_no_rows(owner):
    create_order(owner)

    page = get_changes(owner)

    assert (page["orders"], page["hasMore"]) == ([], False)
    assert list_changed_ids(owner, page["nextCursor"]) == []


def test_changed_order_is_delivered_once_in_its_latest_state(owner, staff, cursor):
    order = move_order(owner, create_order(owner), "pending")

    page = get_changes(staff, cursor)

    assert page["orders"] == [order]
    assert list_changed_ids(staff, page["nextCursor"]) == []


def test_sale_delivers_the_new_stock(owner):
    product = create_product(owner, stock=5)
    cursor = get_changes(owner)["nextCursor"]

    create_sale(owner, items=[build_item(product)])

    assert get_changes(owner, cursor)["products"][0]["variations"][0]["stock"] == 4


def test_deleted_product_is_delivered_as_tombstone(owner):
    product = create_product(owner)
    cursor = get_changes(owner)["nextCursor"]

    owner.delete(f"/products/{product['id']}")

    assert [row["isDeleted"] for row in get_changes(owner, cursor)["products"]] == [True]


@pytest.mark.parametrize("page_size", [1, 2, 3, 6])
def test_paging_inside_one_revision_delivers_each_row_once(owner, cursor, monkeypatch, page_size):
    monkeypatch.setattr(changes, "PAGE_SIZE", page_size)
    orders = [build_order() for _ in range(3)]
    products = [build_product() for _ in range(3)]
    with begin_business_transaction(owner.business_id, Actor("member")) as transaction:
        for order, product in zip(orders, products, strict=True):
            creation.create_order(transaction, OrderCreate.model_validate(order))
            product_service.create_product(transaction, ProductCreate.model_validate(product))
    orders.append(create_order(owner))

    assert sorted(list_changed_ids(owner, cursor)) == sorted(row["id"] for row in orders + products)


def test_commit_between_the_two_queries_is_not_skipped(owner, cursor, monkeypatch):
    fetch_changed_rows = changes.fetch_changed_rows
    # With no change at all, the two queries are skipped.
    create_order(owner)
    late_rows = []

    async def commit_then_fetch_products(business_id, kind, *arguments):
        if kind == "product":
            late_rows.append(await asyncio.to_thread(create_order, owner))
            late_rows.append(await asyncio.to_thread(create_product, owner))
        return await fetch_changed_rows(business_id, kind, *arguments)

    with monkeypatch.context() as patch:
        patch.setattr(changes, "fetch_changed_rows", commit_then_fetch_products)
        page = get_changes(owner, cursor)

    assert page["products"] == []
    assert list_changed_ids(owner, page["nextCursor"]) == [row["id"] for row in late_rows]


def test_write_in_progress_is_delivered_after_its_commit(owner, cursor):
    order = build_order()
    with begin_business_transaction(owner.business_id, Actor("member")) as transaction:
        creation.create_order(transaction, OrderCreate.model_validate(order))
        page = get_changes(owner, cursor)

    assert page["orders"] == []
    assert list_changed_ids(owner, page["nextCursor"]) == [order["id"]]


def test_new_epoch_expires_cursor(owner, cursor):
    with begin_business_transaction(owner.business_id, Actor("member")) as transaction:
        transaction.business.sync_epoch = uuid4()

    assert get_error(owner.get("/changes", params={"cursor": cursor})) == (410, "cursor_expired")


def test_cursor_ahead_of_the_database_is_expired(owner, cursor):
    later_cursor = changes.ChangeCursor.decode(cursor).model_copy(update={"revision": 2**70})

    response = owner.get("/changes", params={"cursor": later_cursor.encode()})

    assert get_error(response) == (410, "cursor_expired")


def test_malformed_cursor_is_refused(owner):
    assert get_error(owner.get("/changes?cursor=abc")) == (422, "invalid_request")


def test_rows_of_other_business_are_not_delivered(owner, other_owner, cursor):
    create_order(other_owner)
    create_product(other_owner)
    order = create_order(owner)

    assert list_changed_ids(owner, cursor) == [order["id"]]
