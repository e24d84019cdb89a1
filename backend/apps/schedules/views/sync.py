from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.core.errors import InvalidFieldError
from apps.core.views import validate_input
from apps.learners.access import get_accessible_learner
from apps.learners.authentication import get_device_link
from apps.learners.permissions import IsCaregiverOrLinkedDevice
from apps.learners.services.devices import record_device_sync
from apps.schedules.cursors import parse_cursor
from apps.schedules.selectors.sync import get_sync
from apps.schedules.serializers.sync import SyncQuerySerializer, SyncSerializer


class SyncView(APIView):
    permission_classes = (IsCaregiverOrLinkedDevice,)

    @extend_schema(operation_id="getSync", tags=["Sync"], parameters=[SyncQuerySerializer], responses=SyncSerializer)
    def get(self, request: Request) -> Response:
        """Approved entries from yesterday through six days ahead. A cursor from today gets only the changes."""
        query = validate_input(SyncQuerySerializer, request.query_params)
        if device_link := get_device_link(request):
            query.setdefault("learner_id", device_link.learner_id)
            record_device_sync(device_link=device_link)
        if "learner_id" not in query:
            raise InvalidFieldError("learner_id", "This field is required.")
        learner = get_accessible_learner(request, query["learner_id"])
        return Response(get_sync(learner, parse_cursor(query.get("since", ""))))
