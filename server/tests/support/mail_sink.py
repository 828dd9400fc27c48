import email
import email.policy
import re
import socket
from email.message import EmailMessage
from typing import Self

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import Envelope


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as server_socket:
        return int(server_socket.getsockname()[1])


class MailSink:
    """A real SMTP server on loopback that records messages, or refuses them if `is_refusing`."""

    def __init__(self) -> None:
        self.port = find_free_port()
        self.messages: list[EmailMessage] = []
        self.is_refusing = False
        self._messages_by_recipient: dict[str, list[EmailMessage]] = {}
        self._controller = Controller(
            self, hostname="127.0.0.1", port=self.port, server_hostname="localhost"
        )

    def __enter__(self) -> Self:
        self._controller.start()
        return self

    def __exit__(self, *exception_info: object) -> None:
        self._controller.stop()

    # aiosmtpd dictates this name.
    async def handle_DATA(self, server: object, session: object, envelope: Envelope) -> str:  # noqa: N802
        if self.is_refusing:
            return "451 Try again later"
        content = envelope.original_content or b""
        message = email.message_from_bytes(content, policy=email.policy.default)
        self.messages.append(message)
        for recipient in envelope.rcpt_tos:
            self._messages_by_recipient.setdefault(recipient, []).append(message)
        return "250 OK"

    def reset(self) -> None:
        self.messages.clear()
        self._messages_by_recipient.clear()
        self.is_refusing = False

    def list_messages(self, recipient: str) -> list[EmailMessage]:
        return list(self._messages_by_recipient.get(recipient, []))

    def get_sign_in_code(self, recipient: str) -> str:
        [code] = re.findall(r"\b\d{6}\b", self.list_messages(recipient)[-1].get_content())
        return str(code)
