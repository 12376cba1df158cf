"""The dev entry point: the real application with a local SMTP server and mock Apple servers."""

import asyncio
import errno
import sys
from contextlib import suppress
from pathlib import Path

import psycopg
import uvicorn
from fastapi import FastAPI
from pydantic import SecretStr

from dev.database import DevDatabaseSettings, create_database
from dev.inbox import Inbox, ReceivedMail
from dev.keys import DevKeys
from dev.mock_apple_id import MockAppleId
from dev.routes import create_dev_router
from dev.servers import LOOPBACK, find_free_port, serve_in_thread
from dev.users import seed_users
from regnal_server.app import create_app
from regnal_server.apple.clients import create_apple_clients
from regnal_server.clock import get_system_time
from regnal_server.context import Context, Services
from regnal_server.mail.mailer import SmtpMailer
from regnal_server.migrations.upgrade import upgrade_database
from regnal_server.settings import Settings

KEY_DIRECTORY = Path(__file__).parent / ".keys"
# Test runs sign in many times from one address.
DEV_RATE_LIMIT = 1_000_000


class DevSettings(DevDatabaseSettings):
    database_pool_size: int = 5
    api_host: str = LOOPBACK
    api_port: int = 8000
    smtp_port: int = 0
    web_app_url: str = "http://localhost:8081"


def print_link(mail: ReceivedMail) -> None:
    print(f"Sign-in link for {mail.to}: {mail.link}", flush=True)


def prepare_database(database_url: str) -> None:
    try:
        create_database(database_url)
    except psycopg.Error as error:
        reason = str(error).splitlines()[0]
        sys.exit(f"Start PostgreSQL, or set DATABASE_URL to a server that you can use ({reason}).")
    upgrade_database(database_url)


async def serve_app(app: FastAPI, dev_settings: DevSettings) -> None:
    services: Services = app.state.services
    async with services.create_db_session() as db:
        await seed_users(Context(services, db, services.clock()))
    config = uvicorn.Config(
        app,
        dev_settings.api_host,
        dev_settings.api_port,
        log_level="warning",
        timeout_keep_alive=75,
        timeout_graceful_shutdown=2,
    )
    await uvicorn.Server(config).serve()


def run_dev_server(dev_settings: DevSettings) -> None:
    prepare_database(dev_settings.database_url)
    keys = DevKeys(KEY_DIRECTORY)
    settings = Settings(
        database_url=dev_settings.database_url,
        database_pool_size=dev_settings.database_pool_size,
        session_secret=SecretStr(keys.session_secret),
        web_app_url=dev_settings.web_app_url,
        cors_origins=["*"],
        sign_in_links_per_email=DEV_RATE_LIMIT,
        sign_ins_per_address=DEV_RATE_LIMIT,
        pairing_failures_per_address=DEV_RATE_LIMIT,
    )
    apple_id = MockAppleId(keys)
    inbox = Inbox(dev_settings.smtp_port or find_free_port(), print_link)
    with inbox.serve(), serve_in_thread(apple_id.app) as apple_id_url:
        apple = create_apple_clients(keys.apple_settings, apple_id_url)
        app = create_app(settings, get_system_time, SmtpMailer(inbox.smtp_settings), apple)
        app.include_router(create_dev_router(inbox, apple_id, keys.app_store))
        asyncio.run(serve_app(app, dev_settings))


if __name__ == "__main__":
    try:
        # Ctrl-C is the normal way to stop.
        with suppress(KeyboardInterrupt):
            run_dev_server(DevSettings())
    except OSError as error:
        if error.errno != errno.EADDRINUSE:
            raise
        sys.exit(f"Set SMTP_PORT to a free port ({error.strerror}).")
