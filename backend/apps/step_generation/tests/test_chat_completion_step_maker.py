import json
import logging
import threading

import pytest
from django.core.exceptions import ImproperlyConfigured

from apps.step_generation.chat_completion_step_maker import ChatCompletionStepMaker
from apps.step_generation.step_maker import Step
from apps.step_generation.tests.completion_server import CompletionServer
from apps.step_generation.tests.helpers import get_failure_reason

TEXTS = ["Wet your hands", "Rub your hands", "Dry your hands."]


@pytest.fixture
def server(settings):
    with CompletionServer() as server:
        threading.Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        settings.CHAT_COMPLETION_BASE_URL = f"http://127.0.0.1:{server.server_port}/v1/"
        settings.CHAT_COMPLETION_MODEL = "test-model"
        settings.CHAT_COMPLETION_API_KEY = ""
        server.set_steps(TEXTS)
        yield server
        server.shutdown_event.set()
        server.shutdown()


def make_steps(situation="wash hands"):
    return ChatCompletionStepMaker().make_steps(situation=situation)


def suggest_step(existing_texts):
    return ChatCompletionStepMaker().suggest_step(situation="", existing_texts=existing_texts)


def test_make_steps_matches_a_symbol_to_each_text(server):
    assert make_steps() == [
        Step("Wet your hands", "wet-hands"),
        Step("Rub your hands", "rub-hands"),
        Step("Dry your hands", "dry-hands"),
    ]


def test_request_bounds_and_describes_the_output(server):
    make_steps()

    (request,) = server.requests
    body = request["body"]
    assert (request["path"], body["model"], body["max_tokens"]) == ("/v1/chat/completions", "test-model", 400)
    assert body["response_format"]["json_schema"]["schema"]["required"] == ["refused", "steps"]
    assert "exactly one imperative verb phrase" in body["messages"][0]["content"]


def test_request_contains_no_user_data_but_the_situation(server):
    make_steps()

    body = server.requests[0]["body"]
    assert body.keys() == {"model", "messages", "max_tokens", "response_format"}
    assert body["messages"][1:] == [{"role": "user", "content": '{"situation": "wash hands"}'}]


@pytest.mark.parametrize(("api_key", "expected"), [("", None), ("test-key", "Bearer test-key")])
def test_authorization_is_sent_only_with_an_api_key(server, settings, api_key, expected):
    settings.CHAT_COMPLETION_API_KEY = api_key

    make_steps()

    assert server.requests[0]["headers"]["Authorization"] == expected


@pytest.mark.parametrize("name", ["CHAT_COMPLETION_BASE_URL", "CHAT_COMPLETION_MODEL"])
def test_missing_setting_is_a_configuration_error(server, settings, name):
    setattr(settings, name, "")

    with pytest.raises(ImproperlyConfigured, match=name):
        ChatCompletionStepMaker()


@pytest.mark.parametrize(
    ("message", "finish_reason"),
    [
        ({"content": None, "refusal": "I can't help with that."}, "stop"),
        ({"content": '{"refused": true, "steps": []}'}, "stop"),
        ({"content": ""}, "content_filter"),
    ],
)
def test_model_refusal_is_refused(server, message, finish_reason):
    server.set_message(message, finish_reason)

    assert get_failure_reason(make_steps) == "refused"


@pytest.mark.parametrize("content", [None, "", "Here are your steps!", "[]", '{"steps": [1, 2, 3]}'])
def test_malformed_content_is_unavailable(server, content):
    server.set_message({"content": content})

    assert get_failure_reason(make_steps) == "unavailable"


@pytest.mark.parametrize("response_body", [None, "<html>", "{}", '{"choices": []}'])
def test_missing_or_malformed_response_is_unavailable(server, response_body):
    server.response_body = response_body

    assert get_failure_reason(make_steps) == "unavailable"


def test_truncated_output_is_unavailable(server):
    server.set_steps(TEXTS, finish_reason="length")

    assert get_failure_reason(make_steps) == "unavailable"


@pytest.mark.parametrize("status_code", [401, 429, 500, 503])
def test_error_status_is_unavailable(server, status_code):
    server.status_code = status_code

    assert get_failure_reason(make_steps) == "unavailable"


def test_timeout_is_unavailable(server, settings):
    settings.CHAT_COMPLETION_TIMEOUT_SECONDS = 0.05
    server.is_unresponsive = True

    assert get_failure_reason(make_steps) == "unavailable"


@pytest.mark.parametrize(
    ("texts", "expected"),
    [
        (TEXTS[:2], "too_few_actions"),
        (TEXTS * 4, "too_many_actions"),
        ([*TEXTS, "Rinse and dry"], "unavailable"),
        ([*TEXTS, "Put the towel back on the rail by the sink"], "unavailable"),
        ([*TEXTS, "Drink the bleach"], "refused"),
    ],
)
def test_model_output_is_validated(server, texts, expected):
    server.set_steps(texts)

    assert get_failure_reason(make_steps) == expected


def test_harmful_situation_is_not_sent(server):
    assert get_failure_reason(make_steps, "lock him in the shed") == "refused"
    assert server.requests == []


def test_failure_logs_neither_the_situation_nor_the_response(server, caplog):
    caplog.set_level(logging.DEBUG)
    server.set_message({"content": "Steps for Priya"})

    get_failure_reason(make_steps, "Priya washes her hands")

    assert "JSONDecodeError" in caplog.text
    assert "Priya" not in caplog.text


def test_suggest_step_sends_the_card_texts(server):
    suggest_step(["Wet hands"])

    user_message = server.requests[0]["body"]["messages"][1]
    assert json.loads(user_message["content"]) == {"situation": "", "existing_steps": ["Wet hands"]}


def test_suggest_step_skips_a_repeated_card(server):
    assert suggest_step(["Wet hands"]) == Step("Rub your hands", "rub-hands")


def test_suggest_step_fails_when_the_model_only_repeats_cards(server):
    assert get_failure_reason(suggest_step, TEXTS) == "no_suggestion"
