"""An order and its children as the JSON of `OrderPublic`, which PostgreSQL encodes.

Encoding takes most of a list's time, so each write stores the result. A stored document is used
only if it has the order's revision and the current format; otherwise the order is encoded again.
"""

from typing import Any
from uuid import UUID
from zlib import crc32

from pydantic_core import to_json
from sqlalchemy import ColumnElement, FromClause, Select, Text, bindparam, cast, literal, select
from sqlalchemy.dialects.postgresql import Insert, insert
from sqlmodel import Session, SQLModel, col

from jualan.businesses.transaction import BusinessTransaction
from jualan.orders.models import Order, OrderDocument, OrderItem, StatusEvent
from jualan.orders.schemas import OrderItemPublic, OrderPublic, StatusEventPublic
from jualan.proofs.models import DeliveryProof
from jualan.proofs.schemas import ProofPublic
from jualan.schemas import Schema
from jualan.shipments.models import Shipment
from jualan.shipments.schemas import ShipmentPublic
from jualan.statements import render_statement, select_json_array, select_json_object
from jualan.tables import get_table

FORMAT_CHECKSUM = crc32(to_json(OrderPublic.model_json_schema()))


def select_children(model: type[SQLModel], schema: type[Schema]) -> Select[Any]:
    table = get_table(model)
    return (
        select(select_json_object(schema, table))
        .select_from(table)
        .where(table.c.business_id == Order.business_id, table.c.order_id == Order.id)
        .correlate(Order)
    )


def select_encoded_document() -> ColumnElement[str]:
    items = select_children(OrderItem, OrderItemPublic)
    status_events = select_children(StatusEvent, StatusEventPublic)
    proofs = select_children(DeliveryProof, ProofPublic).where(~col(DeliveryProof.is_deleted))
    document = select_json_object(
        OrderPublic,
        get_table(Order),
        number=cast(Order.number, Text),
        items=select_json_array(items.order_by(col(OrderItem.position))),
        status_events=select_json_array(status_events.order_by(col(StatusEvent.position))),
        proofs=select_json_array(proofs.order_by(col(DeliveryProof.taken_at))),
        shipment=select_children(Shipment, ShipmentPublic).scalar_subquery(),
    )
    return cast(document, Text)


def select_stored_document(orders: FromClause) -> ColumnElement[str]:
    """Return NULL if none is current. `orders` is the order table or a subquery of it."""
    return (
        select(col(OrderDocument.content))
        .where(
            col(OrderDocument.business_id) == orders.c.business_id,
            col(OrderDocument.order_id) == orders.c.id,
            col(OrderDocument.revision) == orders.c.revision,
            col(OrderDocument.format_checksum) == FORMAT_CHECKSUM,
        )
        .correlate(orders)
        .scalar_subquery()
    )


ENCODED_DOCUMENT = select_encoded_document()


def build_upsert(revision_condition: ColumnElement[bool]) -> Insert:
    """Return the statement that stores the documents of the matching orders of `business_id`."""
    columns = {
        "business_id": col(Order.business_id),
        "order_id": col(Order.id),
        "revision": col(Order.revision),
        "format_checksum": literal(FORMAT_CHECKSUM),
        "content": ENCODED_DOCUMENT,
    }
    rows = select(*columns.values()).where(
        col(Order.business_id) == bindparam("business_id"), revision_condition
    )
    statement = insert(OrderDocument).from_select(list(columns), rows)
    return statement.on_conflict_do_update(
        index_elements=["business_id", "order_id"],
        set_={
            name: statement.excluded[name] for name in ("revision", "format_checksum", "content")
        },
    )


UPSERT_DOCUMENTS = build_upsert(col(Order.revision) == bindparam("order_revision"))


def store_documents(session: Session, business_id: UUID, revision: int) -> None:
    """Store the document of each order that has `revision`."""
    session.flush()
    parameters = {"business_id": business_id, "order_revision": revision}
    # SQLAlchemy would compile an upsert again on every execution.
    session.connection().exec_driver_sql(*render_statement(UPSERT_DOCUMENTS, parameters))


def store_changed_documents(transaction: BusinessTransaction) -> None:
    store_documents(transaction.session, transaction.business.id, transaction.business.revision)
