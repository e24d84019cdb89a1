from rest_framework import serializers

from apps.core.fields import TextField
from apps.notifications.models import PUSH_TOKEN_MAX_LENGTH, PushToken


class NotificationSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    learner_id = serializers.UUIDField(source="membership.learner_id")
    title = serializers.CharField()
    body = serializers.CharField()
    created_at = serializers.DateTimeField()


class AcknowledgeNotificationsSerializer(serializers.Serializer):
    ids = serializers.ListField(child=serializers.UUIDField(), max_length=100, source="notification_ids")


class PushTokenSerializer(serializers.Serializer):
    token = TextField(max_length=PUSH_TOKEN_MAX_LENGTH)
    platform = serializers.ChoiceField(choices=PushToken.Platform.values)
