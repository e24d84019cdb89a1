import pytest


def get_suggestions(client, text):
    return client.post("/symbols/suggestions", {"text": text}, format="json").json()["symbol_ids"]


def test_best_match_is_first(owner_client):
    assert get_suggestions(owner_client, "Put on your socks")[0] == "put-on-socks"


def test_suggestions_are_limited_to_12(owner_client):
    assert len(get_suggestions(owner_client, "Wash and dry your hands and face")) == 12


@pytest.mark.parametrize("text", ["", "   "])
def test_blank_text_has_no_suggestions(owner_client, text):
    assert get_suggestions(owner_client, text) == []
