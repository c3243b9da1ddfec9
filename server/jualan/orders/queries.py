"""Loads orders. PostgreSQL encodes each order and its children as the JSON of `OrderPublic`.

One statement loads a whole order, so it always sees a consistent one.
"""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, FromClause, Select, Text, bindparam, cast, select
from sqlmodel import Session, SQLModel, col

from jualan.errors import NotFoundError
from jualan.orders.models import Order, OrderItem, StatusEvent
from jualan.orders.schemas import OrderItemPublic, OrderPublic, StatusEventPublic
from jualan.proofs.models import DeliveryProof
from jualan.proofs.schemas import ProofPublic
from jualan.schemas import Schema
from jualan.shipments.models import Shipment
from jualan.shipments.schemas import ShipmentPublic
from jualan.statements import UNPREPARED, select_json_array, select_json_object
from jualan.tables import get_table


def select_children(orders: FromClause, model: type[SQLModel], schema: type[Schema]) -> Select[Any]:
    table = get_table(model)
    return (
        select(select_json_object(schema, table))
        .select_from(table)
        .where(table.c.business_id == orders.c.business_id, table.c.order_id == orders.c.id)
        .correlate(orders)
    )


def select_order_document(orders: FromClause) -> ColumnElement[str]:
    """Return the JSON text of a row of `orders`, which is the order table or a subquery of it."""
    items = select_children(orders, OrderItem, OrderItemPublic)
    status_events = select_children(orders, StatusEvent, StatusEventPublic)
    proofs = select_children(orders, DeliveryProof, ProofPublic).where(
        ~col(DeliveryProof.is_deleted)
    )
    document = select_json_object(
        OrderPublic,
        orders,
        number=cast(orders.c.number, Text),
        items=select_json_array(items.order_by(col(OrderItem.position))),
        status_events=select_json_array(status_events.order_by(col(StatusEvent.position))),
        proofs=select_json_array(proofs.order_by(col(DeliveryProof.taken_at))),
        shipment=select_children(orders, Shipment, ShipmentPublic).scalar_subquery(),
    )
    return cast(document, Text)


SELECT_ORDERS = select(select_order_document(get_table(Order))).select_from(get_table(Order))
SELECT_ORDER = SELECT_ORDERS.where(
    col(Order.business_id) == bindparam("business_id"), col(Order.id) == bindparam("order_id")
)


def select_orders(business_id: UUID) -> Select[Any]:
    return SELECT_ORDERS.where(col(Order.business_id) == business_id)


def fetch_orders(session: Session, statement: Select[Any]) -> list[OrderPublic]:
    documents = session.connection().scalars(statement, execution_options=UNPREPARED)
    return [OrderPublic.model_validate_json(document) for document in documents]


def get_order_document(session: Session, business_id: UUID, order_id: UUID) -> str:
    session.flush()
    parameters = {"business_id": business_id, "order_id": order_id}
    document: str | None = session.connection().scalar(SELECT_ORDER, parameters)
    if document is None:
        raise NotFoundError(f"Order {order_id} does not exist.")
    return document


def get_order(session: Session, business_id: UUID, order_id: UUID) -> OrderPublic:
    return OrderPublic.model_validate_json(get_order_document(session, business_id, order_id))
