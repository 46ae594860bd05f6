import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from kriolu.contracts import Dialect
from kriolu.correction.corrector import BuiltInTranscriptCorrector
from kriolu.engine.segmentation import find_protected_spans


@pytest.fixture(scope="module")
def corrector():
    return BuiltInTranscriptCorrector()


@pytest.mark.parametrize(
    ("transcript", "expected_text"),
    [
        pytest.param("um cre bai casa", "N kre bai kaza", id="Portuguese spelling"),
        pytest.param("um tem um carro", "N ten un karu", id="pronoun or article by context"),
        pytest.param("ele cata bebe leite", "El ka ta bebe leti", id="merged markers"),
        pytest.param("bu pode ajudam", "Bu pode djuda-m", id="merged object pronoun"),
        pytest.param("um gosta de cachu pa", "N gosta di katxupa", id="split word"),
        pytest.param("bom dia, Joaquim!", "Bon dia, Joaquim!", id="name and punctuation"),
        pytest.param("João cre bai casa", "João kre bai kaza", id="name as the first word"),
        pytest.param("nha nome é Pedro", "Nha nómi é Pedro", id="copula after a vowel"),
        pytest.param("2 h de tempo", "2 h di ténpu", id="silent letter"),
        pytest.param("um copo d'água", "Un kópu di agu", id="elided preposition"),
    ],
)
def test_transcript_is_respelled_as_santiago_kriolu(corrector, transcript, expected_text):
    assert corrector.correct(transcript, Dialect.SANTIAGO, {}) == expected_text


def test_transcript_takes_the_forms_of_the_dialect(corrector):
    assert corrector.correct("bo crê leite", Dialect.BARLAVENTO, {}) == "Bo krê leit"


def test_barlavento_keeps_its_elided_preposition(corrector):
    assert corrector.correct("carro d'bo pai", Dialect.BARLAVENTO, {}) == "Kór d'bo pai"


def test_barlavento_noun_does_not_take_the_stress_of_its_verb(corrector):
    assert corrector.correct("nha casa", Dialect.BARLAVENTO, {}) == "Nha kaza"


@pytest.mark.parametrize("text", ["Nha mai sta na kaza.", "bu sta dretu?", "N kre kel zabunbinha."])
def test_text_in_kriolu_spelling_is_unchanged(corrector, text):
    assert corrector.correct(text, Dialect.SANTIAGO, {}) == text


@pytest.mark.parametrize(
    ("word_corrections", "expected_text"),
    [({"casa": "kazóna"}, "N kre bai kazóna"), ({"bai casa": "ba kasa"}, "N kre ba kasa")],
)
def test_word_corrections_take_precedence(corrector, word_corrections, expected_text):
    assert corrector.correct("um cre bai casa", Dialect.SANTIAGO, word_corrections) == expected_text


@settings(derandomize=True, deadline=None)
@given(text=st.text(max_size=80), dialect=st.sampled_from(Dialect))
def test_protected_spans_survive(corrector, text, dialect):
    corrected_text = corrector.correct(text, dialect, {})

    assert all(span in corrected_text for span in find_protected_spans(text))
