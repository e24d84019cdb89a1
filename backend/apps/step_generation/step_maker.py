"""The interface between the routines app and the step generators."""

from collections.abc import Sequence
from dataclasses import dataclass
from enum import StrEnum
from typing import Protocol

from django.conf import settings
from django.utils.module_loading import import_string


@dataclass(frozen=True)
class Step:
    text: str
    symbol_id: str


class FailureReason(StrEnum):
    TOO_MANY_ACTIONS = "too_many_actions"
    TOO_FEW_ACTIONS = "too_few_actions"
    REFUSED = "refused"
    UNAVAILABLE = "unavailable"
    NO_SUGGESTION = "no_suggestion"


class StepGenerationError(Exception):
    """Generation failed. The message is only the reason, so it is safe to log."""

    def __init__(self, reason: FailureReason) -> None:
        super().__init__(reason)
        self.reason = reason


class StepMaker(Protocol):
    uses_language_model: bool

    def make_steps(self, *, situation: str) -> list[Step]:
        """Return 3-10 single-action steps, or raise StepGenerationError."""

    def suggest_step(self, *, situation: str, existing_texts: Sequence[str]) -> Step:
        """Return one step that is not in existing_texts, or raise StepGenerationError.

        situation is empty for a routine whose cards were added manually.
        """


def get_step_maker() -> StepMaker:
    step_maker_class: type[StepMaker] = import_string(settings.STEP_MAKER)
    return step_maker_class()
