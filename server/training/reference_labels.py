"""Read the label of a decision from the English side of a sentence pair. Each reader returns None when unsure."""

import re
from collections.abc import Sequence

from kriolu.engine.to_english.classifiers import Decision
from kriolu.engine.to_english.inflection import get_head_noun, pluralize_noun

TOKEN = re.compile(r"'\w+|[\w-]+|[^\w\s]")
ARTICLE_LABELS = {
    "the": "the",
    **dict.fromkeys(("a", "an"), "a"),
    **dict.fromkeys(("my", "your", "his", "her", "its", "our", "their"), "possessive"),
}
OTHER_DETERMINERS = frozenset({"this", "that", "these", "those", "'s", "'", "one", "every", "each", "another"})
# These replace "a" before a singular count noun, and no article before any other noun.
WEAK_DETERMINERS = frozenset({"some", "any", "no"})
FUNCTION_WORDS = frozenset({"of", "in", "on", "at", "to", "for", "with", "and", "or", "is", "by", "from", ","})


def split_tokens(english: str) -> list[str]:
    return TOKEN.findall(english.lower().replace("\N{RIGHT SINGLE QUOTATION MARK}", "'"))


def read_number_label(decision: Decision, tokens: Sequence[str]) -> str | None:
    index = _find_noun_index(decision, tokens)
    singular = _get_head_word(decision.words[-1])
    if index is None or singular == _get_head_word(pluralize_noun(decision.words[-1])):
        return None
    return "singular" if tokens[index] == singular else "plural"


def read_article_label(decision: Decision, tokens: Sequence[str]) -> str | None:
    index = _find_noun_index(decision, tokens)
    if index is None:
        return None
    phrase_words = set(split_tokens(" ".join(decision.words)))
    while index > 0 and tokens[index - 1] in phrase_words:
        index -= 1
    second_previous, previous = ["", "", *tokens[:index]][-2:]
    if previous in ARTICLE_LABELS:
        return ARTICLE_LABELS[previous]
    if previous in WEAK_DETERMINERS:
        return None if "a" in decision.labels else "none"
    has_other_modifier = second_previous in ARTICLE_LABELS and previous not in FUNCTION_WORDS
    return None if previous in OTHER_DETERMINERS or has_other_modifier else "none"


def read_animacy_label(decision: Decision, tokens: Sequence[str]) -> str | None:
    person_forms = {"he", "she"} if "role=subject" in decision.features else {"him", "her"}
    has_person, has_thing = not person_forms.isdisjoint(tokens), "it" in tokens
    return None if has_person == has_thing else "person" if has_person else "thing"


def _get_head_word(noun: str) -> str:
    return get_head_noun(noun.lower())


def _find_noun_index(decision: Decision, tokens: Sequence[str]) -> int | None:
    forms = {_get_head_word(noun) for noun in (decision.words[-1], pluralize_noun(decision.words[-1]))}
    indexes = [index for index, token in enumerate(tokens) if token in forms]
    return indexes[0] if len(indexes) == 1 else None
