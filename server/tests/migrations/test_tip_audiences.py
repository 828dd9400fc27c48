from pathlib import Path

import psycopg
import pytest

from fairplanner.migrations.runner import apply_migrations
from tests.support.databases import create_temporary_database

FIRST_SCHEMA_DATA = Path(__file__).with_name("first_schema_data.sql").read_text()
STORED_REVISION = 1
INSERT_TIPS = """
    INSERT INTO tip_article
        (id, fair_id, revision, is_deleted, category, title, body_markdown, "order")
    SELECT gen_random_uuid(), fair.id, 0, false, 'attire', title, 'Edited', 0
    FROM fair, unnest(ARRAY['What to wear', 'Coat check']) AS title
"""


@pytest.fixture(scope="module")
def upgraded_tips():
    """Each tip's audience, and whether a phone that was up to date pulls it, by title."""
    with create_temporary_database() as url:
        apply_migrations(url, "0001")
        with psycopg.connect(url) as connection:
            connection.execute(FIRST_SCHEMA_DATA)
            connection.execute(INSERT_TIPS)
        apply_migrations(url)
        with psycopg.connect(url) as connection:
            rows = connection.execute("SELECT title, audience, revision FROM tip_article")
            return {
                title: (audience, revision > STORED_REVISION) for title, audience, revision in rows
            }


def test_stored_fair_gets_the_recruiters_tips(upgraded_tips):
    assert upgraded_tips["Screening in two minutes"] == ("recruiters", True)


def test_stored_starter_tip_is_for_seekers(upgraded_tips):
    assert upgraded_tips["What to wear"] == ("seekers", True)


def test_organizers_own_tip_stays_visible_to_all(upgraded_tips):
    assert upgraded_tips["Coat check"] == ("all", False)
