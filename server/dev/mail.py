from kerbnote.mail.mailer import MailMessage


class RecordingMailer:
    """Keeps messages in memory. Set `failure` to simulate a failing mail server."""

    def __init__(self) -> None:
        self.messages: list[MailMessage] = []
        self.failure: Exception | None = None

    async def send(self, message: MailMessage) -> None:
        if self.failure:
            raise self.failure
        self.messages.append(message)
