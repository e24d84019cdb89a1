from uuid import uuid4

import pytest

from apps.routines.models import Routine
from test.clients import get_error
from test.factories import ImageFactory
from test.routine_factories import DraftFactory, RoutineFactory
from test.schedule_api import get_values, parse_success


def post_routine(api, **overrides):
    body = {
        "id": uuid4(),
        "learner_id": api.learner.id,
        "title": "Bedtime",
        "situation_text": "Brush teeth",
        "reward": {"text": "Story"},
    }
    return api.post_json("/routines", **body | overrides)


def test_create_routine_returns_a_draft_without_cards(api):
    routine = parse_success(post_routine(api))

    assert (routine["status"], routine["is_waiting_for_review"], routine["cards"]) == ("draft", True, [])


def test_reward_picture_is_optional(api):
    assert parse_success(post_routine(api))["reward"] == {"text": "Story", "symbol_id": None, "image_id": None}


def test_create_routine_accepts_an_empty_situation(api):
    assert parse_success(post_routine(api, situation_text=""))["situation_text"] == ""


@pytest.mark.parametrize(
    ("title", "expected_title"),
    [("  Bedtime\n", "Bedtime"), ("歯みがき", "歯みがき"), ("🦷" * 40, "🦷" * 40), ("<b>'; --", "<b>'; --")],
)
def test_title_is_trimmed_and_otherwise_unchanged(api, title, expected_title):
    post_routine(api, title=title)

    assert get_values(api.get_json("/routines"), "title") == [expected_title]


@pytest.mark.parametrize(
    ("overrides", "expected_fields"),
    [
        ({"title": "  "}, {"title": ["Fill this in."]}),
        ({"title": "a" * 41}, {"title": ["Use at most 40 characters."]}),
        ({"situation_text": "wash"}, {"situation_text": ["Use at least 5 characters."]}),
        ({"situation_text": "a" * 301}, {"situation_text": ["Use at most 300 characters."]}),
        ({"reward": {"text": "a" * 41}}, {"reward.text": ["Use at most 40 characters."]}),
        (
            {"reward": {"text": "", "symbol_id": "unknown"}},
            {"reward.symbol_id": ["Choose one of the built-in pictures."]},
        ),
    ],
)
def test_create_routine_names_the_invalid_field(api, overrides, expected_fields):
    assert post_routine(api, **overrides).json()["fields"] == expected_fields


def test_repeated_id_updates_a_draft_without_cards(api):
    routine_id = uuid4()
    post_routine(api, id=routine_id)

    post_routine(api, id=routine_id, situation_text="Wash hands")

    assert get_values(api.get_json("/routines"), "situation_text") == ["Wash hands"]


def test_repeated_id_leaves_a_routine_with_cards_unchanged(api, draft):
    assert parse_success(post_routine(api, id=draft.id, title="Changed"))["title"] == "Good morning"


def test_create_routine_returns_404_for_the_id_of_another_learners_routine(api):
    assert get_error(post_routine(api, id=DraftFactory(card_count=0).id)) == (404, "not_found")


def test_create_routine_returns_404_for_another_learners_photo(api, owner):
    image = ImageFactory(learner__owner=owner)

    assert get_error(post_routine(api, reward={"text": "", "image_id": image.id})) == (404, "not_found")


def test_create_routine_names_the_limit_of_500(api, learner):
    Routine.objects.bulk_create(RoutineFactory.build_batch(500, learner=learner, card_count=0))

    response = post_routine(api)

    assert get_error(response) == (400, "limit_exceeded")
    assert response.json()["message"] == "A learner can have up to 500 routines. Archive one first."


def test_archived_routines_do_not_count_toward_the_limit(api, learner):
    routines = Routine.objects.bulk_create(RoutineFactory.build_batch(500, learner=learner, card_count=0))
    api.archive_routine(routines[0])

    assert post_routine(api).status_code == 200


def test_list_routines_starts_with_the_last_updated(api, routine, learner):
    RoutineFactory(learner=learner, title="Bedtime")
    api.edit_routine(routine, title="Edited")

    assert get_values(api.get_json("/routines"), "title") == ["Edited", "Bedtime"]


def test_list_routines_omits_archived_routines(api, routine):
    api.archive_routine(routine)

    assert api.get_json("/routines") == []


def test_repeated_create_reports_that_the_routine_was_archived(api, routine):
    api.archive_routine(routine)

    assert parse_success(post_routine(api, id=str(routine.id)))["is_archived"] is True
