import re


async def read_mailed_code(harness, recipient):
    """Return the latest code mailed to `recipient`."""
    texts = [message.text for message in await harness.list_mail(recipient)]
    return re.findall(r"^[0-9A-Z]{4}-[0-9A-Z]{4}$", "\n".join(texts), re.MULTILINE)[-1]


async def confirm_email(harness, account):
    await account.post_json("/account/email/confirmation/request")
    code = await read_mailed_code(harness, account.email)
    await account.post_json("/account/email/confirmation", code=code)
    harness.services.mailer.messages.clear()
