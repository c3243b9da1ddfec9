from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from threading import Barrier

import httpx
import pytest

from jualan.database import open_read_session
from jualan.shopee.models import ShopeeConnection
from jualan.shopee.tokens import get_access, refresh_access
from tests.support.factories import create_product, get_stock, list_orders
from tests.support.shopee import authorize_shop, connect_shop, get_status


def test_server_without_credentials_reports_not_configured(owner):
    assert get_status(owner)["state"] == "not_configured"
    assert owner.post("/channels/shopee/authorization").json()["code"] == "shopee_not_configured"


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", ""),
        ("DELETE", ""),
        ("POST", "/authorization"),
        ("POST", "/sync"),
        ("POST", "/product-import"),
        ("GET", "/unmatched-listings"),
        ("PUT", "/listings/shopee-1-0/link"),
    ],
)
def test_staff_is_refused(staff, method, path):
    assert staff.request(method, f"/channels/shopee{path}").status_code == 403


@pytest.mark.parametrize("path", ["sync", "product-import"])
def test_action_requires_a_connection(simulator, owner, path):
    assert owner.post(f"/channels/shopee/{path}").json()["code"] == "shopee_not_connected"


def test_callback_connects_the_shop(simulator, owner, client):
    response = client.get(authorize_shop(simulator, owner))

    status = get_status(owner)
    assert "Shopee is connected" in response.text
    assert (status["state"], status["shopName"]) == ("connected", "Kedai Demo Official")
    assert status["lastSyncedAt"]


def test_main_account_with_one_shop_connects(simulator, owner, client):
    url = httpx.URL(authorize_shop(simulator, owner))
    client.get(url.copy_remove_param("shop_id").copy_add_param("main_account_id", "7"))
    assert get_status(owner)["shopId"] == url.params["shop_id"]


def test_state_works_once(simulator, owner, client):
    url = authorize_shop(simulator, owner)
    client.get(url)
    assert "This link has expired" in client.get(url).text


def test_state_expires(simulator, owner, client, clock):
    url = authorize_shop(simulator, owner)
    clock.shift(timedelta(minutes=31))
    assert "This link has expired" in client.get(url).text


def test_cancelled_authorization_connects_nothing(simulator, owner, client):
    assert client.get(authorize_shop(simulator, owner, decision="cancel")).status_code == 400
    assert get_status(owner)["state"] == "disconnected"


def test_invalid_code_connects_nothing(simulator, owner, client):
    url = httpx.URL(authorize_shop(simulator, owner)).copy_set_param("code", "invalid")
    assert "could not finish" in client.get(url).text
    assert get_status(owner)["state"] == "disconnected"


def test_shop_connects_to_one_business(shop, other_owner, client):
    response = client.get(authorize_shop(shop.simulator, other_owner, shop=str(shop.id)))
    assert "already in use" in response.text
    assert get_status(other_owner)["state"] == "disconnected"


def test_order_reaches_only_its_own_business(shop, other_owner):
    connect_shop(shop.simulator, other_owner)
    shop.place_order()
    assert (len(list_orders(shop.owner)), len(list_orders(other_owner))) == (1, 0)


def test_history_is_imported_without_moving_stock(simulator, owner):
    product = create_product(owner, sku="SBG-200", stock=10)
    shop = connect_shop(simulator, owner, shop="new")

    orders = list_orders(owner, limit=100)
    expected_totals = {order.order_sn: order.total for order in shop.state.orders.values()}
    assert {order["externalRef"]: order["total"] for order in orders} == expected_totals
    assert all(order["isHistoryImport"] for order in orders)
    assert product["id"] in {item["productId"] for order in orders for item in order["items"]}
    assert get_stock(owner, product) == 10


def test_tokens_are_encrypted_at_rest(shop):
    with open_read_session() as session:
        stored_row = session.get(ShopeeConnection, shop.owner.business_id).model_dump_json()
    tokens = [shop.state.refresh_token, *shop.state.access_tokens]
    assert not any(token in stored_row for token in tokens)


def test_token_is_refreshed_before_it_expires(shop, clock):
    first_access = get_access(shop.owner.business_id)
    clock.shift(timedelta(hours=3, minutes=55))
    assert get_access(shop.owner.business_id) != first_access


def test_concurrent_tasks_share_one_refresh(shop):
    business_id, task_count = shop.owner.business_id, 6
    stale_access, barrier = get_access(business_id), Barrier(task_count)

    def run_refresh(_):
        barrier.wait()
        return refresh_access(business_id, stale_access)

    with ThreadPoolExecutor(task_count) as executor:
        accesses = set(executor.map(run_refresh, range(task_count)))

    assert len(accesses - {stale_access}) == 1
    assert len(shop.state.access_tokens) == 2


def test_revocation_requires_reconnecting(shop, run_worker):
    shop.send_control("revoke")
    run_worker(minutes_later=0)

    status = get_status(shop.owner)
    assert status["state"] == "needs_reconnect"
    assert status["lastError"]["code"] == "shopee_authorization_ended"


def test_reconnecting_imports_the_gap_as_new_sales(shop, tote_bag, run_worker, clock):
    shop.send_control("revoke")
    run_worker()
    order_sn = shop.place_order(shouldPush=False)
    clock.shift(timedelta(days=20))

    connect_shop(shop.simulator, shop.owner, shop=str(shop.id))

    assert not shop.get_order(order_sn)["isHistoryImport"]
    assert get_stock(shop.owner, tote_bag) == 9
    assert get_status(shop.owner)["lastError"] is None


def test_connecting_another_shop_replaces_the_first(shop):
    connect_shop(shop.simulator, shop.owner)
    shop.place_order()
    assert list_orders(shop.owner) == []


def test_disconnecting_keeps_orders_and_stops_imports(shop, run_worker):
    order_sn = shop.place_order()

    assert shop.owner.delete("/channels/shopee").json()["state"] == "disconnected"
    shop.place_order()
    run_worker()

    assert [order["externalRef"] for order in list_orders(shop.owner)] == [order_sn]
