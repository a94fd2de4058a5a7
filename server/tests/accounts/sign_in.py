"""The steps of a sign-in, as the app performs them."""

import re

from django.core import mail

from tests.accounts.clients import create_client

EMAIL = "viewer@example.com"


def request_code(email=EMAIL, client_address="127.0.0.1"):
    return create_client(REMOTE_ADDR=client_address).post("/auth/code", {"email": email})


def read_last_code():
    return re.search(r"\d{6}", mail.outbox[-1].body)[0]


def receive_code(email=EMAIL):
    assert request_code(email).status_code == 204
    return read_last_code()


def verify_code(code, email=EMAIL, **fields):
    return create_client().post("/auth/verify", {"email": email, "code": code, **fields})


def verify_wrong_code():
    """Submit a six-digit code that no email contains."""
    candidates = (f"{number:06}" for number in range(len(mail.outbox) + 1))
    sent_text = "".join(message.body for message in mail.outbox)
    return verify_code(next(code for code in candidates if code not in sent_text))


def submit_wrong_codes(attempt_count):
    return [verify_wrong_code() for _ in range(attempt_count)]


def sign_in(email=EMAIL, **fields):
    """Return the body of a successful verification."""
    response = verify_code(receive_code(email), email, **fields)
    assert response.status_code == 200
    return response.json()
