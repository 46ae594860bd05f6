"""Generation of a chunked sentence, phrase by phrase, and the contractions between the resulting words."""

import re
from collections.abc import Callable, Sequence
from dataclasses import replace

from kriolu.engine.rendering import OutputUnit, capitalize_first_word
from kriolu.engine.segmentation import TokenKind
from kriolu.engine.to_kriolu.generation.clause_particles import (
    find_leading_particle,
    is_relative_pronoun,
    refers_to_previous_clause,
)
from kriolu.engine.to_kriolu.generation.conjunctions import translate_conjunction, translate_infinitive_marker
from kriolu.engine.to_kriolu.generation.modifiers import translate_adjective_phrase, translate_adverb_phrase
from kriolu.engine.to_kriolu.generation.noun_phrases import translate_noun_phrase
from kriolu.engine.to_kriolu.generation.prepositions import list_hour_units, translate_preposition
from kriolu.engine.to_kriolu.generation.pronouns import translate_pronoun
from kriolu.engine.to_kriolu.generation.verb_phrases import translate_verb_phrase
from kriolu.engine.to_kriolu.grammar import Target
from kriolu.engine.to_kriolu.syntax.phrases import Phrase
from kriolu.engine.to_kriolu.words import CLAUSE_SEPARATORS, Category

ELIDED_PREPOSITION = re.compile(r"\bd' (?=\w)")
OPENING_QUOTES = ('"', "“", "«")


def translate_phrases(phrases: Sequence[Phrase], target: Target) -> list[OutputUnit]:
    units: list[OutputUnit] = []
    for phrase in phrases:
        particle = find_leading_particle(phrase)
        units += [target.create_marker(particle)] if particle else []
        units += [unit for unit in _translate_phrase(phrase, target) if unit.text]
    return _capitalize_inner_sentences(_contract_prepositions(units), phrases)


def _translate_phrase(phrase: Phrase, target: Target) -> list[OutputUnit]:
    if is_relative_pronoun(phrase):
        marker = "clausal_relative" if refers_to_previous_clause(phrase) else "relative"
        return [phrase.head.create_unit(target.grammar.markers[marker])]
    return PHRASE_TRANSLATORS.get(phrase.category, _translate_single_word)(phrase, target)


def _translate_nominal(phrase: Phrase, target: Target) -> list[OutputUnit]:
    if len(phrase.words) == 1 and phrase.head.category in (Category.PRONOUN, Category.EXISTENTIAL):
        return translate_pronoun(phrase, target)
    return [*translate_noun_phrase(phrase, target), *list_hour_units(phrase, target)]


def _translate_single_word(phrase: Phrase, target: Target) -> list[OutputUnit]:
    next_category = phrase.next.category
    conditions = {
        "standalone": next_category in CLAUSE_SEPARATORS,
        "infinitive": next_category is Category.INFINITIVE,
        "degree": next_category is Category.ADJECTIVE,
        "elapsed": phrase.head.text == "how long"
        and phrase.next.next.first.text in ("have", "has")
        and len(phrase.next.next.words) > 1,
    }
    return [target.translate_in_context(phrase.head, conditions)]


PHRASE_TRANSLATORS: dict[Category, Callable[[Phrase, Target], list[OutputUnit]]] = {
    Category.NOUN: _translate_nominal,
    Category.VERB: translate_verb_phrase,
    Category.ADJECTIVE: translate_adjective_phrase,
    Category.ADVERB: translate_adverb_phrase,
    Category.PREPOSITION: translate_preposition,
    Category.INFINITIVE: translate_infinitive_marker,
    Category.CONJUNCTION: translate_conjunction,
    Category.SUBORDINATOR: translate_conjunction,
}


def _contract_prepositions(units: Sequence[OutputUnit]) -> list[OutputUnit]:
    """Join Barlavento's d' to the next word, and remove a preposition that the previous unit already ends with."""
    result: list[OutputUnit] = []
    for index, unit in enumerate(units):
        following = units[index + 1] if index + 1 < len(units) else None
        if unit.kind is not TokenKind.WORD:
            result.append(unit)
        elif unit.text in ("di", "d'", "na", "pa") and index > 0 and units[index - 1].text.split()[-1] == unit.text:
            continue
        elif unit.text.startswith("na ") and index > 0 and units[index - 1].text in ("di", "d'"):
            result.append(replace(unit, text=unit.text.removeprefix("na ")))
        elif not unit.text.endswith("d'"):
            result.append(replace(unit, text=ELIDED_PREPOSITION.sub("d'", unit.text)))
        elif (
            following
            and following.kind is TokenKind.WORD
            and not following.text.startswith(("nh", "d", "N "))
            and following.text != "N"
        ):
            result.append(replace(unit, has_space_after=False))
        else:
            result.append(replace(unit, text=unit.text.removesuffix("'") + "e"))
    return result


def _capitalize_inner_sentences(units: list[OutputUnit], phrases: Sequence[Phrase]) -> list[OutputUnit]:
    """Keep the capital that starts a quotation or follows an emoji."""
    for phrase in phrases:
        mark = phrase.head.copied_unit
        if not mark or not phrase.next.first.is_capitalized:
            continue
        opens_quotation = mark.text in OPENING_QUOTES and not mark.has_space_after
        if opens_quotation or mark.kind is TokenKind.PROTECTED:
            start = next(index for index, unit in enumerate(units) if unit is mark)
            units[start:] = capitalize_first_word(units[start:])
    return units
