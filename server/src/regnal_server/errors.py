"""Typed API errors, and the handlers that render each failure as `{code, detail}`."""

import logging
from collections.abc import Mapping
from enum import StrEnum, auto

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import InterfaceError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from regnal_server.schemas import Schema

logger = logging.getLogger(__name__)

DATABASE_UNAVAILABLE_ERRORS = (OperationalError, InterfaceError, PoolTimeoutError)


class ErrorCode(StrEnum):
    UNAUTHORIZED = auto()
    FORBIDDEN = auto()
    UNLOCK_REQUIRED = auto()
    NOT_FOUND = auto()
    INVALID_REQUEST = auto()
    LIMIT_EXCEEDED = auto()
    RATE_LIMITED = auto()
    SERVICE_UNAVAILABLE = auto()
    INTERNAL_ERROR = auto()
    LINK_EXPIRED = auto()
    LINK_INVALID = auto()
    LINK_REQUIRES_SIGN_IN = auto()
    EMAIL_IN_USE = auto()
    APPLE_TOKEN_INVALID = auto()
    SENTENCE_CLAIMED = auto()
    SENTENCE_STRUCK = auto()
    SENTENCE_NOT_AWAITING = auto()
    SONG_BANISHED = auto()
    REIGN_UNKNOWN = auto()
    CODE_EXPIRED = auto()
    CODE_INVALID = auto()
    TRANSACTION_INVALID = auto()
    TRANSACTION_REFUNDED = auto()


# Clients sign out on 401, so only a bearer token that is missing or no longer valid gets it.
STATUS_BY_ERROR_CODE = {
    ErrorCode.UNAUTHORIZED: 401,
    ErrorCode.FORBIDDEN: 403,
    ErrorCode.UNLOCK_REQUIRED: 403,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.INVALID_REQUEST: 422,
    ErrorCode.LIMIT_EXCEEDED: 422,
    ErrorCode.RATE_LIMITED: 429,
    ErrorCode.SERVICE_UNAVAILABLE: 503,
    ErrorCode.INTERNAL_ERROR: 500,
    ErrorCode.LINK_EXPIRED: 410,
    ErrorCode.LINK_INVALID: 400,
    ErrorCode.LINK_REQUIRES_SIGN_IN: 403,
    ErrorCode.EMAIL_IN_USE: 409,
    ErrorCode.APPLE_TOKEN_INVALID: 400,
    ErrorCode.SENTENCE_CLAIMED: 409,
    ErrorCode.SENTENCE_STRUCK: 409,
    ErrorCode.SENTENCE_NOT_AWAITING: 409,
    ErrorCode.SONG_BANISHED: 409,
    ErrorCode.REIGN_UNKNOWN: 409,
    ErrorCode.CODE_EXPIRED: 410,
    ErrorCode.CODE_INVALID: 400,
    ErrorCode.TRANSACTION_INVALID: 400,
    ErrorCode.TRANSACTION_REFUNDED: 409,
}


class ErrorResponse(Schema):
    code: ErrorCode
    detail: str


class ApiError(Exception):
    def __init__(
        self,
        code: ErrorCode,
        detail: str,
        *,
        status: int | None = None,
        headers: Mapping[str, str] | None = None,
    ) -> None:
        super().__init__(detail)
        self.code = code
        self.detail = detail
        self.status = status or STATUS_BY_ERROR_CODE[code]
        self.headers = headers

    def to_response(self) -> JSONResponse:
        return JSONResponse({"code": self.code, "detail": self.detail}, self.status, self.headers)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return error.to_response()

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        first_error = error.errors()[0]
        is_too_long = first_error["type"] in {"too_long", "string_too_long"}
        code = ErrorCode.LIMIT_EXCEEDED if is_too_long else ErrorCode.INVALID_REQUEST
        location = ".".join(str(part) for part in first_error["loc"])
        return ApiError(code, f"{location}: {first_error['msg']}").to_response()

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        code = ErrorCode.NOT_FOUND if error.status_code == 404 else ErrorCode.INVALID_REQUEST
        api_error = ApiError(code, error.detail, status=error.status_code, headers=error.headers)
        return api_error.to_response()

    async def handle_database_error(_request: Request, error: Exception) -> JSONResponse:
        logger.warning("Database unavailable: %s", type(error.__cause__ or error).__name__)
        return ApiError(ErrorCode.SERVICE_UNAVAILABLE, "The database is unavailable.").to_response()

    for error_class in DATABASE_UNAVAILABLE_ERRORS:
        app.add_exception_handler(error_class, handle_database_error)
