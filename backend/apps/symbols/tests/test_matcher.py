import pytest

from apps.symbols.catalog import get_symbol_ids, load_symbols
from apps.symbols.matcher import rank_symbols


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


def test_symbol_ids_are_unique():
    assert len(get_symbol_ids()) == len(load_symbols())
