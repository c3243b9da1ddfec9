"""Keeps the writers that wait for one business's row lock from occupying the connection pool."""

from collections.abc import Iterator
from contextlib import contextmanager
from threading import Lock
from uuid import UUID
from weakref import WeakValueDictionary

from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from jualan.database import LOCK_TIMEOUT_SECONDS

locks_by_business_id: WeakValueDictionary[UUID, Lock] = WeakValueDictionary()
# `WeakValueDictionary.setdefault` is not atomic.
dictionary_lock = Lock()


@contextmanager
def limit_business_connections(business_id: UUID) -> Iterator[None]:
    """Wait until no other thread of this process is in a transaction of the business."""
    with dictionary_lock:
        lock = locks_by_business_id.setdefault(business_id, Lock())
    if not lock.acquire(timeout=LOCK_TIMEOUT_SECONDS):
        raise PoolTimeoutError(
            f"Timed out after {LOCK_TIMEOUT_SECONDS} s waiting for the mutex of {business_id=}."
        )
    try:
        yield
    finally:
        lock.release()
