from tests.support.factories import BASE_TIMESTAMP


async def request_code(client, email):
    return await client.post("/auth/request-code", json={"email": email})


async def verify_code(client, email, code, **fields):
    return await client.post("/auth/verify", json={"email": email, "code": code, **fields})


async def sign_in(client, mail_sink, email):
    await request_code(client, email)
    return (await verify_code(client, email, mail_sink.get_sign_in_code(email))).json()


async def get_delta(client, account, path, since=None):
    params = {} if since is None else {"since": since}
    response = await client.get(path, params=params, headers=account.headers)
    assert response.status_code == 200, response.text
    return response.json()


async def put_batch(client, account, path, *items):
    response = await client.put(path, json={"items": items}, headers=account.headers)
    assert response.status_code == 200, response.text
    return response.json()["results"]


def build_favorite(exhibitor, is_favorite=True, updated_at=BASE_TIMESTAMP):
    return {
        "exhibitorId": str(exhibitor.id),
        "isFavorite": is_favorite,
        "updatedAt": updated_at.isoformat(),
    }


async def put_note(client, account, exhibitor, text, updated_at=BASE_TIMESTAMP, base_revision=None):
    body = {"text": text, "updatedAt": updated_at.isoformat(), "baseRevision": base_revision}
    return await client.put(f"/notes/{exhibitor.id}", json=body, headers=account.headers)
