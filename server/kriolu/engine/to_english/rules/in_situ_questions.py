"""Question words that stay where the answer would be, or depend on the adjacent word."""

from dataclasses import replace

from kriolu.engine.to_english.cursor import Cursor
from kriolu.engine.to_english.rules.rewriting import Rewrite, convert_word, define_rule, merge_sources
from kriolu.engine.to_english.words import CLAUSE_OPENERS, VERBS, Category, Feature, Word


@define_rule(Category.VERB, lemmas={"ten"})
def _mark_final_age_question(cursor: Cursor) -> Rewrite:
    """es arvi ten kantu anu? -> how old is this tree?"""
    if cursor[1].english != "how old" or not cursor[2].is_a(*CLAUSE_OPENERS) or cursor.find_previous(*VERBS):
        return None
    copula = replace(cursor[0], category=Category.COPULA, english="be", lemma="e")
    return 2, [copula, replace(convert_word(cursor[1], Category.QUESTION, "how old"), lemma="")]


@define_rule(Category.SUBJECT, Category.TONIC, english={"you", "we", "they"})
def _front_group_size_question(cursor: Cursor) -> Rewrite:
    """nhos é kantu ki ta bai? -> how many of you will go?"""
    is_asked = cursor[1].lemma == "e" and cursor[2].english == "how much" and cursor[3].is_a(Category.RELATIVE)
    if not is_asked or not cursor[0].has(Feature.PLURAL):
        return None
    group = {"we": "us", "they": "them"}.get(cursor[0].english, "you")
    features = (Feature.NOMINAL, Feature.PLURAL, Feature.PERSON)
    question = convert_word(
        merge_sources(*cursor.list_words(0, 3)), Category.QUESTION, f"how many of {group}", *features
    )
    return 3, [replace(question, lemma="")]


@define_rule(Category.QUESTION, english={"how many times"})
def _merge_asked_rate(cursor: Cursor) -> Rewrite:
    """kantu bês pur dia ki bu ta kume? -> how many times a day do you eat?"""
    if cursor[1].lemma not in ("pur", "pa") or cursor[2].english not in ("day", "week", "month", "year"):
        return None
    return 3, [replace(merge_sources(*cursor.list_words(0, 3)), english=f"how many times a {cursor[2].english}")]


@define_rule(Category.NOUN, english={"fault", "turn", "idea", "blame"})
def _front_asked_owner(cursor: Cursor) -> Rewrite:
    """kulpa é di kenha? -> whose fault is it?"""
    is_asked = cursor[1].is_a(Category.COPULA) and cursor[2].lemma == "di" and cursor[3].english == "who"
    if not is_asked or not cursor[-1].is_a(Category.BOUNDARY):
        return None
    whose = convert_word(
        merge_sources(cursor[2], cursor[3]), Category.QUESTION, "whose", Feature.NOMINAL, Feature.QUANTIFIER
    )
    return 4, [replace(whose, lemma=""), cursor[0], cursor[1], Word(Category.FIXED, "it")]


@define_rule(Category.VERB, english={"look at"})
def _convert_inspecting_verb(cursor: Cursor) -> Rewrite:
    """ba djobe kenha ki sta la -> go see who is there"""
    if cursor[1].english not in ("who", "whoever"):
        return None
    who = convert_word(cursor[1], Category.QUESTION, "who", Feature.NOMINAL, Feature.PERSON)
    return 2, [replace(cursor[0], english="see"), who]


@define_rule(Category.PREPOSITION, lemmas={"na"})
def _merge_time_preposition(cursor: Cursor) -> Rewrite:
    """na ki ténpu? -> when?"""
    is_question = cursor[1].is_a(Category.QUESTION) and cursor[1].english == "when"
    return (2, [merge_sources(cursor[1], cursor[0])]) if is_question else None


IN_SITU_QUESTION_RULES = (
    _mark_final_age_question,
    _front_group_size_question,
    _merge_asked_rate,
    _front_asked_owner,
    _merge_time_preposition,
    _convert_inspecting_verb,
)
