"""Resolves a bearer token to the session or paired device that it identifies."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, select, update

from regnal_server.accounts.models import User
from regnal_server.auth.models import UserSession
from regnal_server.auth.schemas import ClientType
from regnal_server.auth.tokens import TokenType, decode_token
from regnal_server.context import Context
from regnal_server.devices.models import Device
from regnal_server.errors import ApiError, ErrorCode

SESSION_IDLE_LIFETIME = timedelta(days=365)
# Last-use times are written at these intervals at most, which keeps most requests read-only.
SESSION_USE_RESOLUTION = timedelta(days=1)
DEVICE_USE_RESOLUTION = timedelta(minutes=1)

SELECT_SESSION = (
    select(
        UserSession.user_id,
        UserSession.client_type,
        UserSession.last_used_at,
        User.unlocked_at,
        User.cursor,
    )
    .join(User)
    .where(UserSession.id == bindparam("session_id"))
)


@dataclass(frozen=True)
class UserPrincipal:
    user_id: UUID
    session_id: UUID
    client_type: ClientType
    is_unlocked: bool
    cursor: int

    def require_unlock(self) -> None:
        if not self.is_unlocked:
            raise ApiError(ErrorCode.UNLOCK_REQUIRED, "This action requires the unlock.")

    def require_write_access(self) -> None:
        """The web client is read-only without the unlock."""
        if self.client_type is ClientType.WEB:
            self.require_unlock()


@dataclass(frozen=True)
class DevicePrincipal:
    user_id: UUID
    device_id: UUID


async def find_principal(context: Context, token: str) -> UserPrincipal | DevicePrincipal | None:
    match decode_token(context.services.settings, token):
        case TokenType.SESSION, session_id:
            return await find_user_principal(context, session_id)
        case TokenType.DEVICE, token_id:
            return await find_device_principal(context, token_id)
        case _:
            return None


async def find_user_principal(context: Context, session_id: UUID) -> UserPrincipal | None:
    connection = await context.db.connection()
    row = (await connection.execute(SELECT_SESSION, {"session_id": session_id})).one_or_none()
    if row is None or context.now - row.last_used_at >= SESSION_IDLE_LIFETIME:
        return None
    if context.now - row.last_used_at >= SESSION_USE_RESOLUTION:
        await context.db.execute(
            update(UserSession).where(UserSession.id == session_id).values(last_used_at=context.now)
        )
        await context.db.commit()
    return UserPrincipal(
        row.user_id, session_id, row.client_type, row.unlocked_at is not None, row.cursor
    )


async def find_device_principal(context: Context, token_id: UUID) -> DevicePrincipal | None:
    device = await context.db.scalar(select(Device).where(Device.token_id == token_id))
    if device is None:
        return None
    if context.now - device.last_seen_at >= DEVICE_USE_RESOLUTION:
        await context.db.execute(
            update(Device).where(Device.id == device.id).values(last_seen_at=context.now)
        )
        await context.db.commit()
    return DevicePrincipal(device.user_id, device.id)
