from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from django.db import transaction
from django.db.models import Q
from django.utils import timezone

from apps.accounts.models import Caregiver
from apps.core.broadcast import broadcast_access_revoked, get_device_group
from apps.core.credentials import derive_token, hash_token
from apps.core.errors import InvalidStateError
from apps.learners.access import lock_membership
from apps.learners.authentication import DEVICE_TOKEN_PREFIX
from apps.learners.changes import lock_learner, publish_learner_change
from apps.learners.models import DeviceLink, DeviceLinkQuerySet, Learner
from apps.learners.services.access_codes import WRONG_CODES_PER_CLIENT, IssuedCode, issue_code, lock_code

LINK_CODE_LENGTH = 8
LINK_CODE_LIFETIME = timedelta(minutes=10)
LAST_SYNCED_AT_RESOLUTION = timedelta(minutes=1)
# An unlinked phone's last upload can take several requests: a split queue, the held final check, or a retry.
LAST_UPLOAD_WINDOW = timedelta(minutes=5)


@dataclass(frozen=True, kw_only=True)
class DeviceSession:
    token: str
    learner: Learner


@transaction.atomic
def create_link(*, user: Caregiver, learner_id: UUID) -> IssuedCode:
    """Issue a pairing code in place of the open one. A linked phone stays linked until the code is claimed."""
    membership = lock_membership(user=user, learner_id=learner_id)
    if not membership.learner.has_pin:
        raise InvalidStateError("Set a secret code before linking a phone.")
    DeviceLink.objects.filter(DeviceLink.IS_UNUSED, learner_id=learner_id).delete()
    return issue_code(DeviceLink, membership=membership, length=LINK_CODE_LENGTH, lifetime=LINK_CODE_LIFETIME)


def claim_link(*, code: str, device_id: str, client_address: str) -> DeviceSession:
    """Link the phone in place of the previous one. A retry with the same `device_id` gets the same token."""
    with WRONG_CODES_PER_CLIENT.count_failure(client_address), transaction.atomic():
        device_link = lock_code(DeviceLink, code=code, is_retry=Q(device_id=device_id, unlinked_at=None))
        token = DEVICE_TOKEN_PREFIX + derive_token(f"{device_link.id}:{code}")
        if device_link.linked_at is None:
            revoke_device_links(DeviceLink.objects.filter(learner=device_link.learner))
            device_link.token_digest = hash_token(token)
            device_link.device_id = device_id
            device_link.linked_at = timezone.now()
            device_link.save()
            publish_learner_change(learner=device_link.learner)
    return DeviceSession(token=token, learner=device_link.learner)


@transaction.atomic
def unlink_device(*, user: Caregiver, learner_id: UUID) -> None:
    learner = lock_membership(user=user, learner_id=learner_id).learner
    revoke_device_links(DeviceLink.objects.filter(learner=learner))
    publish_learner_change(learner=learner)


def revoke_device_links(device_links: DeviceLinkQuerySet) -> None:
    """Unlink the linked phones among `device_links`. Their rows stay, for the last upload."""
    for device_link in device_links.filter_linked():
        device_link.unlinked_at = timezone.now()
        device_link.save(update_fields=["unlinked_at"])
        broadcast_access_revoked(group=get_device_group(device_link.id), learner_id=device_link.learner_id)


def record_device_upload(*, device_link: DeviceLink, check_times: Iterable[datetime]) -> None:
    """Measure `clock_skew` from the `check_times` that lie in the future, and start an unlinked phone's last upload."""
    now = timezone.now()
    clock_skew = max(check_times, default=now) - now
    if clock_skew > device_link.clock_skew:
        device_link.clock_skew = clock_skew
        DeviceLink.objects.filter(id=device_link.id).update(clock_skew=clock_skew)
    if device_link.unlinked_at and device_link.last_upload_expires_at is None:
        DeviceLink.objects.filter(id=device_link.id).update(last_upload_expires_at=now + LAST_UPLOAD_WINDOW)


def report_device_status(*, device_link: DeviceLink, has_voice: bool) -> None:
    if device_link.has_voice == has_voice:
        return
    with transaction.atomic():
        learner = lock_learner(device_link.learner_id)
        DeviceLink.objects.filter(id=device_link.id).update(has_voice=has_voice)
        publish_learner_change(learner=learner)


def record_device_sync(*, device_link: DeviceLink) -> None:
    """Update `last_synced_at`. It publishes no event, because the phone would answer one with another sync."""
    now = timezone.now()
    if device_link.last_synced_at is None or now - device_link.last_synced_at >= LAST_SYNCED_AT_RESOLUTION:
        DeviceLink.objects.filter(id=device_link.id).update(last_synced_at=now)
