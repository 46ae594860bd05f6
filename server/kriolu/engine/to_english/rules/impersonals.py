"""Verbs whose subject follows them or is missing."""

from dataclasses import replace

from kriolu.engine.to_english.cursor import Cursor
from kriolu.engine.to_english.rules.rewriting import Rewrite, convert_word, define_rule
from kriolu.engine.to_english.rules.spans import (
    is_clause_start,
    skip_noun_phrase,
    skip_verb_particles,
)
from kriolu.engine.to_english.semantic_classes import is_in_class
from kriolu.engine.to_english.word_classes import (
    DURATION_NOUNS,
)
from kriolu.engine.to_english.words import (
    CLAUSE_OPENERS,
    PREDICATE_STARTS,
    SPECIFIERS,
    Category,
    Feature,
    Word,
)

PRESENTATIVE_VERBS = frozenset({"be missing", "be left", "happen", "appear", "fit", "come", "arrive", "stay", "be"})


def _lacks_subject(cursor: Cursor) -> bool:
    """Return whether only adverbs, verb particles and a place phrase precede the cursor in its clause."""
    clause = cursor.list_clause_before()
    if cursor[-len(clause) - 1].is_a(Category.RELATIVE, Category.QUESTION):
        return False
    start = -len(clause)
    if cursor[start].lemma == "na":
        start = skip_noun_phrase(cursor, start + 1)
    return all(word.is_a(Category.ADVERB, Category.MARKER, Category.NEGATION) for word in cursor.list_words(start, 0))


@define_rule(Category.NOUN, Category.VERB, lemmas={"falta"})
def _convert_remaining_amount(cursor: Cursor) -> Rewrite:
    """falta so sinku dia pa bu ben -> there are only five days left until you come"""
    start = 1 + (cursor[1].lemma == "so")
    end = skip_noun_phrase(cursor, start)
    if not _lacks_subject(cursor) or end == start or cursor[start].is_a(Category.OBJECT, Category.SUBJECT):
        return None
    if cursor[end - 1].english not in DURATION_NOUNS:
        return 1, [
            convert_word(cursor[0], Category.VERB, "be missing", Feature.STATIVE, *cursor[0].features & {Feature.PAST})
        ]
    verb = convert_word(cursor[0], Category.VERB, "have", Feature.STATIVE, *cursor[0].features & {Feature.PAST})
    words = [replace(verb, lemma="ten"), *cursor.list_words(1, end), Word(Category.FIXED, "left")]
    if start == 2:
        words[:2] = [words[1].add_features(Feature.PREVERBAL), words[0]]
    subject_end = skip_noun_phrase(cursor, end + 1)
    if cursor[end].lemma != "pa" or subject_end == end + 1:
        return end, words
    category = Category.SUBORDINATOR if cursor[subject_end].is_a(*PREDICATE_STARTS) else Category.PREPOSITION
    return end + 1, [*words, replace(convert_word(cursor[end], category, "until", Feature.IRREALIS), lemma="ti")]


@define_rule(Category.MARKER, Category.NEGATION, Category.PRONOUN)
def _convert_marked_lack(cursor: Cursor) -> Rewrite:
    """sa ta falta-m dôs mil -> I need two thousand; nada ka ta falta-bu -> you won't lack anything"""
    start = int(cursor[0].english == "nothing")
    verb_offset = skip_verb_particles(cursor, start)
    if not is_clause_start(cursor) or cursor[verb_offset].lemma != "falta":
        return None
    if not cursor[verb_offset + 1].is_a(Category.OBJECT):
        return None
    subject = replace(cursor[verb_offset + 1], category=Category.SUBJECT)
    particles = cursor.list_words(start, verb_offset)
    if not any(word.is_a(Category.NEGATION) for word in particles):
        return verb_offset + 2, [subject, convert_word(cursor[verb_offset], Category.VERB, "need", Feature.STATIVE)]
    is_future = any(word.has(Feature.IMPERFECTIVE) for word in particles)
    verb = convert_word(cursor[verb_offset], Category.VERB, "lack", Feature.FUTURE if is_future else Feature.STATIVE)
    return verb_offset + 2, [subject, *particles, verb, *cursor.list_words(0, start)]


@define_rule(Category.ADVERB, Category.MARKER, Category.NEGATION, Category.VERB, Category.COPULA)
def _front_postverbal_subject(cursor: Cursor) -> Rewrite:
    """ka kontise-nu nada -> nothing happened to us; ta kabe so kuatu algen -> only four people fit"""
    group_start = int(cursor[0].lemma == "so")
    verb_offset = skip_verb_particles(cursor, group_start + (cursor[0].english == "still"))
    verb = cursor[verb_offset]
    if verb.english not in PRESENTATIVE_VERBS or cursor[-1].is_a(Category.MARKER, Category.NEGATION):
        return None
    group_end = verb_offset + 1 + (verb.english == "happen" and cursor[verb_offset + 1].is_a(Category.OBJECT))
    start = group_end + (cursor[group_end].lemma == "so")
    end = skip_noun_phrase(cursor, start)
    is_restricted = group_start > 0 or start > group_end
    if end == start or cursor[start].is_a(Category.OBJECT, Category.SUBJECT) or not _lacks_subject(cursor):
        return None
    if cursor[end].is_a(Category.RELATIVE) or not _may_be_subject(
        verb, cursor.list_words(start, end), is_restricted=is_restricted
    ):
        return None
    group = cursor.list_words(group_start, group_end)
    if verb.english == "stay":
        group[-1] = convert_word(verb, Category.VERB, "be left", Feature.STATIVE, *verb.features & {Feature.PAST})
    subject = [*cursor.list_words(0, group_start), *cursor.list_words(group_end, end)]
    if verb.is_a(Category.COPULA) and cursor[end].english == "well":
        return end + 1, [*subject, *group, convert_word(cursor[end], Category.ADJECTIVE, "fine")]
    return end, [*subject, *group]


def _may_be_subject(verb: Word, phrase: list[Word], *, is_restricted: bool) -> bool:
    match verb.english:
        case "be":
            return phrase[0].english == "everything" and verb.has(Feature.TEMPORARY)
        case "stay":
            return is_restricted and not any(word.english in DURATION_NOUNS for word in phrase)
        case "fit":
            return phrase[0].is_a(*SPECIFIERS, Category.PRONOUN)
        case "come" | "arrive":
            return phrase[0].english in ("someone", "nobody", "people")
    return True


@define_rule(Category.MARKER, Category.NEGATION)
def _insert_generic_seller(cursor: Cursor) -> Rewrite:
    """undi ki ta bende pon? -> where do they sell bread?"""
    verb_offset = skip_verb_particles(cursor, 0)
    is_service = cursor[verb_offset].english in ("sell", "accept", "rent", "serve", "fix", "repair", "exchange")
    follows_place = cursor[-1].english == "where" or (cursor[-1].lemma in ("li", "la") and is_clause_start(cursor, -1))
    if not is_service or not follows_place or not cursor[verb_offset].is_a(Category.VERB):
        return None
    subject = Word(Category.SUBJECT, "they", features=frozenset({Feature.PLURAL}))
    return verb_offset + 1, [
        subject,
        *cursor.list_words(0, verb_offset),
        cursor[verb_offset].add_features(Feature.HABITUAL),
    ]


@define_rule(Category.PREPOSITION, english={"like"})
def _convert_subjectless_manner(cursor: Cursor) -> Rewrite:
    """skrebe-l sima sta na pasaporti -> write it as it is in the passport"""
    if not cursor[1].is_a(Category.COPULA):
        return None
    return 1, [convert_word(cursor[0], Category.SUBORDINATOR, "as")]


@define_rule(Category.VERB, english={"see if", "check if"})
def _split_embedded_existential(cursor: Cursor) -> Rewrite:
    """djobe si ten ovu -> see if there are eggs"""
    if not cursor[1].is_a(*PREDICATE_STARTS):
        return None
    verb = convert_word(cursor[0], Category.VERB, cursor[0].english.removesuffix(" if"))
    return 1, [verb, Word(Category.SUBORDINATOR, "if", "si")]


@define_rule(Category.NOUN, lemmas={"falta"})
def _convert_asked_remainder(cursor: Cursor) -> Rewrite:
    """kantu ki inda falta? -> how much is still left?"""
    clause = cursor.list_clause_before()
    is_asked = cursor[-len(clause) - 1].is_a(Category.QUESTION) and all(word.is_a(Category.ADVERB) for word in clause)
    return (1, [convert_word(cursor[0], Category.VERB, "be left", Feature.STATIVE)]) if is_asked else None


@define_rule(Category.NOUN)
def _convert_topic_existential(cursor: Cursor) -> Rewrite:
    """kel ramédi ka ten li -> that medicine is not available here"""
    verb_offset = skip_verb_particles(cursor, 1)
    verb = cursor[verb_offset]
    is_located = cursor[verb_offset + 1].lemma in ("li", "la") and cursor[verb_offset + 2].is_a(Category.BOUNDARY)
    if verb.lemma != "ten" or not is_located or cursor[0].has(Feature.PERSON) or cursor.find_previous(*CLAUSE_OPENERS):
        return None
    return verb_offset + 1, [*cursor.list_words(0, verb_offset), replace(verb, english="be available", lemma="")]


@define_rule(Category.MARKER, Category.VERB)
def _front_affected_subject(cursor: Cursor) -> Rewrite:
    """kai-m telemóvel -> my phone fell; dja kaba agu -> the water has run out"""
    verb_offset = cursor.skip(0, Category.MARKER)
    verb, owner = cursor[verb_offset], cursor[verb_offset + 1]
    has_owner = owner.is_a(Category.OBJECT)
    end = verb_offset + 1 + has_owner
    if not cursor[-1].is_a(Category.BOUNDARY, Category.SUBORDINATOR) or not cursor[end].is_a(Category.NOUN):
        return None
    markers = cursor.list_words(0, verb_offset)
    if verb.lemma == "kaba" and is_in_class(cursor[end], "clause_supply_noun"):
        return end + 1, [cursor[end], *markers, replace(verb, english="run out")]
    if not has_owner or verb.english not in ("fall", "die", "hurt", "run away"):
        return None
    return end + 1, [replace(owner, category=Category.POSSESSIVE), cursor[end], *markers, verb]


@define_rule(Category.VERB, lemmas={"kusta"})
def _convert_effort(cursor: Cursor) -> Rewrite:
    """kusta-m kridita -> it is hard for me to believe"""
    if not cursor[1].is_a(Category.OBJECT) or not cursor[2].is_a(Category.VERB) or not _lacks_subject(cursor):
        return None
    verb = convert_word(
        cursor[0],
        Category.VERB,
        "be hard for",
        Feature.STATIVE,
        Feature.IMPERSONAL,
        *cursor[0].features & {Feature.PAST},
    )
    return 2, [verb, cursor[1], Word(Category.PREPOSITION, "for", "pa")]


@define_rule(Category.VERB, english={"need"})
def _insert_subject_of_need(cursor: Cursor) -> Rewrite:
    """meste paga antis -> you need to pay before"""
    is_impersonal = cursor.index == 0 and cursor[1].is_a(Category.VERB)
    return (1, [Word(Category.SUBJECT, "you"), cursor[0]]) if is_impersonal else None


IMPERSONAL_RULES = (
    _insert_subject_of_need,
    _front_affected_subject,
    _convert_effort,
    _convert_asked_remainder,
    _convert_topic_existential,
    _convert_marked_lack,
    _convert_remaining_amount,
    _front_postverbal_subject,
    _insert_generic_seller,
    _convert_subjectless_manner,
    _split_embedded_existential,
)
