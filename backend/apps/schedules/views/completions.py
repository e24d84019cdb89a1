from contextlib import suppress

from drf_spectacular.utils import extend_schema
from rest_framework.exceptions import ValidationError
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.core.views import validate_input
from apps.learners.authentication import get_device_link
from apps.learners.permissions import CanUploadCompletions
from apps.learners.services.devices import record_device_upload
from apps.schedules.selectors.entries import get_accessible_learner_ids
from apps.schedules.serializers.completions import (
    CompletionInputSerializer,
    CompletionResultsSerializer,
    UploadCompletionsSerializer,
)
from apps.schedules.services.completions import CompletionInput, record_completions


class CompletionsView(APIView):
    permission_classes = (CanUploadCompletions,)

    @extend_schema(
        operation_id="uploadCompletions",
        tags=["Schedule"],
        request=UploadCompletionsSerializer,
        responses=CompletionResultsSerializer,
    )
    def post(self, request: Request) -> Response:
        """Answers each item, in request order. An unlinked phone gets one last upload of its earlier checks."""
        raw_items = validate_input(UploadCompletionsSerializer, request.data)["completions"]
        items = _parse_valid_items(raw_items)
        if device_link := get_device_link(request):
            record_device_upload(device_link=device_link, check_times=[item["checked_at"] for item in items.values()])
            items = {index: item for index, item in items.items() if device_link.was_linked_at(item["checked_at"])}

        accepted_indexes = set()
        for learner_id in get_accessible_learner_ids(request, {item["scheduled_id"] for item in items.values()}):
            accepted_indexes |= record_completions(learner_id=learner_id, items_by_index=items)

        results = [
            {"id": _get_item_id(raw_item), "status": "accepted" if index in accepted_indexes else "rejected"}
            for index, raw_item in enumerate(raw_items)
        ]
        return Response({"results": results})


def _parse_valid_items(raw_items: list[object]) -> dict[int, CompletionInput]:
    serializer = CompletionInputSerializer()
    items_by_index = {}
    for index, raw_item in enumerate(raw_items):
        with suppress(ValidationError):
            items_by_index[index] = serializer.run_validation(raw_item)
    return items_by_index


def _get_item_id(raw_item: object) -> str:
    """Echo a malformed id too, so that the client can remove that item from its queue."""
    match raw_item:
        case {"id": str(item_id)} if item_id.isascii():
            return item_id
    return ""
