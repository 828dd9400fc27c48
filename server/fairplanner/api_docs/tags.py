"""Sections of the interactive API page, in the order in which an organizer works."""

from enum import StrEnum


class ApiTag(StrEnum):
    FAIRS = "1. Fairs"
    EXHIBITORS = "2. Exhibitors"
    FLOOR_PLAN = "3. Floor plan and booths"
    TIPS = "4. Tips"
    RECRUITERS = "5. Recruiters"
    NOTIFICATIONS = "6. Notifications"
    RESULTS = "7. Totals and feedback"
    APP = "App"


_TAG_DESCRIPTIONS = {
    ApiTag.FAIRS: "Create the fair first, and publish it when its exhibitors are in.",
    ApiTag.EXHIBITORS: "Import your spreadsheet, then correct single exhibitors and add logos.",
    ApiTag.FLOOR_PLAN: "Upload the venue's plan and check where the pins are.",
    ApiTag.TIPS: "Edit the preparation articles that every fair starts with.",
    ApiTag.RECRUITERS: "Answer Skip The Line requests and invite exhibitors' staff.",
    ApiTag.NOTIFICATIONS: "Show a banner on open phones, now or at a set time.",
    ApiTag.RESULTS: "See how the fair is used and what people wrote to you.",
    ApiTag.APP: "Calls that the phone app makes. Organizers do not need them.",
}

OPENAPI_TAGS = [
    {"name": tag.value, "description": description}
    for tag, description in _TAG_DESCRIPTIONS.items()
]
