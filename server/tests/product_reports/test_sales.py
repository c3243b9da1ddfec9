from datetime import timedelta

import pytest

from jualan.periods import get_current_time
from tests.support.factories import (
    build_item,
    create_product,
    create_sale,
    generate_id,
    move_order,
    read_json,
)


def get_sales(owner, product):
    return read_json(owner.get(f"/products/{product['id']}/sales"))


def test_units_are_reported_per_variation(owner):
    variations = [{"id": generate_id(), "label": label} for label in ("Red", "Blue")]
    product = create_product(owner, variations=variations)
    create_sale(owner, items=[build_item(product, qty=3), build_item(create_product(owner))])

    assert get_sales(owner, product)["variations"] == [
        {"variationId": variations[0]["id"], "unitCount": 3, "revenue": 7500},
        {"variationId": variations[1]["id"], "unitCount": 0, "revenue": 0},
    ]


@pytest.mark.usefixtures("clock")
def test_report_covers_the_last_14_days(owner):
    product = create_product(owner)
    for age, quantity in ((0, 1), (13, 2), (14, 4)):
        created_at = (get_current_time() - timedelta(days=age)).isoformat()
        create_sale(owner, items=[build_item(product, qty=quantity)], createdAt=created_at)

    sales = get_sales(owner, product)

    assert [day["unitCount"] for day in sales["days"]] == [2, *[0] * 12, 1]
    assert (sales["unitCount"], sales["revenue"]) == (3, 7500)


def test_other_currencies_add_units_but_not_revenue(owner):
    product = create_product(owner)
    create_sale(owner, items=[build_item(product)])
    create_sale(owner, items=[build_item(product, unitPrice=1200)], country="SG")

    sales = get_sales(owner, product)

    assert (sales["unitCount"], sales["revenue"]) == (2, 2500)
    assert sales["otherCurrencies"] == [{"currency": "SGD", "revenue": 1200}]


def test_returned_order_is_excluded(owner):
    product = create_product(owner)
    move_order(owner, create_sale(owner, items=[build_item(product)]), "returned")

    assert get_sales(owner, product)["unitCount"] == 0


def test_staff_are_refused(owner, staff):
    assert staff.get(f"/products/{create_product(owner)['id']}/sales").status_code == 403


def test_product_of_another_business_is_not_found(owner, other_owner):
    assert other_owner.get(f"/products/{create_product(owner)['id']}/sales").status_code == 404
