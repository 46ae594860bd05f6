"""Conjugate an English verb: auxiliaries, agreement, do-support and negation."""

from dataclasses import dataclass
from enum import Enum, auto

from kriolu.engine.to_english.inflection import inflect_verb
from kriolu.engine.to_english.verbs.tense import Tense

MODAL_PAST_FORMS = {
    "can": "could",
    "could": "could",
    "should": "should",
    "must": "had to",
    "may": "might",
    "might": "might",
}
NONFINITE_MODALS = {"can": "be able to", "should": "have to", "must": "have to", "may": "be able to"}
NEGATIVE_AUXILIARIES = {"will": "won't", "can": "can't", "am": "am not", "may": "may not", "might": "might not"}


class Agreement(Enum):
    FIRST_SINGULAR = auto()
    THIRD_SINGULAR = auto()
    OTHER = auto()


@dataclass(frozen=True, slots=True)
class Conjugation:
    """`auxiliary` is the part that precedes the subject in a question, and is empty for "he eats"."""

    auxiliary: str
    rest: str


def inflect_finite_verb(phrase: str, agreement: Agreement, *, is_past: bool) -> str:
    verb, space, rest = phrase.partition(" ")
    if verb in MODAL_PAST_FORMS:
        return (MODAL_PAST_FORMS[verb] if is_past else verb) + space + rest
    if verb == "be":
        present_forms = {Agreement.FIRST_SINGULAR: "am", Agreement.THIRD_SINGULAR: "is", Agreement.OTHER: "are"}
        past_form = "were" if agreement is Agreement.OTHER else "was"
        return (past_form if is_past else present_forms[agreement]) + space + rest
    if is_past:
        return inflect_verb(phrase, "VBD")
    return inflect_verb(phrase, "VBZ") if agreement is Agreement.THIRD_SINGULAR else phrase


def get_nonfinite_phrase(phrase: str, *, is_passive: bool) -> str:
    verb, space, rest = phrase.partition(" ")
    if is_passive and verb != "be":
        return f"be {inflect_verb(phrase, 'VBN')}"
    return NONFINITE_MODALS.get(verb, verb) + space + rest


def conjugate_verb(
    phrase: str, tense: Tense, agreement: Agreement, *, is_passive: bool, is_negative: bool, is_inverted: bool
) -> Conjugation:
    is_modal = phrase.partition(" ")[0] in MODAL_PAST_FORMS
    if not is_modal or tense != Tense(tense.is_past):
        phrase = get_nonfinite_phrase(phrase, is_passive=is_passive)
    if tense.is_progressive:
        phrase = f"be {inflect_verb(phrase, 'VBG')}"
    if tense.is_perfect:
        phrase = f"have {inflect_verb(phrase, 'VBN')}"
    if tense.modal == "used to":
        phrase = f"use to {phrase}"
    verb = phrase.partition(" ")[0]
    if tense.modal and tense.modal != "used to":
        auxiliary, rest = tense.modal, phrase
    elif verb == "be" or verb in MODAL_PAST_FORMS or tense.is_perfect:
        auxiliary, _, rest = inflect_finite_verb(phrase, agreement, is_past=tense.is_past).partition(" ")
    elif is_negative or is_inverted:
        auxiliary, rest = inflect_finite_verb("do", agreement, is_past=tense.is_past), phrase
    else:
        return Conjugation("", inflect_finite_verb(phrase, agreement, is_past=tense.is_past))
    return Conjugation(_negate_auxiliary(auxiliary, is_inverted=is_inverted) if is_negative else auxiliary, rest)


def _negate_auxiliary(auxiliary: str, *, is_inverted: bool) -> str:
    if auxiliary in ("is", "are", "was", "were") and not is_inverted:
        return f"{auxiliary} not"
    return "aren't" if auxiliary == "am" and is_inverted else NEGATIVE_AUXILIARIES.get(auxiliary, f"{auxiliary}n't")
