"""Deriving an entry's stored progress from its completions, and recording the reward."""

from datetime import datetime

from apps.learners.changes import EventType, publish_learner_change
from apps.notifications.services import notify_members
from apps.schedules.content import SnapshotContent
from apps.schedules.models import RewardEvent, ScheduleEntry


def save_progress(entry: ScheduleEntry) -> None:
    """Recount and save an entry at its learner's current revision. The learner row must be locked."""
    content = entry.content
    if content is None:
        raise ValueError(f"entry {entry.id} has no snapshot")

    completions = entry.completions.filter(undone=False).order_by("checked_at")
    check_times = {str(card_id): checked_at for card_id, checked_at in completions.values_list("card_id", "checked_at")}
    unchecked_cards = [card for card in content["cards"] if card["id"] not in check_times]

    entry.total_count = len(content["cards"])
    entry.done_count = entry.total_count - len(unchecked_cards)
    entry.current_card_text = unchecked_cards[0]["text"] if unchecked_cards else ""
    entry.last_activity_at = max(filter(None, [entry.started_at, *check_times.values()]), default=None)
    if not unchecked_cards and entry.reward_earned_at is None:
        _record_reward(entry, content, earned_at=max(check_times.values()))
    entry.revision = entry.learner.revision
    entry.save()


def _record_reward(entry: ScheduleEntry, content: SnapshotContent, *, earned_at: datetime) -> None:
    RewardEvent.objects.create(entry=entry, earned_at=earned_at)
    entry.reward_earned_at = earned_at
    publish_learner_change(learner=entry.learner, event_type=EventType.REWARD_EARNED)
    reward_text = content["reward"]["text"]
    notify_members(
        learner=entry.learner,
        title=f"{entry.learner.nickname} finished {content['title']}",
        body=f"Reward earned: {reward_text}" if reward_text else "Every card is done.",
    )
