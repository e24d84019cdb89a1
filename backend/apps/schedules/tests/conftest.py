import pytest


@pytest.fixture(autouse=True)
def clock(time_machine):
    """Every test starts on Monday 2027-01-11 at 08:00 UTC, which is also the default learner's time zone."""
    time_machine.move_to("2027-01-11T08:00:00+00:00", tick=False)
    return time_machine


@pytest.fixture
def entry(api, routine):
    return api.schedule_routine(routine)
