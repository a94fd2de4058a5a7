from unittest.mock import Mock

import pytest
from django.db import OperationalError

from core.errors import ERROR_DEFINITIONS, ErrorCode
from tests.core.responses import read_error


def post_body(client, body, content_type="application/json"):
    return client.post("/auth/verify", body, content_type=content_type)


def post_with_failure(monkeypatch, client, error):
    monkeypatch.setattr("accounts.views.send_code", Mock(side_effect=error))
    client.raise_request_exception = False
    return client.post("/auth/code", {"email": "viewer@example.com"})


def test_every_error_code_has_a_status_and_a_message():
    assert set(ERROR_DEFINITIONS) == set(ErrorCode)


def test_error_has_only_a_code_and_a_message(guest_client):
    response = guest_client.get("/account")

    assert response.json() == {"code": "not_authenticated", "message": "Sign in to continue."}


def test_401_names_the_authentication_scheme(guest_client):
    assert guest_client.get("/account").headers["WWW-Authenticate"] == "Bearer"


def test_validation_error_names_the_field(guest_client):
    response = guest_client.post("/auth/verify", {"email": "viewer@example.com"})

    assert response.json()["message"] == "code: This field is required."


@pytest.mark.parametrize("path", ["/", "/unknown", "/health/", "/%00"])
def test_unknown_route_is_not_found(guest_client, path):
    assert read_error(guest_client.get(path)) == (404, "not_found")


def test_wrong_method_is_rejected_with_the_allowed_methods(guest_client):
    response = guest_client.get("/auth/code")

    assert read_error(response) == (405, "invalid_request")
    assert "POST" in response.headers["Allow"]


def test_unknown_host_is_rejected(guest_client):
    response = guest_client.get("/account", headers={"Host": "other.example.com"})

    assert read_error(response) == (400, "invalid_request")


@pytest.mark.parametrize(
    "body",
    [
        pytest.param(b'{"email": ', id="truncated"),
        pytest.param(b"\xff\xfe", id="invalid-utf-8"),
        pytest.param(b'{"code": NaN}', id="nan"),
        pytest.param(b"9" * 5000, id="huge-integer"),
        pytest.param(b"null", id="null"),
        pytest.param(b"[]", id="array"),
        pytest.param(b"[" * 100_000 + b"]" * 100_000, id="deeply-nested"),
    ],
)
def test_body_that_is_not_a_json_object_is_rejected(guest_client, body):
    assert read_error(post_body(guest_client, body)) == (400, "invalid_request")


def test_form_body_is_rejected(guest_client):
    response = post_body(guest_client, "code=1", "application/x-www-form-urlencoded")

    assert read_error(response) == (415, "invalid_request")


def test_database_outage_gives_service_unavailable(monkeypatch, guest_client):
    response = post_with_failure(monkeypatch, guest_client, OperationalError())

    assert read_error(response) == (503, "service_unavailable")


def test_unexpected_exception_gives_server_error_without_its_text(monkeypatch, guest_client):
    response = post_with_failure(monkeypatch, guest_client, RuntimeError("internal detail"))

    assert read_error(response) == (500, "server_error")
    assert "internal detail" not in response.text
