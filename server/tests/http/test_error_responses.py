import pytest
from httpx import ASGITransport, AsyncClient

from fairplanner.fairs import router
from fairplanner.http.body_limit import MEBIBYTE

JSON_HEADERS = {"Content-Type": "application/json"}


async def generate_chunks():
    for _ in range(3):
        yield b" " * MEBIBYTE


@pytest.mark.parametrize(
    "create_content", [lambda: b" " * 3 * MEBIBYTE, generate_chunks], ids=["sized", "chunked"]
)
async def test_oversized_body_is_refused_with_the_limit(client, create_content):
    response = await client.post("/auth/verify", content=create_content(), headers=JSON_HEADERS)

    assert response.status_code == 413
    assert response.json()["detail"] == "The request is larger than the limit of 2 MiB."


@pytest.mark.parametrize(
    "content",
    [b"{", b"", b"[]", b"\xff", b'{"name": NaN}', rb'{"\ud83d": 1}', b"[" * 100_000],
    ids=["truncated", "empty", "array", "binary", "nan", "surrogate", "nested"],
)
async def test_malformed_body_gets_an_error_body(admin_client, content):
    response = await admin_client.post("/admin/fairs", content=content, headers=JSON_HEADERS)

    assert response.status_code in (400, 422)
    assert set(response.json()) == {"errorCode", "detail", "fields"}


async def test_validation_error_names_the_field_and_omits_the_input(client):
    response = await client.post("/auth/request-code", json={"email": "bad@"})

    assert response.json() == {
        "errorCode": "validation_failed",
        "detail": "email: Enter a valid e-mail address.",
        "fields": {"email": "Enter a valid e-mail address"},
    }


async def test_unknown_path_gets_an_error_body(client):
    assert (await client.get("/missing")).json()["errorCode"] == "not_found"


async def test_unexpected_exception_gets_an_error_body_without_its_message(app, monkeypatch):
    async def raise_error(*arguments):
        raise RuntimeError("internal detail")

    monkeypatch.setattr(router, "find_published_fairs", raise_error)
    transport = ASGITransport(app, raise_app_exceptions=False)
    async with AsyncClient(transport=transport, base_url="http://test") as client:
        response = await client.get("/fairs")

    assert (response.status_code, response.json()["errorCode"]) == (500, "internal_error")
    assert "internal detail" not in response.text
