import pytest

from tests.accounts.sign_in import receive_code, request_code, submit_wrong_codes, verify_code
from tests.core.responses import read_error

pytestmark = pytest.mark.django_db(transaction=True)


def test_delayed_first_code_is_accepted_after_a_resend(clock):
    first_code = receive_code()
    clock.shift(61)
    receive_code()
    clock.shift(29)

    assert verify_code(first_code).status_code == 200


def test_sign_in_consumes_every_outstanding_code(clock):
    first_code = receive_code()
    clock.shift(61)
    second_code = receive_code()
    verify_code(first_code)

    assert read_error(verify_code(second_code)) == (400, "code_expired")


def test_outstanding_codes_share_the_five_attempts(clock):
    receive_code()
    submit_wrong_codes(3)
    clock.shift(61)
    second_code = receive_code()
    submit_wrong_codes(2)

    assert read_error(verify_code(second_code)) == (429, "code_locked")


def test_lockout_continues_after_the_first_code_expires(clock):
    receive_code()
    submit_wrong_codes(4)
    clock.shift(590)
    second_code = receive_code()
    submit_wrong_codes(1)
    clock.shift(20)

    assert read_error(verify_code(second_code)) == (429, "code_locked")


def test_lockout_does_not_shorten_the_resend_interval():
    receive_code()
    submit_wrong_codes(5)

    assert read_error(request_code()) == (429, "resend_too_soon")


def test_code_requested_after_a_lockout_revokes_the_locked_code(clock):
    locked_code = receive_code()
    submit_wrong_codes(5)
    clock.shift(61)
    new_code = receive_code()

    assert read_error(verify_code(locked_code)) == (400, "wrong_code")
    assert verify_code(new_code).status_code == 200


def test_code_requested_after_a_lockout_has_five_new_attempts(clock):
    receive_code()
    submit_wrong_codes(5)
    clock.shift(61)
    receive_code()

    assert [response.status_code for response in submit_wrong_codes(6)] == [400] * 5 + [429]
