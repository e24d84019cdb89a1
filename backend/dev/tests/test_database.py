from uuid import uuid4

import pytest
from django.core.management import CommandError, call_command
from django.db import connection

from dev.database import create_database_if_missing

pytestmark = pytest.mark.django_db


@pytest.fixture
def database_name(monkeypatch):
    name = f"test_pictostep_{uuid4().hex}"
    monkeypatch.setitem(connection.settings_dict, "NAME", name)
    yield name
    call_command("drop_database")


def count_databases(name):
    with connection.cursor() as cursor:
        return cursor.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount


def test_missing_database_is_created_once(database_name):
    create_database_if_missing()
    create_database_if_missing()

    assert count_databases(database_name) == 1


def test_unreachable_server_gives_one_line_that_names_the_variable(monkeypatch, tmp_path):
    monkeypatch.setitem(connection.settings_dict, "HOST", str(tmp_path))

    with pytest.raises(CommandError, match=r"\A[^\n]*DATABASE_URL[^\n]*\Z"):
        call_command("prepare_database")
