import asyncio

import pytest

from meantime.mail.contract import Mail, MailError
from meantime.mail.smtp import SmtpMailer
from tests.support.smtp_server import run_smtp_server


def test_mail_is_not_sent_in_the_clear_to_a_server_without_starttls(settings):
    with run_smtp_server() as server:
        update = {"smtp_host": "127.0.0.1", "smtp_port": server.port}
        mailer = SmtpMailer(settings.model_copy(update=update))

        with pytest.raises(MailError, match="SMTPNotSupportedError"):
            asyncio.run(mailer.send_mail(Mail("me@example.com", "Subject", "Text")))

    assert server.messages == []
