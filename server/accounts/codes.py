"""Sending and checking of sign-in codes.

This module never reads the user table, so no result depends on whether an account exists.
"""

import secrets
from datetime import timedelta

from django.db import connection, transaction
from django.db.models import QuerySet
from django.utils import timezone
from django.utils.crypto import get_random_string, salted_hmac

from accounts.emails import send_code_email
from accounts.models import SignInCode
from core.connections import release_connection
from core.errors import ApiError, ErrorCode

CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=10)
MAX_WRONG_ATTEMPT_COUNT = 5
RESEND_INTERVAL = timedelta(seconds=60)
RATE_LIMIT_WINDOW = timedelta(hours=1)
MAX_CODE_COUNT_PER_EMAIL = 5
MAX_CODE_COUNT_PER_CLIENT_ADDRESS = 30


def send_code(*, email: str, client_address_hash: str) -> None:
    """Email a new code. A failed delivery changes no limit and no earlier code."""
    code = get_random_string(CODE_LENGTH, allowed_chars="0123456789")
    sign_in_code = _reserve_code(email=email, code=code, client_address_hash=client_address_hash)
    release_connection()
    try:
        send_code_email(email=email, code=code, lifetime=CODE_LIFETIME)
    except ApiError:
        sign_in_code.delete()
        raise
    _activate_code(sign_in_code)


def consume_code(*, email: str, code: str) -> None:
    """Revoke all active codes of `email` if `code` is one of them, else raise `ApiError`."""
    email_hash = _hash_email(email)
    code_hash = _hash_code(email, code)
    with transaction.atomic():
        _acquire_lock(email_hash)
        active_codes = _get_active_codes(email_hash)
        if not active_codes:
            raise ApiError(ErrorCode.CODE_EXPIRED)
        wrong_attempt_count = max(row.wrong_attempt_count for row in active_codes)
        if wrong_attempt_count >= MAX_WRONG_ATTEMPT_COUNT:
            raise ApiError(ErrorCode.CODE_LOCKED)
        if any(secrets.compare_digest(row.code_hash, code_hash) for row in active_codes):
            active_codes.update(status=SignInCode.Status.REVOKED)
            return
        active_codes.update(wrong_attempt_count=wrong_attempt_count + 1)
    # Raising inside the transaction would roll back the count.
    raise ApiError(ErrorCode.WRONG_CODE)


def anonymize_codes(email: str) -> None:
    """Erase the hashes derived from `email`. The rows still count for their client address."""
    email_hash = _hash_email(email)
    with transaction.atomic():
        _acquire_lock(email_hash)
        SignInCode.objects.filter(email_hash=email_hash).update(
            email_hash="", code_hash="", status=SignInCode.Status.REVOKED
        )


@transaction.atomic
def _reserve_code(*, email: str, code: str, client_address_hash: str) -> SignInCode:
    """Store `code` before it is sent, so that concurrent requests count it."""
    email_hash = _hash_email(email)
    _acquire_lock(client_address_hash)
    _acquire_lock(email_hash)
    _check_rate_limits(email_hash=email_hash, client_address_hash=client_address_hash)
    return SignInCode.objects.create(
        email_hash=email_hash,
        code_hash=_hash_code(email, code),
        client_address_hash=client_address_hash,
    )


def _check_rate_limits(*, email_hash: str, client_address_hash: str) -> None:
    counted_codes = _get_recent_codes(RATE_LIMIT_WINDOW)
    email_code_count = counted_codes.filter(email_hash=email_hash).count()
    address_code_count = counted_codes.filter(client_address_hash=client_address_hash).count()
    if (
        email_code_count >= MAX_CODE_COUNT_PER_EMAIL
        or address_code_count >= MAX_CODE_COUNT_PER_CLIENT_ADDRESS
    ):
        raise ApiError(ErrorCode.TOO_MANY_CODES)

    # A consumed code starts no interval, so a second device can sign in immediately.
    unused_codes = _get_recent_codes(RESEND_INTERVAL).exclude(status=SignInCode.Status.REVOKED)
    if unused_codes.filter(email_hash=email_hash).exists():
        raise ApiError(ErrorCode.RESEND_TOO_SOON)


@transaction.atomic
def _activate_code(sign_in_code: SignInCode) -> None:
    """Make a delivered code usable, and end a lockout by revoking the locked codes."""
    _acquire_lock(sign_in_code.email_hash)
    locked_codes = _get_active_codes(sign_in_code.email_hash).filter(
        wrong_attempt_count__gte=MAX_WRONG_ATTEMPT_COUNT
    )
    locked_codes.update(status=SignInCode.Status.REVOKED)
    sign_in_code.status = SignInCode.Status.ACTIVE
    sign_in_code.save(update_fields=["status"])


def _get_active_codes(email_hash: str) -> QuerySet[SignInCode]:
    return _get_recent_codes(CODE_LIFETIME).filter(
        email_hash=email_hash, status=SignInCode.Status.ACTIVE
    )


def _get_recent_codes(max_age: timedelta) -> QuerySet[SignInCode]:
    return SignInCode.objects.filter(created_at__gt=timezone.now() - max_age)


def _acquire_lock(key: str) -> None:
    """Lock `key` until the transaction ends. A row lock cannot cover rows yet to be inserted."""
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_advisory_xact_lock(hashtextextended(%s, 0))", [key])


def _hash_email(email: str) -> str:
    return salted_hmac("sign-in-email", email, algorithm="sha256").hexdigest()


def _hash_code(email: str, code: str) -> str:
    return salted_hmac("sign-in-code", f"{email}:{code}", algorithm="sha256").hexdigest()
