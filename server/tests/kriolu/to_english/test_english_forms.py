import pytest

from kriolu.engine.to_english.inflection import (
    choose_indefinite_article,
    compare_adjective,
    derive_adverb,
    pluralize_noun,
)
from kriolu.engine.to_english.verbs.conjugation import Agreement, Conjugation, conjugate_verb
from kriolu.engine.to_english.verbs.tense import Tense


@pytest.mark.parametrize(
    ("phrase", "tense", "flag", "expected"),
    [
        ("give up", Tense(), None, ("", "gives up")),
        ("eat", Tense(is_past=True), "is_negative", ("didn't", "eat")),
        ("eat", Tense(), "is_inverted", ("does", "eat")),
        ("be hungry", Tense(is_past=True), "is_inverted", ("was", "hungry")),
        ("can", Tense(modal="will"), None, ("will", "be able to")),
        ("can", Tense(is_past=True), "is_negative", ("couldn't", "")),
        ("send", Tense(is_perfect=True), "is_passive", ("has", "been sent")),
        ("rain", Tense(is_perfect=True, is_progressive=True), None, ("has", "been raining")),
        ("sell", Tense(is_past=True, modal="used to"), "is_inverted", ("did", "use to sell")),
    ],
)
def test_verb_is_conjugated_with_the_auxiliaries_that_it_needs(phrase, tense, flag, expected):
    flags = {name: name == flag for name in ("is_passive", "is_negative", "is_inverted")}

    assert conjugate_verb(phrase, tense, Agreement.THIRD_SINGULAR, **flags) == Conjugation(*expected)


@pytest.mark.parametrize(
    ("singular", "expected"),
    [
        ("person", "people"),
        ("bus stop", "bus stops"),
        ("cup of tea", "cups of tea"),
        ("son-in-law", "sons-in-law"),
        ("grandchild", "grandchildren"),
        ("pants", "pants"),
    ],
)
def test_plural_inflects_the_head_noun(singular, expected):
    assert pluralize_noun(singular) == expected


@pytest.mark.parametrize(
    ("adjective", "expected"),
    [("big", "bigger"), ("easy", "easier"), ("good", "better"), ("tired", "more tired"), ("famous", "more famous")],
)
def test_only_short_adjectives_take_a_comparative_suffix(adjective, expected):
    assert compare_adjective(adjective, is_superlative=False) == expected


@pytest.mark.parametrize(
    ("adjective", "expected"), [("easy", "easily"), ("simple", "simply"), ("good", "well"), ("hard", "hard")]
)
def test_adjective_gives_its_adverb(adjective, expected):
    assert derive_adverb(adjective) == expected


@pytest.mark.parametrize(("word", "expected"), [("egg", "an"), ("hour", "an"), ("euro", "a"), ("house", "a")])
def test_indefinite_article_follows_the_sound(word, expected):
    assert choose_indefinite_article(word) == expected
