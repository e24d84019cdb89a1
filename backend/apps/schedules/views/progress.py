from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.accounts.authentication import get_caregiver
from apps.core.views import validate_input
from apps.learners.access import get_accessible_learner
from apps.learners.serializers import LearnerQuerySerializer
from apps.learners.views.learners import CreateLearnerView
from apps.schedules.selectors.progress import list_learner_summaries, list_progress_days
from apps.schedules.serializers.progress import LearnerSummarySerializer, ProgressSerializer


class LearnerListView(CreateLearnerView):
    @extend_schema(operation_id="listLearners", tags=["Learners"], responses=LearnerSummarySerializer(many=True))
    def get(self, request: Request) -> Response:
        """Each learner with today's totals, in that learner's time zone."""
        return Response(list_learner_summaries(get_caregiver(request)))


class ProgressView(APIView):
    @extend_schema(
        operation_id="getProgress", tags=["Schedule"], parameters=[LearnerQuerySerializer], responses=ProgressSerializer
    )
    def get(self, request: Request) -> Response:
        """The last 30 days, oldest first."""
        learner = get_accessible_learner(request, **validate_input(LearnerQuerySerializer, request.query_params))
        return Response({"days": list_progress_days(learner)})
