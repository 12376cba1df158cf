"""Attempt counters. They are rows, so that all workers share them."""

import hmac
import math
from datetime import timedelta
from enum import StrEnum, auto

from sqlalchemy import case, delete, update
from sqlalchemy.dialects.postgresql import insert

from regnal_server.context import Context
from regnal_server.errors import ApiError, ErrorCode
from regnal_server.rate_limits.models import RateLimitCounter
from regnal_server.settings import Settings

SIGN_IN_WINDOW = timedelta(minutes=15)
PAIRING_WINDOW = timedelta(minutes=1)
PAIRING_FAILURES_PER_DEVICE = 5


class Counter(StrEnum):
    SIGN_IN_EMAIL = auto()
    SIGN_IN_ADDRESS = auto()
    PAIRING_DEVICE = auto()
    PAIRING_ADDRESS = auto()


def get_limit(settings: Settings, counter: Counter) -> tuple[int, timedelta]:
    return {
        Counter.SIGN_IN_EMAIL: (settings.sign_in_links_per_email, SIGN_IN_WINDOW),
        Counter.SIGN_IN_ADDRESS: (settings.sign_ins_per_address, SIGN_IN_WINDOW),
        Counter.PAIRING_DEVICE: (PAIRING_FAILURES_PER_DEVICE, PAIRING_WINDOW),
        Counter.PAIRING_ADDRESS: (settings.pairing_failures_per_address, PAIRING_WINDOW),
    }[counter]


def build_key(context: Context, counter: Counter, subject: str) -> bytes:
    secret = context.services.settings.session_secret.get_secret_value()
    return hmac.digest(secret.encode(), f"{counter}:{subject}".encode(), "sha256")


async def count_attempt(context: Context, counter: Counter, subject: str) -> None:
    """Count one attempt, or refuse it. The row stays locked, so parallel attempts wait in turn."""
    max_attempts, window = get_limit(context.services.settings, counter)
    is_expired = RateLimitCounter.expires_at <= context.now
    window_end = context.now + window
    result = await context.db.execute(
        insert(RateLimitCounter)
        .values(key=build_key(context, counter, subject), attempt_count=1, expires_at=window_end)
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.key],
            set_={
                "attempt_count": case((is_expired, 1), else_=RateLimitCounter.attempt_count + 1),
                "expires_at": case((is_expired, window_end), else_=RateLimitCounter.expires_at),
            },
        )
        .returning(RateLimitCounter.attempt_count, RateLimitCounter.expires_at)
    )
    attempt_count, expires_at = result.one()
    if attempt_count > max_attempts:
        retry_seconds = math.ceil((expires_at - context.now).total_seconds())
        raise ApiError(
            ErrorCode.RATE_LIMITED,
            f"More than {max_attempts} attempts. Retry in {retry_seconds} seconds.",
            headers={"Retry-After": str(retry_seconds)},
        )


async def discount_attempt(context: Context, counter: Counter, subject: str) -> None:
    """Undo `count_attempt`, for a counter of failures whose attempt succeeded."""
    await context.db.execute(
        update(RateLimitCounter)
        .where(RateLimitCounter.key == build_key(context, counter, subject))
        .values(attempt_count=RateLimitCounter.attempt_count - 1)
    )


async def delete_counter(context: Context, counter: Counter, subject: str) -> None:
    await context.db.execute(
        delete(RateLimitCounter).where(RateLimitCounter.key == build_key(context, counter, subject))
    )
