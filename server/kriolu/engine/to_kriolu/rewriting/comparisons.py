"""Rewriting of English degree and comparison into the forms that Kriolu uses."""

from collections.abc import Sequence

from kriolu.engine.to_kriolu.analysis.noun_spans import find_noun_phrase_end, starts_noun_phrase
from kriolu.engine.to_kriolu.analysis.tagging import create_verb
from kriolu.engine.to_kriolu.rules import triggered_by
from kriolu.engine.to_kriolu.words import (
    CLAUSE_SEPARATORS,
    PAUSE_CATEGORIES,
    Category,
    Inflection,
    Word,
    create_word,
    find_clause_start,
    find_earlier_verb,
    get_neighbors,
    get_word,
    join_source_text,
    matches_texts,
    replace_verb,
)


@triggered_by("this", "that")
def _postpose_degree_demonstrative(words: list[Word], index: int) -> None:
    """Turn "a fish this big" into "a fish big so"."""
    previous, word, following = get_neighbors(words, index)
    is_modified = previous.category is Category.NOUN or previous.text in ("anything", "something", "anyone", "always")
    is_graded = following.category is Category.ADJECTIVE or following.is_in("flat_adverb")
    if word.text in ("this", "that") and is_modified and is_graded and _ends_degree_phrase(get_word(words, index + 2)):
        following.ends_phrase = True
        words[index : index + 2] = [following, create_word("so", Category.ADVERB, [word])]


def _ends_degree_phrase(word: Word) -> bool:
    return word.category in PAUSE_CATEGORIES or word.text in ("before", "in")


@triggered_by("longer")
def _rewrite_longer(words: list[Word], index: int) -> None:
    """Read "longer" as time in "stay longer", and turn "how much longer" into "how long else"."""
    previous, word, following = get_neighbors(words, index)
    if word.text != "longer" or following.category is Category.NOUN or previous.text.startswith("a "):
        return
    if previous.text == "how much":
        words[index - 1 : index + 1] = [
            create_word("how long", Category.QUESTION_WORD, [previous]),
            create_word("else", Category.ADVERB, [word]),
        ]
    elif find_earlier_verb(words, index).lemma in ("stay", "wait", "sleep", "live", "work", "talk", "cook", "rest"):
        words[index] = create_word("longer (time)", Category.ADVERB, [word])


@triggered_by("old")
def _rewrite_age_statement(words: list[Word], index: int) -> None:
    """Turn "is over ninety years old" into "has more than ninety years", and "is two months old" likewise."""
    if words[index].lemma != "be":
        return
    limit = get_word(words, index + 1)
    is_approximate = limit.text in ("over", "under", "about", "around", "more than", "less than")
    unit_index = index + 2 + is_approximate
    unit = get_word(words, unit_index)
    is_age_unit = unit.is_in("time_noun") if is_approximate else unit.lemma in ("month", "week", "day")
    if is_age_unit and get_word(words, unit_index + 1).text == "old":
        unit.source_text = join_source_text([unit, words.pop(unit_index + 1)])
        replace_verb(words, index, "have", words[index].inflection)
        if is_approximate:
            text = {"over": "more than", "under": "less than"}.get(limit.text, limit.text)
            words[index + 1] = create_word(text, Category.PREPOSITION, [limit])


@triggered_by("right", "ever")
def _rewrite_temporal_intensifier(words: list[Word], index: int) -> None:
    """Keep "right after" and "ever since" from matching their adverb patterns where a complement follows."""
    word, following = words[index], get_word(words, index + 1)
    has_complement = starts_noun_phrase(words, index + 2) or get_word(words, index + 2).has_gerund_suffix
    if (
        following.text not in ("after", "since")
        or not has_complement
        or matches_texts(words, index + 1, "after", "all")
    ):
        return
    if word.text == "ever":
        following.source_text = join_source_text([words.pop(index), following])
    elif matches_texts(words, index, "right", "after") and get_word(words, index - 1).lemma not in (
        "turn",
        "go",
        "the",
    ):
        words[index] = create_word("right (immediately)", Category.ADVERB, [word])


@triggered_by("the")
def _rewrite_proportion(words: list[Word], index: int) -> None:
    """Turn "the more I think, the less I know" into "how more I think, less I know"."""
    if not _starts_proportion(words, index):
        return
    articles = [each for each in range(index, len(words)) if _starts_proportion(words, each)]
    if len(articles) == 2 and words[articles[1] - 1].category is not Category.CONJUNCTION:
        for article_index in articles:
            words[article_index + 1].ends_phrase = get_word(words, article_index + 2).category is not Category.NOUN
        del words[articles[1]]
        words[index] = create_word("the (correlative)", Category.CONJUNCTION, [words[index]])


def _starts_proportion(words: Sequence[Word], index: int) -> bool:
    following = get_word(words, index + 1)
    is_comparative = following.text in ("more", "less", "sooner") or following.inflection is Inflection.COMPARATIVE
    noun, subject = get_word(words, index + 2), get_word(words, index + 3)
    has_noun = noun.category is Category.NOUN or noun.text in ("one", "ones")
    is_quantity = following.text in ("more", "less") and (subject.is_in("subject_pronoun") or subject.is_finite)
    return words[index].text == "the" and is_comparative and (is_quantity or not has_noun)


@triggered_by("this", "that")
def _rewrite_degree_that(words: list[Word], index: int) -> None:
    """Turn "not that far" into "not so far"."""
    previous, word, following = get_neighbors(words, index)
    is_final = get_word(words, index + 2).category in (*CLAUSE_SEPARATORS, Category.PREPOSITION)
    is_graded = following.category in (Category.ADJECTIVE, Category.ADVERB) and is_final
    is_predicate = previous.category is Category.NEGATION or previous.text in ("be", "been")
    if word.text in ("this", "that") and is_predicate and is_graded:
        if previous.text == "been":
            words[index : index + 2] = [following, create_word("so", Category.ADVERB, [word])]
        else:
            words[index] = create_word("very", Category.ADVERB, [word])


@triggered_by("look")
def _rewrite_compared_appearance(words: list[Word], index: int) -> None:
    """Turn "older than she looks" into "older than she seems"."""
    is_compared = (
        get_word(words, index - 2).text in ("as", "than") and get_word(words, index + 1).category in PAUSE_CATEGORIES
    )
    if words[index].lemma == "look" and is_compared:
        replace_verb(words, index, "seem", words[index].inflection)


@triggered_by("old")
def _rewrite_age_question(words: list[Word], index: int) -> None:
    """Turn "how old were you" and "ask how old you are" into "how many years you had" and "you have"."""
    if not matches_texts(words, index, "how", "old"):
        return
    copula_index = find_noun_phrase_end(words, index + 2)
    copula = get_word(words, copula_index)
    is_inverted = copula_index == index + 2
    if copula.lemma != "be" or (is_inverted and copula.inflection is not Inflection.PAST):
        return
    del words[copula_index]
    end = find_noun_phrase_end(words, index + 2)
    years = create_word("year", Category.NOUN, [words[index + 1]])
    years.ends_phrase = True
    words.insert(end, create_verb("had" if copula.inflection is Inflection.PAST else "has", [copula]))
    words[index : index + 2] = [create_word("how many", Category.DETERMINER, [words[index]]), years]


@triggered_by("early", "late")
def _rewrite_month_part(words: list[Word], index: int) -> None:
    """Turn "in early March" into "in the beginning of March"."""
    previous, word, following = get_neighbors(words, index)
    if word.text in ("early", "late") and previous.category is Category.PREPOSITION and following.is_in("month"):
        part = create_word("beginning" if word.text == "early" else "end", Category.NOUN, [word])
        words[index : index + 1] = [part, create_word("of", Category.PREPOSITION)]


@triggered_by("never")
def _postpose_so_after_never(words: list[Word], index: int) -> None:
    """Turn "never been so happy" into "never been happy so"."""
    word, following = words[index], get_word(words, index + 1)
    is_graded = word.text == "so" and following.category in (Category.ADJECTIVE, Category.ADVERB)
    is_final = _ends_degree_phrase(get_word(words, index + 2))
    if is_graded and is_final and any(each.text == "never" for each in words[find_clause_start(words, index) : index]):
        words[index : index + 2] = [following, word]


@triggered_by("used")
def _rewrite_former_standard(words: list[Word], index: int) -> None:
    """Turn "than it used to be" into "than before"."""
    is_standard = words[index].text.endswith(("than", "as", "like")) and matches_texts(words, index + 2, "used", "to")
    end = index + 4 + (get_word(words, index + 4).text == "be")
    if is_standard and get_word(words, end).category in CLAUSE_SEPARATORS:
        words[index + 1 : end] = [create_word("before", Category.ADVERB, words[index + 1 : end])]
        if not words[index].text.endswith("than"):
            words[index] = create_word("like", Category.PREPOSITION, [words[index]])


COMPARISON_RULES = (
    _rewrite_proportion,
    _rewrite_degree_that,
    _postpose_degree_demonstrative,
    _rewrite_longer,
    _rewrite_age_statement,
    _rewrite_temporal_intensifier,
    _rewrite_compared_appearance,
    _rewrite_age_question,
    _rewrite_month_part,
    _postpose_so_after_never,
    _rewrite_former_standard,
)
