from functools import cache
from zoneinfo import available_timezones

from rest_framework import serializers

from apps.core.fields import CodeField, TextField
from apps.learners.models import MAX_TTS_RATE, MIN_TTS_RATE, NICKNAME_MAX_LENGTH, Role
from apps.symbols.serializers import SymbolIdField

PIN_HASH_PATTERN = r"^sha256\$[0-9a-f]{32}\$[0-9a-f]{64}$"

# available_timezones() walks the time zone database on every call.
get_time_zone_names = cache(available_timezones)


class LearnerSettingsSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    nickname = serializers.CharField()
    avatar = serializers.CharField()
    time_zone = serializers.CharField()
    has_pin = serializers.BooleanField()
    tts_enabled = serializers.BooleanField()
    tts_rate = serializers.FloatField()
    sound_enabled = serializers.BooleanField()
    haptics_enabled = serializers.BooleanField()


class LinkedDeviceSerializer(serializers.Serializer):
    linked_at = serializers.DateTimeField()
    linked_by_id = serializers.UUIDField(source="created_by_id", allow_null=True)
    last_synced_at = serializers.DateTimeField(allow_null=True)
    has_voice = serializers.BooleanField(allow_null=True)


class LearnerSerializer(LearnerSettingsSerializer):
    role = serializers.ChoiceField(choices=Role.values)
    device = LinkedDeviceSerializer(source="get_linked_device", allow_null=True)


class MemberSerializer(serializers.Serializer):
    user_id = serializers.UUIDField()
    display_name = serializers.CharField(source="user.display_name")
    email = serializers.CharField(source="user.email")
    role = serializers.ChoiceField(choices=Role.values)
    joined_at = serializers.DateTimeField()
    has_linked_device = serializers.BooleanField()


class IssuedCodeSerializer(serializers.Serializer):
    code = serializers.CharField()
    expires_at = serializers.DateTimeField()
    expires_in_seconds = serializers.IntegerField()


class DeviceSessionSerializer(serializers.Serializer):
    token = serializers.CharField()
    learner = LearnerSettingsSerializer()


class LearnerQuerySerializer(serializers.Serializer):
    learner_id = serializers.UUIDField()


class LearnerProfileSerializer(serializers.Serializer):
    nickname = TextField(max_length=NICKNAME_MAX_LENGTH)
    avatar = SymbolIdField()
    time_zone = TextField()

    def validate_time_zone(self, time_zone: str) -> str:
        if time_zone not in get_time_zone_names():
            raise serializers.ValidationError("Choose a time zone such as Europe/London.")
        return time_zone


class CreateLearnerSerializer(LearnerProfileSerializer):
    id = serializers.UUIDField(source="learner_id")


class UpdateLearnerSerializer(LearnerProfileSerializer):
    pin_hash = serializers.RegexField(PIN_HASH_PATTERN)
    tts_enabled = serializers.BooleanField()
    tts_rate = serializers.FloatField(min_value=MIN_TTS_RATE, max_value=MAX_TTS_RATE)
    sound_enabled = serializers.BooleanField()
    haptics_enabled = serializers.BooleanField()


class IssueCodeSerializer(serializers.Serializer):
    learner_id = serializers.UUIDField()


class JoinByCodeSerializer(serializers.Serializer):
    code = CodeField()


class ClaimLinkSerializer(serializers.Serializer):
    code = CodeField()
    device_id = TextField(max_length=64)


class DeviceStatusSerializer(serializers.Serializer):
    has_voice = serializers.BooleanField()
