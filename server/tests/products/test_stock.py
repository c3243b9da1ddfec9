import pytest

from tests.support.factories import (
    adjust_stock,
    build_item,
    build_product,
    create_order,
    create_product,
    create_sale,
    edit_items,
    format_past_time,
    generate_id,
    get_error,
    get_stock,
    move_order,
    post_status_change,
    post_stock_adjustment,
)


@pytest.fixture
def product(owner):
    return create_product(owner, stock=4)


def test_line_without_variation_takes_from_default_variation(owner, product):
    create_sale(owner, items=[build_item(product, variationId=None), build_item(product, qty=2)])

    assert get_stock(owner, product) == 1


def test_sale_takes_from_its_own_variation(owner):
    variations = [{"id": generate_id(), "label": label, "stock": 5} for label in ("Red", "Blue")]
    product = create_product(owner, variations=variations)

    create_sale(owner, items=[build_item(product, variationId=variations[1]["id"])])

    assert [get_stock(owner, product, index) for index in (0, 1)] == [5, 4]


def test_product_form_does_not_write_stock_back(owner, product):
    create_sale(owner, items=[build_item(product)])

    owner.put(f"/products/{product['id']}", json=build_product(stock=4)).raise_for_status()

    assert get_stock(owner, product) == 3


def test_stock_goes_below_zero(owner, product):
    create_sale(owner, items=[build_item(product, qty=6)])

    assert get_stock(owner, product) == -2


def test_sale_made_before_count_is_not_deducted_again(owner, product):
    adjust_stock(owner, product, "count", quantity=3)

    create_sale(owner, items=[build_item(product)], createdAt=format_past_time(hours=1))

    assert get_stock(owner, product) == 3


def test_sale_made_after_count_is_deducted(owner, product):
    adjust_stock(owner, product, "count", quantity=3)

    create_sale(owner, items=[build_item(product)])

    assert get_stock(owner, product) == 2


def test_opening_stock_is_not_a_count(owner, product):
    create_sale(owner, items=[build_item(product)], createdAt=format_past_time(hours=1))

    assert get_stock(owner, product) == 3


def test_return_made_before_count_is_not_added_again(owner, product):
    sale = create_sale(owner, items=[build_item(product)], createdAt=format_past_time(hours=2))
    adjust_stock(owner, product, "count", quantity=4)

    post_status_change(
        owner, sale, "completed", "returned", updatedAt=format_past_time(hours=1)
    ).raise_for_status()

    assert get_stock(owner, product) == 4


def test_return_made_after_count_is_added(owner, product):
    adjust_stock(owner, product, "count", quantity=3)
    sale = create_sale(owner, items=[build_item(product)], createdAt=format_past_time(hours=1))

    move_order(owner, sale, "returned")

    assert get_stock(owner, product) == 4


def test_edit_and_cancellation_move_stock_by_the_difference(owner, product):
    order = create_order(owner, items=[build_item(product, qty=4)])
    assert get_stock(owner, product) == 0

    edit_items(owner, order, [build_item(product, qty=3)])
    assert get_stock(owner, product) == 1

    move_order(owner, order, "cancelled")
    assert get_stock(owner, product) == 4


def test_edit_to_another_product_moves_both(owner, product):
    other_product = create_product(owner, stock=10)
    order = create_order(owner, items=[build_item(product)])

    edit_items(owner, order, [build_item(other_product, qty=2)])

    assert (get_stock(owner, product), get_stock(owner, other_product)) == (4, 8)


def test_second_return_restores_nothing(owner, staff, product):
    sale = create_sale(owner, items=[build_item(product)])

    move_order(owner, sale, "returned")
    move_order(staff, sale, "returned")

    assert get_stock(owner, product) == 4


def test_return_restores_only_what_the_order_took(owner):
    product = create_product(owner)
    sale = create_sale(owner, items=[build_item(product)])
    adjust_stock(owner, product, "add", quantity=10)

    move_order(owner, sale, "returned")

    assert get_stock(owner, product) == 10


def test_untracked_stock_stays_untracked(owner, product):
    sale = create_sale(owner, items=[build_item(product)])
    adjust_stock(owner, product, "untrack")

    move_order(owner, sale, "returned")

    assert get_stock(owner, product) is None


def test_line_without_product_is_kept_by_name(owner):
    item = create_order(owner)["items"][0]

    assert (item["nameSnapshot"], item["productId"]) == ("Gift Wrap", None)


def test_other_business_cannot_move_stock(owner, other_owner, product):
    create_sale(other_owner, items=[build_item(product)])

    assert get_stock(owner, product) == 4


def test_repeated_adjustment_has_one_effect(owner, product):
    adjustment_id = generate_id()

    for _ in range(2):
        adjust_stock(owner, product, "add", quantity=6, id=adjustment_id)

    assert get_stock(owner, product) == 10


@pytest.mark.parametrize("kind", ["add", "count"])
def test_adjustment_without_quantity_is_refused(owner, product, kind):
    assert get_error(post_stock_adjustment(owner, product, kind)) == (422, "invalid_request")


def test_adjustment_of_another_products_variation_is_refused(owner, product):
    response = post_stock_adjustment(
        owner, create_product(owner), "add", quantity=1, variationId=product["id"]
    )

    assert get_error(response) == (404, "not_found")
