from uuid import UUID

from fastapi import APIRouter

from kerbnote.access.service import get_management_grant
from kerbnote.auth.dependencies import CurrentUser
from kerbnote.core.dependencies import RequestUnitOfWork
from kerbnote.core.i18n import Language
from kerbnote.page_themes.schemas import PageThemePage
from kerbnote.page_themes.service import render_page_themes

router = APIRouter(tags=["page_themes"])


@router.get("/vehicles/{vehicle_id}/page-themes")
async def list_page_themes(
    vehicle_id: UUID, user: CurrentUser, uow: RequestUnitOfWork, language: Language = Language.EN
) -> PageThemePage:
    """List the themes with previews. `PATCH /vehicles/{vehicle_id}` selects one."""
    grant = await get_management_grant(uow, user=user, vehicle_id=vehicle_id)
    return PageThemePage(items=await render_page_themes(uow, grant=grant, language=language))
