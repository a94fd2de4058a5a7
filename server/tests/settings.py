"""Production settings with test values for the required environment variables."""

import os

os.environ.setdefault("DATABASE_URL", "postgres://localhost/triple_bill")
os.environ.setdefault("REDIS_URL", "redis://localhost")
os.environ.update(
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

from config.settings import *  # noqa: F403

SECURE_SSL_REDIRECT = False
CELERY_BROKER_URL = "memory://"
STORAGES = {"default": {"BACKEND": "django.core.files.storage.InMemoryStorage"}}
