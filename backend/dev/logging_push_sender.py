import logging
from uuid import UUID

from apps.notifications.models import Notification
from apps.notifications.push_sender import PushSender

logger = logging.getLogger(__name__)


class LoggingPushSender(PushSender):
    def notify(self, user_id: UUID, message: Notification) -> None:
        logger.info("Notification for user_id=%s: %s: %s", user_id, message.title, message.body)
