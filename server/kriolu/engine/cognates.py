"""Guesses for words that the lexicon lacks, from the learned vocabulary that English and Kriolu share."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache

from rapidfuzz import fuzz, process

from kriolu.grouping import group_values
from kriolu.lexicon import PartOfSpeech
from kriolu.spelling import KeyLevel, SubstitutionRule, apply_rules, get_spelling_key, get_spelling_keys
from kriolu.text import fold_text
from kriolu.tsv import DATA_DIRECTORY, read_rows

MIN_STEM_LENGTH = 3
MIN_FUZZY_WORD_LENGTH = 7
MIN_FUZZY_SIMILARITY = 87
FINAL_VOWELS = "aeiou"


@dataclass(frozen=True, slots=True)
class SuffixRule:
    english: str
    kriolu: str
    pos: PartOfSpeech


@cache
def load_suffix_rules() -> tuple[SuffixRule, ...]:
    """Return the rules in file order, which lists a longer suffix before the shorter ones that it ends with."""
    rows = read_rows(DATA_DIRECTORY / "cognate_suffixes.tsv", ("english", "kriolu", "pos"))
    return tuple(
        SuffixRule(row.get_required("english"), row.get_required("kriolu"), row.get_choice("pos", PartOfSpeech))
        for row in rows
    )


@cache
def load_letter_rules() -> tuple[SubstitutionRule, ...]:
    rows = read_rows(DATA_DIRECTORY / "cognate_letters.tsv", ("pattern", "replacement", "example"))
    return tuple((re.compile(row.get_required("pattern"), re.MULTILINE), row["replacement"]) for row in rows)


def guess_kriolu_word(english_lemma: str, pos: PartOfSpeech) -> str | None:
    """Return the Santiago cognate of `english_lemma`, or None when no suffix rule for `pos` applies."""
    lemma = english_lemma.lower()
    for rule in load_suffix_rules():
        stem = lemma.removesuffix(rule.english)
        if rule.pos is pos and stem != lemma and len(stem) >= MIN_STEM_LENGTH:
            # The suffix's first letter decides the sound of the stem's last one, as in "agency".
            context_letter = "i" if rule.english[0] in "eiy" else "a" if rule.english[0] in "aou" else "_"
            return apply_rules(stem + context_letter, load_letter_rules())[:-1] + rule.kriolu
    return None


class EnglishCognateIndex:
    """Lists the words of `english_words`, which is sorted by frequency, that a Kriolu word may be a cognate of."""

    def __init__(self, english_words: Sequence[str]) -> None:
        respelled_words = apply_rules("\n".join(english_words), load_letter_rules()).split("\n")
        self._words_by_key = group_values(get_spelling_keys(respelled_words, KeyLevel.SOUND), english_words)
        self._keys_by_initial = group_values((key[:1] for key in self._words_by_key), self._words_by_key)

    def find_words(self, kriolu_word: str) -> list[str]:
        """Return the English words that the suffix and letter rules give, most likely first."""
        return [word for key in _list_english_keys(fold_text(kriolu_word)) for word in self._words_by_key.get(key, ())]

    def find_similar_words(self, kriolu_word: str) -> list[str]:
        """Return the English words that are close to a result of the rules, closest first."""
        keys = _list_english_keys(fold_text(kriolu_word)) if len(kriolu_word) >= MIN_FUZZY_WORD_LENGTH else []
        matches = [
            match
            for key in keys
            for match in process.extract(
                key, self._keys_by_initial.get(key[:1], ()), scorer=fuzz.ratio, score_cutoff=MIN_FUZZY_SIMILARITY
            )
        ]
        matches.sort(key=lambda match: -match[1])
        return [word for key, *_ in matches for word in self._words_by_key[key]]


def _list_english_keys(word: str) -> list[str]:
    """Return the keys that the English cognate of the folded Kriolu `word` may have, most specific first."""
    rules = [rule for rule, suffix in _list_folded_suffixes() if word.endswith(suffix) and word != suffix]
    stem = word.rstrip(FINAL_VOWELS)
    spellings = [word[: -len(rule.kriolu)] + apply_rules(f"_{rule.english}", load_letter_rules())[1:] for rule in rules]
    spellings += [word, stem, f"{stem}e"] if len(stem) > MIN_STEM_LENGTH else []
    return [get_spelling_key(spelling, KeyLevel.SOUND) for spelling in dict.fromkeys(spellings)]


@cache
def _list_folded_suffixes() -> list[tuple[SuffixRule, str]]:
    return sorted(((rule, fold_text(rule.kriolu)) for rule in load_suffix_rules()), key=lambda pair: -len(pair[1]))
