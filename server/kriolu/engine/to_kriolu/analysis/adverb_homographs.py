"""The category of adverbs that are also nouns, adjectives or prepositions, such as "home", "off" and "outside"."""

from collections.abc import Callable, Sequence

from kriolu.engine.to_kriolu.analysis.noun_spans import determines_noun, find_noun_phrase_end, starts_noun_phrase
from kriolu.engine.to_kriolu.words import (
    NOMINAL_CATEGORIES,
    PAUSE_CATEGORIES,
    SPECIFIER_CATEGORIES,
    Category,
    Word,
    find_earlier_verb,
    get_neighbors,
    get_word,
    matches_texts,
    skip_adverbs,
    starts_clause,
)

NOUN_CONTEXT_CATEGORIES = SPECIFIER_CATEGORIES | {
    Category.PREPOSITION,
    Category.ADJECTIVE,
    Category.GENITIVE,
    Category.BOUNDARY,
}


def _resolve_home(words: Sequence[Word], index: int) -> Category | None:
    """Tell "my home" from "go home"."""
    previous, _, following = get_neighbors(words, index)
    if following.category is Category.NOUN and not following.is_in("deictic_time"):
        return None
    return Category.NOUN if previous.category in NOUN_CONTEXT_CATEGORIES else Category.ADVERB


def _resolve_day_adverb(words: Sequence[Word], index: int) -> Category:
    """Tell "today's news" from "come today"."""
    return Category.NOUN if get_word(words, index + 1).category is Category.GENITIVE else Category.ADVERB


def _resolve_direction(words: Sequence[Word], index: int) -> Category | None:
    """Recognize the adverb of "turn left" and "right behind the church", and the verb of "the money you left"."""
    previous, word, following = get_neighbors(words, index)
    if (
        word.text == "left"
        and previous.is_in("subject_pronoun")
        and get_word(words, index - 2).category is Category.NOUN
    ):
        return Category.VERB
    is_direction = previous.category is Category.VERB and previous.lemma in ("turn", "go", "keep")
    is_direction = is_direction or matches_texts(words, index, "left", "or", "right")
    is_exact = (
        word.text == "right"
        and (following.is_in("word_after_right") or following.text in ("at", "in", "over", "on", "in front of"))
        and previous.category not in SPECIFIER_CATEGORIES
        and not (previous.lemma == "be" and get_word(words, index - 2).is_person and following.text in ("in", "on"))
    )
    return Category.ADVERB if is_direction or is_exact else None


def _resolve_switch_state(words: Sequence[Word], index: int) -> Category | None:
    """Recognize the adjective of "the phone is off" and "leave the light on"."""
    verb_index = skip_adverbs(words, index - 1, -1)
    is_kept = (
        words[index].text == "on" and verb_index > 1 and find_earlier_verb(words, index).lemma in ("leave", "keep")
    )
    is_depictive = (
        get_word(words, verb_index).is_in("appliance")
        and words[index].text != "down"
        and (get_word(words, verb_index - 2).text == "with" or find_earlier_verb(words, index).lemma in ("see", "find"))
    )
    is_asked = get_word(words, verb_index).is_in("appliance") and find_earlier_verb(words, index).lemma == "be"
    is_predicate = (
        is_depictive
        or (is_asked and words[-1].text == "?" and not words[0].is_in("relative_word"))
        or get_word(words, verb_index).lemma == "be"
        or (is_kept and words[verb_index].category is not Category.VERB)
    )
    following = get_word(words, index + 1)
    is_duration = following.text == "all" and get_word(words, index + 2).is_in("time_noun")
    is_place = following.text == "this" and not words[find_noun_phrase_end(words, index + 1) - 1].is_in("time_noun")
    has_object = starts_noun_phrase(words, index + 1) and not following.is_in("deictic_time") and not is_duration
    if is_place or has_object:
        return Category.ADVERB if words[index].category is Category.ADJECTIVE else None
    return Category.ADJECTIVE if is_predicate and following.text not in ("to", "there", "here") else None


def _resolve_time_modifier(words: Sequence[Word], index: int) -> Category | None:
    """Recognize the adjective of "the last bus" and "next week"."""
    previous, word, following = get_neighbors(words, index)
    auxiliary = get_word(words, skip_adverbs(words, index - 1, -1))
    follows_subject = previous.is_in("nominative_pronoun") or previous.text == "it"
    if word.text == "last" and (
        (follows_subject and following.text in ("longer", "long", "forever", "until", "for", "a", "all"))
        or auxiliary.category is Category.MODAL
        or (auxiliary.lemma == "do" and previous.text == "not")
    ):
        return Category.VERB
    is_attribute = previous.text == "the" or following.is_in("time_noun", "weekday", "month")
    return Category.ADJECTIVE if is_attribute else None


def _resolve_enough(words: Sequence[Word], index: int) -> Category:
    """Tell "enough water" from "big enough"."""
    return Category.DETERMINER if get_word(words, index + 1).category is Category.NOUN else Category.ADVERB


def _resolve_path_preposition(words: Sequence[Word], index: int) -> Category | None:
    """Recognize the preposition of "past the church"."""
    following = get_word(words, index + 1)
    has_object = following.category in SPECIFIER_CATEGORIES or following.text in ("midnight", "noon")
    return Category.PREPOSITION if has_object else None


def _resolve_place_adverb(words: Sequence[Word], index: int) -> Category | None:
    """Recognize "come outside", where the word governs no noun phrase."""
    following = get_word(words, index + 1)
    has_object = starts_noun_phrase(words, index + 1) and not following.is_in("nominative_pronoun")
    previous = get_word(words, index - 1)
    is_determined = previous.category in SPECIFIER_CATEGORIES and not previous.is_in("demonstrative")
    return Category.ADVERB if not is_determined and not has_object and following.text != "of" else None


def _resolve_still(words: Sequence[Word], index: int) -> Category | None:
    """Recognize the adverb of "she is still here"."""
    previous, _, following = get_neighbors(words, index)
    return None if following.category in PAUSE_CATEGORIES or previous.is_in("article") else Category.ADVERB


def _resolve_before(words: Sequence[Word], index: int) -> Category | None:
    """Recognize the adverb of "we have met before"."""
    following = get_word(words, index + 1)
    ends_clause = following.category in PAUSE_CATEGORIES or following.text in ("because", "but", "so", "so that")
    return Category.ADVERB if ends_clause else None


def _resolve_well(words: Sequence[Word], index: int) -> Category | None:
    """Recognize the noun of "water from the well"."""
    specifier_index = index - 1 - (get_word(words, index - 1).category is Category.ADJECTIVE)
    has_article = get_word(words, specifier_index).is_in("article") and not determines_noun(words, specifier_index)
    return Category.NOUN if has_article or find_earlier_verb(words, index).lemma == "dig" else None


def _resolve_alone(words: Sequence[Word], index: int) -> Category | None:
    """Recognize the adjective of "she is all alone"."""
    return Category.ADJECTIVE if find_earlier_verb(words, index).lemma == "be" else None


def _resolve_okay(words: Sequence[Word], index: int) -> Category | None:
    """Tell "she is okay" from "she slept okay"."""
    verb = find_earlier_verb(words, index)
    if starts_clause(words, index) or verb.category is not Category.VERB:
        return None
    return Category.ADJECTIVE if verb.lemma == "be" else Category.ADVERB


def _resolve_only(words: Sequence[Word], index: int) -> Category | None:
    """Recognize the adjective of "my only son"."""
    previous = get_word(words, index - 1)
    return Category.ADJECTIVE if previous.category in (*SPECIFIER_CATEGORIES, Category.GENITIVE) else Category.ADVERB


def _resolve_little(words: Sequence[Word], index: int) -> Category | None:
    """Recognize the adjective of "when I was little"."""
    previous, _, following = get_neighbors(words, index)
    is_determined = previous.is_in("article", "possessive_determiner") and following.category in NOMINAL_CATEGORIES
    if is_determined or following.text == "present" or following.category is Category.NAME:
        return Category.ADJECTIVE
    is_predicate = get_word(words, skip_adverbs(words, index - 1, -1)).lemma == "be"
    return Category.ADJECTIVE if is_predicate and following.category is not Category.NOUN else None


def _resolve_present(words: Sequence[Word], index: int) -> Category | None:
    """Recognize the noun of "a nice present"."""
    previous, _, following = get_neighbors(words, index)
    return (
        Category.NOUN if previous.category is Category.ADJECTIVE and following.category is not Category.NOUN else None
    )


def _resolve_even(words: Sequence[Word], index: int) -> Category | None:
    """Recognize the adverb of "even bread", unlike "an even number"."""
    return None if get_word(words, index - 1).is_in("article", "linking_verb") else Category.ADVERB


def _resolve_open(words: Sequence[Word], index: int) -> Category | None:
    """Recognize the adjective of "the shop stays open" and "left the fridge open"."""
    previous = get_word(words, index - 1)
    governors = ("leave", "keep", "be") if words[0].lemma == "be" else ("leave", "keep")
    is_kept = previous.category in NOMINAL_CATEGORIES and find_earlier_verb(words, index).lemma in governors
    return Category.ADJECTIVE if previous.lemma in ("stay", "remain") or is_kept else None


ADVERB_RESOLVERS: dict[str, Callable[[Sequence[Word], int], Category | None]] = {
    "alone": _resolve_alone,
    "enough": _resolve_enough,
    "even": _resolve_even,
    "little": _resolve_little,
    "present": _resolve_present,
    "open": _resolve_open,
    "home": _resolve_home,
    "only": _resolve_only,
    "still": _resolve_still,
    **dict.fromkeys(("on", "off", "down"), _resolve_switch_state),
    **dict.fromkeys(("last", "next"), _resolve_time_modifier),
    **dict.fromkeys(("past", "round", "opposite", "along"), _resolve_path_preposition),
    **dict.fromkeys(("inside", "outside", "behind", "below", "above", "underneath"), _resolve_place_adverb),
    "well": _resolve_well,
    **dict.fromkeys(("before", "after"), _resolve_before),
    "okay": _resolve_okay,
    **dict.fromkeys(("left", "right", "straight"), _resolve_direction),
    **dict.fromkeys(("today", "tomorrow", "yesterday", "tonight"), _resolve_day_adverb),
}
