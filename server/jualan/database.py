"""Engine and sessions.

Endpoints open a session themselves instead of receiving one from a `yield` dependency. Such a
dependency commits after the response is sent, and deadlocks the thread pool under load.
"""

from collections.abc import Iterator
from contextlib import contextmanager
from functools import cache
from typing import Any

from sqlalchemy import Engine, make_url
from sqlmodel import Session, create_engine

from jualan.config import get_settings

POOL_SIZE = 7
LOCK_TIMEOUT_SECONDS = 20
CONNECTION_OPTIONS: dict[str, Any] = {
    # JIT compilation takes longer than any of these statements.
    "options": f"-c timezone=UTC -c jit=off -c lock_timeout={LOCK_TIMEOUT_SECONDS}s",
    # libpq's defaults take minutes to give up on an unreachable host, hours to notice a lost one.
    "connect_timeout": 10,
    "keepalives_idle": 30,
    "keepalives_interval": 10,
    "keepalives_count": 3,
}


@cache
def get_engine() -> Engine:
    return create_engine(
        make_url(get_settings().database_url).set(drivername="postgresql+psycopg"),
        pool_size=POOL_SIZE,
        max_overflow=0,
        hide_parameters=True,
        connect_args=CONNECTION_OPTIONS,
    )


@cache
def get_autocommit_engine() -> Engine:
    return get_engine().execution_options(isolation_level="AUTOCOMMIT")


def open_read_session() -> Session:
    """Return a session for reads, which skips the BEGIN and ROLLBACK round trips."""
    return Session(get_autocommit_engine())


@contextmanager
def begin_transaction() -> Iterator[Session]:
    """Yield a session that commits on exit. Business data uses `begin_business_transaction`."""
    with Session(get_engine(), expire_on_commit=False) as session, session.begin():
        yield session
