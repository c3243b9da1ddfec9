from dataclasses import asdict, dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm.attributes import set_committed_value
from sqlmodel import col

from jualan.analytics.rollups import RollupChanges
from jualan.businesses.models import Business
from jualan.businesses.transaction import BusinessTransaction
from jualan.customers.rollups import update_customers
from jualan.errors import InvalidFieldError
from jualan.money import CURRENCY_BY_COUNTRY, Currency
from jualan.orders.models import Order, OrderBase, OrderFlag, OrderItem, OrderStatus, StatusEvent
from jualan.orders.payments import set_payment
from jualan.orders.records import build_items, count_quantities, stamp_order, update_search_columns
from jualan.orders.schemas import OrderContact, OrderCreate
from jualan.orders.status import build_status_event
from jualan.orders.totals import Totals, calculate_totals, reconcile_channel_totals
from jualan.orders.transitions import VOID_STATUSES
from jualan.periods import clamp_client_time
from jualan.products.stock import stage_sale_writes
from jualan.shipments.service import build_shipment
from jualan.writes import Write, build_insert, execute_writes

SHORT_REFERENCE_LENGTH = 8

SELECT_ORDER_ID = select(col(Order.id)).where(
    col(Order.business_id) == bindparam("business_id"), col(Order.id) == bindparam("order_id")
)
UPDATE_LAST_NUMBER = "UPDATE business SET last_order_number = :number WHERE id = :business_id"


@dataclass(frozen=True, kw_only=True)
class ChannelFacts:
    """What a sales channel decides about an order, which the app's own orders derive instead."""

    external_ref: str
    currency: Currency
    total: int
    status: OrderStatus
    updated_at: datetime
    paid_at: datetime | None = None
    ship_by_at: datetime | None = None
    flag: OrderFlag | None = None
    is_history_import: bool = False


def get_short_reference(order_id: UUID) -> str:
    return order_id.hex[:SHORT_REFERENCE_LENGTH].upper()


def calculate_app_totals(transaction: BusinessTransaction, request: OrderCreate) -> Totals:
    is_rounding_requested = (
        transaction.business.is_cash_rounding_enabled
        if request.is_cash_rounded is None
        else request.is_cash_rounded
    )
    is_cash = request.payment_method == "cash"
    totals = calculate_totals(
        request, is_cash_rounded=is_rounding_requested and is_cash and request.source == "instore"
    )
    if is_cash and request.amount_tendered is not None and request.amount_tendered < totals.total:
        raise InvalidFieldError("amountTendered", f"must be at least the total of {totals.total}")
    return totals


def build_order(
    transaction: BusinessTransaction, request: OrderCreate, channel: ChannelFacts | None
) -> OrderBase:
    created_at = clamp_client_time(request.created_at, transaction.now)
    order = OrderBase(
        business_id=transaction.business.id,
        id=request.id,
        number=transaction.business.last_order_number + 1,
        short_reference=get_short_reference(request.id),
        source=request.source,
        status="completed" if request.source == "instore" else "new",
        status_changed_at=created_at,
        country=request.country,
        currency=CURRENCY_BY_COUNTRY[request.country],
        created_by_user_id=transaction.actor.user_id,
        created_at=created_at,
        updated_at=transaction.now,
        revision=transaction.business.revision,
        **request.model_dump(include=set(OrderContact.model_fields)),
        **asdict(
            reconcile_channel_totals(request, channel.total)
            if channel
            else calculate_app_totals(transaction, request)
        ),
    )
    if channel:
        order.status = channel.status
        order.currency = channel.currency
        order.external_ref = channel.external_ref
        order.channel_updated_at = channel.updated_at
        order.ship_by_at = channel.ship_by_at
        order.flag = channel.flag
        order.is_history_import = channel.is_history_import
    if request.payment_method:
        paid_at = clamp_client_time((channel and channel.paid_at) or created_at, transaction.now)
        set_payment(transaction, order, request.payment_method, paid_at, request.amount_tendered)
    stamp_order(transaction, order)
    return order


def stage_last_number_write(business: Business, number: int) -> Write:
    """Set the number in memory only, so that no flush repeats the returned write."""
    set_committed_value(business, "last_order_number", number)
    return Write(UPDATE_LAST_NUMBER, {"business_id": business.id, "number": number})


def create_order(
    transaction: BusinessTransaction, request: OrderCreate, channel: ChannelFacts | None = None
) -> None:
    """Create an order from any source. A repeat of `request.id` changes nothing."""
    session, business = transaction.session, transaction.business
    session.flush()
    if session.connection().scalar(
        SELECT_ORDER_ID, {"business_id": business.id, "order_id": request.id}
    ):
        return

    order = build_order(transaction, request, channel)
    shipment = (
        build_shipment(order, request.shipment, transaction.now) if request.shipment else None
    )
    update_search_columns(order, shipment)
    items = build_items(order, request.items)
    event = build_status_event(transaction, order, from_status=None)
    rollup_changes = RollupChanges(business.id)
    rollup_changes.add_order(order, items)
    writes = [
        build_insert(Order, [order]),
        build_insert(OrderItem, items),
        build_insert(StatusEvent, [event]),
        stage_last_number_write(business, order.number),
        *rollup_changes.build_writes(),
    ]
    if order.status not in VOID_STATUSES and not order.is_history_import:
        quantities = count_quantities(items)
        writes += stage_sale_writes(transaction, order.id, quantities, order.created_at)
    execute_writes(session, writes)

    if shipment:
        session.add(shipment)
    update_customers(transaction, {order.customer_phone_e164})
    transaction.add_event("order.created", order.id)
