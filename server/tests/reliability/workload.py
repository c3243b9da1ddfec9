"""Concurrent clients that, like the outbox, repeat a write until it is acknowledged.

An acknowledged write is never sent again, so a lost commit stays visible. An unacknowledged one is
always sent again, so a write that is not idempotent shows as a duplicate.
"""

import json
import time
from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from itertools import count
from threading import Event

import httpx

from tests.support.factories import (
    build_item,
    build_order,
    create_product,
    generate_id,
    get_analytics,
    get_stock,
    read_json,
)
from tests.support.images import post_proof
from tests.support.processes import wait_until
from tests.website.support import build_custom_order, build_woocommerce_order, connect_website

CLIENTS_PER_WRITE_KIND = 2
RETRY_DELAY_SECONDS = 0.1
OPENING_STOCK = 100_000
UNITS_PER_ORDER = 2


def list_all_orders(owner):
    page = read_json(owner.get("/orders"))
    orders = page["items"]
    while page["nextCursor"]:
        page = read_json(owner.get("/orders", params={"cursor": page["nextCursor"]}))
        orders += page["items"]
    return orders


class Workload:
    def __init__(self, owner):
        self.owner = owner
        self.product = create_product(owner, sku="TOTE-RED", stock=OPENING_STOCK)
        self.website = connect_website(owner, "custom")
        self.woocommerce = connect_website(owner, "woocommerce")
        self.order_numbers = count(1)
        # Each order's customer name is unique, and identifies it whatever its source.
        self.customer_names = []
        self.proof_ids = []
        self.retry_reasons = []
        self.client_futures = []
        self.is_aborted = False

    def send_until_acknowledged(self, send_request):
        while not self.is_aborted:
            try:
                response = send_request()
            except httpx.TransportError as error:
                self.retry_reasons.append(type(error).__name__)
            else:
                if response.status_code != 503:
                    return response.raise_for_status()
                self.retry_reasons.append("503")
            time.sleep(RETRY_DELAY_SECONDS)
        raise InterruptedError("The workload was aborted")

    def send_sale(self):
        name = f"Customer {next(self.order_numbers)}"
        items = [build_item(self.product, qty=UNITS_PER_ORDER)]
        sale = build_order(source="instore", paymentMethod="qr", items=items, customerName=name)
        self.send_until_acknowledged(lambda: self.owner.post("/orders", json=sale))
        self.customer_names.append(name)
        return sale

    def send_sale_with_proof(self):
        sale, proof_id = self.send_sale(), generate_id()
        self.send_until_acknowledged(lambda: post_proof(self.owner, sale, id=proof_id))
        self.proof_ids.append(proof_id)

    def send_website_order(self):
        number = next(self.order_numbers)
        order = build_custom_order(externalRef=str(number), customerName=f"Customer {number}")
        self.send_until_acknowledged(lambda: self.website.post(order))
        self.customer_names.append(f"Customer {number}")

    def build_woocommerce_delivery(self):
        number = next(self.order_numbers)
        order = build_woocommerce_order(id=number)
        order["billing"] |= {"first_name": "Customer", "last_name": str(number)}
        return f"Customer {number}", json.dumps(order).encode()

    def send_woocommerce_order(self):
        name, body = self.build_woocommerce_delivery()
        self.send_until_acknowledged(lambda: self.woocommerce.post(body))
        self.customer_names.append(name)

    def store_deliveries(self, postgres, delivery_count):
        """Store deliveries as requests do that end before the import, leaving it to the worker."""
        deliveries = dict(self.build_woocommerce_delivery() for _ in range(delivery_count))
        rows = postgres.execute(
            """
            INSERT INTO website_delivery (business_id, id, platform, site_host, body, received_at)
            SELECT %s, gen_random_uuid(), 'woocommerce', 'kedai.example', unnest(%s), now()
            RETURNING id
            """,
            self.owner.business_id,
            list(deliveries.values()),
        )
        self.customer_names.extend(deliveries)
        return [delivery_id for (delivery_id,) in rows]

    @contextmanager
    def run_clients(self):
        stop_event = Event()

        def repeat_write(send_write):
            while not stop_event.is_set():
                send_write()

        writes = CLIENTS_PER_WRITE_KIND * [
            self.send_sale,
            self.send_sale_with_proof,
            self.send_website_order,
            self.send_woocommerce_order,
        ]
        with ThreadPoolExecutor(len(writes)) as executor:
            self.client_futures = [executor.submit(repeat_write, write) for write in writes]
            try:
                yield
                stop_event.set()
                wait_until(lambda: all(future.done() for future in self.client_futures))
                self.raise_client_errors()
            except BaseException:
                self.is_aborted = True
                raise

    def raise_client_errors(self):
        for future in self.client_futures:
            if future.done():
                future.result()

    def wait_for_orders(self, order_count):
        """Wait until `order_count` further orders are acknowledged."""
        expected_count = len(self.customer_names) + order_count

        def has_expected_count():
            self.raise_client_errors()
            return len(self.customer_names) >= expected_count

        wait_until(has_expected_count)

    def assert_stored_once(self):
        orders = list_all_orders(self.owner)
        proofs = [proof for order in orders for proof in order["proofs"]]
        [totals] = get_analytics(self.owner, "year")["totals"]

        assert Counter(order["customerName"] for order in orders) == Counter(self.customer_names)
        assert len({order["number"] for order in orders}) == len(orders)
        assert get_stock(self.owner, self.product) == OPENING_STOCK - UNITS_PER_ORDER * len(orders)
        assert totals["orderCount"] == len(orders)
        assert totals["revenue"] == sum(order["total"] for order in orders)
        assert Counter(proof["id"] for proof in proofs) == Counter(self.proof_ids)
        assert all(self.owner.get(proof["photoUrl"]).is_success for proof in proofs)
