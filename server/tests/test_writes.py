from unittest.mock import patch
from uuid import uuid4

import pytest
from psycopg import Cursor

from jualan.database import begin_transaction
from jualan.products.models import Variation
from jualan.writes import build_integer_update, execute_writes
from tests.support.factories import build_item, create_product, create_sale


def test_writes_with_the_same_parameter_names_are_refused():
    writes = [build_integer_update(Variation, "stock", uuid4(), {uuid4(): 1}) for _ in range(2)]

    with begin_transaction() as session, pytest.raises(ValueError, match="variation_ids"):
        execute_writes(session, writes)


def test_sale_sends_no_separate_update_of_its_stock_or_number(owner):
    items = [build_item(create_product(owner, stock=5))]

    with patch.object(Cursor, "execute", autospec=True, side_effect=Cursor.execute) as execute:
        create_sale(owner, items=items)

    statements = [call.args[1] for call in execute.call_args_list]
    [update] = [sql for sql in statements if sql.startswith("UPDATE")]
    assert update.startswith("UPDATE business SET revision")
