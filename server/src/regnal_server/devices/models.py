from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from regnal_server.database import Base, OwnerId


class PairingCodeRow(Base):
    __tablename__ = "pairing_codes"

    code: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[OwnerId]
    expires_at: Mapped[datetime]


class Device(Base):
    """An installation that pairs again keeps its row, and so its unreported claims."""

    __tablename__ = "devices"
    __table_args__ = (UniqueConstraint("user_id", "installation_id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[OwnerId]
    installation_id: Mapped[UUID]
    # Null once the device is unpaired.
    token_id: Mapped[UUID | None] = mapped_column(unique=True)
    name: Mapped[str]
    paired_at: Mapped[datetime]
    last_seen_at: Mapped[datetime]
