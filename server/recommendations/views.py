from http import HTTPStatus
from uuid import UUID

from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_authenticated_user
from core.client_address import hash_client_address
from core.errors import ErrorCode
from core.schema import AUTHENTICATION_ERROR_CODES, describe_errors
from recommendations.callers import DEVICE_ID_HEADER, identify_caller
from recommendations.history import clear_history, get_history
from recommendations.searches import run_search
from recommendations.serializers import (
    HistoryQuerySerializer,
    SearchParametersSerializer,
    SearchSerializer,
    UsageSerializer,
)
from recommendations.usage import get_usage

DEVICE_ID_PARAMETER = OpenApiParameter(
    DEVICE_ID_HEADER,
    UUID,
    OpenApiParameter.HEADER,
    description="A random UUID that identifies a guest. Required when there is no token.",
)


class SearchView(APIView):
    permission_classes = [AllowAny]

    @extend_schema(
        operation_id="create_search",
        parameters=[DEVICE_ID_PARAMETER],
        request=SearchParametersSerializer,
        responses={
            200: SearchSerializer,
            **describe_errors(
                ErrorCode.INVALID_PROMPT,
                ErrorCode.NOT_FOUND,
                ErrorCode.NO_MATCHES,
                ErrorCode.LIMIT_REACHED,
                ErrorCode.MODEL_UNAVAILABLE,
                ErrorCode.TIMEOUT,
                *AUTHENTICATION_ERROR_CODES,
            ),
        },
    )
    def post(self, request: Request) -> Response:
        """Return up to three verified films for a prompt, within 55 seconds."""
        caller = identify_caller(request)
        parameters = SearchParametersSerializer(data=request.data).get_parameters()
        result = run_search(caller, hash_client_address(request), parameters)
        return Response(SearchSerializer(result).data)


class HistoryView(APIView):
    @extend_schema(
        operation_id="list_searches",
        parameters=[HistoryQuerySerializer],
        responses={
            200: SearchSerializer(many=True),
            **describe_errors(*AUTHENTICATION_ERROR_CODES),
        },
    )
    def get(self, request: Request) -> Response:
        """Return the account's last 20 searches, the latest first."""
        query = HistoryQuerySerializer(data=request.query_params)
        query.is_valid(raise_exception=True)
        results = get_history(get_authenticated_user(request), **query.validated_data)
        return Response(SearchSerializer(results, many=True).data)

    @extend_schema(
        operation_id="clear_searches",
        responses={204: None, **describe_errors(*AUTHENTICATION_ERROR_CODES)},
    )
    def delete(self, request: Request) -> Response:
        """Delete the account's search history. Today's usage is unchanged."""
        clear_history(get_authenticated_user(request))
        return Response(status=HTTPStatus.NO_CONTENT)


class UsageView(APIView):
    permission_classes = [AllowAny]

    @extend_schema(
        operation_id="get_usage",
        parameters=[DEVICE_ID_PARAMETER],
        responses={200: UsageSerializer, **describe_errors(*AUTHENTICATION_ERROR_CODES)},
    )
    def get(self, request: Request) -> Response:
        """Return the caller's search count and limit for the current UTC date."""
        return Response(UsageSerializer(get_usage(identify_caller(request))).data)
