"""The uses of "ki" that link two clauses: result, cause, limit and time."""

from dataclasses import replace

from kriolu.engine.to_english.cursor import Cursor
from kriolu.engine.to_english.rules.rewriting import Rewrite, convert_word, define_rule, merge_sources
from kriolu.engine.to_english.rules.spans import (
    follows_embedding_verb,
    is_bare_dynamic_verb,
    is_clause_start,
    skip_noun_phrase,
    skip_verb_particles,
)
from kriolu.engine.to_english.word_classes import (
    PREPOSITIONS,
    RECURRING_NOUNS,
    is_in_class,
)
from kriolu.engine.to_english.words import (
    CLAUSE_OPENERS,
    PREDICATE_STARTS,
    VERBS,
    Category,
    Feature,
    Word,
)


@define_rule(Category.QUESTION, english={"how much"})
def _convert_barlavento_result(cursor: Cursor) -> Rewrite:
    """no arí tont k no txorá -> we laughed so much that we cried"""
    follows_verb = cursor[-1 - cursor[-1].is_a(Category.OBJECT)].is_a(Category.VERB)
    is_embedded = any(is_in_class(word, "clause_embedding_verb") for word in cursor.list_words(-2, 0))
    is_result = cursor[0].source.lower().startswith("t") and cursor[1].is_a(Category.RELATIVE)
    if not is_result or not follows_verb or is_embedded or cursor.has_question_mark:
        return None
    degree = replace(convert_word(cursor[0], Category.ADVERB, "so much"), lemma="tantu")
    return 2, [degree, convert_word(cursor[1], Category.COMPLEMENTIZER, "that")]


@define_rule(english={"what", "that"})
def _convert_result_clause(cursor: Cursor) -> Rewrite:
    """N sta tan kansadu ki nen N ka djanta -> I am so tired that I didn't even have dinner"""
    clause = cursor.list_clause_before()
    if cursor[0].source.lower() != "ki" or not any(word.english in ("so", "so much", "so many") for word in clause):
        return None
    lacks_subject = cursor[1].is_a(*PREDICATE_STARTS) and (
        cursor[-1].is_a(Category.ADJECTIVE, Category.OBJECT) or cursor[-1].english == "so much"
    )
    if cursor[1].lemma != "nen" and not lacks_subject and cursor[-1].english != "so":
        return None
    return 1, [convert_word(cursor[0], Category.COMPLEMENTIZER, "that")]


@define_rule(Category.DEGREE, english={"so"})
def _convert_stranded_degree(cursor: Cursor) -> Rewrite:
    """nu kume tantu ki ... -> we ate so much that ..."""
    is_stranded = cursor[1].is_a(Category.COMPLEMENTIZER)
    return (1, [convert_word(cursor[0], Category.ADVERB, "so much")]) if is_stranded else None


@define_rule(lemmas={"otu", "prosimu"})
def _convert_next_occasion(cursor: Cursor) -> Rewrite:
    """otu bês ki bu ben -> next time you come"""
    if cursor[1].lemma != "bes" or not cursor[2].is_a(Category.RELATIVE) or not cursor[-1].is_a(Category.BOUNDARY):
        return None
    conjunction = convert_word(
        merge_sources(*cursor.list_words(0, 3)), Category.SUBORDINATOR, "next time", Feature.IRREALIS
    )
    return 3, [replace(conjunction, lemma="")]


@define_rule(Category.RELATIVE)
def _convert_promise_after_command(cursor: Cursor) -> Rewrite:
    """manda-m reseta ki N ta kunpra-l -> send me the prescription and I will buy it"""
    is_instruction = cursor[-2].english == "tell" and cursor[-1].has(Feature.FIRST) and cursor[1].english == "I"
    is_command = is_bare_dynamic_verb(cursor.words[0]) and not follows_embedding_verb(cursor)
    is_command |= is_instruction and cursor[-3].is_a(Category.BOUNDARY)
    is_command |= cursor.words[0].english in ("show", "teach", "look at", "look", "choose")
    end = skip_noun_phrase(cursor, 1)
    verb, following = cursor[end + 1], cursor[end + 2]
    is_promise = end > 1 and cursor[end].has(Feature.IMPERFECTIVE) and cursor[-1].english not in RECURRING_NOUNS
    may_have_gap = cursor[-1].is_a(Category.NOUN, Category.PRONOUN, Category.ADJECTIVE, Category.QUESTION)
    has_object = following.is_a(Category.OBJECT) and not following.has(Feature.FIRST, Feature.SECOND)
    theme = cursor[end + 2 + following.is_a(Category.OBJECT)]
    has_theme = theme.is_a(Category.NOUN, Category.QUESTION) and not theme.has(Feature.PERSON, Feature.TIME)
    is_identified = is_in_class(cursor[-1], "clause_place_noun") or cursor[-2].is_a(Category.DETERMINER)
    has_object |= has_theme and not is_identified and not cursor[-1].has(Feature.PERSON)
    has_object |= cursor[1].has(Feature.FIRST) and verb.english in ("pay", "wait", "go", "come", "help")
    has_object |= is_in_class(verb, "clause_outcome_verb")
    has_object |= cursor[1].has(Feature.FIRST) and cursor[-2].is_a(Category.OBJECT) and cursor[-2].has(Feature.FIRST)
    if not is_command or not is_promise or (may_have_gap and not has_object) or cursor[-1].is_a(Category.SUBORDINATOR):
        return None
    conjunction = replace(convert_word(cursor[0], Category.CONJUNCTION, "and"), lemma="y")
    return end + 1, [conjunction, *cursor.list_words(1, end), cursor[end].add_features(Feature.FUTURE)]


def _follows_command(cursor: Cursor) -> bool:
    clause = cursor.list_clause_before()
    if not cursor[-len(clause) - 1].is_a(Category.BOUNDARY, Category.PHRASE):
        return False
    first, second, *_ = [*clause, cursor[0], cursor[1]]
    is_polite = first.has(Feature.SECOND) and first.has(Feature.PLURAL, Feature.POLITE) and is_bare_dynamic_verb(second)
    return is_bare_dynamic_verb(first) or is_polite or (first.is_a(Category.NEGATION) and second.has(Feature.SECOND))


def _is_ambient_predicate(cursor: Cursor, offset: int) -> bool:
    """Return whether the subjectless verb at `offset` states the time or the weather."""
    verb, complement = cursor[offset], cursor[cursor.skip(offset + 1, Category.DEGREE)]
    is_cold = verb.is_a(Category.COPULA) and complement.english == "cold"
    is_cold &= not is_in_class(cursor[-1], "food", "drink", "body")
    is_late = complement.lemma == "tardi" or (complement.lemma == "sukuru" and verb.lemma != "e")
    return is_cold or is_late or verb.has(Feature.IMPERSONAL) or "rain" in (verb.english, complement.english)


@define_rule(Category.RELATIVE)
def _convert_reason(cursor: Cursor) -> Rewrite:
    """anda faxi ki dja sta tardi -> hurry up because it is already late; ka bu kore ki bu ta kai -> or you will fall"""
    verb, previous = cursor.find_previous(*VERBS), cursor[-1]
    if verb is None or is_in_class(verb, "clause_embedding_verb", "clause_wishing_verb") or cursor.has_question_mark:
        return None
    if (
        is_in_class(previous, "clause_place_noun")
        or previous.english in RECURRING_NOUNS
        or previous.is_a(*CLAUSE_OPENERS)
    ):
        return None
    is_result = any("tantu" in word.source or word.english.partition(" ")[0] == "so" for word in cursor.words_before)
    if is_result or previous.english in ("now", "have") or "a" in previous.english.split():
        return None
    has_setting = cursor[1].is_a(Category.ADVERB) and cursor[1].has(Feature.TIME, Feature.PLACE)
    start = 1 + (has_setting or cursor[1].has(Feature.PERFECT))
    subject_end = skip_noun_phrase(cursor, start)
    verb_offset = skip_verb_particles(cursor, subject_end)
    predicate = cursor[verb_offset]
    if not predicate.is_a(*VERBS):
        return None
    because = replace(convert_word(cursor[0], Category.SUBORDINATOR, "because"), lemma="")
    if subject_end == start and _is_ambient_predicate(cursor, verb_offset):
        return 1, [because]
    is_state = predicate.is_a(Category.COPULA) and cursor[verb_offset + 1].is_a(Category.ADJECTIVE, Category.DEGREE)
    is_state |= predicate.english.startswith("be ") and predicate.english.split()[-1] not in PREPOSITIONS
    is_state |= predicate.english in ("come in", "go in", "arrive", "sleep") and not cursor[start].is_a(
        Category.SUBJECT
    )
    has_no_antecedent = previous.is_a(Category.VERB, Category.OBJECT, Category.ADVERB) and not cursor[-2].is_a(
        Category.NOUN
    )
    is_resumed = previous.has(Feature.PERSON) and any(word.is_a(Category.TONIC) for word in cursor.list_clause_after())
    if (
        is_resumed
        or not _follows_command(cursor)
        or not (has_setting or has_no_antecedent or (is_state and subject_end > start))
    ):
        return None
    if not (cursor[1].is_a(Category.SUBJECT) and cursor[2].has(Feature.IMPERFECTIVE)):
        return 1, [because]
    is_warning = cursor.list_clause_before()[0].is_a(Category.NEGATION)
    return (
        (3, [replace(because, english="or"), cursor[1], cursor[2].add_features(Feature.FUTURE)]) if is_warning else None
    )


@define_rule(Category.DEGREE, Category.ADVERB, english={"more", "earlier", "faster", "sooner"})
def _convert_utmost_degree(cursor: Cursor) -> Rewrite:
    """ben más sédu ki bu pode -> come as early as you can"""
    end = 2 if cursor[0].english == "more" else 1
    verb_offset = skip_verb_particles(cursor, end + 2)
    is_ability = (
        cursor[end].is_a(Category.RELATIVE)
        and cursor[end + 1].is_a(Category.SUBJECT)
        and cursor[verb_offset].english in ("can", "manage")
    )
    if (
        not is_ability
        or not cursor[verb_offset + 1].is_a(Category.BOUNDARY)
        or not cursor[end - 1].is_a(Category.ADVERB)
    ):
        return None
    adverb = cursor[1].english if end == 2 else cursor[0].english.replace("ier", "y").removesuffix("er")
    conjunction = convert_word(merge_sources(*cursor.list_words(0, end + 1)), Category.SUBORDINATOR, f"as {adverb} as")
    return end + 1, [replace(conjunction, lemma="")]


@define_rule(Category.ADVERB, english={"almost", "maybe", "surely", "certainly"})
def _drop_adverb_complementizer(cursor: Cursor) -> Rewrite:
    """kuazi ki N perde avion -> I almost missed the plane"""
    is_linked = cursor[1].is_a(Category.RELATIVE, Category.COMPLEMENTIZER) and cursor[2].is_a(Category.SUBJECT)
    return (2, [merge_sources(cursor[0], cursor[1])]) if is_linked and is_clause_start(cursor) else None


@define_rule(Category.RELATIVE, Category.COMPLEMENTIZER)
def _mark_content_clause(cursor: Cursor) -> Rewrite:
    """N ta atxa ki é bon -> I think that it is good; é inportanti ki bu toma -> it is important that you take"""
    is_modal = is_in_class(cursor[-1], "clause_modal_adjective") and cursor[-2].lemma in ("e", "mutu")
    if is_modal and cursor[1].is_a(Category.SUBJECT):
        return 1, [convert_word(cursor[0], Category.SUBORDINATOR, "that", Feature.IRREALIS)]
    is_opinion = cursor[-1].is_a(Category.VERB) and is_in_class(
        cursor[-1], "clause_opinion_verb", "clause_evidence_verb"
    )
    has_clause = cursor[0].is_a(Category.RELATIVE) and cursor[1].is_a(*PREDICATE_STARTS, Category.SUBJECT)
    return (1, [replace(cursor[0], category=Category.COMPLEMENTIZER)]) if is_opinion and has_clause else None


@define_rule(Category.VERB)
def _split_idiom_complementizer(cursor: Cursor) -> Rewrite:
    """kre fla ma ka ten agu -> mean that there is no water, where one idiom includes the complementizer"""
    verb = cursor[0]
    if not verb.english.endswith(" that") or not verb.source.endswith(" ma"):
        return None
    return 1, [replace(verb, english=verb.english.removesuffix(" that")), Word(Category.COMPLEMENTIZER, "that")]


@define_rule(Category.RELATIVE)
def _convert_existential_time(cursor: Cursor) -> Rewrite:
    """ten noti ki N ka ta durmi -> there are nights when I don't sleep"""
    is_period = cursor[-1].english in RECURRING_NOUNS | {"moment", "hour", "evening"}
    if not is_period or cursor[-2].english != "have" or not is_clause_start(cursor, -2):
        return None
    return 1, [convert_word(cursor[0], Category.SUBORDINATOR, "when")]


CONJUNCTIVE_KI_RULES = (
    _split_idiom_complementizer,
    _convert_barlavento_result,
    _convert_result_clause,
    _convert_stranded_degree,
    _convert_utmost_degree,
    _convert_reason,
    _convert_next_occasion,
    _convert_existential_time,
    _convert_promise_after_command,
    _drop_adverb_complementizer,
    _mark_content_clause,
)
