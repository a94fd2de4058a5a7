import pytest
from rest_framework.request import Request
from rest_framework.test import APIRequestFactory

from core.client_address import hash_client_address

CLIENT_ADDRESS = "192.0.2.1"
PROXY_ADDRESS = "198.51.100.1"


def hash_address(peer_address, forwarded_for=None):
    headers = {"X-Forwarded-For": forwarded_for} if forwarded_for else {}
    request = APIRequestFactory().get("/", REMOTE_ADDR=peer_address, headers=headers)
    return hash_client_address(Request(request))


def test_forwarded_address_is_ignored_by_default():
    assert hash_address(PROXY_ADDRESS, CLIENT_ADDRESS) == hash_address(PROXY_ADDRESS)


@pytest.mark.parametrize(
    ("proxy_count", "forwarded_for"),
    [
        (1, CLIENT_ADDRESS),
        (1, f"203.0.113.9, {CLIENT_ADDRESS}"),
        (2, f"203.0.113.9, {CLIENT_ADDRESS}, 198.51.100.2"),
    ],
)
def test_address_added_by_the_outermost_trusted_proxy_is_used(settings, proxy_count, forwarded_for):
    settings.REST_FRAMEWORK = {**settings.REST_FRAMEWORK, "NUM_PROXIES": proxy_count}

    assert hash_address(PROXY_ADDRESS, forwarded_for) == hash_address(CLIENT_ADDRESS)


@pytest.mark.parametrize(
    ("first", "second"),
    [("2001:db8:0:1::1", "2001:db8:0:1:ffff::2"), ("::ffff:192.0.2.1", "192.0.2.1")],
)
def test_addresses_of_one_subscriber_have_one_hash(first, second):
    assert hash_address(first) == hash_address(second)


@pytest.mark.parametrize(
    ("first", "second"),
    [
        ("192.0.2.1", "192.0.2.2"),
        ("2001:db8:0:1::1", "2001:db8:0:2::1"),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2"),
        ("192.0.2.1", "unknown"),
    ],
)
def test_addresses_of_different_subscribers_have_different_hashes(first, second):
    assert hash_address(first) != hash_address(second)
