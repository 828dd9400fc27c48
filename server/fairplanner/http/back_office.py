"""Serves the organizers' page, which `npm run build:back-office` builds."""

from pathlib import Path

from fastapi import FastAPI, Response
from fastapi.staticfiles import StaticFiles
from starlette.types import Scope

BACK_OFFICE_PATH = "/organizer"

# The page holds the admin token, so it may neither contact another origin nor be framed.
_CONTENT_SECURITY_POLICY = (
    "default-src 'self'; img-src 'self' blob: data:; style-src 'self' 'unsafe-inline'; "
    "base-uri 'none'; frame-ancestors 'none'"
)


class _BackOfficeFiles(StaticFiles):
    async def get_response(self, path: str, scope: Scope) -> Response:
        response = await super().get_response(path, scope)
        response.headers["Content-Security-Policy"] = _CONTENT_SECURITY_POLICY
        # The names of assets contain a hash of their content.
        if Path(path).parent == Path("assets"):
            response.headers["Cache-Control"] = "public, max-age=31536000, immutable"
        return response


def mount_back_office(app: FastAPI, directory: Path) -> None:
    app.mount(BACK_OFFICE_PATH, _BackOfficeFiles(directory=directory, html=True))
