from datetime import UTC, datetime, timedelta
from uuid import uuid4

SLOT_DURATION = timedelta(minutes=30)


def format_time(time):
    return time.astimezone(UTC).isoformat().replace("+00:00", "Z")


def format_slot(fair, slot_index):
    return format_time(fair.starts_at + slot_index * SLOT_DURATION)


class InterviewCalls:
    """Builds and sends the items of one fair. Each write returns its batch result."""

    def __init__(self, client, fair):
        self._client = client
        self._fair = fair

    def build_item(self, slot_index, **fields):
        return {
            "id": str(uuid4()),
            "startsAt": format_slot(self._fair, slot_index),
            "updatedAt": format_time(datetime.now(UTC)),
        } | fields

    def build_offer(self, exhibitor, seeker, slot_index=0, **overrides):
        """`seeker` is None for a walk-up."""
        candidate = {"seekerCode": seeker.profile_code} if seeker else {"walkUpName": "Sam Lee"}
        fields = {"exhibitorId": str(exhibitor.id), "location": "Table 4", "status": "offered"}
        return self.build_item(slot_index, **fields | candidate | overrides)

    def build_edit(self, offer, slot_index=None, **changes):
        slot = {} if slot_index is None else {"startsAt": format_slot(self._fair, slot_index)}
        return offer | {"updatedAt": format_time(datetime.now(UTC))} | slot | changes

    def build_answer(self, offer, status):
        return self.build_item(0, id=offer["id"], startsAt=offer["startsAt"], status=status)

    def build_private_entry(self, exhibitor, slot_index=0):
        return self.build_item(slot_index, exhibitorId=str(exhibitor.id), status="accepted")

    async def put_items(self, account, *items):
        response = await self._client.put(
            "/interviews", json={"items": items}, headers=account.headers
        )
        return response.raise_for_status().json()["results"]

    async def put_item(self, account, item):
        [result] = await self.put_items(account, item)
        return result

    async def book_offer(self, recruiter, exhibitor, seeker, slot_index=0, **overrides):
        """Return the item of an offer that the server has accepted."""
        offer = self.build_offer(exhibitor, seeker, slot_index, **overrides)
        result = await self.put_item(recruiter, offer)
        assert result["status"] == "accepted", result
        return offer

    async def get_delta(self, account, since=None):
        query = {"fairId": str(self._fair.id)} | ({"since": since} if since else {})
        response = await self._client.get("/interviews", params=query, headers=account.headers)
        return response.raise_for_status().json()

    async def list_interviews(self, account):
        return (await self.get_delta(account))["items"]

    async def get_interview(self, account):
        [interview] = await self.list_interviews(account)
        return interview
