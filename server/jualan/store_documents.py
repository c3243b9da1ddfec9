"""Stores every order's document: `python -m jualan.store_documents`. The API can keep running."""

from uuid import UUID

from sqlmodel import select

from jualan.businesses.models import Business
from jualan.database import begin_transaction, open_read_session
from jualan.orders.documents import store_documents

# A batch locks its documents, and a write to one of those orders waits for it.
BATCH_REVISION_COUNT = 2000


def store_business_documents(business_id: UUID, max_revision: int) -> None:
    revisions = range(max_revision + 1)
    for index in revisions[::BATCH_REVISION_COUNT]:
        with begin_transaction() as session:
            batch = revisions[index : index + BATCH_REVISION_COUNT]
            store_documents(session, business_id, list(batch))


def store_all_documents() -> None:
    with open_read_session() as session:
        businesses = session.exec(select(Business.id, Business.revision)).all()
    for business_id, revision in businesses:
        store_business_documents(business_id, revision)


if __name__ == "__main__":
    store_all_documents()
