import psycopg

from fairplanner.assessments.schemas import SeekerDetails
from fairplanner.migrations.runner import apply_migrations
from tests.migrations.test_migrations import FIRST_SCHEMA_DATA
from tests.support.databases import create_temporary_database

INSERT_ASSESSMENT = """
    INSERT INTO assessment (id, exhibitor_id, fair_id, seeker_code, is_code_unknown, overall,
                            comment, follow_up, created_at, updated_at, deleted, revision)
    SELECT gen_random_uuid(), id, fair_id, 'K7M2QX', %s, 4, '', 'none', now(), now(), false, 1
    FROM exhibitor
"""


def upgrade_assessment(is_code_unknown):
    """Return the `seeker_details` that an assessment of revision 0001 gets."""
    with create_temporary_database() as url:
        apply_migrations(url, "0001")
        with psycopg.connect(url) as connection:
            connection.execute(FIRST_SCHEMA_DATA)
            connection.execute(INSERT_ASSESSMENT, [is_code_unknown])
        apply_migrations(url)
        with psycopg.connect(url) as connection:
            return connection.execute("SELECT seeker_details FROM assessment").fetchone()[0]


def test_stored_assessment_gets_a_copy_of_the_profile():
    assert SeekerDetails(**upgrade_assessment(is_code_unknown=False)) == SeekerDetails(
        display_name="Maya Chen",
        email="maya@example.org",
        cert_area="Math",
        grade_prefs=["Middle"],
        resume_url=None,
        phone="",
        university="",
    )


def test_assessment_with_an_unknown_code_gets_no_copy():
    assert upgrade_assessment(is_code_unknown=True) is None
