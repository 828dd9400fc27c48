from typing import Annotated

from fastapi import UploadFile
from pydantic import Field

from fairplanner.core.errors import InvalidInputError
from fairplanner.core.schemas import AdminRequest
from fairplanner.floor_plans.plan_file import MAX_STACKED_PAGE_COUNT


class FloorPlanFile(AdminRequest):
    file: Annotated[UploadFile, Field(description="A PDF, PNG or JPEG file.")]


class FloorPlanUpload(FloorPlanFile):
    page_number: Annotated[int | None, Field(ge=1, description="The only page of a PDF.")] = None
    page_numbers: Annotated[
        str,
        Field(
            pattern=r"^([1-9][0-9]{0,3}(, ?[1-9][0-9]{0,3})*)?$",
            description="The pages of a PDF to stack into one image, such as `1,3`. "
            "By default, the pages that show booths.",
        ),
    ] = ""
    previous_version: Annotated[
        int | None,
        Field(
            ge=0,
            description="Optional. The `version` of the plan that you last read, or 0 for none. If "
            "the request would replace another plan, the answer is 409 `edit_conflict`.",
        ),
    ] = None

    def parse_page_numbers(self) -> list[int]:
        if not self.page_numbers:
            return [self.page_number] if self.page_number else []
        numbers = list(dict.fromkeys(map(int, self.page_numbers.split(","))))
        if len(numbers) > MAX_STACKED_PAGE_COUNT:
            raise InvalidInputError(
                "too_many_pages", f"A floor plan holds at most {MAX_STACKED_PAGE_COUNT} pages."
            )
        return numbers
