"""Helpers for tests that run the real processes of a temporary stack."""

import secrets
import uuid
from typing import NamedTuple

import httpx2

from dev.stack.environment import read_configuration
from dev.stack.runner import build_temporary_options, run_stack


class Session(NamedTuple):
    code: str
    token: str


def run_temporary_stack(output=None):
    return run_stack(build_temporary_options(), read_configuration(), output)


def configure_fake(stack, name, **settings):
    httpx2.put(f"{stack.fakes_url}/control/{name}", json=settings).raise_for_status()


def create_guest_headers():
    """Return a new device id and client address, so that callers do not share rate limits."""
    address = f"2001:db8:{secrets.token_hex(2)}:{secrets.token_hex(2)}::1"
    return {"X-Device-Id": str(uuid.uuid4()), "X-Forwarded-For": address}


def post_json(stack, path, body, token=None):
    headers = create_guest_headers() | ({"Authorization": f"Bearer {token}"} if token else {})
    return httpx2.post(f"{stack.api_url}{path}", json=body, headers=headers, timeout=60)


def sign_in(stack, email):
    post_json(stack, "/auth/code", {"email": email}).raise_for_status()
    code = httpx2.get(f"{stack.fakes_url}/control/codes/{email}").json()["code"]
    response = post_json(stack, "/auth/verify", {"email": email, "code": code})
    return Session(code, response.json()["token"])
