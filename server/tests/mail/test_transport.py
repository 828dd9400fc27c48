import pytest

from fairplanner.mail.transport import send_mail


async def test_line_break_in_the_subject_is_refused(settings):
    with pytest.raises(ValueError, match="linefeed"):
        await send_mail(settings, "dana@example.org", "Hello\nX-Injected: yes", "Body")


async def test_encoded_word_in_the_subject_cannot_add_a_header(settings, mail_sink):
    await send_mail(settings, "dana@example.org", "x =?utf-8?q?a=0D=0AX-Injected:_yes?=", "Body")

    [message] = mail_sink.messages
    assert "X-Injected" not in message
    assert "X-Injected" in message["Subject"]
