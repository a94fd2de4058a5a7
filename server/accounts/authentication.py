from rest_framework.authentication import TokenAuthentication
from rest_framework.request import Request

from accounts.models import User
from accounts.tokens import authenticate_token
from core.errors import ApiError, ErrorCode


class BearerTokenAuthentication(TokenAuthentication):
    """Reads `Authorization: Bearer`, and sets `request.auth` to the raw token."""

    keyword = "Bearer"

    def authenticate_credentials(self, key: str) -> tuple[User, str]:
        return authenticate_token(key), key


def get_authenticated_user(request: Request) -> User:
    """Return `request.user`, narrowed to exclude `AnonymousUser`."""
    if not isinstance(request.user, User):
        raise ApiError(ErrorCode.NOT_AUTHENTICATED)
    return request.user
