"""The phoneme inventory, with each phoneme's mnemonic in the Portuguese voice of espeak-ng."""

import re
import unicodedata

STRESS_MARK = "ˈ"
NASAL_MARK = "\u0303"
SYLLABIC_N = "n\u0329"
# The voice has no ɒ; its ɔ is the nearest vowel.
ORAL_VOWELS = {"a": "a", "ɐ": "&", "e": "e", "ɛ": "E", "i": "i", "o": "o", "ɔ": "O", "ɒ": "O", "u": "u", "ə": "@"}
NASAL_VOWELS = {vowel + NASAL_MARK: f"{ORAL_VOWELS[vowel]}~" for vowel in "ɐeiou"}
ASCII_CONSONANTS = {consonant: consonant for consonant in "bdfjklmnpstvwz"}
OTHER_CONSONANTS = {"tʃ": "tS", "dʒ": "dZ", "ʃ": "S", "ʒ": "Z", "ɲ": "n^", "ʎ": "l^", "ɾ": "*", "r": "R2", "ɡ": "g"}
MNEMONICS = {STRESS_MARK: "'", SYLLABIC_N: "n-"} | ORAL_VOWELS | NASAL_VOWELS | ASCII_CONSONANTS | OTHER_CONSONANTS
PHONEME_PATTERN = re.compile("|".join([*sorted(MNEMONICS, key=len, reverse=True), "."]))


def split_phonemes(ipa: str) -> list[str]:
    """Split the IPA of one word into phonemes and stress marks, or raise `ValueError` for an unknown symbol."""
    phonemes: list[str] = PHONEME_PATTERN.findall(unicodedata.normalize("NFD", ipa))
    unknown_symbols = [phoneme for phoneme in phonemes if phoneme not in MNEMONICS]
    if unknown_symbols:
        raise ValueError(f"IPA {ipa!r} has symbols outside the phoneme inventory: {unknown_symbols}")
    return phonemes
