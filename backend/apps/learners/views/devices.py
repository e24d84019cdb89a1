from http import HTTPStatus
from typing import cast
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.accounts.authentication import get_caregiver
from apps.core.views import AnonymousAPIView, get_client_address, validate_input
from apps.learners.models import DeviceLink
from apps.learners.permissions import IsLinkedDevice
from apps.learners.serializers import (
    ClaimLinkSerializer,
    DeviceSessionSerializer,
    DeviceStatusSerializer,
    IssueCodeSerializer,
    IssuedCodeSerializer,
)
from apps.learners.services.devices import claim_link, create_link, report_device_status, unlink_device


@extend_schema(tags=["Devices"])
class CreateLinkView(APIView):
    @extend_schema(operation_id="createLink", request=IssueCodeSerializer, responses=IssuedCodeSerializer)
    def post(self, request: Request) -> Response:
        issued_code = create_link(user=get_caregiver(request), **validate_input(IssueCodeSerializer, request.data))
        return Response(IssuedCodeSerializer(issued_code).data)


@extend_schema(tags=["Devices"])
class ClaimLinkView(AnonymousAPIView):
    @extend_schema(operation_id="claimLink", request=ClaimLinkSerializer, responses=DeviceSessionSerializer)
    def post(self, request: Request) -> Response:
        values = validate_input(ClaimLinkSerializer, request.data)
        device_session = claim_link(**values, client_address=get_client_address(request))
        return Response(DeviceSessionSerializer(device_session).data)


@extend_schema(tags=["Devices"])
class LearnerDeviceView(APIView):
    @extend_schema(operation_id="unlinkDevice", responses={204: None})
    def delete(self, request: Request, pk: UUID) -> Response:
        unlink_device(user=get_caregiver(request), learner_id=pk)
        return Response(status=HTTPStatus.NO_CONTENT)


@extend_schema(tags=["Devices"])
class DeviceStatusView(APIView):
    permission_classes = (IsLinkedDevice,)

    @extend_schema(operation_id="reportDeviceStatus", request=DeviceStatusSerializer, responses={204: None})
    def put(self, request: Request) -> Response:
        values = validate_input(DeviceStatusSerializer, request.data)
        report_device_status(device_link=cast(DeviceLink, request.auth), **values)
        return Response(status=HTTPStatus.NO_CONTENT)
