from rest_framework import serializers


class ServerInfoSerializer(serializers.Serializer):
    contact_email = serializers.CharField(allow_null=True)
    uses_language_model = serializers.BooleanField()


class HealthSerializer(serializers.Serializer):
    status = serializers.ChoiceField(choices=["ok"])
