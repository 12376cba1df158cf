"""Each reign has a `Reign` row. Only the current one has an order, events and playback."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import Dialect, Index, Text, TypeDecorator
from sqlalchemy.orm import Mapped, mapped_column

from regnal_server.auth.schemas import ClientType
from regnal_server.database import Base, OwnerKey, RowCursor


class LibraryIdList(TypeDecorator[list[str]]):
    """Space-separated text: one value to encode, where an array has one per song."""

    impl = Text
    cache_ok = True

    def process_bind_param(self, value: list[str] | None, dialect: Dialect) -> str | None:
        return None if value is None else " ".join(value)

    def process_result_value(self, value: str | None, dialect: Dialect) -> list[str] | None:
        return None if value is None else value.split()


class Reign(Base):
    __tablename__ = "reigns"

    user_id: Mapped[OwnerKey]
    number: Mapped[int] = mapped_column(primary_key=True)
    started_at: Mapped[datetime]
    ended_at: Mapped[datetime | None]
    # Set when a later reign replaces this one.
    song_count: Mapped[int | None]


class BaseOrder(Base):
    __tablename__ = "base_orders"

    user_id: Mapped[OwnerKey]
    library_ids: Mapped[list[str]] = mapped_column(LibraryIdList)


class UnavailableSongs(Base):
    __tablename__ = "unavailable_songs"

    user_id: Mapped[OwnerKey]
    library_ids: Mapped[list[str]] = mapped_column(LibraryIdList)
    cursor: Mapped[RowCursor]


class EntryConsumed(Base):
    __tablename__ = "consumed_entries"
    __table_args__ = (Index(None, "user_id", "cursor"),)

    user_id: Mapped[OwnerKey]
    entry_id: Mapped[str] = mapped_column(primary_key=True)
    cursor: Mapped[RowCursor]
    # Orders the entries that one request stored, which share a cursor.
    request_index: Mapped[int]


class EntryInserted(Base):
    __tablename__ = "inserted_entries"
    __table_args__ = (Index(None, "user_id", "cursor"),)

    user_id: Mapped[OwnerKey]
    entry_id: Mapped[str] = mapped_column(primary_key=True)
    sort_key: Mapped[float]
    cursor: Mapped[RowCursor]


class Playback(Base):
    __tablename__ = "playbacks"

    user_id: Mapped[OwnerKey]
    entry_id: Mapped[str]
    offset_ms: Mapped[int]
    is_playing: Mapped[bool]
    session_id: Mapped[UUID]
    client_type: Mapped[ClientType]
    updated_at: Mapped[datetime]
    cursor: Mapped[RowCursor]
