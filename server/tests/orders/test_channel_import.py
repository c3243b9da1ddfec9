from datetime import timedelta

import pytest

from jualan.businesses.transaction import begin_business_transaction
from jualan.orders.channel_import import (
    CHANNEL_ACTOR,
    ChannelLine,
    ChannelOrder,
    import_channel_order,
)
from jualan.orders.schemas import OrderContact
from jualan.periods import get_current_time
from tests.support.factories import generate_id, get_order, move_order, read_json

CREATED_AT = get_current_time() - timedelta(hours=1)


def deliver_order(owner, minute=0, **overrides):
    fields = {
        "source": "website",
        "external_ref": "1001",
        "country": "MY",
        "currency": "MYR",
        "status": "new",
        "total": 2500,
        "lines": [ChannelLine(name_snapshot="Tote Bag", unit_price=2500, qty=1)],
        "created_at": CREATED_AT,
        "updated_at": CREATED_AT + timedelta(minutes=minute),
    }
    with begin_business_transaction(owner.business_id, CHANNEL_ACTOR) as transaction:
        order_id = import_channel_order(transaction, ChannelOrder(**fields | overrides))
    return get_order(owner, {"id": order_id})


def test_unchanged_delivery_leaves_the_order_untouched(owner):
    assert deliver_order(owner) == deliver_order(owner, minute=1)


def test_older_delivery_is_ignored_after_an_unchanged_one(owner):
    deliver_order(owner)
    deliver_order(owner, minute=2)
    assert deliver_order(owner, minute=1, status="cancelled")["status"] == "new"


def test_unexplained_amount_becomes_an_adjustment(owner):
    deliver_order(owner)
    assert deliver_order(owner, minute=1, total=2650)["channelAdjustmentAmount"] == 150


@pytest.mark.parametrize(
    ("first_status", "second_status", "expected_status"),
    [
        ("new", "completed", "completed"),
        ("in_transit", "new", "in_transit"),
        ("completed", "cancelled", "returned"),
        ("cancelled", "completed", "cancelled"),
    ],
)
def test_status_only_moves_forward(owner, first_status, second_status, expected_status):
    deliver_order(owner, status=first_status)
    assert deliver_order(owner, minute=1, status=second_status)["status"] == expected_status


def test_cancelled_order_is_not_flagged(owner):
    move_order(owner, deliver_order(owner), "cancelled")
    assert deliver_order(owner, minute=1, flag="cancel_requested")["flag"] is None


def test_clear_name_replaces_the_fallback_name(owner):
    assert deliver_order(owner, fallback_customer_name="aina88")["customerName"] == "aina88"
    order = deliver_order(owner, minute=1, contact=OrderContact(customer_name="Aina"))
    assert order["customerName"] == "Aina"


def test_channel_keeps_a_detail_that_a_member_edited(owner):
    contact = OrderContact(customer_name="Aina")
    order = deliver_order(owner, contact=contact)
    edit = {"id": generate_id(), "baseEditId": None, "customerName": "Aina Rahman"}
    read_json(owner.post(f"/orders/{order['id']}/edits", json=edit))

    assert deliver_order(owner, minute=1, contact=contact)["customerName"] == "Aina Rahman"
