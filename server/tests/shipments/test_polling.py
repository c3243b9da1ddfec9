from datetime import timedelta

import httpx
import pytest

from jualan.businesses import transaction
from jualan.shipments.polling import (
    LEASE_DURATION,
    claim_due_shipment,
    poll_due_shipments,
    poll_shipment,
)
from tests.shipments.support import (
    TRACKING_NUMBER,
    add_events,
    get_account,
    save_credentials,
    ship_order,
    ship_tracked_order,
)
from tests.support.factories import (
    create_order,
    get_order,
    move_order,
    post_edit,
    read_json,
)


def poll_after(simulator, clock, **duration):
    clock.shift(timedelta(**duration))
    poll_due_shipments(simulator)


def raise_timeout(request):
    raise httpx.ReadTimeout("timed out", request=request)


@pytest.mark.parametrize(("courier", "interval_minutes"), [("jnt", 30), ("dhl_express", 180)])
def test_shipment_is_fetched_once_per_interval(
    owner, simulator, request_paths, clock, courier, interval_minutes
):
    ship_tracked_order(owner, courier)
    poll_due_shipments(simulator)

    poll_after(simulator, clock, minutes=interval_minutes - 1)
    assert len(request_paths) == 1
    poll_after(simulator, clock, minutes=2)
    assert len(request_paths) == 2


def test_repeated_fetch_duplicates_no_event(owner, simulator, clock):
    order = ship_tracked_order(owner)
    add_events(simulator, "picked_up")
    poll_due_shipments(simulator)

    add_events(simulator, "in_transit")
    poll_after(simulator, clock, minutes=31)

    assert [event["description"] for event in get_order(owner, order)["shipment"]["events"]] == [
        "Parcel arrived at the sorting hub",
        "Parcel picked up",
    ]


def test_fetch_publishes_shipment_updated(owner, simulator, monkeypatch):
    order = ship_tracked_order(owner)
    events = []
    monkeypatch.setattr(transaction, "publish_events", events.extend)

    poll_due_shipments(simulator)

    assert [(event.type, str(event.id)) for event in events] == [("shipment.updated", order["id"])]


@pytest.mark.parametrize(
    ("stage", "expected_request_count"), [("delivered", 1), ("returned", 1), ("returning", 2)]
)
def test_polling_stops_when_final(
    owner, simulator, request_paths, clock, stage, expected_request_count
):
    ship_tracked_order(owner)
    add_events(simulator, stage)
    poll_due_shipments(simulator)

    poll_after(simulator, clock, minutes=31)

    assert len(request_paths) == expected_request_count


def test_polling_of_unknown_parcel_stops_after_60_days(owner, simulator, request_paths, clock):
    ship_tracked_order(owner, tracking_number="UNKNOWN1")

    poll_after(simulator, clock, days=61)
    poll_after(simulator, clock, days=1)

    assert len(request_paths) == 1


@pytest.mark.parametrize(
    ("handle_request", "expected_error_code"),
    [
        (raise_timeout, "unreachable"),
        (lambda _: httpx.Response(503), "unreachable"),
        (lambda _: httpx.Response(200, text="<html>"), "unreachable"),
        (lambda _: httpx.Response(429), "rate_limited"),
    ],
)
def test_failed_fetch_keeps_timeline(owner, simulator, clock, handle_request, expected_error_code):
    order = ship_tracked_order(owner)
    poll_due_shipments(simulator)
    shipment = get_order(owner, order)["shipment"]

    with httpx.Client(transport=httpx.MockTransport(handle_request)) as failing_client:
        poll_after(failing_client, clock, minutes=31)

    assert get_order(owner, order)["shipment"] == shipment
    assert get_account(owner, "jnt")["errorCode"] == expected_error_code


def test_rate_limit_pauses_account_until_next_interval(owner, simulator, request_paths, clock):
    ship_tracked_order(owner)
    ship_order(owner, tracking_number="630000000002")
    simulator.put("/couriers/control/failure", json={"statusCode": 429})
    poll_due_shipments(simulator)
    assert len(request_paths) == 1

    simulator.put("/couriers/control/failure", json={})
    poll_after(simulator, clock, minutes=31)

    assert len(request_paths) == 3
    assert get_account(owner, "jnt")["errorCode"] is None


def test_claimed_account_is_leased_until_timeout(owner, clock):
    ship_tracked_order(owner)
    ship_order(owner, tracking_number="630000000002")
    first_claim = claim_due_shipment()

    assert claim_due_shipment() is None
    clock.shift(LEASE_DURATION)
    assert claim_due_shipment().shipment.id != first_claim.shipment.id


def test_result_for_replaced_tracking_number_is_discarded(owner, simulator):
    order = ship_tracked_order(owner)
    add_events(simulator, "delivered")
    claim = claim_due_shipment()
    shipment = {"courier": "jnt", "trackingNumber": "630000000002"}
    read_json(post_edit(owner, order, shipment=shipment))
    poll_shipment(simulator, claim)

    order = get_order(owner, order)
    assert (order["status"], order["shipment"]["events"]) == ("in_transit", [])


def test_parcel_delivered_before_dispatch_is_recorded_completes_on_dispatch(owner, simulator):
    save_credentials(owner, "jnt")
    order = create_order(owner, shipment={"courier": "jnt", "trackingNumber": TRACKING_NUMBER})
    add_events(simulator, "delivered")
    poll_due_shipments(simulator)

    last_event = move_order(owner, order, "pending", "in_transit")["statusEvents"][-1]

    assert (last_event["to"], last_event["actorKind"]) == ("completed", "courier")
