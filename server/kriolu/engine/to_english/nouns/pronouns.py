"""English personal pronouns. A personal pronoun or possessive holds its subject form in `Word.english`."""

from typing import NamedTuple

from kriolu.engine.to_english.words import Feature, Word


class PronounForms(NamedTuple):
    object: str
    possessive: str
    reflexive: str
    independent: str


PRONOUN_FORMS = {
    "I": PronounForms("me", "my", "myself", "mine"),
    "you": PronounForms("you", "your", "yourself", "yours"),
    "he": PronounForms("him", "his", "himself", "his"),
    "she": PronounForms("her", "her", "herself", "hers"),
    "it": PronounForms("it", "its", "itself", "its"),
    "we": PronounForms("us", "our", "ourselves", "ours"),
    "they": PronounForms("them", "their", "themselves", "theirs"),
}
POSSESSIVE_PRONOUNS = {subject: forms.independent for subject, forms in PRONOUN_FORMS.items() if subject != "it"}


def get_pronoun_forms(subject_form: str) -> PronounForms:
    return PRONOUN_FORMS.get(subject_form, PronounForms(subject_form, subject_form, subject_form, subject_form))


def get_reflexive_form(pronoun: Word) -> str:
    is_plural_you = pronoun.has(Feature.SECOND) and pronoun.has(Feature.PLURAL)
    return "yourselves" if is_plural_you else get_pronoun_forms(pronoun.english).reflexive


def is_same_person(first: Word, second: Word) -> bool:
    return first.english == second.english
