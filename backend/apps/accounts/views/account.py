from http import HTTPStatus

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.accounts.authentication import get_auth_token, get_caregiver
from apps.accounts.serializers import (
    AccountSerializer,
    ChangePasswordSerializer,
    DeleteAccountSerializer,
    UpdateAccountSerializer,
    VerifyEmailSerializer,
)
from apps.accounts.services.accounts import (
    change_password,
    delete_account,
    request_verification,
    update_account,
    verify_email,
)
from apps.core.views import validate_input


@extend_schema(tags=["Account"])
class AccountView(APIView):
    @extend_schema(operation_id="getAccount", responses=AccountSerializer)
    def get(self, request: Request) -> Response:
        return Response(AccountSerializer(request.user).data)

    @extend_schema(operation_id="updateAccount", request=UpdateAccountSerializer, responses=AccountSerializer)
    def patch(self, request: Request) -> Response:
        update_account(user=get_caregiver(request), **validate_input(UpdateAccountSerializer, request.data))
        return Response(AccountSerializer(request.user).data)


@extend_schema(tags=["Account"])
class VerifyEmailView(APIView):
    @extend_schema(operation_id="verifyEmail", request=VerifyEmailSerializer, responses=AccountSerializer)
    def post(self, request: Request) -> Response:
        verify_email(user=get_caregiver(request), **validate_input(VerifyEmailSerializer, request.data))
        return Response(AccountSerializer(request.user).data)


@extend_schema(tags=["Account"])
class ResendVerificationView(APIView):
    @extend_schema(operation_id="resendVerification", request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        request_verification(user=get_caregiver(request))
        return Response(status=HTTPStatus.NO_CONTENT)


@extend_schema(tags=["Account"])
class ChangePasswordView(APIView):
    @extend_schema(operation_id="changePassword", request=ChangePasswordSerializer, responses=AccountSerializer)
    def post(self, request: Request) -> Response:
        change_password(auth_token=get_auth_token(request), **validate_input(ChangePasswordSerializer, request.data))
        return Response(AccountSerializer(request.user).data)


@extend_schema(tags=["Account"])
class DeleteAccountView(APIView):
    @extend_schema(operation_id="deleteAccount", request=DeleteAccountSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        validate_input(DeleteAccountSerializer, request.data)
        delete_account(user=get_caregiver(request))
        return Response(status=HTTPStatus.NO_CONTENT)
