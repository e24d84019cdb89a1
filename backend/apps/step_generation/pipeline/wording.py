"""Writes card texts: within the length limit, and in the caregiver's own words."""

import re
from collections.abc import Collection, Iterator
from dataclasses import replace

from apps.step_generation.data_files import collapse_spaces, load_data_file, split_list
from apps.step_generation.pipeline.vocabulary import (
    DETERMINERS,
    FUNCTION_WORDS,
    PATTERNS,
    PREPOSITIONS,
    RULES,
    WORD_CLASSES,
    get_noun_category,
    is_adverb,
)
from apps.step_generation.step_maker import Step
from apps.step_generation.validation import MAX_TEXT_LENGTH
from apps.symbols.english import extract_terms, get_lemmas

ALTERNATIVE_PATTERNS = {
    text: re.compile(rf"\b(?:{'|'.join(split_list(words))})(?=s?\b)")
    for text, words in load_data_file("wording.toml")["alternatives"].items()
}
CONJUNCTIONS = frozenset({"&", "or"})


def adapt_wording(step: Step, situation: str, *, excluded_terms: Collection[str] = ()) -> list[Step]:
    """Use the caregiver's words, one step for each: "toast with butter and jam" spreads both."""
    for catalog_text, pattern in ALTERNATIVE_PATTERNS.items():
        if catalog_text in step.text and re.search(rf"\b{catalog_text}\b", step.text):
            words = dict.fromkeys(pattern.findall(situation))
            catalog_word = catalog_text.split()[-1]
            texts = [
                step.text.replace(catalog_word, word) for word in words if extract_terms(word)[0] not in excluded_terms
            ]
            return [replace(step, text=text) for text in texts if len(text) <= MAX_TEXT_LENGTH] or [step]
    return [step]


def format_card_text(command: str) -> str:
    """Return the longest wording of command that fits a card, capitalized."""
    candidates = generate_shorter_texts(add_articles(RULES.apply_rewrites("card_style", command)))
    text = next((text for text in candidates if len(text) <= MAX_TEXT_LENGTH), command)
    return text[:1].upper() + text[1:]


def add_articles(command: str) -> str:
    """Complete telegraphic text for reading aloud, if it still fits: "put bowl in sink"."""
    text = PATTERNS["article_slot"].sub(lambda match: match[1] + choose_article(match[2]) + match[2], command)
    return text if len(text) <= MAX_TEXT_LENGTH else command


def choose_article(word: str) -> str:
    """Return the article for a noun phrase that starts with word, with a trailing space, or "" if it needs none."""
    lemmas, category = get_lemmas(word), get_noun_category(word)
    is_participle = word.endswith(("ing", "ed")) and lemmas.get("VERB", word) != word
    if is_participle or category == "toiletry" or word in FUNCTION_WORDS | WORD_CLASSES["bare_nouns"]:
        return ""
    if category in {"wearable", "body", "supplement"}:
        return "your "
    return "the " if category or "NOUN" in lemmas else ""


def generate_shorter_texts(text: str) -> Iterator[str]:
    """Yield text with more and more removed, the least meaningful words first. No word is ever cut."""
    yield text
    for pattern, replacement in RULES.rewrites["abbreviations"]:
        text = collapse_spaces(pattern.sub(replacement, text))
        yield text
    words = text.split()
    for end in (len(words), *reversed(find_detail_indexes(words))):
        yield from generate_compressed_texts(words[:end])
    for end in (len(words), *reversed(find_detail_indexes(words))):
        yield from generate_compressed_texts(remove_noun_modifiers(words[:end]))
    for end in range(len(words) - 1, 0, -1):
        if words[end - 1] not in DETERMINERS | PREPOSITIONS | CONJUNCTIONS:
            yield " ".join(words[:end])


def generate_compressed_texts(words: list[str]) -> Iterator[str]:
    for kept_words in (words, remove_optional_modifiers(words), remove_adjectives(remove_optional_modifiers(words))):
        yield " ".join(kept_words)
        remaining_words = list(kept_words)
        for word in kept_words:
            if word in WORD_CLASSES["articles_and_possessives"]:
                remaining_words.remove(word)
                yield " ".join(remaining_words)


def find_detail_indexes(words: list[str]) -> list[int]:
    """Return where each optional prepositional phrase starts. The destination of "put" is not optional."""
    indexes = [
        index
        for index in range(2, len(words) - 1)
        if words[index] in PREPOSITIONS - {"of"} and words[index - 1] not in PREPOSITIONS
    ]
    needs_destination = words[0] in {"put", "place"} and words[1] not in {"on", "away"}
    return indexes[1:] if needs_destination else indexes


def is_modifier(words: list[str], index: int) -> bool:
    """Return True if words[index] is a content word that precedes another one."""
    pair = words[index : index + 2]
    return (
        0 < index < len(words) - 1 and not (FUNCTION_WORDS | CONJUNCTIONS).intersection(pair) and not pair[0].isdigit()
    )


def remove_optional_modifiers(words: list[str]) -> list[str]:
    return [
        word
        for index, word in enumerate(words)
        if not is_adverb(word)
        and not (
            0 < index < len(words) - 1 and word in WORD_CLASSES["optional_modifiers"] and words[index - 1] != "your"
        )
    ]


def remove_adjectives(words: list[str]) -> list[str]:
    return [word for index, word in enumerate(words) if not (is_modifier(words, index) and "ADJ" in get_lemmas(word))]


def remove_noun_modifiers(words: list[str]) -> list[str]:
    words = remove_optional_modifiers(words)
    return [word for index, word in enumerate(words) if not is_modifier(words, index)]
