import pytest


@pytest.fixture
def scanner(harness):
    return harness.create_scanner()


@pytest.fixture
async def ultimate_owner(harness):
    return await harness.create_account(tier="ultimate")
