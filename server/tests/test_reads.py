from contextlib import ExitStack

import pytest
from sqlalchemy import column, func, literal_column, select, table

from jualan import database, reads
from jualan.reads import read_pool
from jualan.statements import UNPREPARED
from tests.support.factories import create_order, generate_id, list_orders

PREPARED_STATEMENTS = table("pg_prepared_statements", column("statement"))


def test_orders_are_listed_while_every_write_connection_is_in_use(owner):
    order = create_order(owner)

    with ExitStack() as connections:
        for _ in range(database.POOL_SIZE):
            connections.enter_context(database.get_engine().connect())

        assert list_orders(owner) == [order]


@pytest.mark.parametrize(("options", "expected_count"), [({}, 1), (UNPREPARED, 0)])
def test_statement_is_prepared_unless_it_has_the_option(client, options, expected_count):
    marker = literal_column(f"'{generate_id()}'")
    statement = (
        select(func.count())
        .where(func.strpos(PREPARED_STATEMENTS.c.statement, marker) > 0)
        .execution_options(**options)
    )

    # Enough to run on some connection more often than psycopg's own threshold for preparing.
    results = [
        client.portal.call(read_pool.fetch_rows, statement, {}) for _ in range(10 * reads.POOL_SIZE)
    ]

    assert results[-1] == [(expected_count,)]
