"""One reusable connection to the mail server, and the meaning of its replies."""

import ssl
from contextlib import suppress

from aiosmtplib import (
    SMTP,
    SMTPException,
    SMTPRecipientsRefused,
    SMTPResponseException,
    SMTPSenderRefused,
    SMTPStatus,
)

from fairplanner.core.settings import Settings
from fairplanner.mail.messages import get_sender_address, get_sender_domain

CONNECT_TIMEOUT_SECONDS = 10
# Generous, because giving up on the reply to DATA makes the retry a duplicate.
COMMAND_TIMEOUT_SECONDS = 60
QUIT_TIMEOUT_SECONDS = 2


class MailError(Exception):
    """Its text is the server's reply. A reply about a message can quote the recipient."""


class ServerBusyError(MailError):
    """The server answered a new connection with a 4xx reply."""


class ServerUnavailableError(MailError):
    """No message can be sent: the server is unreachable, or refuses the account or the sender."""


class MessageDeferredError(MailError):
    """A later attempt to send this message can succeed."""


class MessageRefusedError(MailError):
    """The server refused this message or its recipient permanently."""


def _describe_error(error: Exception) -> str:
    if not isinstance(error, SMTPResponseException):
        return str(error) or type(error).__name__
    # `repr` escapes the NUL characters and lone surrogates that PostgreSQL cannot store.
    return f"{error.code} {repr(' '.join(error.message.split()))[1:-1]}"


def _classify_reply(reply: SMTPResponseException) -> MailError:
    description = _describe_error(reply)
    if reply.code < 500:
        return MessageDeferredError(description)
    if isinstance(reply, SMTPSenderRefused) or reply.code == SMTPStatus.access_denied:
        return ServerUnavailableError(description)
    return MessageRefusedError(description)


class SmtpConnection:
    """Connects on demand, and stays open between messages."""

    def __init__(self, settings: Settings, tls_context: ssl.SSLContext | None) -> None:
        password = settings.smtp_password
        self._sender_address = get_sender_address(settings)
        self._client = SMTP(
            hostname=settings.smtp_host,
            port=settings.smtp_port,
            username=settings.smtp_username,
            password=password.get_secret_value() if password else None,
            use_tls=settings.smtp_security == "tls",
            start_tls=settings.smtp_security == "starttls",
            tls_context=tls_context,
            # The default is a DNS lookup of this host's name.
            local_hostname=get_sender_domain(settings),
        )

    @property
    def is_open(self) -> bool:
        return self._client.is_connected

    async def open(self) -> None:
        try:
            await self._client.connect(timeout=CONNECT_TIMEOUT_SECONDS)
        except (SMTPException, OSError) as error:
            if isinstance(error, SMTPResponseException) and error.code // 100 == 4:
                raise ServerBusyError(_describe_error(error)) from error
            raise ServerUnavailableError(_describe_error(error)) from error

    async def send_message(self, recipient: str, message: bytes) -> None:
        """Return once the server has answered DATA with 250, or raise a MailError."""
        try:
            await self._client.sendmail(
                self._sender_address, recipient, message, timeout=COMMAND_TIMEOUT_SECONDS
            )
        except SMTPRecipientsRefused as error:
            raise _classify_reply(error.recipients[0]) from error
        except SMTPResponseException as error:
            raise _classify_reply(error) from error
        except (SMTPException, OSError) as error:
            raise MessageDeferredError(_describe_error(error)) from error

    async def close(self) -> None:
        with suppress(SMTPException, OSError):
            await self._client.quit(timeout=QUIT_TIMEOUT_SECONDS)
        self.abort()

    def abort(self) -> None:
        self._client.close()
