"""Rewriting of English adverbials of time, manner and degree into the forms that Kriolu uses."""

from kriolu.engine.to_kriolu.analysis.noun_spans import find_noun_phrase_end
from kriolu.engine.to_kriolu.analysis.tagging import create_verb
from kriolu.engine.to_kriolu.rules import triggered_by
from kriolu.engine.to_kriolu.words import (
    CLAUSE_SEPARATORS,
    PAST_INFLECTIONS,
    SPECIFIER_CATEGORIES,
    VERBAL_CATEGORIES,
    Category,
    Inflection,
    Word,
    create_comma,
    create_word,
    find_clause_end,
    find_earlier_verb,
    get_neighbors,
    get_word,
    matches_texts,
)


@triggered_by("since")
def _negate_lapsed_activity(words: list[Word], index: int) -> None:
    """Turn "it has been years since I saw you" into "it has been years since I not saw you"."""
    if words[index].text != "since" or not any(matches_texts(words, each, "has", "been") for each in range(index)):
        return
    verb_index = find_noun_phrase_end(words, index + 1)
    verb = get_word(words, verb_index + (get_word(words, verb_index).text in ("have", "has")))
    follows_period = words[index - 1].is_in("time_noun") or words[index - 1].text in ("ages", "long", "forever")
    is_past_activity = verb.inflection in PAST_INFLECTIONS and verb.is_in("repeatable_verb")
    if words[0].text == "it" and follows_period and is_past_activity:
        words.insert(words.index(verb), create_word("not", Category.NEGATION))
        words[:] = [word for word in words if word.text != "last (occasion)"]


@triggered_by("early", "late")
def _rewrite_time_offset(words: list[Word], index: int) -> None:
    """Turn "came two hours late" into "came with two hours of delay", and "is an hour late" into "is late an hour"."""
    count, unit, offset = get_neighbors(words, index)
    if not unit.is_in("time_noun") or not (count.category is Category.NUMBER or count.text in ("a", "an")):
        return
    start = index - 1 - (get_word(words, index - 2).text == "half")
    if offset.text == "early":
        words[index + 1] = create_word("early (offset)", Category.ADVERB, [offset])
    elif offset.text == "late" and find_earlier_verb(words, index).lemma in ("be", "run"):
        is_approximate = get_word(words, start - 1).text in ("over", "more than", "about", "almost")
        words.insert(start - is_approximate, words.pop(index + 1))
    elif offset.text == "late":
        delay = [create_word("of", Category.PREPOSITION), create_word("delay", Category.NOUN, [offset])]
        words[start : index + 2] = [create_word("with", Category.PREPOSITION), *words[start : index + 1], *delay]


@triggered_by(classes=["time_noun", "measure_noun"])
def _rewrite_rate(words: list[Word], index: int) -> None:
    """Turn "three times a day" and "fifty a kilo" into "three times per day" and "fifty per kilo"."""
    previous, word, following = get_neighbors(words, index)
    if word.text not in ("a", "an") or not following.is_in("time_noun", "measure_noun"):
        return
    count = get_word(words, index - 2)
    is_counted = previous.is_plural and (
        count.category is Category.NUMBER or count.text == "how many" or previous.text == "times"
    )
    is_counted |= previous.text in ("off", "more") and count.category is Category.NOUN
    is_counted |= count.text == "of" and get_word(words, index - 3).is_in("measure_noun")
    is_duration = previous.text.endswith("hour") and following.text in ("day", "week", "night")
    governor = count if previous.is_in("object_pronoun") else previous
    is_price = previous.category is Category.NUMBER or (
        words[0].text == "how much" and governor.lemma in ("make", "earn", "pay", "charge", "spend", "cost")
    )
    if (is_counted or is_duration or is_price) and get_word(words, index + 2).text != "ago":
        words[index] = create_word("per", Category.PREPOSITION, [word])


@triggered_by("way")
def _rewrite_manner_clause(words: list[Word], index: int) -> None:
    """Turn "do it the way I showed you" into "do it as I showed you"."""
    previous = get_word(words, index - 1)
    follows_object = previous.category in (Category.PRONOUN, Category.NOUN) or previous.text in ("just", "exactly")
    if (
        follows_object
        and matches_texts(words, index, "the", "way")
        and get_word(words, index + 2).is_in("subject_pronoun")
    ):
        start = index - (previous.text == "just")
        words[start : index + 2] = [create_word("as", Category.PREPOSITION, words[start : index + 2])]


@triggered_by("nothing")
def _rewrite_nothing_but(words: list[Word], index: int) -> None:
    """Turn "eats nothing but rice" into "eats only rice", and "does nothing but sleep" into "only sleeps"."""
    if not matches_texts(words, index, "nothing", "but") or get_word(words, index + 2).is_in("subject_pronoun"):
        return
    auxiliary, following = get_word(words, index - 1), get_word(words, index + 2)
    adverb = create_word("only", Category.ADVERB, words[index : index + 2])
    if auxiliary.lemma == "do" and Category.VERB in following.readings:
        verb = create_verb(following.text, [following])
        verb.inflection = auxiliary.inflection
        words[index - 1 : index + 3] = [adverb, verb]
    else:
        words[index : index + 2] = [adverb]


@triggered_by("all")
def _rewrite_degree_all(words: list[Word], index: int) -> None:
    """Read the "all" of "my shirt is all wet" as an adverb, since it counts no people."""
    previous, word, following = get_neighbors(words, index)
    if word.text != "all" or following.category is not Category.ADJECTIVE:
        return
    is_singular_subject = previous.category is Category.NOUN and find_earlier_verb(words, index).text in ("is", "was")
    if previous.lemma != "be" and not is_singular_subject:
        return
    is_predicate = find_noun_phrase_end(words, index) == index + 1
    if is_predicate and following.is_in("color", "symptom_adjective", "surface_adjective"):
        words[index] = create_word("all (degree)", Category.ADVERB, [word])


@triggered_by("a little", "a bit", "little")
def _rewrite_small_quantity(words: list[Word], index: int) -> None:
    """Turn "a little more salt" into "more, a little of salt", and "very little milk" into "very few milk"."""
    previous, word, following = get_neighbors(words, index)
    is_addition = word.text in ("a little", "a bit") and following.text == "more"
    precedes_singular_noun = following.category is Category.NOUN and not following.is_plural
    is_scarce = word.text == "little" and previous.text in ("very", "so", "too") and following.category is Category.NOUN
    if is_addition and get_word(words, index + 2).category is Category.NOUN:
        words[index : index + 2] = [create_word("a little more (quantity)", Category.DETERMINER, [word, following])]
    elif is_scarce and get_word(words, index - 2).category not in SPECIFIER_CATEGORIES:
        words[index - 1 : index + 1] = [create_word("very little (quantity)", Category.DETERMINER, [previous, word])]
    elif word.text == "little" and previous.category is Category.VERB and precedes_singular_noun:
        words[index] = create_word("little (quantity)", Category.DETERMINER, [word])


@triggered_by("this", "that")
def _rewrite_degree_demonstrative(words: list[Word], index: int) -> None:
    """Turn "that much weight" into "so much weight", and "it is this windy" into "it is so windy"."""
    previous, word, following = get_neighbors(words, index)
    follows_copula = previous.lemma == "be" and get_word(words, index - 2).is_in("subject_pronoun")
    is_degree = follows_copula or previous.text in ("been", "him", "her", "them")
    precedes_predicate = following.category is Category.ADJECTIVE and find_noun_phrase_end(words, index) == index + 1
    if word.text == "this" and is_degree and precedes_predicate:
        words[index] = create_word("so (result)", Category.ADVERB, [word])
    if word.text in ("this", "that") and word.category is Category.DETERMINER and following.text in ("much", "many"):
        words[index : index + 2] = [create_word(f"so {following.text}", Category.DETERMINER, [word, following])]


@triggered_by("half")
def _move_half(words: list[Word], index: int) -> None:
    """Turn "three and a half kilos" into "three kilos and half"."""
    has_half = words[index].category is Category.NUMBER and matches_texts(words, index + 1, "and", "a", "half")
    if has_half and get_word(words, index + 4).is_plural:
        half = create_word("and a half (measure)", Category.ADVERB, words[index + 1 : index + 4])
        words[index + 1 : index + 5] = [words[index + 4], half]


@triggered_by("percent")
def _rewrite_percentage(words: list[Word], index: int) -> None:
    """Turn "ten percent interest" into "ten percent of interest"."""
    if words[index].text == "percent" and get_word(words, index + 1).category is Category.NOUN:
        words.insert(index + 1, create_word("of", Category.PREPOSITION))


@triggered_by("under", "over")
def _rewrite_age_limit(words: list[Word], index: int) -> None:
    """Turn "children under five" into "children with under five years"."""
    previous, word, number = get_neighbors(words, index)
    is_limit = word.text in ("under", "over") and number.category is Category.NUMBER
    has_unit = get_word(words, index + 2).is_in("time_noun", "measure_noun", "length_noun")
    if is_limit and previous.is_in("age_group_noun") and not has_unit:
        limit = create_word("less than" if word.text == "under" else "more than", Category.PREPOSITION, [word])
        year = create_word("year", Category.NOUN)
        words[index : index + 2] = [create_word("with", Category.PREPOSITION), limit, number, year]


@triggered_by("ok", "okay")
def _rewrite_final_okay(words: list[Word], index: int) -> None:
    """Turn the tag of "I will call later ok" into an interjection."""
    previous, word, following = get_neighbors(words, index)
    follows_adverbial = previous.is_in("deictic_time") and find_earlier_verb(words, index).lemma != "be"
    if word.text in ("ok", "okay") and follows_adverbial and following.category in CLAUSE_SEPARATORS:
        words[index : index + 1] = [create_comma(), create_word("okay (tag)", Category.INTERJECTION, [word])]


@triggered_by("only")
def _move_only_before_focus(words: list[Word], index: int) -> None:
    """Turn "we only eat meat on Sundays" into "we eat meat only on Sundays"."""
    verb = get_word(words, index + 1)
    if words[index].text != "only" or verb.category not in VERBAL_CATEGORIES:
        return
    end = find_clause_end(words, index)
    object_start = get_word(words, index + 2)
    is_dated = get_word(words, index + 3).text in ("today", "tomorrow", "yesterday")
    if object_start.category is Category.NUMBER or (object_start.category is Category.NOUN and is_dated):
        return  # "Only" restricts the object in "only have ten dollars" and "only ate bread today".
    positions = range(index + 2, end + (get_word(words, end).text == "once"))
    focus_index = next((position for position in positions if _starts_focus(words, position, verb)), None)
    has_condition = get_word(words, end).text in ("if", "when", "because")
    if focus_index or (has_condition and not verb.is_in("stative_verb", "interrogative_verb")):
        words.insert((focus_index or end) - 1, words.pop(index))


def _starts_focus(words: list[Word], index: int, verb: Word) -> bool:
    """Recognize an adverbial of time or means, which "only" restricts rather than the verb."""
    previous, word, following = get_neighbors(words, index)
    period = get_word(words, index + 2) if following.text == "the" else following
    is_period = period.is_in("weekday", "month", "day_part") or period.text == "christmas"
    return (
        word.text in ("once", "twice", "after", "until", "till", "today", "tomorrow", "yesterday")
        or (word.text in ("on", "at", "in") and is_period)
        or (word.text == "at" and following.category is Category.NUMBER)
        or (word.text == "now" and verb.inflection is Inflection.PAST)
        or (word.text == "by" and following.is_in("vehicle"))
        or (word.text in ("next", "last") and following.is_in("time_noun", "weekday"))
        or (word.is_in("weekday") and previous.category in (Category.VERB, Category.ADVERB))
    )


@triggered_by("any")
def _remove_any_before_more(words: list[Word], index: int) -> None:
    """Turn "any more clothes" into "more clothes"."""
    if matches_texts(words, index, "any", "more") and get_word(words, index + 2).category is Category.NOUN:
        words[index : index + 2] = [create_word("more", Category.DETERMINER, words[index : index + 2])]


@triggered_by("sharp")
def _rewrite_sharp(words: list[Word], index: int) -> None:
    """Read the "sharp" of "at nine sharp" as an adverb of time."""
    previous = get_word(words, index - 1)
    if words[index].text == "sharp" and (previous.category is Category.NUMBER or previous.text == "o'clock"):
        words[index] = create_word("sharp (time)", Category.ADVERB, [words[index]])


def _get_regret_length(words: list[Word], index: int) -> int:
    """Return the word count of "too bad" or "it is a shame" at `index`, or 0 if neither starts there."""
    if matches_texts(words, index, "it", "is", "a") and get_word(words, index + 3).text in ("shame", "pity"):
        return 4
    return 2 if matches_texts(words, index, "too", "bad") and get_word(words, index - 1).lemma != "be" else 0


@triggered_by("could", "bad", "shame", "pity")
def _rewrite_clause_opener(words: list[Word], index: int) -> None:
    """Read "too bad" and "could it be that" as conjunctions where a clause follows."""
    if (
        matches_texts(words, index, "could", "it", "be", "that")
        and get_word(words, index + 4).category not in CLAUSE_SEPARATORS
    ):
        words[index : index + 4] = [create_word("could it be (doubt)", Category.SUBORDINATOR, words[index : index + 4])]
    elif regret_length := _get_regret_length(words, index):
        start = index + regret_length + (get_word(words, index + regret_length).text == "that")
        subject_end = find_noun_phrase_end(words, start)
        if subject_end > start and get_word(words, subject_end).is_finite:
            words[index:start] = [create_word("too bad (regret)", Category.SUBORDINATOR, words[index:start])]


@triggered_by("long")
def _rewrite_long_elapsed_time(words: list[Word], index: int) -> None:
    """Mark the "for a long time" of a perfect, which reaches the present."""
    if not matches_texts(words, index, "for", "a", "long", "time"):
        return
    is_perfect = any(word.text in ("have", "has") for word in words[:index]) and any(
        word.inflection is Inflection.PARTICIPLE for word in words[:index]
    )
    if is_perfect:
        words[index : index + 4] = [create_word("for long (elapsed)", Category.ADVERB, words[index : index + 4])]


@triggered_by("so much", "too much")
def _move_quantity_after_gerund(words: list[Word], index: int) -> None:
    """Turn "from so much walking" into "from walking so much"."""
    previous, word, following = get_neighbors(words, index)
    is_quantity = word.text in ("so much", "too much") and previous.category is Category.PREPOSITION
    if is_quantity and following.inflection is Inflection.GERUND:
        words[index : index + 2] = [following, word]


ADVERBIAL_RULES = (
    _rewrite_long_elapsed_time,
    _move_quantity_after_gerund,
    _move_only_before_focus,
    _remove_any_before_more,
    _rewrite_sharp,
    _rewrite_clause_opener,
    _negate_lapsed_activity,
    _rewrite_time_offset,
    _rewrite_rate,
    _rewrite_manner_clause,
    _rewrite_nothing_but,
    _rewrite_degree_all,
    _rewrite_small_quantity,
    _rewrite_degree_demonstrative,
    _move_half,
    _rewrite_percentage,
    _rewrite_age_limit,
    _rewrite_final_okay,
)
