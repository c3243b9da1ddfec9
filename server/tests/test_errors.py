import json
from contextlib import contextmanager
from dataclasses import replace

import pytest
from sqlalchemy import text
from sqlmodel import create_engine

from jualan.database import get_engine
from tests.support.clients import copy_client
from tests.support.databases import SERVER_URL
from tests.support.factories import (
    build_item,
    build_order,
    create_order,
    create_product,
    get_error,
    get_stock,
    list_orders,
    read_json,
)

FAIL_COMMIT_STATEMENT = """
    CREATE FUNCTION fail_commit() RETURNS trigger LANGUAGE plpgsql
        AS $$ BEGIN RAISE 'commit failed'; END $$;
    CREATE CONSTRAINT TRIGGER fail_commit AFTER INSERT ON sales_order
        INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION fail_commit()
"""


@contextmanager
def fail_order_commits():
    with get_engine().begin() as connection:
        connection.execute(text(FAIL_COMMIT_STATEMENT))
    try:
        yield
    finally:
        with get_engine().begin() as connection:
            connection.execute(text("DROP FUNCTION fail_commit CASCADE"))


def post_order_content(account, content):
    return account.post("/orders", content=content, headers={"Content-Type": "application/json"})


def test_failed_commit_is_answered_500_and_can_be_retried(owner):
    product = create_product(owner, stock=5)
    order = build_order(items=[build_item(product)])
    account = replace(owner, client=copy_client(owner.client, raise_server_exceptions=False))

    with fail_order_commits():
        response = account.post("/orders", json=order)

    assert get_error(response) == (500, "internal_error")
    assert create_order(owner, **order)["number"] == "1"
    assert get_stock(owner, product) == 4


def test_health_is_ok(client):
    assert read_json(client.get("/health")) == {"status": "ok"}


def test_unavailable_database_is_answered_503(client, monkeypatch):
    url = SERVER_URL.set(drivername="postgresql+psycopg", database="jualan_test_missing")
    monkeypatch.setattr("jualan.database.get_autocommit_engine", lambda: create_engine(url))

    assert get_error(client.get("/health")) == (503, "service_unavailable")


def test_nul_and_lone_surrogates_are_removed_from_text(owner):
    value = "A\x00l\ud83di 😀"
    request = build_order(
        **dict.fromkeys(["customerName", "customerPhone", "address", "notes"], value),
        items=[build_item(nameSnapshot=value, variationLabel=value)],
        shipment={"courier": "jnt", "trackingNumber": value},
    )

    order = read_json(post_order_content(owner, json.dumps(request)))

    assert json.dumps(order, ensure_ascii=False).count('"Ali 😀"') == 7


def test_nul_is_removed_from_search_query(owner):
    order = create_order(owner, customerName="Aisyah")

    assert list_orders(owner, q="ais\x00yah") == [order]


@pytest.mark.parametrize("field_name", ["id", "source", "createdAt", "discount", "items"])
@pytest.mark.parametrize(
    "value", ["\ud83d", "\x00", float("nan"), 10**30, {"\ud83d": 1}], ids=ascii
)
def test_invalid_value_is_refused_with_a_code(owner, field_name, value):
    response = post_order_content(owner, json.dumps(build_order(**{field_name: value})))

    assert get_error(response) == (422, "invalid_request")


@pytest.mark.parametrize("content", [b"", b"{", b"[]", b'"\xff"'])
def test_malformed_body_is_refused_with_a_code(owner, content):
    response = post_order_content(owner, content)

    assert get_error(response) in {(400, "bad_request"), (422, "invalid_request")}


def test_unknown_path_has_a_code(client):
    assert get_error(client.get("/unknown")) == (404, "not_found")
