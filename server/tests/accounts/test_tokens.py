from datetime import timedelta

import pytest

from accounts.tokens import issue_token
from tests.accounts.clients import create_client
from tests.core.responses import read_error

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/account"),
        ("PATCH", "/account"),
        ("DELETE", "/account"),
        ("POST", "/auth/sign-out"),
        ("GET", "/watchlist"),
        ("PUT", "/watchlist/1"),
    ],
)
def test_guest_is_refused(guest_client, method, path):
    assert read_error(guest_client.generic(method, path)) == (401, "not_authenticated")


@pytest.mark.parametrize("token", ["", "not-a-token", "two words", "a.b.c", "é"])
def test_malformed_token_is_refused(token):
    assert read_error(create_client(token).get("/account")) == (401, "not_authenticated")


def test_token_with_the_signature_of_another_token_is_refused(user):
    header, payload, _ = issue_token(user).split(".")
    *_, other_signature = issue_token(user).split(".")
    token = f"{header}.{payload}.{other_signature}"

    assert read_error(create_client(token).get("/account")) == (401, "not_authenticated")


def test_token_is_valid_for_a_year(clock, user_client):
    clock.shift(timedelta(days=364))

    assert user_client.get("/account").status_code == 200


def test_token_expires_after_a_year(clock, user_client):
    clock.shift(timedelta(days=365))

    assert read_error(user_client.get("/account")) == (401, "not_authenticated")


def test_sign_out_revokes_the_token(user_client):
    assert user_client.post("/auth/sign-out").status_code == 204
    assert read_error(user_client.get("/account")) == (401, "not_authenticated")


def test_sign_out_keeps_other_devices_signed_in(user, user_client):
    other_device = create_client(issue_token(user))

    user_client.post("/auth/sign-out")

    assert other_device.get("/account").status_code == 200
