from fairplanner.core.errors import ConflictError, ForbiddenError, InvalidInputError, NotFoundError


class InterviewNotFoundError(NotFoundError):
    """Also for another user's interview, whose existence must not show."""

    def __init__(self) -> None:
        super().__init__("interview_not_found", "This interview could not be found.")


class SlotTakenError(ConflictError):
    def __init__(self, detail: str) -> None:
        super().__init__("slot_taken", detail)


class AlreadyBookedError(ConflictError):
    def __init__(self, detail: str) -> None:
        super().__init__("already_booked", detail)


class InvalidSlotError(InvalidInputError):
    def __init__(self) -> None:
        super().__init__("slot_invalid", "That time is not one of this fair's interview times.")


class InterviewsDisabledError(ForbiddenError):
    def __init__(self) -> None:
        super().__init__("interviews_disabled", "The organizer has turned interviews off.")


class InterviewerNotFoundError(NotFoundError):
    def __init__(self) -> None:
        super().__init__(
            "interviewer_not_found", "That interviewer is no longer on your booth's team."
        )


class CandidateDeletedError(NotFoundError):
    def __init__(self) -> None:
        super().__init__("seeker_deleted", "This candidate has deleted their account.")
