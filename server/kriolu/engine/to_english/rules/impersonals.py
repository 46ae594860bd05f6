"""Verbs whose subject follows them or is missing."""

from dataclasses import replace

from kriolu.engine.to_english.cursor import Cursor
from kriolu.engine.to_english.rules.necessities import NECESSITY_RULES
from kriolu.engine.to_english.rules.remainders import REMAINDER_RULES
from kriolu.engine.to_english.rules.rewriting import Rewrite, convert_word, define_rule, merge_sources
from kriolu.engine.to_english.rules.spans import (
    is_clause_start,
    lacks_subject,
    skip_noun_phrase,
    skip_verb_particles,
)
from kriolu.engine.to_english.word_classes import (
    BODY_NOUNS,
    DURATION_NOUNS,
    RECURRING_NOUNS,
    WEEKDAYS,
    is_in_class,
)
from kriolu.engine.to_english.words import (
    CLAUSE_OPENERS,
    PERFECT_MARKER,
    SPECIFIERS,
    VERBS,
    Category,
    Feature,
    Word,
)

PRESENTATIVE_VERBS = frozenset({"be missing", "be left", "happen", "appear", "fit", "stay", "be", "fall", "hurt"})
# The sense of a motion verb whose subject follows it, which the sense rules take for an object.
APPEARANCE_SENSES = {
    "ben": "come",
    "txiga": "arrive",
    "entra": "get in",
    "sai": "come out",
    "pasa": "go by",
    "nase": "be born",
    "more": "die",
    "parse": "show up",
    "dizaparse": "disappear",
    "rabenta": "burst",
    "bai": "leave",
}


@define_rule(Category.ADVERB, Category.MARKER, Category.NEGATION, Category.VERB, Category.COPULA)
def _front_postverbal_subject(cursor: Cursor) -> Rewrite:
    """ka kontise-nu nada -> nothing happened to us; ta kabe so kuatu algen -> only four people fit"""
    group_start = int(cursor[0].lemma == "so")
    verb_offset = skip_verb_particles(cursor, group_start + (cursor[0].english == "still"))
    verb_offset += group_start and cursor[verb_offset].english == "can"
    verb = cursor[verb_offset]
    if verb.english not in PRESENTATIVE_VERBS and verb.lemma in APPEARANCE_SENSES and " " not in verb.source:
        verb = replace(verb, english=APPEARANCE_SENSES[verb.lemma])
    elif verb.english not in PRESENTATIVE_VERBS:
        return None
    if cursor[-1].is_a(Category.MARKER, Category.NEGATION) or not verb.is_a(*VERBS):
        return None
    group_end = verb_offset + 1 + (verb.english in ("happen", "hurt") and cursor[verb_offset + 1].is_a(Category.OBJECT))
    start = group_end + (cursor[group_end].lemma in ("so", "kuazi"))
    end = skip_noun_phrase(cursor, start)
    end += end > start and cursor[end].has(Feature.POSSESSOR)
    if verb.english in ("be missing", "be left", "stay") and cursor[end].is_a(Category.CONJUNCTION):
        conjunct_end = skip_noun_phrase(cursor, end + 1)
        end = conjunct_end if cursor[cursor.skip(conjunct_end, Category.ADVERB)].is_a(Category.BOUNDARY) else end
    is_restricted = group_start > 0 or start > group_end
    if end == start or cursor[start].is_a(Category.OBJECT, Category.SUBJECT) or not lacks_subject(cursor):
        return None
    phrase = cursor.list_words(start, end)
    if verb.english in PRESENTATIVE_VERBS:
        is_subject = _may_be_subject(verb, phrase, is_restricted=is_restricted)
    else:
        is_subject = _is_appearing_subject(cursor, verb, phrase)
    if cursor[end].is_a(Category.RELATIVE) or not is_subject:
        return None
    group = [*cursor.list_words(group_start, verb_offset), verb, *cursor.list_words(verb_offset + 1, group_end)]
    count, predicate = _build_predicate(group, phrase[0], cursor[end])
    return end + count, [*cursor.list_words(0, group_start), *cursor.list_words(group_end, end), *predicate]


def _build_predicate(group: list[Word], subject: Word, following: Word) -> tuple[int, list[Word]]:
    """Return how many words after the subject join the verb `group`, and the predicate that they form."""
    *particles, verb = group
    if verb.english == "stay":
        tense = verb.features & {Feature.PAST}
        return 0, [*particles, convert_word(verb, Category.VERB, "be left", Feature.STATIVE, *tense)]
    if group[0].english == "still" and subject.has(Feature.NEGATIVE) and verb.english in APPEARANCE_SENSES.values():
        return 0, [*particles[1:], PERFECT_MARKER, verb, convert_word(group[0], Category.ADVERB, "yet")]
    if verb.english == "get in" and following.lemma == "na":
        return 1, [*particles, merge_sources(replace(verb, english="get into"), following)]
    if verb.english == "be" and following.english == "well":
        return 1, [*group, convert_word(following, Category.ADJECTIVE, "fine")]
    return 0, group


def _may_be_subject(verb: Word, phrase: list[Word], *, is_restricted: bool) -> bool:
    match verb.english:
        case "be":
            return phrase[0].english == "everything" and (verb.has(Feature.TEMPORARY) or verb.lemma == "sta")
        case "stay":
            return is_restricted and not any(word.english in DURATION_NOUNS for word in phrase)
        case "hurt":
            return phrase[0].lemma == "un" and phrase[-1].english in BODY_NOUNS
        case "fit":
            return phrase[0].is_a(*SPECIFIERS, Category.PRONOUN)
        case "fall":
            return any(word.english in ("drop", "rain") for word in phrase)
    return True


def _is_appearing_subject(cursor: Cursor, verb: Word, phrase: list[Word]) -> bool:
    """entra un ratu -> a mouse got in; dja txiga bu inkuménda -> your package has arrived"""
    if phrase[0].english in ("someone", "something", "nobody", "nothing") or any(
        word.english.endswith(("turn", "people")) for word in phrase
    ):
        return verb.lemma != "pasa" or phrase[0].has(Feature.NEGATIVE)
    head = next((word for word in phrase if word.is_a(Category.NOUN)), None)
    if head is None or head.has(Feature.TIME) or head.english in RECURRING_NOUNS | DURATION_NOUNS:
        return False
    if not cursor[-1].is_a(Category.BOUNDARY, Category.COMPLEMENTIZER) or is_in_class(
        head, "destination", "clause_place_noun"
    ):
        return False
    if verb.lemma == "entra" and phrase[0] is head and is_in_class(head, "vehicle"):
        return False
    if verb.lemma in ("pasa", "parse", "bai"):
        return phrase[0].has(Feature.NEGATIVE)
    is_command = verb.lemma in ("ben", "txiga") and cursor[0].is_a(Category.VERB)
    return not is_command or (phrase[0].is_a(Category.NUMBER) and head.has(Feature.PERSON))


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


@define_rule(Category.PREPOSITION, english={"before", "after", "until"})
def _insert_weather_subject(cursor: Cursor) -> Rewrite:
    """antis di (kumesa ta) txobe -> before it rains (starts to rain)"""
    verb = cursor[cursor.skip(2, Category.MARKER)] if cursor[1].english in ("start", "stop") else cursor[1]
    is_weather = verb.is_a(Category.VERB) and verb.english in ("rain", "snow", "get dark")
    return (1, [cursor[0], Word(Category.SUBJECT, "it")]) if is_weather else None


@define_rule(Category.NOUN)
def _convert_topic_existential(cursor: Cursor) -> Rewrite:
    """kel ramédi ka ten li -> that medicine is not available here"""
    verb_offset = skip_verb_particles(cursor, 1)
    verb = cursor[verb_offset]
    is_located = cursor[verb_offset + 1].lemma in ("li", "la") and cursor[verb_offset + 2].is_a(Category.BOUNDARY)
    is_located |= cursor[verb_offset + 1].lemma == "na" and verb_offset > 1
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
    if has_owner and verb.lemma == "kai" and verb.english == "lose" and is_clause_start(cursor):
        return end, [replace(owner, category=Category.SUBJECT), *cursor.list_words(0, verb_offset + 1)]
    if not cursor[-1].is_a(Category.BOUNDARY, Category.SUBORDINATOR) or not cursor[end].is_a(Category.NOUN):
        return None
    markers = cursor.list_words(0, verb_offset)
    if verb.lemma == "kaba" and is_in_class(cursor[end], "clause_supply_noun"):
        return end + 1, [cursor[end], *markers, replace(verb, english="run out")]
    if has_owner and verb.lemma == "entra" and cursor[end + 1].lemma == "na":
        possessive = replace(owner, category=Category.POSSESSIVE)
        return end + 2, [cursor[end], *markers, replace(verb, english="get into", lemma=""), possessive]
    is_symptom = verb.english in ("go up", "go down", "swell", "itch", "burn") and (
        cursor[end].english in BODY_NOUNS or cursor[end].english.endswith(("pressure", "fever", "sugar"))
    )
    is_delivery = verb.english == "arrive" and cursor[end + 1].lemma != "di"
    if not has_owner or not (is_symptom or is_delivery or verb.english in ("fall", "die", "hurt", "run away")):
        return None
    return end + 1, [replace(owner, category=Category.POSSESSIVE), cursor[end], *markers, verb]


@define_rule(Category.PREPOSITION, lemmas={"pa"})
def _front_purpose_subject(cursor: Cursor) -> Rewrite:
    """abri janéla pa entra ar -> open the window to let air in"""
    end = skip_noun_phrase(cursor, 2)
    particle = {"entra": "in", "sai": "out"}.get(cursor[1].lemma)
    if not particle or cursor[end - 1].english not in ("air", "light", "sun", "wind", "smoke", "smell", "heat"):
        return None
    let = replace(cursor[1], english="let", lemma="dexa")
    return end, [cursor[0], let, *cursor.list_words(2, end), Word(Category.FIXED, particle)]


@define_rule(Category.VERB, english={"look good on", "look bad on"})
def _mark_present_appearance(cursor: Cursor) -> Rewrite:
    """fika-bu bunitu -> it looks good on you"""
    return (1, [cursor[0].add_features(Feature.STATIVE)]) if cursor[-1].is_a(Category.BOUNDARY) else None


@define_rule(Category.MARKER)
def _front_arriving_amount(cursor: Cursor) -> Rewrite:
    """ta ben más manhan -> more will come tomorrow"""
    is_dated = cursor[3].has(Feature.FUTURE, Feature.SCHEDULED) or cursor[3].english in WEEKDAYS
    is_amount = cursor[2].lemma == "mas" and (cursor[3].is_a(Category.BOUNDARY) or is_dated)
    if (
        not lacks_subject(cursor)
        or cursor[-1].is_a(Category.NEGATION, Category.MARKER)
        or cursor[1].english not in ("come", "arrive")
        or not is_amount
    ):
        return None
    day = [Word(Category.FIXED, "on")] if cursor[3].english in WEEKDAYS else []
    return 3, [convert_word(cursor[2], Category.PRONOUN, "more"), cursor[0], cursor[1], *day]


@define_rule(Category.NEGATION)
def _convert_exceptionless_period(cursor: Cursor) -> Rewrite:
    """ka ta pasa un dia ki N ka ta lenbra -> not a day goes by that I don't remember"""
    offset = skip_verb_particles(cursor, 0)
    verb, article, period, link = cursor.list_words(offset, offset + 4)
    is_period = verb.lemma == "pasa" and article.lemma == "un" and period.english in DURATION_NOUNS
    if not is_period or not is_clause_start(cursor) or not (link.is_a(Category.RELATIVE) or link.lemma == "sen"):
        return None
    english = f"not a {period.english} {'goes' if offset > 1 else 'went'} by".replace("a hour", "an hour")
    phrase = convert_word(merge_sources(*cursor.list_words(0, offset + 3)), Category.FIXED, english)
    return offset + 3, [replace(phrase, lemma="")]


@define_rule(Category.VERB, lemmas={"abri", "ben", "txiga"})
def _front_new_subject(cursor: Cursor) -> Rewrite:
    """abri un loja novu -> a new store opened; ben tantu algen -> so many people came"""
    end = skip_noun_phrase(cursor, 1)
    is_business = cursor[1].lemma == "un" and is_in_class(cursor[2], "clause_place_noun", "venue")
    is_business |= cursor[1].lemma == "un" and cursor[2].english.endswith((" store", " shop"))
    is_subject = is_business if cursor[0].lemma == "abri" else cursor[1].english.endswith(" people")
    if cursor.index > 0 or not is_subject or cursor.words[-1].english == "!":
        return None
    result = [convert_word(cursor[end], Category.COMPLEMENTIZER, "that")] if cursor[end].is_a(Category.RELATIVE) else []
    if result and not cursor[1].english.startswith("so "):
        return None
    return end + len(result), [*cursor.list_words(1, end), cursor[0], *result]


@define_rule(Category.PREPOSITION, english={"like"})
def _convert_subjectless_manner(cursor: Cursor) -> Rewrite:
    """skrebe-l sima sta na pasaporti -> write it as it is in the passport"""
    if not cursor[1].is_a(Category.COPULA):
        return None
    return 1, [convert_word(cursor[0], Category.SUBORDINATOR, "as")]


IMPERSONAL_RULES = (
    *NECESSITY_RULES,
    _convert_exceptionless_period,
    _front_new_subject,
    _front_arriving_amount,
    _front_purpose_subject,
    _mark_present_appearance,
    _front_affected_subject,
    _convert_topic_existential,
    *REMAINDER_RULES,
    _front_postverbal_subject,
    _insert_generic_seller,
    _insert_weather_subject,
    _convert_subjectless_manner,
)
