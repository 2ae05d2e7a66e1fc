from datetime import datetime
from enum import StrEnum
from typing import Annotated, TypeVar

from pydantic import Field, PlainValidator, model_validator
from pydantic.json_schema import SkipJsonSchema

from meantime.accounts.schemas import User, UserInput
from meantime.billing.schemas import Entitlement, Usage
from meantime.errors import ApiError, ErrorCode
from meantime.records import schemas as records
from meantime.schema_types import Schema

MAX_PUSH_RECORD_COUNT = 1_000


class InvalidRecord:
    """Takes the place of a pushed value that failed validation, so that the rest is stored."""

    def __init__(self, value: object) -> None:
        record_id = value.get("id") if isinstance(value, dict) else None
        self.id = record_id if isinstance(record_id, str) and record_id.isascii() else ""


RecordT = TypeVar("RecordT")
_Fallback = SkipJsonSchema[Annotated[InvalidRecord, PlainValidator(InvalidRecord)]]
Pushed = Annotated[RecordT | _Fallback, Field(union_mode="left_to_right")]


class PushRequest(Schema):
    """At most 1,000 records in total, not counting `user`."""

    items: list[Pushed[records.ItemInput]] = Field(default_factory=list)
    steps: list[Pushed[records.NextStepInput]] = Field(default_factory=list)
    categories: list[Pushed[records.CategoryInput]] = Field(default_factory=list)
    places: list[Pushed[records.PlaceInput]] = Field(default_factory=list)
    captures: list[Pushed[records.CaptureInput]] = Field(default_factory=list)
    pick_events: list[Pushed[records.PickEventInput]] = Field(default_factory=list)
    user: Pushed[UserInput] | None = None

    @model_validator(mode="before")
    @classmethod
    def check_record_count(cls, body: object) -> object:
        """Refuse an oversized push before any time is spent on its records."""
        if isinstance(body, dict):
            record_count = sum(len(value) for value in body.values() if isinstance(value, list))
            if record_count > MAX_PUSH_RECORD_COUNT:
                raise ApiError(
                    ErrorCode.PAYLOAD_TOO_LARGE,
                    f"A push holds at most {MAX_PUSH_RECORD_COUNT} records; got {record_count}.",
                )
        return body


class RejectionCode(StrEnum):
    INVALID_RECORD = "invalid_record"
    FUTURE_TIMESTAMP = "future_timestamp"


class RejectedRecord(Schema):
    id: str
    code: RejectionCode


class PushResponse(Schema):
    rejected_records: list[RejectedRecord]
    server_time: datetime


class PullResponse(Schema):
    """One page of changed records. `user`, `usage` and `entitlement` are on every page."""

    items: list[records.Item] = Field(default_factory=list)
    steps: list[records.NextStep] = Field(default_factory=list)
    categories: list[records.Category] = Field(default_factory=list)
    places: list[records.Place] = Field(default_factory=list)
    captures: list[records.Capture] = Field(default_factory=list)
    pick_events: list[records.PickEvent] = Field(default_factory=list)
    sort_results: list[records.SortResult] = Field(default_factory=list)
    daily_plans: list[records.DailyPlan] = Field(default_factory=list)
    purged_records: list[records.PurgedRecord] = Field(default_factory=list)
    user: User
    usage: Usage
    entitlement: Entitlement
    server_time: datetime
    cursor: datetime = Field(description="Send this back unchanged as `since`.")
    has_more: bool
