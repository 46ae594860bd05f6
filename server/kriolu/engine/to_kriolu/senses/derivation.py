"""Translations built from another entry or by a cognate rule, for words that the lexicon lacks."""

import re
from dataclasses import dataclass, replace

from kriolu.contracts import Dialect
from kriolu.engine.cognates import guess_kriolu_word
from kriolu.engine.rendering import WordStatus
from kriolu.engine.to_kriolu.analysis.numerals import is_number_word
from kriolu.engine.to_kriolu.analysis.tagging import OPEN_CATEGORIES, set_category
from kriolu.engine.to_kriolu.morphology import feminize, form_participle
from kriolu.engine.to_kriolu.senses.entries import CATEGORY_PARTS_OF_SPEECH, create_sense, find_entries
from kriolu.engine.to_kriolu.words import GRAMMAR_DIRECTORY, Category, Inflection, Sense, Word
from kriolu.lexicon import Lexicon, PartOfSpeech, Tag
from kriolu.text import strip_accents
from kriolu.tsv import read_rows


@dataclass(frozen=True, slots=True)
class DerivationRule:
    """Replacing `pattern` in an English word gives its base, whose Santiago form fills `template`."""

    category: Category
    pattern: re.Pattern[str]
    replacement: str
    base_pos: PartOfSpeech
    template: str


DERIVATION_RULES = tuple(
    DerivationRule(
        row.get_choice("category", Category),
        re.compile(row["pattern"]),
        row["replacement"],
        row.get_choice("base", PartOfSpeech),
        row.get_required("santiago"),
    )
    for row in read_rows(
        GRAMMAR_DIRECTORY / "derivations.tsv", ("category", "pattern", "replacement", "base", "santiago")
    )
)
PARTICIPLE_ENDINGS = ("ed", "en", "ing", "wn", "t")


class SenseDeriver:
    def __init__(self, lexicon: Lexicon, dialect: Dialect) -> None:
        self._lexicon = lexicon
        self._dialect = dialect

    def derive_sense(self, word: Word) -> Sense | None:
        """Try the derivations from the most to the least reliable. One of them may change the word's category."""
        derivations = (
            self._split_closed_compound,
            self._derive_from_verb,
            self._derive_by_affix,
            self._convert_category,
            self._derive_compound,
            self._guess_cognate,
        )
        return next(filter(None, (derive(word) for derive in derivations)), None)

    def _find_sense(self, word: Word) -> Sense | None:
        entries = find_entries(self._lexicon, word.lemma, CATEGORY_PARTS_OF_SPEECH.get(word.category))
        return create_sense(self._lexicon, entries[0], self._dialect) if entries else self.derive_sense(word)

    def _split_closed_compound(self, word: Word) -> Sense | None:
        """Find "lightbulb" under the entry "light bulb", and "hardworking" under "hard-working"."""
        lemma, pos = word.lemma.replace("-", ""), CATEGORY_PARTS_OF_SPEECH.get(word.category)
        spellings = (lemma[:index] + joiner + lemma[index:] for joiner in " -" for index in range(1, len(lemma)))
        entries = next(filter(None, (find_entries(self._lexicon, spelling, pos) for spelling in spellings)), None)
        return create_sense(self._lexicon, entries[0], self._dialect) if entries else None

    def _derive_from_verb(self, word: Word) -> Sense | None:
        """Translate a participle or an -ing form that is used as an adjective or a noun."""
        if word.category not in (Category.ADJECTIVE, Category.NOUN) or not word.text.endswith(PARTICIPLE_ENDINGS):
            return None
        verb = Word(word.text)
        set_category(verb, Category.VERB, Inflection.PARTICIPLE)
        has_own_entry = verb.lemma == word.text or find_entries(self._lexicon, word.text, None)
        sense = None if has_own_entry else self._find_sense(verb)
        if not sense or Tag.LOAN in sense.tags:
            return None
        head, separator, tail = sense.text.partition(" ")
        if verb.inflection is not Inflection.GERUND:
            head = form_participle(head, self._dialect)
        elif word.category is Category.ADJECTIVE:
            head = f"{self._get_genitive()} {head}"
        return replace(sense, text=head + separator + tail, tags=())

    def _derive_by_affix(self, word: Word) -> Sense | None:
        for rule in DERIVATION_RULES:
            if rule.category is not word.category or not rule.pattern.search(word.lemma):
                continue
            entries = find_entries(self._lexicon, rule.pattern.sub(rule.replacement, word.lemma), rule.base_pos)
            base = entries[0].santiago if entries else ""
            is_suffixed = rule.template.startswith("{}")
            if base and not (is_suffixed and " " in base):
                stem = feminize(strip_accents(base), Dialect.SANTIAGO) if word.category is Category.ADVERB else base
                return self._create_guess(rule.template.format(stem), word, entries[0].id)
        return None

    def _convert_category(self, word: Word) -> Sense | None:
        """Use an entry of another part of speech, and keep verbal suffixes off it."""
        entries = find_entries(self._lexicon, word.text, None) or find_entries(self._lexicon, word.lemma, None)
        if not entries:
            return None
        entry = entries[0]
        sense = create_sense(self._lexicon, entry, self._dialect)
        if word.category is not Category.VERB:
            return sense
        if entry.english == word.text and (entry.pos is PartOfSpeech.ADJECTIVE or word.text != word.lemma):
            set_category(word, Category.ADJECTIVE if entry.pos is PartOfSpeech.ADJECTIVE else Category.NOUN)
            return sense
        return self._guess_cognate(word) or replace(sense, status=WordStatus.GUESSED, tags=(Tag.LOAN,))

    def _derive_compound(self, word: Word) -> Sense | None:
        """Translate "low-income" as "of income low" and "well-made" as "well made"."""
        if "-" not in word.text:
            return None
        parts = [self._analyze_compound_part(text) for text in word.text.split("-")]
        forms = [sense.text for sense in map(self._find_sense, parts) if sense]
        if len(forms) < len(parts):
            return None
        match parts:
            case [Word(category=Category.NOUN), _]:
                forms = [forms[1], self._get_genitive(), forms[0]]
            case [modifier, Word(category=Category.NOUN)] if not is_number_word(modifier.text):
                forms.reverse()
        if word.category is Category.ADJECTIVE and parts[-1].category is Category.NOUN:
            forms.insert(0, self._get_genitive())
        return Sense(" ".join(forms), tags=(Tag.LOAN,), status=WordStatus.GUESSED)

    def _analyze_compound_part(self, text: str) -> Word:
        entries = find_entries(self._lexicon, text, None)
        categories = (category for category, pos in OPEN_CATEGORIES.items() if entries and entries[0].pos is pos)
        part = Word(text)
        set_category(part, next(categories, Category.NOUN if text.endswith("s") else Category.ADJECTIVE))
        return part

    def _guess_cognate(self, word: Word) -> Sense | None:
        pos = CATEGORY_PARTS_OF_SPEECH.get(word.category)
        guess = guess_kriolu_word(word.lemma, pos) if pos and word.lemma.isalpha() else None
        return self._create_guess(guess, word) if guess else None

    def _create_guess(self, santiago_form: str, word: Word, entry_id: str | None = None) -> Sense:
        form = self._lexicon.convert_form(santiago_form, self._dialect, is_verb=word.category is Category.VERB)
        return Sense(form, entry_id, status=WordStatus.GUESSED)

    def _get_genitive(self) -> str:
        return self._lexicon.convert_form("di", self._dialect)
