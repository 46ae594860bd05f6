"""Analysis of an English verb group: mood, tense, aspect, voice and polarity."""

from dataclasses import dataclass
from enum import Enum, auto
from itertools import pairwise, takewhile

from kriolu.engine.to_kriolu.syntax.clauses import (
    find_clause_opener,
    find_previous_verb,
    is_causative_infinitive,
    is_subject_pronoun,
    is_time_adverbial,
)
from kriolu.engine.to_kriolu.syntax.phrases import Phrase
from kriolu.engine.to_kriolu.syntax.polarity import is_negated
from kriolu.engine.to_kriolu.syntax.verb_readings import (
    get_modal,
    is_continuing_activity,
    is_past_habit,
    is_past_state,
    is_tenseless,
)
from kriolu.engine.to_kriolu.words import (
    CLAUSE_SEPARATORS,
    VERBAL_CATEGORIES,
    WORD_CLASSES,
    Category,
    Inflection,
    Word,
)


class Mood(Enum):
    INDICATIVE = auto()
    SUBJUNCTIVE = auto()  # The present tense after "if" and "when", which takes no marker.
    IMPERATIVE = auto()
    INFINITIVE = auto()
    GERUND = auto()
    PARTICIPLE = auto()


class Tense(Enum):
    PRESENT = auto()
    PAST = auto()
    FUTURE = auto()
    CONDITIONAL = auto()


FUTURE_ADVERBS = frozenset({"tomorrow", "next", "tonight", "soon", "later"})
FINITE_MOODS = (Mood.INDICATIVE, Mood.SUBJUNCTIVE)
MODAL_TENSES = {"will": Tense.FUTURE, "shall": Tense.FUTURE, "would": Tense.CONDITIONAL}
NON_FINITE_MOODS = {
    Inflection.BARE: Mood.INFINITIVE,
    Inflection.GERUND: Mood.GERUND,
    Inflection.PARTICIPLE: Mood.PARTICIPLE,
}


@dataclass(frozen=True, slots=True)
class VerbGroup:
    """`modal` is a modal that Kriolu expresses by a verb; "will" and "would" set `tense` instead."""

    mood: Mood
    tense: Tense
    modal: Word | None = None
    is_perfect: bool = False
    is_progressive: bool = False
    is_passive: bool = False
    is_negative: bool = False
    is_resultative: bool = False


def analyze_verb_group(phrase: Phrase) -> VerbGroup:
    verbs = [word for word in phrase.words if word.category in VERBAL_CATEGORIES]
    pairs = [(auxiliary.lemma, verb.inflection) for auxiliary, verb in pairwise(verbs)]
    first = verbs[0]
    is_recent = first.text == "had" and any(word.text == "just" for word in phrase.words)
    is_perfect = not is_recent and any(lemma == "have" for lemma, _ in pairs)
    is_progressive = ("be", Inflection.GERUND) in pairs
    is_negative = is_negated(phrase)
    is_perfect = is_perfect and (is_negative or is_progressive or not is_continuing_activity(phrase))
    tense = _get_tense(phrase, first, is_perfect=is_perfect, is_negative=is_negative)
    if tense is Tense.PAST and is_tenseless(phrase):
        tense, is_perfect = Tense.PRESENT, is_perfect and first.category is not Category.MODAL
    if is_progressive and tense is Tense.PRESENT and _has_future_adverb(phrase):
        tense = Tense.FUTURE
    return VerbGroup(
        mood=_get_mood(phrase, verbs),
        tense=tense,
        modal=get_modal(phrase, verbs, is_negative=is_negative),
        is_perfect=is_perfect or (tense is Tense.PAST and _is_counterfactual(phrase)),
        is_progressive=is_progressive,
        is_passive=("be", Inflection.PARTICIPLE) in pairs,
        is_negative=is_negative,
        is_resultative=_is_resultative(phrase),
    )


def _is_counterfactual(phrase: Phrase) -> bool:
    """Recognize "if you came, I would cook", whose condition Kriolu marks like a past perfect."""
    modals = ("would", "could") if phrase.sentence[0].head.text == "if" and phrase.first.text != "could" else ("would",)
    has_conditional = any(word.text in modals for each in phrase.sentence for word in each.words)
    return has_conditional and find_clause_opener(phrase).head.text == "if"


def _is_resultative(phrase: Phrase) -> bool:
    """Recognize "is back", which Kriolu says as the past of "return", and the state in "is already washed"."""
    is_habitual = any(word.is_in("frequency_adverb") for word in phrase.words)
    has_copula = any(word.text in ("am", "is", "are") for word in phrase.words)
    is_former_state = any(word.text in ("was", "were") for word in phrase.words) and any(
        word.text in ("already", "still", "dressed", "parked", "covered", "hidden") for word in phrase.words
    )
    if (has_copula or is_former_state) and phrase.head.inflection is Inflection.PARTICIPLE:
        is_current = any(word.text in ("already", "still") for word in phrase.words)
        is_state = is_current or phrase.head.text in WORD_CLASSES["result_participle"]
        return is_state and not is_habitual and phrase.next.head.text != "by"
    verb, _, complement = phrase.head.lemma.partition(" ")
    return verb == "be" and complement in WORD_CLASSES["resultative_complement"] and not is_habitual


def _get_tense(phrase: Phrase, first: Word, *, is_perfect: bool, is_negative: bool) -> Tense:
    if first.category is not Category.MODAL:
        if first.inflection is not Inflection.PAST:
            return Tense.PAST if is_perfect and is_past_state(phrase) else Tense.PRESENT
        return Tense.CONDITIONAL if is_past_habit(phrase) else Tense.PAST
    if first.text in ("was going to", "would (refusal)"):
        return Tense.PAST
    if first.text in MODAL_TENSES:
        if find_clause_opener(phrase).head.text == "so that":
            return Tense.PRESENT
        is_request = phrase.is_in_question and phrase.index == 1 and phrase.previous.head.text == "you"
        is_request = is_request and not any(each.head.text == "if" for each in phrase.sentence)
        return Tense.FUTURE if is_request else MODAL_TENSES[first.text]
    has_past_verb = _is_counterfactual(phrase) or any(
        word.inflection is Inflection.PAST for each in phrase.sentence for word in each.words
    )
    is_perception = phrase.head.lemma in ("hear", "smell", "feel") and not phrase.is_in_question
    is_past_ability = first.text == "could" and (is_negative or has_past_verb or is_perception)
    return Tense.PAST if is_past_ability or (is_perfect and first.text in ("could", "should")) else Tense.PRESENT


def _has_future_adverb(phrase: Phrase) -> bool:
    """Recognize "I am leaving tomorrow" and "when are you leaving"."""
    is_journey = phrase.head.is_in("motion_verb")
    following = takewhile(
        lambda each: not each.is_finite and (is_journey or each.category is not Category.VERB),
        phrase.list_following_in_clause(),
    )
    texts = [word.text for each in following for word in each.words if word.text != "next to"]
    is_dated = any(text.partition(" ")[0] in FUTURE_ADVERBS for text in texts)
    is_planned = phrase.head.lemma.startswith("have") and not WORD_CLASSES["month"].isdisjoint(texts)
    opener = find_clause_opener(phrase)
    asks_time = opener.head.text in ("when", "what time") and opener.category is not Category.SUBORDINATOR
    return is_dated or is_planned or asks_time


def _get_mood(phrase: Phrase, verbs: list[Word]) -> Mood:
    first = verbs[0]
    if phrase.previous.category is Category.INFINITIVE:
        return Mood.INFINITIVE
    if first.inflection in NON_FINITE_MOODS:
        return _get_non_finite_mood(phrase, first)
    if (
        first.category is Category.VERB
        and first.inflection is Inflection.BASE
        and not is_subject_pronoun(phrase.previous)
    ):
        mood = _get_base_form_mood(phrase)
        if mood is not Mood.INDICATIVE:
            return mood
    is_coordinated = phrase.previous.category is Category.CONJUNCTION
    opener = find_clause_opener(find_previous_verb(phrase) if is_coordinated else phrase)
    is_relative = opener.head.text == "when" and opener.previous.head.text in ("days", "times")
    is_subordinate = opener.head.is_in("subjunctive_subordinator") and not is_relative
    return Mood.SUBJUNCTIVE if is_subordinate and not _is_embedded_question(phrase) else Mood.INDICATIVE


def _get_non_finite_mood(phrase: Phrase, first: Word) -> Mood:
    is_coordinated = phrase.previous.category is Category.CONJUNCTION
    if is_coordinated and first.inflection is Inflection.PARTICIPLE:
        previous_verb = find_previous_verb(phrase)
        is_passive = previous_verb.head.inflection is Inflection.PARTICIPLE and not any(
            word.lemma == "have" for word in previous_verb.words
        )
        return Mood.PARTICIPLE if is_passive or phrase.next.head.text == "by" else Mood.INFINITIVE
    return NON_FINITE_MOODS[first.inflection]


def _is_embedded_question(phrase: Phrase) -> bool:
    """Recognize "ask the driver if" and "do you know when"."""
    opener = find_clause_opener(phrase)
    governor = opener.previous
    if opener.head.text not in ("if", "when"):
        return False
    follows_addressee = governor.category is Category.NOUN and governor.previous.head.lemma == "ask"
    is_question_word = opener.category is Category.QUESTION_WORD and opener.head.text == "when"
    return is_question_word or follows_addressee or governor.head.is_in("interrogative_verb")


def _get_base_form_mood(phrase: Phrase) -> Mood:
    """Tell a command from an infinitive and from a present tense by what precedes the verb."""
    previous = phrase.previous
    while previous.category is Category.ADVERB:
        previous = previous.previous
    if previous.category is Category.VERB or previous.head.text.endswith("than"):
        return Mood.INDICATIVE if phrase.first is not phrase.head and phrase.first.lemma == "do" else Mood.INFINITIVE
    if previous.category is Category.NOUN:
        if is_causative_infinitive(phrase):
            return Mood.INFINITIVE
        if (
            _runs_on(phrase)
            or _follows_condition(phrase)
            or (is_time_adverbial(previous) and previous.previous.category in CLAUSE_SEPARATORS)
        ):
            return Mood.IMPERATIVE
        is_vocative = (
            len(previous.words) == 1
            and (previous.head.is_person or previous.head.text == "god")
            and not previous.head.text.endswith("people")
            and previous.head.category is not Category.PRONOUN
            and previous.head.inflection is Inflection.BASE
        )
        return Mood.IMPERATIVE if is_vocative and previous.previous.category is Category.BOUNDARY else Mood.INDICATIVE
    if previous.category is Category.CONJUNCTION:
        return _get_coordinated_mood(phrase)
    is_clause_start = previous.category in CLAUSE_SEPARATORS or previous.category is Category.LITERAL
    return Mood.IMPERATIVE if is_clause_start and previous.head.text != "that" else Mood.INDICATIVE


def _follows_condition(verb: Phrase) -> bool:
    """Recognize the command in "if you go to the market buy onions", where a singular noun cannot be its subject."""
    noun = verb.previous.head
    is_singular = noun.category is Category.NOUN and not noun.is_plural and verb.previous.previous.head.text != "and"
    has_condition = verb.sentence[0].head.is_in("subjunctive_subordinator")
    return is_singular and has_condition and any(each.is_finite for each in verb.list_preceding_in_clause())


def _runs_on(verb: Phrase) -> bool:
    """Recognize the unpunctuated command in "we are at the beach come meet us"."""
    follows_place = verb.previous.previous.category is Category.PREPOSITION and not verb.previous.head.is_plural
    earlier_verbs = [each for each in verb.list_preceding_in_clause() if each.is_finite]
    return (
        follows_place
        and len(earlier_verbs) == 1
        and earlier_verbs[0].head.lemma == "be"
        and earlier_verbs[0].index == 1
    )


def _get_coordinated_mood(phrase: Phrase) -> Mood:
    previous_verb = find_previous_verb(phrase)
    if previous_verb.category is Category.BOUNDARY:
        return Mood.IMPERATIVE
    if previous_verb is phrase.previous.previous and previous_verb.head.lemma in ("go", "come"):
        return Mood.INFINITIVE
    has_auxiliary = sum(word.category in VERBAL_CATEGORIES for word in phrase.words) > 1
    if has_auxiliary and any(word.lemma == "have" for word in phrase.words[:-1]):
        return Mood.INDICATIVE
    earlier_verbs = [word for word in previous_verb.words if word.category in VERBAL_CATEGORIES]
    if has_auxiliary or phrase.previous.previous.head.text == ",":
        subject = previous_verb.previous
        has_subject = is_subject_pronoun(subject) or (subject.category is Category.NOUN and subject.head.is_plural)
        is_state = has_auxiliary and phrase.head.lemma.partition(" ")[0] in WORD_CLASSES["non_imperative_verb"]
        is_present = (earlier_verbs[0].inflection is Inflection.BASE and has_subject) or is_state
        return Mood.INDICATIVE if is_present and phrase.previous.head.text == "and" else Mood.IMPERATIVE
    is_simple_present = not is_time_adverbial(previous_verb.previous) and (
        (len(earlier_verbs) == 1 or earlier_verbs[0].text in ("do", "does", "will"))
        and previous_verb.is_finite
        and previous_verb.previous.category is Category.NOUN
        and not (previous_verb.head.text.endswith("s") and len(earlier_verbs) == 1 and phrase.sentence[0].is_finite)
    )
    return Mood.INDICATIVE if is_simple_present else Mood.INFINITIVE
