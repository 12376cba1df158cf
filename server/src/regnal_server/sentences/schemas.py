from enum import StrEnum, auto
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field

from regnal_server.limits import MAX_TEXT_LENGTH
from regnal_server.schemas import (
    Count,
    LibraryId,
    ReignNumber,
    Schema,
    Text,
    Timestamp,
    reject_nul,
)

ArtworkUrl = Annotated[
    str, Field(max_length=MAX_TEXT_LENGTH, pattern=r"^https?://"), AfterValidator(reject_nul)
]


class SentenceState(StrEnum):
    AWAITING = auto()
    STRUCK = auto()
    SPARED = auto()


class SongDetails(Schema):
    library_id: LibraryId
    title: Text
    artist: Text
    album: Text
    duration_ms: Count
    track_number: Count
    disc_number: Count
    artwork_url: ArtworkUrl | None


class SentenceCreate(SongDetails):
    id: UUID
    sentenced_at: Timestamp
    reign_number: ReignNumber
    has_duplicate: bool | None


class Sentence(SentenceCreate):
    state: SentenceState
    state_changed_at: Timestamp
    sent_in_warrant_at: Timestamp | None
    revoked_in_reign_number: int | None
    claimed_at: Timestamp | None
    is_playlist_updated: bool


class SentenceObservation(Schema):
    observed_at: Timestamp
    presence: Literal["absent", "present"] | None = None
    has_duplicate: bool | None = None
    playlist_updated_for_state: SentenceState | None = None
