"""Session tokens.

simplejwt's `for_user` and `blacklist` are not used, because both write the signed token to the
database. Only the id of a revoked token is stored.
"""

from rest_framework_simplejwt.authentication import JWTAuthentication
from rest_framework_simplejwt.exceptions import InvalidToken
from rest_framework_simplejwt.token_blacklist.models import BlacklistedToken, OutstandingToken
from rest_framework_simplejwt.tokens import SlidingToken, Token
from rest_framework_simplejwt.utils import datetime_from_epoch

from accounts.models import User
from core.errors import ApiError, ErrorCode


def issue_token(user: User) -> str:
    token = SlidingToken()
    token["user_id"] = str(user.id)
    return str(token)


def authenticate_token(raw_token: str) -> User:
    """Return the user of `raw_token`, or raise `not_authenticated` or `account_deleted`."""
    token = _validate_token(raw_token)
    try:
        return User.objects.get(id=token["user_id"])
    except User.DoesNotExist:
        raise ApiError(ErrorCode.ACCOUNT_DELETED) from None


def revoke_token(raw_token: str) -> None:
    token = _validate_token(raw_token)
    outstanding_token, _ = OutstandingToken.objects.get_or_create(
        jti=token["jti"], defaults={"expires_at": datetime_from_epoch(token["exp"])}
    )
    BlacklistedToken.objects.get_or_create(token=outstanding_token)


def _validate_token(raw_token: str) -> Token:
    """Check the signature, the expiry and the blacklist."""
    try:
        return JWTAuthentication().get_validated_token(raw_token.encode())
    except InvalidToken:
        raise ApiError(ErrorCode.NOT_AUTHENTICATED) from None
