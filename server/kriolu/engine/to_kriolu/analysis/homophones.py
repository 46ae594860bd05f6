"""Words typed for a contraction that looks or sounds the same, such as "ill" for "I'll" and "your" for "you're"."""

from kriolu.engine.to_kriolu.analysis.lemmas import find_lemmas
from kriolu.engine.to_kriolu.words import PAUSE_CATEGORIES, Word, get_neighbors, get_word
from kriolu.word_frequencies import get_zipf_frequency

BEFORE_BASE_VERB = {"ill": ("i", "will"), "id": ("i", "would")}
# "Janices" lacks an apostrophe and "Carlos" does not: only the first is far rarer than its stem, on the Zipf scale.
MIN_NAME_ZIPF_GAIN = 1.0
CLAUSE_INITIAL = {"well": ("we", "will"), "were": ("we", "are")}
BEFORE_PREDICATE = {"its": ("it", "is"), "your": ("you", "are")}


def expand_homophone(words: list[Word], index: int) -> None:
    """Run before tagging, so only the words' texts are known."""
    previous, word, following = get_neighbors(words, index)
    expansion = None
    if word.text in BEFORE_BASE_VERB:
        is_base_verb = following.text in find_lemmas(following.text).get("VERB", ()) or following.text == "never"
        is_content_word = (
            previous.is_in("possessive_determiner", "article", "word_before_ill") or word.source_text == "ID"
        )
        expansion = BEFORE_BASE_VERB[word.text] if is_base_verb and not is_content_word else None
    elif word.text in BEFORE_PREDICATE:
        may_be_subject = previous.text in ("", ",", "when", "if") or previous.is_in("complement_verb")
        is_final = get_word(words, index + 2).category in PAUSE_CATEGORIES
        is_predicate = following.is_in("predicate_start") or (
            (is_final or word.text == "its")
            and may_be_subject
            and following.is_in("temporary_adjective", "wellbeing_adjective")
        )
        expansion = BEFORE_PREDICATE[word.text] if is_predicate else None
    elif previous.category in PAUSE_CATEGORIES and _starts_with_we(word, following, get_word(words, index + 2)):
        expansion = CLAUSE_INITIAL[word.text]
    elif word.text == "were" and following.text in ("are", "is", "did", "do"):
        word.text = "where"
    elif _lacks_apostrophe(previous, word, following):
        expansion = (word.text.removesuffix("s"), "'s")
    elif word.text == "to" and following.category in PAUSE_CATEGORIES and previous.is_in("word_before_too"):
        word.text = "too"
    if expansion:
        words[index : index + 1] = [Word(expansion[0], word.source_text), Word(expansion[1])]


def _starts_with_we(word: Word, following: Word, after: Word) -> bool:
    """Recognize "well see" and "were leaving" at the start of a clause."""
    if word.text == "well":
        return following.is_in("future_plan_verb") and after.text not in ("i", "me")
    return word.source_text.lower() == "were" and (
        following.has_gerund_suffix or following.text in ("here", "at", "in", "on", "not", "almost", "so")
    )


def _lacks_apostrophe(previous: Word, word: Word, following: Word) -> bool:
    """Recognize "moms sick" and "my sisters house", where the s is no plural."""
    singular = Word(word.text.removesuffix("s"))
    if singular.text == word.text or word.copied_unit or following.category in PAUSE_CATEGORIES:
        return False
    if singular.is_in("address_noun"):
        is_predicate = following.is_in("predicate_start", "temporary_adjective") or following.has_gerund_suffix
        return previous.text != "the" and (is_predicate or following.is_in("owned_noun", "food", "event_noun"))
    zipf_gain = get_zipf_frequency(singular.text) - get_zipf_frequency(word.text)
    is_name = zipf_gain > MIN_NAME_ZIPF_GAIN and not find_lemmas(word.text)
    return (singular.is_in("title", "relative_noun") or is_name) and following.is_in("owned_noun")
