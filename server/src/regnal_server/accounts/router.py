from uuid import UUID

from fastapi import APIRouter, Response

from regnal_server.accounts import service
from regnal_server.accounts.schemas import AccountStatus
from regnal_server.auth import service as auth_service
from regnal_server.auth.dependencies import CurrentUser, WritingUser
from regnal_server.auth.schemas import EmailLinkRequest
from regnal_server.context import RequestContext
from regnal_server.rate_limits.dependencies import ClientAddress
from regnal_server.state import service as state_service
from regnal_server.state.schemas import AccountExport

router = APIRouter(prefix="/account", tags=["account"])


@router.post("/email", status_code=202, response_class=Response)
async def link_email(
    body: EmailLinkRequest, context: RequestContext, user: WritingUser, address: ClientAddress
) -> None:
    """Mail a link that, once verified, makes `email` the account's address."""
    await auth_service.send_link(context, body.email, user.client_type, address, user.user_id)


@router.get("/export")
async def export_account(context: RequestContext, user: CurrentUser) -> AccountExport:
    return await state_service.export_account(context, user)


@router.delete("", status_code=204)
async def delete_account(context: RequestContext, user: CurrentUser) -> None:
    await service.delete_account(context, user.user_id)


@router.get("/{id}/status")
async def get_account_status(id: UUID, context: RequestContext) -> AccountStatus:
    """Tell a deleted account from an expired session. It takes no token: both invalidate it."""
    return await service.get_account_status(context, id)
