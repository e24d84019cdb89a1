"""Adding a routine, or a past day's copy of one, to the schedule."""

from collections import Counter
from collections.abc import Collection
from datetime import date, time, timedelta
from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404

from apps.core.errors import InvalidFieldError, InvalidStateError, LimitExceededError, NotFoundError
from apps.learners.changes import EventType, publish_learner_change
from apps.learners.models import Learner
from apps.routines.models import Routine
from apps.routines.services import lock_routine, restore_routine, validate_not_archived
from apps.schedules.models import RepeatRule, ScheduleEntry, Snapshot
from apps.schedules.services.history import update_history
from apps.schedules.services.repeats import SYNC_LOOKAHEAD, DateRange, materialize_dates, materialize_window
from apps.schedules.services.snapshots import get_or_create_snapshot

MAX_ENTRIES_PER_DAY = 50
MAX_DAYS_AHEAD = 730


@transaction.atomic
def schedule_routine(
    *,
    entry_id: UUID,
    routine_id: UUID,
    entry_date: date,
    start_time: time | None = None,
    repeat_days: Collection[int] = (),
    source_entry_id: UUID | None = None,
) -> ScheduleEntry:
    """Create an entry on entry_date and, with repeat_days, a rule from that date on.

    With source_entry_id, that entry's snapshot is reused instead of the routine's current version.
    """
    routine = lock_routine(routine_id)
    learner = routine.learner
    if existing_entry := ScheduleEntry.objects.filter(id=entry_id).first():
        if existing_entry.learner_id != learner.id:
            raise NotFoundError
        return existing_entry

    today = learner.get_today()
    if entry_date < today:
        raise InvalidFieldError("date", "Choose today or a later date.")
    validate_date_horizon(learner, entry_date)
    materialize_window([learner])
    snapshot = _resolve_snapshot(routine, source_entry_id)

    publish_learner_change(learner=learner, event_type=EventType.SCHEDULE_CHANGED)
    entry = ScheduleEntry.objects.create(
        id=entry_id,
        learner=learner,
        routine=routine,
        date=entry_date,
        start_time=start_time,
        snapshot=snapshot,
        total_count=snapshot.card_count if snapshot else 0,
        is_reused=source_entry_id is not None,
        revision=learner.revision,
    )
    if repeat_days:
        _create_rule(entry, repeat_days)
    _validate_daily_limit(learner)
    if entry_date == today:
        update_history([entry.snapshot_id])
    return entry


def validate_date_horizon(learner: Learner, entry_date: date) -> None:
    if entry_date > learner.get_today() + timedelta(days=MAX_DAYS_AHEAD):
        raise InvalidFieldError("date", f"Choose a date within the next {MAX_DAYS_AHEAD} days.")


def _resolve_snapshot(routine: Routine, source_entry_id: UUID | None) -> Snapshot | None:
    if source_entry_id is None:
        validate_not_archived(routine)
        return None if routine.is_waiting_for_review else get_or_create_snapshot(routine)

    snapshot = get_object_or_404(routine.entries, id=source_entry_id).snapshot
    if snapshot is None:
        raise InvalidStateError("That day has no approved cards to reuse.")
    return snapshot


def _create_rule(entry: ScheduleEntry, repeat_days: Collection[int]) -> None:
    learner = entry.learner
    rule = RepeatRule.objects.create(
        learner=learner,
        routine=entry.routine,
        snapshot=entry.snapshot,
        repeat_days=sorted(set(repeat_days)),
        start_date=entry.date,
        start_time=entry.start_time,
        created_at=entry.created_at,
    )
    entry.repeat_rule = rule
    entry.save(update_fields=["repeat_rule"])
    materialize_dates(learner_id=learner.id, date_range=DateRange(entry.date, learner.get_today() + SYNC_LOOKAHEAD))
    rule.entries.update(revision=learner.revision)
    # A repeating routine must be editable, which an archived one is not.
    if entry.routine.is_archived:
        restore_routine(routine_id=entry.routine_id)


def _validate_daily_limit(learner: Learner) -> None:
    """Check every date from today on, counting the repeats that are not materialized yet."""
    rules = list(learner.repeat_rules.filter(is_active=True))
    entries = learner.entries.filter(date__gte=learner.get_today()).values_list(
        "date", "repeat_rule_id", "is_cancelled"
    )
    materialized_keys = {(entry_date, rule_id) for entry_date, rule_id, _ in entries}
    date_counts = Counter(entry_date for entry_date, _, is_cancelled in entries if not is_cancelled)
    for entry_date in date_counts:
        date_counts[entry_date] += sum(
            rule.occurs_on(entry_date) and (entry_date, rule.id) not in materialized_keys for rule in rules
        )
    weekday_counts = Counter(weekday for rule in rules for weekday in rule.repeat_days)

    if any(count > MAX_ENTRIES_PER_DAY for count in [*date_counts.values(), *weekday_counts.values()]):
        raise LimitExceededError(f"A day can have up to {MAX_ENTRIES_PER_DAY} routines.")
