"""Stage 11: expand actions into steps, with as much detail as the step limit allows."""

from collections.abc import Sequence
from enum import Enum, auto

from apps.step_generation.pipeline.actions import Action, Request
from apps.step_generation.pipeline.segmentation import Relation, Separator
from apps.step_generation.pipeline.vocabulary import PATTERNS
from apps.step_generation.pipeline.wording import adapt_wording
from apps.step_generation.step_maker import Step
from apps.step_generation.validation import MAX_STEP_COUNT, MIN_STEP_COUNT
from apps.symbols.catalog import FALLBACK_SYMBOL_ID
from apps.symbols.choice import find_exact_action_symbol


class Detail(Enum):
    SUMMARY = auto()
    ESSENTIAL = auto()
    FULL = auto()


def plan_steps(request: Request) -> list[Step]:
    """Return steps for every action. The count is outside the limits only if no level of detail fits them."""
    actions = merge_included_action(merge_synonymous_actions(remove_excluded_actions(request.actions, request)))
    main_actions = [action for action in actions if action.clause.relation is not Relation.INCLUDING]
    steps = expand_actions(main_actions, request)
    if len(steps) < MIN_STEP_COUNT and (topics := remove_excluded_actions(request.topics, request)):
        main_actions = apply_topics(main_actions, topics)
        steps = expand_actions(main_actions, request)
    additions = [action for action in actions if all(action.clause != other.clause for other in main_actions)]
    return insert_additions(steps, [action for action in additions if not is_vague_remark(action)], main_actions)


def is_vague_remark(action: Action) -> bool:
    """Return True for "Stay" or "Wear them", which add nothing to the steps of the text's topic."""
    return action.clause.relation is not Relation.INCLUDING and bool(PATTERNS["vague_remark"].search(action.step.text))


def apply_topics(actions: list[Action], topics: list[Action]) -> list[Action]:
    """Put each topic in the position of the action that mentions it. If none does, the topics are the routine."""
    topics_by_clause = {topic.clause: topic for topic in topics}
    if any(action.clause in topics_by_clause for action in actions):
        return [topics_by_clause.get(action.clause, action) for action in actions]
    return topics


def merge_synonymous_actions(actions: list[Action]) -> list[Action]:
    """Treat "sharing and taking turns" as one activity."""
    is_one_activity = len({action.activity or action for action in actions}) == 1
    return actions[:1] if is_one_activity and len(actions) < MIN_STEP_COUNT else actions


def merge_included_action(actions: list[Action]) -> list[Action]:
    """Treat "get ready for bed and read a story" as one activity, which has the story at the right index."""
    match actions:
        case [Action(activity=first), Action(activity=second, clause=clause)] if first and second:
            is_included = first.is_composite and second.summary.symbol_id in first.symbol_ids
            return actions[:1] if is_included and clause.separator is Separator.AND else actions
    return actions


def remove_excluded_actions(actions: Sequence[Action], request: Request) -> list[Action]:
    return [
        action
        for action in actions
        if not any(exclusion.matches_action(action.step.text, action.activity) for exclusion in request.exclusions)
    ]


def choose_detail(action: Action, actions: Sequence[Action]) -> Detail:
    """A caregiver who lists enough actions has chosen the level of detail, so each gets one card."""
    if len(actions) == 1:
        return Detail.FULL
    is_composite = action.activity and action.activity.is_composite and action.clause.relation is None
    return Detail.ESSENTIAL if is_composite or len(actions) < MIN_STEP_COUNT else Detail.SUMMARY


def expand_actions(actions: Sequence[Action], request: Request) -> list[Step]:
    expansions = [expand_action(action, choose_detail(action, actions), actions, request) for action in actions]
    for index, action in sorted(enumerate(actions), key=lambda item: count_catalog_steps(item[1])):
        if len(join_expansions(expansions)) < MIN_STEP_COUNT:
            expansions[index] = expand_action(action, Detail.FULL, actions, request)
    for index in sorted(range(len(actions)), key=lambda index: -len(expansions[index])):
        if len(join_expansions(expansions)) > MAX_STEP_COUNT:
            expansions[index] = [actions[index].step]
    return join_expansions(expansions)


def count_catalog_steps(action: Action) -> int:
    return len(action.activity.steps) if action.activity else 0


def expand_action(action: Action, detail: Detail, actions: Sequence[Action], request: Request) -> list[Step]:
    activity = action.activity
    if activity is None or detail is Detail.SUMMARY:
        return [action.step]
    other_actions = [other for other in actions if other is not action]
    covered_symbol_ids = {find_exact_action_symbol(other.step.text) for other in other_actions}
    covered_symbol_ids.update(*(other.activity.covered_symbol_ids for other in other_actions if other.activity))
    # The caregiver's "Turn off the Xbox" is more specific than the catalog's "Turn off the screen".
    essential_steps = [action.step if step == activity.summary else step for step in activity.essential_steps]
    catalog_steps = activity.steps if detail is Detail.FULL else essential_steps
    steps = [step for step in select_steps(catalog_steps, request) if step.symbol_id not in covered_symbol_ids]
    return steps if len(steps) > 1 else [action.step]


def select_steps(catalog_steps: Sequence[Step], request: Request) -> list[Step]:
    """Return the catalog steps that the request does not exclude, in its wording."""
    excluded_terms = {term for exclusion in request.exclusions for term in exclusion.terms}
    steps = [
        step
        for catalog_step in catalog_steps
        for step in adapt_wording(catalog_step, request.text, excluded_terms=excluded_terms)
    ]
    return [step for step in steps if not any(item.matches_catalog_step(step.text) for item in request.exclusions)]


def join_expansions(expansions: Sequence[Sequence[Step]]) -> list[Step]:
    steps = [step for expansion in expansions for step in expansion]
    return [step for index, step in enumerate(steps) if index == 0 or step != steps[index - 1]]


def insert_additions(steps: list[Step], additions: Sequence[Action], main_actions: Sequence[Action]) -> list[Step]:
    """Add the "song" of "bedtime routine with a song" before the last essential step, making room if necessary."""
    symbol_ids = {step.symbol_id for step in steps} - {FALLBACK_SYMBOL_ID}
    new_steps = [action.step for action in additions if action.step.symbol_id not in symbol_ids]
    activities = [action.activity for action in main_actions if action.activity]
    essential_ids = {step.symbol_id for activity in activities for step in activity.essential_steps}
    essential_ids |= {action.step.symbol_id for action in main_actions}
    index = max((index for index, step in enumerate(steps) if step.symbol_id in essential_ids), default=len(steps))
    optional_steps = [step for step in steps if step.symbol_id not in essential_ids]
    combined_steps = [*steps[:index], *new_steps, *steps[index:]]
    while optional_steps and len(combined_steps) > MAX_STEP_COUNT:
        combined_steps.remove(optional_steps.pop())
    return combined_steps
