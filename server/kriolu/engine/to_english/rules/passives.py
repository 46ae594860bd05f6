"""Passives that need an English auxiliary or an active verb."""

from dataclasses import replace

from kriolu.engine.to_english.cursor import Cursor
from kriolu.engine.to_english.inflection import inflect_verb
from kriolu.engine.to_english.rules.rewriting import Rewrite, convert_word, define_rule, merge_sources
from kriolu.engine.to_english.rules.spans import is_bare_dynamic_verb, skip_noun_phrase
from kriolu.engine.to_english.word_classes import DURATION_NOUNS, SEMANTIC_CLASSES, is_in_class
from kriolu.engine.to_english.words import (
    CLAUSE_OPENERS,
    COPULA,
    NOMINALS,
    OBJECT_PARTS,
    PERFECT_MARKER,
    PREDICATE_STARTS,
    SPECIFIERS,
    VERBS,
    Category,
    Feature,
    Word,
)

# Nouns and adjectives that are participles after a passive auxiliary.
LEXICALIZED_PARTICIPLES = {"prezu": "arrest", "konvidadu": "invite", "abertu": "open"}
# An indefinite subject follows these verbs.
PRESENTATIVE_LEMMAS = ("txiga", "nase", "more", "entra", "pasa", "kai")
UNACCUSATIVE_SENSES = {"lose": "get lost", "solve": "get solved", "save": "get saved", "cancel": "get canceled"}


@define_rule(Category.VERB, english=SEMANTIC_CLASSES["get_passive_verb"])
def _convert_inchoative(cursor: Cursor) -> Rewrite:
    """N distrai -> I got distracted"""
    has_object = not cursor[cursor.skip(1, Category.ADVERB)].is_a(
        Category.BOUNDARY, Category.PREPOSITION, Category.SUBORDINATOR, Category.CONJUNCTION
    )
    has_gap = cursor.find_previous(Category.RELATIVE, Category.QUESTION) is not None
    has_gap &= not any(word.lemma.startswith("tantu") for word in cursor.words_before)
    has_subject = cursor[-1].is_a(Category.SUBJECT, Category.NOUN, Category.ADJECTIVE) or cursor[-1].has(
        Feature.PERFECT
    )
    has_subject |= cursor[-1].is_a(Category.MARKER, Category.VERB) and cursor[-2].is_a(Category.SUBJECT)
    if has_object or has_gap or not has_subject:
        return None
    return 1, [replace(cursor[0], english=f"get {inflect_verb(cursor[0].english, 'VBN')}")]


@define_rule(Category.VERB, english=UNACCUSATIVE_SENSES)
def _convert_unaccusative(cursor: Cursor) -> Rewrite:
    """mala perde -> the suitcase got lost; prubléma rizolve -> the problem got solved"""
    clause = cursor.list_clause_before()
    is_final = cursor[cursor.skip(1, Category.ADVERB)].is_a(Category.BOUNDARY, Category.SUBORDINATOR)
    subject = next((word for word in reversed(clause) if word.is_a(*NOMINALS)), None)
    if not (is_final or cursor[1].lemma == "na") or subject is None or cursor[-1].is_a(*VERBS, Category.PREPOSITION):
        return None
    if cursor.find_previous(Category.RELATIVE, Category.QUESTION):
        return None
    if cursor[0].lemma == "salva":
        return (1, [replace(cursor[0], english="survive")]) if is_final else None
    if cursor[0].english == "solve" and subject.english in ("everything", "this", "that"):
        return 1, [replace(cursor[0], english="work out")]
    return (1, [replace(cursor[0], english=UNACCUSATIVE_SENSES[cursor[0].english])]) if _is_inanimate(subject) else None


def _is_inanimate(word: Word) -> bool:
    """Return whether `word` is a noun for neither a person nor an organization."""
    is_organization = is_in_class(word, "governing_body") or word.english.endswith(("team", "party", "club", "side"))
    return word.is_a(Category.NOUN) and not word.has(Feature.PERSON) and not is_organization


@define_rule(Category.VERB, Category.ADVERB, lemmas={"inda", *PRESENTATIVE_LEMMAS})
def _front_indefinite_subject(cursor: Cursor) -> Rewrite:
    """txiga dôs primu -> two cousins arrived; inda ka pasa ninhun karu -> no car has passed yet"""
    is_pending = cursor[0].lemma == "inda" and cursor[1].is_a(Category.NEGATION)
    start = 3 if is_pending else 1
    verb, end = cursor[start - 1], skip_noun_phrase(cursor, start)
    if end == start or verb.lemma not in PRESENTATIVE_LEMMAS or not cursor[-1].is_a(Category.BOUNDARY):
        return None
    subject = cursor.list_words(start, end)
    if is_pending and subject[0].has(Feature.NEGATIVE):
        return end, [*subject, PERFECT_MARKER, verb, replace(cursor[0], english="yet", features=frozenset())]
    is_counted = (subject[0].is_a(Category.NUMBER) or subject[0].lemma == "un") and cursor[2].is_a(Category.NOUN)
    is_subject = is_counted and verb.lemma != "pasa" and cursor[2].english not in DURATION_NOUNS
    return (end, [*subject, verb]) if is_subject and not is_pending else None


@define_rule(Category.NEGATION)
def _convert_malfunction(cursor: Cursor) -> Rewrite:
    """mala ka kre fitxa -> the suitcase won't close"""
    if cursor[1].english != "want" or not cursor[2].is_a(Category.VERB):
        return None
    subject = next((word for word in cursor.list_clause_before() if word.is_a(*NOMINALS)), None)
    is_thing = subject is not None and _is_inanimate(subject) and not is_in_class(subject, "animal_noun")
    is_thing &= subject is not None and subject.english not in ("family", "people", "team", "group")
    may_be_thing = subject is None or subject.english in ("he", "they") or subject.is_a(Category.NOUN)
    may_be_thing &= not (subject and subject.is_a(Category.NOUN) and subject.has(Feature.PERSON))
    is_failure = is_in_class(cursor[2], "malfunction_verb") and skip_noun_phrase(cursor, 3) == 3
    if not is_thing and not (may_be_thing and is_failure):
        return None
    return 2, [
        cursor[0],
        convert_word(cursor[1], Category.MARKER, "", Feature.FUTURE, *cursor[1].features & {Feature.PAST}),
    ]


@define_rule(Category.VERB, english={"need"})
def _convert_needed_service(cursor: Cursor) -> Rewrite:
    """kaza meste pinta -> the house needs to be painted"""
    subject = next((word for word in cursor.list_clause_before() if word.is_a(*NOMINALS)), None)
    offset = 1 + (cursor[1].lemma == "di")
    verb = cursor[offset]
    is_service = is_in_class(verb, "maintenance_verb") and verb.lemma != "muda"
    if subject is None or not _is_inanimate(subject) or not is_service or cursor[offset + 1].is_a(*OBJECT_PARTS):
        return None
    participle = convert_word(verb, Category.PARTICIPLE, verb.english, Feature.PASSIVE)
    return offset + 1, [merge_sources(*cursor.list_words(0, offset)), participle]


@define_rule(Category.VERB, lemmas={"manda"})
def _convert_ordered_service(cursor: Cursor) -> Rewrite:
    """N manda pinta kuartu -> I had the room painted; el manda bebe agu -> he said to drink water"""
    verb, end = cursor[1], skip_noun_phrase(cursor, 2)
    if is_bare_dynamic_verb(verb) and is_in_class(verb, "prescribed_verb") and cursor.index > 0:
        return 1, [replace(cursor[0], english="say"), Word(Category.PREPOSITION, "for", "pa")]
    is_errand = verb.lemma.startswith(("buska", "txoma", "fla", "pidi", "purgunta", "pergunta", "aviza", "bai", "ben"))
    if not is_bare_dynamic_verb(verb) or is_errand or end == 2 or cursor[2].has(Feature.FIRST, Feature.SECOND):
        return None
    if any(word.is_a(Category.RELATIVE) for word in cursor.list_words(-3, 0)):
        return None
    is_known = cursor[2].is_a(Category.NOUN) and verb.lemma != "faze"
    theme = [*([Word(Category.DETERMINER, "the")] if is_known else []), *cursor.list_words(2, end)]
    mood = [Feature.IMPERATIVE] if cursor[-1].is_a(Category.BOUNDARY) else []
    participle = replace(convert_word(verb, Category.FIXED, inflect_verb(verb.english, "VBN")), lemma="")
    return end, [replace(cursor[0], english="have").add_features(*mood), *theme, participle]


@define_rule(Category.PARTICIPLE, Category.ADJECTIVE)
def _insert_passive_auxiliary(cursor: Cursor) -> Rewrite:
    """vôu kanseladu y nu fika -> the flight was canceled and we stayed; el kre interadu -> he wants to be buried"""
    if not cursor[0].source.endswith("du"):
        return None
    is_adjectival = cursor[0].is_a(Category.ADJECTIVE) and cursor[0].english.endswith("ed")
    is_governed = cursor[-1].lemma == "meste" or cursor[-1].english in ("after", "before")
    if is_adjectival and (is_governed or (cursor[-1].lemma == "pa" and cursor[-2].is_a(*VERBS))):
        return 1, [replace(COPULA, lemma="ser"), cursor[0]]
    if is_adjectival and cursor[-1].lemma in ("kre", "kreba"):
        return (1, [replace(COPULA, lemma="ser"), cursor[0]]) if cursor[1].is_a(Category.PREPOSITION) else None
    has_subject = cursor[-1].is_a(Category.NOUN) and all(word.is_a(*SPECIFIERS) for word in cursor.words_before[:-1])
    if not has_subject or not cursor[1].is_a(Category.CONJUNCTION) or not cursor[2].is_a(Category.SUBJECT):
        return None
    return 1, [COPULA.add_features(Feature.PAST), cursor[0]]


@define_rule(Category.PARTICIPLE, Category.ADJECTIVE, english=SEMANTIC_CLASSES["passive_event"])
def _complete_passive_clause(cursor: Cursor) -> Rewrite:
    """N studa y izami adiadu -> I studied and the exam was postponed"""
    subject = cursor.list_clause_before()
    opener = cursor[-len(subject) - 1]
    is_subject = all(word.is_a(*SPECIFIERS, Category.NOUN, Category.NAME) or word.lemma == "di" for word in subject)
    if not is_subject or not cursor[-1].is_a(Category.NOUN, Category.NAME) or not cursor[0].source.endswith("du"):
        return None
    has_verb = any(
        word.is_a(*PREDICATE_STARTS) for word in cursor.list_words_until(1, *CLAUSE_OPENERS, Category.CONJUNCTION)
    )
    if has_verb or opener.is_a(Category.RELATIVE) or subject[0].lemma == "un":
        return None
    return 1, [COPULA.add_features(Feature.PAST), cursor[0]]


@define_rule(Category.PARTICIPLE, english={"say", "tell"})
def _convert_hearsay(cursor: Cursor) -> Rewrite:
    """fladu ma el bai -> they say that he left; N fladu ma el bai -> I was told that he left"""
    if cursor[-1].is_a(Category.BOUNDARY) and cursor[1].is_a(Category.TONIC, Category.OBJECT):
        return 2, [replace(cursor[1], category=Category.SUBJECT), replace(cursor[0], english="tell")]
    subject = cursor[-1 - cursor[-1].is_a(Category.NEGATION, Category.MARKER)]
    if subject.is_a(Category.SUBJECT) and (subject.english != "he" or cursor[1].lemma in ("ma", "pa")):
        return 1, [replace(cursor[0], english="tell")]
    if not cursor[-1].is_a(Category.BOUNDARY) or not cursor[1].is_a(Category.COMPLEMENTIZER):
        return None
    speakers = Word(Category.SUBJECT, "they", features=frozenset({Feature.PLURAL}))
    return 1, [speakers, convert_word(cursor[0], Category.VERB, "say", Feature.STATIVE)]


@define_rule(Category.RELATIVE, Category.COMPLEMENTIZER, Category.SUBORDINATOR, lemmas={"ki"})
def _convert_impersonal_result(cursor: Cursor) -> Rewrite:
    """tantu sukuru ki ka ta odjadu nada -> so dark that you can't see anything"""
    end = cursor.skip(1, Category.NEGATION, Category.MARKER)
    verb = cursor[end]
    if cursor[-2].english != "so" or not verb.is_a(Category.PARTICIPLE):
        return None
    copula = cursor.find_previous(*VERBS)
    tense_features = copula.features & {Feature.PAST} if copula else frozenset()
    if verb.english == "need":
        predicate = convert_word(verb, Category.VERB, "take", *(() if tense_features else (Feature.STATIVE,)))
        return end + 1, [cursor[0], Word(Category.PRONOUN, "it"), *cursor.list_words(1, end), predicate]
    if not cursor[end - 1].has(Feature.IMPERFECTIVE):
        return None
    modal = convert_word(cursor[end - 1], Category.VERB, "can", Feature.MODAL, Feature.STATIVE, *tense_features)
    active_verb = convert_word(verb, Category.VERB, verb.english)
    return end + 1, [cursor[0], Word(Category.SUBJECT, "you"), *cursor.list_words(1, end - 1), modal, active_verb]


@define_rule(Category.MARKER, lemmas={"ta"})
def _mark_past_passive(cursor: Cursor) -> Rewrite:
    """pexi ta bendeda li -> fish was sold here; -da is the past of the suffix -du"""
    verb = cursor[1]
    is_past = verb.is_a(Category.PARTICIPLE) and verb.source.lower().endswith("da") and not verb.has(Feature.PAST)
    is_marker = cursor[0].has(Feature.IMPERFECTIVE, Feature.PROGRESSIVE)
    return (2, [cursor[0], verb.add_features(Feature.PAST)]) if is_past and is_marker else None


@define_rule(Category.FIXED, english={"how to"})
def _convert_instruction(cursor: Cursor) -> Rewrite:
    """nxina-m modi ki ta fazedu pon -> teach me how to make bread"""
    if not cursor[1].is_a(Category.PARTICIPLE):
        return None
    return 2, [cursor[0], convert_word(cursor[1], Category.VERB, cursor[1].english)]


@define_rule(Category.NOUN, Category.ADJECTIVE, lemmas=LEXICALIZED_PARTICIPLES)
def _convert_lexicalized_participle(cursor: Cursor) -> Rewrite:
    """el foi prezu -> he was arrested; el tinha sidu konvidadu -> he had been invited"""
    is_passive = cursor[-1].source.lower() in ("foi", "ser", "sidu")
    return (
        (1, [convert_word(cursor[0], Category.PARTICIPLE, LEXICALIZED_PARTICIPLES[cursor[0].lemma], Feature.PASSIVE)])
        if is_passive
        else None
    )


PASSIVE_RULES = (
    _front_indefinite_subject,
    _convert_inchoative,
    _convert_unaccusative,
    _convert_malfunction,
    _convert_needed_service,
    _convert_ordered_service,
    _insert_passive_auxiliary,
    _complete_passive_clause,
    _convert_hearsay,
    _convert_impersonal_result,
    _mark_past_passive,
    _convert_instruction,
    _convert_lexicalized_participle,
)
