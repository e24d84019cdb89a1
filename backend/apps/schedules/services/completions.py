"""Merging uploaded checks. Batches can repeat or arrive in any order, because undone never returns to false."""

from collections.abc import Mapping
from datetime import datetime, time
from typing import TypedDict
from uuid import UUID
from zoneinfo import ZoneInfo

from django.db import transaction
from django.utils import timezone

from apps.learners.changes import EventType, lock_learner, publish_learner_change
from apps.schedules.models import Completion, ScheduleEntry
from apps.schedules.services.progress import save_progress


class CompletionInput(TypedDict):
    id: UUID
    scheduled_id: UUID
    card_id: UUID
    checked_at: datetime
    undone: bool


@transaction.atomic
def record_completions(*, learner_id: UUID, items_by_index: Mapping[int, CompletionInput]) -> set[int]:
    """Store the items that belong to this learner's entries, and return their indexes."""
    learner = lock_learner(learner_id)
    entries = learner.entries.select_related("snapshot").in_bulk(
        {item["scheduled_id"] for item in items_by_index.values()}
    )
    completions = Completion.objects.in_bulk({item["id"] for item in items_by_index.values()})
    changed_completions: dict[UUID, Completion] = {}
    accepted_indexes = set()

    for index, item in items_by_index.items():
        entry = entries.get(item["scheduled_id"])
        completion = completions.get(item["id"])
        if entry is None or not _matches_entry(item, entry, completion):
            continue
        if completion is None:
            completions[item["id"]] = changed_completions[item["id"]] = _build_completion(item, entry)
        elif item["undone"] and not completion.undone:
            completion.undone = True
            changed_completions[completion.id] = completion
        accepted_indexes.add(index)

    if changed_completions:
        Completion.objects.bulk_create(
            changed_completions.values(), update_conflicts=True, unique_fields=["id"], update_fields=["undone"]
        )
        publish_learner_change(learner=learner, event_type=EventType.COMPLETION_ADDED)
        for entry_id in {completion.entry_id for completion in changed_completions.values()}:
            save_progress(entries[entry_id])
    return accepted_indexes


def _matches_entry(item: CompletionInput, entry: ScheduleEntry, stored_completion: Completion | None) -> bool:
    if entry.snapshot is None:
        return False
    if stored_completion is None:
        return entry.snapshot.has_card(item["card_id"])
    return stored_completion.entry_id == entry.id and stored_completion.card_id == item["card_id"]


def _build_completion(item: CompletionInput, entry: ScheduleEntry) -> Completion:
    """A checked_at before the entry's date or in the future comes from a wrong clock: use the upload time."""
    now = timezone.now()
    day_start = datetime.combine(entry.date, time.min, ZoneInfo(entry.learner.time_zone))
    checked_at = item["checked_at"] if day_start <= item["checked_at"] <= now else now
    return Completion(id=item["id"], entry=entry, card_id=item["card_id"], checked_at=checked_at, undone=item["undone"])
