"""The interfaces that the server calls, and the values that cross them."""

from collections.abc import Mapping
from dataclasses import dataclass
from enum import StrEnum
from typing import Protocol


class Language(StrEnum):
    ENGLISH = "en"
    KRIOLU = "kea"


class Dialect(StrEnum):
    SANTIAGO = "santiago"
    FOGO = "fogo"
    BARLAVENTO = "barlavento"


class Addressee(StrEnum):
    """The referent of English "you", which selects the Kriolu pronoun."""

    INFORMAL = "informal"
    ELDER_MAN = "elderMan"
    ELDER_WOMAN = "elderWoman"
    PLURAL = "plural"


@dataclass(frozen=True)
class TranslationRequest:
    text: str
    source_lang: Language
    dialect: Dialect
    addressee: Addressee = Addressee.INFORMAL


@dataclass(frozen=True)
class Gloss:
    """Source words, the target words that they became, and the dictionary entry used, if any."""

    source_text: str
    target_text: str
    entry_id: str | None


@dataclass(frozen=True)
class TranslationResult:
    """A translation. `has_addressee` is true when English source text has a "you" or a command."""

    target_text: str
    glosses: tuple[Gloss, ...] = ()
    guessed_words: tuple[str, ...] = ()
    unknown_words: tuple[str, ...] = ()
    has_addressee: bool = False


class TranslationModel(Protocol):
    def translate(self, request: TranslationRequest) -> TranslationResult: ...


class TranscriptCorrector(Protocol):
    def correct(self, raw_transcript: str, dialect: Dialect, word_corrections: Mapping[str, str]) -> str:
        """Respell a Portuguese recognizer's transcript as Kriolu.

        `word_corrections` maps lower-case recognized words (one, or several joined by spaces)
        to the replacements learned from users' fixes, and takes precedence over the lexicon.
        """
        ...


class NothingToSpeakError(ValueError):
    """The text has no pronounceable word."""


class SpeechTooLongError(ValueError):
    """The text expands to more speech than one request may synthesize, as a long list of numbers does."""


class VoiceEngineError(RuntimeError):
    """The speech synthesizer failed or timed out."""


class VoiceEngine(Protocol):
    def synthesize(self, text: str, dialect: Dialect) -> bytes:
        """Return MP3 audio of Kriolu `text`, or raise one of the three errors above."""
        ...
