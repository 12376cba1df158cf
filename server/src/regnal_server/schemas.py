"""The base class and field types that every feature's schemas share."""

from datetime import UTC, datetime
from typing import Annotated

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    Field,
    PlainSerializer,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel

from regnal_server.limits import MAX_SIGNED_PAYLOAD_LENGTH, MAX_TEXT_LENGTH

MAX_INTEGER = 2**31 - 1
MAX_CURSOR = 2**53 - 1
MIN_TIMESTAMP = datetime(1970, 1, 1, tzinfo=UTC)


class Schema(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, from_attributes=True)


def reject_nul(text: str) -> str:
    if "\0" in text:
        raise ValueError("must not contain a NUL character")
    return text


def reject_before_epoch(timestamp: datetime) -> datetime:
    if timestamp < MIN_TIMESTAMP:
        raise ValueError("must not be before 1970")
    return timestamp


def format_timestamp(timestamp: datetime) -> str:
    """Match JavaScript's toISOString, so that clients can compare timestamps as strings."""
    return timestamp.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


Text = Annotated[str, Field(max_length=MAX_TEXT_LENGTH), AfterValidator(reject_nul)]
SignedPayload = Annotated[str, Field(max_length=MAX_SIGNED_PAYLOAD_LENGTH)]
Timestamp = Annotated[
    AwareDatetime,
    AfterValidator(reject_before_epoch),
    PlainSerializer(format_timestamp, when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]
Count = Annotated[int, Field(ge=0, le=MAX_INTEGER)]
Cursor = Annotated[int, Field(ge=0, le=MAX_CURSOR)]
ReignNumber = Annotated[int, Field(ge=1, le=MAX_INTEGER)]
LibraryId = Annotated[str, Field(pattern=r"^[A-Za-z0-9._-]{1,64}$")]
EntryId = Annotated[str, Field(pattern=r"^[A-Za-z0-9._-]{1,64}(#[1-9][0-9]{0,8})?$")]
