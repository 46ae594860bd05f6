"""Derivation of Barlavento and Fogo forms from Santiago forms, by the rules in docs/spelling.md."""

import re
from functools import lru_cache

from kriolu.contracts import Dialect
from kriolu.text import WORD

CACHE_SIZE = 1024
VOWELS = "aeiouáéíóúâêôã"
CONSONANT = "[bdfgjklmnprstvxzh]"
ACCENTED_VOWEL = re.compile("[áéíóúâêôã]")
SYLLABLE_NUCLEUS = re.compile(f"[{VOWELS}]+")
FINAL_DIPHTHONG = re.compile("[aeou]i$")
DROPPED_FINAL_VOWEL = re.compile(f"{CONSONANT}[ui]$")
A_BEFORE_FINAL_U = re.compile(f"a(?={CONSONANT}+u$)")
DJ_AFTER_VOWEL = re.compile("(?<=[aeoáéóêô])dj(?!i)")
L_BEFORE_CONSONANT = re.compile(f"(?<=[{VOWELS}])l(?=[bdfgjkmnpstvxz])")
FINAL_R = re.compile("[aeiou]r$")
FINAL_VOWEL_ACCENTS = {"a": "á", "e": "ê", "i": "í", "o": "ô", "u": "ú"}
# These words end in -on without deriving from Portuguese -ão.
STABLE_ON_WORDS = frozenset({"bon", "son", "ton", "don", "kon", "baton", "bonbon", "maron", "kupon", "nailon"})


@lru_cache(CACHE_SIZE)
def derive_form(santiago_word: str, dialect: Dialect, *, is_verb: bool = False) -> str:
    """Apply the sound rules of `dialect` to one word, or to each part of a hyphenated word."""
    if dialect is Dialect.FOGO:
        return WORD.sub(lambda match: _derive_fogo_word(match[0]), santiago_word)
    if dialect is Dialect.BARLAVENTO:
        return WORD.sub(
            lambda match: _derive_barlavento_word(match[0], is_verb=is_verb and match.start() == 0), santiago_word
        )
    return santiago_word


def _count_syllables(word: str) -> int:
    return len(SYLLABLE_NUCLEUS.findall(word.lower()))


def _derives_from_ao(word: str) -> bool:
    return word.endswith("on") and word.lower() not in STABLE_ON_WORDS and not ACCENTED_VOWEL.search(word)


def _derive_barlavento_word(word: str, *, is_verb: bool) -> str:
    if _count_syllables(word) < 2:
        return word
    if _derives_from_ao(word):
        word = word[:-2] + "ãu"
    word = word[1:] if word.startswith("dj") else word
    # Before the final vowel drops: the n of Líban, from Líbanu, stays a consonant.
    word = word[:-2] + "ã" if word.endswith("an") else word
    word = _stress_final_vowel(word) if is_verb else _drop_final_vowel(word)
    return DJ_AFTER_VOWEL.sub("i", word)


def _stress_final_vowel(verb: str) -> str:
    if verb[-1] not in FINAL_VOWEL_ACCENTS or FINAL_DIPHTHONG.search(verb):
        return verb
    return verb[:-1].translate(str.maketrans("áéíóúâêô", "aeiouaeo")) + FINAL_VOWEL_ACCENTS[verb[-1]]


def _drop_final_vowel(word: str) -> str:
    if not DROPPED_FINAL_VOWEL.search(word):
        return word
    if word.endswith("u") and not ACCENTED_VOWEL.search(word):
        word = A_BEFORE_FINAL_U.sub("ó", word)
    return word[:-1]


def _derive_fogo_word(word: str) -> str:
    word = L_BEFORE_CONSONANT.sub("r", word)
    if ACCENTED_VOWEL.search(word):
        return word
    if _derives_from_ao(word):
        return word[:-2] + "an"
    if FINAL_R.search(word) and _count_syllables(word) > 1:
        return word[:-2] + FINAL_VOWEL_ACCENTS[word[-2]]
    return word
