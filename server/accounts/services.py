from dataclasses import dataclass
from uuid import UUID

from django.db import transaction

from accounts.codes import anonymize_codes, consume_code
from accounts.models import User
from accounts.tokens import issue_token
from core.errors import ApiError, ErrorCode


@dataclass(frozen=True)
class Session:
    token: str
    user: User


def create_session(*, email: str, code: str, region: str) -> Session:
    """Exchange `code` for a token. `region` applies only if the account is new."""
    consume_code(email=email, code=code)
    user, _ = User.objects.get_or_create(email=email, defaults={"region": region})
    return Session(token=issue_token(user), user=user)


def lock_user(user_id: UUID) -> User:
    """Lock the user's row until the transaction ends, or raise `account_deleted`.

    A transaction that writes an account's rows calls this first, which orders it entirely before
    or after the account's deletion.
    """
    try:
        return User.objects.select_for_update().get(id=user_id)
    except User.DoesNotExist:
        raise ApiError(ErrorCode.ACCOUNT_DELETED) from None


@transaction.atomic
def update_region(*, user_id: UUID, region: str) -> User:
    user = lock_user(user_id)
    user.region = region
    user.save(update_fields=["region"])
    return user


@transaction.atomic
def delete_account(user_id: UUID) -> None:
    """Delete the user and, by cascade, the searches and the watchlist."""
    user = lock_user(user_id)
    anonymize_codes(user.email)
    user.delete()
