from collections import Counter
from datetime import timedelta
from functools import partial

import pytest
from django.db import IntegrityError

from accounts.models import User
from tests.accounts.clients import create_client
from tests.accounts.factories import UserFactory
from tests.accounts.sign_in import (
    EMAIL,
    read_last_code,
    receive_code,
    sign_in,
    submit_wrong_codes,
    verify_code,
    verify_wrong_code,
)
from tests.core.concurrency import run_concurrently
from tests.core.responses import read_error

pytestmark = pytest.mark.django_db(transaction=True)


def test_first_sign_in_creates_an_account_in_the_default_region():
    session = sign_in()

    assert session["user"] == {"id": str(User.objects.get().id), "email": EMAIL, "region": "US"}


def test_token_of_a_sign_in_authenticates_its_user():
    session = sign_in()

    assert create_client(session["token"]).get("/account").json() == session["user"]


def test_region_applies_to_a_new_account():
    assert sign_in(region="jp")["user"]["region"] == "JP"


def test_region_does_not_change_an_existing_account():
    UserFactory(email=EMAIL, region="GB")

    assert sign_in(region="JP")["user"]["region"] == "GB"


def test_email_case_does_not_create_a_second_account():
    first = verify_code(receive_code("Viewer@Example.com"), "viewer@example.com")
    second = verify_code(receive_code("viewer@example.com"), " Viewer@Example.com ")

    assert first.json()["user"] == second.json()["user"]


def test_database_rejects_emails_that_differ_only_in_case():
    UserFactory(email=EMAIL)

    with pytest.raises(IntegrityError):
        UserFactory(email=EMAIL.upper())


@pytest.mark.parametrize(
    "text", ["481 203", "481-203", " 481203\n", "481\u00a0203\u200e", "４８１２０３", "٤٨١٢٠٣"]
)
def test_code_is_accepted_as_pasted(monkeypatch, text):
    monkeypatch.setattr("accounts.codes.get_random_string", lambda *_, **__: "481203")
    receive_code()

    assert verify_code(text).status_code == 200


def test_code_is_valid_until_10_minutes_have_passed(clock):
    code = receive_code()
    clock.shift(timedelta(minutes=9, seconds=59))

    assert verify_code(code).status_code == 200


def test_code_expires_after_10_minutes(clock):
    code = receive_code()
    clock.shift(timedelta(minutes=10))

    assert read_error(verify_code(code)) == (400, "code_expired")


def test_code_does_not_sign_in_another_email():
    code = receive_code("other@example.com")
    receive_code(EMAIL)

    assert read_error(verify_code(code, EMAIL)) == (400, "wrong_code")


def test_concurrent_uses_of_one_code_sign_in_once():
    responses = run_concurrently([partial(verify_code, receive_code())] * 6)

    assert sorted(response.status_code for response in responses) == [200] + [400] * 5


def test_wrong_code_creates_no_account():
    receive_code()
    verify_wrong_code()

    assert not User.objects.exists()


@pytest.mark.parametrize("account_emails", [[], [EMAIL]], ids=["unknown", "known"])
def test_errors_are_the_same_with_and_without_an_account(account_emails):
    for email in account_emails:
        UserFactory(email=email)

    assert read_error(verify_wrong_code()) == (400, "code_expired")
    receive_code()
    assert read_error(verify_wrong_code()) == (400, "wrong_code")


def test_five_wrong_attempts_answer_400_and_the_sixth_429():
    receive_code()

    errors = [read_error(response) for response in submit_wrong_codes(6)]

    assert errors == [(400, "wrong_code")] * 5 + [(429, "code_locked")]


def test_concurrent_wrong_attempts_are_limited_to_five():
    receive_code()

    responses = run_concurrently([verify_wrong_code] * 20)

    error_counts = Counter(read_error(response) for response in responses)
    assert error_counts == {(400, "wrong_code"): 5, (429, "code_locked"): 15}


def test_correct_code_is_accepted_after_four_wrong_attempts():
    code = receive_code()
    submit_wrong_codes(4)

    assert verify_code(code).status_code == 200


def test_correct_code_is_refused_after_five_wrong_attempts():
    code = receive_code()
    submit_wrong_codes(5)

    assert read_error(verify_code(code)) == (429, "code_locked")


def test_invalid_bearer_header_does_not_block_a_sign_in():
    client = create_client("not-a-token")

    client.post("/auth/code", {"email": EMAIL})
    response = client.post("/auth/verify", {"email": EMAIL, "code": read_last_code()})

    assert response.status_code == 200
