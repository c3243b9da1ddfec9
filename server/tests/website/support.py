"""Webhook payloads of a Malaysian shop, and a client that signs them."""

import json
from dataclasses import dataclass
from datetime import timedelta

from jualan.periods import get_current_time
from jualan.website.connections import calculate_signature
from tests.support.accounts import Account
from tests.support.factories import read_json

SIGNATURE_HEADERS = {"woocommerce": "X-WC-Webhook-Signature", "shopify": "X-Shopify-Hmac-Sha256"}


def format_time(offset_seconds=0):
    """Return a UTC time without an offset, as WooCommerce does."""
    return f"{get_current_time() + timedelta(seconds=offset_seconds):%Y-%m-%dT%H:%M:%S}"


def build_custom_order(**overrides):
    return {
        "externalRef": "12",
        "country": "MY",
        "customerName": "Nurul Huda",
        "items": [{"sku": "TOTE-RED", "name": "Tote Bag", "unitPrice": 2500, "qty": 2}],
        "shippingFee": 800,
    } | overrides


def build_woocommerce_line(**overrides):
    line = {"name": "Kopi &amp; Teh", "sku": "TOTE-RED", "quantity": 2, "subtotal": "39.98"}
    return line | {"total": "34.98", "price": 17.49} | overrides


def build_woocommerce_order(**overrides):
    return {
        "id": 12,
        "status": "processing",
        "currency": "MYR",
        "date_created_gmt": format_time(),
        "date_modified_gmt": format_time(),
        "date_paid_gmt": format_time(),
        "date_completed_gmt": None,
        "payment_method": "billplz",
        "customer_note": "",
        "billing": {
            "first_name": "Tan",
            "last_name": "Mei Ling",
            "address_1": "8 Lorong Selamat",
            "city": "George Town",
            "state": "PNG",
            "postcode": "10400",
            "country": "MY",
            "phone": "016-555 0142",
        },
        "shipping": {"first_name": "", "address_1": "", "country": ""},
        "line_items": [build_woocommerce_line()],
        "discount_total": "5.00",
        "shipping_total": "8.00",
        "total_tax": "2.10",
        "total": "45.08",
    } | overrides


def build_shopify_fulfillment(**overrides):
    fulfillment = {"tracking_company": "J&T Express", "tracking_number": "630000000001"}
    return fulfillment | {"status": "success", "shipment_status": None} | overrides


def build_shopify_order(**overrides):
    return {
        "id": 12,
        "order_number": 1012,
        "test": False,
        "currency": "MYR",
        "created_at": f"{format_time()}Z",
        "updated_at": f"{format_time()}Z",
        "cancelled_at": None,
        "financial_status": "paid",
        "fulfillment_status": None,
        "note": None,
        "shipping_address": {
            "name": "Arjun Pillai",
            "phone": "+60175550188",
            "address1": "21 Jalan Tun Sambanthan",
            "address2": None,
            "city": "Ipoh",
            "province": "Perak",
            "zip": "30000",
            "country_code": "MY",
        },
        "line_items": [{"name": "Tote Bag", "sku": "TOTE-RED", "quantity": 3, "price": "19.99"}],
        "shipping_lines": [{"price": "7.50"}],
        "fulfillments": [],
        "total_discounts": "6.00",
        "total_price": "61.47",
    } | overrides


def get_channel(owner):
    return read_json(owner.get("/channels/website"))


def get_connection(owner, platform):
    return next(row for row in get_channel(owner)["connections"] if row["platform"] == platform)


@dataclass
class Website:
    owner: Account
    platform: str
    url: str
    secret: str

    def post(self, payload, site_url="https://kedai.example/"):
        body = payload if isinstance(payload, bytes) else json.dumps(payload).encode()
        if self.platform == "custom":
            headers = {"X-Business-Key": self.secret}
        else:
            signature = calculate_signature(self.secret, body).decode()
            headers = {SIGNATURE_HEADERS[self.platform]: signature, "X-WC-Webhook-Source": site_url}
        return self.owner.client.post(self.url, content=body, headers=headers)


def connect_website(owner, platform):
    if platform == "custom":
        secret = read_json(owner.post("/channels/website/key"))["key"]
    elif platform == "woocommerce":
        secret = read_json(owner.post("/channels/website/woocommerce/secret"))["secret"]
    else:
        secret = "shopify-signing-secret"
        owner.put("/channels/website/shopify/secret", json={"secret": secret}).raise_for_status()
    return Website(owner, platform, get_connection(owner, platform)["webhookUrl"], secret)
