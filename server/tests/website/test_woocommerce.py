import pytest

from tests.support.factories import create_product, get_stock, list_orders
from tests.website.support import (
    build_woocommerce_line,
    build_woocommerce_order,
    format_time,
    get_channel,
)


def import_order(woocommerce, **overrides):
    assert woocommerce.post(build_woocommerce_order(**overrides)).status_code == 200
    [order] = list_orders(woocommerce.owner)
    return order


def test_coupon_applies_once_and_tax_becomes_adjustment(woocommerce):
    order = import_order(woocommerce)

    field_names = ("subtotal", "discount", "shippingFee", "channelAdjustmentAmount", "total")
    assert [order[name] for name in field_names] == [3998, 500, 800, 210, 4508]


def test_empty_shipping_address_falls_back_to_billing(woocommerce):
    order = import_order(woocommerce)

    assert order["customerName"] == "Tan Mei Ling"
    assert order["address"] == "8 Lorong Selamat, 10400 George Town, Pulau Pinang"


def test_html_entities_in_names_are_decoded(woocommerce):
    assert import_order(woocommerce)["items"][0]["nameSnapshot"] == "Kopi & Teh"


def test_fractional_quantity_becomes_one_unit(woocommerce):
    line = build_woocommerce_line(name="Kain Batik", quantity=1.5, subtotal="30.00")

    [item] = import_order(woocommerce, line_items=[line])["items"]

    assert (item["nameSnapshot"], item["unitPrice"], item["qty"]) == ("Kain Batik × 1.5", 3000, 1)


def test_long_note_is_truncated(woocommerce):
    assert len(import_order(woocommerce, customer_note="a" * 5000)["notes"]) == 2000


@pytest.mark.parametrize(("status", "method"), [("on-hold", "bacs"), ("processing", "cod")])
def test_offline_payment_imports_as_unpaid(woocommerce, status, method):
    order = import_order(woocommerce, status=status, payment_method=method, date_paid_gmt=None)

    assert (order["status"], order["paidAt"]) == ("new", None)


@pytest.mark.parametrize("status", ["pending", "failed", "cancelled"])
def test_abandoned_checkout_is_skipped(owner, woocommerce, status):
    response = woocommerce.post(build_woocommerce_order(status=status, date_paid_gmt=None))

    assert response.status_code == 200
    assert (list_orders(owner), get_channel(owner)["failures"]) == ([], [])


@pytest.mark.parametrize("indexes", [(0, 1), (1, 0), (0, 1, 0, 1), (1,)])
def test_delivery_order_does_not_change_result(owner, woocommerce, indexes):
    product = create_product(owner, sku="TOTE-RED", stock=5)
    payloads = [
        build_woocommerce_order(),
        build_woocommerce_order(status="cancelled", date_modified_gmt=format_time(60)),
    ]

    for index in indexes:
        woocommerce.post(payloads[index])

    assert [order["status"] for order in list_orders(owner)] == ["cancelled"]
    assert get_stock(owner, product) == 5


def test_refund_after_completion_is_a_return(woocommerce):
    import_order(woocommerce, status="completed")

    assert import_order(woocommerce, status="refunded")["status"] == "returned"


def test_order_from_before_connection_moves_no_stock(owner, woocommerce):
    product = create_product(owner, sku="TOTE-RED", stock=5)

    assert import_order(woocommerce, date_created_gmt=format_time(-3600))["isHistoryImport"]
    assert get_stock(owner, product) == 5


def test_update_keeps_link_to_deleted_product(owner, woocommerce):
    product = create_product(owner, sku="TOTE-RED", stock=5)
    import_order(woocommerce)
    owner.delete(f"/products/{product['id']}").raise_for_status()

    assert import_order(woocommerce, status="completed")["items"][0]["productId"] == product["id"]


def test_update_takes_no_stock_from_product_added_later(owner, woocommerce):
    import_order(woocommerce)
    product = create_product(owner, sku="TOTE-RED", stock=5)

    import_order(woocommerce, status="completed")

    assert get_stock(owner, product) == 5


def test_deletion_notice_keeps_order(owner, woocommerce):
    order = import_order(woocommerce)

    assert woocommerce.post({"id": 12}).status_code == 200
    assert (list_orders(owner), get_channel(owner)["failures"]) == ([order], [])


def test_unsigned_ping_succeeds_and_changes_nothing(client, owner, woocommerce):
    channel = get_channel(owner)

    assert client.post(woocommerce.url, data={"webhook_id": 7}).status_code == 200
    assert get_channel(owner) == channel


def test_two_sites_with_equal_ids_make_two_orders(owner, woocommerce):
    for site_url in ("https://kedai.example/", "http://www.kedai.example", "https://butik.example"):
        woocommerce.post(build_woocommerce_order(), site_url)

    assert len(list_orders(owner)) == 2
