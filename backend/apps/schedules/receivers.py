"""Updates the schedule when a routine is edited, approved or archived."""

from uuid import UUID

from django.db.models import Q
from django.dispatch import receiver

from apps.routines.models import Routine
from apps.routines.signals import routine_archived, routine_edited
from apps.schedules.services.entries import cancel_entries, stop_rules
from apps.schedules.services.history import update_history
from apps.schedules.services.progress import save_progress
from apps.schedules.services.repeats import materialize_window
from apps.schedules.services.snapshots import delete_unreferenced_content, get_or_create_snapshot


@receiver(routine_edited)
def handle_routine_edited(*, routine: Routine, previous_image_ids: set[UUID], **_kwargs: object) -> None:
    if not routine.is_waiting_for_review:
        _apply_approved_version(routine)
    delete_unreferenced_content(routine, released_image_ids=previous_image_ids)


@receiver(routine_archived)
def handle_routine_archived(*, routine: Routine, **_kwargs: object) -> None:
    learner = routine.learner
    materialize_window([learner])
    stop_rules(routine.repeat_rules.all())
    cancel_entries(
        routine.entries.filter(Q(date__gt=learner.get_today()) | Q(snapshot=None)), revision=learner.revision
    )

    image_ids = routine.get_image_ids()
    # Without history the routine cannot be reused, so nothing can show its photos again.
    if not routine.entries.filter(is_cancelled=False).exists():
        routine.cards.update(image=None)
        Routine.objects.filter(id=routine.id).update(reward_image=None)
    delete_unreferenced_content(routine, released_image_ids=image_ids)


def _apply_approved_version(routine: Routine) -> None:
    """Fill waiting entries and refresh future ones. Today's and reused entries are only offered the version."""
    learner = routine.learner
    materialize_window([learner])
    today = learner.get_today()
    snapshot = get_or_create_snapshot(routine)
    routine.repeat_rules.filter(is_active=True).update(snapshot=snapshot)

    cancel_entries(routine.entries.filter(date__lt=today, snapshot=None), revision=learner.revision)
    entries = routine.entries.filter(date__gte=today, is_cancelled=False)
    entries.filter(Q(snapshot=None) | Q(date__gt=today, is_reused=False)).exclude(snapshot=snapshot).update(
        snapshot=snapshot, skipped_card_ids=[], total_count=snapshot.card_count, done_count=0, revision=learner.revision
    )
    # A future date can have checks, from a phone with a fast clock or from before a time zone change.
    for entry in entries.filter(revision=learner.revision, last_activity_at__isnull=False):
        save_progress(entry)
    entries.filter(snapshot=snapshot).exclude(newer_snapshot=None).update(newer_snapshot=None)
    entries.exclude(snapshot=snapshot).update(newer_snapshot=snapshot)
    update_history([snapshot.id])
