import pytest

from jualan.businesses.transaction import Actor, begin_business_transaction
from jualan.orders import creation
from jualan.orders.creation import ChannelFacts
from jualan.orders.schemas import OrderCreate
from jualan.periods import get_current_time
from tests.support.factories import (
    build_order,
    create_order,
    list_orders,
    move_order,
    post_edit,
    read_json,
)

# Fixed, because a random shortReference could contain the digits of a query.
ORDER_ID = "abcdefab-0000-4000-8000-000000000000"


@pytest.mark.parametrize(
    ("phone", "query"),
    [
        ("+60123456789", "012-345 6789"),
        ("+60123456789", "+60 12 345 6789"),
        ("+60123456789", "6789"),
        ("012-345 6789", "60123456789"),
        ("+65 6500 0123", "65000123"),
        ("6500 0123", "+65 6500 0123"),
        ("+673 712 3456", "712-3456"),
    ],
)
def test_phone_is_found(owner, phone, query):
    order = create_order(owner, id=ORDER_ID, customerPhone=phone)

    assert list_orders(owner, q=query) == [order]


@pytest.mark.parametrize("query", ["Ali 6789", "+60", "0", "-", "9876"])
def test_query_matches_no_phone(owner, query):
    create_order(owner, id=ORDER_ID, customerPhone="+60123456789")

    assert list_orders(owner, q=query) == []


@pytest.mark.parametrize(
    ("name", "query"),
    [("José Tan", "JOSE"), ("Jose Tan", "josé"), ("陈美玲", "美玲"), ("A/L O'Neil", "a/l o'")],
)
def test_name_is_found_whatever_its_case_and_accents(owner, name, query):
    order = create_order(owner, customerName=name)

    assert list_orders(owner, q=query) == [order]


@pytest.mark.parametrize("query", ["#1", "1", "abcdefab", "ABCDEF", "er234my"])
def test_number_reference_and_tracking_number_are_found(owner, query):
    shipment = {"courier": "poslaju", "trackingNumber": "ER234MY"}
    order = create_order(owner, id=ORDER_ID, shipment=shipment)

    assert list_orders(owner, q=query) == [order]


def test_external_reference_is_found(owner):
    channel = ChannelFacts(
        external_ref="WC-XYZ",
        currency="MYR",
        total=2500,
        status="new",
        updated_at=get_current_time(),
    )
    request = OrderCreate.model_validate(build_order(source="website"))
    with begin_business_transaction(owner.business_id, Actor("channel")) as transaction:
        creation.create_order(transaction, request, channel)

    assert [order["externalRef"] for order in list_orders(owner, q="wc-x")] == ["WC-XYZ"]


@pytest.mark.parametrize("character", ["%", "_", "\\"])
def test_wildcard_is_plain_text(owner, character):
    create_order(owner, customerName="Kedai Ali")
    order = create_order(owner, customerName=f"Kedai{character}Ali")

    assert list_orders(owner, q=f"kedai{character}") == [order]


def test_search_follows_an_edit(owner):
    post_edit(owner, create_order(owner, customerName="Aisyah"), customerName="Mei Ling")

    assert (len(list_orders(owner, q="aisyah")), len(list_orders(owner, q="ling"))) == (0, 1)


def test_tracking_number_from_a_status_change_is_found(owner):
    order = move_order(owner, create_order(owner), "pending", "in_transit")

    assert list_orders(owner, q=order["shipment"]["trackingNumber"]) == [order]


@pytest.mark.parametrize("scanned_order_count", [1, 3, 100])
def test_newest_matches_come_first_however_many_orders_are_scanned(
    owner, monkeypatch, scanned_order_count
):
    monkeypatch.setattr("jualan.orders.matches.MAX_SCANNED_ORDER_COUNT", scanned_order_count)
    orders = [create_order(owner, customerName=name) for name in ("Siti", "Siti", "Siti", "Wong")]

    page = read_json(owner.get("/orders", params={"q": "si", "limit": 1}))
    next_orders = list_orders(owner, q="si", cursor=page["nextCursor"])

    assert page["items"] + next_orders == orders[2::-1]


def test_backslash_is_plain_text(owner):
    order = create_order(owner, customerName="Ali\\Abu")
    create_order(owner, customerName="AliAbu")

    assert list_orders(owner, q="i\\") == [order]
