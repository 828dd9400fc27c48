from tests.faults.polling import wait_until
from tests.support.api_calls import put_note, sign_in


async def wait_for_log_line(server, response):
    request_id = response.headers["X-Request-ID"]
    await wait_until(lambda: request_id in server.read_log())
    return next(line for line in server.read_log().splitlines() if request_id in line)


async def test_request_is_logged_with_its_id_route_and_status(client, server, seeker, exhibitor):
    response = await put_note(client, seeker, exhibitor, "text")

    assert "PUT /notes/{exhibitor_id} 200" in await wait_for_log_line(server, response)


async def test_log_has_no_address_code_token_or_note_text(
    client, server, mail_sink, seeker, recruiter, exhibitor
):
    token = (await sign_in(client, mail_sink, seeker.email))["token"]
    await client.get("/me", headers={"Authorization": f"Bearer {token}"})
    await put_note(client, seeker, exhibitor, "confidential")
    await put_note(client, seeker, exhibitor, "confidential\x00")
    await client.get(f"/seekers/{seeker.profile_code}", headers=recruiter.headers)
    response = await client.get(f"/seekers/{seeker.profile_code}", headers=seeker.headers)
    await wait_for_log_line(server, response)

    log = server.read_log()

    assert mail_sink.get_sign_in_code(seeker.email) not in log.replace('"', " ").split()
    for secret in (seeker.email, token, seeker.profile_code, "confidential"):
        assert secret not in log


async def test_fast_successful_read_is_not_logged(client, server, seeker):
    read_response = await client.get("/me", headers=seeker.headers)
    await wait_for_log_line(server, await client.get("/me"))

    assert read_response.headers["X-Request-ID"] not in server.read_log()
