"""Placement of the adverbs inside a verb group, and of the perfect marker dja, which behaves like one."""

from dataclasses import dataclass, field

from kriolu.engine.rendering import OutputUnit
from kriolu.engine.to_kriolu.generation.conjugation import is_stative
from kriolu.engine.to_kriolu.grammar import Target
from kriolu.engine.to_kriolu.syntax.clauses import (
    is_negative_context,
    is_subject_pronoun,
    is_time_adverbial,
    is_time_phrase,
)
from kriolu.engine.to_kriolu.syntax.phrases import Phrase
from kriolu.engine.to_kriolu.syntax.verb_groups import FINITE_MOODS, Mood, Tense, VerbGroup
from kriolu.engine.to_kriolu.words import Category, Sense, Word
from kriolu.lexicon import Tag


@dataclass(slots=True)
class AdverbPlacement:
    """Nothing but markers may stand between a subject pronoun and its verb, so most adverbs go around them."""

    before_subject: list[OutputUnit] = field(default_factory=list)
    before_verb: list[OutputUnit] = field(default_factory=list)
    after_verb: list[OutputUnit] = field(default_factory=list)


def position_adverbs(phrase: Phrase, group: VerbGroup, sense: Sense, target: Target) -> AdverbPlacement:
    placement = AdverbPlacement()
    for adverb in (word for word in phrase.words if word.category is Category.ADVERB):
        is_alternative = phrase.is_in_question and phrase.previous.previous.head.text == "or"
        if _marks_recent_past(adverb, group, sense) and not (is_alternative and phrase.next.category is Category.NOUN):
            placement.before_verb.append(adverb.create_unit(target.grammar.markers["recent_past"]))
        elif adverb.text == "just" and group.is_progressive and group.tense is Tense.PAST and _is_topical(phrase):
            placement.after_verb.append(target.translate_in_context(adverb, {"recent": True}))
        elif adverb.text == "usually" and _is_plain_habit(group, sense):
            placement.before_verb.append(adverb.create_unit(target.grammar.markers["habit"]))
        elif adverb.text == "even" and group.is_negative and group.modal:
            placement.before_verb.append(target.translate_in_context(adverb, {"negative": True}))
        elif adverb.text == "ever" and _asks_about_experience(phrase, group):
            placement.before_subject.append(adverb.create_unit(target.grammar.markers["perfect"]))
        elif _is_focus_adverb(adverb, phrase, group) and _has_personal_subject(phrase):
            placement.after_verb.append(adverb.create_unit())
        elif adverb.is_in("fronted_adverb", "preverbal_adverb"):
            conditions = {
                "negative": group.is_negative or phrase.previous.head.text == "without",
                "sequence": phrase.previous.head.text == "and",
            }
            placement.before_subject.append(target.translate_in_context(adverb, conditions))
        else:
            placement.after_verb.append(adverb.create_unit())
    if (
        not placement.before_subject
        and not placement.before_verb
        and _takes_perfect_marker(phrase, group, sense, target)
    ):
        placement.before_subject.append(target.create_marker("perfect"))
    return placement


def _is_focus_adverb(adverb: Word, phrase: Phrase, group: VerbGroup) -> bool:
    """Recognize the "only", "just" or "even" that restricts the complement of the verb."""
    if adverb.text == "even":
        return not group.is_negative and phrase.next.category is Category.NOUN and not is_subject_pronoun(phrase.next)
    is_emphatic = adverb.text == "just" and group.is_negative
    return adverb.is_in("preverbal_adverb") and not is_emphatic and not is_subject_pronoun(phrase.next)


def _has_personal_subject(phrase: Phrase) -> bool:
    """Before such a subject, so would restrict the subject: "so bu ta txoma" means "only you call"."""
    is_coordinated = phrase.previous.category is Category.CONJUNCTION
    return is_coordinated or is_subject_pronoun(phrase.previous)


def _asks_about_experience(phrase: Phrase, group: VerbGroup) -> bool:
    """Tell "have you ever gone", which takes dja, from "if you ever go" and "without ever going"."""
    is_past = group.is_perfect or group.tense is Tense.PAST
    return is_past and not group.is_negative and not is_negative_context(phrase)


def _marks_recent_past(adverb: Word, group: VerbGroup, sense: Sense) -> bool:
    """Recognize the "just" of "she just arrived"."""
    is_completed = (group.is_perfect or group.tense is Tense.PAST) and Tag.STATIVE not in sense.tags
    is_simple = not (group.is_passive or group.is_progressive or group.is_negative)
    return adverb.text == "just" and is_completed and is_simple


def _is_topical(phrase: Phrase) -> bool:
    """Recognize "just talking about you", where "just" is temporal, unlike in "just joking"."""
    return phrase.head.lemma.startswith(("talk about", "think about", "think of", "leave"))


def _is_plain_habit(group: VerbGroup, sense: Sense) -> bool:
    is_simple = not (group.is_passive or group.is_progressive or group.is_perfect or group.modal)
    return is_simple and group.tense is Tense.PRESENT and Tag.STATIVE not in sense.tags


def _takes_perfect_marker(phrase: Phrase, group: VerbGroup, sense: Sense, target: Target) -> bool:
    """Recognize "I have paid" and "did you pay yet", which take dja."""
    following_texts = {each.head.text for each in phrase.list_following_in_clause()}
    if group.is_negative or group.mood not in FINITE_MOODS or "already" in following_texts:
        return False
    if not group.is_perfect and any(each.is_finite for each in phrase.list_following_in_clause()):
        return False  # The "yet" of "the money you sent has not arrived yet" belongs to the later verb.
    if any(
        each.head.text == "for" and is_time_phrase(each.next) and not is_time_adverbial(each.next)
        for each in phrase.list_following_in_clause()
    ):
        return False  # The duration has its own dja.
    if any(each.words[-2:][0].text == "first" and each.head.text == "time" for each in phrase.list_preceding()[:3]):
        return False
    is_present_perfect = group.is_perfect and group.tense is Tense.PRESENT and not group.modal
    is_state = (group.is_progressive or is_stative(sense, target.grammar)) and not group.is_passive
    asks_completion = "yet" in following_texts and not is_negative_context(phrase)
    return asks_completion or (is_present_perfect and group.mood is Mood.INDICATIVE and not is_state)
