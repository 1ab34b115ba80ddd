from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from kerbnote.core.dependencies import RequestUnitOfWork
from kerbnote.core.schemas import Schema

router = APIRouter(tags=["health"])


class Health(Schema):
    status: Literal["ok"] = "ok"


@router.get("/health")
async def get_health(uow: RequestUnitOfWork) -> Health:
    await uow.session.execute(select(1))
    return Health()
