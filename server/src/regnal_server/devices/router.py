from uuid import UUID

from fastapi import APIRouter

from regnal_server.auth.dependencies import CurrentUser, PhoneUser, UserOrDevice
from regnal_server.context import RequestContext
from regnal_server.devices import service
from regnal_server.devices.schemas import (
    DeviceSession,
    PairedDevice,
    PairingCode,
    PairingRedemption,
)
from regnal_server.rate_limits.dependencies import ClientAddress

router = APIRouter(tags=["devices"])


@router.post("/pairing")
async def create_pairing_code(context: RequestContext, user: PhoneUser) -> PairingCode:
    """Generate a single-use code, and expire the user's previous one."""
    user.require_unlock()
    return await service.create_pairing_code(context, user.user_id)


@router.post("/pairing/redeem")
async def redeem_pairing_code(
    body: PairingRedemption, context: RequestContext, address: ClientAddress
) -> DeviceSession:
    return await service.redeem_pairing_code(context, body, address)


@router.get("/devices")
async def list_devices(context: RequestContext, user: CurrentUser) -> list[PairedDevice]:
    return await service.list_devices(context, user.user_id)


@router.delete("/devices/{id}", status_code=204)
async def delete_device(id: UUID, context: RequestContext, principal: UserOrDevice) -> None:
    """Unpair a device. A device token may unpair only its own device."""
    await service.delete_device(context, principal, id)
