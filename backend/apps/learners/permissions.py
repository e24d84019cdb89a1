"""Which kind of token an endpoint accepts. apps.learners.access scopes a request to a learner."""

from typing import TYPE_CHECKING

from django.utils import timezone
from rest_framework.permissions import BasePermission
from rest_framework.request import Request

from apps.core.errors import AccessRevokedError
from apps.learners.authentication import get_device_link

if TYPE_CHECKING:
    # rest_framework.views imports this module through DEFAULT_PERMISSION_CLASSES.
    from rest_framework.views import APIView


class IsCaregiverOrLinkedDevice(BasePermission):
    def has_permission(self, request: Request, view: "APIView") -> bool:
        device_link = get_device_link(request)
        if device_link and device_link.unlinked_at:
            raise AccessRevokedError
        return request.auth is not None


class IsCaregiver(IsCaregiverOrLinkedDevice):
    def has_permission(self, request: Request, view: "APIView") -> bool:
        return super().has_permission(request, view) and request.user.is_authenticated


class IsLinkedDevice(IsCaregiverOrLinkedDevice):
    def has_permission(self, request: Request, view: "APIView") -> bool:
        return super().has_permission(request, view) and get_device_link(request) is not None


class CanUploadCompletions(BasePermission):
    """Also admits an unlinked phone, until its last upload expires."""

    def has_permission(self, request: Request, view: "APIView") -> bool:
        device_link = get_device_link(request)
        if device_link and device_link.last_upload_expires_at and device_link.last_upload_expires_at <= timezone.now():
            raise AccessRevokedError
        return request.auth is not None
