"""Reduce Kriolu negative concord to the single negation of standard English."""

from collections.abc import Sequence
from dataclasses import replace
from itertools import takewhile

from kriolu.engine.to_english.syntax.chunks import Chunk
from kriolu.engine.to_english.syntax.clause_structure import Clause, SubjectKind
from kriolu.engine.to_english.word_classes import SEMANTIC_CLASSES
from kriolu.engine.to_english.words import ONGOING_FEATURES, VERBS, Category, Feature, Word

POLARITY_FORMS = {
    "nothing": "anything",
    "something": "anything",
    "something else": "anything else",
    "nobody": "anyone",
    "nobody else": "anyone else",
    "nothing else": "anything else",
    "for nothing": "for anything",
    "no one": "anyone",
    "no": "any",
    "none": "any",
    "neither": "either",
    "nowhere": "anywhere",
    "nor": "or",
    "still": "yet",
    "also": "either",
    "more": "anymore",
    "never": "ever",
    "a lot": "much",
    "never again": "ever again",
}
NEGATIVE_WORDS = SEMANTIC_CLASSES["negative_word"]
INTRANSITIVE_VERBS = frozenset({"sleep", "rain", "rest", "grow", "improve", "get better", "hurt", "help", "work"})
AMOUNT_VERBS = frozenset({"want", "have", "need", "eat", "buy", "add", "put", "bring", "send"})
SCOPE_ENDS = (Category.BOUNDARY, Category.SUBORDINATOR, Category.PHRASE, Category.SUBJECT)


def resolve_negation(chunks: Sequence[Chunk], clauses: Sequence[Clause]) -> None:
    for clause in clauses:
        verb = clause.verb
        if clause.subject and clause.subject.head.english in NEGATIVE_WORDS and clause.subject is not verb.next:
            verb.words = [
                _get_polarity_word(word, is_final=False) if word.english.startswith("never") else word
                for word in verb.words
            ]
        if verb.is_negated and _is_negative_existential(clause):
            _negate_existential(verb)
        elif verb.is_negated:
            _use_polarity_forms(verb.next if clause.subject is verb.next else verb)
            if _has_negative_word_before_verb(clause):
                verb.words = [word for word in verb.words if not word.is_a(Category.NEGATION)]
            elif any(map(_is_already, verb.words)) and verb.has(*ONGOING_FEATURES):
                _use_no_longer(verb)
        elif verb.has(Feature.NEGATIVE) or (clause.subject and clause.subject.has(Feature.NEGATIVE)):
            _use_polarity_forms(verb)
    for chunk in chunks:
        if chunk.head.english == "without":
            _use_polarity_forms(chunk)


def _is_already(word: Word) -> bool:
    return word.has(Feature.PERFECT) and not word.source.lower().startswith("te")


def _negate_existential(verb: Chunk) -> None:
    """dja ka ten agu -> there is no more water; dja ka ten nada -> there is no longer anything"""
    complement = verb.after
    if complement.has(Feature.NEGATIVE) and verb.has(Feature.PERFECT):
        _use_polarity_forms(verb)
        _use_no_longer(verb)
        return
    if not complement.has(Feature.NEGATIVE):
        determiner = "no more" if verb.has(Feature.PERFECT) else "no"
        complement.words.insert(0, Word(Category.DETERMINER, determiner, source="ka"))
    verb.words = [word for word in verb.words if not word.has(Feature.PERFECT) and not word.is_a(Category.NEGATION)]
    for chunk in takewhile(lambda chunk: not chunk.is_a(*SCOPE_ENDS), complement.iterate_forward()):
        if chunk.has(Feature.NEGATIVE) or chunk.head.english in NEGATIVE_WORDS:
            _replace_polarity_words(chunk, is_final=False)


def _use_no_longer(verb: Chunk) -> None:
    """dja N ka ta fuma -> I no longer smoke"""
    no_longer = Word(Category.ADVERB, "no longer", features=frozenset({Feature.HABITUAL}), source="dja ka")
    kept_words = (word for word in verb.words if not word.has(Feature.PERFECT) and not word.is_a(Category.NEGATION))
    verb.words = [no_longer, *kept_words]
    for chunk in takewhile(lambda chunk: not chunk.is_a(*SCOPE_ENDS), verb.iterate_forward()):
        chunk.is_hidden |= chunk.head.english == "anymore"


def _is_negative_existential(clause: Clause) -> bool:
    """ka ten agu -> there is no water; ka ten nada -> there is nothing"""
    complement = clause.verb.after
    is_bare_noun = complement.is_a(Category.NOUN) and complement.is_bare
    is_bare_noun &= not any("enough" in word.english.split() for word in (complement.head, *complement.words))
    return clause.subject_kind is SubjectKind.EXISTENTIAL and (is_bare_noun or complement.has(Feature.NEGATIVE))


def _has_negative_word_before_verb(clause: Clause) -> bool:
    neighbors = [
        clause.verb,
        clause.verb.previous,
        *([clause.subject, clause.subject.previous] if clause.subject else []),
    ]
    words = (word for chunk in neighbors for word in chunk.words if not word.is_a(Category.PHRASE))
    return any(word.english.partition(" of ")[0] in NEGATIVE_WORDS for word in words)


def _use_polarity_forms(negated: Chunk) -> None:
    for chunk in negated.iterate_forward():
        starts_main_clause = chunk.is_subject and negated.head.english == "without" and chunk is not negated.next
        if starts_main_clause or (chunk.is_a(*SCOPE_ENDS) and not chunk.is_hidden and not chunk.previous.is_hidden):
            return
        if chunk.head.english == "nothing" and chunk.previous.head.english in INTRANSITIVE_VERBS:
            chunk.set_english("at all")
        _replace_polarity_words(chunk, is_final=chunk.next.is_a(*SCOPE_ENDS))
        if chunk.previous is negated and chunk.head.english == "or" and not chunk.next.is_a(*VERBS):
            chunk.set_english("either")
        elif chunk.head.english == "anymore" and chunk.previous.head.english in AMOUNT_VERBS:
            chunk.set_english("any more")


def _replace_polarity_words(chunk: Chunk, *, is_final: bool) -> None:
    chunk.words = [_get_polarity_word(word, is_final=is_final) for word in chunk.words]
    chunk.head = _get_polarity_word(chunk.head, is_final=is_final)
    if chunk.possessor:
        _replace_polarity_words(chunk.possessor, is_final=False)


def _get_polarity_word(word: Word, *, is_final: bool) -> Word:
    is_positional = word.english in ("more", "also", "still")
    if is_positional and not (word.is_a(Category.ADVERB) and (is_final or word.english == "still")):
        return word
    return replace(word, english=POLARITY_FORMS.get(word.english, word.english))
