"""Clauses of purpose, waiting, evaluation and thanks."""

from dataclasses import replace

from kriolu.engine.to_english.cursor import Cursor
from kriolu.engine.to_english.nouns.pronouns import is_same_person
from kriolu.engine.to_english.rules.omitted_objects import OBJECT_GAP_VERBS
from kriolu.engine.to_english.rules.rewriting import Rewrite, convert_word, define_rule, merge_sources
from kriolu.engine.to_english.rules.spans import (
    is_bare_dynamic_verb,
    is_clause_start,
    lacks_subject,
    skip_noun_phrase,
)
from kriolu.engine.to_english.verbs.control import CONTROL_VERBS
from kriolu.engine.to_english.word_classes import (
    DURATION_NOUNS,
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


@define_rule(Category.PREPOSITION, lemmas={"pa"})
def _convert_negative_purpose(cursor: Cursor) -> Rewrite:
    """fitxa porton pa baka ka sai -> close the gate so that the cow doesn't get out"""
    end = skip_noun_phrase(cursor, 1)
    governor = cursor.find_previous(*VERBS)
    if end > 1 and cursor[end].english == "can" and not cursor[1].is_a(Category.SUBJECT) and governor:
        return 1, [replace(convert_word(cursor[0], Category.SUBORDINATOR, "so that"), lemma="")]
    if end == 1 or not cursor[end].is_a(Category.NEGATION) or not cursor[end + 1].is_a(Category.VERB):
        return None
    if governor is not None and governor.english in ("be afraid", "fear"):
        future = Word(
            Category.MARKER, "", "ta", governor.features & {Feature.PAST} | {Feature.IMPERFECTIVE, Feature.FUTURE}
        )
        complementizer = convert_word(merge_sources(cursor[0], cursor[end]), Category.COMPLEMENTIZER, "that")
        return end + 1, [replace(complementizer, lemma="ma"), *cursor.list_words(1, end), future]
    is_second_request = cursor[-1].english == "and" and any(word.lemma == "pa" for word in cursor.words_before)
    if is_second_request and cursor[1].is_a(Category.SUBJECT) and cursor.words[0].english in CONTROL_VERBS:
        link = convert_word(merge_sources(*cursor.list_words(0, end + 1)), Category.FIXED, "not to")
        return end + 1, [replace(link, lemma="")]
    is_request = governor is not None and governor.english in CONTROL_VERBS and not cursor[-1].is_a(Category.PRONOUN)
    is_request &= cursor[-1].english not in ("before", "earlier")
    is_located = governor is not None and governor.has(Feature.TEMPORARY) and cursor[-1].is_a(Category.NOUN)
    if governor is None or is_request or (governor.is_a(Category.COPULA) and not is_located):
        return None
    if cursor[1].is_a(Category.SUBJECT, Category.TONIC):
        subject = cursor.find_previous(Category.SUBJECT)
        if is_same_person(subject, cursor[1]) if subject else cursor[1].has(Feature.SECOND):
            return None
    return 1, [replace(convert_word(cursor[0], Category.SUBORDINATOR, "so that", Feature.PURPOSE), lemma="pa ki")]


@define_rule(Category.PREPOSITION, lemmas={"pa"})
def _convert_subjectless_negative_purpose(cursor: Cursor) -> Rewrite:
    """po jélu pa ka intxa -> put ice so that it doesn't swell; N kóre pa ka atraza -> I ran so as not to be late"""
    verb, governor = cursor[2], cursor.find_previous(*VERBS)
    if not cursor[1].is_a(Category.NEGATION) or not verb.is_a(Category.VERB) or governor is None:
        return None
    is_request = governor.english in CONTROL_VERBS or is_in_class(governor, "clause_embedding_verb")
    is_request &= cursor[-1].english != "nothing"
    is_request |= governor.lemma == "manda" or is_in_class(cursor[-1], "clause_reason_noun")
    is_request |= governor.is_a(Category.COPULA) and is_clause_start(cursor, -2)
    if (
        is_request
        or cursor[-1].is_a(Category.COPULA)
        or governor.english in ("be careful", "try", "do everything", "hurt")
    ):
        return None
    conjunction = replace(convert_word(cursor[0], Category.SUBORDINATOR, "so that", Feature.PURPOSE), lemma="pa ki")
    end = skip_noun_phrase(cursor, 3)
    if verb.lemma == "entra" and cursor[3].is_a(Category.NOUN):
        return end, [conjunction, *cursor.list_words(3, end), cursor[1], verb]
    is_change = is_in_class(verb, "clause_change_verb", "clause_damage_verb")
    is_change |= verb.english == "get" and is_in_class(cursor[3], "clause_result_adjective") and governor.lemma == "po"
    if is_change and end == 3:
        return 1, [conjunction, Word(Category.SUBJECT, "it")]
    return 1, [Word(Category.FIXED, "so as"), cursor[0]]


@define_rule(Category.PREPOSITION, lemmas={"pa"})
def _convert_purpose_with_gap(cursor: Cursor) -> Rewrite:
    """faze sandi pa nu leba -> make sandwiches for us to take"""
    head = -3 if cursor[-2].lemma == "na" else -1
    has_theme = cursor[head].is_a(Category.NOUN, Category.PRONOUN) and not cursor[head].has(
        Feature.PERSON, Feature.TIME
    )
    has_theme &= not cursor[head - 1].is_a(Category.PREPOSITION) and cursor[head].english != "everything"
    is_final = cursor[3].is_a(Category.BOUNDARY, Category.ADVERB, Category.PREPOSITION)
    has_gap = cursor[2].lemma == "leba" and is_final
    is_consumed = cursor[2].english in OBJECT_GAP_VERBS - {"eat", "drink", "pay", "know", "understand", "leave", "cook"}
    is_consumed |= cursor[2].english in ("eat", "drink", "cook") and is_in_class(cursor[head], "food", "drink", "fruit")
    subject = cursor.find_previous(Category.SUBJECT)
    is_other_person = not is_same_person(subject, cursor[1]) if subject else not cursor[1].has(Feature.SECOND)
    is_other_person |= subject is None and cursor.words[0].is_a(Category.NOUN, Category.NAME, Category.POSSESSIVE)
    is_other_person &= not any(
        word.is_a(Category.OBJECT) and word.english == cursor[1].english for word in cursor.words
    )
    has_gap |= is_consumed and is_other_person and is_final
    if not has_theme or not cursor[1].is_a(Category.SUBJECT) or not has_gap:
        return None
    beneficiary = replace(cursor[1], category=Category.TONIC).add_features(Feature.PERSON)
    return 2, [Word(Category.FIXED, "for"), beneficiary, cursor[0]]


@define_rule(Category.VERB, english={"wait", "wait for"})
def _convert_awaited_event(cursor: Cursor) -> Rewrite:
    """spera txuba pasa -> wait for the rain to pass"""
    end = skip_noun_phrase(cursor, 1)
    is_duration = cursor[end - 1].english in DURATION_NOUNS
    if end == 1 or is_duration or not is_bare_dynamic_verb(cursor[end]):
        return None
    awaited = [
        replace(word, category=Category.OBJECT) if word.is_a(Category.SUBJECT) else word
        for word in cursor.list_words(1, end)
    ]
    verb = replace(cursor[0], english="wait for")
    return end, [
        verb.add_features(Feature.IMPERATIVE) if cursor.index == 0 else verb,
        *awaited,
        Word(Category.PREPOSITION, "for", "pa"),
    ]


@define_rule(Category.ADJECTIVE)
def _mark_evaluated_clause(cursor: Cursor) -> Rewrite:
    """é midjor bu fika -> it is better for you to stay; é midjor fika -> it is better to stay"""
    start = -2 - cursor[-2].is_a(Category.ADVERB)
    is_evaluated = cursor[-1].lemma == "e" or (cursor[-1].lemma == "era" and cursor[0].english == "better")
    is_impersonal = is_evaluated and cursor[start].is_a(*CLAUSE_OPENERS, Category.NEGATION)
    has_clause = cursor[1].is_a(Category.SUBJECT) and cursor[2].is_a(Category.VERB, Category.NEGATION)
    has_infinitive = cursor[0].english == "better" and cursor[1].is_a(Category.VERB)
    if not is_impersonal or not (has_clause or has_infinitive):
        return None
    return 1, [cursor[0], Word(Category.PREPOSITION, "for", "pa")]


@define_rule(Category.PHRASE)
def _drop_thanked_subject(cursor: Cursor) -> Rewrite:
    """obrigadu pa bu (ter) ben -> thank you for coming; obrigadu pamodi bu ben"""
    if not cursor[0].english.startswith("thank"):
        return None
    if cursor[0].english.endswith(" for") and cursor[1].is_a(Category.SUBJECT) and is_bare_dynamic_verb(cursor[2]):
        thanks = replace(cursor[0], english=cursor[0].english.removesuffix(" for"))
        return (2, [thanks, Word(Category.PREPOSITION, "for", "pa")]) if cursor[1].has(Feature.SECOND) else None
    has_group = cursor[1].english == "all of you"
    link, subject, verb, participle = cursor.list_words(1 + has_group, 5 + has_group)
    is_linked = link.lemma in ("pa", "pur", "di") or (
        link.lemma == "pamodi" and is_bare_dynamic_verb(participle if verb.is_a(Category.NEGATION) else verb)
    )
    if not is_linked or not subject.is_a(Category.SUBJECT) or not subject.has(Feature.SECOND):
        return None
    thanks = merge_sources(replace(cursor[0], english="thank you all"), cursor[1]) if has_group else cursor[0]
    preposition = (
        replace(convert_word(link, Category.PREPOSITION, "for"), lemma="pa") if link.lemma == "pamodi" else link
    )
    if verb.english == "have" and participle.is_a(Category.PARTICIPLE):
        return 5 + has_group, [thanks, preposition, convert_word(participle, Category.VERB, participle.english)]
    return 3 + has_group, [thanks, preposition]


@define_rule(Category.PHRASE, english={"enough"})
def _convert_sufficient_condition(cursor: Cursor) -> Rewrite:
    """basta nu ten saúdi, ... -> as long as we have health, ..."""
    if cursor[1].is_a(Category.BOUNDARY) and (cursor[-1].english == "and" or cursor.words[0].has(Feature.CONDITIONAL)):
        return 1, [replace(cursor[0], english="that is enough")]
    end = skip_noun_phrase(cursor, 1)
    if not is_clause_start(cursor) or end == 1 or not cursor[end].is_a(*PREDICATE_STARTS):
        return None
    return 1, [convert_word(cursor[0], Category.SUBORDINATOR, "as long as", Feature.IRREALIS)]


@define_rule(Category.SUBJECT)
def _convert_viewpoint_pronoun(cursor: Cursor) -> Rewrite:
    """pa nhos é fásil -> for you it is easy"""
    is_viewpoint = cursor[-1].lemma == "pa" and cursor[1].lemma in ("e", "era", "foi")
    return (1, [replace(cursor[0], category=Category.TONIC)]) if is_viewpoint else None


@define_rule(Category.VERB, english={"teach", "count the days", "want"})
def _convert_purpose_complement(cursor: Cursor) -> Rewrite:
    """konta dia pa bu ben -> count the days until you come; nxina-m pa N ka furta -> teach me not to steal"""
    start = 1 + cursor[1].is_a(Category.OBJECT)
    if cursor[start].lemma != "pa" or not cursor[start + 1].is_a(Category.SUBJECT):
        return None
    governed = cursor.list_words(0, start)
    match cursor[0].english:
        case "count the days":
            until = convert_word(cursor[start], Category.SUBORDINATOR, "until", Feature.IRREALIS)
            return start + 1, [*governed, replace(until, lemma="ti")]
        case "teach" if cursor[start + 2].is_a(Category.NEGATION):
            link = convert_word(merge_sources(*cursor.list_words(start, start + 3)), Category.FIXED, "not to")
            return start + 3, [*governed, replace(link, lemma="")]
        case "want" if cursor[start + 2].is_a(Category.ADJECTIVE) and is_same_person(cursor[-1], cursor[start + 1]):
            return start + 2, [*governed, Word(Category.COPULA, "be", "ser")]
        case "want" if cursor[start + 2].is_a(Category.ADJECTIVE):
            return start + 2, [*cursor.list_words(0, start + 2), Word(Category.COPULA, "be", "ser")]
    return None


@define_rule(Category.VERB, lemmas={"leba", "due"})
def _mark_infinitive_after_object(cursor: Cursor) -> Rewrite:
    """leba-nu piska -> take us to fish; due-m odja-l -> it hurt me to see him"""
    end = 2 + (cursor[2].english in ("a lot", "so much"))
    if not cursor[1].is_a(Category.OBJECT, Category.TONIC) or not cursor[cursor.skip(end, Category.NEGATION)].is_a(
        *VERBS
    ):
        return None
    is_complement = (
        lacks_subject(cursor) if cursor[0].lemma == "due" else is_in_class(cursor[end], "clause_leisure_verb")
    )
    return (end, [*cursor.list_words(0, end), Word(Category.PREPOSITION, "for", "pa")]) if is_complement else None


@define_rule(Category.PHRASE, english={"sorry"})
def _convert_apology(cursor: Cursor) -> Rewrite:
    """diskulpa inkomoda-bu -> sorry to bother you"""
    is_offense = cursor[1].is_a(Category.VERB) and not cursor[1].has(Feature.MODAL) and not cursor[2].has(Feature.FIRST)
    return (1, [convert_word(cursor[0], Category.FIXED, "sorry to", Feature.TAKES_VERB)]) if is_offense else None


PURPOSE_RULES = (
    _convert_apology,
    _mark_infinitive_after_object,
    _convert_purpose_complement,
    _convert_viewpoint_pronoun,
    _convert_negative_purpose,
    _convert_purpose_with_gap,
    _convert_subjectless_negative_purpose,
    _convert_awaited_event,
    _mark_evaluated_clause,
    _drop_thanked_subject,
    _convert_sufficient_condition,
)
