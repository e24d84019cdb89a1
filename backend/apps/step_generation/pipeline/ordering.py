"""Stage 9: put actions in the order in which they happen."""

from collections.abc import Sequence
from dataclasses import dataclass, field

from apps.step_generation.pipeline.actions import Action
from apps.step_generation.pipeline.segmentation import Position, Relation, Separator
from apps.step_generation.validation import is_duplicate_text
from apps.symbols.catalog import FALLBACK_SYMBOL_ID


@dataclass
class Group:
    """Main actions, and the reference actions that they happen before or after."""

    main_actions: list[Action] = field(default_factory=list)
    reference_actions: list[Action] = field(default_factory=list)
    relation: Relation | None = None


def order_actions(actions: Sequence[Action]) -> list[Action]:
    ordered: list[Action] = []
    previous_relation = None
    for group in group_actions(split_conjunctions(actions)):
        # "TV after tidying, then one episode" names the reward twice.
        if previous_relation is Relation.AFTER and is_restatement(group, ordered[-1]):
            ordered.pop()
        insert_group(ordered, group)
        previous_relation = group.relation
    return sorted(ordered, key=lambda action: action.clause.position is Position.LAST)


def is_restatement(group: Group, action: Action) -> bool:
    if group.relation:
        return False
    step = group.main_actions[0].step
    return (
        step.symbol_id == action.step.symbol_id != FALLBACK_SYMBOL_ID
        and step.text.split()[0] == action.step.text.split()[0]
    )


def split_conjunctions(actions: Sequence[Action]) -> list[list[Action]]:
    """Split actions into runs that "and" joins."""
    runs: list[list[Action]] = []
    for action, following in zip(actions, [*actions[1:], None], strict=False):
        is_joined = bool(runs) and action.clause.separator is Separator.AND and is_continuation([action], runs[-1])
        # In "A after B and C after D", C starts a new pair.
        starts_pair = is_joined and runs[-1][0].clause.relation and following and following.clause.is_trailing_reference
        if is_joined and not starts_pair and action.clause.position is not Position.EARLIER:
            runs[-1].append(action)
        else:
            runs.append([action])
    return runs


def is_continuation(run: list[Action], previous_run: list[Action]) -> bool:
    return not run[0].clause.is_reference and run[0].clause.sentence_index == previous_run[0].clause.sentence_index


def group_actions(runs: list[list[Action]]) -> list[Group]:
    groups: list[Group] = []
    while runs:
        run = runs.pop(0)
        if groups and any(action.clause.position is Position.EARLIER for action in run):
            groups.append(Group(run, groups[-1].main_actions[:1], Relation.BEFORE))
            continue
        if not run[0].clause.is_reference:
            groups.append(Group(main_actions=run))
            continue
        group = Group(reference_actions=run, relation=run[0].clause.relation)
        # "Before B, ..." governs the rest of its sentence; "A before B" governs the preceding run.
        while runs and not run[0].clause.is_trailing_reference and is_continuation(runs[0], run):
            insert_run(group.main_actions, runs.pop(0))
        if not group.main_actions and groups:
            group.main_actions = take_main_actions(groups, run[0])
        groups.append(group)
    return groups


def take_main_actions(groups: list[Group], reference: Action) -> list[Action]:
    """Return what reference positions: B in "A after B after C", and A in "A after B and before C"."""
    if groups[-1].relation is None:
        return groups.pop().main_actions
    is_chained = reference.clause.is_trailing_reference and reference.clause.relation is groups[-1].relation
    return groups[-1].reference_actions if is_chained else groups[-1].main_actions


def find_action_index(actions: Sequence[Action], targets: Sequence[Action]) -> int | None:
    """Return the index of the last action that is the same as any target."""
    for index, action in reversed(list(enumerate(actions))):
        is_same_activity = action.activity and any(action.activity is target.activity for target in targets)
        if is_same_activity or is_duplicate_text(action.step.text, [target.step.text for target in targets]):
            return index
    return None


def insert_group(ordered: list[Action], group: Group) -> None:
    if group.relation is None:
        insert_run(ordered, group.main_actions)
        return
    is_after = group.relation is Relation.AFTER
    if find_action_index(ordered, group.reference_actions) is not None:
        remove_restated_actions(ordered, group.main_actions)
    if (index := find_action_index(ordered, group.reference_actions)) is not None:
        ordered[index + is_after : index + is_after] = group.main_actions
    elif (index := find_action_index(ordered, group.main_actions)) is not None:
        index += not is_after
        ordered[index:index] = group.reference_actions
    elif is_after:
        ordered += [*group.reference_actions, *group.main_actions]
    else:
        ordered += [*group.main_actions, *group.reference_actions]


def insert_run(ordered: list[Action], run: list[Action]) -> None:
    positions = {action.clause.position for action in run}
    if positions != {None}:
        remove_restated_actions(ordered, run)
    if Position.FIRST in positions:
        ordered[0:0] = run
    else:
        ordered += run


def remove_restated_actions(ordered: list[Action], actions: Sequence[Action]) -> None:
    """Remove the earlier mention of each action that a later sentence repositions."""
    for action in actions:
        index = find_action_index(ordered, [action])
        if index is not None and (
            action.clause.position or ordered[index].clause.sentence_index != action.clause.sentence_index
        ):
            del ordered[index]
