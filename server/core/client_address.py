"""Identification of a client's network address for rate limits."""

from ipaddress import IPv6Address, ip_address, ip_network

from django.utils.crypto import salted_hmac
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


def hash_client_address(request: Request) -> str:
    """Return a keyed 64-character hash of the client's address, so that no address is stored."""
    network = _normalize_address(BaseThrottle().get_ident(request))
    return salted_hmac("client-address", network, algorithm="sha256").hexdigest()


def _normalize_address(text: str) -> str:
    """Map all addresses of one IPv6 subscriber to the same value."""
    try:
        address = ip_address(text)
    except ValueError:
        return str(text)
    if not isinstance(address, IPv6Address):
        return str(address)
    subscriber_network = ip_network((address, IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or subscriber_network)
