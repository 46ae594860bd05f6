"""Index the multi-word forms and idioms, and score their matches as edges for the tagger."""

import re
import sys
from collections import defaultdict
from collections.abc import Iterator, Sequence
from dataclasses import replace
from functools import lru_cache

from kriolu.contracts import Dialect
from kriolu.engine.to_english.analysis.morphology import SuffixRule, list_stems
from kriolu.engine.to_english.analysis.normalization import SourceWord, list_spellings
from kriolu.engine.to_english.analysis.readings import Reading
from kriolu.engine.to_english.analysis.tagger import Edge
from kriolu.engine.to_english.analysis.vocabulary import Form
from kriolu.engine.to_english.analysis.word_index import WordIndex, get_dialect_penalty
from kriolu.engine.to_english.phrases.intensifiers import add_intensifier
from kriolu.engine.to_english.phrases.modifiers import absorb_adjective
from kriolu.engine.to_english.phrases.phrase_checks import GREETING, is_unlikely_match, is_valid_match
from kriolu.engine.to_english.phrases.phrase_contexts import (
    fits_context,
    is_impersonal,
    is_literal_phrase,
    requires_distinctive_context,
)
from kriolu.engine.to_english.phrases.phrase_matching import (
    WORD_CACHE_SIZE,
    Match,
    Matcher,
    Pattern,
    get_phrase_key,
    list_likely_lemmas,
    shorten_key,
)
from kriolu.engine.to_english.phrases.slot_fillers import Filler, FillerFinder
from kriolu.engine.to_english.phrases.slots import (
    MARKERS_SLOT,
    add_markers_slot,
    build_words,
    convert_to_question,
    strip_final_slot,
)
from kriolu.engine.to_english.words import Category, Feature, Word
from kriolu.spelling import KeyLevel, get_spelling_key, get_spelling_keys
from kriolu.text import fold_text

PATTERN_PART = re.compile(r"\{\w+\}|[^\W_]+")
COMPOUND_HYPHEN = re.compile(r"-(?=\w{4}|(?:mon|dia|l[ai])\b)(?!nhos|bzot|bosê)")
PHRASE_VARIANT_WEIGHT = 2
DIFFERENT_WORD_RESPELLING_COUNT = 5
SAME_SOUND_RESPELLING_COUNT = 0.3
VARIANT_RESPELLING_COUNT = 0.7
GREETING_BONUS = 4.0
CONTEXT_BONUS = 3.0  # A phrase in its required context outranks the literal reading.
UNLIKELY_MATCH_PENALTY = 8.0
WORD_BONUS = 1.6
# The literal reading of a final verb, as in "manda txoma" or after "pa", earns a bonus that the idiom must match.
FINAL_VERB_BONUS = 3.0
FINAL_VERBS = frozenset({"txoma", "prokura", "kre", "debe", "kai", "kaba"})
RESPELLING_PENALTY = 1.2
FILLER_WORD_PENALTY = 0.01  # Breaks the tie between "fidju fémia" as one noun and as two words.
IDIOM_SCORE = -2.0
MIN_FILLER_SCORE = -2.0
PREPOSITIONS = frozenset({"di", "de", "d", "ku", "na", "pa"})
CLAUSE_LINKS = frozenset({"ki", "ma", "si"})
CLAUSE_LINK_ENDINGS = (" if", " that")
SUBJECT_PRONOUNS = frozenset({"n", "bu", "bo", "el", "e", "nu", "no", "nhos", "es"})
STATIVE_HEADS = frozenset({"ten", "tene", "sta", "ta", "e"})
IRREGULAR_PAST_STEMS = {
    "tinha": "ten",
    "tevi": "ten",
    "tive": "ten",
    "tava": "ta",
    "era": "e",
    "foi": "e",
    "baba": "bai",
}
STEM_ALIASES = {"ba": "bai", "poi": "po", "po": "poi", "ser": "e", "e": "ser"}


class PhraseIndex:
    def __init__(self, forms: Sequence[Form], word_index: WordIndex) -> None:
        self._word_index = word_index
        # Indexed by the first key and then by the last literal key, which the sentence must contain.
        self._patterns_by_key: dict[str, dict[str, list[Pattern]]] = defaultdict(lambda: defaultdict(list))
        forms = [add_markers_slot(strip_final_slot(form)) for form in forms if not is_literal_phrase(form)]
        forms = [variant for form in forms for variant in _list_variants(form)]
        parts = [tuple(map(sys.intern, PATTERN_PART.findall(fold_text(form.text)))) for form in forms]
        words = list({part for form_parts in parts for part in form_parts if not part.startswith("{")})
        keys = dict(zip(words, map(shorten_key, get_spelling_keys(words, KeyLevel.SOUND)), strict=True))
        for form, form_parts in zip(forms, parts, strict=True):
            pattern = Pattern(tuple(keys.get(part, part) for part in form_parts), form_parts, form)
            if literal_keys := [key for key in pattern.keys if not key.startswith("{")]:
                self._patterns_by_key[pattern.keys[0]][literal_keys[-1]].append(pattern)
        self._slot_keys = [key for key in self._patterns_by_key if key.startswith("{")]

    def find_edges(
        self, sources: Sequence[SourceWord], readings: Sequence[Sequence[Reading]], dialect: Dialect
    ) -> Iterator[Edge]:
        lemmas = list(map(list_likely_lemmas, sources, readings))
        filler_phrases: dict[int, list[Filler]] = defaultdict(list)
        matcher = Matcher(sources, readings, lemmas, FillerFinder(readings, filler_phrases))
        sentence_keys = matcher.sentence_keys
        slot_candidates = [(each, None) for key in self._slot_keys for each in self._find_patterns(key, sentence_keys)]
        candidates = [
            (start, pattern, inflection)
            for start, source in enumerate(sources)
            for pattern, inflection in (*self._list_candidates(source, lemmas[start], sentence_keys), *slot_candidates)
        ]
        # Patterns without slots are matched first, since their matches can fill the slots of the others.
        for start, pattern, inflection in sorted(candidates, key=lambda candidate: candidate[1].has_slot):
            for match in matcher.match(pattern, start):
                word = self._create_word(pattern, match, sources, lemmas, dialect)
                word = inflection.inflect(word) if isinstance(inflection, SuffixRule) else word
                word = word.add_features(Feature.PAST) if inflection is Feature.PAST else word
                word = convert_to_question(word) if _is_direct_question(start, match, sources) else word
                if not is_valid_match(start, match, word, sources) or not fits_context(word, start, match, readings):
                    continue
                edge = _create_edge(start, _skip_repeated_subject(start, match, word, sources), word, sources)
                if is_unlikely_match(pattern.form, match, sources, readings):
                    edge = absorb_adjective(replace(edge, score=edge.score - UNLIKELY_MATCH_PENALTY), readings)
                elif len(edge.words) == 1 and word.score >= MIN_FILLER_SCORE:
                    filler_phrases[start].append((match.end, edge.words))
                yield edge

    def _list_candidates(
        self, source: SourceWord, lemmas: set[str], sentence_keys: set[str]
    ) -> Iterator[tuple[Pattern, SuffixRule | Feature | None]]:
        """Yield the patterns whose first word can be `source`, each with the inflection of its first word."""
        form = fold_text(source.form)
        for key in sorted({*map(get_phrase_key, (*list_spellings(form), *lemmas))}):
            yield from ((pattern, None) for pattern in self._find_patterns(key, sentence_keys))
        for stem_key, inflection in _list_stem_keys(form):
            categories = inflection.categories if isinstance(inflection, SuffixRule) else (Category.VERB,)
            for pattern in self._find_patterns(stem_key, sentence_keys | {stem_key}):
                if pattern.form.word.is_a(*categories):
                    yield pattern, inflection

    def _find_patterns(self, first_key: str, sentence_keys: set[str]) -> list[Pattern]:
        patterns = self._patterns_by_key.get(first_key, {})
        return [
            pattern
            for key in sorted(sentence_keys & patterns.keys())
            for pattern in patterns[key]
            if all(each in sentence_keys or each.startswith("{") for each in pattern.keys[1:])
        ]

    def _create_word(
        self,
        pattern: Pattern,
        match: Match,
        sources: Sequence[SourceWord],
        lemmas: Sequence[set[str]],
        dialect: Dialect,
    ) -> Word:
        form, word = pattern.form, pattern.form.word
        if form.is_grammar_word:
            score = 2 * word.score
        else:
            score = self._word_index.score_sense(word) if word.entry and not word.is_a(Category.PHRASE) else IDIOM_SCORE
        known_parts = [part for part in pattern.parts if not part.startswith("{")]
        respelled_count = sum(
            _count_respellings(fold_text(sources[index].form).replace("-", ""), part, lemmas[index])
            for index, part in zip(match.literal_indexes, known_parts, strict=True)
        )
        is_prepositional_verb = word.is_a(Category.VERB) and len(known_parts) == 2 and known_parts[1] in PREPOSITIONS
        is_prepositional_verb &= not word.has(Feature.TAKES_PERSON)
        length_bonus = 0 if is_prepositional_verb else WORD_BONUS * (len(known_parts) - 1)
        score += length_bonus - RESPELLING_PENALTY * respelled_count
        takes_infinitive = word.is_a(Category.VERB) and word.has(Feature.TAKES_VERB) and known_parts[-1] == "pa"
        ends_in_verb = known_parts[-1] in FINAL_VERBS or takes_infinitive
        score += FINAL_VERB_BONUS * (ends_in_verb and word.has(Feature.IDIOMATIC))
        score += GREETING_BONUS * bool(word.is_a(Category.PHRASE) and GREETING.match(word.english))
        score += CONTEXT_BONUS * requires_distinctive_context(word)
        score -= PHRASE_VARIANT_WEIGHT * form.penalty + get_dialect_penalty(form, dialect)
        if word.is_a(Category.VERB) and pattern.parts[0] in STATIVE_HEADS:
            word = word.add_features(Feature.STATIVE)
        word = word.add_features(Feature.IMPERSONAL) if is_impersonal(word) else word
        source_text = " ".join(sources[index].text for index in match.literal_indexes).replace(" -", "-")
        return replace(word, score=score, source=source_text)


@lru_cache(WORD_CACHE_SIZE)
def _list_stem_keys(folded_form: str) -> tuple[tuple[str, SuffixRule | Feature | None], ...]:
    """Return the phrase key of each possible stem of `folded_form`, with the inflection that the form adds to it."""
    stems: list[tuple[str, SuffixRule | Feature | None]] = [*list_stems(folded_form)]
    stems += [(IRREGULAR_PAST_STEMS[folded_form], Feature.PAST)] if folded_form in IRREGULAR_PAST_STEMS else []
    stems += [(STEM_ALIASES[folded_form], None)] if folded_form in STEM_ALIASES else []
    return tuple((get_phrase_key(stem), inflection) for stem, inflection in stems)


def _count_respellings(typed: str, known: str, lemmas: set[str]) -> float:
    """The phrase key ignores a final vowel, but "partu" for "parti" is another word rather than a dropped vowel."""
    if IRREGULAR_PAST_STEMS.get(typed) in (known, known.removesuffix("e")) or STEM_ALIASES.get(typed) == known:
        return 0
    if typed != known and known in lemmas and not typed.startswith(known):
        return VARIANT_RESPELLING_COUNT
    is_other_vowel = {typed[-1:], known[-1]} == {"i", "u"} or (len(known) > 2 and typed in (f"{known}i", f"{known}u"))
    is_other_nasal = {typed[-2:-1], known[-2:-1]} == {"m", "n"}  # "Sumu" and "sonu" share a phrase key.
    if is_other_vowel or is_other_nasal or {typed, known} in ({"si", "se"}, {"mi", "me"}, {"un", "on"}):
        return DIFFERENT_WORD_RESPELLING_COUNT
    if len(known) == 1 or typed.startswith(known):
        return 0
    typed_keys = {get_spelling_key(spelling) for spelling in list_spellings(typed)}
    if get_spelling_key(known) in typed_keys:
        return SAME_SOUND_RESPELLING_COUNT
    return 1 if get_spelling_key(known).rstrip("iu") in {key.rstrip("iu") for key in typed_keys} else 2.5


def _list_variants(form: Form) -> list[Form]:
    """A hyphenated compound may be one source word, and a state such as hunger takes "ten", "tene" or "sta ku".

    The Barlavento infinitive "stód" is "ta" in a finite clause.
    """
    verb, _, rest = form.text.partition(" ")
    if rest and COMPOUND_HYPHEN.search(form.text):
        return [form, replace(form, text=COMPOUND_HYPHEN.sub("", form.text))]
    if verb in ("ten", "tene") and not form.is_grammar_word:
        return [form, replace(form, text=f"sta ku {rest}"), replace(form, text=f"ta k {rest}", penalty=1)]
    if verb == "stód" and " " in rest:
        return [form, replace(form, text=f"ta {re.sub('^ma ', 'k ', rest)}")]
    if form.text.startswith("sta ku ") and form.word.has(Feature.IDIOMATIC):
        return [form, replace(form, text=form.text.replace("sta ku", "tene", 1), penalty=1)]
    return [form]


def _is_direct_question(start: int, match: Match, sources: Sequence[SourceWord]) -> bool:
    if sources[-1].text != "?" or (start > 0 and sources[start - 1].form in CLAUSE_LINKS):
        return False
    return all(source.text != "," for source in sources[match.end :])


def _skip_repeated_subject(start: int, match: Match, word: Word, sources: Sequence[SourceWord]) -> Match:
    """Extend `match` over the second "N" of "N sta dodu pa N bai", which the English infinitive omits."""
    if not word.is_a(Category.VERB) or not word.has(Feature.TAKES_VERB) or match.end == len(sources):
        return match
    subjects = [each.form for each in sources[:start] if each.form in SUBJECT_PRONOUNS]
    is_repeated = sources[match.end - 1].form in PREPOSITIONS and subjects[-1:] == [sources[match.end].form]
    return match._replace(end=match.end + 1) if is_repeated else match


def _create_edge(start: int, match: Match, word: Word, sources: Sequence[SourceWord]) -> Edge:
    words = build_words(word, dict(match.fillers))
    score = word.score + WORD_BONUS * len(match.fillers) / 2 - FILLER_WORD_PENALTY * (len(words) - 1)
    if match.intensifier:
        words = add_intensifier(words, match.intensifier)
        score += WORD_BONUS * match.intensifier.source.count(" ")
    last_source = sources[match.end - 1]
    ends_with_object = word.is_a(Category.VERB) and word.lemma.count(" ") > 0 and len(last_source.form) > 2
    last_category = Category.NOUN if ends_with_object and word.has(Feature.IDIOMATIC) else word.category
    if word.has(Feature.TAKES_PERSON, Feature.TAKES_OBJECT):
        last_category = word.category
    has_object = word.is_a(Category.VERB) or (word.is_a(Category.PHRASE) and word.has(Feature.TAKES_OBJECT))
    if has_object and last_source.form in PREPOSITIONS:
        last_category = Category.PREPOSITION
    if words[-1].english.endswith(CLAUSE_LINK_ENDINGS) and last_source.form in CLAUSE_LINKS:
        last_category = Category.SUBORDINATOR
    first_category = Category.SUBJECT if MARKERS_SLOT in word.english else word.category
    return Edge(start, match.end, words, score, first_category, last_category)
