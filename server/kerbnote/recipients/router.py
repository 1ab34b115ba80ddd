from uuid import UUID

from fastapi import APIRouter

from kerbnote.auth.dependencies import CurrentUser
from kerbnote.core.dependencies import RequestUnitOfWork
from kerbnote.memberships.invites import MAX_RECIPIENT_COUNT, resend_invite
from kerbnote.memberships.service import remove_member
from kerbnote.recipients import service
from kerbnote.recipients.schemas import Recipient, RecipientCreate, RecipientPage, RecipientUpdate

router = APIRouter(prefix="/recipients", tags=["recipients"])


@router.get("")
async def list_recipients(user: CurrentUser, uow: RequestUnitOfWork) -> RecipientPage:
    """Available on every tier, so that recipients kept after a downgrade can be removed."""
    recipients = await service.list_recipients(uow, owner=user)
    return RecipientPage(items=recipients, recipient_limit=MAX_RECIPIENT_COUNT)


@router.post("", status_code=201)
async def invite_recipient(
    body: RecipientCreate, user: CurrentUser, uow: RequestUnitOfWork
) -> Recipient:
    membership = await service.invite_recipient(
        uow, owner=user, email=body.email, vehicle_ids=set(body.vehicle_ids)
    )
    return await service.describe_recipient(uow, owner=user, recipient_id=membership.id)


@router.patch("/{recipient_id}")
async def update_recipient(
    recipient_id: UUID, body: RecipientUpdate, user: CurrentUser, uow: RequestUnitOfWork
) -> Recipient:
    await service.update_recipient(
        uow, owner=user, recipient_id=recipient_id, vehicle_ids=set(body.vehicle_ids)
    )
    return await service.describe_recipient(uow, owner=user, recipient_id=recipient_id)


@router.post("/{recipient_id}/resend")
async def resend_recipient_invite(
    recipient_id: UUID, user: CurrentUser, uow: RequestUnitOfWork
) -> Recipient:
    membership = await service.get_recipient(uow, owner=user, recipient_id=recipient_id)
    await resend_invite(uow, owner=user, inviter=user, membership=membership)
    return await service.describe_recipient(uow, owner=user, recipient_id=recipient_id)


@router.delete("/{recipient_id}", status_code=204)
async def remove_recipient(recipient_id: UUID, user: CurrentUser, uow: RequestUnitOfWork) -> None:
    membership = await service.get_recipient(uow, owner=user, recipient_id=recipient_id)
    await remove_member(uow, membership=membership)
