from datetime import datetime

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from regnal_server.database import Base, OwnerKey, RowCursor


class PardonRow(Base):
    __tablename__ = "pardons"
    __table_args__ = (Index(None, "user_id", "cursor"),)

    user_id: Mapped[OwnerKey]
    library_id: Mapped[str] = mapped_column(primary_key=True)
    title: Mapped[str]
    artist: Mapped[str]
    pardoned_at: Mapped[datetime]
    reign_number: Mapped[int]
    # A deleted pardon stays as a tombstone, so that other clients learn of the deletion.
    is_deleted: Mapped[bool]
    cursor: Mapped[RowCursor]
