import uuid

from django.db import models

from apps.accounts.models import AuthToken
from apps.learners.models import Membership

PUSH_TOKEN_MAX_LENGTH = 512


class Notification(models.Model):
    """An alert that a member has not acknowledged yet. It is deleted with the membership."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    membership = models.ForeignKey(Membership, on_delete=models.CASCADE, related_name="notifications")
    title = models.TextField()
    body = models.TextField()
    created_at = models.DateTimeField(auto_now_add=True)


class PushToken(models.Model):
    """The push address of the phone behind one sign-in. It is deleted on sign-out."""

    class Platform(models.TextChoices):
        IOS = "ios"
        ANDROID = "android"

    auth_token = models.OneToOneField(AuthToken, on_delete=models.CASCADE, primary_key=True, related_name="+")
    token = models.CharField(max_length=PUSH_TOKEN_MAX_LENGTH)
    platform = models.CharField(max_length=8, choices=Platform)
