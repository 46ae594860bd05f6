import pytest

from kriolu.contracts import Dialect
from kriolu.engine.segmentation import split_sentences
from kriolu.engine.to_english.nouns.reference import Discourse


@pytest.fixture
def translate_last_sentence(to_english_translator):
    def translate_text(text):
        discourse = Discourse()
        results = [
            to_english_translator.translate_sentence(sentence.tokens, Dialect.SANTIAGO, discourse)
            for sentence in split_sentences(text)
        ]
        return results[-1].target_text

    return translate_text


def test_subject_pronoun_takes_the_gender_of_an_earlier_sentence(translate_last_sentence):
    assert translate_last_sentence("Nha irman txiga. El sta kansadu.") == "She is tired."


def test_possessive_takes_the_gender_of_an_earlier_sentence(translate_last_sentence):
    assert translate_last_sentence("Nha tia ka ben. Se fidju sta kansadu.").startswith("Her ")


def test_pronoun_refers_to_a_thing_of_an_earlier_sentence(translate_last_sentence):
    assert translate_last_sentence("N kunpra un karu. El é bon.") == "It is good."


def test_later_person_replaces_an_earlier_one(translate_last_sentence):
    assert translate_last_sentence("Nha irman sai. Nha pai txiga. El sta kansadu.") == "He is tired."


def test_vocative_is_not_an_antecedent(translate_last_sentence):
    assert translate_last_sentence("Mamá, N txiga. El sta kansadu.") == "He is tired."


def test_gender_does_not_carry_over_between_texts(translate_last_sentence):
    translate_last_sentence("Nha irman txiga.")

    assert translate_last_sentence("El sta kansadu.") == "He is tired."
