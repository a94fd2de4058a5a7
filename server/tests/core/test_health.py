import pytest

from tests.accounts.clients import create_client


@pytest.mark.parametrize("method", ["GET", "HEAD"])
def test_health_answers_without_the_database(guest_client, method):
    assert guest_client.generic(method, "/health").status_code == 200


def test_health_is_not_cached(guest_client):
    assert guest_client.get("/health").headers["Cache-Control"] == "no-store"


def test_health_ignores_an_invalid_token():
    assert create_client("not-a-token").get("/health").status_code == 200


def test_only_health_is_exempt_from_the_https_redirect(settings, guest_client):
    settings.SECURE_SSL_REDIRECT = True

    assert guest_client.get("/health").status_code == 200
    assert guest_client.get("/account").status_code == 301
