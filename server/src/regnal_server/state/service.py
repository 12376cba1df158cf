from uuid import UUID

from sqlalchemy import select

from regnal_server.accounts.models import User
from regnal_server.accounts.schemas import Account
from regnal_server.auth.models import UserSession
from regnal_server.auth.principals import UserPrincipal
from regnal_server.context import Context
from regnal_server.devices.service import list_devices
from regnal_server.errors import ApiError, ErrorCode
from regnal_server.pardons.models import PardonRow
from regnal_server.pardons.schemas import Pardon
from regnal_server.purchases.models import Purchase
from regnal_server.reigns.service import get_reign_state, list_past_reigns
from regnal_server.sentences.models import SentenceRow
from regnal_server.sentences.schemas import Sentence
from regnal_server.state.schemas import (
    AccountExport,
    ExportedPurchase,
    ExportedSession,
    ExportedWarrantResult,
    State,
)
from regnal_server.warrants.models import WarrantItem, WarrantRow
from regnal_server.warrants.service import list_warrants

EXPORT_FORMAT_VERSION = 1


async def get_state(
    context: Context, principal: UserPrincipal, cursor: int, known_reign_id: UUID | None
) -> State:
    db = context.db
    # A new REPEATABLE READ transaction gives all of the queries below one snapshot.
    await db.commit()
    await db.connection(execution_options={"isolation_level": "REPEATABLE READ"})
    user = await db.get(User, principal.user_id)
    if user is None:
        raise ApiError(ErrorCode.UNAUTHORIZED, "The account was deleted.")
    if cursor > user.cursor:
        # The database was restored from a backup, so the client's cursor means nothing here.
        cursor, known_reign_id = 0, None
    sentences = await db.scalars(
        select(SentenceRow)
        .where(SentenceRow.user_id == user.id, SentenceRow.cursor > cursor)
        .order_by(SentenceRow.cursor, SentenceRow.id)
    )
    pardons = await db.scalars(
        select(PardonRow)
        .where(PardonRow.user_id == user.id, PardonRow.cursor > cursor)
        .order_by(PardonRow.cursor)
    )
    return State(
        cursor=user.cursor,
        account=Account.model_validate(user),
        sentences=[Sentence.model_validate(sentence) for sentence in sentences],
        pardons=[Pardon.model_validate(pardon) for pardon in pardons],
        warrants=await list_warrants(context, user.id, WarrantRow.cursor > cursor),
        devices=await list_devices(context, user.id),
        past_reigns=await list_past_reigns(context, user),
        reign=await get_reign_state(context, user, principal.session_id, cursor, known_reign_id),
    )


async def export_account(context: Context, principal: UserPrincipal) -> AccountExport:
    db, user_id = context.db, principal.user_id
    state = await get_state(context, principal, cursor=0, known_reign_id=None)
    sessions = await db.scalars(select(UserSession).where(UserSession.user_id == user_id))
    purchases = await db.scalars(select(Purchase).where(Purchase.user_id == user_id))
    reported_items = await db.scalars(
        select(WarrantItem).where(WarrantItem.user_id == user_id, WarrantItem.outcome.is_not(None))
    )
    return AccountExport(
        **dict(state),
        format_version=EXPORT_FORMAT_VERSION,
        exported_at=context.now,
        sessions=[ExportedSession.model_validate(session) for session in sessions],
        purchases=[ExportedPurchase.model_validate(purchase) for purchase in purchases],
        warrant_results=[ExportedWarrantResult.model_validate(item) for item in reported_items],
    )
