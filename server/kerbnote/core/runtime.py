"""One worker's shared resources, and the transaction that service functions run in."""

import asyncio
from collections.abc import AsyncIterator, Callable, Iterable
from contextlib import asynccontextmanager
from datetime import date
from functools import partial
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from kerbnote.core.database import create_engine
from kerbnote.core.events import Event, EventBus, EventType, get_user_topic
from kerbnote.core.settings import Settings
from kerbnote.services import Services


class Runtime:
    def __init__(self, settings: Settings, services: Services) -> None:
        self.settings = settings
        self.services = services
        self.engine = create_engine(settings)
        # For single statements, which need no BEGIN and COMMIT round trips.
        self.autocommit_engine = self.engine.execution_options(isolation_level="AUTOCOMMIT")
        self.events = EventBus()
        self.long_poll_count = 0
        self.push_wakeup = asyncio.Event()
        self.mail_wakeup = asyncio.Event()
        self.salts_by_day: dict[date, tuple[bytes, ...]] = {}

    @asynccontextmanager
    async def open_unit_of_work(self) -> AsyncIterator["UnitOfWork"]:
        """Commit when the block ends, or roll back if it raises."""
        uow = UnitOfWork(self)
        try:
            yield uow
            await uow.commit()
        except BaseException:
            await asyncio.shield(uow.session.close())
            raise


class UnitOfWork:
    """A transaction, the time it started, and what to announce once it has committed."""

    def __init__(self, runtime: Runtime) -> None:
        self.runtime = runtime
        self.settings = runtime.settings
        self.services = runtime.services
        self.now = runtime.services.clock.now()
        self.session = AsyncSession(runtime.engine, expire_on_commit=False)
        self._commit_callbacks: list[Callable[[], object]] = []

    def call_after_commit(self, callback: Callable[[], object]) -> None:
        self._commit_callbacks.append(callback)

    def publish_event(self, topic: str, event: Event) -> None:
        self.call_after_commit(partial(self.runtime.events.publish, topic, event))

    def publish_account_change(self, user_ids: Iterable[UUID]) -> None:
        """Tell these users' open apps to refetch their account, vehicles and access."""
        for user_id in set(user_ids):
            self.publish_event(get_user_topic(user_id), {"type": EventType.ACCOUNT_CHANGED})

    async def commit(self) -> None:
        """Commit and release the connection. Call it directly only before slow work."""
        await self.session.commit()
        callbacks, self._commit_callbacks = self._commit_callbacks, []
        for callback in callbacks:
            callback()
