from typing import Annotated

from fastapi import UploadFile
from pydantic import Field

from fairplanner.core.schemas import AdminRequest


class FloorPlanUpload(AdminRequest):
    file: Annotated[UploadFile, Field(description="A PDF, PNG or JPEG file.")]
    page_number: Annotated[int, Field(ge=1, description="The page of a PDF.")] = 1
