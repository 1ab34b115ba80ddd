from sqlalchemy import func, select

from kerbnote.core.runtime import UnitOfWork


async def acquire_advisory_lock(uow: UnitOfWork, namespace: str, key: str) -> None:
    """Lock `key` until the transaction ends. It serves for a row that may not exist yet."""
    lock_id = func.hashtextextended(f"{namespace}:{key}", 0)
    await uow.session.execute(select(func.pg_advisory_xact_lock(lock_id)))
