from typing import Any

from rest_framework import serializers

from apps.learners.serializers import LearnerQuerySerializer
from apps.schedules.fields import RepeatDaysField, StartTimeField
from apps.schedules.serializers.sync import SnapshotSerializer, SyncEntrySerializer


class ScheduleQuerySerializer(LearnerQuerySerializer):
    date = serializers.DateField()


class CreateScheduleEntrySerializer(serializers.Serializer):
    id = serializers.UUIDField(source="entry_id")
    routine_id = serializers.UUIDField(required=False)
    source_entry_id = serializers.UUIDField(required=False, help_text="Reuses that entry's snapshot.")
    date = serializers.DateField(source="entry_date")
    start_time = StartTimeField(required=False)
    repeat_days = RepeatDaysField(max_length=7, required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if ("routine_id" in attrs) == ("source_entry_id" in attrs):
            raise serializers.ValidationError("Send exactly one of routine_id and source_entry_id.")
        return attrs


class UpdateScheduleEntrySerializer(serializers.Serializer):
    start_time = StartTimeField(required=False)
    apply_to_repeats = serializers.BooleanField(default=False, help_text="Also changes the later dates of its rule.")


class SkipCardSerializer(serializers.Serializer):
    card_id = serializers.UUIDField()


class ScheduleEntrySerializer(SyncEntrySerializer):
    snapshot = SnapshotSerializer(source="content", allow_null=True, help_text="Null while waiting for review.")
    routine_id = serializers.UUIDField()
    title = serializers.CharField()
    repeat_rule_id = serializers.UUIDField(allow_null=True)
    repeat_days = RepeatDaysField()
    can_update_snapshot = serializers.BooleanField()


class RepeatRuleSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    routine_id = serializers.UUIDField()
    repeat_days = RepeatDaysField()
    start_time = StartTimeField()
