from typing import get_args

import pytest

from jualan.orders.models import OrderStatus
from jualan.orders.transitions import ALLOWED_MOVES
from tests.support.factories import (
    create_order,
    format_past_time,
    generate_id,
    get_error,
    get_order,
    list_orders,
    move_order,
    post_status_change,
    read_json,
)


@pytest.fixture
def order(owner):
    return create_order(owner, createdAt=format_past_time(hours=1))


@pytest.fixture
def pending_order(owner, order):
    return move_order(owner, order, "pending")


def test_known_id_returns_earlier_success(owner, order):
    change_id = generate_id()
    result = read_json(post_status_change(owner, order, "new", "pending", id=change_id))
    cancelled_order = move_order(owner, result["order"], "cancelled")

    response = post_status_change(owner, order, "new", "pending", id=change_id)

    assert read_json(response) == {"applied": True, "order": cancelled_order}


def test_known_id_returns_earlier_loss(owner, pending_order):
    change_id = generate_id()
    updated_at = format_past_time(minutes=5)
    post_status_change(owner, pending_order, "new", "cancelled", id=change_id, updatedAt=updated_at)

    response = post_status_change(owner, pending_order, "new", "cancelled", id=change_id)

    assert read_json(response) == {"applied": False, "order": pending_order}


def test_every_move_outside_the_graph_is_refused(owner, order):
    errors = {
        get_error(post_status_change(owner, order, from_status, to_status))
        for from_status, allowed_statuses in ALLOWED_MOVES.items()
        for to_status in get_args(OrderStatus)
        if to_status not in allowed_statuses
    }

    assert errors == {(409, "status_move_not_allowed")}
    assert get_order(owner, order) == order


def test_in_transit_requires_shipment(owner, pending_order):
    response = post_status_change(owner, pending_order, "pending", "in_transit")

    assert get_error(response) == (422, "tracking_number_required")


def test_blank_tracking_number_is_refused(owner, pending_order):
    shipment = {"courier": "jnt", "trackingNumber": "  "}

    response = post_status_change(owner, pending_order, "pending", "in_transit", shipment=shipment)

    assert response.status_code == 422


def test_stored_tracking_number_is_enough_for_in_transit(owner):
    order = create_order(owner, shipment={"courier": "jnt", "trackingNumber": "630011112222"})

    order = move_order(owner, order, "pending", "in_transit")

    assert (order["status"], order["shipment"]["trackingNumber"]) == ("in_transit", "630011112222")


@pytest.mark.parametrize("courier", ["pickup", "own_delivery"])
def test_self_delivery_is_tracked_by_short_reference(owner, pending_order, courier):
    shipment = {"courier": courier}

    response = post_status_change(owner, pending_order, "pending", "in_transit", shipment=shipment)

    order = read_json(response)["order"]
    assert order["shipment"]["trackingNumber"] == order["shortReference"]


def test_order_already_in_target_status_is_unchanged(owner, pending_order):
    response = post_status_change(owner, pending_order, "new", "pending")

    assert read_json(response) == {"applied": True, "order": pending_order}


def test_move_from_current_status_ignores_the_clock(owner, pending_order):
    updated_at = format_past_time(days=30)

    response = post_status_change(
        owner, pending_order, "pending", "cancelled", updatedAt=updated_at
    )

    assert read_json(response)["order"]["status"] == "cancelled"


def test_later_change_wins_conflict(owner, pending_order):
    result = read_json(post_status_change(owner, pending_order, "new", "cancelled"))

    last_event = result["order"]["statusEvents"][-1]
    assert (result["applied"], last_event["from"]) == (True, "pending")


@pytest.mark.parametrize("updated_at", ["2025-01-01T00:00:00Z", "1970-01-01T00:00:00Z"])
def test_earlier_change_loses_conflict(owner, pending_order, updated_at):
    response = post_status_change(owner, pending_order, "new", "cancelled", updatedAt=updated_at)

    assert read_json(response) == {"applied": False, "order": pending_order}


def test_later_change_loses_if_current_status_forbids_it(owner, pending_order):
    order = move_order(owner, pending_order, "in_transit", "completed")

    response = post_status_change(owner, order, "pending", "cancelled")

    assert read_json(response) == {"applied": False, "order": order}


def test_future_clock_does_not_win_later_conflicts(owner, order):
    post_status_change(owner, order, "new", "pending", updatedAt="2999-01-01T00:00:00Z")

    assert read_json(post_status_change(owner, order, "new", "cancelled"))["applied"]


def test_history_names_each_move_and_member(staff, pending_order):
    order = move_order(staff, pending_order, "in_transit")

    assert [(event["from"], event["to"], event["byName"]) for event in order["statusEvents"]] == [
        (None, "new", "Test Owner"),
        ("new", "pending", "Test Owner"),
        ("pending", "in_transit", "Test Staff"),
    ]


def test_cancelled_order_is_listed_without_a_filter(owner, order):
    cancelled_order = move_order(owner, order, "cancelled")

    assert list_orders(owner) == [cancelled_order]
