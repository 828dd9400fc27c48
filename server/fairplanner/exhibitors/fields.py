"""The constraints on an exhibitor's values."""

from typing import Annotated

from pydantic import Field

from fairplanner.core.fields import Count, Name, Text

Description = Annotated[Text, Field(max_length=10_000)]
ValueList = Annotated[list[Name], Field(max_length=500)]
OpenPositions = Annotated[Count, Field(le=100_000)]
StartingSalary = Annotated[Count, Field(le=1_000_000, description="Dollars per year.")]
