from django.apps import AppConfig
from django.conf import settings
from django.db.models import Model
from django.db.models.signals import post_delete

from watchlist.notifications import notify_devices_on_commit


class WatchlistConfig(AppConfig):
    name = "watchlist"

    def ready(self) -> None:
        # A signal is used because `accounts` must not import this app.
        post_delete.connect(handle_user_deletion, sender=settings.AUTH_USER_MODEL)


def handle_user_deletion(instance: Model, **_kwargs: object) -> None:
    """Make the user's other devices pull, so that they receive `account_deleted`."""
    notify_devices_on_commit(instance.pk)
