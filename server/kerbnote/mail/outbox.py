from uuid import UUID

from kerbnote.core.runtime import UnitOfWork
from kerbnote.mail.mailer import MailAttachment
from kerbnote.mail.models import QueuedMail


def enqueue_mail(
    uow: UnitOfWork,
    *,
    account_id: UUID | None,
    recipient: str,
    subject: str,
    text: str,
    attachment: MailAttachment | None = None,
) -> None:
    """Queue a message in this transaction. It is sent after the commit."""
    mail = QueuedMail(
        account_id=account_id,
        recipient=recipient,
        subject=subject,
        text=text,
        created_at=uow.now,
        send_at=uow.now,
    )
    if attachment:
        mail.attachment_filename = attachment.filename
        mail.attachment_content_type = attachment.content_type
        mail.attachment_content = attachment.content
    uow.session.add(mail)
    uow.call_after_commit(uow.runtime.mail_wakeup.set)
