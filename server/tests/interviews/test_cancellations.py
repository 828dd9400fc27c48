from datetime import timedelta

import pytest

from tests.support.interview_calls import format_slot
from tests.support.recruiting_calls import revoke_membership


def get_outcome(interview):
    return interview["status"], interview["cancelReason"]


async def test_withdrawing_the_exhibitor_tells_the_seeker(
    admin_client, calls, exhibitor, seeker, offer
):
    cursor = (await calls.get_delta(seeker))["cursor"]

    await admin_client.delete(f"/admin/exhibitors/{exhibitor.id}")

    [interview] = (await calls.get_delta(seeker, cursor))["items"]
    assert get_outcome(interview) == ("canceled", "exhibitor_withdrawn")


async def test_withdrawing_the_exhibitor_keeps_a_past_interview(
    admin_client, calls, advance_time, exhibitor, seeker, offer
):
    await calls.put_item(seeker, calls.build_answer(offer, "accepted"))
    advance_time(timedelta(days=8))

    await admin_client.delete(f"/admin/exhibitors/{exhibitor.id}")

    assert (await calls.get_interview(seeker))["status"] == "accepted"


async def test_import_that_removes_the_exhibitor_cancels_its_interviews(
    admin_client, calls, fair, seeker, offer
):
    response = await admin_client.post(
        f"/admin/fairs/{fair.id}/exhibitors/import",
        files={"file": ("list.csv", b"Name,Status\nZenith,Approved\nCedar Ridge ISD,Canceled\n")},
        data={"removeMissing": "true"},
    )

    response.raise_for_status()
    assert (await calls.get_interview(seeker))["cancelReason"] == "exhibitor_withdrawn"


async def test_revoking_a_member_cancels_only_their_interviews(
    admin_client, calls, fair, recruiter, colleague, exhibitor, offer
):
    await calls.book_offer(colleague, exhibitor, None, 1)

    await revoke_membership(admin_client, fair, recruiter)

    outcomes = [get_outcome(interview) for interview in await calls.list_interviews(colleague)]
    assert outcomes == [("canceled", "interviewer_removed"), ("offered", None)]


async def test_deleting_the_seeker_tells_the_booth_and_erases_the_name(
    client, calls, recruiter, seeker, offer
):
    cursor = (await calls.get_delta(recruiter))["cursor"]

    await client.delete("/me", headers=seeker.headers)

    [interview] = (await calls.get_delta(recruiter, cursor))["items"]
    assert get_outcome(interview) == ("canceled", "seeker_deleted")
    assert (interview["candidateName"], interview["seekerCode"]) == ("Deleted account", None)


async def test_deleting_the_seeker_erases_an_offer_that_was_canceled_offline(
    client, calls, recruiter, exhibitor, seeker
):
    await calls.book_offer(recruiter, exhibitor, seeker, status="canceled", walkUpName="Maya")

    await client.delete("/me", headers=seeker.headers)

    interview = await calls.get_interview(recruiter)
    assert (interview["candidateName"], interview["seekerCode"]) == ("Deleted account", None)


async def test_deleting_the_interviewer_tells_the_seeker_and_erases_the_email(
    client, calls, recruiter, exhibitor, seeker
):
    await calls.book_offer(recruiter, exhibitor, seeker, sharesInterviewerEmail=True)

    await client.delete("/me", headers=recruiter.headers)

    interview = await calls.get_interview(seeker)
    assert get_outcome(interview) == ("canceled", "interviewer_removed")
    assert (interview["interviewerName"], interview["interviewerEmail"]) == ("", None)


async def test_queued_offer_to_a_deleted_account_says_so(
    client, calls, recruiter, exhibitor, seeker
):
    await client.delete("/me", headers=seeker.headers)

    result = await calls.put_item(
        recruiter, calls.build_offer(exhibitor, seeker, walkUpName="Maya")
    )

    assert result["errorCode"] == "seeker_deleted"


@pytest.mark.parametrize("changes", [{"interviewSlotMinutes": 20}, {"hasInterviews": False}])
async def test_grid_cannot_change_under_interviews(admin_client, fair, offer, changes):
    response = await admin_client.patch(f"/admin/fairs/{fair.id}", json=changes)

    assert (response.status_code, response.json()["errorCode"]) == (409, "interviews_exist")


async def test_fair_hours_that_define_the_grid_cannot_move_either(admin_client, fair, offer):
    response = await admin_client.patch(
        f"/admin/fairs/{fair.id}", json={"startsAt": format_slot(fair, 1)}
    )

    assert response.status_code == 409


async def test_grid_can_end_later(admin_client, fair, offer):
    response = await admin_client.patch(
        f"/admin/fairs/{fair.id}", json={"endsAt": format_slot(fair, 14)}
    )

    assert response.status_code == 200


async def test_organizer_can_change_the_grid_by_canceling_its_interviews(
    admin_client, calls, fair, seeker, offer
):
    changes = {"interviewSlotMinutes": 20, "cancelsInterviews": True}

    await admin_client.patch(f"/admin/fairs/{fair.id}", json=changes)

    assert get_outcome(await calls.get_interview(seeker)) == ("canceled", "schedule_changed")


async def test_canceled_offer_sent_after_the_deletion_keeps_no_name(
    client, calls, recruiter, exhibitor, seeker
):
    await client.delete("/me", headers=seeker.headers)

    await calls.book_offer(recruiter, exhibitor, seeker, walkUpName="Maya", status="canceled")

    interview = await calls.get_interview(recruiter)
    assert (interview["candidateName"], interview["seekerCode"]) == ("Deleted account", None)
