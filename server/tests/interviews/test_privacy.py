import pytest

from tests.support.interview_calls import format_slot


@pytest.fixture
async def private_entry(calls, seeker, exhibitor):
    entry = calls.build_private_entry(exhibitor)
    assert (await calls.put_item(seeker, entry))["status"] == "accepted"
    return entry


async def get_seeker(client, recruiter, seeker, fair):
    query = {"fairId": str(fair.id)}
    return await client.get(
        f"/seekers/{seeker.profile_code}", params=query, headers=recruiter.headers
    )


async def test_other_exhibitor_sees_no_interview(calls, other_recruiter, offer):
    assert await calls.list_interviews(other_recruiter) == []


async def test_other_seeker_sees_no_interview(calls, factory, offer):
    assert await calls.list_interviews(await factory.create_seeker()) == []


async def test_other_exhibitor_sees_when_the_seeker_is_busy_but_not_with_whom(
    client, fair, other_recruiter, exhibitor, seeker, offer
):
    response = await get_seeker(client, other_recruiter, seeker, fair)

    assert response.json()["busySlots"] == [format_slot(fair, 0)]
    assert str(exhibitor.id) not in response.text
    assert exhibitor.name not in response.text


async def test_other_exhibitor_cannot_take_over_an_interview(
    calls, other_recruiter, other_exhibitor, offer
):
    item = calls.build_edit(offer, exhibitorId=str(other_exhibitor.id), status="canceled")

    assert (await calls.put_item(other_recruiter, item))["errorCode"] == "interview_not_found"


async def test_seeker_cannot_make_an_offer(calls, exhibitor, seeker):
    result = await calls.put_item(seeker, calls.build_offer(exhibitor, seeker))

    assert result["errorCode"] == "membership_required"


async def test_only_the_candidate_can_answer(calls, factory, recruiter, offer):
    answer = calls.build_answer(offer, "accepted")

    results = [
        await calls.put_item(account, answer)
        for account in (recruiter, await factory.create_seeker())
    ]

    assert [result["errorCode"] for result in results] == ["interview_not_found"] * 2


async def test_interviewers_email_is_hidden_by_default(calls, seeker, offer):
    delta = await calls.get_delta(seeker)

    assert (delta["items"][0]["interviewerEmail"], delta["interviewers"]) == (None, [])


async def test_interviewer_can_share_their_email(calls, recruiter, exhibitor, seeker):
    await calls.book_offer(recruiter, exhibitor, seeker, sharesInterviewerEmail=True)

    assert (await calls.get_interview(seeker))["interviewerEmail"] == recruiter.email


async def test_colleagues_email_cannot_be_shared_for_them(
    calls, recruiter, colleague, exhibitor, seeker
):
    offer = await calls.book_offer(recruiter, exhibitor, seeker, sharesInterviewerEmail=True)

    await calls.put_item(recruiter, calls.build_edit(offer, interviewerId=str(colleague.id)))

    assert (await calls.get_interview(seeker))["interviewerEmail"] is None


async def test_private_entry_is_hidden_from_its_exhibitor(
    client, calls, fair, recruiter, seeker, private_entry
):
    assert await calls.list_interviews(recruiter) == []
    assert (await get_seeker(client, recruiter, seeker, fair)).json()["busySlots"] == []


async def test_private_entry_holds_its_slot(
    calls, other_recruiter, other_exhibitor, seeker, private_entry
):
    result = await calls.put_item(other_recruiter, calls.build_offer(other_exhibitor, seeker))

    assert result["errorCode"] == "slot_taken"


async def test_exhibitors_offer_replaces_the_private_entry(
    calls, recruiter, exhibitor, seeker, private_entry
):
    await calls.book_offer(recruiter, exhibitor, seeker)

    interviews = await calls.list_interviews(seeker)

    assert {(row["isPrivate"], row["status"], row["cancelReason"]) for row in interviews} == {
        (True, "canceled", "replaced"),
        (False, "offered", None),
    }


async def test_rejected_offer_keeps_the_private_entry(
    calls, recruiter, exhibitor, seeker, private_entry
):
    await calls.book_offer(recruiter, exhibitor, None)

    await calls.put_item(recruiter, calls.build_offer(exhibitor, seeker))

    assert (await calls.get_interview(seeker))["status"] == "accepted"


async def test_private_entry_that_clashes_is_rejected(calls, other_exhibitor, seeker, offer):
    result = await calls.put_item(seeker, calls.build_private_entry(other_exhibitor))

    assert result["detail"] == "You have another interview at that time."


async def test_seeker_can_remove_a_private_entry(calls, seeker, private_entry):
    await calls.put_item(seeker, calls.build_edit(private_entry, status="canceled"))

    assert (await calls.get_interview(seeker))["cancelReason"] == "by_seeker"
