from datetime import datetime
from uuid import UUID

from pydantic import Field

from ataba.domain.enums import Role
from ataba.models.operations.problem_report import ProblemCategory
from ataba.schemas.base import Page, RequestModel, ResponseModel
from ataba.schemas.fields import Text


class ProblemInput(RequestModel):
    category: ProblemCategory
    description: Text = Field(default="", max_length=500, description="Required if category is other.")


class ProblemResolution(RequestModel):
    resolution: Text = Field(min_length=1, max_length=500)


class ProblemResponse(ResponseModel):
    id: UUID
    reporter_role: Role
    category: ProblemCategory
    description: str
    created_at: datetime
    resolved_at: datetime | None
    resolution: str | None = Field(description="A preset key that the app translates, or typed text.")


class ProblemPage(Page[ProblemResponse]):
    pass


class ProblemResolvedEvent(ResponseModel):
    """The payload of the `problem.resolved` socket event."""

    order_id: UUID
