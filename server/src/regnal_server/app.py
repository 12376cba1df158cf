import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import UTC

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.middleware.gzip import GZipMiddleware
from sqlalchemy.ext.asyncio import async_sessionmaker

from regnal_server.api import create_api
from regnal_server.apple.clients import AppleClients
from regnal_server.cleanup import CLEANUP_INTERVAL, run_cleanup
from regnal_server.clock import Clock
from regnal_server.context import Services
from regnal_server.database import create_database_engine
from regnal_server.mail.mailer import Mailer
from regnal_server.middleware.body_limit import BodyLimitMiddleware
from regnal_server.middleware.request_log import RequestLogMiddleware
from regnal_server.settings import Settings
from regnal_server.updates.listener import ChangeListener


def create_app(settings: Settings, clock: Clock, mailer: Mailer, apple: AppleClients) -> FastAPI:
    engine = create_database_engine(settings)
    services = Services(
        settings=settings,
        clock=clock,
        mailer=mailer,
        apple=apple,
        create_db_session=async_sessionmaker(engine, expire_on_commit=False),
        listener=ChangeListener(settings.database_url),
    )

    @asynccontextmanager
    async def run_background_tasks(_app: FastAPI) -> AsyncIterator[None]:
        scheduler = AsyncIOScheduler(timezone=UTC)
        scheduler.add_job(
            run_cleanup,
            "interval",
            args=[services],
            seconds=CLEANUP_INTERVAL.total_seconds(),
            jitter=60,
            misfire_grace_time=None,
        )
        scheduler.start()
        listener_task = asyncio.create_task(services.listener.run_forever())
        yield
        scheduler.shutdown(wait=False)
        listener_task.cancel()
        await asyncio.wait([listener_task])
        await engine.dispose()

    app = create_api(run_background_tasks)
    app.state.services = services
    # The last one added is the outermost, so that error responses get CORS headers too.
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(RequestLogMiddleware)
    app.add_middleware(GZipMiddleware, minimum_size=2048, compresslevel=1)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=settings.allowed_origins,
        allow_methods=["GET", "POST", "PUT", "PATCH", "DELETE"],
        allow_headers=["Authorization", "Content-Encoding"],
        expose_headers=["Retry-After"],
        max_age=7200,
    )
    return app
