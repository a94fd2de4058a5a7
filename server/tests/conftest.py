import uuid

import pytest
from rest_framework.test import APIClient


@pytest.fixture
def guest_client():
    return APIClient(headers={"X-Device-Id": str(uuid.uuid4())})
