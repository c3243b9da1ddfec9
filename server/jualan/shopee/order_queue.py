"""The durable queue of orders to fetch. Pushes and polls fill it; neither carries order content."""

from collections.abc import Iterable, Sequence
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, select

from jualan.database import begin_transaction
from jualan.periods import get_current_time
from jualan.shopee.models import FailureReason, ShopeeOrderSync

BATCH_SIZE = 20
FIRST_RETRY_DELAY = timedelta(seconds=30)
# The longest delay is 64 minutes.
MAX_BACKOFF_EXPONENT = 7


def enqueue_orders(session: Session, business_id: UUID, order_sns: Iterable[str]) -> None:
    values = {"due_at": get_current_time(), "lease_id": None}
    # Sorted, so that concurrent callers lock rows in the same order.
    rows = [
        {"business_id": business_id, "order_sn": order_sn, **values}
        for order_sn in sorted(set(order_sns))
    ]
    if rows:
        session.exec(
            insert(ShopeeOrderSync)
            .values(rows)
            .on_conflict_do_update(index_elements=["business_id", "order_sn"], set_=values)
        )


def lease_due_orders(business_id: UUID, order_sn: str | None = None) -> Sequence[ShopeeOrderSync]:
    """Lease a batch and schedule its retry, which then needs no step after a failure or crash."""
    now = get_current_time()
    statement = (
        select(ShopeeOrderSync)
        .where(ShopeeOrderSync.business_id == business_id, col(ShopeeOrderSync.due_at) <= now)
        # An `order_sn` starts with its date, so order numbers follow the history's sequence.
        .order_by(col(ShopeeOrderSync.attempt_count), col(ShopeeOrderSync.order_sn))
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    if order_sn:
        statement = statement.where(ShopeeOrderSync.order_sn == order_sn)
    with begin_transaction() as session:
        entries = session.exec(statement).all()
        for entry in entries:
            backoff_factor = 2 ** min(entry.attempt_count, MAX_BACKOFF_EXPONENT)
            entry.due_at = now + FIRST_RETRY_DELAY * backoff_factor
            entry.lease_id = uuid4()
            entry.attempt_count += 1
    return entries


def lock_leased_entry(session: Session, lease: ShopeeOrderSync) -> ShopeeOrderSync | None:
    """Return the entry, or None if a later push, poll or disconnection has superseded `lease`."""
    entry = session.get(ShopeeOrderSync, (lease.business_id, lease.order_sn), with_for_update=True)
    return entry if entry and entry.lease_id == lease.lease_id else None


def complete_entry(entry: ShopeeOrderSync, recheck_delay: timedelta | None = None) -> None:
    entry.due_at = get_current_time() + recheck_delay if recheck_delay else None
    entry.attempt_count = 0
    clear_failure(entry)


def clear_failure(entry: ShopeeOrderSync) -> None:
    entry.failure_reason = entry.failure_detail = entry.failed_at = None


def record_failure(
    lease: ShopeeOrderSync, reason: FailureReason, detail: str | None = None
) -> None:
    """List the order as not imported. Only a failure that time can resolve keeps its retry."""
    with begin_transaction() as session:
        if entry := lock_leased_entry(session, lease):
            if reason in ("unsupported_currency", "invalid_order"):
                complete_entry(entry)
            entry.failure_reason = reason
            entry.failure_detail = detail
            entry.failed_at = get_current_time()


def enqueue_unfinished_orders(session: Session, business_id: UUID) -> None:
    order_sns = session.exec(
        select(ShopeeOrderSync.order_sn).where(
            ShopeeOrderSync.business_id == business_id,
            col(ShopeeOrderSync.failed_at).is_not(None) | col(ShopeeOrderSync.due_at).is_not(None),
        )
    )
    enqueue_orders(session, business_id, order_sns)
