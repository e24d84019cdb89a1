"""Stage 5: restore the words that list items share: "wash and dry hands", "put shoes and coat on"."""

from collections.abc import Sequence
from dataclasses import replace

from apps.step_generation.pipeline.activities import find_exact_activity
from apps.step_generation.pipeline.imperatives import Phrase, PhraseKind
from apps.step_generation.pipeline.segmentation import Separator
from apps.step_generation.pipeline.vocabulary import (
    DETERMINERS,
    OBJECT_PRONOUNS,
    PARTICLES,
    PREPOSITIONS,
    WORD_CLASSES,
    find_complement_index,
    get_noun_category,
)
from apps.symbols.english import get_lemmas

IMMOVABLE_CATEGORIES = frozenset({"place", "event", "body", "media", "song", "speech", "equipment"})
PORTABLE_CATEGORIES = frozenset({"wearable", "toiletry", "task", "supplement"})


def complete_phrases(phrases: Sequence[Phrase]) -> list[Phrase]:
    extended = list(phrases)
    for index in reversed(range(len(extended) - 1)):
        extended[index] = inherit_ending(extended[index], extended[index + 1])
    completed = extended[:1]
    for phrase in extended[1:]:
        previous = completed[-1]
        if is_complement_continued(phrase, previous):
            completed[-1] = replace(previous, text=f"{previous.text} & {phrase.text}")
        else:
            completed.append(inherit_referent(inherit_verb(phrase, previous), previous))
    return completed


def is_complement_continued(phrase: Phrase, previous: Phrase) -> bool:
    """Return True for "jam" in "make toast with butter and jam"."""
    is_joined_noun = phrase.kind is PhraseKind.NOUN and phrase.clause.separator is Separator.AND
    is_separate_item = find_exact_activity(phrase.text) or split_phrase(phrase)[2] or phrase.clause.relation
    return is_joined_noun and " with " in previous.text and not is_separate_item


def inherit_referent(phrase: Phrase, previous: Phrase) -> Phrase:
    """The referent only guides the choice of picture, since a wrong guess in the text would change the action."""
    _, object_words, complement = split_phrase(phrase)
    if object_words not in (["it"], ["them"]) or len(complement) > 1 or previous.kind is not PhraseKind.COMMAND:
        return phrase
    return replace(phrase, referent=previous.referent or " ".join(split_phrase(previous)[1]))


def split_phrase(phrase: Phrase) -> tuple[list[str], list[str], list[str]]:
    """Split into the verb with its particles, the object and the complement: "hang up | your coat | on the hook"."""
    words = phrase.text.split()
    object_index = 0
    if phrase.kind is PhraseKind.COMMAND:
        object_index = 1
        while object_index < len(words) and words[object_index] in PARTICLES | PREPOSITIONS:
            object_index += 1
    complement_index = find_complement_index(words, start=object_index + 1)
    return words[:object_index], words[object_index:complement_index], words[complement_index:]


def inherit_ending(phrase: Phrase, following: Phrase) -> Phrase:
    if following.clause.separator is not Separator.AND or following.clause.relation:
        return phrase
    verb_words, _, complement = split_phrase(phrase)
    following_verb_words, following_object, following_complement = split_phrase(following)
    if phrase.text in WORD_CLASSES["object_sharing_verbs"] and len(following_verb_words) > 0:
        return replace(phrase, text=" ".join([phrase.text, *following_object]), kind=PhraseKind.COMMAND)
    if following.kind is not PhraseKind.NOUN or phrase.kind is PhraseKind.STATEMENT or complement:
        return phrase
    if verb_words:
        is_incomplete = " ".join(verb_words) in WORD_CLASSES["placement_verbs"]
    else:
        category = get_noun_category(phrase.text)
        is_incomplete = category in {"wearable", "belonging"} and bool(get_noun_category(" ".join(following_object)))
    return replace(phrase, text=" ".join([phrase.text, *following_complement])) if is_incomplete else phrase


def inherit_verb(phrase: Phrase, previous: Phrase) -> Phrase:
    if phrase.kind is not PhraseKind.NOUN or previous.kind is not PhraseKind.COMMAND:
        return phrase
    if phrase.clause.sentence_index != previous.clause.sentence_index and not previous.clause.is_heading:
        return phrase
    if not can_share_verb(phrase, previous):
        return phrase
    verb_words, previous_object, previous_complement = split_phrase(previous)
    _, object_words, complement = split_phrase(phrase)
    if previous_object[0] in {"the", "your"} and object_words[0] not in DETERMINERS:
        object_words = [previous_object[0], *object_words]
    if not complement and " ".join(verb_words) in WORD_CLASSES["placement_verbs"]:
        complement = previous_complement
    return replace(phrase, text=" ".join([*verb_words, *object_words, *complement]), kind=PhraseKind.COMMAND)


def can_share_verb(phrase: Phrase, previous: Phrase) -> bool:
    verb_words, previous_object, previous_complement = split_phrase(previous)
    verb, complement = " ".join(verb_words), split_phrase(phrase)[2]
    if not previous_object or previous_object[0] in OBJECT_PRONOUNS | WORD_CLASSES["state_adjectives"]:
        return False
    if complement:
        return verb in WORD_CLASSES["placement_verbs"] and complement == previous_complement
    category = get_noun_category(phrase.text)
    if category and category == get_noun_category(" ".join(previous_object)):
        # "Brush teeth and hair" shares its verb, but "brush teeth, face" does not.
        has_own_verb = category == "body" and find_exact_activity(phrase.text)
        return not has_own_verb or find_exact_activity(f"{verb} {phrase.text}") is not None
    is_activity = names_activity_with_verb(phrase, verb)
    if is_activity or phrase.clause.relation or previous.clause.relation or category in IMMOVABLE_CATEGORIES:
        return is_activity
    if verb in WORD_CLASSES["transfer_verbs"] and (
        previous.clause.is_heading or not find_exact_activity(previous.text)
    ):
        return is_portable(phrase)
    return is_further_object(phrase, previous)


def names_activity_with_verb(phrase: Phrase, verb: str) -> bool:
    """Return True for "the sink" in "clean the toilet and the sink"."""
    is_joined = phrase.clause.separator is Separator.AND and phrase.clause.relation is None
    is_specific_verb = verb.split(maxsplit=1)[0] not in WORD_CLASSES["generic_words"]
    return is_joined and is_specific_verb and find_exact_activity(f"{verb} {phrase.text}") is not None


def is_portable(phrase: Phrase) -> bool:
    """Return True for "lunch" in "pack books, lunch", and False for "breakfast" in "get keys, breakfast"."""
    if not find_exact_activity(phrase.text):
        return True
    is_object = get_noun_category(phrase.text) in PORTABLE_CATEGORIES or phrase.text.endswith(("lunch", "snack"))
    return is_object and phrase.clause.separator is not Separator.THEN


def is_further_object(phrase: Phrase, previous: Phrase) -> bool:
    """Return True for "bag" in "hang up coat and bag", and False for "book" in "brush teeth and book"."""
    if find_exact_activity(phrase.text) or phrase.text.endswith("time"):
        return False
    has_own_verb = get_noun_category(phrase.text) is not None
    if phrase.clause.separator is Separator.AND:
        is_phrasal_verb = len(split_phrase(previous)[0]) > 1
        is_moved_too = is_phrasal_verb and get_noun_category(phrase.text) == "belonging"
        return is_moved_too or not (has_own_verb and find_exact_activity(previous.text))
    is_plain_noun = phrase.text.split()[0] in DETERMINERS or get_lemmas(phrase.text).keys() == {"NOUN"}
    is_same_list = phrase.clause.separator is Separator.COMMA and not find_exact_activity(previous.text)
    return is_same_list and is_plain_noun and not has_own_verb
