"""Topics, focus particles, commands and wishes."""

from dataclasses import replace

from kriolu.engine.to_english.cursor import Cursor
from kriolu.engine.to_english.pronouns import is_same_person
from kriolu.engine.to_english.rules.rewriting import Rewrite, convert_word, define_rule
from kriolu.engine.to_english.word_classes import RECURRING_NOUNS
from kriolu.engine.to_english.words import (
    CLAUSE_OPENERS,
    OBJECT_PARTS,
    PREDICATE_STARTS,
    VERBS,
    Category,
    Feature,
    Word,
)

FRONTED_ADVERBS = frozenset({"still", "never", "always", "also", "almost", "nearly", "only", "never again", "finally"})
OCCASION_NOUNS = RECURRING_NOUNS | {"trip", "journey", "flight", "party", "vacation"}
VIRTUE_NOUNS = frozenset({"patience", "faith", "courage", "hope", "pity", "mercy", "respect", "confidence"})
PROPOSAL_VERBS = frozenset(
    {"stop", "sit", "sit down", "wait", "rest", "eat", "go", "start", "go in", "go back", "talk"}
)
REPORTING_VERBS = frozenset({"fla", "djobe", "odja", "lenbra"})


@define_rule(Category.MARKER, Category.ADVERB)
def _move_preverbal_word(cursor: Cursor) -> Rewrite:
    """dja N kume -> N dja kume; inda N sta -> N inda sta"""
    word = cursor[0]
    is_fronted = word.english in FRONTED_ADVERBS and cursor[-1].is_a(
        *CLAUSE_OPENERS, Category.CONJUNCTION, Category.NOUN, Category.PRONOUN
    )
    if (word.has(Feature.PERFECT) or is_fronted) and cursor[1].is_a(Category.SUBJECT):
        return 2, [cursor[1], word]
    if (
        word.has(Feature.PERFECT)
        and cursor[1].is_a(Category.BOUNDARY)
        and any(each.has(Feature.PERFECT) for each in cursor.list_clause_before())
    ):
        return 1, []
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
    if (end > 1 or cursor[0].english == "which") and cursor[end].lemma == "di":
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
    is_focused = cursor[-1].is_a(Category.NAME, Category.TONIC, Category.ADVERB) or (
        cursor[-2].is_a(Category.POSSESSIVE) and cursor.index == 2
    )
    is_only_clause = sum(word.is_a(*VERBS) for word in cursor.words_after) == 1
    is_focused |= cursor.words[0].lemma == "so"
    starts_clause = cursor[-1].is_a(Category.TONIC) and (cursor[-2].is_a(Category.BOUNDARY) or cursor[-2].lemma == "so")
    is_first_clause = starts_clause or not cursor.find_previous(*VERBS, Category.PHRASE)
    return (1, []) if is_focused and is_only_clause and is_first_clause else None


@define_rule(Category.TONIC, Category.SUBJECT)
def _drop_topic_pronoun(cursor: Cursor) -> Rewrite:
    """ami N sta -> N sta; mi é -> N é"""
    if cursor[-1].is_a(Category.PREPOSITION, Category.VERB):
        return None
    start = 2 if cursor[1].english == "," else 1
    end = cursor.skip(start, Category.ADVERB)
    if cursor[end].is_a(Category.SUBJECT) and is_same_person(cursor[0], cursor[end]):
        return end + 1, [cursor[end], *cursor.list_words(start, end)]
    if start == 1 and cursor[end].is_a(*PREDICATE_STARTS) and not cursor[-1].is_a(Category.COPULA):
        return 1, [replace(cursor[0], category=Category.SUBJECT)]
    return None


@define_rule(Category.SUBJECT, english={"he", "we", "they"})
def _drop_resumptive_subject(cursor: Cursor) -> Rewrite:
    """nha mai el sta -> nha mai sta"""
    start = -1
    while cursor[start].is_a(*OBJECT_PARTS, Category.CONJUNCTION) and not cursor[start].has(Feature.TIME):
        start -= 1
    topic = cursor.list_words(start + 1, 0)
    if cursor[0].english == "we" and not any(word.is_a(Category.TONIC, Category.PRONOUN) for word in topic):
        return None
    is_person = any(word.has(Feature.PERSON) or word.is_a(Category.NAME, Category.TONIC) for word in topic)
    is_person |= cursor[-1].english.startswith("all of ")
    is_plural = any(word.has(Feature.PLURAL) or word.is_a(Category.CONJUNCTION) for word in topic)
    agrees = is_plural == cursor[0].has(Feature.PLURAL) and not cursor[-1].is_a(Category.CONJUNCTION)
    return (1, []) if is_person and agrees and cursor[start].is_a(*CLAUSE_OPENERS) else None


@define_rule(Category.NEGATION)
def _mark_prohibition(cursor: Cursor) -> Rewrite:
    """ka bu bai -> don't go; ka nu bai -> let's not go"""
    if not cursor[1].is_a(Category.SUBJECT) or not cursor[2].is_a(*VERBS):
        return None
    if cursor[-1].lemma == "pa":
        return 2, [cursor[1], cursor[0]]
    prefix = [convert_word(cursor[1], Category.FIXED, "let's")] if cursor[1].has(Feature.FIRST) else []
    return 3, [*prefix, cursor[0], cursor[2].add_features(Feature.IMPERATIVE)]


@define_rule(Category.SUBJECT, english={"you"})
def _mark_command(cursor: Cursor) -> Rewrite:
    """nhu xinta! -> sit down!; xinta bu diskansa -> sit down and rest"""
    pronoun, verb, first_word = cursor[0], cursor[1], cursor.words[0]
    if not _is_bare_dynamic_verb(verb):
        return None
    is_linked = cursor[-1].is_a(*CLAUSE_OPENERS, Category.PREPOSITION) and cursor[-1].english != ","
    if _is_bare_dynamic_verb(first_word) and first_word.lemma not in REPORTING_VERBS and not is_linked:
        conjunction = [] if cursor[-1].is_a(Category.CONJUNCTION) else [Word(Category.CONJUNCTION, "and", "y")]
        return 2, [*conjunction, verb.add_features(Feature.IMPERATIVE)]
    is_request = not cursor.has_question_mark and not any(
        word.has(Feature.PAST, Feature.PERFECT) for word in cursor.words
    )
    if (
        pronoun.has(Feature.POLITE, Feature.PLURAL)
        and is_request
        and cursor[-1].is_a(Category.BOUNDARY, Category.PHRASE)
    ):
        return 2, [verb.add_features(Feature.IMPERATIVE)]
    return None


@define_rule(Category.SUBJECT, english={"we"})
def _mark_proposal(cursor: Cursor) -> Rewrite:
    """nu bai! -> let's go!"""
    verb = cursor[1]
    is_recent_past = verb.lemma.startswith("kaba") and (cursor[2].lemma == "di" or cursor[2].is_a(*VERBS))
    if not _is_bare_dynamic_verb(verb) or is_recent_past or not cursor[-1].is_a(Category.BOUNDARY, Category.PHRASE):
        return None
    is_exclaimed = cursor.words[-1].english.startswith("!")
    clause = cursor.list_words_until(1, Category.BOUNDARY, Category.SUBORDINATOR, Category.SUBJECT)
    is_planned = any(word.has(Feature.FUTURE) or word.english == "now" for word in (*cursor.words_before, *clause))
    has_contrast = any(word.english == "but" for word in cursor.words_after)
    is_planned |= not has_contrast and any(word.has(Feature.FUTURE) for word in cursor.words_after)
    is_planned |= cursor[-1].english == "," and _states_present_situation(cursor) and cursor.words[-1].english != "?"
    is_departure = verb.lemma == "bai" and (is_exclaimed or cursor[2].is_a(Category.BOUNDARY, Category.VERB))
    is_narrative = any(
        word.has(Feature.PAST) or word.english in ("despite", "although", "even so") for word in cursor.words
    )
    if is_narrative or not (is_departure or is_planned):
        return None
    english = "shall we" if cursor.has_question_mark else "let's"
    return 2, [convert_word(cursor[0], Category.FIXED, english), verb.add_features(Feature.IMPERATIVE)]


def _states_present_situation(cursor: Cursor) -> bool:
    """N sta kansadu, nu para -> I am tired, let's stop"""
    verbs = [word for word in cursor.words_before if word.is_a(*VERBS)]
    is_brief = len(cursor.list_clause_after()) <= 3 and cursor[1].english in PROPOSAL_VERBS
    return is_brief and bool(verbs) and all(word.is_a(Category.COPULA) for word in verbs)


def _is_bare_dynamic_verb(word: Word) -> bool:
    return word.is_a(Category.VERB) and not word.has(Feature.STATIVE, Feature.PAST)


@define_rule(Category.NAME, Category.PREPOSITION, Category.RELATIVE, Category.QUESTION)
def _mark_wish(cursor: Cursor) -> Rewrite:
    """(pa) Deus da-bu saúdi -> may God give you health; ki bu ten sórti -> may you have luck"""
    start = 1 if cursor[0].lemma in ("pa", "ki") else 0
    subject = cursor[start]
    verb_offset = start + 1 + (cursor[start + 1].lemma == "al" or cursor[start + 2].lemma == "abensua")
    verb = cursor[verb_offset]
    is_blessing = subject.english == "God" and _is_bare_dynamic_verb(verb)
    is_wish = cursor[0].lemma == "ki" and cursor.index == 0 and subject.is_a(Category.SUBJECT) and verb.is_a(*VERBS)
    if not (is_blessing or is_wish) or not cursor[-1].is_a(
        Category.BOUNDARY, Category.PHRASE, Category.CONJUNCTION, Category.TONIC
    ):
        return None
    opener = convert_word(subject, Category.FIXED, f"may {subject.english}")
    return verb_offset + 1, [opener, verb.add_features(Feature.IMPERATIVE)]


@define_rule(Category.VERB, lemmas={"ten"})
def _mark_good_wish(cursor: Cursor) -> Rewrite:
    """ten un bon dia -> have a good day; ten paxénxa -> have patience"""
    is_wish = cursor[1].lemma == "un" and cursor[2].lemma == "bon" and cursor[3].english in OCCASION_NOUNS
    is_advice = (
        cursor[1].english in VIRTUE_NOUNS
        and not cursor.has_question_mark
        and not cursor.find_previous(Category.SUBORDINATOR)
    )
    if not cursor[-1].is_a(Category.BOUNDARY) or not (is_wish or is_advice):
        return None
    return 1, [cursor[0].add_features(Feature.IMPERATIVE)]


@define_rule(Category.ADJECTIVE)
def _mark_evaluated_clause(cursor: Cursor) -> Rewrite:
    """é midjor bu fika -> it is better for you to stay"""
    is_impersonal = cursor[-1].lemma == "e" and cursor[-2].is_a(*CLAUSE_OPENERS, Category.NEGATION)
    if (
        not is_impersonal
        or not cursor[1].is_a(Category.SUBJECT)
        or not cursor[2].is_a(Category.VERB, Category.NEGATION)
    ):
        return None
    return 1, [cursor[0], Word(Category.PREPOSITION, "for", "pa")]


@define_rule(Category.COPULA, lemmas={"e"})
def _mark_simple_instruction(cursor: Cursor) -> Rewrite:
    """é so txoma-m -> just call me"""
    if not cursor[-1].is_a(Category.BOUNDARY) or cursor[1].lemma != "so" or not cursor[2].is_a(Category.VERB):
        return None
    return 3, [convert_word(cursor[1], Category.FIXED, "just"), cursor[2].add_features(Feature.IMPERATIVE)]


@define_rule(Category.SUBJECT, english={"you"})
def _drop_thanked_subject(cursor: Cursor) -> Rewrite:
    """obrigadu pa bu (ter) ben -> thank you for coming"""
    if cursor[-1].lemma not in ("pa", "pur", "di") or not cursor[-2].english.startswith("thank"):
        return None
    if cursor[1].english == "have" and cursor[2].is_a(Category.PARTICIPLE):
        return 3, [convert_word(cursor[2], Category.VERB, cursor[2].english)]
    return 1, []


@define_rule(Category.SUBJECT, Category.TONIC, english={"you"})
def _convert_polite_vocative(cursor: Cursor) -> Rewrite:
    """obrigadu, nhu -> thank you, sir"""
    title = {"nhu": "sir", "nho": "sir", "nha": "ma'am"}.get(cursor[0].source.lower())
    is_vocative = cursor[-1].is_a(Category.BOUNDARY) and cursor[1].is_a(Category.BOUNDARY) and len(cursor.words) > 2
    return (1, [convert_word(cursor[0], Category.FIXED, title)]) if title and is_vocative else None


@define_rule(Category.COPULA, lemmas={"e"})
def _drop_cleft_copula(cursor: Cursor) -> Rewrite:
    """Ana é ki sabe -> Ana knows; é mi ki ta paga -> I will pay"""
    is_pronoun_cleft = (
        cursor[1].is_a(Category.TONIC) and cursor[2].is_a(Category.RELATIVE) and cursor[3].has(Feature.IMPERFECTIVE)
    )
    if is_pronoun_cleft and not cursor[-1].is_a(Category.NEGATION):
        return 3, [replace(cursor[1], category=Category.SUBJECT)]
    is_focused = cursor[-1].is_a(Category.NOUN, Category.NAME, Category.TONIC, Category.SUBJECT, Category.ADVERB)
    has_gap = cursor[2].is_a(*PREDICATE_STARTS) or cursor[-1].is_a(Category.ADVERB)
    return (2, []) if is_focused and cursor[1].is_a(Category.RELATIVE) and has_gap else None


SUBJECT_RULES = (
    _move_preverbal_word,
    _move_copula_negation,
    _drop_question_particle,
    _drop_cleft_copula,
    _drop_focus_particle,
    _convert_polite_vocative,
    _drop_topic_pronoun,
    _drop_resumptive_subject,
    _mark_prohibition,
    _drop_thanked_subject,
    _mark_command,
    _mark_proposal,
    _mark_wish,
    _mark_good_wish,
    _mark_evaluated_clause,
    _mark_simple_instruction,
)
