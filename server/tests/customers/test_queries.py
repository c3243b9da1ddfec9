import pytest

from tests.support.accounts import create_owner
from tests.support.factories import build_item, create_order, read_json


def create_customers(owner):
    for name, phone, country, price in (
        ("Zoë Tan", "012-345 6789", "MY", 9000),
        (None, "013-111 2222", "MY", 1000),
        ("amirul", "019-254 8861", "MY", 5000),
        ("Rachel", "8123 4470", "SG", 99000),
    ):
        items = [build_item(unitPrice=price)]
        create_order(owner, customerName=name, customerPhone=phone, country=country, items=items)


def get_page(owner, **parameters):
    return read_json(owner.get("/customers", params=parameters))


def get_names(page):
    return [customer["name"] for customer in page["items"]]


@pytest.mark.parametrize(
    ("sort", "expected_names"),
    [
        ("recent", ["Rachel", "amirul", None, "Zoë Tan"]),
        ("spend", ["Zoë Tan", "amirul", None, "Rachel"]),
        ("name", ["amirul", "Rachel", "Zoë Tan", None]),
    ],
)
def test_pages_follow_the_sort_order(owner, sort, expected_names):
    create_customers(owner)

    pages = [get_page(owner, sort=sort, limit=1)]
    while cursor := pages[-1]["nextCursor"]:
        pages.append(get_page(owner, sort=sort, limit=1, cursor=cursor))

    assert [name for page in pages for name in get_names(page)] == expected_names
    assert {page["totalCount"] for page in pages} == {4}


def test_spend_ranks_by_the_business_currency(client):
    owner = create_owner(client, country="SG")
    create_customers(owner)

    assert get_names(get_page(owner, sort="spend")) == ["Rachel", "Zoë Tan", "amirul", None]


@pytest.mark.parametrize(
    ("query", "expected_names"),
    [
        ("ZOE", ["Zoë Tan"]),
        ("012-345 6789", ["Zoë Tan"]),
        ("+65 8123", ["Rachel"]),
        ("8861", ["amirul"]),
        ("%", []),
        ("x8861", []),
    ],
)
def test_search_matches_name_or_phone(owner, query, expected_names):
    create_customers(owner)

    page = get_page(owner, q=query)

    assert (get_names(page), page["totalCount"]) == (expected_names, len(expected_names))


def test_search_count_is_capped(owner, monkeypatch):
    monkeypatch.setattr("jualan.customers.queries.MAX_SEARCH_COUNT", 2)
    create_customers(owner)

    page = get_page(owner, q="a", limit=1)

    assert (page["totalCount"], page["isCapped"]) == (2, True)


def test_cursor_of_another_sort_order_is_refused(owner):
    create_customers(owner)
    cursor = get_page(owner, sort="name", limit=1)["nextCursor"]

    response = owner.get("/customers", params={"sort": "spend", "cursor": cursor})

    assert (response.status_code, list(response.json()["fields"])) == (422, ["cursor"])


def test_staff_get_suggestions_without_totals(owner, staff):
    create_customers(owner)

    (suggestion,) = read_json(staff.get("/customers/suggestions", params={"q": "rach"}))["items"]

    assert suggestion == {
        "id": suggestion["id"],
        "name": "Rachel",
        "phone": "+65 8123 4470",
        "phoneE164": "+6581234470",
        "address": None,
        "country": "SG",
    }


def test_staff_cannot_read_the_list_or_a_customer(owner, staff):
    create_customers(owner)
    customer_id = get_page(owner)["items"][0]["id"]

    assert staff.get("/customers").status_code == 403
    assert staff.get(f"/customers/{customer_id}").status_code == 403


def test_another_business_sees_no_customer(owner, other_owner):
    create_customers(owner)
    customer_id = get_page(owner)["items"][0]["id"]

    assert get_page(other_owner)["items"] == []
    assert read_json(other_owner.get("/customers/suggestions"))["items"] == []
    assert other_owner.get(f"/customers/{customer_id}").status_code == 404
