import hashlib

import pytest
from django.core.management import call_command

from apps.learners.models import Learner
from apps.routines.models import Routine
from apps.symbols.catalog import get_symbol_ids
from test.clients import create_caregiver_client
from test.schedule_api import ScheduleApi


def run_seed():
    """Return an API for Bean, signed in as the owner."""
    call_command("seed")
    bean = Learner.objects.get(avatar="fox")
    return ScheduleApi(create_caregiver_client(bean.owner), bean)


pytestmark = pytest.mark.django_db


@pytest.mark.parametrize("email", ["caregiver@pictostep.test", "teacher@pictostep.test"])
def test_seeded_login_signs_in(anonymous_client, email):
    run_seed()

    response = anonymous_client.post("/auth/login", {"email": email, "password": "pictostep-dev"}, format="json")

    assert response.status_code == 200


def test_seeded_pin_is_1234():
    _, salt, digest = run_seed().learner.pin_hash.split("$")

    assert hashlib.sha256(f"{salt}1234".encode()).hexdigest() == digest


@pytest.mark.parametrize("now", ["2027-01-12T12:00:00+00:00", "2027-01-09T12:00:00+00:00"], ids=["weekday", "weekend"])
def test_today_has_two_approved_routines_and_a_draft(time_machine, now):
    time_machine.move_to(now)

    entries = run_seed().list_entries()

    assert [(entry["title"], entry["snapshot"] is not None, len(entry["completions"])) for entry in entries] == [
        ("Good morning", True, 2),
        ("Tidy up", False, 0),
        ("Bedtime", True, 0),
    ]


def test_history_has_finished_and_unfinished_routines_over_30_days():
    days = run_seed().get_json("/progress")["days"][:-1]

    assert all(day["routines"] for day in days)
    assert {routine["is_reward_earned"] for day in days for routine in day["routines"]} == {True, False}


def test_yesterdays_routines_are_finished():
    yesterday = run_seed().get_json("/progress")["days"][-2]

    assert {routine["is_reward_earned"] for routine in yesterday["routines"]} == {True}


def test_avatars_and_rewards_are_in_the_symbol_catalog():
    run_seed()

    symbol_ids = {
        symbol_id for row in Routine.objects.values_list("reward_symbol_id", "learner__avatar") for symbol_id in row
    }
    assert symbol_ids - get_symbol_ids() == set()


def test_second_run_keeps_a_developers_edits():
    run_seed()
    Routine.objects.update(title="Edited")

    run_seed()

    assert list(Routine.objects.values_list("title", flat=True)) == ["Edited"] * 5
