"""Passes the events of one LISTEN connection to this worker's sockets."""

import asyncio
import logging
from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from uuid import UUID

import psycopg
from pydantic import ValidationError

from jualan.database import CONNECTION_OPTIONS, get_engine
from jualan.reads import read_pool
from jualan.sync.events import NOTIFY_CHANNEL, Event

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SECONDS = 1
MAX_QUEUED_EVENT_COUNT = 1000

# None asks the socket for an immediate heartbeat.
EventQueue = asyncio.Queue[Event | None]


class EventHub:
    def __init__(self) -> None:
        self.queues_by_business: dict[UUID, set[EventQueue]] = defaultdict(set)

    @contextmanager
    def subscribe(self, business_id: UUID) -> Iterator[EventQueue]:
        queue = EventQueue(MAX_QUEUED_EVENT_COUNT)
        self.queues_by_business[business_id].add(queue)
        try:
            yield queue
        finally:
            self.queues_by_business[business_id].remove(queue)
            if not self.queues_by_business[business_id]:
                del self.queues_by_business[business_id]

    def dispatch_event(self, business_id: UUID, event: Event | None) -> None:
        for queue in self.queues_by_business.get(business_id, ()):
            # Any event makes a client fetch all changes, so a full queue loses no data.
            with suppress(asyncio.QueueFull):
                queue.put_nowait(event)

    async def listen(self, database_url: str) -> None:
        while True:
            try:
                await self.forward_notifications(database_url)
            except psycopg.Error as error:
                logger.warning("Event listener disconnected: %s", error)
                # The pooled connections are probably dead too, and would fail the next request.
                # Dropping them here spares every checkout the round trip of `pool_pre_ping`.
                get_engine().dispose()
                await read_pool.connections.drain()
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def forward_notifications(self, database_url: str) -> None:
        connection = await psycopg.AsyncConnection.connect(
            database_url, autocommit=True, **CONNECTION_OPTIONS
        )
        async with connection:
            await connection.execute(f"LISTEN {NOTIFY_CHANNEL}")
            # Events sent while the listener was disconnected are gone; a heartbeat covers them.
            for business_id in self.queues_by_business:
                self.dispatch_event(business_id, None)
            async for notification in connection.notifies():
                self.dispatch_payload(notification.payload)

    def dispatch_payload(self, payload: str) -> None:
        try:
            event = Event.model_validate_json(payload)
        except ValidationError:
            # During a deployment, a newer worker can send a type that this one does not know.
            logger.warning("Ignored an unknown event on channel %s", NOTIFY_CHANNEL)
        else:
            self.dispatch_event(event.business_id, event)


event_hub = EventHub()
