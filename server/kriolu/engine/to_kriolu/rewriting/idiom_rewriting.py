"""Replacement of matched patterns by words that carry their Kriolu translation."""

import re
from collections.abc import Sequence
from dataclasses import replace

from kriolu.contracts import Addressee
from kriolu.engine.to_kriolu.grammar import PRONOUN_PERSONS, Target
from kriolu.engine.to_kriolu.rewriting.pattern_guards import fits_context
from kriolu.engine.to_kriolu.rewriting.pattern_matching import Match, match_pattern
from kriolu.engine.to_kriolu.rewriting.patterns import Pattern
from kriolu.engine.to_kriolu.rewriting.templates import TemplateAdapter, intensify_verb
from kriolu.engine.to_kriolu.rules import apply_rules
from kriolu.engine.to_kriolu.senses.vocabulary import Vocabulary
from kriolu.engine.to_kriolu.words import (
    BOUNDARY_WORD,
    WORD_CLASSES,
    Category,
    Inflection,
    Sense,
    Word,
    create_word,
    get_word,
)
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

    def rewrite_patterns(self, words: list[Word], patterns: Sequence[Pattern], target: Target) -> None:
        """Replace the first matching pattern at each index. Slot words stay, and may match a pattern themselves."""
        if not patterns:
            return
        context = [word.text for word in words]

        def rewrite_first_match(words: list[Word], index: int) -> None:
            matches = filter(None, (match_pattern(pattern, words, index) for pattern in patterns))
            match = next((match for match in matches if fits_context(match, words)), None)
            if match:
                template = self._adapt_template(match, self._find_template(match, context, target), target)
                if match.pattern.kind is IdiomKind.NOUN and words[index].category is Category.NUMBER and index > 0:
                    words[index - 1].ends_phrase |= words[index - 1].category is Category.NOUN
                words[index : match.end] = self._fill_template(match, template, _find_subject(words, index), target)

        apply_rules(words, [rewrite_first_match])

    def _find_template(self, match: Match, context: Sequence[str], target: Target) -> Sense:
        pattern, dialect = match.pattern, target.grammar.dialect
        if pattern.idiom:
            text = pattern.idiom.barlavento if target.is_barlavento else None
            text = text or self._adapter.convert_dialect(pattern.idiom.santiago, dialect, is_verb=pattern.is_verbal)
            return Sense(text, tags=(Tag.STATIVE,) if pattern.kind is IdiomKind.STATIVE else ())
        entry = self._vocabulary.choose_entry(pattern.entries, context)
        text = self._adapter.get_entry_form(entry, dialect)
        return Sense(f"{text} {{{Slot.OBJECT}}}" if match.slots else text, entry.id, entry.tags)

    def _adapt_template(self, match: Match, template: Sense, target: Target) -> Sense:
        text, is_clause = template.text, match.pattern.kind is IdiomKind.CLAUSE
        if is_clause:
            text = self._adapter.prepare_clause(text, target, is_command=_is_command(match))
        if target.addressee is not Addressee.INFORMAL and (is_clause or match.pattern.idiom):
            text = self._adapter.convert_addressee(text, target)
        return replace(template, text=text)

    def _fill_template(self, match: Match, template: Sense, subject: Word, target: Target) -> list[Word]:
        """The first fixed text becomes the head word, and later fixed text becomes literals."""
        parts = [part.strip(" -") for part in SLOT_PATTERN.split(template.text)]
        negation = f"{target.grammar.markers['negation']} "
        if match.pattern.is_verbal and parts[0].startswith(negation):
            parts[0] = parts[0].removeprefix(negation)
            match.adverbs.append(create_word("not", Category.NEGATION))
        intensifiers = [word for word in match.adverbs if word.is_in("intensifier")]
        if intensifiers and parts[0]:
            parts[0] = intensify_verb(parts[0], target.grammar)
            match.literal_words[1:1] = intensifiers
            match.adverbs = [word for word in match.adverbs if word not in intensifiers]
        if Slot.POSSESSIVE in parts:
            match.slots.setdefault(Slot.POSSESSIVE, [subject])
        result: list[Word] = []
        has_head = False
        for part_index, part in enumerate(parts):
            if part_index % 2:
                result += self._fill_slot(
                    Slot(part), match, get_word(result, len(result) - 1), parts[part_index + 1], target
                )
            elif part and not has_head:
                head = _create_head(match, replace(template, text=part), is_first=part_index == 0)
                result += [*match.adverbs, head]
                has_head = True
            elif part:
                result.append(_create_literal(part))
        return result

    def _fill_slot(self, slot: Slot, match: Match, host: Word, next_text: str, target: Target) -> list[Word]:
        """Return the slot's words. A pronoun takes the form that the fixed text around it requires."""
        slot_words = match.slots[slot]
        first = slot_words[0]
        slot_words[-1].ends_phrase = slot in (Slot.PERSON, Slot.OBJECT, Slot.SUBJECT)
        if slot is Slot.VERB:
            first.inflection = Inflection.BARE
        if first.text not in PRONOUN_PERSONS or len(slot_words) > 1:
            return slot_words
        forms = target.get_pronoun(first.text)
        if slot is Slot.POSSESSIVE:
            return [_create_literal(forms.possessive.split()[-1], first)]
        precedes_verb = next_text.startswith("ta ") or (not next_text and Slot.VERB in match.slots)
        if slot is Slot.SUBJECT or (precedes_verb and host.sense.text.rpartition(" ")[2] in CLAUSE_LINKERS):
            return [_create_literal(forms.stressed if COPULA_START.match(next_text) else forms.subject, first)]
        is_fixed_host = host.category is not Category.VERB and first.is_in("object_pronoun")
        host_text = self._adapter.attach_object(host.sense.text, forms) if is_fixed_host else None
        if not host_text:
            return slot_words
        host.sense = replace(host.sense, text=host_text)
        return []


def _is_command(match: Match) -> bool:
    first = match.literal_words[0]
    starts_with_slot = isinstance(match.pattern.elements[0], Slot)
    is_base_form = first.category is Category.VERB and first.inflection is Inflection.BASE and not starts_with_slot
    return match.pattern.kind is IdiomKind.CLAUSE and is_base_form


def _create_head(match: Match, sense: Sense, *, is_first: bool) -> Word:
    pattern, first, last = match.pattern, match.literal_words[0], match.literal_words[-1]
    is_literal = not is_first or (bool(match.slots) and pattern.kind in (IdiomKind.CLAUSE, IdiomKind.ADVERB))
    text = " ".join(pattern.literals)
    if text in WORD_CLASSES["auxiliary"]:
        text = " ".join(pattern.elements)  # Later stages must not take "have {object}" for the auxiliary.
    head = create_word(text, Category.LITERAL if is_literal else KIND_CATEGORIES[pattern.kind], match.literal_words)
    head.sense, head.is_replacement, head.is_command = sense, True, _is_command(match)
    head.is_capitalized = first.is_capitalized and pattern.kind is IdiomKind.CLAUSE
    if pattern.is_verbal:
        head.inflection = first.inflection if first.category is Category.VERB else Inflection.PRESENT
    elif pattern.kind is IdiomKind.NOUN and not text.endswith(last.text):
        head.inflection = Inflection.PLURAL
    return head


def _create_literal(text: str, source: Word = BOUNDARY_WORD) -> Word:
    return Word("", source.source_text, Category.LITERAL, sense=Sense(text, source.sense.entry_id), is_replacement=True)


def _find_subject(words: Sequence[Word], index: int) -> Word:
    """Return a pronoun for the nearest subject before `index`, or "you" in a command."""
    for word in reversed(words[:index]):
        if word.text in PRONOUN_PERSONS:
            return Word(word.text)
        if word.category in (Category.NOUN, Category.NAME):
            return Word("they" if word.inflection is Inflection.PLURAL else "he")
    return Word("you")
