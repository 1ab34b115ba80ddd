"""In-process publish and subscribe. Events are hints: a subscriber refetches what changed."""

import asyncio
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from enum import StrEnum
from typing import NotRequired, TypedDict
from uuid import UUID

MAX_QUEUED_EVENT_COUNT = 200


class EventType(StrEnum):
    ALERT_CREATED = "alert.created"
    ALERT_CHANGED = "alert.changed"
    ACCOUNT_CHANGED = "account.changed"
    SESSIONS_REVOKED = "sessions.revoked"
    # Events may have been lost, so the subscriber refetches everything.
    RESYNC = "resync"


class Event(TypedDict):
    type: EventType
    alertId: NotRequired[str]
    vehicleId: NotRequired[str]


def get_user_topic(user_id: UUID) -> str:
    return f"user:{user_id.hex}"


def get_alert_topic(alert_id: UUID) -> str:
    return f"alert:{alert_id.hex}"


class EventBus:
    def __init__(self) -> None:
        self._queues_by_topic: dict[str, set[asyncio.Queue[Event]]] = {}
        self.subscription_count = 0
        # Set by the relay while it runs.
        self.forward_to_workers: Callable[[str, Event], None] | None = None

    @contextmanager
    def subscribe(self, topic: str) -> Iterator[asyncio.Queue[Event]]:
        queue: asyncio.Queue[Event] = asyncio.Queue(MAX_QUEUED_EVENT_COUNT)
        queues = self._queues_by_topic.setdefault(topic, set())
        queues.add(queue)
        self.subscription_count += 1
        try:
            yield queue
        finally:
            self.subscription_count -= 1
            queues.remove(queue)
            if not queues:
                del self._queues_by_topic[topic]

    def count_subscribers(self, topic: str) -> int:
        return len(self._queues_by_topic.get(topic, ()))

    def publish(self, topic: str, event: Event) -> None:
        """Deliver `event` to the subscribers of `topic` in every worker."""
        self.deliver_locally(topic, event)
        if self.forward_to_workers:
            self.forward_to_workers(topic, event)

    def deliver_locally(self, topic: str, event: Event) -> None:
        for queue in self._queues_by_topic.get(topic, ()):
            if queue.full():
                while not queue.empty():
                    queue.get_nowait()
                queue.put_nowait({"type": EventType.RESYNC})
            queue.put_nowait(event)

    def resync_subscribers(self) -> None:
        for topic in self._queues_by_topic:
            self.deliver_locally(topic, {"type": EventType.RESYNC})
