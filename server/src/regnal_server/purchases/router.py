from fastapi import APIRouter

from regnal_server.accounts.schemas import Account
from regnal_server.auth.dependencies import PhoneUser
from regnal_server.context import RequestContext
from regnal_server.purchases import service
from regnal_server.purchases.schemas import PurchaseCreate, PurchaseNotification

router = APIRouter(prefix="/purchases", tags=["purchases"])


@router.post("")
async def create_purchase(
    body: PurchaseCreate, context: RequestContext, user: PhoneUser
) -> Account:
    """Unlock the account. A transaction that unlocked another account moves to this one."""
    return await service.create_purchase(context, user.user_id, body.signed_transaction)


@router.post("/notifications", status_code=204)
async def receive_purchase_notification(
    body: PurchaseNotification, context: RequestContext
) -> None:
    """Apply an App Store Server Notification, version 2."""
    await service.apply_notification(context, body.signed_payload)
