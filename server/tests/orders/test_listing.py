import pytest

from tests.support.factories import (
    create_order,
    create_sale,
    get_error,
    list_orders,
    move_order,
    read_json,
)


@pytest.fixture
def _orders(owner):
    create_order(owner, customerName="Aisyah")
    move_order(owner, create_order(owner, paymentMethod="qr"), "pending", "in_transit")
    create_sale(owner, customerName="Aisyah", customerPhone="012-345 6789")
    move_order(owner, create_order(owner), "cancelled")


def list_numbers(account, **parameters):
    return [int(order["number"]) for order in list_orders(account, **parameters)]


def test_orders_are_sorted_by_the_time_they_were_made(owner):
    create_order(owner)
    create_order(owner, createdAt="2025-03-01T02:00:00Z")
    create_order(owner)

    assert list_numbers(owner) == [3, 1, 2]


def test_paging_survives_equal_times_and_a_new_order(owner):
    for _ in range(4):
        create_order(owner, createdAt="2025-03-01T02:00:00.123456Z")
    first_page = read_json(owner.get("/orders", params={"limit": 2}))
    create_order(owner)

    parameters = {"limit": 2, "cursor": first_page["nextCursor"]}
    last_page = read_json(owner.get("/orders", params=parameters))

    orders = first_page["items"] + last_page["items"]
    assert [order["number"] for order in orders] == ["4", "3", "2", "1"]
    assert last_page["nextCursor"] is None


@pytest.mark.usefixtures("_orders")
@pytest.mark.parametrize(
    ("parameters", "expected_numbers"),
    [
        ({"status": "new"}, [1]),
        ({"status": ["new", "in_transit"]}, [2, 1]),
        ({"source": "instore"}, [3]),
        ({"isUnpaid": True}, [1]),
        ({"q": "aisyah", "source": "manual"}, [1]),
        ({"q": "  "}, [4, 3, 2, 1]),
    ],
)
def test_filters(owner, parameters, expected_numbers):
    assert list_numbers(owner, **parameters) == expected_numbers


@pytest.mark.usefixtures("_orders")
@pytest.mark.parametrize(
    ("parameters", "expected_counts"),
    [
        ({}, {"all": 4, "new": 1, "in_transit": 1, "completed": 1, "cancelled": 1}),
        ({"source": "instore"}, {"all": 1, "completed": 1}),
        ({"isUnpaid": True}, {"all": 1, "new": 1}),
        ({"q": "aisyah"}, {"all": 2, "new": 1, "completed": 1}),
    ],
)
def test_counts(owner, parameters, expected_counts):
    counts = read_json(owner.get("/orders/counts", params=parameters))

    assert {key: count for key, count in counts.items() if count} == expected_counts


@pytest.mark.usefixtures("_orders")
@pytest.mark.parametrize("criteria", [{}, {"source": "instore"}, {"q": "aisyah"}])
def test_page_with_counts_has_the_counts_of_every_status(owner, criteria):
    parameters = {"status": "new", "withCounts": True, **criteria}

    page = read_json(owner.get("/orders", params=parameters))

    assert page["counts"] == read_json(owner.get("/orders/counts", params=criteria))


def test_page_has_no_counts_by_default(owner):
    assert read_json(owner.get("/orders"))["counts"] is None


@pytest.mark.usefixtures("_orders")
def test_search_count_is_capped(owner, monkeypatch):
    monkeypatch.setattr("jualan.orders.counts.MAX_SEARCH_COUNT", 1)

    assert read_json(owner.get("/orders/counts", params={"q": "aisyah"}))["isCapped"]


@pytest.mark.parametrize(
    "parameters", [{"cursor": "abc"}, {"cursor": "é"}, {"limit": 0}, {"status": "lost"}]
)
def test_invalid_parameter_is_refused(owner, parameters):
    assert get_error(owner.get("/orders", params=parameters)) == (422, "invalid_request")
