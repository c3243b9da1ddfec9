from datetime import UTC, datetime, timedelta

import httpx
import pytest

from dev.simulators.couriers import CREDENTIALS
from jualan.shipments.couriers import jnt, spx
from jualan.shipments.couriers.adapter import TrackingRequest
from jualan.shipments.couriers.registry import ADAPTERS, PROVIDER_BY_COURIER
from jualan.shipments.couriers.scans import Scan, build_timeline, is_tracking_final
from jualan.shipments.polling import (
    poll_due_shipments,
)
from tests.shipments.support import (
    TRACKING_NUMBER,
    add_events,
    get_account,
    save_credentials,
    ship_order,
    ship_tracked_order,
)
from tests.support.factories import get_order

for_each_courier = pytest.mark.parametrize("courier", PROVIDER_BY_COURIER)


def fetch_scans_from_body(provider, courier, body):
    transport = httpx.MockTransport(lambda _: httpx.Response(200, json=body))
    request = TrackingRequest(courier, TRACKING_NUMBER, "MY", CREDENTIALS[provider])
    with httpx.Client(transport=transport) as client:
        return ADAPTERS[provider].fetch_scans(client, request)


def test_jnt_digest_matches_reference_vector():
    digest = jnt.calculate_digest('{"billCode":"630000000001"}', "test-key")

    assert digest == "IbV+Z/NAradHkYomNLcr4g=="


def test_spx_signature_matches_reference_vector():
    signature = spx.calculate_signature("100000", "test-key", "1700000000", "42", '{"a":1}')

    assert signature == "df50dc6f6a67d1b96b59df990613c0719bf5e621b7a88b0dedd697e61057d8c9"


def test_jnt_scan_time_is_malaysian_time():
    detail = {"scanTime": "2026-10-01 09:30:00", "desc": "Diambil", "scanTypeCode": 10}

    scans = fetch_scans_from_body("jnt", "jnt", {"code": "1", "data": [{"details": [detail]}]})

    assert scans == [Scan(datetime(2026, 10, 1, 1, 30, tzinfo=UTC), "picked_up", "Diambil")]


def test_dhl_timestamp_can_be_a_date():
    event = {"timestamp": "2026-10-01", "statusCode": "transit", "status": "Processed"}

    [scan] = fetch_scans_from_body("dhl", "dhl_express", {"shipments": [{"events": [event]}]})

    assert scan.at == datetime(2026, 9, 30, 16, tzinfo=UTC)


@pytest.mark.parametrize(
    ("kinds", "expected_status", "is_final"),
    [
        ([], None, False),
        (["out_for_delivery", None], "out_for_delivery", False),
        (["failed", "out_for_delivery"], "out_for_delivery", False),
        (["delivered", "in_transit"], "delivered", True),
        (["returning", "out_for_delivery"], "failed", False),
        (["returning", "delivered"], "failed", True),
    ],
)
def test_status_follows_scans_in_time_order(kinds, expected_status, is_final):
    scans = [
        Scan(datetime(2026, 10, 1, hour, tzinfo=UTC), kind, "Scan")
        for hour, kind in enumerate(kinds)
    ][::-1]

    assert (build_timeline(scans).status, is_tracking_final(scans)) == (expected_status, is_final)


@for_each_courier
def test_delivery_completes_order_as_courier(owner, simulator, courier):
    order = ship_tracked_order(owner, courier)
    add_events(simulator, "picked_up", "out_for_delivery", "delivered")

    poll_due_shipments(simulator)

    order = get_order(owner, order)
    assert (order["status"], order["statusEvents"][-1]["actorKind"]) == ("completed", "courier")
    assert len(order["shipment"]["events"]) == 3


@for_each_courier
def test_returned_parcel_is_never_delivered(owner, simulator, courier):
    order = ship_tracked_order(owner, courier)
    add_events(simulator, "picked_up", "exception", "returned")

    poll_due_shipments(simulator)

    order = get_order(owner, order)
    assert (order["status"], order["shipment"]["status"]) == ("in_transit", "failed")


@for_each_courier
def test_unknown_parcel_is_not_an_error(owner, simulator, courier):
    order = ship_tracked_order(owner, courier, "UNKNOWN1")

    poll_due_shipments(simulator)

    shipment = get_order(owner, order)["shipment"]
    assert shipment["events"] == []
    assert shipment["lastCheckedAt"] is not None


@pytest.mark.parametrize(
    ("provider", "field_name"),
    [(provider, name) for provider, credentials in CREDENTIALS.items() for name in credentials],
)
def test_wrong_credential_is_reported(owner, simulator, provider, field_name):
    save_credentials(owner, provider, **{field_name: "999"})
    ship_order(owner, ADAPTERS[provider].couriers[0])

    poll_due_shipments(simulator)

    assert get_account(owner, provider)["errorCode"] == "credentials_rejected"


@pytest.mark.parametrize(("elapsed_minutes", "expected_token_count"), [(31, 1), (56, 2)])
def test_ninja_van_token_is_reused_until_near_expiry(
    owner, simulator, request_paths, clock, elapsed_minutes, expected_token_count
):
    ship_tracked_order(owner, "ninja_van")
    poll_due_shipments(simulator)

    clock.shift(timedelta(minutes=elapsed_minutes))
    poll_due_shipments(simulator)

    assert sum(path.endswith("access_token") for path in request_paths) == expected_token_count


def test_ninja_van_token_is_replaced_after_401(owner, simulator, clock):
    order = ship_tracked_order(owner, "ninja_van")
    poll_due_shipments(simulator)

    simulator.post("/couriers/control/expire-tokens").raise_for_status()
    clock.shift(timedelta(minutes=31))
    poll_due_shipments(simulator)

    assert get_order(owner, order)["shipment"]["status"] == "delivered"
