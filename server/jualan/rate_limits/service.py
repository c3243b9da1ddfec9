"""Fixed-window counters in PostgreSQL, shared by all API workers."""

from collections.abc import Iterator
from contextlib import contextmanager
from math import ceil

from sqlalchemy import case
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, update

from jualan.database import begin_transaction
from jualan.errors import ApiError
from jualan.periods import get_current_time
from jualan.rate_limits.limits import Bucket
from jualan.rate_limits.models import RateLimitCounter


class RateLimitedError(ApiError):
    status_code = 429
    code = "rate_limited"

    def __init__(self, retry_after_seconds: int) -> None:
        super().__init__(
            f"Too many attempts. Retry after {retry_after_seconds} seconds.",
            headers={"Retry-After": str(retry_after_seconds)},
        )


def sort_in_lock_order(buckets: tuple[Bucket, ...]) -> list[Bucket]:
    return sorted(buckets, key=lambda bucket: bucket.key)


def count_attempt(session: Session, *buckets: Bucket) -> None:
    """Count one attempt in each of `buckets`, or raise `RateLimitedError` if one is full.

    The error rolls the transaction back, so a refused attempt counts in no bucket.
    """
    now = get_current_time()
    stored_expiry = col(RateLimitCounter.expires_at)
    is_expired = stored_expiry <= now
    blocked_until = now
    for bucket in sort_in_lock_order(buckets):
        new_expiry = now + bucket.limit.window
        attempt_count, expires_at = session.exec(
            insert(RateLimitCounter)
            .values(key=bucket.key, attempt_count=1, expires_at=new_expiry)
            .on_conflict_do_update(
                index_elements=["key"],
                set_={
                    "attempt_count": case(
                        (is_expired, 1), else_=RateLimitCounter.attempt_count + 1
                    ),
                    "expires_at": case((is_expired, new_expiry), else_=stored_expiry),
                },
            )
            .returning(col(RateLimitCounter.attempt_count), stored_expiry)
        ).one()
        if attempt_count > bucket.limit.max_attempt_count:
            blocked_until = max(blocked_until, expires_at)
    if blocked_until > now:
        raise RateLimitedError(ceil((blocked_until - now).total_seconds()))


def refund_attempt(session: Session, *buckets: Bucket) -> None:
    for bucket in sort_in_lock_order(buckets):
        session.exec(
            update(RateLimitCounter)
            .where(col(RateLimitCounter.key) == bucket.key, col(RateLimitCounter.attempt_count) > 0)
            .values(attempt_count=RateLimitCounter.attempt_count - 1)
        )


@contextmanager
def limit_failures(*buckets: Bucket) -> Iterator[None]:
    """Count the block as an attempt if it raises. Enter it outside any transaction.

    The attempt is committed first and refunded on success, so parallel requests cannot exceed the
    limit and a rollback inside the block keeps the count.
    """
    with begin_transaction() as session:
        count_attempt(session, *buckets)
    yield
    with begin_transaction() as session:
        refund_attempt(session, *buckets)
