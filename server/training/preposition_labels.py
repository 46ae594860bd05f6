"""Read the preposition of a noun phrase from the English side of a sentence pair."""

from collections.abc import Sequence

from kriolu.engine.to_english.classifiers import Decision
from kriolu.engine.to_english.inflection import pluralize_noun
from training.reference_labels import ARTICLE_LABELS, WEAK_DETERMINERS, split_tokens

DETERMINERS = frozenset({*ARTICLE_LABELS, *WEAK_DETERMINERS, "this", "that", "these", "those", "'s"})
OBJECT_PRONOUNS = {"i": ("me",), "he": ("him", "her", "it"), "we": ("us",), "they": ("them",)}
# After these words, the preposition is the end of a compound one, as in "out of".
COMPOUND_STARTS = frozenset({"out", "front", "top", "next", "because", "instead"})


def read_preposition_label(decision: Decision, tokens: Sequence[str]) -> str | None:
    head = decision.words[-1].lower().rpartition(" ")[2]
    forms = OBJECT_PRONOUNS.get(head) or (head, pluralize_noun(head))
    indexes = [index for index, token in enumerate(tokens) if token in forms]
    if len(indexes) != 1:
        return None
    index = indexes[0]
    modifiers = DETERMINERS | set(split_tokens(" ".join(decision.words)))
    while index > 0 and tokens[index - 1] in modifiers:
        index -= 1
    second_previous, previous = ["", "", *tokens[:index]][-2:]
    return None if second_previous in COMPOUND_STARTS else previous
