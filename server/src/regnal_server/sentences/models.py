from datetime import datetime
from uuid import UUID

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from regnal_server.database import Base, OwnerKey, RowCursor
from regnal_server.sentences.schemas import SentenceState


class SentenceRow(Base):
    __tablename__ = "sentences"
    __table_args__ = (
        Index(None, "user_id", "cursor"),
        Index(
            None, "user_id", "library_id", unique=True, postgresql_where=text("state != 'spared'")
        ),
    )

    user_id: Mapped[OwnerKey]
    id: Mapped[UUID] = mapped_column(primary_key=True)
    library_id: Mapped[str]
    title: Mapped[str]
    artist: Mapped[str]
    album: Mapped[str]
    duration_ms: Mapped[int]
    track_number: Mapped[int]
    disc_number: Mapped[int]
    artwork_url: Mapped[str | None]
    has_duplicate: Mapped[bool | None]
    reign_number: Mapped[int]
    sentenced_at: Mapped[datetime]
    state: Mapped[SentenceState]
    state_changed_at: Mapped[datetime]
    # When the row last went from struck back to awaiting.
    reopened_at: Mapped[datetime | None]
    revoked_in_reign_number: Mapped[int | None]
    sent_in_warrant_at: Mapped[datetime | None]
    claimed_at: Mapped[datetime | None]
    claimed_by_device_id: Mapped[UUID | None]
    is_playlist_updated: Mapped[bool]
    cursor: Mapped[RowCursor]

    def set_state(self, state: SentenceState, now: datetime) -> None:
        self.state = state
        self.state_changed_at = now
        self.release_claim()

    def release_claim(self) -> None:
        self.claimed_at = None
        self.claimed_by_device_id = None

    def mark_unsent(self) -> None:
        self.sent_in_warrant_at = None
        self.release_claim()

    def is_claimed_by_other(self, device_id: UUID) -> bool:
        return self.claimed_by_device_id not in (None, device_id)


class SentenceAlias(Base):
    """An ID that a client submitted for a song that already had a sentence."""

    __tablename__ = "sentence_aliases"

    user_id: Mapped[OwnerKey]
    id: Mapped[UUID] = mapped_column(primary_key=True)
    sentence_id: Mapped[UUID]
