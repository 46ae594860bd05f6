"""Rewriting of English noun phrases and measures into the order that Kriolu uses."""

from kriolu.engine.to_kriolu.analysis.noun_spans import (
    find_noun_phrase_end,
    starts_noun_phrase,
)
from kriolu.engine.to_kriolu.analysis.numerals import is_number_word
from kriolu.engine.to_kriolu.analysis.tagging import set_category
from kriolu.engine.to_kriolu.rewriting.number_rewrites import (
    merge_number_words,
    rewrite_age,
    rewrite_anniversary,
    rewrite_clock_time,
    rewrite_date,
    rewrite_day_of_month,
    rewrite_evening_hour,
)
from kriolu.engine.to_kriolu.rewriting.remainders import rewrite_remainder, rewrite_remainder_question
from kriolu.engine.to_kriolu.rules import triggered_by
from kriolu.engine.to_kriolu.words import (
    CLAUSE_SEPARATORS,
    SPECIFIER_CATEGORIES,
    Category,
    Inflection,
    Word,
    create_word,
    find_clause_end,
    find_earlier_verb,
    get_neighbors,
    get_word,
    has_finite_verb,
    matches_texts,
    skip_adverbs,
)


@triggered_by("all", "both")
def _rewrite_all_of(words: list[Word], index: int) -> None:
    """Turn "all of us" into "us all"."""
    end = index + 1 + (get_word(words, index + 1).category is Category.NUMBER)
    pronoun = get_word(words, end + 1)
    if (
        words[index].text in ("all", "both")
        and get_word(words, end).text == "of"
        and pronoun.text in ("us", "you", "them")
    ):
        plural_pronoun = create_word("you all" if pronoun.text == "you" else pronoun.text, Category.PRONOUN, [pronoun])
        words[index : end + 2] = [plural_pronoun, *words[index:end]]


@triggered_by("are")
def _rewrite_plural_addressee(words: list[Word], index: int) -> None:
    """Read the "you" of "you are brothers" and "you are all invited" as a plural."""
    if not matches_texts(words, index, "you", "are"):
        return
    start = skip_adverbs(words, index + 2)
    end = find_noun_phrase_end(words, start)
    is_degree = get_word(words, start + 1).is_in("word_after_degree_all")
    is_quantified = get_word(words, start).text in ("all", "both") and not is_degree
    if is_quantified or (
        end > start
        and words[end - 1].is_plural
        and not words[end - 1].is_in("time_noun", "length_noun", "measure_noun")
    ):
        words[index] = create_word("you all", Category.PRONOUN, [words[index]])


@triggered_by("like", "way")
def _rewrite_manner_demonstrative(words: list[Word], index: int) -> None:
    """Turn "cook like that" and "talk that way" into "cook so" and "talk so"."""
    word, following, after = words[index], get_word(words, index + 1), get_word(words, index + 2)
    is_final = after.category in CLAUSE_SEPARATORS or after.text in ("to", "with", "again", "anymore", "too")
    is_simile = word.text == "like" and word.category is Category.PREPOSITION and following.text in ("this", "that")
    is_way = word.text in ("this", "that") and following.text == "way"
    is_manner = is_way and find_earlier_verb(words, index).is_in("manner_verb")
    if is_final and (is_simile or is_manner):
        words[index : index + 2] = [create_word("so", Category.ADVERB, [word, following])]


@triggered_by("no", "nothing")
def _rewrite_with_no(words: list[Word], index: int) -> None:
    """Turn "with no sugar" and "for no reason" into "without"."""
    if matches_texts(words, index, "with", "no") or matches_texts(words, index, "for", "no", "reason"):
        words[index : index + 2] = [create_word("without", Category.PREPOSITION, words[index : index + 2])]
    elif matches_texts(words, index, "with", "nothing"):
        words[index] = create_word("without", Category.PREPOSITION, [words[index]])
        words[index + 1] = create_word("anything", Category.PRONOUN, [words[index + 1]])
    elif words[index].text == "with":
        end = find_noun_phrase_end(words, index + 1)
        if matches_texts(words, end, "and", "no") and not has_finite_verb(words[end : find_clause_end(words, end + 1)]):
            words[end + 1] = create_word("without", Category.PREPOSITION, [words[end + 1]])


@triggered_by("both")
def _rewrite_both_and(words: list[Word], index: int) -> None:
    """Give the two words of "both rice and beans" their correlative forms."""
    end = find_noun_phrase_end(words, index) if words[index].text == "both" else index
    joins_adjectives = (
        end == index + 1
        and get_word(words, end).category is Category.ADJECTIVE
        and get_word(words, end + 1).text == "and"
    )
    if joins_adjectives and get_word(words, index - 1).text in ("is", "was", "am"):
        del words[index]
    elif end > index + 1 and get_word(words, end).text == "and" and starts_noun_phrase(words, end + 1):
        words[index] = create_word("both (correlative)", Category.CONJUNCTION, [words[index]])
        words[end] = create_word("and (correlative)", Category.CONJUNCTION, [words[end]])


def _rewrite_age_modifier(words: list[Word], index: int) -> None:
    """Turn "a 5-year-old boy", however it is hyphenated, into "a boy of 5 year"."""
    number, _, rest = words[index].text.partition("-year")
    if rest == "-old" and is_number_word(number):
        words[index : index + 1] = [create_word(number, Category.NUMBER, [words[index]]), Word("year-old")]
    spellings = (("-", "year-old"), ("year", "old"), ("year-old",))
    length = next((len(texts) for texts in spellings if matches_texts(words, index + 1, *texts)), 0)
    if words[index].category is Category.NUMBER and length:
        noun_start = index + 1 + length
        end = find_noun_phrase_end(words, noun_start)
        year = create_word(
            "year", Category.NOUN, [word for word in words[index + 1 : noun_start] if not word.copied_unit]
        )
        is_nominalized = end == noun_start and get_word(words, index - 1).category in SPECIFIER_CATEGORIES
        nouns = [create_word("child", Category.NOUN)] if is_nominalized else words[noun_start:end]
        words[index:end] = [*nouns, create_word("of", Category.PREPOSITION), words[index], year]


@triggered_by("more")
def _move_more(words: list[Word], index: int) -> None:
    """Turn "two more towels" into "more two towels"."""
    _, word, following = get_neighbors(words, index)
    is_addition = word.category is Category.NUMBER and following.text == "more"
    if is_addition and get_word(words, index + 2).text not in ("time", "than"):
        words[index : index + 2] = [following, word]


@triggered_by("dozen")
def _rewrite_dozen(words: list[Word], index: int) -> None:
    """Turn "a dozen eggs" into "a dozen of eggs"."""
    if words[index].text == "dozen" and get_word(words, index + 1).category in (Category.NOUN, Category.ADJECTIVE):
        words.insert(index + 1, create_word("of", Category.PREPOSITION))


@triggered_by("a", "an")
def _move_measure(words: list[Word], index: int) -> None:
    """Turn "a five liter bottle" into "a bottle of five liter"."""
    if words[index].text not in ("a", "an") or get_word(words, index + 1).category is not Category.NUMBER:
        return
    end = find_noun_phrase_end(words, index)
    measure, head = words[index + 1 : end - 1], words[end - 1]
    is_measure = all(word.category in (Category.NUMBER, Category.NOUN) for word in measure)
    if measure and is_measure and head.category is Category.NOUN and not head.is_plural:
        words[index + 1 : end] = [head, create_word("of", Category.PREPOSITION), *measure]


@triggered_by("this", "that")
def _separate_demonstrative(words: list[Word], index: int) -> None:
    """End the object after "this" in "take this three times"."""
    is_counted = get_word(words, index + 1).category is Category.NUMBER
    if words[index].text in ("this", "that") and is_counted and get_word(words, index + 2).is_in("time_noun"):
        words[index].ends_phrase = True


@triggered_by("one")
def _rewrite_generic_one(words: list[Word], index: int) -> None:
    """Turn "one should rest" into "someone should rest"."""
    precedes_modal = get_word(words, 1).category is Category.MODAL and words[1].text not in ("will", "would", "could")
    if index == 0 and words[0].text == "one" and (precedes_modal or get_word(words, 1).text == "never"):
        words[0] = create_word("someone", Category.PRONOUN, [words[0]])


@triggered_by(classes=["day_part"])
def _rewrite_day_part(words: list[Word], index: int) -> None:
    """Turn "Monday morning" into "Monday in the morning", and "in the evenings" into "in the evening"."""
    previous, word, _ = get_neighbors(words, index)
    if not word.is_in("day_part") or word.category is not Category.NOUN:
        return
    if previous.is_in("weekday"):
        adverbial = ("at",) if word.lemma == "night" else ("in", "the")
        words[index:index] = [
            create_word(text, Category.DETERMINER if text == "the" else Category.PREPOSITION) for text in adverbial
        ]
    if previous.is_in("weekday") or matches_texts(words, index - 2, "in", "the"):
        word.text, word.inflection = word.lemma, Inflection.BASE


@triggered_by("half")
def _rewrite_half(words: list[Word], index: int) -> None:
    """Turn "half the class" into "half of the class"."""
    following = get_word(words, index + 1)
    if words[index].text == "half" and (following.text == "the" or following.category is Category.POSSESSIVE):
        words.insert(index + 1, create_word("of", Category.PREPOSITION))


@triggered_by("of")
def _rewrite_partitive_you(words: list[Word], index: int) -> None:
    """Read the "you" of "each of you" as a plural."""
    quantifier = words[index]
    is_pronoun = quantifier.text in ("none", "which one")
    is_quantifier = is_pronoun or quantifier.category in (Category.DETERMINER, Category.NUMBER)
    if is_quantifier and matches_texts(words, index + 1, "of", "you"):
        words[index + 2] = create_word("you all", Category.PRONOUN, [words[index + 2]])


@triggered_by("and")
def _rewrite_repeated_comparative(words: list[Word], index: int) -> None:
    """Turn "colder and colder" into "each time colder"."""
    word = words[index]
    if word.inflection is Inflection.COMPARATIVE and matches_texts(words, index + 1, "and", word.text):
        set_category(words[index + 2], word.category)
        words[index : index + 2] = [create_word("ever (comparative)", Category.ADVERB, words[index : index + 2])]


NOMINAL_RULES = (
    _rewrite_all_of,
    rewrite_remainder,
    rewrite_remainder_question,
    _rewrite_plural_addressee,
    _rewrite_manner_demonstrative,
    _rewrite_with_no,
    _rewrite_both_and,
    _rewrite_age_modifier,
    rewrite_date,
    merge_number_words,
    rewrite_anniversary,
    rewrite_age,
    rewrite_clock_time,
    rewrite_day_of_month,
    _move_more,
    rewrite_evening_hour,
    _rewrite_dozen,
    _move_measure,
    _separate_demonstrative,
    _rewrite_generic_one,
    _rewrite_day_part,
    _rewrite_half,
    _rewrite_partitive_you,
    _rewrite_repeated_comparative,
)
