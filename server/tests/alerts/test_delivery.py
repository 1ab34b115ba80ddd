async def test_acceptance_check_5_alert_reaches_push_and_inbox(harness, owner, vehicle):
    alert_id = await harness.send_alert(vehicle, "headlights_on")

    [push] = await harness.list_pushes(owner)
    [alert] = await owner.list_alerts()
    assert (str(push.alert_id), push.category, push.sound) == (alert_id, "headlights_on", "default")
    assert (alert["id"], alert["status"]) == (alert_id, "new")


async def test_push_names_the_category_and_vehicle_in_the_account_language(harness, owner, vehicle):
    await owner.patch_json("/account", language="de")

    await harness.send_alert(vehicle, "flat_tyre")

    assert [push.title for push in await harness.list_pushes()] == ["Reifen platt · Blue hatch"]


async def test_push_badge_is_the_unread_count(harness, vehicle):
    for _ in range(2):
        await harness.send_alert(vehicle)

    assert [push.badge_count for push in await harness.list_pushes()] == [1, 2]


async def test_emergency_uses_the_default_sound_with_the_siren_off(harness, owner, vehicle):
    await owner.patch_json("/preferences", siren=False)

    await harness.send_alert(vehicle, "emergency")

    assert [push.sound for push in await harness.list_pushes()] == ["default"]


async def test_detail_counts_the_phones_that_were_sent_to(harness, owner, vehicle):
    await owner.register_device()

    alert = await owner.get_json(f"/alerts/{await harness.send_alert(vehicle)}")

    assert alert["delivery"] == {
        "state": "sent",
        "deviceCount": 2,
        "sentAt": "2027-01-11T12:00:00Z",
    }


async def test_detail_reports_an_account_without_devices(harness):
    owner = await harness.create_account(device=False)

    alert_id = await harness.send_alert(await owner.create_vehicle())

    assert (await owner.get_json(f"/alerts/{alert_id}"))["delivery"]["state"] == "no_devices"


async def test_test_emergency_goes_through_the_pipeline_marked_as_a_test(harness, owner, vehicle):
    await owner.post_json("/alerts/test", vehicleId=vehicle["id"], emergency=True)

    [push] = await harness.list_pushes()
    assert (push.title, push.sound) == ("Test: Emergency · Blue hatch", "siren")
