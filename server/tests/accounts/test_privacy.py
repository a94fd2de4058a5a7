import logging
from io import StringIO

import pytest
from django.core.management import call_command

from accounts.models import SignInCode
from tests.accounts.clients import create_client
from tests.accounts.sign_in import (
    EMAIL,
    read_last_code,
    receive_code,
    request_code,
    sign_in,
    verify_code,
    verify_wrong_code,
)

pytestmark = pytest.mark.django_db(transaction=True)


def dump_database():
    output = StringIO()
    call_command("dumpdata", stdout=output)
    return output.getvalue()


def test_code_request_stores_no_email_code_or_client_address():
    request_code(client_address="192.0.2.1")

    dump = dump_database()

    assert "accounts.signincode" in dump
    assert EMAIL not in dump
    assert f'"{read_last_code()}"' not in dump
    assert "192.0.2.1" not in dump


def test_database_holds_no_token_after_sign_in_and_sign_out():
    active_token = sign_in()["token"]
    revoked_token = sign_in()["token"]
    create_client(revoked_token).post("/auth/sign-out")

    dump = dump_database()

    assert "token_blacklist.outstandingtoken" in dump
    assert active_token not in dump
    assert revoked_token not in dump


def test_account_deletion_leaves_neither_the_email_nor_its_hashes():
    client = create_client(sign_in()["token"])
    sign_in_code = SignInCode.objects.get()
    client.delete("/account")

    dump = dump_database()

    assert EMAIL not in dump
    assert sign_in_code.email_hash not in dump
    assert sign_in_code.code_hash not in dump


def test_logs_hold_no_email_code_or_token(caplog):
    caplog.set_level(logging.DEBUG)

    code = receive_code()
    request_code()
    verify_wrong_code()
    token = verify_code(code).json()["token"]
    create_client(token).post("/auth/sign-out")
    create_client(token).get("/account")

    assert "Unauthorized: /account" in caplog.text
    assert [secret for secret in (EMAIL, code, token) if secret in caplog.text] == []
