"""Imports every table into the metadata that Alembic compares with the database."""

import fairplanner.assessments.models
import fairplanner.auth.models
import fairplanner.core.models
import fairplanner.exhibitors.models
import fairplanner.fairs.models
import fairplanner.favorites.models
import fairplanner.feedback.models
import fairplanner.floor_plans.models
import fairplanner.invites.models
import fairplanner.mail.models
import fairplanner.notes.models
import fairplanner.notifications.models
import fairplanner.tips.models
import fairplanner.users.models
import fairplanner.visits.models  # noqa: F401
