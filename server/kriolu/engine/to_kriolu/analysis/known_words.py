"""Whether a typed word is English, Kriolu or neither."""

from kriolu.engine.to_kriolu.analysis.lemmas import find_lemmas
from kriolu.engine.to_kriolu.grammar import FUNCTION_WORD_CATEGORIES, PRONOUN_PERSONS
from kriolu.lexicon import Lexicon
from kriolu.text import fold_text


class KnownWords:
    def __init__(self, lexicon: Lexicon) -> None:
        self._lexicon = lexicon
        self._kriolu_words = frozenset(
            fold_text(form) for entry in lexicon.entries for form in (entry.santiago, *entry.variants)
        )

    def is_english_word(self, text: str) -> bool:
        is_listed = text in FUNCTION_WORD_CATEGORIES or text in PRONOUN_PERSONS or self._lexicon.find_senses(text)
        return bool(is_listed or find_lemmas(text) or self._lexicon.find_senses(text.removesuffix("s")))

    def is_kriolu_word(self, text: str) -> bool:
        return fold_text(text) in self._kriolu_words
