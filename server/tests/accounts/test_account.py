import pytest

from accounts.models import User
from accounts.tokens import issue_token
from tests.accounts.clients import create_client
from tests.accounts.sign_in import receive_code, request_code, sign_in, verify_code
from tests.core.responses import read_error

pytestmark = pytest.mark.django_db(transaction=True)


def test_region_change_is_stored_in_upper_case(user_client):
    assert user_client.patch("/account", {"region": "gb"}).json()["region"] == "GB"
    assert user_client.get("/account").json()["region"] == "GB"


@pytest.mark.parametrize("region", [None, "", "G", "GBR", "12", "ß"])
def test_invalid_region_is_rejected(user_client, region):
    response = user_client.patch("/account", {"region": region})

    assert read_error(response) == (400, "invalid_request")


def test_email_cannot_be_changed(user, user_client):
    user_client.patch("/account", {"email": "other@example.com"})

    assert user_client.get("/account").json()["email"] == user.email


def test_other_devices_receive_account_deleted(user, user_client):
    other_device = create_client(issue_token(user))

    assert user_client.delete("/account").status_code == 204
    assert read_error(other_device.get("/account")) == (401, "account_deleted")


def test_sign_in_immediately_after_deletion_creates_a_new_account():
    first_session = sign_in()
    create_client(first_session["token"]).delete("/account")

    assert sign_in()["user"]["id"] != first_session["user"]["id"]


def test_token_of_a_deleted_account_does_not_open_a_new_one_with_its_email(user, user_client):
    user_client.delete("/account")
    sign_in(user.email)

    assert read_error(user_client.get("/account")) == (401, "account_deleted")


def test_deletion_revokes_outstanding_codes(user, user_client):
    code = receive_code(user.email)

    user_client.delete("/account")

    assert read_error(verify_code(code, user.email)) == (400, "code_expired")


def test_deletion_does_not_reset_the_client_address_limit(monkeypatch):
    monkeypatch.setattr("accounts.codes.MAX_CODE_COUNT_PER_CLIENT_ADDRESS", 1)

    create_client(sign_in()["token"]).delete("/account")

    assert read_error(request_code()) == (429, "too_many_codes")


@pytest.mark.parametrize("method", ["patch", "delete"])
def test_request_authenticated_before_a_deletion_receives_account_deleted(user, method):
    client = create_client()
    client.force_authenticate(user)
    User.objects.filter(id=user.id).delete()

    response = getattr(client, method)("/account", {"region": "GB"})

    assert read_error(response) == (401, "account_deleted")
