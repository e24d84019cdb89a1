from uuid import UUID

from django.db.models import Exists, F, OuterRef, QuerySet

from apps.accounts.models import Caregiver
from apps.core.errors import AccessRevokedError
from apps.learners.models import DeviceLink, Learner, Membership


def get_learner_with_role(*, user: Caregiver, learner_id: UUID) -> Learner:
    """Return the learner, annotated with the `role` of `user`."""
    try:
        return Learner.objects.filter(memberships__user=user).annotate(role=F("memberships__role")).get(id=learner_id)
    except Learner.DoesNotExist:
        raise AccessRevokedError from None


def list_members(*, learner: Learner) -> QuerySet[Membership]:
    """Return the memberships in joining order, annotated with `has_linked_device`."""
    linked_devices = DeviceLink.objects.filter_linked().filter(learner=learner, created_by=OuterRef("user"))
    return learner.memberships.select_related("user").annotate(has_linked_device=Exists(linked_devices)).order_by("id")
