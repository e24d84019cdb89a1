"""Every write for a learner runs in a transaction that calls lock_learner, then publish_learner_change."""

from collections.abc import Iterable
from enum import StrEnum
from uuid import UUID

from apps.core.broadcast import broadcast_frame, get_learner_group, get_user_group
from apps.core.errors import AccessRevokedError
from apps.learners.models import Learner


class EventType(StrEnum):
    ROUTINE_APPROVED = "routine:approved"
    SCHEDULE_CHANGED = "schedule:changed"
    COMPLETION_ADDED = "completion:added"
    REWARD_EARNED = "reward:earned"
    LEARNER_CHANGED = "learner:changed"


def lock_learner(learner_id: UUID) -> Learner:
    """Lock the learner's row until the transaction ends, so that revisions commit in order."""
    try:
        return Learner.objects.select_for_update(no_key=True).get(id=learner_id)
    except Learner.DoesNotExist:
        raise AccessRevokedError from None


def lock_learners(learner_ids: Iterable[UUID]) -> list[Learner]:
    """Lock and return the learners that still exist. Locking in ID order keeps two callers from deadlocking."""
    return list(Learner.objects.select_for_update(no_key=True).filter(id__in=learner_ids).order_by("id"))


def publish_learner_change(*, learner: Learner, event_type: EventType = EventType.LEARNER_CHANGED) -> int:
    """Increment and return the revision of the locked `learner`, and publish the event on commit."""
    learner.revision += 1
    learner.save(update_fields=["revision"])
    broadcast_frame(
        group=get_learner_group(learner.id),
        frame={"type": str(event_type), "learner_id": str(learner.id), "revision": learner.revision},
    )
    return learner.revision


def publish_account_change(*, user_id: UUID) -> None:
    """Tell the user's sockets that their learner list changed."""
    broadcast_frame(group=get_user_group(user_id), frame={"type": "account:changed"})
