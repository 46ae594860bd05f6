"""Words whose category or sense depends on the clause that they introduce."""

from dataclasses import replace

from kriolu.engine.to_english.cursor import Cursor
from kriolu.engine.to_english.rules.rewriting import Rewrite, convert_word, define_rule, merge_sources
from kriolu.engine.to_english.rules.spans import is_clause_start, skip_verb_particles
from kriolu.engine.to_english.word_classes import PREPOSITIONS, SEMANTIC_CLASSES
from kriolu.engine.to_english.words import (
    NOUN_PHRASE_STARTS,
    OBJECT_PARTS,
    PREDICATE_STARTS,
    VERBS,
    Category,
    Feature,
    Word,
)

CONJUNCTIONS_BY_PREPOSITION = {"despite": "although", "like": "as", "until": "until"}
REPORTING_WORDS = SEMANTIC_CLASSES["clause_embedding_verb"] | SEMANTIC_CLASSES["clause_reporting_word"]
CLAUSAL_ADJECTIVES = SEMANTIC_CLASSES["clause_clausal_adjective"]


@define_rule(Category.PREPOSITION, english=CONJUNCTIONS_BY_PREPOSITION)
def _convert_clausal_preposition(cursor: Cursor) -> Rewrite:
    """apezar di el sta duenti -> although he is sick; sima algen ta pensa -> as people think"""
    end = cursor.skip(1, *NOUN_PHRASE_STARTS, Category.ADJECTIVE)
    has_clause = cursor[end].is_a(*PREDICATE_STARTS)
    follows_verb = any(word.is_a(Category.VERB) for word in cursor.list_clause_before())
    is_postmodifier = cursor[0].english == "like" and cursor[-1].is_a(Category.NOUN) and not follows_verb
    if not has_clause or is_postmodifier or cursor[1].is_a(*PREDICATE_STARTS):
        return None
    english = CONJUNCTIONS_BY_PREPOSITION[cursor[0].english]
    return 1, [
        convert_word(cursor[0], Category.SUBORDINATOR, english, *([Feature.IRREALIS] if english == "until" else []))
    ]


@define_rule(english={"nor"})
def _convert_neither(cursor: Cursor) -> Rewrite:
    """nen mi nen el -> neither he nor I; ka fla nen txau -> didn't even say bye"""
    is_only_nor = sum(word.lemma == "nen" for word in cursor.words) == 1
    if is_only_nor and cursor[-1].is_a(*VERBS, Category.OBJECT) and not cursor[1].is_a(*PREDICATE_STARTS):
        has_object = cursor[1].is_a(Category.NOUN) and " " in cursor[-1].lemma and " " in cursor[-1].english
        category, english = (Category.CONJUNCTION, "or") if has_object else (Category.ADVERB, "even")
        return 1, [convert_word(cursor[0], category, english)]
    is_first = not any(word.lemma == "nen" or word.is_a(Category.NEGATION) for word in cursor.words_before)
    if not is_first or not any(word.english == "nor" for word in cursor.words_after):
        return None
    return 1, [convert_word(cursor[0], Category.FIXED, "neither")]


@define_rule(Category.PREPOSITION, lemmas={"di", "ku"})
def _convert_repeated_preposition(cursor: Cursor) -> Rewrite:
    """gosta di pexi y di karni -> like fish and meat; papia ku el y ku bo -> talk to him and to you"""
    is_repeated = cursor[-1].is_a(Category.CONJUNCTION) or (
        cursor[-1].is_a(Category.ADVERB) and cursor[-2].english == ","
    )
    verb = cursor.find_previous(*VERBS)
    if cursor[1].is_a(Category.VERB):
        verb = next((word for word in cursor.words_before if word.is_a(*VERBS) and " di" in word.lemma), None)
    if not is_repeated or verb is None or cursor[0].lemma not in verb.lemma.split()[1:]:
        return None
    particle = verb.english.rpartition(" ")[2]
    if particle in PREPOSITIONS:
        return 1, [replace(cursor[0], english=particle, lemma="")]
    return (1, []) if cursor[0].lemma == "di" else None


@define_rule(Category.VERB)
def _drop_doubled_preposition(cursor: Cursor) -> Rewrite:
    """parse sima -> look like; pasa na -> stop by"""
    particle = cursor[0].english.rpartition(" ")[2]
    is_doubled = cursor[1].english == particle or (particle in PREPOSITIONS and cursor[1].lemma in ("na", "ku"))
    is_doubled &= " " not in cursor[0].source and (
        cursor[0].lemma.endswith(f" {cursor[1].lemma}")
        or particle in ("like", "about", "at")
        or (particle == "by" and cursor[1].lemma != "ku")
    )
    is_governed = " " in cursor[0].english and cursor[1].is_a(Category.PREPOSITION)
    return (2, [merge_sources(cursor[0], cursor[1])]) if is_governed and is_doubled else None


@define_rule(Category.SUBORDINATOR, english={"while"})
def _convert_negated_while(cursor: Cursor) -> Rewrite:
    """timenti bu ka ben -> until you come"""
    end = cursor.skip(1, *NOUN_PHRASE_STARTS)
    is_state = cursor[end + 1].is_a(Category.COPULA) and cursor[end + 2].lemma in ("li", "la", "na")
    if not cursor[end].is_a(Category.NEGATION) or cursor[end + 1].is_a(Category.MARKER) or is_state:
        return None
    until = convert_word(merge_sources(cursor[0], cursor[end]), Category.SUBORDINATOR, "until", Feature.IRREALIS)
    return end + 1, [until, *cursor.list_words(1, end)]


@define_rule(Category.ADVERB, lemmas={"nton"})
def _convert_consequence(cursor: Cursor) -> Rewrite:
    """N sta duenti, nton N ka bai -> I am sick, so I didn't go"""
    has_condition = any(word.has(Feature.IRREALIS) for word in cursor.words_before)
    is_sequence = cursor[0].source.lower().startswith(("dip", "dis", "dp"))
    is_consequence = (
        cursor[-1].english == "," and not is_sequence and cursor.find_previous(*VERBS) and not has_condition
    )
    return (1, [convert_word(cursor[0], Category.SUBORDINATOR, "so", Feature.COORDINATING)]) if is_consequence else None


@define_rule(lemmas={"ki"})
def _convert_comparison_particle(cursor: Cursor) -> Rewrite:
    """mésmu idadi ki mi -> the same age as me"""
    has_clause = any(word.is_a(*VERBS) for word in cursor.list_clause_after())
    if not has_clause and any(word.lemma.startswith("mesmu") for word in cursor.list_words(-2, 0)):
        return 1, [convert_word(cursor[0], Category.PREPOSITION, "as")]
    follows_comparison = (
        cursor[0].is_a(Category.RELATIVE) or "better" in cursor[-1].english or "better" in cursor[-2].english
    )
    if not has_clause and follows_comparison and cursor[1].is_a(*OBJECT_PARTS, Category.ADVERB):
        return 1, [convert_word(cursor[0], Category.PREPOSITION, "than")]
    return None


@define_rule(Category.CONJUNCTION)
def _convert_initial_conjunction(cursor: Cursor) -> Rewrite:
    """ô bu ben ô N bai -> either you come or I go; y si txobe? -> what if it rains?"""
    if cursor.index > 0:
        return None
    if cursor[0].english == "or" and any(word.english == "or" for word in cursor.words_after):
        return 1, [convert_word(cursor[0], Category.SUBORDINATOR, "either", Feature.COORDINATING, Feature.IRREALIS)]
    is_supposition = (
        cursor[1].has(Feature.CONDITIONAL)
        and cursor.has_question_mark
        and not any(word.english == "," for word in cursor.words)
    )
    return (2, [replace(cursor[1], english="what if")]) if is_supposition else None


@define_rule(Category.SUBORDINATOR, lemmas={"desdi ki"})
def _convert_proviso(cursor: Cursor) -> Rewrite:
    """bu pode bai desdi ki bu volta sédu -> you can go as long as you come back early"""
    clause = Cursor(cursor.words, cursor.index - (cursor[-1].english == ",")).list_clause_before()
    is_permission = any(word.has(Feature.MODAL) or word.english.endswith("yes") for word in clause)
    is_promise = cursor[-1].english == "," and any(word.has(Feature.IMPERFECTIVE) for word in clause)
    is_start_event = any(
        word.english in ("go", "leave", "arrive", "die", "be born") for word in cursor.words_after[-2:]
    )
    is_permission |= is_promise and not is_start_event
    is_permission |= any(word.lemma == "e" for word in cursor.list_words(1, 4)) and cursor[-1].english == ","
    if not is_permission or any(word.is_a(Category.NEGATION) for word in clause):
        return None
    return 1, [replace(convert_word(cursor[0], Category.SUBORDINATOR, "as long as", Feature.IRREALIS), lemma="")]


@define_rule(english={"less"})
def _convert_exception(cursor: Cursor) -> Rewrite:
    """tudu dia ménus dumingu -> every day except Sunday"""
    is_universal = any(word.lemma.startswith("tudu") for word in cursor.list_words(-4, 0))
    if is_universal and cursor[1].english in ("first", "last") and cursor[2].is_a(Category.BOUNDARY):
        return 1, [convert_word(cursor[0], Category.PREPOSITION, "except"), Word(Category.DETERMINER, "the")]
    has_exception = cursor[1].is_a(*NOUN_PHRASE_STARTS, Category.PREPOSITION) or cursor[1].has(Feature.TIME)
    return (1, [convert_word(cursor[0], Category.PREPOSITION, "except")]) if is_universal and has_exception else None


@define_rule(lemmas={"di ki"})
def _convert_preference(cursor: Cursor) -> Rewrite:
    """N ta prifiri fika di ki bai -> I prefer to stay rather than go"""
    is_preferred = any(word.english in ("prefer", "better") for word in cursor.words_before)
    if not is_preferred or not cursor[1].is_a(Category.VERB) or cursor[-2].english == "nothing":
        return None
    return 1, [convert_word(cursor[0], Category.FIXED, "rather than", Feature.TAKES_VERB)]


@define_rule(Category.RELATIVE)
def _convert_possessive_relative(cursor: Cursor) -> Rewrite:
    """rapas ki se pai é dotor -> the boy whose father is a doctor"""
    has_owner = (
        cursor[-1].has(Feature.PERSON) and cursor[1].is_a(Category.POSSESSIVE) and cursor[1].english in ("he", "they")
    )
    if not has_owner or not (cursor[3].is_a(Category.COPULA) or cursor[3].english == "die"):
        return None
    return 2, [replace(cursor[0], english=""), convert_word(cursor[1], Category.DETERMINER, "whose")]


@define_rule(Category.SUBORDINATOR, english={"if"})
def _convert_averted_condition(cursor: Cursor) -> Rewrite:
    """si ka éra bo -> if it were not for you"""
    is_averted = cursor[1].is_a(Category.NEGATION) and cursor[2].is_a(Category.COPULA) and cursor[2].has(Feature.PAST)
    if not is_averted or not cursor[3].is_a(Category.TONIC, Category.POSSESSIVE, Category.NAME):
        return None
    return 3, [*cursor.list_words(0, 3), Word(Category.PREPOSITION, "for")]


@define_rule(Category.PHRASE, english={"congratulations on"})
def _convert_congratulated_person(cursor: Cursor) -> Rewrite:
    """parabéns pa bo -> congratulations to you"""
    head = cursor[cursor.skip(1, Category.POSSESSIVE)]
    is_person = head.is_a(Category.TONIC, Category.NAME) or head.has(Feature.PERSON)
    return (1, [replace(cursor[0], english="congratulations to")]) if is_person and head.english != "baby" else None


@define_rule(Category.PREPOSITION, lemmas={"na"})
def _convert_adjacency(cursor: Cursor) -> Rewrite:
    """xinta na nha ladu -> sit next to me"""
    is_side = cursor[1].is_a(Category.POSSESSIVE) and cursor[2].lemma == "ladu"
    if not is_side or cursor[3].is_a(Category.ADJECTIVE) or cursor[-1].english in ("pain", "hurt", "lie", "turn"):
        return None
    preposition = replace(convert_word(cursor[0], Category.PREPOSITION, "next to"), lemma="")
    person = replace(cursor[1], category=Category.TONIC).add_features(Feature.PERSON)
    return 3, [merge_sources(preposition, cursor[2]), person]


@define_rule(Category.PHRASE, english={"good evening"})
def _convert_farewell(cursor: Cursor) -> Rewrite:
    """N sa ta bai durmi, boa noti -> I am going to sleep, good night"""
    is_closing = cursor.find_previous(*VERBS) is not None and not any(word.is_a(*VERBS) for word in cursor.words_after)
    return (1, [replace(cursor[0], english="good night")]) if is_closing else None


@define_rule(Category.COMPLEMENTIZER)
def _convert_contrast(cursor: Cursor) -> Rewrite:
    """kuartu é pikinoti ma el sta linpu -> the room is small but it is clean; N bate ma ningen ka abri -> but"""
    clause, verb = cursor.list_clause_before(), cursor.find_previous(*VERBS)
    has_subject = any(word.is_a(Category.NOUN, Category.NAME, Category.SUBJECT) for word in clause)
    if cursor[0].source.lower() != "ma" or not has_subject or verb is None:
        return None
    words = [part for word in clause for part in (word.english, *word.english.split()) if part != "be"]
    is_reported = any(part in REPORTING_WORDS or part in CLAUSAL_ADJECTIVES for part in words)
    is_reported |= cursor[-1].is_a(Category.COPULA) or any(word.lemma in ("tantu", "tan") for word in clause)
    is_contrast = not is_reported and verb in clause
    return (1, [convert_word(cursor[0], Category.SUBORDINATOR, "but", Feature.COORDINATING)]) if is_contrast else None


@define_rule(Category.SUBORDINATOR, lemmas={"sima"})
def _convert_unreal_likeness(cursor: Cursor) -> Rewrite:
    """trata-m sima N ten des anu -> treat me as if I am ten years old; the clause has no gap"""
    offset = skip_verb_particles(cursor, 2)
    verb, complement = cursor[offset], cursor[offset + 1]
    is_state = verb.is_a(Category.COPULA) or verb.has(Feature.STATIVE)
    is_complete = complement.is_a(*OBJECT_PARTS) or complement.has(Feature.PLACE)
    is_complete &= not complement.is_a(Category.OBJECT)
    is_unreal = (is_state and is_complete) or cursor[1].has(Feature.NEGATIVE) or cursor[2].is_a(Category.NEGATION)
    is_parallel = any(word.lemma == verb.lemma for word in cursor.list_clause_before())
    if is_clause_start(cursor) or cursor[0].english != "as" or not is_unreal or is_parallel:
        return None
    return 1, [replace(cursor[0], english="as if")]


LINK_RULES = (
    _convert_clausal_preposition,
    _convert_unreal_likeness,
    _convert_neither,
    _convert_repeated_preposition,
    _drop_doubled_preposition,
    _convert_negated_while,
    _convert_consequence,
    _convert_comparison_particle,
    _convert_initial_conjunction,
    _convert_contrast,
    _convert_proviso,
    _convert_exception,
    _convert_preference,
    _convert_possessive_relative,
    _convert_averted_condition,
    _convert_congratulated_person,
    _convert_adjacency,
    _convert_farewell,
)
