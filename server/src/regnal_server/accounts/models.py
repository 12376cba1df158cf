from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from regnal_server.database import Base


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str | None] = mapped_column(unique=True)
    apple_subject: Mapped[str | None] = mapped_column(unique=True)
    created_at: Mapped[datetime]
    unlocked_at: Mapped[datetime | None]
    first_reign_started_at: Mapped[datetime | None]
    cursor: Mapped[int] = mapped_column(BigInteger, default=0)
    # The current reign's identity is on this row so that the statement that locks it returns it.
    reign_id: Mapped[UUID | None]
    reign_number: Mapped[int] = mapped_column(default=0)

    @property
    def is_unlocked(self) -> bool:
        return self.unlocked_at is not None

    @property
    def has_apple_sign_in(self) -> bool:
        return self.apple_subject is not None
