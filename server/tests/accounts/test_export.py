from kerbnote.accounts import export


async def test_export_contains_the_data_of_the_account(harness, owner):
    vehicle = await owner.create_vehicle(plate="AB12 CDE")
    await owner.post_json(f"/alerts/{await harness.send_alert(vehicle)}/block")

    data = await owner.post_json("/account/export")

    assert data["account"]["email"] == owner.email
    assert data["preferences"]["siren"] is True
    assert [(item["plate"], item["shortCodes"]) for item in data["vehicles"]] == [
        ("AB12 CDE", [vehicle["shortCode"]])
    ]
    assert [item["category"] for item in data["alerts"]] == ["headlights_on"]
    assert [item["vehicleNickname"] for item in data["blocks"]] == ["Blue hatch"]
    assert len(data["sessions"]) == 1


async def test_export_contains_no_credential_or_scanner_identifier(harness, owner, vehicle):
    await owner.post_json(f"/alerts/{await harness.send_alert(vehicle)}/block")

    text = (await owner.post("/account/export")).text.lower()

    assert [word for word in ("hash", "token", "scannerkey", "bcrypt") if word in text] == []


async def test_export_omits_the_alerts_of_a_blocked_scanner(harness, owner, vehicle):
    scanner = harness.create_scanner()
    await owner.post_json(f"/alerts/{await harness.send_alert(vehicle, scanner=scanner)}/block")
    harness.skip_time(minutes=3)
    await harness.send_alert(vehicle, scanner=scanner)

    data = await owner.post_json("/account/export")

    assert (len(data["alerts"]), data["omittedAlertCount"]) == (1, 0)


async def test_recipient_exports_the_invite_but_not_the_shared_vehicle(harness):
    owner = await harness.create_account(tier="ultimate")
    vehicle = await owner.create_vehicle()
    recipient = await harness.add_member(owner, "recipient", [vehicle])
    await harness.send_alert(vehicle)

    data = await recipient.post_json("/account/export")

    assert (data["vehicles"], data["alerts"], data["sentInvites"]) == ([], [], [])
    assert [item["vehicleIds"] for item in data["acceptedInvites"]] == [[vehicle["id"]]]


async def test_export_counts_the_alerts_past_its_limit(harness, owner, vehicle, monkeypatch):
    monkeypatch.setattr(export, "MAX_EXPORTED_ALERT_COUNT", 2)
    for _ in range(3):
        await harness.send_alert(vehicle)

    data = await owner.post_json("/account/export")

    assert (len(data["alerts"]), data["omittedAlertCount"]) == (2, 1)


async def test_response_forbids_caching(owner):
    assert (await owner.post("/account/export")).headers["cache-control"] == "no-store"
