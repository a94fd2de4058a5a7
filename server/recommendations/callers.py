"""The account or guest device that a search belongs to."""

from dataclasses import dataclass
from typing import Self
from uuid import UUID

from rest_framework.request import Request

from accounts.models import User
from core.errors import ApiError, ErrorCode

DEVICE_ID_HEADER = "X-Device-Id"


@dataclass(frozen=True)
class Caller:
    # The prefix keeps a client-chosen device id from colliding with a user id.
    subject: str
    user: User | None

    @classmethod
    def from_user(cls, user: User) -> Self:
        return cls(f"user.{user.id}", user)

    @classmethod
    def from_device_id(cls, device_id: UUID) -> Self:
        return cls(f"device.{device_id}", None)


def identify_caller(request: Request) -> Caller:
    if isinstance(request.user, User):
        return Caller.from_user(request.user)
    try:
        return Caller.from_device_id(UUID(request.headers.get(DEVICE_ID_HEADER, "")))
    except ValueError:
        message = f"{DEVICE_ID_HEADER}: A UUID is required when there is no token."
        raise ApiError(ErrorCode.INVALID_REQUEST, message) from None
