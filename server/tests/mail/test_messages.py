import email
import email.policy

from fairplanner.mail.messages import build_message
from fairplanner.mail.queue import Attachment, enqueue_mail

CALENDAR = Attachment(
    "interview.ics",
    "text/calendar; method=REQUEST; charset=utf-8",
    "BEGIN:VCALENDAR\r\nSUMMARY:Peña\r\nEND:VCALENDAR\r\n".encode(),
)


def build_and_parse(session, settings, subject="Invite", body="Hello", attachment=None):
    mail = enqueue_mail(session, "dana@example.org", subject, body, attachment)
    return email.message_from_bytes(build_message(settings, mail), policy=email.policy.default)


def test_encoded_word_in_the_subject_cannot_add_a_header(session, settings):
    message = build_and_parse(session, settings, subject="x =?utf-8?q?a=0D=0AX-Injected:_yes?=")

    assert "X-Injected" not in message
    assert "X-Injected" in message["Subject"]


def test_accented_text_is_sent_as_seven_bit(session, settings):
    message = build_and_parse(session, settings, body="Hello Peña")

    assert message.as_bytes().isascii()
    assert message.get_content().strip() == "Hello Peña"


def test_placeholder_in_ordinary_mail_stays_text(session, settings):
    assert build_and_parse(session, settings, body="{code}").get_content().strip() == "{code}"


def test_attachment_keeps_its_name_parameters_and_bytes(session, settings):
    [part] = build_and_parse(session, settings, attachment=CALENDAR).iter_attachments()

    assert (part.get_content_type(), part.get_param("method")) == ("text/calendar", "REQUEST")
    assert part.get_filename() == CALENDAR.file_name
    assert part.get_payload(decode=True) == CALENDAR.content
