import pytest

from kriolu.contracts import Dialect
from kriolu.engine.segmentation import split_sentences
from kriolu.engine.to_english.translator import KrioluToEnglishTranslator
from kriolu.idioms import load_idioms
from kriolu.lexicon import load_lexicon


@pytest.fixture(scope="session")
def to_english_translator():
    return KrioluToEnglishTranslator(load_lexicon(), load_idioms())


@pytest.fixture(scope="session")
def translate(to_english_translator):
    def translate_text(text, dialect=Dialect.SANTIAGO):
        tokens = [token for sentence in split_sentences(text) for token in sentence.tokens]
        return to_english_translator.translate_sentence(tokens, dialect)

    return translate_text


@pytest.fixture(scope="session")
def analyze(to_english_translator):
    def analyze_text(text, dialect=Dialect.SANTIAGO):
        return to_english_translator.analyze_sentence(split_sentences(text)[0].tokens, dialect)

    return analyze_text
