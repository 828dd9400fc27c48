"""Imports every table into the metadata that Alembic compares with the database."""

import fairplanner.assessments.models
import fairplanner.auth.models
import fairplanner.catalog.models
import fairplanner.exhibitors.models
import fairplanner.favorites.models
import fairplanner.floor_plans.models
import fairplanner.http.models
import fairplanner.inbox.models
import fairplanner.interviews.models
import fairplanner.invites.models
import fairplanner.mail.models
import fairplanner.memberships.models
import fairplanner.notes.models
import fairplanner.notification_reads.models
import fairplanner.notifications.models
import fairplanner.sync.models
import fairplanner.tips.models
import fairplanner.users.models
import fairplanner.visits.models  # noqa: F401
