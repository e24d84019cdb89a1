import uuid
from datetime import date, datetime, timedelta
from typing import ClassVar
from zoneinfo import ZoneInfo

from django.db import models
from django.db.models import Q
from django.utils import timezone

from apps.accounts.models import Caregiver

NICKNAME_MAX_LENGTH = 20
MIN_TTS_RATE = 0.5
MAX_TTS_RATE = 1.5
CLOCK_SKEW_TOLERANCE = timedelta(minutes=1)


class Learner(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    owner = models.ForeignKey(Caregiver, on_delete=models.CASCADE, related_name="owned_learners")
    nickname = models.CharField(max_length=NICKNAME_MAX_LENGTH)
    avatar = models.CharField(max_length=100)
    time_zone = models.CharField(max_length=64)
    pin_hash = models.CharField(max_length=104, null=True)
    tts_enabled = models.BooleanField(default=True)
    tts_rate = models.FloatField(default=1.0)
    sound_enabled = models.BooleanField(default=True)
    haptics_enabled = models.BooleanField(default=True)
    revision = models.PositiveBigIntegerField(default=0)
    # Local date on which the schedules app last created repeat entries.
    materialized_on = models.DateField(null=True)
    created_at = models.DateTimeField(auto_now_add=True)

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=Q(tts_rate__range=(MIN_TTS_RATE, MAX_TTS_RATE)), name="learner_tts_rate_in_range"
            )
        ]

    @property
    def has_pin(self) -> bool:
        return self.pin_hash is not None

    def get_today(self) -> date:
        return timezone.localdate(timezone=ZoneInfo(self.time_zone))

    def get_linked_device(self) -> "DeviceLink | None":
        return DeviceLink.objects.filter_linked().filter(learner=self).first()


class Role(models.TextChoices):
    OWNER = "owner"
    CO = "co"


class Membership(models.Model):
    learner = models.ForeignKey(Learner, on_delete=models.CASCADE, related_name="memberships")
    user = models.ForeignKey(Caregiver, on_delete=models.CASCADE, related_name="memberships")
    role = models.CharField(max_length=8, choices=Role)
    joined_at = models.DateTimeField(auto_now_add=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["learner", "user"], name="membership_unique_user"),
            models.UniqueConstraint(fields=["learner"], condition=Q(role="owner"), name="membership_unique_owner"),
        ]


class AccessCode(models.Model):
    """A single-use code that gives access to a learner."""

    IS_UNUSED: ClassVar[Q]

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    code_digest = models.CharField(max_length=64, unique=True)
    expires_at = models.DateTimeField()

    class Meta:
        abstract = True


class Invite(AccessCode):
    IS_UNUSED = Q(used_by=None)

    learner = models.ForeignKey(Learner, on_delete=models.CASCADE, related_name="invites")
    created_by = models.ForeignKey(Caregiver, on_delete=models.CASCADE, related_name="+")
    used_by = models.ForeignKey(Caregiver, on_delete=models.CASCADE, null=True, related_name="+")


class DeviceLinkQuerySet(models.QuerySet["DeviceLink"]):
    def filter_linked(self) -> "DeviceLinkQuerySet":
        return self.filter(linked_at__isnull=False, unlinked_at__isnull=True)


class DeviceLink(AccessCode):
    """A pairing code, then (from `linked_at` to `unlinked_at`) the learner phone that claimed it."""

    IS_UNUSED = Q(linked_at=None)

    learner = models.ForeignKey(Learner, on_delete=models.CASCADE, related_name="device_links")
    created_by = models.ForeignKey(Caregiver, on_delete=models.SET_NULL, null=True, related_name="+")
    device_id = models.CharField(max_length=64, null=True)
    token_digest = models.CharField(max_length=64, unique=True, null=True)
    linked_at = models.DateTimeField(null=True)
    unlinked_at = models.DateTimeField(null=True)
    last_synced_at = models.DateTimeField(null=True)
    has_voice = models.BooleanField(null=True)
    # The largest observed lead of the phone's clock over the server's.
    clock_skew = models.DurationField(default=timedelta)
    # Set by the first upload after `unlinked_at`.
    last_upload_expires_at = models.DateTimeField(null=True)

    objects = DeviceLinkQuerySet.as_manager()

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["learner"],
                condition=Q(linked_at__isnull=False, unlinked_at__isnull=True),
                name="device_link_unique_linked",
            )
        ]

    def was_linked_at(self, device_time: datetime) -> bool:
        """Return whether `device_time`, a reading of the phone's clock, precedes the unlinking."""
        return self.unlinked_at is None or device_time - self.unlinked_at < self.clock_skew + CLOCK_SKEW_TOLERANCE
