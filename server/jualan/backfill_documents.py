"""Stores every order's document, beside a running API: `python -m jualan.backfill_documents`."""

from uuid import UUID

from sqlmodel import select

from jualan.businesses.models import Business
from jualan.database import begin_transaction, open_read_session
from jualan.orders.documents import store_documents

# A batch holds the business's lock, so that it never overwrites the document of a later write.
BATCH_REVISION_COUNT = 500


def backfill_business(business_id: UUID, max_revision: int) -> None:
    revisions = range(max_revision + 1)
    for index in revisions[::BATCH_REVISION_COUNT]:
        with begin_transaction() as session:
            session.get(Business, business_id, with_for_update=True)
            batch = revisions[index : index + BATCH_REVISION_COUNT]
            store_documents(session, business_id, list(batch))


def backfill_documents() -> None:
    with open_read_session() as session:
        businesses = session.exec(select(Business.id, Business.revision)).all()
    for business_id, revision in businesses:
        backfill_business(business_id, revision)


if __name__ == "__main__":
    backfill_documents()
