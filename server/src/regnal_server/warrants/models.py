from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from regnal_server.database import Base, OwnerKey, RowCursor
from regnal_server.warrants.schemas import WarrantOutcome, WarrantStatus


class ItemState(StrEnum):
    OPEN = auto()
    # The sentence became struck or spared.
    SETTLED = auto()
    # The sentence is still awaiting, and left the warrant so that it can be sent again.
    FAILED = auto()


class WarrantRow(Base):
    __tablename__ = "warrants"

    user_id: Mapped[OwnerKey]
    id: Mapped[UUID] = mapped_column(primary_key=True)
    created_at: Mapped[datetime]
    status: Mapped[WarrantStatus]
    served_at: Mapped[datetime | None]
    cursor: Mapped[RowCursor]


class WarrantItem(Base):
    """One sentence of a warrant. A sentence has an open item only while awaiting and sent."""

    __tablename__ = "warrant_items"
    __table_args__ = (Index(None, "user_id", "sentence_id"),)

    user_id: Mapped[OwnerKey]
    warrant_id: Mapped[UUID] = mapped_column(primary_key=True)
    sentence_id: Mapped[UUID] = mapped_column(primary_key=True)
    request_index: Mapped[int]
    state: Mapped[ItemState]
    outcome: Mapped[WarrantOutcome | None]
    message: Mapped[str | None]
