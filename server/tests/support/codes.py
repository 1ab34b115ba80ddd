import re


async def read_mailed_code(harness, recipient):
    """Return the code in the latest message to `recipient`."""
    latest_message = (await harness.list_mail(recipient))[-1]
    return re.search(r"^[0-9A-Z]{4}-[0-9A-Z]{4}$", latest_message.text, re.MULTILINE)[0]


async def confirm_email(harness, account):
    await account.post_json("/account/email/confirmation/request")
    code = await read_mailed_code(harness, account.email)
    await account.post_json("/account/email/confirmation", code=code)
    harness.services.mailer.messages.clear()
