"""Delivery through Django's SMTP backend."""

import socket
from unittest.mock import Mock

import pytest
from aiosmtpd.controller import Controller
from django.db import connection
from django.test import override_settings

from tests.accounts.sign_in import (
    EMAIL,
    receive_code,
    request_code,
    submit_wrong_codes,
    verify_code,
)
from tests.core.responses import read_error

pytestmark = pytest.mark.django_db(transaction=True)

REFUSED_EMAIL = "refused@example.com"


class RecordingHandler:
    def __init__(self):
        self.recipients = []

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        if REFUSED_EMAIL in envelope.rcpt_tos:
            return f"550 No mailbox for {REFUSED_EMAIL}"
        self.recipients += envelope.rcpt_tos
        return "250 OK"


@pytest.fixture
def smtp_server():
    with socket.create_server(("127.0.0.1", 0)) as reserved_socket:
        port = reserved_socket.getsockname()[1]
    controller = Controller(RecordingHandler(), hostname="127.0.0.1", port=port)
    controller.start()
    yield controller
    controller.stop()


def request_code_over_smtp(port, email=EMAIL):
    with override_settings(
        EMAIL_BACKEND="django.core.mail.backends.smtp.EmailBackend",
        EMAIL_HOST="127.0.0.1",
        EMAIL_PORT=port,
    ):
        return request_code(email)


def test_code_reaches_the_smtp_server(smtp_server):
    assert request_code_over_smtp(smtp_server.port).status_code == 204
    assert smtp_server.handler.recipients == [EMAIL]


def test_international_domain_is_sent_as_punycode(smtp_server):
    request_code_over_smtp(smtp_server.port, "viewer@bücher.example")

    assert smtp_server.handler.recipients == ["viewer@xn--bcher-kva.example"]


def test_unreachable_server_gives_email_unavailable(closed_port):
    assert read_error(request_code_over_smtp(closed_port)) == (503, "email_unavailable")


def test_unresponsive_server_gives_email_unavailable(settings, unresponsive_port):
    settings.EMAIL_TIMEOUT = 0.1

    assert read_error(request_code_over_smtp(unresponsive_port)) == (503, "email_unavailable")


def test_refusal_is_logged_without_the_recipient(smtp_server, caplog):
    request_code_over_smtp(smtp_server.port, REFUSED_EMAIL)

    assert "SMTPDataError" in caplog.text
    assert REFUSED_EMAIL not in caplog.text


def test_failed_deliveries_count_against_no_limit(closed_port):
    for _ in range(5):
        request_code_over_smtp(closed_port)

    assert request_code().status_code == 204


def test_failed_resend_keeps_the_earlier_code_valid(clock, closed_port):
    code = receive_code()
    clock.shift(61)
    request_code_over_smtp(closed_port)

    assert verify_code(code).status_code == 200


def test_failed_resend_does_not_end_a_lockout(clock, closed_port):
    code = receive_code()
    submit_wrong_codes(5)
    clock.shift(61)
    request_code_over_smtp(closed_port)

    assert read_error(verify_code(code)) == (429, "code_locked")


def test_no_database_connection_is_held_while_sending(monkeypatch):
    held_connections = []
    send_mail = Mock(side_effect=lambda **_: held_connections.append(connection.connection))
    monkeypatch.setattr("accounts.emails.send_mail", send_mail)

    request_code()

    assert held_connections == [None]
