from uuid import uuid4

from test.clients import get_error
from test.routine_factories import DraftFactory
from test.schedule_api import get_values


def test_approve_marks_the_routine_and_every_card_approved(api, draft):
    approved = api.approve_routine(draft)

    assert (approved["status"], approved["is_waiting_for_review"]) == ("approved", False)
    assert get_values(approved["cards"], "status") == ["approved"] * 5


def test_approve_refuses_a_version_with_unseen_cards(api, draft):
    api.add_card(draft)

    response = api.post_json(f"/routines/{draft.id}/approve", expected_version=1)

    assert get_error(response) == (409, "version_conflict")
    assert api.get_routine(draft)["status"] == "draft"


def test_retried_approval_returns_the_same_routine(api, draft):
    approved = api.approve_routine(draft)

    assert api.post_json(f"/routines/{draft.id}/approve", expected_version=1).json() == approved


def test_approve_does_not_mistake_a_later_suggestion_for_a_retry(api, draft):
    api.approve_routine(draft)
    api.post_json(f"/routines/{draft.id}/steps/suggest", card_id=uuid4(), card_texts=[])

    response = api.post_json(f"/routines/{draft.id}/approve", expected_version=2)

    assert get_error(response) == (409, "version_conflict")


def test_approve_requires_a_card(api, learner):
    draft = DraftFactory(learner=learner, card_count=0)

    assert get_error(api.post_json(f"/routines/{draft.id}/approve", expected_version=1)) == (409, "invalid_state")
