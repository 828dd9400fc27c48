from fairplanner.core.errors import NotFoundError


class ExhibitorNotFoundError(NotFoundError):
    def __init__(self) -> None:
        super().__init__("exhibitor_not_found", "This exhibitor does not exist.")
