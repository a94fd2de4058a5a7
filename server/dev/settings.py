"""Production settings, adjusted for the processes that `dev.stack` starts."""

from config.settings import *  # noqa: F403
from config.settings import DATABASES

SECURE_SSL_REDIRECT = False
# The browser preview is served from another port of this machine.
CORS_ALLOWED_ORIGIN_REGEXES = [r"^http://(localhost|[\d.]+):\d+$"]
# Stacks can share one Redis server, and a task is valid only for the database that created it.
CELERY_TASK_DEFAULT_QUEUE = DATABASES["default"]["NAME"]
