"""The production `Mailer`."""

from email.headerregistry import Address
from email.message import EmailMessage
from enum import StrEnum

import aiosmtplib
from pydantic import FilePath, NameEmail, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from kerbnote.mail.mailer import MailMessage, MailRejectedError

SMTP_TIMEOUT_SECONDS = 20
FIRST_PERMANENT_REPLY_CODE = 500


class SmtpSecurity(StrEnum):
    STARTTLS = "starttls"
    TLS = "tls"
    NONE = "none"


class SmtpSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="SMTP_", hide_input_in_errors=True)

    host: str
    sender: NameEmail
    security: SmtpSecurity = SmtpSecurity.STARTTLS
    # None selects the standard port of `security`: 587, 465 or 25.
    port: int | None = None
    username: str | None = None
    password: SecretStr | None = None
    ca_file: FilePath | None = None


class SmtpMailer:
    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings

    async def send(self, message: MailMessage) -> None:
        """Make one delivery attempt.

        Only a permanent refusal of this recipient or content is final. A refused login or sender
        is a configuration error, so the message stays queued until the operator corrects it.
        """
        try:
            await self._deliver_message(message)
        except aiosmtplib.SMTPRecipientsRefused as error:
            _raise_if_permanent(error.recipients[0])
            raise
        except aiosmtplib.SMTPDataError as error:
            _raise_if_permanent(error)
            raise

    async def _deliver_message(self, message: MailMessage) -> None:
        settings = self._settings
        await aiosmtplib.send(
            _build_mime_message(message, settings.sender),
            sender=settings.sender.email,
            recipients=[message.recipient],
            hostname=settings.host,
            port=settings.port,
            username=settings.username,
            password=settings.password.get_secret_value() if settings.password else None,
            use_tls=settings.security is SmtpSecurity.TLS,
            start_tls=settings.security is SmtpSecurity.STARTTLS,
            cert_bundle=str(settings.ca_file) if settings.ca_file else None,
            timeout=SMTP_TIMEOUT_SECONDS,
        )


def _raise_if_permanent(error: aiosmtplib.SMTPResponseException) -> None:
    if error.code >= FIRST_PERMANENT_REPLY_CODE:
        raise MailRejectedError(f"SMTP server replied with code={error.code}") from error


def _build_mime_message(message: MailMessage, sender: NameEmail) -> EmailMessage:
    sender_address = Address(display_name=sender.name, addr_spec=sender.email)
    mime_message = EmailMessage()
    mime_message["From"] = sender_address
    mime_message["To"] = message.recipient
    mime_message["Subject"] = _escape_header_text(message.subject)
    mime_message["Date"] = message.created_at
    mime_message["Message-ID"] = f"<{message.id}@{sender_address.domain}>"
    mime_message["Auto-Submitted"] = "auto-generated"
    mime_message.set_content(message.text)
    if attachment := message.attachment:
        main_type, subtype = attachment.content_type.split("/")
        mime_message.add_attachment(
            attachment.content, maintype=main_type, subtype=subtype, filename=attachment.filename
        )
    return mime_message


def _escape_header_text(text: str) -> str:
    """Put `text` on one line and break up `=?`, which the email package would decode."""
    return " ".join(text.split()).replace("=?", "= ?")
