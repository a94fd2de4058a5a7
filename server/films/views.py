import logging
import mimetypes
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta

from asgiref.sync import async_to_sync
from django.http import HttpResponse
from django.utils.cache import patch_cache_control
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework.permissions import AllowAny
from rest_framework.renderers import BaseRenderer
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from core.errors import ApiError, ErrorCode
from core.fields import MAX_FILM_ID
from core.schema import describe_errors
from films.database import FilmDatabaseError
from films.images import IMAGE_SIZES, fetch_image
from films.listings import FilmListing, fetch_listing
from films.serializers import FilmListingSerializer, FilmQuerySerializer
from films.tmdb import open_film_database

logger = logging.getLogger(__name__)

IMAGE_MAX_AGE_SECONDS = int(timedelta(days=30).total_seconds())
OUTAGE_MESSAGE = "Film details are unavailable right now. Try again shortly."
ERROR_RESPONSES = describe_errors(ErrorCode.NOT_FOUND, ErrorCode.MODEL_UNAVAILABLE)


class FilmView(APIView):
    authentication_classes = []
    permission_classes = [AllowAny]

    @extend_schema(
        operation_id="get_film",
        parameters=[FilmQuerySerializer],
        responses={200: FilmListingSerializer, **ERROR_RESPONSES},
    )
    def get(self, request: Request, film_id: int) -> Response:
        """Return a film and where it can be watched in `region`."""
        query = FilmQuerySerializer(data=request.query_params)
        query.is_valid(raise_exception=True)
        if not 0 < film_id <= MAX_FILM_ID:
            raise ApiError(ErrorCode.NOT_FOUND)
        with _convert_outage_to_api_error():
            listing = async_to_sync(_load_listing)(film_id, query.validated_data["region"])
        if listing is None:
            raise ApiError(ErrorCode.NOT_FOUND)
        return Response(FilmListingSerializer(listing).data)


class ImageView(APIView):
    authentication_classes = []
    permission_classes = [AllowAny]

    def perform_content_negotiation(
        self, request: Request, *args: object, **kwargs: object
    ) -> tuple[BaseRenderer, str]:
        """Allow every Accept header. The JSON renderer is used only for errors."""
        return super().perform_content_negotiation(request, force=True)

    @extend_schema(
        operation_id="get_image",
        parameters=[OpenApiParameter("size", location=OpenApiParameter.PATH, enum=IMAGE_SIZES)],
        responses={(200, "image/*"): OpenApiTypes.BINARY, **ERROR_RESPONSES},
    )
    def get(self, request: Request, size: str, file_name: str) -> HttpResponse:
        """Return a poster or backdrop. `file_name` is its path without the leading slash."""
        with _convert_outage_to_api_error():
            content = fetch_image(size, file_name)
        if not content:
            raise ApiError(ErrorCode.NOT_FOUND)
        content_type, _ = mimetypes.guess_type(file_name)
        response = HttpResponse(content, content_type=content_type)
        patch_cache_control(response, public=True, max_age=IMAGE_MAX_AGE_SECONDS, immutable=True)
        return response


async def _load_listing(film_id: int, region: str) -> FilmListing | None:
    async with open_film_database() as film_database:
        return await fetch_listing(film_database, film_id, region)


@contextmanager
def _convert_outage_to_api_error() -> Iterator[None]:
    try:
        yield
    except FilmDatabaseError as error:
        logger.warning("The film database is unavailable: %s", error)
        raise ApiError(ErrorCode.MODEL_UNAVAILABLE, OUTAGE_MESSAGE) from error
