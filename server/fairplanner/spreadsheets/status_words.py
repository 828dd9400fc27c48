"""The words with which registration lists approve or cancel a row."""

import re

from fairplanner.spreadsheets.cells import is_placeholder, normalize_keyword

# These match normalized keywords, which have no spaces or punctuation.
NEGATIVE_WORD = (
    r"(cancell?(ed|ations?)|cxl|withdraw(n|als?)|withdrew|declined|rejected|denied|noshows?"
    r"|wait(ing)?list(ed)?|(not|nolonger)(attending|approved|coming)|(un|dis)approved|unconfirmed"
    r"|inactive|(dropped|backed|pulled|opted)out|onhold|deleted|refunded|archived)"
)
_YES = re.compile(r"yes|y|true|1|x|checked")
_NO = re.compile(r"no|n|false|0|unchecked")
_ADMISSION = r"approved|confirmed|accepted|registered|attending|willattend"
# Any other addition, as in "Confirmed absent", may reverse the meaning.
_APPROVED = re.compile(
    rf"({_ADMISSION}|yes|ok|booked|exhibiting|going|active|paid|checkedin|completed?)"
    rf"({_ADMISSION}|(un)?paid|invoiced|infull|inperson|and|on|(we|i)(will|are|am)?|attend|\d)*(by.+)?"
)
_EXCLUDED = re.compile(rf"{NEGATIVE_WORD}|pending|awaiting|cancel")
_DEFINITE_CANCELLATION = re.compile(
    r"cancel|cxl|withdr[ae]w|declined|rejected|denied|noshow|(dropped|backed|pulled|opted)out"
    r"|(not|nolonger|wont|cant|unableto)(attend|com(e|ing)|participat|exhibit)"
)
_RESERVATION = re.compile(r"request|pending|may|might|possibl|likely|(not|un)(cancel|withdr)")
_UNDECIDED = re.compile(r"tb[acd]|tobe\w+|unknown")
_SECTION_NOUN = r"(exhibitors|employers|districts|schools|organizations|registrations)?"
_EXCLUDED_HEADING = re.compile(rf"({NEGATIVE_WORD}|pending){_SECTION_NOUN}")
_APPROVED_HEADING = re.compile(rf"({_ADMISSION}){_SECTION_NOUN}")

# These match the text as it is written.
_CHECK_MARKS = ("✓", "✔", "☑", "✅")
_CANCELLATION = re.compile(
    r"\b(cancell?(ed|ing)|cxl|withdrew|withdraw(n|ing)|no[- ]?show|refunded|wait ?list(ed)?"
    r"|(dropped|backed|pulled) out|(not|no longer) (attending|coming|participating|exhibiting)"
    r"|(will not|won.t|cannot|can.t|unable to) (attend|come))\b",
    re.I,
)
# In a sentence these words are mostly about something else, as in "declined lunch".
_REFUSAL = re.compile(r"(?:^|[-(\[:]\s*)(cancel|declined|rejected|denied|dropped)\W*$", re.I)
_END_OF_STATEMENT = re.compile(r"\s*($|[^\w\s]|\d|(on|by|per|due)\b)", re.I)


def find_cancellation(text: str) -> str | None:
    """Return the words that mention a cancellation anywhere in `text`."""
    match = _CANCELLATION.search(text)
    return match[0] if match else None


def find_leading_cancellation(text: str) -> str | None:
    """Return "Canceled" for "Canceled 3/4" or "Canceled - flight", but not "Canceled lunch"."""
    statement = re.sub(r"^\W+", "", text)
    match = _CANCELLATION.match(statement)
    return match[0] if match and _END_OF_STATEMENT.match(statement, match.end()) else None


def find_refusal(text: str) -> str | None:
    """Return "declined" for a `text` that is this word or ends as "Birch (declined)" does."""
    match = _REFUSAL.search(text)
    return match[1] if match else None


def remove_cancellation(name: str) -> str:
    """Return "Birch" for "Birch (canceled 3/4)" and for "CANCELED - Birch"."""
    match = _CANCELLATION.search(name) or _REFUSAL.search(name)
    if match is None:
        return name
    return name[: match.start()].strip(" -([:*") or name[match.end() :]


def is_definite_cancellation(text: str) -> bool:
    """Whether `text` ends a registration, unlike "Waitlisted" or "Cancellation requested"."""
    keyword = normalize_keyword(text)
    is_uncertain = text.endswith("?") or _RESERVATION.search(keyword)
    return bool(_DEFINITE_CANCELLATION.search(keyword)) and not is_uncertain


def is_cross(text: str) -> bool:
    return normalize_keyword(text) == "x"


def is_code(text: str) -> bool:
    """Whether `text` means yes under a question, but anything as a status: X is often canceled."""
    return is_cross(text) or normalize_keyword(text) == "1"


def is_no(text: str) -> bool:
    return text == "☐" or bool(_NO.fullmatch(normalize_keyword(text)))


def is_excluded(text: str) -> bool:
    return is_no(text) or bool(_EXCLUDED.search(normalize_keyword(text)) or find_cancellation(text))


def is_approved(text: str) -> bool:
    keyword = normalize_keyword(text)
    is_affirmative = text in _CHECK_MARKS or _YES.fullmatch(keyword) or _APPROVED.fullmatch(keyword)
    return bool(is_affirmative) and "?" not in text and not is_excluded(text)


def is_admission(text: str) -> bool:
    """Whether `text` approves a registration in a word that, unlike "yes", needs no header."""
    return bool(_APPROVED_HEADING.fullmatch(normalize_keyword(text)))


def is_excluded_heading(text: str) -> bool:
    return bool(_EXCLUDED_HEADING.fullmatch(normalize_keyword(text)))


def is_empty_status(text: str) -> bool:
    is_undecided = text == "?" or _UNDECIDED.fullmatch(normalize_keyword(text))
    return is_placeholder(text) and not is_undecided
