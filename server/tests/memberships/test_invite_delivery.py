import asyncio
import re
from dataclasses import replace
from email import message_from_bytes, policy

import pytest
from aiosmtpd.handlers import Mailbox
from aiosmtpd.smtp import SMTP

from kerbnote.mail.smtp import SmtpMailer, SmtpSettings
from tests.support.invites import invite_recipient


@pytest.fixture
async def smtp_port(tmp_path):
    handler = Mailbox(tmp_path / "maildir")
    server = await asyncio.get_running_loop().create_server(
        lambda: SMTP(handler, hostname="localhost"), "127.0.0.1", 0
    )
    async with server:
        yield server.sockets[0].getsockname()[1]


async def test_code_delivered_over_smtp_is_accepted(harness, smtp_port, tmp_path):
    owner = await harness.create_account(tier="ultimate", name="Zoë Müller")
    invitee = await harness.create_account()
    settings = SmtpSettings(
        host="127.0.0.1", port=smtp_port, sender="mail@example.com", security="none"
    )
    harness.runtime.services = replace(harness.services, mailer=SmtpMailer(settings))

    await invite_recipient(owner, [await owner.create_vehicle()])
    await harness.worker.mail_dispatcher.drain_outbox()

    (path,) = (tmp_path / "maildir" / "new").iterdir()
    message = message_from_bytes(path.read_bytes(), policy=policy.default)
    assert message["Subject"] == "Zoë Müller wants to share vehicle alerts with you"
    code = re.search(r"/invite/(\w+)", message.get_content())[1]
    assert (await invitee.post_json("/invites/accept", code=code))["role"] == "recipient"
