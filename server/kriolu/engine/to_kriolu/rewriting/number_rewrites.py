"""Rewriting of number words, dates, clock times and ages."""

from itertools import pairwise

from kriolu.engine.to_kriolu.analysis.numerals import (
    MULTIPLIERS,
    SMALL_NUMBERS,
    TENS,
    is_number_word,
    parse_number_words,
)
from kriolu.engine.to_kriolu.rules import triggered_by
from kriolu.engine.to_kriolu.words import CLAUSE_SEPARATORS, Category, Word, create_word, get_word

ORDINALS = (
    *("first", "second", "third", "fourth", "fifth", "sixth", "seventh", "eighth", "ninth", "tenth", "eleventh"),
    *("twelfth", "thirteenth", "fourteenth", "fifteenth", "sixteenth", "seventeenth", "eighteenth", "nineteenth"),
)
CARDINALS_BY_ORDINAL = dict(zip(ORDINALS, SMALL_NUMBERS[1:], strict=True)) | {f"{n[:-1]}ieth": n for n in TENS}
MAX_DAY_DIGITS = 2
SPELLED_AGES = range(13, 100)
DATE_PREPOSITIONS = frozenset({"on", "to", "until", "till", "by", "before", "after", "since", "for", "from", "is"})
EVENING_HOURS = frozenset({"7", "8", "9", "10", "11", *SMALL_NUMBERS[7:12]})


def merge_number_words(words: list[Word], index: int) -> None:
    """Merge "two hundred fifty" into the one word "two-hundred-fifty"."""
    if not is_number_word(words[index].text):
        return
    end = index + 1
    while _continues_number(words[end - 1].text, get_word(words, end).text):
        end += 1
    start = index - (get_word(words, index - 1).text == "a" and words[index].text in MULTIPLIERS)
    text = "-".join(word.text for word in words[index:end])
    words[start:end] = [create_word(text, Category.NUMBER, words[start:end])]


@triggered_by(classes=["month"])
def rewrite_date(words: list[Word], index: int) -> None:
    """Turn "May 5", "May fifth" and "5 May" into "5 of May"."""
    word, following = words[index], get_word(words, index + 1)
    if _is_month(word) and _is_day_number(following):
        words[index : index + 2] = [following, create_word("of", Category.PREPOSITION), word]
    elif word.is_in("month") and word.is_capitalized and index > 0 and (number := _convert_ordinal(following)):
        word.category = Category.NOUN
        words[index : index + 2] = [number, create_word("of", Category.PREPOSITION), word]
    elif _is_day_number(word) and _is_month(following):
        words.insert(index + 1, create_word("of", Category.PREPOSITION))


@triggered_by(*SMALL_NUMBERS)
def rewrite_clock_time(words: list[Word], index: int) -> None:
    """Turn "six thirty" into "six and thirty", and "ten past six" into "six and ten"."""
    word, following, hour = words[index], get_word(words, index + 1), get_word(words, index + 2)
    if word.text in SMALL_NUMBERS and following.category is Category.NUMBER and is_number_word(following.text):
        words.insert(index + 1, create_word("and", Category.LITERAL))
    elif word.category is Category.NUMBER and following.text == "past" and hour.text in SMALL_NUMBERS:
        words[index : index + 3] = [hour, create_word("and", Category.LITERAL, [following]), word]


@triggered_by(*DATE_PREPOSITIONS)
def rewrite_day_of_month(words: list[Word], index: int) -> None:
    """Turn "on the tenth" into "day ten", and "until the 10th" into "until day 10th"."""
    preposition, ordinal, following = words[index], get_word(words, index + 2), get_word(words, index + 3)
    if preposition.text not in DATE_PREPOSITIONS or get_word(words, index + 1).text != "the":
        return
    is_dated = following.text == "of" and (
        get_word(words, index + 4).is_in("month") or get_word(words, index + 5).text == "month"
    )
    is_final = (
        following.category not in (Category.NOUN, Category.NAME, Category.ADJECTIVE, Category.NUMBER)
        and following.text != "of"
    )
    number = _convert_ordinal(ordinal)
    is_rank = preposition.text in ("for", "to") and ordinal.text in ORDINALS[:3] and not is_dated
    is_rank |= preposition.text in ("is", "from") and ordinal.text in ORDINALS[:4] and not is_dated
    is_rank |= preposition.text == "is" and not (is_dated or any(word.is_in("dated_noun") for word in words[:index]))
    is_rank |= not is_dated and any(
        first.text in ORDINALS and second.text == "floor" for first, second in pairwise(words[:index])
    )
    if number and (is_dated or is_final) and not is_rank:
        start = index + (preposition.text != "on")
        words[start : index + 3] = [create_word("day (date)", Category.PREPOSITION, words[start : index + 2]), number]


@triggered_by("pm", "p.m.")
def rewrite_evening_hour(words: list[Word], index: int) -> None:
    """Mark the "pm" of "9 pm", since Kriolu tells the night from the afternoon."""
    hour = words[index].text
    if hour in EVENING_HOURS and get_word(words, index + 1).text in ("pm", "p.m."):
        words[index + 1] = create_word("pm (evening)", Category.ADVERB, [words[index + 1]])


@triggered_by("at")
def rewrite_age(words: list[Word], index: int) -> None:
    """Turn "at fourteen" into "with fourteen years", since nobody spells out an hour above twelve."""
    number, following = get_word(words, index + 1), get_word(words, index + 2)
    is_spelled = words[index].text == "at" and is_number_word(number.text)
    if is_spelled and following.category in CLAUSE_SEPARATORS and parse_number_words(number.text) in SPELLED_AGES:
        preposition = create_word("with", Category.PREPOSITION, [words[index]])
        words[index : index + 2] = [preposition, number, create_word("year", Category.NOUN)]


@triggered_by("birthday", "anniversary")
def rewrite_anniversary(words: list[Word], index: int) -> None:
    """Turn "ninetieth birthday" into "birthday of ninety years", since Kriolu rarely uses high ordinals."""
    noun, number = get_word(words, index + 1), _convert_ordinal(words[index])
    if noun.text in ("birthday", "anniversary") and number and number.text.startswith((*SMALL_NUMBERS[11:], *TENS)):
        age = [create_word("of", Category.PREPOSITION), number, create_word("year", Category.NOUN)]
        words[index : index + 2] = [noun, *age]


def _continues_number(previous: str, text: str) -> bool:
    is_unit = previous in TENS and text in SMALL_NUMBERS[1:10]
    return is_number_word(text) and text != previous and (is_unit or text in MULTIPLIERS or previous in MULTIPLIERS)


def _is_month(word: Word) -> bool:
    return word.is_in("month") and word.category is Category.NOUN


def _is_day_number(word: Word) -> bool:
    digits = word.text.rstrip("stndrh")
    return word.category is Category.NUMBER and digits.isdecimal() and len(digits) <= MAX_DAY_DIGITS


def _convert_ordinal(word: Word) -> Word | None:
    """Return the day number that "fifteenth" or "15th" names, or None for any other word."""
    *tens, unit = word.text.split("-")
    if unit in CARDINALS_BY_ORDINAL:
        return create_word("-".join([*tens, CARDINALS_BY_ORDINAL[unit]]), Category.NUMBER, [word])
    return word if _is_day_number(word) and not word.text.isdecimal() else None
