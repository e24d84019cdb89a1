from http import HTTPStatus

from django.urls import reverse
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.accounts.authentication import get_auth_token
from apps.accounts.serializers import (
    MagicLinkSerializer,
    RedeemMagicLinkSerializer,
    SessionSerializer,
    SignInSerializer,
    SignUpSerializer,
)
from apps.accounts.services.accounts import sign_up
from apps.accounts.services.magic_links import redeem_magic_link_code, redeem_magic_link_token, request_magic_link
from apps.accounts.services.sessions import sign_in, sign_out
from apps.core.views import AnonymousAPIView, get_client_address, validate_input


@extend_schema(tags=["Auth"])
class SignUpView(AnonymousAPIView):
    @extend_schema(operation_id="signUp", request=SignUpSerializer, responses={201: SessionSerializer})
    def post(self, request: Request) -> Response:
        session = sign_up(**validate_input(SignUpSerializer, request.data), client_address=get_client_address(request))
        return Response(SessionSerializer(session).data, status=HTTPStatus.CREATED)


@extend_schema(tags=["Auth"])
class SignInView(AnonymousAPIView):
    @extend_schema(operation_id="signIn", request=SignInSerializer, responses=SessionSerializer)
    def post(self, request: Request) -> Response:
        session = sign_in(**validate_input(SignInSerializer, request.data), client_address=get_client_address(request))
        return Response(SessionSerializer(session).data)


@extend_schema(tags=["Auth"])
class SignOutView(APIView):
    @extend_schema(operation_id="signOut", request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        sign_out(auth_token=get_auth_token(request))
        return Response(status=HTTPStatus.NO_CONTENT)


@extend_schema(tags=["Auth"])
class MagicLinkView(AnonymousAPIView):
    @extend_schema(operation_id="requestMagicLink", request=MagicLinkSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        request_magic_link(
            **validate_input(MagicLinkSerializer, request.data),
            page_url=request.build_absolute_uri(reverse("magic-link-page")),
            client_address=get_client_address(request),
        )
        return Response(status=HTTPStatus.NO_CONTENT)


@extend_schema(tags=["Auth"])
class RedeemMagicLinkView(AnonymousAPIView):
    @extend_schema(operation_id="redeemMagicLink", request=RedeemMagicLinkSerializer, responses=SessionSerializer)
    def post(self, request: Request) -> Response:
        values = validate_input(RedeemMagicLinkSerializer, request.data)
        session = redeem_magic_link_token(**values) if "token" in values else redeem_magic_link_code(**values)
        return Response(SessionSerializer(session).data)
