"""Request bodies, and calls that set up data through the API."""

from datetime import timedelta
from uuid import uuid4

from jualan.periods import get_current_time


def generate_id():
    return str(uuid4())


def read_json(response):
    assert response.is_success, response.text
    return response.json()


def build_product(**overrides):
    return {"id": generate_id(), "name": "Tote Bag", "basePrice": 2500, **overrides}


def create_product(owner, **overrides):
    return read_json(owner.post("/products", json=build_product(**overrides)))


def get_stock(account, product, variation_index=0):
    variations = read_json(account.get(f"/products/{product['id']}"))["variations"]
    return variations[variation_index]["stock"]


def build_item(product=None, **overrides):
    """Return a line for the product's first variation or, without `product`, a custom line."""
    item = {"id": generate_id(), "nameSnapshot": "Gift Wrap", "unitPrice": 2500, "qty": 1}
    if product:
        item |= {
            "productId": product["id"],
            "variationId": product["variations"][0]["id"],
            "nameSnapshot": product["name"],
            "unitPrice": product["basePrice"],
        }
    return item | overrides


def build_order(**overrides):
    order = {"id": generate_id(), "source": "manual", "country": "MY", "items": [build_item()]}
    return order | overrides


def create_order(account, **overrides):
    return read_json(account.post("/orders", json=build_order(**overrides)))


def create_sale(account, **overrides):
    return create_order(account, **{"source": "instore", "paymentMethod": "cash", **overrides})


def get_order(account, order):
    return read_json(account.get(f"/orders/{order['id']}"))


def list_orders(account, **parameters):
    return read_json(account.get("/orders", params=parameters))["items"]


def build_status_change(from_status, to_status, **overrides):
    updated_at = get_current_time().isoformat()
    change = {"id": generate_id(), "from": from_status, "to": to_status, "updatedAt": updated_at}
    return change | overrides


def move_order(account, order, *statuses):
    """Move the order through `statuses` and return it."""
    for status in statuses:
        change = build_status_change(order["status"], status)
        if status == "in_transit" and not order["shipment"]:
            change["shipment"] = {"courier": "jnt", "trackingNumber": "630000000001"}
        order = read_json(account.post(f"/orders/{order['id']}/status", json=change))["order"]
    return order


def get_analytics(owner, period="day", **parameters):
    return read_json(owner.get("/analytics", params={"period": period, **parameters}))


def get_error(response):
    return response.status_code, response.json().get("code")


def post_status_change(account, order, from_status, to_status, **overrides):
    change = build_status_change(from_status, to_status, **overrides)
    return account.post(f"/orders/{order['id']}/status", json=change)


def post_edit(account, order, **fields):
    edit = {"id": generate_id(), "baseEditId": order["lastEditId"], **fields}
    return account.post(f"/orders/{order['id']}/edits", json=edit)


def edit_items(account, order, items, **pricing):
    pricing = {"country": order["country"], "items": items, **pricing}
    return read_json(post_edit(account, order, pricing=pricing))


def pay_order(account, order, **overrides):
    payment = {"id": generate_id(), "paymentMethod": "qr", **overrides}
    return read_json(account.post(f"/orders/{order['id']}/payments", json=payment))


def post_stock_adjustment(owner, product, kind, **fields):
    variation_id = product["variations"][0]["id"]
    adjustment = {"id": generate_id(), "variationId": variation_id, "kind": kind, **fields}
    return owner.post(f"/products/{product['id']}/stock-adjustments", json=adjustment)


def adjust_stock(owner, product, kind, **fields):
    return read_json(post_stock_adjustment(owner, product, kind, **fields))


def format_past_time(**duration):
    return (get_current_time() - timedelta(**duration)).isoformat()
