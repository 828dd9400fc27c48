import email.policy
from email.message import EmailMessage
from email.utils import format_datetime, parseaddr

from fairplanner.core.clock import get_current_time
from fairplanner.core.settings import Settings
from fairplanner.mail.models import QueuedMail
from fairplanner.mail.one_time_codes import CODE_PLACEHOLDER, derive_code

# In an attachment, this stands for the address of `MAIL_FROM`.
SENDER_PLACEHOLDER = "sender@fairplanner.invalid"

# Not every mail server supports 8BITMIME.
_POLICY = email.policy.SMTP.clone(cte_type="7bit")


def get_sender_address(settings: Settings) -> str:
    return parseaddr(settings.mail_from)[1]


def get_sender_domain(settings: Settings) -> str:
    return get_sender_address(settings).rpartition("@")[2]


def build_message(settings: Settings, mail: QueuedMail) -> bytes:
    """Return `mail` in MIME format. A line break in a header value raises ValueError."""
    message = EmailMessage(_POLICY)
    message["From"] = settings.mail_from
    message["To"] = mail.recipient
    # EmailMessage decodes RFC 2047 encoded words, which can hide a line break.
    message["Subject"] = mail.subject.replace("=?", "= ?")
    message["Date"] = format_datetime(get_current_time())
    # The same for every attempt, so that a mailbox can discard a duplicate.
    message["Message-ID"] = f"<{mail.id.hex}@{get_sender_domain(settings)}>"
    if mail.has_code:
        message.set_content(mail.body.replace(CODE_PLACEHOLDER, derive_code(settings, mail.id)))
    else:
        message.set_content(mail.body)
    if mail.attachment_type and mail.attachment_content:
        content_type = _POLICY.header_factory("Content-Type", mail.attachment_type)
        message.add_attachment(
            mail.attachment_content.replace(
                SENDER_PLACEHOLDER.encode(), get_sender_address(settings).encode()
            ),
            maintype=content_type.maintype,
            subtype=content_type.subtype,
            params=content_type.params,
            filename=mail.attachment_name,
        )
    return message.as_bytes()
