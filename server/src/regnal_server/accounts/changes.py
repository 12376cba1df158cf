"""The first step of every write to a user's data."""

from typing import NamedTuple
from uuid import UUID

from sqlalchemy import Text, bindparam, cast, func, update
from sqlalchemy.ext.asyncio import AsyncSession

from regnal_server.accounts.models import User
from regnal_server.errors import ApiError, ErrorCode
from regnal_server.updates.listener import CHANGE_CHANNEL

BEGIN_CHANGE = (
    update(User)
    .where(User.id == bindparam("user_id"))
    .values(cursor=User.cursor + 1)
    .returning(
        User.cursor,
        User.reign_id,
        User.reign_number,
        func.pg_notify(CHANGE_CHANNEL, cast(User.id, Text)),
    )
)


class Change(NamedTuple):
    user_id: UUID
    cursor: int
    reign_id: UUID | None
    reign_number: int


async def begin_change(db: AsyncSession, user_id: UUID) -> Change:
    """Lock the user's row, take the next cursor and queue the notification to other clients.

    The lock serializes the user's writes, so cursors commit in order. A caller that finds nothing
    to change returns without committing, which discards both the cursor and the notification.
    """
    connection = await db.connection()
    row = (await connection.execute(BEGIN_CHANGE, {"user_id": user_id})).one_or_none()
    if row is None:
        raise ApiError(ErrorCode.UNAUTHORIZED, "The account was deleted.")
    return Change(user_id, row.cursor, row.reign_id, row.reign_number)
