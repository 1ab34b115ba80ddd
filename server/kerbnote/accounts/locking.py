from uuid import UUID

from kerbnote.accounts.models import User
from kerbnote.core.runtime import UnitOfWork


async def lock_user(uow: UnitOfWork, user_id: UUID) -> User:
    """Lock and reload the user. Count toward a per-account limit in a later statement."""
    await uow.session.flush()
    return await uow.session.get_one(
        User, user_id, with_for_update={"key_share": True}, populate_existing=True
    )
