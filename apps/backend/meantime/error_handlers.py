"""Turns every failure into a `{code, message}` response."""

import logging
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from meantime.database import UNAVAILABLE_ERRORS
from meantime.errors import ApiError, ErrorCode, ErrorResponse

logger = logging.getLogger(__name__)

MAX_REPORTED_PROBLEM_COUNT = 5

_CODE_BY_FRAMEWORK_STATUS: dict[int, ErrorCode] = {
    HTTPStatus.NOT_FOUND: ErrorCode.NOT_FOUND,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: ErrorCode.PAYLOAD_TOO_LARGE,
}


def add_error_handlers(app: FastAPI) -> None:
    app.exception_handler(ApiError)(_handle_api_error)
    app.exception_handler(RequestValidationError)(_handle_validation_error)
    app.exception_handler(HTTPException)(_handle_framework_error)
    for error_type in UNAVAILABLE_ERRORS:
        app.exception_handler(error_type)(_handle_database_outage)
    app.exception_handler(Exception)(_handle_unexpected_error)


async def _handle_api_error(_: Request, error: ApiError) -> JSONResponse:
    return _build_response(error)


async def _handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
    problems = [
        f"{'.'.join(str(part) for part in problem['loc'])}: {problem['msg']}"
        for problem in error.errors()[:MAX_REPORTED_PROBLEM_COUNT]
    ]
    return _build_response(ApiError(ErrorCode.INVALID_REQUEST, "; ".join(problems)))


async def _handle_framework_error(_: Request, error: HTTPException) -> JSONResponse:
    code = _CODE_BY_FRAMEWORK_STATUS.get(error.status_code, ErrorCode.INVALID_REQUEST)
    body = ErrorResponse(code=code, message=error.detail)
    return JSONResponse(body.model_dump(), error.status_code, error.headers)


async def _handle_database_outage(_: Request, error: Exception) -> JSONResponse:
    logger.warning("The database is unavailable: %s", type(error).__name__)
    return _build_response(ApiError(ErrorCode.SERVICE_UNAVAILABLE, "The database is unavailable."))


async def _handle_unexpected_error(_: Request, __: Exception) -> JSONResponse:
    return _build_response(ApiError(ErrorCode.INTERNAL_ERROR, "An unexpected error occurred."))


def _build_response(error: ApiError) -> JSONResponse:
    body = ErrorResponse(code=error.code, message=error.message)
    return JSONResponse(body.model_dump(), error.status_code, error.headers)
