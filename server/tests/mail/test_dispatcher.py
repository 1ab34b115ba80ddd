from kerbnote.mail.mailer import MailAttachment, MailRejectedError
from kerbnote.mail.outbox import enqueue_mail

ATTACHMENT = MailAttachment("order.pdf", "application/pdf", b"%PDF")


async def queue_message(harness):
    async with harness.runtime.open_unit_of_work() as uow:
        enqueue_mail(
            uow,
            account_id=None,
            recipient="a@example.com",
            subject="S",
            text="T",
            attachment=ATTACHMENT,
        )


async def test_queued_mail_is_sent_once_with_its_attachment(harness):
    await queue_message(harness)

    await harness.advance_clock(hours=1)

    assert [message.attachment for message in await harness.list_mail()] == [ATTACHMENT]


async def test_outage_delays_mail_and_loses_none(harness):
    harness.services.mailer.failure = ConnectionError()
    await queue_message(harness)
    await harness.advance_clock(hours=2)

    harness.services.mailer.failure = None
    await harness.advance_clock(minutes=16)

    assert len(await harness.list_mail()) == 1


async def test_permanently_rejected_mail_is_not_retried(harness):
    harness.services.mailer.failure = MailRejectedError()
    await queue_message(harness)
    await harness.list_mail()

    harness.services.mailer.failure = None
    await harness.advance_clock(hours=1)

    assert await harness.list_mail() == []
