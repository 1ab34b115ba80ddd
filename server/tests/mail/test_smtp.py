import socket
import ssl
from dataclasses import replace
from datetime import UTC, datetime, timedelta
from email import message_from_bytes, policy
from uuid import UUID

import aiosmtplib
import pytest
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult
from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import ec

from kerbnote.mail.mailer import MailAttachment, MailMessage, MailRejectedError
from kerbnote.mail.smtp import SmtpMailer, SmtpSettings

MESSAGE = MailMessage(
    id=UUID(int=1),
    created_at=datetime(2027, 1, 11, 12, 0, tzinfo=UTC),
    recipient="alex@example.com",
    subject="Grüße 🚗",
    text="Déjà vu\n.\nEnd\n",
)


class RecordingHandler:
    def __init__(self):
        self.envelopes = []
        self.recipient_reply = "250 OK"
        self.data_reply = "250 OK"

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        envelope.rcpt_tos.append(address)
        return self.recipient_reply

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.envelopes.append(envelope)
        return self.data_reply

    def parse_message(self):
        (envelope,) = self.envelopes
        return message_from_bytes(envelope.content, policy=policy.default)


@pytest.fixture
def handler():
    return RecordingHandler()


@pytest.fixture
def port():
    with socket.socket() as listener:
        listener.bind(("127.0.0.1", 0))
        return listener.getsockname()[1]


@pytest.fixture
def start_server(handler, port):
    controllers = []

    def start(**options):
        controller = Controller(handler, hostname="127.0.0.1", port=port, **options)
        controller.start()
        controllers.append(controller)

    yield start
    for controller in controllers:
        controller.stop()


@pytest.fixture
def create_mailer(port):
    def create(**overrides):
        sender = "Kerbnote <mail@example.com>"
        return SmtpMailer(SmtpSettings(host="localhost", port=port, sender=sender, **overrides))

    return create


@pytest.fixture
def mailer(start_server, create_mailer):
    start_server()
    return create_mailer(security="none")


@pytest.fixture
def certificate_file(tmp_path):
    key = ec.generate_private_key(ec.SECP256R1())
    name = x509.Name.from_rfc4514_string("CN=localhost")
    now = datetime.now(UTC)
    certificate = (
        x509.CertificateBuilder(name, name, key.public_key(), 1, now, now + timedelta(days=1))
        .add_extension(x509.SubjectAlternativeName([x509.DNSName("localhost")]), critical=False)
        .sign(key, hashes.SHA256())
    )
    pem = serialization.Encoding.PEM
    path = tmp_path / "localhost.pem"
    path.write_bytes(
        certificate.public_bytes(pem)
        + key.private_bytes(pem, serialization.PrivateFormat.PKCS8, serialization.NoEncryption())
    )
    return path


@pytest.fixture
def tls_context(certificate_file):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    context.load_cert_chain(certificate_file)
    return context


def check_login(server, session, envelope, mechanism, login):
    return AuthResult(success=login == (b"kerbnote", b"smtp-password"), handled=False)


async def test_send_delivers_headers_and_text(mailer, handler):
    await mailer.send(MESSAGE)

    received = handler.parse_message()
    assert received["From"] == "Kerbnote <mail@example.com>"
    assert received["To"] == "alex@example.com"
    assert received["Subject"] == "Grüße 🚗"
    assert received["Date"] == "Mon, 11 Jan 2027 12:00:00 +0000"
    assert received["Message-ID"] == "<00000000-0000-0000-0000-000000000001@example.com>"
    assert received.get_content().splitlines() == ["Déjà vu", ".", "End"]


async def test_send_delivers_attachment(mailer, handler):
    attachment = MailAttachment("order.pdf", "application/pdf", b"%PDF\x00\xff")

    await mailer.send(replace(MESSAGE, attachment=attachment))

    (part,) = handler.parse_message().iter_attachments()
    assert (part.get_filename(), part.get_content()) == ("order.pdf", b"%PDF\x00\xff")


@pytest.mark.parametrize(
    ("subject", "expected"),
    [
        ("Van\r\nBcc: other@example.com", "Van Bcc: other@example.com"),
        ("Van\u2028twelve", "Van twelve"),
        ("=?utf-8?q?a=0D=0ABcc:b?=", "= ?utf-8?q?a=0D=0ABcc:b?="),
    ],
)
async def test_subject_stays_text(mailer, handler, subject, expected):
    await mailer.send(replace(MESSAGE, subject=subject))

    received = handler.parse_message()
    assert (received["Subject"], received["Bcc"]) == (expected, None)
    assert handler.envelopes[0].rcpt_tos == ["alex@example.com"]


@pytest.mark.parametrize("stage", ["recipient_reply", "data_reply"])
async def test_permanent_refusal_raises_mail_rejected_error(mailer, handler, stage):
    setattr(handler, stage, "550 alex@example.com refused")

    with pytest.raises(MailRejectedError, match=r"^SMTP server replied with code=550$"):
        await mailer.send(MESSAGE)


@pytest.mark.parametrize("stage", ["recipient_reply", "data_reply"])
async def test_temporary_refusal_is_retryable(mailer, handler, stage):
    setattr(handler, stage, "451 Try again later")

    with pytest.raises(aiosmtplib.SMTPException):
        await mailer.send(MESSAGE)


async def test_stopped_server_is_retryable(create_mailer):
    with pytest.raises(aiosmtplib.SMTPConnectError):
        await create_mailer().send(MESSAGE)


async def test_default_security_refuses_server_without_starttls(start_server, create_mailer):
    start_server()

    with pytest.raises(aiosmtplib.SMTPException, match="STARTTLS"):
        await create_mailer().send(MESSAGE)


async def test_untrusted_certificate_is_refused(start_server, create_mailer, tls_context):
    start_server(tls_context=tls_context)

    with pytest.raises(Exception, match="CERTIFICATE_VERIFY_FAILED"):
        await create_mailer().send(MESSAGE)


async def test_send_logs_in_after_starttls(
    start_server, create_mailer, handler, tls_context, certificate_file
):
    start_server(tls_context=tls_context, authenticator=check_login, auth_required=True)
    mailer = create_mailer(ca_file=certificate_file, username="kerbnote", password="smtp-password")

    await mailer.send(MESSAGE)

    assert len(handler.envelopes) == 1


async def test_wrong_password_is_retryable(
    start_server, create_mailer, tls_context, certificate_file
):
    start_server(tls_context=tls_context, authenticator=check_login, auth_required=True)
    mailer = create_mailer(ca_file=certificate_file, username="kerbnote", password="outdated")

    with pytest.raises(aiosmtplib.SMTPAuthenticationError):
        await mailer.send(MESSAGE)


async def test_send_supports_implicit_tls(
    start_server, create_mailer, handler, tls_context, certificate_file
):
    start_server(ssl_context=tls_context)

    await create_mailer(security="tls", ca_file=certificate_file).send(MESSAGE)

    assert len(handler.envelopes) == 1
