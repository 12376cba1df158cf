"""The real application on a scratch database and a virtual clock, for `e2e/simulation`.

It prints its URL, and runs until standard input closes.
"""

import secrets
import sys
from datetime import UTC, datetime

from fastapi import APIRouter, FastAPI
from starlette.datastructures import Headers
from starlette.types import ASGIApp, Receive, Scope, Send

from dev.__main__ import DEV_RATE_LIMIT, KEY_DIRECTORY
from dev.database import create_scratch_database
from dev.environment import build_settings
from dev.inbox import Inbox
from dev.keys import DevKeys
from dev.mock_apple_id import MockAppleId
from dev.routes import UserReference, create_dev_router
from dev.servers import LOOPBACK, find_free_port, serve_in_thread
from regnal_server.app import create_app
from regnal_server.apple.clients import create_apple_clients
from regnal_server.auth.models import SignInLink
from regnal_server.auth.service import LINK_LIFETIME, hash_link_token
from regnal_server.clock import get_system_time
from regnal_server.context import RequestContext
from regnal_server.mail.mailer import SmtpMailer
from regnal_server.migrations.upgrade import upgrade_database

router = APIRouter(prefix="/simulation")


@router.post("/link-token")
async def create_link_token(body: UserReference, context: RequestContext) -> str:
    token = secrets.token_urlsafe()
    expires_at = context.now + LINK_LIFETIME
    context.db.add(
        SignInLink(token_hash=hash_link_token(token), email=body.email, expires_at=expires_at)
    )
    await context.db.commit()
    return token


class VirtualClock:
    """Shows the `Simulation-Time` header of the latest request, so it serves one client."""

    def __init__(self) -> None:
        self._now = get_system_time()

    def get_time(self) -> datetime:
        return self._now

    def wrap_app(self, app: ASGIApp) -> ASGIApp:
        async def call_app(scope: Scope, receive: Receive, send: Send) -> None:
            if scope["type"] == "http":
                time_text = Headers(scope=scope)["Simulation-Time"]
                self._now = datetime.fromisoformat(time_text).astimezone(UTC)
            await app(scope, receive, send)

        return call_app


def create_simulation_app(database_url: str, clock: VirtualClock) -> FastAPI:
    """The simulation sends no mail and does not sign in with Apple, so neither server runs."""
    keys = DevKeys(KEY_DIRECTORY)
    settings = build_settings(database_url, keys).model_copy(
        update={"database_pool_size": 1, "sign_ins_per_address": DEV_RATE_LIMIT}
    )
    inbox = Inbox(find_free_port())
    apple = create_apple_clients(keys.apple_settings, f"http://{LOOPBACK}:{find_free_port()}")
    app = create_app(settings, clock.get_time, SmtpMailer(inbox.smtp_settings), apple)
    app.include_router(create_dev_router(inbox, MockAppleId(keys), keys.app_store))
    app.include_router(router)
    return app


def run_simulation_server() -> None:
    with create_scratch_database() as database_url:
        upgrade_database(database_url)
        clock = VirtualClock()
        with serve_in_thread(clock.wrap_app(create_simulation_app(database_url, clock))) as url:
            print(url, flush=True)
            sys.stdin.read()


if __name__ == "__main__":
    run_simulation_server()
