"""The analysis stage: from tokens to corrected, tagged and lemmatized words."""

from collections.abc import Sequence

from kriolu.engine.segmentation import Token
from kriolu.engine.to_kriolu.analysis.homophones import expand_homophone
from kriolu.engine.to_kriolu.analysis.inflection_repair import mark_adjectival_participles
from kriolu.engine.to_kriolu.analysis.known_words import KnownWords
from kriolu.engine.to_kriolu.analysis.names import NameRecognizer
from kriolu.engine.to_kriolu.analysis.normalization import split_words
from kriolu.engine.to_kriolu.analysis.tag_repair import repair_tags
from kriolu.engine.to_kriolu.analysis.tagging import Tagger
from kriolu.engine.to_kriolu.analysis.typos import TypoCorrector
from kriolu.engine.to_kriolu.rules import apply_rules
from kriolu.engine.to_kriolu.words import Word
from kriolu.lexicon import Lexicon


class EnglishAnalyzer:
    def __init__(self, lexicon: Lexicon, known_words: KnownWords) -> None:
        self._lexicon = lexicon
        self._tagger = Tagger(lexicon)
        self._name_recognizer = NameRecognizer(lexicon, self._tagger)
        self._known_words = known_words
        self._typo_corrector = TypoCorrector(self._known_words.is_english_word)

    def analyze_tokens(self, tokens: Sequence[Token]) -> list[Word]:
        words = split_words(tokens)
        apply_rules(words, [expand_homophone])
        for index, word in enumerate(words):
            may_be_name = (word.is_capitalized and index > 0) or self._known_words.is_kriolu_word(word.text)
            if not word.copied_unit and not may_be_name:
                word.text = self._typo_corrector.correct_word(word.text, is_capitalized=word.is_capitalized)
        words = self._tagger.tag_words(words)
        self._name_recognizer.mark_names(words)
        repair_tags(words)
        mark_adjectival_participles(words, self._lexicon)
        return words
