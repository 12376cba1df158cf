from uuid import UUID

from regnal_server.accounts.changes import Change, begin_change
from regnal_server.context import Context
from regnal_server.errors import ApiError, ErrorCode
from regnal_server.pardons.models import PardonRow
from regnal_server.pardons.schemas import Pardon, PardonCreate
from regnal_server.sentences.queries import find_unrevoked_sentence


async def create_pardon(
    context: Context, user_id: UUID, library_id: str, body: PardonCreate
) -> Pardon:
    db = context.db
    change = await begin_change(db, user_id)
    if await find_unrevoked_sentence(db, user_id, library_id):
        raise ApiError(ErrorCode.SONG_BANISHED, "The song has an awaiting or struck sentence.")
    pardon = await db.get(PardonRow, (user_id, library_id))
    if pardon is None or pardon.is_deleted:
        pardon = await db.merge(
            PardonRow(
                user_id=user_id,
                library_id=library_id,
                title=body.title,
                artist=body.artist,
                pardoned_at=context.clamp_time(body.pardoned_at),
                reign_number=body.reign_number,
                is_deleted=False,
                cursor=change.cursor,
            )
        )
        await db.commit()
    return Pardon.model_validate(pardon)


async def delete_pardon(context: Context, user_id: UUID, library_id: str) -> None:
    change = await begin_change(context.db, user_id)
    if await mark_pardon_deleted(context, change, library_id):
        await context.db.commit()


async def mark_pardon_deleted(context: Context, change: Change, library_id: str) -> bool:
    """Turn the song's pardon into a tombstone, and return whether it had one."""
    pardon = await context.db.get(PardonRow, (change.user_id, library_id))
    if pardon is None or pardon.is_deleted:
        return False
    pardon.is_deleted = True
    pardon.title = pardon.artist = ""
    pardon.cursor = change.cursor
    return True
