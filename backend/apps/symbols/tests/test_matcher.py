import pytest

from apps.symbols.catalog import FALLBACK_SYMBOL_ID, get_symbol_ids, load_symbols
from apps.symbols.matcher import FALLBACK_SYMBOL_IDS, choose_symbol, rank_symbols


def test_every_action_label_finds_its_own_symbol():
    action_symbols = [symbol for symbol in load_symbols() if symbol.is_action]

    assert [symbol.id for symbol in action_symbols if rank_symbols(symbol.label, limit=1) != [symbol.id]] == []


def test_action_ranks_above_its_object():
    assert rank_symbols("socks", limit=2) == ["put-on-socks", "socks"]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("tap on", "turn-on-water"),
        ("turn the tap off", "turn-off-water"),
        ("trainers off", "take-off-shoes"),
        ("trousers down", "pull-pants-down"),
        ("pants up", "pull-pants-up"),
        ("stove on", "turn-on-stove"),
        ("stove off", "turn-off-stove"),
        ("shut the fridge", "close-fridge"),
    ],
)
def test_opposites_get_different_symbols(text, expected):
    assert rank_symbols(text, limit=1) == [expected]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("brsuh teeht", "brush-teeth"),
        ("She washes her hands", "wash-hands"),
        ("brush tee", "brush-teeth"),
        ("piz", "pizza"),
        ("WELLIES!", "put-on-boots"),
    ],
)
def test_text_as_people_type_it_finds_the_symbol(text, expected):
    assert rank_symbols(text, limit=1) == [expected]


@pytest.mark.parametrize("text", ["", "the", "?!", "zxqvw"])
def test_text_without_a_known_term_matches_nothing(text):
    assert rank_symbols(text, limit=5) == []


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


@pytest.mark.parametrize("text", ["Bait the hook", "Hold the reins", "Dismount"])
def test_choose_symbol_prefers_the_fallback_to_a_misleading_picture(text):
    assert choose_symbol(text) == "star"


def test_fallback_symbols_exist():
    assert {FALLBACK_SYMBOL_ID, *FALLBACK_SYMBOL_IDS.values()} <= get_symbol_ids()


def test_symbol_ids_are_unique():
    assert len(get_symbol_ids()) == len(load_symbols())
