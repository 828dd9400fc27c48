import pytest

from tests.support.organizer_calls import get_exhibitors_by_name, import_exhibitors

LINES = [
    "Name,City,Website",
    "Alder Valley School District,Salem,www.avsd12.example.org",
    "École Saint-René,Boise,",
    "Lincoln High School,Bend,",
    "Lincoln Middle School,Bend,",
    "Brightwater Charter Academy,Tacoma,",
]


@pytest.fixture
async def match_names(admin_client, fair):
    await import_exhibitors(admin_client, fair, *LINES)
    exhibitors = await get_exhibitors_by_name(admin_client, fair)
    names_by_id = {exhibitor["id"]: name for name, exhibitor in exhibitors.items()}

    async def get_matched_names(*file_names):
        path = f"/admin/fairs/{fair.id}/logo-matches"
        response = await admin_client.post(path, json={"fileNames": file_names})
        return [names_by_id.get(match["exhibitorId"]) for match in response.json()]

    return get_matched_names


@pytest.mark.parametrize(
    ("file_name", "expected_name"),
    [
        ("Alder Valley School District.png", "Alder Valley School District"),
        ("alder-valley_logo_2031 (1).PNG", "Alder Valley School District"),
        ("AlderValleySchoolsLogo.jpg", "Alder Valley School District"),
        ("avsd12.png", "Alder Valley School District"),
        ("ecole_saint_rene.png", "École Saint-René"),
        ("lincoln-high.png", "Lincoln High School"),
        ("brightwater@2x.png", "Brightwater Charter Academy"),
        ("BCA logo.png", "Brightwater Charter Academy"),
        ("lincoln.png", None),
        ("Alder Creek.png", None),
        ("logo.png", None),
    ],
)
async def test_file_is_matched_by_its_name(match_names, file_name, expected_name):
    assert await match_names(file_name) == [expected_name]


async def test_exhibitor_gets_only_the_file_that_fits_best(match_names):
    names = await match_names("brightwater.png", "Brightwater Charter Academy.png")

    assert names == [None, "Brightwater Charter Academy"]
