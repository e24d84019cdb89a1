"""Scopes a request to one learner. Unknown and inaccessible learners give the same error."""

from uuid import UUID

from rest_framework.request import Request

from apps.accounts.authentication import get_caregiver
from apps.accounts.models import Caregiver
from apps.core.errors import AccessRevokedError
from apps.learners.authentication import get_device_link
from apps.learners.changes import lock_learner
from apps.learners.models import Learner, Membership


def get_accessible_learner(request: Request, learner_id: UUID) -> Learner:
    """Return the learner for a member (one query) or for its own phone (no query)."""
    if device_link := get_device_link(request):
        if device_link.learner_id != learner_id:
            raise AccessRevokedError
        return device_link.learner
    try:
        return Learner.objects.get(id=learner_id, memberships__user=get_caregiver(request))
    except Learner.DoesNotExist:
        raise AccessRevokedError from None


def get_membership(*, user: Caregiver, learner_id: UUID) -> Membership:
    try:
        return Membership.objects.select_related("learner").get(user=user, learner_id=learner_id)
    except Membership.DoesNotExist:
        raise AccessRevokedError from None


def lock_membership(*, user: Caregiver, learner_id: UUID) -> Membership:
    """Lock the learner before reading the membership, so that a concurrent removal cannot be missed."""
    lock_learner(learner_id)
    return get_membership(user=user, learner_id=learner_id)
