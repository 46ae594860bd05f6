"""Topics, focus particles and the words that precede a subject."""

from dataclasses import replace

from kriolu.engine.to_english.cursor import Cursor
from kriolu.engine.to_english.nouns.pronouns import is_same_person
from kriolu.engine.to_english.rules.clefts import CLEFT_RULES
from kriolu.engine.to_english.rules.rewriting import Rewrite, convert_word, define_rule, merge_sources
from kriolu.engine.to_english.rules.spans import is_bare_dynamic_verb, is_clause_start, skip_noun_phrase
from kriolu.engine.to_english.word_classes import CHAINING_VERBS, SEMANTIC_CLASSES
from kriolu.engine.to_english.words import (
    CLAUSE_OPENERS,
    OBJECT_PARTS,
    PREDICATE_STARTS,
    VERBS,
    Category,
    Feature,
    Word,
)

FRONTED_ADVERBS = SEMANTIC_CLASSES["clause_fronted_adverb"]


@define_rule(Category.MARKER, Category.ADVERB)
def _move_preverbal_word(cursor: Cursor) -> Rewrite:
    """dja N kume -> N dja kume; inda N sta -> N inda sta"""
    word = cursor[0]
    is_fronted = word.english in FRONTED_ADVERBS and not cursor[-1].is_a(Category.PREPOSITION, Category.SUBJECT)
    is_fronted &= word.english in ("still", "never") or not cursor[-1].is_a(*PREDICATE_STARTS, Category.OBJECT)
    if is_fronted and word.lemma == "so" and cursor[1].is_a(Category.SUBJECT) and cursor[2].is_a(Category.NEGATION):
        return 1, [convert_word(word, Category.SUBORDINATOR, "it is just that", Feature.COORDINATING)]
    if word.english == "ever" and cursor[1].has(Feature.PERFECT) and cursor[2].is_a(Category.SUBJECT):
        return 3, [cursor[2], cursor[1], word.add_features(Feature.PREVERBAL)]
    subject_end = skip_noun_phrase(cursor, 1)
    has_noun_subject = subject_end > 1 and cursor[subject_end].is_a(*PREDICATE_STARTS)
    has_noun_subject &= not cursor[1].has(Feature.NEGATIVE)
    is_movable = word.english in ("still", "never", "always") or word.has(Feature.PERFECT)
    if is_movable and is_clause_start(cursor) and has_noun_subject:
        return subject_end, [*cursor.list_words(1, subject_end), word]
    is_fronted |= (
        word.english == "even" and word.source.lower() != "nen" and cursor[1].source.lower() in ("n", "nu", "bu")
    )
    if (word.has(Feature.PERFECT) or is_fronted) and cursor[1].is_a(Category.SUBJECT):
        return 2, [cursor[1], word]
    if (
        word.has(Feature.PERFECT)
        and cursor[1].is_a(Category.BOUNDARY)
        and any(each.has(Feature.PERFECT) for each in cursor.list_clause_before())
    ):
        return 1, []
    if word.has(Feature.PERFECT) and cursor[-1].is_a(Category.OBJECT) and cursor[-3].has(Feature.IMPERFECTIVE):
        return 1, [convert_word(word, Category.ADVERB, "right away", Feature.FUTURE)]
    if word.has(Feature.PERFECT) and not cursor[cursor.skip(1, Category.ADVERB)].is_a(*PREDICATE_STARTS):
        return 1, [convert_word(word, Category.ADVERB, word.english, Feature.PREVERBAL)]
    return None


@define_rule(Category.COPULA)
def _move_copula_negation(cursor: Cursor) -> Rewrite:
    """é ka -> ka é"""
    is_negated = cursor[1].is_a(Category.NEGATION) and not cursor[2].is_a(Category.MARKER)
    return (2, [cursor[1], cursor[0]]) if is_negated else None


@define_rule(Category.QUESTION, Category.SUBORDINATOR)
def _drop_question_particle(cursor: Cursor) -> Rewrite:
    """undi (é) ki -> undi; kantu anu ki -> kantu anu"""
    end = cursor.skip(1, Category.NOUN, Category.ADJECTIVE) if cursor[0].has(Feature.QUANTIFIER) else 1
    if (end > 1 or cursor[0].english in ("which", "how many people")) and cursor[end].lemma == "di":
        end = cursor.skip(end + 1, *OBJECT_PARTS)
    has_cleft_copula = cursor[end].lemma == "e" and cursor[end + 1].is_a(Category.RELATIVE)
    if cursor[end].is_a(Category.RELATIVE) or has_cleft_copula:
        words = cursor.list_words(0, end)
        if end == 1:
            words = [replace(cursor[0], features=cursor[0].features - {Feature.QUANTIFIER})]
        return end + 1 + has_cleft_copula, words
    return None


@define_rule(Category.RELATIVE)
def _drop_focus_particle(cursor: Cursor) -> Rewrite:
    """nha pai ki faze-l -> my father did it"""
    focus = cursor.list_clause_before()
    if not focus or any(word.is_a(*VERBS) for word in focus):
        return None
    is_first_clause = not cursor.find_previous(*VERBS, Category.PHRASE)
    is_alone = len(focus) == 1 and cursor[-2].is_a(Category.BOUNDARY)
    if cursor[-1].is_a(Category.TONIC) and (is_alone or focus[0].lemma == "so"):
        return 1, []
    is_named = cursor[-1].is_a(Category.NAME, Category.TONIC, Category.ADVERB) or focus[0].lemma == "so"
    is_focused = is_first_clause and (is_named or focus[0].is_a(Category.POSSESSIVE))
    if cursor[1].is_a(*PREDICATE_STARTS) and not focus[0].has(Feature.INDEFINITE):
        is_identified = focus[0].has(Feature.DEFINITE) or cursor[-1].is_a(Category.NOUN)
        is_described = focus[0].lemma in ("kel", "kes") and cursor[-1].is_a(Category.NOUN)
        is_identified &= not (is_described and cursor[1].has(Feature.IMPERFECTIVE))
        is_focused |= (is_first_clause and is_identified and cursor.has_final_mark) or (is_named and is_alone)
    return (1, []) if is_focused and not _has_later_predicate(cursor) else None


def _has_later_predicate(cursor: Cursor) -> bool:
    """Return whether a second verb after the cursor lacks a subject or governor, and so may be the main verb."""
    predicate_count, needs_verb = 0, False
    for offset in range(1, len(cursor.words_after) + 1):
        word, previous = cursor[offset], cursor[offset - 1]
        if word.is_a(*VERBS):
            is_governed = previous.english in CHAINING_VERBS or previous.is_a(Category.COPULA, Category.PREPOSITION)
            predicate_count += not (needs_verb or (is_governed and word.lemma != "e"))
            needs_verb = False
        elif predicate_count:
            needs_verb |= word.is_a(Category.SUBJECT, *CLAUSE_OPENERS) and not word.is_a(Category.BOUNDARY)
    return predicate_count != 1


@define_rule(Category.TONIC, Category.SUBJECT)
def _drop_topic_pronoun(cursor: Cursor) -> Rewrite:
    """ami N sta -> N sta; mi é -> N é"""
    if cursor[-1].is_a(Category.PREPOSITION, Category.VERB):
        return None
    if cursor[-1].is_a(Category.COPULA, Category.FIXED, Category.NOUN, Category.OBJECT) and cursor[1].english == ",":
        return None
    start = 2 if cursor[1].english == "," else 1
    end = cursor.skip(start, Category.ADVERB)
    if cursor[end].is_a(Category.SUBJECT) and is_same_person(cursor[0], cursor[end]):
        return end + 1, [cursor[end], *cursor.list_words(start, end)]
    if start == 1 and cursor[end].is_a(*PREDICATE_STARTS) and not cursor[-1].is_a(Category.COPULA):
        return 1, [replace(cursor[0], category=Category.SUBJECT)]
    return None


@define_rule(Category.SUBJECT, english={"he", "we", "you", "they"})
def _drop_resumptive_subject(cursor: Cursor) -> Rewrite:
    """nha mai el sta -> nha mai sta"""
    is_group = cursor[-1].english.endswith((" of us", " of you", " of them")) and not cursor[-1].is_a(Category.ADVERB)
    if is_group and not cursor[-2].is_a(Category.PREPOSITION, *VERBS):
        return 1, []
    start = -1
    while cursor[start].is_a(*OBJECT_PARTS, Category.CONJUNCTION) and not cursor[start].has(Feature.TIME):
        start -= 1
    topic = cursor.list_words(start + 1, 0)
    if cursor[0].english == "you" and not (cursor[0].has(Feature.PLURAL) and topic and topic[0].has(Feature.SECOND)):
        return None
    if cursor[0].english in ("we", "you") and not any(word.is_a(Category.TONIC, Category.PRONOUN) for word in topic):
        return None
    is_person = any(word.has(Feature.PERSON) or word.is_a(Category.NAME, Category.TONIC) for word in topic)
    is_plural = any(word.has(Feature.PLURAL) or word.is_a(Category.CONJUNCTION) for word in topic)
    agrees = is_plural == cursor[0].has(Feature.PLURAL) and not cursor[-1].is_a(Category.CONJUNCTION)
    is_person &= not cursor[start].is_a(Category.QUESTION) or not cursor[start].has(Feature.QUANTIFIER)
    return (1, []) if is_person and agrees and cursor[start].is_a(*CLAUSE_OPENERS) else None


@define_rule(Category.COPULA, lemmas={"e"})
def _drop_cleft_copula(cursor: Cursor) -> Rewrite:
    """Ana é ki sabe -> Ana knows; é mi ki ta paga -> I will pay"""
    is_pronoun_cleft = (
        cursor[1].is_a(Category.TONIC) and cursor[2].is_a(Category.RELATIVE) and cursor[3].has(Feature.IMPERFECTIVE)
    )
    is_pronoun_cleft &= not any(word.lemma in ("tudu", "senpri") for word in cursor.words_after)
    if cursor[1].english == "what" and cursor[1].is_a(Category.ADJECTIVE) and cursor[2].is_a(Category.COPULA):
        return 2, []
    if is_pronoun_cleft and not cursor[-1].is_a(Category.NEGATION):
        return 3, [replace(cursor[1], category=Category.SUBJECT)]
    is_focused = cursor[-1].is_a(Category.NOUN, Category.NAME, Category.TONIC, Category.SUBJECT, Category.ADVERB)
    is_focused |= cursor[-1].is_a(Category.ADJECTIVE) and cursor[-2].is_a(
        Category.DEGREE, Category.NOUN, Category.DETERMINER
    )
    is_focused |= cursor[-1].is_a(Category.VERB) and cursor.words[0].english in ("who", "whoever")
    has_gap = cursor[2].is_a(*PREDICATE_STARTS) or (cursor[-1].is_a(Category.ADVERB) and cursor[-1].lemma != "mas")
    return (2, []) if is_focused and cursor[1].is_a(Category.RELATIVE) and has_gap else None


@define_rule(Category.PREPOSITION, lemmas={"di"})
def _merge_fronted_source(cursor: Cursor) -> Rewrite:
    """di li bu ta odja mar -> from here you see the sea"""
    if not is_clause_start(cursor) or cursor[1].lemma not in ("li", "la") or not cursor[2].is_a(Category.SUBJECT):
        return None
    return 2, [
        convert_word(
            replace(merge_sources(cursor[0], cursor[1]), lemma=""), Category.ADVERB, f"from {cursor[1].english}"
        )
    ]


@define_rule(Category.COPULA, lemmas={"e"})
def _front_asked_price(cursor: Cursor) -> Rewrite:
    """é kantu ti sentru? -> how much is it to the center?"""
    is_asked = cursor[-1].is_a(Category.BOUNDARY) and cursor[1].english == "how much"
    if not is_asked or not cursor[2].is_a(Category.PREPOSITION):
        return None
    link = replace(cursor[2], english="to", lemma="") if cursor[2].english == "until" else cursor[2]
    return 3, [cursor[1], Word(Category.SUBJECT, "it"), cursor[0], link]


@define_rule(Category.VERB)
def _front_commanded_subject(cursor: Cursor) -> Rewrite:
    """papia ku el bo -> you talk to him"""
    if not cursor[-1].is_a(Category.BOUNDARY) or not is_bare_dynamic_verb(cursor[0]):
        return None
    *predicate, pronoun = cursor.list_words_until(0, Category.BOUNDARY)
    if pronoun.lemma != "bo" or not predicate or any(word.is_a(*VERBS) for word in predicate[1:]):
        return None
    if " " in predicate[-1].lemma or not predicate[-1].is_a(Category.VERB, Category.TONIC, Category.OBJECT):
        return None
    verb = cursor[0].add_features(Feature.IMPERATIVE)
    return len(predicate) + 1, [convert_word(pronoun, Category.FIXED, "you"), verb, *predicate[1:]]


@define_rule(Category.SUBJECT, Category.TONIC, english={"you"})
def _convert_polite_vocative(cursor: Cursor) -> Rewrite:
    """obrigadu, nhu -> thank you, sir"""
    title = {"nhu": "sir", "nho": "sir", "nha": "ma'am"}.get(cursor[0].source.lower())
    is_vocative = cursor[-1].is_a(Category.BOUNDARY) and cursor[1].is_a(Category.BOUNDARY) and len(cursor.words) > 2
    return (1, [convert_word(cursor[0], Category.FIXED, title)]) if title and is_vocative else None


SUBJECT_RULES = (
    _front_commanded_subject,
    _front_asked_price,
    _merge_fronted_source,
    _move_preverbal_word,
    _move_copula_negation,
    *CLEFT_RULES,
    _drop_question_particle,
    _drop_cleft_copula,
    _drop_focus_particle,
    _convert_polite_vocative,
    _drop_topic_pronoun,
    _drop_resumptive_subject,
)
