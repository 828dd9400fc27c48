from fairplanner.spreadsheets.layout import read_table_layout
from fairplanner.spreadsheets.table import TableFormat
from tests.support.files import build_csv, build_xlsx

TABLE_FORMAT = TableFormat({"name": ["Name", "District"]}, required_fields=["name"])
TWO_SHEETS = build_xlsx(Spring=[["Name"], ["Alder"]], Fall=[["Name"], ["Birch"]])


def read_layout(content, sheet_name=""):
    return read_table_layout(content, TABLE_FORMAT, {}, sheet_name, "")


def test_columns_of_an_unrecognized_table_have_their_first_value():
    layout = read_layout(build_csv("Spring fair,", "Who,Where", "Alder,", "Birch,104"))

    assert [(column.header, column.example) for column in layout.columns] == [
        ("Who", "Alder"),
        ("Where", "104"),
    ]


def test_every_header_that_fits_a_field_is_listed():
    layout = read_layout(build_csv("Name,District", "Dana,Alder"))

    assert layout.matching_headers == {"name": ["Name", "District"]}


def test_no_sheet_is_selected_if_several_fit():
    assert read_layout(TWO_SHEETS).sheet_name is None


def test_other_sheets_stay_listed_after_one_is_chosen():
    layout = read_layout(TWO_SHEETS, "Fall")

    assert (layout.sheet_name, layout.sheet_names) == ("Fall", ["Spring", "Fall"])
