from http import HTTPStatus

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.accounts.authentication import get_auth_token, get_caregiver
from apps.core.views import validate_input
from apps.notifications.models import PushToken
from apps.notifications.push_sender import get_push_sender
from apps.notifications.selectors import list_notifications
from apps.notifications.serializers import (
    AcknowledgeNotificationsSerializer,
    NotificationSerializer,
    PushTokenSerializer,
)
from apps.notifications.services import acknowledge_notifications


@extend_schema(tags=["Notifications"])
class NotificationListView(APIView):
    @extend_schema(operation_id="listNotifications", responses=NotificationSerializer(many=True))
    def get(self, request: Request) -> Response:
        return Response(NotificationSerializer(list_notifications(user=get_caregiver(request)), many=True).data)


@extend_schema(tags=["Notifications"])
class AcknowledgeNotificationsView(APIView):
    @extend_schema(
        operation_id="acknowledgeNotifications", request=AcknowledgeNotificationsSerializer, responses={204: None}
    )
    def post(self, request: Request) -> Response:
        values = validate_input(AcknowledgeNotificationsSerializer, request.data)
        acknowledge_notifications(user=get_caregiver(request), **values)
        return Response(status=HTTPStatus.NO_CONTENT)


@extend_schema(tags=["Notifications"])
class PushTokenView(APIView):
    @extend_schema(operation_id="registerPushToken", request=PushTokenSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        values = validate_input(PushTokenSerializer, request.data)
        get_push_sender().register(PushToken(auth_token=get_auth_token(request), **values))
        return Response(status=HTTPStatus.NO_CONTENT)
