import pytest

from apps.symbols.catalog import FALLBACK_SYMBOL_ID, get_symbol_ids
from apps.symbols.choice import SYMBOL_IDS_BY_VERB, choose_symbol


@pytest.mark.parametrize(("text", "expected"), [("Brush the pony", "horse"), ("Wipe the window", "window")])
def test_choose_symbol_prefers_the_object_to_an_unrelated_action(text, expected):
    assert choose_symbol(text) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Bow your head", "bow-head"),
        ("Tie a bow", "pull-loops-tight"),
        ("Play on your tablet", "use-tablet"),
        ("Swallow the tablet", "take-medicine-with-adult"),
        ("Throw away the wrapper", "put-in-bin"),
        ("Catch the bus", "get-on-bus"),
        ("Run a bath", "fill-bath"),
    ],
)
def test_choose_symbol_resolves_an_ambiguous_word_from_its_phrase(text, expected):
    assert choose_symbol(text) == expected


@pytest.mark.parametrize(
    "text", ["Bait the hook", "Dismount", "Light a candle", "Fill the pot with soil", "Play scales", "Top up the grain"]
)
def test_choose_symbol_prefers_the_fallback_to_a_misleading_picture(text):
    assert choose_symbol(text) == "do-next-step"


def test_fallback_symbols_exist():
    assert {FALLBACK_SYMBOL_ID, *SYMBOL_IDS_BY_VERB.values()} <= get_symbol_ids()


@pytest.mark.parametrize(
    ("text", "expected"), [("Sign the sheet", "write"), ("Look for the queen", "look"), ("Hand it to Ana", "give-item")]
)
def test_choose_symbol_depicts_the_verb_when_the_object_has_no_picture(text, expected):
    assert choose_symbol(text) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [("Grab your lunch", "pack-lunch"), ("Take off your hat", "billed-cap"), ("Put your socks on the bed", "socks")],
)
def test_choose_symbol_avoids_another_action_with_the_same_object(text, expected):
    assert choose_symbol(text) == expected
