"""Rewriting of idiomatic English clauses into regular ones."""

from kriolu.engine.to_kriolu.analysis.noun_spans import (
    find_extended_phrase_end,
    find_modified_phrase_end,
    find_noun_phrase_end,
    starts_noun_phrase,
)
from kriolu.engine.to_kriolu.analysis.tagging import create_verb, set_category
from kriolu.engine.to_kriolu.rules import triggered_by
from kriolu.engine.to_kriolu.words import (
    CLAUSE_SEPARATORS,
    NOMINAL_CATEGORIES,
    PAUSE_CATEGORIES,
    SPECIFIER_CATEGORIES,
    Category,
    Inflection,
    Word,
    create_word,
    ends_with_question_mark,
    find_clause_end,
    find_earlier_verb,
    get_neighbors,
    get_word,
    has_finite_verb,
    join_source_text,
    matches_texts,
    replace_verb,
    skip_adverbs,
    starts_clause,
)

OBJECT_PRONOUNS_BY_POSSESSIVE = {"my": "me", "your": "you", "his": "him", "her": "her", "our": "us", "their": "them"}


@triggered_by("may")
def _rewrite_optative(words: list[Word], index: int) -> None:
    """Turn "may God help you" into "so that God help you"."""
    _, word, following = get_neighbors(words, index)
    if word.text != "may" or word.category is not Category.MODAL or ends_with_question_mark(words):
        return
    is_blessing = following.text == "god"
    if (is_blessing or starts_clause(words, index)) and starts_noun_phrase(words, index + 1) and following.text != "i":
        words[index] = create_word("so that", Category.SUBORDINATOR, [word])


@triggered_by("like")
def _rewrite_what_like(words: list[Word], index: int) -> None:
    """Turn "what is the weather like" into "how is the weather"."""
    if words[index].text == "what" and get_word(words, index + 1).lemma == "be":
        end = find_extended_phrase_end(words, index + 2)
        if get_word(words, end).text == "like":
            is_person = words[end - 1].is_in("person_noun", "human_pronoun")
            text = "how (quality)" if is_person else "how"
            words[index] = create_word(text, Category.QUESTION_WORD, [words[index], words.pop(end)])


@triggered_by("whose")
def _rewrite_whose(words: list[Word], index: int) -> None:
    """Turn "whose phone is this" into "whose is this phone", and "the man whose" into "the man that his"."""
    if words[index].text != "whose":
        return
    antecedent = get_word(words, index - 1 - (get_word(words, index - 1).text == ","))
    if antecedent.category in NOMINAL_CATEGORIES and get_word(words, index + 1).lemma != "be":
        possessive = create_word("their" if antecedent.is_plural else "his", Category.POSSESSIVE, [words[index]])
        words[index : index + 1] = [create_word("who", Category.QUESTION_WORD), possessive]
        return
    end = find_noun_phrase_end(words, index)
    if get_word(words, end).is_in("demonstrative") and get_word(words, end + 1).lemma == "be":
        words.insert(end, words.pop(end + 1))
    copula, subject, following = (get_word(words, end + offset) for offset in range(3))
    if (
        copula.lemma == "be"
        and subject.is_in("demonstrative")
        and following.category not in (Category.NOUN, Category.ADJECTIVE)
    ):
        words[index + 1 : end + 2] = [copula, subject, *words[index + 1 : end]]


@triggered_by("how")
def _move_degree_adjective(words: list[Word], index: int) -> None:
    """Turn "how big he is" into "how he is big"."""
    _, word, following = get_neighbors(words, index)
    if (
        word.text != "how"
        or following.category not in (Category.ADJECTIVE, Category.ADVERB)
        or following.text in ("old", "else")
    ):
        return
    end = find_noun_phrase_end(words, index + 2)
    verb = get_word(words, end)
    is_final = verb.is_finite and get_word(words, end + 1).category in PAUSE_CATEGORIES
    if end > index + 2 and (verb.lemma == "be" or is_final):
        words.insert(end, words.pop(index + 1))


@triggered_by("like", "as")
def _remove_adverb_before_like(words: list[Word], index: int) -> None:
    """Turn "looks just like" into "looks like", which is a pattern."""
    previous, word, following = get_neighbors(words, index)
    if (
        previous.category is Category.VERB
        and (word.text in ("just", "exactly") or (word.text == "a lot" and previous.lemma != "look"))
        and following.text in ("like", "as")
        and get_word(words, index + 2).category is not Category.ADJECTIVE
    ):
        following.source_text = join_source_text([words.pop(index), following])


@triggered_by("wish")
def _rewrite_wish(words: list[Word], index: int) -> None:
    """Turn "I wish you were here" into "I wanted you were here"."""
    if words[index].lemma != "wish" or words[index].category is not Category.VERB:
        return
    subject_end = find_noun_phrase_end(words, index + 1)
    verb = get_word(words, subject_end)
    if subject_end > index + 1 and (verb.inflection is Inflection.PAST or verb.text in ("could", "would")):
        replace_verb(words, index, "want", Inflection.PAST)
        if verb.text == "could" and words[index + 1].text == get_word(words, index - 1).text:
            words[index + 1] = create_word("to", Category.INFINITIVE, [words[index + 1]])


@triggered_by("paint", "dye")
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


@triggered_by("so")
def _rewrite_purpose_so(words: list[Word], index: int) -> None:
    """Turn "call me so I can hear you" into "call me so that I can hear you"."""
    if words[index].text != "so" or words[index].category is not Category.SUBORDINATOR or index == 0:
        return
    verb = get_word(words, find_extended_phrase_end(words, index + 1))
    is_command = words[0].category is Category.VERB and words[0].inflection is Inflection.BASE
    follows_pause = words[index - 1].category is Category.PUNCTUATION
    if (
        (is_command and (not follows_pause or verb.text in ("can", "do", "does", "will")))
        or ((not follows_pause or ends_with_question_mark(words)) and verb.text in ("can", "could", "lasts"))
        or (
            not follows_pause
            and verb.text in ("would", "will", "do", "does")
            and get_word(words, words.index(verb) + 1).text == "not"
        )
    ):
        words[index] = create_word("so that", Category.SUBORDINATOR, [words[index]])


@triggered_by("hurt", "ache", "itch")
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
        has_other_owner = any(word.category is Category.GENITIVE for word in words[index:end])
        experiencer = "him" if has_other_owner else OBJECT_PRONOUNS_BY_POSSESSIVE[words[index].text]
        words.insert(verb_index + 1, create_word(experiencer, Category.PRONOUN))


@triggered_by("been")
def _rewrite_elapsed_time(words: list[Word], index: int) -> None:
    """Turn "it has been ten years" into "there already is ten years"."""
    if not matches_texts(words, index, "it", "has", "been"):
        return
    end = find_noun_phrase_end(words, index + 3)
    is_counted = get_word(words, index + 3).category is Category.NUMBER and words[end - 1].is_in("time_noun")
    if is_counted and get_word(words, end).text != "since":
        copula = create_verb("is", words[index : index + 3])
        words[index : index + 3] = [
            create_word("there", Category.EXISTENTIAL),
            create_word("already", Category.ADVERB),
            copula,
        ]


@triggered_by("best", "better")
def _rewrite_like_best(words: list[Word], index: int) -> None:
    """Turn "like best" and "like better" into "like more"."""
    is_preference = words[index].text in ("best", "better") and get_word(words, index + 1).category is not Category.NOUN
    start = index - (get_word(words, index - 1).text == "the")
    follows_object = start == index or get_word(words, start - 1).lemma != "like"
    if (
        is_preference
        and follows_object
        and find_earlier_verb(words, index).lemma == "like"
        and get_word(words, index + 1).text != "one"
    ):
        words[start : index + 1] = [create_word("more", Category.DETERMINER, words[start : index + 1])]


@triggered_by("when")
def _remove_anticipatory_it(words: list[Word], index: int) -> None:
    """Turn "I like it when" into "I like when"."""
    if words[index].lemma in ("like", "love", "hate") and matches_texts(words, index + 1, "it", "when"):
        del words[index + 1]


@triggered_by("so", "so much")
def _restore_result_conjunction(words: list[Word], index: int) -> None:
    """Turn "so tired I fell asleep" into "so tired that I fell asleep"."""
    word, following = words[index], get_word(words, index + 1)
    is_graded = word.text == "so" and following.category in (Category.ADJECTIVE, Category.ADVERB)
    takes_clause = following.is_in("complement_verb", "emotion_adjective")
    if index == 0 or not ((is_graded and not takes_clause) or word.text == "so much"):
        return
    end = index + 1 + is_graded
    if get_word(words, end).is_in("nominative_pronoun") and get_word(words, skip_adverbs(words, end + 1)).is_finite:
        words.insert(end, create_word("that", Category.SUBORDINATOR))


@triggered_by("time")
def _rewrite_every_time(words: list[Word], index: int) -> None:
    """Turn "every time it rains" into "whenever it rains"."""
    if words[index].text in ("every", "each", "any", "next") and get_word(words, index + 1).text == "time":
        end = find_noun_phrase_end(words, index + 2)
        if end > index + 2 and get_word(words, end).is_finite:
            is_next = words[index].text == "next"
            if not is_next or (
                get_word(words, index - 1).text != "the" and has_finite_verb(words[find_clause_end(words, end) :])
            ):
                text = "next time (occasion)" if is_next else "whenever"
                words[index : index + 2] = [create_word(text, Category.SUBORDINATOR, words[index : index + 2])]


@triggered_by("what", "what size")
def _separate_embedded_what(words: list[Word], index: int) -> None:
    """End the phrase after "what" in "I know what people say", where the noun is the subject."""
    subject_index = index + 1 + (get_word(words, index + 1).text == "other")
    subject = get_word(words, subject_index)
    is_embedded = words[index].text in ("what", "what size") and not starts_clause(words, index)
    is_agent = subject.text == "people" or subject.category is Category.NAME or subject.is_in("address_noun")
    if is_embedded and is_agent and get_word(words, subject_index + 1).is_finite:
        words[index].ends_phrase = True
    is_defined = subject.category is Category.NOUN and get_word(words, index + 2).text == "is"
    if (
        words[index].text == "what"
        and index > 0
        and is_defined
        and get_word(words, index + 3).category in CLAUSE_SEPARATORS
    ):
        words[index].ends_phrase = True


@triggered_by("who", "what", "which")
def _front_embedded_copula(words: list[Word], index: int) -> None:
    """Turn "I know who the father is" into "I know who is the father", since é cannot end a clause."""
    if index == 0 or words[index].text not in ("who", "what", "which"):
        return
    if get_word(words, index + 1).category not in SPECIFIER_CATEGORIES or words[index - 1].category is Category.NOUN:
        return
    end = find_modified_phrase_end(words, index + 1)
    if get_word(words, end).lemma == "be" and get_word(words, end + 1).category in CLAUSE_SEPARATORS:
        words.insert(index + 1, words.pop(end))


CLAUSE_RULES = (
    _rewrite_optative,
    _rewrite_what_like,
    _rewrite_whose,
    _move_degree_adjective,
    _remove_adverb_before_like,
    _rewrite_wish,
    _rewrite_resultative_color,
    _rewrite_purpose_so,
    _add_experiencer,
    _rewrite_elapsed_time,
    _rewrite_like_best,
    _remove_anticipatory_it,
    _restore_result_conjunction,
    _rewrite_every_time,
    _separate_embedded_what,
    _front_embedded_copula,
)
