import pytest
from rest_framework.exceptions import ValidationError

from apps.core.fields import CodeField, TextField


@pytest.mark.parametrize(
    "typed_code",
    ["ACD347", "acd347", " acd 347\n", "ACD-347", "acd\u2013347", "ACD\u00a0347\u200b", "\uff21CD34\uff17"],
)
def test_code_ignores_case_width_spaces_and_dashes(typed_code):
    assert CodeField().run_validation(typed_code) == "ACD347"


@pytest.mark.parametrize("text", ["콩이", "فول", "🦊🦊🦊", "👩‍🚀", "<b>"])
def test_text_is_trimmed_and_otherwise_unchanged(text):
    assert TextField(max_length=3).run_validation(f" {text}\n") == text


def test_text_length_counts_code_points():
    with pytest.raises(ValidationError, match="Use at most 3 characters"):
        TextField(max_length=3).run_validation("🦊🦊🦊🦊")


@pytest.mark.parametrize("text", ["a\x00b", "a\ud83db"], ids=["nul", "lone_surrogate"])
def test_text_that_postgresql_cannot_store_is_rejected(text):
    with pytest.raises(ValidationError):
        TextField().run_validation(text)
