from typing import Annotated
from uuid import UUID

from pydantic import Field

from meantime.fields import ItemKind
from meantime.records.schemas import Proposal
from meantime.schema_types import (
    NOT_BLANK,
    CaptureText,
    EstimatedMinutes,
    GapMinutes,
    Instant,
    Locale,
    Notes,
    Schema,
    StepMinutes,
    StepText,
    Title,
)
from meantime.timezones import DeviceTimezone, TimezoneName

StepTexts = Annotated[list[StepText], Field(max_length=200)]


class SortRequest(DeviceTimezone):
    text: CaptureText
    timezone: TimezoneName
    usual_gap_minutes: GapMinutes
    locale: Locale | None = None
    capture_id: UUID | None = None
    captured_at: Instant | None = None


class SortResponse(Schema):
    items: list[Proposal]


class StepsRequest(Schema):
    title: Annotated[Title, NOT_BLANK]
    kind: ItemKind
    usual_gap_minutes: GapMinutes
    notes: Notes | None = None
    estimated_minutes: EstimatedMinutes | None = None
    kept_steps: StepTexts = Field(default=[], description="Steps not to suggest again.")
    replaced_steps: StepTexts = Field(default=[], description="Steps that the result replaces.")
    is_scheduled: bool = Field(default=False, description="The item has a fixed time already.")


class SuggestedStep(Schema):
    text: StepText
    minutes: StepMinutes


class StepsResponse(Schema):
    steps: list[SuggestedStep]
