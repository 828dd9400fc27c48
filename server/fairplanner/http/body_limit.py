from http import HTTPStatus

from starlette.datastructures import Headers
from starlette.middleware.body_limit import MAX_BODY_SIZE_SCOPE_KEY, RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from fairplanner.core.schemas import ErrorResponse
from fairplanner.http.error_handlers import build_error_response

MEBIBYTE = 1024 * 1024
MAX_JSON_BODY_BYTES = 2 * MEBIBYTE


def _is_plain_text_413(message: Message) -> bool:
    if message.get("status") != HTTPStatus.REQUEST_ENTITY_TOO_LARGE:
        return False
    return Headers(raw=message["headers"])["content-type"].startswith("text/plain")


class BodyLimitMiddleware:
    """Starlette's body limit, with its 413 replaced by an error body that names the limit.

    A route raises the limit with FastAPI's `max_body_size` parameter.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = RequestBodyLimitMiddleware(app, MAX_JSON_BODY_BYTES)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_or_replace(message: Message) -> None:
            nonlocal is_replaced
            if is_replaced:
                return
            if not _is_plain_text_413(message):
                await send(message)
                return
            is_replaced = True
            limit_mebibytes = scope[MAX_BODY_SIZE_SCOPE_KEY] // MEBIBYTE
            detail = f"The request is larger than the limit of {limit_mebibytes} MiB."
            body = ErrorResponse(error_code="body_too_large", detail=detail)
            await build_error_response(message["status"], body)(scope, receive, send)

        await self.app(scope, receive, send_or_replace)
