"""The periodic clean-up. Every worker runs it; running it twice is harmless."""

from datetime import timedelta

from sqlalchemy import delete, select

from regnal_server.auth.apple_tokens import send_token_revocation
from regnal_server.auth.models import AppleTokenRevocation, SignInLink, UsedAppleNonce, UserSession
from regnal_server.auth.principals import SESSION_IDLE_LIFETIME
from regnal_server.context import Context, Services
from regnal_server.devices.models import PairingCodeRow
from regnal_server.rate_limits.models import RateLimitCounter

CLEANUP_INTERVAL = timedelta(minutes=10)
# Expired links and codes stay this long, so that using one says "expired" and not "unknown".
EXPIRED_RETENTION = timedelta(hours=24)
REVOCATION_RETRY_PERIOD = timedelta(days=7)


async def run_cleanup(services: Services) -> None:
    now = services.clock()
    deletions = (
        delete(SignInLink).where(SignInLink.expires_at < now - EXPIRED_RETENTION),
        delete(PairingCodeRow).where(PairingCodeRow.expires_at < now - EXPIRED_RETENTION),
        delete(UserSession).where(UserSession.last_used_at < now - SESSION_IDLE_LIFETIME),
        delete(UsedAppleNonce).where(UsedAppleNonce.expires_at < now),
        delete(RateLimitCounter).where(RateLimitCounter.expires_at < now),
        delete(AppleTokenRevocation).where(
            AppleTokenRevocation.created_at < now - REVOCATION_RETRY_PERIOD
        ),
    )
    async with services.create_db_session() as db:
        for deletion in deletions:
            await db.execute(deletion)
            await db.commit()
        revocations = (await db.scalars(select(AppleTokenRevocation))).all()
        await db.commit()
        for revocation in revocations:
            await send_token_revocation(Context(services, db, services.clock()), revocation)
