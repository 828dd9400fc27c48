"""Invites the people of a parsed list."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from fairplanner.catalog.models import Exhibitor, Fair
from fairplanner.core.settings import Settings
from fairplanner.exhibitors.importing.schemas import SkippedRow
from fairplanner.invites.codes import add_invite_codes, lock_fair_invites
from fairplanner.recruiters.directory import ExhibitorDirectory, load_directory
from fairplanner.recruiters.parsing import Invitee, RecruiterList
from fairplanner.recruiters.roster import find_recruiters
from fairplanner.recruiters.schemas import (
    NewInvite,
    Recruiter,
    RecruiterImportReport,
    RecruiterStatus,
    UnknownExhibitor,
)

# More unknown names than this mean a wrong file or column, for which suggestions are useless.
_MAX_SUGGESTION_COUNT = 200


class _ImportPlan:
    """Gives each address at most one invite, because a recruiter has one exhibitor per fair."""

    def __init__(
        self,
        directory: ExhibitorDirectory,
        recruiters: Sequence[Recruiter],
        assignments: Mapping[str, UUID],
    ) -> None:
        self.invites_by_email: dict[str, tuple[Exhibitor, Invitee]] = {}
        self.already_invited_emails: set[str] = set()
        self.skipped_rows: list[SkippedRow] = []
        self._directory = directory
        self._assignments = assignments
        self._unknown_invitees: defaultdict[str, list[Invitee]] = defaultdict(list)
        self._recruiters_by_email: defaultdict[str | None, list[Recruiter]] = defaultdict(list)
        for recruiter in recruiters:
            for email in {recruiter.email, recruiter.account_email}:
                self._recruiters_by_email[email].append(recruiter)

    def add_invitee(self, invitee: Invitee) -> None:
        email = invitee.recipient.email
        exhibitor = self._directory.find_exhibitor(invitee.employer)
        live_exhibitors = {
            recruiter.exhibitor_id: recruiter.exhibitor_name
            for recruiter in self._recruiters_by_email.get(email, [])
            if recruiter.status != RecruiterStatus.REVOKED and not recruiter.is_exhibitor_withdrawn
        }
        if live_exhibitors and (exhibitor is None or exhibitor.id in live_exhibitors):
            self.already_invited_emails.add(email)
        elif live_exhibitors:
            self._skip_invitee(
                invitee, f"The address is already invited to {min(live_exhibitors.values())}."
            )
        elif exhibitor := exhibitor or self._find_assigned_exhibitor(invitee):
            self._add_invite(invitee, exhibitor)
        else:
            self._skip_invitee(invitee, f'No exhibitor is chosen for "{invitee.employer.label}".')

    def _find_assigned_exhibitor(self, invitee: Invitee) -> Exhibitor | None:
        self._unknown_invitees[invitee.employer.label].append(invitee)
        exhibitor_id = self._assignments.get(invitee.employer.label)
        return self._directory.listed_by_id.get(exhibitor_id) if exhibitor_id else None

    def _add_invite(self, invitee: Invitee, exhibitor: Exhibitor) -> None:
        email = invitee.recipient.email
        earlier_recruiters = self._recruiters_by_email.get(email, [])
        if exhibitor.is_deleted:
            self._skip_invitee(invitee, f"{exhibitor.name} has been withdrawn from the fair.")
        elif any(recruiter.exhibitor_id == exhibitor.id for recruiter in earlier_recruiters):
            self._skip_invitee(
                invitee, "The address's invite was revoked. An import does not renew it."
            )
        elif email in self.invites_by_email:
            first_exhibitor, first_invitee = self.invites_by_email[email]
            reason = (
                f"Row {first_invitee.row_number} invites the address to {first_exhibitor.name}."
            )
            self._skip_invitee(invitee, reason)
        else:
            self.invites_by_email[email] = (exhibitor, invitee)

    def _skip_invitee(self, invitee: Invitee, reason: str) -> None:
        self.skipped_rows.append(
            SkippedRow(row=invitee.row_number, name=invitee.recipient.email, reason=reason)
        )

    def list_unknown_exhibitors(self) -> list[UnknownExhibitor]:
        return [
            UnknownExhibitor(
                label=label,
                address_count=len(invitees),
                suggested_exhibitor_id=(
                    self._suggest_exhibitor_id(invitees[0])
                    if index < _MAX_SUGGESTION_COUNT
                    else None
                ),
            )
            for index, (label, invitees) in enumerate(self._unknown_invitees.items())
        ]

    def _suggest_exhibitor_id(self, invitee: Invitee) -> UUID | None:
        exhibitor = self._directory.suggest_exhibitor(
            invitee.employer.name, invitee.recipient.email
        )
        return exhibitor.id if exhibitor else None


async def import_recruiter_list(
    session: AsyncSession,
    settings: Settings,
    fair: Fair,
    recruiter_list: RecruiterList,
    assignments: Mapping[str, UUID],
    is_dry_run: bool,
) -> RecruiterImportReport:
    await lock_fair_invites(session, fair.id)
    plan = _ImportPlan(
        await load_directory(session, fair.id), await find_recruiters(session, fair.id), assignments
    )
    for invitee in recruiter_list.invitees:
        plan.add_invitee(invitee)
    invites = plan.invites_by_email.values()
    if not is_dry_run:
        invitees = [(exhibitor, invitee.recipient) for exhibitor, invitee in invites]
        await add_invite_codes(session, settings, fair, invitees)
    return RecruiterImportReport(
        is_dry_run=is_dry_run,
        invited_count=len(invites),
        already_invited_count=len(plan.already_invited_emails),
        invites=[
            NewInvite(
                row=invitee.row_number, exhibitor_name=exhibitor.name, **dict(invitee.recipient)
            )
            for exhibitor, invitee in invites
        ],
        unknown_exhibitors=plan.list_unknown_exhibitors(),
        skipped_rows=sorted(
            [*recruiter_list.skipped_rows, *plan.skipped_rows], key=lambda row: row.row
        ),
        warnings=recruiter_list.warnings,
        column_mapping=recruiter_list.column_mapping,
        ignored_columns=recruiter_list.ignored_columns,
    )
