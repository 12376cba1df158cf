"""Logs each request and each unexpected error, without personal data."""

import logging
import time
import traceback

from starlette.types import ASGIApp, Message, Receive, Scope, Send

from regnal_server.errors import ApiError, ErrorCode

logger = logging.getLogger(__name__)


class RequestLogMiddleware:
    """Logs the route's name, because a path holds song IDs, and an exception's type and stack,
    because its message can quote a row."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        started_at = time.perf_counter()
        status = None

        async def record_status(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
            await send(message)

        try:
            await self.app(scope, receive, record_status)
        except Exception as error:
            stack = "".join(traceback.format_tb(error.__traceback__))
            logger.error("Unhandled %s\n%s", type(error).__name__, stack)
            if status is None:
                response = ApiError(ErrorCode.INTERNAL_ERROR, "Internal error.").to_response()
                await response(scope, receive, record_status)
        route_name = scope["route"].name if "route" in scope else "-"
        duration_ms = (time.perf_counter() - started_at) * 1000
        logger.info("%s %s %s %.0fms", scope["method"], route_name, status, duration_ms)
