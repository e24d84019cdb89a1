import pytest

from apps.symbols.english import extract_terms


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("She is brushing her teeth", ["brush", "tooth"]),
        ("his wellies are on", ["boot", "on"]),
        ("the dog's T-shirt", ["dog", "shirt"]),
        ("dust the shelves", ["dust", "shelf"]),
        ("potty training", ["potty", "training"]),
    ],
)
def test_extract_terms_returns_canonical_lemmas(text, expected):
    assert extract_terms(text) == expected
