from typing import Any

from sqlalchemy import ColumnElement, Select, func, select

from kerbnote.accounts.export_schemas import AccountExport
from kerbnote.accounts.models import User
from kerbnote.accounts.service import describe_account
from kerbnote.alerts.models import Alert
from kerbnote.alerts.presentation import present_alert
from kerbnote.auth.models import UserSession
from kerbnote.billing.account_data import export_billing_data
from kerbnote.blocks.service import select_blocks
from kerbnote.codes.models import Code
from kerbnote.core.runtime import UnitOfWork
from kerbnote.core.throttle import Throttle, consume_attempt
from kerbnote.fleet.models import Fleet
from kerbnote.fulfilment.account_data import export_fulfilment_data
from kerbnote.memberships.models import Membership, VehicleAssignment
from kerbnote.preferences.models import Preferences
from kerbnote.quick_replies.models import QuickReply
from kerbnote.scanner.models import ScanEvent
from kerbnote.vehicles.models import Vehicle

# The app holds the file in memory. Only a fleet reaches this, and it has a CSV export of its own.
MAX_EXPORTED_ALERT_COUNT = 10_000
EXPORT_THROTTLE = Throttle("account_export", max_attempts=10)


async def export_account(uow: UnitOfWork, *, user: User) -> AccountExport:
    await consume_attempt(uow, EXPORT_THROTTLE, user.id)
    session = uow.session
    is_visible_alert = (Alert.owner_id == user.id) & ~Alert.is_hidden
    alert_rows = await session.execute(
        select(Alert, Vehicle.nickname)
        .join(Vehicle)
        .where(is_visible_alert)
        .order_by(Alert.created_at.desc(), Alert.id.desc())
        .limit(MAX_EXPORTED_ALERT_COUNT)
    )
    alerts = [present_alert(alert, name, user.language, uow.now) for alert, name in alert_rows]
    alert_count = (await session.execute(select(func.count()).where(is_visible_alert))).scalar_one()
    return AccountExport.model_validate(
        {
            "exported_at": uow.now,
            "account": await describe_account(uow, user=user),
            "subscriptions": await export_billing_data(uow, user),
            "fulfilment": await export_fulfilment_data(uow, user),
            "preferences": await session.get_one(Preferences, user.id),
            "quick_replies": await session.scalars(
                select(QuickReply.text).filter_by(user_id=user.id).order_by(QuickReply.order)
            ),
            "fleet_name": await session.scalar(select(Fleet.name).filter_by(owner_id=user.id)),
            "vehicles": await session.execute(_select_vehicles(user)),
            "alerts": alerts,
            "omitted_alert_count": alert_count - len(alerts),
            "blocks": await session.execute(select_blocks(user)),
            "sent_invites": await session.execute(_select_invites(Membership.owner_id == user.id)),
            "accepted_invites": await session.execute(
                _select_invites(Membership.user_id == user.id)
            ),
            "sessions": await session.scalars(select(UserSession).filter_by(user_id=user.id)),
        }
    )


def _select_vehicles(user: User) -> Select[*tuple[Any, ...]]:
    return (
        select(
            Vehicle.__table__,
            select(func.array_agg(Code.short_code))
            .where(Code.vehicle_id == Vehicle.id, Code.revoked_at.is_(None))
            .label("short_codes"),
            select(func.count()).where(ScanEvent.vehicle_id == Vehicle.id).label("scan_count"),
        )
        .where(Vehicle.owner_id == user.id)
        .order_by(Vehicle.created_at)
    )


def _select_invites(condition: ColumnElement[bool]) -> Select[*tuple[Any, ...]]:
    vehicle_ids = select(func.array_agg(VehicleAssignment.vehicle_id)).where(
        VehicleAssignment.membership_id == Membership.id
    )
    return (
        select(Membership.__table__, vehicle_ids.label("vehicle_ids"))
        .where(condition)
        .order_by(Membership.created_at)
    )
