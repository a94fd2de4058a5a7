import uuid

from django.contrib.auth.base_user import AbstractBaseUser
from django.db import models
from django.db.models.functions import Lower

DEFAULT_REGION = "US"


class User(AbstractBaseUser):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    email = models.EmailField(unique=True)
    region = models.CharField(max_length=2, default=DEFAULT_REGION)
    created_at = models.DateTimeField(auto_now_add=True)

    USERNAME_FIELD = "email"

    class Meta:
        constraints = [models.UniqueConstraint(Lower("email"), name="unique_lower_case_email")]


class SignInCode(models.Model):
    """One emailed code. The row outlives the code, because the hourly limits count rows."""

    class Status(models.TextChoices):
        SENDING = "sending"
        ACTIVE = "active"
        REVOKED = "revoked"

    email_hash = models.CharField(max_length=64)
    code_hash = models.CharField(max_length=64)
    client_address_hash = models.CharField(max_length=64)
    status = models.CharField(max_length=7, choices=Status, default=Status.SENDING)
    wrong_attempt_count = models.PositiveSmallIntegerField(default=0)
    created_at = models.DateTimeField(auto_now_add=True)

    class Meta:
        indexes = [
            models.Index(fields=["email_hash"], name="sign_in_code_email"),
            models.Index(fields=["client_address_hash"], name="sign_in_code_client_address"),
        ]

    def __str__(self) -> str:
        return f"Sign-in code {self.pk} ({self.status})"
