"""Rules that find the -ing verbs which the tagger reads as nouns or adjectives."""

from collections.abc import Sequence

from kriolu.engine.to_kriolu.analysis.tagging import set_category
from kriolu.engine.to_kriolu.words import (
    OBJECT_START_CATEGORIES,
    PAUSE_CATEGORIES,
    SPECIFIER_CATEGORIES,
    Category,
    Word,
    find_earlier_verb,
    get_neighbors,
    get_word,
    has_finite_verb,
)


def repair_gerund(words: Sequence[Word], index: int) -> None:
    """Read the -ing form as a verb in "of changing jobs", "while peeling potatoes" and "something burning"."""
    word = words[index]
    if not word.has_gerund_suffix or Category.VERB not in word.readings or word.is_in("gerund_adjective"):
        return
    is_subject = index == 0 and get_word(words, 1).is_capitalized and not get_word(words, 2).is_capitalized
    if _is_governed(words, index) or _names_activity(words, index) or (is_subject and has_finite_verb(words)):
        set_category(word, Category.VERB)


def _is_governed(words: Sequence[Word], index: int) -> bool:
    """Recognize "of changing jobs", "without asking", "feel like eating" and "stop smoking"."""
    previous, word, following = get_neighbors(words, index)
    if previous.text in ("before", "without") and following.category in PAUSE_CATEGORIES:
        return True
    if previous.text in ("of", "about", "without", "before", "after", "by", "for", "than"):
        has_complement = following.category in OBJECT_START_CATEGORIES or following.text in ("here", "there")
        return has_complement or word.category is Category.ADJECTIVE
    if previous.text in ("like", "with"):
        return get_word(words, index - 2).lemma in ("feel", "up")
    if previous.is_in("phase_verb"):
        return previous.category is Category.VERB and not word.is_in("event_noun")
    return previous.text in ("mind", "while", "when", "something", "someone", "somebody")


def _names_activity(words: Sequence[Word], index: int) -> bool:
    """Recognize "spent an hour cooking", "is busy cooking", "a job cleaning houses" and "saw children playing"."""
    previous, _, following = get_neighbors(words, index)
    verb = find_earlier_verb(words, index)
    return (
        (previous.is_in("time_noun", "body_part") and verb.is_in("activity_verb"))
        or (previous.text in ("busy", "fun") and verb.lemma == "be")
        or (previous.text == "job" and following.category is Category.NOUN)
        or (previous.is_in("age_group_noun") and verb.is_in("depictive_verb"))
    )


def repair_depictive_gerund(words: Sequence[Word], index: int) -> None:
    """Read the -ing form as a verb in "is in the kitchen peeling cassava" and "left the faucet running"."""
    previous, word, following = get_neighbors(words, index)
    if word.category is Category.VERB or not word.has_gerund_suffix or Category.VERB not in word.readings:
        return
    if word.is_in("noun_in_ing", "gerund_adjective") or following.text == "of":
        return
    verb = find_earlier_verb(words, index)
    if verb.category is not Category.VERB or verb.is_in("dative_verb") or following.is_finite:
        return
    specifier = get_word(words, index - 2)
    is_determined = specifier.category in SPECIFIER_CATEGORIES and Category.NOUN in previous.readings
    ends_object = is_determined and (previous.category is Category.NOUN or following.category is Category.PREPOSITION)
    is_located = previous.is_in("destination_noun", "place_adverb") and verb.lemma in ("be", "stay")
    starts_complement = following.category in (*OBJECT_START_CATEGORIES, Category.QUESTION_WORD, Category.SUBORDINATOR)
    has_complement = previous.category is Category.NOUN and starts_complement
    if ends_object and previous.category is not Category.VERB:
        set_category(previous, Category.NOUN)
    if ends_object or is_located or has_complement:
        set_category(word, Category.VERB)
