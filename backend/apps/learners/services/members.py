from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.db.models import Q

from apps.accounts.models import Caregiver
from apps.core.errors import PermissionDeniedError
from apps.core.rate_limits import RateLimit
from apps.learners.access import lock_membership
from apps.learners.changes import publish_learner_change
from apps.learners.models import DeviceLink, Invite, Learner, Role
from apps.learners.services.access_codes import (
    WRONG_CODES_PER_CLIENT,
    IssuedCode,
    issue_code,
    lock_code,
    revoke_open_codes,
)
from apps.learners.services.devices import revoke_device_links
from apps.learners.services.learners import create_membership, delete_membership

INVITE_CODE_LENGTH = 6
INVITE_LIFETIME = timedelta(hours=48)

WRONG_CODES_PER_USER = RateLimit(
    name="wrong_codes_per_user",
    limit=10,
    window=timedelta(minutes=15),
    message="A wrong code was entered {limit} times.",
)


@transaction.atomic
def create_invite(*, user: Caregiver, learner_id: UUID) -> IssuedCode:
    membership = lock_membership(user=user, learner_id=learner_id)
    return issue_code(Invite, membership=membership, length=INVITE_CODE_LENGTH, lifetime=INVITE_LIFETIME)


def join_by_code(*, user: Caregiver, code: str, client_address: str) -> Learner:
    """Add `user` as a co-caregiver. An existing member keeps their role and does not use the code up."""
    with (
        WRONG_CODES_PER_USER.count_failure(user.id),
        WRONG_CODES_PER_CLIENT.count_failure(client_address),
        transaction.atomic(),
    ):
        is_retry = Q(used_by=user, learner__in=user.memberships.values("learner_id"))
        invite = lock_code(Invite, code=code, is_retry=is_retry)
        if not invite.learner.memberships.filter(user=user).exists():
            create_membership(user=user, learner=invite.learner, role=Role.CO)
            invite.used_by = user
            invite.save()
            publish_learner_change(learner=invite.learner)
    return invite.learner


@transaction.atomic
def remove_member(*, user: Caregiver, learner_id: UUID, member_user_id: UUID) -> None:
    """Remove a co-caregiver with their open codes and the phone that they linked. A repeat does nothing."""
    learner = lock_membership(user=user, learner_id=learner_id).learner
    if member_user_id == learner.owner_id:
        raise PermissionDeniedError("The owner can't be removed.")
    if user.id not in (learner.owner_id, member_user_id):
        raise PermissionDeniedError("Only the owner can remove other members.")
    membership = learner.memberships.filter(user_id=member_user_id).first()
    if membership is None:
        return
    revoke_open_codes(membership=membership)
    revoke_device_links(DeviceLink.objects.filter(learner=learner, created_by_id=member_user_id))
    delete_membership(membership=membership)
    publish_learner_change(learner=learner)
