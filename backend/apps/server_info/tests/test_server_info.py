from unittest.mock import patch

import pytest
from django.db import OperationalError

from test.clients import get_error


def test_health_is_ok(anonymous_client):
    assert anonymous_client.get("/health").json() == {"status": "ok"}


def test_health_returns_503_without_the_database(anonymous_client):
    with patch("apps.server_info.views.connection") as connection:
        connection.cursor.side_effect = OperationalError

        assert get_error(anonymous_client.get("/health")) == (503, "service_unavailable")


@pytest.mark.parametrize(("setting", "expected_email"), [("", None), ("help@example.com", "help@example.com")])
def test_contact_email_comes_from_settings(anonymous_client, settings, setting, expected_email):
    settings.CONTACT_EMAIL = setting

    assert anonymous_client.get("/server-info").json()["contact_email"] == expected_email


@pytest.mark.parametrize("uses_language_model", [True, False])
def test_language_model_use_comes_from_the_step_maker(anonymous_client, settings, uses_language_model):
    with patch(f"{settings.STEP_MAKER}.uses_language_model", uses_language_model):
        assert anonymous_client.get("/server-info").json()["uses_language_model"] is uses_language_model
