"""Stores every order's document, beside a running API: `python -m jualan.backfill_documents`."""

from uuid import UUID

from sqlmodel import col, select

from jualan.businesses.models import Business
from jualan.database import begin_transaction, open_read_session
from jualan.orders.documents import build_upsert
from jualan.orders.models import Order
from jualan.statements import UNPREPARED

# A batch holds the business's lock, so that it never overwrites the document of a later write.
BATCH_REVISION_COUNT = 500


def backfill_business(business_id: UUID, max_revision: int) -> None:
    for first_revision in range(0, max_revision + 1, BATCH_REVISION_COUNT):
        last_revision = first_revision + BATCH_REVISION_COUNT - 1
        statement = build_upsert(col(Order.revision).between(first_revision, last_revision))
        with begin_transaction() as session:
            session.get(Business, business_id, with_for_update=True)
            session.connection().execute(
                statement, {"business_id": business_id}, execution_options=UNPREPARED
            )


def backfill_documents() -> None:
    with open_read_session() as session:
        businesses = session.exec(select(Business.id, Business.revision)).all()
    for business_id, revision in businesses:
        backfill_business(business_id, revision)


if __name__ == "__main__":
    backfill_documents()
