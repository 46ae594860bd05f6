"""The uses of "fika" and "anda" with a predicate."""

from dataclasses import replace

from kriolu.engine.to_english.cursor import Cursor
from kriolu.engine.to_english.rules.rewriting import Rewrite, convert_word, define_rule, merge_sources
from kriolu.engine.to_english.word_classes import DURATION_NOUNS, is_in_class
from kriolu.engine.to_english.words import CLAUSE_OPENERS, PERFECT_MARKER, SPECIFIERS, Category, Feature, Word

FIKA_LEMMAS = frozenset({"fika", "fikaba"})
DISTANCE_WORDS = ("lonji", "pertu")
LANDMARK_PREPOSITIONS = ("next to", "beside", "behind", "in front of", "across from", "opposite", "between")


def _find_subject(cursor: Cursor) -> Word | None:
    """Return the first pronoun or noun of the clause, which may follow the verb in a question."""
    words = (*cursor.list_clause_before(), *cursor.list_clause_after())
    nominals = (word for word in words if word.is_a(Category.SUBJECT, Category.NOUN, Category.NAME))
    return next((word for word in nominals if word.english not in DURATION_NOUNS), None)


def _is_inanimate(subject: Word) -> bool:
    return not subject.is_a(Category.SUBJECT) and not subject.has(Feature.PERSON)


@define_rule(Category.VERB, lemmas=FIKA_LEMMAS)
def _convert_location(cursor: Cursor) -> Rewrite:
    """banku fika lonji -> the bank is far; kaza ta fika dôs minutu di li -> the house is two minutes from here"""
    subject = _find_subject(cursor)
    follows_command = cursor[-1].is_a(Category.CONJUNCTION) and cursor.words[0].is_a(Category.VERB, Category.NEGATION)
    is_command = (follows_command or cursor[-1].is_a(Category.BOUNDARY)) and cursor[1].lemma in ("na", "pa", "li", "la")
    is_command &= not cursor.has_question_mark
    has_pronoun_subject = any(
        word.lemma.startswith(("algen", "ningen")) or word.english.startswith("people") for word in cursor.words_before
    )
    if is_command or has_pronoun_subject or any(word.english == "how long" for word in cursor.words_before):
        return None
    if cursor[-1].is_a(Category.VERB, Category.PREPOSITION) or cursor[-1].has(Feature.PROGRESSIVE):
        return None
    copula = replace(cursor[0], category=Category.COPULA, english="be").add_features(Feature.STATIVE)
    complement = cursor[cursor.skip(1, Category.DEGREE)]
    if complement.english == "between" and cursor[2].english.endswith(("us", "we")):
        return None
    is_distance = complement.lemma.partition(" ")[0] in DISTANCE_WORDS or complement.english in LANDMARK_PREPOSITIONS
    if (subject is None or subject.english == "he") and is_distance and cursor[-1].has(Feature.IMPERFECTIVE):
        return 1, [copula]
    if subject is None or not _is_inanimate(subject):
        return None
    unit_offset = cursor.skip(2 if cursor[1].lemma == "a" else 1, *SPECIFIERS)
    if is_in_class(cursor[unit_offset], "distance_unit") and cursor[unit_offset + 1].lemma == "di":
        origin = convert_word(cursor[unit_offset + 1], Category.FIXED, "from")
        measure = [word for word in cursor.list_words(1, unit_offset + 1) if word.lemma != "a"]
        return unit_offset + 2, [copula, *measure, origin]
    is_belonging = any(word.is_a(Category.POSSESSIVE) for word in cursor.list_clause_before())
    is_belonging |= is_in_class(subject, "portable_noun", "clothing")
    is_fixed = cursor[-1].has(Feature.IMPERFECTIVE) or is_in_class(subject, "building", "business")
    if is_belonging and not is_fixed and cursor[1].lemma == "na":
        return None
    is_asked_where = any(word.english in ("where", "how far") for word in cursor.words_before)
    has_place = cursor[1].is_a(Category.PREPOSITION) and cursor[1].lemma not in ("ku", "sen")
    has_place &= not cursor[2].is_a(Category.TONIC)
    return (1, [copula]) if is_asked_where or is_distance or has_place or complement.lemma in ("li", "la") else None


@define_rule(Category.VERB, lemmas=FIKA_LEMMAS)
def _convert_state(cursor: Cursor) -> Rewrite:
    """fika abertu -> stay open; fika mutu kontenti -> be very happy; fika tardi -> get late"""
    offset = 1
    while cursor[offset].is_a(Category.DEGREE) or cursor[offset].has(Feature.PREVERBAL):
        offset += 1
    state = cursor[offset]
    if state.is_a(Category.PARTICIPLE) and state.english.startswith(("get ", "be ")) and offset == 1:
        tense_features = cursor[0].features & {Feature.PAST, Feature.IMPERATIVE}
        return 2, [merge_sources(convert_word(state, Category.VERB, state.english, *tense_features), cursor[0])]
    if state.lemma == "dretu" and cursor[-1].has(Feature.IMPERFECTIVE) and offset == 1:
        return 2, [merge_sources(replace(cursor[0], english="be fine"), state)]
    if is_in_class(state, "maintained_state") or is_in_class(state, "posture_verb"):
        english = "stay" if state.is_a(Category.ADJECTIVE, Category.PARTICIPLE, Category.ADVERB) else None
    elif is_in_class(state, "resulting_state") and state.is_a(Category.ADJECTIVE):
        is_reaction = cursor[-1].has(Feature.IMPERFECTIVE) and any(
            word.english in ("when", "every time") for word in cursor.words
        )
        english = "get" if cursor[-1].has(Feature.PROGRESSIVE) or (is_reaction and state.english == "sad") else "be"
    elif state.lemma == "tudu" and cursor[offset + 1].is_a(Category.ADJECTIVE):
        english = None if is_in_class(cursor[offset + 1], "maintained_state") else "get"
    elif state.english in ("like this", "like that") and cursor[offset + 1].is_a(Category.BOUNDARY):
        english = "be" if any(word.is_a(Category.NEGATION) for word in cursor.list_clause_before()) else "stay"
    else:
        english = "get" if state.english in ("late", "worse", "better") or _is_gradual(cursor) else None
    features = [Feature.IMPERSONAL] if state.english == "late" else []
    return (1, [replace(cursor[0], english=english).add_features(*features)]) if english else None


def _is_gradual(cursor: Cursor) -> bool:
    """más bedju el ta fika -> the older he gets"""
    if cursor[-1].has(Feature.PROGRESSIVE) and cursor[1].lemma.startswith("kada"):
        return True
    has_fronted_predicate = any(word.is_a(Category.ADJECTIVE) for word in cursor.list_words(-3, 0))
    has_comparison = any(word.lemma.startswith(("kantu", "kuantu")) for word in cursor.words_before)
    return has_fronted_predicate and has_comparison and cursor[1].is_a(Category.BOUNDARY)


@define_rule(Category.VERB, lemmas=FIKA_LEMMAS)
def _convert_amount(cursor: Cursor) -> Rewrite:
    """ta fika mil skudu -> it comes to a thousand escudos; kantu ki fika? -> how much is left?"""
    if any(word.is_a(Category.SUBJECT) or word.has(Feature.PERSON) for word in cursor.list_clause_before()):
        return None
    is_asked = any(word.english in ("how much", "how many") for word in cursor.words_before)
    if not cursor[-1].has(Feature.IMPERFECTIVE):
        if is_asked and cursor[1].is_a(Category.BOUNDARY):
            existential = replace(cursor[0], english="have", lemma="ten").add_features(Feature.STATIVE)
            return 1, [existential, Word(Category.FIXED, "left")]
        is_remainder = cursor[-1].is_a(Category.NEGATION) and cursor[1].lemma in ("nada", "ningen")
        return (1, [replace(cursor[0], english="be left").add_features(Feature.STATIVE)]) if is_remainder else None
    currency = cursor[cursor.skip(2 if cursor[1].lemma in ("pur", "na") else 1, Category.NUMBER)]
    is_price = currency.english.endswith(("escudo", "euro", "dollar")) and cursor[1].is_a(Category.NUMBER)
    if is_price or (is_asked and not cursor.find_previous(Category.NOUN, Category.SUBJECT)):
        return 1, [replace(cursor[0], english="cost")]
    is_valued = cursor[cursor.skip(1, Category.DEGREE)].english in ("expensive", "cheap", "cheaper")
    return (1, [replace(cursor[0], english="be").add_features(Feature.STATIVE)]) if is_valued else None


@define_rule(Category.VERB, english={"stay with", "stay"})
def _convert_retention(cursor: Cursor) -> Rewrite:
    """N ta fika ku kel livru -> I will keep that book"""
    start = 2 if cursor[1].lemma == "ku" else 1
    head = cursor[cursor.skip(start, *SPECIFIERS)]
    is_chosen = (
        cursor[start].is_a(Category.DETERMINER) and head.is_a(Category.ADJECTIVE) and not head.has(Feature.PERSON)
    )
    has_preposition = start == 2 or cursor[0].lemma == "fika ku"
    if not has_preposition or not (is_chosen or is_in_class(head, "keepable_noun", "clothing")):
        return None
    verb = replace(cursor[0], english="take" if is_chosen else "keep")
    return start, [merge_sources(verb, *cursor.list_words(1, start))]


@define_rule(Category.MARKER)
def _convert_recent_state(cursor: Cursor) -> Rewrite:
    """el ta anda tristi -> he has been sad"""
    state = cursor[cursor.skip(2, Category.DEGREE)]
    is_state = is_in_class(state, "emotion", "recent_state") and state.is_a(Category.ADJECTIVE)
    if cursor[1].lemma != "anda" or not is_state or cursor[0].has(Feature.PAST):
        return None
    return 2, [replace(PERFECT_MARKER, source=cursor[0].source), replace(cursor[1], english="be", lemma="fika")]


@define_rule(Category.COPULA)
def _convert_near_event(cursor: Cursor) -> Rewrite:
    """avion sta kuazi ta sai -> the plane is about to leave"""
    end = 3 if cursor[2].has(Feature.IMPERFECTIVE) or cursor[2].lemma in ("pa", "a") else 2
    is_arrival = cursor[end].lemma == "txiga"
    if cursor[1].english != "almost" or not (is_arrival or cursor[end].is_a(Category.VERB)):
        return None
    if is_arrival and cursor[end + 1].is_a(*CLAUSE_OPENERS) and cursor[-1].has(Feature.FIRST):
        return end + 1, [cursor[0], merge_sources(Word(Category.FIXED, "almost there"), *cursor.list_words(1, end + 1))]
    if cursor[end].lemma == "kaba" and cursor[end + 1].is_a(*CLAUSE_OPENERS):
        subject = _find_subject(cursor)
        english = "almost done" if subject and not _is_inanimate(subject) else "almost over"
        if subject is None or not _is_inanimate(subject) or is_in_class(subject, "timed_event"):
            return end + 1, [cursor[0], merge_sources(Word(Category.FIXED, english), *cursor.list_words(1, end + 1))]
    auxiliary = replace(cursor[0], category=Category.VERB, english="be about to")
    return end, [merge_sources(auxiliary, *cursor.list_words(1, end))]


@define_rule(Category.VERB, lemmas=FIKA_LEMMAS)
def _convert_deprivation(cursor: Cursor) -> Rewrite:
    """N fika dôs dia sen kume -> I spent two days without eating; N fika sen sabe -> I didn't know"""
    if cursor[1].lemma == "sen" and cursor[2].is_a(Category.VERB) and cursor[-1].is_a(Category.SUBJECT, Category.NOUN):
        if cursor[2].english not in ("know", "understand"):
            return 1, [replace(cursor[0], english="go", lemma="")]
        negation = convert_word(merge_sources(cursor[0], cursor[1]), Category.NEGATION, "not")
        return 3, [negation, cursor[2].add_features(Feature.PAST)]
    end = cursor.skip(1, *SPECIFIERS)
    has_duration = end > 1 and cursor[end].english in DURATION_NOUNS and cursor[end + 1].lemma == "sen"
    return (1, [replace(cursor[0], english="spend")]) if has_duration else None


@define_rule(Category.VERB, lemmas={"kontinua"})
def _convert_continued_state(cursor: Cursor) -> Rewrite:
    """pórta kontinua fitxadu -> the door remains closed"""
    state = cursor[cursor.skip(1, Category.DEGREE)]
    if not state.is_a(Category.ADJECTIVE, Category.PARTICIPLE) or cursor[-1].is_a(Category.BOUNDARY):
        return None
    return 1, [replace(cursor[0], english="remain").add_features(Feature.STATIVE)]


LINKING_VERB_RULES = (
    _convert_continued_state,
    _convert_amount,
    _convert_retention,
    _convert_location,
    _convert_state,
    _convert_recent_state,
    _convert_near_event,
    _convert_deprivation,
)
