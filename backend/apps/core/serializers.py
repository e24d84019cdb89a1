from rest_framework import serializers

from apps.core.errors import ErrorCode


class ApiErrorSerializer(serializers.Serializer):
    def get_fields(self) -> dict[str, serializers.Field]:
        # Declared here because a class attribute named `fields` would shadow Serializer.fields.
        return {
            "code": serializers.ChoiceField(choices=[code.value for code in ErrorCode]),
            "message": serializers.CharField(),
            "fields": serializers.DictField(child=serializers.ListField(child=serializers.CharField())),
            "reason": serializers.CharField(allow_null=True),
        }
