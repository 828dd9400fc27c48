"""The resources whose revisions the poll and the event stream report."""

from uuid import UUID

from sqlalchemy import BigInteger, ColumnExpressionArgument, ScalarSelect, cast, extract, func
from sqlalchemy.orm import aliased
from sqlmodel import col, select

from fairplanner.assessments.models import Assessment
from fairplanner.catalog.models import Exhibitor
from fairplanner.favorites.models import Favorite
from fairplanner.floor_plans.models import Booth, FloorPlan
from fairplanner.interviews.models import Interview
from fairplanner.memberships.models import Membership
from fairplanner.notes.models import Note
from fairplanner.notification_reads.models import NotificationRead
from fairplanner.sync.resources import Resource
from fairplanner.tips.models import TipArticle
from fairplanner.visits.models import Visit


class MemberList:
    """An exhibitor's recruiters. A membership leaves no tombstone, so this is a checksum."""

    name = "members"

    def select_revision(self, scope_id: ColumnExpressionArgument[UUID]) -> ScalarSelect[int]:
        members = aliased(Membership)
        join_time_ms = extract("epoch", col(members.created_at)) * 1000
        return (
            select(cast(func.sum(join_time_ms), BigInteger))
            .where(col(members.exhibitor_id) == scope_id)
            .scalar_subquery()
        )


# Reported as `<name>:<fair id>`.
FAIR_RESOURCES = [
    Resource("exhibitors", Exhibitor.fair_id, Exhibitor.revision),
    Resource("logos", Exhibitor.fair_id, Exhibitor.logo_revision),
    Resource("booths", Booth.fair_id, Booth.revision),
    Resource("floor-plan", FloorPlan.fair_id, FloorPlan.revision),
    Resource("tips", TipArticle.fair_id, TipArticle.revision),
]

# Reported as `<name>`, once the user has a row.
USER_RESOURCES = [
    Resource("favorites", Favorite.user_id, Favorite.revision),
    Resource("notes", Note.user_id, Note.revision),
    Resource("visits", Visit.user_id, Visit.revision),
    Resource("notification-reads", NotificationRead.user_id, NotificationRead.revision),
    Resource("interviews", Interview.seeker_id, Interview.seeker_revision),
]

# Reported as `<name>:<exhibitor id>`, for each of the user's memberships.
EXHIBITOR_RESOURCES: list[Resource | MemberList] = [
    Resource("assessments", Assessment.exhibitor_id, Assessment.revision),
    Resource("interviews", Interview.exhibitor_id, Interview.exhibitor_revision),
    MemberList(),
]
