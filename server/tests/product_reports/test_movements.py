from tests.support.factories import (
    adjust_stock,
    build_item,
    create_product,
    create_sale,
    format_past_time,
    move_order,
    read_json,
)


def get_movements_path(product, variation_product=None):
    variation_id = (variation_product or product)["variations"][0]["id"]
    return f"/products/{product['id']}/variations/{variation_id}/stock-movements"


def test_staff_read_movements_newest_first_with_order_numbers(owner, staff):
    product = create_product(owner, stock=5)
    move_order(owner, create_sale(staff, items=[build_item(product, qty=2)]), "returned")

    movements = read_json(staff.get(get_movements_path(product)))["items"]

    keys = ("reason", "quantity", "stockAfter", "orderNumber", "byName")
    assert [tuple(movement[key] for key in keys) for movement in movements] == [
        ("restore", 2, 5, "1", "Test Owner"),
        ("sale", -2, 3, "1", "Test Staff"),
        ("opening", 5, 5, None, "Test Owner"),
    ]


def test_new_movement_does_not_shift_the_next_page(owner):
    product = create_product(owner, stock=5)
    path = get_movements_path(product)
    create_sale(owner, items=[build_item(product)])
    cursor = read_json(owner.get(path, params={"limit": 1}))["nextCursor"]
    create_sale(owner, items=[build_item(product)])

    page = read_json(owner.get(path, params={"limit": 1, "cursor": cursor}))

    assert [movement["reason"] for movement in page["items"]] == ["opening"]
    assert page["nextCursor"] is None


def test_malformed_cursor_is_refused(owner):
    path = get_movements_path(create_product(owner))

    assert owner.get(path, params={"cursor": "x"}).status_code == 422


def test_variation_of_another_product_is_not_found(owner):
    path = get_movements_path(create_product(owner), create_product(owner))

    assert owner.get(path).status_code == 404


def test_variation_of_another_business_is_not_found(owner, other_owner):
    assert other_owner.get(get_movements_path(create_product(owner))).status_code == 404


def test_sale_made_before_count_is_listed_with_its_correction(owner):
    product = create_product(owner, stock=5)
    adjust_stock(owner, product, "count", quantity=3)
    create_sale(owner, items=[build_item(product)], createdAt=format_past_time(hours=1))

    movements = read_json(owner.get(get_movements_path(product)))["items"]

    assert [(row["reason"], row["stockAfter"]) for row in movements[:2]] == [
        ("already_counted", 3),
        ("sale", 2),
    ]
