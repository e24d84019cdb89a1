from collections.abc import Collection
from datetime import date
from uuid import UUID

from django.db.models import Q, QuerySet
from django.shortcuts import get_object_or_404
from rest_framework.request import Request

from apps.accounts.authentication import get_caregiver
from apps.learners.authentication import get_device_link
from apps.learners.models import Learner
from apps.schedules.models import ENTRY_ORDER, RepeatRule, ScheduleEntry
from apps.schedules.services.repeats import SYNC_LOOKAHEAD, DateRange, materialize_dates, materialize_window
from apps.schedules.services.scheduling import validate_date_horizon


def get_accessible_entry(request: Request, entry_id: UUID) -> ScheduleEntry:
    return get_object_or_404(ScheduleEntry, _build_access_filter(request), id=entry_id)


def get_active_entry(request: Request, entry_id: UUID) -> ScheduleEntry:
    """Like get_accessible_entry, but a cancelled entry is a 404 too."""
    return get_object_or_404(ScheduleEntry, _build_access_filter(request), id=entry_id, is_cancelled=False)


def get_accessible_rule(request: Request, rule_id: UUID) -> RepeatRule:
    return get_object_or_404(RepeatRule, _build_access_filter(request), id=rule_id)


def get_accessible_learner_ids(request: Request, entry_ids: Collection[UUID]) -> set[UUID]:
    """Return the learners of those entries that the caller can access."""
    entries = ScheduleEntry.objects.filter(_build_access_filter(request), id__in=entry_ids)
    return set(entries.values_list("learner_id", flat=True))


def list_entries(learner: Learner, entry_date: date) -> QuerySet[ScheduleEntry]:
    validate_date_horizon(learner, entry_date)
    materialize_window([learner])
    if entry_date > learner.get_today() + SYNC_LOOKAHEAD:
        materialize_dates(learner_id=learner.id, date_range=DateRange(entry_date, entry_date))
    return (
        learner.entries.filter(date=entry_date, is_cancelled=False)
        .select_related("routine", "repeat_rule", "snapshot", "newer_snapshot")
        .prefetch_related("completions")
        .order_by(*ENTRY_ORDER)
    )


def list_active_rules(learner: Learner) -> QuerySet[RepeatRule]:
    return learner.repeat_rules.filter(is_active=True).order_by(*ENTRY_ORDER)


def _build_access_filter(request: Request) -> Q:
    if device_link := get_device_link(request):
        return Q(learner_id=device_link.learner_id)
    return Q(learner__memberships__user=get_caregiver(request))
