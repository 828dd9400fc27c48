from datetime import UTC, datetime, timedelta

import pytest

from tests.support.interview_calls import InterviewCalls, format_slot


async def test_offer_reaches_the_seeker(calls, fair, seeker, offer):
    interview = await calls.get_interview(seeker)

    expected = {
        "id": offer["id"],
        "status": "offered",
        "exhibitorName": "Cedar Ridge ISD",
        "interviewerName": "Dana Ortiz",
        "startsAt": format_slot(fair, 0),
        "endsAt": format_slot(fair, 1),
        "location": "Table 4",
    }
    assert {key: interview[key] for key in expected} == expected


async def test_colleague_sees_the_offer_with_the_candidates_name(calls, colleague, offer):
    assert (await calls.get_interview(colleague))["candidateName"] == "Maya Chen"


async def test_repeated_offer_changes_nothing(calls, recruiter, offer):
    cursor = (await calls.get_delta(recruiter))["cursor"]

    result = await calls.put_item(recruiter, offer)

    assert result["status"] == "accepted"
    assert (await calls.get_delta(recruiter, cursor))["items"] == []


async def test_seekers_slot_is_booked_once(calls, other_recruiter, other_exhibitor, seeker, offer):
    result = await calls.put_item(other_recruiter, calls.build_offer(other_exhibitor, seeker))

    assert result["errorCode"] == "slot_taken"
    assert result["detail"] == "The candidate is no longer free at that time."


async def test_interviewers_slot_is_booked_once(calls, recruiter, exhibitor, offer):
    result = await calls.put_item(recruiter, calls.build_offer(exhibitor, None))

    assert result["errorCode"] == "slot_taken"


async def test_exhibitor_books_a_seeker_once(calls, colleague, exhibitor, seeker, offer):
    result = await calls.put_item(colleague, calls.build_offer(exhibitor, seeker, 3))

    assert result["errorCode"] == "already_booked"


async def test_clash_rejects_only_its_own_item(calls, recruiter, exhibitor, offer):
    items = [calls.build_offer(exhibitor, None, slot_index) for slot_index in (1, 0, 2)]

    results = await calls.put_items(recruiter, *items)

    assert [result["status"] for result in results] == ["accepted", "rejected", "accepted"]


async def test_item_takes_the_slot_that_a_later_item_frees(calls, recruiter, exhibitor, offer):
    items = [calls.build_offer(exhibitor, None), calls.build_edit(offer, status="canceled")]

    results = await calls.put_items(recruiter, *items)

    assert [result["item"]["status"] for result in results] == ["offered", "canceled"]


async def test_colleague_can_be_the_interviewer(calls, recruiter, colleague, exhibitor, seeker):
    await calls.book_offer(recruiter, exhibitor, seeker, interviewerId=str(colleague.id))

    assert (await calls.get_interview(seeker))["interviewerName"] == "Priya Nair"


async def test_interviewer_must_be_a_member(calls, recruiter, other_recruiter, exhibitor, seeker):
    item = calls.build_offer(exhibitor, seeker, interviewerId=str(other_recruiter.id))

    assert (await calls.put_item(recruiter, item))["errorCode"] == "interviewer_not_found"


async def test_delta_lists_the_possible_interviewers(calls, recruiter, colleague, other_recruiter):
    interviewers = (await calls.get_delta(recruiter))["interviewers"]

    assert [member["displayName"] for member in interviewers] == ["Dana Ortiz", "Priya Nair"]


@pytest.mark.parametrize("slot_index", [-1, 0.5, 12])
async def test_time_must_be_a_slot(calls, recruiter, exhibitor, seeker, slot_index):
    result = await calls.put_item(recruiter, calls.build_offer(exhibitor, seeker, slot_index))

    assert result["errorCode"] == "slot_invalid"


async def test_slots_run_on_through_the_hour_that_daylight_saving_repeats(client, factory):
    # 01:00 CDT; clocks in Chicago go back to 01:00 an hour later.
    starts_at = datetime(2099, 11, 1, 6, 0, tzinfo=UTC)
    fair = await factory.create_fair(starts_at=starts_at, ends_at=starts_at + timedelta(hours=2))
    exhibitor = await factory.create_exhibitor(fair)
    calls = InterviewCalls(client, fair)
    items = [calls.build_offer(exhibitor, None, slot_index) for slot_index in range(5)]

    results = await calls.put_items(await factory.create_recruiter(exhibitor), *items)

    assert [result["errorCode"] for result in results] == [None, None, None, None, "slot_invalid"]


async def test_offer_is_refused_when_interviews_are_off(
    admin_client, calls, fair, recruiter, exhibitor, seeker
):
    await admin_client.patch(f"/admin/fairs/{fair.id}", json={"hasInterviews": False})

    result = await calls.put_item(recruiter, calls.build_offer(exhibitor, seeker))

    assert result["errorCode"] == "interviews_disabled"


async def test_offer_is_refused_after_the_access_window(client, factory, seeker):
    starts_at = datetime.now(UTC) - timedelta(days=40)
    fair = await factory.create_fair(starts_at=starts_at, ends_at=starts_at + timedelta(hours=6))
    exhibitor = await factory.create_exhibitor(fair)
    calls = InterviewCalls(client, fair)

    result = await calls.put_item(
        await factory.create_recruiter(exhibitor), calls.build_offer(exhibitor, seeker)
    )

    assert result["errorCode"] == "access_window_closed"


async def test_unknown_code_is_rejected(calls, recruiter, exhibitor, seeker):
    item = calls.build_offer(exhibitor, seeker, seekerCode="ZZZZZZ")

    assert (await calls.put_item(recruiter, item))["errorCode"] == "seeker_not_found"


async def test_unknown_code_with_a_name_is_a_walk_up(calls, recruiter, exhibitor):
    await calls.book_offer(recruiter, exhibitor, None, seekerCode="ZZZZZZ")

    assert (await calls.get_interview(recruiter))["isWalkUp"] is True


@pytest.mark.parametrize("is_walk_up", [True, False])
async def test_assessment_id_is_stored_only_for_a_walk_up(
    calls, recruiter, exhibitor, seeker, is_walk_up
):
    assessment_id = "00000000-0000-4000-8000-000000000001"

    await calls.book_offer(
        recruiter, exhibitor, None if is_walk_up else seeker, assessmentId=assessment_id
    )

    interview = await calls.get_interview(recruiter)
    assert interview["assessmentId"] == (assessment_id if is_walk_up else None)


async def test_guessing_codes_through_offers_is_limited(calls, recruiter, exhibitor, seeker):
    guesses = [
        calls.build_offer(exhibitor, seeker, seekerCode=f"ZZZZ{index:02}") for index in range(30)
    ]

    results = await calls.put_items(recruiter, *guesses, calls.build_offer(exhibitor, seeker))

    assert results[-1]["errorCode"] == "rate_limit_exceeded"


@pytest.mark.parametrize(("is_walk_up", "expected"), [(True, "accepted"), (False, "offered")])
async def test_recruiter_accepts_only_for_a_walk_up(
    calls, recruiter, exhibitor, seeker, is_walk_up, expected
):
    await calls.book_offer(recruiter, exhibitor, None if is_walk_up else seeker, status="accepted")

    assert (await calls.get_interview(recruiter))["status"] == expected


async def test_older_edit_does_not_undo_a_move(calls, fair, recruiter, colleague, offer):
    stale_edit = calls.build_edit(offer, location="Table 9")
    await calls.put_item(recruiter, calls.build_edit(offer, 2))

    result = await calls.put_item(colleague, stale_edit)

    assert result["item"]["startsAt"] == format_slot(fair, 2)


async def test_delayed_offer_does_not_undo_its_cancellation(calls, recruiter, exhibitor, seeker):
    item = calls.build_offer(exhibitor, seeker)
    await calls.put_item(recruiter, calls.build_edit(item, status="canceled"))

    await calls.put_item(recruiter, item)

    assert await calls.list_interviews(seeker) == []


async def resend_offers_with_unknown_codes(calls, recruiter, exhibitor, offer_count):
    offers = [
        calls.build_offer(exhibitor, None, seekerCode=f"AAA{index:03}", status="declined")
        | {"isResent": True}
        for index in range(offer_count)
    ]
    return await calls.put_items(recruiter, *offers)


async def test_41_resent_offers_do_not_block_lookups(client, calls, recruiter, exhibitor, seeker):
    results = await resend_offers_with_unknown_codes(calls, recruiter, exhibitor, 41)

    lookup = await client.get(f"/seekers/{seeker.profile_code}", headers=recruiter.headers)

    assert ({result["status"] for result in results}, lookup.status_code) == ({"accepted"}, 200)


async def test_guessing_codes_through_resent_offers_is_limited(calls, recruiter, exhibitor, seeker):
    await resend_offers_with_unknown_codes(calls, recruiter, exhibitor, 200)

    result = await calls.put_item(recruiter, calls.build_offer(exhibitor, seeker, isResent=True))

    assert result["errorCode"] == "rate_limit_exceeded"
