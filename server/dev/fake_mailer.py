from collections import deque

from hovtakt.mail.mailer import Mail, MailUnavailableError

MAX_MAIL_COUNT = 500


class FakeMailer:
    """Keeps the latest mails in memory, newest first."""

    def __init__(self) -> None:
        self.mails: deque[Mail] = deque(maxlen=MAX_MAIL_COUNT)
        self.is_available = True

    async def send_mail(self, mail: Mail) -> None:
        if not self.is_available:
            raise MailUnavailableError("is_available is False")
        self.mails.appendleft(mail)
