from uuid import uuid4

import pytest
from sqlalchemy import insert

from kerbnote.quick_replies.models import QuickReply


@pytest.fixture
async def alert_path(harness, vehicle):
    return f"/alerts/{await harness.send_alert(vehicle)}"


async def add_quick_reply(harness, account):
    reply_id = uuid4()
    await harness.execute(
        insert(QuickReply).values(id=reply_id, user_id=account.id, text="Two minutes!", order=0)
    )
    return str(reply_id)


async def test_acknowledging_records_who_acted(owner, alert_path):
    alert = await owner.post_json(f"{alert_path}/acknowledge")

    assert (alert["status"], alert["acknowledgedBy"]["name"]) == ("acknowledged", "Alex Morgan")


async def test_replying_acknowledges(owner, alert_path):
    alert = await owner.post_json(f"{alert_path}/reply", preset="on_my_way")

    assert (alert["status"], alert["replyText"]) == ("acknowledged", "On my way")


async def test_preset_reply_is_read_in_the_account_language(owner, alert_path):
    await owner.post_json(f"{alert_path}/reply", preset="on_my_way")
    await owner.patch_json("/account", language="de")

    assert (await owner.get_json(alert_path))["replyText"] == "Bin unterwegs"


@pytest.mark.parametrize(
    ("action", "body", "field"),
    [
        ("acknowledge", {}, "acknowledgedAt"),
        ("reply", {"preset": "thank_you"}, "repliedAt"),
        ("resolve", {}, "resolvedAt"),
    ],
)
async def test_repeating_an_action_changes_nothing(harness, owner, alert_path, action, body, field):
    await owner.post_json(f"{alert_path}/{action}", **body)
    harness.skip_time(minutes=1)

    alert = await owner.post_json(f"{alert_path}/{action}", **body)

    assert alert[field] == "2027-01-11T12:00:00Z"


async def test_acknowledging_a_resolved_alert_leaves_it_resolved(owner, alert_path):
    await owner.post_json(f"{alert_path}/resolve")

    assert (await owner.post_json(f"{alert_path}/acknowledge"))["status"] == "resolved"


async def test_new_alert_expires_at_24_hours(harness, owner, alert_path):
    await harness.advance_clock(hours=23, minutes=59)
    status_before = (await owner.get_json(alert_path))["status"]
    await harness.advance_clock(minutes=1)

    assert (status_before, (await owner.get_json(alert_path))["status"]) == ("new", "expired")


async def test_acknowledged_alert_does_not_expire(harness, owner, alert_path):
    await owner.post_json(f"{alert_path}/acknowledge")
    await harness.advance_clock(hours=25)

    assert (await owner.get_json(alert_path))["status"] == "acknowledged"


@pytest.mark.parametrize(
    ("action", "expected"), [("acknowledge", "expired"), ("resolve", "resolved")]
)
async def test_expired_alert_can_only_be_resolved(harness, owner, alert_path, action, expected):
    await harness.advance_clock(hours=25)

    assert (await owner.post_json(f"{alert_path}/{action}"))["status"] == expected


async def test_custom_quick_reply_is_sent_on_ultimate(harness, owner, alert_path):
    await harness.set_tier(owner, "ultimate")
    reply_id = await add_quick_reply(harness, owner)

    alert = await owner.post_json(f"{alert_path}/reply", quickReplyId=reply_id)

    assert alert["replyText"] == "Two minutes!"


async def test_custom_quick_reply_is_refused_on_premium(harness, owner, alert_path):
    await harness.set_tier(owner, "premium")
    body = {"quickReplyId": await add_quick_reply(harness, owner)}

    assert (await owner.post(f"{alert_path}/reply", json=body)).status_code == 403


async def test_quick_reply_of_another_account_is_not_found(harness, owner, alert_path):
    await harness.set_tier(owner, "ultimate")
    body = {"quickReplyId": await add_quick_reply(harness, await harness.create_account())}

    assert (await owner.post(f"{alert_path}/reply", json=body)).status_code == 404


async def test_reply_needs_a_preset_or_a_quick_reply(owner, alert_path):
    assert (await owner.post(f"{alert_path}/reply", json={"text": "Hello"})).status_code == 422


async def test_recipients_quick_reply_with_the_owners_name_is_refused(
    harness, owner, vehicle, alert_path
):
    await harness.set_tier(owner, "ultimate")
    recipient = await harness.add_member(owner, "recipient", [vehicle], tier="ultimate")
    reply = await recipient.post_json("/quick-replies", text="Alex Morgan is on the way")

    response = await recipient.post(f"{alert_path}/reply", json={"quickReplyId": reply["id"]})

    assert (response.status_code, response.json()["code"]) == (422, "public_text_has_name")
