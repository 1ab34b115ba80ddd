"""Deleting an account. The retention job removes what is left 30 days later."""

from sqlalchemy import ScalarSelect, cast, delete, exists, func, select, update
from sqlalchemy.dialects.postgresql import JSONB, JSONPATH

from kerbnote.access.changes import list_shared_grants
from kerbnote.accounts.locking import lock_user
from kerbnote.accounts.models import User
from kerbnote.accounts.schemas import DeletionImpact
from kerbnote.auth.models import VerificationCode
from kerbnote.auth.sessions import revoke_sessions
from kerbnote.billing.account_data import erase_billing_data
from kerbnote.core.runtime import UnitOfWork
from kerbnote.fleet.models import Fleet
from kerbnote.fulfilment.account_data import erase_fulfilment_data
from kerbnote.mail.models import QueuedMail
from kerbnote.memberships.models import Membership, MembershipRole, MembershipStatus
from kerbnote.orders.models import StickerOrder
from kerbnote.preferences.models import Preferences
from kerbnote.push.models import PushDelivery
from kerbnote.push.notices import send_notice
from kerbnote.quick_replies.models import QuickReply
from kerbnote.shipping.models import UNSHIPPED_STATUSES
from kerbnote.vehicles.models import Vehicle, match_owned_vehicles
from kerbnote.vehicles.service import mark_vehicles_deleted


async def measure_deletion_impact(uow: UnitOfWork, *, user: User) -> DeletionImpact:
    is_active = Membership.status == MembershipStatus.ACTIVE

    def count_members(*roles: MembershipRole) -> ScalarSelect[int]:
        statement = select(func.count(Membership.user_id.distinct()))
        return statement.where(
            Membership.owner_id == user.id, is_active, Membership.role.in_(roles)
        ).scalar_subquery()

    result = await uow.session.execute(
        select(
            select(func.count()).where(match_owned_vehicles(user.id)).label("vehicle_count"),
            count_members(MembershipRole.RECIPIENT).label("recipient_count"),
            exists().where(Fleet.owner_id == user.id).label("owns_fleet"),
            count_members(MembershipRole.DRIVER, MembershipRole.MANAGER).label(
                "fleet_member_count"
            ),
            exists().where(Membership.user_id == user.id, is_active).label("has_shared_access"),
            select(func.count())
            .where(StickerOrder.user_id == user.id, StickerOrder.status.in_(UNSHIPPED_STATUSES))
            .label("unshipped_order_count"),
        )
    )
    return DeletionImpact(**result.one()._asdict())


async def delete_account(uow: UnitOfWork, *, user: User) -> None:
    user = await lock_user(uow, user.id)
    await _end_memberships(uow, user)
    await erase_billing_data(uow, user)
    await erase_fulfilment_data(uow, user)
    await mark_vehicles_deleted(uow, Vehicle.owner_id == user.id)
    await revoke_sessions(uow, user=user)
    for statement in (
        delete(VerificationCode).where(VerificationCode.user_id == user.id),
        update(Preferences).where(Preferences.user_id == user.id).values(auto_reply_text=None),
        delete(QuickReply).where(QuickReply.user_id == user.id),
        delete(Fleet).where(Fleet.owner_id == user.id),
        delete(QueuedMail).where(QueuedMail.account_id == user.id),
        # A nickname may be a plate.
        update(Vehicle).where(Vehicle.owner_id == user.id).values(nickname=""),
    ):
        await uow.session.execute(statement)

    user.deleted_at = uow.now
    user.name = user.password_hash = ""
    # The column is unique, and the address is free for a new account at once.
    user.email = f"{user.id}@deleted.invalid"
    user.email_confirmed_at = None


async def _end_memberships(uow: UnitOfWork, user: User) -> None:
    """Remove everyone whom the user invited, and every invite or membership of the user."""
    viewer_ids = {viewer_id for viewer_id, _ in await list_shared_grants(uow, user)}
    await send_notice(uow, viewer_ids, "account.owner_deleted", "/")
    is_related = (Membership.owner_id == user.id) | (Membership.user_id == user.id)
    # Anyone can sign up with an address, so an unconfirmed one gives no claim to its invites.
    if user.email_confirmed_at:
        is_related |= (Membership.email == user.email) & Membership.user_id.is_(None)
    removed_memberships = await uow.session.execute(
        delete(Membership).where(is_related).returning(Membership.owner_id, Membership.user_id)
    )
    related_ids = {user_id for row in removed_memberships for user_id in row if user_id}
    uow.publish_account_change(related_ids)
    # Notices to these people, such as "invite accepted", carry the user's name as a parameter.
    parameter_values = func.jsonb_path_query_array(
        PushDelivery.notice, cast("$.params.*", JSONPATH), type_=JSONB
    )
    await uow.session.execute(
        delete(PushDelivery).where(
            PushDelivery.alert_id.is_(None),
            PushDelivery.user_id.in_(related_ids),
            parameter_values.contains([user.name]),
        )
    )
