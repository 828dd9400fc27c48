import hashlib
from datetime import UTC, datetime

import pytest

from fairplanner.floor_plans.models import Booth, FloorPlan
from fairplanner.inbox.models import Feedback
from fairplanner.invites.models import InviteCode, InviteRequest
from fairplanner.mail.models import QueuedMail
from fairplanner.media.storage import MEDIA_URL_PREFIX
from fairplanner.memberships.models import Membership
from fairplanner.notifications.models import Notification
from fairplanner.tips.models import TipArticle, TipCategory
from tests.support.factories import ONE_HOUR
from tests.support.files import build_image

IMAGE_SIZE = {"width_px": 400, "height_px": 200, "source_width_px": 400, "source_height_px": 200}


@pytest.fixture
async def resource_ids(factory, settings, fair, exhibitor, seeker):
    """One stored resource of every kind, by the name of its path parameter."""
    image = build_image()
    file_name = f"{hashlib.sha256(image).hexdigest()}.png"
    (settings.upload_directory / file_name).write_bytes(image)
    contact = {"name": "Dana Ortiz", "email": "dana@example.org"}
    rows = {
        "booth_id": Booth(fair_id=fair.id, label="101"),
        "feedback_id": Feedback(message="Hello"),
        "tip_id": TipArticle(
            fair_id=fair.id, category=TipCategory.ATTIRE, title="Shoes", body_markdown="-", order=1
        ),
        "notification_id": Notification(
            fair_id=fair.id, title="Lunch", body="Hall C", send_at=datetime.now(UTC) + ONE_HOUR
        ),
        "request_id": InviteRequest(fair_id=fair.id, organization="Cedar Ridge", **contact),
        "invite_code_id": InviteCode(exhibitor_id=exhibitor.id, code="AAAA-BBBB-CCCC", **contact),
        "delivery_id": QueuedMail(recipient="lee@example.org", subject="", body="", has_code=True),
        "membership_id": Membership(
            fair_id=fair.id, exhibitor_id=exhibitor.id, user_id=(await factory.create_user()).id
        ),
    }
    floor_plan = FloorPlan(
        fair_id=fair.id, image_url=f"{MEDIA_URL_PREFIX}/{file_name}", **IMAGE_SIZE
    )
    await factory.save(floor_plan, *rows.values())
    return {name: str(row.id) for name, row in rows.items()} | {
        "fair_id": str(fair.id),
        "exhibitor_id": str(exhibitor.id),
        "profile_code": seeker.profile_code,
        "file_name": file_name,
    }
