from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import Text, delete, func, literal, select, update
from sqlalchemy.dialects.postgresql import aggregate_order_by

from regnal_server.accounts.changes import Change, begin_change
from regnal_server.accounts.models import User
from regnal_server.auth.principals import UserPrincipal
from regnal_server.context import Context
from regnal_server.errors import ApiError, ErrorCode
from regnal_server.reigns import events
from regnal_server.reigns.models import (
    BaseOrder,
    EntryConsumed,
    EntryInserted,
    Playback,
    Reign,
    UnavailableSongs,
)
from regnal_server.reigns.schemas import (
    InsertedEntry,
    ReignCreation,
    ReignState,
    ReignSummary,
    ReignUpdate,
    ReignUpdateResult,
    RemotePlayback,
    UnavailableUpdate,
)

# A client that is killed while playing never reports a pause.
PLAYING_REPORT_LIFETIME = timedelta(minutes=10)


async def update_reign(
    context: Context, user: UserPrincipal, body: ReignUpdate
) -> ReignUpdateResult:
    change = await begin_change(context.db, user.user_id)
    previous_cursor = change.cursor - 1
    is_current = (body.id, body.number) == (change.reign_id, change.reign_number)
    unseen_unavailable_ids = None
    if not is_current:
        if change.reign_id is not None and body.number <= change.reign_number:
            return ReignUpdateResult(
                reign_id=change.reign_id, cursor=previous_cursor, has_remote_changes=True
            )
        unseen_unavailable_ids = await find_unavailable_ids(context, user.user_id, body.cursor)
        await replace_reign(context, change, user, body)
    has_changed = await merge_events(context, change, user, body) or not is_current
    if unseen_unavailable_ids:
        # The client shuffled without knowing that these songs had left the library.
        addition = UnavailableUpdate(library_ids=unseen_unavailable_ids, is_replacement=False)
        await events.store_unavailable_songs(context, change, addition)
    if has_changed:
        await context.db.commit()
    return ReignUpdateResult(
        reign_id=body.id,
        cursor=change.cursor if has_changed else previous_cursor,
        has_remote_changes=previous_cursor != body.cursor,
    )


async def merge_events(
    context: Context, change: Change, user: UserPrincipal, body: ReignUpdate
) -> bool:
    has_changed = False
    if body.consumed:
        has_changed |= await events.store_consumed_entries(context, change, body.consumed)
    if body.inserted:
        has_changed |= await events.store_inserted_entries(context, change, body.inserted)
    if body.unavailable:
        has_changed |= await events.store_unavailable_songs(context, change, body.unavailable)
    if body.playback:
        has_changed |= await events.store_playback(
            context, change, user, body.playback, body.cursor
        )
    if body.ended_at:
        reign = await context.db.get_one(Reign, (change.user_id, body.number))
        has_changed |= end_reign(context, reign, body.ended_at)
    return has_changed


def end_reign(context: Context, reign: Reign, ended_at: datetime) -> bool:
    """Set `ended_at` once. Another device's clock may put it before `started_at`."""
    if reign.ended_at is not None:
        return False
    reign.ended_at = max(reign.started_at, context.clamp_time(ended_at))
    return True


async def replace_reign(
    context: Context, change: Change, user: UserPrincipal, body: ReignUpdate
) -> None:
    db, user_id, creation = context.db, change.user_id, body.creation
    if creation is None:
        raise ApiError(ErrorCode.REIGN_UNKNOWN, f"Reign {body.number} requires `creation`.")
    if body.id == change.reign_id:
        raise ApiError(ErrorCode.INVALID_REQUEST, f"`id` belongs to reign {change.reign_number}.")
    if body.number > 1:
        user.require_unlock()
    await store_summaries(context, change, body.number, creation)
    for model in (BaseOrder, EntryConsumed, EntryInserted, UnavailableSongs, Playback):
        await db.execute(delete(model).where(model.user_id == user_id))
    started_at = context.clamp_time(creation.started_at)
    db.add(Reign(user_id=user_id, number=body.number, started_at=started_at))
    db.add(BaseOrder(user_id=user_id, library_ids=creation.base_order))
    await db.flush()
    earliest_start = select(func.min(Reign.started_at)).where(Reign.user_id == user_id)
    await db.execute(
        update(User)
        .where(User.id == user_id)
        .values(
            reign_id=body.id,
            reign_number=body.number,
            first_reign_started_at=func.coalesce(
                User.first_reign_started_at, earliest_start.scalar_subquery()
            ),
        )
    )


async def store_summaries(
    context: Context, change: Change, new_number: int, creation: ReignCreation
) -> None:
    """Summarize the reign being replaced, and add the reigns that the client ended offline."""
    db = context.db
    summaries = {
        summary.number: summary for summary in creation.past_reigns if summary.number < new_number
    }
    stored_reigns = await db.scalars(select(Reign).where(Reign.user_id == change.user_id))
    for reign in stored_reigns.all():
        summary = summaries.pop(reign.number, None)
        if reign.number == change.reign_number:
            consumed_count = await events.count_events(context, change, EntryConsumed)
            reign.song_count = max(consumed_count, summary.song_count if summary else 0)
            end_reign(context, reign, summary.ended_at if summary else creation.started_at)
    for summary in summaries.values():
        reign = Reign(
            user_id=change.user_id,
            number=summary.number,
            started_at=context.clamp_time(summary.started_at),
            song_count=summary.song_count,
        )
        end_reign(context, reign, summary.ended_at)
        db.add(reign)


async def list_past_reigns(context: Context, user: User) -> list[ReignSummary]:
    reigns = await context.db.scalars(
        select(Reign)
        .where(Reign.user_id == user.id, Reign.number < user.reign_number)
        .order_by(Reign.number)
    )
    return [ReignSummary.model_validate(reign) for reign in reigns]


async def get_reign_state(
    context: Context, user: User, session_id: UUID, cursor: int, known_reign_id: UUID | None
) -> ReignState | None:
    """Return the changes after `cursor`, or everything if the client has another reign."""
    if user.reign_id is None:
        return None
    db = context.db
    is_known = known_reign_id == user.reign_id
    after_cursor = cursor if is_known else 0
    reign = await db.get_one(Reign, (user.id, user.reign_number))
    base_order = None if is_known else (await db.get_one(BaseOrder, user.id)).library_ids
    inserted_entries = await db.execute(
        select(EntryInserted.entry_id, EntryInserted.sort_key)
        .where(EntryInserted.user_id == user.id, EntryInserted.cursor > after_cursor)
        .order_by(EntryInserted.cursor, EntryInserted.entry_id)
    )
    unavailable_library_ids = await find_unavailable_ids(context, user.id, after_cursor)
    if unavailable_library_ids is None and not is_known:
        unavailable_library_ids = []
    playback = await db.scalar(
        select(Playback).where(Playback.user_id == user.id, Playback.cursor > after_cursor)
    )
    return ReignState(
        id=user.reign_id,
        number=reign.number,
        started_at=reign.started_at,
        ended_at=reign.ended_at,
        base_order=base_order,
        consumed_entry_ids=await list_consumed_entry_ids(context, user.id, after_cursor),
        inserted_entries=[
            InsertedEntry(entry_id=entry_id, sort_key=sort_key)
            for entry_id, sort_key in inserted_entries
        ],
        unavailable_library_ids=unavailable_library_ids,
        playback=build_remote_playback(context, playback, session_id) if playback else None,
    )


async def find_unavailable_ids(
    context: Context, user_id: UUID, after_cursor: int
) -> list[str] | None:
    """Return the whole set if it changed after `after_cursor`."""
    library_ids: list[str] | None = await context.db.scalar(
        select(UnavailableSongs.library_ids).where(
            UnavailableSongs.user_id == user_id, UnavailableSongs.cursor > after_cursor
        )
    )
    return library_ids


async def list_consumed_entry_ids(context: Context, user_id: UUID, after_cursor: int) -> list[str]:
    """Fetch one joined value, because a row object per entry would stall the event loop."""
    separator = aggregate_order_by(literal(" "), EntryConsumed.cursor, EntryConsumed.request_index)
    joined_ids = await context.db.scalar(
        select(func.string_agg(EntryConsumed.entry_id, separator, type_=Text)).where(
            EntryConsumed.user_id == user_id, EntryConsumed.cursor > after_cursor
        )
    )
    return joined_ids.split() if joined_ids else []


def build_remote_playback(context: Context, playback: Playback, session_id: UUID) -> RemotePlayback:
    is_recent = context.now - playback.updated_at < PLAYING_REPORT_LIFETIME
    return RemotePlayback(
        entry_id=playback.entry_id,
        offset_ms=playback.offset_ms,
        is_playing=playback.is_playing and is_recent,
        client_type=playback.client_type,
        is_own_session=playback.session_id == session_id,
    )
