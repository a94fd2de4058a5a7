from celery import shared_task
from django.core.management import call_command
from django.utils import timezone

from accounts.codes import RATE_LIMIT_WINDOW
from accounts.models import SignInCode


@shared_task
def delete_expired_credentials() -> None:
    """Delete the codes that no rate limit counts and the blacklist entries of expired tokens."""
    SignInCode.objects.filter(created_at__lte=timezone.now() - RATE_LIMIT_WINDOW).delete()
    call_command("flushexpiredtokens")
