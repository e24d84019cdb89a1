from rest_framework import serializers


class ServerInfoSerializer(serializers.Serializer):
    contact_email = serializers.CharField(allow_null=True)
    uses_language_model = serializers.BooleanField()


class TimeZoneSerializer(serializers.Serializer):
    name = serializers.CharField()
    country = serializers.CharField()
    region = serializers.CharField(allow_blank=True, help_text="Empty in a country with one zone.")


class HealthSerializer(serializers.Serializer):
    status = serializers.ChoiceField(choices=["ok"])
