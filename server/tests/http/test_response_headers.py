from tests.support.api_calls import put_note


async def test_api_response_may_not_be_cached(client, seeker):
    response = await client.get("/notes", headers=seeker.headers)

    assert response.headers["Cache-Control"] == "no-store"


async def test_large_response_is_gzipped(client, seeker, exhibitor):
    response = await put_note(client, seeker, exhibitor, "x" * 4000)

    assert response.headers["Content-Encoding"] == "gzip"
