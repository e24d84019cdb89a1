import hashlib

import pytest
import time_machine
from django.core.management import call_command

from apps.learners.models import Learner
from apps.routines.models import Routine
from apps.symbols.catalog import get_symbol_ids
from test.clients import create_caregiver_client
from test.database import roll_back_on_exit
from test.schedule_api import ScheduleApi

pytestmark = [pytest.mark.django_db, pytest.mark.usefixtures("api")]


@pytest.fixture(scope="module", params=["2027-01-12", "2027-01-09"], ids=["weekday", "weekend"])
def api(request, django_db_setup, django_db_blocker):
    """Seed the database, and return an API for Bean, signed in as the owner."""
    with time_machine.travel(f"{request.param}T12:00:00+00:00"), roll_back_on_exit(django_db_blocker):
        call_command("seed")
        learner = Learner.objects.get(nickname="Bean")
        yield ScheduleApi(create_caregiver_client(learner.owner), learner)


@pytest.mark.parametrize("email", ["caregiver@pictostep.test", "teacher@pictostep.test"])
def test_seeded_login_signs_in(anonymous_client, email):
    assert anonymous_client.post("/auth/login", {"email": email, "password": "pictostep-dev"}).status_code == 200


def test_seeded_pin_is_1234(api):
    _, salt, digest = api.learner.pin_hash.split("$")

    assert hashlib.sha256(f"{salt}1234".encode()).hexdigest() == digest


def test_today_has_two_approved_routines_and_a_draft(api):
    entries = api.list_entries()

    assert [(entry["title"], entry["snapshot"] is not None, len(entry["completions"])) for entry in entries] == [
        ("Good morning", True, 2),
        ("Tidy up", False, 0),
        ("Bedtime", True, 0),
    ]


def test_history_covers_every_day_of_progress(api):
    assert [day["date"] for day in api.get_json("/progress")["days"] if not day["routines"]] == []


def test_history_has_finished_and_unfinished_routines(api):
    past_days = api.get_json("/progress")["days"][:-1]

    assert {routine["is_reward_earned"] for day in past_days for routine in day["routines"]} == {True, False}


def test_yesterdays_routines_are_finished(api):
    yesterday = api.get_json("/progress")["days"][-2]

    assert {routine["is_reward_earned"] for routine in yesterday["routines"]} == {True}


def test_avatars_and_rewards_are_in_the_symbol_catalog():
    rows = Routine.objects.values_list("reward_symbol_id", "learner__avatar")

    assert {symbol_id for row in rows for symbol_id in row} - get_symbol_ids() == set()


def test_second_run_keeps_a_developers_edits():
    Routine.objects.update(title="Edited")

    call_command("seed")

    assert list(Routine.objects.values_list("title", flat=True)) == ["Edited"] * 5
