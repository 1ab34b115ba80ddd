"""Endpoints that expose the stand-ins. Only the dev entry serves them."""

from datetime import UTC, datetime, timedelta
from typing import Annotated, Any

from fastapi import APIRouter, Query, Request
from pydantic import AwareDatetime
from sqlalchemy import select

from dev.billing import grant_tier
from dev.clock_stepping import move_clock
from dev.services import DevServices
from kerbnote.accounts.models import User
from kerbnote.core.dependencies import RequestUnitOfWork
from kerbnote.core.errors import NotFoundError
from kerbnote.core.fields import Email
from kerbnote.core.schemas import Schema
from kerbnote.push.messages import build_app_data
from kerbnote.tiers.entitlements import Tier

router = APIRouter(prefix="/dev", include_in_schema=False)


class ClockChange(Schema):
    now: AwareDatetime | None = None
    advance_seconds: float = 0


class TierChange(Schema):
    email: Email
    tier: Tier


def get_dev_services(request: Request) -> DevServices:
    services: DevServices = request.app.state.runtime.services
    return services


@router.get("/pushes")
async def list_pushes(
    request: Request, device_id: Annotated[str | None, Query(alias="deviceId")] = None
) -> dict[str, Any]:
    items = [
        {
            "userId": push.payload.user_id,
            "alertId": push.payload.alert_id,
            "category": push.payload.category,
            "sound": push.payload.sound,
            "deviceId": push.device.device_id,
            "title": push.payload.title,
            "body": push.payload.body,
            "badgeCount": push.payload.badge_count,
            "collapseId": push.payload.collapse_id,
            "data": build_app_data(push.payload),
            "sentAt": push.sent_at,
        }
        for push in get_dev_services(request).push_gateway.accepted_pushes
        if device_id in (None, push.device.device_id)
    ]
    return {"items": items}


@router.get("/mail")
async def list_mail(request: Request, recipient: str | None = None) -> dict[str, Any]:
    await request.app.state.worker.mail_dispatcher.drain_outbox()
    items = [
        {
            "recipient": message.recipient,
            "subject": message.subject,
            "text": message.text,
            "attachmentFilename": message.attachment and message.attachment.filename,
        }
        for message in get_dev_services(request).mailer.messages
        if recipient in (None, message.recipient)
    ]
    return {"items": items}


@router.post("/clock")
async def change_clock(body: ClockChange, request: Request) -> dict[str, datetime]:
    clock = get_dev_services(request).clock
    target = (body.now or clock.now()).astimezone(UTC) + timedelta(seconds=body.advance_seconds)
    await move_clock(request.app.state.worker, clock, target)
    return {"now": clock.now()}


@router.post("/tier", status_code=204)
async def set_tier(body: TierChange, uow: RequestUnitOfWork) -> None:
    user_id = await uow.session.scalar(select(User.id).where(User.email == body.email))
    if user_id is None:
        raise NotFoundError("user", body.email)
    await grant_tier(uow, user_id=user_id, tier=body.tier)
