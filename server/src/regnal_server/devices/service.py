import re
import secrets
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert

from regnal_server.accounts.changes import begin_change
from regnal_server.auth.principals import DevicePrincipal, UserPrincipal
from regnal_server.auth.tokens import TokenType, encode_token
from regnal_server.context import Context
from regnal_server.devices.models import Device, PairingCodeRow
from regnal_server.devices.schemas import (
    DeviceSession,
    PairedDevice,
    PairingCode,
    PairingRedemption,
)
from regnal_server.errors import ApiError, ErrorCode
from regnal_server.rate_limits.service import Counter, count_attempt, discount_attempt

CODE_ALPHABET = "ABCDEFGHJKLMNPQRSTUVWXYZ23456789"
CODE_LENGTH = 5
CODE_LIFETIME = timedelta(minutes=10)


def generate_pairing_code() -> str:
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))


def normalize_pairing_code(code: str) -> str:
    return re.sub(r"[\s-]", "", code).upper()


async def create_pairing_code(context: Context, user_id: UUID) -> PairingCode:
    db = context.db
    await begin_change(db, user_id)
    await db.execute(
        update(PairingCodeRow)
        .where(PairingCodeRow.user_id == user_id, PairingCodeRow.expires_at > context.now)
        .values(expires_at=context.now)
    )
    expires_at = context.now + CODE_LIFETIME
    code = None
    while code is None:
        code = await db.scalar(
            insert(PairingCodeRow)
            .values(code=generate_pairing_code(), user_id=user_id, expires_at=expires_at)
            .on_conflict_do_nothing()
            .returning(PairingCodeRow.code)
        )
    await db.commit()
    return PairingCode(
        code=code, expires_at=expires_at, expires_in_seconds=int(CODE_LIFETIME.total_seconds())
    )


async def redeem_pairing_code(
    context: Context, body: PairingRedemption, address: str
) -> DeviceSession:
    db = context.db
    counters = {Counter.PAIRING_ADDRESS: address, Counter.PAIRING_DEVICE: str(body.installation_id)}
    # Each attempt is committed as a failure before the code is read, so parallel guesses count.
    for counter, subject in counters.items():
        await count_attempt(context, counter, subject)
    await db.commit()
    user_id = await consume_pairing_code(context, normalize_pairing_code(body.code))
    for counter, subject in counters.items():
        await discount_attempt(context, counter, subject)
    token_id = uuid4()
    values = {
        "token_id": token_id,
        "name": body.device_name,
        "paired_at": context.now,
        "last_seen_at": context.now,
    }
    result = await db.execute(
        insert(Device)
        .values(user_id=user_id, installation_id=body.installation_id, **values)
        .on_conflict_do_update(index_elements=[Device.user_id, Device.installation_id], set_=values)
        .returning(Device.id)
    )
    await db.commit()
    token = encode_token(context.services.settings, TokenType.DEVICE, token_id)
    return DeviceSession(token=token, device_id=result.scalar_one())


async def consume_pairing_code(context: Context, code: str) -> UUID:
    """Delete the code under its owner's lock, so that one of several racing requests gets it."""
    db = context.db
    user_id = await db.scalar(select(PairingCodeRow.user_id).where(PairingCodeRow.code == code))
    if user_id is not None:
        await begin_change(db, user_id)
    expires_at = await db.scalar(
        delete(PairingCodeRow)
        .where(PairingCodeRow.code == code, PairingCodeRow.user_id == user_id)
        .returning(PairingCodeRow.expires_at)
    )
    if user_id is None or expires_at is None:
        raise ApiError(ErrorCode.CODE_INVALID, "The code is unknown or was already used.")
    if expires_at <= context.now:
        raise ApiError(ErrorCode.CODE_EXPIRED, "Code expired.")
    return user_id


async def list_devices(context: Context, user_id: UUID) -> list[PairedDevice]:
    devices = await context.db.scalars(
        select(Device)
        .where(Device.user_id == user_id, Device.token_id.is_not(None))
        .order_by(Device.paired_at, Device.id)
    )
    return [PairedDevice.model_validate(device) for device in devices]


async def delete_device(
    context: Context, principal: UserPrincipal | DevicePrincipal, device_id: UUID
) -> None:
    if isinstance(principal, UserPrincipal):
        principal.require_write_access()
    elif principal.device_id != device_id:
        raise ApiError(ErrorCode.FORBIDDEN, "A device token may unpair only its own device.")
    await begin_change(context.db, principal.user_id)
    device = await context.db.get(Device, device_id)
    if device is None or device.user_id != principal.user_id:
        raise ApiError(ErrorCode.NOT_FOUND, f"No device has the ID {device_id}.")
    device.token_id = None
    device.name = ""
    await context.db.commit()
