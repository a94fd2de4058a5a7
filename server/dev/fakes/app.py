from http import HTTPStatus

from pydantic import ValidationError
from starlette.applications import Starlette
from starlette.requests import Request
from starlette.responses import JSONResponse, Response
from starlette.routing import Mount

from dev.catalog.loader import load_catalog
from dev.fakes.control import ControlApi
from dev.fakes.film_database import FilmDatabaseFake
from dev.fakes.images import ImageFake
from dev.fakes.model import ModelFake
from dev.fakes.state import FakeState
from dev.recommender.recommender import Recommender


def create_app(state: FakeState) -> Starlette:
    catalog = load_catalog()
    return Starlette(
        routes=[
            Mount("/v1", ModelFake(state, Recommender(catalog.films)).create_router()),
            Mount("/3", FilmDatabaseFake(state, catalog).create_router()),
            Mount("/t/p", ImageFake(catalog.films).create_router()),
            *ControlApi(state).create_routes(),
        ],
        exception_handlers={ValidationError: handle_validation_error},
    )


async def handle_validation_error(_request: Request, error: Exception) -> Response:
    return JSONResponse(
        {"error": {"message": str(error), "type": "invalid_request_error"}},
        HTTPStatus.BAD_REQUEST,
    )
