from tests.support.billing import verify_receipt


async def test_dev_receipt_grants_the_named_tier(owner):
    assert (await verify_receipt(owner, "dev", "ultimate")).json()["tier"] == "ultimate"


async def test_dev_receipt_free_ends_the_subscription(harness):
    account = await harness.create_account(tier="business")

    status = (await verify_receipt(account, "dev", "free")).json()

    assert status == {"tier": "free", "tierRenewsAt": None, "subscription": None}


async def test_dev_receipt_must_be_a_tier_name(owner):
    assert (await verify_receipt(owner, "dev", "gold")).json()["code"] == "receipt_invalid"
