from concurrent.futures import ThreadPoolExecutor

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from kriolu.contracts import Addressee, Dialect, Language, TranslationRequest
from kriolu.lexicon import load_lexicon
from tests.support.factories import build_text_strategy

SENTENCES = {Language.ENGLISH: "I want water.", Language.KRIOLU: "N kre agu."}

pytestmark = pytest.mark.parametrize("source_lang", Language)


def translate(model, text, source_lang, dialect=Dialect.SANTIAGO):
    return model.translate(TranslationRequest(text, source_lang, dialect))


@pytest.mark.parametrize("dialect", Dialect)
def test_every_direction_and_dialect_changes_the_text(model, source_lang, dialect):
    assert translate(model, SENTENCES[source_lang], source_lang, dialect).target_text not in (
        "",
        SENTENCES[source_lang],
    )


@pytest.mark.parametrize("span", ["🙏🏽", "€25", "18:45", "https://example.org/house", "ana@example.org"])
def test_a_protected_span_is_unchanged(model, source_lang, span):
    assert span in translate(model, f"{SENTENCES[source_lang]} {span}", source_lang).target_text


def test_line_breaks_are_kept(model, source_lang):
    text = "\n\n".join([SENTENCES[source_lang]] * 2)

    assert translate(model, text, source_lang).target_text.count("\n\n") == 1


def test_glosses_refer_to_dictionary_entries(model, source_lang):
    entry_ids = {gloss.entry_id for gloss in translate(model, SENTENCES[source_lang], source_lang).glosses}

    assert entry_ids <= {None, *(entry.id for entry in load_lexicon().entries)}


def test_concurrent_calls_give_the_sequential_results(model, source_lang):
    texts = [f"{SENTENCES[source_lang]} {index}" for index in range(8)]

    with ThreadPoolExecutor(8) as executor:
        results = list(executor.map(lambda text: translate(model, text, source_lang), texts))

    assert results == [translate(model, text, source_lang) for text in texts]


@settings(derandomize=True, deadline=None, max_examples=40)
@given(text=build_text_strategy(), dialect=st.sampled_from(Dialect), addressee=st.sampled_from(Addressee))
def test_any_valid_text_gets_a_translation(model, source_lang, text, dialect, addressee):
    assert model.translate(TranslationRequest(text, source_lang, dialect, addressee)).target_text.strip()
