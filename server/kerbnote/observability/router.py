import secrets
from typing import Annotated

from fastapi import APIRouter, Header, Response
from prometheus_client import CONTENT_TYPE_LATEST

from kerbnote.core.dependencies import RequestUnitOfWork
from kerbnote.core.errors import ApiError, ErrorCode
from kerbnote.observability.metrics import render_metrics

router = APIRouter(include_in_schema=False)


@router.get("/metrics")
async def get_metrics(
    uow: RequestUnitOfWork, authorization: Annotated[str, Header()] = ""
) -> Response:
    token = uow.settings.metrics_token
    if token is None or not secrets.compare_digest(
        authorization.encode(), f"Bearer {token.get_secret_value()}".encode()
    ):
        raise ApiError(ErrorCode.UNAUTHENTICATED, "Bearer token does not match METRICS_TOKEN")
    return Response(await render_metrics(uow), media_type=CONTENT_TYPE_LATEST)
