"""The schedule that Learner mode caches. Every phone polls it, so it is built from plain rows."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from typing import Any
from uuid import UUID

from django.db.models import QuerySet, TextField
from django.db.models.functions import Cast

from apps.learners.models import Learner
from apps.learners.serializers import LearnerSettingsSerializer
from apps.schedules.content import exclude_cards
from apps.schedules.cursors import Cursor
from apps.schedules.models import ENTRY_ORDER, Completion, ScheduleEntry
from apps.schedules.services.repeats import SYNC_LOOKAHEAD, SYNC_LOOKBACK, materialize_window

# Shared, because each new instance deep-copies its fields.
SETTINGS_SERIALIZER = LearnerSettingsSerializer()


def get_sync(learner: Learner, since: Cursor | None) -> dict[str, Any]:
    """Return the changes after since, or the whole window if since is not a valid cursor from today.

    learner.revision was read before the entries, so a concurrent write is sent twice and never missed.
    """
    today = learner.get_today()
    materialize_window([learner])
    window = (today - SYNC_LOOKBACK, today + SYNC_LOOKAHEAD)
    since_revision = since.sequence_number if since and since.date == today else None
    # A cursor ahead of the learner's revision means that the database was restored from a backup.
    is_full = since_revision is None or not 0 <= since_revision <= learner.revision

    if is_full:
        rows = _read_entries(learner.entries.filter(date__range=window, snapshot__isnull=False))
    elif since_revision == learner.revision:
        rows = []
    else:
        rows = _read_entries(learner.entries.filter(date__range=window, revision__gt=since_revision))

    completions = _read_completions([row["id"] for row in rows]) if rows else {}
    return {
        "cursor": str(Cursor(today, learner.revision)),
        "is_full": is_full,
        "learner": SETTINGS_SERIALIZER.to_representation(learner),
        "pin_hash": learner.pin_hash,
        "window_end": window[1],
        "entries": [_build_entry(row, completions[row["id"]]) for row in rows if row["snapshot__content"]],
        "removed_entry_ids": [row["id"] for row in rows if row["is_cancelled"]],
    }


def _read_entries(entries: QuerySet[ScheduleEntry]) -> list[Mapping[str, Any]]:
    return list(
        entries.order_by("date", *ENTRY_ORDER).values(
            "id",
            "date",
            "start_time",
            "started_at",
            "created_at",
            "reward_earned_at",
            "is_cancelled",
            "skipped_card_ids",
            "snapshot__content",
        )
    )


def _read_completions(entry_ids: Sequence[UUID]) -> dict[UUID, list[dict[str, Any]]]:
    # Casting to text skips parsing each ID into a UUID that would only be formatted again.
    rows = Completion.objects.filter(entry__in=entry_ids).values_list(
        "entry_id", Cast("id", TextField()), Cast("card_id", TextField()), "checked_at", "undone"
    )
    completions = defaultdict(list)
    for entry_id, completion_id, card_id, checked_at, undone in rows:
        completions[entry_id].append(
            {"id": completion_id, "card_id": card_id, "checked_at": checked_at, "undone": undone}
        )
    return completions


def _build_entry(row: Mapping[str, Any], completions: list[dict[str, Any]]) -> dict[str, Any]:
    return {
        "id": row["id"],
        "date": row["date"],
        "start_time": row["start_time"] and row["start_time"].isoformat("minutes"),
        "started_at": row["started_at"],
        "created_at": row["created_at"],
        "snapshot": exclude_cards(row["snapshot__content"], row["skipped_card_ids"]),
        "completions": completions,
        "reward_earned_at": row["reward_earned_at"],
    }
