"""Look up one Kriolu word in any spelling, dialect and inflection."""

import math
import re
from collections.abc import Sequence
from dataclasses import replace

from rapidfuzz import fuzz, process
from rapidfuzz.distance import OSA

from kriolu.contracts import Dialect
from kriolu.engine.rendering import WordStatus
from kriolu.engine.sense_statistics import SenseStatistics
from kriolu.engine.to_english.analysis.morphology import list_stems
from kriolu.engine.to_english.analysis.normalization import (
    SourceWord,
    list_santiago_spellings,
    list_spellings,
    raise_final_vowel,
)
from kriolu.engine.to_english.analysis.vocabulary import Form
from kriolu.engine.to_english.english_model import get_phrase_frequency
from kriolu.engine.to_english.inflection import inflect_verb
from kriolu.engine.to_english.words import Category, Feature, Word
from kriolu.grouping import group_values
from kriolu.spelling import KeyLevel, get_spelling_key, get_spelling_keys
from kriolu.text import fold_text

MISSING_ACCENT_PENALTY = 0.4
DISTINCTIVE_ACCENT_PENALTY = 1.2
WRONG_ACCENT_PENALTY = 1.5
RESPELLING_PENALTY = 2.5
UNNEEDED_RESPELLING_PENALTY = 2.0
SOUND_CHANGE_PENALTY = 4.0
OTHER_DIALECT_PENALTY = 2.0
SANTIAGO_SPELLING_PENALTY = 2.0
GRAMMAR_HOMONYM_PENALTY = 2.5
LISTED_NAME_PENALTY = 2.0
COGNATE_BONUS = 0.8
MIN_COGNATE_SIMILARITY = 66
BASE_FORM_ADVANTAGE = 0.6
MAX_USEFUL_ZIPF = 5.3
CONTENT_WORD_PENALTY = 0.8
PAIR_COUNT_WEIGHT = 0.7
MAX_PAIR_COUNT_BONUS = 2.0
MIN_SKELETON_LENGTH = 3
MIN_TYPO_WORD_LENGTH = 6
OPEN_CATEGORIES = (Category.NOUN, Category.NAME, Category.VERB, Category.ADJECTIVE)
# Some writers mark every stressed open vowel, which distinguishes few words except in the last syllable.
STRESS_MARK = re.compile("[áéó](?=.*[aeiou])")
FINAL_ACCENT = re.compile("(?<=.{3})[éóáô]$")
# Barlavento writers may end a word in an e that is not pronounced: "tude" is "tud".
SILENT_FINAL_VOWEL = re.compile(r"[aeiouáéêíóôú]\w*[^\Waeiou]e$")
STRESSED_VERB_ENDINGS = ("á", "ê", "í")
UNSTRESSED_VOWEL = re.compile("(?<=[^aiu])[iu]")


class WordIndex:
    def __init__(self, forms: Sequence[Form], statistics: SenseStatistics) -> None:
        self._statistics = statistics
        spelling_keys = get_spelling_keys([form.text for form in forms])
        form_keys = (
            f"-{key}" if form.text.startswith("-") else key for form, key in zip(forms, spelling_keys, strict=True)
        )
        self._forms_by_key = group_values(form_keys, forms)
        keys = [key for key in self._forms_by_key if not key.startswith("-")]
        sound_keys = get_spelling_keys(keys, KeyLevel.SOUND)
        self._keys_by_sound = group_values(sound_keys, keys)
        self._keys_by_skeleton = group_values(map(_get_skeleton, sound_keys), keys)
        self._keys_by_initial = group_values((key[:1] for key in keys), keys)

    def is_known(self, text: str) -> bool:
        """Return whether `text` spells a known form, or a known stem with a suffix of the stem's category."""
        return get_spelling_key(text) in self._forms_by_key or any(
            form.word.is_a(*rule.categories)
            for stem, rule in list_stems(fold_text(text))
            for form in self._forms_by_key.get(get_spelling_key(stem), ())
        )

    def list_dialects(self, text: str) -> set[Dialect | None]:
        """Return the dialects of the forms that are spelled exactly as `text`."""
        return {form.dialect for form in self._find_spelled_forms(text) if form.text == text and not form.penalty}

    def drop_silent_vowels(self, sources: Sequence[SourceWord]) -> list[SourceWord]:
        """Remove the silent final e of Barlavento words, unless it may be a verb's ê that lacks its accent."""
        has_verb_accents = any(source.form.endswith(STRESSED_VERB_ENDINGS) for source in sources)
        return [
            replace(source, form=self._shorten_form(source.form))
            if SILENT_FINAL_VOWEL.search(source.form)
            and not source.copied_unit
            and (source.is_initial or not source.is_capitalized)
            and self.list_dialects(source.form) <= {Dialect.SANTIAGO, Dialect.FOGO}
            and (has_verb_accents or not self._may_be_verb(source.form))
            else source
            for source in sources
        ]

    def _shorten_form(self, text: str) -> str:
        short_text = text[:-1]
        default = text if self.is_known(text) and not self.is_known(short_text) else short_text
        return next(filter(self._is_listed, (short_text, _remove_stress_mark(text)[:-1])), default)

    def _may_be_verb(self, text: str) -> bool:
        return any(form.word.is_a(Category.VERB) and form.text[-1] in "eê" for form in self._find_similar_forms(text))

    def _is_listed(self, text: str) -> bool:
        return any(form.text == text for form in self._find_spelled_forms(text))

    def find_words(self, text: str, dialect: Dialect) -> list[Word]:
        """Return the readings of `text` and of its stems that differ from a known form only in spelling."""
        words = self._find_inflected_words(text, dialect, is_approximate=False)
        if dialect is Dialect.BARLAVENTO and len(text) >= MIN_SKELETON_LENGTH:
            words += self._find_santiago_words(text)
            if SILENT_FINAL_VOWEL.search(text):
                short_words = self._find_inflected_words(text[:-1], dialect, is_approximate=False)
                words += [replace(word, score=word.score - RESPELLING_PENALTY) for word in short_words]
        return words

    def find_similar_words(self, text: str, dialect: Dialect) -> list[Word]:
        """Return the readings that differ from a known form in variable sounds or unstressed vowels."""
        return self._find_inflected_words(text, dialect, is_approximate=True)

    def find_misspelled_words(self, text: str, dialect: Dialect) -> list[Word]:
        """Return the readings of a known form that is one typing error away from `text`."""
        key = get_spelling_key(text)
        candidates = self._keys_by_initial.get(key[:1], ()) if len(key) >= MIN_TYPO_WORD_LENGTH else ()
        match = process.extractOne(key, candidates, scorer=OSA.distance, score_cutoff=1)
        words = self._score_forms(text, self._forms_by_key[match[0]], dialect) if match else []
        return [replace(word, status=WordStatus.GUESSED) for word in words]

    def score_sense(self, word: Word) -> float:
        """Return the log prior of a lexicon sense, from its rank, English frequency and uses in sentence pairs."""
        if word.entry is None or not word.lemma:
            return word.score - LISTED_NAME_PENALTY
        count = self._statistics.get_entry_count(word.entry)
        count_bonus = min(PAIR_COUNT_WEIGHT * math.log1p(count), MAX_PAIR_COUNT_BONUS) - MAX_PAIR_COUNT_BONUS
        frequency_bonus = _get_sense_frequency(word) - MAX_USEFUL_ZIPF
        is_cognate = fuzz.ratio(word.lemma.replace("k", "c"), word.english.lower()) >= MIN_COGNATE_SIMILARITY
        return word.score + count_bonus + frequency_bonus + COGNATE_BONUS * is_cognate - CONTENT_WORD_PENALTY

    def _find_santiago_words(self, text: str) -> list[Word]:
        """Return the content words of which `text` is a regular Barlavento form, unless it is a grammar word."""
        if any(form.is_grammar_word for form in self._find_spelled_forms(text)):
            return []
        categories = (Category.VERB,) if text.endswith(("á", "ê")) else (Category.NOUN, Category.ADJECTIVE)
        return [
            replace(word, score=word.score - SANTIAGO_SPELLING_PENALTY)
            for spelling in list_santiago_spellings(text)
            for word in self._score_forms(spelling, self._find_spelled_forms(spelling), Dialect.SANTIAGO)
            if word.is_a(*categories)
        ]

    def _find_inflected_words(self, text: str, dialect: Dialect, *, is_approximate: bool) -> list[Word]:
        find_forms = self._find_similar_forms if is_approximate else self._find_spelled_forms
        spelled_forms = self._find_spelled_forms(text)
        words = self._score_forms(text, find_forms(text) if is_approximate else spelled_forms, dialect)
        exact_forms = [form for form in spelled_forms if form.text == text and not form.penalty]
        has_grammar_word = any(form.is_grammar_word for form in exact_forms)
        is_verb = any(form.word.is_a(Category.VERB) for form in exact_forms)
        nouns = [form.word for form in spelled_forms if form.text == text and form.word.is_a(Category.NOUN)]
        is_listed_thing = any(not noun.has(Feature.PERSON) for noun in nouns)
        singular = text.removesuffix("s")
        singular_forms = spelled_forms if singular == text else self._find_spelled_forms(singular)
        is_listed_female = any(form.text == singular and form.word.has(Feature.FEMALE) for form in singular_forms)
        for stem, rule in list_stems(fold_text(text)) if not has_grammar_word else ():
            # A listed word is neither the past of another verb nor a Portuguese infinitive: "kolar" is "necklace".
            if (is_verb and Feature.PAST in rule.features) or (exact_forms and not rule.features):
                continue
            if (Feature.FEMALE in rule.features and text.endswith("á")) or (
                Feature.DIMINUTIVE in rule.features and is_listed_thing
            ):
                continue
            forms = [
                form
                for form in find_forms(stem)
                if form.word.is_a(*rule.categories) and not form.word.has(Feature.PAST)
            ]
            if Feature.FEMALE in rule.features:
                forms = [
                    form
                    for form in forms
                    if form.word.is_a(Category.ADJECTIVE) or (form.word.has(Feature.PERSON) and not is_listed_female)
                ]
            words.extend(rule.inflect(word) for word in self._score_forms(stem, forms, dialect))
        return words

    def _find_spelled_forms(self, text: str) -> list[Form]:
        prefix = "-" if text.startswith("-") else ""
        forms: list[Form] = []
        for spelling in list_spellings(text):
            forms += self._forms_by_key.get(prefix + get_spelling_key(spelling), ())
        return forms

    def _find_similar_forms(self, text: str) -> list[Form]:
        sound_key = get_spelling_key(text, KeyLevel.SOUND)
        skeleton = _get_skeleton(sound_key)
        keys = self._keys_by_sound.get(sound_key, ())
        if not keys and len(skeleton) >= MIN_SKELETON_LENGTH:
            full_keys = (*self._keys_by_skeleton.get(skeleton, ()), *self._keys_by_sound.get(f"a{sound_key}", ()))
            keys = tuple(key for key in full_keys if len(key) >= len(sound_key))
        if not keys and len(sound_key) >= MIN_TYPO_WORD_LENGTH and sound_key.startswith("a"):
            keys = self._keys_by_sound.get(sound_key[1:], ())
        return [form for key in keys for form in self._forms_by_key[key]]

    def _score_forms(self, text: str, forms: Sequence[Form], dialect: Dialect) -> list[Word]:
        if not forms:
            return []
        forms = _filter_by_final_stress(text, forms)
        known_texts = {fold_text(form.text) for form in forms}
        if fold_text(text) not in known_texts and fold_text(raised_text := raise_final_vowel(text)) in known_texts:
            text = raised_text
        matches = [(form, _get_spelling_penalty(text, form.text)) for form in forms]
        grammar_categories = {
            form.word.category for form, penalty in matches if form.is_grammar_word and penalty < RESPELLING_PENALTY
        }
        has_exact_match = any(penalty <= MISSING_ACCENT_PENALTY and not form.penalty for form, penalty in matches)
        has_identical_form = any(form.text == text and not form.penalty for form, _ in matches)
        words = []
        for form, spelling_penalty in matches:
            word = form.word
            if has_exact_match and spelling_penalty >= WRONG_ACCENT_PENALTY:
                spelling_penalty += UNNEEDED_RESPELLING_PENALTY
            elif has_identical_form and form.text != text and (FINAL_ACCENT.search(form.text) or not text.isascii()):
                spelling_penalty += DISTINCTIVE_ACCENT_PENALTY
            penalty = spelling_penalty + form.penalty + get_dialect_penalty(form, dialect)
            if form.is_grammar_word:
                if not word.has(Feature.ACCENTED) or form.text == text:
                    words.append(replace(word, score=2 * word.score - penalty))
            elif not grammar_categories:
                words.append(replace(word, score=self.score_sense(word) - penalty))
            elif word.is_a(*OPEN_CATEGORIES):
                words.append(replace(word, score=self.score_sense(word) - penalty - GRAMMAR_HOMONYM_PENALTY))
        return words


def _get_sense_frequency(word: Word) -> float:
    """Return the Zipf frequency of the English of `word`, up to `MAX_USEFUL_ZIPF`.

    A verb such as "lunch" is much rarer than the noun that shares its spelling, as its inflected forms show.
    """
    frequency = min(get_phrase_frequency(word.english), MAX_USEFUL_ZIPF)
    if not word.is_a(Category.VERB):
        return frequency
    past_limit = get_phrase_frequency(inflect_verb(word.english, "VBD")) + BASE_FORM_ADVANTAGE
    if past_limit >= frequency:
        return frequency
    gerund_limit = get_phrase_frequency(inflect_verb(word.english, "VBG")) + BASE_FORM_ADVANTAGE
    return min(frequency, max(past_limit, gerund_limit))


def get_dialect_penalty(form: Form, dialect: Dialect) -> float:
    if form.dialect in (None, dialect) or (form.dialect is Dialect.SANTIAGO and dialect is Dialect.FOGO):
        return 0
    return OTHER_DIALECT_PENALTY * (2 if form.is_grammar_word else 1)


def _get_spelling_penalty(typed_text: str, known_text: str) -> float:
    if typed_text == known_text:
        return 0
    folded_text = fold_text(typed_text)
    if folded_text == fold_text(known_text):
        is_neutral = _remove_stress_mark(typed_text) in (folded_text, known_text)
        return MISSING_ACCENT_PENALTY if is_neutral else WRONG_ACCENT_PENALTY
    is_respelling = get_spelling_key(known_text) in map(get_spelling_key, list_spellings(typed_text))
    return RESPELLING_PENALTY if is_respelling else SOUND_CHANGE_PENALTY


def _filter_by_final_stress(text: str, forms: Sequence[Form]) -> Sequence[Form]:
    """A listed final stress is distinctive, except in a verb: "masã" is not "masa"."""
    if len(text) <= 3 or not text.endswith(("á", "ã")) or all(form.text != text for form in forms):
        return forms
    return [form for form in forms if form.word.is_a(Category.VERB) or not form.text.endswith("a")]


def _remove_stress_mark(text: str) -> str:
    return STRESS_MARK.sub(lambda match: fold_text(match[0]), text)


def _get_skeleton(sound_key: str) -> str:
    return UNSTRESSED_VOWEL.sub("", sound_key)
