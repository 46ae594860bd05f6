"""Generation of articles, demonstratives, quantifiers and possessives."""

from kriolu.engine.rendering import OutputUnit
from kriolu.engine.to_kriolu.generation.clause_particles import find_leading_particle
from kriolu.engine.to_kriolu.generation.conjunctions import is_relative_that
from kriolu.engine.to_kriolu.grammar import PRONOUN_PERSONS, Target
from kriolu.engine.to_kriolu.syntax.clauses import (
    find_previous_verb,
    find_subject,
    introduces_clause,
    is_negative_context,
    is_subject_pronoun,
)
from kriolu.engine.to_kriolu.syntax.noun_phrase_parts import NounPhraseParts
from kriolu.engine.to_kriolu.syntax.phrases import Phrase
from kriolu.engine.to_kriolu.words import Category, Inflection, Word
from kriolu.lexicon import Tag

DEICTIC_MARKERS = {"this": "proximal", "these": "proximal", "that": "distal", "those": "distal"}
INDEFINITE_ARTICLES = ("a", "an")


def translate_specifiers(
    parts: NounPhraseParts, phrase: Phrase, target: Target
) -> tuple[list[OutputUnit], list[OutputUnit]]:
    """Return the units before the noun and those after it."""
    leading: list[OutputUnit] = []
    trailing: list[OutputUnit] = []
    for word in parts.specifiers:
        if word.category is Category.POSSESSIVE and _is_own_body_part(word, parts, phrase):
            continue
        if word.category is Category.POSSESSIVE:
            form = find_plural_possessive(parts, target) or target.get_pronoun(word.text).possessive
            (trailing if " " in form else leading).append(word.create_unit(form))
        elif word.text == "enough":
            trailing.append(word.create_unit())
        elif word.text in ("too much", "too many") and parts.nouns and not is_negative_context(phrase):
            trailing.append(target.translate_in_context(word, {"excess": True}))
        elif word.text not in INDEFINITE_ARTICLES or not _omits_indefinite_article(parts, phrase):
            leading.append(target.translate_in_context(word, _evaluate_contexts(word, parts, phrase)))
            is_pointed_at = bool(parts.nouns) and not _is_restricted(phrase) and not parts.head.is_in("time_noun")
            if word.text in DEICTIC_MARKERS and is_pointed_at:
                trailing.append(target.create_marker(DEICTIC_MARKERS[word.text]))
    return leading, trailing


def find_plural_possessive(parts: NounPhraseParts, target: Target) -> str:
    """Return the possessive that carries the phrase's plural, as Barlavento's nhas does, or an empty string."""
    if not parts.head.is_plural or parts.is_counted or parts.head.is_in("collective_noun"):
        return ""
    possessives = (word for word in parts.specifiers if word.category is Category.POSSESSIVE)
    return next((target.get_pronoun(word.text).plural_possessive for word in possessives), "")


def _is_own_body_part(possessive: Word, parts: NounPhraseParts, phrase: Phrase) -> bool:
    """Recognize "wash your hands", where Kriolu leaves the owner implicit."""
    verb = find_previous_verb(phrase)
    if not parts.head.is_in("body_part") or phrase.next.is_finite or verb.category is not Category.VERB:
        return False
    is_controlled = verb.previous.category is Category.INFINITIVE and find_subject(verb).category is Category.NOUN
    has_subject = is_controlled or verb.previous.category in (Category.NOUN, Category.QUESTION_WORD)
    subject = find_subject(verb).head.text if has_subject else "you"
    return PRONOUN_PERSONS[possessive.text] == PRONOUN_PERSONS.get(subject)


def _is_restricted(phrase: Phrase) -> bool:
    following = phrase.next.head.text
    is_located = phrase.first.text in ("that", "those") and following.endswith(" there")
    return is_located or phrase.next.first.is_in("relative_word") or following in ("of", "here", "there")


def _omits_indefinite_article(parts: NounPhraseParts, phrase: Phrase) -> bool:
    """Omit "a" before a profession or an ailment, after "what", and in the object of a negated "have"."""
    governor = phrase.previous
    is_uncounted = parts.head.is_in("ailment") or parts.head.lemma == "vacation"
    if governor.head.text == "what" or (is_uncounted and not parts.modifiers):
        return True
    is_predicate = (
        governor.head.lemma in ("be", "as", "become") and governor.previous.head.category is not Category.EXISTENTIAL
    )
    is_profession = is_predicate and parts.head.has_tag(Tag.PERSON) and not _is_restricted(phrase)
    is_negated = governor.head.text in ("neither", "nor") or (
        governor.head.lemma == "have" and is_negative_context(phrase)
    )
    is_instrument = governor.head.text == "with" and parts.head.is_in("tool")
    return not parts.modifiers and (is_profession or is_negated or is_instrument)


def _evaluate_contexts(word: Word, parts: NounPhraseParts, phrase: Phrase) -> dict[str, bool]:
    """Return whether each context of function_words.tsv applies, the most specific first."""
    is_standalone = _is_standalone(word, parts, phrase)
    is_object = phrase.previous.category in (Category.VERB, Category.PREPOSITION, Category.NOUN)
    precedes_definite_subject = phrase.next.head.lemma == "be" and (
        phrase.next.next.first.text == "the" or phrase.next.next.first.category is Category.POSSESSIVE
    )
    precedes_complement = phrase.next.is_subordinator_that and not is_relative_that(phrase.next)
    is_restricted = (phrase.next.first.is_in("relative_word") and not precedes_complement) or (
        is_subject_pronoun(phrase.next) and find_leading_particle(phrase.next) == "relative"
    )
    is_modified = word.text == "so much" and phrase.next.head.is_in("place_adverb", "present_adverb", "deictic_time")
    is_plural = parts.head.is_plural or (phrase.head.category is Category.NUMBER and phrase.head.text != "one")
    return {
        "portion": phrase.next.head.text == "of" and is_standalone and not _is_plural_whole(phrase.next.next),
        "negative_partitive": phrase.next.head.text == "of" and _has_negated_verb(phrase),
        "result": phrase.next.is_subordinator_that or (is_modified and phrase.next.next.is_subordinator_that),
        "collective": phrase.head.text == "ones",
        "free_relative": is_standalone and _is_free_relative(phrase),
        "selection": is_standalone and precedes_definite_subject,
        "standalone_object": is_standalone
        and is_object
        and phrase.previous.head.text != "of"
        and phrase.next.head.text != "of"
        and (not phrase.next.is_finite or phrase.previous.head.is_in("word_before_degree_most")),
        "standalone": is_standalone,
        "number": parts.is_counted,
        "refusal": phrase.index == 0
        and (phrase.next.head.text == "until" or not any(each.is_finite for each in phrase.sentence))
        and phrase.next.head.text in ("for", ",", "please", "until"),
        "partitive": is_plural and _is_partitive(parts, phrase),
        "restricted_plural": is_restricted and parts.head.is_plural,
        "restricted": is_restricted,
        "mass": is_object and (parts.head.has_tag(Tag.MASS) or parts.head.is_plural),
        "negative": is_negative_context(phrase),
        "question": phrase.is_in_question,
        "object": phrase.previous.category is Category.VERB,
        "plural": parts.head.is_plural,
    }


def _is_plural_whole(phrase: Phrase) -> bool:
    return phrase.head.is_plural or phrase.head.text in ("us", "them", "you all", "these", "those")


def _has_negated_verb(phrase: Phrase) -> bool:
    """Recognize "any of you did not call", the declarative order of a negative question."""
    verb = phrase.next.next.next
    return is_negative_context(phrase) or any(word.category is Category.NEGATION for word in verb.words)


def _is_standalone(word: Word, parts: NounPhraseParts, phrase: Phrase) -> bool:
    """Return whether the determiner is used as a pronoun, as in "I want this" and "the red one"."""
    if word.text == "the" and not parts.nouns and parts.specifiers[-1].text == "other":
        return True
    if parts.nouns or word is not parts.specifiers[-1]:
        return False
    if word.text == "the":
        return phrase.head.text == "one" or phrase.head.category is Category.ADJECTIVE or len(phrase.sentence) == 1
    if word.text == "what":
        return phrase.next.first.text not in INDEFINITE_ARTICLES
    return not parts.modifiers and not (word.text == "those" and _is_restricted(phrase))


def _is_partitive(parts: NounPhraseParts, phrase: Phrase) -> bool:
    """Recognize "one of the houses" and "the biggest houses", where Kriolu says kes."""
    quantifier = phrase.previous.previous.head
    is_whole = phrase.previous.head.text == "of" and quantifier.category in (Category.NUMBER, Category.DETERMINER)
    return is_whole or any(
        group[-1].inflection is Inflection.SUPERLATIVE or group[0].text == "most" for group in parts.modifiers
    )


def _is_free_relative(phrase: Phrase) -> bool:
    """Recognize the "what" of "I like what you did", which asks no question."""
    is_inverted = phrase.head.ends_phrase
    is_asked = find_previous_verb(phrase).head.is_in("interrogative_verb", "question_taking_verb")
    has_main_clause = sum(each.is_finite for each in phrase.sentence) > 1 and phrase.sentence[-1].head.text == "."
    is_fronted = phrase.index == 0 or (
        phrase.index == 1 and phrase.previous.category is Category.PREPOSITION and phrase.is_in_question
    )
    is_declarative = not is_fronted or (not phrase.is_in_question and (has_main_clause or not phrase.next.is_finite))
    is_subject = phrase.next.is_finite and (
        phrase.previous.category in (Category.VERB, Category.PREPOSITION) or phrase.index == 0
    )
    return (introduces_clause(phrase) or is_subject) and is_declarative and not is_inverted and not is_asked
