from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, select, update
from sqlalchemy.dialects.postgresql import insert

from kerbnote.codes.models import IS_CURRENT_OWN_CODE, Code
from kerbnote.codes.tokens import generate_qr_token, generate_short_code
from kerbnote.core.errors import NotFoundError
from kerbnote.core.runtime import UnitOfWork


async def create_codes(
    uow: UnitOfWork, *, vehicle_ids: Sequence[UUID | None], batch: str | None = None
) -> list[Code]:
    """Create one code for each entry: a vehicle's own code, or for None an unlinked sticker."""
    codes: list[Code] = []
    remaining_ids = list(vehicle_ids)
    # Short codes have 40 bits, so a large table sees an occasional collision.
    while remaining_ids:
        vehicle_ids_by_token = {generate_qr_token(): vehicle_id for vehicle_id in remaining_ids}
        rows = [
            {
                "qr_token": qr_token,
                "short_code": generate_short_code(),
                "vehicle_id": vehicle_id,
                "batch": batch,
                "created_at": uow.now,
            }
            for qr_token, vehicle_id in vehicle_ids_by_token.items()
        ]
        statement = insert(Code).on_conflict_do_nothing(index_elements=[Code.short_code])
        for code in await uow.session.scalars(statement.returning(Code), rows):
            codes.append(code)
            del vehicle_ids_by_token[code.qr_token]
        remaining_ids = list(vehicle_ids_by_token.values())
    return codes


async def get_own_code(uow: UnitOfWork, *, vehicle_id: UUID) -> Code:
    code = await uow.session.scalar(
        select(Code).where(Code.vehicle_id == vehicle_id, IS_CURRENT_OWN_CODE)
    )
    if code is None:  # A concurrent request deleted the vehicle.
        raise NotFoundError("vehicle", vehicle_id)
    return code


async def list_linked_stickers(uow: UnitOfWork, *, vehicle_id: UUID) -> list[Code]:
    statement = select(Code).where(
        Code.vehicle_id == vehicle_id, Code.batch.is_not(None), Code.revoked_at.is_(None)
    )
    return list(await uow.session.scalars(statement.order_by(Code.linked_at, Code.short_code)))


async def revoke_codes(uow: UnitOfWork, condition: ColumnElement[bool]) -> None:
    await uow.session.execute(
        update(Code).where(condition, Code.revoked_at.is_(None)).values(revoked_at=uow.now)
    )
