import logging
from collections.abc import Mapping

from kriolu.contracts import Dialect, Language
from kriolu.correction.corrector import BuiltInTranscriptCorrector
from kriolu.ngrams import split_words
from language_model.client import ChatClient, LanguageModelError
from language_model.prompts import build_correction_instructions
from language_model.references import ReferenceIndex
from language_model.validation import validate_revision

logger = logging.getLogger(__name__)

# A respelling stays closer to its draft than a translation does.
MIN_DRAFT_SIMILARITY = 65


class RevisingTranscriptCorrector:
    """Has a language model revise the built-in draft, and returns the draft if that fails."""

    def __init__(self) -> None:
        self._built_in_corrector = BuiltInTranscriptCorrector()
        self._references = ReferenceIndex()
        self._client = ChatClient()

    def correct(self, raw_transcript: str, dialect: Dialect, word_corrections: Mapping[str, str]) -> str:
        draft = self._built_in_corrector.correct(raw_transcript, dialect, word_corrections)
        data = {
            "source": raw_transcript,
            "draft": draft,
            "corrections": dict(word_corrections),
            "entries": self._references.find_entries(draft, Language.KRIOLU, dialect),
            "examples": self._references.find_examples(draft, Language.KRIOLU),
        }
        try:
            revision = validate_revision(
                self._client.request_text(instructions=build_correction_instructions(dialect), data=data),
                source=raw_transcript,
                draft=draft,
                is_known_word=self._references.is_kriolu_word,
                min_similarity=MIN_DRAFT_SIMILARITY,
            )
            _validate_learned_words(revision, draft=draft, word_corrections=word_corrections)
        except LanguageModelError as error:
            logger.warning("Returning the built-in correction: %s.", error)
            return draft
        return revision


def _validate_learned_words(revision: str, *, draft: str, word_corrections: Mapping[str, str]) -> None:
    learned_words = set(split_words(" ".join(word_corrections.values())))
    if not learned_words.intersection(split_words(draft)).issubset(split_words(revision)):
        raise LanguageModelError("the revision undoes a learned word correction")
