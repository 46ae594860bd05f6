"""Generation of a noun phrase: determiners, possessives, plural marking, compounds and adjective order."""

import re
from collections.abc import Sequence
from dataclasses import dataclass, field, replace
from itertools import groupby

from kriolu.engine.rendering import OutputUnit, WordStatus
from kriolu.engine.to_kriolu.clauses import find_subject, is_female, is_negative_context
from kriolu.engine.to_kriolu.grammar import Target
from kriolu.engine.to_kriolu.modifiers import translate_graded_word
from kriolu.engine.to_kriolu.morphology import feminize, pluralize
from kriolu.engine.to_kriolu.phrases import Phrase
from kriolu.engine.to_kriolu.words import NOMINAL_CATEGORIES, Category, Inflection, Word, get_word
from kriolu.lexicon import Tag

DEICTIC_MARKERS = {"these": "proximal", "that": "distal", "those": "distal"}


@dataclass(slots=True)
class NounPhraseParts:
    """Each modifier is a number, a conjunction, or an adjective with its degree words."""

    specifiers: list[Word] = field(default_factory=list)
    modifiers: list[list[Word]] = field(default_factory=list)
    nouns: list[Word] = field(default_factory=list)
    trailing_names: list[Word] = field(default_factory=list)

    @property
    def head(self) -> Word:
        return get_word(self.nouns, len(self.nouns) - 1)


def translate_noun_phrase(phrase: Phrase, target: Target) -> list[OutputUnit]:
    """Translate "my sister's house" as "house of my sister"."""
    segments: list[list[Word]] = [[]]
    for word in phrase.words:
        if word.category is Category.GENITIVE:
            segments.append([])
        else:
            segments[-1].append(word)
    units: list[OutputUnit] = []
    for position, segment in enumerate(reversed(segments)):
        units += [target.create_marker("genitive")] if position else []
        units += _translate_simple_phrase(_split_parts(segment), phrase, target)
    return units


def _split_parts(words: Sequence[Word]) -> NounPhraseParts:
    parts = NounPhraseParts()
    degree_words: list[Word] = []
    for index, word in enumerate(words):
        precedes_adjective = get_word(words, index + 1).category is Category.ADJECTIVE
        is_degree = word.text in ("more", "less") or (word.text in ("most", "least") and index > 0)
        if (
            word.category is Category.ADVERB
            or (is_degree and precedes_adjective)
            or (word.text == "as" and precedes_adjective)
        ):
            degree_words.append(word)
        elif word.category in (Category.DETERMINER, Category.POSSESSIVE):
            parts.specifiers.append(word)
        elif word.text == "ones" and index > 0:
            continue
        elif word.category in (*NOMINAL_CATEGORIES, Category.PRONOUN):
            parts.nouns.append(word)
        elif not (word.text == "one" and index > 0 and index == len(words) - 1):
            parts.modifiers.append([*degree_words, word])
            degree_words = []
    if any(word.category is Category.NOUN for word in parts.nouns):
        while parts.head.category is Category.NAME:
            parts.trailing_names.insert(0, parts.nouns.pop())
    return parts


def _translate_simple_phrase(parts: NounPhraseParts, phrase: Phrase, target: Target) -> list[OutputUnit]:
    is_feminine = parts.head.has_tag(Tag.FEMALE)
    leading, trailing = _translate_specifiers(parts, phrase, target)
    prenominal = [group for group in parts.modifiers if _is_prenominal(group, parts)]
    postnominal = [group for group in parts.modifiers if not _is_prenominal(group, parts)]
    years = [group[-1] for group in postnominal if group[-1].category is Category.NUMBER]
    postnominal = [group for group in postnominal if group[-1].category is not Category.NUMBER]
    if all(group[-1].category is Category.ADJECTIVE for group in postnominal):
        postnominal.reverse()
    head, *noun_modifiers = _translate_nouns(parts, phrase, target) or [[]]
    noun_modifiers += [[year.create_unit()] for year in years]
    return [
        *leading,
        *(unit for group in prenominal for unit in translate_graded_word(group, target, is_feminine=is_feminine)),
        *head,
        *(unit for group in postnominal for unit in translate_graded_word(group, target, is_feminine=is_feminine)),
        *(unit for units in noun_modifiers for unit in (target.create_marker("genitive"), *units)),
        *(word.create_unit() for word in parts.trailing_names),
        *trailing,
    ]


def _is_prenominal(group: Sequence[Word], parts: NounPhraseParts) -> bool:
    word = group[-1]
    if word.category is Category.NUMBER:
        return not _is_year(word, parts)
    is_coordinated = any(each[-1].category in (Category.CONJUNCTION, Category.PUNCTUATION) for each in parts.modifiers)
    is_quantifier = word.sense.text.endswith((" di", " d'"))
    return is_quantifier or (
        word.is_in("prenominal_adjective")
        and not word.sense.text.startswith("pas")
        and len(group) == 1
        and not is_coordinated
        and word.inflection is Inflection.BASE
    )


def _translate_nouns(parts: NounPhraseParts, phrase: Phrase, target: Target) -> list[list[OutputUnit]]:
    """Return the head, then each modifying noun from right to left. A run of names stays together."""
    groups: list[list[OutputUnit]] = []
    for is_name, run in groupby(parts.nouns, key=lambda word: word.category is Category.NAME):
        units = [_translate_noun(word, parts, phrase, target) for word in run]
        groups += [units] if is_name else [[unit] for unit in units]
    return groups[::-1]


def _translate_noun(noun: Word, parts: NounPhraseParts, phrase: Phrase, target: Target) -> OutputUnit:
    text = noun.sense.text
    if noun.has_tag(Tag.GENDERED) and phrase.previous.head.lemma == "be" and is_female(find_subject(phrase.previous)):
        text = feminize(text, target.grammar.dialect)
    if noun.inflection is Inflection.PLURAL and _marks_plural(noun, parts):
        text = pluralize(text, target.grammar.dialect)
    unit = noun.create_unit(text)
    is_title = noun.is_capitalized and noun is not phrase.sentence[0].first and unit.status is not WordStatus.GUESSED
    return (
        replace(unit, text=text[:1].upper() + text[1:])
        if is_title and not (noun.is_in("weekday") or noun.is_in("month"))
        else unit
    )


def _marks_plural(noun: Word, parts: NounPhraseParts) -> bool:
    """The plural is marked once in a phrase, so a numeral or quantifier makes the suffix redundant."""
    is_counted = any(
        group[-1].category is Category.NUMBER and not _is_year(group[-1], parts) for group in parts.modifiers
    )
    is_quantified = is_counted or any(word.is_in("plural_determiner") for word in parts.specifiers)
    return not is_quantified and not noun.is_in("collective_noun") and not noun.has_tag(Tag.LOAN)


def _translate_specifiers(
    parts: NounPhraseParts, phrase: Phrase, target: Target
) -> tuple[list[OutputUnit], list[OutputUnit]]:
    """Return the units before the noun and those after it."""
    leading: list[OutputUnit] = []
    trailing: list[OutputUnit] = []
    for word in parts.specifiers:
        if word.category is Category.POSSESSIVE:
            form = target.get_pronoun(word.text).possessive
            (trailing if " " in form else leading).append(word.create_unit(form))
        elif not _is_omitted_article(word, parts, phrase):
            leading.append(target.translate_in_context(word, _list_determiner_contexts(word, parts, phrase)))
            has_deictic = word.text in DEICTIC_MARKERS and parts.nouns and not _has_relative_clause(phrase)
            if has_deictic and not parts.head.is_in("time_noun"):
                trailing.append(target.create_marker(DEICTIC_MARKERS[word.text]))
    return leading, trailing


def _has_relative_clause(phrase: Phrase) -> bool:
    return phrase.next.first.is_in("relative_word") or phrase.next.head.text in ("of", "here", "there")


def _is_omitted_article(word: Word, parts: NounPhraseParts, phrase: Phrase) -> bool:
    """Omit "a" before a profession ("she is a doctor"), after "what", and in a negated object."""
    if word.text not in ("a", "an"):
        return False
    is_profession = (
        phrase.previous.head.lemma in ("be", "as", "become")
        and parts.head.has_tag(Tag.PERSON)
        and not parts.modifiers
        and phrase.previous.previous.head.category is not Category.EXISTENTIAL
    )
    is_negated = phrase.previous.head.lemma == "have" and is_negative_context(phrase) and not parts.modifiers
    return (
        (is_profession and not _has_relative_clause(phrase))
        or is_negated
        or parts.head.is_in("ailment")
        or phrase.previous.head.text == "what"
    )


def _list_determiner_contexts(word: Word, parts: NounPhraseParts, phrase: Phrase) -> list[str]:
    is_standalone = not parts.nouns and (word is parts.specifiers[-1] and not parts.modifiers or word.text == "the")
    is_plural = parts.head.inflection is Inflection.PLURAL
    is_object = phrase.previous.category in (Category.VERB, Category.PREPOSITION)
    is_superlative = any(
        group[-1].inflection is Inflection.SUPERLATIVE or group[0].text == "most" for group in parts.modifiers
    )
    if word.text == "the" and is_standalone and not parts.modifiers and phrase.head.text not in ("one", "ones"):
        return []
    conditions = {
        "collective": phrase.head.text == "ones",
        "selection": is_standalone
        and phrase.next.head.lemma == "be"
        and phrase.next.next.first.text in ("the", "your", "his", "her", "their", "our", "my"),
        "standalone": is_standalone
        and not (word.is_in("demonstrative") and _has_relative_clause(phrase))
        and not (word.text == "what" and phrase.next.first.text in ("a", "an")),
        "number": bool(parts.modifiers) and parts.modifiers[0][-1].category is Category.NUMBER,
        "partitive": is_plural
        and (
            phrase.previous.head.text == "of"
            and phrase.previous.previous.head.category in (Category.NUMBER, Category.DETERMINER)
            or is_superlative
        ),
        "mass": word.text == "any" and (parts.head.has_tag(Tag.MASS) or is_plural) and is_object,
        "negative": is_negative_context(phrase),
        "question": phrase.sentence[-1].head.text.startswith("?"),
        "object": phrase.previous.category is Category.VERB,
        "plural": is_plural,
    }
    return [context for context, holds in conditions.items() if holds]


def _is_year(number: Word, parts: NounPhraseParts) -> bool:
    """Recognize the year in "the 2008 election"."""
    has_year_form = bool(re.fullmatch(r"(?:1[5-9]|20)\d\d", number.text)) and parts.head.category is Category.NOUN
    return (
        has_year_form
        and (bool(parts.specifiers) or parts.head.inflection is not Inflection.PLURAL)
        and not parts.head.is_in("collective_noun")
    )
