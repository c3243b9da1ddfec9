from datetime import datetime
from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, CheckConstraint, Index, Text, UniqueConstraint, text
from sqlmodel import Field

from jualan.businesses.transaction import ActorKind
from jualan.money import Country, Currency
from jualan.tables import GIN_STORAGE_PARAMETERS, BusinessRow, build_parent_constraint

OrderStatus = Literal["new", "pending", "in_transit", "completed", "returned", "cancelled"]
OrderSource = Literal["shopee", "website", "instore", "manual"]
PaymentMethod = Literal["cash", "card", "qr", "online"]
OrderFlag = Literal["cancel_requested", "return_requested"]


def build_trigram_index(column_name: str) -> Index:
    """Omit `business_id`: GIN would read one entry per order of the business on every search."""
    return Index(
        f"ix_sales_order_{column_name}",
        column_name,
        postgresql_using="gin",
        postgresql_ops={column_name: "gin_trgm_ops"},
        postgresql_with=GIN_STORAGE_PARAMETERS,
    )


class OrderBase(BusinessRow):
    id: UUID = Field(primary_key=True)
    number: int = Field(sa_type=BigInteger)
    short_reference: str
    source: OrderSource = Field(sa_type=Text)
    status: OrderStatus = Field(sa_type=Text)
    status_changed_at: datetime
    country: Country = Field(sa_type=Text)
    currency: Currency = Field(sa_type=Text)

    customer_name: str | None = None
    customer_phone: str | None = None
    address: str | None = None
    notes: str | None = None

    subtotal: int = Field(sa_type=BigInteger)
    discount: int = Field(sa_type=BigInteger)
    shipping_fee: int = Field(sa_type=BigInteger)
    rounding_amount: int = Field(default=0, sa_type=BigInteger)
    channel_adjustment_amount: int = Field(default=0, sa_type=BigInteger)
    total: int = Field(sa_type=BigInteger)

    payment_method: PaymentMethod | None = Field(default=None, sa_type=Text)
    amount_tendered: int | None = Field(default=None, sa_type=BigInteger)
    change_due: int | None = Field(default=None, sa_type=BigInteger)
    paid_at: datetime | None = None
    # User ids have no foreign key and names are snapshots: an order outlives its author's account.
    paid_by_user_id: UUID | None = None
    paid_by_name: str | None = None

    external_ref: str | None = None
    channel_updated_at: datetime | None = None
    ship_by_at: datetime | None = None
    flag: OrderFlag | None = Field(default=None, sa_type=Text)
    # True for an order placed before its channel was connected. It moves no stock.
    is_history_import: bool = False

    # Derived by `update_search_columns`.
    search_text: str = ""
    phone_digits: str | None = None
    customer_phone_e164: str | None = None

    created_by_user_id: UUID | None = None
    last_edit_id: UUID | None = None
    created_at: datetime
    updated_at: datetime
    revision: int = Field(sa_type=BigInteger)


class Order(OrderBase, table=True):
    __tablename__ = "sales_order"
    __table_args__ = (
        UniqueConstraint("business_id", "number", name="sales_order_number_key"),
        UniqueConstraint("business_id", "source", "external_ref", name="sales_order_external_key"),
        CheckConstraint(
            "total = subtotal - discount + shipping_fee + rounding_amount"
            " + channel_adjustment_amount",
            name="sales_order_total_check",
        ),
        CheckConstraint(
            "total >= 0 AND shipping_fee >= 0 AND discount BETWEEN 0 AND subtotal",
            name="sales_order_amounts_check",
        ),
        Index("ix_sales_order_created_at", "business_id", "created_at", "number"),
        Index("ix_sales_order_status", "business_id", "status", "created_at", "number"),
        Index("ix_sales_order_source", "business_id", "source", "created_at", "number"),
        Index(
            "ix_sales_order_unpaid",
            "business_id",
            "created_at",
            "number",
            postgresql_where=text("paid_at IS NULL AND status NOT IN ('returned', 'cancelled')"),
        ),
        Index("ix_sales_order_revision", "business_id", "revision", "id"),
        Index("ix_sales_order_paid_at", "business_id", "paid_at"),
        Index(
            "ix_sales_order_customer",
            "business_id",
            "customer_phone_e164",
            "created_at",
            postgresql_where=text("customer_phone_e164 IS NOT NULL"),
        ),
        build_trigram_index("search_text"),
        build_trigram_index("phone_digits"),
        # The function returns each run of six digits, and of one or two other characters.
        Index(
            "ix_sales_order_search_keys",
            text("get_search_keys(VARIADIC ARRAY[search_text::text, phone_digits::text])"),
            postgresql_using="gin",
            postgresql_with=GIN_STORAGE_PARAMETERS,
        ),
    )


class OrderItemBase(BusinessRow):
    """A line. `product_id` has no foreign key, because a sale is never refused over its product."""

    order_id: UUID = Field(primary_key=True)
    id: UUID = Field(primary_key=True)
    position: int
    product_id: UUID | None = None
    variation_id: UUID | None = None
    # The channel's identifier of the listing, by which an unmatched line is linked to a product.
    channel_item_ref: str | None = None
    name_snapshot: str
    variation_label: str | None = None
    unit_price: int = Field(sa_type=BigInteger)
    qty: int

    def get_stock_variation_id(self) -> UUID | None:
        """Return the variation that the line sells; a default variation has its product's id."""
        return self.variation_id or self.product_id


class OrderItem(OrderItemBase, table=True):
    __tablename__ = "order_item"
    __table_args__ = (
        build_parent_constraint("order_id", "sales_order"),
        CheckConstraint("qty >= 1 AND unit_price >= 0", name="order_item_amounts_check"),
    )


class StatusEventBase(BusinessRow):
    order_id: UUID = Field(primary_key=True)
    id: UUID = Field(default_factory=uuid4, primary_key=True)
    from_status: OrderStatus | None = Field(sa_type=Text)
    to_status: OrderStatus = Field(sa_type=Text)
    actor_kind: ActorKind = Field(sa_type=Text)
    by_user_id: UUID | None
    by_name: str | None
    at: datetime
    position: int


class StatusEvent(StatusEventBase, table=True):
    __tablename__ = "status_event"
    __table_args__ = (build_parent_constraint("order_id", "sales_order"),)


class OrderDocument(BusinessRow, table=True):
    """The JSON of an order at `revision`; see `documents.py`."""

    __tablename__ = "order_document"
    __table_args__ = (build_parent_constraint("order_id", "sales_order"),)

    order_id: UUID = Field(primary_key=True)
    revision: int = Field(sa_type=BigInteger)
    format_checksum: int = Field(sa_type=BigInteger)
    content: str


class OrderChange(BusinessRow, table=True):
    """The permanent idempotency record of a status change or an edit."""

    __tablename__ = "order_change"
    __table_args__ = (build_parent_constraint("order_id", "sales_order"),)

    order_id: UUID = Field(primary_key=True)
    id: UUID = Field(primary_key=True)
    is_applied: bool
