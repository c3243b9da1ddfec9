import pytest

from tests.support.factories import (
    build_item,
    create_order,
    edit_items,
    generate_id,
    get_error,
    get_order,
    move_order,
    post_edit,
    read_json,
)


@pytest.fixture
def order(owner):
    return create_order(owner, customerName="Aisyah", notes="Leave at the gate")


def test_edit_changes_only_fields_that_are_present(owner, order):
    edited_order = read_json(post_edit(owner, order, notes=None, address="12 Jalan Ampang"))

    assert edited_order["customerName"] == "Aisyah"
    assert (edited_order["notes"], edited_order["address"]) == (None, "12 Jalan Ampang")


def test_line_edit_recomputes_totals_and_currency(owner, order):
    items = [order["items"][0] | {"qty": 2}]

    edited_order = edit_items(owner, order, items, country="SG", shippingFee=700)

    assert (edited_order["total"], edited_order["currency"]) == (5700, "SGD")


def test_stale_edit_overwrites_nothing(owner, staff, order):
    edited_order = read_json(post_edit(staff, order, notes="Call first"))

    response = post_edit(owner, order, notes="Stale")

    assert get_error(response) == (409, "stale_edit")
    assert get_order(owner, order) == edited_order


def test_status_change_does_not_make_edit_stale(owner, order):
    move_order(owner, order, "pending")

    assert edit_items(owner, order, [build_item(qty=2)])["total"] == 5000


def test_repeated_edit_does_not_undo_the_next_one(owner, order):
    first_edit_id = generate_id()
    post_edit(owner, order, id=first_edit_id, notes="First")
    post_edit(owner, order, baseEditId=first_edit_id, notes="Second")

    response = post_edit(owner, order, id=first_edit_id, notes="First")

    assert read_json(response)["notes"] == "Second"


@pytest.mark.parametrize("statuses", [("pending", "in_transit"), ("cancelled",)])
def test_lines_are_locked_after_pending(owner, order, statuses):
    order = move_order(owner, order, *statuses)

    response = post_edit(
        owner, order, notes="X", pricing={"country": "MY", "items": [build_item()]}
    )

    assert get_error(response) == (409, "order_lines_locked")
    assert get_order(owner, order) == order


def test_contact_details_change_in_a_final_status(owner, order):
    order = move_order(owner, order, "cancelled")

    edited_order = read_json(post_edit(owner, order, customerPhone="012-345 6789"))

    assert edited_order["customerPhoneE164"] == "+60123456789"


def test_in_transit_order_keeps_its_shipment(owner, order):
    order = move_order(owner, order, "pending", "in_transit")

    assert get_error(post_edit(owner, order, shipment=None)) == (422, "tracking_number_required")


def test_tracking_number_is_corrected(owner, order):
    order = move_order(owner, order, "pending", "in_transit")
    shipment = {"courier": "jnt", "trackingNumber": "630099990000"}

    edited_order = read_json(post_edit(owner, order, shipment=shipment))

    assert edited_order["shipment"]["trackingNumber"] == "630099990000"


def test_line_edit_of_cash_order_leaves_no_negative_change(owner):
    order = create_order(owner, paymentMethod="cash", amountTendered=3000)

    edited_order = edit_items(owner, order, [build_item(qty=2)])

    assert (edited_order["amountTendered"], edited_order["changeDue"]) == (5000, 0)
