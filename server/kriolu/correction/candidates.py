"""The Kriolu readings of recognized words, each with a cost in negative log-probability units."""

import re
from collections import defaultdict
from collections.abc import Iterator
from dataclasses import dataclass

from rapidfuzz.distance import Levenshtein

from kriolu.contracts import Dialect
from kriolu.correction.vocabulary import Spelling, Vocabulary
from kriolu.spelling import KeyLevel, apply_rules, get_spelling_key
from kriolu.text import fold_text
from kriolu.tsv import DATA_DIRECTORY, read_rows

LETTER_EDIT_COST = 0.1
SPELLING_EDIT_COST = 1.0
SOUND_EDIT_COST = 8.5
ALTERNATIVE_COST = 1.0
OTHER_FORM_COST = 2.0
OTHER_WORD_COST = 14.0
MERGE_COST = 2.0
SPLIT_COST = 1.5
UNKNOWN_WORD_COST = 10.0
MAX_CANDIDATES = 12
MAX_FUNCTION_WORD_LENGTH = 4
# The keys would drop these from a merged word: "nome é" would be read as "nómi", and "h de" as "di".
UNMERGEABLE_WORDS = frozenset({"é", "h"})
ELIDED_PREPOSITION = re.compile(r"d'(\w.*)")

# How a recognizer attaches an object pronoun to a verb, and the pronoun in Sotavento and in Barlavento.
CLITIC_ENDINGS = (
    (re.compile("(.+)[ -](?:me|m|um|mim)"), "m", "m"),
    (re.compile("(.+[aeiouáéêí])m"), "m", "m"),
    (re.compile("(.+[ãõ])o"), "m", "m"),
    (re.compile("(.+)[ -]?(?:bu|bo|b|vo)"), "bu", "b"),
    (re.compile("(.+)[ -]?(?:l|le|lo|lhe)"), "l", "l"),
    (re.compile("(.+)[ -]?(?:nu|no|nos)"), "nu", "nos"),
)
# Regular differences between a Portuguese word and its Kriolu descendant that the sound key does not cover.
PORTUGUESE_ALTERNATIVES = tuple(
    (re.compile(pattern), replacement)
    for pattern, replacement in (
        ("(?<=[aei])r$", ""),  # The infinitive's -r.
        ("ou$", "a"),
        ("^a(?=...)", ""),
        ("^es(?=[^aeiou])", "s"),
        ("^e(?=[mn][^aeiou])", ""),
        ("ei", "e"),
        ("ão$", "an"),
        ("ã$", "an"),
        ("ãe$", "ai"),
        ("(?<=..[^aeiou])[eo]$", ""),  # A vowel added to a Barlavento word.
    )
)
# Portuguese spelling to ALUPEC, for a word that the vocabulary lacks.
RESPELLING_RULES = tuple(
    (re.compile(pattern), replacement)
    for pattern, replacement in (
        ("(?<=[aeiou])s(?=[aeiou])", "z"),
        ("ss|ç|c(?=[eiéêí])", "s"),
        ("t?ch", "tx"),
        ("qu(?=[eiéêí])|[cq]", "k"),
        ("g(?=[eiéêí])", "j"),
        ("rr", "r"),
        ("^h(?=.)", ""),
        ("ão$", "on"),
        ("m(?=[pb]|$)", "n"),
        ("o(?=s?$)", "u"),
    )
)


@dataclass(frozen=True, slots=True)
class Candidate:
    text: str
    santiago_text: str
    cost: float


class CandidateFinder:
    def __init__(self, vocabulary: Vocabulary) -> None:
        self._vocabulary = vocabulary
        self._function_words: dict[str, list[tuple[str, str]]] = defaultdict(list)
        for row in read_rows(DATA_DIRECTORY / "recognizer_words.tsv", ("recognized", "santiago", "barlavento")):
            for recognized in row.get_list("recognized"):
                self._function_words[recognized].append((row.get_required("santiago"), row.get_required("barlavento")))

    def is_recognized_function_word(self, word: str) -> bool:
        return word in self._function_words

    def is_known_word(self, word: str, dialect: Dialect) -> bool:
        """Whether lower-case `word` is in the standard spelling of `dialect`."""
        is_function_word = any(candidate.text == word for candidate in self._read_function_word(word, dialect))
        return is_function_word or self._vocabulary.contains_form(word, dialect)

    def find_candidates(self, recognized: str, dialect: Dialect) -> list[Candidate]:
        """Return the cheapest readings of one lower-case word, or of two separated by a space."""
        if match := ELIDED_PREPOSITION.fullmatch(recognized):
            prefix = "d'" if dialect is Dialect.BARLAVENTO else "di "
            candidates = self.find_candidates(match[1], dialect)
            return [Candidate(prefix + each.text, f"di {each.santiago_text}", each.cost) for each in candidates]
        candidates = [*self._read_function_word(recognized, dialect), *self._read_with_clitic(recognized, dialect)]
        words = recognized.split()
        if len(words) == 1:
            max_edits = min(2, (len(recognized) - 1) // 3)
            candidates += self._read_word(recognized, dialect, max_edits=max_edits)
            candidates += self._read_as_two_words(recognized, dialect)
            respelled = apply_rules(recognized, RESPELLING_RULES)
            candidates.append(Candidate(respelled, respelled, UNKNOWN_WORD_COST))
        elif UNMERGEABLE_WORDS.isdisjoint(words):
            candidates += self._read_word("".join(words), dialect, extra_cost=MERGE_COST)
        cheapest: dict[tuple[str, str], Candidate] = {}
        for candidate in sorted(candidates, key=lambda each: each.cost):
            cheapest.setdefault((candidate.text, candidate.santiago_text), candidate)
        return list(cheapest.values())[:MAX_CANDIDATES]

    def _read_function_word(self, recognized: str, dialect: Dialect) -> Iterator[Candidate]:
        for santiago, barlavento in self._function_words.get(recognized, ()):
            yield Candidate(barlavento if dialect is Dialect.BARLAVENTO else santiago, santiago, cost=0)

    def _read_word(
        self, recognized: str, dialect: Dialect, *, max_edits: int = 0, extra_cost: float = 0, verbs_only: bool = False
    ) -> Iterator[Candidate]:
        alternatives = {pattern.sub(replacement, recognized) for pattern, replacement in PORTUGUESE_ALTERNATIVES}
        for text in (recognized, *sorted(alternatives - {recognized})):
            is_original = text == recognized
            base_cost = extra_cost + (0 if is_original else ALTERNATIVE_COST)
            # Folding would turn ç into c, which the keys read as k.
            key_text = text.replace("ç", "s")
            spelling_key, sound_key = get_spelling_key(key_text), get_spelling_key(key_text, KeyLevel.SOUND)
            for spelling, edit_count in self._vocabulary.find_spellings(sound_key, max_edits if is_original else 0):
                if spelling.word.is_verb or not verbs_only:
                    cost = (
                        base_cost + SOUND_EDIT_COST * edit_count + _get_spelling_cost(spelling, spelling_key, dialect)
                    )
                    # The keys and the language model ignore accents and case, so the letters break their ties.
                    form = spelling.word.get_form(dialect)
                    cost += LETTER_EDIT_COST * Levenshtein.distance(text, form if is_original else spelling.text)
                    yield Candidate(form, spelling.word.santiago, cost)

    def _read_with_clitic(self, recognized: str, dialect: Dialect) -> Iterator[Candidate]:
        for pattern, sotavento_clitic, barlavento_clitic in CLITIC_ENDINGS:
            match = pattern.fullmatch(recognized)
            if not match:
                continue
            clitic = barlavento_clitic if dialect is Dialect.BARLAVENTO else sotavento_clitic
            for verb in self._read_word(match[1].strip(" -"), dialect, verbs_only=True):
                yield Candidate(f"{verb.text}-{clitic}", f"{verb.santiago_text}-{sotavento_clitic}", verb.cost)

    def _read_as_two_words(self, recognized: str, dialect: Dialect) -> Iterator[Candidate]:
        """A recognizer joins a short grammar word to the next word: "cata" for "ka ta"."""
        for index in range(2, min(MAX_FUNCTION_WORD_LENGTH + 1, len(recognized) - 1)):
            for first in self._read_function_word(recognized[:index], dialect):
                rest = recognized[index:]
                for second in (*self._read_function_word(rest, dialect), *self._read_word(rest, dialect)):
                    santiago_text = f"{first.santiago_text} {second.santiago_text}"
                    yield Candidate(f"{first.text} {second.text}", santiago_text, SPLIT_COST + second.cost)


def _get_spelling_cost(spelling: Spelling, recognized_key: str, dialect: Dialect) -> float:
    """A variant or another dialect's form costs more, and much more when it is a different word."""
    form_distance = Levenshtein.normalized_distance(
        fold_text(spelling.text), fold_text(spelling.word.get_form(dialect))
    )
    other_form_cost = OTHER_FORM_COST + OTHER_WORD_COST * form_distance**2 if form_distance else 0
    return SPELLING_EDIT_COST * Levenshtein.distance(recognized_key, spelling.spelling_key) + other_form_cost
