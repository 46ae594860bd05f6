"""The choice between the Kriolu verbs for "be" and "have"."""

from dataclasses import replace

from kriolu.engine.to_kriolu.grammar import Target
from kriolu.engine.to_kriolu.syntax.clauses import (
    find_clause_opener,
    find_previous_verb,
    find_subject,
    is_personal_pronoun,
    is_time_phrase,
)
from kriolu.engine.to_kriolu.syntax.phrases import Phrase
from kriolu.engine.to_kriolu.syntax.verb_groups import Mood, Tense, VerbGroup
from kriolu.engine.to_kriolu.words import (
    CLAUSE_SEPARATORS,
    PAUSE_CATEGORIES,
    WORD_CLASSES,
    Category,
    Inflection,
    Sense,
    Word,
)
from kriolu.lexicon import Tag

IDENTITY_COPULA = "ser"
EVENT_COPULA = "foi"
STATE_COPULA = "sta"
EXISTENTIAL_VERB = "ten"
EVENT_EXISTENTIAL_VERB = "tevi"
EVENT_VERBS = {IDENTITY_COPULA: EVENT_COPULA, EXISTENTIAL_VERB: EVENT_EXISTENTIAL_VERB}
PARTICIPLE_SUFFIXES = ("adu", "edu", "idu", "ód", "id")
CIRCUMSTANCE_PREPOSITIONS = ("ku ", "k ", "sen ", "na ", "sob ")
TEMPORARY_POSSESSION_VERB = "tene"
REACTION_LINKERS = frozenset({"to", "when", "with", "because", "that"})


def choose_verb_sense(phrase: Phrase, group: VerbGroup, target: Target) -> Sense:
    """A state that is commanded or predicted is a change of state: "don't be sad" takes fika and not sta."""
    sense = _choose_lexical_sense(phrase, group, target)
    verb, separator, tail = sense.text.partition(" ")
    governor = phrase.previous.previous if phrase.previous.category is Category.INFINITIVE else phrase.previous
    if verb in ("bai", "bá") and tail.startswith(("buska", "bská", "buská")) and governor.head.lemma in ("go", "come"):
        return replace(sense, text=tail)  # "Come to pick up" has one verb of motion.
    irregular_verbs = target.grammar.irregular_verbs
    is_state = irregular_verbs.get(verb) == irregular_verbs[STATE_COPULA]
    has_attribute = bool(tail) or (
        phrase.next.category is Category.ADJECTIVE and not phrase.next.head.is_in("place_adverb")
    )
    is_reaction = group.tense is Tense.PAST and (
        phrase.next.head.text in ("shocked", "surprised", "impressed", "disappointed", "amazed", "offended")
        or (
            phrase.next.head.is_in("reaction_adjective")
            and phrase.next.first.text != "too"
            and phrase.next.next.head.text in REACTION_LINKERS
        )
    )
    is_predicted = group.tense in (Tense.FUTURE, Tense.CONDITIONAL) or governor.previous.head.lemma == "want"
    if is_state and has_attribute and (group.mood is Mood.IMPERATIVE or is_predicted or is_reaction):
        return replace(sense, text=target.grammar.markers["change_of_state"] + separator + tail, tags=())
    return sense


def _choose_lexical_sense(phrase: Phrase, group: VerbGroup, target: Target) -> Sense:
    verb = phrase.head
    if verb.lemma == "be":
        return replace(verb.sense, text=_choose_copula(phrase), tags=(Tag.STATIVE,))
    if verb.lemma == "have" and verb.sense.text == EXISTENTIAL_VERB:
        is_reported = find_previous_verb(phrase).head.text in ("said", "told", "asked", "tell", "knew", "thought")
        is_planned = is_reported and phrase.next.head.is_in("scheduled_noun")
        is_age = phrase.next.first.category is Category.NUMBER and is_time_phrase(phrase.next)
        is_event = phrase.next.head.is_in("event_noun", "event_object") and not is_planned and not is_age
        if is_event or (group.is_perfect and group.is_negative and phrase.next.head.text == "time"):
            return replace(verb.sense, text=EVENT_EXISTENTIAL_VERB)
        is_carried = phrase.next.next.head.text in ("with", "on") and is_personal_pronoun(phrase.next.next.next)
        text = TEMPORARY_POSSESSION_VERB if is_carried and not target.is_barlavento else EXISTENTIAL_VERB
        return replace(verb.sense, text=text, tags=(Tag.STATIVE,))
    head, _, tail = verb.sense.text.partition(" ")
    is_event_idiom = verb.is_replacement and not verb.has_tag(Tag.STATIVE) and verb.lemma != "have to"
    if is_event_idiom and tail and head in EVENT_VERBS and group.tense is Tense.PAST:
        return replace(verb.sense, text=f"{EVENT_VERBS[head]} {tail}")
    is_reaction = (
        verb.lemma in ("like", "love")
        and group.tense is Tense.PAST
        and not phrase.next.head.is_person
        and not _is_former_state(verb)
    )
    is_bounded = group.tense is Tense.PAST and verb.lemma.startswith("live") and _has_bounded_duration(phrase)
    if verb.is_in("dynamic_verb") or verb.lemma.startswith("be enough") or is_reaction or is_bounded:
        return replace(verb.sense, tags=())  # "I liked the food" reports an event, and "it hurts" needs ta.
    if verb.is_in("stative_verb") and verb.lemma != "have":
        return replace(verb.sense, tags=(*verb.sense.tags, Tag.STATIVE))
    return verb.sense


def _is_former_state(verb: Word) -> bool:
    """Recognize a past tense that was rewritten from "used to"."""
    return any(text in ("used", "use") for text in verb.source_text.lower().split())


def _has_bounded_duration(verb: Phrase) -> bool:
    """Recognize "lived there for ten years", which reports a completed period."""
    return any(each.head.text == "for" and is_time_phrase(each.next) for each in verb.list_following_in_clause())


def _choose_copula(phrase: Phrase) -> str:
    if phrase.previous.head.category is Category.EXISTENTIAL:
        return EVENT_EXISTENTIAL_VERB if phrase.next.head.is_in("event_noun") else EXISTENTIAL_VERB
    is_event = _describes_past_event(phrase)
    is_trait = phrase.next.category is Category.ADJECTIVE and {"always", "been"} <= {word.text for word in phrase.words}
    is_compared = phrase.next.next.head.text == "than"
    overrides_state = is_event and (is_trait or is_compared or phrase.next.category in CLAUSE_SEPARATORS)
    if _describes_state(phrase) and not overrides_state:
        return STATE_COPULA
    return EVENT_COPULA if is_event else IDENTITY_COPULA


def _describes_past_event(phrase: Phrase) -> bool:
    """Recognize "the trip was long" and "it was my father who came", which take foi and not éra."""
    subject = find_subject(phrase).head
    is_mistaken = find_previous_verb(phrase).head.text in ("thought", "forgot")
    is_supposed = is_mistaken or find_clause_opener(phrase).head.text == "if"
    if is_supposed or _is_former_state(phrase.head):
        return False
    is_cleft = subject.text == "it" and (
        phrase.next.next.first.is_in("relative_word")
        or is_personal_pronoun(phrase.next)
        or (phrase.next.category is Category.PREPOSITION and phrase.next.next.next.is_subordinator_that)
    )
    is_lifelong = phrase.head.text == "been" and any(word.text == "always" for word in phrase.words)
    is_ranked = phrase.next.next.category is Category.INFINITIVE or phrase.next.next.first.is_in("relative_word")
    is_ranked = (is_ranked or phrase.next.head.text == "time") and any(
        word.text in ("first", "last", "only") for word in phrase.next.words
    )
    is_dated = subject.text in ("it", "that") and any(
        each.head.text.endswith("ago") for each in phrase.list_following_in_clause()
    )
    is_bounded = phrase.head.text != "been" and phrase.next.category is Category.NOUN and _has_bounded_duration(phrase)
    has_event_noun = subject.is_in("event_noun") or phrase.next.head.is_in("event_noun")
    is_event = is_bounded or is_lifelong or is_ranked or is_dated or has_event_noun
    is_evaluation = subject.text in ("it", "that") and phrase.next.category is Category.ADJECTIVE
    return phrase.head.inflection in (Inflection.PAST, Inflection.PARTICIPLE) and (
        is_cleft or is_event or is_evaluation
    )


def _describes_state(phrase: Phrase) -> bool:
    """Return whether the complement is a place or a passing state."""
    complement = phrase.next
    if phrase.previous.head.text == "where" or find_clause_opener(phrase).head.text == "wherever":
        return True
    if complement.head.text == "so" and (phrase.head.text == "been" or phrase.previous.head.is_in("state_noun")):
        return True  # "Like this" is rewritten as "so".
    while complement.category is Category.ADVERB and not _is_place_adverb(complement.head):
        complement = complement.next
    subject = find_subject(phrase).head
    if complement.category is Category.ADJECTIVE:
        is_recent_state = phrase.head.text == "been" and all(word.text != "always" for word in phrase.words)
        is_continuing = any(word.text in ("still", "already") for word in phrase.words) and (
            not subject.is_person or complement.head.is_in("symptom_adjective") or complement.next.head.text == "than"
        )
        state_class = "physical_adjective" if subject.is_person else "changeable_adjective"
        is_graded_state = complement.head.text in WORD_CLASSES[state_class] and len(complement.words) > 1
        is_dated = _is_present_adverbial(complement.next) or phrase.previous.previous.head.text in ("now", "today")
        is_current = is_continuing or is_dated or is_graded_state or _compares_with_earlier_state(complement)
        return (
            is_recent_state
            or (is_current and not complement.head.is_in("lasting_adjective"))
            or _is_temporary(complement, subject)
        )
    if complement.category is Category.ADVERB or (
        complement.category is Category.LITERAL and _is_place_adverb(complement.head)
    ):
        return subject.is_person or not complement.head.text.endswith(("noon", "midnight"))
    if complement.head.text == "as" and complement.next.next.head.lemma == "leave":
        return True  # "It is as you left it."
    is_place = complement.head.is_in("place_preposition") or complement.head.text.startswith(
        ("in the ", "at the ", "on the ")
    )
    if complement.category is Category.PREPOSITION and is_place:
        is_time = not subject.is_person and (
            is_time_phrase(complement.next) or complement.next.head.category is Category.NUMBER
        )
        is_language = complement.next.head.is_in("language_name")
        return not is_time and not is_language and not subject.is_in("event_noun")
    return complement.category is not Category.NOUN and _asks_about_state(find_clause_opener(phrase))


def _compares_with_earlier_state(adjective: Phrase) -> bool:
    """Recognize "better than yesterday" and "thinner than the last time"."""
    if adjective.next.head.text != "than":
        return False
    standard = adjective.next.next
    is_time = standard.head.text in ("yesterday", "before", "ever", "usual") or is_time_phrase(standard)
    return is_time or standard.first.text.startswith("last ") or standard.next.head.text in ("was", "were")


def _is_present_adverbial(phrase: Phrase) -> bool:
    return phrase.head.is_in("present_adverb") or (phrase.first.text == "this" and is_time_phrase(phrase))


def _is_temporary(adjective: Phrase, subject: Word) -> bool:
    """Tell "she is tired", which takes sta, from "she is tall"."""
    head = adjective.head
    has_clause = adjective.next.category is Category.INFINITIVE or (
        head.text in ("better", "best")
        and adjective.next.category is not Category.ADVERB
        and adjective.next.category not in PAUSE_CATEGORIES
    )
    is_evaluation = has_clause and (subject.text == "it" or head.text in ("hard", "difficult", "tough"))
    is_judgment = (
        head.text == "good" and adjective.next.head.text == "for" and subject.text not in ("weather", "sea")
    ) or (head.text in ("better", "worse") and subject.text.startswith(("which", "what", "this", "that")))
    if is_judgment or adjective.next.head.text == "than" or (is_evaluation and not head.is_in("weather_adjective")):
        return False
    is_wellbeing = (
        head.is_in("wellbeing_adjective")
        and subject.text in ("i", "we")
        and adjective.next.head.text not in ("at", "with")
    )
    is_changeable = (subject.is_in("state_noun") and head.is_in("condition_adjective")) or (
        subject.is_in("body_part") and head.is_in("symptom_adjective")
    )
    is_result = (
        head.sense.text.endswith(PARTICIPLE_SUFFIXES)
        and head.text.endswith(("ed", "out"))
        and not head.is_in("permanent_participle")
    )
    is_circumstance = head.sense.text.startswith(CIRCUMSTANCE_PREPOSITIONS)
    return (
        is_result
        or adjective.first.text == "all (degree)"
        or (head.text == "free" and subject.is_person)
        or is_circumstance
        or head.has_tag(Tag.TEMPORARY)
        or head.is_in("temporary_adjective")
        or is_wellbeing
        or is_changeable
    )


def _asks_about_state(question: Phrase) -> bool:
    """Recognize "where", "how" and "with whom", but not "from where" or "how big"."""
    preposition = question.previous.head.text
    asks_degree = question.next.category is Category.ADJECTIVE
    return preposition in ("with", "in", "on") or (
        question.head.text in ("where", "how") and preposition != "from" and not asks_degree
    )


def _is_place_adverb(adverb: Word) -> bool:
    return (
        adverb.is_in("place_adverb")
        or adverb.text.endswith((" here", " there"))
        or (
            adverb.text.startswith(("at ", "in ", "on ", "out ", "under ", "inside ", "upside "))
            and not adverb.is_in("sentence_adverb")
        )
    )
