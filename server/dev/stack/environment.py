"""The environment variables of the stack's processes."""

import os
import secrets
from collections.abc import Mapping
from dataclasses import dataclass
from pathlib import Path

from dotenv import dotenv_values

from dev.stack.errors import StackError

SERVER_DIRECTORY = Path(__file__).resolve().parents[2]
ENV_FILE_PATH = SERVER_DIRECTORY.parent / ".env"
SECRET_KEY_PATH = Path(__file__).with_name(".secret-key")
LOOPBACK_HOST = "127.0.0.1"

DEFAULT_VARIABLES = {
    "DATABASE_URL": "postgres://localhost/triple_bill",
    "REDIS_URL": "redis://localhost",
    "DEFAULT_FROM_EMAIL": "Triple Bill <sign-in@example.com>",
    "PYTHONUNBUFFERED": "1",
}


@dataclass(frozen=True)
class Service:
    """An external service that `dev.fakes` can replace.

    Its variables are either all the developer's or all the fake's, so a real credential is never
    combined with a fake's address.
    """

    name: str
    fake_description: str
    fake_templates: Mapping[str, str]
    required_names: tuple[str, ...]

    def is_configured(self, configuration: Mapping[str, str]) -> bool:
        return any(name in configuration for name in self.fake_templates)

    def check_configuration(self, configuration: Mapping[str, str]) -> None:
        set_names = ", ".join(name for name in self.fake_templates if name in configuration)
        for name in self.required_names:
            if name not in configuration:
                raise StackError(f"{name} must be set together with {set_names}.")

    def build_fake_variables(self, fakes_port: int) -> dict[str, str]:
        http_url = f"http://{LOOPBACK_HOST}:{fakes_port}"
        smtp_url = f"smtp://{LOOPBACK_HOST}:{fakes_port + 1}"
        return {
            name: template.format(http_url=http_url, smtp_url=smtp_url)
            for name, template in self.fake_templates.items()
        }


MODEL = Service(
    name="Model",
    fake_description="samples (set MODEL_BASE_URL and MODEL_NAME in .env for a real model)",
    fake_templates={"MODEL_BASE_URL": "{http_url}/v1", "MODEL_NAME": "sample", "MODEL_API_KEY": ""},
    required_names=("MODEL_BASE_URL", "MODEL_NAME"),
)
FILM_DATABASE = Service(
    name="Film database",
    fake_description="samples (set TMDB_ACCESS_TOKEN in .env for TMDB)",
    fake_templates={
        "TMDB_ACCESS_TOKEN": "sample",
        "TMDB_BASE_URL": "{http_url}/3",
        "TMDB_IMAGE_BASE_URL": "{http_url}/t/p",
    },
    required_names=("TMDB_ACCESS_TOKEN",),
)
MAIL = Service(
    name="Email",
    fake_description="not sent (sign-in codes are printed here)",
    fake_templates={"EMAIL_URL": "{smtp_url}"},
    required_names=("EMAIL_URL",),
)
SERVICES = (MODEL, FILM_DATABASE, MAIL)


def read_configuration() -> dict[str, str]:
    """Return the process's variables, then those of .env, then the defaults. Empty means unset."""
    variables = dotenv_values(ENV_FILE_PATH, interpolate=False) | os.environ
    return DEFAULT_VARIABLES | {name: value for name, value in variables.items() if value}


def build_development_environment(
    configuration: Mapping[str, str], fakes_port: int
) -> dict[str, str]:
    """Complete `configuration` with a fake for each service that it does not configure."""
    # A phone addresses the API by this machine's address on the local network.
    environment = {"ALLOWED_HOSTS": "*", "SECRET_KEY": _load_secret_key(), **configuration}
    for service in SERVICES:
        if service.is_configured(configuration):
            service.check_configuration(configuration)
        else:
            environment |= service.build_fake_variables(fakes_port)
    return environment


def build_temporary_environment(
    configuration: Mapping[str, str], fakes_port: int, database_url: str, media_directory: Path
) -> dict[str, str]:
    """Replace every service of `configuration` except the PostgreSQL and Redis servers."""
    environment = {
        **configuration,
        "ALLOWED_HOSTS": f"localhost,{LOOPBACK_HOST}",
        "AWS_STORAGE_BUCKET_NAME": "",
        "DATABASE_URL": database_url,
        "MEDIA_ROOT": str(media_directory),
        "SECRET_KEY": _generate_secret_key(),
        "TRUSTED_PROXY_COUNT": "1",
    }
    for service in SERVICES:
        environment |= service.build_fake_variables(fakes_port)
    return environment


def _load_secret_key() -> str:
    """Return this clone's random key. It is stored so that session tokens survive a restart."""
    if not SECRET_KEY_PATH.exists():
        SECRET_KEY_PATH.touch(mode=0o600)
        SECRET_KEY_PATH.write_text(_generate_secret_key())
    return SECRET_KEY_PATH.read_text()


def _generate_secret_key() -> str:
    return secrets.token_urlsafe(48)
