"""Read the tense of a verb with "ta" from the English side of a sentence pair."""

from collections.abc import Sequence
from itertools import pairwise, takewhile

from kriolu.engine.to_english.classifiers import Decision
from kriolu.engine.to_english.inflection import inflect_verb

# The tokenizer splits "won't" into "won" and "'t".
FUTURE_AUXILIARIES = frozenset({"will", "'ll", "won", "shall"})
OTHER_AUXILIARIES = frozenset({"can", "could", "should", "would", "'d", "may", "might", "must", "let", "did", "didn"})
PRESENT_COPULAS = frozenset({"am", "'m", "is", "'s", "isn", "are", "'re", "aren"})
CLAUSE_BOUNDARIES = frozenset({",", ".", "?", "!", ";", ":", "and", "but", "so", "because", "if", "when", "that"})
# A present progressive is future when the sentence has one of these tokens.
PLAN_TOKENS = frozenset({"going", "coming", "leaving", "arriving", "staying", "tomorrow", "next", "tonight"})


def read_tense_label(decision: Decision, tokens: Sequence[str]) -> str | None:
    verb = decision.words[-1].partition(" ")[0]
    gerund = inflect_verb(verb, "VBG")
    forms = {verb, gerund, inflect_verb(verb, "VBZ")}
    indexes = [index for index, token in enumerate(tokens) if token in forms]
    if len(indexes) != 1:
        return _read_sentence_tense(tokens) if "marked verbs=1" in decision.features else None
    preceding = list(takewhile(lambda token: token not in CLAUSE_BOUNDARIES, reversed(tokens[: indexes[0]])))
    if preceding[:2] == ["to", "going"] or not FUTURE_AUXILIARIES.isdisjoint(preceding[:4]):
        return "future"
    if tokens[indexes[0]] == gerund:
        return "future" if PRESENT_COPULAS.intersection(preceding) and PLAN_TOKENS.intersection(tokens) else None
    is_governed = preceding[:1] == ["to"] or (OTHER_AUXILIARIES | FUTURE_AUXILIARIES).intersection(preceding)
    return None if is_governed or not preceding else "present"


def _read_sentence_tense(tokens: Sequence[str]) -> str | None:
    """Return the tense of a reference that translates its only verb with "ta" by another English verb."""
    if FUTURE_AUXILIARIES.intersection(tokens) or ("going", "to") in pairwise(tokens):
        return "future"
    is_ambiguous = OTHER_AUXILIARIES.intersection(tokens) or any(token.endswith(("ing", "ed")) for token in tokens)
    return None if is_ambiguous else "present"
