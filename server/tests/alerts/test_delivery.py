async def test_acceptance_check_5_alert_reaches_push_and_inbox(harness, owner, vehicle):
    alert_id = await harness.send_alert(vehicle, "headlights_on")

    [push] = await harness.list_pushes(owner)
    [alert] = await owner.list_alerts()
    assert (str(push.alert_id), push.category, push.sound) == (alert_id, "headlights_on", "default")
    assert (alert["id"], alert["status"]) == (alert_id, "new")
