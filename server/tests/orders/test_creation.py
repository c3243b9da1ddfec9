from tests.support.factories import (
    build_item,
    build_order,
    create_order,
    create_product,
    create_sale,
    get_analytics,
    get_stock,
    list_orders,
    move_order,
)


def test_counter_sale_starts_completed(owner):
    assert create_sale(owner)["status"] == "completed"


def test_cash_sale_records_change(owner):
    sale = create_sale(owner, items=[build_item(unitPrice=5200)], amountTendered=6000)

    assert sale["changeDue"] == 800


def test_cash_below_total_is_refused(owner):
    order = build_order(source="instore", paymentMethod="cash", amountTendered=2499)

    response = owner.post("/orders", json=order)

    assert response.status_code == 422
    assert "amountTendered" in response.json()["fields"]


def test_repeated_order_id_has_one_effect(owner):
    product = create_product(owner, stock=5)
    order = build_order(items=[build_item(product)])

    first_response = owner.post("/orders", json=order)
    second_response = owner.post("/orders", json=order)

    assert second_response.json() == first_response.json()
    assert len(list_orders(owner)) == 1
    assert get_stock(owner, product) == 4
    assert get_analytics(owner)["totals"][0]["revenue"] == 2500


def test_order_numbers_are_sequential_per_business(owner, other_owner):
    accounts = [owner, other_owner, owner]

    assert [create_order(account)["number"] for account in accounts] == ["1", "1", "2"]


def test_returned_order_leaves_revenue(owner):
    move_order(owner, create_order(owner), "pending", "in_transit", "completed", "returned")

    assert get_analytics(owner, "year")["totals"][0]["revenue"] == 0
