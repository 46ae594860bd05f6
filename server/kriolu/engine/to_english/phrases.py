"""Match multi-word forms and idioms, and rewrite their slots into English order."""

import re
from collections import defaultdict
from collections.abc import Iterator, Sequence
from dataclasses import dataclass, replace
from functools import lru_cache

from kriolu.contracts import Dialect
from kriolu.engine.to_english.morphology import SuffixRule, list_stems
from kriolu.engine.to_english.normalization import SourceWord, list_spellings
from kriolu.engine.to_english.readings import Reading
from kriolu.engine.to_english.slots import build_words, list_fillers, strip_final_slot
from kriolu.engine.to_english.tagger import Edge
from kriolu.engine.to_english.vocabulary import Form
from kriolu.engine.to_english.word_index import WordIndex, get_dialect_penalty
from kriolu.engine.to_english.words import Category, Feature, Word
from kriolu.spelling import KeyLevel, get_spelling_key, get_spelling_keys
from kriolu.text import fold_text

CACHE_SIZE = 8192
PATTERN_PART = re.compile(r"\{\w+\}|[^\W_]+")
COMPOUND_HYPHEN = re.compile(r"-(?=\w{4}|mon\b|dia\b)(?!nhos|bzot|bosê)")
FINAL_VOWEL = re.compile(r"(?<=\w[^aiu])[iu]$|(?<=^[dk])[iu]$")
MAX_GREETING_LENGTH = 3
GREETING = re.compile(
    "good |happy|Merry|thank|see you|welcome|excuse me|hello|congratulations|of course|all the best|please$"
)
PHRASE_VARIANT_WEIGHT = 2
DIFFERENT_WORD_RESPELLING_COUNT = 5
SAME_SOUND_RESPELLING_COUNT = 0.3
GREETING_BONUS = 4.0
UNLIKELY_END_PENALTY = 8.0
WORD_BONUS = 1.6
RESPELLING_PENALTY = 1.2
IDIOM_SCORE = -2.0
PREPOSITIONS = frozenset({"di", "de", "d", "ku", "na", "pa"})
CLAUSE_LINKS = frozenset({"y", "i", "mas", "ma", "nton", "pamodi", "kantu"})
ADJUNCT_STARTS = frozenset({"na", "onti", "oji", "otu", "y", "mas", "pamodi", "tudu"})
STATIVE_HEADS = frozenset({"ten", "tene", "sta", "ta", "e"})
INTENSIFIERS = frozenset({"txeu", "mutu", "muitu", "mut", "tantu", "tcheu"})
IRREGULAR_PAST_STEMS = {"tinha": "ten", "tevi": "ten", "tava": "ta", "era": "e", "foi": "e", "baba": "bai"}
STEM_ALIASES = {"ba": "bai", "poi": "po", "po": "poi", "ser": "e", "e": "ser"}


@dataclass(frozen=True, slots=True)
class Pattern:
    """`keys` holds the phrase key of each word and the text of each slot, such as "{person}"."""

    keys: tuple[str, ...]
    parts: tuple[str, ...]
    form: Form


@dataclass(frozen=True, slots=True)
class Match:
    end: int
    allows_comma: bool
    fillers: tuple[tuple[str, Reading], ...] = ()
    literal_indexes: tuple[int, ...] = ()
    intensifier_index: int | None = None


class PhraseIndex:
    def __init__(self, forms: Sequence[Form], word_index: WordIndex) -> None:
        self._word_index = word_index
        # Indexed by the first key and then by the last literal key, which the sentence must contain.
        self._patterns_by_key: dict[str, dict[str, list[Pattern]]] = defaultdict(lambda: defaultdict(list))
        forms = [variant for form in forms for variant in _list_variants(strip_final_slot(form))]
        parts = [tuple(PATTERN_PART.findall(fold_text(form.text))) for form in forms]
        words = list({part for form_parts in parts for part in form_parts if not part.startswith("{")})
        keys = dict(zip(words, map(_shorten_key, get_spelling_keys(words, KeyLevel.SOUND)), strict=True))
        for form, form_parts in zip(forms, parts, strict=True):
            pattern = Pattern(tuple(keys.get(part, part) for part in form_parts), form_parts, form)
            if literal_keys := [key for key in pattern.keys if not key.startswith("{")]:
                self._patterns_by_key[pattern.keys[0]][literal_keys[-1]].append(pattern)
        self._slot_keys = [key for key in self._patterns_by_key if key.startswith("{")]

    def find_edges(
        self, sources: Sequence[SourceWord], readings: Sequence[Sequence[Reading]], dialect: Dialect
    ) -> Iterator[Edge]:
        matcher = _Matcher(sources, readings)
        for start, source in enumerate(sources):
            for pattern, inflection in self._list_candidates(source, matcher.sentence_keys):
                for match in matcher.match(pattern, start):
                    word = self._create_word(pattern, match, sources, dialect)
                    word = inflection.inflect(word) if isinstance(inflection, SuffixRule) else word
                    word = word.add_features(Feature.PAST) if inflection is Feature.PAST else word
                    if _is_valid_match(start, match, word, sources):
                        edge = _create_edge(start, match, word, sources)
                        is_unlikely = _splits_noun_phrase(word, match, readings)
                        is_unlikely |= _ends_in_stressed_verb(word, sources[match.end - 1], readings[match.end - 1])
                        yield replace(edge, score=edge.score - UNLIKELY_END_PENALTY * is_unlikely)

    def _list_candidates(
        self, source: SourceWord, sentence_keys: set[str]
    ) -> Iterator[tuple[Pattern, SuffixRule | Feature | None]]:
        """Yield the patterns that can start at `source`, each with the inflection of its first word."""
        form = fold_text(source.form)
        for key in (*map(get_phrase_key, list_spellings(form)), *self._slot_keys):
            yield from ((pattern, None) for pattern in self._find_patterns(key, sentence_keys))
        stems: list[tuple[str, SuffixRule | Feature | None]] = [*list_stems(form)]
        stems += [(IRREGULAR_PAST_STEMS[form], Feature.PAST)] if form in IRREGULAR_PAST_STEMS else []
        stems += [(STEM_ALIASES[form], None)] if form in STEM_ALIASES else []
        for stem, inflection in stems:
            categories = inflection.categories if isinstance(inflection, SuffixRule) else (Category.VERB,)
            for pattern in self._find_patterns(get_phrase_key(stem), sentence_keys | {get_phrase_key(stem)}):
                if pattern.form.word.is_a(*categories):
                    yield pattern, inflection

    def _find_patterns(self, first_key: str, sentence_keys: set[str]) -> list[Pattern]:
        patterns = self._patterns_by_key.get(first_key, {})
        return [pattern for key in sorted(sentence_keys & patterns.keys()) for pattern in patterns[key]]

    def _create_word(self, pattern: Pattern, match: Match, sources: Sequence[SourceWord], dialect: Dialect) -> Word:
        form, word = pattern.form, pattern.form.word
        if form.is_grammar_word:
            score = 2 * word.score
        else:
            score = self._word_index.score_sense(word) if word.entry and not word.is_a(Category.PHRASE) else IDIOM_SCORE
        typed_parts = [fold_text(sources[index].form).replace("-", "") for index in match.literal_indexes]
        known_parts = [part for part in pattern.parts if not part.startswith("{")]
        respelled_count = sum(map(_count_respellings, typed_parts, known_parts))
        is_prepositional_verb = word.is_a(Category.VERB) and len(known_parts) == 2 and known_parts[1] in PREPOSITIONS
        is_prepositional_verb &= not word.has(Feature.TAKES_PERSON)
        score += (
            0 if is_prepositional_verb else WORD_BONUS * (len(known_parts) - 1)
        ) - RESPELLING_PENALTY * respelled_count
        score += GREETING_BONUS * bool(word.is_a(Category.PHRASE) and GREETING.match(word.english))
        score -= PHRASE_VARIANT_WEIGHT * form.penalty + get_dialect_penalty(form, dialect)
        if word.is_a(Category.VERB) and pattern.parts[0] in STATIVE_HEADS:
            word = word.add_features(Feature.STATIVE)
        source_text = " ".join(sources[index].text for index in match.literal_indexes).replace(" -", "-")
        return replace(word, score=score, source=source_text)


class _Matcher:
    def __init__(self, sources: Sequence[SourceWord], readings: Sequence[Sequence[Reading]]) -> None:
        self._sources = sources
        self._readings = readings
        self._keys = [_list_word_keys(source.form) if not source.copied_unit else set() for source in sources]
        self.sentence_keys: set[str] = set().union(*self._keys)

    def match(self, pattern: Pattern, start: int) -> Iterator[Match]:
        keys, allows_comma = pattern.keys, "," in pattern.form.text
        if keys[0].startswith("{"):
            return self._extend(keys, Match(start, allows_comma))
        return self._extend(keys[1:], Match(start + 1, allows_comma, literal_indexes=(start,)))

    def _extend(self, keys: Sequence[str], match: Match) -> Iterator[Match]:
        index = match.end
        if not keys:
            yield match
        elif index == len(self._sources):
            return
        elif keys[0].startswith("{"):
            for end, filler in list_fillers(keys[0], self._readings, index):
                yield from self._extend(keys[1:], replace(match, end=end, fillers=(*match.fillers, (keys[0], filler))))
        elif keys[0] in self._keys[index]:
            next_match = replace(match, end=index + 1, literal_indexes=(*match.literal_indexes, index))
            yield from self._extend(keys[1:], next_match)
        elif self._sources[index].form == "," and match.allows_comma:
            yield from self._extend(keys, replace(match, end=index + 1))
        elif self._sources[index].form in INTENSIFIERS and match.literal_indexes and match.intensifier_index is None:
            yield from self._extend(keys, replace(match, end=index + 1, intensifier_index=index))


def _list_word_keys(form: str) -> set[str]:
    is_plural = len(form) > 4 and form.endswith("s")
    return {get_phrase_key(spelling) for spelling in (*list_spellings(form), form[:-1] if is_plural else form)}


@lru_cache(CACHE_SIZE)
def get_phrase_key(form: str) -> str:
    """Return a key that also ignores the final vowels that Barlavento drops."""
    return _shorten_key(get_spelling_key(form, KeyLevel.SOUND))


def _shorten_key(sound_key: str) -> str:
    return re.sub("m$", "n", FINAL_VOWEL.sub("", sound_key))


def _count_respellings(typed: str, known: str) -> float:
    """The phrase key ignores a final vowel, but "partu" for "parti" is another word rather than a dropped vowel."""
    is_other_vowel = {typed[-1:], known[-1]} == {"i", "u"} or (len(known) > 2 and typed in (f"{known}i", f"{known}u"))
    if is_other_vowel or {typed, known} == {"si", "se"}:
        return DIFFERENT_WORD_RESPELLING_COUNT
    if len(known) == 1 or typed.startswith(known):
        return 0
    typed_keys = {get_spelling_key(spelling) for spelling in list_spellings(typed)}
    if get_spelling_key(known) in typed_keys:
        return SAME_SOUND_RESPELLING_COUNT
    return 1 if get_spelling_key(known).rstrip("iu") in {key.rstrip("iu") for key in typed_keys} else 2.5


def _list_variants(form: Form) -> list[Form]:
    """A hyphenated compound may be one source word, and a state such as hunger takes "ten", "tene" or "sta ku"."""
    verb, _, rest = form.text.partition(" ")
    if rest and COMPOUND_HYPHEN.search(form.text):
        return [form, replace(form, text=COMPOUND_HYPHEN.sub("", form.text))]
    if verb in ("ten", "tene") and not form.is_grammar_word:
        return [form, replace(form, text=f"sta ku {rest}"), replace(form, text=f"ta k {rest}", penalty=1)]
    return [form]


def _is_valid_match(start: int, match: Match, word: Word, sources: Sequence[SourceWord]) -> bool:
    """A clause idiom must be a whole clause, and a question only where the source may be one."""
    if word.is_a(Category.VERB) and word.lemma.partition(" ")[0].endswith("e") and sources[start].form[-1] in "rlst":
        return False  # Barlavento drops the final vowel of a noun or adjective, but never of a verb.
    if match.intensifier_index is not None:
        return word.is_a(Category.VERB)
    if word.lemma.startswith("e ") and word.is_a(Category.ADVERB, Category.SUBORDINATOR):
        return sources[-1].text != "?"
    if not word.is_a(Category.PHRASE) or word.english == "please" or not (word.entry or word.has(Feature.IDIOMATIC)):
        return True
    previous = sources[start - 1] if start else None
    following = sources[match.end] if match.end < len(sources) else None
    is_greeting = match.end - start <= MAX_GREETING_LENGTH and GREETING.match(word.english) is not None
    starts_clause = previous is None or previous.copied_unit is not None or previous.form in CLAUSE_LINKS
    if word.has(Feature.TAKES_VERB, Feature.TAKES_PERSON, Feature.TAKES_OBJECT):
        return starts_clause and _fits_final_mark(word, sources[-1].text)
    ends_clause = following is None or (following.copied_unit is not None and not following.text[0].isdigit())
    if word.has(Feature.IDIOMATIC) and following and not word.has(Feature.INTERROGATIVE) and word.english[:2] != "I ":
        ends_clause |= following.form in ADJUNCT_STARTS
    is_addressed = following is not None and is_greeting and (following.is_capitalized or following.form == "nha")
    is_delimited = (starts_clause or is_greeting) and (ends_clause or is_addressed or (is_greeting and starts_clause))
    return is_delimited and _fits_final_mark(word, following.text if following else "")


def _splits_noun_phrase(word: Word, match: Match, readings: Sequence[Sequence[Reading]]) -> bool:
    """Return whether the idiom ends in a noun that the next word modifies, as in "korta dedu grandi"."""
    if not word.is_a(Category.VERB, Category.ADVERB) or match.end >= len(readings):
        return False
    last_word, next_word = (
        max((reading[0] for reading in readings[index]), key=lambda each: each.score)
        for index in (match.end - 1, match.end)
    )
    return last_word.is_a(Category.NOUN) and (next_word.is_a(Category.ADJECTIVE) or next_word.lemma == "di")


def _ends_in_stressed_verb(word: Word, last_source: SourceWord, last_readings: Sequence[Reading]) -> bool:
    """The phrase key ignores the accent that tells "pa kazá" (to marry) from "pa kaza" (home)."""
    is_stressed_verb = last_source.form[-1] in "áêí" and any(
        reading[0].is_a(Category.VERB) for reading in last_readings
    )
    return word.is_a(Category.ADVERB, Category.NOUN) and is_stressed_verb


def _fits_final_mark(phrase: Word, mark: str) -> bool:
    return mark != "." if phrase.has(Feature.INTERROGATIVE) else "?" not in mark or " " not in phrase.english


def _create_edge(start: int, match: Match, word: Word, sources: Sequence[SourceWord]) -> Edge:
    words = build_words(word, dict(match.fillers))
    if match.intensifier_index is not None:
        source_text = sources[match.intensifier_index].text
        intensifier = Word(Category.ADVERB, "a lot", "txeu", frozenset({Feature.EMPHATIC}), source=source_text)
        words = (*words, intensifier)
    score = word.score + WORD_BONUS * len(match.fillers) / 2
    last_source = sources[match.end - 1]
    ends_with_object = word.is_a(Category.VERB) and word.lemma.count(" ") > 0 and len(last_source.form) > 2
    last_category = Category.NOUN if ends_with_object and word.has(Feature.IDIOMATIC) else word.category
    if word.is_a(Category.VERB) and last_source.form in PREPOSITIONS:
        last_category = Category.PREPOSITION
    return Edge(start, match.end, words, score, word.category, last_category)
