import pytest

from apps.step_generation.catalog_step_maker import CatalogStepMaker, parse_situation
from apps.step_generation.step_maker import StepGenerationError


def make_texts(situation):
    return [step.text for step in CatalogStepMaker().make_steps(situation=situation)]


def parse_action_texts(situation):
    return [action.step.text for action in parse_situation(situation).actions]


def get_failure_reason(function, *args, **kwargs):
    with pytest.raises(StepGenerationError) as error_info:
        function(*args, **kwargs)
    return error_info.value.reason
