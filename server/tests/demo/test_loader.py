from dev.demo.catalogue import VARIATIONS
from dev.demo.loader import load_demo
from jualan.periods import get_current_time
from tests.support.accounts import Account
from tests.support.factories import get_analytics, read_json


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
