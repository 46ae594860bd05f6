"""Rules that restore what messages omit: the verb "be", its apostrophe and the comma between clauses."""

from kriolu.engine.to_kriolu.analysis.noun_spans import determines_noun
from kriolu.engine.to_kriolu.analysis.tagging import create_verb, set_category
from kriolu.engine.to_kriolu.rules import triggered_by
from kriolu.engine.to_kriolu.words import (
    CLAUSE_SEPARATORS,
    NOMINAL_CATEGORIES,
    OBJECT_START_CATEGORIES,
    SPECIFIER_CATEGORIES,
    WORD_CLASSES,
    Category,
    Inflection,
    Word,
    create_comma,
    create_word,
    ends_with_question_mark,
    find_clause_end,
    find_clause_start,
    get_neighbors,
    get_word,
    has_finite_verb,
    matches_texts,
    skip_adverbs,
    starts_clause,
)

SUBJECTS_BY_POSSESSIVE = {"its": "it", "your": "you"}


@triggered_by("its", "your")
def expand_possessive(words: list[Word], index: int) -> None:
    """Read "its cheaper here" as "it is cheaper here", since the possessive has no noun."""
    previous, word, following = get_neighbors(words, index)
    if word.text not in SUBJECTS_BY_POSSESSIVE:
        return
    may_be_subject = starts_clause(words, index) or previous.is_in("complement_verb")
    is_predicate = following.category in (Category.ADJECTIVE, Category.ADVERB, Category.PREPOSITION, Category.NUMBER)
    is_predicate = (is_predicate or following.inflection is Inflection.GERUND) and not determines_noun(words, index)
    has_own_verb = get_word(words, skip_adverbs(words, index + 1) + 1).is_finite
    rest = words[index + 1 : find_clause_end(words, index)]
    is_verbless = bool(rest) and not any(each.is_finite or each.is_in("body_part") for each in rest)
    is_verbless = is_verbless and not any(each.is_plural and Category.VERB in each.readings for each in rest[1:])
    is_nominal_predicate = word.text == "its" and is_verbless and previous.text in ("", ",", "if", "because", "now")
    if is_nominal_predicate or (may_be_subject and is_predicate and not has_own_verb):
        subject = create_word(SUBJECTS_BY_POSSESSIVE[word.text], Category.PRONOUN, [word])
        words[index : index + 1] = [subject, create_verb("is")]


def restore_genitive(words: list[Word], index: int) -> None:
    """Read "the neighbors yard" as "the neighbor's yard", since a plural rarely modifies a noun."""
    previous, word, following = get_neighbors(words, index)
    if not word.is_plural or not word.text.endswith("s") or following.category is not Category.NOUN:
        return
    is_period = word.lemma in ("today", "tomorrow", "yesterday", "tonight") or (
        word.is_in("time_noun") and previous.text in ("this", "last", "next", "a")
    )
    is_owner = word.is_in("person_noun", "vehicle", "owner_noun") and previous.category is not Category.NUMBER
    is_owner = is_owner and not word.text.endswith("ics")
    verb = get_word(words, index - 1 - (previous.category in SPECIFIER_CATEGORIES))
    is_recipient = verb.is_in("dative_verb", "benefactive_verb") and word.is_in("person_noun")
    is_adverbial = following.is_in("time_noun", "weekday") or following.text == "home"
    if (is_period or is_owner) and not (is_recipient or is_adverbial) and has_finite_verb(words):
        if not word.is_in("plural_owner"):
            word.text, word.inflection = word.lemma, Inflection.BASE
        words.insert(index + 1, create_word("'s", Category.GENITIVE))


@triggered_by("let")
def restore_lets(words: list[Word], index: int) -> None:
    """Undo the expansion to "let us" in "my boss lets me leave", where the verb has a subject."""
    previous, word, _ = get_neighbors(words, index)
    has_subject = previous.category in NOMINAL_CATEGORIES or previous.text in ("he", "she", "it", "never", "always")
    has_object = get_word(words, index + 2).category in (*OBJECT_START_CATEGORIES, *NOMINAL_CATEGORIES)
    if word.source_text.lower() == "lets" and matches_texts(words, index, "let", "us") and has_subject and has_object:
        words[index : index + 2] = [create_verb("lets", [word])]


def restore_copula(words: list[Word], index: int) -> None:
    """Supply the verb of "we going out" and "you ready?"."""
    previous, subject, _ = get_neighbors(words, index)
    if not subject.is_in("subject_pronoun") or subject.text == "it":
        return
    ends_question = ends_with_question_mark(words) and previous.category in (Category.NOUN, Category.ADVERB)
    is_run_on = ends_question and subject.text == "you" and not words[0].is_in("question_word")
    is_coordinated = previous.text in ("and", "or")
    follows_question_word = previous.is_in("question_word") and starts_clause(words, index - 1)
    if is_coordinated or not (starts_clause(words, index) or is_run_on or follows_question_word):
        return
    predicate_index = skip_adverbs(words, index + 1)
    predicate = get_word(words, predicate_index)
    is_progressive = predicate.has_gerund_suffix and Category.VERB in predicate.readings
    is_final = get_word(words, predicate_index + 1).category in CLAUSE_SEPARATORS
    is_state = subject.text == "you" and predicate.text in WORD_CLASSES["brief_state"] and is_final
    if (is_progressive or is_state) and not has_finite_verb(words[predicate_index + 1 : find_clause_end(words, index)]):
        set_category(predicate, Category.VERB if is_progressive else Category.ADJECTIVE)
        words.insert(index + (not follows_question_word), create_verb("are"))


@triggered_by("you")
def restore_locative_copula(words: list[Word], index: int) -> None:
    """Supply the verb of "you home?", and turn "where you at" into "where are you"."""
    if matches_texts(words, index, "where", "you", "at"):
        words[index + 1 : index + 3] = [create_verb("are", [words[index + 2]]), words[index + 1]]
    precedes_place = words[index].text == "you" and get_word(words, index + 1).text in ("home", "there", "here", "at")
    is_verbless_question = ends_with_question_mark(words) and not has_finite_verb(words[index:])
    if precedes_place and is_verbless_question and starts_clause(words, index):
        words.insert(index + 1, create_verb("are"))


def expand_plural_subject(words: list[Word], index: int) -> None:
    """Read "my sons driving me crazy" as "my son is driving me crazy", since the clause has no other verb."""
    word, predicate = words[index], get_word(words, skip_adverbs(words, index + 1))
    is_subject = index == 1 and words[0].category is Category.POSSESSIVE and word.is_plural
    if is_subject and predicate.inflection is Inflection.GERUND and not has_finite_verb(words):
        word.text, word.inflection = word.lemma, Inflection.BASE
        words.insert(index + 1, create_verb("is"))


@triggered_by("can", "could", "do", "did", "are", "will")
def separate_run_on_question(words: list[Word], index: int) -> None:
    """Supply the comma of "these are too small can I change them"."""
    previous, word, subject = get_neighbors(words, index)
    is_inverted = word.text in ("can", "could", "do", "did", "are", "will") and subject.text in ("i", "you", "we")
    ends_clause = previous.category in (Category.ADJECTIVE, Category.ADVERB, Category.NOUN) and previous.text not in (
        "so",
        "only",
    )
    start = find_clause_start(words, index)
    is_statement = has_finite_verb(words[start:index]) and not any(
        each.is_in("question_word") for each in words[start:index]
    )
    if is_inverted and ends_clause and is_statement and get_word(words, index + 2).category not in CLAUSE_SEPARATORS:
        words.insert(index, create_comma())


@triggered_by("let", "worry", "forget", "love", "miss")
def separate_run_on_command(words: list[Word], index: int) -> None:
    """Supply the comma of "it is fine do not worry" and "too tired to cook let us order"."""
    previous, following = get_word(words, index - 1), get_word(words, index + 2)
    if starts_clause(words, index):
        return
    is_suggestion = matches_texts(words, index, "let", "us") and words[index].source_text.lower() != "let"
    is_prohibition = (
        matches_texts(words, index, "do", "not")
        and previous.category is Category.ADJECTIVE
        and following.text in ("worry", "forget")
    )
    is_affection = (
        words[index].text in ("love", "miss")
        and matches_texts(words, index + 1, "you")
        and previous.text in ("okay", "bye", "care", "night", "soon")
    )
    if (
        (is_suggestion and previous.text not in ("he", "she", "it") and previous.category is not Category.NOUN)
        or is_prohibition
        or is_affection
    ):
        words.insert(index, create_comma())
