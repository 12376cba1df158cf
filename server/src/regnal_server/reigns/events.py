"""Stores the events of the current reign. Each function returns whether it changed a row.

An advance runs two of these statements, so they are built once and bypass the ORM. A batch is
bound as space-separated text, which the driver encodes much faster than a list.
"""

from sqlalchemy import func, select, text

from regnal_server.accounts.changes import Change
from regnal_server.auth.principals import UserPrincipal
from regnal_server.context import Context
from regnal_server.errors import ApiError, ErrorCode
from regnal_server.limits import MAX_REIGN_EVENT_COUNT, MAX_REIGN_SONG_COUNT
from regnal_server.reigns.models import EntryConsumed, EntryInserted, UnavailableSongs
from regnal_server.reigns.schemas import InsertedEntry, PlaybackUpdate, UnavailableUpdate

# Counting a reign's events takes linear time, so only a batch larger than this does it.
UNCOUNTED_BATCH_SIZE = 100

INSERT_CONSUMED = text("""
    INSERT INTO consumed_entries (user_id, entry_id, cursor, request_index)
    SELECT :user_id, entry_id, :cursor, request_index
    FROM unnest(string_to_array(:entry_ids, ' ')) WITH ORDINALITY AS batch(entry_id, request_index)
    ON CONFLICT DO NOTHING
""")

INSERT_INSERTED = text("""
    INSERT INTO inserted_entries (user_id, entry_id, cursor, sort_key)
    SELECT :user_id, entry_id, :cursor, sort_key
    FROM unnest(string_to_array(:entry_ids, ' '), string_to_array(:sort_keys, ' ')::float8[])
        AS batch(entry_id, sort_key)
    ON CONFLICT DO NOTHING
""")

# A paused client that has not yet seen another session's playback must not overwrite it.
UPSERT_PLAYBACK = text("""
    INSERT INTO playbacks
        (user_id, entry_id, offset_ms, is_playing, session_id, client_type, updated_at, cursor)
    VALUES (:user_id, :entry_id, :offset_ms, :is_playing, :session_id, :client_type, :now, :cursor)
    ON CONFLICT (user_id) DO UPDATE SET
        entry_id = excluded.entry_id,
        offset_ms = excluded.offset_ms,
        is_playing = excluded.is_playing,
        session_id = excluded.session_id,
        client_type = excluded.client_type,
        updated_at = excluded.updated_at,
        cursor = excluded.cursor
    WHERE excluded.is_playing
        OR playbacks.session_id = excluded.session_id
        OR playbacks.cursor <= :client_cursor
""")


async def count_events(
    context: Context, change: Change, model: type[EntryConsumed | EntryInserted]
) -> int:
    query = select(func.count()).select_from(model).where(model.user_id == change.user_id)
    return (await context.db.execute(query)).scalar_one()


async def check_event_limit(
    context: Context, change: Change, model: type[EntryConsumed | EntryInserted], batch_size: int
) -> None:
    if (
        batch_size > UNCOUNTED_BATCH_SIZE
        and await count_events(context, change, model) > MAX_REIGN_EVENT_COUNT
    ):
        raise ApiError(
            ErrorCode.LIMIT_EXCEEDED,
            f"A reign has at most {MAX_REIGN_EVENT_COUNT} events of one type.",
        )


async def store_consumed_entries(context: Context, change: Change, entry_ids: list[str]) -> bool:
    connection = await context.db.connection()
    result = await connection.execute(
        INSERT_CONSUMED,
        {"user_id": change.user_id, "cursor": change.cursor, "entry_ids": " ".join(entry_ids)},
    )
    await check_event_limit(context, change, EntryConsumed, result.rowcount)
    return result.rowcount > 0


async def store_inserted_entries(
    context: Context, change: Change, entries: list[InsertedEntry]
) -> bool:
    connection = await context.db.connection()
    result = await connection.execute(
        INSERT_INSERTED,
        {
            "user_id": change.user_id,
            "cursor": change.cursor,
            "entry_ids": " ".join(entry.entry_id for entry in entries),
            "sort_keys": " ".join(repr(entry.sort_key) for entry in entries),
        },
    )
    await check_event_limit(context, change, EntryInserted, result.rowcount)
    return result.rowcount > 0


async def store_unavailable_songs(
    context: Context, change: Change, update: UnavailableUpdate
) -> bool:
    stored = await context.db.get(UnavailableSongs, change.user_id)
    stored_ids = set(stored.library_ids if stored else ())
    library_ids = set(update.library_ids)
    if not update.is_replacement:
        library_ids |= stored_ids
    if library_ids == stored_ids:
        return False
    if len(library_ids) > MAX_REIGN_SONG_COUNT:
        raise ApiError(
            ErrorCode.LIMIT_EXCEEDED,
            f"A reign has at most {MAX_REIGN_SONG_COUNT} unavailable songs.",
        )
    await context.db.merge(
        UnavailableSongs(
            user_id=change.user_id, library_ids=sorted(library_ids), cursor=change.cursor
        )
    )
    return True


async def store_playback(
    context: Context,
    change: Change,
    user: UserPrincipal,
    playback: PlaybackUpdate,
    client_cursor: int,
) -> bool:
    connection = await context.db.connection()
    result = await connection.execute(
        UPSERT_PLAYBACK,
        {
            "user_id": change.user_id,
            "entry_id": playback.entry_id,
            "offset_ms": playback.offset_ms,
            "is_playing": playback.is_playing,
            "session_id": user.session_id,
            "client_type": user.client_type.value,
            "now": context.now,
            "cursor": change.cursor,
            "client_cursor": client_cursor,
        },
    )
    return result.rowcount > 0
