from dataclasses import dataclass
from typing import Protocol


@dataclass(frozen=True)
class Mail:
    to: str
    subject: str
    text: str


class MailError(Exception):
    """The mail was not accepted for delivery. The message contains no address or mail text."""


class Mailer(Protocol):
    async def send_mail(self, mail: Mail) -> None:
        """Hand `mail` over for delivery, or raise `MailError`."""
