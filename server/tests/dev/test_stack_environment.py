import pytest

from dev.stack import environment
from dev.stack.environment import (
    build_development_environment,
    build_temporary_environment,
    read_configuration,
)
from dev.stack.errors import StackError

FAKES_PORT = 8100


@pytest.fixture(autouse=True)
def temporary_files(monkeypatch, tmp_path):
    monkeypatch.setattr(environment, "ENV_FILE_PATH", tmp_path / ".env")
    monkeypatch.setattr(environment, "SECRET_KEY_PATH", tmp_path / ".secret-key")


def build_environment(**configuration):
    return build_development_environment(configuration, FAKES_PORT)


def test_env_file_takes_precedence_over_a_default(monkeypatch):
    monkeypatch.delenv("DATABASE_URL")
    environment.ENV_FILE_PATH.write_text("DATABASE_URL=postgres://localhost/from_file")

    assert read_configuration()["DATABASE_URL"] == "postgres://localhost/from_file"


def test_process_variable_takes_precedence_over_the_env_file(monkeypatch):
    monkeypatch.setenv("MODEL_NAME", "from-process")
    environment.ENV_FILE_PATH.write_text("MODEL_NAME=from-file")

    assert read_configuration()["MODEL_NAME"] == "from-process"


def test_empty_variable_is_unset(monkeypatch):
    monkeypatch.setenv("TMDB_ACCESS_TOKEN", "")

    assert "TMDB_ACCESS_TOKEN" not in read_configuration()


def test_unconfigured_service_uses_its_fake():
    variables = build_environment(TMDB_ACCESS_TOKEN="real-token")

    assert variables["MODEL_BASE_URL"] == "http://127.0.0.1:8100/v1"


def test_real_token_is_not_combined_with_the_fakes_addresses():
    variables = build_environment(TMDB_ACCESS_TOKEN="real-token")

    assert [name for name in variables if name.startswith("TMDB_")] == ["TMDB_ACCESS_TOKEN"]


def test_model_key_without_an_address_is_refused():
    with pytest.raises(StackError, match="MODEL_BASE_URL must be set together with MODEL_API_KEY"):
        build_environment(MODEL_API_KEY="real-key")


def test_secret_key_survives_a_restart():
    assert build_environment()["SECRET_KEY"] == build_environment()["SECRET_KEY"]


def test_each_clone_generates_its_own_secret_key():
    first_key = build_environment()["SECRET_KEY"]
    environment.SECRET_KEY_PATH.unlink()

    assert build_environment()["SECRET_KEY"] != first_key


@pytest.mark.parametrize(
    "name",
    ["AWS_STORAGE_BUCKET_NAME", "EMAIL_URL", "MEDIA_ROOT", "MODEL_API_KEY", "TMDB_ACCESS_TOKEN"],
)
def test_temporary_stack_ignores_a_real_service(name, tmp_path):
    variables = build_temporary_environment({name: "real"}, FAKES_PORT, "postgres:///x", tmp_path)

    assert variables[name] != "real"
