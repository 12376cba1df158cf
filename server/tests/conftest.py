"""Tests reach the real application over HTTP, with a scratch PostgreSQL database, a local SMTP
server, mock Apple servers and a fake clock. Each test starts with empty tables."""

import asyncio
from dataclasses import replace

import httpx
import pytest
from sqlalchemy import create_engine
from sqlalchemy.ext.asyncio import async_sessionmaker

from dev.database import create_scratch_database
from dev.environment import WEB_APP_URL, build_environment
from dev.inbox import Inbox
from dev.keys import DevKeys
from dev.mock_apple_id import MockAppleId
from dev.servers import find_free_port, serve_in_thread
from regnal_server.app import create_app
from regnal_server.apple.clients import create_apple_clients
from regnal_server.cleanup import run_cleanup
from regnal_server.database import Base, create_database_engine, get_engine_url
from regnal_server.mail.mailer import SmtpMailer
from regnal_server.migrations.upgrade import upgrade_database
from regnal_server.settings import Settings
from tests.support import Api, FakeClock


@pytest.fixture(scope="session")
def database_url():
    with create_scratch_database() as url:
        upgrade_database(url)
        yield url


@pytest.fixture(scope="session")
def database(database_url):
    engine = create_engine(get_engine_url(database_url), pool_pre_ping=True)
    yield engine
    engine.dispose()


@pytest.fixture(scope="session")
def keys(tmp_path_factory):
    return DevKeys(tmp_path_factory.mktemp("keys"))


@pytest.fixture(scope="session")
def clock():
    return FakeClock()


@pytest.fixture(scope="session")
def inbox():
    with Inbox(find_free_port()).serve() as inbox:
        yield inbox


@pytest.fixture(scope="session")
def apple_id(keys):
    return MockAppleId(keys)


@pytest.fixture(scope="session")
def apple_clients(keys, apple_id):
    with serve_in_thread(apple_id.app) as url:
        yield create_apple_clients(keys.apple_settings, url)


@pytest.fixture(scope="session")
def settings(database_url, keys):
    return Settings(
        database_url=database_url,
        database_pool_size=5,
        session_secret=keys.session_secret,
        web_app_url=WEB_APP_URL,
        phone_app_url="regnal://",
    )


@pytest.fixture(scope="session")
def app(settings, clock, inbox, apple_clients):
    return create_app(settings, clock.get_time, SmtpMailer(inbox.smtp_settings), apple_clients)


@pytest.fixture(scope="session")
def http(app):
    with serve_in_thread(app) as url, httpx.Client(base_url=url, timeout=60) as client:
        yield client


@pytest.fixture(autouse=True)
def _reset_state(database, clock, apple_id):
    clock.reset()
    apple_id.is_available = True
    apple_id.subject_by_refresh_token.clear()
    with database.begin() as connection:
        for table in Base.metadata.sorted_tables:
            connection.execute(table.delete())


@pytest.fixture
def api(http, inbox, keys, clock, apple_id):
    return Api(http, inbox, keys.app_store, apple_id, clock)


@pytest.fixture
def phone(api):
    """A phone session of an unlocked account."""
    client = api.sign_in()
    client.purchase_unlock()
    return client


@pytest.fixture
def browser(api, phone):
    """A web session of the same account as `phone`."""
    return api.sign_in(client_type="web")


@pytest.fixture
def mac(phone):
    return phone.pair_device()


@pytest.fixture
def production_environment(database_url, keys, inbox):
    return build_environment(database_url, keys, inbox.smtp_settings)


@pytest.fixture
def run_cleanup_job(app, settings):
    async def run_with_own_engine():
        engine = create_database_engine(settings)
        create_db_session = async_sessionmaker(engine, expire_on_commit=False)
        await run_cleanup(replace(app.state.services, create_db_session=create_db_session))
        await engine.dispose()

    return lambda: asyncio.run(run_with_own_engine())
