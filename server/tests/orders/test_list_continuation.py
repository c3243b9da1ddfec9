from tests.support.factories import create_order, create_sale, list_orders, move_order, read_json


def get_breakdown(account, **parameters):
    response = account.get("/orders/counts", params={"withBreakdown": True, **parameters})
    return read_json(response)["breakdown"]


def test_starting_after_continues_below_an_order_with_the_same_time(owner):
    orders = [create_order(owner, createdAt="2025-03-01T02:00:00.123456Z") for _ in range(4)]

    page = list_orders(owner, startingAfter=orders[2]["id"])

    assert [order["number"] for order in page] == ["2", "1"]


def test_the_starting_order_need_not_match_the_filter(owner):
    create_sale(owner)
    order = create_order(owner)
    create_sale(owner)

    page = list_orders(owner, startingAfter=order["id"], source="instore")

    assert [order["number"] for order in page] == ["1"]


def test_starting_after_an_order_of_another_business_is_not_found(owner, other_owner):
    order = create_order(other_owner)

    assert owner.get("/orders", params={"startingAfter": order["id"]}).status_code == 404


def test_breakdown_carries_the_revision_of_its_counts(owner):
    create_sale(owner)
    order = move_order(owner, create_order(owner), "pending")

    breakdown = get_breakdown(owner)

    assert breakdown["revision"] == order["revision"]
    assert sorted(breakdown["groups"], key=lambda group: group["status"]) == [
        {"status": "completed", "source": "instore", "isUnpaid": False, "orderCount": 1},
        {"status": "pending", "source": "manual", "isUnpaid": True, "orderCount": 1},
    ]


def test_breakdown_of_a_search_holds_only_its_matches(owner):
    create_order(owner, customerName="Aisyah")
    create_order(owner, customerName="Farah")

    assert get_breakdown(owner, q="aisyah")["groups"] == [
        {"status": "new", "source": "manual", "isUnpaid": True, "orderCount": 1}
    ]


def test_breakdown_without_orders_has_no_groups(owner):
    assert get_breakdown(owner)["groups"] == []
