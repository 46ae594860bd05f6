"""Look up the number and article that English gives a bare noun after a verb or preposition: "watch videos"."""

from collections import defaultdict
from enum import StrEnum, auto
from typing import NamedTuple

from kriolu.engine.to_english.nouns.noun_features import get_governor, get_governor_english
from kriolu.engine.to_english.syntax.chunks import Chunk
from kriolu.engine.to_english.word_classes import expand_classes, is_in_class
from kriolu.engine.to_english.words import Category, Feature, read_grammar_rows


class NounForm(StrEnum):
    MASS = auto()
    PLURAL = auto()
    INDEFINITE = auto()
    DEFINITE = auto()
    DEFINITE_PLURAL = auto()


class Condition(StrEnum):
    ALWAYS = auto()
    NEGATED = auto()
    GENERIC = auto()  # The governor is an imperfective verb or an infinitive.
    COMPLEMENT = auto()  # Like ALWAYS, but the noun may have a "di" complement.
    CLASSIFIED = auto()  # Like GENERIC, but the noun has a `classifying_adjective`.
    SKILL = auto()  # The governor is the complement of a verb such as "learn".
    OWNED = auto()  # The noun has a possessive. The other conditions require a bare noun.


class Collocation(NamedTuple):
    nouns: frozenset[str]
    condition: Condition
    form: NounForm


def _read_collocations() -> dict[str, list[Collocation]]:
    """Index the rows by governor."""
    collocations: dict[str, list[Collocation]] = defaultdict(list)
    for row in read_grammar_rows("noun_collocations.tsv", ("governors", "nouns", "condition", "form")):
        nouns = expand_classes(row.get_list("nouns"))
        collocation = Collocation(nouns, Condition(row.get_required("condition")), NounForm(row.get_required("form")))
        for governor in expand_classes(row.get_list("governors")):
            collocations[governor].append(collocation)
    return dict(collocations)


COLLOCATIONS = _read_collocations()


def find_noun_form(chunk: Chunk) -> NounForm | None:
    """Return the form of the first matching row, or None when `chunk` has a determiner or another modifier."""
    is_owned = len(chunk.words) == 2 and chunk.words[0].is_a(Category.POSSESSIVE)
    is_classified = len(chunk.words) == 2 and any(is_in_class(word, "classifying_adjective") for word in chunk.words)
    is_simple = (len(chunk.words) == 1 or is_owned or is_classified) and not (chunk.possessor or chunk.is_subject)
    if not is_simple or chunk.next.head.lemma == "ki":
        return None
    governor = get_governor(chunk)
    if governor.is_a(Category.PREPOSITION) and (governor.is_hidden or not governor.head.english):
        governor = governor.before
    if (
        governor.head.english in ("and", "or")
        and governor.previous.is_a(Category.NOUN)
        and find_noun_form(governor.previous)
    ):
        governor = get_governor(governor.previous)
    verb = get_governor_english(governor)
    phrase = f"{governor.previous.head.english.rpartition(' ')[2]} {verb}"
    if governor.is_a(Category.PREPOSITION) and phrase in COLLOCATIONS:
        verb = phrase
    if verb == "and" and governor.previous.is_a(Category.VERB):
        # The first conjunct is inside an idiom: "raise goats" and "pigs".
        governor = governor.previous
        verb = governor.head.english.rpartition(" ")[0]
    if verb == "send" and chunk.before.is_a(Category.OBJECT):
        verb = "send to"
    for nouns, condition, form in COLLOCATIONS.get(verb, ()):
        is_listed = chunk.head.english in nouns and is_owned == (condition is Condition.OWNED)
        is_listed &= is_classified == (condition is Condition.CLASSIFIED)
        is_listed &= is_owned or condition is Condition.COMPLEMENT or not chunk.has_complement
        if is_listed and _meets_condition(governor, condition):
            return form
    return None


def _meets_condition(governor: Chunk, condition: Condition) -> bool:
    if condition is Condition.NEGATED:
        return governor.is_negated or governor.previous.head.english == "without"
    if condition is Condition.SKILL:
        link = governor.previous
        skill = link.previous if link.is_a(Category.PREPOSITION, Category.OBJECT) else link
        return skill.head.english in ("learn", "know how", "teach", "charge")
    if condition in (Condition.GENERIC, Condition.CLASSIFIED):
        is_taught = get_governor(governor).head.english == "teach"
        return (
            is_taught
            or governor.has(Feature.IMPERFECTIVE)
            or governor.previous.is_a(Category.VERB, Category.PREPOSITION, Category.ADJECTIVE, Category.FIXED)
        )
    return True
