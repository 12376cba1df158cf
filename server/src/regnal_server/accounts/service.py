from uuid import UUID

from sqlalchemy import delete, select

from regnal_server.accounts.changes import begin_change
from regnal_server.accounts.models import User
from regnal_server.accounts.schemas import AccountStatus
from regnal_server.auth.apple_tokens import queue_token_revocations, send_token_revocation
from regnal_server.auth.models import SignInLink
from regnal_server.context import Context
from regnal_server.purchases.models import Purchase
from regnal_server.rate_limits.service import Counter, delete_counter


async def delete_account(context: Context, user_id: UUID) -> None:
    """Delete every row of the user. A refund record stays, without its owner, against replays."""
    db = context.db
    await begin_change(db, user_id)
    revocations = await queue_token_revocations(context, user_id)
    email = await db.scalar(select(User.email).where(User.id == user_id))
    if email is not None:
        await db.execute(delete(SignInLink).where(SignInLink.email == email))
        await delete_counter(context, Counter.SIGN_IN_EMAIL, email)
    await db.execute(
        delete(Purchase).where(Purchase.user_id == user_id, Purchase.revoked_at.is_(None))
    )
    await db.execute(delete(User).where(User.id == user_id))
    await db.commit()
    for revocation in revocations:
        await send_token_revocation(context, revocation)


async def get_account_status(context: Context, user_id: UUID) -> AccountStatus:
    """Deletion leaves no record, so an ID that never existed also counts as deleted."""
    return AccountStatus(is_deleted=await context.db.get(User, user_id) is None)
