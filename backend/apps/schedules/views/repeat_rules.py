from http import HTTPStatus
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.core.views import validate_input
from apps.learners.access import get_accessible_learner
from apps.learners.serializers import LearnerQuerySerializer
from apps.schedules.selectors.entries import get_accessible_rule, list_active_rules
from apps.schedules.serializers.entries import RepeatRuleSerializer
from apps.schedules.services.entries import stop_repeat_rule


@extend_schema(tags=["Schedule"])
class RepeatRuleListView(APIView):
    @extend_schema(
        operation_id="listRepeatRules", parameters=[LearnerQuerySerializer], responses=RepeatRuleSerializer(many=True)
    )
    def get(self, request: Request) -> Response:
        learner = get_accessible_learner(request, **validate_input(LearnerQuerySerializer, request.query_params))
        return Response(RepeatRuleSerializer(list_active_rules(learner), many=True).data)


@extend_schema(tags=["Schedule"])
class RepeatRuleDetailView(APIView):
    @extend_schema(operation_id="stopRepeatRule", responses={204: None})
    def delete(self, request: Request, pk: UUID) -> Response:
        """Cancels the rule's dates after today."""
        stop_repeat_rule(rule_id=get_accessible_rule(request, pk).id)
        return Response(status=HTTPStatus.NO_CONTENT)
