"""Question words that stay where the answer would be, or depend on the adjacent word."""

from dataclasses import replace

from kriolu.engine.to_english.cursor import Cursor
from kriolu.engine.to_english.rules.measures import GROUP_PRONOUNS
from kriolu.engine.to_english.rules.rewriting import Rewrite, convert_word, define_rule, merge_sources
from kriolu.engine.to_english.rules.spans import follows_embedding_verb
from kriolu.engine.to_english.word_classes import is_in_class
from kriolu.engine.to_english.words import CLAUSE_OPENERS, OBJECT_PARTS, VERBS, Category, Feature, Word
from kriolu.text import fold_text

STRANDED_PREPOSITIONS = {"wait": "for", "listen": "to", "laugh": "at"}
AUXILIARY_LEMMAS = frozenset(
    {"kre", "pode", "debe", "meste", "ten ki", "gosta", "gosta di", "fika", "sta", "bai", "ben"}
)

EMBEDDED_DETERMINERS = {"ki": "what", "ke": "what", "kal": "which", "kual": "which", "tont": "how much"}


@define_rule(Category.VERB, english={"have"})
def _mark_final_age_question(cursor: Cursor) -> Rewrite:
    """es arvi ten kantu anu? -> how old is this tree?"""
    if cursor[1].english != "how old" or not cursor[2].is_a(*CLAUSE_OPENERS) or cursor.find_previous(*VERBS):
        return None
    copula = replace(cursor[0], category=Category.COPULA, english="be", lemma="e")
    return 2, [copula, replace(convert_word(cursor[1], Category.QUESTION, "how old"), lemma="")]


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


@define_rule(Category.VERB, english={"look at", "see", "know", "ask"})
def _convert_inspecting_verb(cursor: Cursor) -> Rewrite:
    """ba djobe kenha ki sta la -> go see who is there"""
    if cursor[1].english not in ("who", "whoever"):
        return None
    who = convert_word(cursor[1], Category.QUESTION, "who", Feature.NOMINAL, Feature.PERSON)
    return 2, [replace(cursor[0], english=cursor[0].english.replace("look at", "see")), who]


@define_rule(Category.PREPOSITION, lemmas={"na"})
def _merge_time_preposition(cursor: Cursor) -> Rewrite:
    """na ki ténpu? -> when?"""
    is_question = cursor[1].is_a(Category.QUESTION) and cursor[1].english == "when"
    return (2, [merge_sources(cursor[1], cursor[0])]) if is_question else None


@define_rule(lemmas={"di ki", "pa ki"})
def _split_asked_preposition(cursor: Cursor) -> Rewrite:
    """bo é di ki país? -> what country are you from?"""
    is_asked = cursor[-1].is_a(Category.COPULA, Category.BOUNDARY) and cursor.has_question_mark
    is_asked |= follows_embedding_verb(cursor) and cursor[-1].is_a(Category.VERB) and cursor[2].is_a(Category.RELATIVE)
    if cursor[-1].english.endswith("idea") and cursor[1].lemma == "ora":
        return 2, [replace(convert_word(merge_sources(cursor[0], cursor[1]), Category.QUESTION, "what time"), lemma="")]
    if not is_asked or not cursor[1].is_a(Category.NOUN):
        return None
    lemma = cursor[0].lemma.removesuffix(" ki")
    if lemma == "pa" and cursor[1].lemma == "ladu":
        return 2, [replace(convert_word(merge_sources(cursor[0], cursor[1]), Category.QUESTION, "which way"), lemma="")]
    english = "for" if lemma == "pa" else "from" if is_in_class(cursor[1], "clause_place_noun") else "of"
    preposition = replace(convert_word(cursor[0], Category.PREPOSITION, english), lemma=lemma)
    return 1, [preposition, Word(Category.QUESTION, "what", "ki", frozenset({Feature.QUANTIFIER, Feature.NOMINAL}))]


@define_rule(Category.COPULA, lemmas={"e"})
def _drop_question_cleft(cursor: Cursor) -> Rewrite:
    """é undi ki bu ta mora? -> where do you live?; é di kenha es saku? -> whose is this bag?"""
    if not cursor[-1].is_a(Category.BOUNDARY) or not cursor.has_question_mark:
        return None
    start = 1 + cursor[1].is_a(Category.PREPOSITION)
    question = cursor[start]
    if question.english == "whoever":
        question = convert_word(question, Category.QUESTION, "who", Feature.NOMINAL, Feature.PERSON)
    if not (question.is_a(Category.QUESTION) or question.english == "how old") or question.lemma == "kel ki":
        return None
    if any(word.is_a(*VERBS) for word in cursor.list_words_until(start + 1, Category.BOUNDARY)):
        return start + 1, [*cursor.list_words(1, start), question]
    has_subject = cursor[start + 1].is_a(Category.DETERMINER, Category.POSSESSIVE, Category.PRONOUN)
    return (start + 1, [*cursor.list_words(1, start), question, cursor[0]]) if has_subject else None


@define_rule(Category.NEGATION)
def _reorder_negated_question(cursor: Cursor) -> Rewrite:
    """ka bu ta atxa? -> bu ka ta atxa?; with a marker, the clause is no prohibition"""
    is_question = cursor[1].is_a(Category.SUBJECT) and cursor[2].is_a(Category.MARKER) and cursor.has_question_mark
    return (2, [cursor[1], cursor[0]]) if is_question and cursor[-1].is_a(Category.BOUNDARY) else None


@define_rule(Category.VERB, english=STRANDED_PREPOSITIONS)
def _strand_governed_preposition(cursor: Cursor) -> Rewrite:
    """kenha ki bu sa ta spera? -> who are you waiting for?"""
    opener = cursor.words[0]
    is_main_verb = all(word.lemma in AUXILIARY_LEMMAS for word in cursor.words_before if word.is_a(*VERBS))
    has_gap = opener.is_a(Category.QUESTION) and opener.english in ("who", "what") and is_main_verb
    if not has_gap or not cursor.find_previous(Category.SUBJECT) or cursor[1].is_a(*OBJECT_PARTS, Category.PREPOSITION):
        return None
    return 1, [cursor[0], Word(Category.FIXED, STRANDED_PREPOSITIONS[cursor[0].english])]


@define_rule(Category.SUBJECT, Category.POSSESSIVE)
def _front_final_question_word(cursor: Cursor) -> Rewrite:
    """bu sa ta spera kenha? -> kenha bu sa ta spera?, as the rules for fronted question words expect"""
    if cursor.index > 0 or cursor.words[-1].english != "?":
        return None
    *clause, question = cursor.words[:-1]
    if not question.is_a(Category.QUESTION) or not clause or any(word.is_a(*CLAUSE_OPENERS) for word in clause):
        return None
    is_name = question.english == "how" and any(word.lemma in ("txoma", "nomi") for word in clause)
    is_awaited = question.english == "who" and clause[-1].english in STRANDED_PREPOSITIONS
    return (len(clause) + 1, [question, *clause]) if is_name or is_awaited or question.has(Feature.DURATION) else None


@define_rule(english={"you", "we", "they", "how much", "when"})
def _convert_group_size_question(cursor: Cursor) -> Rewrite:
    """nhos é kantu ki ta bai?, kantu di nhos ki ta bai? -> how many of you will go?"""
    is_partitive = cursor[0].lemma == "kantu" and cursor[1].lemma == "di"
    is_asked = is_partitive or (
        cursor[1].lemma == "e"
        and cursor[2].english == "how much"
        and cursor[3].is_a(Category.RELATIVE, Category.BOUNDARY)
    )
    group = cursor[2] if is_partitive else cursor[0]
    if not is_asked or not group.has(Feature.PLURAL) or group.english not in GROUP_PRONOUNS:
        return None
    english = f"how many of {GROUP_PRONOUNS[group.english]}"
    if not is_partitive and cursor[3].is_a(Category.BOUNDARY):
        return 3, [convert_word(merge_sources(*cursor.list_words(0, 3)), Category.PHRASE, f"{english} are there")]
    features = (Feature.NOMINAL, Feature.PLURAL, Feature.PERSON)
    return 3, [
        replace(convert_word(merge_sources(*cursor.list_words(0, 3)), Category.QUESTION, english, *features), lemma="")
    ]


@define_rule(Category.QUESTION, english={"who"})
def _convert_partitive_who(cursor: Cursor) -> Rewrite:
    """kenha di nhos -> which of you"""
    is_partitive = cursor[1].lemma == "di" and cursor[2].has(Feature.PLURAL)
    return (1, [replace(cursor[0], english="which")]) if is_partitive else None


@define_rule(Category.RELATIVE, Category.DETERMINER)
def _convert_embedded_determiner(cursor: Cursor) -> Rewrite:
    """pergunta mamá ki tamanhu el ta bisti -> ask Mom what size she wears; sabe tónt -> know how many"""
    english = EMBEDDED_DETERMINERS.get(fold_text(cursor[0].source))
    if english is None or not cursor[1].is_a(Category.NOUN) or not cursor[2].is_a(Category.RELATIVE, Category.SUBJECT):
        return None
    verb = cursor.find_previous(*VERBS)
    follows_thing = cursor[-1].is_a(Category.NOUN) and not cursor[-1].has(Feature.PERSON)
    if (
        verb is None
        or follows_thing
        or not is_in_class(verb, "clause_instruction_verb", "inquiry_verb", "clause_recall_verb")
    ):
        return None
    number = [Feature.PLURAL] if english == "how much" and not cursor[1].has(Feature.MASS) else []
    return 1, [convert_word(cursor[0], Category.QUESTION, english, Feature.QUANTIFIER, Feature.NOMINAL, *number)]


IN_SITU_QUESTION_RULES = (
    _front_final_question_word,
    _convert_embedded_determiner,
    _drop_question_cleft,
    _mark_final_age_question,
    _convert_group_size_question,
    _front_asked_owner,
    _convert_partitive_who,
    _merge_time_preposition,
    _convert_inspecting_verb,
    _split_asked_preposition,
    _reorder_negated_question,
    _strand_governed_preposition,
)
