from uuid import UUID

from kerbnote.accounts.models import User
from kerbnote.core.errors import NotFoundError
from kerbnote.core.runtime import UnitOfWork


async def lock_user(uow: UnitOfWork, user_id: UUID) -> User:
    """Lock and reload the user. Count toward a per-account limit in a later statement.

    Raises if the account is deleted, so call it before storing an account's personal data.
    """
    user = await lock_user_even_if_deleted(uow, user_id)
    if user.deleted_at:
        raise NotFoundError("account", user_id)
    return user


async def lock_user_even_if_deleted(uow: UnitOfWork, user_id: UUID) -> User:
    await uow.session.flush()
    return await uow.session.get_one(
        User, user_id, with_for_update={"key_share": True}, populate_existing=True
    )
