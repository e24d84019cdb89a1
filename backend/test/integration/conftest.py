import pytest
import time_machine
from django.test import override_settings

from test.database import roll_back_on_exit
from test.integration.scenario import Scenario


@pytest.fixture(scope="module")
def media_root(tmp_path_factory):
    path = tmp_path_factory.mktemp("media")
    with override_settings(MEDIA_ROOT=path):
        yield path


@pytest.fixture(scope="module")
def scenario(django_db_setup, django_db_blocker, media_root):
    """Built once for a module, at noon so that the date cannot change."""
    with time_machine.travel("2027-01-09T12:00:00+00:00"), roll_back_on_exit(django_db_blocker):
        yield Scenario()
