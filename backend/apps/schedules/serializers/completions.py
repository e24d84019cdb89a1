from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from apps.core.errors import LimitExceededError

MAX_COMPLETIONS_PER_BATCH = 500


class CompletionSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    card_id = serializers.UUIDField()
    checked_at = serializers.DateTimeField()
    undone = serializers.BooleanField()


class CompletionInputSerializer(CompletionSerializer):
    scheduled_id = serializers.UUIDField()


@extend_schema_field(CompletionInputSerializer(many=True))
class CompletionBatchField(serializers.ListField):
    """Leaves the items unvalidated, so that a malformed one is rejected alone."""

    def to_internal_value(self, data: Any) -> list[Any]:
        if isinstance(data, list) and len(data) > MAX_COMPLETIONS_PER_BATCH:
            raise LimitExceededError(f"Send up to {MAX_COMPLETIONS_PER_BATCH} checks at a time.")
        return super().to_internal_value(data)


class UploadCompletionsSerializer(serializers.Serializer):
    completions = CompletionBatchField(max_length=MAX_COMPLETIONS_PER_BATCH)


class CompletionResultSerializer(serializers.Serializer):
    id = serializers.CharField(help_text="The item's id as it was sent. Empty if that is not an ASCII string.")
    status = serializers.ChoiceField(["accepted", "rejected"])


class CompletionResultsSerializer(serializers.Serializer):
    results = CompletionResultSerializer(many=True)
