from collections.abc import Mapping
from uuid import UUID

from django.db import transaction

from apps.accounts.models import Caregiver
from apps.core.broadcast import broadcast_access_revoked, get_user_group
from apps.core.errors import LimitExceededError, PermissionDeniedError
from apps.learners.access import get_membership, lock_membership
from apps.learners.changes import publish_account_change, publish_learner_change
from apps.learners.models import DeviceLink, Learner, Membership, Role
from apps.learners.services.devices import revoke_device_links

MAX_LEARNERS_PER_ACCOUNT = 100


@transaction.atomic
def create_learner(*, owner: Caregiver, learner_id: UUID, nickname: str, avatar: str, time_zone: str) -> Learner:
    """Create the learner. A member who repeats `learner_id` gets the existing one unchanged."""
    learner, is_created = Learner.objects.get_or_create(
        id=learner_id, defaults={"owner": owner, "nickname": nickname, "avatar": avatar, "time_zone": time_zone}
    )
    if not is_created:
        return get_membership(user=owner, learner_id=learner_id).learner
    create_membership(user=owner, learner=learner, role=Role.OWNER)
    return learner


@transaction.atomic
def update_learner(*, user: Caregiver, learner_id: UUID, changes: Mapping[str, object]) -> None:
    learner = lock_membership(user=user, learner_id=learner_id).learner
    Learner.objects.filter(id=learner_id).update(**changes)
    publish_learner_change(learner=learner)


@transaction.atomic
def delete_learner(*, user: Caregiver, learner_id: UUID) -> None:
    own_membership = lock_membership(user=user, learner_id=learner_id)
    if own_membership.role != Role.OWNER:
        raise PermissionDeniedError("Only the owner can delete a learner.")
    learner = own_membership.learner
    revoke_device_links(DeviceLink.objects.filter(learner=learner))
    for membership in learner.memberships.all():
        delete_membership(membership=membership)
    learner.delete()


def create_membership(*, user: Caregiver, learner: Learner, role: Role) -> None:
    # The user's row lock keeps concurrent requests from passing the limit together.
    locked_user = Caregiver.objects.select_for_update(no_key=True).get(id=user.id)
    if locked_user.memberships.count() >= MAX_LEARNERS_PER_ACCOUNT:
        raise LimitExceededError(f"An account can have at most {MAX_LEARNERS_PER_ACCOUNT} learners.")
    Membership.objects.create(user=user, learner=learner, role=role)
    publish_account_change(user_id=user.id)


def delete_membership(*, membership: Membership) -> None:
    membership.delete()
    publish_account_change(user_id=membership.user_id)
    broadcast_access_revoked(group=get_user_group(membership.user_id), learner_id=membership.learner_id)
