from collections.abc import Iterable
from functools import cache
from http import HTTPStatus

from starlette.exceptions import HTTPException
from starlette.requests import Request
from starlette.responses import Response
from starlette.routing import Route, Router

from dev.artwork.render import render_backdrop, render_poster
from dev.catalog.models import Artwork, CatalogFilm

WIDTHS_BY_SIZE = {f"w{width}": width for width in (92, 154, 185, 300, 342, 500, 780, 1280)} | {
    "original": 1280
}


class ImageFake:
    """TMDB's image host."""

    def __init__(self, films: Iterable[CatalogFilm]) -> None:
        self.films_by_id = {film.id: film for film in films}
        self.render_poster = cache(render_poster)
        self.render_backdrop = cache(render_backdrop)

    def create_router(self) -> Router:
        # Starlette runs these synchronous endpoints in its thread pool, off the event loop.
        return Router(
            [
                Route("/{size}/poster{film_id:int}.jpg", self.get_poster),
                Route("/{size}/backdrop{film_id:int}.jpg", self.get_backdrop),
            ]
        )

    def get_poster(self, request: Request) -> Response:
        film, artwork, width = self.parse_path(request)
        image = self.render_poster(
            title=film.title,
            director=film.director_credit,
            scene=artwork.scene,
            palette=artwork.palette,
            width=width,
        )
        return Response(image, media_type="image/jpeg")

    def get_backdrop(self, request: Request) -> Response:
        _, artwork, width = self.parse_path(request)
        image = self.render_backdrop(scene=artwork.scene, palette=artwork.palette, width=width)
        return Response(image, media_type="image/jpeg")

    def parse_path(self, request: Request) -> tuple[CatalogFilm, Artwork, int]:
        film = self.films_by_id.get(request.path_params["film_id"])
        width = WIDTHS_BY_SIZE.get(request.path_params["size"])
        if film is None or film.artwork is None or width is None:
            raise HTTPException(HTTPStatus.NOT_FOUND)
        return film, film.artwork, width
