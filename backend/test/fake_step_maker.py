"""A deterministic StepMaker for tests of the code that calls one."""

from collections.abc import Sequence

from apps.step_generation.step_maker import FailureReason, Step, StepGenerationError

MAX_STEP_COUNT = 10
STEPS_BY_KEYWORD = {
    "face": [
        Step("Turn on the water", "turn-on-water"),
        Step("Wash your face", "wash-face"),
        Step("Dry your face", "dry-face"),
    ],
    "hands": [
        Step("Rub your hands", "rub-hands"),
        Step("Rinse your hands", "rinse-hands"),
        Step("Dry your hands", "dry-hands"),
    ],
    "teeth": [
        Step("Squeeze on toothpaste", "add-toothpaste"),
        Step("Brush your teeth", "brush-teeth"),
        Step("Spit in the sink", "spit-in-sink"),
    ],
    "dress": [
        Step("Put on your shirt", "put-on-shirt"),
        Step("Put on your pants", "put-on-pants"),
        Step("Put on your socks", "put-on-socks"),
    ],
}
DEFAULT_STEPS = [
    Step("Check your schedule", "check-schedule"),
    Step("Do your work", "do-work"),
    Step("Ask for a break", "ask-for-break"),
]
SUGGESTED_STEPS = [Step("Brush your hair", "brush-hair"), Step("Look in the mirror", "look-in-mirror")]


class FakeStepMaker:
    """Returns fixed steps for keywords. A situation that contains a FailureReason value fails with that reason."""

    uses_language_model = False

    def make_steps(self, *, situation: str) -> list[Step]:
        raise_requested_failure(situation)
        steps = [step for keyword, steps in STEPS_BY_KEYWORD.items() if keyword in situation.lower() for step in steps]
        return (steps or DEFAULT_STEPS)[:MAX_STEP_COUNT]

    def suggest_step(self, *, situation: str, existing_texts: Sequence[str]) -> Step:
        raise_requested_failure(situation)
        for step in SUGGESTED_STEPS:
            if step.text not in existing_texts:
                return step
        raise StepGenerationError(FailureReason.NO_SUGGESTION)


def raise_requested_failure(situation: str) -> None:
    for reason in FailureReason:
        if reason in situation:
            raise StepGenerationError(reason)
