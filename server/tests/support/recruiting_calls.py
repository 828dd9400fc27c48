from uuid import uuid4

from tests.support.factories import BASE_TIMESTAMP


async def post_invite_request(client, fair, **overrides):
    body = {
        "name": "Dana Ortiz",
        "email": "dana@example.org",
        "organization": "Cedar Ridge ISD",
        "fairId": str(fair.id),
    }
    return await client.post("/invite-requests", json=body | overrides)


async def issue_invite_code(admin_client, exhibitor, **recipient):
    body = {"recipients": [{"email": "dana@example.org"} | recipient]}
    response = await admin_client.post(f"/admin/exhibitors/{exhibitor.id}/invite-codes", json=body)
    return response.raise_for_status().json()[0]


async def redeem_invite_code(client, account, invite_code):
    body = {"inviteCode": invite_code}
    return await client.post("/me/memberships", json=body, headers=account.headers)


async def revoke_membership(admin_client, fair, account):
    memberships = (await admin_client.get(f"/admin/fairs/{fair.id}/memberships")).json()
    [membership] = [row for row in memberships if row["email"] == account.email]
    (await admin_client.delete(f"/admin/memberships/{membership['id']}")).raise_for_status()


def build_assessment(exhibitor, **overrides):
    return {
        "id": str(uuid4()),
        "exhibitorId": str(exhibitor.id),
        "walkUpName": "Jordan Blake",
        "overall": 4,
        "createdAt": BASE_TIMESTAMP.isoformat(),
        "updatedAt": BASE_TIMESTAMP.isoformat(),
    } | overrides


async def post_sync(client, account, fair, *items, since=None):
    body = {"fairId": str(fair.id), "since": since, "items": items}
    return await client.post("/assessments/sync", json=body, headers=account.headers)


async def sync_assessments(client, account, fair, *items, since=None):
    return (await post_sync(client, account, fair, *items, since=since)).raise_for_status().json()


async def push_assessment(client, account, fair, item):
    [result] = (await sync_assessments(client, account, fair, item))["results"]
    return result


async def post_notification(admin_client, fair, **overrides):
    body = {"title": "Doors open", "body": "Welcome to Hall B."} | overrides
    return await admin_client.post(f"/admin/fairs/{fair.id}/notifications", json=body)
