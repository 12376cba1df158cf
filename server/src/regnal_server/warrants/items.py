"""Derives a warrant's status from its items."""

from uuid import UUID

from sqlalchemy import select, update

from regnal_server.accounts.changes import Change
from regnal_server.context import Context
from regnal_server.warrants.models import ItemState, WarrantItem, WarrantRow
from regnal_server.warrants.schemas import WarrantStatus


async def close_open_item(
    context: Context, change: Change, sentence_id: UUID, state: ItemState
) -> None:
    """Take the sentence out of the warrant that it is waiting in, if any."""
    warrant_id = await context.db.scalar(
        update(WarrantItem)
        .where(
            WarrantItem.user_id == change.user_id,
            WarrantItem.sentence_id == sentence_id,
            WarrantItem.state == ItemState.OPEN,
        )
        .values(state=state)
        .returning(WarrantItem.warrant_id)
    )
    if warrant_id is not None:
        warrant = await context.db.get_one(WarrantRow, (change.user_id, warrant_id))
        await update_warrant_status(context, change, warrant)


async def update_warrant_status(context: Context, change: Change, warrant: WarrantRow) -> None:
    states = set(
        await context.db.scalars(
            select(WarrantItem.state)
            .where(WarrantItem.user_id == change.user_id, WarrantItem.warrant_id == warrant.id)
            .distinct()
        )
    )
    if states == {ItemState.OPEN}:
        status = WarrantStatus.PENDING
    elif states == {ItemState.SETTLED}:
        status = WarrantStatus.SERVED
    else:
        status = WarrantStatus.PARTIAL
    if status is not warrant.status:
        warrant.status = status
        warrant.served_at = context.now if status is WarrantStatus.SERVED else None
        warrant.cursor = change.cursor
