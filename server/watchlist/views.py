from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_authenticated_user
from core.errors import ApiError, ErrorCode
from core.fields import MAX_FILM_ID
from core.schema import AUTHENTICATION_ERROR_CODES, describe_errors
from watchlist.selectors import get_changes
from watchlist.serializers import (
    WatchlistItemSerializer,
    WatchlistPageSerializer,
    WatchlistQuerySerializer,
    WatchlistVersionSerializer,
)
from watchlist.services import save_item


class WatchlistView(APIView):
    @extend_schema(
        operation_id="get_watchlist",
        parameters=[WatchlistQuerySerializer],
        responses={200: WatchlistPageSerializer, **describe_errors(*AUTHENTICATION_ERROR_CODES)},
    )
    def get(self, request: Request) -> Response:
        """Return the changes after the cursor `since`, oldest first, including tombstones."""
        query = WatchlistQuerySerializer(data=request.query_params)
        query.is_valid(raise_exception=True)
        page = get_changes(user_id=get_authenticated_user(request).id, **query.validated_data)
        return Response(WatchlistPageSerializer(page).data)


class WatchlistItemView(APIView):
    @extend_schema(
        operation_id="save_watchlist_item",
        request=WatchlistVersionSerializer,
        responses={
            200: WatchlistItemSerializer,
            **describe_errors(
                *AUTHENTICATION_ERROR_CODES, ErrorCode.NOT_FOUND, ErrorCode.WATCHLIST_FULL
            ),
        },
    )
    def put(self, request: Request, film_id: int) -> Response:
        """Save, change or delete an item, and return the version with the latest `updated_at`."""
        if not 1 <= film_id <= MAX_FILM_ID:
            raise ApiError(ErrorCode.NOT_FOUND)
        serializer = WatchlistVersionSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        user = get_authenticated_user(request)
        item = save_item(user_id=user.id, film_id=film_id, version=serializer.validated_data)
        return Response(WatchlistItemSerializer(item).data)
