import logging
from datetime import timedelta

from django.core.mail import send_mail
from django.template.loader import render_to_string

from core.errors import ApiError, ErrorCode

logger = logging.getLogger(__name__)


def send_code_email(*, email: str, code: str, lifetime: timedelta) -> None:
    """Send `code` to `email`, or raise `email_unavailable` or `invalid_email`."""
    context = {"code": code, "lifetime_minutes": lifetime // timedelta(minutes=1)}
    try:
        send_mail(
            subject="Your Triple Bill sign-in code",
            message=render_to_string("accounts/sign_in_code.txt", context),
            html_message=render_to_string("accounts/sign_in_code.html", context),
            from_email=None,
            recipient_list=[email],
        )
    except OSError as error:
        # SMTPException is an OSError. Its text can contain the recipient, so it is not logged.
        logger.warning("Sending a sign-in email failed: %s", type(error).__name__)
        raise ApiError(ErrorCode.EMAIL_UNAVAILABLE) from None
    except ValueError:
        # Django's validator accepts some addresses that its SMTP backend cannot encode.
        raise ApiError(ErrorCode.INVALID_EMAIL) from None
