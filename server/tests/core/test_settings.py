"""Starts manage.py with the production settings in a separate process."""

import subprocess
import sys

import pytest
from django.conf import settings
from django.utils.crypto import get_random_string

REQUIRED_VARIABLES = {
    "SECRET_KEY": get_random_string(50),
    "ALLOWED_HOSTS": "api.example.com",
    "DATABASE_URL": "postgres://database.invalid/triple_bill",
    "REDIS_URL": "redis://redis.invalid",
    "EMAIL_URL": "smtp+tls://mail.invalid:587",
    "DEFAULT_FROM_EMAIL": "sign-in@example.com",
    "MODEL_BASE_URL": "https://model.invalid/v1",
    "MODEL_NAME": "test-model",
    "TMDB_ACCESS_TOKEN": "test-access-token",
}


def run_command(arguments, environment):
    return subprocess.run(  # noqa: S603
        [sys.executable, "manage.py", *arguments],
        cwd=settings.BASE_DIR,
        env=environment,
        capture_output=True,
        text=True,
        check=False,
    )


def test_deployment_check_has_no_warning():
    result = run_command(["check", "--deploy", "--fail-level=WARNING"], REQUIRED_VARIABLES)

    assert result.returncode == 0, result.stderr


@pytest.mark.parametrize("name", REQUIRED_VARIABLES)
def test_missing_required_variable_is_named(name):
    environment = REQUIRED_VARIABLES.copy()
    del environment[name]

    result = run_command(["check"], environment)

    assert result.returncode != 0
    assert f"Set the {name} environment variable" in result.stderr.splitlines()[-1]


def test_empty_required_variable_is_named():
    result = run_command(["check"], {**REQUIRED_VARIABLES, "REDIS_URL": ""})

    assert "Set the REDIS_URL environment variable" in result.stderr


def test_trusted_proxy_count_enables_the_forwarded_headers():
    result = run_command(["diffsettings"], {**REQUIRED_VARIABLES, "TRUSTED_PROXY_COUNT": "2"})

    assert "'NUM_PROXIES': 2" in result.stdout
    assert "SECURE_PROXY_SSL_HEADER = ('HTTP_X_FORWARDED_PROTO', 'https')" in result.stdout


def test_forwarded_protocol_is_ignored_by_default(rf):
    assert not rf.get("/", headers={"X-Forwarded-Proto": "https"}).is_secure()
