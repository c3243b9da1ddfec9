"""Turns order plans into timed steps, each of which calls the server's own services."""

from collections.abc import Callable, Iterator
from datetime import datetime, timedelta
from functools import partial
from typing import NamedTuple

from dev.demo.plans import OrderPlan
from jualan.businesses.transaction import Actor, BusinessTransaction
from jualan.money import CURRENCY_BY_COUNTRY
from jualan.orders.channel_import import CHANNEL_ACTOR
from jualan.orders.creation import ChannelFacts, create_order
from jualan.orders.models import OrderStatus
from jualan.orders.records import OrderRecord, load_order, track_order_update
from jualan.orders.status import change_status
from jualan.orders.totals import calculate_totals
from jualan.periods import get_local_date
from jualan.shipments.models import ShipmentStatus
from jualan.shipments.schemas import SELF_DELIVERY_COURIERS, TrackingEvent
from jualan.shipments.service import replace_shipment
from jualan.shipments.timeline import Timeline, save_timeline

# An older channel order arrives already completed, which keeps the load time short.
FULL_HISTORY_AGE = timedelta(days=3)
STATUS_PATHS: dict[OrderStatus, tuple[OrderStatus, ...]] = {
    "new": (),
    "pending": ("pending",),
    "in_transit": ("pending", "in_transit"),
    "completed": ("pending", "in_transit", "completed"),
    "returned": ("pending", "in_transit", "completed", "returned"),
    "cancelled": ("cancelled",),
}
HOURS_UNTIL_STATUS = {"pending": 0.4, "in_transit": 1, "completed": 26, "cancelled": 2}
HOURS_UNTIL_RETURN = 72
# Status, description, location (None for the customer's city) and hours after the order.
TRACKING_STAGES: tuple[tuple[ShipmentStatus, str, str | None, float], ...] = (
    ("label_created", "Label created", "Kedai Demo", 1),
    ("picked_up", "Picked up", "Ipoh", 2.6),
    ("in_transit", "Arrived at sorting hub", None, 15.7),
    ("out_for_delivery", "Out for delivery", None, 22.1),
    ("delivered", "Delivered", None, 26),
)


class Step(NamedTuple):
    at: datetime
    actor: Actor
    run: Callable[[BusinessTransaction], object]


def get_stage_time(plan: OrderPlan, hours: float, now: datetime) -> datetime:
    """Return the time `hours` after the order, compressed so that its last stage precedes `now`."""
    last_hours = HOURS_UNTIL_STATUS.get(plan.final_status, HOURS_UNTIL_RETURN)
    if plan.final_status == "in_transit":
        last_hours = TRACKING_STAGES[-2][-1]
    scale = min(1, 0.95 * (now - plan.created_at) / timedelta(hours=last_hours))
    return plan.created_at + timedelta(hours=hours) * scale


def save_tracking(
    transaction: BusinessTransaction, record: OrderRecord, plan: OrderPlan, now: datetime
) -> None:
    shipment = record.shipment
    if shipment is None or plan.customer is None or shipment.courier in SELF_DELIVERY_COURIERS:
        return
    stages = TRACKING_STAGES
    if plan.final_status == "in_transit":
        stages = stages[: 3 if plan.request.source == "shopee" else 4]
    events = [
        TrackingEvent(
            at=get_stage_time(plan, hours, now),
            description=description,
            location=location or plan.customer.city,
        )
        for _, description, location, hours in stages
    ]
    save_timeline(transaction, record, Timeline(stages[-1][0], events))
    shipment.last_checked_at = now if plan.final_status == "in_transit" else events[-1].at
    # The tracking numbers are fictional, so no courier must be asked about them.
    shipment.next_check_at = None


def build_channel_facts(plan: OrderPlan, status: OrderStatus) -> ChannelFacts:
    request = plan.request
    shopee_reference = f"{get_local_date(plan.created_at):%y%m%d}{request.id.hex[-8:].upper()}"
    is_shopee = request.source == "shopee"
    return ChannelFacts(
        external_ref=shopee_reference if is_shopee else f"WEB-{request.id.hex[-6:].upper()}",
        currency=CURRENCY_BY_COUNTRY[request.country],
        total=calculate_totals(request).total,
        status=status,
        updated_at=plan.created_at,
        ship_by_at=plan.created_at + timedelta(days=2) if is_shopee else None,
    )


def import_completed_order(
    plan: OrderPlan, now: datetime, transaction: BusinessTransaction
) -> None:
    request = plan.request.model_copy(update={"shipment": plan.shipment})
    create_order(transaction, request, build_channel_facts(plan, "completed"))
    save_tracking(transaction, load_order(transaction, request.id), plan, now)


def move_order(
    plan: OrderPlan, status: OrderStatus, now: datetime, transaction: BusinessTransaction
) -> None:
    record = load_order(transaction, plan.request.id)
    with track_order_update(transaction, record):
        if status == "in_transit":
            record.shipment = replace_shipment(transaction, record.order, None, plan.shipment)
            save_tracking(transaction, record, plan, now)
        change_status(transaction, record, status, transaction.now)


def build_order_steps(plan: OrderPlan, member: Actor, now: datetime) -> Iterator[Step]:
    statuses = STATUS_PATHS[plan.final_status]
    statuses_after_completion = statuses[len(STATUS_PATHS["completed"]) :]
    create = partial(create_order, request=plan.request)
    if plan.request.source == "instore":
        yield Step(plan.created_at, member, create)
        statuses = statuses_after_completion
    elif plan.request.source == "manual":
        yield Step(plan.created_at, member, create)
    elif "completed" in statuses and now - plan.created_at > FULL_HISTORY_AGE:
        yield Step(plan.created_at, CHANNEL_ACTOR, partial(import_completed_order, plan, now))
        statuses = statuses_after_completion
    else:
        channel = build_channel_facts(plan, "new")
        yield Step(plan.created_at, CHANNEL_ACTOR, partial(create, channel=channel))

    has_courier = plan.shipment and plan.shipment.courier not in SELF_DELIVERY_COURIERS
    for status in statuses:
        yield Step(
            get_stage_time(plan, HOURS_UNTIL_STATUS.get(status, HOURS_UNTIL_RETURN), now),
            Actor("courier") if status == "completed" and has_courier else member,
            partial(move_order, plan, status, now),
        )
