"""Words typed for a contraction that looks or sounds the same, such as "ill" for "I'll" and "your" for "you're"."""

from kriolu.engine.to_kriolu.analysis.lemmas import find_lemmas
from kriolu.engine.to_kriolu.words import PAUSE_CATEGORIES, Word, ends_with_question_mark, get_neighbors, get_word
from kriolu.word_frequencies import get_zipf_frequency

# "Janices" lacks an apostrophe and "Carlos" does not: only the first is far rarer than its stem, on the Zipf scale.
MIN_NAME_ZIPF_GAIN = 1.0
MODAL_CONTRACTIONS = {
    "ill": ("i", "will"),
    "id": ("i", "would"),
    "hell": ("he", "will"),
    "shell": ("she", "will"),
    "well": ("we", "will"),
    "wed": ("we", "would"),
    "shed": ("she", "would"),
}
COPULA_CONTRACTIONS = {"its": ("it", "is"), "your": ("you", "are"), "were": ("we", "are")}


def expand_homophone(words: list[Word], index: int) -> None:
    """Run before tagging, so only the words' texts are known."""
    previous, word, following = get_neighbors(words, index)
    expansion = None
    if word.text in MODAL_CONTRACTIONS and _is_modal_contraction(words, index):
        expansion = MODAL_CONTRACTIONS[word.text]
    elif word.text == "were" and following.text in ("are", "is", "did", "do"):
        word.text = "where"
    elif word.text in COPULA_CONTRACTIONS:
        expansion = COPULA_CONTRACTIONS[word.text] if _is_copula_contraction(words, index) else None
    elif _lacks_apostrophe(previous, word, following):
        expansion = (word.text.removesuffix("s"), "'s")
    elif word.text == "to" and following.category in PAUSE_CATEGORIES and previous.is_in("word_before_too"):
        word.text = "too"
    if expansion:
        words[index : index + 1] = [Word(expansion[0], word.source_text), Word(expansion[1])]


def _is_clause_opener(word: Word) -> bool:
    return word.category in PAUSE_CATEGORIES or word.is_in("word_before_subject")


def _may_start_clause(words: list[Word], index: int) -> bool:
    previous = get_word(words, index - 1)
    is_reporting = any(Word(lemma).is_in("complement_verb") for lemma in find_lemmas(previous.text).get("VERB", ()))
    return _is_clause_opener(previous) or is_reporting


def _is_modal_contraction(words: list[Word], index: int) -> bool:
    """Recognize "ill call" and "well see", but not "my id card" or "well tell me"."""
    previous, word, following = get_neighbors(words, index)
    verb_index = index + 1 + following.is_in("word_after_modal")
    verb = get_word(words, verb_index)
    if verb.text not in find_lemmas(verb.text).get("VERB", ()) or verb.text == "card" or word.source_text == "ID":
        return False
    if word.text in ("ill", "id"):
        return not previous.is_in("possessive_determiner", "article", "word_before_ill")
    if word.text == "well":
        is_interjection = verb.is_in("verb_after_well") or get_word(words, verb_index + 1).text in ("i", "me", "us")
        return _is_clause_opener(previous) and not is_interjection and (previous.text != "so" or verb.text == "be")
    return _may_start_clause(words, index)


def _is_copula_contraction(words: list[Word], index: int) -> bool:
    """Recognize "its raining", "your late" and "were leaving"."""
    previous, word, following = get_neighbors(words, index)
    is_state = following.is_in("temporary_adjective", "wellbeing_adjective")
    if word.text == "were":
        is_predicate = following.has_gerund_suffix or following.is_in("word_after_we_are") or is_state
        is_initial = previous.category in PAUSE_CATEGORIES or previous.text in ("because", "if", "when")
        is_initial = is_initial or (index <= 2 and previous.is_in("deictic_time", "weekday"))
        follows_relative_clause = any(each.text in ("who", "which") for each in words[:index])
        is_verb = follows_relative_clause or (following.text in ("all", "both") and ends_with_question_mark(words))
        return word.source_text.lower() == "were" and is_predicate and is_initial and not is_verb
    if following.is_in("predicate_start"):
        return True
    may_be_subject = _may_start_clause(words, index)
    if word.text == "your":
        return may_be_subject and is_state and get_word(words, index + 2).category in PAUSE_CATEGORIES
    return following.is_in("word_after_it_is") or (may_be_subject and (is_state or following.has_gerund_suffix))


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
