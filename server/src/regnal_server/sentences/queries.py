from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from regnal_server.errors import ApiError, ErrorCode
from regnal_server.sentences.models import SentenceAlias, SentenceRow
from regnal_server.sentences.schemas import SentenceState


async def find_sentence(db: AsyncSession, user_id: UUID, sentence_id: UUID) -> SentenceRow | None:
    """Look a sentence up by its ID or by one of its aliases."""
    alias = await db.get(SentenceAlias, (user_id, sentence_id))
    return await db.get(SentenceRow, (user_id, alias.sentence_id if alias else sentence_id))


async def get_sentence(db: AsyncSession, user_id: UUID, sentence_id: UUID) -> SentenceRow:
    sentence = await find_sentence(db, user_id, sentence_id)
    if sentence is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"No sentence has the ID {sentence_id}.")
    return sentence


async def find_unrevoked_sentence(
    db: AsyncSession, user_id: UUID, library_id: str
) -> SentenceRow | None:
    """Return the song's awaiting or struck sentence. A song has at most one."""
    return await db.scalar(
        select(SentenceRow).where(
            SentenceRow.user_id == user_id,
            SentenceRow.library_id == library_id,
            SentenceRow.state != SentenceState.SPARED,
        )
    )
