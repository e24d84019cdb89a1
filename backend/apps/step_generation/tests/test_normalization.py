import pytest

from apps.step_generation.pipeline.normalization import is_gibberish, normalize_text


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("brsuh teeht", "brush teeth"),
        ("washhands", "wash hands"),
        ("WASH UR HANDS B4 LUNCH", "wash your hands before lunch"),
        ("don\u2019t run", "don't run"),
        ("<b>wash hands</b>", "wash hands"),
    ],
)
def test_normalize_text_restores_standard_spelling(text, expected):
    assert normalize_text(text) == expected


@pytest.mark.parametrize(
    "text", ["wait for sensei", "watch the bobber", "rosin the bow", "wave to Aiden", "fill the CPAP"]
)
def test_normalize_text_keeps_rare_words_and_names(text):
    assert normalize_text(text) == text


@pytest.mark.parametrize(
    "text",
    ["1. sit 2. eat", "1) sit 2) eat", "Step 1 sit Step 2 eat", "- sit\n- eat", "1st sit 2nd eat", "1 sit 2 eat"],
)
def test_normalize_text_replaces_list_markers_by_line_breaks(text):
    assert [line.strip() for line in normalize_text(text).splitlines()] == ["sit", "eat"]


def test_normalize_text_keeps_quantities_in_a_numbered_list():
    assert "wait 2 minutes" in normalize_text("1. wait 2 minutes 2. stir 3. eat")


def test_normalize_text_removes_times_and_emphasis():
    assert normalize_text("just get dressed by himself at 7:30 every morning") == "get dressed"


def test_normalize_text_keeps_fixed_pairs_in_one_clause():
    assert normalize_text("eat mac and cheese") == "eat mac & cheese"


def test_normalize_text_tells_the_pet_from_the_learner():
    assert (
        normalize_text("call the dog, fill his bowl, get his coat") == "call the dog, fill the dog's bowl, get his coat"
    )


@pytest.mark.parametrize(("text", "expected"), [("qwpoe zxmnv", True), ("12345", True), ("do wudu", False)])
def test_is_gibberish_requires_half_the_words_to_be_known(text, expected):
    assert is_gibberish(text) is expected
