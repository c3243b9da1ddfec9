import pytest
from sqlalchemy import text

from jualan import backfill_documents
from jualan.database import get_engine
from tests.support.documents import list_documents
from tests.support.factories import create_order, get_order, list_orders, move_order, read_json

UNUSABLE_DOCUMENT_STATEMENTS = {
    "missing": "DELETE FROM order_document",
    "other_revision": "UPDATE order_document SET content = '{}', revision = revision - 1",
    "other_format": "UPDATE order_document SET content = '{}', format_checksum = 0",
}


def execute_sql(sql):
    with get_engine().begin() as connection:
        connection.execute(text(sql))


@pytest.fixture(params=UNUSABLE_DOCUMENT_STATEMENTS)
def invalidate_documents(request):
    return lambda: execute_sql(UNUSABLE_DOCUMENT_STATEMENTS[request.param])


def test_new_order_has_a_stored_document(owner):
    create_order(owner)

    [(stored, encoded)] = list_documents()

    assert stored == encoded


def test_change_replaces_the_stored_document(owner):
    move_order(owner, create_order(owner), "pending")

    [(stored, encoded)] = list_documents()

    assert stored == encoded


def test_list_encodes_orders_without_a_usable_document(owner, invalidate_documents):
    older_orders = [create_order(owner) for _ in range(2)]
    invalidate_documents()
    newest_order = create_order(owner)

    assert list_orders(owner) == [newest_order, *reversed(older_orders)]


def test_order_without_a_usable_document_is_encoded(owner, invalidate_documents):
    order = create_order(owner)
    invalidate_documents()

    assert get_order(owner, order) == order


def test_change_feed_encodes_an_order_without_a_usable_document(owner, invalidate_documents):
    cursor = read_json(owner.get("/changes"))["nextCursor"]
    order = create_order(owner)
    invalidate_documents()

    assert read_json(owner.get("/changes", params={"cursor": cursor}))["orders"] == [order]


def test_backfill_stores_every_document(owner, other_owner, invalidate_documents, monkeypatch):
    monkeypatch.setattr(backfill_documents, "BATCH_REVISION_COUNT", 2)
    for account in (owner, owner, owner, other_owner):
        create_order(account)
    invalidate_documents()

    backfill_documents.backfill_documents()

    assert [stored == encoded for stored, encoded in list_documents()] == [True] * 4
