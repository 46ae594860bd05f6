import pytest

from kriolu.contracts import Addressee, Dialect
from kriolu.engine.segmentation import split_sentences
from kriolu.engine.to_kriolu.analysis.analyzer import EnglishAnalyzer
from kriolu.engine.to_kriolu.analysis.known_words import KnownWords
from kriolu.engine.to_kriolu.translator import EnglishToKrioluTranslator
from kriolu.idioms import load_idioms
from kriolu.lexicon import load_lexicon


@pytest.fixture(scope="session")
def analyze_text():
    analyzer = EnglishAnalyzer(load_lexicon(), KnownWords(load_lexicon()))
    return lambda text: analyzer.analyze_tokens(split_sentences(text)[0].tokens)


@pytest.fixture(scope="session")
def translator():
    return EnglishToKrioluTranslator(load_lexicon(), load_idioms())


@pytest.fixture(scope="session")
def translate_text(translator):
    def translate_first_sentence(text, dialect=Dialect.SANTIAGO, addressee=Addressee.INFORMAL):
        return translator.translate_sentence(split_sentences(text)[0].tokens, dialect, addressee)

    return translate_first_sentence
