"""Transcription of Kriolu text into IPA, for the dictionary and the voice."""

import re
from collections.abc import Iterable

from kriolu.contracts import Dialect
from kriolu.engine.segmentation import Token, TokenKind, split_sentences
from kriolu.lexicon import Lexicon, PartOfSpeech
from kriolu.pronunciation.exceptions import LexiconItem
from kriolu.pronunciation.numbers import spell_number
from kriolu.pronunciation.spelling_rules import convert_to_ipa
from kriolu.sound_rules import derive_form
from kriolu.text import OBJECT_CLITICS

UNSTRESSED_WORD = re.compile("bu|da|de|di|dja|ja|ka|ki|ku|ma|na|nha|nhu|no|nu|pa|sa|se|si|ta|te|y")
VERB_WITH_CLITIC = re.compile(rf"(?P<verb>\w+)-(?P<clitic>{OBJECT_CLITICS})")


class Transcriber:
    def __init__(self, lexicon: Lexicon, exceptions: Iterable[LexiconItem]) -> None:
        self._exceptions = {(item.grapheme, item.dialect): item.phoneme for item in exceptions}
        verbs = {entry.santiago for entry in lexicon.entries if entry.pos is PartOfSpeech.VERB}
        other_words = {entry.santiago for entry in lexicon.entries if entry.pos is not PartOfSpeech.VERB}
        self._unambiguous_fogo_verbs = {derive_form(verb, Dialect.FOGO) for verb in verbs - other_words}

    def transcribe_form(self, form: str, dialect: Dialect, *, is_verb: bool = False) -> str:
        """Return the IPA of a dictionary form, without punctuation. With `is_verb`, its first word is a verb."""
        tokens = [token for sentence in split_sentences(form) for token in sentence.tokens]
        return " ".join(
            ipa
            for index, token in enumerate(tokens)
            for ipa in self.transcribe_token(token, dialect, is_verb=is_verb and index == 0)
        )

    def transcribe_token(self, token: Token, dialect: Dialect, *, is_verb: bool = False) -> list[str]:
        """Return the IPA of each word that `token` is read as: none for punctuation, links and emoji."""
        if token.kind is TokenKind.NUMBER:
            words = [derive_form(word, dialect) for word in spell_number(token.text)]
        else:
            words = [token.text] if token.kind is TokenKind.WORD else []
        return " ".join(self._transcribe_word(word.lower(), dialect, is_verb=is_verb) for word in words).split()

    def _transcribe_word(self, word: str, dialect: Dialect, *, is_verb: bool) -> str:
        if (word, dialect) in self._exceptions:
            return self._exceptions[word, dialect]
        if match := VERB_WITH_CLITIC.fullmatch(word):
            return _transcribe_verb_with_clitic(match["verb"], match["clitic"], dialect)
        if "-" in word:
            return " ".join(self._transcribe_word(part, dialect, is_verb=False) for part in word.split("-"))
        # Fogo stresses a verb's last vowel, although its spelling does not show that.
        is_fogo_verb = dialect is Dialect.FOGO and (is_verb or word in self._unambiguous_fogo_verbs)
        has_stress = is_verb or not UNSTRESSED_WORD.fullmatch(word)
        return convert_to_ipa(word, dialect, stresses_last_vowel=is_fogo_verb, has_stress=has_stress)


def _transcribe_verb_with_clitic(verb: str, clitic: str, dialect: Dialect) -> str:
    """An object pronoun draws the stress to the verb's last vowel, and Sotavento -m only nasalizes that vowel."""
    if clitic == "m" and dialect is not Dialect.BARLAVENTO:
        return convert_to_ipa(verb + "n", dialect, stresses_last_vowel=True)
    clitic_ipa = "w" if clitic == "u" else convert_to_ipa(clitic, dialect, has_stress=False)
    return convert_to_ipa(verb, dialect, stresses_last_vowel=True) + clitic_ipa
