"""Turn "X di Y" into an English compound or possessive where "X of Y" would be unnatural."""

from collections.abc import Sequence
from dataclasses import replace

from kriolu.engine.rendering import WordStatus
from kriolu.engine.to_english.english_model import EnglishModel
from kriolu.engine.to_english.nouns.compound_modifiers import (
    SOURCE_VERBS,
    is_class_modifier,
    is_compound_modifier,
    is_described_modifier,
)
from kriolu.engine.to_english.nouns.possessives import RECIPIENT_VERBS
from kriolu.engine.to_english.nouns.pronouns import POSSESSIVE_PRONOUNS
from kriolu.engine.to_english.rules.rewriting import merge_sources
from kriolu.engine.to_english.syntax.chunks import Chunk, link_chunks
from kriolu.engine.to_english.word_classes import DURATION_NOUNS, is_in_class
from kriolu.engine.to_english.words import VERBS, Category, Feature, Word

NAME_PREFIXES = frozenset({"Lake", "Mount", "Hurricane", "Cape", "Fort", "Hill", "Mountain", "Storm", "Project"})
NUMBER_NOUNS = frozenset({"hundreds", "thousands", "millions", "dozens", "thousand", "million", "majority"})
BRANDED_NOUNS = frozenset({"charger", "remote", "remote control", "card", "ticket", "password", "flight", "store"})
ATTRIBUTIVE_UNITS = {"floor": "story", "room": "bedroom", "place": "seat"}
WEARERS = {"child": "children's", "man": "men's", "woman": "women's"}
POSSESSIVE_DETERMINERS = {independent: subject for subject, independent in POSSESSIVE_PRONOUNS.items()}


def merge_complements(chunks: Sequence[Chunk], model: EnglishModel) -> list[Chunk]:
    """Merge from right to left, so that the possessor in "kaza di mai di Djon" is complete first."""
    result: list[Chunk] = []
    for chunk in reversed(chunks):
        if chunk.is_a(Category.NOUN) and result and _merge_possessive_pronoun(chunk, result[-1]):
            result.pop()
        elif result and _is_external_possessor(chunk, result[-1]):
            result[-1].possessor = chunk
            continue
        elif result and _is_juxtaposed_modifier(chunk, result[-1]):
            chunk.modifiers.append(result.pop())
        elif chunk.is_a(Category.NOUN) and len(result) > 1 and result[-1].head.lemma == "di":
            has_own_complement = len(result) > 2 and result[-3].head.lemma in ("di", "ki", "undi", "di meu")
            is_depiction = chunk.head.english in ("video", "photo") and chunk.before.is_a(*VERBS, Category.OBJECT)
            has_own_complement |= is_depiction and result[-2].next.has(Feature.IMPERFECTIVE, Feature.GERUND)
            if _attach_complement(chunk, result[-1], result[-2], model, has_own_complement=has_own_complement):
                del result[-2:]
                _merge_outer_possessor(chunk, result)
        result.append(chunk)
    return link_chunks(result[::-1])


def _attach_complement(
    noun: Chunk, link: Chunk, complement: Chunk, model: EnglishModel, *, has_own_complement: bool
) -> bool:
    """Make `complement` the possessor or a modifier of `noun`. Return False when it keeps its preposition."""
    if len(complement.words) == 1 and noun.head.english.startswith(f"{complement.head.english} "):
        noun.head = merge_sources(noun.head, link.head, complement.head)
    elif _is_possessor(noun, complement) and not has_own_complement:
        noun.possessor = complement
        _specify_possessor(noun, complement)
    elif is_in_class(noun.head, "clothing") and len(complement.words) == 1 and complement.head.english in WEARERS:
        wearers = replace(complement.head, english=WEARERS[complement.head.english])
        noun.modifiers.append(Chunk([wearers], wearers))
    elif _is_measurement(noun, complement) and complement.next.head.lemma != "di":
        noun.modifiers.append(_hyphenate_measurement(noun, complement))
    elif is_compound_modifier(noun, complement, model, has_own_complement=has_own_complement):
        noun.modifiers.append(complement)
    elif complement.possessor and noun.is_bare and len(complement.words) == 1 and is_class_modifier(noun, complement):
        noun.possessor, complement.possessor = complement.possessor, None
        noun.modifiers.append(complement)
    elif not has_own_complement and is_described_modifier(noun, complement, model):
        noun.words += complement.words[1:]
        noun.modifiers.append(Chunk([complement.head], complement.head))
    else:
        return False
    return True


def _specify_possessor(noun: Chunk, possessor: Chunk) -> None:
    """ropa di mudjer -> women's clothes; na kaza di amigu -> at a friend's house"""
    is_goods = is_in_class(noun.head, "clothing") or noun.head.english in ("toy", "store", "book", "bike")
    is_traded = is_goods and (noun.before.head.english in ("sell", "make", "sew") or noun.head.english == "store")
    is_kind = possessor.head.english in ("grown-up", "adult") or (
        is_goods and (possessor.head.english in ("man", "woman") or possessor.head.lemma == "kriansa")
    )
    is_offered = noun.before.head.english in ("send", "buy", "be", "and") and noun.head.english == "clothes"
    is_kind |= is_offered and possessor.head.english == "child" and not possessor.is_plural
    is_host = noun.head.lemma == "kaza" and possessor.head.english in ("friend", "colleague", "relative")
    if is_host and len(possessor.words) == 1 and not possessor.is_plural:
        possessor.words.insert(0, Word(Category.DETERMINER, "a", features=frozenset({Feature.INDEFINITE})))
    elif len(possessor.words) == 1 and (is_kind or (is_traded and is_in_class(possessor.head, "human_kind"))):
        possessor.head = possessor.head.add_features(Feature.PLURAL, Feature.BARE)


def _merge_outer_possessor(noun: Chunk, following: list[Chunk]) -> None:
    """ropa di Karnaval di nha fidju -> my son's Carnival clothes. `following` is in reverse order."""
    if noun.possessor or not noun.modifiers or len(following) < 2 or following[-1].head.lemma != "di":
        return
    if not following[-2].has_complement and _is_possessor(noun, following[-2]):
        noun.possessor = following[-2]
        del following[-2:]


def _merge_possessive_pronoun(noun: Chunk, pronoun: Chunk) -> bool:
    """kaza di meu -> my house; un amigu di meu -> a friend of mine"""
    if pronoun.head.english not in POSSESSIVE_DETERMINERS or not pronoun.is_a(Category.PRONOUN):
        return False
    if noun.find_word(Category.DETERMINER, Category.POSSESSIVE, Category.NUMBER):
        pronoun.set_english(f"of {pronoun.head.english}")
        pronoun.head = replace(pronoun.head, category=Category.FIXED, features=frozenset())
        return False
    english = POSSESSIVE_DETERMINERS[pronoun.head.english]
    noun.words.insert(0, replace(pronoun.head, category=Category.POSSESSIVE, english=english, features=frozenset()))
    return True


def _is_external_possessor(noun: Chunk, following: Chunk) -> bool:
    """laba mininu rostu -> wash the child's face"""
    is_owner = noun.is_a(Category.NOUN, Category.NAME) and noun.head.has(Feature.PERSON)
    is_owned = following.is_a(Category.NOUN) and (
        is_in_class(following.head, "body") or following.head.english == "diaper"
    )
    is_affected = noun.before.is_a(Category.VERB) and noun.before.head.english not in RECIPIENT_VERBS | {"ask"}
    return is_owner and is_owned and is_affected and following.is_bare and not following.next.is_a(*VERBS)


def _is_juxtaposed_modifier(noun: Chunk, following: Chunk) -> bool:
    """fésta kazamentu -> wedding party; Fundason Komen -> Komen Foundation"""
    if not noun.is_a(Category.NOUN) or noun.head.has(Feature.PERSON) or noun.words[-1] is not noun.head:
        return False
    if noun.find_word(Category.QUESTION) or noun.before.head.english in ("give", "send", "bring", "show"):
        return False
    if following.head.english == "number" and following.next.is_a(Category.NUMBER):
        return False
    if following.is_a(Category.NAME):
        return noun.has(Feature.CAPITALIZED) and not following.head.entry and noun.head.english not in NAME_PREFIXES
    is_new_subject = noun.before.is_a(Category.PREPOSITION) and following.next.is_a(*VERBS)
    is_time = noun.head.english in DURATION_NOUNS | {"weekend"} or following.head.english in DURATION_NOUNS
    return (
        following.is_a(Category.NOUN)
        and len(following.words) == 1
        and not (is_new_subject or is_time or following.possessor)
    )


def _is_possessor(noun: Chunk, complement: Chunk) -> bool:
    specifier = noun.find_word(Category.DETERMINER, Category.POSSESSIVE, Category.NUMBER, Category.QUESTION)
    is_patient = complement.is_bare and is_in_class(noun.head, "objective_genitive_noun")
    if noun.before.head.english in SOURCE_VERBS or is_patient or is_in_class(complement.head, "taught_subject"):
        return False
    is_owned_container = complement.head.has(Feature.PERSON) and complement.find_word(Category.POSSESSIVE) is not None
    is_owned_container |= complement.is_a(Category.NAME) and complement.head.has(Feature.PERSON)
    if (
        (specifier and specifier.english not in ("the", "all"))
        or (is_in_class(noun.head, "container") and not is_owned_container)
        or is_in_class(noun.head, "measure")
        or noun.head.english in ("half", "rest", "majority")
        or noun.has(Feature.CAPITALIZED)
    ):
        return False
    head = complement.head
    if complement.words[0].english == "this" and head.english in ("week", "month", "year"):
        return not is_in_class(noun.head, "relational", "duration")
    if is_in_class(head, "organization") and is_in_class(noun.head, "organization_attribute"):
        return len(complement.words) == 1 or complement.words[0].is_a(Category.POSSESSIVE)
    if complement.is_a(Category.NAME):
        is_unlisted_name = not head.entry and not head.has(Feature.PLACE) and head.status is WordStatus.KNOWN
        is_personal_noun = noun.head.has(Feature.PERSON) or noun.head.english in ("house", "car", "birthday", "name")
        is_personal_noun |= is_in_class(noun.head, "owned_noun", "belonging", "clothing", "authored_noun", "body")
        is_personal_noun |= is_in_class(noun.head, "private_property", "document")
        is_personal_noun &= noun.head.english not in (*BRANDED_NOUNS, "people", "folks", "person")
        is_short = len(complement.words) == 1 and not head.copied_unit and not head.english.isupper()
        is_titled = len(complement.words) > 1 and head.english in ("Nha", "Nho", "Nhô", "Nhu")
        return is_titled or head.has(Feature.PERSON) or (is_unlisted_name and is_personal_noun and is_short)
    if is_in_class(head, "animal_noun") and is_in_class(noun.head, "animal_possession"):
        return len(complement.words) == 1 or complement.words[0].is_a(Category.POSSESSIVE)
    is_specific = complement.find_word(Category.POSSESSIVE) or complement.possessor or not complement.is_plural
    is_specific = is_specific or (complement.words[0].lemma == "kes" and not is_in_class(noun.head, "collection"))
    is_group = complement.head.english == "person" or is_in_class(noun.head, "collection", "relational")
    is_specific = is_specific or (len(complement.words) == 1 and not is_group and noun.head.english not in NUMBER_NOUNS)
    if (
        complement.is_bare
        and not complement.is_plural
        and len(complement.words) == 1
        and is_in_class(complement.head, "role_modifier")
    ):
        return False
    return (
        complement.is_a(Category.NOUN) and head.has(Feature.PERSON) and bool(is_specific) and len(complement.words) < 4
    )


def _is_measurement(noun: Chunk, complement: Chunk) -> bool:
    is_counted = len(complement.words) == 2 and complement.words[0].is_a(Category.NUMBER)
    is_counted |= len(complement.words) == 2 and complement.words[0].english == "a" and noun.has(Feature.INDEFINITE)
    is_word = is_counted and not complement.words[0].copied_unit and " " not in complement.words[0].english
    is_attribute = noun.head.has(Feature.PERSON) or noun.has(Feature.INDEFINITE)
    is_attribute |= not noun.before.is_a(Category.PREPOSITION)
    return is_word and is_attribute and is_in_class(complement.head, "unit", "counted_part")


def _hyphenate_measurement(noun: Chunk, measurement: Chunk) -> Chunk:
    """kontratu di sais mes -> six-month contract; mininu di sinku anu -> five-year-old child"""
    number, unit = measurement.words
    is_age = noun.head.has(Feature.PERSON) and unit.english in DURATION_NOUNS
    count = "one" if number.english == "a" else number.english
    english = f"{count}-{ATTRIBUTIVE_UNITS.get(unit.english, unit.english)}{'-old' if is_age else ''}"
    word = merge_sources(replace(unit, english=english, source=number.source), unit)
    return Chunk([word], word)
