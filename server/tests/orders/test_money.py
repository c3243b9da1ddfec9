import pytest

from jualan.money import MAX_AMOUNT
from tests.support.factories import (
    build_item,
    build_order,
    create_order,
    create_sale,
    get_analytics,
    get_error,
    list_orders,
    pay_order,
)


@pytest.fixture
def rounding_owner(owner):
    owner.patch("/business", json={"isCashRoundingEnabled": True}).raise_for_status()
    return owner


def test_totals_are_recomputed_from_lines(owner):
    sale = create_sale(
        owner,
        items=[build_item(unitPrice=435, qty=3), build_item(unitPrice=1000)],
        discount=305,
        shippingFee=800,
        amountTendered=5000,
        subtotal=1,
        total=1,
        changeDue=1,
    )

    assert (sale["subtotal"], sale["total"], sale["changeDue"]) == (2305, 2800, 2200)


@pytest.mark.parametrize(("country", "currency"), [("MY", "MYR"), ("SG", "SGD"), ("BN", "BND")])
def test_currency_follows_country(owner, country, currency):
    assert create_order(owner, country=country)["currency"] == currency


@pytest.mark.parametrize("payment_method", ["card", "qr"])
def test_cashless_sale_has_no_change(owner, payment_method):
    sale = create_sale(owner, paymentMethod=payment_method, amountTendered=9000)

    assert (sale["amountTendered"], sale["changeDue"]) == (None, 0)


@pytest.mark.parametrize(
    ("overrides", "field_name"),
    [
        ({"discount": 2501}, "discount"),
        ({"shippingFee": -1}, "shippingFee"),
        ({"items": []}, "items"),
        ({"items": [build_item(qty=0)]}, "items.0.qty"),
        ({"items": [build_item(unitPrice=4.35)]}, "items.0.unitPrice"),
        ({"items": [build_item(unitPrice=MAX_AMOUNT, qty=2)]}, "items"),
        ({"items": [build_item()] * 2}, "items"),
    ],
)
def test_invalid_pricing_is_refused_at_its_field(owner, overrides, field_name):
    response = owner.post("/orders", json=build_order(**overrides))

    assert get_error(response) == (422, "invalid_request")
    assert list(response.json()["fields"]) == [field_name]
    assert list_orders(owner) == []


def test_rounding_is_off_by_default(owner):
    assert create_sale(owner, items=[build_item(unitPrice=2673)])["total"] == 2673


@pytest.mark.parametrize(("price", "rounding", "total"), [(2673, 2, 2675), (2672, -2, 2670)])
def test_cash_sale_is_rounded_to_five_sen(rounding_owner, price, rounding, total):
    sale = create_sale(rounding_owner, items=[build_item(unitPrice=price)], amountTendered=3000)

    assert (sale["roundingAmount"], sale["total"]) == (rounding, total)
    assert sale["changeDue"] == 3000 - total
    assert get_analytics(rounding_owner, "year")["totals"][0]["revenue"] == total


def test_card_sale_is_not_rounded(rounding_owner):
    sale = create_sale(rounding_owner, items=[build_item(unitPrice=2673)], paymentMethod="card")

    assert sale["total"] == 2673


def test_offline_sale_keeps_the_rounding_it_was_made_with(rounding_owner):
    items = [build_item(unitPrice=2673)]

    sale = create_sale(rounding_owner, items=items, amountTendered=2673, isCashRounded=False)

    assert (sale["total"], sale["changeDue"]) == (2673, 0)


def test_order_without_payment_method_is_unpaid(owner):
    assert create_order(owner)["paidAt"] is None


def test_order_is_marked_paid_later(owner, staff):
    order = pay_order(staff, create_order(owner), paidAt="2025-03-01T02:00:00Z")

    assert (order["paymentMethod"], order["paidAt"]) == ("qr", "2025-03-01T02:00:00Z")


def test_second_payment_changes_nothing(owner):
    order = pay_order(owner, create_order(owner))

    assert pay_order(owner, order, paymentMethod="cash") == order
