from typing import Annotated
from uuid import UUID

from pydantic import Field, FiniteFloat, field_validator

from regnal_server.auth.schemas import ClientType
from regnal_server.limits import MAX_PAST_REIGN_COUNT, MAX_REIGN_SONG_COUNT
from regnal_server.schemas import Count, Cursor, EntryId, LibraryId, ReignNumber, Schema, Timestamp

# fail_fast keeps a long invalid list from producing one error object per item.
SONG_LIST = Field(max_length=MAX_REIGN_SONG_COUNT, fail_fast=True)


class ReignSummary(Schema):
    number: ReignNumber
    started_at: Timestamp
    ended_at: Timestamp
    song_count: Count


class InsertedEntry(Schema):
    entry_id: EntryId
    sort_key: FiniteFloat


class ReignCreation(Schema):
    started_at: Timestamp
    base_order: Annotated[list[LibraryId], SONG_LIST, Field(min_length=1)]
    past_reigns: Annotated[
        list[ReignSummary], Field(max_length=MAX_PAST_REIGN_COUNT, fail_fast=True)
    ]

    @field_validator("base_order")
    @classmethod
    def reject_duplicates(cls, base_order: list[str]) -> list[str]:
        if len(set(base_order)) != len(base_order):
            raise ValueError("must not contain a library ID twice")
        return base_order


class UnavailableUpdate(Schema):
    library_ids: Annotated[list[LibraryId], SONG_LIST]
    is_replacement: bool


class PlaybackUpdate(Schema):
    entry_id: EntryId
    offset_ms: Count
    is_playing: bool


class ReignUpdate(Schema):
    id: UUID
    number: ReignNumber
    cursor: Cursor
    creation: ReignCreation | None = None
    consumed: Annotated[list[EntryId], SONG_LIST] = Field(default_factory=list)
    inserted: Annotated[list[InsertedEntry], SONG_LIST] = Field(default_factory=list)
    unavailable: UnavailableUpdate | None = None
    playback: PlaybackUpdate | None = None
    ended_at: Timestamp | None = None


class ReignUpdateResult(Schema):
    reign_id: UUID
    cursor: int
    has_remote_changes: bool


class RemotePlayback(PlaybackUpdate):
    client_type: ClientType
    is_own_session: bool


class ReignState(Schema):
    id: UUID
    number: int
    started_at: Timestamp
    ended_at: Timestamp | None
    base_order: list[str] | None
    consumed_entry_ids: list[str]
    inserted_entries: list[InsertedEntry]
    unavailable_library_ids: list[str] | None
    playback: RemotePlayback | None
