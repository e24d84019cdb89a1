from typing import Any

from django.dispatch import receiver

from apps.accounts.models import Caregiver
from apps.accounts.signals import account_deleting, account_reclaimed
from apps.learners.changes import lock_learners
from apps.learners.models import Role
from apps.learners.services.access_codes import revoke_open_codes
from apps.learners.services.learners import delete_learner
from apps.learners.services.members import remove_member


@receiver(account_reclaimed)
def revoke_all_open_codes(user: Caregiver, **kwargs: Any) -> None:
    for membership in user.memberships.all():
        revoke_open_codes(membership=membership)


@receiver(account_deleting)
def end_all_memberships(user: Caregiver, **kwargs: Any) -> None:
    lock_learners(user.memberships.values_list("learner_id", flat=True))
    # Read after the locks are granted: a concurrent request may have ended some memberships.
    for membership in user.memberships.all():
        if membership.role == Role.OWNER:
            delete_learner(user=user, learner_id=membership.learner_id)
        else:
            remove_member(user=user, learner_id=membership.learner_id, member_user_id=user.id)
