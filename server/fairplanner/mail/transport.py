import asyncio
import logging
from email.message import EmailMessage
from email.utils import format_datetime, make_msgid, parseaddr

import aiosmtplib

from fairplanner.core.clock import get_current_time
from fairplanner.core.settings import Settings

logger = logging.getLogger(__name__)

# Covers the whole SMTP exchange, and is below the app's 15 s request timeout.
SEND_TIMEOUT_SECONDS = 10


class MailDeliveryError(Exception):
    """The mail server was unreachable, timed out or refused the message."""


async def send_mail(settings: Settings, recipient: str, subject: str, body: str) -> None:
    """Send a plain-text message now. A line break in a header value raises ValueError."""
    sender_domain = parseaddr(settings.mail_from)[1].rpartition("@")[2]
    message = EmailMessage()
    message["From"] = settings.mail_from
    message["To"] = recipient
    # EmailMessage decodes RFC 2047 encoded words, which can hide a line break.
    message["Subject"] = subject.replace("=?", "= ?")
    message["Date"] = format_datetime(get_current_time())
    message["Message-ID"] = make_msgid(domain=sender_domain)
    message.set_content(body)
    try:
        async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
            await aiosmtplib.send(
                message,
                hostname=settings.smtp_host,
                port=settings.smtp_port,
                username=settings.smtp_username,
                password=settings.smtp_password.get_secret_value()
                if settings.smtp_password
                else None,
                use_tls=settings.smtp_security == "tls",
                start_tls=settings.smtp_security == "starttls",
                # The default is a DNS lookup of this host's name for every message.
                local_hostname=sender_domain,
            )
    except (aiosmtplib.SMTPException, OSError) as error:
        # The exception's message can quote the recipient, so only its type is logged.
        logger.warning("SMTP delivery failed with %s", type(error).__name__)
        raise MailDeliveryError from error
