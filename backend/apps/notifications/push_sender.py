from abc import ABC, abstractmethod
from uuid import UUID

from django.conf import settings
from django.utils.module_loading import import_string

from apps.core.broadcast import broadcast_frame, get_user_group
from apps.notifications.models import Notification, PushToken
from apps.notifications.serializers import NotificationSerializer


class PushSender(ABC):
    def register(self, token: PushToken) -> None:
        """Store the unsaved `token` in place of the previous one of its sign-in."""
        PushToken.objects.update_or_create(
            auth_token=token.auth_token, defaults={"token": token.token, "platform": token.platform}
        )

    @abstractmethod
    def notify(self, user_id: UUID, message: Notification) -> None:
        """Deliver `message` if possible. It is already stored, and the app fetches missed ones when it opens."""


class WebSocketPushSender(PushSender):
    """Delivers over the user's open sockets, without a push vendor. The app raises a local notification."""

    def notify(self, user_id: UUID, message: Notification) -> None:
        frame = {"type": "notification", "notification": dict(NotificationSerializer(message).data)}
        broadcast_frame(group=get_user_group(user_id), frame=frame)


def get_push_sender() -> PushSender:
    push_sender_class: type[PushSender] = import_string(settings.PUSH_SENDER)
    return push_sender_class()
