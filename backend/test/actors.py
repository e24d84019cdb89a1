"""Every kind of caller, relative to one learner."""

from datetime import timedelta

import time_machine
from rest_framework.test import APIClient

from apps.learners.services.devices import unlink_device
from apps.learners.services.members import remove_member
from test.clients import create_caregiver_client, create_device_client
from test.factories import DeviceLinkFactory, LearnerFactory, MembershipFactory


def create_actor_clients(learner):
    other_learner = LearnerFactory()

    removed_user = MembershipFactory(learner=learner).user
    removed_member_client = create_caregiver_client(removed_user)
    remove_member(user=learner.owner, learner_id=learner.id, member_user_id=removed_user.id)

    unlinked_phone_client = create_device_client(DeviceLinkFactory(learner=learner))
    with time_machine.travel(-timedelta(hours=1)):
        unlink_device(user=learner.owner, learner_id=learner.id)

    return {
        "anonymous": APIClient(),
        "non_member": create_caregiver_client(other_learner.owner),
        "removed_member": removed_member_client,
        "co_caregiver": create_caregiver_client(MembershipFactory(learner=learner).user),
        "owner": create_caregiver_client(learner.owner),
        "linked_phone": create_device_client(DeviceLinkFactory(learner=learner)),
        "unlinked_phone": unlinked_phone_client,
        "other_phone": create_device_client(DeviceLinkFactory(learner=other_learner)),
    }
