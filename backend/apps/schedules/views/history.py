from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.core.errors import InvalidFieldError
from apps.core.views import validate_input
from apps.learners.access import get_accessible_learner
from apps.schedules.cursors import parse_cursor
from apps.schedules.selectors.history import get_history_page
from apps.schedules.serializers.history import HistoryQuerySerializer, PastRoutinePageSerializer


class HistoryView(APIView):
    @extend_schema(
        operation_id="listPastRoutines",
        tags=["Schedule"],
        parameters=[HistoryQuerySerializer],
        responses=PastRoutinePageSerializer,
    )
    def get(self, request: Request) -> Response:
        """Routines scheduled through today, newest first, with identical snapshots grouped."""
        query = validate_input(HistoryQuerySerializer, request.query_params)
        learner = get_accessible_learner(request, query["learner_id"])
        cursor_text = query.get("cursor", "")
        cursor = parse_cursor(cursor_text)
        if cursor_text and cursor is None:
            raise InvalidFieldError("cursor", "Use the next_cursor of the previous page.")
        return Response(PastRoutinePageSerializer(get_history_page(learner, cursor)).data)
