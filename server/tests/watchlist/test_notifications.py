import uuid
from contextlib import asynccontextmanager
from unittest.mock import AsyncMock

import pytest
from channels.db import database_sync_to_async
from django.db import transaction

from accounts.tokens import issue_token, revoke_token
from tests.core.sockets import open_socket, receive_close_code, receive_message
from tests.watchlist.sync import pull_film_ids, push_item

pytestmark = pytest.mark.django_db(transaction=True)

push_item_async = database_sync_to_async(push_item)


@asynccontextmanager
async def open_subscription(user):
    async with open_socket("/ws/watchlist") as socket:
        await socket.send_json_to({"token": issue_token(user)})
        assert await receive_message(socket) == {"type": "subscribed"}
        yield socket


async def receive_refusal(credentials):
    """Return the close code with which the server answers `credentials`."""
    async with open_socket("/ws/watchlist") as socket:
        await socket.send_json_to(credentials)
        return await receive_close_code(socket)


async def test_change_notifies_every_device_of_the_account(user, user_client):
    async with open_subscription(user) as first_socket, open_subscription(user) as second_socket:
        await push_item_async(user_client)

        assert await receive_message(first_socket) == {"type": "changed"}
        assert await receive_message(second_socket) == {"type": "changed"}


async def test_change_does_not_notify_another_account(user, other_user_client):
    async with open_subscription(user) as socket:
        await push_item_async(other_user_client)

        assert await socket.receive_nothing()


async def test_socket_without_credentials_is_not_notified(user_client):
    async with open_socket("/ws/watchlist") as socket:
        await push_item_async(user_client)

        assert await socket.receive_nothing()


async def test_replayed_push_sends_no_notification(user, user_client):
    await push_item_async(user_client)

    async with open_subscription(user) as socket:
        await push_item_async(user_client)

        assert await socket.receive_nothing()


async def test_account_deletion_notifies_the_other_devices(user, user_client):
    async with open_subscription(user) as socket:
        await database_sync_to_async(user_client.delete)("/account")

        assert await receive_message(socket) == {"type": "changed"}


async def test_invalid_token_is_refused():
    assert await receive_refusal({"token": "not-a-token"}) == 4401


async def test_device_id_is_refused():
    assert await receive_refusal({"device_id": str(uuid.uuid4())}) == 4401


async def test_revoked_token_is_refused(user):
    token = issue_token(user)
    await database_sync_to_async(revoke_token)(token)

    assert await receive_refusal({"token": token}) == 4401


async def test_token_of_a_deleted_account_is_refused(user):
    token = issue_token(user)
    await database_sync_to_async(user.delete)()

    assert await receive_refusal({"token": token}) == 4401


def test_notification_waits_for_the_commit(monkeypatch, user_client):
    publish_message = AsyncMock()
    monkeypatch.setattr("watchlist.notifications.publish_message", publish_message)

    with transaction.atomic():
        push_item(user_client)
        publish_message.assert_not_called()

    publish_message.assert_awaited_once()


@pytest.mark.parametrize("port_fixture", ["closed_port", "unresponsive_port"])
def test_push_succeeds_without_redis(request, set_channel_layer_port, user_client, port_fixture):
    set_channel_layer_port(request.getfixturevalue(port_fixture))

    assert push_item(user_client).status_code == 200
    assert pull_film_ids(user_client) == [1]
