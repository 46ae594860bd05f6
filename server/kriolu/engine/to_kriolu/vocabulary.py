"""Each word's translation: from the grammar tables, the lexicon, a derivation or a cognate rule."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import replace

from lemminflect import getAllLemmas

from kriolu.contracts import Dialect, Language
from kriolu.engine.cognates import guess_kriolu_word
from kriolu.engine.rendering import WordStatus
from kriolu.engine.sense_statistics import SenseStatistics
from kriolu.engine.to_kriolu.grammar import FUNCTION_WORD_CATEGORIES, PRONOUN_PERSONS, DialectGrammar
from kriolu.engine.to_kriolu.morphology import form_participle
from kriolu.engine.to_kriolu.numerals import is_number_word, parse_number_words
from kriolu.engine.to_kriolu.tagging import OPEN_CATEGORIES, set_category
from kriolu.engine.to_kriolu.words import GRAMMAR_DIRECTORY, NO_SENSE, Category, Inflection, Sense, Word, get_word
from kriolu.lexicon import Entry, Lexicon, PartOfSpeech, Tag
from kriolu.pronunciation.numbers import spell_number
from kriolu.sentence_pairs import load_sentence_pairs
from kriolu.text import fold_text
from kriolu.tsv import read_rows

CATEGORY_PARTS_OF_SPEECH = OPEN_CATEGORIES | {
    Category.DETERMINER: PartOfSpeech.ADJECTIVE,
    Category.NUMBER: PartOfSpeech.ADJECTIVE,
    Category.PRONOUN: PartOfSpeech.PRONOUN,
    Category.PREPOSITION: PartOfSpeech.PREPOSITION,
    Category.CONJUNCTION: PartOfSpeech.CONJUNCTION,
    Category.SUBORDINATOR: PartOfSpeech.CONJUNCTION,
    Category.INTERJECTION: PartOfSpeech.INTERJECTION,
}
SPELLING_VARIANT_RULES = tuple(
    (re.compile(row["pattern"]), row["replacement"])
    for row in read_rows(GRAMMAR_DIRECTORY / "english_spelling_variants.tsv", ("pattern", "replacement"))
)
# (English affix pattern, its replacement, the base's part of speech, the Santiago template), by derived category.
DERIVATION_RULES = tuple(
    (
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


class Vocabulary:
    def __init__(self, lexicon: Lexicon) -> None:
        self._lexicon = lexicon
        self._statistics = SenseStatistics(lexicon, load_sentence_pairs(), Language.ENGLISH)
        self._kriolu_words = frozenset(
            fold_text(form) for entry in lexicon.entries for form in (entry.santiago, *entry.variants)
        )

    def is_known_word(self, text: str) -> bool:
        is_listed = text in FUNCTION_WORD_CATEGORIES or text in PRONOUN_PERSONS or self._lexicon.find_senses(text)
        return bool(is_listed or getAllLemmas(text) or self._lexicon.find_senses(text.removesuffix("s")))

    def is_kriolu_word(self, text: str) -> bool:
        return fold_text(text) in self._kriolu_words

    def assign_senses(self, words: Sequence[Word], grammar: DialectGrammar) -> None:
        context = [word.text for word in words]
        for word in words:
            if not word.copied_unit and word.sense is NO_SENSE:
                word.sense = self._find_sense(word, context, grammar)

    def choose_sense(self, entries: Sequence[Entry], context: Sequence[str], dialect: Dialect) -> Sense:
        neutral_entries = [entry for entry in entries if Tag.VULGAR not in entry.tags and Tag.SLANG not in entry.tags]
        inoffensive_entries = [entry for entry in entries if Tag.VULGAR not in entry.tags]
        entry = self._statistics.choose_sense(neutral_entries or inoffensive_entries or entries, context)
        return Sense(self._lexicon.get_form(entry, dialect), entry.id, entry.tags)

    def find_sense_by_form(self, word: Word, santiago_form: str, dialect: Dialect) -> Sense:
        """Return the sense of `word` that has `santiago_form`, or else one without an entry."""
        pos = CATEGORY_PARTS_OF_SPEECH[word.category]
        entries = [entry for entry in self.find_entries(word.lemma, pos) if entry.santiago == santiago_form]
        if entries:
            return self.choose_sense(entries[:1], (), dialect)
        tags = tuple(tag for tag in word.sense.tags if tag is Tag.PERSON)
        return Sense(self._lexicon.convert_form(santiago_form, dialect, is_verb=pos is PartOfSpeech.VERB), tags=tags)

    def mark_adjectival_participles(self, words: Sequence[Word]) -> None:
        """Read "is closed" as a state, and leave "was stolen" and "is closed by" as passives."""
        for index, word in enumerate(words):
            entries = self.find_entries(word.text, PartOfSpeech.ADJECTIVE)
            if not entries or word.inflection not in (Inflection.PARTICIPLE, Inflection.PAST):
                continue
            verb = next((each for each in reversed(words[:index]) if each.category is Category.VERB), None)
            following = get_word(words, index + 1)
            has_agent_or_object = following.text == "by" or following.category in (
                Category.DETERMINER,
                Category.POSSESSIVE,
            )
            if (
                verb
                and verb.is_in("linking_verb")
                and word.inflection is Inflection.PARTICIPLE
                and not has_agent_or_object
            ):
                is_temporary = Tag.TEMPORARY in entries[0].tags or word.is_in("temporary_adjective")
                is_state = is_temporary and not word.is_in("event_participle")
                if is_state or verb.inflection is Inflection.PRESENT or verb.lemma != "be":
                    set_category(word, Category.ADJECTIVE)

    def find_entries(self, english: str, pos: PartOfSpeech | None) -> list[Entry]:
        """Return the senses of `english`, or of its other spelling, as `pos` or as any part of speech."""
        spellings = (
            english,
            english.replace("-", " "),
            english.removesuffix("."),
            *(pattern.sub(new, english) for pattern, new in SPELLING_VARIANT_RULES if pattern.search(english)),
        )
        for spelling in spellings:
            entries = [entry for entry in self._lexicon.find_senses(spelling) if pos in (None, entry.pos)]
            if entries:
                return entries
        return []

    def _find_sense(self, word: Word, context: Sequence[str], grammar: DialectGrammar) -> Sense:
        if word.category is Category.NAME:
            is_cased = word.source_text[:1].isupper() and word.is_capitalized
            return Sense(word.source_text[: len(word.text)] if is_cased else word.text.title())
        if "-" in word.text and is_number_word(word.text):
            santiago_form = " ".join(spell_number(str(parse_number_words(word.text))))
            return Sense(self._lexicon.convert_form(santiago_form, grammar.dialect))
        form = grammar.function_words.get((word.text, word.category, ""))
        if form is not None or word.text in PRONOUN_PERSONS or word.category is Category.MODAL:
            pos = PartOfSpeech.VERB if word.category is Category.MODAL else CATEGORY_PARTS_OF_SPEECH.get(word.category)
            entries = self.find_entries(word.text, pos)
            return Sense(form or "", entries[0].id if entries else None)
        sense = next(self._list_senses(word, context, grammar.dialect), None)
        if sense:
            return sense
        is_international = self.is_kriolu_word(word.text) or len(word.text) == 1 or word.is_in("unit_symbol")
        status = WordStatus.KNOWN if is_international or not word.source_text else WordStatus.UNKNOWN
        if word.inflection in (Inflection.PLURAL, Inflection.COMPARATIVE, Inflection.SUPERLATIVE):
            word.inflection = Inflection.BASE
        return Sense(word.text, tags=(Tag.LOAN,), status=status)

    def _list_senses(self, word: Word, context: Sequence[str], dialect: Dialect) -> Iterator[Sense]:
        """Yield translations from the most to the least reliable, adjusting `word` to the one yielded."""
        pos = CATEGORY_PARTS_OF_SPEECH.get(word.category)
        if word.category is not Category.VERB and (entries := self.find_entries(word.text, pos)):
            if word.lemma != word.text and self._is_lexicalized(word, pos):
                word.inflection = Inflection.BASE
                yield self.choose_sense(entries, context, dialect)
        if entries := self.find_entries(word.lemma, pos):
            same_case_entries = [entry for entry in entries if entry.english[0].isupper() == word.is_capitalized]
            yield self.choose_sense(same_case_entries or entries, context, dialect)
        yield from self._list_participle_senses(word, context, dialect)
        yield from self._list_derived_senses(word, dialect)
        guess = guess_kriolu_word(word.lemma, pos) if pos and not self.is_kriolu_word(word.text) else None
        if word.is_in("unit_symbol"):
            return
        entries = self.find_entries(word.text, None) or self.find_entries(word.lemma, None)
        if entries and not (guess and word.category is Category.VERB):
            yield self._convert_category(word, self.choose_sense(entries[:1], context, dialect), entries[0])
        if "-" in word.text:
            yield from self._list_compound_senses(word, dialect)
        if guess:
            form = self._lexicon.convert_form(guess, dialect, is_verb=word.category is Category.VERB)
            yield Sense(form, status=WordStatus.GUESSED)

    def _is_lexicalized(self, word: Word, pos: PartOfSpeech | None) -> bool:
        """Return whether an inflected form's own entry ("glasses", "better") outranks its lemma's entry."""
        if word.category is Category.NOUN:
            return not self.find_entries(word.lemma, pos) or word.is_in("lexical_plural")
        return word.is_in("irregular_comparative") or not self.find_entries(word.lemma, pos) or word.text == "later"

    def _convert_category(self, word: Word, sense: Sense, entry: Entry) -> Sense:
        """Keep verbal suffixes and markers off a word that the lexicon knows only as another part of speech."""
        if word.category is Category.VERB:
            is_adjective = entry.pos is PartOfSpeech.ADJECTIVE and entry.english == word.text
            if is_adjective or (entry.english == word.text and word.inflection is not Inflection.BASE):
                set_category(word, Category.ADJECTIVE if is_adjective else Category.NOUN)
            else:
                return replace(sense, status=WordStatus.GUESSED, tags=(Tag.LOAN,))
        return sense

    def _list_participle_senses(self, word: Word, context: Sequence[str], dialect: Dialect) -> Iterator[Sense]:
        if word.category not in (Category.ADJECTIVE, Category.NOUN) or not word.text.endswith(
            ("ed", "en", "ing", "wn", "t")
        ):
            return
        verb = Word(word.text)
        set_category(verb, Category.VERB, Inflection.PARTICIPLE)
        if verb.lemma == word.text or self.find_entries(word.text, None):
            return
        for sense in self._list_senses(verb, context, dialect):
            if Tag.LOAN in sense.tags:
                continue
            head, separator, tail = sense.text.partition(" ")
            if verb.inflection is not Inflection.GERUND:
                yield replace(sense, text=form_participle(head, dialect) + separator + tail, tags=())
            elif word.category is Category.ADJECTIVE:
                yield replace(sense, text=f"{self._lexicon.convert_form('di', dialect)} {sense.text}", tags=())
            else:
                yield replace(sense, tags=())

    def _list_derived_senses(self, word: Word, dialect: Dialect) -> Iterator[Sense]:
        for category, pattern, replacement, base_pos, template in DERIVATION_RULES:
            if category is word.category and pattern.search(word.lemma):
                for entry in self.find_entries(pattern.sub(replacement, word.lemma), base_pos)[:1]:
                    stem = re.sub("u$", "a", entry.santiago) if template.endswith("menti") else entry.santiago
                    form = self._lexicon.convert_form(template.format(stem), dialect, is_verb=category is Category.VERB)
                    yield Sense(form, entry.id, status=WordStatus.GUESSED)

    def _list_compound_senses(self, word: Word, dialect: Dialect) -> Iterator[Sense]:
        """Translate "low-income" as "of income low" and "well-made" as "well made"."""
        parts = [Word(text) for text in word.text.split("-")]
        for part in parts:
            entries = self.find_entries(part.text, None)
            categories = (category for category, pos in OPEN_CATEGORIES.items() if entries and entries[0].pos is pos)
            set_category(part, next(categories, Category.NOUN if part.text.endswith("s") else Category.ADJECTIVE))
        senses = [next(self._list_senses(part, (), dialect), None) for part in parts]
        forms = [sense.text for sense in senses if sense]
        if len(forms) < len(parts):
            return
        genitive = self._lexicon.convert_form("di", dialect)
        if len(parts) == 2 and parts[0].category is Category.NOUN:
            forms = [forms[1], genitive, forms[0]]
        elif len(parts) == 2 and parts[1].category is Category.NOUN and not is_number_word(parts[0].text):
            forms.reverse()
        if word.category is Category.ADJECTIVE and parts[-1].category is Category.NOUN:
            forms.insert(0, genitive)
        yield Sense(" ".join(forms), tags=(Tag.LOAN,), status=WordStatus.GUESSED)
