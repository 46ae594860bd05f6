"""The words of degree that can stand inside a verb idiom, as in "tene un poku di fómi"."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass, replace

from kriolu.engine.to_english.analysis.normalization import SourceWord
from kriolu.engine.to_english.analysis.readings import Reading
from kriolu.engine.to_english.inflection import compare_adjective
from kriolu.engine.to_english.word_classes import PREPOSITIONS, SEMANTIC_CLASSES
from kriolu.engine.to_english.words import Category, Feature, Word
from kriolu.text import fold_text

MAX_INTENSIFIER_LENGTH = 3
MAX_NEGATION_DISTANCE = 4
COMPARISON_LINKS = frozenset({"di", "d", "ki", "k"})
OBJECT_PRONOUNS = frozenset({"me", "you", "him", "her", "us", "them"})
INNER_ADJECTIVE = re.compile(r"(?<= a )(?:good|bad|hard|long) ")
DETERMINED_HEAD = re.compile(r"\b(?:an?|the|some|any|no|of|at|in|to|on|good|bad)\b")
VERB_AND_ADJECTIVE = re.compile(r"(?:be|feel|get) (?!(?:an?|the|some|in|on|at|out|to|under|like|very|too)\b)\w.*")


@dataclass(frozen=True, slots=True)
class Intensifier:
    """`degree` precedes an idiom's adjective, `quantifier` its noun, and `adverb` follows any other idiom."""

    lemma: str
    degree: str
    quantifier: str
    adverb: str


INTENSIFIERS = {
    **dict.fromkeys(
        ("txeu", "tcheu", "mutu", "muitu", "mut", "txeu di", "bastanti"), Intensifier("txeu", "", "a lot of", "a lot")
    ),
    **dict.fromkeys(("tantu", "tont"), Intensifier("tantu", "so", "so much", "so much")),
    **dict.fromkeys(
        ("un poku di", "un bokadu di", "un bokadinhu di"), Intensifier("un poku", "a little", "a little", "")
    ),
    **dict.fromkeys(("ninhun", "nenhun"), Intensifier("ninhun", "", "any", "at all")),
    "un grandi": Intensifier("txeu", "very", "a lot of", ""),
    "mas": Intensifier("mas", "more", "more", "more"),
}
NEGATED_MORE = Intensifier("mas", "", "any more", "anymore")
FIRST_WORDS = frozenset(text.split()[0] for text in INTENSIFIERS)


@dataclass(frozen=True, slots=True)
class IntensifierMatch:
    intensifier: Intensifier
    source: str
    end: int
    next_word_senses: frozenset[str]
    next_noun_senses: frozenset[str]


def find_intensifiers(
    sources: Sequence[SourceWord], readings: Sequence[Sequence[Reading]], start: int
) -> Iterator[IntensifierMatch]:
    if fold_text(sources[start].form) not in FIRST_WORDS:
        return
    is_negated = any(word.form == "ka" for word in sources[max(start - MAX_NEGATION_DISTANCE, 0) : start])
    for end in range(start + 1, min(start + MAX_INTENSIFIER_LENGTH, len(sources) - 1) + 1):
        source = " ".join(word.text for word in sources[start:end])
        intensifier = INTENSIFIERS.get(fold_text(source))
        if intensifier and (intensifier.lemma != "mas" or sources[end].form not in COMPARISON_LINKS):
            intensifier = NEGATED_MORE if is_negated and intensifier.lemma == "mas" else intensifier
            senses = frozenset(word.english for word, *_ in readings[end])
            noun_senses = frozenset(word.english for word, *_ in readings[end] if word.is_a(Category.NOUN))
            yield IntensifierMatch(intensifier, source, end, senses, noun_senses)


def can_intensify(word: Word, match: IntensifierMatch) -> bool:
    """Only a stative idiom takes a final "more": "ten más sodadi" is "miss more", but "anda más faxi" is literal."""
    adverb = match.intensifier.adverb
    takes_adverb = word.has(Feature.STATIVE) if adverb == "more" else bool(adverb)
    return word.is_a(Category.VERB) and (takes_adverb or bool(find_inner_modifier(word, match)))


def find_inner_modifier(verb: Word, match: IntensifierMatch) -> str:
    """Return the English that goes inside `verb`, as in "be so hungry" and "make more noise", or an empty string."""
    if VERB_AND_ADJECTIVE.fullmatch(verb.english):
        return match.intensifier.degree
    if INNER_ADJECTIVE.search(verb.english) and match.intensifier.lemma == "txeu":
        return "very"
    complement = verb.english.partition(" ")[2]
    if complement not in match.next_word_senses - OBJECT_PRONOUNS - PREPOSITIONS:
        return ""
    return match.intensifier.quantifier if complement in match.next_noun_senses else match.intensifier.degree or "very"


def add_intensifier(words: Reading, match: IntensifierMatch) -> Reading:
    """Return the idiom's `words` with the intensifier of `match` in its English position."""
    verb, intensifier = words[0], match.intensifier
    if modifier := find_inner_modifier(verb, match):
        adjective = INNER_ADJECTIVE.search(verb.english) if modifier == "very" else None
        index = adjective.start() if adjective else verb.english.index(" ") + 1
        modified, space, remainder = verb.english[index:].partition(" ")
        is_comparative = modifier == "more" and VERB_AND_ADJECTIVE.fullmatch(verb.english)
        modified = compare_adjective(modified, is_superlative=False) if is_comparative else f"{modifier} {modified}"
        english = f"{verb.english[:index]}{modified}{space}{remainder}"
        return replace(verb, english=english, source=f"{verb.source} {match.source}"), *words[1:]
    head, _, noun = words[-1].english.rpartition(" ")
    if noun in SEMANTIC_CLASSES["idiom_mass_noun"] and not DETERMINED_HEAD.search(head):
        english = f"{head} {intensifier.quantifier} {noun}".strip()
        return *words[:-1], replace(words[-1], english=english, source=f"{words[-1].source} {match.source}".strip())
    features = frozenset({Feature.EMPHATIC})
    return *words, Word(Category.ADVERB, intensifier.adverb, intensifier.lemma, features, source=match.source)
