"""The connections to the mail server, each sending the next due message. No database access."""

import asyncio
import logging
import ssl
from collections.abc import Callable, Iterable
from uuid import UUID

from fairplanner.core.settings import Settings
from fairplanner.mail.attempts import Attempt, is_expired
from fairplanner.mail.messages import build_message
from fairplanner.mail.models import MailStatus, QueuedMail
from fairplanner.mail.transport import (
    MessageDeferredError,
    MessageRefusedError,
    ServerBusyError,
    ServerUnavailableError,
    SmtpConnection,
)

logger = logging.getLogger(__name__)

IDLE_TIMEOUT_SECONDS = 60
BUSY_BACKOFF_SECONDS = 3
OUTAGE_BACKOFF_SECONDS = 1


class SmtpPool:
    """Reports each attempt to `on_attempt`, and the cause of an outage or None to `on_outage`."""

    def __init__(
        self,
        settings: Settings,
        on_attempt: Callable[[Attempt], None],
        on_outage: Callable[[str | None], None],
    ) -> None:
        self._settings = settings
        self._on_attempt = on_attempt
        self._on_outage = on_outage
        self._due_mail: asyncio.Queue[QueuedMail] = asyncio.Queue()
        self._in_flight_ids: set[UUID] = set()
        # Shared, because loading the trusted certificates takes about 30 ms.
        tls_context = (
            None
            if settings.smtp_security == "none"
            else ssl.create_default_context(cafile=settings.smtp_ca_file)
        )
        self._connections = [
            SmtpConnection(settings, tls_context) for _ in range(settings.smtp_max_connections)
        ]

    def replace_due_mail(self, due_mail: Iterable[QueuedMail]) -> None:
        """Set the messages to send next, in order."""
        while not self._due_mail.empty():
            self._due_mail.get_nowait()
            self._due_mail.task_done()
        for mail in due_mail:
            if mail.id not in self._in_flight_ids:
                self._due_mail.put_nowait(mail)

    async def wait_until_idle(self) -> None:
        await self._due_mail.join()

    async def run_connections(self) -> None:
        try:
            async with asyncio.TaskGroup() as tasks:
                for connection in self._connections:
                    tasks.create_task(self._run_connection(connection))
        finally:
            self.replace_due_mail([])
            for connection in self._connections:
                connection.abort()

    async def _run_connection(self, connection: SmtpConnection) -> None:
        while True:
            mail = await self._wait_for_mail(connection)
            self._in_flight_ids.add(mail.id)
            try:
                backoff_seconds = await self._attempt_delivery(connection, mail)
            finally:
                self._in_flight_ids.remove(mail.id)
                self._due_mail.task_done()
            if backoff_seconds:
                await asyncio.sleep(backoff_seconds)

    async def _wait_for_mail(self, connection: SmtpConnection) -> QueuedMail:
        try:
            async with asyncio.timeout(IDLE_TIMEOUT_SECONDS):
                return await self._due_mail.get()
        except TimeoutError:
            await connection.close()
        return await self._due_mail.get()

    async def _attempt_delivery(self, connection: SmtpConnection, mail: QueuedMail) -> float:
        """Report the attempt, and return the seconds for which `connection` must back off."""
        if is_expired(mail):
            logger.error("Mail %s expired after %d attempts", mail.id, mail.attempt_count)
            self._on_attempt(Attempt(mail, MailStatus.EXPIRED, mail.last_error))
            return 0
        try:
            message = build_message(self._settings, mail)
            await self._ensure_open(connection)
            await connection.send_message(mail.recipient, message)
        except ServerBusyError as error:
            # The mail stays due, so another connection sends it.
            logger.warning("The mail server refused a connection: %s", error)
            return BUSY_BACKOFF_SECONDS
        except ServerUnavailableError as error:
            logger.error("The mail server is unavailable: %s", error)
            connection.abort()
            self._on_outage(str(error))
            self._on_attempt(Attempt(mail, MailStatus.QUEUED, str(error)))
            return OUTAGE_BACKOFF_SECONDS
        except MessageDeferredError as error:
            logger.warning("Mail %s was deferred", mail.id)
            self._on_attempt(Attempt(mail, MailStatus.QUEUED, str(error)))
        except (MessageRefusedError, ValueError) as error:
            logger.warning("Mail %s bounced with %s", mail.id, type(error).__name__)
            self._on_attempt(Attempt(mail, MailStatus.BOUNCED, str(error)))
        else:
            self._on_attempt(Attempt(mail, MailStatus.SENT))
        return 0

    async def _ensure_open(self, connection: SmtpConnection) -> None:
        if connection.is_open:
            return
        try:
            await connection.open()
        except ServerUnavailableError as error:
            # Some servers enforce their connection limit with a 5xx reply or a reset.
            if any(other.is_open for other in self._connections):
                raise ServerBusyError(str(error)) from error
            raise
        self._on_outage(None)
