"""Storage and revocation of Sign in with Apple refresh tokens."""

import logging
from uuid import UUID

from sqlalchemy import delete, select

from regnal_server.auth.models import AppleRefreshToken, AppleTokenRevocation
from regnal_server.context import Context
from regnal_server.errors import ApiError

logger = logging.getLogger(__name__)


async def queue_token_revocations(context: Context, user_id: UUID) -> list[AppleTokenRevocation]:
    tokens = await context.db.scalars(
        select(AppleRefreshToken).where(AppleRefreshToken.user_id == user_id)
    )
    revocations = [
        AppleTokenRevocation(client_id=token.client_id, token=token.token, created_at=context.now)
        for token in tokens
    ]
    context.db.add_all(revocations)
    return revocations


async def send_token_revocation(context: Context, revocation: AppleTokenRevocation) -> None:
    """On failure the row stays, and the clean-up job sends it again."""
    try:
        await context.services.apple.sign_in.revoke_token(
            revocation.client_id, revocation.token, context.now
        )
    except ApiError as error:
        logger.warning("Apple token revocation will be retried: %s", error.detail)
        return
    await context.db.execute(
        delete(AppleTokenRevocation).where(AppleTokenRevocation.id == revocation.id)
    )
    await context.db.commit()
