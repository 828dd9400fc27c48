"""Decides which stored exhibitor each entry of a list is, and asks where that is uncertain.

A wrong match would hand one exhibitor's notes, recruiters and assessments to another.
"""

from collections import Counter, defaultdict
from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass, field

from fairplanner.exhibitors.importing.entries import ListEntry
from fairplanner.exhibitors.importing.parsing import ExhibitorList
from fairplanner.exhibitors.importing.renames import RenameIndex
from fairplanner.exhibitors.importing.schemas import Answer, ImportQuestion
from fairplanner.exhibitors.importing.stored import StoredExhibitor
from fairplanner.exhibitors.names import is_same_name, is_same_organization
from fairplanner.spreadsheets.errors import describe_cell, quote_names


@dataclass
class MatchResult:
    exhibitors_by_row: dict[int, StoredExhibitor] = field(default_factory=dict)
    questions: list[ImportQuestion] = field(default_factory=list)


def match_entries(
    exhibitor_list: ExhibitorList,
    exhibitors: Sequence[StoredExhibitor],
    answers: Mapping[int, Answer],
    is_complete_list: bool,
) -> MatchResult:
    """An answer counts only for a row that raises a question, so an import is safe to repeat."""
    matcher = _Matcher(exhibitor_list, exhibitors, answers)
    entries, id_conflicts = matcher.match_by_id(exhibitor_list.entries)
    entries = matcher.match_by_identity(entries)
    entries = matcher.match_by_name(entries)
    for entry, id_owner in id_conflicts:
        matcher.request_id_confirmation(entry, id_owner)
    matcher.request_rename_confirmations(entries, is_complete_list)
    matcher.result.questions.sort(key=lambda question: question.row)
    return matcher.result


class _Matcher:
    """Each `match_` method returns the entries that it leaves undecided."""

    def __init__(
        self,
        exhibitor_list: ExhibitorList,
        exhibitors: Sequence[StoredExhibitor],
        answers: Mapping[int, Answer],
    ) -> None:
        self.result = MatchResult()
        self._list = exhibitor_list
        self._exhibitors = exhibitors
        self._answers = answers
        self._unmatched = set(exhibitors)
        self._exhibitors_by_name: dict[str, list[StoredExhibitor]] = defaultdict(list)
        for exhibitor in exhibitors:
            for name in {identity.name for identity in exhibitor.identities}:
                self._exhibitors_by_name[name].append(exhibitor)

    def match_by_id(
        self, entries: Iterable[ListEntry]
    ) -> tuple[list[ListEntry], list[tuple[ListEntry, StoredExhibitor]]]:
        """Also return the entries whose id belongs to what seems to be another exhibitor."""
        # The downloaded list has the database id where an exhibitor has no id of its own.
        exhibitors_by_id = {
            key: exhibitor
            for exhibitor in sorted(self._exhibitors, key=lambda item: not item.is_deleted)
            for key in (str(exhibitor.id), exhibitor.external_id)
            if key
        }
        undecided_entries, conflicts = [], []
        for entry in entries:
            id_owner = exhibitors_by_id.get(entry.external_id or "")
            if id_owner is None or id_owner not in self._unmatched:
                undecided_entries.append(entry)
            elif self._is_id_plausible(entry, id_owner):
                self._assign_entry(entry, id_owner)
            else:
                conflicts.append((entry, id_owner))
        return undecided_entries, conflicts

    def match_by_identity(self, entries: Iterable[ListEntry]) -> list[ListEntry]:
        undecided_entries = []
        for entry in entries:
            identity = entry.identity
            matches = [item for item in self._find_by_name(entry) if identity in item.identities]
            if len(matches := _prefer_listed(matches)) == 1:
                self._assign_entry(entry, matches[0])
            else:
                undecided_entries.append(entry)
        return undecided_entries

    def match_by_name(self, entries: Sequence[ListEntry]) -> list[ListEntry]:
        """Match where the file or the fair lacks a city or state, and ask if several fit."""
        candidates_by_row = {
            entry.row_number: _prefer_listed(self._find_by_name(entry)) for entry in entries
        }
        row_counts = Counter(item for items in candidates_by_row.values() for item in items)
        for entry in entries:
            candidates = candidates_by_row[entry.row_number]
            if len(candidates) == 1 and row_counts[candidates[0]] == 1:
                self._assign_entry(entry, candidates[0])
            elif candidates:
                problem = "Several exhibitors have this name, in the file or in the fair."
                self._request_confirmation(
                    entry, candidates, self._describe_cell(entry, "name", problem)
                )
        return [entry for entry in entries if not candidates_by_row[entry.row_number]]

    def request_id_confirmation(self, entry: ListEntry, id_owner: StoredExhibitor) -> None:
        candidates = [*self._find_by_name(entry), *({id_owner} & self._unmatched)]
        if candidates:
            problem = f'This id belongs to "{id_owner.name}", but the row says "{entry.name}".'
            self._request_confirmation(entry, candidates, self._describe_cell(entry, "id", problem))

    def request_rename_confirmations(
        self, entries: Sequence[ListEntry], is_complete_list: bool
    ) -> None:
        skipped_names = {entry.identity.name for entry in self._list.skipped_entries}
        missing_exhibitors = (
            exhibitor
            for exhibitor in self._exhibitors
            if exhibitor in self._unmatched
            and not exhibitor.is_removed_by_import
            and skipped_names.isdisjoint(identity.name for identity in exhibitor.identities)
        )
        index = RenameIndex(missing_exhibitors if entries else [], is_complete_list)
        for entry in entries:
            if candidates := index.find_candidates(entry):
                names = quote_names(candidate.name for candidate in candidates)
                problem = f"The file no longer has {names}. This row may be its new name or city."
                self._request_confirmation(
                    entry, candidates, self._describe_cell(entry, "name", problem)
                )

    def _is_id_plausible(self, entry: ListEntry, id_owner: StoredExhibitor) -> bool:
        identity = entry.identity
        if id_owner.is_compatible(identity):
            return True
        if self._find_by_name(entry):
            return False
        if any(item.name == identity.name for item in id_owner.identities):
            return any(
                identity.has_compatible_state(item) and is_same_name(identity.city, item.city)
                for item in id_owner.identities
            )
        return any(map(identity.has_compatible_location, id_owner.identities)) and any(
            is_same_organization(entry.name, name) for name in id_owner.names
        )

    def _find_by_name(self, entry: ListEntry) -> list[StoredExhibitor]:
        """Return the unmatched exhibitors with the entry's name and no other city or state."""
        identity = entry.identity
        return [
            exhibitor
            for exhibitor in self._exhibitors_by_name.get(identity.name, [])
            if exhibitor in self._unmatched and exhibitor.is_compatible(identity)
        ]

    def _assign_entry(self, entry: ListEntry, exhibitor: StoredExhibitor) -> None:
        self.result.exhibitors_by_row[entry.row_number] = exhibitor
        self._unmatched.remove(exhibitor)

    def _request_confirmation(
        self, entry: ListEntry, candidates: list[StoredExhibitor], message: str
    ) -> None:
        answer = self._answers.get(entry.row_number)
        chosen = next((item for item in candidates if item.id == answer), None)
        if chosen and chosen in self._unmatched:
            self._assign_entry(entry, chosen)
        elif answer != "new":
            answer = None
        self.result.questions.append(
            ImportQuestion(
                row=entry.row_number,
                name=entry.name,
                message=message,
                candidates=[candidate.summarize() for candidate in candidates],
                answer=answer,
            )
        )

    def _describe_cell(self, entry: ListEntry, field_name: str, problem: str) -> str:
        value = str(entry.external_id) if field_name == "id" else entry.name
        return describe_cell(
            entry.row_number, self._list.column_mapping[field_name], value, problem
        )


def _prefer_listed(exhibitors: list[StoredExhibitor]) -> list[StoredExhibitor]:
    return [exhibitor for exhibitor in exhibitors if not exhibitor.is_deleted] or exhibitors
