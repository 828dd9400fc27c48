import pytest

from tests.support.interview_calls import format_slot


@pytest.mark.parametrize("status", ["accepted", "declined"])
async def test_answer_reaches_the_booth(calls, recruiter, seeker, offer, status):
    cursor = (await calls.get_delta(recruiter))["cursor"]

    await calls.put_item(seeker, calls.build_answer(offer, status))

    [interview] = (await calls.get_delta(recruiter, cursor))["items"]
    assert interview["status"] == status


async def test_repeated_offer_keeps_the_answer(calls, recruiter, seeker, offer):
    await calls.put_item(seeker, calls.build_answer(offer, "accepted"))

    result = await calls.put_item(recruiter, offer)

    assert result["item"]["status"] == "accepted"


async def test_older_answer_from_a_second_phone_loses(calls, seeker, offer):
    stale_answer = calls.build_answer(offer, "declined")
    await calls.put_item(seeker, calls.build_answer(offer, "accepted"))

    result = await calls.put_item(seeker, stale_answer)

    assert result["item"]["status"] == "accepted"


async def test_move_makes_an_accepted_interview_an_offer_again(calls, recruiter, seeker, offer):
    move = calls.build_edit(offer, 2)
    await calls.put_item(seeker, calls.build_answer(offer, "accepted"))

    result = await calls.put_item(recruiter, move)

    assert result["item"]["status"] == "offered"


async def test_new_location_keeps_the_answer(calls, recruiter, seeker, offer):
    await calls.put_item(seeker, calls.build_answer(offer, "accepted"))

    result = await calls.put_item(recruiter, calls.build_edit(offer, location="Room 2"))

    assert (result["item"]["status"], result["item"]["location"]) == ("accepted", "Room 2")


async def test_answer_to_the_old_time_does_not_accept_the_new_one(
    calls, fair, recruiter, seeker, offer
):
    await calls.put_item(recruiter, calls.build_edit(offer, 2))

    item = (await calls.put_item(seeker, calls.build_answer(offer, "accepted")))["item"]

    assert (item["status"], item["startsAt"]) == ("offered", format_slot(fair, 2))


async def test_cancellation_beats_a_late_acceptance(calls, recruiter, seeker, offer):
    await calls.put_item(recruiter, calls.build_edit(offer, status="canceled"))

    result = await calls.put_item(seeker, calls.build_answer(offer, "accepted"))

    assert result["item"]["status"] == "canceled"


async def test_delayed_cancellation_beats_an_acceptance(calls, recruiter, seeker, offer):
    cancellation = calls.build_edit(offer, status="canceled")
    await calls.put_item(seeker, calls.build_answer(offer, "accepted"))

    await calls.put_item(recruiter, cancellation)

    assert (await calls.get_interview(seeker))["status"] == "canceled"


async def test_declined_slot_is_not_taken_back_from_another_offer(
    calls, other_recruiter, other_exhibitor, seeker, offer
):
    await calls.put_item(seeker, calls.build_answer(offer, "declined"))
    await calls.book_offer(other_recruiter, other_exhibitor, seeker)

    result = await calls.put_item(seeker, calls.build_answer(offer, "accepted"))

    assert result["errorCode"] == "slot_taken"


async def test_answer_finds_an_offer_that_was_restored_before_the_account(
    calls, factory, recruiter, exhibitor
):
    offer = await calls.book_offer(recruiter, exhibitor, None, seekerCode="K7MQ4X")
    seeker = await factory.create_seeker(profile={"profile_code": "K7MQ4X"})

    await calls.put_item(seeker, calls.build_answer(offer, "accepted"))

    assert (await calls.get_interview(seeker))["status"] == "accepted"
