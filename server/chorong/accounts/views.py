from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.throttling import ScopedRateThrottle
from rest_framework.views import APIView

from chorong.accounts.authentication import get_request_user
from chorong.accounts.models import Language, Session, User
from chorong.accounts.serializers import (
    RefreshSessionSerializer,
    SessionTokensSerializer,
    SignInCodeSerializer,
    VerifyCodeSerializer,
)
from chorong.accounts.sessions import refresh_session, revoke_session
from chorong.accounts.sign_in import send_sign_in_code, verify_sign_in_code
from chorong.common.permissions import IsGuardian
from chorong.common.serializers import serialize_output, validate_input
from chorong.common.views import PublicView


class GuardianView(APIView):
    permission_classes = (IsGuardian,)

    @property
    def guardian(self) -> User:
        return get_request_user(self.request)


class SignInView(PublicView):
    throttle_classes = (ScopedRateThrottle,)
    throttle_scope = "sign_in"


class SignInCodeView(SignInView):
    @extend_schema(
        operation_id="request_sign_in_code", request=SignInCodeSerializer, responses={204: None}
    )
    def post(self, request: Request) -> Response:
        """Send a 6-digit code. The response is the same whether or not the account exists."""
        values = validate_input(SignInCodeSerializer, request.data)
        send_sign_in_code(email=values["email"], language=values.get("language", Language.ENGLISH))
        return Response(status=status.HTTP_204_NO_CONTENT)


class VerifyCodeView(SignInView):
    @extend_schema(
        operation_id="verify_sign_in_code",
        request=VerifyCodeSerializer,
        responses=SessionTokensSerializer,
    )
    def post(self, request: Request) -> Response:
        """Exchange a code for tokens. With `signUp`, an unknown address gets a new account."""
        values = validate_input(VerifyCodeSerializer, request.data)
        tokens = verify_sign_in_code(
            email=values["email"], code=values["code"], sign_up=values.get("sign_up")
        )
        return Response(serialize_output(SessionTokensSerializer, tokens))


class RefreshSessionView(PublicView):
    @extend_schema(
        operation_id="refresh_session",
        request=RefreshSessionSerializer,
        responses=SessionTokensSerializer,
    )
    def post(self, request: Request) -> Response:
        """Issue new tokens. A 401 means that the session has ended."""
        tokens = refresh_session(**validate_input(RefreshSessionSerializer, request.data))
        return Response(serialize_output(SessionTokensSerializer, tokens))


class SignOutView(APIView):
    permission_classes = (IsAuthenticated,)

    @extend_schema(operation_id="sign_out", request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        """End this session, with its tokens and WebSockets."""
        assert isinstance(request.auth, Session)
        revoke_session(session=request.auth)
        return Response(status=status.HTTP_204_NO_CONTENT)
