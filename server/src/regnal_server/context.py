"""What a request works with: the application's services, a database session and the time."""

from collections.abc import AsyncIterator
from dataclasses import dataclass
from datetime import datetime
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker

from regnal_server.apple.clients import AppleClients
from regnal_server.clock import Clock
from regnal_server.mail.mailer import Mailer
from regnal_server.settings import Settings
from regnal_server.updates.listener import ChangeListener


@dataclass(frozen=True)
class Services:
    settings: Settings
    clock: Clock
    mailer: Mailer
    apple: AppleClients
    create_db_session: async_sessionmaker[AsyncSession]
    listener: ChangeListener


@dataclass(frozen=True)
class Context:
    """Service functions commit `db` before they return; uncommitted work is rolled back."""

    services: Services
    db: AsyncSession
    now: datetime

    def clamp_time(self, client_time: datetime) -> datetime:
        return min(client_time, self.now)


async def open_context(request: Request) -> AsyncIterator[Context]:
    services: Services = request.app.state.services
    async with services.create_db_session() as db:
        yield Context(services, db, services.clock())


# The function scope releases the connection and its locks before the response is sent.
RequestContext = Annotated[Context, Depends(open_context, scope="function")]
