from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers


@extend_schema_field({"type": "string", "pattern": "^([01][0-9]|2[0-3]):[0-5][0-9]$"})
class StartTimeField(serializers.TimeField):
    """A nullable HH:MM in the learner's time zone. OpenAPI's "time" format would require seconds and an offset."""

    default_error_messages = {"invalid": "Choose a time, such as 07:30."}

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(input_formats=["%H:%M"], allow_null=True, **kwargs)


class RepeatDaysField(serializers.ListField):
    """ISO weekdays: 1 is Monday."""

    child = serializers.IntegerField(min_value=1, max_value=7)
