"""Conversion of every failure to the `{code, message}` response."""

import logging
from collections.abc import Iterator
from http import HTTPStatus

from django.core.exceptions import RequestDataTooBig
from django.db import InterfaceError, OperationalError
from django.http import Http404, HttpRequest, JsonResponse
from rest_framework import exceptions
from rest_framework.response import Response

from core.errors import ApiError, ErrorCode

logger = logging.getLogger(__name__)


def handle_api_exception(exception: Exception, _context: object) -> Response | None:
    """Render a known exception. DRF re-raises the others, which reach `handle_server_error`."""
    error = _convert_exception(exception)
    if error is None:
        return None
    headers = {"WWW-Authenticate": "Bearer"} if error.status == HTTPStatus.UNAUTHORIZED else None
    return Response(_build_body(error), status=error.status, headers=headers)


def handle_bad_request(_request: HttpRequest, exception: Exception) -> JsonResponse:  # noqa: ARG001
    return _build_json_response(ErrorCode.INVALID_REQUEST)


def handle_not_found(_request: HttpRequest, exception: Exception) -> JsonResponse:  # noqa: ARG001
    return _build_json_response(ErrorCode.NOT_FOUND)


def handle_server_error(_request: HttpRequest) -> JsonResponse:
    return _build_json_response(ErrorCode.SERVER_ERROR)


def _convert_exception(exception: Exception) -> ApiError | None:
    error = None
    match exception:
        case ApiError():
            error = exception
        case exceptions.NotAuthenticated() | exceptions.AuthenticationFailed():
            error = ApiError(ErrorCode.NOT_AUTHENTICATED)
        case Http404() | exceptions.NotFound():
            error = ApiError(ErrorCode.NOT_FOUND)
        case RequestDataTooBig():
            error = ApiError(ErrorCode.REQUEST_TOO_LARGE)
        case exceptions.APIException():
            error = ApiError(ErrorCode.INVALID_REQUEST, next(_list_messages(exception.detail)))
            error.status = HTTPStatus(exception.status_code)
        case OperationalError() | InterfaceError():
            logger.error("PostgreSQL is unavailable: %s", type(exception).__name__)
            error = ApiError(ErrorCode.SERVICE_UNAVAILABLE)
    return error


def _list_messages(detail: object, path: tuple[str, ...] = ()) -> Iterator[str]:
    """Flatten DRF's nested error `detail` to messages that start with the field's path."""
    if isinstance(detail, dict):
        for key, value in detail.items():
            yield from _list_messages(value, (*path, str(key)))
    elif isinstance(detail, list):
        for value in detail:
            yield from _list_messages(value, path)
    else:
        yield f"{'.'.join(path)}: {detail}" if path else str(detail)


def _build_body(error: ApiError) -> dict[str, str]:
    return {"code": error.code, "message": error.message}


def _build_json_response(code: ErrorCode) -> JsonResponse:
    error = ApiError(code)
    return JsonResponse(_build_body(error), status=error.status)
