import unicodedata

from rest_framework import serializers
from rest_framework.fields import empty

from accounts.models import DEFAULT_REGION, User
from accounts.services import Session
from core.errors import ApiError, ErrorCode
from core.fields import RegionField

MAX_EMAIL_LENGTH = 254
MAX_CODE_INPUT_LENGTH = 64


class NormalizedEmailField(serializers.EmailField):
    """A trimmed, lower-case address. Every validation failure raises `invalid_email`."""

    def to_internal_value(self, data: str) -> str:
        # NFKC converts the full-width characters of East Asian keyboards to ASCII.
        email = unicodedata.normalize("NFKC", super().to_internal_value(data)).casefold()
        # "=?" starts a MIME encoded word, which Python decodes to a different recipient.
        if not email.isprintable() or "=?" in email:
            self.fail("invalid")
        return email

    def run_validation(self, data: object = empty) -> str:
        try:
            return str(super().run_validation(data))
        except serializers.ValidationError:
            raise ApiError(ErrorCode.INVALID_EMAIL) from None


class SignInCodeSerializer(serializers.Serializer[None]):
    email = NormalizedEmailField(max_length=MAX_EMAIL_LENGTH)


class VerificationSerializer(serializers.Serializer[None]):
    email = NormalizedEmailField(max_length=MAX_EMAIL_LENGTH)
    code = serializers.CharField(max_length=MAX_CODE_INPUT_LENGTH)
    region = RegionField(default=DEFAULT_REGION, help_text="Applies only to a new account.")

    def validate_code(self, text: str) -> str:
        """Drop separators and convert the digits of any script to ASCII."""
        return "".join(str(int(character)) for character in text if character.isdecimal())


class AccountSerializer(serializers.Serializer[User]):
    id = serializers.UUIDField(read_only=True)
    email = serializers.EmailField(read_only=True)
    region = RegionField()


class SessionSerializer(serializers.Serializer[Session]):
    token = serializers.CharField()
    user = AccountSerializer()
