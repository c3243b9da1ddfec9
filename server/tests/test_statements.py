import pytest
from sqlalchemy import text

from jualan.database import get_autocommit_engine
from jualan.orders.schemas import OrderPage
from jualan.products.schemas import ProductList
from jualan.statements import UNPREPARED
from tests.support.factories import (
    build_item,
    create_order,
    create_product,
    generate_id,
    move_order,
    read_json,
)
from tests.support.images import build_files

AWKWARD_TEXT = 'Zoë "美玲" \\ \n</script> 😀'


def encode_with_schema(schema, document):
    return schema.model_validate(document).model_dump(mode="json", by_alias=True)


@pytest.mark.parametrize("time", ["2026-03-01T10:00:00Z", "2026-03-01T10:00:00.120000Z"])
def test_order_list_equals_its_schemas_encoding(owner, time):
    items = [build_item(create_product(owner)), build_item()]
    order = create_order(owner, createdAt=time, notes=AWKWARD_TEXT, items=items)
    move_order(owner, order, "pending", "in_transit")
    form = {"id": generate_id(), "takenAt": time}
    read_json(owner.post(f"/orders/{order['id']}/proofs", data=form, files=build_files()))

    page = read_json(owner.get("/orders"))

    assert page == encode_with_schema(OrderPage, page)
    assert (page["items"][0]["createdAt"], page["items"][0]["notes"]) == (time, AWKWARD_TEXT)


def test_product_list_equals_its_schemas_encoding(owner):
    variations = [{"id": generate_id(), "label": label, "stock": 2} for label in ("Red", "Blue")]
    product = create_product(owner, variations=variations)

    page = read_json(owner.get("/products"))

    assert page == encode_with_schema(ProductList, page) == {"items": [product]}


@pytest.mark.parametrize(("options", "expected_count"), [({}, 1), (UNPREPARED, 0)])
def test_repeated_statement_is_prepared_unless_it_has_the_option(options, expected_count):
    sql = f"SELECT '{generate_id()}'"
    with get_autocommit_engine().connect() as connection:
        for _ in range(10):
            connection.execute(text(sql), execution_options=options)

        prepared_count = connection.scalar(
            text("SELECT count(*) FROM pg_prepared_statements WHERE statement = :sql"), {"sql": sql}
        )

    assert prepared_count == expected_count
