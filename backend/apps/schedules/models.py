import datetime
import uuid

from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.utils import timezone

from apps.images.models import Image
from apps.learners.models import Learner
from apps.routines.models import Routine
from apps.schedules.content import SnapshotContent, exclude_cards

# PostgreSQL sorts nulls last, so untimed entries follow the timed ones.
ENTRY_ORDER = ("start_time", "created_at", "id")


class Snapshot(models.Model):
    """An immutable, fully approved version of a routine, shared by the entries that use it."""

    routine = models.ForeignKey(Routine, on_delete=models.CASCADE, related_name="snapshots", db_index=False)
    content = models.JSONField()
    # SHA-256 of content.
    digest = models.CharField(max_length=64)
    images = models.ManyToManyField(Image, related_name="snapshots")

    class Meta:
        constraints = (models.UniqueConstraint(fields=("routine", "digest"), name="unique_snapshot_content"),)

    @property
    def card_count(self) -> int:
        return len(self.content["cards"])

    def has_card(self, card_id: uuid.UUID) -> bool:
        return str(card_id) in (card["id"] for card in self.content["cards"])


class RepeatRule(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    learner = models.ForeignKey(Learner, on_delete=models.CASCADE, related_name="repeat_rules")
    routine = models.ForeignKey(Routine, on_delete=models.CASCADE, related_name="repeat_rules")
    # Assigned to new entries. Null while waiting for review, and once stopped.
    snapshot = models.ForeignKey(Snapshot, null=True, on_delete=models.RESTRICT, related_name="+")
    # ISO weekdays: 1 is Monday.
    repeat_days = ArrayField(models.PositiveSmallIntegerField())
    start_date = models.DateField()
    start_time = models.TimeField(null=True)
    is_active = models.BooleanField(default=True)
    created_at = models.DateTimeField(default=timezone.now)

    def occurs_on(self, date: datetime.date) -> bool:
        return date >= self.start_date and date.isoweekday() in self.repeat_days


class ScheduleEntry(models.Model):
    """One routine on one date, in the learner's time zone."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    learner = models.ForeignKey(Learner, on_delete=models.CASCADE, related_name="entries", db_index=False)
    routine = models.ForeignKey(Routine, on_delete=models.CASCADE, related_name="entries", db_index=False)
    repeat_rule = models.ForeignKey(
        RepeatRule, null=True, on_delete=models.CASCADE, related_name="entries", db_index=False
    )
    date = models.DateField()
    start_time = models.TimeField(null=True)
    # Null while waiting for review, and once cancelled.
    snapshot = models.ForeignKey(Snapshot, null=True, on_delete=models.RESTRICT, related_name="+", db_index=False)
    # A later approved version, applied only by refresh_entry().
    newer_snapshot = models.ForeignKey(Snapshot, null=True, on_delete=models.RESTRICT, related_name="+")
    skipped_card_ids = ArrayField(models.CharField(), default=list)
    is_reused = models.BooleanField(default=False)
    is_cancelled = models.BooleanField(default=False)
    started_at = models.DateTimeField(null=True)
    created_at = models.DateTimeField(default=timezone.now)
    # Learner.revision of the last change, for incremental sync.
    revision = models.PositiveBigIntegerField(default=0)

    # Denormalized by services.progress, so that lists read neither completions nor reward events.
    done_count = models.PositiveSmallIntegerField(default=0)
    total_count = models.PositiveSmallIntegerField(default=0)
    current_card_text = models.CharField(blank=True)
    last_activity_at = models.DateTimeField(null=True)
    reward_earned_at = models.DateTimeField(null=True)

    class Meta:
        verbose_name_plural = "schedule entries"
        indexes = (
            models.Index(fields=("learner", "date"), name="entry_learner_date"),
            models.Index(fields=("routine", "date"), name="entry_routine_date"),
            models.Index(fields=("snapshot", "date"), name="entry_snapshot_date"),
        )
        constraints = (
            models.UniqueConstraint(fields=("repeat_rule", "date"), name="unique_entry_per_rule_and_date"),
            models.CheckConstraint(
                condition=models.Q(done_count__lte=models.F("total_count")), name="done_within_total"
            ),
            models.CheckConstraint(
                condition=models.Q(is_cancelled=False) | models.Q(snapshot=None), name="cancelled_entry_has_no_snapshot"
            ),
        )

    @property
    def content(self) -> SnapshotContent | None:
        """The snapshot's content without the skipped cards."""
        return exclude_cards(self.snapshot.content, self.skipped_card_ids) if self.snapshot else None

    @property
    def title(self) -> str:
        return self.snapshot.content["title"] if self.snapshot else self.routine.title

    @property
    def repeat_days(self) -> list[int]:
        return self.repeat_rule.repeat_days if self.repeat_rule and self.repeat_rule.is_active else []

    @property
    def can_update_snapshot(self) -> bool:
        if self.newer_snapshot is None or self.reward_earned_at or self.date != self.learner.get_today():
            return False
        newer_content = exclude_cards(self.newer_snapshot.content, self.skipped_card_ids)
        return bool(newer_content["cards"]) and newer_content != self.content


class Completion(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    entry = models.ForeignKey(ScheduleEntry, on_delete=models.CASCADE, related_name="completions")
    # Not a foreign key: a snapshot keeps cards that the routine no longer has.
    card_id = models.UUIDField()
    checked_at = models.DateTimeField()
    undone = models.BooleanField(default=False)

    class Meta:
        ordering = ("checked_at", "id")


class RewardEvent(models.Model):
    entry = models.OneToOneField(ScheduleEntry, primary_key=True, on_delete=models.CASCADE, related_name="reward_event")
    earned_at = models.DateTimeField()


class PastRoutine(models.Model):
    """A snapshot's use through today, maintained by services.history so that a page of history reads no entries."""

    snapshot = models.OneToOneField(Snapshot, primary_key=True, on_delete=models.CASCADE, related_name="+")
    learner = models.ForeignKey(Learner, on_delete=models.CASCADE, related_name="past_routines", db_index=False)
    last_entry = models.ForeignKey(ScheduleEntry, on_delete=models.CASCADE, related_name="+")
    last_date = models.DateField()
    start_time = models.TimeField(null=True)
    use_count = models.PositiveIntegerField()

    class Meta:
        indexes = (models.Index(fields=("learner", "last_date", "snapshot"), name="past_routine_order"),)
