from http import HTTPStatus
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.core.views import validate_input
from apps.learners.access import get_accessible_learner
from apps.routines.selectors import get_accessible_routine
from apps.schedules.selectors.entries import get_accessible_entry, get_active_entry, list_entries
from apps.schedules.serializers.entries import (
    CreateScheduleEntrySerializer,
    ScheduleEntrySerializer,
    ScheduleQuerySerializer,
    SkipCardSerializer,
    UpdateScheduleEntrySerializer,
)
from apps.schedules.services.entries import cancel_entry, change_start_time, refresh_entry, skip_card, start_entry
from apps.schedules.services.scheduling import schedule_routine


@extend_schema(tags=["Schedule"])
class ScheduleView(APIView):
    @extend_schema(
        operation_id="listSchedule", parameters=[ScheduleQuerySerializer], responses=ScheduleEntrySerializer(many=True)
    )
    def get(self, request: Request) -> Response:
        query = validate_input(ScheduleQuerySerializer, request.query_params)
        entries = list_entries(get_accessible_learner(request, query["learner_id"]), query["date"])
        return Response(ScheduleEntrySerializer(entries, many=True).data)

    @extend_schema(
        operation_id="createScheduleEntry", request=CreateScheduleEntrySerializer, responses=ScheduleEntrySerializer
    )
    def post(self, request: Request) -> Response:
        """The date always gets an entry. repeat_days also adds a rule from that date on."""
        values = validate_input(CreateScheduleEntrySerializer, request.data)
        if "source_entry_id" in values:
            values["routine_id"] = get_accessible_entry(request, values["source_entry_id"]).routine_id
        else:
            get_accessible_routine(request, values["routine_id"])
        return Response(ScheduleEntrySerializer(schedule_routine(**values)).data)


@extend_schema(tags=["Schedule"])
class ScheduleEntryView(APIView):
    @extend_schema(operation_id="getScheduleEntry", responses=ScheduleEntrySerializer)
    def get(self, request: Request, pk: UUID) -> Response:
        return Response(ScheduleEntrySerializer(get_active_entry(request, pk)).data)

    @extend_schema(
        operation_id="updateScheduleEntry", request=UpdateScheduleEntrySerializer, responses=ScheduleEntrySerializer
    )
    def patch(self, request: Request, pk: UUID) -> Response:
        entry = get_active_entry(request, pk)
        values = validate_input(UpdateScheduleEntrySerializer, request.data)
        if "start_time" in values:
            entry = change_start_time(entry_id=entry.id, **values)
        return Response(ScheduleEntrySerializer(entry).data)

    @extend_schema(operation_id="cancelScheduleEntry", responses={204: None})
    def delete(self, request: Request, pk: UUID) -> Response:
        cancel_entry(entry_id=get_accessible_entry(request, pk).id)
        return Response(status=HTTPStatus.NO_CONTENT)


@extend_schema(tags=["Schedule"])
class StartEntryView(APIView):
    @extend_schema(operation_id="startScheduleEntry", request=None, responses=ScheduleEntrySerializer)
    def post(self, request: Request, pk: UUID) -> Response:
        entry = start_entry(entry_id=get_active_entry(request, pk).id)
        return Response(ScheduleEntrySerializer(entry).data)


@extend_schema(tags=["Schedule"])
class RefreshEntryView(APIView):
    @extend_schema(operation_id="refreshScheduleEntry", request=None, responses=ScheduleEntrySerializer)
    def post(self, request: Request, pk: UUID) -> Response:
        """Applies the routine's last approved version to today's entry."""
        entry = refresh_entry(entry_id=get_active_entry(request, pk).id)
        return Response(ScheduleEntrySerializer(entry).data)


@extend_schema(tags=["Schedule"])
class SkipCardView(APIView):
    @extend_schema(operation_id="skipCard", request=SkipCardSerializer, responses=ScheduleEntrySerializer)
    def post(self, request: Request, pk: UUID) -> Response:
        entry = skip_card(entry_id=get_active_entry(request, pk).id, **validate_input(SkipCardSerializer, request.data))
        return Response(ScheduleEntrySerializer(entry).data)
