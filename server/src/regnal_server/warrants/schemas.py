from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import Field

from regnal_server.limits import MAX_REIGN_SONG_COUNT
from regnal_server.schemas import Schema, Text, Timestamp
from regnal_server.sentences.schemas import Sentence


class WarrantStatus(StrEnum):
    PENDING = auto()
    PARTIAL = auto()
    SERVED = auto()


class WarrantOutcome(StrEnum):
    DELETED = auto()
    NOT_FOUND = auto()
    FAILED = auto()


class Warrant(Schema):
    id: UUID
    sentence_ids: list[UUID]
    created_at: Timestamp
    status: WarrantStatus
    served_at: Timestamp | None


class WarrantCreate(Schema):
    id: UUID
    sentence_ids: Annotated[list[UUID], Field(max_length=MAX_REIGN_SONG_COUNT, fail_fast=True)]


class WarrantSubmission(Schema):
    warrant: Warrant | None


class PendingWarrant(Schema):
    id: UUID
    created_at: Timestamp
    sentences: list[Sentence]


class SentenceClaim(Schema):
    sentence_id: UUID


class WarrantResult(Schema):
    sentence_id: UUID
    outcome: WarrantOutcome
    message: Text | None = None


class WarrantReport(Schema):
    results: Annotated[list[WarrantResult], Field(max_length=MAX_REIGN_SONG_COUNT, fail_fast=True)]
