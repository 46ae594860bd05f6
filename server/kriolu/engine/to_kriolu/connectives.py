"""Generation of prepositions, conjunctions and the particles that link clauses."""

from kriolu.engine.rendering import OutputUnit
from kriolu.engine.to_kriolu.clauses import (
    find_previous_verb,
    introduces_clause,
    is_companion_conjunction,
    is_negative_context,
    is_time_phrase,
)
from kriolu.engine.to_kriolu.grammar import Target
from kriolu.engine.to_kriolu.phrases import Phrase
from kriolu.engine.to_kriolu.verb_groups import Tense, analyze_verb_group
from kriolu.engine.to_kriolu.verb_phrases import (
    KRIOLU_PREPOSITIONS,
    absorbs_preposition,
    is_clitic_object,
    is_infinitive_subject,
)
from kriolu.engine.to_kriolu.words import Category, Inflection
from kriolu.lexicon import Tag

MAX_CLOCK_HOUR = 24


def translate_preposition(phrase: Phrase, target: Target) -> list[OutputUnit]:
    preposition, previous, complement = phrase.head, phrase.previous, phrase.next
    is_partitive = preposition.text == "of" and previous.head.text in ("all", "both")
    is_reflexive = preposition.text == "by" and complement.head.is_in("reflexive_pronoun")
    if absorbs_preposition(previous) or is_partitive or is_reflexive:
        return []
    unit = target.translate_in_context(preposition, _list_preposition_contexts(phrase))
    is_stranded = (
        complement.category in (Category.BOUNDARY, Category.PUNCTUATION)
        and complement.head.text in ("", ".", "?", "!")
        or complement.is_finite
    )
    has_antecedent = previous.category is Category.VERB and previous.previous.previous.category in (
        Category.NOUN,
        Category.SUBORDINATOR,
    )
    return [unit, OutputUnit(target.get_pronoun("it").stressed)] if is_stranded and has_antecedent else [unit]


def _list_preposition_contexts(phrase: Phrase) -> list[str]:
    previous, complement = phrase.previous, phrase.next
    verb = find_previous_verb(phrase)
    is_counted = complement.first.category is Category.NUMBER or complement.first.text in (
        "a",
        "an",
        "a few",
        "many",
        "several",
    )
    is_duration = complement.head.is_in("time_noun") and (
        is_counted or complement.head.inflection is Inflection.PLURAL and len(complement.words) == 1
    )
    is_place = (
        complement.category is Category.NOUN
        and complement.head.category is not Category.PRONOUN
        and not complement.head.has_tag(Tag.PERSON)
    )
    conditions = {
        "cause": introduces_clause(phrase) and complement.next.first.inflection is not Inflection.PAST,
        "clause": introduces_clause(phrase),
        "clock": is_clock_time(complement),
        "weekday": complement.head.is_in("weekday") or complement.head.is_in("deictic_time"),
        "date": complement.head.category is Category.NUMBER and complement.next.next.head.is_in("month"),
        "elapsed": is_duration and verb.category is Category.VERB and analyze_verb_group(verb).is_perfect,
        "duration": is_duration
        and (
            phrase.head.text != "in"
            or verb.category is not Category.VERB
            or analyze_verb_group(verb).tense is not Tense.PAST
        ),
        "range": previous.previous.head.text == "from"
        and (is_time_phrase(complement) or complement.first.category is Category.NUMBER),
        "number": complement.first.category is Category.NUMBER
        and (phrase.head.text != "than" or previous.head.text in ("more", "less", "fewer")),
        "relation": previous.head.is_in("relational_word"),
        "deadline": complement.head.text in ("end", "then", "noon") or complement.head.is_in("month"),
        "vehicle": complement.head.is_in("vehicle") and len(complement.words) == 1,
        "destination": is_place and previous.head.lemma == "go" and previous.category is Category.VERB,
        "gerund": complement.category is Category.VERB,
        "topic": (previous if phrase.index else complement.next.next).head.is_in("topic_verb")
        if phrase.head.text == "to"
        else previous.head.is_in("topic_noun"),
        "equative": previous.first.text == "as" and len(previous.words) > 1 or previous.head.text == "same",
        "person": complement.head.is_person,
    }
    return [context for context, holds in conditions.items() if holds]


def is_clock_time(phrase: Phrase) -> bool:
    """Recognize the hour in "at six" and "at 18:45"."""
    number = phrase.head
    if number.category is not Category.NUMBER or phrase.next.head.text == "of":
        return False
    hour = number.text.replace(".", ":").partition(":")[0].rstrip("apmh")
    return not number.copied_unit or (hour.isdecimal() and len(hour) <= 2 and int(hour) <= MAX_CLOCK_HOUR)


def list_hour_units(phrase: Phrase, target: Target) -> list[OutputUnit]:
    """Return the "o'clock" that Kriolu needs after a bare hour."""
    is_bare_hour = (
        is_clock_time(phrase)
        and phrase.head.text.replace("-", "").isalnum()
        and (phrase.head.text.isdecimal() or not phrase.head.copied_unit)
    )
    needs_hour = (
        phrase.previous.head.text in ("at", "until", "till", "before", "after")
        and phrase.next.category is not Category.LITERAL
    )
    return [target.create_marker("hour")] if is_bare_hour and needs_hour else []


def translate_infinitive_marker(phrase: Phrase, target: Target) -> list[OutputUnit]:
    word, governor = phrase.head, phrase.previous
    if is_infinitive_subject(governor):
        return []
    if governor.category is Category.NOUN and governor.previous.head.lemma in (
        "help",
        "teach",
        "allow",
        "cause",
        "enable",
    ):
        governor = governor.previous
    head = governor.head
    has_own_preposition = governor.category is Category.VERB and head.sense.text.split(" ")[-1] in KRIOLU_PREPOSITIONS
    is_bare = (
        head.is_in("bare_infinitive_verb")
        if governor.category is Category.VERB
        else head.is_in("bare_infinitive_adjective")
    )
    if word.text == "to" and (has_own_preposition or is_bare):
        return []
    if word.text == "to" and head.is_in("genitive_infinitive_verb"):
        return [word.create_unit(target.grammar.markers["genitive"])]
    if governor.category is Category.VERB and head.is_in("continuative_verb"):
        return [word.create_unit(target.grammar.markers["imperfective"])]
    return [word.create_unit()]


def translate_conjunction(phrase: Phrase, target: Target) -> list[OutputUnit]:
    word, previous = phrase.head, phrase.previous
    if word.text == "that" and _is_relative_that(phrase):
        return [word.create_unit(target.grammar.markers["relative"])]
    if (
        word.text == "and"
        and previous.head.lemma in ("go", "come")
        and phrase.next.head.inflection is Inflection.BASE
        and phrase.next.category is Category.VERB
    ):
        return []
    verb = next((each for each in phrase.list_following_in_clause() if each.category is Category.VERB), None)
    conditions = {
        "companion": word.text == "and" and is_companion_conjunction(phrase),
        "negative": is_negative_context(phrase) and phrase.next.category is Category.NOUN and verb is None,
        "past": verb is not None and analyze_verb_group(verb).tense in (Tense.PAST, Tense.CONDITIONAL),
    }
    return [target.translate_in_context(word, (context for context, holds in conditions.items() if holds))]


def _is_relative_that(phrase: Phrase) -> bool:
    previous = phrase.previous
    if phrase.next.category is Category.VERB or previous.first.text == "so":
        return True
    is_recipient = previous.previous.head.lemma in ("tell", "inform", "promise", "warn", "show", "remind", "assure")
    return previous.category is Category.NOUN and not is_recipient and not previous.head.is_in("complement_noun")


def is_relative_pronoun(phrase: Phrase) -> bool:
    if phrase.head.text not in ("who", "whom", "which") or len(phrase.words) > 1:
        return False
    antecedent = (
        phrase.previous.previous
        if phrase.previous.head.text == "," or phrase.previous.category is Category.PREPOSITION
        else phrase.previous
    )
    is_recipient = antecedent.previous.head.is_in("interrogative_verb") and antecedent.head.is_in("object_pronoun")
    is_question = phrase.previous.head.text == "," and phrase.sentence[-1].head.text.startswith("?")
    if phrase.head.text == "which" and phrase.index > 1 and phrase.previous.category is not Category.VERB:
        return not is_recipient and not is_question
    return antecedent.category is Category.NOUN and not is_recipient and not is_question


def list_leading_particles(phrase: Phrase, target: Target) -> list[OutputUnit]:
    """Return the particle that English omits before a clause: "ki", "ma" or "pa"."""
    previous = phrase.previous
    if is_infinitive_subject(phrase) and previous.head.text != "for":
        return [target.create_marker("purpose")]
    starts_clause = phrase.category is Category.NOUN and introduces_clause(previous) and phrase.index > 0
    if _follows_question_phrase(phrase) and (
        starts_clause
        or phrase.is_finite
        or phrase.category is Category.NOUN
        and any(each.is_finite for each in phrase.list_following_in_clause())
        and phrase.first.text not in ("a", "an")
    ):
        return [target.create_marker("relative")]
    if not starts_clause or phrase.first.is_in("question_word") or is_clitic_object(phrase):
        return []
    governor = (
        previous.previous
        if previous.category is Category.NOUN and previous.previous.head.lemma in ("tell", "promise")
        else previous
    )
    is_perception = (
        governor.head.is_in("causative_verb")
        and phrase.next.first.inflection is Inflection.BASE
        and not phrase.head.is_in("nominative_pronoun")
    )
    if (
        governor.category in (Category.VERB, Category.ADJECTIVE)
        and (governor.head.is_in("complement_verb") or governor.head.lemma.startswith("be "))
        and not is_perception
    ):
        return [target.create_marker("complementizer")]
    return [target.create_marker("relative")] if _is_contact_clause(phrase) else []


def _follows_question_phrase(phrase: Phrase) -> bool:
    previous = phrase.previous
    if previous.head.text == "else" or (
        previous.category in (Category.ADJECTIVE, Category.ADVERB) and previous.previous.head.text == "how"
    ):
        previous = previous.previous
    elif previous.category is Category.NOUN and previous.previous.head.text in ("of", "per"):
        previous = previous.previous.previous
    is_question_word = previous.first.is_in("question_word") and previous.category is not Category.SUBORDINATOR
    return (
        is_question_word
        and not is_relative_pronoun(previous)
        and not previous.head.is_replacement
        or previous.head.is_replacement
        and previous.category is Category.NOUN
        and is_question_word
    )


def _is_contact_clause(subject: Phrase) -> bool:
    """Recognize the relative clause of "the book you gave me"."""
    antecedent = subject.previous
    if (
        antecedent.category is not Category.NOUN
        or not subject.head.is_in("subject_pronoun")
        or antecedent.head.category is Category.NAME
    ):
        return False
    if antecedent.head.category is Category.PRONOUN:
        return not antecedent.head.is_in("human_pronoun") and antecedent.head.text != "it"
    is_fronted_adverbial = (
        antecedent.previous.category is Category.PREPOSITION
        and antecedent.previous.previous.category is Category.BOUNDARY
    )
    is_determined = antecedent.first.text in ("the", "all", "a", "an", "that", "those")
    opener = next((each for each in reversed(list(antecedent.list_preceding_in_clause()))), antecedent).previous
    return is_determined and not is_fronted_adverbial and not opener.head.is_in("subjunctive_subordinator")
