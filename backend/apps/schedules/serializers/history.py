from rest_framework import serializers

from apps.learners.serializers import LearnerQuerySerializer
from apps.schedules.fields import StartTimeField
from apps.schedules.serializers.sync import SnapshotSerializer


class HistoryQuerySerializer(LearnerQuerySerializer):
    cursor = serializers.CharField(required=False, allow_blank=True, help_text="The next_cursor of the previous page.")


class PastRoutineSerializer(serializers.Serializer):
    entry_id = serializers.UUIDField(source="last_entry_id")
    routine_id = serializers.UUIDField(source="snapshot.routine_id")
    snapshot = SnapshotSerializer(source="snapshot.content")
    last_date = serializers.DateField()
    start_time = StartTimeField()
    use_count = serializers.IntegerField()


class PastRoutinePageSerializer(serializers.Serializer):
    results = PastRoutineSerializer(many=True)
    next_cursor = serializers.CharField(allow_null=True)
