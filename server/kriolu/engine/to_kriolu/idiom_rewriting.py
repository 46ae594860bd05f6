"""Replacement of matched patterns by words that carry their Kriolu translation."""

import re
from collections.abc import Sequence
from dataclasses import replace

from kriolu.contracts import Addressee, Dialect
from kriolu.engine.to_kriolu.grammar import PRONOUN_PERSONS, Target
from kriolu.engine.to_kriolu.pattern_matching import Match, match_pattern
from kriolu.engine.to_kriolu.patterns import Pattern
from kriolu.engine.to_kriolu.templates import TemplateAdapter
from kriolu.engine.to_kriolu.vocabulary import Vocabulary
from kriolu.engine.to_kriolu.words import Category, Inflection, Sense, Word, create_word, get_word, join_source_text
from kriolu.idioms import SLOT_PATTERN, IdiomKind, Slot
from kriolu.lexicon import Tag

KIND_CATEGORIES = {
    IdiomKind.VERB: Category.VERB,
    IdiomKind.STATIVE: Category.VERB,
    IdiomKind.NOUN: Category.NOUN,
    IdiomKind.ADJECTIVE: Category.ADJECTIVE,
    IdiomKind.ADVERB: Category.ADVERB,
    IdiomKind.PREPOSITION: Category.PREPOSITION,
    IdiomKind.CONJUNCTION: Category.SUBORDINATOR,
    IdiomKind.CLAUSE: Category.INTERJECTION,
}
CLAUSE_LINKERS = ("pa", "ki", "k", "ma", "kma")
COPULA_START = re.compile(r"é\b|éra\b|ka é\b")


class IdiomRewriter:
    def __init__(self, vocabulary: Vocabulary, adapter: TemplateAdapter) -> None:
        self._vocabulary = vocabulary
        self._adapter = adapter

    def rewrite_patterns(self, words: Sequence[Word], patterns: Sequence[Pattern], target: Target) -> list[Word]:
        """Replace the first matching pattern at each index. Slot words stay, and may match a pattern themselves."""
        result = list(words)
        context = [word.text for word in words]
        index = 0
        while index < len(result):
            match = next(filter(None, (match_pattern(pattern, result, index) for pattern in patterns)), None)
            if match:
                sense = self._get_template(match, context, target)
                result[index : match.end] = self._fill_template(match, sense, result, target)
            index += 1
        return result

    def _get_template(self, match: Match, context: Sequence[str], target: Target) -> Sense:
        pattern, dialect = match.pattern, target.grammar.dialect
        if pattern.idiom:
            written_form = pattern.idiom.barlavento if dialect is Dialect.BARLAVENTO else None
            text = written_form or self._adapter.convert_dialect(
                pattern.idiom.santiago, dialect, is_verb=pattern.is_verbal
            )
            sense = Sense(text, tags=(Tag.STATIVE,) if pattern.kind is IdiomKind.STATIVE else ())
        else:
            sense = self._vocabulary.choose_sense(pattern.entries, context, dialect)
            entry = next(entry for entry in pattern.entries if entry.id == sense.entry_id)
            if pattern.kind is IdiomKind.CLAUSE and not entry.get_written_form(dialect):
                sense = replace(sense, text=self._adapter.convert_dialect(entry.santiago, dialect, is_verb=False))
            if Slot.OBJECT in match.slots:
                sense = replace(sense, text=sense.text + " {object}")
        if pattern.kind is IdiomKind.CLAUSE:
            first = match.literal_words[0]
            is_command = first.category is Category.VERB and first.inflection is Inflection.BASE
            sense = replace(sense, text=self._adapter.prepare_clause(sense.text, target, is_command=is_command))
        if target.addressee is not Addressee.INFORMAL and (not pattern.entries or pattern.kind is IdiomKind.CLAUSE):
            sense = replace(sense, text=self._adapter.convert_addressee(sense.text, target))
        return sense

    def _fill_template(self, match: Match, sense: Sense, words: Sequence[Word], target: Target) -> list[Word]:
        parts = [part.strip(" -") for part in SLOT_PATTERN.split(sense.text)]
        result: list[Word] = []
        negation = f"{target.grammar.markers['negation']} "
        if match.pattern.is_verbal and parts[0].startswith(negation):
            parts[0] = parts[0].removeprefix(negation)
            match.adverbs.append(create_word("not", Category.NEGATION))
        has_head = False
        for position, part in enumerate(parts):
            if position % 2:
                result += self._fill_slot(Slot(part), match, result, parts[position + 1], words, target)
            elif part and not has_head:
                result += [_create_head(match, replace(sense, text=part), is_first=position == 0), *match.adverbs]
                has_head = True
            elif part:
                result.append(Word("", category=Category.LITERAL, sense=Sense(part), is_replacement=True))
        return result

    def _fill_slot(
        self, slot: Slot, match: Match, preceding: list[Word], next_part: str, words: Sequence[Word], target: Target
    ) -> list[Word]:
        slot_words = match.slots.get(slot) or [_find_subject(words, match.start)]
        first = slot_words[0]
        if slot is Slot.VERB:
            first.inflection = Inflection.BARE
        if first.text not in PRONOUN_PERSONS or (len(slot_words) > 1 and slot is not Slot.POSSESSIVE):
            return slot_words
        forms = target.get_pronoun(first.text)
        if slot is Slot.POSSESSIVE:
            return [_create_literal(first, forms.possessive.split()[-1])]
        host = get_word(preceding, len(preceding) - 1)
        precedes_verb = next_part.startswith("ta ") or (not next_part and Slot.VERB in match.slots)
        if slot is Slot.SUBJECT or (precedes_verb and host.sense.text.split(" ")[-1] in CLAUSE_LINKERS):
            return [_create_literal(first, forms.stressed if COPULA_START.match(next_part) else forms.subject)]
        if host.category is not Category.VERB and first.is_in("object_pronoun"):
            text = self._adapter.attach_object(host.sense.text, forms)
            if text:
                host.sense = replace(host.sense, text=text)
                return []
        return slot_words


def _create_head(match: Match, sense: Sense, *, is_first: bool) -> Word:
    pattern, literal_words = match.pattern, match.literal_words
    text = " ".join(pattern.literals)
    category = KIND_CATEGORIES[pattern.kind] if is_first else Category.LITERAL
    if match.slots and pattern.kind in (IdiomKind.CLAUSE, IdiomKind.ADVERB):
        category = Category.LITERAL
    head = Word(text, join_source_text(literal_words), category, text, sense=sense, is_replacement=True)
    if pattern.is_verbal:
        head.lemma = f"{text} …" if text in ("be", "have", "do") else text
        head.text = head.lemma
        head.inflection = (
            literal_words[0].inflection if literal_words[0].category is Category.VERB else Inflection.PRESENT
        )
    elif pattern.kind is IdiomKind.NOUN and literal_words[-1].text != pattern.literals[-1].split()[-1]:
        head.inflection = literal_words[-1].inflection
    head.is_command = (
        pattern.kind is IdiomKind.CLAUSE
        and literal_words[0].category is Category.VERB
        and not literal_words[0].is_in("auxiliary")
    )
    return head


def _create_literal(pronoun: Word, text: str) -> Word:
    return Word("", pronoun.source_text, Category.LITERAL, sense=replace(pronoun.sense, text=text), is_replacement=True)


def _find_subject(words: Sequence[Word], index: int) -> Word:
    """Return a pronoun for the nearest subject before `index`, or "you" in a command."""
    for word in reversed(words[:index]):
        if word.text in PRONOUN_PERSONS:
            return Word(word.text)
        if word.category in (Category.NOUN, Category.NAME):
            return Word("they" if word.inflection is Inflection.PLURAL else "he")
    return Word("you")
