from uuid import UUID

from fastapi import APIRouter

from kerbnote.auth.dependencies import CurrentUser
from kerbnote.blocks import service
from kerbnote.blocks.schemas import BlockPage
from kerbnote.core.dependencies import RequestUnitOfWork
from kerbnote.core.pagination import DEFAULT_PAGE_SIZE, CursorParameter, PageSize

router = APIRouter(prefix="/blocks", tags=["blocks"])


@router.get("")
async def list_blocks(
    user: CurrentUser,
    uow: RequestUnitOfWork,
    cursor: CursorParameter = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> BlockPage:
    return await service.list_blocks(uow, user=user, cursor=cursor, limit=limit)


@router.delete("/{block_id}", status_code=204)
async def delete_block(block_id: UUID, user: CurrentUser, uow: RequestUnitOfWork) -> None:
    await service.delete_block(uow, user=user, block_id=block_id)
