"""The `/updates` WebSocket: the client sends `{token}` once, and then receives `{cursor}`."""

import asyncio
from contextlib import suppress
from typing import NoReturn

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, WebSocketException, status
from pydantic import ValidationError

from regnal_server.auth.principals import UserPrincipal, find_principal
from regnal_server.context import Context, Services
from regnal_server.errors import DATABASE_UNAVAILABLE_ERRORS
from regnal_server.schemas import Schema, Text

AUTHENTICATION_TIMEOUT_SECONDS = 10
CLOSE_UNAUTHORIZED = 4401
CLOSE_FORBIDDEN = 4403

router = APIRouter()


class Authentication(Schema):
    token: Text


@router.websocket("/updates")
async def stream_updates(websocket: WebSocket) -> None:
    services: Services = websocket.app.state.services
    await websocket.accept()
    # A disconnect is the normal end of this connection.
    with suppress(WebSocketDisconnect):
        token = await receive_token(websocket)
        tasks = [
            asyncio.create_task(send_cursors(websocket, services, token)),
            asyncio.create_task(wait_for_disconnect(websocket)),
        ]
        try:
            await next(asyncio.as_completed(tasks))
        finally:
            for task in tasks:
                task.cancel()


async def receive_token(websocket: WebSocket) -> str:
    try:
        message = await asyncio.wait_for(websocket.receive(), AUTHENTICATION_TIMEOUT_SECONDS)
        if message["type"] == "websocket.disconnect":
            raise WebSocketDisconnect(message["code"])
        return Authentication.model_validate_json(message.get("text") or "").token
    except (TimeoutError, ValidationError) as error:
        reason = f"Send a JSON object with `token` within {AUTHENTICATION_TIMEOUT_SECONDS} seconds."
        raise WebSocketException(status.WS_1008_POLICY_VIOLATION, reason) from error


async def wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        continue


async def send_cursors(websocket: WebSocket, services: Services, token: str) -> NoReturn:
    """Reading the cursor checks the token again, so a revoked session closes at once."""
    user = await authenticate_user(services, token)
    with services.listener.subscribe(user.user_id) as changed:
        while True:
            changed.clear()
            user = await authenticate_user(services, token)
            await websocket.send_json({"cursor": user.cursor})
            await changed.wait()


async def authenticate_user(services: Services, token: str) -> UserPrincipal:
    try:
        async with services.create_db_session() as db:
            principal = await find_principal(Context(services, db, services.clock()), token)
    except DATABASE_UNAVAILABLE_ERRORS as error:
        reason = "The database is unavailable."
        raise WebSocketException(status.WS_1013_TRY_AGAIN_LATER, reason) from error
    if principal is None:
        raise WebSocketException(CLOSE_UNAUTHORIZED, "The token is expired or revoked.")
    if not isinstance(principal, UserPrincipal):
        raise WebSocketException(CLOSE_FORBIDDEN, "This route requires a session token.")
    return principal
