"""Sends queued mail. A transient failure is retried until the mail server answers."""

import asyncio
from collections.abc import Sequence
from datetime import timedelta

import structlog
from sqlalchemy import delete, select, update

from kerbnote.core.background import wait_for_wakeup
from kerbnote.core.runtime import Runtime
from kerbnote.mail.mailer import MailAttachment, MailMessage, MailRejectedError
from kerbnote.mail.models import QueuedMail

logger = structlog.get_logger()

BATCH_SIZE = 5
POLL_INTERVAL_SECONDS = 2
SEND_TIMEOUT_SECONDS = 45
LEASE = timedelta(seconds=60)
FIRST_RETRY_DELAY = timedelta(seconds=15)
MAX_RETRY_DOUBLINGS = 6


class MailDispatcher:
    def __init__(self, runtime: Runtime) -> None:
        self._runtime = runtime
        self._lock = asyncio.Lock()

    async def dispatch_when_due(self) -> None:
        await self.drain_outbox()
        await wait_for_wakeup(self._runtime.mail_wakeup, POLL_INTERVAL_SECONDS)

    async def drain_outbox(self) -> None:
        """Attempt every message that is due."""
        async with self._lock:
            while batch := await self._claim_batch():
                await asyncio.gather(*(self._send_mail(mail) for mail in batch))

    async def _claim_batch(self) -> Sequence[QueuedMail]:
        async with self._runtime.open_unit_of_work() as uow:
            # Newest first, so that a reset code does not wait behind a bulk invitation.
            due_ids = (
                select(QueuedMail.id)
                .where(QueuedMail.send_at <= uow.now)
                .order_by(QueuedMail.send_at.desc())
                .limit(BATCH_SIZE)
                .with_for_update(skip_locked=True)
                .cte("due")
            )
            claimed = await uow.session.scalars(
                update(QueuedMail)
                .where(QueuedMail.id == due_ids.c.id)
                .values(send_at=uow.now + LEASE, attempt_count=QueuedMail.attempt_count + 1)
                .returning(QueuedMail)
                .execution_options(synchronize_session=False)
            )
            return claimed.all()

    async def _send_mail(self, mail: QueuedMail) -> None:
        needs_retry = False
        try:
            async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
                await self._runtime.services.mailer.send(_build_message(mail))
        except MailRejectedError:
            logger.warning("mail_rejected", mail_id=mail.id)
        except Exception as error:
            logger.warning("mail_failed", mail_id=mail.id, error_type=type(error).__name__)
            needs_retry = True

        async with self._runtime.open_unit_of_work() as uow:
            is_this_mail = QueuedMail.id == mail.id
            if needs_retry:
                delay = FIRST_RETRY_DELAY * 2 ** min(mail.attempt_count - 1, MAX_RETRY_DOUBLINGS)
                await uow.session.execute(
                    update(QueuedMail).where(is_this_mail).values(send_at=uow.now + delay)
                )
            else:
                await uow.session.execute(delete(QueuedMail).where(is_this_mail))


def _build_message(mail: QueuedMail) -> MailMessage:
    attachment = None
    if mail.attachment_filename and mail.attachment_content_type and mail.attachment_content:
        attachment = MailAttachment(
            mail.attachment_filename, mail.attachment_content_type, mail.attachment_content
        )
    return MailMessage(
        mail.id, mail.created_at, mail.recipient, mail.subject, mail.text, attachment
    )
