from http import HTTPStatus
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.accounts.authentication import get_caregiver
from apps.core.views import validate_input
from apps.learners.access import get_accessible_learner
from apps.learners.serializers import LearnerQuerySerializer
from apps.routines import generation, services
from apps.routines.selectors import get_accessible_routine, list_routines
from apps.routines.serializers import (
    ApproveRoutineSerializer,
    CreateRoutineSerializer,
    RoutineSerializer,
    SaveRoutineSerializer,
    SuggestStepSerializer,
)


@extend_schema(tags=["Routines"])
class RoutineListView(APIView):
    @extend_schema(
        operation_id="listRoutines", parameters=[LearnerQuerySerializer], responses=RoutineSerializer(many=True)
    )
    def get(self, request: Request) -> Response:
        learner = get_accessible_learner(request, **validate_input(LearnerQuerySerializer, request.query_params))
        return Response(RoutineSerializer(list_routines(learner), many=True).data)

    @extend_schema(operation_id="createRoutine", request=CreateRoutineSerializer, responses=RoutineSerializer)
    def post(self, request: Request) -> Response:
        """Repeating an id updates the draft until it has cards."""
        values = validate_input(CreateRoutineSerializer, request.data)
        get_accessible_learner(request, values["learner_id"])
        return Response(RoutineSerializer(services.create_routine(**values)).data)


@extend_schema(tags=["Routines"])
class RoutineDetailView(APIView):
    @extend_schema(operation_id="getRoutine", responses=RoutineSerializer)
    def get(self, request: Request, pk: UUID) -> Response:
        return Response(RoutineSerializer(get_accessible_routine(request, pk)).data)

    @extend_schema(operation_id="saveRoutine", request=SaveRoutineSerializer, responses=RoutineSerializer)
    def put(self, request: Request, pk: UUID) -> Response:
        routine = get_accessible_routine(request, pk)
        routine = services.save_routine(routine_id=routine.id, **validate_input(SaveRoutineSerializer, request.data))
        return Response(RoutineSerializer(routine).data)

    @extend_schema(operation_id="archiveRoutine", responses={204: None})
    def delete(self, request: Request, pk: UUID) -> Response:
        """Stops its repeats and cancels its dates after today. History stays."""
        services.archive_routine(routine_id=get_accessible_routine(request, pk).id)
        return Response(status=HTTPStatus.NO_CONTENT)


@extend_schema(tags=["Routines"])
class ApproveRoutineView(APIView):
    @extend_schema(operation_id="approveRoutine", request=ApproveRoutineSerializer, responses=RoutineSerializer)
    def post(self, request: Request, pk: UUID) -> Response:
        routine = services.approve_routine(
            routine_id=get_accessible_routine(request, pk).id,
            approved_by=get_caregiver(request),
            **validate_input(ApproveRoutineSerializer, request.data),
        )
        return Response(RoutineSerializer(routine).data)


@extend_schema(tags=["Routines"])
class GenerateStepsView(APIView):
    @extend_schema(operation_id="generateSteps", request=None, responses=RoutineSerializer)
    def post(self, request: Request, pk: UUID) -> Response:
        """A routine that already has cards is returned unchanged."""
        routine = generation.generate_steps(
            routine=get_accessible_routine(request, pk), requested_by=get_caregiver(request)
        )
        return Response(RoutineSerializer(routine).data)


@extend_schema(tags=["Routines"])
class SuggestStepView(APIView):
    @extend_schema(operation_id="suggestStep", request=SuggestStepSerializer, responses=RoutineSerializer)
    def post(self, request: Request, pk: UUID) -> Response:
        routine = generation.suggest_step(
            routine=get_accessible_routine(request, pk),
            requested_by=get_caregiver(request),
            **validate_input(SuggestStepSerializer, request.data),
        )
        return Response(RoutineSerializer(routine).data)
