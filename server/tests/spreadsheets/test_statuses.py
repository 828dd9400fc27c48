import pytest

from fairplanner.spreadsheets.statuses import StatusFilter
from fairplanner.spreadsheets.table import TableFormat, read_table
from tests.support.files import build_csv

TABLE_FORMAT = TableFormat(
    {"name": ["Name"], "booth": ["Booth"], "status": []}, required_fields=["name"]
)


def read_list(*lines, column_mapping=None, accepted_statuses=()):
    table = read_table(build_csv(*lines), TABLE_FORMAT, column_mapping or {}, "")
    return table.records, StatusFilter(table, column_mapping or {}, accepted_statuses)


def get_included_names(*lines, **options):
    records, status_filter = read_list(*lines, **options)
    return [record.cells["name"] for record in records if not status_filter.find_exclusion(record)]


@pytest.mark.parametrize(
    ("header", "included_text", "excluded_text"),
    [
        ("Status", "Approved", "pending"),
        ("Status", "Confirmed", "Cancelled (refund)"),
        ("Status", "", "Not approved"),
        ("Status", "Paid", "Will not attend"),
        ("Status", "Registered", "Registered but not coming"),
        ("Status", "Active", "Gold"),
        ("Status", "N/A", "TBD"),
        ("Status Code", "OK", "X"),
        ("Status", "Y", "1"),
        ("Approved", "✓", "X"),
        ("Attending", "yes", "x"),
        ("RSVP Status", "Yes", "No"),
        ("Signup: Spring School Fair: Status", "approved", "draft"),
        ("Signup: Spring Fair: Approved", "yes", "no"),
        ("Approved?", "x", ""),
        ("Confirmed", "✓", "maybe"),
        ("Canceled", "no", "yes"),
        ("is_cancelled", "FALSE", "TRUE"),
        ("Withdrawn", "", "x"),
        ("Cancellation Date", "", "3/4/2031"),
        ("Waitlisted", "0", "1"),
        ("Withdrew from fair", "No", "Yes"),
        ("Date Cancelled", "", "2031-03-04"),
        ("Canceled", "Active", "Canceled"),
        ("Approved by Career Services", "Yes", "No"),
        ("Status of registration", "Going", "Invited"),
        ("Payment Status", "Unpaid", "Refunded"),
        ("Payment Status", "Pending", "Canceled"),
        ("Notes", "Needs power", "CANCELLED"),
        ("Booth", "104", "canceled 3/4"),
        ("Booth", "104", "CXL"),
        ("Notes", "Canceled lunch", "Cancelled - flight"),
        ("Notes", "declined lunch", "Declined"),
        ("Opted Out", "no", "yes"),
        ("Cancellation Number", "", "C12"),
        ("Still coming?", "yes", "no"),
        ("Comments", "", "no longer participating"),
        ("Status", "Approved by Dana", "Approved by Dana then canceled"),
        ("Cancel Date", "", "2031-03-04"),
        ("Employer Cancelled Date", "", "3/4/31"),
        ("Cancelled (fee refunded)", "no", "yes"),
        ("Unapproved", "no", "yes"),
        ("Not Canceled", "yes", "no"),
        ("Cancellation Status", "Not cancelled", "Cancelled"),
        ("Approved", "3/4/2031", ""),
        ("Approved", "3/4/2031", "3/5 cancelled"),
        ("Will your district attend the spring fair this year?", "Yes", "No"),
        ("Job Fair Status", "Approved", "Pending"),
        ("Stage", "Confirmed", "Pending"),
        ("Status", "Approved - paid in full", "Confirmed absent"),
        ("Status", "Confirmed 3/4", "Accepted - on hold"),
        ("RSVP", "Yes - we will attend", "Yes?"),
    ],
)
def test_row_is_excluded_by_its_status(header, included_text, excluded_text):
    lines = [f"Name,{header}", f"Alder,{included_text}", f"Birch,{excluded_text}"]

    assert get_included_names(*lines) == ["Alder"]


def test_every_status_column_counts():
    lines = ["Name,Approved,Canceled", "Alder,yes,no", "Birch,yes,yes", "Cedar,no,no"]

    assert get_included_names(*lines) == ["Alder"]


def test_status_is_found_under_a_prefix_that_every_header_has():
    lines = ["Spring Fair Name,Spring Fair Confirmed", "Alder,yes", "Birch,no"]

    assert get_included_names(*lines) == ["Alder"]


def test_mapped_negative_column_reads_the_other_way_round():
    lines = ["Name,Canceled", "Alder,no", "Birch,yes"]

    assert get_included_names(*lines, column_mapping={"status": "Canceled"}) == ["Alder"]


def test_mapped_column_counts_beside_the_recognized_ones():
    lines = ["Name,Stage,Canceled", "Alder,approved,no", "Birch,draft,no", "Cedar,approved,yes"]

    assert get_included_names(*lines, column_mapping={"status": "Stage"}) == ["Alder"]


@pytest.mark.parametrize("name", ["Birch (CANCELED)", "Birch - declined", "Birch [dropped]"])
def test_cancellation_typed_into_the_name_excludes_the_row(name):
    assert get_included_names("Name", "Alder", name) == ["Alder"]


@pytest.mark.parametrize("heading", ["CANCELLED", "Cancellations:", "Waitlisted districts"])
def test_rows_under_a_negative_heading_are_excluded(heading):
    lines = ["Name,Booth", "Alder,1", f"{heading},", "Birch,2", "Confirmed,", "Cedar,3"]

    assert get_included_names(*lines) == ["Alder", "Cedar"]


def test_accepted_heading_includes_its_rows_but_not_itself():
    lines = ["Name,Booth", "Waitlist,", "Birch,2"]

    assert get_included_names(*lines, accepted_statuses=["Waitlist"]) == ["Birch"]


@pytest.mark.parametrize(
    ("header", "text"),
    [
        ("Cancellation Policy", "yes"),
        ("Attending", "Dana and Sam"),
        ("Tax Status", "Exempt"),
        ("Attending lunch", "No"),
        ("Approved By", "Dana"),
        ("Status Date", "3/4/2031"),
        ("W-9 Status", "missing"),
        ("Lunch", "Declined"),
        ("Did you attend last year?", "No"),
        ("Attending Saturday", "No"),
        ("Attendee 2", "No"),
        ("Alumni attending", "No"),
        ("Participating in Grow Your Own", "No"),
        ("Student Waitlist Size", "40"),
    ],
)
def test_lookalike_column_excludes_nothing(header, text):
    assert get_included_names(f"Name,{header}", f"Alder,{text}") == ["Alder"]


def test_remarks_that_include_a_status_word_exclude_nothing():
    lines = ["Name,Notes", "Alder,confirmed", "Birch,logo pending", "Cedar,needs power"]

    assert get_included_names(*lines) == ["Alder", "Birch", "Cedar"]


def test_accepted_status_does_not_override_another_column():
    lines = ["Name,Status,Canceled", "Alder,Gold,no", "Birch,Gold,yes"]

    assert get_included_names(*lines, accepted_statuses=["gold"]) == ["Alder"]


def test_null_mapping_ignores_every_status():
    names = get_included_names("Name,Status", "Alder,Canceled", column_mapping={"status": None})

    assert names == ["Alder"]


def test_remark_that_mentions_a_cancellation_is_found():
    [record], status_filter = read_list("Name,Notes", "Alder,may have withdrawn")

    assert status_filter.find_cancellation_remark(record) == ("Notes", "may have withdrawn")
