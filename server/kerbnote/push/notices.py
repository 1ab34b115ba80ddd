from collections.abc import Collection
from uuid import UUID

from sqlalchemy import insert, literal, select
from sqlalchemy.dialects.postgresql import JSONB

from kerbnote.core.database import inline_enum, match_any_id
from kerbnote.core.runtime import UnitOfWork
from kerbnote.devices.models import Device
from kerbnote.push.models import PushDelivery, PushKind


async def send_notice(
    uow: UnitOfWork, user_ids: Collection[UUID], key: str, route: str, /, **params: str | int
) -> None:
    """Queue a push that is not an alert. Tapping it opens the app's `route`.

    Its text is `<key>.title` and `<key>.body`, formatted with `params` in each user's language.
    """
    if not user_ids:
        return
    notice = literal({"key": key, "route": route, "params": params}, JSONB)
    rows = select(
        Device.user_id, Device.id, inline_enum(PushKind.NOTICE), notice, literal(uow.now)
    ).where(match_any_id(Device.user_id, user_ids))
    await uow.session.execute(
        insert(PushDelivery).from_select(
            ["user_id", "device_id", "kind", "notice", "send_at"], rows
        )
    )
    uow.call_after_commit(uow.runtime.push_wakeup.set)
