"""The queries that authenticate a socket and authorize its rooms."""

from dataclasses import dataclass
from uuid import UUID

from django.db.models import Q

from apps.accounts.authentication import authenticate_caregiver_token
from apps.core.broadcast import get_device_group, get_user_group
from apps.core.errors import AccessRevokedError
from apps.learners.authentication import DEVICE_TOKEN_PREFIX, authenticate_device_token
from apps.learners.models import Learner


@dataclass(frozen=True, kw_only=True)
class Subscriber:
    """A caregiver's sign-in or a linked phone. Revocations arrive through `own_group`."""

    token_id: UUID
    own_group: str
    learner_filter: Q


def authenticate_subscriber(token: str) -> Subscriber:
    """Raise NotAuthenticatedError for a bad caregiver token, and AccessRevokedError for an unlinked phone."""
    if token.startswith(DEVICE_TOKEN_PREFIX):
        device_link = authenticate_device_token(token)
        if device_link.unlinked_at:
            raise AccessRevokedError
        return Subscriber(
            token_id=device_link.id,
            own_group=get_device_group(device_link.id),
            learner_filter=Q(id=device_link.learner_id),
        )
    auth_token = authenticate_caregiver_token(token)
    return Subscriber(
        token_id=auth_token.id,
        own_group=get_user_group(auth_token.user_id),
        learner_filter=Q(memberships__user_id=auth_token.user_id),
    )


def get_accessible_revision(*, subscriber: Subscriber, learner_id: UUID) -> int | None:
    """Return the learner's revision, or None if `subscriber` has no access to the learner."""
    return Learner.objects.filter(subscriber.learner_filter, id=learner_id).values_list("revision", flat=True).first()
