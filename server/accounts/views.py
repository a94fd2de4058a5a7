from http import HTTPStatus

from drf_spectacular.utils import extend_schema
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_authenticated_user
from accounts.codes import send_code
from accounts.serializers import (
    AccountSerializer,
    SessionSerializer,
    SignInCodeSerializer,
    VerificationSerializer,
)
from accounts.services import create_session, delete_account, update_region
from accounts.tokens import revoke_token
from core.client_address import hash_client_address
from core.errors import ErrorCode
from core.schema import AUTHENTICATION_ERROR_CODES, describe_errors

AUTHENTICATION_ERRORS = describe_errors(*AUTHENTICATION_ERROR_CODES)


class SignInView(APIView):
    """Ignores the Authorization header, so that a stale token cannot block a new sign-in."""

    authentication_classes = []
    permission_classes = [AllowAny]


class SignInCodeView(SignInView):
    @extend_schema(
        operation_id="send_code",
        request=SignInCodeSerializer,
        responses={
            204: None,
            **describe_errors(
                ErrorCode.INVALID_EMAIL,
                ErrorCode.RESEND_TOO_SOON,
                ErrorCode.TOO_MANY_CODES,
                ErrorCode.EMAIL_UNAVAILABLE,
            ),
        },
    )
    def post(self, request: Request) -> Response:
        """Email a six-digit sign-in code."""
        serializer = SignInCodeSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        send_code(**serializer.validated_data, client_address_hash=hash_client_address(request))
        return Response(status=HTTPStatus.NO_CONTENT)


class VerificationView(SignInView):
    @extend_schema(
        operation_id="verify_code",
        request=VerificationSerializer,
        responses={
            200: SessionSerializer,
            **describe_errors(
                ErrorCode.INVALID_EMAIL,
                ErrorCode.WRONG_CODE,
                ErrorCode.CODE_EXPIRED,
                ErrorCode.CODE_LOCKED,
            ),
        },
    )
    def post(self, request: Request) -> Response:
        """Exchange a code for a session token. The first sign-in creates the account."""
        serializer = VerificationSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        session = create_session(**serializer.validated_data)
        return Response(SessionSerializer(session).data)


class SignOutView(APIView):
    @extend_schema(
        operation_id="revoke_token", request=None, responses={204: None, **AUTHENTICATION_ERRORS}
    )
    def post(self, request: Request) -> Response:
        """Revoke the token of this request. The account's other tokens stay valid."""
        revoke_token(str(request.auth))
        return Response(status=HTTPStatus.NO_CONTENT)


class AccountView(APIView):
    @extend_schema(
        operation_id="get_account", responses={200: AccountSerializer, **AUTHENTICATION_ERRORS}
    )
    def get(self, request: Request) -> Response:
        """Return the signed-in account."""
        return Response(AccountSerializer(get_authenticated_user(request)).data)

    @extend_schema(
        operation_id="update_account",
        request=AccountSerializer,
        responses={200: AccountSerializer, **AUTHENTICATION_ERRORS},
    )
    def patch(self, request: Request) -> Response:
        """Change the streaming region."""
        serializer = AccountSerializer(data=request.data, partial=True)
        serializer.is_valid(raise_exception=True)
        user = get_authenticated_user(request)
        if region := serializer.validated_data.get("region"):
            user = update_region(user_id=user.id, region=region)
        return Response(AccountSerializer(user).data)

    @extend_schema(operation_id="delete_account", responses={204: None, **AUTHENTICATION_ERRORS})
    def delete(self, request: Request) -> Response:
        """Delete the account with its searches and its watchlist."""
        delete_account(get_authenticated_user(request).id)
        return Response(status=HTTPStatus.NO_CONTENT)
