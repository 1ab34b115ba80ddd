"""Sample data and test logins for the dev database."""

from sqlalchemy import select

from dev.seed.fleet import seed_fleet
from dev.seed.owners import seed_owners
from dev.seed.scanner_activity import seed_scanner_activity
from dev.seed.sharing import seed_downgraded_owner, seed_recipients
from dev.seed.stickers import seed_stickers
from kerbnote.accounts.models import User
from kerbnote.core.runtime import Runtime

# In order: a later step may use the accounts of an earlier one.
SEED_STEPS = (
    seed_owners,
    seed_scanner_activity,
    seed_stickers,
    seed_recipients,
    seed_downgraded_owner,
    seed_fleet,
)


async def seed_database(runtime: Runtime) -> None:
    """Fill an empty database, and leave any other unchanged."""
    async with runtime.open_unit_of_work() as uow:
        if await uow.session.scalar(select(User.id).limit(1)) is None:
            for seed_step in SEED_STEPS:
                await seed_step(uow)
