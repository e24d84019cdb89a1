from http import HTTPStatus
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.accounts.authentication import get_caregiver
from apps.core.views import validate_input
from apps.learners.selectors import get_learner_with_role
from apps.learners.serializers import CreateLearnerSerializer, LearnerSerializer, UpdateLearnerSerializer
from apps.learners.services.learners import create_learner, delete_learner, update_learner


def build_learner_response(request: Request, learner_id: UUID) -> Response:
    return Response(LearnerSerializer(get_learner_with_role(user=get_caregiver(request), learner_id=learner_id)).data)


# apps.schedules routes a subclass, because GET on the same path needs schedule data.
class CreateLearnerView(APIView):
    @extend_schema(
        operation_id="createLearner", tags=["Learners"], request=CreateLearnerSerializer, responses=LearnerSerializer
    )
    def post(self, request: Request) -> Response:
        learner = create_learner(owner=get_caregiver(request), **validate_input(CreateLearnerSerializer, request.data))
        return build_learner_response(request, learner.id)


@extend_schema(tags=["Learners"])
class LearnerView(APIView):
    @extend_schema(operation_id="getLearner", responses=LearnerSerializer)
    def get(self, request: Request, pk: UUID) -> Response:
        return build_learner_response(request, pk)

    @extend_schema(operation_id="updateLearner", request=UpdateLearnerSerializer, responses=LearnerSerializer)
    def patch(self, request: Request, pk: UUID) -> Response:
        changes = validate_input(UpdateLearnerSerializer, request.data, partial=True)
        update_learner(user=get_caregiver(request), learner_id=pk, changes=changes)
        return build_learner_response(request, pk)

    @extend_schema(operation_id="deleteLearner", responses={204: None})
    def delete(self, request: Request, pk: UUID) -> Response:
        delete_learner(user=get_caregiver(request), learner_id=pk)
        return Response(status=HTTPStatus.NO_CONTENT)
