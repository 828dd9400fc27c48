import json
from importlib.resources import files

from benchmarks.environment import Environment
from benchmarks.fair_day import FairDay
from benchmarks.seeding import seed_fair, seed_logos
from tests.faults.polling import wait_until
from tests.support.server_process import ServerProcess

# e2e/sync.spec.ts asserts that the real app sends these.
APP_ROUTES = json.loads(files("benchmarks").joinpath("first_sign_in_routes.json").read_text())


async def test_simulated_seeker_sends_the_apps_requests(settings, database, shared_mail_sink):
    environment = Environment(settings, database, shared_mail_sink)
    seeded = await seed_fair(environment, exhibitor_count=3)
    await seed_logos(environment, seeded)
    with ServerProcess(settings) as server:
        day = FairDay(environment, server.url, seeded)
        await day.upload_hall()
        day.latencies.clear()

        await day.start_seeker("maya@example.org")
        await wait_until(lambda: "STREAM /notifications" in day.latencies)
        await day.close()

    routes = [route for route, latencies in day.latencies.items() for _ in latencies]
    assert sorted(routes) == sorted(APP_ROUTES)
