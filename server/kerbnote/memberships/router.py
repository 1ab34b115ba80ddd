from uuid import UUID

from fastapi import APIRouter, Request
from fastapi.responses import HTMLResponse

from kerbnote.auth.dependencies import CurrentUser
from kerbnote.codes.tokens import format_short_code, normalize_short_code
from kerbnote.core.dependencies import RequestUnitOfWork
from kerbnote.memberships import acceptance, queries, service
from kerbnote.memberships.invite_codes import INVITE_CODE_LENGTH
from kerbnote.memberships.schemas import InviteAcceptance, Membership, MembershipPage
from kerbnote.scanner.rendering import render_page

router = APIRouter(tags=["memberships"])


@router.get("/memberships")
async def list_memberships(user: CurrentUser, uow: RequestUnitOfWork) -> MembershipPage:
    """List what other owners share with this account."""
    return MembershipPage(items=await queries.list_memberships(uow, user=user))


@router.delete("/memberships/{membership_id}", status_code=204)
async def leave_membership(membership_id: UUID, user: CurrentUser, uow: RequestUnitOfWork) -> None:
    await service.leave_membership(uow, user=user, membership_id=membership_id)


@router.post("/invites/accept")
async def accept_invite(
    body: InviteAcceptance, user: CurrentUser, uow: RequestUnitOfWork
) -> Membership:
    accepted = await acceptance.accept_invite(uow, user=user, code=body.code)
    memberships = await queries.list_memberships(uow, user=user)
    return next(membership for membership in memberships if membership.id == accepted.id)


@router.get("/invite/{code}", include_in_schema=False)
async def show_invite_page(code: str, request: Request) -> HTMLResponse:
    """Link to the app. The code is not looked up, so the page cannot be used to test codes."""
    code = normalize_short_code(code)
    if len(code) != INVITE_CODE_LENGTH or not code.isascii():
        return render_page(request, "invite.html", status_code=404, code=None)
    return render_page(request, "invite.html", code=format_short_code(code))
