"""OpenAPI descriptions of error responses."""

from collections import defaultdict

from drf_spectacular.utils import OpenApiResponse
from rest_framework import serializers

from core.errors import ERROR_DEFINITIONS, ApiError, ErrorCode

COMMON_ERROR_CODES = (
    ErrorCode.INVALID_REQUEST,
    ErrorCode.REQUEST_TOO_LARGE,
    ErrorCode.SERVICE_UNAVAILABLE,
)
AUTHENTICATION_ERROR_CODES = (ErrorCode.NOT_AUTHENTICATED, ErrorCode.ACCOUNT_DELETED)


class ErrorSerializer(serializers.Serializer[ApiError]):
    code = serializers.ChoiceField(ErrorCode.choices)
    message = serializers.CharField()


def describe_errors(*codes: ErrorCode) -> dict[int, OpenApiResponse]:
    """Return the `extend_schema` responses for `codes` and for the codes of every route."""
    codes_by_status: dict[int, list[ErrorCode]] = defaultdict(list)
    for code in (*codes, *COMMON_ERROR_CODES):
        codes_by_status[ERROR_DEFINITIONS[code].status.value].append(code)
    return {
        status: OpenApiResponse(ErrorSerializer, description=", ".join(status_codes))
        for status, status_codes in sorted(codes_by_status.items())
    }
