from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from regnal_server.database import Base


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    # A keyed hash, so that the table holds no email or network address.
    key: Mapped[bytes] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
