from functools import partial

import pytest
from django.apps import apps

from apps.accounts.models import Caregiver
from apps.core.models import RateLimitCounter
from test.clients import create_caregiver_client, create_device_client, get_error
from test.concurrency import run_concurrently
from test.factories import DeviceLinkFactory, LearnerFactory, MembershipFactory
from test.integration.scenario import Scenario

pytestmark = pytest.mark.django_db


def post_deletion(client, confirmation="DELETE"):
    return client.post("/account/delete", {"confirmation": confirmation})


def get_row_counts():
    """Leaves out rate limit counters, which hold only a keyed digest and expire."""
    models = (model for model in apps.get_models() if model.__module__.startswith("apps."))
    return {model.__name__: model.objects.count() for model in models if model is not RateLimitCounter}


@pytest.mark.parametrize("confirmation", ["", "delete", "yes"])
def test_deletion_needs_the_confirmation_word(owner_client, confirmation):
    assert list(post_deletion(owner_client, confirmation).json()["fields"]) == ["confirmation"]


def test_no_row_or_file_of_an_owned_learner_remains(media_root, django_capture_on_commit_callbacks):
    scenario = Scenario()
    scenario.clients["owner"].post("/push-tokens", scenario.build_body("registerPushToken"))
    post_deletion(scenario.clients["non_member"])
    assert 0 not in get_row_counts().values(), "Scenario must create a row of every model"
    assert list(media_root.rglob("*.jpg"))

    with django_capture_on_commit_callbacks(execute=True):
        post_deletion(scenario.clients["owner"])

    # The co-caregiver and the removed member keep their accounts and sign-ins.
    assert {name: count for name, count in get_row_counts().items() if count} == {"Caregiver": 2, "AuthToken": 2}
    assert not Caregiver.objects.filter(id=scenario.learner.owner_id).exists()
    assert list(media_root.rglob("*.jpg")) == []


def test_owned_learners_phone_gets_access_revoked(owner_client, device_client):
    post_deletion(owner_client)

    assert get_error(device_client.get("/sync")) == (403, "access_revoked")


def test_work_for_another_owners_learner_stays(api, draft, co_caregiver_client):
    co_caregiver_client.post(f"/routines/{draft.id}/approve", {"expected_version": 1})

    assert post_deletion(co_caregiver_client).status_code == 204

    assert api.get_routine(draft)["status"] == "approved"


def test_phone_linked_for_another_owners_learner_is_unlinked(learner, co_caregiver, co_caregiver_client):
    device_client = create_device_client(DeviceLinkFactory(learner=learner, created_by=co_caregiver))

    post_deletion(co_caregiver_client)

    assert get_error(device_client.get("/sync")) == (403, "access_revoked")


@pytest.mark.django_db(transaction=True)
def test_members_of_each_others_learners_can_delete_their_accounts_concurrently(owner, co_caregiver):
    MembershipFactory(user=owner, learner=LearnerFactory(owner=co_caregiver))
    clients = [create_caregiver_client(user) for user in (owner, co_caregiver)]

    responses = run_concurrently(*(partial(post_deletion, client) for client in clients))

    assert [response.status_code for response in responses] == [204, 204]
