"""The stock ledger. Only `apply_movement` and the CSV import write `Variation.stock`.

A `stage_` function sets the stock in memory only. Its caller must pass the result to
`execute_writes`, because no flush stores that stock.
"""

from collections.abc import Iterable, Mapping, Sequence
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import bindparam
from sqlalchemy.orm.attributes import set_committed_value
from sqlmodel import col, func, select

from jualan.businesses.transaction import BusinessTransaction
from jualan.errors import NotFoundError
from jualan.products.models import (
    MovementReason,
    Product,
    StockMovement,
    StockMovementBase,
    Variation,
)
from jualan.products.schemas import StockAdjustment
from jualan.writes import Write, build_insert, build_integer_update, execute_writes

SELECT_TRACKED_VARIATIONS = select(Variation).where(
    Variation.business_id == bindparam("business_id"),
    col(Variation.id).in_(bindparam("variation_ids", expanding=True)),
    col(Variation.stock).is_not(None),
)


def apply_movement(
    transaction: BusinessTransaction,
    variation: Variation,
    reason: MovementReason,
    quantity: int,
    *,
    order_id: UUID | None = None,
    movement_id: UUID | None = None,
) -> StockMovementBase:
    """Change the stock, and return the entry for `save_movements` or `stage_stock_writes`."""
    stock_after = (variation.stock or 0) + quantity
    variation.stock = None if reason == "untrack" else stock_after
    return StockMovementBase(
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


def save_movements(
    transaction: BusinessTransaction, movements: Sequence[StockMovementBase]
) -> None:
    """Append to the ledger. A new variation must have been flushed."""
    if movements:
        execute_writes(transaction.session, [build_insert(StockMovement, movements)])


def stage_stock_writes(
    transaction: BusinessTransaction,
    variations: Sequence[Variation],
    movements: Sequence[StockMovementBase],
) -> list[Write]:
    """Return the writes of the stock, the ledger and the revisions that the change feed reads."""
    if not variations:
        return []
    for variation in variations:
        # Otherwise the next flush would repeat the update.
        set_committed_value(variation, "stock", variation.stock)
    business = transaction.business
    stocks = {variation.id: variation.stock for variation in variations}
    revisions = {variation.product_id: business.revision for variation in variations}
    return [
        build_integer_update(Variation, "stock", business.id, stocks),
        build_integer_update(Product, "revision", business.id, revisions),
        build_insert(StockMovement, movements),
    ]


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


def stage_order_stock_writes(
    transaction: BusinessTransaction,
    order_id: UUID,
    reason: MovementReason,
    stock_changes: Mapping[UUID, int],
    moved_at: datetime | None = None,
) -> list[Write]:
    """Apply an order's change to each variation. `moved_at` may precede the last count."""
    variations = load_tracked_variations(transaction, stock_changes)
    movements = []
    for variation in variations:
        quantity = stock_changes[variation.id]
        if quantity == 0:
            continue
        movements.append(
            apply_movement(transaction, variation, reason, quantity, order_id=order_id)
        )
        if moved_at and variation.counted_at and moved_at < variation.counted_at:
            # The count includes the movement, which stays in the ledger for the order's sum.
            movements.append(apply_movement(transaction, variation, "already_counted", -quantity))
    return stage_stock_writes(transaction, variations, movements)


def stage_sale_writes(
    transaction: BusinessTransaction,
    order_id: UUID,
    quantities: Mapping[UUID, int],
    sold_at: datetime,
) -> list[Write]:
    stock_changes = {variation_id: -quantity for variation_id, quantity in quantities.items()}
    return stage_order_stock_writes(transaction, order_id, "sale", stock_changes, sold_at)


def take_stock(
    transaction: BusinessTransaction,
    order_id: UUID,
    quantities: Mapping[UUID, int],
    sold_at: datetime,
) -> None:
    writes = stage_sale_writes(transaction, order_id, quantities, sold_at)
    execute_writes(transaction.session, writes)


def move_stock_for_edit(
    transaction: BusinessTransaction, order_id: UUID, quantity_changes: Mapping[UUID, int]
) -> None:
    """Apply changes in ordered quantity, giving back no more than the order has taken."""
    taken_quantities = get_taken_quantities(transaction, order_id)
    stock_changes = {
        variation_id: min(-quantity_change, taken_quantities.get(variation_id, 0))
        for variation_id, quantity_change in quantity_changes.items()
    }
    writes = stage_order_stock_writes(transaction, order_id, "edit", stock_changes)
    execute_writes(transaction.session, writes)


def restore_stock(transaction: BusinessTransaction, order_id: UUID, restored_at: datetime) -> None:
    taken_quantities = get_taken_quantities(transaction, order_id)
    writes = stage_order_stock_writes(
        transaction, order_id, "restore", taken_quantities, restored_at
    )
    execute_writes(transaction.session, writes)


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
    movement = apply_movement(transaction, variation, reason, quantity, movement_id=adjustment.id)
    execute_writes(session, stage_stock_writes(transaction, [variation], [movement]))
    transaction.add_event("product.updated", product_id)
