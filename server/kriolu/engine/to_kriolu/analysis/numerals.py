"""Numbers written as English words."""

from kriolu.engine.to_kriolu.words import Category, Word

SMALL_NUMBERS = (
    *("zero", "one", "two", "three", "four", "five", "six", "seven", "eight", "nine", "ten"),
    *("eleven", "twelve", "thirteen", "fourteen", "fifteen", "sixteen", "seventeen", "eighteen", "nineteen"),
)
TENS = ("twenty", "thirty", "forty", "fifty", "sixty", "seventy", "eighty", "ninety")
MULTIPLIERS = {"hundred": 100, "thousand": 1000}
NUMBER_VALUES = {word: value for value, word in enumerate(SMALL_NUMBERS)} | {
    word: 10 * value for value, word in enumerate(TENS, start=2)
}


def is_number_word(text: str) -> bool:
    return all(part in NUMBER_VALUES or part in MULTIPLIERS for part in text.split("-"))


def parse_number_words(text: str) -> int:
    """Return the value of hyphen-joined number words, such as "two-hundred-fifty"."""
    thousands = remainder = 0
    for part in text.split("-"):
        if part == "thousand":
            thousands, remainder = max(remainder, 1) * MULTIPLIERS[part], 0
        elif part == "hundred":
            remainder = max(remainder, 1) * MULTIPLIERS[part]
        else:
            remainder += NUMBER_VALUES[part]
    return thousands + remainder


def is_whole_number(word: Word) -> bool:
    return word.category is Category.NUMBER and (word.text.isdecimal() or is_number_word(word.text))
