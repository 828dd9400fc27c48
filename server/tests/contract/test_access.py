import pytest

from tests.contract.access_table import ROUTES, Statuses, build_request


@pytest.fixture
async def headers_by_caller(factory, seeker, admin_headers):
    foreign_exhibitor = await factory.create_exhibitor(await factory.create_fair())
    return {
        "anonymous": {},
        "seeker": seeker.headers,
        "foreign_recruiter": (await factory.create_recruiter(foreign_exhibitor)).headers,
        "organizer": admin_headers,
    }


def test_table_lists_every_route(shared_app):
    documented_routes = {
        (method.upper(), path)
        for path, operations in shared_app.openapi()["paths"].items()
        for method in operations
    }

    assert {(route.method, route.path) for route in ROUTES} == documented_routes


@pytest.mark.parametrize("caller", Statuses._fields)
@pytest.mark.parametrize("route", ROUTES, ids=lambda route: route.name)
async def test_route_gives_the_caller_the_listed_status(
    client, mail_sink, resource_ids, headers_by_caller, route, caller
):
    response = await client.request(
        **build_request(route, resource_ids), headers=headers_by_caller[caller]
    )

    assert response.status_code == getattr(route.statuses, caller), response.text
