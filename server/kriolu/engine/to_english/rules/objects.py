"""Objects that English requires, reorders or turns into possessives."""

from dataclasses import replace
from itertools import pairwise

from kriolu.engine.to_english.cursor import Cursor
from kriolu.engine.to_english.pronouns import is_same_person
from kriolu.engine.to_english.rules.rewriting import Rewrite, convert_word, define_rule
from kriolu.engine.to_english.word_classes import RECURRING_NOUNS
from kriolu.engine.to_english.words import (
    BOUNDARY,
    OBJECT_PARTS,
    PREDICATE_STARTS,
    SPECIFIERS,
    Category,
    Feature,
    Word,
)

TRANSITIVE_VERBS = frozenset(
    {"like", "love", "do", "solve", "fix", "believe", "find", "make", "bring", "deserve", "use", "need", "buy", "send"}
)
# The object pronoun of these verbs owns the noun after it.
DEPRIVING_VERBS = frozenset({"steal", "rob", "break", "cut", "measure", "tear", "spoil", "damage", "hide", "lose"})
EXAM_NOUNS = frozenset({"exam", "test", "interview"})


@define_rule(Category.VERB, english={"want"})
def _complete_want(cursor: Cursor) -> Rewrite:
    """N kre ki bu ben -> I want you to come; si bu ka kre -> if you don't want to"""
    if cursor[1].is_a(Category.RELATIVE, Category.COMPLEMENTIZER) and cursor[2].is_a(Category.SUBJECT):
        return 2, [cursor[0], replace(convert_word(cursor[1], Category.PREPOSITION, "for"), lemma="pa")]
    has_fronted_object = any(word.is_a(Category.QUESTION, Category.RELATIVE) for word in cursor.words_before)
    is_final = cursor[1].is_a(Category.BOUNDARY) and not has_fronted_object
    return (1, [cursor[0], Word(Category.FIXED, "to")]) if is_final else None


@define_rule(Category.VERB, lemmas={"pidi"})
def _convert_request(cursor: Cursor) -> Rewrite:
    """pidi-m dinheru -> ask me for money"""
    if not cursor[1].is_a(Category.OBJECT) or not cursor[2].is_a(Category.NOUN, Category.DETERMINER, Category.PRONOUN):
        return None
    return 2, [replace(cursor[0], english="ask"), cursor[1], Word(Category.FIXED, "for")]


@define_rule(Category.VERB, english=TRANSITIVE_VERBS)
def _complete_transitive_verb(cursor: Cursor) -> Rewrite:
    """N gosta (txeu) -> I like it (a lot)"""
    has_fronted_object = cursor[-1].lemma in ("pa", "di", "a") or any(
        word.is_a(Category.QUESTION)
        or (word.is_a(Category.RELATIVE) and not previous.is_a(Category.ADJECTIVE, Category.VERB))
        for previous, word in pairwise([BOUNDARY, *cursor.words_before])
    )
    is_final = cursor[cursor.skip(1, Category.ADVERB)].is_a(Category.BOUNDARY, Category.SUBORDINATOR)
    return (1, [cursor[0], Word(Category.FIXED, "it")]) if is_final and not has_fronted_object else None


@define_rule(Category.VERB)
def _move_adverb_after_object(cursor: Cursor) -> Rewrite:
    """gosta txeu di pexi -> like fish a lot"""
    verb, adverb = cursor[0], cursor[1]
    if not adverb.is_a(Category.ADVERB) or adverb.has(Feature.PREVERBAL) or adverb.lemma.endswith(" di"):
        return None
    start = 3 if verb.lemma.endswith(f" {cursor[2].lemma}") and cursor[2].is_a(Category.PREPOSITION) else 2
    end = cursor.skip(start, *OBJECT_PARTS)
    is_whole_object = cursor[end].lemma not in ("di", "ki") and not cursor[end].is_a(*PREDICATE_STARTS)
    is_whole_object &= not any(word.english in RECURRING_NOUNS for word in cursor.list_words(start, end))
    if end == start or not is_whole_object or cursor[start].is_a(Category.NUMBER):
        return start, [verb, adverb]
    return end, [verb, *cursor.list_words(start, end), adverb]


@define_rule(Category.VERB, lemmas={"odja", "konxe"})
def _complete_reciprocal(cursor: Cursor) -> Rewrite:
    """nu ta odja manhan -> we will see each other tomorrow; nu konxe na festa -> we met at the party"""
    subject, following = cursor.find_previous(Category.SUBJECT), cursor[1]
    is_relativized = cursor.find_previous(Category.RELATIVE) and cursor[-3].english not in RECURRING_NOUNS
    has_object = is_relativized or not following.is_a(Category.BOUNDARY, Category.ADVERB, Category.PREPOSITION)
    if subject is None or not subject.has(Feature.PLURAL) or has_object:
        return None
    if cursor[0].lemma == "konxe" and cursor[-1] is subject and not following.has(Feature.DURATION):
        return 1, [convert_word(cursor[0], Category.VERB, "meet")]
    return (1, [cursor[0], Word(Category.PRONOUN, "each other")]) if subject.has(Feature.FIRST) else None


@define_rule(Category.VERB, english=DEPRIVING_VERBS)
def _convert_deprived_owner(cursor: Cursor) -> Rewrite:
    """furta-m (nha) kartera -> steal my wallet"""
    owner, following = cursor[1], cursor[2]
    has_possessive = following.is_a(Category.POSSESSIVE) and is_same_person(owner, following)
    if not owner.is_a(Category.OBJECT) or not (has_possessive or following.is_a(Category.NOUN)):
        return None
    return 2 + has_possessive, [cursor[0], replace(owner, category=Category.POSSESSIVE)]


@define_rule(Category.VERB, lemmas={"lenbra"})
def _convert_reminder(cursor: Cursor) -> Rewrite:
    """lenbra-m nha téra -> remind me of my country"""
    if not cursor[1].is_a(Category.OBJECT) or not cursor[2].is_a(*OBJECT_PARTS, Category.PREPOSITION):
        return None
    preposition = [] if cursor[2].is_a(Category.PREPOSITION) else [Word(Category.FIXED, "of")]
    return 2, [replace(cursor[0], english="remind"), cursor[1], *preposition]


@define_rule(Category.VERB, english={"pass", "fail"})
def _drop_exam_preposition(cursor: Cursor) -> Rewrite:
    """pasa na izami -> pass the exam"""
    is_exam = cursor[1].lemma == "na" and cursor[cursor.skip(2, *SPECIFIERS)].english.split(" ")[-1] in EXAM_NOUNS
    return (2, [cursor[0]]) if is_exam else None


OBJECT_RULES = (
    _complete_want,
    _convert_request,
    _complete_reciprocal,
    _convert_deprived_owner,
    _convert_reminder,
    _drop_exam_preposition,
    _complete_transitive_verb,
    _move_adverb_after_object,
)
