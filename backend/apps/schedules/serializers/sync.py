"""SyncSerializer only describes the response in the OpenAPI file: selectors.sync builds it from plain rows."""

from typing import Any

from rest_framework import serializers

from apps.learners.serializers import LearnerSettingsSerializer
from apps.routines.serializers import RewardSerializer
from apps.schedules.fields import StartTimeField
from apps.schedules.serializers.completions import CompletionSerializer


class SyncQuerySerializer(serializers.Serializer):
    learner_id = serializers.UUIDField(required=False, help_text="Optional for a device token.")
    since = serializers.CharField(required=False, allow_blank=True, help_text="The cursor of the previous response.")


class SnapshotCardSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    text = serializers.CharField()
    symbol_id = serializers.CharField()
    image_id = serializers.UUIDField(allow_null=True)


class SnapshotSerializer(serializers.Serializer):
    title = serializers.CharField()
    reward = RewardSerializer()
    cards = SnapshotCardSerializer(many=True)

    def to_representation(self, instance: dict[str, Any]) -> dict[str, Any]:
        # The content is stored in this shape.
        return instance


class SyncEntrySerializer(serializers.Serializer):
    id = serializers.UUIDField()
    date = serializers.DateField()
    start_time = StartTimeField()
    started_at = serializers.DateTimeField(allow_null=True)
    created_at = serializers.DateTimeField()
    snapshot = SnapshotSerializer()
    completions = CompletionSerializer(many=True)
    reward_earned_at = serializers.DateTimeField(allow_null=True)


class SyncSerializer(serializers.Serializer):
    cursor = serializers.CharField()
    is_full = serializers.BooleanField(help_text="If true, entries replaces the cached schedule.")
    learner = LearnerSettingsSerializer()
    pin_hash = serializers.CharField(allow_null=True)
    window_end = serializers.DateField()
    entries = SyncEntrySerializer(many=True)
    removed_entry_ids = serializers.ListField(child=serializers.UUIDField())
