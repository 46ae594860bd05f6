"""The contexts that select a preposition's row in function_words.tsv."""

from collections.abc import Callable

from kriolu.engine.to_kriolu.analysis.numerals import is_number_word, parse_number_words
from kriolu.engine.to_kriolu.syntax.clauses import find_previous_verb, introduces_clause, is_time_phrase
from kriolu.engine.to_kriolu.syntax.phrases import Phrase
from kriolu.engine.to_kriolu.syntax.verb_groups import Mood, Tense, VerbGroup, analyze_verb_group
from kriolu.engine.to_kriolu.syntax.verb_readings import is_continuing_activity
from kriolu.engine.to_kriolu.words import (
    CLAUSE_SEPARATORS,
    PAUSE_CATEGORIES,
    SPECIFIER_CATEGORIES,
    WORD_CLASSES,
    Category,
    Inflection,
)
from kriolu.lexicon import Tag

MAX_CLOCK_HOUR = 24
MAX_HOUR_DIGITS = 2
COUNTING_DETERMINERS = frozenset(
    {"a", "an", "half", "half a", "half an hour", "a few", "a couple of", "many", "several"}
)
APPROXIMATORS = frozenset({"about", "around", "almost", "over", "more than", "less than"})


def is_stranded(phrase: Phrase) -> bool:
    """Recognize the "with" of "the man I work with", which needs a resumptive pronoun."""
    verb = phrase.previous
    lacks_complement = phrase.next.head.text in ("", ".", "?", "!") and phrase.next.category in PAUSE_CATEGORIES
    has_antecedent = verb.previous.previous.category in (Category.NOUN, Category.SUBORDINATOR)
    precedes_main_verb = phrase.next.is_finite and phrase.head.text != "than"
    follows_object = (
        verb.category is Category.NOUN
        and verb.previous.category is Category.VERB
        and phrase.head.text in ("with", "about", "from")
    )
    follows_verb = verb.category is Category.VERB and has_antecedent
    return (follows_verb or follows_object) and (lacks_complement or precedes_main_verb)


def _is_particle(phrase: Phrase) -> bool:
    """Recognize the "in" of "put the pepper in", which has no complement."""
    following = phrase.next
    lacks_complement = following.head.text in ("", ".", ",", "?", "!", "for", "before", "because", "when", "only", "at")
    is_price = following.head.text == "only" and _has_number(following)
    return lacks_complement and not is_price and not is_stranded(phrase)


def is_clock_time(phrase: Phrase) -> bool:
    """Recognize the hour in "at six" and "at 18:45"."""
    number = phrase.head
    if number.category is not Category.NUMBER or phrase.next.head.text == "of":
        return False
    if phrase.next.head.text == "or" and phrase.next.next.head.is_plural:
        return False
    if not number.copied_unit:
        return is_number_word(number.text) and parse_number_words(number.text) <= MAX_CLOCK_HOUR
    hour = number.text.replace(".", ":").partition(":")[0].rstrip("apmh")
    return hour.isdecimal() and len(hour) <= MAX_HOUR_DIGITS and int(hour) <= MAX_CLOCK_HOUR


def _find_verb_group(phrase: Phrase) -> VerbGroup:
    verb = find_previous_verb(phrase)
    return analyze_verb_group(verb) if verb.category is Category.VERB else VerbGroup(Mood.INDICATIVE, Tense.PRESENT)


def _has_duration(phrase: Phrase) -> bool:
    if phrase.next.head.text in APPROXIMATORS:
        return _has_duration(phrase.next)
    complement = phrase.next
    is_counted = _has_number(phrase) or complement.first.text in COUNTING_DETERMINERS or complement.first.is_plural
    return complement.head.is_in("time_noun") and is_counted


def _has_number(phrase: Phrase) -> bool:
    is_comparison = phrase.head.text == "than" and phrase.previous.head.text not in ("more", "less", "fewer")
    return phrase.next.first.category is Category.NUMBER and not is_comparison


def _has_upcoming_duration(phrase: Phrase) -> bool:
    """Exclude "finished in two days", which is not a time from now."""
    return _has_duration(phrase) and (phrase.head.text != "in" or _find_verb_group(phrase).tense is not Tense.PAST)


def _has_planned_duration(phrase: Phrase) -> bool:
    """Recognize "came for a week" and "enough for two days", which state an intended period."""
    verb = find_previous_verb(phrase)
    is_predicate = verb.head.lemma == "be" and phrase.previous.category in (Category.VERB, Category.NEGATION)
    is_supply = any(word.text in ("enough", "food", "savings", "left") for word in phrase.previous.words)
    is_booked = verb.head.lemma.partition(" ")[0] in WORD_CLASSES["booking_verb"]
    return _has_duration(phrase) and (is_predicate or is_supply or is_booked)


def _introduces_request(phrase: Phrase) -> bool:
    """Recognize the "for" of "ask for water" and "ask the neighbor for water"."""
    verb = phrase.previous.previous if phrase.previous.category is Category.NOUN else phrase.previous
    return verb.head.lemma == "ask" and not phrase.next.head.is_person


def _ends_range(phrase: Phrase) -> bool:
    """Recognize the "to" of "from Monday to Friday"."""
    has_start = phrase.previous.previous.head.text == "from" or phrase.previous.head.lemma == "count"
    return has_start and (is_time_phrase(phrase.next) or _has_number(phrase))


def _has_destination(phrase: Phrase) -> bool:
    """Recognize the "to" of "go to the market"."""
    place = phrase.next
    is_place = place.category is Category.NOUN and place.head.category is not Category.PRONOUN
    return phrase.previous.head.lemma == "go" and is_place and not place.head.has_tag(Tag.PERSON)


def _has_topic(phrase: Phrase) -> bool:
    """Recognize the preposition of "a book on fishing" and "talk to her"."""
    if phrase.head.text != "to":
        return phrase.previous.head.is_in("topic_noun") and not phrase.next.head.is_in("landmark_noun", "surface_noun")
    is_fronted = phrase.next.first.is_in("question_word") and phrase.next.first.text != "whoever"
    verb = (phrase.next.next.next if is_fronted else phrase.previous).head
    is_spouse = is_fronted and phrase.next.next.next.next.head.text == "married"
    return (
        is_spouse
        or verb.is_in("topic_verb")
        or (is_fronted and verb.lemma.partition(" ")[0] in WORD_CLASSES["topic_verb"])
    )


def _introduces_reason(phrase: Phrase) -> bool:
    """Recognize the "for" of "fired for arriving late"."""
    if phrase.next.category not in (Category.VERB, Category.ADVERB) or phrase.next.head.is_in("deictic_time"):
        return False
    return any(
        not WORD_CLASSES["judgment_verb"].isdisjoint(each.head.lemma.split()) for each in phrase.list_preceding()[:4]
    )


def _introduces_owner(phrase: Phrase) -> bool:
    """Recognize the "to" of "the key to the door", but not of "take the key to Ana"."""
    if phrase.previous.head.category is not Category.NOUN or not phrase.previous.head.is_in("possessed_noun"):
        return False
    is_moved = phrase.head.text == "to" and find_previous_verb(phrase).head.is_in("motion_verb", "dative_verb")
    has_door = phrase.previous.head.lemma == "key" and not phrase.next.head.is_person
    return has_door or not (is_moved or phrase.next.head.is_person)


def _introduces_source(phrase: Phrase) -> bool:
    """Recognize "cry with joy", "laugh at the story" and "fed up with waiting"."""
    if phrase.head.text == "at":
        return find_previous_verb(phrase).head.lemma == "laugh" and not phrase.next.head.is_in(
            "place_noun", "event_noun"
        )
    is_gerund = phrase.next.head.inflection is Inflection.GERUND and phrase.previous.head.lemma.startswith("be ")
    return is_gerund or (phrase.next.first.is_in("sensation_noun") and phrase.previous.head.is_in("reflex_verb"))


def _introduces_landmark(phrase: Phrase) -> bool:
    """Recognize the "by" of "a hotel by the airport", which names no agent and no route."""
    if phrase.head.text != "by" or phrase.next.first.category not in SPECIFIER_CATEGORIES:
        return False
    is_landmark = phrase.next.head.is_in("landmark_noun")
    return is_landmark and not _find_verb_group(phrase).is_passive and not phrase.previous.head.is_in("motion_verb")


def _identifies_noun(phrase: Phrase) -> bool:
    """Recognize the "in" of "the bulb in the kitchen broke" and "the best in the class", which says which one."""
    noun, location = phrase.previous, phrase.next
    if (
        noun.first.text != "the"
        or noun.head.is_in("time_noun", "event_noun")
        or location.head.is_in("body_part")
        or location.head.is_in("time_noun", "weekday", "month")
    ):
        return False
    is_superlative = any(
        word.inflection is Inflection.SUPERLATIVE or word.text in ("best", "worst", "most") for word in noun.words
    )
    is_subject = noun.previous.category in CLAUSE_SEPARATORS and location.next.is_finite
    is_located = location.first.category in SPECIFIER_CATEGORIES and location.category is Category.NOUN
    return is_located and (is_superlative or is_subject or (noun.head.text == "one" and len(noun.words) == 2))


def _follows_have(phrase: Phrase) -> bool:
    """Recognize the "on" of "I have no cash on me"."""
    return phrase.previous.category is Category.NOUN and find_previous_verb(phrase).head.lemma in ("have", "carry")


def _completes_equative(phrase: Phrase) -> bool:
    """Recognize the last "as" of "as tall as" and "the same as"."""
    previous = phrase.previous
    return (previous.first.text == "as" and len(previous.words) > 1) or any(
        "same" in word.text.split() for word in previous.words
    )


# The contexts of function_words.tsv, the most specific first.
CONTEXTS: dict[str, Callable[[Phrase], bool]] = {
    "cause": lambda phrase: introduces_clause(phrase) and phrase.next.next.first.inflection is not Inflection.PAST,
    "clause": introduces_clause,
    "occasion": lambda phrase: phrase.next.head.text == "when",
    "clock": lambda phrase: is_clock_time(phrase.next),
    "weekday": lambda phrase: (
        phrase.next.head.is_in("weekday", "deictic_time")
        and phrase.next.first.text != "a"
        and phrase.next.head.text != "this"
    ),
    "request": _introduces_request,
    "date": lambda phrase: _has_number(phrase) and phrase.next.next.next.head.is_in("month"),
    "past_elapsed": lambda phrase: (
        _has_duration(phrase) and find_previous_verb(phrase).first.text == "had" and _find_verb_group(phrase).is_perfect
    ),
    "elapsed": lambda phrase: (
        _has_duration(phrase)
        and (_find_verb_group(phrase).is_perfect or is_continuing_activity(find_previous_verb(phrase)))
    ),
    "planned": _has_planned_duration,
    "duration": _has_upcoming_duration,
    "range": _ends_range,
    "number": lambda phrase: (
        _has_number(phrase)
        or (phrase.head.text in ("about", "around", "more than", "less than") and _has_duration(phrase))
    ),
    "apology": lambda phrase: phrase.previous.head.text == "sorry",
    "reason": _introduces_reason,
    "possession": _introduces_owner,
    "source": _introduces_source,
    "teacher": lambda phrase: (
        phrase.next.head.is_person and any(each.head.lemma.startswith("learn") for each in phrase.list_preceding())
    ),
    "permit": lambda phrase: (
        phrase.next.head.lemma.endswith(("visa", "scholarship", "passport"))
        and phrase.previous.head.is_in("motion_verb")
    ),
    "proximity": _introduces_landmark,
    "unit": lambda phrase: phrase.next.first.text == "the" and phrase.next.head.is_in("measure_noun", "length_noun"),
    "goal": lambda phrase: (
        find_previous_verb(phrase).head.lemma in ("take", "bring", "carry", "move", "push", "translate")
    ),
    "relation": lambda phrase: phrase.previous.head.is_in("relational_word"),
    "deadline": lambda phrase: (
        phrase.next.head.text in ("end", "then", "noon", "midnight", "summer", "christmas")
        or phrase.next.head.is_in("month")
        or phrase.next.head.text == "day (date)"
    ),
    "onset": lambda phrase: (
        phrase.previous.head.lemma != "be"
        and phrase.previous.category is not Category.NOUN
        and phrase.next.first.text in ("tomorrow", "next")
    ),
    "period": lambda phrase: phrase.next.head.lemma in ("holiday", "vacation", "summer", "winter", "christmas"),
    "attire": lambda phrase: (
        phrase.previous.head.is_person
        and phrase.previous.category is Category.NOUN
        and phrase.next.head.is_in("clothing")
    ),
    "outfit": lambda phrase: (
        len(phrase.next.words) == 1
        and (
            phrase.next.head.is_in("clothing")
            or (phrase.next.head.is_in("color") and "dress" in find_previous_verb(phrase).head.lemma)
        )
    ),
    "carrier": lambda phrase: phrase.next.head.is_in("object_pronoun") and _follows_have(phrase),
    "postponement": lambda phrase: find_previous_verb(phrase).head.lemma in ("postpone", "put off", "reschedule"),
    "vehicle": lambda phrase: phrase.next.first.is_in("vehicle"),
    "destination": _has_destination,
    "emotion": lambda phrase: (
        phrase.previous.head.is_in("anger_adjective")
        or (
            phrase.head.text == "about"
            and phrase.previous.head.is_in("concern_adjective")
            and phrase.next.category is not Category.VERB
        )
    ),
    "simile": lambda phrase: phrase.previous.category is Category.ADJECTIVE and phrase.next.first.text in ("a", "an"),
    "ellipsis": lambda phrase: (
        phrase.previous.head.is_in("object_pronoun") and phrase.next.category in PAUSE_CATEGORIES
    ),
    "particle": _is_particle,
    "attachment": lambda phrase: find_previous_verb(phrase).head.is_in("attachment_verb"),
    "omission": lambda phrase: phrase.next.category is Category.VERB and phrase.next.first.text == "not",
    "gerund": lambda phrase: (
        phrase.next.category is Category.VERB
        and (phrase.head.text != "about" or phrase.previous.category is Category.ADJECTIVE)
    ),
    "attribute": _identifies_noun,
    "circumstance": lambda phrase: (
        phrase.next.first.text in ("this", "that") and phrase.next.head.is_in("weather_noun")
    ),
    "nearness": lambda phrase: phrase.previous.head.lemma.endswith(("closer", "close", "near")),
    "topic": _has_topic,
    "identity": lambda phrase: len(phrase.previous.words) > 2 and phrase.previous.words[1].text == "same",
    "equative": _completes_equative,
    "person": lambda phrase: phrase.next.head.is_person,
}
