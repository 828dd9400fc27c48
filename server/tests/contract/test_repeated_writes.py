"""Every write is sent as a retry, as a double tap, and from an outdated phone or page."""

import asyncio
from dataclasses import replace
from uuid import uuid4

import pytest
from sqlalchemy import select
from sqlmodel import SQLModel

from tests.contract.access_table import ROUTES, build_request
from tests.support.factories import BASE_TIMESTAMP
from tests.support.interview_calls import InterviewCalls
from tests.support.recruiting_calls import build_assessment

# Tested in their own packages: they need a mailed code, or a repetition is refused by design.
UNREPEATABLE_ROUTES = {
    "POST /auth/request-code",
    "POST /auth/verify",
    "DELETE /me",
    "POST /admin/fairs/{fair_id}/booths",
}
RECRUITER_ROUTES = {"POST /assessments/sync", "PUT /interviews"}
ROUTES_WITH_CLIENT_ID = {
    "POST /feedback",
    "POST /invite-requests",
    "POST /admin/fairs",
    "POST /admin/fairs/{fair_id}/exhibitors",
    "POST /admin/fairs/{fair_id}/notifications",
    "POST /admin/fairs/{fair_id}/tips",
}
WRITE_ROUTES = [route for route in ROUTES if route.method != "GET"]
REPEATABLE_ROUTES = [route for route in WRITE_ROUTES if route.name not in UNREPEATABLE_ROUTES]
USER_ROUTES = [
    route
    for route in WRITE_ROUTES
    if route.statuses.organizer == 401 and route.name != "POST /auth/verify"
]
DELETABLE_PATHS = [
    "/admin/exhibitors/{exhibitor_id}",
    "/admin/booths/{booth_id}",
    "/admin/tips/{tip_id}",
    "/admin/notifications/{notification_id}",
    "/admin/invite-codes/{invite_code_id}",
]
EDIT_ROUTES = [
    route
    for route in WRITE_ROUTES
    if route.path.startswith(tuple(DELETABLE_PATHS))
    and route.method != "DELETE"
    and not route.path.endswith("/restore")
]
BOOKKEEPING_TABLES = {"rate_limit_window", "revision_counter"}
BOOKKEEPING_SUFFIXES = ("revision", "updated_at")


def parametrize_routes(routes):
    return pytest.mark.parametrize("route", routes, ids=lambda route: route.name)


@pytest.fixture
def items_by_route(client, fair, exhibitor, seeker):
    key = {"exhibitorId": str(exhibitor.id), "updatedAt": BASE_TIMESTAMP.isoformat()}
    return {
        "PUT /favorites": key | {"isFavorite": True},
        "PUT /visits": key | {"isVisited": True},
        "PUT /notification-reads": {"notificationId": "{notification_id}"},
        "PUT /interviews": InterviewCalls(client, fair).build_offer(exhibitor, seeker),
        "POST /assessments/sync": build_assessment(exhibitor, seekerCode=seeker.profile_code),
    }


@pytest.fixture
def send_write(client, route, resource_ids, items_by_route, seeker, recruiter, admin_headers):
    if route.name in ROUTES_WITH_CLIENT_ID:
        route = replace(route, json=route.json | {"id": str(uuid4())})
    if route.name in items_by_route:
        route = replace(route, json=route.json | {"items": [items_by_route[route.name]]})
    account = recruiter if route.name in RECRUITER_ROUTES else seeker
    headers = admin_headers if route.path.startswith("/admin") else account.headers
    return lambda: client.request(**build_request(route, resource_ids), headers=headers)


async def read_tables(database):
    """Return each table's rows, without what changes at every request."""
    rows_by_table = {}
    for table in SQLModel.metadata.sorted_tables:
        if table.name not in BOOKKEEPING_TABLES:
            columns = [
                column for column in table.c if not column.name.endswith(BOOKKEEPING_SUFFIXES)
            ]
            result = await database.execute_autocommit(select(*columns))
            rows_by_table[table.name] = sorted(map(repr, result))
    return rows_by_table


def assert_accepted(response):
    assert response.is_success, response.text
    assert '"rejected"' not in response.text


@parametrize_routes(REPEATABLE_ROUTES)
async def test_retry_succeeds_and_changes_nothing(database, send_write):
    assert_accepted(await send_write())
    expected_tables = await read_tables(database)

    assert_accepted(await send_write())

    assert await read_tables(database) == expected_tables


@parametrize_routes(REPEATABLE_ROUTES)
async def test_simultaneous_requests_succeed_and_write_once(database, route, send_write):
    tables_before = await read_tables(database)

    responses = await asyncio.gather(send_write(), send_write())

    for response in responses:
        assert_accepted(response)
    added_row_counts = {
        name: len(rows) - len(tables_before[name])
        for name, rows in (await read_tables(database)).items()
    }
    if route.name == "POST /admin/fairs":
        # A new fair has several starter tips.
        del added_row_counts["tip_article"]
    assert max(added_row_counts.values()) <= 1, added_row_counts


async def test_simultaneous_requests_add_one_booth(admin_client, fair):
    path = f"/admin/fairs/{fair.id}/booths"

    responses = await asyncio.gather(
        *(admin_client.post(path, json={"label": "102"}) for _ in range(2))
    )

    assert sorted(response.status_code for response in responses) == [201, 409]


@parametrize_routes(USER_ROUTES)
async def test_second_phone_writes_nothing_after_the_account_is_deleted(
    client, database, seeker, recruiter, send_write
):
    for account in (seeker, recruiter):
        await client.delete("/me", headers=account.headers)
    expected_tables = await read_tables(database)

    response = await send_write()

    assert (response.status_code, response.json()["errorCode"]) == (401, "account_deleted")
    assert await read_tables(database) == expected_tables


@parametrize_routes(EDIT_ROUTES)
async def test_outdated_page_cannot_edit_a_deleted_record(
    admin_client, database, resource_ids, send_write
):
    for path in DELETABLE_PATHS:
        assert_accepted(await admin_client.delete(path.format_map(resource_ids)))
    expected_tables = await read_tables(database)

    response = await send_write()

    assert response.status_code in (404, 409), response.text
    assert await read_tables(database) == expected_tables
