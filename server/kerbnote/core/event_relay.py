"""Carries events between workers with PostgreSQL LISTEN/NOTIFY."""

import asyncio
import json
from collections import deque

import asyncpg

from kerbnote.core.background import wait_for_next_batch, wait_for_wakeup
from kerbnote.core.database import CONNECT_TIMEOUT_SECONDS
from kerbnote.core.events import Event, EventBus, EventType

CHANNEL = "kerbnote_events"
HEARTBEAT_SECONDS = 5
MAX_PENDING_EVENT_COUNT = 50_000
# An event takes under 200 bytes, and PostgreSQL limits a payload to 8,000.
EVENTS_PER_NOTIFICATION = 40


class EventRelay:
    def __init__(self, database_url: str, bus: EventBus) -> None:
        self._database_url = database_url
        self._bus = bus
        self._pending: deque[tuple[str, Event]] = deque(maxlen=MAX_PENDING_EVENT_COUNT)
        self._wakeup = asyncio.Event()
        self.connected = asyncio.Event()
        bus.forward_to_workers = self._enqueue_event

    async def relay_events(self) -> None:
        """Relay events over one connection. Raises when that connection is lost."""
        connection = await asyncpg.connect(
            self._database_url,
            timeout=CONNECT_TIMEOUT_SECONDS,
            command_timeout=HEARTBEAT_SECONDS,
            server_settings={"application_name": CHANNEL},
        )
        own_pid = connection.get_server_pid()

        def receive_notification(_connection: object, pid: int, _: str, payload: object) -> None:
            if pid != own_pid:
                for topic, event in json.loads(str(payload)):
                    self._bus.deliver_locally(topic, event | {"type": EventType(event["type"])})

        try:
            connection.add_termination_listener(lambda _connection: self._wakeup.set())
            await connection.add_listener(CHANNEL, receive_notification)
            self._bus.resync_subscribers()
            self.connected.set()
            while True:
                if not self._pending:
                    await wait_for_wakeup(self._wakeup, HEARTBEAT_SECONDS)
                await self._send_batch(connection)
        finally:
            self.connected.clear()
            connection.terminate()

    def _enqueue_event(self, topic: str, event: Event) -> None:
        self._pending.append((topic, event))
        self._wakeup.set()

    async def _send_batch(self, connection: "asyncpg.Connection[asyncpg.Record]") -> None:
        self._wakeup.clear()
        batch_size = min(len(self._pending), EVENTS_PER_NOTIFICATION)
        batch = [self._pending.popleft() for _ in range(batch_size)]
        try:
            # An empty batch is the heartbeat that detects a silently dropped connection.
            await connection.execute("SELECT pg_notify($1, $2)", CHANNEL, json.dumps(batch))
        except Exception:
            self._pending.extendleft(reversed(batch))
            raise
        await wait_for_next_batch(batch_size, EVENTS_PER_NOTIFICATION)
