"""Rewriting of what messages leave out or merely echo: subjects, commas and repeated auxiliaries."""

from collections.abc import Sequence

from kriolu.engine.to_kriolu.analysis.noun_spans import find_noun_phrase_end
from kriolu.engine.to_kriolu.analysis.tagging import create_verb, set_category
from kriolu.engine.to_kriolu.rules import triggered_by
from kriolu.engine.to_kriolu.words import (
    CLAUSE_SEPARATORS,
    OBJECT_START_CATEGORIES,
    PAST_INFLECTIONS,
    PAUSE_CATEGORIES,
    VERBAL_CATEGORIES,
    Category,
    Inflection,
    Word,
    create_comma,
    create_word,
    ends_with_question_mark,
    find_clause_end,
    find_earlier_verb,
    get_neighbors,
    get_word,
    has_finite_verb,
    join_source_text,
    matches_texts,
    skip_adverbs,
    starts_clause,
)

# The verb that each first word stands for in a question with no subject, such as "got any change?".
ELLIPTICAL_QUESTION_VERBS = {"want": "want", "need": "need", "got": "have", "seen": "saw", "remember": "remember"}


def _separate_vocative(words: list[Word], index: int) -> None:
    """Supply the comma that messages omit in "mom can you call" and "I miss you so much grandpa"."""
    previous, word, following = get_neighbors(words, index)
    if word.category is not Category.NAME and (not word.is_in("address_noun") or word.is_plural):
        return
    precedes_question = following.is_finite_auxiliary and get_word(words, index + 2).text in ("you", "i", "we")
    precedes_clause = following.is_in("nominative_pronoun") or following.text in ("how", "where", "what", "please")
    follows_greeting = previous.is_in("greeting") or previous.text in ("morning", "afternoon", "evening", "night")
    if (index == 0 or follows_greeting) and (precedes_question or precedes_clause):
        words.insert(index + 1, create_comma())
    elif previous.text in ("so much", "very much", "a lot", "you") and following.category in CLAUSE_SEPARATORS:
        words.insert(index, create_comma())


def _restore_subject(words: list[Word], index: int) -> None:
    """Supply the "I" that messages omit in "miss you", "just landed" and "can't talk"."""
    previous = get_word(words, index - 1)
    follows_elliptical_clause = (
        previous.text == ","
        and words[0].text == "i"
        and (not words[0].source_text or words[index].category is Category.MODAL)
    )
    is_start = (
        previous.category in (Category.BOUNDARY, Category.LITERAL)
        or follows_elliptical_clause
        or (index == 1 and previous.text == "sorry")
    )
    verb_index = index + (words[index].text in ("just", "already", "finally", "still"))
    verb = get_word(words, verb_index)
    lacks_agreement = (
        previous.category is Category.NOUN and not previous.is_plural and not previous.is_person
    ) or previous.text == "everything"
    runs_on = verb.text in ("love", "miss") and lacks_agreement
    if verb.category not in VERBAL_CATEGORIES or not (is_start or starts_clause(words, index) or runs_on):
        return
    is_wish = verb.text == "hope" or (
        verb.text in ("miss", "love", "wish") and get_word(words, verb_index + 1).text == "you"
    )
    if is_wish and previous.category is not Category.CONJUNCTION:
        words.insert(index, create_word("i", Category.PRONOUN))
    elif is_start and verb.text == "been":
        words[index:index] = [
            create_word("you" if ends_with_question_mark(words) else "i", Category.PRONOUN),
            create_verb("have"),
        ]
    elif verb_index == 0 and ends_with_question_mark(words) and verb.text in ELLIPTICAL_QUESTION_VERBS:
        words[:1] = [create_word("you", Category.PRONOUN), create_verb(ELLIPTICAL_QUESTION_VERBS[verb.text], [verb])]
    elif is_start and _is_elliptical_progressive(words, verb_index):
        words[index:index] = [create_word("i", Category.PRONOUN), create_verb("am")]
    elif is_start and _is_elliptical_statement(words, verb_index):
        verb.inflection = Inflection.PAST if verb.inflection in PAST_INFLECTIONS else verb.inflection
        words.insert(index, create_word("i", Category.PRONOUN))


def _is_elliptical_progressive(words: Sequence[Word], verb_index: int) -> bool:
    """Recognize "going to church" and "still packing", but not "swimming is fun"."""
    verb = words[verb_index]
    is_status = verb.is_in("status_verb") or get_word(words, verb_index - 1).text in ("still", "just")
    if verb.inflection is not Inflection.GERUND or not is_status or len(words) == 1 or ends_with_question_mark(words):
        return False
    rest_start = verb_index + (3 if matches_texts(words, verb_index, "going", "to") else 1)
    has_main_clause = get_word(words, find_clause_end(words, verb_index)).text == "," and words[-1].text == "."
    return not has_finite_verb(words[rest_start : find_clause_end(words, verb_index)]) and not has_main_clause


def _is_elliptical_statement(words: Sequence[Word], verb_index: int) -> bool:
    """Recognize "can not talk", "have not paid" and "just landed"."""
    verb, following = words[verb_index], get_word(words, skip_adverbs(words, verb_index + 1))
    if ends_with_question_mark(words) or len(words) == 1:
        return False
    if verb.category is Category.MODAL:
        return following.category is Category.VERB and not (verb.text == "must" and following.text == "be")
    if verb.text in ("have", "do", "did") and get_word(words, verb_index + 1).category is Category.NEGATION:
        return following.category is Category.VERB and (
            verb.text != "do" or following.is_in("mental_verb") or matches_texts(words, verb_index + 2, "think", "i")
        )
    if verb.text == "need" or (
        verb.inflection in PAST_INFLECTIONS and verb.is_in("complement_verb") and following.is_in("subject_pronoun")
    ):
        return True
    if verb.inflection in PAST_INFLECTIONS and verb.is_in("status_verb") and following.text in ("your", "my"):
        return True
    has_object = following.category in OBJECT_START_CATEGORIES
    is_report = verb.inflection in PAST_INFLECTIONS and (
        verb.is_in("status_verb") or (has_object and not verb.is_in("auxiliary"))
    )
    return (
        is_report
        and following.text != "by"
        and not has_finite_verb(words[verb_index + 1 : find_clause_end(words, verb_index)])
    )


def _remove_comparison_verb(words: list[Word], index: int) -> None:
    """Turn "older than I am" into "older than I"."""
    is_equative = words[index].text in ("as", "like") and words[index].category is not Category.VERB
    if not is_equative and not words[index].text.endswith("than"):
        return
    end = find_noun_phrase_end(words, index + 1)
    verb = get_word(words, end)
    is_echo = verb.lemma == "do" or (not is_equative and any(word.lemma == verb.lemma for word in words[:index]))
    is_elliptical = verb.is_in("auxiliary") and is_echo and get_word(words, end + 1).category in CLAUSE_SEPARATORS
    is_dated = verb.lemma == "do" and get_word(words, end + 1).text in ("last", "yesterday", "before")
    if end > index + 1 and is_dated and not is_equative:
        subject = words[end - 1].text
        is_same_subject = subject in ("it", "they") or any(word.text == subject for word in words[:index])
        del words[index + 1 if is_same_subject else end : end + 1]
    elif end > index + 1 and is_elliptical:
        del words[end]


@triggered_by(",")
def _rewrite_final_echo(words: list[Word], index: int) -> None:
    """Replace ", isn't it?" by the invariant tag, and drop the echo in "yes, I do"."""
    if words[index].text != ",":
        return
    end = len(words) - (words[-1].category is Category.PUNCTUATION)
    echo = [word for word in words[index + 1 : end] if word.category is not Category.NEGATION]
    answer = get_word(words, index - 1)
    match echo:
        case [verb, subject] if verb.is_finite_auxiliary and subject.is_in("subject_pronoun"):
            if has_finite_verb(words[:index]):
                is_request = words[0].category is Category.VERB and verb.text in ("will", "would", "can", "could")
                text = "please" if is_request else "is it not"
                words[index + 1 : end] = [create_word(text, Category.INTERJECTION, words[index + 1 : end])]
        case [subject, verb] if verb.is_finite_auxiliary and subject.is_in("subject_pronoun"):
            is_negative = any(word.category is Category.NEGATION for word in words[index:end])
            if answer.text == ("no" if is_negative else "yes") and verb.lemma != "can":
                answer.source_text = join_source_text([answer, *words[index + 1 : end]])
                del words[index:end]


@triggered_by("so", "neither", "nor")
def _rewrite_agreement(words: list[Word], index: int) -> None:
    """Turn "so does he" into "he too" and "neither does he" into "nor he"."""
    word = words[index]
    if word.text not in ("so", "neither", "nor") or not get_word(words, index + 1).is_finite_auxiliary:
        return
    end = find_noun_phrase_end(words, index + 2)
    if end > index + 2 and get_word(words, end).category in PAUSE_CATEGORIES and not ends_with_question_mark(words):
        subject, source_words = words[index + 2 : end], words[index : index + 2]
        if word.text == "so":
            words[index:end] = [*subject, create_word("too", Category.ADVERB, source_words)]
        else:
            words[index:end] = [create_word("nor", Category.CONJUNCTION, source_words), *subject]


@triggered_by("but", "and", "others")
def _rewrite_contrast(words: list[Word], index: int) -> None:
    """Turn "but he doesn't" into "but he no", and "but he does" into "but he yes".

    The same subject repeats its verb: "he promised to come, but he did not come".
    """
    is_contrast = words[index].text in ("but", "and") or matches_texts(words, index, ",", "others")
    if is_contrast and get_word(words, index + 1).text == "now" and get_word(words, index + 2).is_in("subject_pronoun"):
        is_negated = get_word(words, index + 4).text == "not"
        echo_end = index + 4 + is_negated
        if get_word(words, index + 3).lemma == "do" and get_word(words, echo_end).category in PAUSE_CATEGORIES:
            answer = create_word("no" if is_negated else "yes", Category.INTERJECTION, words[index + 2 : echo_end])
            words[index + 2 : echo_end] = [answer]
    end = find_noun_phrase_end(words, index + 1) if is_contrast else index + 1
    is_negative = get_word(words, end + 1).category is Category.NEGATION
    echo_end = end + 1 + is_negative
    is_contrasted_copula = get_word(words, end).lemma == "be" and get_word(words, end - 1).category is Category.NOUN
    is_auxiliary = get_word(words, end).lemma == "do" or is_contrasted_copula
    is_echo = is_auxiliary and get_word(words, echo_end).category in PAUSE_CATEGORIES
    if end == index + 1 or not is_echo:
        return
    verb = find_earlier_verb(words, index)
    if (
        words[index + 1].text == words[0].text
        and not is_contrasted_copula
        and verb.inflection is Inflection.BASE
        and verb.lemma
    ):
        words.insert(echo_end, create_verb(verb.lemma))
    elif is_negative or words[index].text == "but":
        words[end:echo_end] = [create_word("no" if is_negative else "yes", Category.INTERJECTION, words[end:echo_end])]


@triggered_by("than")
def _restore_compared_period(words: list[Word], index: int) -> None:
    """Turn "more this month than last" into "more this month than last month"."""
    if matches_texts(words, index, "than", "last") and get_word(words, index + 2).category in PAUSE_CATEGORIES:
        period = next((word for word in reversed(words[:index]) if word.is_in("time_noun")), None)
        if period:
            set_category(words[index + 1], Category.ADJECTIVE)
            words.insert(index + 2, create_word(period.lemma, Category.NOUN))


ELLIPSIS_RULES = (
    _separate_vocative,
    _restore_subject,
    _remove_comparison_verb,
    _rewrite_final_echo,
    _rewrite_agreement,
    _rewrite_contrast,
    _restore_compared_period,
)
