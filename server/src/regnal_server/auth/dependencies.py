"""Who may call a route. A route's parameter type is its access rule."""

from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from regnal_server.auth.principals import DevicePrincipal, UserPrincipal, find_principal
from regnal_server.auth.schemas import ClientType
from regnal_server.context import RequestContext
from regnal_server.errors import ApiError, ErrorCode

Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def get_optional_user(
    context: RequestContext, credentials: Credentials
) -> UserPrincipal | None:
    principal = await find_principal(context, credentials.credentials) if credentials else None
    return principal if isinstance(principal, UserPrincipal) else None


async def require_principal(
    context: RequestContext, credentials: Credentials
) -> UserPrincipal | DevicePrincipal:
    principal = await find_principal(context, credentials.credentials) if credentials else None
    if principal is None:
        raise ApiError(
            ErrorCode.UNAUTHORIZED,
            "The bearer token is missing, expired or revoked.",
            headers={"WWW-Authenticate": "Bearer"},
        )
    return principal


async def require_device(context: RequestContext, credentials: Credentials) -> DevicePrincipal:
    principal = await require_principal(context, credentials)
    if not isinstance(principal, DevicePrincipal):
        raise ApiError(ErrorCode.FORBIDDEN, "This route requires a device token.")
    return principal


async def require_user(context: RequestContext, credentials: Credentials) -> UserPrincipal:
    principal = await require_principal(context, credentials)
    if not isinstance(principal, UserPrincipal):
        raise ApiError(ErrorCode.FORBIDDEN, "This route requires a session token.")
    return principal


async def require_writing_user(context: RequestContext, credentials: Credentials) -> UserPrincipal:
    user = await require_user(context, credentials)
    user.require_write_access()
    return user


async def require_unlocked_user(context: RequestContext, credentials: Credentials) -> UserPrincipal:
    user = await require_user(context, credentials)
    user.require_unlock()
    return user


async def require_phone_user(context: RequestContext, credentials: Credentials) -> UserPrincipal:
    user = await require_writing_user(context, credentials)
    if user.client_type is not ClientType.PHONE:
        raise ApiError(ErrorCode.FORBIDDEN, "This route requires a phone session.")
    return user


OptionalUser = Annotated[UserPrincipal | None, Depends(get_optional_user)]
UserOrDevice = Annotated[UserPrincipal | DevicePrincipal, Depends(require_principal)]
CurrentDevice = Annotated[DevicePrincipal, Depends(require_device)]
CurrentUser = Annotated[UserPrincipal, Depends(require_user)]
WritingUser = Annotated[UserPrincipal, Depends(require_writing_user)]
UnlockedUser = Annotated[UserPrincipal, Depends(require_unlocked_user)]
PhoneUser = Annotated[UserPrincipal, Depends(require_phone_user)]
