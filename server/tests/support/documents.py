from sqlalchemy import select

from jualan.database import get_engine
from jualan.orders.documents import ENCODED_DOCUMENT, select_stored_document
from jualan.orders.models import Order
from jualan.tables import get_table

SELECT_DOCUMENTS = select(
    select_stored_document(get_table(Order)).label("stored"), ENCODED_DOCUMENT.label("encoded")
).select_from(Order)


def list_documents():
    """Return each order's stored document, which is None unless current, and its encoding."""
    with get_engine().connect() as connection:
        return connection.execute(SELECT_DOCUMENTS).all()


def assert_no_stale_document():
    for stored, encoded in list_documents():
        assert stored in (None, encoded), "an order changed without stamp_order"
