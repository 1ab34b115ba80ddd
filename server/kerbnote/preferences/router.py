from fastapi import APIRouter

from kerbnote.auth.dependencies import CurrentUser
from kerbnote.core.dependencies import RequestUnitOfWork
from kerbnote.preferences import service
from kerbnote.preferences.schemas import Preferences, PreferencesUpdate

router = APIRouter(prefix="/preferences", tags=["preferences"])


@router.get("")
async def get_preferences(user: CurrentUser, uow: RequestUnitOfWork) -> Preferences:
    return Preferences.model_validate(await service.get_preferences(uow, user=user))


@router.patch("")
async def update_preferences(
    body: PreferencesUpdate, user: CurrentUser, uow: RequestUnitOfWork
) -> Preferences:
    return Preferences.model_validate(await service.update_preferences(uow, user=user, update=body))
