from typing import Any

from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.serializers import Serializer
from rest_framework.throttling import BaseThrottle
from rest_framework.views import APIView


class AnonymousAPIView(APIView):
    # No authentication, so a stale Authorization header cannot block a sign-in or a new link.
    authentication_classes = ()
    permission_classes = (AllowAny,)


def validate_input(serializer_class: type[Serializer[Any]], data: Any, *, partial: bool = False) -> dict[str, Any]:
    """Return the validated values of a request body or query string, or raise a 400 error."""
    serializer = serializer_class(data=data, partial=partial)
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)


def get_client_address(request: Request) -> str:
    """Return the client's IP address, trusting only the last PROXY_COUNT entries of X-Forwarded-For."""
    return BaseThrottle().get_ident(request)
