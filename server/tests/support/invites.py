import re

RECIPIENT_EMAIL = "sam@example.com"


async def invite_recipient(owner, vehicles, email=RECIPIENT_EMAIL):
    vehicle_ids = [vehicle["id"] for vehicle in vehicles]
    return await owner.post("/recipients", json={"email": email, "vehicleIds": vehicle_ids})


async def read_invite_code(harness, email=RECIPIENT_EMAIL):
    """Return the code in the newest invite mailed to `email`."""
    texts = [message.text for message in await harness.list_mail(email)]
    return re.findall(r"^\w{4}-\w{4}-\w{4}$", "\n".join(texts), re.MULTILINE)[-1]
