import asyncio
import smtplib
from email.message import EmailMessage

import pytest

from dev.fakes.mail import start_smtp_server


@pytest.fixture
async def smtp_port(fake_state):
    fake_state.reset_all()
    async with await start_smtp_server(fake_state, "127.0.0.1", 0) as server:
        yield server.sockets[0].getsockname()[1]


async def send_code(port, recipient, code):
    message = EmailMessage()
    message.set_content(f"Your sign-in code is {code}", cte="base64")

    def send_message():
        with smtplib.SMTP("127.0.0.1", port, local_hostname="localhost") as connection:
            connection.send_message(message, "sign-in@example.com", [recipient])

    await asyncio.to_thread(send_message)


async def test_control_route_returns_the_latest_code(fake_client, smtp_port):
    await send_code(smtp_port, "viewer@example.com", "111111")
    await send_code(smtp_port, "viewer@example.com", "012345")

    response = await fake_client.get("/control/codes/Viewer@example.com")

    assert response.json() == {"code": "012345"}


async def test_code_is_printed(smtp_port, capsys):
    await send_code(smtp_port, "viewer@example.com", "123456")

    assert capsys.readouterr().out == "Sign-in code for viewer@example.com: 123456\n"


async def test_email_without_a_code_is_not_found(fake_client):
    assert (await fake_client.get("/control/codes/viewer@example.com")).status_code == 404


async def test_fail_setting_rejects_the_message(fake_client, smtp_port):
    await fake_client.put("/control/mail", json={"fail": True})

    with pytest.raises(smtplib.SMTPDataError):
        await send_code(smtp_port, "viewer@example.com", "123456")
