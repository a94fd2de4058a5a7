import pytest

from accounts.tokens import issue_token
from tests.accounts.clients import create_client
from tests.accounts.factories import UserFactory


@pytest.fixture
def guest_client():
    return create_client()


@pytest.fixture
def user(db):  # noqa: ARG001
    return UserFactory()


@pytest.fixture
def user_client(user):
    return create_client(issue_token(user))
