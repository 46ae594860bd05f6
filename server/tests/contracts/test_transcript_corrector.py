import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from kriolu.contracts import Dialect
from tests.support.factories import build_text_strategy


def test_correct_kriolu_is_unchanged(corrector):
    assert corrector.correct("N kre bai kaza", Dialect.SANTIAGO, {}) == "N kre bai kaza"


@pytest.mark.parametrize("dialect", Dialect)
def test_numbers_are_unchanged(corrector, dialect):
    assert "18:45" in corrector.correct("barco ta sai 18:45", dialect, {})


def test_one_calls_word_corrections_do_not_affect_the_next(corrector):
    expected_transcript = corrector.correct("nha casa", Dialect.SANTIAGO, {})

    corrector.correct("nha casa", Dialect.SANTIAGO, {"casa": "kazóna"})

    assert corrector.correct("nha casa", Dialect.SANTIAGO, {}) == expected_transcript


@settings(derandomize=True, deadline=None, max_examples=40)
@given(text=build_text_strategy(), dialect=st.sampled_from(Dialect))
def test_any_valid_text_gets_a_transcript(corrector, text, dialect):
    assert corrector.correct(text, dialect, {}).strip()
