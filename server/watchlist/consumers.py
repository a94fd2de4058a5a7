from collections.abc import Mapping

from channels.db import database_sync_to_async

from accounts.tokens import authenticate_token
from core.errors import ApiError, ErrorCode
from core.subscriptions import Credentials, SubscriptionConsumer
from watchlist.notifications import build_group_name


class WatchlistConsumer(SubscriptionConsumer):
    async def authorize_subscription(self, credentials: Credentials) -> str:
        if credentials.token is None:
            raise ApiError(ErrorCode.NOT_AUTHENTICATED)
        user = await database_sync_to_async(authenticate_token)(credentials.token)
        return build_group_name(user.id)

    async def build_initial_message(self, group_name: str) -> Mapping[str, object]:
        return {"type": "subscribed"}
