"""Linking and revoking pre-printed stickers."""

import re
from uuid import UUID

from sqlalchemy import select

from kerbnote.access.service import find_vehicle_grant, get_management_grant
from kerbnote.accounts.models import User
from kerbnote.codes.models import Code
from kerbnote.codes.tokens import QR_TOKEN_PATTERN, SHORT_CODE_LENGTH, normalize_short_code
from kerbnote.core.errors import ApiError, ErrorCode, NotFoundError
from kerbnote.core.runtime import UnitOfWork
from kerbnote.core.throttle import Throttle, consume_attempt
from kerbnote.stickers.schemas import StickerLink
from kerbnote.vehicles.service import create_vehicle, lock_vehicle_owner

SHORT_CODE_THROTTLE = Throttle("sticker_short_code", max_attempts=100)

# The host is ignored, since a sticker outlives a change of the public URL.
_SCANNER_URL = re.compile(rf"/s/({QR_TOKEN_PATTERN})(?![\w-])")


async def get_claimable_sticker(uow: UnitOfWork, *, user: User, sticker_code: str) -> Code:
    if url_match := _SCANNER_URL.search(sticker_code):
        condition = Code.qr_token == url_match[1]
    elif len(short_code := normalize_short_code(sticker_code)) == SHORT_CODE_LENGTH:
        # A token cannot be guessed, so a fleet may scan any number of stickers.
        await consume_attempt(uow, SHORT_CODE_THROTTLE, user.id)
        condition = Code.short_code == short_code
    else:
        raise ApiError(
            ErrorCode.STICKER_CODE_INVALID,
            f"stickerCode is neither a scanner URL nor {SHORT_CODE_LENGTH} letters and digits",
        )
    code = await uow.session.scalar(select(Code).where(condition))
    if code is None:
        raise ApiError(ErrorCode.STICKER_NOT_FOUND, "no sticker has this stickerCode")
    await _require_claimable(uow, user=user, code=code)
    return code


async def link_sticker(uow: UnitOfWork, *, user: User, link: StickerLink) -> Code:
    code = await get_claimable_sticker(uow, user=user, sticker_code=link.sticker_code)
    if link.vehicle:
        vehicle = await create_vehicle(uow, owner=user, fields=link.vehicle)
    else:
        assert link.vehicle_id
        vehicle = (await get_management_grant(uow, user=user, vehicle_id=link.vehicle_id)).vehicle
        await lock_vehicle_owner(uow, vehicle)

    # The loser of two concurrent claims fails here, which also rolls back its new vehicle.
    await uow.session.refresh(code, with_for_update=True)
    await _require_claimable(uow, user=user, code=code)
    code.vehicle_id, code.linked_at = vehicle.id, uow.now
    return code


async def revoke_sticker(uow: UnitOfWork, *, user: User, sticker_id: UUID) -> None:
    code = await uow.session.get(Code, sticker_id)
    if code is None or code.batch is None or code.vehicle_id is None:
        raise NotFoundError("sticker", sticker_id)
    grant = await find_vehicle_grant(uow, user=user, vehicle_id=code.vehicle_id)
    if grant is None:
        raise NotFoundError("sticker", sticker_id)
    grant.require_management()
    code.revoked_at = code.revoked_at or uow.now


async def _require_claimable(uow: UnitOfWork, *, user: User, code: Code) -> None:
    if code.revoked_at:
        raise ApiError(ErrorCode.STICKER_REVOKED, "the sticker was revoked")
    if code.vehicle_id is None:
        return
    grant = await find_vehicle_grant(uow, user=user, vehicle_id=code.vehicle_id)
    if grant is None or not grant.role.can_manage:
        raise ApiError(ErrorCode.STICKER_TAKEN, "the sticker is linked to another account")
    raise ApiError(
        ErrorCode.STICKER_ALREADY_YOURS,
        f"the sticker is already linked to vehicle id={code.vehicle_id}",
        {"vehicleId": str(code.vehicle_id), "nickname": grant.vehicle.nickname},
    )
