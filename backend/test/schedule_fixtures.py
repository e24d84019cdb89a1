import pytest

from test.routine_factories import DraftFactory, RoutineFactory
from test.schedule_api import ScheduleApi


@pytest.fixture
def api(owner_client, learner):
    return ScheduleApi(owner_client, learner)


@pytest.fixture
def device_api(device_client, learner):
    return ScheduleApi(device_client, learner)


@pytest.fixture
def routine(learner):
    return RoutineFactory(learner=learner)


@pytest.fixture
def draft(learner):
    return DraftFactory(learner=learner)
