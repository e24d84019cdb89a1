"""These only describe responses in the OpenAPI file: selectors.progress builds them from plain rows."""

from rest_framework import serializers

from apps.learners.models import Role


class ProgressRoutineSerializer(serializers.Serializer):
    entry_id = serializers.UUIDField()
    title = serializers.CharField()
    done_count = serializers.IntegerField()
    total_count = serializers.IntegerField()
    is_reward_earned = serializers.BooleanField()


class ProgressDaySerializer(serializers.Serializer):
    date = serializers.DateField()
    routines = ProgressRoutineSerializer(many=True)


class ProgressSerializer(serializers.Serializer):
    days = ProgressDaySerializer(many=True)


class LearnerSummarySerializer(serializers.Serializer):
    id = serializers.UUIDField()
    nickname = serializers.CharField()
    avatar = serializers.CharField()
    time_zone = serializers.CharField()
    role = serializers.ChoiceField(Role.choices)
    routine_count = serializers.IntegerField()
    done_count = serializers.IntegerField()
    total_count = serializers.IntegerField()
    current_card_text = serializers.CharField(allow_null=True)
