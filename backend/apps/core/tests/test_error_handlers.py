from unittest.mock import patch

import pytest
from rest_framework.exceptions import ValidationError

from apps.core.error_handlers import handle_api_exception
from test.clients import get_error


def test_nested_field_errors_are_keyed_by_dotted_path():
    exception = ValidationError({"title": ["Fill this in."], "cards": [{}, {"text": ["Too long."]}]})

    assert handle_api_exception(exception, {}).data == {
        "code": "validation_error",
        "message": "Fill this in.",
        "fields": {"title": ["Fill this in."], "cards.1.text": ["Too long."]},
        "reason": None,
    }


def test_non_field_error_is_only_a_message():
    error = handle_api_exception(ValidationError({"non_field_errors": ["Choose one."]}), {}).data

    assert (error["message"], error["fields"]) == ("Choose one.", {})


@pytest.mark.parametrize(
    "body", [b"{", b"[]", b"null", b"\xff", b'{"email": NaN}', pytest.param(b"[" * 100_000, id="deep_nesting")]
)
def test_malformed_body_returns_400(anonymous_client, body):
    response = anonymous_client.post("/auth/login", body, content_type="application/json")

    assert get_error(response) == (400, "validation_error")


def test_error_that_quotes_a_lone_surrogate_can_be_encoded(owner_client):
    response = owner_client.post("/push-tokens", rb'{"platform": "\ud83d"}', content_type="application/json")

    assert get_error(response) == (400, "validation_error")


def test_unknown_path_returns_404(anonymous_client):
    assert get_error(anonymous_client.get("/learners/not-a-uuid")) == (404, "not_found")


def test_wrong_method_returns_405(anonymous_client):
    assert get_error(anonymous_client.get("/auth/login")) == (405, "method_not_allowed")


def test_wrong_content_type_returns_415(anonymous_client):
    response = anonymous_client.post("/auth/login", "text", content_type="text/plain")

    assert get_error(response) == (415, "unsupported_media_type")


@pytest.mark.parametrize("authorization", ["", "Bearer", "Bearer a b", "Bearer \xff", "Basic abc"])
def test_malformed_authorization_returns_401_with_a_challenge(anonymous_client, authorization):
    response = anonymous_client.get("/account", headers={"Authorization": authorization})

    assert (*get_error(response), response["WWW-Authenticate"]) == (401, "not_authenticated", "Bearer")


def test_unexpected_exception_returns_500_without_its_message(owner_client):
    owner_client.raise_request_exception = False

    with patch("apps.accounts.views.auth.sign_out", side_effect=RuntimeError("private")):
        response = owner_client.post("/auth/logout")

    assert get_error(response) == (500, "server_error")
    assert "private" not in response.text
