"""A business with a row of each kind that a route can address."""

from sqlalchemy import text, update
from sqlmodel import SQLModel

from jualan.auth.models import User
from jualan.database import begin_transaction, open_read_session
from jualan.media.storage import get_media_directory
from jualan.orders.models import OrderItem
from jualan.shopee.connections import save_connection
from jualan.shopee.models import ShopeeListing
from jualan.shopee.payloads import Tokens
from tests.shipments.support import save_credentials
from tests.support.access import create_invite
from tests.support.accounts import create_staff
from tests.support.factories import (
    build_item,
    create_order,
    create_product,
    read_json,
)
from tests.support.images import build_files, post_proof
from tests.website.support import connect_website, get_channel

# Every name in the business holds this, so a response that leaks one can be recognised.
MARKER = "Rahsia"
LISTING_ID = "shopee-1-0"
SHOPEE_TOKENS = Tokens(access_token="shop-access", refresh_token="shop-refresh", expire_in=3600)


def add_shopee_rows(business_id, unmatched_item_id):
    with begin_transaction() as session:
        save_connection(session, business_id, business_id.time_low, SHOPEE_TOKENS)
        session.add(ShopeeListing(business_id=business_id, id=LISTING_ID, name=MARKER))
        session.exec(
            update(OrderItem).filter_by(id=unmatched_item_id).values(channel_item_ref=LISTING_ID)
        )


def populate_business(owner):
    """Return the ids of the new rows, under the names of the path parameters."""
    read_json(owner.patch("/business", json={"name": f"Kedai {MARKER}"}))
    read_json(owner.put("/business/payment-qr", files=build_files()))
    product = create_product(owner, name=f"Beg {MARKER}", stock=10)
    read_json(owner.put(f"/products/{product['id']}/image", files=build_files()))
    items = [build_item(product), build_item()]
    order = create_order(owner, items=items, customerName=MARKER, customerPhone="012-345 6789")
    [customer] = read_json(owner.get("/customers"))["items"]
    add_shopee_rows(owner.business_id, items[1]["id"])
    # After the direct update of the line, because a proof stores the order's document again.
    proof = read_json(post_proof(owner, order))
    read_json(save_credentials(owner, "jnt"))
    for platform in ("woocommerce", "shopify", "custom"):
        website = connect_website(owner, platform)
    website.post({"externalRef": MARKER})
    create_staff(owner.client, owner)
    revoked_invite = create_invite(owner)
    owner.delete(f"/invites/{revoked_invite['id']}").raise_for_status()
    return {
        "business_id": str(owner.business_id),
        "owner_email": owner.email,
        "product_id": product["id"],
        "variation_id": product["variations"][0]["id"],
        "order_id": order["id"],
        "customer_id": customer["id"],
        "proof_id": proof["id"],
        "file_name": proof["photoUrl"].removeprefix("/media/"),
        "delivery_id": get_channel(owner)["failures"][0]["id"],
        "listing_id": LISTING_ID,
        "member_id": read_json(owner.get("/members"))["items"][1]["id"],
        "invite_id": create_invite(owner, email=f"{MARKER}@example.com")["id"],
        "revoked_invite_code": revoked_invite["code"],
        "change_cursor": read_json(owner.get("/changes"))["nextCursor"],
    }


def dump_business(owner):
    """Return the rows of the business and of its owner by table, and the media file names."""
    keys = {"business_id": owner.business_id, "user_id": owner.user_id}
    conditions = {"business": "id = :business_id", User.__tablename__: "id = :user_id"} | {
        name: f"{key} = :{key}"
        for key in reversed(keys)
        for name, table in SQLModel.metadata.tables.items()
        if key in table.columns
    }
    statement = " UNION ALL ".join(
        f"SELECT '{name}', array_agg(t::text ORDER BY t::text) FROM \"{name}\" t WHERE {condition}"
        for name, condition in conditions.items()
    )
    with open_read_session() as session:
        rows = session.connection().execute(text(statement), keys).all()
    return dict(rows, media=sorted(get_media_directory(owner.business_id).iterdir()))
