"""Generation of a noun phrase: genitives, plural marking, compounds and adjective order."""

from collections.abc import Sequence
from itertools import groupby

from kriolu.engine.rendering import OutputUnit
from kriolu.engine.to_kriolu.generation.determiners import find_plural_possessive, translate_specifiers
from kriolu.engine.to_kriolu.generation.modifiers import translate_graded_word
from kriolu.engine.to_kriolu.grammar import Target
from kriolu.engine.to_kriolu.morphology import feminize, pluralize
from kriolu.engine.to_kriolu.syntax.clauses import find_subject, is_female
from kriolu.engine.to_kriolu.syntax.noun_phrase_parts import NounPhraseParts, split_parts
from kriolu.engine.to_kriolu.syntax.phrases import Phrase
from kriolu.engine.to_kriolu.words import Category, Inflection, Word
from kriolu.lexicon import Tag

# "Last" and "good" precede the noun as últimu and bon, but follow it as these.
POSTNOMINAL_FORMS = frozenset({"pasadu", "pasód", "sabi", "sab", "dretu", "dret"})


def translate_noun_phrase(phrase: Phrase, target: Target) -> list[OutputUnit]:
    """Translate "my sister's house" as "house of my sister"."""
    segments: list[list[Word]] = [[]]
    for word in phrase.words:
        if word.category is Category.GENITIVE:
            segments.append([])
        else:
            segments[-1].append(word)
    groups = [_translate_parts(split_parts(segment), phrase, target) for segment in reversed(segments)]
    return [*groups[0], *_prefix_genitives(groups[1:], target)]


def _prefix_genitives(groups: Sequence[Sequence[OutputUnit]], target: Target) -> list[OutputUnit]:
    return [unit for units in groups for unit in (target.create_marker("genitive"), *units)]


def _translate_parts(parts: NounPhraseParts, phrase: Phrase, target: Target) -> list[OutputUnit]:
    is_feminine = parts.head.has_tag(Tag.FEMALE)
    leading, trailing = translate_specifiers(parts, phrase, target)
    is_coordinated = any(group[-1].text in ("and", "or", ",") for group in parts.modifiers)
    prenominal = [group for group in parts.modifiers if _is_prenominal(group, is_coordinated=is_coordinated)]
    postnominal = [group for group in parts.modifiers if group not in prenominal]
    if not is_coordinated:
        postnominal.reverse()
    head, *noun_modifiers = _translate_nouns(parts, phrase, target) or [[]]
    return [
        *leading,
        *(unit for group in prenominal for unit in translate_graded_word(group, target, is_feminine=is_feminine)),
        *head,
        *(unit for group in postnominal for unit in translate_graded_word(group, target, is_feminine=is_feminine)),
        *_prefix_genitives([*noun_modifiers, *([year.create_unit()] for year in parts.years)], target),
        *(name.create_unit() for name in parts.trailing_names),
        *trailing,
    ]


def _is_prenominal(group: Sequence[Word], *, is_coordinated: bool) -> bool:
    word = group[-1]
    if word.category is Category.NUMBER or word.sense.text.endswith((" di", " d'")):
        return True
    is_plain = len(group) == 1 and word.inflection is Inflection.BASE and not is_coordinated
    return is_plain and word.is_in("prenominal_adjective") and word.sense.text not in POSTNOMINAL_FORMS


def _translate_nouns(parts: NounPhraseParts, phrase: Phrase, target: Target) -> list[list[OutputUnit]]:
    """Return the head, then each modifying noun from right to left. A run of names stays together."""
    groups: list[list[OutputUnit]] = []
    for is_name, run in groupby(parts.nouns, key=lambda word: word.category is Category.NAME):
        units = [noun.create_unit(_inflect_noun(noun, parts, phrase, target)) for noun in run]
        groups += [units] if is_name else [[unit] for unit in units]
    return groups[::-1]


def _inflect_noun(noun: Word, parts: NounPhraseParts, phrase: Phrase, target: Target) -> str:
    text = noun.sense.text
    if noun.has_tag(Tag.GENDERED) and phrase.previous.head.lemma == "be" and is_female(find_subject(phrase.previous)):
        text = feminize(text, target.grammar.dialect)
    if noun.is_plural and _marks_plural(noun, parts, phrase, target):
        text = pluralize(text, target.grammar.dialect)
    # The capital of "TV" and "X-ray" belongs to their English spelling.
    is_title_case = noun.is_capitalized and noun.source_text[1:2].islower()
    is_title = is_title_case and noun is not phrase.sentence[0].first and not noun.is_in("weekday", "month")
    return text[:1].upper() + text[1:] if is_title and noun.category is Category.NOUN else text


def _marks_plural(noun: Word, parts: NounPhraseParts, phrase: Phrase, target: Target) -> bool:
    """The plural is marked once in a phrase, and not on a generic object, as in "I like dogs"."""
    is_quantified = parts.is_counted or any(word.is_in("plural_determiner") for word in parts.specifiers)
    is_generic_object = len(phrase.words) == 1 and phrase.previous.category is Category.VERB
    has_plural_article = target.is_barlavento and any(word.text == "the" for word in parts.specifiers)
    is_marked = is_quantified or has_plural_article or find_plural_possessive(parts, target)
    return not (is_marked or is_generic_object or noun.is_in("collective_noun") or noun.has_tag(Tag.LOAN))
