from datetime import timedelta

from sqlalchemy import delete, select, update

from regnal_server.accounts.changes import begin_change
from regnal_server.accounts.models import User
from regnal_server.auth.models import SignInLink, UserSession
from regnal_server.auth.service import find_or_create_email_user
from regnal_server.context import Context
from regnal_server.devices.models import PairingCodeRow
from regnal_server.sentences.models import SentenceRow

IS_UNLOCKED_BY_TEST_LOGIN = {"free@example.com": False, "unlocked@example.com": True}


async def seed_users(context: Context) -> None:
    """A purchase that the free login made in an earlier run stays."""
    for email, is_unlocked in IS_UNLOCKED_BY_TEST_LOGIN.items():
        user = await find_or_create_email_user(context, email)
        await save_user(context, email, is_unlocked=is_unlocked or user.is_unlocked)


async def save_user(context: Context, email: str, *, is_unlocked: bool) -> User:
    user = await find_or_create_email_user(context, email)
    if user.is_unlocked != is_unlocked:
        await begin_change(context.db, user.id)
        user.unlocked_at = context.now if is_unlocked else None
    await context.db.commit()
    return user


async def expire_sessions(context: Context, email: str) -> None:
    user_id = await context.db.scalar(select(User.id).where(User.email == email))
    if user_id is not None:
        await begin_change(context.db, user_id)
        await context.db.execute(delete(UserSession).where(UserSession.user_id == user_id))
        await context.db.commit()


async def age_user_data(context: Context, email: str, age: timedelta) -> None:
    db = context.db
    await db.execute(
        update(SignInLink)
        .where(SignInLink.email == email)
        .values(expires_at=SignInLink.expires_at - age)
    )
    user_id = await db.scalar(select(User.id).where(User.email == email))
    if user_id is not None:
        change = await begin_change(db, user_id)
        await db.execute(
            update(PairingCodeRow)
            .where(PairingCodeRow.user_id == user_id)
            .values(expires_at=PairingCodeRow.expires_at - age)
        )
        await db.execute(
            update(SentenceRow)
            .where(SentenceRow.user_id == user_id)
            .values(
                claimed_at=SentenceRow.claimed_at - age,
                state_changed_at=SentenceRow.state_changed_at - age,
                reopened_at=SentenceRow.reopened_at - age,
                cursor=change.cursor,
            )
        )
    await db.commit()
