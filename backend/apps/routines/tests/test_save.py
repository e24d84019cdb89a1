import pytest

from test.clients import get_error
from test.concurrency import run_concurrently
from test.factories import ImageFactory
from test.routine_factories import CardFactory, RoutineFactory
from test.schedule_api import ScheduleApi, build_card


def test_save_stores_cards_in_array_order(api, routine):
    first, second, third, *_ = api.get_routine(routine)["cards"]

    api.edit_routine(routine, cards=[third, first, second])

    assert api.get_routine(routine)["cards"] == [third, first, second]


def test_edited_routine_stays_approved(api, routine):
    saved = api.edit_routine(routine, title="Edited")

    assert (saved["status"], saved["is_waiting_for_review"], saved["version"]) == ("approved", False, 2)


@pytest.mark.parametrize(("routine_status", "expected_status"), [("approved", "approved"), ("draft", "pending")])
def test_new_card_is_manual_and_follows_the_routine_status(api, learner, routine_status, expected_status):
    card = api.add_card(RoutineFactory(learner=learner, status=routine_status))["cards"][-1]

    assert (card["source"], card["status"]) == ("manual", expected_status)


def test_save_ignores_the_status_and_source_sent_by_the_client(api, routine):
    pending_card = CardFactory(routine=routine)

    saved = api.edit_routine(routine, cards=[build_card(id=pending_card.id, status="approved", source="manual")])

    assert [(card["source"], card["status"]) for card in saved["cards"]] == [("ai", "pending")]


def test_save_with_a_stale_version_returns_409_and_changes_nothing(api, routine):
    api.edit_routine(routine, title="First edit")

    response = api.put_routine(routine, title="Second edit", expected_version=1)

    assert get_error(response) == (409, "version_conflict")
    assert api.get_routine(routine)["title"] == "First edit"


@pytest.mark.django_db(transaction=True)
def test_concurrent_saves_of_one_version_have_one_winner(api, co_caregiver_client, routine):
    co_api = ScheduleApi(co_caregiver_client, routine.learner)

    responses = run_concurrently(
        lambda: api.put_routine(routine, expected_version=1), lambda: co_api.put_routine(routine, expected_version=1)
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


@pytest.mark.parametrize("card_count", [1, 20])
def test_routine_holds_1_to_20_cards(api, routine, card_count):
    saved = api.edit_routine(routine, cards=[build_card() for _ in range(card_count)])

    assert len(saved["cards"]) == card_count


@pytest.mark.parametrize(
    ("cards", "expected_fields"),
    [
        ([], {"cards": ["Add at least one card."]}),
        ([build_card() for _ in range(21)], {"cards": ["A routine can have up to 20 cards."]}),
        ([build_card()] * 2, {"cards": ["The same card is in the list twice."]}),
        ([build_card(), build_card("a" * 31)], {"cards.1.text": ["Use at most 30 characters."]}),
        ([build_card(" ")], {"cards.0.text": ["Fill this in."]}),
        ([build_card(symbol_id="unknown")], {"cards.0.symbol_id": ["Choose one of the built-in pictures."]}),
    ],
)
def test_save_names_the_invalid_card(api, routine, cards, expected_fields):
    assert api.put_routine(routine, cards=cards).json()["fields"] == expected_fields


def test_save_returns_404_for_a_card_of_another_routine(api, routine):
    assert get_error(api.put_routine(routine, cards=[build_card(id=CardFactory().id)])) == (404, "not_found")


def test_card_and_reward_can_use_a_photo(api, routine, learner):
    image_id = str(ImageFactory(learner=learner).id)

    saved = api.edit_routine(routine, cards=[build_card(image_id=image_id)], reward={"text": "", "image_id": image_id})

    assert (saved["cards"][0]["image_id"], saved["reward"]["image_id"]) == (image_id, image_id)


def test_save_returns_404_for_a_photo_of_the_callers_other_learner(api, routine, owner):
    image = ImageFactory(learner__owner=owner)

    assert get_error(api.put_routine(routine, cards=[build_card(image_id=image.id)])) == (404, "not_found")


def test_archived_routine_cannot_be_saved(api, routine):
    api.archive_routine(routine)

    assert get_error(api.put_routine(routine)) == (409, "invalid_state")
