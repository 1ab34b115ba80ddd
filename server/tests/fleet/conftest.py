import pytest


@pytest.fixture
async def owner(harness):
    """A Business account, which owns its fleet."""
    return await harness.create_account(tier="business")


@pytest.fixture
async def vehicle(owner):
    return await owner.create_vehicle("Van 1", plate="AB12 CDE")


@pytest.fixture
async def driver(harness, owner):
    """An active driver without a vehicle."""
    return await harness.add_member(owner, "driver")


@pytest.fixture
async def manager(harness, owner):
    return await harness.add_member(owner, "manager")
