"""The business lock, under which every write to a business's data happens."""

from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import Session, col, select, update

from jualan.businesses.connection_limit import limit_business_connections
from jualan.businesses.models import Business
from jualan.businesses.queries import BusinessNotFoundError
from jualan.database import begin_transaction
from jualan.periods import get_current_time
from jualan.sync.events import Event, EventType, publish_events
from jualan.tables import get_table

ActorKind = Literal["member", "channel", "courier"]

LOCK_BUSINESS = select(Business).from_statement(
    update(get_table(Business))
    .where(col(Business.id) == bindparam("business_id"))
    .values(revision=Business.revision + 1)
    .returning(get_table(Business))
)


@dataclass(frozen=True)
class Actor:
    kind: ActorKind
    user_id: UUID | None = None
    name: str | None = None


@dataclass
class BusinessTransaction:
    session: Session
    business: Business
    actor: Actor
    now: datetime
    events: list[Event] = field(default_factory=list)
    before_commit: set[Callable[["BusinessTransaction"], None]] = field(default_factory=set)

    def add_event(self, event_type: EventType, row_id: UUID) -> None:
        """Queue an event for the business's sockets. It is sent only after the commit."""
        self.events.append(Event(business_id=self.business.id, type=event_type, id=row_id))


@contextmanager
def begin_business_transaction(business_id: UUID, actor: Actor) -> Iterator[BusinessTransaction]:
    """Lock the business by incrementing its revision; commit, then publish events, on exit.

    The row lock serialises order numbers, stock and duplicate checks, and puts revisions in commit
    order, which the change feed relies on. Make no network call and write no file inside.
    """
    with limit_business_connections(business_id), begin_transaction() as session:
        business = session.scalar(LOCK_BUSINESS, {"business_id": business_id})
        if business is None:
            raise BusinessNotFoundError(business_id)
        transaction = BusinessTransaction(session, business, actor, get_current_time())
        yield transaction
        for callback in transaction.before_commit:
            callback(transaction)
    publish_events(transaction.events)
