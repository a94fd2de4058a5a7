import uuid

from rest_framework.test import APIClient


def create_client(token=None, **request_defaults):
    """Return a JSON client for a new device, signed in if `token` is given."""
    client = APIClient(headers={"X-Device-Id": str(uuid.uuid4())}, **request_defaults)
    client.default_format = "json"
    if token is not None:
        client.credentials(HTTP_AUTHORIZATION=f"Bearer {token}")
    return client
