import uuid

import pytest

from accounts.tokens import issue_token
from recommendations.progress import publish_progress
from recommendations.results import load_results
from tests.accounts.factories import UserFactory
from tests.core.sockets import open_socket, receive_close_code, receive_message
from tests.recommendations.factories import SearchFactory

pytestmark = pytest.mark.django_db(transaction=True)

DEVICE_ID = str(uuid.uuid4())


@pytest.fixture
def search():
    return SearchFactory(subject=f"device.{DEVICE_ID}")


@pytest.fixture
def items(search):
    return load_results([search])[0].items


@pytest.fixture(params=["device", "account"])
def other_credentials(request):
    if request.param == "device":
        return {"device_id": str(uuid.uuid4())}
    return {"token": issue_token(UserFactory())}


async def test_subscriber_receives_published_items(search, items):
    async with open_socket(f"/ws/searches/{search.request_id}") as socket:
        await socket.send_json_to({"device_id": DEVICE_ID})
        await receive_message(socket)

        await publish_progress(search, items)

        message = await receive_message(socket)
    assert [item["film"]["title"] for item in message["items"]] == [items[0].film.title]


async def test_late_subscriber_receives_earlier_items(search, items):
    await publish_progress(search, items)

    async with open_socket(f"/ws/searches/{search.request_id}") as socket:
        await socket.send_json_to({"device_id": DEVICE_ID})

        assert len((await receive_message(socket))["items"]) == 1


async def test_other_caller_receives_no_items(search, items, other_credentials):
    await publish_progress(search, items)

    async with open_socket(f"/ws/searches/{search.request_id}") as socket:
        await socket.send_json_to(other_credentials)
        assert await receive_message(socket) == {"items": []}

        await publish_progress(search, items)
        assert await socket.receive_nothing()


@pytest.mark.parametrize("credentials", [{}, {"token": "invalid", "device_id": DEVICE_ID}])
async def test_invalid_credentials_close_the_socket(search, credentials):
    async with open_socket(f"/ws/searches/{search.request_id}") as socket:
        await socket.send_json_to(credentials)

        assert await receive_close_code(socket) == 4401
