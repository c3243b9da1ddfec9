"""The stock ledger. Only `record_movement` and the CSV import write `Variation.stock`."""

from collections.abc import Iterable, Mapping, Sequence
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import bindparam
from sqlmodel import col, func, select, update

from jualan.businesses.transaction import BusinessTransaction
from jualan.errors import NotFoundError
from jualan.products.models import MovementReason, Product, StockMovement, Variation
from jualan.products.schemas import StockAdjustment
from jualan.tables import get_table

SELECT_TRACKED_VARIATIONS = select(Variation).where(
    Variation.business_id == bindparam("business_id"),
    col(Variation.id).in_(bindparam("variation_ids", expanding=True)),
    col(Variation.stock).is_not(None),
)
UPDATE_PRODUCT_REVISIONS = (
    update(get_table(Product))
    .where(
        col(Product.business_id) == bindparam("locked_business_id"),
        col(Product.id).in_(bindparam("product_ids", expanding=True)),
    )
    .values(revision=bindparam("business_revision"))
)


def record_movement(
    transaction: BusinessTransaction,
    variation: Variation,
    reason: MovementReason,
    quantity: int,
    *,
    order_id: UUID | None = None,
    movement_id: UUID | None = None,
) -> None:
    stock_after = (variation.stock or 0) + quantity
    variation.stock = None if reason == "untrack" else stock_after
    transaction.session.add(
        StockMovement(
            business_id=variation.business_id,
            id=movement_id or uuid4(),
            variation_id=variation.id,
            order_id=order_id,
            reason=reason,
            quantity=quantity,
            stock_after=stock_after,
            by_name=transaction.actor.name,
            at=transaction.now,
        )
    )


def stamp_products(transaction: BusinessTransaction, variations: Sequence[Variation]) -> None:
    """Put the variations' products in the change feed, so that phones see the new stock."""
    if variations:
        transaction.session.flush()
        parameters = {
            "locked_business_id": transaction.business.id,
            "product_ids": list({variation.product_id for variation in variations}),
            "business_revision": transaction.business.revision,
        }
        transaction.session.connection().execute(UPDATE_PRODUCT_REVISIONS, parameters)


def load_tracked_variations(
    transaction: BusinessTransaction, variation_ids: Iterable[UUID]
) -> Sequence[Variation]:
    parameters = {"business_id": transaction.business.id, "variation_ids": list(variation_ids)}
    return transaction.session.exec(SELECT_TRACKED_VARIATIONS, params=parameters).all()


def get_taken_quantities(transaction: BusinessTransaction, order_id: UUID) -> dict[UUID, int]:
    """Return the net quantity that the order has taken from each variation."""
    rows = transaction.session.exec(
        select(StockMovement.variation_id, func.sum(StockMovement.quantity))
        .where(
            StockMovement.business_id == transaction.business.id,
            StockMovement.order_id == order_id,
        )
        .group_by(col(StockMovement.variation_id))
    )
    return {variation_id: -int(quantity) for variation_id, quantity in rows}


def record_order_movement(
    transaction: BusinessTransaction,
    variation: Variation,
    reason: MovementReason,
    quantity: int,
    order_id: UUID,
    moved_at: datetime,
) -> None:
    """Record a sale or a restore that happened at `moved_at`, possibly before the last count."""
    record_movement(transaction, variation, reason, quantity, order_id=order_id)
    if variation.counted_at and moved_at < variation.counted_at:
        # The count already reflects the movement, which stays in the ledger for the order's sum.
        record_movement(transaction, variation, "already_counted", -quantity)


def take_stock(
    transaction: BusinessTransaction,
    order_id: UUID,
    quantities: Mapping[UUID, int],
    sold_at: datetime,
) -> None:
    variations = load_tracked_variations(transaction, quantities)
    for variation in variations:
        quantity = quantities[variation.id]
        record_order_movement(transaction, variation, "sale", -quantity, order_id, sold_at)
    stamp_products(transaction, variations)


def move_stock_for_edit(
    transaction: BusinessTransaction, order_id: UUID, quantity_changes: Mapping[UUID, int]
) -> None:
    """Apply changes in ordered quantity, giving back no more than the order has taken."""
    taken_quantities = get_taken_quantities(transaction, order_id)
    variations = load_tracked_variations(transaction, quantity_changes)
    for variation in variations:
        quantity = min(-quantity_changes[variation.id], taken_quantities.get(variation.id, 0))
        if quantity:
            record_movement(transaction, variation, "edit", quantity, order_id=order_id)
    stamp_products(transaction, variations)


def restore_stock(transaction: BusinessTransaction, order_id: UUID, restored_at: datetime) -> None:
    taken_quantities = get_taken_quantities(transaction, order_id)
    variations = load_tracked_variations(transaction, taken_quantities)
    for variation in variations:
        if quantity := taken_quantities[variation.id]:
            record_order_movement(
                transaction, variation, "restore", quantity, order_id, restored_at
            )
    stamp_products(transaction, variations)


def adjust_stock(
    transaction: BusinessTransaction, product_id: UUID, adjustment: StockAdjustment
) -> None:
    session, business_id = transaction.session, transaction.business.id
    if session.get(StockMovement, (business_id, adjustment.id)):
        return
    variation = session.get(Variation, (business_id, adjustment.variation_id))
    if variation is None or variation.is_deleted or variation.product_id != product_id:
        raise NotFoundError(f"Product {product_id} has no variation {adjustment.variation_id}.")

    reason: MovementReason
    stock = variation.stock or 0
    match adjustment.kind:
        case "add":
            reason, quantity = "adjustment", adjustment.quantity
        case "count":
            reason, quantity = "count", adjustment.quantity - stock
            variation.counted_at = transaction.now
        case "untrack":
            reason, quantity = "untrack", -stock
    record_movement(transaction, variation, reason, quantity, movement_id=adjustment.id)
    stamp_products(transaction, [variation])
    transaction.add_event("product.updated", product_id)
