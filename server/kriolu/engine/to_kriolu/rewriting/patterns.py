"""The index of multi-word patterns: idioms, phrases and the lexicon's multi-word entries."""

import re
import sys
from collections import defaultdict
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass, replace

from kriolu.engine.to_kriolu.analysis.normalization import expand_contraction
from kriolu.engine.to_kriolu.grammar import FUNCTION_WORD_CATEGORIES
from kriolu.engine.to_kriolu.words import WORD_CLASSES, Word
from kriolu.idioms import Direction, Idiom, IdiomKind, Slot
from kriolu.lexicon import Entry, Lexicon, PartOfSpeech

PATTERN_ELEMENT = re.compile(r"\{\w+\}|[\w'-]+|,")
SHIFTING_PARTICLES = ("up", "down", "out", "off", "away", "back", "aside")
POS_KINDS = {
    PartOfSpeech.NOUN: IdiomKind.NOUN,
    PartOfSpeech.PRONOUN: IdiomKind.NOUN,
    PartOfSpeech.VERB: IdiomKind.VERB,
    PartOfSpeech.ADJECTIVE: IdiomKind.ADJECTIVE,
    PartOfSpeech.ADVERB: IdiomKind.ADVERB,
    PartOfSpeech.PREPOSITION: IdiomKind.PREPOSITION,
    PartOfSpeech.CONJUNCTION: IdiomKind.CONJUNCTION,
    PartOfSpeech.INTERJECTION: IdiomKind.CLAUSE,
    PartOfSpeech.PHRASE: IdiomKind.CLAUSE,
}


@dataclass(frozen=True, slots=True)
class Pattern:
    """English words and slots, translated by `idiom` or else by one of the lexicon's `entries`."""

    elements: tuple[str | Slot, ...]
    kind: IdiomKind
    idiom: Idiom | None = None
    entries: tuple[Entry, ...] = ()

    @property
    def literals(self) -> list[str]:
        return [element for element in self.elements if not isinstance(element, Slot)]

    @property
    def is_verbal(self) -> bool:
        return self.kind in (IdiomKind.VERB, IdiomKind.STATIVE)


class PatternIndex:
    def __init__(self, lexicon: Lexicon, idioms: Iterable[Idiom]) -> None:
        idiom_patterns = [
            Pattern(_parse_elements(idiom.english), idiom.kind, idiom)
            for idiom in idioms
            if idiom.direction is not Direction.TO_ENGLISH
        ]
        written_patterns = [*idiom_patterns, *_list_lexicon_patterns(lexicon)]
        patterns = sorted([*written_patterns, *_list_variants(written_patterns)], key=_get_priority)
        self._patterns_by_word: dict[str, list[tuple[int, tuple[str, ...], Pattern]]] = defaultdict(list)
        for rank, pattern in enumerate(patterns):
            if pattern.literals:
                entry = (rank, tuple(pattern.literals), pattern)
                self._patterns_by_word[max(pattern.literals, key=len)].append(entry)

    def find_candidates(self, words: Sequence[Word]) -> list[Pattern]:
        """Return the patterns whose words all occur in the sentence, the most specific first."""
        forms = {part for word in words for part in (*word.text.split(), word.lemma, word.text.removesuffix("s"))}
        entries = (entry for form in forms for entry in self._patterns_by_word.get(form, ()))
        matches = {rank: pattern for rank, literals, pattern in entries if forms.issuperset(literals)}
        return [matches[rank] for rank in sorted(matches)]


def _get_priority(pattern: Pattern) -> tuple[int, int, bool]:
    return -len(pattern.literals), -len(pattern.elements), Slot.OBJECT in pattern.elements


def _parse_elements(english: str) -> tuple[str | Slot, ...]:
    elements: list[str | Slot] = []
    for text in PATTERN_ELEMENT.findall(english.lower().replace("’", "'")):
        elements.extend([Slot(text[1:-1])] if text.startswith("{") else map(sys.intern, expand_contraction(text)))
    return tuple(elements)


def _list_variants(patterns: Sequence[Pattern]) -> Iterator[Pattern]:
    """Derive "put up {object}" from "put {object} up", and "that is a shame" from "it is a shame"."""
    written_elements = {pattern.elements for pattern in patterns}
    for pattern in patterns:
        match pattern.elements:
            case (verb, Slot.OBJECT | Slot.PERSON as slot, particle) if pattern.idiom and pattern.is_verbal:
                if particle in SHIFTING_PARTICLES and (verb, particle) not in written_elements:
                    yield replace(pattern, elements=(verb, particle, slot))
            case ("it", *predicate) if pattern.kind is IdiomKind.CLAUSE and len(predicate) > 2:
                if ("that", *predicate) not in written_elements:
                    yield replace(pattern, elements=("that", *predicate))


def _list_lexicon_patterns(lexicon: Lexicon) -> Iterator[Pattern]:
    groups: dict[tuple[str, IdiomKind], list[Entry]] = defaultdict(list)
    for entry in lexicon.entries:
        kind, english = POS_KINDS[entry.pos], entry.english.lower()
        if (" " in english or kind is IdiomKind.CLAUSE) and english not in FUNCTION_WORD_CATEGORIES:
            groups[english, kind].append(entry)
    for (english, kind), entries in groups.items():
        elements = _parse_elements(english)
        if " ".join(elements) != english and len(elements) == 1:
            continue  # A chat spelling, such as "yeah", must not take over the word that it expands to.
        yield Pattern(elements, kind, entries=tuple(entries))
        if kind is IdiomKind.VERB and len(elements) == 2 and elements[1] in WORD_CLASSES["particle"]:
            yield Pattern((elements[0], Slot.OBJECT, elements[1]), kind, entries=tuple(entries))
