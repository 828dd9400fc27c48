import email
import email.policy
import re
import socket

from aiosmtpd.controller import Controller


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as server_socket:
        return server_socket.getsockname()[1]


class MailSink:
    """A real SMTP server on loopback that records messages, or refuses them if `is_refusing`."""

    def __init__(self):
        self.port = find_free_port()
        self.messages = []
        self.is_refusing = False
        self._controller = Controller(
            self, hostname="127.0.0.1", port=self.port, server_hostname="localhost"
        )

    def __enter__(self):
        self._controller.start()
        return self

    def __exit__(self, *exception_info):
        self._controller.stop()

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        if self.is_refusing:
            return "451 Try again later"
        self.messages.append(
            email.message_from_bytes(envelope.content, policy=email.policy.default)
        )
        return "250 OK"

    def list_messages(self, recipient):
        return [message for message in self.messages if message["To"] == recipient]

    def get_sign_in_code(self, recipient):
        return re.search(r"\b\d{6}\b", self.list_messages(recipient)[-1].get_content()).group()
