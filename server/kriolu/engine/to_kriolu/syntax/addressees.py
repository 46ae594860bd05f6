"""The addressee that a sentence names itself, as "sir" and "you all" do."""

from collections.abc import Sequence

from kriolu.contracts import Addressee
from kriolu.engine.to_kriolu.words import (
    PAUSE_CATEGORIES,
    WORD_CLASSES,
    Category,
    Inflection,
    Word,
    get_neighbors,
    get_word,
    matches_texts,
)

ADDRESSEES_BY_VOCATIVE = {
    "sir": Addressee.ELDER_MAN,
    "ma'am": Addressee.ELDER_WOMAN,
    "madam": Addressee.ELDER_WOMAN,
}


def infer_addressee(words: Sequence[Word], selected: Addressee) -> Addressee:
    """Return the addressee that `words` name, unless `selected` is already polite or plural."""
    if selected is not Addressee.INFORMAL:
        return selected
    for index, word in enumerate(words):
        if word.text in ADDRESSEES_BY_VOCATIVE and _is_vocative(words, index):
            return ADDRESSEES_BY_VOCATIVE[word.text]
        if word.text in WORD_CLASSES["plural_vocative"] and _is_vocative(words, index) and not _is_listed(words, index):
            return Addressee.PLURAL
    pronoun = next((word.text for word in words if word.text in ("you", "your", "you all")), "")
    if any(word.text == "yourselves" for word in words):
        return Addressee.PLURAL
    first = get_word(words, 0)
    is_prohibition = matches_texts(words, 0, "do", "not") and get_word(words, 2).category is Category.VERB
    starts_with_command = is_prohibition or (first.is_in("command_verb") and first.inflection is Inflection.BASE)
    is_plural = pronoun == "you all" or (pronoun == "you" and _has_reciprocal_subject(words))
    return Addressee.PLURAL if is_plural and not starts_with_command else selected


def _has_reciprocal_subject(words: Sequence[Word]) -> bool:
    """Recognize "you know each other", where no other word can be the plural subject."""
    has_other_subject = any(word.is_plural or word.text in ("we", "they", "and") for word in words)
    return not has_other_subject and any(word.text in ("each other", "one another") for word in words)


def _is_vocative(words: Sequence[Word], index: int) -> bool:
    previous, _, following = get_neighbors(words, index)
    is_delimited = previous.category in (*PAUSE_CATEGORIES, Category.INTERJECTION)
    return is_delimited and following.category in PAUSE_CATEGORIES


def _is_listed(words: Sequence[Word], index: int) -> bool:
    """Recognize "children" in "men, children, and women"."""
    following = get_word(words, index + 2)
    return get_word(words, index - 2).is_plural or following.is_plural or following.text in ("and", "or")
