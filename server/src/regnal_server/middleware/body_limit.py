"""Reads and decompresses a request body, refusing it as soon as it passes a limit."""

import zlib

from starlette.requests import ClientDisconnect, Request
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from regnal_server.errors import ApiError, ErrorCode
from regnal_server.limits import MAX_BODY_BYTES, MAX_BODY_JSON_VALUES

GZIP_WINDOW_BITS = 16 + zlib.MAX_WBITS


def check_size(byte_count: int) -> None:
    if byte_count > MAX_BODY_BYTES:
        detail = f"A request body has at most {MAX_BODY_BYTES // 2**20} MB after decompression."
        raise ApiError(ErrorCode.LIMIT_EXCEEDED, detail, status=413)


def check_value_count(body: bytes) -> None:
    """Parsing `[{},{},...]` takes 25 times its size in memory, so the byte limit is not enough."""
    if sum(body.count(delimiter) for delimiter in b",[{") > MAX_BODY_JSON_VALUES:
        detail = f"A request body has at most {MAX_BODY_JSON_VALUES} JSON values."
        raise ApiError(ErrorCode.LIMIT_EXCEEDED, detail, status=413)


def decompress_body(body: bytes, encoding: str) -> bytes:
    if encoding == "identity":
        return body
    if encoding != "gzip":
        raise ApiError(ErrorCode.INVALID_REQUEST, "Content-Encoding must be gzip.", status=415)
    try:
        return zlib.decompressobj(GZIP_WINDOW_BITS).decompress(body, MAX_BODY_BYTES + 1)
    except zlib.error as error:
        raise ApiError(ErrorCode.INVALID_REQUEST, "The body is not valid gzip.") from error


async def read_body(request: Request) -> bytes:
    check_size(int(request.headers.get("content-length", 0)))
    received = bytearray()
    async for chunk in request.stream():
        received += chunk
        check_size(len(received))
    encoding = request.headers.get("content-encoding", "identity").lower()
    body = decompress_body(bytes(received), encoding)
    check_size(len(body))
    check_value_count(body)
    return body


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        try:
            body = await read_body(Request(scope, receive))
        except ClientDisconnect:
            # Nothing was processed, and the closed connection takes no response.
            return
        except ApiError as error:
            await error.to_response()(scope, receive, send)
            return
        unread: list[Message] = [{"type": "http.request", "body": body}]

        async def replay_body() -> Message:
            return unread.pop() if unread else await receive()

        await self.app(scope, replay_body, send)
