"""Creating snapshots, and deleting the snapshots and photos that nothing references."""

import hashlib
import json
from collections.abc import Collection
from datetime import timedelta
from uuid import UUID

from django.db.models import Exists, OuterRef, Q
from django.utils import timezone

from apps.images.models import Image
from apps.routines.models import Card, Routine
from apps.schedules.content import build_content
from apps.schedules.models import RepeatRule, ScheduleEntry, Snapshot

# A photo is uploaded before the form that uses it is saved, and an unsent form survives restarts.
UNATTACHED_IMAGE_RETENTION = timedelta(days=7)


def get_or_create_snapshot(routine: Routine) -> Snapshot:
    """Return the snapshot of a fully approved routine. Identical content shares one row."""
    content = build_content(routine)
    digest = hashlib.sha256(json.dumps(content, sort_keys=True).encode()).hexdigest()
    snapshot, is_created = Snapshot.objects.get_or_create(routine=routine, digest=digest, defaults={"content": content})
    if is_created:
        snapshot.images.add(*Image.objects.filter(id__in=routine.get_image_ids()))
    return snapshot


def delete_unreferenced_content(routine: Routine, *, released_image_ids: Collection[UUID] = ()) -> None:
    """Delete the routine's unreferenced snapshots, then the learner's unreferenced photos.

    A photo within UNATTACHED_IMAGE_RETENTION is deleted only if it is in released_image_ids or in a deleted snapshot.
    """
    snapshots = routine.snapshots.filter(
        ~Exists(ScheduleEntry.objects.filter(snapshot=OuterRef("id"))),
        ~Exists(ScheduleEntry.objects.filter(newer_snapshot=OuterRef("id"))),
        ~Exists(RepeatRule.objects.filter(snapshot=OuterRef("id"))),
    )
    snapshot_ids = list(snapshots.values_list("id", flat=True))
    snapshot_image_ids = list(Image.objects.filter(snapshots__in=snapshot_ids).values_list("id", flat=True))
    Snapshot.objects.filter(id__in=snapshot_ids).delete()

    is_released = Q(id__in=[*released_image_ids, *snapshot_image_ids])
    is_expired = Q(created_at__lt=timezone.now() - UNATTACHED_IMAGE_RETENTION)
    Image.objects.filter(
        is_released | is_expired,
        ~Exists(Card.objects.filter(image=OuterRef("id"))),
        ~Exists(Routine.objects.filter(reward_image=OuterRef("id"))),
        ~Exists(Snapshot.objects.filter(images=OuterRef("id"))),
        learner_id=routine.learner_id,
    ).delete()
