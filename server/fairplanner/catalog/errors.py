from fairplanner.core.errors import NotFoundError


class FairNotFoundError(NotFoundError):
    def __init__(self) -> None:
        super().__init__("fair_not_found", "This fair is not available.")


class ExhibitorNotFoundError(NotFoundError):
    def __init__(self) -> None:
        super().__init__("exhibitor_not_found", "This exhibitor does not exist.")
