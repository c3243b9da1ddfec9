import pytest
from hypothesis import given
from hypothesis import strategies as st
from sqlalchemy import func, select

from jualan.database import get_engine
from jualan.orders.listing import select_list_columns
from jualan.orders.matches import select_matches
from jualan.orders.search_conditions import build_search_parameters
from jualan.statements import render_statement
from tests.support.factories import create_order, list_orders

# Fixed, because a random shortReference could contain the digits of a query.
ORDER_ID = "abcdefab-0000-4000-8000-000000000000"
TEXTS = st.text("0123456789ab美 #\n", max_size=12)


def get_search_keys(*texts):
    with get_engine().connect() as connection:
        return set(connection.scalar(select(func.get_search_keys(*texts))))


def explain_search(query):
    parameters = build_search_parameters(query) | {"limit": 1}
    statement = select_matches(select_list_columns, frozenset(parameters))
    sql, values = render_statement(statement, parameters)
    with get_engine().connect() as connection:
        connection.exec_driver_sql("SET LOCAL enable_seqscan = off")
        connection.exec_driver_sql("SET LOCAL enable_indexscan = off")
        return "\n".join(connection.exec_driver_sql(f"EXPLAIN {sql}", values).scalars())


@given(prefix=TEXTS, term=TEXTS, suffix=TEXTS)
def test_text_has_every_key_of_its_substring(prefix, term, suffix):
    assert get_search_keys(term) <= get_search_keys(prefix + term + suffix, "123")


@pytest.mark.parametrize("query", ["陈", "美玲", "q7", "EP123456789MY", "0123456789"])
def test_short_term_or_long_number_can_use_the_key_index(query):
    assert "ix_sales_order_search_keys" in explain_search(query)


@pytest.mark.parametrize("query", ["ep123456789my", "345678", "p123456", "456789m"])
def test_part_of_a_long_tracking_number_is_found(owner, query):
    shipment = {"courier": "poslaju", "trackingNumber": "EP123456789MY"}
    order = create_order(owner, id=ORDER_ID, shipment=shipment)

    assert list_orders(owner, q=query) == [order]


def test_order_with_every_key_but_not_the_term_is_not_found(owner):
    create_order(owner, id=ORDER_ID, customerName="123456 234567")

    assert list_orders(owner, q="1234567") == []
