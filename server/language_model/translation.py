import logging
from dataclasses import replace

from kriolu.contracts import Language, TranslationRequest, TranslationResult
from kriolu.engine.model import BuiltInTranslationModel
from kriolu.ngrams import split_words
from kriolu.word_frequencies import get_zipf_frequency
from language_model.client import ChatClient, LanguageModelError
from language_model.prompts import build_translation_instructions
from language_model.references import ReferenceIndex
from language_model.validation import validate_revision

logger = logging.getLogger(__name__)

MIN_DRAFT_SIMILARITY = 35
MIN_ENGLISH_ZIPF_FREQUENCY = 3


class RevisingTranslationModel:
    """Has a language model revise the built-in draft, and returns the draft if that fails."""

    def __init__(self) -> None:
        self._built_in_model = BuiltInTranslationModel()
        self._references = ReferenceIndex()
        self._client = ChatClient()

    def translate(self, request: TranslationRequest) -> TranslationResult:
        draft = self._built_in_model.translate(request)
        try:
            return _apply_revision(draft, self._request_revision(request, draft))
        except LanguageModelError as error:
            logger.warning("Returning the built-in translation: %s.", error)
            return draft

    def _request_revision(self, request: TranslationRequest, draft: TranslationResult) -> str:
        entry_ids = [gloss.entry_id for gloss in draft.glosses if gloss.entry_id]
        data = {
            "source": request.text,
            "draft": draft.target_text,
            "entries": self._references.find_entries(
                request.text, request.source_lang, request.dialect, used_entry_ids=entry_ids
            ),
            "examples": self._references.find_examples(request.text, request.source_lang),
        }
        is_target_kriolu = request.source_lang is Language.ENGLISH
        return validate_revision(
            self._client.request_text(instructions=build_translation_instructions(request), data=data),
            source=request.text,
            draft=draft.target_text,
            is_known_word=self._references.is_kriolu_word if is_target_kriolu else _is_english_word,
            min_similarity=MIN_DRAFT_SIMILARITY,
        )


def _is_english_word(word: str) -> bool:
    return get_zipf_frequency(word) >= MIN_ENGLISH_ZIPF_FREQUENCY


def _apply_revision(draft: TranslationResult, revision: str) -> TranslationResult:
    """Keep only the annotations of words that the revision still contains."""
    revised_words = set(split_words(revision))

    def is_retained(text: str) -> bool:
        return revised_words.issuperset(split_words(text))

    return replace(
        draft,
        target_text=revision,
        glosses=tuple(gloss for gloss in draft.glosses if is_retained(gloss.target_text)),
        guessed_words=tuple(filter(is_retained, draft.guessed_words)),
        unknown_words=tuple(filter(is_retained, draft.unknown_words)),
    )
