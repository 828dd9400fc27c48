from fairplanner.assessments.models import Assessment
from tests.support.api_calls import build_favorite, put_batch, put_note
from tests.support.factories import BASE_TIMESTAMP


async def get_statistics(admin_client, fair):
    return (await admin_client.get(f"/admin/fairs/{fair.id}/statistics")).json()


def build_assessment(recruiter, exhibitor, **overrides):
    return Assessment(
        recruiter_id=recruiter.id,
        exhibitor_id=exhibitor.id,
        fair_id=exhibitor.fair_id,
        walk_up_name="Sam Rivera",
        overall=4,
        created_at=BASE_TIMESTAMP,
        updated_at=BASE_TIMESTAMP,
        **overrides,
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
