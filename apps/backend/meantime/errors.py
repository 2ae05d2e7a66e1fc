"""The error codes of the HTTP contract, and the exception that carries one to the client."""

from enum import StrEnum
from http import HTTPStatus

from meantime.schema_types import Schema


class ErrorCode(StrEnum):
    INVALID_REQUEST = "invalid_request"
    INVALID_TOKEN = "invalid_token"
    ACCOUNT_DELETED = "account_deleted"
    INVALID_CREDENTIALS = "invalid_credentials"
    INVALID_CODE = "invalid_code"
    EMAIL_TAKEN = "email_taken"
    ALREADY_LINKED = "already_linked"
    SORT_LIMIT_REACHED = "sort_limit_reached"
    PRO_REQUIRED = "pro_required"
    REGENERATION_LIMIT_REACHED = "regeneration_limit_reached"
    INVALID_AUDIO = "invalid_audio"
    AUDIO_TOO_LONG = "audio_too_long"
    PAYLOAD_TOO_LARGE = "payload_too_large"
    RATE_LIMITED = "rate_limited"
    NOT_FOUND = "not_found"
    SORTING_FAILED = "sorting_failed"
    PLANNING_FAILED = "planning_failed"
    TRANSCRIPTION_FAILED = "transcription_failed"
    MAIL_FAILED = "mail_failed"
    SERVICE_UNAVAILABLE = "service_unavailable"
    INTERNAL_ERROR = "internal_error"


_STATUS_BY_CODE = {
    ErrorCode.INVALID_REQUEST: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.INVALID_TOKEN: HTTPStatus.UNAUTHORIZED,
    ErrorCode.ACCOUNT_DELETED: HTTPStatus.UNAUTHORIZED,
    # Not 401: that status ends the client's current sign-in, which a mistyped password must not.
    ErrorCode.INVALID_CREDENTIALS: HTTPStatus.BAD_REQUEST,
    ErrorCode.INVALID_CODE: HTTPStatus.BAD_REQUEST,
    ErrorCode.EMAIL_TAKEN: HTTPStatus.CONFLICT,
    ErrorCode.ALREADY_LINKED: HTTPStatus.CONFLICT,
    ErrorCode.SORT_LIMIT_REACHED: HTTPStatus.PAYMENT_REQUIRED,
    ErrorCode.PRO_REQUIRED: HTTPStatus.PAYMENT_REQUIRED,
    ErrorCode.REGENERATION_LIMIT_REACHED: HTTPStatus.CONFLICT,
    ErrorCode.INVALID_AUDIO: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.AUDIO_TOO_LONG: HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
    ErrorCode.PAYLOAD_TOO_LARGE: HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
    ErrorCode.RATE_LIMITED: HTTPStatus.TOO_MANY_REQUESTS,
    ErrorCode.NOT_FOUND: HTTPStatus.NOT_FOUND,
    ErrorCode.SORTING_FAILED: HTTPStatus.BAD_GATEWAY,
    ErrorCode.PLANNING_FAILED: HTTPStatus.BAD_GATEWAY,
    ErrorCode.TRANSCRIPTION_FAILED: HTTPStatus.BAD_GATEWAY,
    ErrorCode.MAIL_FAILED: HTTPStatus.BAD_GATEWAY,
    ErrorCode.SERVICE_UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
    ErrorCode.INTERNAL_ERROR: HTTPStatus.INTERNAL_SERVER_ERROR,
}


class ErrorResponse(Schema):
    code: ErrorCode
    message: str


class ApiError(Exception):
    """A refusal that is sent as an `ErrorResponse`. `message` must not quote user input."""

    def __init__(
        self, code: ErrorCode, message: str, headers: dict[str, str] | None = None
    ) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.headers = headers
        self.status_code = _STATUS_BY_CODE[code]


def create_deleted_account_error() -> ApiError:
    return ApiError(ErrorCode.ACCOUNT_DELETED, "The account has been deleted.")
