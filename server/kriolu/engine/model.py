"""The built-in `TranslationModel`, which translates sentence by sentence."""

from collections.abc import Sequence

from kriolu.contracts import Language, TranslationRequest, TranslationResult
from kriolu.engine.segmentation import Sentence, split_sentences
from kriolu.engine.to_english.nouns.reference import Discourse
from kriolu.engine.to_english.translator import KrioluToEnglishTranslator
from kriolu.engine.to_kriolu.translator import EnglishToKrioluTranslator
from kriolu.idioms import load_idioms
from kriolu.lexicon import load_lexicon
from kriolu.word_frequencies import load_word_frequencies


class BuiltInTranslationModel:
    """Loads all its data on construction. `translate` keeps no state and is safe to call from several threads."""

    def __init__(self) -> None:
        # First, so that the later tables reuse the memory in which this one is unpacked.
        load_word_frequencies()
        self._to_kriolu = EnglishToKrioluTranslator(load_lexicon(), load_idioms())
        self._to_english = KrioluToEnglishTranslator(load_lexicon(), load_idioms())

    def translate(self, request: TranslationRequest) -> TranslationResult:
        sentences = split_sentences(request.text)
        results = self._translate_sentences(sentences, request)
        target_text = "".join(
            sentence.leading_whitespace + result.target_text
            for sentence, result in zip(sentences, results, strict=True)
        )
        return TranslationResult(
            target_text=target_text + request.text[len(request.text.rstrip()) :],
            glosses=tuple(gloss for result in results for gloss in result.glosses),
            guessed_words=tuple(dict.fromkeys(word for result in results for word in result.guessed_words)),
            unknown_words=tuple(dict.fromkeys(word for result in results for word in result.unknown_words)),
            has_addressee=any(result.has_addressee for result in results),
        )

    def _translate_sentences(
        self, sentences: Sequence[Sentence], request: TranslationRequest
    ) -> list[TranslationResult]:
        dialect = request.dialect
        if request.source_lang is Language.ENGLISH:
            return [self._to_kriolu.translate_sentence(each.tokens, dialect, request.addressee) for each in sentences]
        discourse = Discourse()
        return [self._to_english.translate_sentence(each.tokens, dialect, discourse) for each in sentences]
