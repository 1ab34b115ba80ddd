import pytest

from tests.support.stickers import place_order


@pytest.fixture
async def owner(harness):
    return await harness.create_account(tier="premium")


@pytest.fixture
async def order(owner, vehicle):
    return await place_order(owner, vehicle)
