"""Clefts, and the focus adverbs even, only, also and all."""

from dataclasses import replace

from kriolu.engine.to_english.cursor import Cursor
from kriolu.engine.to_english.pronouns import get_reflexive_form, is_same_person
from kriolu.engine.to_english.rules.rewriting import Rewrite, convert_word, define_rule
from kriolu.engine.to_english.rules.spans import (
    is_clause_start,
    skip_noun_phrase,
    skip_verb_particles,
)
from kriolu.engine.to_english.semantic_classes import SEMANTIC_CLASSES
from kriolu.engine.to_english.word_classes import (
    CHAINING_VERBS,
    RECURRING_NOUNS,
)
from kriolu.engine.to_english.words import (
    CLAUSE_OPENERS,
    PREDICATE_STARTS,
    VERBS,
    Category,
    Feature,
    Word,
)
from kriolu.text import fold_text


@define_rule(english={"nor"})
def _convert_initial_not_even(cursor: Cursor) -> Rewrite:
    """nen N ka odja-l -> I didn't even see him; nen agu N ka bebe -> I didn't even drink water"""
    if not is_clause_start(cursor) or sum(word.english == "nor" for word in cursor.words) > 1:
        return None
    end = skip_noun_phrase(cursor, 1)
    has_topic = end > 1 and cursor[end].is_a(Category.SUBJECT)
    verb_offset = skip_verb_particles(cursor, end + has_topic)
    if end == 1 or not cursor[end + has_topic].is_a(Category.NEGATION) or not cursor[verb_offset].is_a(*VERBS):
        return None
    even = convert_word(cursor[0], Category.ADVERB, "even")
    if cursor[1].is_a(Category.SUBJECT):
        return verb_offset, [*cursor.list_words(1, verb_offset), even]
    if not has_topic:
        return 1, [even]
    if is_same_person(cursor[1], cursor[end]):
        return end, [even]
    return verb_offset + 1, [
        *cursor.list_words(end, verb_offset),
        even,
        cursor[verb_offset],
        *cursor.list_words(1, end),
    ]


@define_rule(english={"nor"})
def _convert_preverbal_not_even(cursor: Cursor) -> Rewrite:
    """el nen liga -> he didn't even call"""
    verb_offset = skip_verb_particles(cursor, 1)
    follows_subject = cursor[-1].is_a(Category.SUBJECT, Category.TONIC, Category.NOUN, Category.NAME)
    is_first_verb = not any(word.is_a(*VERBS) for word in cursor.list_clause_before())
    if not follows_subject or not is_first_verb or not cursor[verb_offset].is_a(*VERBS):
        return None
    markers = [word for word in cursor.list_words(1, verb_offset) if word.is_a(Category.MARKER)]
    return verb_offset, [
        Word(Category.NEGATION, "not", "ka"),
        *markers,
        convert_word(cursor[0], Category.ADVERB, "even"),
    ]


@define_rule(Category.VERB)
def _move_complement_focus(cursor: Cursor) -> Rewrite:
    """N kre so durmi -> I just want to sleep; N ka kre nen odja-l -> I don't even want to see him"""
    verb, particle = cursor[0], cursor[1]
    if not cursor[2].is_a(Category.VERB) or not (verb.english in CHAINING_VERBS or verb.lemma == "konsigi"):
        return None
    english = {"so": "just", "nen": "even"}.get(particle.lemma)
    if english is None or verb.english in ("go", "come", "leave"):
        return None
    adverb = convert_word(particle, Category.ADVERB, english, Feature.PREVERBAL)
    if verb.lemma == "konsigi":
        return 2, [replace(verb, english="manage"), replace(adverb, features=frozenset())]
    return None if verb.has(Feature.MODAL) and english == "just" else (2, [adverb, verb])


@define_rule(english={"until"})
def _convert_scalar_until(cursor: Cursor) -> Rewrite:
    """até nha mai ri -> even my mother laughed; el até txora -> he even cried"""
    if fold_text(cursor[0].source) not in ("ate", "te"):
        return None
    even = convert_word(cursor[0], Category.ADVERB, "even", Feature.PREVERBAL)
    is_first_verb = not any(word.is_a(*VERBS) for word in cursor.list_clause_before())
    follows_subject = cursor[-1].is_a(Category.SUBJECT, Category.TONIC, Category.NOUN, Category.NAME)
    if follows_subject and is_first_verb and cursor[1].is_a(*PREDICATE_STARTS):
        return 1, [even]
    end = skip_noun_phrase(cursor, 1)
    is_time = any(
        word.has(Feature.TIME) or word.is_a(Category.NUMBER) or word.english in RECURRING_NOUNS
        for word in cursor.list_words(1, end)
    )
    has_topic = cursor[1].is_a(Category.TONIC) and is_same_person(cursor[1], cursor[end])
    has_main_clause = any(
        word.is_a(Category.SUBJECT) or word.english == "," for word in cursor.words_after[end - 1 + has_topic :]
    )
    if not is_clause_start(cursor) or end == 1 or is_time or has_main_clause:
        return None
    if not cursor[end + has_topic].is_a(*PREDICATE_STARTS):
        return None
    return (2, [cursor[1], even]) if cursor[1].is_a(Category.SUBJECT) else (1, [replace(even, features=frozenset())])


@define_rule(Category.ADVERB, english={"also"})
def _move_negated_also(cursor: Cursor) -> Rewrite:
    """mi tanbê N ka sabe -> I don't know either"""
    clause = cursor.list_words_until(1, *CLAUSE_OPENERS, Category.CONJUNCTION)
    is_negated = cursor[1 + cursor[1].is_a(Category.SUBJECT)].is_a(Category.NEGATION)
    if not is_negated or not cursor[len(clause) + 1].is_a(Category.BOUNDARY):
        return None
    return len(clause) + 1, [*clause, convert_word(cursor[0], Category.ADVERB, "either")]


@define_rule(Category.COPULA)
def _convert_demonstrative_cleft(cursor: Cursor) -> Rewrite:
    """ka é kel-la ki N fla -> that is not what I said"""
    end = 2 + (cursor[2].english == "really")
    is_demonstrative = cursor[1].is_a(Category.PRONOUN) and cursor[1].english in ("this", "that")
    if not is_demonstrative or not cursor[end].is_a(Category.RELATIVE):
        return None
    if not is_clause_start(cursor, -cursor[-1].is_a(Category.NEGATION)):
        return None
    emphasis = [convert_word(cursor[2], Category.ADVERB, "exactly")] if end == 3 else []
    what = replace(convert_word(cursor[end], Category.QUESTION, "what", Feature.NOMINAL), lemma="kel ki")
    return end + 1, [cursor[1], cursor[0], *emphasis, what]


@define_rule(Category.NEGATION)
def _move_cleft_negation(cursor: Cursor) -> Rewrite:
    """ka kel-la é -> kel-la ka é, after the demonstrative of a cleft was fronted"""
    is_cleft = cursor[1].is_a(Category.PRONOUN) and cursor[2].is_a(Category.COPULA)
    return (2, [cursor[1], cursor[0]]) if is_cleft and cursor[1].english in ("this", "that") else None


@define_rule(Category.COPULA, lemmas={"e", "foi"})
def _convert_reflexive_cleft(cursor: Cursor) -> Rewrite:
    """é bo mé ki faze-l? -> did you do it yourself?"""
    is_cleft = cursor[1].is_a(Category.TONIC) and cursor[2].english == "really" and cursor[3].is_a(Category.RELATIVE)
    if not is_cleft or not cursor[-1].is_a(Category.BOUNDARY) or not cursor[4].is_a(*PREDICATE_STARTS):
        return None
    predicate = cursor.list_words_until(4, *CLAUSE_OPENERS)
    reflexive = convert_word(cursor[2], Category.ADVERB, get_reflexive_form(cursor[1]))
    return 4 + len(predicate), [replace(cursor[1], category=Category.SUBJECT), *predicate, reflexive]


@define_rule(Category.TONIC)
def _convert_pronoun_cleft(cursor: Cursor) -> Rewrite:
    """bo ki sabe kuze ki bu kre -> you are the one who knows what you want"""
    if not cursor[-1].is_a(Category.BOUNDARY) or not cursor[1].is_a(Category.RELATIVE):
        return None
    predicate = cursor.list_words_until(2, Category.BOUNDARY)
    is_complex = sum(word.is_a(*VERBS) for word in predicate) > 1
    is_linked = any(word.is_a(*CLAUSE_OPENERS, Category.CONJUNCTION) for word in predicate)
    if not is_complex or not is_linked or not cursor[2].is_a(*PREDICATE_STARTS):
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
    if cursor[end + 1].lemma == "fika" and cursor[end + 2].is_a(Category.BOUNDARY):
        subject = replace(focus[-1], category=Category.PRONOUN) if focus[-1].is_a(Category.ADVERB) else focus[-1]
        return end + 2, [*focus[:-1], subject, convert_word(cursor[end + 1], Category.VERB, "be left", Feature.STATIVE)]
    return (end + 1, focus) if cursor[end + 1].is_a(*PREDICATE_STARTS) else None


@define_rule(Category.ADJECTIVE, english={"important", "bad", "good", "strange", "funny", "sad", "essential"})
def _convert_adjective_subject(cursor: Cursor) -> Rewrite:
    """inportanti é ki bu sta dretu -> the important thing is that you are fine"""
    if not cursor[-1].is_a(Category.BOUNDARY, Category.SUBORDINATOR) or cursor[1].lemma != "e":
        return None
    subject = convert_word(cursor[0], Category.PRONOUN, f"the {cursor[0].english} thing")
    if cursor[2].is_a(Category.RELATIVE):
        return 3, [subject, cursor[1], convert_word(cursor[2], Category.COMPLEMENTIZER, "that")]
    return 1, [subject]


@define_rule(Category.VERB, english=SEMANTIC_CLASSES["clause_intransitive_verb"])
def _move_floating_quantifier(cursor: Cursor) -> Rewrite:
    """es bai tudu -> they all went"""
    is_plural = any(word.has(Feature.PLURAL) or word.english.endswith("people") for word in cursor.list_clause_before())
    is_group = is_plural or (cursor[0].has(Feature.IMPERATIVE) and cursor[0].lemma != "fla")
    if cursor[1].english != "everything" or not is_group or cursor[2].is_a(Category.RELATIVE, Category.QUESTION):
        return None
    return 2, [convert_word(cursor[1], Category.ADVERB, "all", Feature.PREVERBAL), cursor[0]]


@define_rule(english={"nor"})
def _convert_clausal_nor(cursor: Cursor) -> Rewrite:
    """N ka kume nen N ka bebe -> I didn't eat and I didn't drink"""
    follows_negation = any(word.is_a(Category.NEGATION) for word in cursor.list_clause_before())
    if not follows_negation or not cursor[1].is_a(Category.SUBJECT) or not cursor[2].is_a(Category.NEGATION):
        return None
    return 1, [replace(cursor[0], english="and", lemma="y")]


@define_rule(Category.VERB)
def _move_object_not_even(cursor: Cursor) -> Rewrite:
    """N ka ten nen pon -> I don't even have bread"""
    end = 1 + cursor[1].is_a(Category.OBJECT)
    is_negated = cursor[-1 - cursor[-1].is_a(Category.MARKER)].is_a(Category.NEGATION)
    has_subject = any(word.is_a(Category.SUBJECT, Category.NOUN) for word in cursor.list_clause_before())
    if cursor[end].english != "nor" or not is_negated or not has_subject or not cursor[end + 1].is_a(Category.NOUN):
        return None
    if sum(word.english == "nor" for word in cursor.words) > 1:
        return None
    return end + 1, [convert_word(cursor[end], Category.ADVERB, "even"), *cursor.list_words(0, end)]


FOCUS_RULES = (
    _convert_reflexive_cleft,
    _convert_clausal_nor,
    _move_object_not_even,
    _convert_initial_not_even,
    _convert_preverbal_not_even,
    _move_complement_focus,
    _convert_scalar_until,
    _move_negated_also,
)
CLEFT_RULES = (
    _convert_demonstrative_cleft,
    _move_cleft_negation,
    _convert_pronoun_cleft,
    _convert_restrictive_cleft,
    _convert_adjective_subject,
)
FLOATING_QUANTIFIER_RULES = (_move_floating_quantifier,)
