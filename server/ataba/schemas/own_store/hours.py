from datetime import date
from typing import Annotated, Self

from pydantic import Field, StringConstraints, model_validator

from ataba.schemas.base import RequestModel
from ataba.schemas.fields import Text

MAX_DAILY_INTERVAL_COUNT = 4

LocalTime = Annotated[str, StringConstraints(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]


class HoursIntervalInput(RequestModel):
    """`close` at or before `open` ends on the next day, so 00:00 to 00:00 is the whole day."""

    open: LocalTime
    close: LocalTime


class WeeklyIntervalInput(HoursIntervalInput):
    day: int = Field(ge=1, le=7, description="ISO weekday: 1 is Monday.")


WeeklyHoursInput = Annotated[
    list[WeeklyIntervalInput], Field(min_length=1, max_length=7 * MAX_DAILY_INTERVAL_COUNT)
]


class HoursOverrideInput(RequestModel):
    label: Text = Field(min_length=1, max_length=40)
    starts_on: date
    ends_on: date
    intervals: list[HoursIntervalInput] = Field(
        max_length=MAX_DAILY_INTERVAL_COUNT, description="An empty list closes the store on these dates."
    )

    @model_validator(mode="after")
    def validate_date_order(self) -> Self:
        if self.ends_on < self.starts_on:
            raise ValueError(f"endsOn must not precede startsOn={self.starts_on}, got {self.ends_on}")
        return self
