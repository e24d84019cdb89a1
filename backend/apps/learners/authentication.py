from typing import Any

from django.contrib.auth.models import AnonymousUser
from drf_spectacular.authentication import TokenScheme
from rest_framework.authentication import TokenAuthentication
from rest_framework.request import Request

from apps.core.credentials import hash_token
from apps.core.errors import AccessRevokedError
from apps.learners.models import DeviceLink

# Identifies a device token even after its row is deleted, so that the phone learns that it is unlinked.
DEVICE_TOKEN_PREFIX = "device_"  # noqa: S105


def authenticate_device_token(token: str) -> DeviceLink:
    """Return the token's link, also an unlinked one: the permission classes decide what that may do."""
    try:
        return DeviceLink.objects.select_related("learner").get(token_digest=hash_token(token))
    except DeviceLink.DoesNotExist:
        raise AccessRevokedError from None


class DeviceTokenAuthentication(TokenAuthentication):
    keyword = "Bearer"

    def authenticate_credentials(self, key: str) -> Any:
        if not key.startswith(DEVICE_TOKEN_PREFIX):
            return None
        return AnonymousUser(), authenticate_device_token(key)


class DeviceTokenScheme(TokenScheme):
    target_class = "apps.learners.authentication.DeviceTokenAuthentication"
    name = "deviceToken"
    priority = 0


def get_device_link(request: Request) -> DeviceLink | None:
    """Return the calling phone's link, or None if the request has no device token."""
    return request.auth if isinstance(request.auth, DeviceLink) else None
