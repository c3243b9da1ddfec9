from datetime import datetime
from random import Random

import pytest

from dev.demo.catalogue import VARIATIONS
from dev.demo.loader import RANDOM_SEED, load_demo
from dev.demo.plans import TODAY_ORDER_COUNT, generate_plans
from jualan.periods import LOCAL_TIME_ZONE, get_current_time, get_local_date
from tests.support.accounts import Account
from tests.support.factories import get_analytics, read_json


@pytest.mark.usefixtures("clock")
def test_demo_loads_once_and_fills_the_first_screens(client):
    order_count = load_demo(get_current_time())
    second_order_count = load_demo(get_current_time())

    credentials = {"email": "aina@example.com", "password": "jualan-demo"}
    session = read_json(client.post("/auth/signin", json=credentials))
    owner = Account(client, session["token"], session["user"]["id"], credentials["email"])
    counts = read_json(owner.get("/orders/counts"))
    products = read_json(owner.get("/products"))["items"]
    assert (counts["all"], second_order_count) == (order_count, 0)
    assert (counts["new"], counts["pending"], counts["in_transit"]) == (5, 4, 6)
    assert [totals["currency"] for totals in get_analytics(owner)["totals"]] == [
        "MYR",
        "SGD",
        "BND",
    ]
    assert {
        variation["id"]: variation["stock"]
        for product in products
        for variation in product["variations"]
    } == {
        str(product.get_variation_id(variation)): variation.final_stock
        for product, variation in VARIATIONS
    }


@pytest.mark.parametrize("hour", [0, 6, 13, 23])
def test_today_has_orders_in_the_past_at_any_hour(hour):
    now = datetime(2026, 3, 2, hour, 5, tzinfo=LOCAL_TIME_ZONE)

    times = [plan.created_at for plan in generate_plans(Random(RANDOM_SEED), now)]

    assert max(times) <= now
    assert [get_local_date(time) for time in times].count(now.date()) == TODAY_ORDER_COUNT
