from collections.abc import Mapping

from asgiref.sync import sync_to_async
from channels.db import database_sync_to_async

from accounts.tokens import authenticate_token
from core.errors import ApiError, ErrorCode
from core.subscriptions import Credentials, SubscriptionConsumer
from recommendations.callers import Caller
from recommendations.progress import get_progress_group_name, read_progress


class SearchProgressConsumer(SubscriptionConsumer):
    """Sends `{"items": [...]}` with all films that the caller's search has verified so far."""

    async def authorize_subscription(self, credentials: Credentials) -> str:
        if credentials.token:
            user = await database_sync_to_async(authenticate_token)(credentials.token)
            caller = Caller.from_user(user)
        elif credentials.device_id:
            caller = Caller.from_device_id(credentials.device_id)
        else:
            raise ApiError(ErrorCode.NOT_AUTHENTICATED)
        request_id = self.scope["url_route"]["kwargs"]["request_id"]
        return get_progress_group_name(caller.subject, request_id)

    async def build_initial_message(self, group_name: str) -> Mapping[str, object]:
        return await sync_to_async(read_progress)(group_name)
