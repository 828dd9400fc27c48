"""Seeded random offers, moves, answers and lost responses, sent at the same time."""

import asyncio
import random
from collections import Counter

import pytest

from fairplanner.interviews import context

SLOT_COUNT = 3
ROUND_COUNT = 8
HELD_STATUSES = ("offered", "accepted")
CONFLICT_CODES = ("slot_taken", "already_booked")


async def create_booths(factory, fair):
    """Return (recruiter, exhibitor) pairs: three exhibitors with two recruiters each."""
    exhibitors = [
        await factory.create_exhibitor(fair, name=f"District {index}") for index in range(3)
    ]
    return [(await factory.create_recruiter(exhibitor), exhibitor) for exhibitor in exhibitors * 2]


def build_round(generator, calls, booths, seekers, offers):
    """Return the (account, item) pairs of one round, and add its new offers to `offers`."""
    writes = []
    for recruiter, exhibitor in booths:
        seeker = generator.choice(seekers)
        offer = calls.build_offer(exhibitor, seeker, generator.randrange(SLOT_COUNT))
        writes.append((recruiter, offer))
        offers.append((recruiter, seeker, offer))
    for recruiter, seeker, offer in generator.sample(offers, 6):
        writes.append(
            generator.choice(
                [
                    (recruiter, offer),
                    (recruiter, calls.build_edit(offer, generator.randrange(SLOT_COUNT))),
                    (recruiter, calls.build_edit(offer, status="canceled")),
                    (seeker, calls.build_answer(offer, generator.choice(["accepted", "declined"]))),
                ]
            )
        )
    generator.shuffle(writes)
    return writes


def count_bookings(interviews, *keys):
    held = [row for row in interviews if row["status"] in HELD_STATUSES]
    return Counter(tuple(row[key] for key in keys) for row in held)


@pytest.mark.parametrize("seed", range(4))
async def test_no_one_is_booked_twice_and_no_offer_vanishes(calls, factory, fair, seed):
    generator = random.Random(seed)
    booths = await create_booths(factory, fair)
    seekers = [await factory.create_seeker() for _ in range(4)]
    offers = []
    results = []

    for _ in range(ROUND_COUNT):
        writes = build_round(generator, calls, booths, seekers, offers)
        results += await asyncio.gather(*(calls.put_item(*write) for write in writes))

    interviews = [
        row for recruiter, _ in booths[:3] for row in await calls.list_interviews(recruiter)
    ]
    for keys in [
        ("seekerCode", "startsAt"),
        ("interviewerId", "startsAt"),
        ("seekerCode", "exhibitorId"),
    ]:
        assert set(count_bookings(interviews, *keys).values()) == {1}
    accepted_ids = {result["id"] for result in results if result["status"] == "accepted"}
    refused_ids = {result["id"] for result in results if result["errorCode"] in CONFLICT_CODES}
    assert accepted_ids == {row["id"] for row in interviews}
    assert {offer["id"] for _, _, offer in offers} == accepted_ids | refused_ids


async def test_account_deletions_during_offers_do_not_deadlock(client, calls, factory, fair):
    booths = await create_booths(factory, fair)
    seekers = [await factory.create_seeker() for _ in range(6)]
    batches = [
        [
            calls.build_offer(exhibitor, seeker, (booth_index + index) % 6)
            for index, seeker in enumerate(seekers)
        ]
        for booth_index, (_, exhibitor) in enumerate(booths[:3])
    ]

    await asyncio.gather(
        *(
            calls.put_items(recruiter, *batch)
            for (recruiter, _), batch in zip(booths, batches, strict=False)
        ),
        *(client.delete("/me", headers=seeker.headers) for seeker in seekers),
    )

    interviews = [
        row for recruiter, _ in booths[:3] for row in await calls.list_interviews(recruiter)
    ]
    assert count_bookings(interviews, "id") == {}


async def test_answer_to_an_offer_that_commits_meanwhile_is_retried(
    monkeypatch, calls, recruiter, exhibitor, seeker
):
    offer = calls.build_offer(exhibitor, seeker)

    async def commit_offer(*_):
        monkeypatch.undo()
        await calls.put_item(recruiter, offer)

    # `_lock_grids` runs between the answer's two reads of its interview.
    monkeypatch.setattr(context, "_lock_grids", commit_offer)

    result = await calls.put_item(seeker, calls.build_answer(offer, "accepted"))

    assert result["errorCode"] == "interview_not_found"
