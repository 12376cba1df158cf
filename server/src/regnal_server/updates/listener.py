"""Delivers PostgreSQL notifications, from any worker, to this worker's WebSockets."""

import asyncio
import logging
from collections.abc import Iterator
from contextlib import contextmanager
from typing import NoReturn
from uuid import UUID

import psycopg

from regnal_server.database import CONNECT_TIMEOUT_SECONDS, get_libpq_url

logger = logging.getLogger(__name__)

# The payload of a notification on this channel is the ID of the user whose data changed.
CHANGE_CHANNEL = "user_changes"
RECONNECT_DELAY_SECONDS = 1
KEEPALIVE_SECONDS = 10


class ChangeListener:
    def __init__(self, database_url: str) -> None:
        self._database_url = get_libpq_url(database_url)
        self._events_by_user_id: dict[str, set[asyncio.Event]] = {}

    @contextmanager
    def subscribe(self, user_id: UUID) -> Iterator[asyncio.Event]:
        """Yield an event that is set whenever the user's data may have changed."""
        event = asyncio.Event()
        events = self._events_by_user_id.setdefault(str(user_id), set())
        events.add(event)
        try:
            yield event
        finally:
            events.remove(event)
            if not events:
                del self._events_by_user_id[str(user_id)]

    async def run_forever(self) -> NoReturn:
        while True:
            try:
                await self._receive_notifications()
            except psycopg.OperationalError as error:
                logger.warning("Change listener disconnected: %s", type(error).__name__)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _receive_notifications(self) -> None:
        async with await psycopg.AsyncConnection.connect(
            self._database_url,
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
            keepalives_idle=KEEPALIVE_SECONDS,
            keepalives_interval=KEEPALIVE_SECONDS,
        ) as connection:
            await connection.execute(f"LISTEN {CHANGE_CHANNEL}")
            # Notifications sent before this connection existed are lost, so everyone checks.
            for user_id in self._events_by_user_id:
                self._notify_subscribers(user_id)
            async for notification in connection.notifies():
                self._notify_subscribers(notification.payload)

    def _notify_subscribers(self, user_id: str) -> None:
        for event in self._events_by_user_id.get(user_id, ()):
            event.set()
