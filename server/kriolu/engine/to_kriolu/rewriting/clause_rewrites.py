"""Rewriting of elliptical and idiomatic English clauses into regular ones."""

from collections.abc import Sequence

from kriolu.engine.rendering import OutputUnit
from kriolu.engine.segmentation import TokenKind
from kriolu.engine.to_kriolu.analysis.noun_spans import (
    find_extended_phrase_end,
    find_noun_phrase_end,
    starts_noun_phrase,
)
from kriolu.engine.to_kriolu.analysis.tagging import set_category
from kriolu.engine.to_kriolu.words import (
    CLAUSE_SEPARATORS,
    NOMINAL_CATEGORIES,
    PAST_INFLECTIONS,
    VERBAL_CATEGORIES,
    Category,
    Inflection,
    Word,
    create_word,
    ends_with_question_mark,
    find_clause_end,
    get_neighbors,
    get_word,
    has_finite_verb,
    join_source_text,
    matches_texts,
    skip_adverbs,
    starts_clause,
)

OBJECT_PRONOUNS_BY_POSSESSIVE = {"my": "me", "your": "you", "his": "him", "her": "her", "our": "us", "their": "them"}
COMMA = OutputUnit(",", kind=TokenKind.PUNCTUATION, has_space_before=False)


def _separate_vocative(words: list[Word], index: int) -> None:
    """Supply the comma that messages omit in "mom can you call" and "I miss you so much grandpa"."""
    previous, word, following = get_neighbors(words, index)
    if word.category is not Category.NAME and (not word.is_in("address_noun") or word.is_plural):
        return
    precedes_question = following.is_finite_auxiliary and get_word(words, index + 2).text in ("you", "i", "we")
    precedes_clause = following.is_in("nominative_pronoun") or following.text in ("how", "where", "what", "please")
    comma = Word(",", "", Category.PUNCTUATION, ",", copied_unit=COMMA)
    if index == 0 and (precedes_question or precedes_clause):
        words.insert(index + 1, comma)
    elif previous.text in ("so much", "very much", "a lot", "you") and following.category in CLAUSE_SEPARATORS:
        words.insert(index, comma)


def _restore_subject(words: list[Word], index: int) -> None:
    """Supply the "I" that messages omit in "miss you", "just landed" and "can't talk"."""
    previous = get_word(words, index - 1)
    follows_elliptical_clause = previous.text == "," and words[0].text == "i" and not words[0].source_text
    is_start = previous.category in (Category.BOUNDARY, Category.LITERAL) or follows_elliptical_clause
    verb_index = index + (words[index].text in ("just", "already", "finally", "still"))
    verb = get_word(words, verb_index)
    if verb.category not in VERBAL_CATEGORIES or not starts_clause(words, index):
        return
    is_wish = verb.text == "hope" or (
        verb.text in ("miss", "love", "wish") and get_word(words, verb_index + 1).text == "you"
    )
    if is_wish and previous.category is not Category.CONJUNCTION:
        words.insert(index, create_word("i", Category.PRONOUN))
    elif (
        is_start
        and matches_texts(words, verb_index, "going", "to")
        and not has_finite_verb(words[verb_index + 3 : find_clause_end(words, index)])
    ):
        auxiliary = create_word("am", Category.VERB)
        set_category(auxiliary, Category.VERB)
        words[index:index] = [create_word("i", Category.PRONOUN), auxiliary]
    elif is_start and _is_elliptical_statement(words, verb_index):
        verb.inflection = Inflection.PAST if verb.inflection in PAST_INFLECTIONS else verb.inflection
        words.insert(index, create_word("i", Category.PRONOUN))


def _is_elliptical_statement(words: Sequence[Word], verb_index: int) -> bool:
    verb, following = words[verb_index], get_word(words, skip_adverbs(words, verb_index + 1))
    if ends_with_question_mark(words) or len(words) == 1:
        return False
    if verb.category is Category.MODAL:
        return following.category is Category.VERB
    is_report = verb.inflection in PAST_INFLECTIONS and verb.is_in("status_verb")
    return (
        is_report
        and following.text != "by"
        and not has_finite_verb(words[verb_index + 1 : find_clause_end(words, verb_index)])
    )


def _rewrite_optative(words: list[Word], index: int) -> None:
    """Turn "may God help you" into "so that God help you"."""
    _, word, following = get_neighbors(words, index)
    if word.text != "may" or word.category is not Category.MODAL or ends_with_question_mark(words):
        return
    if starts_clause(words, index) and starts_noun_phrase(words, index + 1) and following.text != "i":
        words[index] = create_word("so that", Category.SUBORDINATOR, [word])


def _rewrite_what_like(words: list[Word], index: int) -> None:
    """Turn "what is the weather like" into "how is the weather"."""
    if words[index].text == "what" and get_word(words, index + 1).lemma == "be":
        end = find_extended_phrase_end(words, index + 2)
        if get_word(words, end).text == "like":
            words[index] = create_word("how", Category.QUESTION_WORD, [words[index], words.pop(end)])


def _rewrite_whose(words: list[Word], index: int) -> None:
    """Turn "whose phone is this" into "whose is this phone", and "the man whose" into "the man that his"."""
    if words[index].text != "whose":
        return
    antecedent = get_word(words, index - 1 - (get_word(words, index - 1).text == ","))
    if antecedent.category in NOMINAL_CATEGORIES:
        possessive = create_word("their" if antecedent.is_plural else "his", Category.POSSESSIVE, [words[index]])
        words[index : index + 1] = [create_word("who", Category.QUESTION_WORD), possessive]
        return
    end = find_noun_phrase_end(words, index)
    copula, subject, following = (get_word(words, end + offset) for offset in range(3))
    if copula.lemma == "be" and subject.is_in("demonstrative") and following.category in CLAUSE_SEPARATORS:
        words[index + 1 : end + 2] = [copula, subject, *words[index + 1 : end]]


def _move_degree_adjective(words: list[Word], index: int) -> None:
    """Turn "how big he is" into "how he is big"."""
    _, word, following = get_neighbors(words, index)
    if word.text == "how" and following.category is Category.ADJECTIVE and following.text != "old":
        end = find_noun_phrase_end(words, index + 2)
        if end > index + 2 and get_word(words, end).lemma == "be":
            words.insert(end, words.pop(index + 1))


def _remove_adverb_before_like(words: list[Word], index: int) -> None:
    """Turn "looks just like" into "looks like", which is a pattern."""
    previous, word, following = get_neighbors(words, index)
    if previous.category is Category.VERB and word.text in ("just", "exactly", "a lot") and following.text == "like":
        following.source_text = join_source_text([words.pop(index), following])


def _rewrite_wish(words: list[Word], index: int) -> None:
    """Turn "I wish you were here" into "I wanted you were here"."""
    if words[index].lemma != "wish" or words[index].category is not Category.VERB:
        return
    subject_end = find_noun_phrase_end(words, index + 1)
    verb = get_word(words, subject_end)
    if subject_end > index + 1 and (verb.inflection is Inflection.PAST or verb.text in ("could", "would")):
        words[index] = create_word("want", Category.VERB, [words[index]])
        words[index].inflection = Inflection.PAST


def _rewrite_resultative_color(words: list[Word], index: int) -> None:
    """Turn "paint the kitchen yellow" into "paint the kitchen of yellow"."""
    if words[index].lemma not in ("paint", "dye") or words[index].category is not Category.VERB:
        return
    color_indexes = (each for each in range(index + 2, find_clause_end(words, index)) if words[each].is_in("color"))
    color_index = next(color_indexes, None)
    if color_index and get_word(words, color_index + 1).category is not Category.NOUN:
        start = color_index - (words[color_index - 1].text in ("light", "dark"))
        for word in words[start : color_index + 1]:
            set_category(word, Category.ADJECTIVE)
        words[start : color_index + 1] = [
            create_word("of", Category.PREPOSITION),
            *reversed(words[start : color_index + 1]),
        ]


def _rewrite_proportion(words: list[Word], index: int) -> None:
    """Turn "the more I think, the less I know" into "how more I think, less I know"."""
    articles = (
        [each for each in range(index, len(words)) if _starts_proportion(words, each)]
        if _starts_proportion(words, index)
        else []
    )
    if len(articles) == 2:
        for article_index in articles:
            words[article_index + 1].ends_phrase = True
        del words[articles[1]]
        words[index] = create_word("the (correlative)", Category.CONJUNCTION, [words[index]])


def _starts_proportion(words: Sequence[Word], index: int) -> bool:
    following = get_word(words, index + 1)
    is_comparative = following.text in ("more", "less") or following.inflection is Inflection.COMPARATIVE
    return words[index].text == "the" and is_comparative and get_word(words, index + 2).category is not Category.NOUN


def _rewrite_degree_that(words: list[Word], index: int) -> None:
    """Turn "not that far" into "not so far"."""
    previous, word, following = get_neighbors(words, index)
    is_graded = (
        following.category in (Category.ADJECTIVE, Category.ADVERB)
        and get_word(words, index + 2).category in CLAUSE_SEPARATORS
    )
    if word.text == "that" and previous.category is Category.NEGATION and is_graded:
        words[index] = create_word("very", Category.ADVERB, [word])


def _rewrite_purpose_so(words: list[Word], index: int) -> None:
    """Turn "call me so I can hear you" into "call me so that I can hear you"."""
    if words[index].text != "so" or words[index].category is not Category.SUBORDINATOR or index == 0:
        return
    verb = get_word(words, find_extended_phrase_end(words, index + 1))
    is_command = words[0].category is Category.VERB and words[0].inflection is Inflection.BASE
    follows_pause = words[index - 1].category is Category.PUNCTUATION
    if (is_command and verb.text in ("can", "do", "does", "will")) or (
        not follows_pause and verb.text in ("can", "could")
    ):
        words[index] = create_word("so that", Category.SUBORDINATOR, [words[index]])


def _add_experiencer(words: list[Word], index: int) -> None:
    """Turn "my head hurts" into "my head hurts me"."""
    if words[index].text not in OBJECT_PRONOUNS_BY_POSSESSIVE or not starts_clause(words, index):
        return
    end = find_noun_phrase_end(words, index)
    verb_index = next(
        (each for each in range(end, find_clause_end(words, end)) if words[each].lemma in ("hurt", "ache", "itch")),
        None,
    )
    if words[end - 1].is_in("body_part") and verb_index and not get_word(words, verb_index + 1).is_in("object_pronoun"):
        words.insert(verb_index + 1, create_word(OBJECT_PRONOUNS_BY_POSSESSIVE[words[index].text], Category.PRONOUN))


def _remove_anticipatory_it(words: list[Word], index: int) -> None:
    """Turn "I like it when" into "I like when"."""
    if words[index].lemma in ("like", "love", "hate") and matches_texts(words, index + 1, "it", "when"):
        del words[index + 1]


def _remove_comparison_verb(words: list[Word], index: int) -> None:
    """Turn "older than I am" into "older than I"."""
    end = find_noun_phrase_end(words, index + 1) if words[index].text == "than" else index + 1
    is_elliptical = get_word(words, end).is_in("auxiliary") and get_word(words, end + 1).category in CLAUSE_SEPARATORS
    if end > index + 1 and is_elliptical:
        del words[end]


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
                words[index + 1 : end] = [create_word("is it not", Category.INTERJECTION, words[index + 1 : end])]
        case [subject, verb] if verb.is_finite_auxiliary and subject.is_in("subject_pronoun"):
            if answer.text in ("yes", "no") and verb.lemma not in ("can", "have"):
                answer.source_text = join_source_text([answer, *words[index + 1 : end]])
                del words[index:end]


CLAUSE_RULES = (
    _separate_vocative,
    _restore_subject,
    _rewrite_optative,
    _rewrite_what_like,
    _rewrite_whose,
    _move_degree_adjective,
    _remove_adverb_before_like,
    _rewrite_wish,
    _rewrite_resultative_color,
    _rewrite_proportion,
    _rewrite_degree_that,
    _rewrite_purpose_so,
    _add_experiencer,
    _remove_anticipatory_it,
    _remove_comparison_verb,
    _rewrite_final_echo,
)
