import pytest

from kriolu.contracts import Dialect
from kriolu.sound_rules import derive_form


@pytest.mark.parametrize(
    ("santiago", "expected"),
    [("kanta", "kantá"), ("bende", "bendê"), ("djanta", "jantá"), ("modja", "moiá"), ("kai", "kai")],
)
def test_barlavento_verb_is_stressed_on_its_last_vowel(santiago, expected):
    assert derive_form(santiago, Dialect.BARLAVENTO, is_verb=True) == expected


@pytest.mark.parametrize(
    ("santiago", "expected"),
    [("dedu", "ded"), ("altu", "ólt"), ("spedju", "spei"), ("fidju", "fidj"), ("irman", "irmã"), ("nason", "nasãu")],
)
def test_barlavento_rules_apply_to_other_words(santiago, expected):
    assert derive_form(santiago, Dialect.BARLAVENTO) == expected


def test_n_before_a_dropped_vowel_stays_a_consonant():
    assert derive_form("Líbanu", Dialect.BARLAVENTO) == "Líban"


@pytest.mark.parametrize(
    ("santiago", "expected"),
    [("kurason", "kurasan"), ("altu", "artu"), ("mudjer", "mudjê"), ("bon", "bon"), ("ilha", "ilha"), ("sal", "sal")],
)
def test_fogo_rules_apply_only_where_documented(santiago, expected):
    assert derive_form(santiago, Dialect.FOGO) == expected
