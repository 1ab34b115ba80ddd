import pytest

QUIET_HOURS = {"quietStart": "22:00", "quietEnd": "07:00"}


@pytest.fixture
async def owner(harness):
    return await harness.create_account(tier="ultimate")


async def test_siren_and_reminders_start_switched_on(owner):
    preferences = await owner.get_json("/preferences")

    assert (preferences["siren"], preferences["reminders"]) == (True, True)


@pytest.mark.parametrize(
    ("tier", "change"),
    [
        ("free", QUIET_HOURS),
        ("free", {"autoReplyPreset": "unavailable"}),
        ("premium", {"autoReplyText": "Back at six"}),
        ("premium", {"mutedCategories": ["bad_parking"]}),
    ],
)
async def test_preference_above_the_tier_is_refused(harness, tier, change):
    account = await harness.create_account(tier=tier)

    response = await account.patch("/preferences", json=change)

    assert (response.status_code, response.json()["code"]) == (403, "feature_locked")


@pytest.mark.parametrize(
    ("change", "code"),
    [
        ({"quietStart": "22:00", "quietEnd": "22:00"}, "quiet_hours_invalid"),
        ({"quietStart": "22:00"}, "quiet_hours_invalid"),
        ({"mutedCategories": ["emergency"]}, "emergency_not_mutable"),
        ({"autoReplyText": "Ring 07700 900123"}, "public_text_has_phone"),
        ({"timezone": "../etc/passwd"}, "validation_failed"),
        ({"quietDays": [0]}, "validation_failed"),
    ],
)
async def test_invalid_preference_is_refused_with_its_cause(owner, change, code):
    response = await owner.patch("/preferences", json=change)

    assert (response.status_code, response.json()["code"]) == (422, code)


async def test_turning_quiet_hours_on_selects_the_first_preset(owner):
    preferences = await owner.patch_json("/preferences", **QUIET_HOURS)

    assert preferences["autoReplyPreset"] == "will_check_soon"


async def test_cleared_auto_reply_stays_cleared_when_the_times_change(owner):
    await owner.patch_json("/preferences", **QUIET_HOURS)
    await owner.patch_json("/preferences", autoReplyPreset=None)

    assert (await owner.patch_json("/preferences", quietEnd="08:00"))["autoReplyPreset"] is None


async def test_choosing_a_preset_replaces_the_free_text(owner):
    await owner.patch_json("/preferences", autoReplyText="Back at six")

    preferences = await owner.patch_json("/preferences", autoReplyPreset="unavailable")

    assert preferences["autoReplyText"] is None


async def test_quick_reply_does_not_erase_the_auto_reply(harness, owner, vehicle):
    await owner.patch_json("/preferences", autoReplyText="Back at six")

    alert = await owner.post_json(
        f"/alerts/{await harness.send_alert(vehicle)}/reply", preset="on_my_way"
    )

    assert (alert["autoReplyText"], alert["replyText"]) == ("Back at six", "On my way")


async def test_muted_category_is_refused(harness, owner, vehicle):
    await owner.patch_json("/preferences", mutedCategories=["bad_parking"])

    response = await harness.create_scanner().submit_alert(vehicle, "bad_parking")

    assert response.is_client_error
    assert await owner.list_alerts() == []


async def test_ultimate_preferences_are_kept_and_ignored_after_a_downgrade(harness, owner, vehicle):
    await owner.patch_json("/preferences", mutedCategories=["bad_parking"], autoReplyText="At six")
    await harness.set_tier(owner, "premium")

    await harness.send_alert(vehicle, "bad_parking")

    assert (await owner.list_alerts())[0]["autoReplied"] is False
    assert (await owner.get_json("/preferences"))["autoReplyText"] == "At six"
