from typing import Any

from drf_spectacular.openapi import AutoSchema

from apps.core.serializers import ApiErrorSerializer


class ApiSchema(AutoSchema):
    """Adds the ApiError responses to every operation of the OpenAPI file."""

    def get_operation(self, *args: Any, **kwargs: Any) -> dict[str, Any] | None:
        operation = super().get_operation(*args, **kwargs)
        if operation is not None:
            error_component = self.resolve_serializer(ApiErrorSerializer(), "response")
            for status_range, description in (("4XX", "Client error"), ("5XX", "Server error")):
                operation["responses"][status_range] = {
                    "content": {"application/json": {"schema": error_component.ref}},
                    "description": description,
                }
        return operation
