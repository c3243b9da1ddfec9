import pytest

from jualan.orders.schemas import MAX_LINE_COUNT
from tests.support.factories import (
    build_item,
    build_order,
    build_product,
    create_order,
    create_product,
    create_sale,
    generate_id,
    get_analytics,
    get_error,
    get_order,
    get_stock,
    list_orders,
    move_order,
    post_edit,
    post_status_change,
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


@pytest.mark.usefixtures("clock")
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


def test_id_of_another_business_reveals_nothing(owner, other_owner):
    order = create_order(owner, customerName="Aisyah")

    other_order = create_order(other_owner, id=order["id"])

    assert other_order["customerName"] is None
    assert get_order(owner, order) == order


def test_stale_copy_does_not_replace_items(owner):
    order = create_order(owner)

    assert create_order(owner, id=order["id"], items=[build_item(qty=9)]) == order


def test_refused_order_uses_no_number(owner):
    owner.post("/orders", json=build_order(discount=9999))

    assert create_order(owner)["number"] == "1"


def test_sale_keeps_its_price_after_a_price_change(owner):
    product = create_product(owner)
    owner.put(f"/products/{product['id']}", json=build_product(basePrice=9900)).raise_for_status()

    assert create_sale(owner, items=[build_item(product)])["total"] == 2500


def test_sale_of_deleted_product_is_accepted(owner):
    product = create_product(owner, stock=1)
    owner.delete(f"/products/{product['id']}").raise_for_status()

    sale = create_sale(owner, items=[build_item(product)])

    assert sale["items"][0]["nameSnapshot"] == "Tote Bag"


def test_sale_of_unknown_product_is_accepted(owner):
    item = build_item(productId=generate_id(), variationId=generate_id())

    assert create_sale(owner, items=[item])["total"] == 2500


def test_offline_sale_keeps_the_time_it_was_made(owner):
    sale = create_sale(owner, createdAt="2025-03-01T10:00:00+08:00")

    assert (sale["createdAt"], sale["paidAt"]) == ("2025-03-01T02:00:00Z",) * 2


@pytest.mark.parametrize("created_at", ["9999-12-31T23:59:59-23:59", "0001-01-01T00:00:00+23:59"])
def test_impossible_time_is_clamped_to_now(owner, created_at):
    sale = create_sale(owner, createdAt=created_at)

    assert sale["createdAt"] == sale["updatedAt"]


def test_time_with_any_offset_is_stored(owner):
    sale = create_sale(owner, createdAt="2025-03-01T23:59:00+23:59")

    assert sale["createdAt"] == "2025-03-01T00:00:00Z"


def test_time_without_offset_is_refused(owner):
    response = owner.post("/orders", json=build_order(createdAt="2025-03-01T10:00:00"))

    assert list(response.json()["fields"]) == ["createdAt"]


def test_order_with_the_most_lines_keeps_their_sequence(owner):
    items = [build_item() for _ in range(MAX_LINE_COUNT)]

    order = create_order(owner, items=items)

    assert [item["id"] for item in order["items"]] == [item["id"] for item in items]


def test_other_business_cannot_read_or_change_order(owner, other_owner):
    order = create_order(owner)
    payment = {"id": generate_id(), "paymentMethod": "cash"}

    responses = [
        other_owner.get(f"/orders/{order['id']}"),
        other_owner.post(f"/orders/{order['id']}/payments", json=payment),
        post_edit(other_owner, order, notes="Changed"),
        post_status_change(other_owner, order, "new", "pending"),
    ]

    assert {get_error(response) for response in responses} == {(404, "not_found")}
    assert list_orders(other_owner) == []
