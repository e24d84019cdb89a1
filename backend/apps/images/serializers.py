from rest_framework import serializers


class UploadImageSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    learner_id = serializers.UUIDField()
    file = serializers.FileField()


class UploadedImageSerializer(serializers.Serializer):
    id = serializers.UUIDField()
