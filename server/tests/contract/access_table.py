"""Every route, with a valid request and the status that each caller must get."""

from dataclasses import dataclass
from typing import NamedTuple

from fairplanner.fairs.schemas import FairCreate
from tests.support.factories import BASE_TIMESTAMP
from tests.support.files import build_csv, build_image


class Statuses(NamedTuple):
    anonymous: int
    seeker: int
    foreign_recruiter: int
    """A recruiter at another fair."""
    organizer: int


@dataclass(frozen=True)
class Route:
    """A name in braces, in `path`, `query` or a string of `json`, is a key of `resource_ids`."""

    method: str
    path: str
    statuses: Statuses
    json: dict | None = None
    file: bytes | None = None
    query: str = ""

    @property
    def name(self):
        return f"{self.method} {self.path}"


def fill_placeholders(value, resource_ids):
    if isinstance(value, dict):
        return {key: fill_placeholders(item, resource_ids) for key, item in value.items()}
    if isinstance(value, list):
        return [fill_placeholders(item, resource_ids) for item in value]
    return value.format_map(resource_ids) if isinstance(value, str) else value


def build_request(route, resource_ids):
    """Return the arguments of httpx's `request`."""
    return {
        "method": route.method,
        "url": fill_placeholders(route.path + route.query, resource_ids),
        "json": fill_placeholders(route.json, resource_ids),
        "files": route.file and {"file": route.file},
    }


def allow_anyone(status=200):
    return Statuses(status, status, status, status)


def allow_users(status=200):
    return Statuses(anonymous=401, seeker=status, foreign_recruiter=status, organizer=401)


def allow_organizer(status=200):
    return Statuses(anonymous=401, seeker=401, foreign_recruiter=401, organizer=status)


EMAIL = {"email": "sam@example.org"}
NO_ITEMS = {"items": []}
NOTE = {"text": "Ask about mentors", "updatedAt": BASE_TIMESTAMP.isoformat()}
INVITE_REQUEST = EMAIL | {"name": "Sam", "organization": "Lakeview", "fairId": "{fair_id}"}
[NEW_FAIR] = FairCreate.model_json_schema()["examples"]
NEW_TIP = {"category": "attire", "title": "Coats", "bodyMarkdown": "Lobby"}
NEW_NOTIFICATION = {"title": "Lunch", "body": "Hall C"}
EXHIBITOR_FILE = build_csv("Name,City", "Lakeview,Austin")
RECRUITER_FILE = build_csv("Email,District", "sam@example.org,Cedar Ridge ISD")
BOOTH_FILE = build_csv("label,x,y", "101,0.5,0.5")
IMAGE_FILE = build_image()

FAIR = "/admin/fairs/{fair_id}"
EXHIBITOR = "/admin/exhibitors/{exhibitor_id}"
REQUEST = "/admin/invite-requests/{request_id}"

ROUTES = [
    Route("GET", "/health", allow_anyone()),
    Route("GET", "/fairs", allow_anyone()),
    Route("GET", "/media/{file_name}", allow_anyone()),
    Route("POST", "/auth/request-code", allow_anyone(204), EMAIL),
    Route("GET", "/auth/code-deliveries/{delivery_id}", allow_anyone()),
    # No token can stand in for the e-mailed code.
    Route("POST", "/auth/verify", allow_anyone(401), EMAIL | {"code": "000000"}),
    Route("POST", "/invite-requests", allow_anyone(201), INVITE_REQUEST),
    Route("GET", "/invite-requests/{request_id}", allow_anyone()),
    Route("POST", "/feedback", allow_anyone(201), {"message": "Hello"}),
    Route("POST", "/auth/refresh", allow_users()),
    Route("POST", "/me/recovery", allow_users(), json={}),
    Route("POST", "/auth/sign-out", allow_users(204)),
    Route("GET", "/me", allow_users()),
    Route("GET", "/me/invites", allow_users()),
    Route("GET", "/me/invite-requests", allow_users()),
    Route("PATCH", "/me", allow_users(), {"displayName": "Sam"}),
    Route("DELETE", "/me", allow_users(204)),
    Route("POST", "/me/memberships", allow_users(), {"inviteCode": "AAAA-BBBB-CCCC"}),
    Route("GET", "/fairs/{fair_id}/exhibitors", allow_users()),
    Route("GET", "/fairs/{fair_id}/booths", allow_users()),
    Route("GET", "/fairs/{fair_id}/floor-plan", allow_users()),
    Route("GET", "/fairs/{fair_id}/logos", allow_users()),
    Route("GET", "/fairs/{fair_id}/tips", allow_users()),
    Route("GET", "/notifications", allow_users(), query="?fairId={fair_id}"),
    Route("GET", "/favorites", allow_users()),
    Route("PUT", "/favorites", allow_users(), NO_ITEMS),
    Route("GET", "/visits", allow_users()),
    Route("PUT", "/visits", allow_users(), NO_ITEMS),
    Route("GET", "/notification-reads", allow_users()),
    Route("PUT", "/notification-reads", allow_users(), NO_ITEMS),
    Route("GET", "/interviews", allow_users()),
    Route("PUT", "/interviews", allow_users(), NO_ITEMS),
    Route("GET", "/notes", allow_users()),
    Route("PUT", "/notes/{exhibitor_id}", allow_users(), NOTE),
    # A profile code belongs to no fair, so any membership allows the lookup.
    Route("GET", "/seekers/{profile_code}", Statuses(401, 403, 200, 401)),
    Route("POST", "/seekers/deleted", allow_users(), {"profileCodes": []}),
    Route("POST", "/assessments/sync", allow_users(403), NO_ITEMS | {"fairId": "{fair_id}"}),
    Route("GET", "/admin/fairs", allow_organizer()),
    Route("POST", "/admin/fairs", allow_organizer(201), NEW_FAIR),
    Route("PATCH", FAIR, allow_organizer(), {"published": False}),
    Route("POST", f"{FAIR}/exhibitors/import", allow_organizer(), file=EXHIBITOR_FILE),
    Route("POST", f"{FAIR}/exhibitors/import/layout", allow_organizer(), file=EXHIBITOR_FILE),
    Route("GET", f"{FAIR}/exhibitors/export", allow_organizer()),
    Route("POST", f"{FAIR}/logo-matches", allow_organizer(), {"fileNames": ["lakeview.png"]}),
    Route("POST", f"{EXHIBITOR}/restore", allow_organizer()),
    Route("GET", f"{FAIR}/exhibitors", allow_organizer()),
    Route("POST", f"{FAIR}/exhibitors", allow_organizer(201), {"name": "Lakeview"}),
    Route("PATCH", EXHIBITOR, allow_organizer(), {"name": "Lakeview"}),
    Route("DELETE", EXHIBITOR, allow_organizer(204)),
    Route("PUT", f"{EXHIBITOR}/logo", allow_organizer(), file=IMAGE_FILE),
    Route("DELETE", f"{EXHIBITOR}/logo", allow_organizer(204)),
    Route("PUT", f"{FAIR}/floor-plan", allow_organizer(), file=IMAGE_FILE),
    Route("PATCH", f"{FAIR}/floor-plan", allow_organizer(), {"entrancePosition": None}),
    Route("GET", f"{FAIR}/floor-plan/preview", allow_organizer()),
    Route("POST", "/admin/floor-plan-pages", allow_organizer(), file=IMAGE_FILE),
    Route("GET", f"{FAIR}/layout", allow_organizer()),
    Route("PATCH", f"{FAIR}/layout", allow_organizer(), {"planVersion": 1}),
    Route("POST", f"{FAIR}/booths/import", allow_organizer(), file=BOOTH_FILE),
    Route("GET", f"{FAIR}/booths", allow_organizer()),
    Route("POST", f"{FAIR}/booths", allow_organizer(201), {"label": "102"}),
    Route("PATCH", "/admin/booths/{booth_id}", allow_organizer(), {"label": "102"}),
    Route("DELETE", "/admin/booths/{booth_id}", allow_organizer(204)),
    Route("GET", f"{FAIR}/tips", allow_organizer()),
    Route("POST", f"{FAIR}/tips", allow_organizer(201), NEW_TIP),
    Route("PATCH", "/admin/tips/{tip_id}", allow_organizer(), NEW_TIP),
    Route("DELETE", "/admin/tips/{tip_id}", allow_organizer(204)),
    Route("GET", "/admin/invite-requests", allow_organizer()),
    Route("POST", f"{REQUEST}/approve", allow_organizer(), {"exhibitorId": "{exhibitor_id}"}),
    Route("POST", f"{REQUEST}/decline", allow_organizer()),
    Route("POST", f"{EXHIBITOR}/invite-codes", allow_organizer(201), {"recipients": [EMAIL]}),
    Route("GET", f"{FAIR}/recruiters", allow_organizer()),
    Route("POST", f"{FAIR}/recruiters/import", allow_organizer(), file=RECRUITER_FILE),
    Route("POST", f"{FAIR}/recruiters/import/layout", allow_organizer(), file=RECRUITER_FILE),
    Route("GET", f"{FAIR}/invite-codes", allow_organizer()),
    Route("POST", "/admin/invite-codes/{invite_code_id}/resend", allow_organizer(204)),
    Route("DELETE", "/admin/invite-codes/{invite_code_id}", allow_organizer(204)),
    Route("GET", f"{FAIR}/memberships", allow_organizer()),
    Route("DELETE", "/admin/memberships/{membership_id}", allow_organizer(204)),
    Route("GET", f"{FAIR}/notifications", allow_organizer()),
    Route("POST", f"{FAIR}/notifications", allow_organizer(201), NEW_NOTIFICATION),
    Route("PATCH", "/admin/notifications/{notification_id}", allow_organizer(), NEW_NOTIFICATION),
    Route("DELETE", "/admin/notifications/{notification_id}", allow_organizer(204)),
    Route("GET", f"{FAIR}/statistics", allow_organizer()),
    Route("GET", f"{FAIR}/statistics/export", allow_organizer()),
    Route("GET", f"{FAIR}/checklist", allow_organizer()),
    Route("GET", f"{FAIR}/poster", allow_organizer()),
    Route("GET", "/admin/feedback", allow_organizer()),
    Route("PATCH", "/admin/feedback/{feedback_id}", allow_organizer(), {"isHandled": True}),
]
