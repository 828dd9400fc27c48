from sqlalchemy.exc import OperationalError
from sqlmodel.ext.asyncio.session import AsyncSession

from fairplanner.core.database import get_read_session, get_write_session
from fairplanner.main import ROUTERS


def collect_dependencies(dependant):
    calls = {dependant.call}
    for child in dependant.dependencies:
        calls |= collect_dependencies(child)
    return calls


def test_no_route_holds_a_read_and_a_write_session():
    """Requests that each wait for a second connection would exhaust the pool and deadlock."""
    route_names = [
        route.name
        for router in ROUTERS
        for route in router.routes
        if {get_read_session, get_write_session} <= collect_dependencies(route.dependant)
    ]

    assert route_names == []


async def test_failed_commit_is_not_answered_as_a_success(client, seeker, monkeypatch):
    async def fail_commit(session):
        raise OperationalError("COMMIT", None, OSError("connection lost"))

    monkeypatch.setattr(AsyncSession, "commit", fail_commit)

    response = await client.patch("/me", json={"displayName": "Maya"}, headers=seeker.headers)

    assert response.status_code == 503
