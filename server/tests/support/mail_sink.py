import asyncio
import email
import email.policy
import re
import socket
import ssl
import tempfile
from dataclasses import dataclass, field
from email.message import EmailMessage
from typing import Any, AnyStr, Self

import trustme
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, AuthResult, Envelope, LoginPassword
from pydantic import SecretStr

HOST = "127.0.0.1"
CREDENTIALS = LoginPassword(b"fairs", b"mail password")


def find_free_port() -> int:
    with socket.create_server((HOST, 0)) as server_socket:
        return int(server_socket.getsockname()[1])


@dataclass
class SinkBehavior:
    latency_seconds: float = 0
    """Delays the reply to every command."""
    max_connection_count: int | None = None
    connection_refusal: str = "421 4.7.0 Too many connections"
    sender_replies: list[str] = field(default_factory=list)
    """The next replies to MAIL. Each is used once; then the command succeeds."""
    recipient_replies: dict[str, list[str]] = field(default_factory=dict)
    """The next replies to RCPT, by address."""
    data_replies: list[str] = field(default_factory=list)
    stalled_recipients: set[str] = field(default_factory=set)
    """RCPT gets no reply while its address is in this set."""
    is_quit_stalled: bool = False


class _SinkProtocol(SMTP):
    event_handler: "MailSink"

    async def push(self, status: AnyStr) -> None:
        sink = self.event_handler
        if self not in sink.open_connections:
            await self._admit_connection()
        # A hyphen after the code marks a line that is not the last of its reply.
        if sink.behavior.latency_seconds and status[3:4] != "-":
            await asyncio.sleep(sink.behavior.latency_seconds)
        await super().push(status)
        if status[:3] == "421":
            self._close_connection()

    async def _admit_connection(self) -> None:
        sink = self.event_handler
        if len(sink.open_connections) == sink.behavior.max_connection_count:
            sink.refused_connection_count += 1
            await super().push(sink.behavior.connection_refusal)
            self._close_connection()
        sink.open_connections.add(self)
        sink.connection_count += 1

    def _close_connection(self) -> None:
        if self.transport:
            self.transport.close()
        raise asyncio.CancelledError

    def connection_lost(self, error: Exception | None) -> None:
        self.event_handler.open_connections.discard(self)
        super().connection_lost(error)


class _SinkController(Controller):
    def factory(self) -> SMTP:
        return _SinkProtocol(self.handler, **self.SMTP_kwargs)


def _authenticate(*arguments: Any) -> AuthResult:
    return AuthResult(success=arguments[-1] == CREDENTIALS, handled=False)


class MailSink:
    """A real SMTP server on loopback that records messages and misbehaves as `behavior` says.

    With `is_secure`, it requires STARTTLS and authentication.
    """

    def __init__(self, is_secure: bool = False) -> None:
        self.port = find_free_port()
        self.open_connections: set[SMTP] = set()
        self.smtp_settings: dict[str, Any] = {
            "smtp_host": HOST,
            "smtp_port": self.port,
            "smtp_security": "none",
        }
        """The server settings that send mail to this sink."""
        options = self._configure_security() if is_secure else {}
        self._controller = _SinkController(
            self, hostname=HOST, port=self.port, server_hostname="localhost", **options
        )
        self.reset()

    def _configure_security(self) -> dict[str, Any]:
        authority = trustme.CA()
        self._ca_file = tempfile.NamedTemporaryFile()  # noqa: SIM115 (deleted with the sink)
        authority.cert_pem.write_to_path(self._ca_file.name)
        tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
        authority.issue_cert(HOST).configure_cert(tls_context)
        self.smtp_settings |= {
            "smtp_security": "starttls",
            "smtp_ca_file": self._ca_file.name,
            "smtp_username": CREDENTIALS.login.decode(),
            "smtp_password": SecretStr(CREDENTIALS.password.decode()),
        }
        return {
            "tls_context": tls_context,
            "require_starttls": True,
            "auth_required": True,
            "authenticator": _authenticate,
        }

    def __enter__(self) -> Self:
        self._controller.start()
        # The controller has made a connection of its own.
        self.reset()
        return self

    def __exit__(self, *exception_info: object) -> None:
        self._controller.stop()

    # aiosmtpd dictates the names of these hooks.
    async def handle_MAIL(  # noqa: N802
        self, server: SMTP, session: object, envelope: Envelope, address: str, options: object
    ) -> str:
        if self.behavior.sender_replies:
            return self.behavior.sender_replies.pop(0)
        envelope.mail_from = address
        return "250 OK"

    async def handle_RCPT(  # noqa: N802
        self, server: SMTP, session: object, envelope: Envelope, address: str, options: object
    ) -> str:
        while address in self.behavior.stalled_recipients:  # noqa: ASYNC110 (another thread's state)
            await asyncio.sleep(0.01)
        if replies := self.behavior.recipient_replies.get(address):
            return replies.pop(0)
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, server: SMTP, session: object, envelope: Envelope) -> str:  # noqa: N802
        if self.behavior.data_replies:
            return self.behavior.data_replies.pop(0)
        content = envelope.original_content or b""
        message = email.message_from_bytes(content, policy=email.policy.default)
        self.messages.append(message)
        for recipient in envelope.rcpt_tos:
            self._messages_by_recipient.setdefault(recipient, []).append(message)
        return "250 OK"

    async def handle_QUIT(self, server: SMTP, session: object, envelope: Envelope) -> str:  # noqa: N802
        self.quit_count += 1
        if self.behavior.is_quit_stalled:
            await asyncio.Future()
        return "221 Bye"

    def reset(self) -> None:
        self.behavior = SinkBehavior()
        self.messages: list[EmailMessage] = []
        self.connection_count = 0
        self.refused_connection_count = 0
        self.quit_count = 0
        self._messages_by_recipient: dict[str, list[EmailMessage]] = {}

    def list_messages(self, recipient: str) -> list[EmailMessage]:
        return list(self._messages_by_recipient.get(recipient, []))

    def get_sign_in_code(self, recipient: str) -> str:
        messages = self._messages_by_recipient[recipient]
        message = next(item for item in reversed(messages) if "sign-in code" in item["Subject"])
        [code] = re.findall(r"\b\d{6}\b", message.get_content())
        return str(code)
