from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from regnal_server.auth.schemas import ClientType
from regnal_server.database import Base, OwnerId, OwnerKey


class UserSession(Base):
    __tablename__ = "sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[OwnerId]
    client_type: Mapped[ClientType]
    created_at: Mapped[datetime]
    last_used_at: Mapped[datetime] = mapped_column(index=True)


class SignInLink(Base):
    __tablename__ = "sign_in_links"

    token_hash: Mapped[bytes] = mapped_column(primary_key=True)
    email: Mapped[str] = mapped_column(index=True)
    # Set when a signed-in user asked to link `email` to their account.
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    expires_at: Mapped[datetime]


class UsedAppleNonce(Base):
    __tablename__ = "used_apple_nonces"

    nonce_hash: Mapped[str] = mapped_column(primary_key=True)
    expires_at: Mapped[datetime]


class AppleRefreshToken(Base):
    """Kept only so that it can be revoked when the account is deleted."""

    __tablename__ = "apple_refresh_tokens"

    user_id: Mapped[OwnerKey]
    client_id: Mapped[str] = mapped_column(primary_key=True)
    token: Mapped[str]


class AppleTokenRevocation(Base):
    """A deleted account's refresh token, until Apple confirms its revocation."""

    __tablename__ = "apple_token_revocations"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    client_id: Mapped[str]
    token: Mapped[str]
    created_at: Mapped[datetime]
