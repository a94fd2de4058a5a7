from datetime import timedelta
from functools import partial

import pytest

from tests.accounts.factories import UserFactory
from tests.accounts.sign_in import EMAIL, receive_code, request_code, sign_in
from tests.core.concurrency import run_concurrently
from tests.core.responses import read_error

pytestmark = pytest.mark.django_db(transaction=True)


def test_email_has_the_code_in_plain_text_and_html(mailoutbox):
    code = receive_code()

    [message] = mailoutbox
    [alternative] = message.alternatives
    assert message.to == [EMAIL]
    assert "expires in 10 minutes" in message.body
    assert alternative.mimetype == "text/html"
    assert code in alternative.content


@pytest.mark.parametrize("email", [" Viewer@Example.COM\n", "ｖｉｅｗｅｒ＠ｅｘａｍｐｌｅ．ｃｏｍ"])
def test_email_is_sent_to_the_normalized_address(mailoutbox, email):
    request_code(email)

    assert mailoutbox[0].to == [EMAIL]


@pytest.mark.parametrize(
    "email",
    [
        None,
        "",
        "viewer",
        "viewer@example",
        "viewer@example.com, other@example.com",
        "viewer@example.com\nBcc: other@example.com",
        "view\x00er@example.com",
        '"view\x0ber"@example.com',
        "=?utf-8?q?other?=@example.com",
        f"{'a' * 250}@example.com",
        f"viewer@{'ü' * 63}.example",
    ],
)
def test_invalid_email_is_rejected(mailoutbox, email):
    assert read_error(request_code(email)) == (400, "invalid_email")
    assert mailoutbox == []


def test_response_is_the_same_with_and_without_an_account():
    known = request_code(UserFactory().email)
    unknown = request_code("unknown@example.com")

    assert known.status_code == unknown.status_code == 204
    assert known.serialize() == unknown.serialize()


def test_resend_is_refused_for_60_seconds(clock):
    request_code()
    clock.shift(59)

    assert read_error(request_code()) == (429, "resend_too_soon")


def test_resend_is_accepted_after_60_seconds(clock):
    request_code()
    clock.shift(60)

    assert request_code().status_code == 204


def test_second_device_can_request_a_code_immediately_after_a_sign_in():
    sign_in()

    assert request_code().status_code == 204


def test_concurrent_requests_for_one_email_send_one_code(mailoutbox):
    responses = run_concurrently([request_code] * 8)

    assert sorted(response.status_code for response in responses) == [204] + [429] * 7
    assert len(mailoutbox) == 1


def test_sixth_code_for_one_email_within_an_hour_is_refused(clock):
    for _ in range(5):
        receive_code()
        clock.shift(timedelta(minutes=11))

    assert read_error(request_code()) == (429, "too_many_codes")


def test_email_limit_ends_after_an_hour(clock):
    for _ in range(5):
        sign_in()
    clock.shift(timedelta(hours=1))

    assert request_code().status_code == 204


def test_concurrent_requests_from_one_client_address_send_30_codes():
    emails = [f"viewer{index}@example.com" for index in range(36)]

    responses = run_concurrently([partial(request_code, email) for email in emails])

    errors = [read_error(response) for response in responses if response.status_code != 204]
    assert errors == [(429, "too_many_codes")] * 6


def test_client_address_limit_does_not_affect_other_addresses():
    for index in range(30):
        request_code(f"viewer{index}@example.com", client_address="192.0.2.1")

    assert request_code(client_address="192.0.2.1").status_code == 429
    assert request_code(client_address="192.0.2.2").status_code == 204
