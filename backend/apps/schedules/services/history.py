"""Maintaining the PastRoutine rows."""

from collections.abc import Iterable

from django.db.models import Count, F, Max

from apps.schedules.models import PastRoutine, ScheduleEntry


def update_history(snapshot_ids: Iterable[int | None]) -> None:
    """Recount each snapshot's use through its learner's materialized_on date. None values are ignored."""
    distinct_ids = {snapshot_id for snapshot_id in snapshot_ids if snapshot_id}
    entries = ScheduleEntry.objects.filter(snapshot__in=distinct_ids, date__lte=F("learner__materialized_on"))
    totals = entries.values("snapshot_id").annotate(use_count=Count("*"), last_date=Max("date"))
    use_counts = {row["snapshot_id"]: row["use_count"] for row in totals}
    last_entries = (
        entries.filter(date__in={row["last_date"] for row in totals})
        .order_by("snapshot_id", "-date", "-created_at")
        .distinct("snapshot_id")
        .values("snapshot_id", "learner_id", "start_time", last_entry_id=F("id"), last_date=F("date"))
    )

    PastRoutine.objects.filter(snapshot__in=distinct_ids).delete()
    PastRoutine.objects.bulk_create(
        PastRoutine(**row, use_count=use_counts[row["snapshot_id"]]) for row in last_entries
    )
