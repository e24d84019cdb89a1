from django.db.models import QuerySet

from apps.accounts.models import Caregiver
from apps.notifications.models import Notification

MAX_NOTIFICATION_COUNT = 20


def list_notifications(*, user: Caregiver) -> QuerySet[Notification]:
    notifications = Notification.objects.filter(membership__user=user).select_related("membership")
    return notifications.order_by("-created_at")[:MAX_NOTIFICATION_COUNT]
