from datetime import timedelta

from tests.support.harness import START_TIME

PERIOD_END = START_TIME + timedelta(days=3)
NEXT_PERIOD_END = PERIOD_END + timedelta(days=30)


async def verify_receipt(account, provider, receipt):
    body = {"billingProvider": provider, "receipt": receipt}
    return await account.post("/billing/verify", json=body)


async def get_tier(account):
    return (await account.get_json("/account"))["tier"]
