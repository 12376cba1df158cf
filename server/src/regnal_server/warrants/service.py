from itertools import groupby
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Uuid, and_, any_, func, literal, select, update
from sqlalchemy.dialects.postgresql import aggregate_order_by

from regnal_server.accounts.changes import Change, begin_change
from regnal_server.auth.principals import DevicePrincipal
from regnal_server.context import Context
from regnal_server.errors import ApiError, ErrorCode
from regnal_server.sentences.models import SentenceAlias, SentenceRow
from regnal_server.sentences.queries import get_sentence
from regnal_server.sentences.schemas import Sentence, SentenceState
from regnal_server.warrants.items import update_warrant_status
from regnal_server.warrants.models import ItemState, WarrantItem, WarrantRow
from regnal_server.warrants.schemas import (
    PendingWarrant,
    Warrant,
    WarrantCreate,
    WarrantOutcome,
    WarrantResult,
    WarrantStatus,
)

ITEM_WARRANT = and_(
    WarrantItem.user_id == WarrantRow.user_id, WarrantItem.warrant_id == WarrantRow.id
)
ITEM_SENTENCE = and_(
    WarrantItem.user_id == SentenceRow.user_id, WarrantItem.sentence_id == SentenceRow.id
)


def match_sentence_ids(sentence_ids: list[UUID]) -> ColumnElement[bool]:
    """Bind one array, because a statement takes at most 65,535 parameters."""
    return SentenceRow.id == any_(literal(sentence_ids, ARRAY(Uuid)))


async def list_warrants(
    context: Context, user_id: UUID, condition: ColumnElement[bool]
) -> list[Warrant]:
    sentence_ids = func.array_agg(
        aggregate_order_by(WarrantItem.sentence_id, WarrantItem.request_index)
    )
    rows = await context.db.execute(
        select(
            WarrantRow.id,
            WarrantRow.created_at,
            WarrantRow.status,
            WarrantRow.served_at,
            sentence_ids.label("sentence_ids"),
        )
        .join(WarrantItem, ITEM_WARRANT)
        .where(WarrantRow.user_id == user_id, condition)
        .group_by(WarrantRow.user_id, WarrantRow.id)
        .order_by(WarrantRow.created_at, WarrantRow.id)
    )
    return [Warrant.model_validate(row) for row in rows]


async def get_warrant_row(context: Context, user_id: UUID, warrant_id: UUID) -> WarrantRow:
    warrant = await context.db.get(WarrantRow, (user_id, warrant_id))
    if warrant is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"No warrant has the ID {warrant_id}.")
    return warrant


async def submit_warrant(context: Context, user_id: UUID, body: WarrantCreate) -> Warrant | None:
    db = context.db
    change = await begin_change(db, user_id)
    if stored_warrants := await list_warrants(context, user_id, WarrantRow.id == body.id):
        return stored_warrants[0]
    sentence_ids = await mark_sentences_sent(context, change, body.sentence_ids)
    if not sentence_ids:
        return None
    warrant = Warrant(
        id=body.id,
        sentence_ids=sentence_ids,
        created_at=context.now,
        status=WarrantStatus.PENDING,
        served_at=None,
    )
    columns = warrant.model_dump(exclude={"sentence_ids"})
    db.add(WarrantRow(**columns, user_id=user_id, cursor=change.cursor))
    db.add_all(
        WarrantItem(
            user_id=user_id,
            warrant_id=body.id,
            sentence_id=sentence_id,
            request_index=index,
            state=ItemState.OPEN,
        )
        for index, sentence_id in enumerate(sentence_ids)
    )
    await db.commit()
    return warrant


async def mark_sentences_sent(
    context: Context, change: Change, requested_ids: list[UUID]
) -> list[UUID]:
    """Return the requested sentences that were awaiting and unsent, in the requested order."""
    aliases = await context.db.scalars(
        select(SentenceAlias).where(SentenceAlias.user_id == change.user_id)
    )
    id_by_alias = {alias.id: alias.sentence_id for alias in aliases}
    sentence_ids = list(dict.fromkeys(id_by_alias.get(id, id) for id in requested_ids))
    sent_ids = set(
        await context.db.scalars(
            update(SentenceRow)
            .where(
                SentenceRow.user_id == change.user_id,
                match_sentence_ids(sentence_ids),
                SentenceRow.state == SentenceState.AWAITING,
                SentenceRow.sent_in_warrant_at.is_(None),
            )
            .values(sent_in_warrant_at=context.now, cursor=change.cursor)
            .returning(SentenceRow.id)
        )
    )
    return [sentence_id for sentence_id in sentence_ids if sentence_id in sent_ids]


async def list_pending_warrants(context: Context, user_id: UUID) -> list[PendingWarrant]:
    rows = await context.db.execute(
        select(WarrantRow, SentenceRow)
        .select_from(WarrantRow)
        .join(WarrantItem, ITEM_WARRANT)
        .join(SentenceRow, ITEM_SENTENCE)
        .where(WarrantRow.user_id == user_id, WarrantItem.state == ItemState.OPEN)
        .order_by(WarrantRow.created_at, WarrantRow.id, WarrantItem.request_index)
    )
    return [
        PendingWarrant(
            id=warrant.id,
            created_at=warrant.created_at,
            sentences=[Sentence.model_validate(sentence) for _, sentence in warrant_rows],
        )
        for warrant, warrant_rows in groupby(rows, key=lambda row: row.WarrantRow)
    ]


async def claim_sentence(
    context: Context, device: DevicePrincipal, warrant_id: UUID, sentence_id: UUID
) -> Sentence:
    db, user_id = context.db, device.user_id
    change = await begin_change(db, user_id)
    await get_warrant_row(context, user_id, warrant_id)
    sentence = await get_sentence(db, user_id, sentence_id)
    item = await db.get(WarrantItem, (user_id, warrant_id, sentence.id))
    if item is None or item.state is not ItemState.OPEN:
        raise ApiError(
            ErrorCode.SENTENCE_NOT_AWAITING, "The sentence is not awaiting in this warrant."
        )
    if sentence.is_claimed_by_other(device.device_id):
        raise ApiError(ErrorCode.SENTENCE_CLAIMED, "Another device has claimed the sentence.")
    # A repeated claim renews its time, so that it cannot be released just before the deletion.
    sentence.claimed_at = context.now
    sentence.claimed_by_device_id = device.device_id
    sentence.cursor = change.cursor
    await db.commit()
    return Sentence.model_validate(sentence)


async def report_warrant_results(
    context: Context, device: DevicePrincipal, warrant_id: UUID, results: list[WarrantResult]
) -> Warrant:
    db, user_id = context.db, device.user_id
    change = await begin_change(db, user_id)
    warrant_row = await get_warrant_row(context, user_id, warrant_id)
    first_results = {result.sentence_id: result for result in reversed(results)}
    unreported_rows = await db.execute(
        select(WarrantItem, SentenceRow)
        .join(SentenceRow, ITEM_SENTENCE)
        .where(
            WarrantItem.user_id == user_id,
            WarrantItem.warrant_id == warrant_id,
            WarrantItem.outcome.is_(None),
            match_sentence_ids(list(first_results)),
        )
    )
    has_changed = False
    for item, sentence in unreported_rows:
        if not sentence.is_claimed_by_other(device.device_id):
            apply_result(context, change, item, sentence, first_results[sentence.id])
            has_changed = True
    await update_warrant_status(context, change, warrant_row)
    [warrant] = await list_warrants(context, user_id, WarrantRow.id == warrant_id)
    if has_changed:
        await db.commit()
    return warrant


def apply_result(
    context: Context,
    change: Change,
    item: WarrantItem,
    sentence: SentenceRow,
    result: WarrantResult,
) -> None:
    """A result for a closed item is recorded, but its sentence has moved on and stays as it is."""
    item.outcome = result.outcome
    item.message = result.message
    if item.state is not ItemState.OPEN:
        return
    if result.outcome is WarrantOutcome.FAILED:
        item.state = ItemState.FAILED
        sentence.mark_unsent()
    else:
        item.state = ItemState.SETTLED
        sentence.set_state(SentenceState.STRUCK, context.now)
    sentence.cursor = change.cursor
