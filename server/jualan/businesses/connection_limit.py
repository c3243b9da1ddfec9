"""Keeps the writers that wait for one business's lock from occupying the connection pool."""

from collections.abc import Iterator
from contextlib import contextmanager
from threading import Lock, Semaphore
from uuid import UUID
from weakref import WeakValueDictionary

from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from jualan.database import LOCK_TIMEOUT_SECONDS

# One transaction holds the lock, and the next acquires it as soon as it is released.
MAX_CONNECTIONS_PER_BUSINESS = 2

semaphores: WeakValueDictionary[UUID, Semaphore] = WeakValueDictionary()
# `WeakValueDictionary.setdefault` is not atomic.
semaphores_lock = Lock()


@contextmanager
def limit_business_connections(business_id: UUID) -> Iterator[None]:
    """Wait until the business may take a write connection in this process."""
    with semaphores_lock:
        semaphore = semaphores.setdefault(business_id, Semaphore(MAX_CONNECTIONS_PER_BUSINESS))
    if not semaphore.acquire(timeout=LOCK_TIMEOUT_SECONDS):
        raise PoolTimeoutError(
            f"Business {business_id} got no write connection in {LOCK_TIMEOUT_SECONDS} seconds."
        )
    try:
        yield
    finally:
        semaphore.release()
