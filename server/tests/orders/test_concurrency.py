"""Races against two uvicorn processes, one connection per client."""

import asyncio
from itertools import cycle

import httpx
import pytest

from tests.support.factories import (
    build_item,
    build_order,
    build_status_change,
    create_order,
    create_product,
    generate_id,
    get_analytics,
    get_stock,
    list_orders,
)
from tests.support.processes import run_api_server

CLIENT_COUNT = 200
REPEAT_COUNT = 30
TIMEOUT_SECONDS = 120


@pytest.fixture(scope="module")
def api_urls(api_url):
    """Two processes, because one serialises a business's writes before PostgreSQL sees them."""
    with run_api_server() as second_url:
        yield [api_url, second_url]


def post_concurrently(api_urls, account, path, bodies):
    async def post_bodies():
        async with httpx.AsyncClient(
            headers=account.headers,
            limits=httpx.Limits(max_connections=None, max_keepalive_connections=0),
            timeout=TIMEOUT_SECONDS,
            trust_env=False,
        ) as client:
            return await asyncio.gather(
                *(client.post(url + path, json=body) for url, body in zip(cycle(api_urls), bodies))
            )

    return asyncio.run(post_bodies())


def test_concurrent_sales_keep_stock_and_numbers_exact(api_urls, owner):
    product = create_product(owner, stock=500)
    sales = [
        build_order(source="instore", paymentMethod="cash", items=[build_item(product, qty=2)])
        for _ in range(CLIENT_COUNT)
    ]

    responses = post_concurrently(api_urls, owner, "/orders", sales)

    assert {response.status_code for response in responses} == {200}
    numbers = sorted(int(response.json()["number"]) for response in responses)
    assert numbers == list(range(1, CLIENT_COUNT + 1))
    assert get_stock(owner, product) == 500 - 2 * CLIENT_COUNT
    assert get_analytics(owner, "year")["totals"][0]["revenue"] == 5000 * CLIENT_COUNT


def test_concurrent_repeats_make_one_order(api_urls, owner):
    product = create_product(owner, stock=5)
    order = build_order(items=[build_item(product)])

    responses = post_concurrently(api_urls, owner, "/orders", [order] * REPEAT_COUNT)

    assert [response.json() for response in responses] == list_orders(owner) * REPEAT_COUNT
    assert get_stock(owner, product) == 4


def test_concurrent_cancellations_restore_stock_once(api_urls, owner):
    product = create_product(owner, stock=5)
    order = create_order(owner, items=[build_item(product, qty=2)])
    changes = [build_status_change("new", "cancelled") for _ in range(REPEAT_COUNT)]

    responses = post_concurrently(api_urls, owner, f"/orders/{order['id']}/status", changes)

    assert {response.status_code for response in responses} == {200}
    assert get_stock(owner, product) == 5


def test_one_of_concurrent_edits_wins(api_urls, owner):
    order = create_order(owner)
    edits = [{"id": generate_id(), "baseEditId": None, "notes": "X"} for _ in range(REPEAT_COUNT)]

    responses = post_concurrently(api_urls, owner, f"/orders/{order['id']}/edits", edits)

    status_codes = sorted(response.status_code for response in responses)
    assert status_codes == [200] + [409] * (REPEAT_COUNT - 1)
