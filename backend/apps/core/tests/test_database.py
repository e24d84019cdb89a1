import pytest
from django.db import connection

from apps.core.database import release_database_connection


@pytest.mark.django_db(transaction=True)
def test_connection_is_released_outside_a_transaction():
    connection.ensure_connection()

    release_database_connection()

    assert connection.connection is None


@pytest.mark.django_db
def test_connection_is_kept_inside_a_transaction():
    release_database_connection()

    assert connection.is_usable()
