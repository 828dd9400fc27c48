"""PostgreSQL ends a deadlock by failing one transaction, which the API answers with a 503."""

import asyncio
import random

from tests.support.recruiting_calls import (
    build_assessment,
    issue_invite_code,
    post_sync,
    redeem_invite_code,
)

ROUND_COUNT = 20
MAX_START_DELAY_SECONDS = 0.02


async def send_concurrently(generator, *requests):
    """Start each request after a random delay, and return the status codes."""

    async def send_after_delay(request):
        await asyncio.sleep(generator.uniform(0, MAX_START_DELAY_SECONDS))
        return (await request).status_code

    return set(await asyncio.gather(*map(send_after_delay, requests)))


async def test_deletions_during_pushes_do_not_deadlock(client, factory, fair):
    exhibitors = [await factory.create_exhibitor(fair) for _ in range(2)]
    generator = random.Random(1)

    def push_assessments(recruiter, exhibitor, seekers):
        items = [build_assessment(exhibitor, seekerCode=seeker.profile_code) for seeker in seekers]
        return post_sync(client, recruiter, fair, *generator.sample(items, len(items)))

    status_codes = set()
    for _ in range(ROUND_COUNT):
        seekers = [await factory.create_seeker() for _ in range(2)]
        recruiters = [await factory.create_recruiter(exhibitor) for exhibitor in exhibitors]
        booths = list(zip(recruiters, exhibitors, strict=True))
        await push_assessments(*booths[0], seekers)
        requests = [
            *(push_assessments(*booth, seekers) for booth in booths),
            *(client.delete("/me", headers=account.headers) for account in seekers + recruiters),
        ]
        status_codes |= await send_concurrently(generator, *requests)

    # A push gets 401 if its recruiter's deletion came first.
    assert status_codes - {401} == {200, 204}


async def test_deletion_during_a_revocation_does_not_deadlock(
    admin_client, client, factory, exhibitor
):
    generator = random.Random(1)
    status_codes = set()
    for _ in range(ROUND_COUNT):
        account = await factory.create_user()
        invite = await issue_invite_code(admin_client, exhibitor, email=account.email)
        (await redeem_invite_code(client, account, invite["inviteCode"])).raise_for_status()

        status_codes |= await send_concurrently(
            generator,
            client.delete("/me", headers=account.headers),
            admin_client.delete(f"/admin/invite-codes/{invite['id']}"),
        )

    # A revocation gets 404 if the deletion came first.
    assert status_codes - {404} == {204}
