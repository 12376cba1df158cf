from datetime import datetime, timedelta
from uuid import UUID

from regnal_server.accounts.changes import Change, begin_change
from regnal_server.context import Context
from regnal_server.errors import ApiError, ErrorCode
from regnal_server.pardons.service import mark_pardon_deleted
from regnal_server.sentences.models import SentenceAlias, SentenceRow
from regnal_server.sentences.queries import find_sentence, find_unrevoked_sentence, get_sentence
from regnal_server.sentences.schemas import (
    Sentence,
    SentenceCreate,
    SentenceObservation,
    SentenceState,
)
from regnal_server.warrants.items import close_open_item
from regnal_server.warrants.models import ItemState

# A deletion can take this long to reach the library that the phone reads.
DELETION_PROPAGATION_TIME = timedelta(hours=24)


async def create_sentence(context: Context, user_id: UUID, body: SentenceCreate) -> Sentence:
    db = context.db
    change = await begin_change(db, user_id)
    if sentence := await find_sentence(db, user_id, body.id):
        return Sentence.model_validate(sentence)
    if sentence := await find_unrevoked_sentence(db, user_id, body.library_id):
        db.add(SentenceAlias(user_id=user_id, id=body.id, sentence_id=sentence.id))
    else:
        sentenced_at = context.clamp_time(body.sentenced_at)
        sentence = SentenceRow(
            **body.model_dump(exclude={"sentenced_at"}),
            user_id=user_id,
            sentenced_at=sentenced_at,
            state=SentenceState.AWAITING,
            state_changed_at=sentenced_at,
            is_playlist_updated=False,
            cursor=change.cursor,
        )
        db.add(sentence)
        await mark_pardon_deleted(context, change, body.library_id)
    await db.commit()
    return Sentence.model_validate(sentence)


async def revoke_sentence(context: Context, user_id: UUID, sentence_id: UUID) -> Sentence:
    change = await begin_change(context.db, user_id)
    sentence = await get_sentence(context.db, user_id, sentence_id)
    if sentence.state is SentenceState.STRUCK:
        raise ApiError(ErrorCode.SENTENCE_STRUCK, "The song was already deleted.")
    if sentence.claimed_at is not None:
        raise ApiError(ErrorCode.SENTENCE_CLAIMED, "A device has claimed the song for deletion.")
    if sentence.state is SentenceState.AWAITING:
        sentence.set_state(SentenceState.SPARED, context.now)
        sentence.revoked_in_reign_number = change.reign_number or sentence.reign_number
        sentence.is_playlist_updated = False
        sentence.cursor = change.cursor
        await close_open_item(context, change, sentence.id, ItemState.SETTLED)
        await context.db.commit()
    return Sentence.model_validate(sentence)


async def update_sentence(
    context: Context, user_id: UUID, sentence_id: UUID, observation: SentenceObservation
) -> Sentence:
    change = await begin_change(context.db, user_id)
    sentence = await get_sentence(context.db, user_id, sentence_id)
    previous = Sentence.model_validate(sentence)
    observed_at = context.clamp_time(observation.observed_at)
    if observation.presence == "absent":
        await record_absence(context, change, sentence, observed_at)
    elif observation.presence == "present":
        await record_presence(context, change, sentence, observed_at)
    if observation.has_duplicate is not None:
        sentence.has_duplicate = observation.has_duplicate
    if observation.playlist_updated_for_state is sentence.state:
        sentence.is_playlist_updated = True
    updated = Sentence.model_validate(sentence)
    if updated != previous:
        sentence.cursor = change.cursor
        await context.db.commit()
    return updated


async def record_absence(
    context: Context, change: Change, sentence: SentenceRow, observed_at: datetime
) -> None:
    is_outdated = sentence.reopened_at is not None and observed_at < sentence.reopened_at
    if sentence.state is SentenceState.AWAITING and not is_outdated:
        sentence.set_state(SentenceState.STRUCK, context.now)
        await close_open_item(context, change, sentence.id, ItemState.SETTLED)


async def record_presence(
    context: Context, change: Change, sentence: SentenceRow, observed_at: datetime
) -> None:
    """A song that outlasts the propagation time was not deleted, so it can be sent again."""
    cutoff = observed_at - DELETION_PROPAGATION_TIME
    if sentence.state is SentenceState.STRUCK and sentence.state_changed_at <= cutoff:
        sentence.set_state(SentenceState.AWAITING, context.now)
        sentence.reopened_at = context.now
        sentence.mark_unsent()
    elif sentence.claimed_at is not None and sentence.claimed_at <= cutoff:
        sentence.mark_unsent()
        await close_open_item(context, change, sentence.id, ItemState.FAILED)
