"""Progress figures, read from the counts stored on each entry. Entries that wait for review are left out."""

from datetime import date, timedelta
from typing import Any

from django.contrib.postgres.aggregates import ArrayAgg
from django.db.models import Count, F, Q, Sum
from django.db.models.fields.json import KeyTextTransform
from django.utils import timezone

from apps.accounts.models import Caregiver
from apps.learners.models import Learner
from apps.schedules.models import ENTRY_ORDER, ScheduleEntry
from apps.schedules.services.repeats import DateRange, materialize_window

PROGRESS_DAY_COUNT = 30
ACTIVITY_TIMEOUT = timedelta(minutes=30)


def list_progress_days(learner: Learner) -> list[dict[str, Any]]:
    today = learner.get_today()
    materialize_window([learner])
    date_range = DateRange(today - timedelta(days=PROGRESS_DAY_COUNT - 1), today)
    rows = (
        learner.entries.filter(date__range=date_range, snapshot__isnull=False)
        .order_by(*ENTRY_ORDER)
        .values_list(
            "date",
            "id",
            KeyTextTransform("title", "snapshot__content"),
            "done_count",
            "total_count",
            "reward_earned_at",
        )
    )

    routines_by_date: dict[date, list[dict[str, Any]]] = {day: [] for day in date_range.list_dates()}
    for entry_date, entry_id, title, done_count, total_count, reward_earned_at in rows:
        routines_by_date[entry_date].append(
            {
                "entry_id": entry_id,
                "title": title,
                "done_count": done_count,
                "total_count": total_count,
                "is_reward_earned": reward_earned_at is not None,
            }
        )
    return [{"date": day, "routines": routines} for day, routines in routines_by_date.items()]


def list_learner_summaries(user: Caregiver) -> list[dict[str, Any]]:
    """Return the user's learners with today's totals, where today is each learner's own local date."""
    learners = (
        Learner.objects.filter(memberships__user=user)
        .annotate(role=F("memberships__role"))
        .order_by("created_at", "id")
    )
    local_dates = {learner.id: learner.get_today() for learner in learners}
    materialize_window(learners)
    is_in_progress = Q(last_activity_at__gte=timezone.now() - ACTIVITY_TIMEOUT, done_count__lt=F("total_count"))
    rows = (
        ScheduleEntry.objects.filter(
            learner__in=list(local_dates), date__in=set(local_dates.values()), snapshot__isnull=False
        )
        .values_list("learner_id", "date")
        .annotate(
            Count("id"),
            Sum("done_count"),
            Sum("total_count"),
            card_texts=ArrayAgg("current_card_text", filter=is_in_progress, order_by="-last_activity_at"),
        )
    )
    totals = {(learner_id, entry_date): values for learner_id, entry_date, *values in rows}

    summaries = []
    for learner in learners:
        routine_count, done_count, total_count, card_texts = totals.get(
            (learner.id, local_dates[learner.id]), (0, 0, 0, None)
        )
        summaries.append(
            {
                "id": learner.id,
                "nickname": learner.nickname,
                "avatar": learner.avatar,
                "time_zone": learner.time_zone,
                "role": learner.role,
                "routine_count": routine_count,
                "done_count": done_count,
                "total_count": total_count,
                "current_card_text": card_texts[0] if card_texts else None,
            }
        )
    return summaries
