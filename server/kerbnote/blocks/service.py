from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, delete, exists, func, select
from sqlalchemy.dialects.postgresql import insert

from kerbnote.access.service import VehicleGrant
from kerbnote.accounts.models import User
from kerbnote.alerts.models import Alert
from kerbnote.blocks import schemas
from kerbnote.blocks.models import Block
from kerbnote.core.errors import ApiError, ErrorCode, NotFoundError
from kerbnote.core.i18n import translate
from kerbnote.core.pagination import select_newest_page, split_page
from kerbnote.core.runtime import UnitOfWork
from kerbnote.vehicles.models import Vehicle


async def is_scanner_blocked(uow: UnitOfWork, *, alert: Alert) -> bool:
    return bool(await uow.session.scalar(select(exists().where(_match_sender(alert)))))


async def block_scanner(uow: UnitOfWork, *, alert: Alert, grant: VehicleGrant) -> None:
    grant.require_management()
    if alert.scanner_hash is None:
        raise ApiError(ErrorCode.TEST_ALERT_NOT_BLOCKABLE, f"alert id={alert.id} has no scanner")
    if await is_scanner_blocked(uow, alert=alert):
        return
    await uow.session.execute(
        insert(Block)
        .values(
            owner_id=alert.owner_id,
            scanner_hash=alert.scanner_hash,
            scanner_key=alert.scanner_key,
            vehicle_id=alert.vehicle_id,
            category=alert.category,
            created_at=uow.now,
        )
        .on_conflict_do_nothing()
    )


async def unblock_scanner(uow: UnitOfWork, *, alert: Alert, grant: VehicleGrant) -> None:
    grant.require_management()
    await uow.session.execute(delete(Block).where(_match_sender(alert)))


def select_blocks(user: User) -> Select[*tuple[Any, ...]]:
    """Select the fields of `schemas.Block`."""
    nickname = func.coalesce(Vehicle.nickname, translate(user.language, "account.deleted_vehicle"))
    return (
        select(Block.id, nickname.label("vehicle_nickname"), Block.category, Block.created_at)
        .outerjoin(Vehicle, (Vehicle.id == Block.vehicle_id) & Vehicle.deleted_at.is_(None))
        .where(Block.owner_id == user.id)
    )


async def list_blocks(
    uow: UnitOfWork, *, user: User, cursor: str | None, limit: int
) -> schemas.BlockPage:
    blocks = await uow.session.execute(
        select_newest_page(select_blocks(user), Block, cursor, limit)
    )
    items, next_cursor = split_page([schemas.Block.model_validate(row) for row in blocks], limit)
    return schemas.BlockPage(items=items, next_cursor=next_cursor)


async def delete_block(uow: UnitOfWork, *, user: User, block_id: UUID) -> None:
    block = await uow.session.get(Block, block_id)
    if block is None or block.owner_id != user.id:
        raise NotFoundError("block", block_id)
    await uow.session.delete(block)


def _match_sender(alert: Alert) -> ColumnElement[bool]:
    is_same_scanner = Block.scanner_hash == alert.scanner_hash
    if alert.scanner_key:
        is_same_scanner |= Block.scanner_key == alert.scanner_key
    return (Block.owner_id == alert.owner_id) & is_same_scanner
