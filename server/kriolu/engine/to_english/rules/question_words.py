"""Question words whose sense depends on their clause."""

from dataclasses import replace

from kriolu.engine.to_english.cursor import Cursor
from kriolu.engine.to_english.nouns.pronouns import is_same_person
from kriolu.engine.to_english.rules.rewriting import Rewrite, convert_word, define_rule, merge_sources
from kriolu.engine.to_english.rules.spans import skip_verb_particles
from kriolu.engine.to_english.word_classes import SEMANTIC_CLASSES, is_in_class
from kriolu.engine.to_english.words import (
    COPULA,
    OBJECT_PARTS,
    SPECIFIERS,
    VERBS,
    Category,
    Feature,
    Word,
)
from kriolu.text import fold_text

DELIBERATE_VERBS = SEMANTIC_CLASSES["clause_deliberate_verb"]
AMOUNT_VERBS = frozenset({"kusta", "ganha", "paga", "e", "peza", "kobra", "debe", "kre", "meste", "vale", "gasta"})
PUNCTUAL_VERBS = frozenset({"txiga", "ben", "bai", "volta", "sai", "kumesa", "nase", "kaza", "viaja"})
ESTIMATING_WORDS = ("see", "look", "guess", "imagine", "check", "calculate", "idea", "idea of")
INDIRECT_QUESTION_VERBS = frozenset({"know", "tell", "ask", "understand", "explain", "say"})


@define_rule(lemmas={"pamodi"})
def _convert_cause(cursor: Cursor) -> Rewrite:
    """N ka sabe pamodi -> I don't know why; pamodi txuba -> because of the rain"""
    word, clause = cursor[0], cursor.list_clause_after()
    verb = cursor[-2] if cursor[-1].is_a(Category.OBJECT) else cursor[-1]
    if (
        cursor[1].is_a(Category.NOUN)
        and not cursor[1].has(Feature.PERSON)
        and cursor[2].is_a(Category.SUBJECT)
        and cursor.index == 0
        and not cursor.has_question_mark
    ):
        return 1, [convert_word(word, Category.PREPOSITION, "because of")]
    if cursor[-1].english.endswith("sorry") and cursor[1].is_a(Category.SUBJECT):
        return 1, [convert_word(word, Category.COMPLEMENTIZER, "that")]
    if verb.english in INDIRECT_QUESTION_VERBS or (cursor[1].lemma == "nau" and cursor.has_question_mark):
        return 1, [convert_word(word, Category.QUESTION, "why")]
    if (
        clause
        and (clause[0].is_a(*OBJECT_PARTS) or clause[0].has(Feature.PAST))
        and not any(each.is_a(*VERBS) for each in clause)
    ):
        cause = replace(clause[0], features=clause[0].features - {Feature.PAST})
        return 2, [convert_word(word, Category.PREPOSITION, "because of"), cause]
    is_asked = cursor.index == 0 and not cursor.has_final_mark and sum(each.is_a(*VERBS) for each in cursor.words) == 1
    if is_asked and any(each.is_a(Category.SUBJECT) and each.has(Feature.SECOND) for each in clause):
        return 1, [convert_word(word, Category.QUESTION, "why")]
    is_answer = cursor[1].has(Feature.FIRST) and not cursor.has_question_mark and " " not in word.source
    return (1, [convert_word(word, Category.SUBORDINATOR, "because")]) if is_answer else None


def _read_kantu_before_noun(cursor: Cursor, verbs_before: list[Word]) -> Word | None:
    """Return "kantu" as a quantifier of the next noun, or as the opener of a clause whose subject is that noun."""
    word, verb = cursor[0], cursor[skip_verb_particles(cursor, 2)]
    is_embedded = bool(verbs_before) and is_in_class(verbs_before[-1], "clause_embedding_verb")
    if is_embedded and cursor[2].is_a(Category.SUBJECT, Category.RELATIVE):
        number = [] if cursor[1].has(Feature.MASS) else [Feature.PLURAL]
        return convert_word(word, Category.QUESTION, "how much", Feature.QUANTIFIER, Feature.NOMINAL, *number)
    if not word.has(Feature.QUANTIFIER):
        return None
    if verbs_before and not is_embedded and verb.is_a(*VERBS):
        return convert_word(word, Category.SUBORDINATOR, "when")
    is_price = verb.lemma in ("kobra", "kusta", "ganha", "peza") and not cursor[1].has(Feature.PLURAL)
    return convert_word(word, Category.QUESTION, "how much") if is_price else word


@define_rule(lemmas={"kantu"}, english={"when", "how much"})
def _convert_amount_or_time(cursor: Cursor) -> Rewrite:
    """kantu el ta ganha? -> how much does he earn?; kantu el txiga -> when he arrived"""
    clause = cursor.list_clause_after()
    has_amount_verb = any(word.lemma in AMOUNT_VERBS for word in clause)
    has_amount_verb |= cursor[0].english == "how much" and any(word.lemma in ("manda", "foi") for word in clause[:3])
    has_amount_verb |= any(word.lemma in ("sobra", "falta") for word in clause[:2])
    has_amount_verb |= any(word.lemma in ("ten", "tene") for word in clause[:2]) and not any(
        word.is_a(*OBJECT_PARTS) for word in clause[2:3]
    )
    verbs_before = [word for word in cursor.list_clause_before() if word.is_a(*VERBS)]
    if cursor[1].is_a(Category.NOUN) and (word := _read_kantu_before_noun(cursor, verbs_before)):
        return 2 + cursor[2].is_a(Category.RELATIVE), [word, cursor[1]]
    if not any(word.is_a(*VERBS) for word in clause):
        return None
    verbs_before += [cursor[-1]] if cursor[-1].english == "look" else []
    is_graded = any(is_in_class(word, "clause_emotion_verb") for word in clause[:3])
    is_graded |= has_amount_verb and cursor[-1].english in ("depend on", "of")
    is_priced = any(word.lemma in AMOUNT_VERBS - {"e", "kre", "meste"} for word in clause[:4])
    if is_priced and cursor[-1].english.endswith(ESTIMATING_WORDS):
        return 1, [convert_word(cursor[0], Category.QUESTION, "how much")]
    if (
        is_graded
        and verbs_before
        and is_in_class(verbs_before[-1], "clause_embedding_verb")
        and not cursor[-1].is_a(Category.NOUN, Category.ADJECTIVE, Category.ADVERB, Category.COPULA)
    ):
        return 1, [convert_word(cursor[0], Category.QUESTION, "how much")]
    is_answered = cursor.words[0].english == "what" and not has_amount_verb
    if (
        verbs_before
        and cursor[1].is_a(Category.SUBJECT)
        and (is_answered or verbs_before[-1].english not in INDIRECT_QUESTION_VERBS)
    ):
        return 1, [convert_word(cursor[0], Category.SUBORDINATOR, "when")]
    is_only_clause = cursor.index == 0 and sum(word.is_a(*VERBS) for word in cursor.words) == 1
    is_embedded = bool(verbs_before) and verbs_before[-1].english in INDIRECT_QUESTION_VERBS | {"see"}
    is_embedded &= not any(word.lemma in ("e", "kre") for word in clause)
    if has_amount_verb and (cursor.has_question_mark or is_only_clause or is_embedded):
        return 1, [convert_word(cursor[0], Category.QUESTION, "how much")]
    has_main_clause = (
        cursor[1].is_a(Category.SUBJECT)
        and cursor[len(clause) + 1].english == ","
        and cursor[len(clause) + 2].is_a(Category.SUBJECT, Category.QUESTION)
    )
    if has_main_clause and not has_amount_verb:
        return 1, [convert_word(cursor[0], Category.SUBORDINATOR, "when")]
    if cursor.has_question_mark and any(word.lemma in PUNCTUAL_VERBS for word in clause[:4]):
        return 1, [convert_word(cursor[0], Category.QUESTION, "when")]
    is_known_degree = cursor[-1].english == "know" and cursor[0].english == "how much"
    is_known_degree &= not any(word.lemma in PUNCTUAL_VERBS for word in clause)
    is_temporal = not has_amount_verb and not cursor.has_question_mark and not is_known_degree
    return (1, [convert_word(cursor[0], Category.SUBORDINATOR, "when")]) if is_temporal else None


@define_rule(Category.QUESTION, Category.SUBORDINATOR, english={"which", "what", "how"})
def _choose_what_or_which(cursor: Cursor) -> Rewrite:
    """kal é bu númeru -> what is your number; modi é se nómi -> what is his name; ..., u ki -> ..., which"""
    word = cursor[0]
    if word.source.lower() == "u ki" and cursor[-1].english == ",":
        return 1, [replace(word, english="which")]
    verb = next((each for each in cursor.words_after if each.is_a(*VERBS)), COPULA)
    asks_name = word.english == "how" and any(each.lemma in ("txoma", "nomi") for each in cursor.words_after)
    asks_name &= verb.english not in ("write", "spell", "pronounce", "say", "know", "find out")
    asks_identity = word.english == "which" and cursor[1].is_a(Category.COPULA)
    asks_identity &= not is_in_class(cursor[3], "clause_selectable_noun")
    start = cursor.skip(1, Category.RELATIVE)
    is_ordinal = cursor[start].is_a(Category.COPULA) and cursor[start + 1].english in ("last", "first")
    if word.english == "which" and is_ordinal and cursor[start + 2].english == "time":
        return 1, [replace(word, english="when")]
    if asks_name or (asks_identity and cursor[2].is_a(Category.POSSESSIVE, Category.NOUN)):
        return 1, [replace(word, category=Category.QUESTION, english="what", lemma=word.lemma.removesuffix(" ki"))]
    return None


@define_rule(Category.QUESTION, english={"who"})
def _convert_generic_who(cursor: Cursor) -> Rewrite:
    """kenha ki kre ta ben -> whoever wants to will come"""
    has_two_verbs = sum(word.is_a(*VERBS) for word in cursor.words_after) > 1
    if cursor.index > 0 or not has_two_verbs or cursor.words[-1].english not in (".", "!"):
        return None
    return 1, [convert_word(cursor[0], Category.PRONOUN, "whoever"), Word(Category.RELATIVE, "")]


@define_rule(Category.PREPOSITION, lemmas={"di"})
def _convert_owner_question(cursor: Cursor) -> Rewrite:
    """karu é di kenha? -> whose is the car?"""
    if cursor[1].english != "who" or "e" not in (cursor[-1].lemma, cursor[2].lemma):
        return None
    return 2, [merge_sources(convert_word(cursor[0], Category.QUESTION, "whose", Feature.NOMINAL), cursor[1])]


@define_rule(Category.QUESTION, english={"whose"})
def _convert_source_question(cursor: Cursor) -> Rewrite:
    """di kenha ki bu obi kel-la? -> who did you hear that from?"""
    verb = cursor[skip_verb_particles(cursor, 2)]
    if not cursor[1].is_a(Category.SUBJECT) or not verb.is_a(Category.VERB):
        return None
    link = Word(Category.PREPOSITION, "from") if verb.lemma == "obi" else Word(Category.PREPOSITION, "of", "di")
    return 1, [link, replace(cursor[0], english="who", lemma="kenha")]


@define_rule(Category.QUESTION, english={"how", "how much", "what", "where", "which"})
def _convert_infinitive_question(cursor: Cursor) -> Rewrite:
    """N ka sabe modi N ta faze -> I don't know how to do it"""
    subject, verb = cursor.find_previous(Category.SUBJECT), cursor[-1]
    has_same_subject = subject is not None and cursor[1].is_a(Category.SUBJECT) and is_same_person(subject, cursor[1])
    end = 3 if has_same_subject and cursor[2].has(Feature.IMPERFECTIVE) else 1
    is_deliberate = not cursor[end].has(Feature.STATIVE) and (
        end > 1 or cursor[end].english.partition(" ")[0] in DELIBERATE_VERBS
    )
    is_action = cursor[end].is_a(Category.VERB) and not cursor[end].has(Feature.PAST)
    is_action &= is_deliberate or verb.english == "have"
    is_action &= not cursor[end - 1].has(Feature.PAST) and not (
        cursor[end].english == "go" and cursor[end + 1].is_a(*VERBS)
    )
    is_action &= cursor[0].english not in ("how much", "which") or (end == 1 and verb.english == "know")
    if verb.english not in ("know", "have") or not is_action:
        return None
    prefix = "any" if cursor.find_previous(Category.NEGATION) or cursor.has_question_mark else "some"
    pronouns = {"where": f"{prefix}where", "what": f"{prefix}thing", "how": f"{prefix} way"}
    english = pronouns[cursor[0].english] if verb.english == "have" else cursor[0].english
    return end, [replace(cursor[0], english=english), Word(Category.PREPOSITION, "for", "pa")]


@define_rule(Category.BOUNDARY, english={","})
def _convert_question_tag(cursor: Cursor) -> Rewrite:
    """bu ta ben, ka é? -> you are coming, right?"""
    tag = cursor.list_clause_after()
    verb = cursor.find_previous(*VERBS)
    is_echo = verb is not None and cursor[1].is_a(Category.NEGATION) and len(tag) <= 3 and tag[-1].lemma == verb.lemma
    is_tag = is_echo or fold_text(" ".join(word.source for word in tag)) in SEMANTIC_CLASSES["clause_question_tag"]
    if not is_tag or not cursor.has_question_mark:
        return None
    return 1 + len(tag), [cursor[0], merge_sources(Word(Category.PHRASE, "right"), *tag)]


@define_rule(Category.NOUN)
def _convert_owned_noun_question(cursor: Cursor) -> Rewrite:
    """bu é fidju di kenha? -> whose son are you?"""
    if (
        cursor[1].lemma != "di"
        or cursor[2].english != "who"
        or not cursor.has_question_mark
        or cursor[-1].is_a(*SPECIFIERS)
    ):
        return None
    whose = merge_sources(
        convert_word(cursor[1], Category.QUESTION, "whose", Feature.NOMINAL, Feature.QUANTIFIER), cursor[2]
    )
    return 3, [whose, cursor[0]]


@define_rule(Category.COPULA, lemmas={"e"})
def _convert_turn_question(cursor: Cursor) -> Rewrite:
    """é bês di kenha paga? -> whose turn is it to pay?"""
    if (
        cursor.find_previous(*VERBS, Category.NOUN, Category.PRONOUN, Category.TONIC, Category.SUBJECT)
        or cursor[1].english != "whose"
        or not cursor[2].is_a(Category.NOUN)
    ):
        return None
    end = 3 + (cursor[3].lemma == "di")
    preposition = [Word(Category.PREPOSITION, "for", "pa")] if cursor[end].is_a(Category.VERB) else []
    return end if preposition else 3, [cursor[1], cursor[2], cursor[0], Word(Category.FIXED, "it"), *preposition]


@define_rule(lemmas={"tudu"})
def _convert_universal_relative(cursor: Cursor) -> Rewrite:
    """tudu kel ki N ten -> everything that I have"""
    if not cursor[1].is_a(Category.QUESTION) or cursor[1].english not in ("what", "who"):
        return None
    english, features = ("everything", []) if cursor[1].english == "what" else ("everyone", [Feature.PERSON])
    return 2, [
        convert_word(cursor[0], Category.PRONOUN, english, *features),
        convert_word(cursor[1], Category.RELATIVE, "that"),
    ]


@define_rule(Category.PHRASE, english={"no"})
def _convert_negative_alternative(cursor: Cursor) -> Rewrite:
    """bu ta ben ô nau? -> are you coming or not?"""
    is_alternative = cursor[-1].english == "or" and cursor[-2].english != "yes"
    is_alternative |= cursor[-1].english == "why"
    return (1, [convert_word(cursor[0], Category.FIXED, "not")]) if is_alternative else None


@define_rule(Category.SUBORDINATOR, english={"but"})
def _convert_comitative_question(cursor: Cursor) -> Rewrite:
    """ma kem k bo bai? -> who did you go with?"""
    start = cursor.skip(2, Category.RELATIVE)
    verb = cursor[skip_verb_particles(cursor, start + 1)]
    is_asked = cursor[0].source.lower() == "ma" and cursor[1].english == "who" and cursor[start].is_a(Category.SUBJECT)
    if not is_asked or not is_in_class(verb, "clause_intransitive_verb", "clause_located_verb"):
        return None
    return 1, [Word(Category.PREPOSITION, "with", "ku", source=cursor[0].source)]


QUESTION_WORD_RULES = (
    _convert_cause,
    _convert_amount_or_time,
    _choose_what_or_which,
    _convert_generic_who,
    _convert_source_question,
    _convert_owner_question,
    _convert_infinitive_question,
    _convert_comitative_question,
    _convert_question_tag,
    _convert_owned_noun_question,
    _convert_turn_question,
    _convert_universal_relative,
    _convert_negative_alternative,
)
