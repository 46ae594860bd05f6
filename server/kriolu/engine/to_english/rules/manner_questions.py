"""Questions with "modi" that ask for a procedure or a description."""

from dataclasses import replace

from kriolu.engine.to_english.cursor import Cursor
from kriolu.engine.to_english.rules.rewriting import Rewrite, convert_word, define_rule
from kriolu.engine.to_english.rules.spans import skip_noun_phrase
from kriolu.engine.to_english.word_classes import is_in_class
from kriolu.engine.to_english.words import SPECIFIERS, VERBS, Category, Feature, Word


@define_rule(Category.QUESTION, Category.SUBORDINATOR, english={"how"})
def _convert_generic_manner(cursor: Cursor) -> Rewrite:
    """nxina-m modi ki ta faze katxupa -> teach me how to make cachupa; modi ki ta skrebe? -> how do you write?"""
    verb = cursor.find_previous(*VERBS)
    is_generic = cursor[1].has(Feature.IMPERFECTIVE) and cursor[2].is_a(Category.VERB, Category.PARTICIPLE)
    if (
        verb is None
        and is_generic
        and cursor[2].is_a(Category.VERB)
        and is_in_class(cursor[2], "clause_procedure_verb")
    ):
        subject = Word(Category.SUBJECT, "you", features=frozenset({Feature.SECOND}))
        return 3, [cursor[0], subject, cursor[1], cursor[2].add_features(Feature.HABITUAL)]
    if verb is None or not is_in_class(verb, "clause_instruction_verb") or not is_generic:
        return None
    if cursor[2].english in ("be", "go", "work", "stay", "get", "become"):
        return None
    is_simple = " " not in cursor[2].english and " " not in cursor[2].source
    theme = [Word(Category.FIXED, "it")] if cursor[3].is_a(Category.BOUNDARY) and is_simple else []
    how = convert_word(cursor[0], Category.QUESTION, "how")
    return 3, [
        how,
        Word(Category.PREPOSITION, "for", "pa"),
        convert_word(cursor[2], Category.VERB, cursor[2].english),
        *theme,
    ]


@define_rule(english={"how", "so that"})
def _convert_manner_clause(cursor: Cursor) -> Rewrite:
    """N gosta di manera ki el ta papia -> I like the way he talks"""
    is_object = cursor[-1].english in ("like", "love") and cursor[1].is_a(Category.SUBJECT)
    return (1, [convert_word(cursor[0], Category.COMPLEMENTIZER, "the way")]) if is_object else None


@define_rule(Category.SUBORDINATOR, english={"how"})
def _convert_question_after_greeting(cursor: Cursor) -> Rewrite:
    """bon dia mana modi ki bu sta -> good morning sis how are you"""
    if cursor.find_previous(*VERBS) or not cursor.find_previous(Category.PHRASE):
        return None
    return 1, [convert_word(cursor[0], Category.QUESTION, "how")]


@define_rule(Category.QUESTION, english={"how"})
def _convert_description_question(cursor: Cursor) -> Rewrite:
    """modi ki é bu profesor? -> what is your teacher like?"""
    start = 1 + (cursor[1].lemma in ("e", "era"))
    subject_end = skip_noun_phrase(cursor, start)
    end = subject_end + (start == 1)
    subject = cursor.list_words(start, subject_end)
    has_copula = start == 2 or cursor[subject_end].lemma in ("e", "era")
    is_described = any(
        word.has(Feature.PERSON) or word.english in ("he", "they", "life") or is_in_class(word, "clause_place_noun")
        for word in subject
    )
    if (
        not has_copula
        or not is_described
        or any(word.lemma == "nomi" for word in subject)
        or cursor[end].is_a(Category.ADJECTIVE, Category.DEGREE, Category.PARTICIPLE, *SPECIFIERS)
    ):
        return None
    return end, [replace(cursor[0], english="what"), *cursor.list_words(1, end), Word(Category.FIXED, "like")]


@define_rule(Category.QUESTION, english={"how"})
def _convert_method_question(cursor: Cursor) -> Rewrite:
    """modi ki N ta faze pa txiga la? -> how do I get there?"""
    end = cursor.skip(1, Category.SUBJECT, Category.MARKER)
    start = cursor.skip(end + 2, Category.SUBJECT)
    is_method = cursor[end].lemma == "faze" and cursor[end + 1].lemma == "pa" and cursor[start].is_a(Category.VERB)
    if not is_method or not cursor[1].is_a(Category.SUBJECT):
        return None
    return start + 1, [*cursor.list_words(0, end), cursor[start].add_features(Feature.HABITUAL)]


@define_rule(Category.QUESTION, english={"how"})
def _convert_causal_komu(cursor: Cursor) -> Rewrite:
    """komu staba tardi, nu bai -> as it was late, we went"""
    has_main_clause = cursor[len(cursor.list_clause_after()) + 1].english == ","
    if cursor.index > 0 or cursor[0].source.lower() != "komu" or not has_main_clause or cursor.has_question_mark:
        return None
    return 1, [replace(convert_word(cursor[0], Category.SUBORDINATOR, "as"), lemma="")]


MANNER_QUESTION_RULES = (
    _convert_causal_komu,
    _convert_generic_manner,
    _convert_manner_clause,
    _convert_question_after_greeting,
    _convert_description_question,
    _convert_method_question,
)
