"""Every route, with a valid request and the status that each kind of caller gets."""

from typing import NamedTuple

from dev.simulators.couriers import CREDENTIALS
from tests.support.access import NEW_PASSWORD
from tests.support.accounts import PASSWORD
from tests.support.factories import (
    build_item,
    build_order,
    build_product,
    build_status_change,
    format_past_time,
    generate_id,
)
from tests.support.images import build_files
from tests.website.support import build_custom_order, build_shopify_order, build_woocommerce_order


class Statuses(NamedTuple):
    no_token: int
    no_business: int
    other_owner: int
    staff: int
    owner: int


def expect_for_all(status):
    return Statuses(status, status, status, status, status)


def expect_for_users(status):
    return Statuses(401, status, status, status, status)


# A `ROW` route names a row of the business in its path. The others act on the caller's business.
MEMBER = Statuses(401, 403, 200, 200, 200)
MEMBER_ROW = Statuses(401, 403, 404, 200, 200)
OWNER = Statuses(401, 403, 200, 403, 200)
OWNER_NO_CONTENT = Statuses(401, 403, 204, 403, 204)
OWNER_ROW = Statuses(401, 403, 404, 403, 200)
OWNER_ROW_NO_CONTENT = Statuses(401, 403, 404, 403, 204)
SHOPEE_TASK = Statuses(401, 403, 409, 403, 202)

STATUSES_BY_ROUTE = {
    "GET /health": expect_for_all(200),
    "GET /openapi.json": expect_for_all(200),
    # These take a password, a code, a key or a signature, which no session token replaces.
    "POST /auth/signup": expect_for_all(409),
    "POST /auth/signin": expect_for_all(401),
    "POST /auth/forgot-password": expect_for_all(204),
    "POST /auth/reset-password": expect_for_all(422),
    "POST /webhooks/website": expect_for_all(401),
    "POST /webhooks/woocommerce/{business_id}": expect_for_all(401),
    "POST /webhooks/shopify/{business_id}": expect_for_all(401),
    "POST /webhooks/shopee": expect_for_all(401),
    "GET /channels/shopee/callback": expect_for_all(400),
    # Account
    "GET /auth/profile": expect_for_users(200),
    "POST /auth/signout": expect_for_users(204),
    "POST /auth/signout-everywhere": expect_for_users(204),
    "PATCH /account": expect_for_users(200),
    "POST /account/password": expect_for_users(204),
    "GET /account/deletion": expect_for_users(200),
    "POST /account/deletion": expect_for_users(204),
    # Business and team
    "POST /businesses": Statuses(401, 422, 409, 200, 200),
    "PATCH /business": OWNER,
    "PUT /business/payment-qr": OWNER,
    "DELETE /business/payment-qr": OWNER,
    "GET /invites": OWNER,
    "POST /invites": OWNER,
    "DELETE /invites/{invite_id}": OWNER_ROW_NO_CONTENT,
    "POST /invites/accept": Statuses(401, 410, 409, 409, 409),
    "GET /members": OWNER,
    "DELETE /members/{member_id}": OWNER_ROW_NO_CONTENT,
    "PATCH /member": MEMBER,
    # Orders
    "GET /orders": MEMBER,
    "POST /orders": MEMBER,
    "GET /orders/counts": MEMBER,
    "GET /orders/{order_id}": MEMBER_ROW,
    "POST /orders/{order_id}/status": MEMBER_ROW,
    "POST /orders/{order_id}/edits": MEMBER_ROW,
    "POST /orders/{order_id}/payments": MEMBER_ROW,
    "POST /orders/{order_id}/proofs": MEMBER_ROW,
    "DELETE /orders/{order_id}/proofs/{proof_id}": MEMBER_ROW,
    "GET /media/{file_name}": MEMBER_ROW,
    "GET /changes": Statuses(401, 403, 410, 200, 200),
    # Products
    "GET /products": MEMBER,
    "POST /products": OWNER,
    "GET /products/{product_id}": MEMBER_ROW,
    "PUT /products/{product_id}": OWNER_ROW,
    "DELETE /products/{product_id}": OWNER_ROW,
    "POST /products/{product_id}/stock-adjustments": OWNER_ROW,
    "PUT /products/{product_id}/image": OWNER_ROW,
    "DELETE /products/{product_id}/image": OWNER_ROW,
    "GET /products/{product_id}/variations/{variation_id}/stock-movements": MEMBER_ROW,
    "GET /products/{product_id}/sales": OWNER_ROW,
    "GET /imports/products/template": OWNER,
    "POST /imports/products/preview": OWNER,
    "POST /imports/products": OWNER,
    # Reports
    "GET /analytics": OWNER,
    "GET /customers": OWNER,
    "GET /customers/suggestions": MEMBER,
    "GET /customers/{customer_id}": OWNER_ROW,
    "GET /customers/{customer_id}/orders": OWNER_ROW,
    "GET /daily-summary": OWNER,
    "PATCH /daily-summary/{date}/cash-drawers/{currency}": OWNER,
    "GET /exports/orders": OWNER,
    "GET /exports/products": OWNER,
    # Channels
    "GET /couriers/tracked": MEMBER,
    "GET /couriers/accounts": OWNER,
    "PUT /couriers/accounts/{provider}": OWNER,
    "DELETE /couriers/accounts/{provider}": OWNER_NO_CONTENT,
    "GET /channels/website": OWNER,
    "POST /channels/website/key": OWNER,
    "POST /channels/website/woocommerce/secret": OWNER,
    "PUT /channels/website/shopify/secret": OWNER_NO_CONTENT,
    "DELETE /channels/website/connections/{platform}": OWNER_NO_CONTENT,
    "POST /channels/website/deliveries/{delivery_id}/retry": OWNER_ROW,
    "DELETE /channels/website/deliveries/{delivery_id}": OWNER_ROW_NO_CONTENT,
    "GET /channels/shopee": OWNER,
    "DELETE /channels/shopee": OWNER,
    "POST /channels/shopee/authorization": OWNER,
    "POST /channels/shopee/sync": SHOPEE_TASK,
    "POST /channels/shopee/product-import": SHOPEE_TASK,
    "GET /channels/shopee/unmatched-listings": OWNER,
    "PUT /channels/shopee/listings/{listing_id}/link": OWNER_ROW_NO_CONTENT,
}

FIXED_PATH_PARAMETERS = {
    "provider": "jnt",
    "platform": "custom",
    "date": "2026-10-01",
    "currency": "MYR",
}


def sort_routes(routes):
    """Order `routes` so that none removes a row that a later one addresses."""
    methods = ["GET", "POST", "PATCH", "PUT", "DELETE"]
    return sorted(
        routes,
        key=lambda route: (
            route == "POST /account/deletion",
            methods.index(route.split()[0]),
            -len(route),
        ),
    )


def build_bodies(ids):
    """Return JSON bodies by route. Each id in them belongs to the filled business."""
    email = f"{generate_id()}@example.com"
    product_ids = {"productId": ids["product_id"], "variationId": ids["variation_id"]}
    contact = {"customerName": "Nurul", "customerPhone": "016-555 0142", "address": "Ipoh"}
    shipment = {"courier": "jnt", "trackingNumber": "630000000001"}
    pricing = {"country": "MY", "items": [build_item(**product_ids)], "discount": 0}
    variation = {"id": generate_id(), "label": "Red", "price": 100, "sku": "R", "stock": 1}
    past_time = format_past_time(minutes=1)
    return {
        "POST /auth/signup": {"name": "Nurul", "email": ids["owner_email"], "password": PASSWORD},
        "POST /auth/signin": {"email": ids["owner_email"], "password": NEW_PASSWORD},
        "POST /auth/forgot-password": {"email": email},
        "POST /auth/reset-password": {"email": email, "code": "A", "newPassword": NEW_PASSWORD},
        "POST /webhooks/website": build_custom_order(),
        "POST /webhooks/woocommerce/{business_id}": build_woocommerce_order(),
        "POST /webhooks/shopify/{business_id}": build_shopify_order(),
        "POST /webhooks/shopee": {"shop_id": 1, "data": {"ordersn": "A1"}},
        "PATCH /account": {"name": "Nurul"},
        "POST /account/password": {"currentPassword": PASSWORD, "newPassword": PASSWORD},
        "POST /account/deletion": {"password": PASSWORD},
        "POST /businesses": {"id": ids["business_id"], "name": "Kedai", "defaultCountry": "MY"},
        "PATCH /business": {"name": "Kedai", "phone": "016-555 0142", "address": "Ipoh"},
        "POST /invites": {"id": ids["invite_id"], "email": email},
        "POST /invites/accept": {"code": ids["revoked_invite_code"]},
        "PATCH /member": {"notifyNewOrders": False},
        "POST /orders": build_order(
            id=ids["order_id"], createdAt=past_time, shipment=shipment, **contact, **pricing
        ),
        "POST /orders/{order_id}/status": build_status_change("new", "pending", shipment=shipment),
        "POST /orders/{order_id}/edits": {
            **{"id": generate_id(), "baseEditId": None, "pricing": pricing, "shipment": shipment},
            **contact,
        },
        "POST /orders/{order_id}/payments": {
            "id": generate_id(),
            "paymentMethod": "qr",
            "paidAt": past_time,
        },
        "POST /products": build_product(id=ids["product_id"], sku="TOTE", stock=1),
        "PUT /products/{product_id}": build_product(variations=[variation]),
        "POST /products/{product_id}/stock-adjustments": {
            "id": generate_id(),
            "variationId": ids["variation_id"],
            "kind": "add",
            "quantity": 1,
        },
        "PATCH /daily-summary/{date}/cash-drawers/{currency}": {"countedCash": 100},
        "PUT /couriers/accounts/{provider}": {"credentials": CREDENTIALS["jnt"]},
        "PUT /channels/website/shopify/secret": {"secret": "another-signing-secret"},
        "PUT /channels/shopee/listings/{listing_id}/link": product_ids,
    }


def build_request(route, ids):
    """Return the arguments of `client.request` for `route`."""
    method, template = route.split()
    csv_files = {"file": ("products.csv", b"Name,Price\nKopi,4.50\n")}
    proof_form = {"id": ids["proof_id"], "takenAt": format_past_time(minutes=1)}
    options_by_route = {
        "PUT /business/payment-qr": {"files": build_files()},
        "PUT /products/{product_id}/image": {"files": build_files()},
        "POST /orders/{order_id}/proofs": {"files": build_files(), "data": proof_form},
        "POST /imports/products/preview": {"files": csv_files},
        "POST /imports/products": {"files": csv_files, "data": {"id": generate_id()}},
        "GET /changes": {"params": {"cursor": ids["change_cursor"]}},
        "GET /analytics": {"params": {"period": "year"}},
        "GET /exports/orders": {"params": {"from": "2000-01-01", "to": "2999-12-31"}},
        "GET /channels/shopee/callback": {"params": {"state": "A", "code": "A", "shop_id": 1}},
    }
    options_by_route |= {name: {"json": body} for name, body in build_bodies(ids).items()}
    path = template.format_map(ids | FIXED_PATH_PARAMETERS)
    return {"method": method, "url": path, **options_by_route.get(route, {})}
