"""Rules that turn one ALUPEC word into IPA: letters, stress, vowel quality and dialect features."""

import re
from dataclasses import dataclass

from kriolu.contracts import Dialect
from kriolu.pronunciation.phonemes import NASAL_MARK, STRESS_MARK
from kriolu.text import strip_accents

VOWEL_LETTERS = "aeiouáéíóúâêôãõ"
ACCENTED_VOWELS = {"á": "a", "é": "ɛ", "í": "i", "ó": "ɔ", "ú": "u", "â": "ɐ", "ê": "e", "ô": "o", "ã": "ɐ", "õ": "o"}
CONSONANTS = {"tx": "tʃ", "dj": "dʒ", "nh": "ɲ", "lh": "ʎ", "x": "ʃ", "j": "ʒ", "g": "ɡ", "r": "ɾ", "rr": "r"}
GLIDES = {"i": "j", "u": "w"}
NASAL_VOWELS = {"a": "ɐ", "ɛ": "e", "ɔ": "o", "ɒ": "ɐ", "ə": "e"}
VOICED_CONSONANTS = frozenset({"b", "d", "ɡ", "v", "z", "ʒ", "dʒ", "m", "n", "ɲ", "l", "r", "ɾ"})
# Names and loans keep Portuguese or English letters.
FOREIGN_SPELLINGS = (
    ("tch", "tx"),
    ("[cs]h", "x"),
    ("ph", "f"),
    ("c(?=[eiéêí])|ç", "s"),
    ("qu(?=[eiéêí])|ck|[cq]", "k"),
    ("(?<![nl])h", ""),
    ("y", "i"),
    ("m(?=[pb])", "n"),
    (r"([bdfgklmnpstvz])\1", r"\1"),
)
GRAPHEME_PATTERN = re.compile(
    f"(?P<vowel>[{VOWEL_LETTERS}])(?P<nasal>n(?![h{VOWEL_LETTERS}]))?|tx|dj|nh|lh|rr|[a-gi-z]"
)


@dataclass
class Segment:
    symbol: str
    is_vowel: bool = False
    is_nasal: bool = False
    is_accented: bool = False


def convert_to_ipa(word: str, dialect: Dialect, *, stresses_last_vowel: bool = False, has_stress: bool = True) -> str:
    """Return the IPA of lower-case `word`. Letters outside the Latin alphabet are skipped."""
    word = _replace_foreign_spellings(word)
    segments = _split_segments(word)
    _mark_falling_glides(segments)
    stress_index = _find_stress_index(word, segments, stresses_last_vowel=stresses_last_vowel) if has_stress else None
    _mark_rising_glides(segments, stress_index)
    _reduce_unstressed_vowels(segments, stress_index, dialect)
    if dialect is Dialect.BARLAVENTO:
        _palatalize_coda_sibilants(segments)
    symbols = [
        NASAL_VOWELS.get(each.symbol, each.symbol) + NASAL_MARK if each.is_nasal else each.symbol for each in segments
    ]
    if stress_index is not None:
        symbols.insert(_find_onset_index(segments, stress_index), STRESS_MARK)
    return "".join(symbols)


def _replace_foreign_spellings(word: str) -> str:
    word = "".join(letter if letter in VOWEL_LETTERS + "ç" else strip_accents(letter) for letter in word)
    for pattern, replacement in FOREIGN_SPELLINGS:
        word = re.sub(pattern, replacement, word)
    return word


def _split_segments(word: str) -> list[Segment]:
    segments = []
    for match in GRAPHEME_PATTERN.finditer(word):
        if vowel := match["vowel"]:
            is_nasal = bool(match["nasal"]) or vowel in "ãõ"
            symbol = ACCENTED_VOWELS.get(vowel, vowel)
            segments.append(Segment(symbol, is_vowel=True, is_nasal=is_nasal, is_accented=vowel in ACCENTED_VOWELS))
        else:
            grapheme = "rr" if match[0] == "r" and match.start() == 0 else match[0]
            segments.append(Segment(CONSONANTS.get(grapheme, grapheme)))
    return segments


def _can_be_glide(segment: Segment) -> bool:
    return segment.is_vowel and segment.symbol in GLIDES and not segment.is_accented and not segment.is_nasal


def _mark_falling_glides(segments: list[Segment]) -> None:
    for index in range(1, len(segments)):
        if segments[index - 1].is_vowel and _can_be_glide(segments[index]):
            segments[index] = Segment(GLIDES[segments[index].symbol])


def _mark_rising_glides(segments: list[Segment], stress_index: int | None) -> None:
    for index in range(len(segments) - 1):
        if index != stress_index and segments[index + 1].is_vowel and _can_be_glide(segments[index]):
            segments[index] = Segment(GLIDES[segments[index].symbol])


def _find_stress_index(word: str, segments: list[Segment], *, stresses_last_vowel: bool) -> int | None:
    vowel_indexes = [index for index, segment in enumerate(segments) if segment.is_vowel]
    if not vowel_indexes:
        return None
    if stresses_last_vowel or len(vowel_indexes) == 1:
        return vowel_indexes[-1]
    if word.endswith("menti"):
        return vowel_indexes[-2]
    accented_indexes = [index for index in vowel_indexes if segments[index].is_accented]
    if accented_indexes:
        return accented_indexes[-1]
    ends_in_weak_syllable = re.search("([aeo]|(?<![aeiou])[iu]|[aeou]i[ou]|jen)s?$", word)
    return vowel_indexes[-2 if ends_in_weak_syllable else -1]


def _reduce_unstressed_vowels(segments: list[Segment], stress_index: int | None, dialect: Dialect) -> None:
    for index, segment in enumerate(segments):
        if index == stress_index or segment.is_accented:
            continue
        is_pretonic = stress_index is not None and index < stress_index
        if segment.symbol == "a":
            segment.symbol = "ɒ" if dialect is Dialect.FOGO and is_pretonic else "ɐ"
        if segment.symbol == "e" and dialect is Dialect.BARLAVENTO and not is_pretonic:
            segment.symbol = "ə"


def _palatalize_coda_sibilants(segments: list[Segment]) -> None:
    for segment, following in zip(segments, [*segments[1:], Segment("")], strict=False):
        if segment.symbol in {"s", "z"} and not following.is_vowel and following.symbol not in GLIDES.values():
            segment.symbol = "ʒ" if following.symbol in VOICED_CONSONANTS else "ʃ"


def _find_onset_index(segments: list[Segment], vowel_index: int) -> int:
    """Return the index at which the syllable of the vowel at `vowel_index` starts."""
    first_index = vowel_index
    while first_index > 0 and not segments[first_index - 1].is_vowel:
        first_index -= 1
    if first_index == 0:
        return 0
    symbols = [segment.symbol for segment in segments[first_index:vowel_index]]
    onset = re.search(r"([pbtdkɡfv] [ɾl] |\S+ )?([jw] )?$", "".join(f"{symbol} " for symbol in symbols))
    return vowel_index - len(onset[0].split()) if onset else vowel_index
