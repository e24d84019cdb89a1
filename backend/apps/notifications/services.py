from collections.abc import Sequence
from uuid import UUID

from django.db import transaction

from apps.accounts.models import Caregiver
from apps.learners.models import Learner, Membership
from apps.notifications.models import Notification
from apps.notifications.push_sender import get_push_sender
from apps.notifications.selectors import MAX_NOTIFICATION_COUNT


def notify_members(*, learner: Learner, title: str, body: str) -> None:
    """Store a notification for each member of `learner`, and push it when the transaction commits."""
    for membership in learner.memberships.all():
        _notify_member(membership=membership, title=title, body=body)


def acknowledge_notifications(*, user: Caregiver, notification_ids: Sequence[UUID]) -> None:
    """Delete these notifications of `user`, and the older ones that the list did not include."""
    notifications = Notification.objects.filter(membership__user=user)
    if newest := notifications.filter(id__in=notification_ids).order_by("-created_at").first():
        notifications.filter(created_at__lte=newest.created_at).delete()


def _notify_member(*, membership: Membership, title: str, body: str) -> None:
    notification = membership.notifications.create(title=title, body=body)
    # Bounds the rows of a member who never opens the app.
    unlisted_notifications = membership.notifications.order_by("-created_at")[MAX_NOTIFICATION_COUNT:]
    Notification.objects.filter(id__in=unlisted_notifications).delete()
    transaction.on_commit(lambda: get_push_sender().notify(membership.user_id, notification), robust=True)
