"""Every error code of the API, with its HTTP status and default message."""

from http import HTTPStatus
from typing import NamedTuple

from django.db.models import TextChoices


class ErrorCode(TextChoices):
    INVALID_REQUEST = "invalid_request"
    NOT_FOUND = "not_found"
    REQUEST_TOO_LARGE = "request_too_large"
    SERVER_ERROR = "server_error"
    SERVICE_UNAVAILABLE = "service_unavailable"

    NOT_AUTHENTICATED = "not_authenticated"
    ACCOUNT_DELETED = "account_deleted"
    INVALID_EMAIL = "invalid_email"
    WRONG_CODE = "wrong_code"
    CODE_EXPIRED = "code_expired"
    CODE_LOCKED = "code_locked"
    RESEND_TOO_SOON = "resend_too_soon"
    TOO_MANY_CODES = "too_many_codes"
    EMAIL_UNAVAILABLE = "email_unavailable"

    INVALID_PROMPT = "invalid_prompt"
    NO_MATCHES = "no_matches"
    LIMIT_REACHED = "limit_reached"
    MODEL_UNAVAILABLE = "model_unavailable"
    TIMEOUT = "timeout"

    WATCHLIST_FULL = "watchlist_full"


class ErrorDefinition(NamedTuple):
    status: HTTPStatus
    message: str


ERROR_DEFINITIONS = {
    ErrorCode.INVALID_REQUEST: ErrorDefinition(HTTPStatus.BAD_REQUEST, "The request is invalid."),
    ErrorCode.NOT_FOUND: ErrorDefinition(HTTPStatus.NOT_FOUND, "The resource does not exist."),
    ErrorCode.REQUEST_TOO_LARGE: ErrorDefinition(
        HTTPStatus.REQUEST_ENTITY_TOO_LARGE, "The request body exceeds 256 KB."
    ),
    ErrorCode.SERVER_ERROR: ErrorDefinition(
        HTTPStatus.INTERNAL_SERVER_ERROR, "Something went wrong on our side. Try again."
    ),
    ErrorCode.SERVICE_UNAVAILABLE: ErrorDefinition(
        HTTPStatus.SERVICE_UNAVAILABLE, "Triple Bill is unavailable right now. Try again shortly."
    ),
    ErrorCode.NOT_AUTHENTICATED: ErrorDefinition(HTTPStatus.UNAUTHORIZED, "Sign in to continue."),
    ErrorCode.ACCOUNT_DELETED: ErrorDefinition(
        HTTPStatus.UNAUTHORIZED, "This account has been deleted."
    ),
    ErrorCode.INVALID_EMAIL: ErrorDefinition(
        HTTPStatus.BAD_REQUEST, "Enter a valid email address."
    ),
    ErrorCode.WRONG_CODE: ErrorDefinition(
        HTTPStatus.BAD_REQUEST, "That code isn't right. Check it and try again."
    ),
    ErrorCode.CODE_EXPIRED: ErrorDefinition(
        HTTPStatus.BAD_REQUEST, "That code has expired. Request a new one."
    ),
    ErrorCode.CODE_LOCKED: ErrorDefinition(
        HTTPStatus.TOO_MANY_REQUESTS, "Too many wrong attempts. Request a new code."
    ),
    ErrorCode.RESEND_TOO_SOON: ErrorDefinition(
        HTTPStatus.TOO_MANY_REQUESTS, "We just sent a code. Wait a minute to request another."
    ),
    ErrorCode.TOO_MANY_CODES: ErrorDefinition(
        HTTPStatus.TOO_MANY_REQUESTS, "Too many codes requested. Try again in an hour."
    ),
    ErrorCode.EMAIL_UNAVAILABLE: ErrorDefinition(
        HTTPStatus.SERVICE_UNAVAILABLE, "We couldn't send the email. Try again."
    ),
    ErrorCode.INVALID_PROMPT: ErrorDefinition(
        HTTPStatus.BAD_REQUEST, "Describe what you'd like in 3 to 300 characters."
    ),
    ErrorCode.NO_MATCHES: ErrorDefinition(
        HTTPStatus.UNPROCESSABLE_ENTITY, "No films matched. Try rephrasing."
    ),
    ErrorCode.LIMIT_REACHED: ErrorDefinition(
        HTTPStatus.TOO_MANY_REQUESTS, "Daily limit reached; resets at midnight UTC."
    ),
    ErrorCode.MODEL_UNAVAILABLE: ErrorDefinition(
        HTTPStatus.SERVICE_UNAVAILABLE,
        "Recommendations are unavailable right now. Try again shortly.",
    ),
    ErrorCode.TIMEOUT: ErrorDefinition(
        HTTPStatus.GATEWAY_TIMEOUT, "That took too long. Try again."
    ),
    ErrorCode.WATCHLIST_FULL: ErrorDefinition(
        HTTPStatus.CONFLICT, "A watchlist holds up to 10,000 films. Remove one first."
    ),
}


class ApiError(Exception):
    """An error that the exception handler renders as `{code, message}`."""

    def __init__(self, code: ErrorCode, message: str | None = None) -> None:
        self.code = code
        self.status = ERROR_DEFINITIONS[code].status
        self.message = message or ERROR_DEFINITIONS[code].message
        super().__init__(code, self.message)
