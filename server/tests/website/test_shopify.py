import pytest

from tests.support.factories import list_orders
from tests.website.support import build_shopify_fulfillment, build_shopify_order


def import_order(shopify, **overrides):
    assert shopify.post(build_shopify_order(**overrides)).status_code == 200
    [order] = list_orders(shopify.owner)
    return order


def test_amounts_are_exact(shopify):
    order = import_order(shopify)

    field_names = ("subtotal", "discount", "shippingFee", "channelAdjustmentAmount", "total")
    assert [order[name] for name in field_names] == [5997, 600, 750, 0, 6147]


def test_discount_above_subtotal_keeps_total(shopify):
    assert import_order(shopify, total_discounts="67.47", total_price="0.00")["total"] == 0


def test_order_is_found_by_its_shopify_number(owner, shopify):
    order = import_order(shopify, id=2**63 + 1)

    assert list_orders(owner, q="1012") == [order]


def test_order_without_address_uses_customer(shopify):
    customer = {"first_name": "Siti", "last_name": "Aminah"}

    order = import_order(shopify, shipping_address=None, customer=customer, currency="SGD")

    assert (order["customerName"], order["country"]) == ("Siti Aminah", "SG")


def test_manual_payment_imports_as_unpaid(shopify):
    assert import_order(shopify, financial_status="pending")["paidAt"] is None


def test_test_order_is_skipped(owner, shopify):
    assert shopify.post(build_shopify_order(test=True)).status_code == 200
    assert list_orders(owner) == []


@pytest.mark.parametrize(
    ("overrides", "expected_status"),
    [
        ({"fulfillment_status": "partial"}, "new"),
        ({"fulfillment_status": "fulfilled"}, "completed"),
        (
            {"fulfillment_status": "fulfilled", "fulfillments": [build_shopify_fulfillment()]},
            "in_transit",
        ),
        ({"cancelled_at": "2026-10-01T10:00:00+08:00"}, "cancelled"),
        ({"financial_status": "refunded"}, "cancelled"),
        ({"financial_status": "refunded", "fulfillment_status": "fulfilled"}, "returned"),
    ],
)
def test_status_follows_shopify(shopify, overrides, expected_status):
    import_order(shopify)

    assert import_order(shopify, **overrides)["status"] == expected_status


@pytest.mark.parametrize(
    ("company", "expected_courier"),
    [("J&T Express", "jnt"), ("DHL eCommerce Asia", "dhl_ecommerce"), (None, "other")],
)
def test_tracking_company_becomes_courier_code(shopify, company, expected_courier):
    fulfillments = [build_shopify_fulfillment(tracking_company=company)]

    order = import_order(shopify, fulfillments=fulfillments)

    assert order["shipment"]["courier"] == expected_courier
