"""Bulk reads and writes of a catalogue, as plain records: ORM objects are too slow for the lock."""

from collections.abc import Sequence
from dataclasses import dataclass, field, fields
from datetime import datetime
from typing import Any
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import Text, cast, column, func, literal, select
from sqlalchemy.dialects.postgresql import JSON, insert
from sqlmodel import Session, SQLModel

from jualan.businesses.transaction import BusinessTransaction
from jualan.money import Currency
from jualan.products.models import MovementReason, Product, StockMovement, Variation
from jualan.tables import get_table


@dataclass
class ProductRecord:
    id: UUID
    name: str
    sku: str | None
    barcode: str | None
    base_price: int
    currency: Currency
    low_stock_threshold: int
    active: bool
    is_deleted: bool = False


@dataclass
class VariationRecord:
    id: UUID
    product_id: UUID
    position: int
    label: str = ""
    price: int | None = None
    sku: str | None = None
    barcode: str | None = None
    stock: int | None = None
    counted_at: datetime | None = None
    is_deleted: bool = False


@dataclass
class MovementRecord:
    variation_id: UUID
    reason: MovementReason
    quantity: int
    stock_after: int


@dataclass
class StoredProduct:
    record: ProductRecord
    variations: list[VariationRecord] = field(default_factory=list)


@dataclass
class CatalogueChanges:
    products: list[ProductRecord] = field(default_factory=list)
    variations: list[VariationRecord] = field(default_factory=list)
    movements: list[MovementRecord] = field(default_factory=list)


def fetch_records(
    session: Session, business_id: UUID, model: type[SQLModel], record_type: type[Any]
) -> list[Any]:
    table = get_table(model)
    statement = select(*(table.c[record_field.name] for record_field in fields(record_type)))
    rows = session.connection().execute(statement.where(table.c.business_id == business_id))
    return [record_type(*row) for row in rows.all()]


def load_catalogue(session: Session, business_id: UUID) -> dict[UUID, StoredProduct]:
    """Return every product, tombstones included, with its current variations in order."""
    # Variations are read first, so that outside a transaction each one's product is found too.
    variations = fetch_records(session, business_id, Variation, VariationRecord)
    products = fetch_records(session, business_id, Product, ProductRecord)
    catalogue = {record.id: StoredProduct(record) for record in products}
    for variation in sorted(variations, key=lambda variation: variation.position):
        if not variation.is_deleted and variation.product_id in catalogue:
            catalogue[variation.product_id].variations.append(variation)
    return catalogue


def upsert_records(
    transaction: BusinessTransaction, model: type[SQLModel], records: Sequence[Any], **values: Any
) -> None:
    """Write `records`, with `values` in every row, in one statement with one JSON parameter."""
    if not records:
        return
    table = get_table(model)
    names = [record_field.name for record_field in fields(records[0])]
    source = (
        func.json_to_recordset(cast(literal(to_json(records).decode(), Text), JSON))
        .table_valued(*(column(name, table.c[name].type) for name in names))
        .render_derived(with_types=True)
    )
    values["business_id"] = literal(transaction.business.id)
    statement = insert(table).from_select([*names, *values], select(source, *values.values()))
    statement = statement.on_conflict_do_update(
        constraint=table.primary_key,
        set_={
            name: statement.excluded[name]
            for name in (*names, *values)
            if not table.c[name].primary_key
        },
    )
    transaction.session.connection().execute(statement)


def write_changes(transaction: BusinessTransaction, changes: CatalogueChanges) -> None:
    now, revision = literal(transaction.now), literal(transaction.business.revision)
    upsert_records(transaction, Product, changes.products, updated_at=now, revision=revision)
    upsert_records(transaction, Variation, changes.variations)
    upsert_records(
        transaction,
        StockMovement,
        changes.movements,
        id=func.gen_random_uuid(),
        by_name=literal(transaction.actor.name, Text),
        at=now,
    )
