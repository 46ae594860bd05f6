"""Clauses that front a phrase in focus with "é" or "ki"."""

from dataclasses import replace

from kriolu.engine.to_english.cursor import Cursor
from kriolu.engine.to_english.nouns.pronouns import get_reflexive_form
from kriolu.engine.to_english.rules.rewriting import Rewrite, convert_word, define_rule, merge_sources
from kriolu.engine.to_english.rules.spans import (
    is_clause_start,
    skip_noun_phrase,
)
from kriolu.engine.to_english.word_classes import SEMANTIC_CLASSES
from kriolu.engine.to_english.words import (
    CLAUSE_OPENERS,
    PREDICATE_STARTS,
    VERBS,
    Category,
    Feature,
    Word,
)


@define_rule(Category.COPULA, Category.TONIC)
def _convert_reflexive_cleft(cursor: Cursor) -> Rewrite:
    """(é) bo mé ki faze-l? -> did you do it yourself?"""
    start = int(cursor[0].lemma in ("e", "foi"))
    pronoun, emphasis, relative, verb = cursor.list_words(start, start + 4)
    is_cleft = (
        pronoun.is_a(Category.TONIC) and emphasis.english in ("really", "even", "same") and relative.lemma == "ki"
    )
    if not is_cleft or cursor[-1].is_a(Category.NEGATION, Category.PREPOSITION) or not verb.is_a(*PREDICATE_STARTS):
        return None
    predicate = cursor.list_words_until(start + 3, *CLAUSE_OPENERS)
    reflexive = replace(convert_word(emphasis, Category.ADVERB, get_reflexive_form(pronoun)), lemma="")
    return start + 3 + len(predicate), [replace(pronoun, category=Category.SUBJECT), *predicate, reflexive]


@define_rule(Category.COPULA)
def _convert_demonstrative_cleft(cursor: Cursor) -> Rewrite:
    """ka é kel-la ki N fla -> that is not what I said"""
    is_exhaustive = cursor[1].lemma == "so" and cursor[2].english in ("this", "that")
    if is_exhaustive and cursor[2].is_a(Category.PRONOUN) and cursor[-1].is_a(Category.BOUNDARY):
        return 3, [cursor[2], cursor[0], replace(convert_word(cursor[1], Category.PRONOUN, "all"), lemma="")]
    end = 2 + (cursor[2].english == "really" or cursor[2].lemma == "propi")
    is_demonstrative = cursor[1].is_a(Category.PRONOUN) and cursor[1].english in ("this", "that")
    if not is_demonstrative or not cursor[end].is_a(Category.RELATIVE):
        return None
    if not is_clause_start(cursor, -cursor[-1].is_a(Category.NEGATION)):
        return None
    if cursor[end + 1].lemma == "e" and cursor[end + 2].is_a(Category.NOUN, Category.POSSESSIVE):
        return end + 2, [cursor[1], cursor[0]]
    emphasis = [convert_word(cursor[2], Category.ADVERB, "exactly")] if end == 3 else []
    what = replace(convert_word(cursor[end], Category.QUESTION, "what", Feature.NOMINAL), lemma="kel ki")
    return end + 1, [cursor[1], cursor[0], *emphasis, what]


@define_rule(Category.NEGATION)
def _move_cleft_negation(cursor: Cursor) -> Rewrite:
    """ka kel-la é -> kel-la ka é, after the demonstrative of a cleft was fronted"""
    is_cleft = cursor[1].is_a(Category.PRONOUN) and cursor[2].is_a(Category.COPULA)
    return (2, [cursor[1], cursor[0]]) if is_cleft and cursor[1].english in ("this", "that") else None


@define_rule(Category.TONIC)
def _convert_pronoun_cleft(cursor: Cursor) -> Rewrite:
    """bo ki sabe kuze ki bu kre -> you are the one who knows what you want"""
    if not cursor[1].is_a(Category.RELATIVE):
        return None
    is_linked = cursor[-1].is_a(Category.COMPLEMENTIZER, Category.SUBORDINATOR, Category.CONJUNCTION)
    if is_linked and cursor[2].is_a(*PREDICATE_STARTS):
        return 2, [replace(merge_sources(cursor[0], cursor[1]), category=Category.SUBJECT)]
    if not cursor[-1].is_a(Category.BOUNDARY):
        return None
    predicate = cursor.list_words_until(2, Category.BOUNDARY)
    is_complex = sum(word.is_a(*VERBS) for word in predicate) > 1
    is_linked = any(word.is_a(*CLAUSE_OPENERS, Category.CONJUNCTION) for word in predicate)
    is_habit = cursor[2].has(Feature.IMPERFECTIVE) and any(word.lemma in ("tudu", "senpri") for word in predicate)
    if not ((is_complex and is_linked) or is_habit) or not cursor[2].is_a(*PREDICATE_STARTS):
        return None
    copula = Word(Category.COPULA, "be", "e", frozenset({Feature.STATIVE}))
    is_plural = cursor[0].has(Feature.PLURAL)
    features = frozenset({Feature.PERSON, Feature.PLURAL} if is_plural else {Feature.PERSON})
    return 1, [cursor[0], copula, Word(Category.PRONOUN, "the ones" if is_plural else "the one", features=features)]


@define_rule(Category.ADVERB, lemmas={"so"})
def _convert_restrictive_cleft(cursor: Cursor) -> Rewrite:
    """so nómi ki muda -> only the name changed; so di noti ki N ta volta -> I come back only at night"""
    if not is_clause_start(cursor):
        return None
    is_adverbial = cursor[1].is_a(Category.ADVERB, Category.PREPOSITION)
    end = max(skip_noun_phrase(cursor, 1 + cursor[1].is_a(Category.PREPOSITION)), cursor.skip(1, Category.ADVERB))
    if end == 1 or not cursor[end].is_a(Category.RELATIVE):
        return None
    focus = cursor.list_words(0, end)
    if is_adverbial and cursor[end + 1].is_a(Category.SUBJECT):
        clause = cursor.list_words_until(end + 1, *CLAUSE_OPENERS)
        return end + 1 + len(clause), [*clause, *focus]
    english = {"fika": "be left", "falta": "be missing"}.get(cursor[end + 1].lemma)
    if english and cursor[end + 2].is_a(Category.BOUNDARY):
        subject = replace(focus[-1], category=Category.PRONOUN) if focus[-1].is_a(Category.ADVERB) else focus[-1]
        tense = cursor[end + 1].features & {Feature.PAST}
        verb = convert_word(cursor[end + 1], Category.VERB, english, Feature.STATIVE, *tense)
        return end + 2, [*focus[:-1], subject, verb]
    return (end + 1, focus) if cursor[end + 1].is_a(*PREDICATE_STARTS) else None


@define_rule(Category.COPULA, lemmas={"e", "era", "foi"})
def _convert_manner_cleft(cursor: Cursor) -> Rewrite:
    """é asi ki es ta prende -> that is how they learn"""
    is_cleft = cursor[1].english in ("like this", "like that") and cursor[2].is_a(Category.RELATIVE)
    if not is_cleft or not is_clause_start(cursor):
        return None
    how = replace(convert_word(cursor[2], Category.COMPLEMENTIZER, "how"), lemma="modi")
    return 3, [replace(convert_word(cursor[1], Category.PRONOUN, "that"), lemma="kel-la"), cursor[0], how]


@define_rule(Category.NEGATION, Category.COPULA, lemmas={"ka", "e"})
def _convert_contrastive_denial(cursor: Cursor) -> Rewrite:
    """es ta paga pur óra, ka é pur mês -> they pay by the hour, not by the month"""
    link = cursor[2]
    is_parallel = link.is_a(Category.PREPOSITION, Category.TONIC) or link.source.lower().startswith(("pur", "pa "))
    is_parallel |= link.category is cursor[-2].category and link.is_a(
        Category.NUMBER, Category.NOUN, Category.NAME, Category.ADVERB
    )
    is_parallel |= link.category is cursor[-3].category and link.is_a(Category.POSSESSIVE, Category.NUMBER)
    is_parallel |= link.category is cursor[-2].category is Category.ADJECTIVE and cursor[-3].is_a(Category.NOUN)
    is_parallel &= not cursor.words[0].has(Feature.CONDITIONAL) and not cursor.has_question_mark
    is_parallel &= not cursor.find_previous(Category.NEGATION) and link.english not in ("problem", "joke", "lie")
    has_predicate = any(word.is_a(*VERBS) for word in cursor.words_after[1:])
    if link.lemma == "pamodi" and any(word.lemma == "pamodi" for word in cursor.words_before):
        is_parallel, has_predicate = True, False
    is_denial = cursor[1].lemma == "e" if cursor[0].is_a(Category.NEGATION) else cursor[1].is_a(Category.NEGATION)
    if cursor[-1].english != "," or not is_denial or not is_parallel or has_predicate:
        return None
    denial = replace(convert_word(merge_sources(cursor[0], cursor[1]), Category.FIXED, "not"), lemma="")
    if link.source.lower().startswith("pur") and link.english.startswith("a "):
        return 3, [denial, replace(link, english=f"by the {link.english.removeprefix('a ')}")]
    return 3, [denial, replace(link, category=Category.FIXED, english="him") if link.lemma == "el" else link]


@define_rule(Category.ADJECTIVE, Category.ADVERB, Category.NOUN, english=SEMANTIC_CLASSES["clause_content_subject"])
def _convert_content_subject(cursor: Cursor) -> Rewrite:
    """inportanti é ki bu sta dretu -> the important thing is that you are fine; problema é ki -> the problem is that"""
    if not cursor[-1].is_a(Category.BOUNDARY, Category.SUBORDINATOR) or cursor[1].lemma != "e":
        return None
    subject = cursor[0]
    if not subject.is_a(Category.NOUN):
        adjective = {"better": "best", "worse": "worst"}.get(subject.english, subject.english)
        subject = convert_word(subject, Category.PRONOUN, f"the {adjective} thing")
    if cursor[2].is_a(Category.RELATIVE):
        return 3, [subject, cursor[1], convert_word(cursor[2], Category.COMPLEMENTIZER, "that")]
    return 1, [subject]


@define_rule(Category.PRONOUN, english={"this", "that"})
def _reorder_demonstrative_cleft(cursor: Cursor) -> Rewrite:
    """kel-la é ki N kre -> é kel-la ki N kre, as `_convert_demonstrative_cleft` expects"""
    if (
        is_clause_start(cursor)
        and cursor[1].is_a(Category.RELATIVE)
        and cursor[2].lemma == "e"
        and not any(word.is_a(*VERBS) for word in cursor.words_after[2:])
    ):
        return 2, [cursor[0]]
    is_cleft = is_clause_start(cursor) and cursor[1].lemma == "e" and cursor[2].is_a(Category.RELATIVE)
    return (2, [cursor[1], cursor[0]]) if is_cleft else None


# Applied before the noun phrase rules merge "bo mé" into a reflexive pronoun.
REFLEXIVE_CLEFT_RULES = (_convert_reflexive_cleft,)
CLEFT_RULES = (
    _convert_manner_cleft,
    _convert_contrastive_denial,
    _reorder_demonstrative_cleft,
    _convert_demonstrative_cleft,
    _move_cleft_negation,
    _convert_pronoun_cleft,
    _convert_restrictive_cleft,
    _convert_content_subject,
)
