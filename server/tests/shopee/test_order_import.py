import httpx
import pytest

from tests.support.factories import get_stock, list_orders
from tests.support.shopee import get_status


def get_amounts(order):
    names = ("subtotal", "discount", "shippingFee", "channelAdjustmentAmount", "total")
    return tuple(order[name] for name in names)


def build_order_patcher(**fields):
    def patch_order(response):
        body = response.json()
        body["response"]["order_list"][0] |= fields
        return httpx.Response(200, json=body)

    return patch_order


def test_pushed_order_is_imported(shop, tote_bag):
    order = shop.get_order(shop.place_order(voucher=300, lines=[{"sku": "BTK-IND", "quantity": 2}]))

    assert (order["source"], order["status"], order["paymentMethod"]) == ("shopee", "new", "online")
    assert get_amounts(order) == (6580, 300, 490, 0, 6770)
    assert (order["customerName"], order["customerPhoneE164"]) == ("Nurul Izzah", "+60120000141")
    assert order["shipByAt"]
    assert get_stock(shop.owner, tote_bag) == 8


def test_status_reports_sales_and_the_last_order(shop):
    order = shop.get_order(shop.place_order())
    status = get_status(shop.owner)
    assert status["salesToday"] == [{"currency": "MYR", "revenue": 3780, "orderCount": 1}]
    assert status["lastOrderAt"] == order["createdAt"]


def test_bundle_line_is_priced_from_escrow(shop):
    order_sn = shop.place_order(lines=[{"sku": "SBG-200", "quantity": 3, "bundleTotal": 1000}])
    assert get_amounts(shop.get_order(order_sn)) == (999, 0, 490, 1, 1490)


def test_refused_escrow_does_not_block_the_order(shop):
    shop.send_control("failures", kind="permission", path="escrow")
    assert get_amounts(shop.get_order(shop.place_order())) == (3290, 0, 0, 490, 3780)


def test_unpaid_order_is_imported_once_paid(shop):
    order_sn = shop.place_order(isPaid=False)
    assert list_orders(shop.owner) == []
    shop.advance_order(order_sn)
    assert shop.get_order(order_sn)["status"] == "new"


def test_checkout_cancelled_before_payment_is_not_a_sale(shop):
    shop.update_order(shop.place_order(isPaid=False), "status", status="CANCELLED")
    assert list_orders(shop.owner) == []


def test_cash_on_delivery_is_unpaid_until_delivery(shop):
    order_sn = shop.place_order(isCod=True)
    assert shop.get_order(order_sn)["paidAt"] is None
    shop.advance_order(order_sn, 3)
    assert shop.get_order(order_sn)["paidAt"]


def test_masked_buyer_shows_the_username(shop):
    order = shop.get_order(shop.place_order(isMasked=True))
    assert order["customerName"] == "nurul.izzah"
    assert (order["customerPhone"], order["address"]) == (None, None)


def test_masked_details_do_not_overwrite_clear_ones(shop):
    order_sn = shop.place_order()
    shop.state.orders[order_sn].is_masked = True
    shop.advance_order(order_sn)
    order = shop.get_order(order_sn)
    assert (order["customerName"], order["customerPhone"]) == ("Nurul Izzah", "60120000141")


@pytest.mark.parametrize(
    ("step_count", "expected_statuses"),
    [
        (1, ("pending", "label_created")),
        (2, ("in_transit", "picked_up")),
        (3, ("completed", "delivered")),
        (4, ("completed", "delivered")),
    ],
)
def test_order_and_shipment_follow_shopee(shop, step_count, expected_statuses):
    order_sn = shop.place_order()
    shop.advance_order(order_sn, step_count)

    order = shop.get_order(order_sn)
    assert (order["status"], order["shipment"]["status"]) == expected_statuses
    assert order["shipment"]["courier"] == "spx"
    assert order["shipment"]["trackingNumber"] == shop.state.orders[order_sn].tracking_number
    assert len(order["shipment"]["events"]) == min(step_count, 3)


def test_timeline_is_rechecked_without_a_push(shop, run_worker):
    order_sn = shop.place_order()
    shop.advance_order(order_sn, 2)
    run_worker(minutes_later=20)
    shop.update_order(order_sn, "events", description="At the Ipoh hub", shouldPush=False)

    run_worker(minutes_later=31)

    shipment = shop.get_order(order_sn)["shipment"]
    assert shipment["status"] == "in_transit"
    assert shipment["events"][0]["description"] == "At the Ipoh hub"


def test_recheck_without_a_change_updates_last_checked_at(shop, run_worker):
    order_sn = shop.place_order()
    shop.advance_order(order_sn, 2)
    run_worker(minutes_later=20)
    previous_check_time = shop.get_order(order_sn)["shipment"]["lastCheckedAt"]

    run_worker(minutes_later=31)

    assert shop.get_order(order_sn)["shipment"]["lastCheckedAt"] > previous_check_time


def test_cancellation_request_only_flags_the_order(shop):
    order_sn = shop.place_order()
    shop.advance_order(order_sn)
    shop.update_order(order_sn, "status", status="IN_CANCEL")
    order = shop.get_order(order_sn)
    assert (order["status"], order["flag"]) == ("pending", "cancel_requested")


@pytest.mark.parametrize(("is_parcel_lost", "expected_stock"), [(False, 10), (True, 9)])
@pytest.mark.parametrize("should_push", [True, False])
def test_cancellation_restores_stock_unless_the_parcel_is_lost(
    shop, tote_bag, should_push, is_parcel_lost, expected_stock
):
    order_sn = shop.place_order(shouldPush=should_push)
    shop.advance_order(order_sn, 2, shouldPush=should_push)
    shop.update_order(order_sn, "status", status="CANCELLED", isParcelLost=is_parcel_lost)

    assert shop.get_order(order_sn)["status"] == "cancelled"
    assert get_stock(shop.owner, tote_bag) == expected_stock


def test_partial_cancellation_restores_the_cancelled_units(shop, tote_bag, intercept_call):
    order_sn = shop.place_order(lines=[{"sku": "BTK-IND", "quantity": 3}])

    def cancel_unit(response):
        body = response.json()
        body["response"]["order_list"][0]["item_list"][0]["cancelled_qty"] = 1
        return httpx.Response(200, json=body)

    intercept_call("get_order_detail", cancel_unit)
    shop.update_order(order_sn, "push")

    assert get_stock(shop.owner, tote_bag) == 8


@pytest.mark.parametrize(
    ("return_request", "expected"),
    [
        ({"status": "REQUESTED"}, ("completed", "return_requested", 8)),
        ({"status": "CANCELLED"}, ("completed", None, 8)),
        ({}, ("returned", None, 10)),
        ({"isRefundOnly": True}, ("returned", None, 8)),
        ({"isRefundOnly": True, "refundAmount": 500}, ("completed", None, 8)),
        ({"unitCount": 1, "refundAmount": 3290}, ("completed", None, 8)),
    ],
)
def test_return_sets_status_flag_and_stock(shop, tote_bag, run_worker, return_request, expected):
    order_sn = shop.place_order(lines=[{"sku": "BTK-IND", "quantity": 2}])
    shop.advance_order(order_sn, 4)
    run_worker(minutes_later=60)
    shop.update_order(order_sn, "return", shouldPush=False, **return_request)

    run_worker()

    order = shop.get_order(order_sn)
    assert (order["status"], order["flag"], get_stock(shop.owner, tote_bag)) == expected


def test_unsupported_currency_is_listed_as_not_imported(shop):
    order_sn = shop.place_order(currency="THB")

    [failure] = get_status(shop.owner)["failedOrders"]
    assert list_orders(shop.owner) == []
    assert (failure["externalRef"], failure["isRetrying"]) == (order_sn, False)
    assert (failure["reason"], failure["detail"]) == ("unsupported_currency", "THB")


def test_invalid_order_is_listed_and_does_not_block_the_next(shop, intercept_call):
    invalid_sn, valid_sn = (shop.place_order(shouldPush=False) for _ in range(2))
    intercept_call("get_order_detail", build_order_patcher(item_list=[]))

    shop.sync_orders()

    [failure] = get_status(shop.owner)["failedOrders"]
    assert (failure["externalRef"], failure["reason"]) == (invalid_sn, "invalid_order")
    assert [order["externalRef"] for order in list_orders(shop.owner)] == [valid_sn]


def test_sync_retries_an_order_that_was_not_imported(shop, intercept_call):
    intercept_call("get_order_detail", build_order_patcher(total_amount="unknown"))
    order_sn = shop.place_order()
    assert get_status(shop.owner)["failedOrders"][0]["detail"] == "total_amount"

    shop.sync_orders()

    assert shop.get_order(order_sn)["total"] == 3780
    assert get_status(shop.owner)["failedOrders"] == []
