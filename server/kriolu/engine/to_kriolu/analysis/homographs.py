"""The category of closed-class words that have several, such as "that", "to" and "there"."""

from collections.abc import Callable, Sequence

from kriolu.engine.to_kriolu.analysis.noun_spans import find_noun_phrase_end, starts_noun_phrase
from kriolu.engine.to_kriolu.analysis.tagging import set_category
from kriolu.engine.to_kriolu.words import (
    CLAUSE_SEPARATORS,
    NOMINAL_CATEGORIES,
    OBJECT_START_CATEGORIES,
    PAUSE_CATEGORIES,
    SPECIFIER_CATEGORIES,
    VERBAL_CATEGORIES,
    Category,
    Inflection,
    Word,
    find_earlier_verb,
    get_neighbors,
    get_word,
    has_finite_verb,
    skip_adverbs,
    starts_clause,
)

# These start a noun phrase that "that" cannot determine.
SELF_CONTAINED_CATEGORIES = OBJECT_START_CATEGORIES | {Category.NAME, Category.EXISTENTIAL}
NOUN_CONTEXT_CATEGORIES = SPECIFIER_CATEGORIES | {
    Category.PREPOSITION,
    Category.ADJECTIVE,
    Category.GENITIVE,
    Category.BOUNDARY,
}


def resolve_homograph(words: Sequence[Word], index: int) -> None:
    resolver = RESOLVERS.get(words[index].text)
    category = resolver(words, index) if resolver else None
    if category and category is not words[index].category:
        set_category(words[index], category)


def determines_noun(words: Sequence[Word], index: int) -> bool:
    """Return whether a noun follows the word at `index`, with no determiner of its own."""
    end = find_noun_phrase_end(words, index + 1)
    following = get_word(words, index + 1)
    has_determiner = following.category is Category.POSSESSIVE or following.is_in("article")
    return (
        end > index + 1 and words[end - 1].category in (*NOMINAL_CATEGORIES, Category.GENITIVE) and not has_determiner
    )


def _resolve_possessive(words: Sequence[Word], index: int) -> Category:
    previous, word, following = get_neighbors(words, index)
    precedes_adverbial = following.is_in("deictic_time") and following.text != "last"
    is_gift = following.text in ("money", "food", "water", "time") or following.category is Category.NUMBER
    is_recipient = word.text == "her" and is_gift and previous.lemma in ("give", "lend", "owe", "pay", "send")
    is_appointed = previous.lemma in ("elect", "appoint", "name", "nominate") and following.is_in("title")
    is_moved = word.text == "her" and previous.is_in("motion_verb") and following.text == "home"
    has_noun = determines_noun(words, index) and following.category is not Category.DETERMINER
    return (
        Category.POSSESSIVE
        if has_noun and not (precedes_adverbial or is_recipient or is_moved or is_appointed)
        else Category.PRONOUN
    )


def _resolve_to(words: Sequence[Word], index: int) -> Category:
    previous, following = get_word(words, index - 1), get_word(words, skip_adverbs(words, index + 1))
    ends_journey = find_earlier_verb(words, index).is_in("motion_verb") and get_word(words, index + 2).category not in (
        *OBJECT_START_CATEGORIES,
        Category.NOUN,
    )
    is_directional = (
        ends_journey or previous.is_in("motion_verb") or previous.text in ("close", "next", "back", "way", "late")
    )
    is_employment = (
        following.text == "work"
        and get_word(words, index + 2).text in ("in", "as", "abroad")
        and get_word(words, index + 3).text != "the"
    )
    is_function = (
        following.text == "work"
        and previous.text == "going"
        and any(each.text in ("it", "this", "that") for each in words[max(index - 4, 0) : index])
    )
    if is_employment or is_function:
        set_category(following, Category.VERB)
    elif is_directional and following.is_in("destination_noun"):
        set_category(following, Category.NOUN)
    is_infinitive = following.category is Category.VERB and following.inflection is Inflection.BASE
    return Category.INFINITIVE if is_infinitive else Category.PREPOSITION


def _resolve_that(words: Sequence[Word], index: int) -> Category | None:
    previous, _, following = get_neighbors(words, index)
    if previous.category in (Category.BOUNDARY, Category.PREPOSITION) or following.category in PAUSE_CATEGORIES:
        return Category.DETERMINER
    if get_word(words, skip_adverbs(words, index + 1)).category in VERBAL_CATEGORIES:
        is_indefinite_pronoun = previous.category is Category.PRONOUN and not previous.is_in("object_pronoun")
        is_relative = previous.category in NOMINAL_CATEGORIES or is_indefinite_pronoun
        return Category.SUBORDINATOR if is_relative else Category.DETERMINER
    subject_end = find_noun_phrase_end(words, index + 1)
    ends_clause = (
        get_word(words, subject_end).text == "," and following.category is Category.NOUN and not following.is_plural
    )
    if ends_clause or not has_finite_verb(words[subject_end:]):
        return Category.DETERMINER
    starts_list = previous.is_in("complement_verb") and get_word(words, subject_end).text == ","
    has_own_subject = following.category in SELF_CONTAINED_CATEGORIES or following.is_plural or starts_list
    return Category.SUBORDINATOR if has_own_subject else None


def _resolve_there(words: Sequence[Word], index: int) -> Category:
    previous, _, following = get_neighbors(words, index)
    starts_question = (
        previous.lemma == "be"
        and previous.text != "be"
        and starts_clause(words, index - 1)
        and get_word(words, index - 2).text != "that"
    )
    is_inverted = previous.is_finite and (following.text in ("be", "been") or words[0].text == "how many")
    is_inverted = is_inverted or (index == 2 and words[0].text == "what" and previous.lemma == "be")
    is_presentational = following.lemma == "be" and get_word(words, index + 2).is_in("indefinite_determiner")
    is_modifier = not is_presentational and (
        previous.category in NOMINAL_CATEGORIES
        or (previous.category is Category.PREPOSITION and not previous.is_in("clausal_preposition"))
    )
    is_subject = get_word(words, skip_adverbs(words, index + 1)).is_finite and not is_modifier
    return Category.EXISTENTIAL if starts_question or is_inverted or is_subject else Category.ADVERB


def _resolve_when(words: Sequence[Word], index: int) -> Category:
    previous, _, following = get_neighbors(words, index)
    follows_addressee = previous.is_in("object_pronoun") and get_word(words, index - 2).text in (
        "asked",
        "asks",
        "asking",
    )
    is_embedded = follows_addressee or (
        previous.is_in("interrogative_verb") and get_word(words, index - 3).lemma != "let"
    )
    is_question = following.is_finite_auxiliary or is_embedded or following.category in PAUSE_CATEGORIES
    return Category.QUESTION_WORD if is_question else Category.SUBORDINATOR


def _resolve_so(words: Sequence[Word], index: int) -> Category:
    following = get_word(words, index + 1)
    is_final_or_degree = following.category in PAUSE_CATEGORIES or following.category is Category.ADVERB
    is_adverb = following.category is Category.ADJECTIVE or (index > 0 and is_final_or_degree)
    return Category.ADVERB if is_adverb else Category.SUBORDINATOR


def _resolve_no(words: Sequence[Word], index: int) -> Category:
    starts_new_phrase = get_word(words, index + 1).category in (Category.PRONOUN, Category.POSSESSIVE)
    has_noun = starts_noun_phrase(words, index + 1) and not starts_new_phrase
    return Category.DETERMINER if has_noun else Category.INTERJECTION


def _resolve_neither(words: Sequence[Word], index: int) -> Category | None:
    if not any(word.text == "nor" for word in words[index:]):
        return None
    return Category.NEGATION if get_word(words, index - 1).category is Category.MODAL else Category.CONJUNCTION


def _resolve_either(words: Sequence[Word], index: int) -> Category | None:
    if get_word(words, index + 1).category in CLAUSE_SEPARATORS:
        return Category.ADVERB
    return Category.CONJUNCTION if any(word.text == "or" for word in words[index:]) else None


def _resolve_like(words: Sequence[Word], index: int) -> Category | None:
    previous = get_word(words, skip_adverbs(words, index - 1, -1))
    lacks_subject = previous.category in CLAUSE_SEPARATORS and previous.text not in ("and", "that")
    follows_main_verb = previous.category is Category.VERB and previous.lemma != "do"
    return Category.PREPOSITION if lacks_subject or follows_main_verb else None


def _resolve_home(words: Sequence[Word], index: int) -> Category | None:
    previous, _, following = get_neighbors(words, index)
    if following.category is Category.NOUN and not following.is_in("deictic_time"):
        return None
    return Category.NOUN if previous.category in NOUN_CONTEXT_CATEGORIES else Category.ADVERB


def _resolve_day_adverb(words: Sequence[Word], index: int) -> Category:
    return Category.NOUN if get_word(words, index + 1).category is Category.GENITIVE else Category.ADVERB


def _resolve_direction(words: Sequence[Word], index: int) -> Category | None:
    previous, word, following = get_neighbors(words, index)
    is_direction = previous.category is Category.VERB and previous.lemma in ("turn", "go", "keep")
    is_exact = (
        word.text == "right" and following.is_in("word_after_right") and previous.category not in SPECIFIER_CATEGORIES
    )
    return Category.ADVERB if is_direction or is_exact else None


def _resolve_switch_state(words: Sequence[Word], index: int) -> Category | None:
    """Recognize the adjective of "the phone is off" and "leave the light on"."""
    verb_index = skip_adverbs(words, index - 1, -1)
    is_kept = (
        words[index].text == "on" and verb_index > 1 and find_earlier_verb(words, index).lemma in ("leave", "keep")
    )
    is_predicate = get_word(words, verb_index).lemma == "be" or (
        is_kept and words[verb_index].category is not Category.VERB
    )
    following = get_word(words, index + 1)
    has_object = starts_noun_phrase(words, index + 1) and not following.is_in("deictic_time")
    is_departure = following.text in ("to", "there", "here")
    return Category.ADJECTIVE if is_predicate and not has_object and not is_departure else None


def _resolve_time_modifier(words: Sequence[Word], index: int) -> Category | None:
    previous, _, following = get_neighbors(words, index)
    is_attribute = previous.text == "the" or following.is_in("time_noun", "weekday", "month")
    return Category.ADJECTIVE if is_attribute else None


def _resolve_enough(words: Sequence[Word], index: int) -> Category:
    return Category.DETERMINER if get_word(words, index + 1).category is Category.NOUN else Category.ADVERB


def _resolve_path_preposition(words: Sequence[Word], index: int) -> Category | None:
    following = get_word(words, index + 1)
    has_object = following.category in SPECIFIER_CATEGORIES or following.text in ("midnight", "noon")
    return Category.PREPOSITION if has_object else None


def _resolve_place_adverb(words: Sequence[Word], index: int) -> Category | None:
    """Recognize "come outside", where the word governs no noun phrase."""
    following = get_word(words, index + 1)
    has_object = starts_noun_phrase(words, index + 1) and not following.is_in("nominative_pronoun")
    is_determined = get_word(words, index - 1).category in SPECIFIER_CATEGORIES
    return Category.ADVERB if not is_determined and not has_object and following.text != "of" else None


def _resolve_still(words: Sequence[Word], index: int) -> Category | None:
    previous, _, following = get_neighbors(words, index)
    return None if following.category in PAUSE_CATEGORIES or previous.is_in("article") else Category.ADVERB


def _resolve_before(words: Sequence[Word], index: int) -> Category | None:
    return Category.ADVERB if get_word(words, index + 1).category in PAUSE_CATEGORIES else None


def _resolve_well(words: Sequence[Word], index: int) -> Category | None:
    has_article = get_word(words, index - 1).is_in("article") and not determines_noun(words, index - 1)
    return Category.NOUN if has_article else None


def _resolve_okay(words: Sequence[Word], index: int) -> Category | None:
    verb = find_earlier_verb(words, index)
    if starts_clause(words, index) or verb.category is not Category.VERB:
        return None
    return Category.ADJECTIVE if verb.lemma == "be" else Category.ADVERB


def _resolve_only(words: Sequence[Word], index: int) -> Category | None:
    previous = get_word(words, index - 1)
    return Category.ADJECTIVE if previous.category in (*SPECIFIER_CATEGORIES, Category.GENITIVE) else None


def _resolve_please(words: Sequence[Word], index: int) -> Category | None:
    return None if get_word(words, index - 1).text == "to" else Category.INTERJECTION


RESOLVERS: dict[str, Callable[[Sequence[Word], int], Category | None]] = {
    "either": _resolve_either,
    "enough": _resolve_enough,
    "home": _resolve_home,
    "like": _resolve_like,
    "neither": _resolve_neither,
    "no": _resolve_no,
    "only": _resolve_only,
    "please": _resolve_please,
    "so": _resolve_so,
    "still": _resolve_still,
    "that": _resolve_that,
    "there": _resolve_there,
    "to": _resolve_to,
    "when": _resolve_when,
    **dict.fromkeys(("on", "off", "down"), _resolve_switch_state),
    **dict.fromkeys(("last", "next"), _resolve_time_modifier),
    **dict.fromkeys(("past", "round", "opposite", "along"), _resolve_path_preposition),
    **dict.fromkeys(("inside", "outside", "behind", "below", "above", "underneath"), _resolve_place_adverb),
    "well": _resolve_well,
    **dict.fromkeys(("before", "after"), _resolve_before),
    "okay": _resolve_okay,
    **dict.fromkeys(("her", "his"), _resolve_possessive),
    **dict.fromkeys(("left", "right", "straight"), _resolve_direction),
    **dict.fromkeys(("today", "tomorrow", "yesterday", "tonight"), _resolve_day_adverb),
}
