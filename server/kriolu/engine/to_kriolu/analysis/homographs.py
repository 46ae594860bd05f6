"""The category of closed-class words that have several, such as "that", "to" and "there"."""

from collections.abc import Callable, Sequence

from kriolu.engine.to_kriolu.analysis.adverb_homographs import ADVERB_RESOLVERS
from kriolu.engine.to_kriolu.analysis.noun_spans import determines_noun, find_noun_phrase_end, starts_noun_phrase
from kriolu.engine.to_kriolu.analysis.tagging import set_category
from kriolu.engine.to_kriolu.words import (
    CLAUSE_SEPARATORS,
    NOMINAL_CATEGORIES,
    OBJECT_START_CATEGORIES,
    PAUSE_CATEGORIES,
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


def resolve_homograph(words: Sequence[Word], index: int) -> None:
    resolver = RESOLVERS.get(words[index].text)
    category = resolver(words, index) if resolver else None
    if category and category is not words[index].category:
        set_category(words[index], category)


def _resolve_possessive(words: Sequence[Word], index: int) -> Category:
    """Tell "I saw her sister" from "I saw her yesterday"."""
    previous, word, following = get_neighbors(words, index)
    if following.text == "own":
        return Category.POSSESSIVE
    if word.text == "her" and previous.text == "without" and following.is_in("awareness_gerund"):
        set_category(following, Category.VERB)
        return Category.PRONOUN
    second = get_word(words, index + 2)
    is_counted_time = following.category is Category.NUMBER and second.is_in("time_noun")
    precedes_adverbial = (
        (following.is_in("deictic_time") and following.text != "last")
        or (following.text == "right" and second.text in ("now", "away"))
        or (is_counted_time and previous.category is Category.VERB)
    )
    object_end = find_noun_phrase_end(words, index)
    head, after_object = words[object_end - 1], get_word(words, object_end)
    is_sole_object = previous.lemma == "give" and (
        after_object.category in CLAUSE_SEPARATORS or after_object.text == "for"
    )
    is_gift = (
        following.text in ("money", "food", "water", "time") or following.category is Category.NUMBER or is_sole_object
    )
    is_recipient = word.text == "her" and is_gift and previous.lemma in ("give", "lend", "owe", "pay", "send")
    is_supply = head.is_in("food", "drink") or (head.is_plural and not head.is_in("person_noun", "sent_possession"))
    is_benefactive = previous.lemma in ("buy", "send") and after_object.category in CLAUSE_SEPARATORS
    is_recipient |= word.text == "her" and is_benefactive and (is_supply or head.text == "clothes")
    is_appointed = previous.lemma in ("elect", "appoint", "name", "nominate") and following.is_in("title")
    is_moved = word.text == "her" and previous.is_in("motion_verb") and following.text == "home"
    has_noun = determines_noun(words, index) and following.category is not Category.DETERMINER
    return (
        Category.POSSESSIVE
        if has_noun and not (precedes_adverbial or is_recipient or is_moved or is_appointed)
        else Category.PRONOUN
    )


def _resolve_to(words: Sequence[Word], index: int) -> Category:
    """Tell "I want to work" from "I go to work", and retag the word after "to" accordingly."""
    previous, following = get_word(words, index - 1), get_word(words, skip_adverbs(words, index + 1))
    ends_journey = find_earlier_verb(words, index).is_in("motion_verb") and get_word(words, index + 2).category not in (
        *OBJECT_START_CATEGORIES,
        Category.NOUN,
    )
    is_directional = (
        ends_journey
        or previous.is_in("motion_verb")
        or previous.text in ("close", "closer", "next", "back", "way", "late")
    )
    is_employment = (
        following.text == "work"
        and get_word(words, index + 2).text in ("in", "as", "abroad", "hard", "harder", "together", "overtime", "from")
        and get_word(words, index + 3).text != "the"
    ) or (following.text == "work" and previous.category is Category.NAME and get_word(words, index - 2).text == "to")
    is_function = (
        following.text == "work"
        and previous.text == "going"
        and any(each.text in ("it", "this", "that") for each in words[max(index - 4, 0) : index])
    )
    is_obligation = (
        following.text == "work"
        and previous.text == "got"
        and get_word(words, index + 2).text in ("tomorrow", "tonight", "today")
    )
    if is_employment or is_function or is_obligation:
        set_category(following, Category.VERB)
    elif is_directional and following.is_in("destination_noun"):
        set_category(following, Category.NOUN)
    is_infinitive = following.category is Category.VERB and following.inflection is Inflection.BASE
    return Category.INFINITIVE if is_infinitive else Category.PREPOSITION


def _resolve_that(words: Sequence[Word], index: int) -> Category | None:
    """Tell "I know that she left" from "I like that song"."""
    previous, _, following = get_neighbors(words, index)
    if previous.category in (Category.BOUNDARY, Category.PREPOSITION) or following.category in PAUSE_CATEGORIES:
        return Category.DETERMINER
    is_inverted_subject = previous.lemma == "be" and starts_clause(words, index - 1)
    if is_inverted_subject or following.text in ("because", "and", "but", "for", "to", "before", "again"):
        return Category.DETERMINER
    is_object = previous.category is Category.VERB and not previous.is_in("complement_verb", "auxiliary")
    if is_object and following.is_in("word_after_object"):
        return Category.DETERMINER
    is_singular_noun = following.category is Category.NOUN and not following.is_plural
    if previous.text == "," and is_singular_noun and not get_word(words, index - 2).is_in("complement_verb"):
        return Category.DETERMINER
    if previous.lemma in ("think", "say", "believe", "know") and following.is_in("mass_subject"):
        return Category.SUBORDINATOR if has_finite_verb(words[index + 2 :]) else Category.DETERMINER
    is_dated_clause = following.text in ("today", "tomorrow", "tonight", "yesterday") and has_finite_verb(
        words[index + 2 : index + 4]
    )
    is_dated_clause = is_dated_clause or (
        following.text in ("next", "last") and has_finite_verb(words[index + 3 : index + 5])
    )
    is_reported = previous.is_in("object_pronoun") and get_word(words, index - 2).is_in("informing_verb")
    if (is_dated_clause and (is_reported or previous.is_in("complement_verb"))) or (
        is_reported and following.is_in("relative_noun", "title", "food", "bare_noun", "mass_subject")
    ):
        return Category.SUBORDINATOR
    if get_word(words, skip_adverbs(words, index + 1)).category in VERBAL_CATEGORIES:
        is_indefinite_pronoun = previous.category is Category.PRONOUN and not previous.is_in("object_pronoun")
        is_modified = previous.category is Category.ADJECTIVE and get_word(words, index - 2).text.endswith("thing")
        is_relative = previous.category in NOMINAL_CATEGORIES or previous.text in ("this", "one", "those")
        is_located = previous.text in ("here", "there") and get_word(words, index - 2).category is Category.NOUN
        is_gerund_subject = following.inflection is Inflection.GERUND and has_finite_verb(words[index + 2 :])
        is_relative = is_relative or is_indefinite_pronoun or is_modified or is_located or is_gerund_subject
        is_relative = is_relative or (words[0].is_in("question_word") and previous.text in ("have", "it") and index > 2)
        return Category.SUBORDINATOR if is_relative else Category.DETERMINER
    subject_end = find_noun_phrase_end(words, index + 1)
    ends_clause = (
        get_word(words, subject_end).text == ","
        and following.category in (Category.NOUN, Category.ADJECTIVE)
        and not words[subject_end - 1].is_plural
    )
    is_object = get_word(words, subject_end).text in ("and", "but") and get_word(words, subject_end + 1).is_finite
    is_count_noun = is_singular_noun and following.is_in("place_noun", "vehicle", "clothing", "age_group_noun")
    if ends_clause or is_object or is_count_noun or not has_finite_verb(words[subject_end:]):
        return Category.DETERMINER
    starts_list = previous.is_in("complement_verb") and get_word(words, subject_end).text == ","
    has_own_subject = following.category in SELF_CONTAINED_CATEGORIES or following.is_plural or starts_list
    return Category.SUBORDINATOR if has_own_subject else None


def _resolve_there(words: Sequence[Word], index: int) -> Category:
    """Tell "is there a bank" from "we live there"."""
    previous, _, following = get_neighbors(words, index)
    starts_question = (
        previous.lemma == "be"
        and previous.text != "be"
        and starts_clause(words, index - 1)
        and get_word(words, index - 2).text != "that"
    )
    is_inverted = previous.is_finite and (
        following.text in ("be", "been") or (words[0].text == "how many" and previous.lemma == "be")
    )
    is_inverted = is_inverted or (
        index == 2 and words[0].text in ("what", "where", "when", "why") and previous.lemma == "be"
    )
    is_presentational = following.lemma == "be" and (
        get_word(words, index + 2).is_in("indefinite_determiner") or words[0].category is Category.PREPOSITION
    )
    is_presentational |= following.lemma == "be" and get_word(words, index - 2).text in ("how many", "how much")
    is_presentational |= previous.text == "case" or (
        previous.is_in("time_noun") and get_word(words, index - 2).is_in("deictic_time")
    )
    is_modifier = not is_presentational and (
        (previous.category in NOMINAL_CATEGORIES and previous.text not in ("goodness", "god"))
        or previous.is_in("distributive_subject")
        or (previous.category is Category.VERB and previous.is_in("locative_verb") and previous.lemma != "be")
        or (previous.category is Category.PREPOSITION and not previous.is_in("clausal_preposition"))
    )
    is_subject = get_word(words, skip_adverbs(words, index + 1)).is_finite and not is_modifier
    return Category.EXISTENTIAL if starts_question or is_inverted or is_subject else Category.ADVERB


def _resolve_when(words: Sequence[Word], index: int) -> Category:
    """Tell "when did you come" from "call when you arrive"."""
    previous, _, following = get_neighbors(words, index)
    governor = get_word(words, index - 2)
    follows_addressee = previous.is_in("object_pronoun") and governor.text in ("asked", "asks", "asking")
    follows_frequency = get_word(words, index - 3).lemma == "ask" and get_word(words, index - 2).text == "every"
    is_embedded = (
        follows_addressee
        or follows_frequency
        or (previous.is_in("interrogative_verb") and get_word(words, index - 3).lemma != "let")
    )
    is_embedded = (
        is_embedded
        or following.text == "to"
        or (previous.text == "out" and get_word(words, index - 2).lemma in ("find", "figure"))
    )
    is_embedded = is_embedded and not (previous.lemma == "remember" and following.is_in("subject_pronoun"))
    is_question = following.is_finite_auxiliary or is_embedded or following.category in PAUSE_CATEGORIES
    return Category.QUESTION_WORD if is_question else Category.SUBORDINATOR


def _resolve_so(words: Sequence[Word], index: int) -> Category:
    """Tell "I am so tired" from "it rained, so we stayed"."""
    following = get_word(words, index + 1)
    is_final_or_degree = following.category in PAUSE_CATEGORIES or following.category is Category.ADVERB
    is_adverb = following.category is Category.ADJECTIVE or (index > 0 and is_final_or_degree)
    return Category.ADVERB if is_adverb else Category.SUBORDINATOR


def _resolve_no(words: Sequence[Word], index: int) -> Category:
    """Tell "no water" from "no, I stayed"."""
    starts_new_phrase = get_word(words, index + 1).category in (Category.PRONOUN, Category.POSSESSIVE)
    has_noun = starts_noun_phrase(words, index + 1) and not starts_new_phrase
    return Category.DETERMINER if has_noun else Category.INTERJECTION


def _resolve_neither(words: Sequence[Word], index: int) -> Category | None:
    """Recognize the correlative of "neither rice nor beans"."""
    if not any(word.text == "nor" for word in words[index:]):
        return None
    previous = get_word(words, index - 1)
    return (
        Category.NEGATION
        if previous.category is Category.MODAL or previous.is_in("nominative_pronoun")
        else Category.CONJUNCTION
    )


def _resolve_either(words: Sequence[Word], index: int) -> Category | None:
    """Tell "I did not go either" from "either rice or beans"."""
    if get_word(words, index + 1).category in CLAUSE_SEPARATORS:
        return Category.ADVERB
    return Category.CONJUNCTION if any(word.text == "or" for word in words[index:]) else None


def _resolve_like(words: Sequence[Word], index: int) -> Category | None:
    """Recognize the preposition of "she sings like a bird"."""
    previous = get_word(words, skip_adverbs(words, index - 1, -1))
    lacks_subject = previous.category in CLAUSE_SEPARATORS and previous.text not in ("and", "that")
    follows_main_verb = previous.category is Category.VERB and previous.lemma != "do"
    is_comparison = get_word(words, index + 1).text in ("before", "always", "usual")
    verb = find_earlier_verb(words, index)
    follows_object = previous.category in NOMINAL_CATEGORIES and verb.is_finite and verb.is_in("habit_verb")
    follows_object = follows_object and not verb.is_in("complement_verb") and not previous.is_plural
    return Category.PREPOSITION if lacks_subject or follows_main_verb or follows_object or is_comparison else None


def _resolve_please(words: Sequence[Word], index: int) -> Category | None:
    """Recognize the interjection everywhere except in "hard to please"."""
    previous, _, following = get_neighbors(words, index)
    if previous.text in ("can", "not") and following.category is Category.PRONOUN:
        return Category.VERB
    return None if previous.text == "to" else Category.INTERJECTION


RESOLVERS: dict[str, Callable[[Sequence[Word], int], Category | None]] = {
    **ADVERB_RESOLVERS,
    "either": _resolve_either,
    "like": _resolve_like,
    "neither": _resolve_neither,
    "no": _resolve_no,
    "please": _resolve_please,
    "so": _resolve_so,
    "that": _resolve_that,
    "there": _resolve_there,
    "to": _resolve_to,
    "when": _resolve_when,
    **dict.fromkeys(("her", "his"), _resolve_possessive),
}
