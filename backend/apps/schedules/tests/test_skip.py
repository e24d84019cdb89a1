import pytest

from test.clients import get_error
from test.routine_factories import CardFactory, RoutineFactory
from test.schedule_api import get_values


@pytest.fixture
def entry(api, routine):
    return api.schedule_routine(routine, repeat_days=[1, 2])


def test_skipping_one_of_five_and_finishing_four_earns_the_reward(api, entry):
    api.skip_card(entry, 2)

    api.check_cards(entry, [0, 1, 3, 4])

    assert api.get_progress(entry) == (4, 4)
    assert api.get_entry(entry)["reward_earned_at"] == "2027-01-11T08:00:00Z"


def test_skip_removes_the_card_from_today_only(api, device_api, entry):
    api.skip_card(entry, 2)

    today, tomorrow = get_values(device_api.get_json("/sync")["entries"], "snapshot")
    assert get_values(today["cards"], "text") == ["Card 1", "Card 2", "Card 4", "Card 5"]
    assert len(tomorrow["cards"]) == 5


def test_skipping_the_last_unchecked_card_earns_the_reward(api, entry):
    api.check_cards(entry, range(4))

    assert api.skip_card(entry, 4)["reward_earned_at"] == "2027-01-11T08:00:00Z"


def test_skip_alone_offers_no_refresh(api, routine, entry):
    api.skip_card(entry, 0)
    api.edit_routine(routine)

    assert api.get_entry(entry)["can_update_snapshot"] is False


def test_edit_of_only_the_skipped_card_offers_no_refresh(api, routine, entry):
    api.skip_card(entry, 0)

    api.edit_routine(routine, cards=entry["snapshot"]["cards"][1:])

    assert api.get_entry(entry)["can_update_snapshot"] is False


def test_card_stays_skipped_after_a_refresh(api, routine, entry):
    api.skip_card(entry, 0)
    api.add_card(routine, text="Card 6")

    cards = api.refresh_entry(entry)["snapshot"]["cards"]

    assert get_values(cards, "text") == ["Card 2", "Card 3", "Card 4", "Card 5", "Card 6"]


def test_refresh_is_unavailable_if_only_skipped_cards_would_remain(api, routine, entry):
    api.skip_card(entry, 0)

    api.edit_routine(routine, cards=entry["snapshot"]["cards"][:1])

    assert api.get_entry(entry)["can_update_snapshot"] is False
    assert get_error(api.post_json(f"/schedule/{entry['id']}/refresh")) == (409, "invalid_state")


def test_late_check_of_a_skipped_card_is_not_counted(api, entry):
    api.skip_card(entry, 0)

    api.check_cards(entry, [0])

    assert api.get_progress(entry) == (0, 4)


def test_retried_skip_returns_the_same_entry(api, entry):
    skipped = api.skip_card(entry, 0)

    assert api.skip_card(entry, 0) == skipped


def test_only_remaining_card_cannot_be_skipped(api, learner):
    routine = RoutineFactory(learner=learner, card_count=1)
    entry = api.schedule_routine(routine)

    response = api.post_json(f"/schedule/{entry['id']}/skip", card_id=routine.cards.get().id)

    assert get_error(response) == (409, "invalid_state")


def test_skip_returns_404_for_a_card_outside_the_snapshot(api, entry):
    assert get_error(api.post_json(f"/schedule/{entry['id']}/skip", card_id=CardFactory().id)) == (404, "not_found")
