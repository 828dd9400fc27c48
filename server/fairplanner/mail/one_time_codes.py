"""A one-time code is derived from its mail's id when it is sent or checked, and never stored."""

import hmac
from uuid import UUID

from fairplanner.core.settings import Settings

CODE_PLACEHOLDER = "{code}"
CODE_LENGTH = 6


def derive_code(settings: Settings, mail_id: UUID) -> str:
    key = settings.jwt_secret.get_secret_value().encode()
    digest = hmac.digest(key, f"one-time-code:{mail_id}".encode(), "sha256")
    return str(int.from_bytes(digest) % 10**CODE_LENGTH).zfill(CODE_LENGTH)
