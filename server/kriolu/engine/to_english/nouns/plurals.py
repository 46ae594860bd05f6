"""Supply the grammatical number that a Kriolu noun leaves unmarked."""

import re
from dataclasses import replace

from kriolu.engine.to_english.classifiers import NUMBER_CLASSIFIER, Decision
from kriolu.engine.to_english.inflection import GROUP_PLURALS
from kriolu.engine.to_english.nouns.antecedents import find_subject
from kriolu.engine.to_english.nouns.collocations import NounForm, find_noun_form
from kriolu.engine.to_english.nouns.conjuncts import SHARED_QUANTIFIERS
from kriolu.engine.to_english.nouns.generic_subjects import is_generic_noun
from kriolu.engine.to_english.nouns.noun_features import get_plural_advantage, list_noun_features, list_phrase_words
from kriolu.engine.to_english.nouns.plural_cues import (
    PARTITIVES,
    has_plural_cue,
    is_exhausted_stock,
    is_partitive_whole,
)
from kriolu.engine.to_english.syntax.chunks import Chunk
from kriolu.engine.to_english.word_classes import BODY_NOUNS, is_in_class
from kriolu.engine.to_english.words import CLAUSE_OPENERS, Category, Feature

GENERIC_GOVERNORS = frozenset(
    {"like", "love", "sell", "eat", "hate", "raise", "grow", "plant", "prefer", "drink", "accept"}
)
PAIRED_NOUNS = frozenset({"hand", "foot", "eye", "tooth", "ear", "dish", "plate"})
GROOMING_VERBS = frozenset({"wet", "dry", "wipe", "wash", "brush", "close", "open", "clean"})
DISTRIBUTED_NOUNS = frozenset({"name", "head", "face", "passport", "ID card", "backpack", "voice", "life", "phone"})
TRADE_VERBS = frozenset({"fix", "repair", "sell", "rent", "make", "build", "paint", "sew", "clean"})
SKILL_GOVERNORS = frozenset({"learn", "know how", "teach", "job", "work"})
SINGULAR_DETERMINERS = frozenset({"a", "each", "every", "another"})
SINGULAR_RANKS = frozenset({"first", "second", "only"})
QUANTIFIERS = frozenset({"many", "few", "so many", "too many", "more", "any more", "how much"})
COUNT_CLASSES = (
    *("usually_plural", "unit", "vehicle", "animal_noun", "clothing", "event", "venue", "building", "business"),
    *("furniture", "machine", "household_object", "container", "document", "belonging", "fruit", "counted_noun"),
)
FORM_FEATURES = {
    NounForm.MASS: (Feature.BARE,),
    NounForm.PLURAL: (Feature.PLURAL, Feature.BARE),
    NounForm.DEFINITE_PLURAL: (Feature.PLURAL,),
}
LETTER_LABEL = re.compile("X*[A-Z]")
SURFACE_ADJECTIVES = frozenset({"dirty", "wet", "clean", "cold", "empty", "bare", "muddy", "sweaty"})
# The Zipf frequency of a noun's plural minus that of its singular must exceed these.
MIN_COUNTABLE_ADVANTAGE = -0.75
MIN_GENERIC_ADVANTAGE = -0.5
MIN_USUALLY_PLURAL_ADVANTAGE = 0.1


def mark_number(chunk: Chunk) -> None:
    head = chunk.head
    if not chunk.is_a(Category.NOUN) or not (head.entry or head.english == "person" or " " in head.source):
        return
    if (features := _find_singular_features(chunk)) is not None:
        chunk.head = replace(head, features=features)
        chunk.words = [chunk.head if word is head else word for word in chunk.words]
        return
    is_predicate = head.has(Feature.PERSON) and chunk.before.head.english in ("be", "become", "like")
    is_counted = chunk.words[0].english in QUANTIFIERS and is_in_class(head, "counted_in_quantity")
    if is_counted or (is_in_class(head, "plural_by_default") and chunk.is_bare and not is_predicate):
        chunk.head = head.add_features(Feature.PLURAL)
        return
    if form := find_noun_form(chunk) or _find_generic_form(chunk):
        chunk.head = head.add_features(*FORM_FEATURES.get(form, ()))
        return
    if head.has(Feature.MASS, Feature.PLURAL, Feature.BARE, Feature.CAPITALIZED):
        return
    if _is_described_pair(chunk) or _is_existential_subset(chunk):
        chunk.head = head.add_features(Feature.PLURAL, Feature.BARE)
        return
    advantage = get_plural_advantage(head.english)
    is_countable = advantage >= MIN_COUNTABLE_ADVANTAGE or head.has(Feature.PERSON)
    is_countable |= is_in_class(head, *COUNT_CLASSES)
    is_countable |= not is_in_class(head, "optionally_counted", "food", "drink", "abstract", "emotion", "illness")
    if is_in_class(head, "never_counted") or (chunk.words[0].english in QUANTIFIERS and not is_countable):
        chunk.head = head.add_features(Feature.MASS)
    elif _is_object_of_trade(chunk, advantage):
        chunk.head = head.add_features(Feature.PLURAL, Feature.BARE)
    elif (is_countable and has_plural_cue(chunk)) or _choose_number(chunk, advantage) == "plural":
        chunk.head = head.add_features(Feature.PLURAL)


def _find_singular_features(chunk: Chunk) -> frozenset[Feature] | None:
    """un sandis -> a sandwich; vitamina D -> vitamin D. Return the head's features, or None when it may be plural."""
    head = chunk.head
    if head.has(Feature.PLURAL) and chunk.words[0].source.lower() == "un" and not chunk.find_word(Category.NUMBER):
        return head.features - {Feature.PLURAL}
    if LETTER_LABEL.fullmatch(chunk.next.head.english) and chunk.next.is_a(Category.NAME, Category.SYMBOL):
        return head.features | {Feature.BARE}
    if _is_uncounted(chunk):
        return (head.features - {Feature.PLURAL} if is_in_class(head, "never_plural") else head.features) | {
            Feature.MASS
        }
    return None


def _is_uncounted(chunk: Chunk) -> bool:
    """txeu bentu -> a lot of wind; se trabadjus -> his work"""
    if chunk.words[0].english in QUANTIFIERS and is_in_class(chunk.head, "uncountable_amount", "mass_in_quantity"):
        return chunk.head.lemma != "bes"
    is_marked = chunk.head.has(Feature.PLURAL) and not chunk.find_word(Category.NUMBER, Category.DETERMINER)
    return is_marked and is_in_class(chunk.head, "never_plural")


def _choose_number(chunk: Chunk, plural_advantage: float) -> str:
    rule_label = "plural" if _is_implicitly_plural(chunk, plural_advantage) else "singular"
    is_isolated = chunk.before.is_a(Category.BOUNDARY) and chunk.after.is_a(Category.BOUNDARY)
    is_explicit = chunk.is_plural or chunk.find_word(Category.NUMBER) or chunk.words[0].english in SINGULAR_DETERMINERS
    is_explicit = is_explicit or chunk.words[0].lemma == "kualker" or chunk.words[0].english in SINGULAR_RANKS
    is_explicit = is_explicit or any(word.english in ("a", "a piece of") for word in chunk.words)
    is_generic = not is_explicit and (_is_generic_plural(chunk) or is_exhausted_stock(chunk))
    if _is_distributed(chunk) or is_partitive_whole(chunk) or is_generic:
        return "plural"
    if is_in_class(chunk.head, "singular_by_default") and chunk.is_bare and not chunk.before.has(Feature.IMPERFECTIVE):
        return rule_label
    is_agreeing = rule_label == "plural" and chunk.before.head.english in ("be", "become")
    is_fixed = is_in_class(chunk.head, "spouse", "articleless", "paired", "relational", "singular_body_part")
    if is_isolated or is_explicit or is_agreeing or is_fixed or chunk.head.english in ("fish", *GROUP_PLURALS):
        return rule_label
    features = list_noun_features(chunk, rule_label)
    decision = Decision(list_phrase_words(chunk), features, NUMBER_CLASSIFIER.labels, rule_label)
    return NUMBER_CLASSIFIER.choose_label(decision)


def _find_generic_form(chunk: Chunk) -> NounForm | None:
    if not is_generic_noun(chunk):
        return None
    is_counted = is_in_class(chunk.head, "usually_plural") or not is_in_class(chunk.head, "food", "drink", "fruit")
    is_counted |= is_in_class(chunk.head, "animal_noun")
    return NounForm.PLURAL if is_counted else NounForm.MASS


def _is_existential_subset(chunk: Chunk) -> bool:
    """ten dia ki N ka ta kume -> there are days that I don't eat"""
    is_introduced = chunk.previous.head.lemma == "ten" and not chunk.previous.previous.is_a(Category.SUBJECT)
    is_subset = chunk.head.english in ("day", "night", "moment", "week", "month", "year", "thing")
    return is_introduced and is_subset and len(chunk.words) == 1 and chunk.next.head.lemma == "ki"


def _is_described_pair(chunk: Chunk) -> bool:
    """entra ku pé suju -> come in with dirty feet"""
    is_described = chunk.is_bare and chunk.words[-1].english in SURFACE_ADJECTIVES
    return is_described and chunk.head.english in ("hand", "foot", "shoe") and chunk.before.head.english == "with"


def _is_generic_plural(chunk: Chunk) -> bool:
    """es é sima mininu -> they are like children; nha rin -> my kidneys"""
    governor = chunk.before.head.english
    subject = chunk.before.before.before
    is_likened = governor == "like" and chunk.before.before.is_a(Category.COPULA)
    is_likened &= subject.is_plural or _is_second_conjunct(subject)
    is_likened &= chunk.head.has(Feature.PERSON) or is_in_class(chunk.head, "animal_noun")
    is_organ = is_in_class(chunk.head, "plural_organ") and chunk.words[-1] is chunk.head
    is_organ &= chunk.find_word(Category.POSSESSIVE) is not None
    is_shared = chunk.words[0].is_a(Category.POSSESSIVE) and chunk.words[0].english == "they"
    is_shared &= is_in_class(chunk.head, "plural_when_shared")
    is_bare_plural = chunk.is_bare and (is_likened or _shares_quantifier(chunk) or _has_plural_recipient(chunk))
    return is_organ or is_shared or is_bare_plural


def _shares_quantifier(chunk: Chunk) -> bool:
    """ten txeu mésa y kadera -> there are many tables and chairs"""
    link = chunk.before
    is_quantified = link.head.english == "and" and any(word.english in SHARED_QUANTIFIERS for word in link.before.words)
    is_countable = is_in_class(chunk.head, *COUNT_CLASSES, "stock_noun", "human_kind")
    return is_quantified and is_countable and not chunk.is_subject


def _has_plural_recipient(chunk: Chunk) -> bool:
    """kadernu pa mininus -> notebooks for the children"""
    recipient = chunk.next.next
    is_group = recipient.is_plural and recipient.head.has(Feature.PERSON)
    return chunk.next.head.lemma == "pa" and is_group and is_in_class(chunk.head, "distributed_item")


def _is_distributed(chunk: Chunk) -> bool:
    """nos nómi -> our names; es baxa kabésa -> they lowered their heads"""
    if chunk.before.head.english == "with" and any(word.english == "own" for word in chunk.words):
        return chunk.head.english in ("hand", "eye", "ear", "word")
    if chunk.head.english == "tooth" and chunk.after.is_a(Category.COPULA) and not chunk.has(Feature.INDEFINITE):
        return is_in_class(chunk.after.after.head, "teeth_adjective")
    if chunk.is_subject and chunk.is_bare and chunk.head.english in BODY_NOUNS:
        return chunk.after.next.is_a(Category.OBJECT) and chunk.after.next.is_plural
    if chunk.possessor and chunk.possessor.head.english in ("other people", "everyone"):
        return chunk.head.english in ("life", "problem", "thing")
    if (
        chunk.possessor
        and chunk.possessor.is_plural
        and (is_in_class(chunk.head, "clothing") or chunk.head.english in DISTRIBUTED_NOUNS)
    ):
        return True
    if chunk.head.english not in DISTRIBUTED_NOUNS or chunk.next.head.lemma == "di" or chunk.is_subject:
        return False
    subject = find_subject(chunk)
    is_implied = chunk.is_bare and chunk.head.english in BODY_NOUNS and bool(subject and subject.is_plural)
    has_other_owner = any(other.is_a(Category.OBJECT) for other in chunk.iterate_backward())
    return _has_plural_owner(chunk) or (is_implied and not has_other_owner and chunk.before.head.english != "have")


def _is_object_of_trade(chunk: Chunk, plural_advantage: float) -> bool:
    """un rapas ki ta konpo telemóvel -> a guy who fixes phones"""
    verb = chunk.previous
    is_habitual = verb.has(Feature.IMPERFECTIVE) and verb.previous.is_a(Category.RELATIVE)
    is_countable = plural_advantage > MIN_COUNTABLE_ADVANTAGE or is_in_class(chunk.head, "machine")
    is_countable |= is_in_class(chunk.head, "vehicle")
    is_simple = chunk.is_bare and chunk.next.head.lemma != "di"
    is_habitual |= verb.has(Feature.IMPERFECTIVE) and chunk.next.next.head.english == "sell"
    is_occupation = verb.head.english in ("fix", "repair", "sew", "sell") and verb.previous.head.has(Feature.PERSON)
    is_occupation &= is_in_class(chunk.head, "machine", "vehicle", "clothing", "furniture") and not verb.has(
        Feature.PROGRESSIVE
    )
    is_habitual |= (
        is_occupation and verb.has(Feature.IMPERFECTIVE) and not chunk.next.is_a(Category.ADVERB, Category.NAME)
    )
    skill = verb.previous.previous if verb.previous.is_a(Category.PREPOSITION, Category.OBJECT) else verb.previous
    is_habitual |= skill.head.english in SKILL_GOVERNORS
    return is_habitual and verb.head.english in TRADE_VERBS and is_countable and is_simple


def _is_plural_by_class(chunk: Chunk) -> bool:
    """kunpra sabóla -> buy onions; nha sapatu -> my shoes"""
    if is_in_class(chunk.head, "paired"):
        is_container = chunk.previous.head.english == "in" and chunk.previous.previous.has(Feature.INDEFINITE)
        return not is_container and not any(word.english in ("right", "left") for word in chunk.words)
    is_portion = chunk.before.head.lemma == "di" and chunk.before.before.head.english in ("half", "piece", "slice")
    is_single = is_portion or chunk.before.is_a(Category.COPULA) or chunk.next.head.lemma == "di"
    return chunk.is_bare and is_in_class(chunk.head, "usually_plural") and not is_single


def _is_second_conjunct(subject: Chunk) -> bool:
    """mi ku el é amigu -> he and I are friends"""
    first = subject.previous.previous
    return subject.previous.head.english == "and" and first.is_nominal and first.previous.is_a(*CLAUSE_OPENERS)


def _has_plural_owner(chunk: Chunk) -> bool:
    return chunk.words[0].is_a(Category.POSSESSIVE) and chunk.words[0].english in ("we", "they")


def _is_plural_after_determiner(chunk: Chunk) -> bool:
    """es sapatu -> these shoes; kal di es bistidu -> which of these dresses; ninhun ovu -> any eggs"""
    determiner = chunk.words[0].english
    if determiner in ("this", "that", "the"):
        is_partitive = chunk.previous.head.lemma == "di" and chunk.previous.previous.head.english in PARTITIVES
        return is_partitive or is_in_class(chunk.head, "paired")
    return determiner in ("no", "any", "some") and is_in_class(chunk.head, "usually_plural", "paired")


def _is_implicitly_plural(chunk: Chunk, plural_advantage: float) -> bool:
    """Return whether the noun is generic ("N gosta di banana") or usually plural ("sapatu")."""
    english, governor = chunk.head.english, chunk.before
    if chunk.find_word(Category.DETERMINER, Category.NUMBER):
        return _is_plural_after_determiner(chunk)
    if _is_plural_by_class(chunk):
        return True
    if governor.is_a(Category.COPULA) or governor.head.english == "become":
        subject = governor.before
        is_plural_subject = subject.is_subject and (subject.is_plural or _is_second_conjunct(subject))
        return (
            (chunk.head.has(Feature.PERSON) or english.endswith(" friend"))
            and is_plural_subject
            and not subject.has(Feature.POLITE)
        )
    if (
        governor.is_a(Category.CONJUNCTION)
        and governor.before.is_a(Category.NOUN)
        and governor.before.is_plural
        and not governor.before.find_word(Category.NUMBER)
    ):
        return chunk.is_bare and not chunk.is_subject and plural_advantage > MIN_COUNTABLE_ADVANTAGE
    is_member = governor.head.lemma in ("di", "a") and is_in_class(governor.before.head, "collection")
    is_member |= governor.head.english.startswith("be ") and is_in_class(governor.head, "collection")
    if is_member and chunk.is_bare:
        return plural_advantage > MIN_COUNTABLE_ADVANTAGE
    if english in PAIRED_NOUNS and (governor.head.english in GROOMING_VERBS or _has_plural_owner(chunk)):
        return True
    if chunk.is_bare and governor.head.english in ("raise", "sell", "grow") and is_in_class(chunk.head, "animal_noun"):
        return governor.has(Feature.IMPERFECTIVE)
    if (
        chunk.head.has(Feature.PERSON)
        or chunk.find_word(Category.ADJECTIVE)
        or (chunk.is_subject and english in BODY_NOUNS)
    ):
        return False
    is_generic = chunk.is_bare and governor.is_a(Category.VERB) and governor.head.english in GENERIC_GOVERNORS
    if is_generic and not chunk.has_complement:
        return plural_advantage > MIN_GENERIC_ADVANTAGE
    is_single = chunk.next.head.lemma == "di" or is_in_class(chunk.head, "machine")
    return not is_single and plural_advantage > MIN_USUALLY_PLURAL_ADVANTAGE
