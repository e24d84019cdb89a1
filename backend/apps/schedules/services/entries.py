"""A caregiver's changes to scheduled days."""

from datetime import time
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from django.utils import timezone

from apps.core.errors import InvalidStateError, NotFoundError
from apps.learners.changes import EventType, lock_learner, publish_learner_change
from apps.learners.models import Learner
from apps.schedules.content import exclude_cards
from apps.schedules.models import RepeatRule, ScheduleEntry, Snapshot
from apps.schedules.services.history import update_history
from apps.schedules.services.progress import save_progress
from apps.schedules.services.repeats import DateRange, materialize_dates, materialize_window
from apps.schedules.services.snapshots import delete_unreferenced_content


@transaction.atomic
def change_start_time(*, entry_id: UUID, start_time: time | None, apply_to_repeats: bool = False) -> ScheduleEntry:
    entry = _begin_entry_change(entry_id)
    learner = entry.learner
    _validate_not_past(entry)
    entry.start_time = start_time
    entry.revision = learner.revision
    entry.save(update_fields=["start_time", "revision"])

    if apply_to_repeats and (rule := entry.repeat_rule):
        # Dates before this entry keep the previous time, so they must exist before the rule changes.
        materialize_dates(learner_id=learner.id, date_range=DateRange(learner.get_today(), entry.date))
        rule.start_time = start_time
        rule.save(update_fields=["start_time"])
        rule.entries.filter(date__gt=entry.date).update(start_time=start_time, revision=learner.revision)
    update_history([entry.snapshot_id])
    return entry


@transaction.atomic
def cancel_entry(*, entry_id: UUID) -> None:
    entry = _begin_entry_change(entry_id)
    _validate_not_past(entry)
    cancel_entries(ScheduleEntry.objects.filter(id=entry_id), revision=entry.learner.revision)
    update_history([entry.snapshot_id])
    delete_unreferenced_content(entry.routine)


@transaction.atomic
def start_entry(*, entry_id: UUID) -> ScheduleEntry:
    entry = _begin_entry_change(entry_id)
    _require_snapshot_today(entry)
    entry.started_at = timezone.now()
    save_progress(entry)
    return entry


@transaction.atomic
def refresh_entry(*, entry_id: UUID) -> ScheduleEntry:
    """Apply the last approved version to today's entry. Checks and skips follow the stable card IDs."""
    entry = _begin_entry_change(entry_id)
    previous_snapshot = _require_snapshot_today(entry)
    if entry.newer_snapshot is None:
        return entry
    if entry.reward_earned_at:
        raise InvalidStateError("The reward is already earned, so today's copy stays as it is.")

    _validate_has_cards(entry.newer_snapshot, entry.skipped_card_ids)
    entry.snapshot, entry.newer_snapshot = entry.newer_snapshot, None
    save_progress(entry)
    update_history([previous_snapshot.id, entry.snapshot_id])
    delete_unreferenced_content(entry.routine)
    return entry


@transaction.atomic
def skip_card(*, entry_id: UUID, card_id: UUID) -> ScheduleEntry:
    entry = _begin_entry_change(entry_id)
    snapshot = _require_snapshot_today(entry)
    if not snapshot.has_card(card_id):
        raise NotFoundError("That card is no longer in today's routine.")

    entry.skipped_card_ids = sorted({*entry.skipped_card_ids, str(card_id)})
    _validate_has_cards(snapshot, entry.skipped_card_ids)
    save_progress(entry)
    return entry


@transaction.atomic
def stop_repeat_rule(*, rule_id: UUID) -> None:
    """Cancel the rule's dates after today."""
    rule = get_object_or_404(RepeatRule, id=rule_id)
    learner = _begin_schedule_change(rule.learner_id)
    stop_rules(RepeatRule.objects.filter(id=rule_id))
    cancel_entries(rule.entries.filter(date__gt=learner.get_today()), revision=learner.revision)
    delete_unreferenced_content(rule.routine)


def stop_rules(rules: QuerySet[RepeatRule]) -> None:
    rules.update(is_active=False, snapshot=None)


def cancel_entries(entries: QuerySet[ScheduleEntry], *, revision: int) -> None:
    """The rows stay, so that a rule does not recreate them and sync reports their removal."""
    entries.filter(is_cancelled=False).update(is_cancelled=True, snapshot=None, newer_snapshot=None, revision=revision)


def _begin_schedule_change(learner_id: UUID) -> Learner:
    """Lock the learner, materialize the days up to now, and increment the revision."""
    learner = lock_learner(learner_id)
    materialize_window([learner])
    publish_learner_change(learner=learner, event_type=EventType.SCHEDULE_CHANGED)
    return learner


def _begin_entry_change(entry_id: UUID) -> ScheduleEntry:
    learner = _begin_schedule_change(get_object_or_404(ScheduleEntry, id=entry_id).learner_id)
    return learner.entries.get(id=entry_id)


def _validate_not_past(entry: ScheduleEntry) -> None:
    if entry.date < entry.learner.get_today():
        raise InvalidStateError("A past day's schedule can't be changed.")


def _require_snapshot_today(entry: ScheduleEntry) -> Snapshot:
    if entry.date != entry.learner.get_today():
        raise InvalidStateError("This only works for today's routines.")
    if entry.snapshot is None:
        raise InvalidStateError("This routine is still waiting for review.")
    return entry.snapshot


def _validate_has_cards(snapshot: Snapshot, skipped_card_ids: list[str]) -> None:
    if not exclude_cards(snapshot.content, skipped_card_ids)["cards"]:
        raise InvalidStateError("That would leave no cards. Remove the routine from today instead.")
