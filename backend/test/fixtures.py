import pytest
from django.utils import timezone
from rest_framework.test import APIClient

from test.clients import create_caregiver_client, create_device_client
from test.factories import CaregiverFactory, DeviceLinkFactory, LearnerFactory, MembershipFactory


@pytest.fixture(autouse=True)
def media_root(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path / "media"
    return settings.MEDIA_ROOT


@pytest.fixture
def anonymous_client(db):
    return APIClient()


@pytest.fixture
def owner(db):
    return CaregiverFactory()


@pytest.fixture
def learner(owner):
    return LearnerFactory(owner=owner)


@pytest.fixture
def owner_client(owner):
    return create_caregiver_client(owner)


@pytest.fixture
def co_caregiver(learner):
    return MembershipFactory(learner=learner).user


@pytest.fixture
def co_caregiver_client(co_caregiver):
    return create_caregiver_client(co_caregiver)


@pytest.fixture
def non_member_client(db):
    return create_caregiver_client(CaregiverFactory())


@pytest.fixture
def device_link(learner):
    return DeviceLinkFactory(learner=learner)


@pytest.fixture
def device_client(device_link):
    return create_device_client(device_link)


@pytest.fixture
def advance_clock(time_machine):
    return lambda duration: time_machine.move_to(timezone.now() + duration)
