import pytest

from kriolu.contracts import Dialect
from kriolu.engine.to_english.words import Category, Feature


def find_word(words, source_text):
    return next(word for word in words if word.source == source_text)


@pytest.mark.parametrize(
    ("text", "source_text", "expected"),
    [
        ("Bu kaza é grandi.", "kaza", Category.NOUN),
        ("El ta kaza manhan.", "kaza", Category.VERB),
        ("Es karu é novu.", "Es", Category.DETERMINER),
        ("Es ta kanta.", "Es", Category.SUBJECT),
        ("El fla ma el ta kanta.", "ma", Category.COMPLEMENTIZER),
        ("El ka sabi nha nómi.", "sabi", Category.VERB),
        ("Es pexi sta sabi.", "sabi", Category.ADJECTIVE),
        ("N odja Rosa onti.", "Rosa", Category.NAME),
    ],
)
def test_context_decides_the_category(analyze, text, source_text, expected):
    assert find_word(analyze(text), source_text).category is expected


@pytest.mark.parametrize(
    ("text", "source_text", "expected"),
    [
        ("El ta kantaba.", "kantaba", Feature.PAST),
        ("Karu labadu onti.", "labadu", Feature.PASSIVE),
        ("Nha janélas é novu.", "janélas", Feature.PLURAL),
    ],
)
def test_suffix_becomes_a_feature(analyze, text, source_text, expected):
    assert find_word(analyze(text), source_text).has(expected)


def test_ta_is_a_copula_before_a_place_in_barlavento(analyze):
    assert find_word(analyze("Pedro ta na mar.", Dialect.BARLAVENTO), "ta").is_a(Category.COPULA)


def test_clause_idiom_does_not_match_part_of_a_clause(translate):
    assert translate("N ka sabe kanta.").target_text == "I don't know how to sing."
