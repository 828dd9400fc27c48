import csv

import pytest

from fairplanner.assessments.models import Assessment
from tests.support.api_calls import build_favorite, put_batch, put_note
from tests.support.factories import BASE_TIMESTAMP
from tests.support.interview_calls import InterviewCalls


async def get_statistics(admin_client, fair):
    return (await admin_client.get(f"/admin/fairs/{fair.id}/statistics")).json()


def build_assessment(recruiter, exhibitor, **overrides):
    defaults = {"walk_up_name": None if "seeker_code" in overrides else "Sam Rivera"}
    return Assessment(
        recruiter_id=recruiter.id,
        exhibitor_id=exhibitor.id,
        fair_id=exhibitor.fair_id,
        overall=4,
        created_at=BASE_TIMESTAMP,
        updated_at=BASE_TIMESTAMP,
        **defaults | overrides,
    )


async def test_exhibitors_are_ordered_by_current_favorites(
    admin_client, client, factory, fair, exhibitor, seeker
):
    unstarred = await factory.create_exhibitor(fair, name="Alder")
    favorites = [build_favorite(exhibitor), build_favorite(unstarred, is_favorite=False)]
    await put_batch(client, seeker, "/favorites", *favorites)

    statistics = await get_statistics(admin_client, fair)

    counts = [(item["name"], item["favoriteCount"]) for item in statistics["exhibitors"]]
    assert counts == [(exhibitor.name, 1), ("Alder", 0)]


async def test_seeker_with_a_favorite_and_a_note_counts_once(
    admin_client, client, fair, exhibitor, seeker
):
    await put_batch(client, seeker, "/favorites", build_favorite(exhibitor))
    await put_note(client, seeker, exhibitor, "Ask about mentoring")

    assert (await get_statistics(admin_client, fair))["seekerCount"] == 1


async def test_activity_at_another_fair_is_not_counted(
    admin_client, client, factory, exhibitor, seeker, recruiter
):
    await put_batch(client, seeker, "/favorites", build_favorite(exhibitor))
    await factory.save(build_assessment(recruiter, exhibitor))

    statistics = await get_statistics(admin_client, await factory.create_fair())

    assert not any(statistics.values())


async def test_deleted_assessment_is_not_counted(admin_client, factory, fair, exhibitor, recruiter):
    await factory.save(
        build_assessment(recruiter, exhibitor), build_assessment(recruiter, exhibitor, deleted=True)
    )

    assert (await get_statistics(admin_client, fair))["assessmentCount"] == 1


async def test_assessed_seekers_count_once_with_or_without_a_favorite(
    admin_client, client, factory, fair, exhibitor, recruiter
):
    seekers = [await factory.create_seeker() for _ in range(3)]
    await put_batch(client, seekers[0], "/favorites", build_favorite(exhibitor))
    await factory.save(
        *(
            build_assessment(recruiter, exhibitor, seeker_code=seeker.profile_code)
            for seeker in seekers
        )
    )

    assert (await get_statistics(admin_client, fair))["seekerCount"] == 3


async def test_candidate_assessed_twice_at_a_booth_is_met_once(
    admin_client, factory, fair, exhibitor, seeker, recruiter
):
    await factory.save(
        *(build_assessment(recruiter, exhibitor, seeker_code=seeker.profile_code) for _ in range(2))
    )

    [totals] = (await get_statistics(admin_client, fair))["exhibitors"]

    assert (totals["candidateCount"], totals["assessmentCount"]) == (1, 2)


async def test_walk_up_at_two_booths_is_one_person_without_an_account(
    admin_client, factory, fair, exhibitor, recruiter
):
    other_exhibitor = await factory.create_exhibitor(fair, name="Alder")
    await factory.save(
        build_assessment(recruiter, exhibitor, walk_up_contact="(512) 555-0142"),
        build_assessment(
            recruiter, other_exhibitor, walk_up_name="sam  rivera", walk_up_contact="512 555 0142"
        ),
    )

    statistics = await get_statistics(admin_client, fair)

    assert [statistics[name] for name in ("seekerCount", "walkUpCount", "candidateCount")] == [
        0,
        1,
        1,
    ]


async def test_walk_ups_who_share_only_a_name_are_two_people(
    admin_client, factory, fair, exhibitor, recruiter
):
    await factory.save(*(build_assessment(recruiter, exhibitor) for _ in range(2)))

    assert (await get_statistics(admin_client, fair))["walkUpCount"] == 2


async def test_walk_up_with_an_assessed_seekers_address_is_that_seeker(
    admin_client, factory, fair, exhibitor, seeker, recruiter
):
    details = {"email": seeker.email}
    await factory.save(
        build_assessment(
            recruiter, exhibitor, seeker_code=seeker.profile_code, seeker_details=details
        ),
        build_assessment(recruiter, exhibitor, walk_up_contact=seeker.email.upper()),
    )

    assert (await get_statistics(admin_client, fair))["candidateCount"] == 1


async def test_only_an_exhibitors_live_interviews_are_counted(
    admin_client, client, factory, fair, exhibitor, seeker, recruiter
):
    calls = InterviewCalls(client, fair)
    await calls.book_offer(recruiter, exhibitor, seeker)
    offer = await calls.book_offer(recruiter, exhibitor, await factory.create_seeker(), 1)
    await calls.put_item(recruiter, calls.build_edit(offer, status="canceled"))
    await calls.put_item(await factory.create_seeker(), calls.build_private_entry(exhibitor, 2))

    statistics = await get_statistics(admin_client, fair)

    assert (statistics["interviewCount"], statistics["exhibitors"][0]["interviewCount"]) == (1, 1)


async def test_seeker_with_only_an_interview_is_counted(
    admin_client, client, fair, exhibitor, seeker, recruiter
):
    await InterviewCalls(client, fair).book_offer(recruiter, exhibitor, seeker)

    assert (await get_statistics(admin_client, fair))["seekerCount"] == 1


async def test_seeker_counts_in_each_certification_area(
    admin_client, client, factory, fair, exhibitor
):
    for cert_area in ("", "", "Mathematics, Science", "math"):
        seeker = await factory.create_seeker({"cert_area": cert_area})
        await put_batch(client, seeker, "/favorites", build_favorite(exhibitor))

    areas = (await get_statistics(admin_client, fair))["certificationAreas"]

    assert [(area["name"], area["seekerCount"]) for area in areas] == [
        ("Mathematics", 2),
        ("Science", 1),
        ("Not given", 2),
    ]


async def download_table(admin_client, fair, table):
    path = f"/admin/fairs/{fair.id}/statistics/export"
    response = await admin_client.get(path, params={"table": table})
    return list(csv.DictReader(response.content.decode("utf-8-sig").splitlines()))


async def test_csv_has_a_row_per_exhibitor(admin_client, client, fair, exhibitor, seeker):
    await put_batch(client, seeker, "/favorites", build_favorite(exhibitor))

    [row] = await download_table(admin_client, fair, "exhibitors")

    assert (row["Exhibitor"], row["Stars"], row["Candidates met"]) == (exhibitor.name, "1", "0")


@pytest.mark.parametrize("cert_area", ["=1+1", "+1", "-1", "@SUM(A1)", "\uff1d1"])
async def test_csv_keeps_a_formula_as_text(
    admin_client, client, factory, fair, exhibitor, cert_area
):
    seeker = await factory.create_seeker({"cert_area": cert_area})
    await put_batch(client, seeker, "/favorites", build_favorite(exhibitor))

    [row] = await download_table(admin_client, fair, "certification-areas")

    assert row["Certification area"] == f"'{cert_area}"


async def test_csv_keeps_a_formula_after_a_semicolon_as_text(admin_client, factory, fair):
    await factory.create_exhibitor(fair, name="ok;=1+1")

    [row] = await download_table(admin_client, fair, "exhibitors")

    assert "ok;'=1+1" in row.values()
