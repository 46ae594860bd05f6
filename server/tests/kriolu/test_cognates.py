import pytest

from kriolu.engine.cognates import EnglishCognateIndex, guess_kriolu_word
from kriolu.lexicon import PartOfSpeech

INDEX = EnglishCognateIndex(["house", "atmosphere", "diversify", "hybrid", "deflation", "orchestra"])


@pytest.mark.parametrize(
    ("english", "pos", "expected"),
    [
        ("inflation", PartOfSpeech.NOUN, "inflason"),
        ("urgency", PartOfSpeech.NOUN, "urjénsia"),
        ("organize", PartOfSpeech.VERB, "organiza"),
        ("rapidly", PartOfSpeech.ADVERB, "rapidamenti"),
    ],
)
def test_learned_suffix_gives_a_kriolu_cognate(english, pos, expected):
    assert guess_kriolu_word(english, pos) == expected


def test_word_without_a_learned_suffix_has_no_kriolu_cognate():
    assert guess_kriolu_word("shelf", PartOfSpeech.NOUN) is None


@pytest.mark.parametrize(
    ("kriolu", "expected"),
    [("atmusféra", "atmosphere"), ("diversifika", "diversify"), ("íbridu", "hybrid"), ("diflason", "deflation")],
)
def test_rules_find_the_english_cognate(kriolu, expected):
    assert INDEX.find_words(kriolu)[0] == expected


def test_cognate_outside_the_word_list_is_not_invented():
    assert INDEX.find_words("inflason") == []


def test_similar_word_tolerates_one_irregular_letter():
    assert INDEX.find_similar_words("orkrestra")[0] == "orchestra"


def test_unrelated_word_has_no_similar_word():
    assert INDEX.find_similar_words("odjadera") == []
