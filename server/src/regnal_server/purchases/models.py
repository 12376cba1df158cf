from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from regnal_server.database import Base


class Purchase(Base):
    """A refunded transaction's signature still verifies, so its row outlives the account."""

    __tablename__ = "purchases"

    original_transaction_id: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    revoked_at: Mapped[datetime | None]
    # The time of the latest event applied to this row. Notifications can arrive out of order.
    last_event_at: Mapped[datetime]
