"""Words whose category or sense depends on the clause that they introduce."""

from dataclasses import replace

from kriolu.engine.to_english.cursor import Cursor
from kriolu.engine.to_english.pronouns import is_same_person
from kriolu.engine.to_english.rules.rewriting import Rewrite, convert_word, define_rule, merge_sources
from kriolu.engine.to_english.word_classes import PREPOSITIONS
from kriolu.engine.to_english.words import (
    NOUN_PHRASE_STARTS,
    OBJECT_PARTS,
    PREDICATE_STARTS,
    VERBS,
    Category,
    Feature,
    Word,
)

AMOUNT_VERBS = frozenset({"kusta", "ganha", "paga", "e", "peza", "kobra", "debe", "kre", "meste", "vale", "gasta"})
CONJUNCTIONS_BY_PREPOSITION = {"despite": "although", "like": "as", "until": "until"}
PUNCTUAL_VERBS = frozenset({"txiga", "ben", "bai", "volta", "sai", "kumesa", "nase", "kaza", "viaja"})
CLAUSAL_ADJECTIVES = frozenset(
    {"sure", "certain", "convinced", "happy", "glad", "sad", "aware", "confident", "worried"}
)
INQUIRY_VERBS = frozenset({"know", "tell", "ask", "understand", "explain", "say"})


def _list_clause(cursor: Cursor) -> list[Word]:
    return cursor.list_words_until(1, Category.BOUNDARY, Category.RELATIVE)


@define_rule(lemmas={"pamodi"})
def _convert_cause(cursor: Cursor) -> Rewrite:
    """N ka sabe pamodi -> I don't know why; pamodi txuba -> because of the rain"""
    word, clause = cursor[0], _list_clause(cursor)
    verb = cursor[-2] if cursor[-1].is_a(Category.OBJECT) else cursor[-1]
    if cursor[-1].english.endswith("sorry") and cursor[1].is_a(Category.SUBJECT):
        return 1, [convert_word(word, Category.COMPLEMENTIZER, "that")]
    if verb.english in INQUIRY_VERBS:
        return 1, [convert_word(word, Category.QUESTION, "why")]
    if clause and clause[0].is_a(*OBJECT_PARTS) and not any(each.is_a(*VERBS) for each in clause):
        return 1, [convert_word(word, Category.PREPOSITION, "because of")]
    is_answer = cursor[1].has(Feature.FIRST) and not cursor.has_question_mark and " " not in word.source
    return (1, [convert_word(word, Category.SUBORDINATOR, "because")]) if is_answer else None


@define_rule(lemmas={"kantu"}, english={"when", "how much"})
def _convert_amount_or_time(cursor: Cursor) -> Rewrite:
    """kantu el ta ganha? -> how much does he earn?; kantu el txiga -> when he arrived"""
    clause = _list_clause(cursor)
    has_amount_verb = any(word.lemma in AMOUNT_VERBS for word in clause)
    if cursor[1].is_a(Category.NOUN) or not any(word.is_a(*VERBS) for word in clause):
        return None
    verbs_before = [word for word in cursor.list_clause_before() if word.is_a(*VERBS)]
    if verbs_before and cursor[1].is_a(Category.SUBJECT) and verbs_before[-1].english not in INQUIRY_VERBS:
        return 1, [convert_word(cursor[0], Category.SUBORDINATOR, "when")]
    is_only_clause = cursor.index == 0 and sum(word.is_a(*VERBS) for word in cursor.words) == 1
    if has_amount_verb and (cursor.has_question_mark or is_only_clause):
        return 1, [convert_word(cursor[0], Category.QUESTION, "how much")]
    if cursor.has_question_mark and any(word.lemma in PUNCTUAL_VERBS for word in clause[:4]):
        return 1, [convert_word(cursor[0], Category.QUESTION, "when")]
    is_temporal = not has_amount_verb and not cursor.has_question_mark
    return (1, [convert_word(cursor[0], Category.SUBORDINATOR, "when")]) if is_temporal else None


@define_rule(Category.PREPOSITION, english=CONJUNCTIONS_BY_PREPOSITION)
def _convert_clausal_preposition(cursor: Cursor) -> Rewrite:
    """apezar di el sta duenti -> although he is sick; sima algen ta pensa -> as people think"""
    has_clause = cursor[cursor.skip(1, *NOUN_PHRASE_STARTS, Category.ADJECTIVE)].is_a(*PREDICATE_STARTS)
    is_postmodifier = cursor[0].english == "like" and cursor[-1].is_a(Category.NOUN)
    if not has_clause or is_postmodifier or cursor[1].is_a(*PREDICATE_STARTS):
        return None
    english = CONJUNCTIONS_BY_PREPOSITION[cursor[0].english]
    return 1, [
        convert_word(cursor[0], Category.SUBORDINATOR, english, *([Feature.IRREALIS] if english == "until" else []))
    ]


@define_rule(Category.SUBORDINATOR, english={"if"})
def _convert_possessive_si(cursor: Cursor) -> Rewrite:
    """si mai txoma-l -> his mother called him"""
    verb_count = sum(word.is_a(*VERBS) and not word.has(Feature.MODAL) for word in cursor.words)
    is_narrative = cursor[1].has(Feature.PERSON) and not any(word.has(Feature.IMPERFECTIVE) for word in cursor.words)
    is_command = cursor.words[0].is_a(Category.VERB)
    if not cursor[1].is_a(Category.NOUN) or is_command or not (verb_count == 1 or is_narrative):
        return None
    return 1, [convert_word(cursor[0], Category.POSSESSIVE, "he")]


@define_rule(Category.QUESTION, english={"which", "what", "how"})
def _choose_what_or_which(cursor: Cursor) -> Rewrite:
    """kal é bu númeru -> what is your number; modi é se nómi -> what is his name; ..., u ki -> ..., which"""
    word = cursor[0]
    if word.source.lower() == "u ki" and cursor[-1].english == ",":
        return 1, [replace(word, english="which")]
    asks_name = word.english == "how" and any(each.lemma in ("txoma", "nomi") for each in cursor.words_after)
    asks_identity = word.english == "which" and cursor[1].is_a(Category.COPULA)
    if asks_name or (asks_identity and cursor[2].is_a(Category.POSSESSIVE, Category.NOUN)):
        return 1, [replace(word, english="what")]
    return None


@define_rule(Category.QUESTION, english={"who"})
def _convert_generic_who(cursor: Cursor) -> Rewrite:
    """kenha ki kre ta ben -> whoever wants to will come"""
    has_two_verbs = sum(word.is_a(*VERBS) for word in cursor.words_after) > 1
    if cursor.index > 0 or not has_two_verbs or cursor.words[-1].english not in (".", "!"):
        return None
    return 1, [convert_word(cursor[0], Category.PRONOUN, "whoever"), Word(Category.RELATIVE, "")]


@define_rule(Category.PREPOSITION, lemmas={"ku"})
def _convert_barlavento_complementizer(cursor: Cursor) -> Rewrite:
    """el dzê k el ta ben -> he said that he is coming"""
    if cursor[0].source.lower() != "k" or not cursor[1].is_a(Category.TONIC) or not cursor[2].is_a(*PREDICATE_STARTS):
        return None
    relative = replace(convert_word(cursor[0], Category.RELATIVE, "that"), lemma="ki")
    return 2, [relative, replace(cursor[1], category=Category.SUBJECT)]


@define_rule(english={"nor"})
def _convert_neither(cursor: Cursor) -> Rewrite:
    """nen mi nen el -> neither he nor I; ka fla nen txau -> didn't even say bye"""
    is_only_nor = sum(word.lemma == "nen" for word in cursor.words) == 1
    if is_only_nor and cursor[-1].is_a(*VERBS, Category.OBJECT) and not cursor[1].is_a(*PREDICATE_STARTS):
        return 1, [convert_word(cursor[0], Category.ADVERB, "even")]
    is_first = not any(word.lemma == "nen" or word.is_a(Category.NEGATION) for word in cursor.words_before)
    if not is_first or not any(word.english == "nor" for word in cursor.words_after):
        return None
    return 1, [convert_word(cursor[0], Category.FIXED, "neither")]


@define_rule(Category.CONJUNCTION)
def _drop_repeated_preposition(cursor: Cursor) -> Rewrite:
    """N gosta di pexi y di karni -> I like fish and meat"""
    verb = cursor.find_previous(*VERBS)
    is_absorbed = verb is not None and " di" in verb.lemma and not verb.english.endswith(" of")
    return (2, [cursor[0]]) if cursor[1].lemma == "di" and is_absorbed else None


@define_rule(Category.VERB)
def _drop_doubled_preposition(cursor: Cursor) -> Rewrite:
    """parse sima -> look like; pasa na -> stop by"""
    particle = cursor[0].english.rpartition(" ")[2]
    is_doubled = cursor[1].english == particle or (particle in PREPOSITIONS and cursor[1].lemma in ("na", "ku"))
    is_doubled &= " " not in cursor[0].source and (
        cursor[0].lemma.endswith(f" {cursor[1].lemma}") or particle in ("by", "like", "about", "at")
    )
    is_governed = " " in cursor[0].english and cursor[1].is_a(Category.PREPOSITION)
    return (2, [merge_sources(cursor[0], cursor[1])]) if is_governed and is_doubled else None


@define_rule(Category.PREPOSITION, lemmas={"di"})
def _convert_owner_question(cursor: Cursor) -> Rewrite:
    """karu é di kenha? -> whose is the car?"""
    if cursor[1].english != "who" or "e" not in (cursor[-1].lemma, cursor[2].lemma):
        return None
    return 2, [merge_sources(convert_word(cursor[0], Category.QUESTION, "whose", Feature.NOMINAL), cursor[1])]


@define_rule(Category.SUBORDINATOR, english={"while"})
def _convert_negated_while(cursor: Cursor) -> Rewrite:
    """timenti bu ka ben -> until you come"""
    end = cursor.skip(1, *NOUN_PHRASE_STARTS)
    if not cursor[end].is_a(Category.NEGATION) or cursor[end + 1].is_a(Category.MARKER):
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
    """mésmu idadi ki mi -> the same age as me; nada midjor ki durmi -> nothing better than sleeping"""
    has_clause = any(word.is_a(*VERBS) for word in _list_clause(cursor))
    if not has_clause and any(word.lemma.startswith("mesmu") for word in cursor.list_words(-2, 0)):
        return 1, [convert_word(cursor[0], Category.PREPOSITION, "as")]
    if not has_clause and cursor[0].is_a(Category.RELATIVE) and cursor[1].is_a(*OBJECT_PARTS, Category.ADVERB):
        return 1, [convert_word(cursor[0], Category.PREPOSITION, "than")]
    is_comparison = cursor[-2].english == "nothing" and cursor[-1].has(Feature.COMPARATIVE) and cursor[1].is_a(*VERBS)
    return (1, [convert_word(cursor[0], Category.PREPOSITION, "than")]) if is_comparison else None


@define_rule(Category.CONJUNCTION)
def _convert_initial_conjunction(cursor: Cursor) -> Rewrite:
    """ô bu ben ô N bai -> either you come or I go; y si txobe? -> what if it rains?"""
    if cursor.index > 0:
        return None
    if cursor[0].english == "or" and any(word.english == "or" for word in cursor.words_after):
        return 1, [convert_word(cursor[0], Category.SUBORDINATOR, "either", Feature.COORDINATING)]
    is_supposition = (
        cursor[1].has(Feature.CONDITIONAL)
        and cursor.has_question_mark
        and not any(word.english == "," for word in cursor.words)
    )
    return (2, [replace(cursor[1], english="what if")]) if is_supposition else None


@define_rule(Category.QUESTION, english={"how", "what", "where"})
def _convert_infinitive_question(cursor: Cursor) -> Rewrite:
    """N ka sabe modi N ta faze -> I don't know how to do it"""
    subject, verb = cursor.find_previous(Category.SUBJECT), cursor[-1]
    has_same_subject = subject is not None and cursor[1].is_a(Category.SUBJECT) and is_same_person(subject, cursor[1])
    if (
        not has_same_subject
        or verb.english not in ("know", "have")
        or not cursor[2].has(Feature.IMPERFECTIVE)
        or not cursor[3].is_a(Category.VERB)
        or cursor[3].has(Feature.PAST)
    ):
        return None
    pronouns = {"where": "anywhere", "what": "anything", "how": "any way"}
    english = pronouns[cursor[0].english] if verb.english == "have" else cursor[0].english
    return 3, [replace(cursor[0], english=english), Word(Category.PREPOSITION, "for", "pa")]


@define_rule(Category.COMPLEMENTIZER)
def _convert_contrast(cursor: Cursor) -> Rewrite:
    """kuartu é pikinoti ma el sta linpu -> the room is small but it is clean"""
    is_description = cursor[-1].is_a(Category.ADJECTIVE) and cursor[-1].english not in CLAUSAL_ADJECTIVES
    has_subject = any(word.is_a(Category.NOUN, Category.NAME, Category.SUBJECT) for word in cursor.list_clause_before())
    verb = cursor.find_previous(*VERBS)
    if (
        cursor[0].source.lower() != "ma"
        or not is_description
        or not has_subject
        or not (verb and verb.is_a(Category.COPULA))
    ):
        return None
    return 1, [convert_word(cursor[0], Category.SUBORDINATOR, "but", Feature.COORDINATING)]


@define_rule(Category.SUBORDINATOR, lemmas={"desdi ki"})
def _convert_proviso(cursor: Cursor) -> Rewrite:
    """bu pode bai desdi ki bu volta sédu -> you can go as long as you come back early"""
    clause = cursor.list_clause_before()
    if not any(word.has(Feature.MODAL) for word in clause) or any(word.is_a(Category.NEGATION) for word in clause):
        return None
    return 1, [replace(convert_word(cursor[0], Category.SUBORDINATOR, "as long as", Feature.IRREALIS), lemma="")]


@define_rule(Category.SUBORDINATOR, english={"as"})
def _convert_immediate_sequence(cursor: Cursor) -> Rewrite:
    """sima N txiga, N ta txoma -> as soon as I arrive, I will call"""
    is_unmarked = cursor[1].is_a(Category.SUBJECT) and cursor[2].is_a(Category.VERB) and not cursor[2].has(Feature.PAST)
    main_clause = cursor.words_after[len(_list_clause(cursor)) :]
    if cursor.index > 0 or not is_unmarked or not any(word.has(Feature.IMPERFECTIVE) for word in main_clause):
        return None
    return 1, [convert_word(cursor[0], Category.SUBORDINATOR, "as soon as", Feature.IRREALIS)]


@define_rule(english={"less"})
def _convert_exception(cursor: Cursor) -> Rewrite:
    """tudu dia ménus dumingu -> every day except Sunday"""
    is_universal = any(word.lemma.startswith("tudu") for word in cursor.list_words(-3, 0))
    has_exception = cursor[1].is_a(*NOUN_PHRASE_STARTS) or cursor[1].has(Feature.TIME)
    return (1, [convert_word(cursor[0], Category.PREPOSITION, "except")]) if is_universal and has_exception else None


@define_rule(Category.PREPOSITION, lemmas={"di"})
def _convert_excess_cause(cursor: Cursor) -> Rewrite:
    """kansadu di tantu badja -> tired from dancing so much"""
    if cursor[1].lemma != "tantu" or not cursor[2].is_a(Category.VERB):
        return None
    cause = replace(cursor[0], english="from", lemma="")
    return 3, [cause, cursor[2], convert_word(cursor[1], Category.ADVERB, "so much")]


LINK_RULES = (
    _convert_cause,
    _convert_amount_or_time,
    _convert_clausal_preposition,
    _convert_possessive_si,
    _choose_what_or_which,
    _convert_generic_who,
    _convert_barlavento_complementizer,
    _convert_neither,
    _drop_repeated_preposition,
    _drop_doubled_preposition,
    _convert_owner_question,
    _convert_negated_while,
    _convert_consequence,
    _convert_comparison_particle,
    _convert_initial_conjunction,
    _convert_infinitive_question,
    _convert_contrast,
    _convert_proviso,
    _convert_immediate_sequence,
    _convert_exception,
    _convert_excess_cause,
)
