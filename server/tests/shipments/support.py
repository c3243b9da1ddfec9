from dev.simulators.couriers import CREDENTIALS
from jualan.shipments.couriers.registry import PROVIDER_BY_COURIER
from tests.support.factories import create_order, move_order, read_json

TRACKING_NUMBER = "630000000001"


def save_credentials(owner, provider, **overrides):
    body = {"credentials": CREDENTIALS[provider] | overrides}
    return owner.put(f"/couriers/accounts/{provider}", json=body)


def get_account(owner, provider):
    accounts = read_json(owner.get("/couriers/accounts"))["items"]
    return next(account for account in accounts if account["provider"] == provider)


def ship_order(owner, courier="jnt", tracking_number=TRACKING_NUMBER):
    order = create_order(owner, shipment={"courier": courier, "trackingNumber": tracking_number})
    return move_order(owner, order, "pending", "in_transit")


def ship_tracked_order(owner, courier="jnt", tracking_number=TRACKING_NUMBER):
    read_json(save_credentials(owner, PROVIDER_BY_COURIER[courier]))
    return ship_order(owner, courier, tracking_number)


def add_events(simulator, *stages):
    path = f"/couriers/control/parcels/{TRACKING_NUMBER}/events"
    for stage in stages:
        simulator.post(path, json={"stage": stage}).raise_for_status()
