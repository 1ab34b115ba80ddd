from datetime import timedelta
from typing import Any
from uuid import uuid4

from sqlalchemy import select

from dev.billing import grant_tier
from kerbnote.accounts.models import User
from kerbnote.alerts.enums import AlertCategory, AlertStatus
from kerbnote.alerts.models import Alert
from kerbnote.auth.passwords import hash_password
from kerbnote.core.runtime import UnitOfWork
from kerbnote.memberships.models import Membership, MembershipRole, MembershipStatus
from kerbnote.preferences.models import Preferences
from kerbnote.scanner.models import ScanEvent
from kerbnote.tiers.entitlements import Tier
from kerbnote.vehicles.models import Vehicle
from kerbnote.vehicles.schemas import VehicleCreate
from kerbnote.vehicles.service import create_vehicle

PASSWORD = "kerbnote-dev"
LOGIN_DOMAIN = "example.com"


async def add_user(uow: UnitOfWork, login: str, name: str, tier: Tier = Tier.FREE) -> User:
    """Create the test login `<login>@example.com`."""
    user = User(
        name=name,
        email=f"{login}@{LOGIN_DOMAIN}",
        password_hash=await hash_password(uow.settings, PASSWORD),
        created_at=uow.now,
        email_confirmed_at=uow.now,
    )
    uow.session.add(user)
    await uow.session.flush()
    uow.session.add(Preferences(user_id=user.id))
    if tier is not Tier.FREE:
        await grant_tier(uow, user_id=user.id, tier=tier)
    return user


async def get_user(uow: UnitOfWork, login: str) -> User:
    users = await uow.session.scalars(select(User).where(User.email == f"{login}@{LOGIN_DOMAIN}"))
    return users.one()


async def add_vehicle(uow: UnitOfWork, owner: User, nickname: str, **fields: Any) -> Vehicle:
    # Distinct creation times keep the vehicles in the order in which they are seeded.
    uow.now += timedelta(microseconds=1)
    return await create_vehicle(uow, owner=owner, fields=VehicleCreate(nickname=nickname, **fields))


def add_alert(
    uow: UnitOfWork,
    vehicle: Vehicle,
    category: AlertCategory,
    age: timedelta,
    status: AlertStatus = AlertStatus.NEW,
    **fields: Any,
) -> Alert:
    """Add a past alert and its scan, without pushes."""
    created_at = uow.now - age
    scanned_at = created_at - timedelta(minutes=1)
    scanner_hash = uuid4().bytes
    alert = Alert(
        id=uuid4(),
        vehicle_id=vehicle.id,
        owner_id=vehicle.owner_id,
        category=category,
        status=status,
        created_at=created_at,
        scanned_at=scanned_at,
        scanner_hash=scanner_hash,
        **fields,
    )
    if status in (AlertStatus.ACKNOWLEDGED, AlertStatus.RESOLVED):
        alert.acknowledged_at = created_at + timedelta(minutes=1)
        alert.acknowledged_by_id = vehicle.owner_id
    if status is AlertStatus.RESOLVED:
        alert.resolved_at = created_at + timedelta(minutes=9)
        alert.resolved_by_id = vehicle.owner_id
    scan = ScanEvent(
        vehicle_id=vehicle.id, at=scanned_at, scanner_hash=scanner_hash, sent_alert=True
    )
    uow.session.add_all([alert, scan])
    return alert


async def add_member(uow: UnitOfWork, owner: User, user: User, role: MembershipRole) -> Membership:
    joined_at = uow.now - timedelta(days=14)
    membership = Membership(
        owner_id=owner.id,
        user_id=user.id,
        member_name=user.name,
        email=user.email,
        role=role,
        status=MembershipStatus.ACTIVE,
        created_at=joined_at,
        accepted_at=joined_at,
    )
    uow.session.add(membership)
    await uow.session.flush()
    return membership
