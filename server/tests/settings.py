"""Production settings with test values for the required environment variables."""

import os

from dev.stack.environment import read_configuration

_configuration = read_configuration()
os.environ.update(
    DATABASE_URL=_configuration["DATABASE_URL"],
    REDIS_URL=_configuration["REDIS_URL"],
    SECRET_KEY="test-secret-key-" * 4,
    ALLOWED_HOSTS="testserver,localhost,127.0.0.1",
    EMAIL_URL="memorymail://",
    DEFAULT_FROM_EMAIL="Triple Bill <sign-in@example.com>",
    MODEL_BASE_URL="http://model.invalid/v1",
    MODEL_NAME="test-model",
    TMDB_ACCESS_TOKEN="test-access-token",
    TMDB_BASE_URL="http://tmdb.invalid/3",
    TMDB_IMAGE_BASE_URL="http://tmdb.invalid/images",
)

from config.settings import *  # noqa: E402, F403

SECURE_SSL_REDIRECT = False
CELERY_BROKER_URL = "memory://"
STORAGES = {"default": {"BACKEND": "django.core.files.storage.InMemoryStorage"}}
