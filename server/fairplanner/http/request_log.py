import logging
import time
from http import HTTPStatus
from typing import Any

from starlette.types import ASGIApp, Message, Receive, Scope, Send

logger = logging.getLogger(__name__)

SLOW_REQUEST_MS = 1000

LOG_CONFIG: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "filters": {
        "request_id": {"()": "asgi_correlation_id.CorrelationIdFilter", "default_value": "-"}
    },
    "formatters": {
        "line": {"format": "%(asctime)s %(levelname)s [%(correlation_id)s] %(message)s"}
    },
    "handlers": {
        "stderr": {"class": "logging.StreamHandler", "filters": ["request_id"], "formatter": "line"}
    },
    "root": {"handlers": ["stderr"], "level": "WARNING"},
    "loggers": {
        "fairplanner": {"level": "INFO"},
        "uvicorn.error": {"level": "INFO"},
        # It warns at every interval that a slow job, such as mail delivery, is still running.
        "apscheduler.scheduler": {"level": "ERROR"},
    },
}


class RequestLogMiddleware:
    """Logs writes, failures and slow reads, with the route's template: a path can hold a code."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        start_time = time.perf_counter()
        status_code: int = HTTPStatus.INTERNAL_SERVER_ERROR

        async def record_status(message: Message) -> None:
            nonlocal status_code
            status_code = message.get("status", status_code)
            await send(message)

        try:
            await self.app(scope, receive, record_status)
        finally:
            path_template = scope["route"].path if "route" in scope else "-"
            duration_ms = (time.perf_counter() - start_time) * 1000
            is_routine = (
                scope["method"] == "GET"
                and status_code == HTTPStatus.OK
                and duration_ms < SLOW_REQUEST_MS
            )
            logger.log(
                logging.DEBUG if is_routine else logging.INFO,
                "%s %s %d %.0f ms",
                scope["method"],
                path_template,
                status_code,
                duration_ms,
            )
