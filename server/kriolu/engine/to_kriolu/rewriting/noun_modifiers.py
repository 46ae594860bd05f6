"""Rewriting of the English phrases that modify a noun or stand for one."""

from kriolu.engine.to_kriolu.analysis.noun_spans import find_extended_phrase_end, find_noun_phrase_end
from kriolu.engine.to_kriolu.analysis.tagging import create_verb
from kriolu.engine.to_kriolu.rules import triggered_by
from kriolu.engine.to_kriolu.words import (
    CLAUSE_SEPARATORS,
    NOMINAL_CATEGORIES,
    Category,
    Word,
    create_word,
    find_earlier_verb,
    get_neighbors,
    get_word,
    matches_texts,
    starts_clause,
)


@triggered_by("idea", "clue")
def _end_question_taking_noun(words: list[Word], index: int) -> None:
    """End the phrase after "idea" in "any idea what time it is"."""
    if words[index].text in ("idea", "clue") and get_word(words, index + 1).is_in("question_word"):
        words[index].ends_phrase = True


@triggered_by(classes=["childhood_word"])
def _expand_childhood_phrase(words: list[Word], index: int) -> None:
    """Turn "I played here as a child" into "I played here when I was a child"."""
    if not matches_texts(words, index, "as", "a") or not get_word(words, index + 2).is_in("childhood_word"):
        return
    is_comparison = get_word(words, index - 2).text == "as" or find_earlier_verb(words, index).lemma == "treat"
    if get_word(words, index + 3).category in CLAUSE_SEPARATORS and not is_comparison:
        subject = next((word.text for word in words if word.text in ("i", "you", "he", "she")), "he")
        opening = [create_word("when", Category.SUBORDINATOR, [words[index]]), create_word(subject, Category.PRONOUN)]
        words[index : index + 1] = [*opening, create_verb("was")]


@triggered_by("much", "many")
def _rewrite_equal_quantity(words: list[Word], index: int) -> None:
    """Turn "as much time as" into "so much time like"."""
    quantifier = get_word(words, index + 1)
    if words[index].text != "as" or quantifier.text not in ("much", "many"):
        return
    end = find_noun_phrase_end(words, index + 1)
    if end > index + 2 and get_word(words, end).text == "as":
        words[end] = create_word("like", Category.PREPOSITION, [words[end]])
        words[index : index + 2] = [create_word("so many", Category.DETERMINER, words[index : index + 2])]


@triggered_by("buy", "cook")
def _move_nominal_beneficiary(words: list[Word], index: int) -> None:
    """Turn "buy the kids a ball" into "buy a ball for the kids", since Kriolu would read "buy the kids"."""
    if words[index].lemma not in ("buy", "cook") or words[index].category is not Category.VERB:
        return
    beneficiary_end = find_noun_phrase_end(words, index + 1)
    beneficiary = words[beneficiary_end - 1]
    is_person = beneficiary.is_in("person_noun") or beneficiary.category is Category.NAME
    if is_person and get_word(words, beneficiary_end).text in ("a", "an", "some", "something"):
        end = find_extended_phrase_end(words, beneficiary_end)
        preposition = create_word("for", Category.PREPOSITION)
        words[index + 1 : end] = [*words[beneficiary_end:end], preposition, *words[index + 1 : beneficiary_end]]


@triggered_by("such a")
def _rewrite_such(words: list[Word], index: int) -> None:
    """Turn "such a nice day" into "a very nice day", and "such a thing" into "a thing so"."""
    end = find_noun_phrase_end(words, index) if words[index].text == "such a" else index
    if end > index + 1 and get_word(words, end).text == "that" and words[index + 1].category is Category.ADJECTIVE:
        words.insert(index + 1, create_word("so (result)", Category.ADVERB))
    elif end > index + 1 and get_word(words, end).text not in ("that", "as"):
        is_compared = any(word.text == "never" for word in words[:index])
        if words[index + 1].category is Category.ADJECTIVE and not is_compared:
            words.insert(index + 1, create_word("very", Category.ADVERB))
        elif not words[end - 1].is_person:
            words.insert(end, create_word("so", Category.ADVERB))


@triggered_by("over")
def _rewrite_excess(words: list[Word], index: int) -> None:
    """Turn "for over an hour" into "for more than one hour", and "is over ten kilos" likewise."""
    previous, word, following = get_neighbors(words, index)
    takes_duration = previous.lemma in ("for", "take", "be", "last", "spend", "wait", "late")
    precedes_duration = following.text in ("a", "an") and get_word(words, index + 2).is_in("time_noun")
    if word.text == "over" and takes_duration and precedes_duration:
        words[index : index + 2] = [
            create_word("more than", Category.PREPOSITION, [word]),
            create_word("one", Category.NUMBER, [following]),
        ]
    elif word.text == "over" and previous.lemma == "be" and following.category is Category.NUMBER:
        words[index] = create_word("more than", Category.PREPOSITION, [word])


@triggered_by("o'clock")
def _postpose_scheduled_hour(words: list[Word], index: int) -> None:
    """Turn "the seven o'clock van" into "the van of seven o'clock"."""
    is_hour = get_word(words, index + 1).category is Category.NUMBER and get_word(words, index + 2).text == "o'clock"
    noun = get_word(words, index + 3)
    if words[index].text == "the" and is_hour and noun.category in NOMINAL_CATEGORIES:
        words[index + 1 : index + 4] = [noun, create_word("of", Category.PREPOSITION), *words[index + 1 : index + 3]]


@triggered_by("missing")
def _rewrite_existential_shortage(words: list[Word], index: int) -> None:
    """Turn "there are two chairs missing" into "two chairs are missing"."""
    if words[index].category is Category.EXISTENTIAL and get_word(words, index + 1).lemma == "be":
        end = find_noun_phrase_end(words, index + 2)
        end -= words[end - 1].text == "missing"
        if end > index + 2 and get_word(words, end).text == "missing":
            words[index:end] = [*words[index + 2 : end], words[index + 1]]


@triggered_by("nowhere", "anywhere", "somewhere")
def _rewrite_locative_pronoun(words: list[Word], index: int) -> None:
    """Turn "nowhere to sit" into "no place to sit"."""
    word = words[index]
    if (
        word.text in ("nowhere", "anywhere", "somewhere")
        and get_word(words, index + 1).category is Category.INFINITIVE
        and find_earlier_verb(words, index).lemma in ("be", "have", "find", "need")
    ):
        determiner = create_word("no" if word.text == "nowhere" else "a", Category.DETERMINER)
        words[index : index + 1] = [determiner, create_word("place", Category.NOUN, [word])]


@triggered_by("all")
def _rewrite_subject_it_all(words: list[Word], index: int) -> None:
    """Turn "it all started" into "everything started"."""
    if (
        matches_texts(words, index, "it", "all")
        and starts_clause(words, index)
        and get_word(words, index + 2).is_finite
    ):
        words[index : index + 2] = [create_word("everything", Category.PRONOUN, words[index : index + 2])]


@triggered_by("one", "ones")
def _postpose_pro_form_modifier(words: list[Word], index: int) -> None:
    """Turn "the evening one" into "the one of evening"."""
    article, noun, word = get_word(words, index - 2), get_word(words, index - 1), words[index]
    if word.text not in ("one", "ones") or not article.is_in("article") or noun.category is not Category.NOUN:
        return
    is_modifier = Category.ADJECTIVE not in noun.readings and noun.text not in ("number", "day")
    if is_modifier and get_word(words, index + 1).category in (*CLAUSE_SEPARATORS, Category.PREPOSITION):
        words[index - 1 : index + 1] = [word, create_word("of", Category.PREPOSITION), noun]


@triggered_by("year", "at", "to")
def _rewrite_bare_genitive(words: list[Word], index: int) -> None:
    """Turn "at Maria's" into "at Maria's house", and "New Year's" into "New Year"."""
    if matches_texts(words, index, "new", "year", "'s") and get_word(words, index + 3).category is not Category.NOUN:
        del words[index + 2]
    elif words[index].text in ("at", "to"):
        end = find_noun_phrase_end(words, index + 1)
        if words[end - 1].category is Category.GENITIVE and words[end - 2].is_in("practitioner"):
            del words[end - 1]
        elif words[end - 1].category is Category.GENITIVE and (
            words[end - 2].is_person or words[end - 2].is_in("title", "relative_noun")
        ):
            words.insert(end, create_word("house", Category.NOUN))


@triggered_by(classes=["time_noun"])
def _postpose_time_genitive(words: list[Word], index: int) -> None:
    """Turn "tomorrow morning's boat" into "the boat of tomorrow morning"."""
    _, word, noun = get_neighbors(words, index)
    is_dated = word.text in ("tomorrow", "yesterday", "last", "next") and noun.is_in("time_noun")
    if is_dated and get_word(words, index + 2).category is Category.GENITIVE:
        end = find_noun_phrase_end(words, index + 3)
        article, preposition = create_word("the", Category.DETERMINER), create_word("of", Category.PREPOSITION)
        words[index:end] = [article, *words[index + 3 : end], preposition, *words[index : index + 2]]


NOUN_MODIFIER_RULES = (
    _postpose_time_genitive,
    _rewrite_bare_genitive,
    _end_question_taking_noun,
    _expand_childhood_phrase,
    _rewrite_equal_quantity,
    _move_nominal_beneficiary,
    _rewrite_such,
    _rewrite_excess,
    _postpose_scheduled_hour,
    _rewrite_existential_shortage,
    _rewrite_locative_pronoun,
    _rewrite_subject_it_all,
    _postpose_pro_form_modifier,
)
