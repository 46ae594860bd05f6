"""The constructions in which "na" has a fixed English preposition."""

from kriolu.engine.to_english.nouns.required_articles import RANKING_ADJECTIVES
from kriolu.engine.to_english.prepositions.contexts import get_verb_english
from kriolu.engine.to_english.syntax.chunks import Chunk
from kriolu.engine.to_english.words import Category, Feature, Word

DAY_NOUNS = frozenset({"day", "night", "morning", "weekend"})


def choose_fixed_location(preposition: Chunk) -> str | None:
    governor, target = preposition.before, preposition.after
    if target.head.english == "table" and _is_seated(governor):
        return "at"
    if _is_visited(preposition):
        target.set_english(f"{target.head.english}'s")
        if target.is_bare:
            target.words.insert(0, Word(Category.DETERMINER, "the"))
        return "at"
    if target.head.english in DAY_NOUNS and target.words[0].english in RANKING_ADJECTIVES:
        return "on"
    period = target.next.next
    if (
        target.head.english == "time"
        and target.next.head.lemma == "di"
        and period.head.english in ("year", "day", "night")
    ):
        period.head = period.head.add_features(Feature.BARE)
        return "at"
    return "to" if governor.head.lemma == "txiga" and governor.head.english == "get" else None


def _is_seated(verb: Chunk) -> bool:
    subject = verb.before.head
    is_human = subject.has(Feature.PERSON, Feature.FIRST, Feature.SECOND) or subject.english.startswith("all of")
    is_present = verb.is_a(Category.COPULA) or verb.head.english == "be missing"
    return verb.head.english in ("sit", "sit down", "eat") or (is_present and is_human)


def _is_visited(preposition: Chunk) -> bool:
    """durmi na vizinhu -> sleep at the neighbor's"""
    verbs = ("change", "sleep", "stay", "leave", "eat", "be", "have lunch", "have dinner")
    host = preposition.next.head
    is_host = host.english in ("neighbor", "aunt", "uncle", "shoemaker", "cobbler", "tailor", "seamstress")
    return is_host and get_verb_english(preposition) in verbs and preposition.next.next.is_a(Category.BOUNDARY)
