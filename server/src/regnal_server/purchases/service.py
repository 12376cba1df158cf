from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.dialects.postgresql import insert

from regnal_server.accounts.changes import begin_change
from regnal_server.accounts.models import User
from regnal_server.accounts.schemas import Account
from regnal_server.apple.store import StoreTransaction
from regnal_server.context import Context
from regnal_server.errors import ApiError, ErrorCode
from regnal_server.purchases.models import Purchase

IS_REVOKED_BY_NOTIFICATION_TYPE = {"REFUND": True, "REVOKE": True, "REFUND_REVERSED": False}


async def create_purchase(context: Context, user_id: UUID, signed_transaction: str) -> Account:
    transaction = context.services.apple.store.verify_transaction(signed_transaction)
    purchase = await lock_purchase(context, transaction)
    is_repurchase = transaction.purchase_date > purchase.last_event_at
    if transaction.revocation_date or (purchase.revoked_at and not is_repurchase):
        raise ApiError(ErrorCode.TRANSACTION_REFUNDED, "The transaction was refunded.")
    affected_user_ids = {user_id, purchase.user_id or user_id}
    # Sorting gives concurrent transfers one lock order.
    for affected_user_id in sorted(affected_user_ids):
        await begin_change(context.db, affected_user_id)
    purchase.user_id = user_id
    purchase.revoked_at = None
    purchase.last_event_at = max(purchase.last_event_at, transaction.purchase_date)
    for affected_user_id in affected_user_ids:
        await update_unlock(context, affected_user_id)
    account = Account.model_validate(await context.db.get_one(User, user_id))
    await context.db.commit()
    return account


async def apply_notification(context: Context, signed_payload: str) -> None:
    store = context.services.apple.store
    notification = store.verify_notification(signed_payload)
    is_revoked = IS_REVOKED_BY_NOTIFICATION_TYPE.get(notification.notification_type)
    if is_revoked is None or notification.data is None:
        return
    transaction = store.verify_transaction(notification.data.signed_transaction_info)
    purchase = await lock_purchase(context, transaction)
    if notification.signed_date < purchase.last_event_at:
        return
    purchase.last_event_at = notification.signed_date
    purchase.revoked_at = notification.signed_date if is_revoked else None
    if purchase.user_id is not None:
        await begin_change(context.db, purchase.user_id)
        await update_unlock(context, purchase.user_id)
    await context.db.commit()


async def lock_purchase(context: Context, transaction: StoreTransaction) -> Purchase:
    """Create the row if it is missing: a refund can arrive before the purchase does."""
    transaction_id = transaction.original_transaction_id
    await context.db.execute(
        insert(Purchase)
        .values(original_transaction_id=transaction_id, last_event_at=transaction.purchase_date)
        .on_conflict_do_nothing()
    )
    return await context.db.get_one(Purchase, transaction_id, with_for_update=True)


async def update_unlock(context: Context, user_id: UUID) -> None:
    has_purchase = await context.db.scalar(
        select(exists().where(Purchase.user_id == user_id, Purchase.revoked_at.is_(None)))
    )
    user = await context.db.get_one(User, user_id)
    user.unlocked_at = (user.unlocked_at or context.now) if has_purchase else None
