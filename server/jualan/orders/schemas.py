from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AwareDatetime, BeforeValidator, Field, StringConstraints

from jualan.businesses.transaction import ActorKind
from jualan.money import Amount, Country, Currency
from jualan.orders.models import OrderFlag, OrderSource, OrderStatus, PaymentMethod
from jualan.proofs.schemas import ProofPublic
from jualan.schemas import (
    CleanText,
    Identified,
    OptionalCode,
    OptionalLongText,
    OptionalName,
    Schema,
    UniqueIds,
)
from jualan.shipments.schemas import ShipmentPublic, ShipmentWrite

MAX_LINE_COUNT = 500
MAX_LINE_NAME_LENGTH = 255
MAX_QUANTITY = 99_999
DEFAULT_PAGE_SIZE = 50
MAX_PAGE_SIZE = 500

LineName = Annotated[
    str, StringConstraints(min_length=1, max_length=MAX_LINE_NAME_LENGTH), CleanText
]
Quantity = Annotated[int, Field(ge=1, le=MAX_QUANTITY)]


class OrderItemWrite(Identified):
    product_id: UUID | None = None
    variation_id: UUID | None = None
    name_snapshot: LineName
    variation_label: OptionalName = None
    unit_price: Amount
    qty: Quantity


class OrderPricing(Schema):
    country: Country
    items: Annotated[
        list[OrderItemWrite], Field(min_length=1, max_length=MAX_LINE_COUNT), UniqueIds
    ]
    discount: Amount = 0
    shipping_fee: Amount = 0


class OrderContact(Schema):
    customer_name: OptionalName = None
    customer_phone: OptionalCode = None
    address: OptionalLongText = None
    notes: OptionalLongText = None


class OrderCreate(OrderPricing, OrderContact):
    id: UUID
    source: OrderSource
    created_at: AwareDatetime | None = None
    payment_method: PaymentMethod | None = Field(None, description="Null for an unpaid order.")
    amount_tendered: Amount | None = Field(None, description="Cash only; defaults to the total.")
    is_cash_rounded: bool | None = Field(
        None, description="Rounds an in-store cash sale to 5 sen; defaults to the business setting."
    )
    shipment: ShipmentWrite | None = None


class OrderEdit(OrderContact):
    """Only the fields that are present change. A null `shipment` removes the shipment."""

    id: UUID
    base_edit_id: UUID | None = Field(description="The `lastEditId` that this edit was made on.")
    pricing: OrderPricing | None = None
    shipment: ShipmentWrite | None = None


class StatusChange(Schema):
    id: UUID
    from_status: OrderStatus = Field(alias="from")
    to_status: OrderStatus = Field(alias="to")
    updated_at: AwareDatetime
    shipment: ShipmentWrite | None = None


class PaymentCreate(Schema):
    id: UUID
    payment_method: PaymentMethod
    paid_at: AwareDatetime | None = None


class OrderCriteria(Schema):
    q: OptionalName = None
    source: list[OrderSource] = []
    is_unpaid: bool = Field(False, description="Only unpaid orders that count as revenue.")


class OrderCountQuery(OrderCriteria):
    with_breakdown: bool = Field(False, description="Adds `breakdown` to the counts.")


class OrderListQuery(OrderCriteria):
    status: list[OrderStatus] = []
    cursor: str | None = None
    starting_after: UUID | None = Field(
        None, description="Only orders older than this order, which need not match the filter."
    )
    limit: Annotated[int, Field(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE
    with_counts: bool = Field(default=False, description="Adds `counts` to the page.")


class OrderItemPublic(Schema):
    id: UUID
    product_id: UUID | None
    variation_id: UUID | None
    channel_item_ref: str | None
    name_snapshot: str
    variation_label: str | None
    unit_price: int
    qty: int


class StatusEventPublic(Schema):
    id: UUID
    from_status: OrderStatus | None = Field(alias="from")
    to_status: OrderStatus = Field(alias="to")
    actor_kind: ActorKind
    by_user_id: UUID | None
    by_name: str | None
    at: datetime


class OrderPublic(Schema):
    id: UUID
    number: Annotated[str, BeforeValidator(str)]
    short_reference: str
    source: OrderSource
    external_ref: str | None
    status: OrderStatus
    flag: OrderFlag | None
    country: Country
    currency: Currency
    customer_name: str | None
    customer_phone: str | None
    customer_phone_e164: str | None
    address: str | None
    notes: str | None
    subtotal: int
    discount: int
    shipping_fee: int
    rounding_amount: int
    channel_adjustment_amount: int
    total: int
    payment_method: PaymentMethod | None
    amount_tendered: int | None
    change_due: int | None
    paid_at: datetime | None
    ship_by_at: datetime | None
    is_history_import: bool
    created_by_user_id: UUID | None
    last_edit_id: UUID | None
    created_at: datetime
    updated_at: datetime
    revision: int
    items: list[OrderItemPublic]
    status_events: list[StatusEventPublic]
    shipment: ShipmentPublic | None
    proofs: list[ProofPublic]


class StatusChangeResult(Schema):
    applied: bool
    order: OrderPublic


class OrderGroupCount(Schema):
    status: OrderStatus
    source: OrderSource
    is_unpaid: bool
    order_count: int


class OrderCountBreakdown(Schema):
    """Lets a client apply its filters and its later changes to the counts while offline."""

    revision: int = Field(description="The business revision at which `groups` were counted.")
    groups: list[OrderGroupCount]


class OrderCounts(Schema):
    """Orders per status. The keys are the status values."""

    all: int = 0
    new: int = 0
    pending: int = 0
    in_transit: int = Field(0, alias="in_transit")
    completed: int = 0
    returned: int = 0
    cancelled: int = 0
    is_capped: bool = Field(False, description="True if a search has more matches than counted.")
    breakdown: OrderCountBreakdown | None = None


class OrderPage(Schema):
    items: list[OrderPublic]
    next_cursor: str | None
    counts: OrderCounts | None = Field(
        None, description="With `withCounts`: the matches of `q`, `source` and `isUnpaid`."
    )
