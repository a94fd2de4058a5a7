import pytest

from accounts.tokens import issue_token
from tests.accounts.clients import create_client
from tests.accounts.factories import UserFactory


@pytest.fixture
def second_device_client(user):
    return create_client(issue_token(user))


@pytest.fixture
def other_user_client():
    return create_client(issue_token(UserFactory()))
