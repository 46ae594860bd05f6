"""All readings of one source word: known words, contractions, names, cognates and unknown words."""

import re
from collections.abc import Sequence
from dataclasses import replace
from functools import lru_cache
from itertools import product

from kriolu.contracts import Dialect
from kriolu.engine.rendering import WordStatus
from kriolu.engine.segmentation import TokenKind
from kriolu.engine.to_english.analysis.guesser import CognateGuesser
from kriolu.engine.to_english.analysis.normalization import JOINED_CLITIC, SourceWord, get_host_form
from kriolu.engine.to_english.analysis.word_index import OPEN_CATEGORIES, RESPELLING_PENALTY, WordIndex
from kriolu.engine.to_english.words import BOUNDARY, VERBS, Category, Feature, Word, read_grammar_rows
from kriolu.text import fold_text

Reading = tuple[Word, ...]

CACHE_SIZE = 2048
MAX_ALTERNATIVE_COUNT = 14
CONTRACTION_PENALTY = 1.5
# These contractions are spelled like much more frequent words.
RARE_CONTRACTION_PENALTY = 6.0
RARE_CONTRACTIONS = frozenset({"kel", "kes", "sin", "sim", "sel", "pon"})
JOINED_CLITIC_PENALTY = 3.0
JOINED_SUBJECT = re.compile(r"[nm]([^aeiouh]\w{2,})")
LAUGHTER = re.compile(r"k{3,}|(?:ha){2,}h?|(?:he){2,}|(?:rs){2,}|lol")
PORTUGUESE_SPELLING = re.compile("[cq]|ss|rr|[eo]s?$|m$")
NAME_SCORE = -3.0
INITIAL_NAME_SCORE = -10.0
MAX_SHORT_NAME_LENGTH = 3
# The unstressed vowels of a long word vary, also between the noun and the verb of one stem.
MIN_VARIABLE_WORD_LENGTH = 7
UNKNOWN_SCORE = -8.0
MIN_TRANSLATED_TITLE_LENGTH = 6
ORDINAL_INDICATORS = ("º", "ª")
CLAUSE_PUNCTUATION = frozenset(",;:.!?…–—()-")


class WordReader:
    def __init__(self, index: WordIndex) -> None:
        self._index = index
        self._guesser = CognateGuesser()
        self._contractions = {
            form: row.get_required("expansion").lower().split()
            for row in read_grammar_rows("contractions.tsv", ("forms", "expansion"))
            for form in row.get_list("forms")
        }
        self._read_word = lru_cache(CACHE_SIZE)(self._read_uncached_word)

    def list_readings(self, source: SourceWord, dialect: Dialect) -> Sequence[Reading]:
        """Return at least one reading. A reading has several words when `source` is a contraction."""
        unit = source.copied_unit
        if unit is None and LAUGHTER.fullmatch(source.form):
            return [(Word(Category.SYMBOL, "haha", source=source.text),)]
        if unit is None:
            return self._read_word(source, dialect)
        if unit.kind is TokenKind.NUMBER and unit.text.endswith(ORDINAL_INDICATORS):
            return [(Word(Category.ADJECTIVE, unit.text, features=frozenset({Feature.ORDINAL}), copied_unit=unit),)]
        if unit.kind is TokenKind.NUMBER:
            features = frozenset() if unit.text == "1" else frozenset({Feature.PLURAL})
            return [(Word(Category.NUMBER, unit.text, features=features, copied_unit=unit),)]
        is_boundary = unit.text[0] in CLAUSE_PUNCTUATION and (unit.text != "-" or unit.has_space_before)
        is_name = unit.kind is TokenKind.PROTECTED and unit.text[-1].isalnum()
        category = Category.NAME if is_name else Category.BOUNDARY if is_boundary else Category.SYMBOL
        return [(Word(category, unit.text, copied_unit=unit),)]

    def _read_uncached_word(self, source: SourceWord, dialect: Dialect) -> list[Reading]:
        words = self._index.find_words(source.form, dialect)
        sequences = self._expand_contraction(source, dialect)
        may_be_verb = source.is_initial or not source.is_capitalized
        if may_be_verb and _are_unlikely([word for word in words if not word.is_a(Category.PHRASE)]):
            sequences += self._split_joined_clitic(source, dialect) + self._split_joined_subject(source, dialect)
        if source.is_capitalized and source.form not in ("n", "m", "un", "um"):
            words = self._read_capitalized_word(source, words, dialect, has_contraction=bool(sequences))
        else:
            words = [_penalize_lower_case_name(word) for word in words]
            if not words and not sequences:
                words = self._guess_words(source, dialect)
            elif words and (len(source.form) >= MIN_VARIABLE_WORD_LENGTH or _are_unlikely(words)):
                words += self._index.find_similar_words(source.form, dialect)
        return [*((word,) for word in _group_by_category(words, source.text)), *sequences]

    def _guess_words(self, source: SourceWord, dialect: Dialect) -> list[Word]:
        words = self._index.find_similar_words(source.form, dialect) or self._guesser.guess_words(source.form)
        words = words or self._index.find_misspelled_words(source.form, dialect)
        unknown_word = Word(Category.NOUN, source.text, score=UNKNOWN_SCORE, status=WordStatus.UNKNOWN)
        if words := words or self._guesser.guess_similar_words(source.form):
            return words
        categories = (Category.NOUN, Category.ADJECTIVE, Category.VERB)
        return [replace(unknown_word, category=category) for category in categories]

    def _read_capitalized_word(
        self, source: SourceWord, words: list[Word], dialect: Dialect, *, has_contraction: bool
    ) -> list[Word]:
        features = frozenset({Feature.FEMALE} if source.form.endswith("a") else ())
        name = Word(Category.NAME, source.text, features=features, score=NAME_SCORE)
        words = [word for word in words if not (_is_personal_name(word) and word.has(Feature.PLURAL))]
        proper_words = [word for word in words if word.english[:1].isupper() and word.is_a(*OPEN_CATEGORIES)]
        if source.text.isupper() and len(source.text) > 1:
            return [*proper_words, *(word for word in words if len(source.text) > 3), name]
        if source.is_initial:
            is_common_word = has_contraction or any(not word.has(Feature.DIMINUTIVE) for word in words)
            if not words and not has_contraction and not self._guesser.is_english_word(source.form):
                words = self._index.find_similar_words(source.form, dialect) if len(source.form) > 4 else []
                words = [word for word in words if not _is_personal_name(word)]
                words += self._guesser.guess_words(source.form) if len(source.form) > 6 else []
                return [*words, replace(name, score=INITIAL_NAME_SCORE)]
            if (
                words
                and len(source.form) <= MAX_SHORT_NAME_LENGTH
                and all(word.is_a(*OPEN_CATEGORIES) for word in words)
            ):
                return [*words, replace(name, score=max(word.score for word in words) + NAME_SCORE - 1)]
            return [*words, replace(name, score=2 * INITIAL_NAME_SCORE if is_common_word else INITIAL_NAME_SCORE / 1.5)]
        if proper_words:
            # Listed names get one score, so their order keeps the exact spelling first: "Vovô" is not "Vovó".
            proper_words.sort(key=lambda word: -word.score)
            return [replace(word, score=max(word.score, NAME_SCORE) if word.lemma else 0) for word in proper_words]
        is_title = len(source.form) >= MIN_TRANSLATED_TITLE_LENGTH or not self._guesser.is_english_word(source.form)
        common_words = [
            replace(word, english=word.english.title(), score=word.score / 2).add_features(Feature.CAPITALIZED)
            for word in words
            if (is_title or word.has(Feature.PERSON))
            and word.is_a(Category.NOUN, Category.ADJECTIVE)
            and _is_spelled_as_lemma(source.form, word)
        ]
        if not words and (guessed_name := self._guesser.guess_name(source.form)):
            return [replace(name, english=guessed_name, status=WordStatus.GUESSED)]
        return [*common_words, replace(name, score=NAME_SCORE - 2 * bool(common_words))]

    def _expand_contraction(self, source: SourceWord, dialect: Dialect) -> list[Reading]:
        parts = self._contractions.get(source.form)
        penalty = RARE_CONTRACTION_PENALTY if source.form in RARE_CONTRACTIONS else CONTRACTION_PENALTY
        return self._combine_parts(parts, source.text, dialect, penalty) if parts else []

    def _split_joined_clitic(self, source: SourceWord, dialect: Dialect) -> list[Reading]:
        match = JOINED_CLITIC.fullmatch(source.form)
        parts = [get_host_form(match[1], match[2]), f"-{match[2]}"] if match else []
        readings = self._combine_parts(parts, source.text, dialect, JOINED_CLITIC_PENALTY) if parts else []
        return [reading for reading in readings if reading[0].is_a(*VERBS)]

    def _split_joined_subject(self, source: SourceWord, dialect: Dialect) -> list[Reading]:
        """Chat text joins the subject N to its verb: "ntxiga" is "N txiga", but "nprimi" is "inprimi"."""
        match = JOINED_SUBJECT.fullmatch(source.form)
        if match is None or any(self._index.is_known(vowel + source.form) for vowel in "ie"):
            return []
        readings = self._combine_parts(["n", match[1]], source.text, dialect, JOINED_CLITIC_PENALTY)
        if clitic := JOINED_CLITIC.fullmatch(match[1]):
            parts = ["n", clitic[1], f"-{clitic[2]}"]
            readings += self._combine_parts(parts, source.text, dialect, JOINED_CLITIC_PENALTY)
        return [reading for reading in readings if reading[0].is_a(Category.SUBJECT) and reading[1].is_a(*VERBS)]

    def _combine_parts(self, parts: list[str], text: str, dialect: Dialect, penalty: float) -> list[Reading]:
        part_words = (_group_by_category(self._index.find_words(part, dialect), "") for part in parts)
        return [(_attach_source(first, text, penalty), *others) for first, *others in product(*part_words)]


def get_best_word(readings: Sequence[Sequence[Reading]], index: int) -> Word:
    """Return the first word of the best reading at `index`, or `BOUNDARY` if `index` is outside the sentence."""
    if not 0 <= index < len(readings):
        return BOUNDARY
    return max((reading[0] for reading in readings[index]), key=lambda word: word.score)


def _are_unlikely(words: Sequence[Word]) -> bool:
    return all(word.score < -2 * RESPELLING_PENALTY for word in words)


def _attach_source(word: Word, source_text: str, penalty: float) -> Word:
    alternatives = tuple(_attach_source(other, source_text, penalty) for other in word.alternatives)
    return replace(word, score=word.score - penalty, source=source_text, alternatives=alternatives)


def _is_personal_name(word: Word) -> bool:
    """Such a name has neither a plural nor an approximate spelling: "ANAS" is not "Ana", nor "Dinis" "Denise"."""
    return word.is_a(Category.NAME) and word.has(Feature.PERSON)


def _is_spelled_as_lemma(form: str, word: Word) -> bool:
    """A name such as "Zapatero" can resemble a common noun in another spelling."""
    folded_form = fold_text(form)
    is_portuguese = PORTUGUESE_SPELLING.search(folded_form) and folded_form.removesuffix("s") != word.lemma
    return not word.has(Feature.DIMINUTIVE) and folded_form[:3] == word.lemma[:3] and not is_portuguese


def _penalize_lower_case_name(word: Word) -> Word:
    is_listed_name = word.is_a(Category.NAME) and (
        word.entry.santiago[0].isupper() if word.entry else word.english != "Kriolu"
    )
    penalty = RESPELLING_PENALTY * (2 if word.has(Feature.PERSON) else 1)
    return replace(word, score=word.score - penalty) if is_listed_name else word


def _group_by_category(words: Sequence[Word], source_text: str) -> list[Word]:
    """Return the best word of each category, with the other senses of that category as its alternatives."""
    groups: dict[tuple[Category, str], dict[str, Word]] = {}
    for word in sorted(words, key=lambda word: -word.score):
        # The tagger chooses between grammar words of one category, such as "if" and "but".
        group_key = (word.category, "" if word.is_a(*OPEN_CATEGORIES, Category.PARTICIPLE) else fold_text(word.english))
        groups.setdefault(group_key, {}).setdefault(word.english, word)
    senses = [list(group.values())[:MAX_ALTERNATIVE_COUNT] for group in groups.values()]
    return [
        replace(best, source=source_text, alternatives=tuple(replace(other, source=source_text) for other in others))
        for best, *others in senses
    ]
