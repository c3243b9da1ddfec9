"""Events, sent through PostgreSQL NOTIFY so that every API worker's sockets receive them."""

import logging
from collections.abc import Sequence
from typing import Literal
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import text
from sqlalchemy.exc import SQLAlchemyError

from jualan.database import get_autocommit_engine

logger = logging.getLogger(__name__)

NOTIFY_CHANNEL = "jualan_events"
NOTIFY_STATEMENT = text(
    f"SELECT pg_notify('{NOTIFY_CHANNEL}', payload) FROM unnest(CAST(:payloads AS text[])) payload"
)

EventType = Literal[
    "order.created",
    "order.updated",
    "shipment.updated",
    "product.updated",
    "business.updated",
    # Not forwarded: it makes the sockets of the user in `id` authenticate again.
    "access.changed",
]


class Event(BaseModel):
    business_id: UUID
    type: EventType
    id: UUID


def publish_events(events: Sequence[Event]) -> None:
    """Send each distinct event. Call it after the commit, as NOTIFY takes a global lock."""
    if not events:
        return
    payloads = list(dict.fromkeys(event.model_dump_json() for event in events))
    try:
        with get_autocommit_engine().connect() as connection:
            connection.execute(NOTIFY_STATEMENT, {"payloads": payloads})
    except SQLAlchemyError:
        # The write is committed, so it must not fail. The next heartbeat reveals the new revision.
        logger.exception("Failed to publish %d events", len(events))


def publish_access_change(business_id: UUID | None, user_id: UUID) -> None:
    """Close the user's sockets whose session or membership has ended. Call it after the commit."""
    if business_id:
        publish_events([Event(business_id=business_id, type="access.changed", id=user_id)])
