"""These tests send to a server that requires STARTTLS and authentication."""

from functools import partial

import pytest

from fairplanner.mail import pool, sender
from fairplanner.mail.sender import run_mail_delivery
from tests.support.mail_sink import MailSink


@pytest.fixture(autouse=True)
def shorten_intervals(monkeypatch):
    monkeypatch.setattr(sender, "POLL_INTERVAL_SECONDS", 0.05)
    monkeypatch.setattr(sender, "LOCK_RETRY_SECONDS", 0.05)
    monkeypatch.setattr(pool, "OUTAGE_BACKOFF_SECONDS", 0.05)


@pytest.fixture(scope="package")
def shared_secure_sink():
    with MailSink(is_secure=True) as sink:
        yield sink


@pytest.fixture
def sink(shared_secure_sink, settings):
    shared_secure_sink.reset()
    for name, value in shared_secure_sink.smtp_settings.items():
        setattr(settings, name, value)
    return shared_secure_sink


@pytest.fixture
def run_worker(app, settings, sink):
    """A context manager that runs one worker's mail tasks with the current settings."""
    return partial(run_mail_delivery, settings, app.state.outcome_watcher)


@pytest.fixture
async def worker(run_worker):
    async with run_worker():
        yield
