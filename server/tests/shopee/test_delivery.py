"""However an order is delivered, and whatever fails, the orders and the stock end the same."""

import json

import httpx
import pytest

from dev.simulators.shopee.platform import PUSH_KEY
from jualan.businesses import transaction
from jualan.shopee import order_queue
from jualan.shopee.signatures import sign_push
from tests.support.factories import get_stock, list_orders
from tests.support.shopee import API_URL, get_status

EXPECTED_OUTCOME = (
    [
        ("new", 3290, 490, 3780, 0),
        ("in_transit", 6580, 490, 7070, 2),
        ("cancelled", 9870, 490, 10360, 0),
    ],
    7,
)


def post_push(client, message, key=PUSH_KEY):
    body = json.dumps(message).encode()
    signature = sign_push(key, f"{API_URL}/webhooks/shopee", body)
    return client.post("/webhooks/shopee", content=body, headers={"Authorization": signature})


def build_push(shop, order_sn, status="READY_TO_SHIP"):
    return {"code": 3, "shop_id": shop.id, "data": {"ordersn": order_sn, "status": status}}


def run_scenario(shop, should_push):
    order_sns = [
        shop.place_order(lines=[{"sku": "BTK-IND", "quantity": quantity}], shouldPush=should_push)
        for quantity in (1, 2, 3)
    ]
    shop.advance_order(order_sns[1], 2, shouldPush=should_push)
    shop.update_order(order_sns[2], "status", status="CANCELLED", shouldPush=should_push)
    return order_sns


def get_outcome(shop, product):
    summaries = [
        (
            order["status"],
            order["subtotal"],
            order["shippingFee"],
            order["total"],
            len(order["shipment"]["events"]) if order["shipment"] else 0,
        )
        for order in sorted(list_orders(shop.owner), key=lambda order: order["externalRef"])
    ]
    return summaries, get_stock(shop.owner, product)


def raise_timeout(_):
    raise httpx.ReadTimeout("timed out")


def test_pushes_in_order(shop, tote_bag):
    run_scenario(shop, should_push=True)
    assert get_outcome(shop, tote_bag) == EXPECTED_OUTCOME


def test_duplicated_and_reordered_pushes(shop, tote_bag, client):
    for order_sn in run_scenario(shop, should_push=False)[::-1] * 2:
        for status in ("SHIPPED", "READY_TO_SHIP", "UNPAID"):
            post_push(client, build_push(shop, order_sn, status))
    assert get_outcome(shop, tote_bag) == EXPECTED_OUTCOME


def test_dropped_pushes(shop, tote_bag, run_worker):
    run_scenario(shop, should_push=False)
    run_worker()
    assert get_outcome(shop, tote_bag) == EXPECTED_OUTCOME


def test_expired_token(shop, tote_bag):
    shop.send_control("expire-token")
    run_scenario(shop, should_push=True)
    assert get_outcome(shop, tote_bag) == EXPECTED_OUTCOME


@pytest.mark.parametrize("failure_kind", ["rate_limit", "timeout"])
@pytest.mark.parametrize(
    "path",
    ["get_order_list", "get_return_list", "get_order_detail", "get_escrow_detail", "tracking_info"],
)
def test_failed_call(shop, tote_bag, run_worker, intercept_call, path, failure_kind):
    run_scenario(shop, should_push=False)
    if failure_kind == "timeout":
        intercept_call(path, raise_timeout)
    else:
        shop.send_control("failures", kind=failure_kind, path=path)

    run_worker()
    run_worker(minutes_later=2)

    assert get_outcome(shop, tote_bag) == EXPECTED_OUTCOME
    assert get_status(shop.owner)["lastError"] is None


def test_worker_killed_mid_import_after_a_token_refresh(shop, tote_bag, run_worker, monkeypatch):
    order_sns = run_scenario(shop, should_push=False)
    complete_entry = order_queue.complete_entry

    def exit_before_commit(entry, recheck_delay):
        if entry.order_sn == order_sns[1]:
            raise SystemExit
        complete_entry(entry, recheck_delay)

    with monkeypatch.context() as patch:
        patch.setattr(order_queue, "complete_entry", exit_before_commit)
        with pytest.raises(SystemExit):
            run_worker(minutes_later=5 * 60)
    assert len(list_orders(shop.owner)) == 1

    run_worker(minutes_later=1)

    assert get_outcome(shop, tote_bag) == EXPECTED_OUTCOME


def test_worker_retries_a_pushed_order_before_the_next_poll(shop, run_worker):
    shop.send_control("failures", kind="rate_limit")
    order_sn = shop.place_order()
    status = get_status(shop.owner)
    assert (status["lastError"]["code"], status["pendingOrderCount"]) == ("shopee_rate_limited", 1)

    run_worker(minutes_later=1)

    assert shop.get_order(order_sn)["status"] == "new"


def test_server_error_for_one_order_does_not_block_the_next(shop):
    order_sns = [shop.place_order(shouldPush=False) for _ in range(2)]
    shop.send_control("failures", kind="server_error", path="get_escrow_detail")

    shop.sync_orders()

    assert [shop.get_order(order_sn)["shippingFee"] for order_sn in order_sns] == [0, 490]


def test_slow_fetch_does_not_overwrite_a_later_one(shop, intercept_call):
    order_sn = shop.place_order()
    simulated_order = shop.state.orders[order_sn]
    simulated_order.status = "IN_CANCEL"

    def withdraw_request(response):
        simulated_order.status = "READY_TO_SHIP"
        shop.update_order(order_sn, "push")
        return response

    intercept_call("get_order_detail", withdraw_request)
    shop.sync_orders()

    assert shop.get_order(order_sn)["flag"] is None


def test_failed_poll_keeps_its_checkpoint(shop, run_worker):
    order_sn = shop.place_order(shouldPush=False)
    shop.send_control("failures", kind="server_error", path="get_order_list")
    run_worker(minutes_later=60)
    assert list_orders(shop.owner) == []

    run_worker()

    assert shop.get_order(order_sn)["status"] == "new"


def test_window_with_a_stale_warning_is_polled_again(shop, run_worker, intercept_call):
    order_sn = shop.place_order(shouldPush=False)
    stale_body = {"error": "", "warning": "Results might be outdated", "response": {}}
    intercept_call("get_order_list", lambda _: httpx.Response(200, json=stale_body))
    run_worker(minutes_later=40)

    run_worker()

    assert shop.get_order(order_sn)["status"] == "new"


def test_poll_succeeds_without_access_to_returns(shop):
    shop.send_control("failures", kind="permission", path="get_return_list")
    shop.sync_orders()
    assert get_status(shop.owner)["lastError"] is None


def test_polling_overlap_neither_restamps_nor_announces(shop, tote_bag, run_worker, monkeypatch):
    run_scenario(shop, should_push=True)
    revisions = [order["revision"] for order in list_orders(shop.owner)]
    published_events = []
    monkeypatch.setattr(transaction, "publish_events", published_events.extend)

    run_worker()

    assert [order["revision"] for order in list_orders(shop.owner)] == revisions
    assert published_events == []
    assert get_stock(shop.owner, tote_bag) == 7


def test_push_is_answered_with_an_empty_body(shop, client):
    response = post_push(client, build_push(shop, shop.place_order(shouldPush=False)))
    assert (response.status_code, response.content) == (200, b"")


def test_push_with_a_wrong_signature_is_refused(shop, client):
    message = build_push(shop, shop.place_order(shouldPush=False))
    assert post_push(client, message, key="another-key").status_code == 401
    assert list_orders(shop.owner) == []


def test_unsigned_test_push_is_acknowledged(simulator, client):
    response = client.post("/webhooks/shopee", json={"code": 0, "data": {}})
    assert (response.status_code, response.content) == (200, b"")


@pytest.mark.parametrize(
    ("content", "expected_status_code"),
    [(b"not json", 422), (b'{"shop_id": 1e30}', 422), (b" " * 2_000_000, 413)],
    ids=["syntax", "range", "size"],
)
def test_malformed_push_is_refused(simulator, client, content, expected_status_code):
    assert client.post("/webhooks/shopee", content=content).status_code == expected_status_code


def test_order_that_shopee_does_not_return_is_listed_and_retried(shop, client):
    post_push(client, build_push(shop, "270110UNKNOWN"))
    [failure] = get_status(shop.owner)["failedOrders"]
    assert (failure["reason"], failure["isRetrying"]) == ("not_returned", True)
