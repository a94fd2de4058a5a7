from dataclasses import dataclass
from http import HTTPStatus

from starlette.exceptions import HTTPException
from starlette.requests import Request
from starlette.responses import JSONResponse, Response
from starlette.routing import Route

from dev.fakes.state import FakeState, FilmDatabaseSettings, MailSettings, ModelSettings


@dataclass
class ControlApi:
    """Routes through which tests and developers configure and inspect the fakes."""

    state: FakeState

    def create_routes(self) -> list[Route]:
        return [
            Route("/control", self.reset_state, methods=["DELETE"]),
            Route("/control/model", self.configure_model, methods=["PUT"]),
            Route("/control/film-database", self.configure_film_database, methods=["PUT"]),
            Route("/control/mail", self.configure_mail, methods=["PUT"]),
            Route("/control/codes/{email:path}", self.get_code),
            Route("/control/statistics", self.get_statistics),
        ]

    async def reset_state(self, _request: Request) -> Response:
        self.state.reset_all()
        return Response(status_code=HTTPStatus.NO_CONTENT)

    async def configure_model(self, request: Request) -> Response:
        self.state.set_model_settings(ModelSettings.model_validate_json(await request.body()))
        return Response(status_code=HTTPStatus.NO_CONTENT)

    async def configure_film_database(self, request: Request) -> Response:
        settings = FilmDatabaseSettings.model_validate_json(await request.body())
        self.state.film_database_settings = settings
        return Response(status_code=HTTPStatus.NO_CONTENT)

    async def configure_mail(self, request: Request) -> Response:
        self.state.mail_settings = MailSettings.model_validate_json(await request.body())
        return Response(status_code=HTTPStatus.NO_CONTENT)

    async def get_code(self, request: Request) -> Response:
        email = request.path_params["email"].lower()
        if email not in self.state.codes_by_email:
            raise HTTPException(HTTPStatus.NOT_FOUND, f"No code was sent to {email}.")
        return JSONResponse({"code": self.state.codes_by_email[email]})

    async def get_statistics(self, _request: Request) -> Response:
        return JSONResponse(self.state.statistics.model_dump())
