"""Runs the API's most frequent reads on the event loop, over connections of their own.

A thread hop and SQLAlchemy's execution each cost more than these statements do. The separate pool
also keeps reads working while writers wait for a business lock on every other connection.
"""

from collections.abc import AsyncIterator, Mapping
from contextlib import asynccontextmanager
from typing import Any

from psycopg import AsyncConnection
from psycopg.rows import namedtuple_row
from psycopg_pool import AsyncConnectionPool
from sqlalchemy import Select

from jualan.config import get_settings
from jualan.database import CONNECTION_OPTIONS
from jualan.statements import is_prepared, render_statement

POOL_SIZE = 5
CHECKOUT_TIMEOUT_SECONDS = 10
# Ends the pool's exponential backoff early, so that reads resume as soon as PostgreSQL does.
RECONNECT_TIMEOUT_SECONDS = 1


class ReadPool:
    connections: AsyncConnectionPool[AsyncConnection[Any]]

    @asynccontextmanager
    async def open(self) -> AsyncIterator[None]:
        async with AsyncConnectionPool(
            get_settings().database_url,
            kwargs={"autocommit": True, "row_factory": namedtuple_row, **CONNECTION_OPTIONS},
            min_size=0,
            max_size=POOL_SIZE,
            timeout=CHECKOUT_TIMEOUT_SECONDS,
            reconnect_timeout=RECONNECT_TIMEOUT_SECONDS,
        ) as self.connections:
            yield

    async def fetch_rows(self, statement: Select[Any], parameters: Mapping[str, Any]) -> list[Any]:
        """Return named tuples."""
        sql, values = render_statement(statement, parameters)
        prepare = is_prepared(statement.get_execution_options())
        async with self.connections.connection() as connection:
            cursor = await connection.execute(sql, values, prepare=prepare)
            return await cursor.fetchall()


read_pool = ReadPool()
