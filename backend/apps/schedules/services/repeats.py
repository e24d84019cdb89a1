"""Materializing repeat rules: entries are created when their dates are first read, with no background job."""

from collections.abc import Iterable, Mapping, Sequence
from datetime import date, timedelta
from typing import NamedTuple
from uuid import UUID

from django.db import transaction
from django.db.models import F, Q, QuerySet

from apps.learners.changes import lock_learner, lock_learners
from apps.learners.models import Learner
from apps.schedules.models import RepeatRule, ScheduleEntry
from apps.schedules.services.history import update_history

SYNC_LOOKBACK = timedelta(days=1)
SYNC_LOOKAHEAD = timedelta(days=6)


class DateRange(NamedTuple):
    """Both ends are inclusive."""

    start: date
    end: date

    def list_dates(self) -> list[date]:
        return [self.start + timedelta(days=offset) for offset in range((self.end - self.start).days + 1)]


def materialize_window(learners: Iterable[Learner]) -> None:
    """Create each learner's repeat entries through the end of the sync window, and bring the history up to today.

    This costs no query after the first call on a local date. It does not increment Learner.revision, because a sync
    cursor from another date gets the whole window.
    """
    stale_learners = [learner for learner in learners if learner.materialized_on != learner.get_today()]
    if stale_learners:
        _roll_over_date(stale_learners)


@transaction.atomic
def materialize_dates(*, learner_id: UUID, date_range: DateRange) -> None:
    """Create the repeat entries of dates that can lie beyond the sync window."""
    lock_learner(learner_id)
    _create_missing_entries({learner_id: date_range})


@transaction.atomic
def _roll_over_date(learners: Sequence[Learner]) -> None:
    locked_learners = lock_learners([learner.id for learner in learners])
    elapsed_ranges = {}
    for learner in locked_learners:
        today = learner.get_today()
        # Sorted because a time zone change can move the local date backward.
        elapsed_ranges[learner.id] = DateRange(*sorted([learner.materialized_on or today, today]))
        learner.materialized_on = today
    Learner.objects.bulk_update(locked_learners, ["materialized_on"])

    _create_missing_entries(
        {learner_id: DateRange(start, end + SYNC_LOOKAHEAD) for learner_id, (start, end) in elapsed_ranges.items()}
    )
    elapsed_entries = _filter_entries(elapsed_ranges)
    elapsed_entries.filter(date__lt=F("learner__materialized_on")).exclude(newer_snapshot=None).update(
        newer_snapshot=None
    )
    update_history(elapsed_entries.values_list("snapshot_id", flat=True))


def _filter_entries(ranges_by_learner_id: Mapping[UUID, DateRange]) -> QuerySet[ScheduleEntry]:
    condition = Q(id__in=[])
    for learner_id, date_range in ranges_by_learner_id.items():
        condition |= Q(learner_id=learner_id, date__range=date_range)
    return ScheduleEntry.objects.filter(condition)


def _create_missing_entries(ranges_by_learner_id: Mapping[UUID, DateRange]) -> None:
    rules = RepeatRule.objects.filter(learner__in=list(ranges_by_learner_id), is_active=True).select_related("snapshot")
    existing_keys = set(_filter_entries(ranges_by_learner_id).values_list("repeat_rule_id", "date"))
    ScheduleEntry.objects.bulk_create(
        ScheduleEntry(
            learner_id=rule.learner_id,
            routine_id=rule.routine_id,
            repeat_rule=rule,
            date=entry_date,
            start_time=rule.start_time,
            snapshot=rule.snapshot,
            total_count=rule.snapshot.card_count if rule.snapshot else 0,
            # Untimed entries sort by created_at, so repeats keep the same order every day.
            created_at=rule.created_at,
        )
        for rule in rules
        for entry_date in ranges_by_learner_id[rule.learner_id].list_dates()
        if rule.occurs_on(entry_date) and (rule.id, entry_date) not in existing_keys
    )
