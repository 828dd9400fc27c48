from fairplanner.catalog import content_deltas
from fairplanner.sync.deltas import read_delta_range
from tests.support.api_calls import get_delta


async def test_delta_holds_no_row_newer_than_its_cursor(
    client, factory, seeker, fair, exhibitor, monkeypatch
):
    async def read_range_then_add_exhibitor(*arguments):
        delta_range = await read_delta_range(*arguments)
        await factory.create_exhibitor(fair, name="Added during the read")
        return delta_range

    monkeypatch.setattr(content_deltas, "read_delta_range", read_range_then_add_exhibitor)

    delta = await get_delta(client, seeker, f"/fairs/{fair.id}/exhibitors")

    assert [item["name"] for item in delta["items"]] == [exhibitor.name]
