"""Fixed-window attempt counters, shared by all workers."""

import math
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import bindparam, case, delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Mapped, mapped_column

from kerbnote.core.database import Base
from kerbnote.core.errors import RateLimitError
from kerbnote.core.hashing import compute_secret_digest
from kerbnote.core.runtime import UnitOfWork


class ThrottleCounter(Base):
    __tablename__ = "throttle_counters"

    key_hash: Mapped[bytes] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)


@dataclass(frozen=True)
class Throttle:
    name: str
    max_attempts: int
    window: timedelta = timedelta(hours=1)


_has_expired = ThrottleCounter.expires_at <= bindparam("now")
_new_expiry = bindparam("new_expiry", type_=ThrottleCounter.expires_at.type)
_COUNT_ATTEMPT = (
    insert(ThrottleCounter)
    .values(key_hash=bindparam("key"), attempt_count=1, expires_at=_new_expiry)
    .on_conflict_do_update(
        index_elements=[ThrottleCounter.key_hash],
        set_={
            "attempt_count": case((_has_expired, 1), else_=ThrottleCounter.attempt_count + 1),
            "expires_at": case((_has_expired, _new_expiry), else_=ThrottleCounter.expires_at),
        },
    )
    .returning(ThrottleCounter.attempt_count, ThrottleCounter.expires_at)
)


async def consume_attempt(uow: UnitOfWork, throttle: Throttle, *key: object) -> None:
    """Count one attempt for `key`, and raise `RateLimitError` past the limit.

    Commits, so that the attempt counts even if the request fails. Call it before other writes.
    """
    await count_attempt(uow, throttle, *key)
    await uow.commit()


async def count_attempt(uow: UnitOfWork, throttle: Throttle, *key: object) -> None:
    """Like `consume_attempt` without the commit, so a rollback leaves the attempt uncounted."""
    parameters = {
        "key": _hash_key(uow, throttle, key),
        "now": uow.now,
        "new_expiry": uow.now + throttle.window,
    }
    connection = await uow.session.connection()
    result = await connection.execute(_COUNT_ATTEMPT, parameters)
    attempt_count, expires_at = result.one()
    if attempt_count > throttle.max_attempts:
        raise RateLimitError(throttle.name, math.ceil((expires_at - uow.now).total_seconds()))


async def reset_attempts(uow: UnitOfWork, throttle: Throttle, *key: object) -> None:
    key_hash = _hash_key(uow, throttle, key)
    await uow.session.execute(delete(ThrottleCounter).where(ThrottleCounter.key_hash == key_hash))


def _hash_key(uow: UnitOfWork, throttle: Throttle, key: tuple[object, ...]) -> bytes:
    return compute_secret_digest(uow.settings, "throttle", throttle.name, *key)
