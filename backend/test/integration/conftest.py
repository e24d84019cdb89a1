import pytest
import time_machine
from django.db import transaction
from django.test import override_settings

from test.integration.scenario import Scenario


@pytest.fixture(scope="module")
def media_root(tmp_path_factory):
    path = tmp_path_factory.mktemp("media")
    with override_settings(MEDIA_ROOT=path):
        yield path


@pytest.fixture(scope="module")
def scenario(django_db_setup, django_db_blocker, media_root):
    """Built once for a module, at noon so that the date cannot change. Each test runs in a savepoint."""
    with time_machine.travel("2027-01-09T12:00:00+00:00"), django_db_blocker.unblock(), transaction.atomic():
        yield Scenario()
        transaction.set_rollback(True)
