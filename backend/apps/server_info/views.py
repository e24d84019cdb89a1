from django.conf import settings
from django.db import connection
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.core.views import AnonymousAPIView
from apps.server_info.serializers import HealthSerializer, ServerInfoSerializer, TimeZoneSerializer
from apps.server_info.time_zones import list_time_zones
from apps.step_generation.step_maker import get_step_maker


@extend_schema(tags=["Server"])
class ServerInfoView(AnonymousAPIView):
    @extend_schema(operation_id="getServerInfo", responses=ServerInfoSerializer)
    def get(self, request: Request) -> Response:
        server_info = {
            "contact_email": settings.CONTACT_EMAIL or None,
            "uses_language_model": get_step_maker().uses_language_model,
        }
        return Response(ServerInfoSerializer(server_info).data)


@extend_schema(tags=["Server"])
class TimeZoneListView(APIView):
    @extend_schema(operation_id="listTimeZones", responses=TimeZoneSerializer(many=True))
    def get(self, request: Request) -> Response:
        """The choices for a learner's time zone. The app's JavaScript engine cannot list them."""
        return Response(TimeZoneSerializer(list_time_zones(), many=True).data)


@extend_schema(tags=["Server"])
class HealthView(AnonymousAPIView):
    @extend_schema(operation_id="getHealth", responses=HealthSerializer)
    def get(self, request: Request) -> Response:
        """Answers 503 while the database is unreachable."""
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
        return Response(HealthSerializer({"status": "ok"}).data)
