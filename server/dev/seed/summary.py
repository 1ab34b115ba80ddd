from datetime import timedelta

from sqlalchemy import select

from dev.seed.factories import LOGIN_DOMAIN, PASSWORD
from kerbnote.accounts.models import User
from kerbnote.codes.models import IS_CURRENT_OWN_CODE, Code
from kerbnote.codes.tokens import build_qr_url, format_short_code
from kerbnote.core.runtime import UnitOfWork
from kerbnote.vehicles.models import Vehicle

# Accounts created later than this after the first one came from sign-ups, not from the seed.
SEED_DURATION = timedelta(seconds=1)


async def summarize_seed(uow: UnitOfWork) -> str:
    """Describe the test logins, a scanner URL and the stickers that can still be linked."""
    first_created_at = select(User.created_at).order_by(User.created_at).limit(1).scalar_subquery()
    users = await uow.session.scalars(
        select(User)
        .where(
            User.email.endswith(f"@{LOGIN_DOMAIN}"),
            User.created_at < first_created_at + SEED_DURATION,
        )
        .order_by(User.created_at, User.email)
    )
    lines = [f"Test logins (password: {PASSWORD})"]
    lines += [f"  {user.email:<26}{user.name}" for user in users]

    own_codes = await uow.session.execute(
        select(Code.qr_token, Vehicle.nickname, User.email)
        .join(Vehicle, Vehicle.id == Code.vehicle_id)
        .join(User, User.id == Vehicle.owner_id)
        .where(IS_CURRENT_OWN_CODE)
        .order_by(Vehicle.created_at)
        .limit(1)
    )
    for qr_token, nickname, email in own_codes:
        lines += [
            f"Scanner page ({nickname}, {email})",
            f"  {build_qr_url(uow.settings, qr_token)}",
        ]

    short_codes = await uow.session.scalars(
        select(Code.short_code).where(Code.vehicle_id.is_(None), Code.revoked_at.is_(None)).limit(3)
    )
    if stickers := "  ".join(map(format_short_code, short_codes)):
        lines += ["Unlinked stickers", f"  {stickers}"]
    return "\n".join(lines)
