from uuid import uuid4

import pytest
from django.db import connection

from apps.routines.models import Routine
from test.clients import get_error
from test.fake_step_maker import DEFAULT_STEPS, FakeStepMaker
from test.routine_factories import CardFactory, DraftFactory, RoutineFactory
from test.schedule_api import get_values, parse_success


@pytest.fixture
def empty_draft(learner):
    return DraftFactory(learner=learner, card_count=0, situation_text="Wash your face")


@pytest.fixture
def run_during_generation(monkeypatch):
    """Register a callback that runs while the StepMaker is working."""

    def register_callback(callback):
        def make_steps(_self, **_arguments):
            callback()
            return DEFAULT_STEPS

        monkeypatch.setattr(FakeStepMaker, "make_steps", make_steps)
        monkeypatch.setattr(FakeStepMaker, "suggest_step", lambda self, **_arguments: make_steps(self)[0])

    return register_callback


def post_steps(api, routine):
    return api.post_json(f"/routines/{routine.id}/steps")


def post_suggestion(api, routine, **overrides):
    return api.post_json(f"/routines/{routine.id}/steps/suggest", **{"card_id": uuid4(), "card_texts": [], **overrides})


def test_generate_steps_adds_pending_ai_cards(api, empty_draft):
    cards = parse_success(post_steps(api, empty_draft))["cards"]

    assert [(card["text"], card["symbol_id"], card["source"], card["status"]) for card in cards] == [
        ("Turn on the water", "turn-on-water", "ai", "pending"),
        ("Wash your face", "wash-face", "ai", "pending"),
        ("Dry your face", "dry-face", "ai", "pending"),
    ]


def test_retried_generation_returns_the_same_routine(api, empty_draft):
    generated = parse_success(post_steps(api, empty_draft))

    assert post_steps(api, empty_draft).json() == generated


@pytest.mark.parametrize("reason", ["refused", "unavailable", "too_many_actions", "too_few_actions"])
def test_failed_generation_returns_502_and_keeps_the_draft(api, learner, reason):
    draft = DraftFactory(learner=learner, card_count=0, situation_text=reason)
    draft_before = api.get_routine(draft)

    response = post_steps(api, draft)

    assert (*get_error(response), response.json()["reason"]) == (502, "step_generation_failed", reason)
    assert api.get_routine(draft) == draft_before


def test_generation_requires_a_situation(api, learner):
    draft = DraftFactory(learner=learner, card_count=0, situation_text="")

    assert get_error(post_steps(api, draft)) == (409, "invalid_state")


@pytest.mark.django_db(transaction=True)
@pytest.mark.parametrize("post_request", [post_steps, post_suggestion])
def test_step_maker_runs_without_a_transaction_or_connection(api, empty_draft, run_during_generation, post_request):
    states = []
    run_during_generation(lambda: states.append((connection.in_atomic_block, connection.connection)))

    parse_success(post_request(api, empty_draft))

    assert states == [(False, None)]


def test_cards_saved_during_generation_are_kept(api, empty_draft, run_during_generation):
    run_during_generation(lambda: api.add_card(empty_draft, text="Manual card"))

    assert get_values(post_steps(api, empty_draft).json()["cards"], "text") == ["Manual card"]


def test_steps_for_a_replaced_situation_are_discarded(api, empty_draft, run_during_generation):
    run_during_generation(lambda: Routine.objects.update(situation_text="Brush teeth"))

    assert get_error(post_steps(api, empty_draft)) == (409, "version_conflict")


def test_generations_and_suggestions_share_a_limit_of_60_an_hour(api, learner, empty_draft):
    refused_draft = DraftFactory(learner=learner, situation_text="refused")
    statuses = {post_suggestion(api, refused_draft).status_code for _ in range(60)}

    response = post_steps(api, empty_draft)

    assert statuses == {502}
    assert get_error(response) == (429, "rate_limited")
    assert "60 times an hour" in response.json()["message"]


def test_suggestion_appends_a_pending_card_to_an_approved_routine(api, routine):
    card_id = str(uuid4())

    saved = parse_success(post_suggestion(api, routine, card_id=card_id))

    assert (saved["status"], saved["is_waiting_for_review"]) == ("approved", True)
    assert saved["cards"][5] == {
        "id": card_id,
        "text": "Brush your hair",
        "symbol_id": "brush-hair",
        "image_id": None,
        "source": "ai",
        "status": "pending",
    }


def test_suggestion_avoids_the_editors_unsaved_texts(api, routine):
    saved = parse_success(post_suggestion(api, routine, card_texts=["Brush your hair", ""]))

    assert saved["cards"][-1]["text"] == "Look in the mirror"


def test_retried_suggestion_adds_one_card(api, routine):
    card_id = uuid4()
    post_suggestion(api, routine, card_id=card_id)

    assert len(post_suggestion(api, routine, card_id=card_id).json()["cards"]) == 6


def test_suggestion_is_refused_at_20_cards(api, learner):
    assert get_error(post_suggestion(api, RoutineFactory(learner=learner, card_count=20))) == (400, "limit_exceeded")


def test_suggestion_returns_404_for_a_card_of_another_routine(api, routine):
    assert get_error(post_suggestion(api, routine, card_id=CardFactory().id)) == (404, "not_found")
