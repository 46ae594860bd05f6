"""The context of a noun as classifier features. They use English words, so they hold in every dialect."""

import math
from functools import lru_cache

from kriolu.engine.to_english.english_model import UNSEEN_BIGRAM_COUNT, EnglishModel, get_phrase_frequency
from kriolu.engine.to_english.inflection import CACHE_SIZE, pluralize_noun
from kriolu.engine.to_english.nouns.antecedents import find_subject
from kriolu.engine.to_english.syntax.chunks import Chunk
from kriolu.engine.to_english.word_classes import list_classes
from kriolu.engine.to_english.words import SPECIFIERS, VERBS, Category, Feature

NOUN_CLASSES = frozenset(
    {"body", "food", "drink", "clothing", "vehicle", "machine", "document", "event", "business", "building"}
    | {"illness", "duration", "abstract", "usually_plural", "belonging", "household_object", "human_kind"}
)
NOUN_FEATURES = (Feature.PERSON, Feature.MASS)
ASPECT_FEATURES = (Feature.PROGRESSIVE, Feature.IMPERFECTIVE, Feature.MODAL, Feature.STATIVE)
OPEN_CATEGORIES = (Category.NOUN, Category.NAME, Category.NUMBER, Category.ADJECTIVE, Category.SUBJECT, Category.VERB)
EXISTENTIAL_OPENERS = (Category.BOUNDARY, Category.SUBORDINATOR, Category.COMPLEMENTIZER, Category.PHRASE)
MIN_PLURAL_ADVANTAGE = -3.0


@lru_cache(CACHE_SIZE)
def get_plural_advantage(noun: str) -> float:
    """Return the Zipf frequency of the plural of `noun` minus that of its singular."""
    plural_frequency = get_phrase_frequency(pluralize_noun(noun))
    advantage = plural_frequency - get_phrase_frequency(noun) if plural_frequency > 0 else MIN_PLURAL_ADVANTAGE
    return max(advantage, MIN_PLURAL_ADVANTAGE)


def get_governor(chunk: Chunk) -> Chunk:
    """Return the chunk before `chunk`, skipping an indirect object."""
    previous = chunk.before
    is_recipient = previous.is_a(Category.NAME) and previous.before.head.english == "give"
    return previous.before if previous.is_a(Category.OBJECT) or is_recipient else previous


def get_governor_english(governor: Chunk) -> str:
    """Return "there be" for "ten" with no subject, otherwise the English of `governor`."""
    is_existential = governor.head.english == "have" and governor.before.is_a(*EXISTENTIAL_OPENERS)
    return "there be" if is_existential else governor.head.english


def list_phrase_words(chunk: Chunk) -> list[str]:
    modifiers = [word.english for phrase in (chunk, *chunk.modifiers) for word in phrase.words]
    return [*(english for english in modifiers if english != chunk.head.english), chunk.head.english]


def list_noun_features(chunk: Chunk, rule_label: str) -> list[str]:
    head, noun, governor = chunk.head, chunk.head.english, get_governor(chunk)
    verb = find_predicate(chunk)
    role = "subject" if chunk.is_subject else governor.head.category
    context = "subject" if chunk.is_subject else get_governor_english(governor) or governor.head.category
    form = "plural" if chunk.is_plural else next((each for each in NOUN_FEATURES if head.has(each)), "count")
    specifier = chunk.find_word(*SPECIFIERS, Category.QUESTION)
    determiner = "bare" if chunk.is_bare else "owned"
    determiner = specifier.english if specifier and not specifier.is_a(Category.POSSESSIVE) else determiner
    aspect = next((each for each in ASPECT_FEATURES if verb.has(each)), "perfective")
    polarity = "negative" if verb.find_word(Category.NEGATION) else "positive"
    following = describe_chunk(chunk.next)
    adjectives = [word.english for word in chunk.words if word.is_a(Category.ADJECTIVE)]
    shape = "adjective" if adjectives else "compound" if chunk.modifiers else "simple"
    subject, classes = find_subject(chunk), list_classes(head.english)
    agent = subject and (subject.head.english if subject.is_a(Category.SUBJECT) else subject.is_plural)
    features = [
        f"rule={rule_label}",
        f"rule={rule_label} role={role} form={form}",
        f"determiner={determiner} body={'body' in classes}",
        f"noun={noun}",
        f"noun={noun} role={role}",
        f"noun={noun} determiner={determiner} form={form}",
        f"noun={noun} governor={context}",
        f"governor={context} determiner={determiner}",
        f"governor={context} form={form}",
        f"governor={context} polarity={polarity}",
        f"role={role} aspect={aspect} form={form} determiner={determiner}",
        f"role={role} shape={shape} form={form}",
        f"role={role} next={following}",
        f"role={role} verb={verb.head.english}",
        f"plural_rank={round(3 * get_plural_advantage(noun))} determiner={determiner}",
        f"noun={noun} verb={verb.head.english}",
        f"lemma={head.lemma}",
        f"noun={noun} aspect={aspect}",
        f"verb={verb.head.english} aspect={aspect} subject={chunk.is_subject}",
        f"governor={context} aspect={aspect}",
        f"governor={context} shape={shape}",
        f"governor_lemma={governor.head.lemma} form={form}",
        f"agent={agent} role={role} form={form}",
        f"noun={noun} before_governor={governor.before.head.english}",
        f"noun={noun} next={following}",
        f"noun={noun} shape={shape} complement={chunk.has_complement}",
        *(f"adjective={adjective}" for adjective in adjectives),
        *(f"adjective={adjective} form={form} bare={chunk.is_bare}" for adjective in adjectives),
        *(f"modifier={modifier.head.english}" for modifier in chunk.modifiers),
        *(f"class={name} form={form} bare={chunk.is_bare}" for name in classes),
        *(f"class={name} governor={context}" for name in classes if name in NOUN_CLASSES),
    ]
    if governor.is_a(Category.PREPOSITION, Category.CONJUNCTION, Category.COPULA) and not chunk.is_subject:
        features.append(f"governor={context} before={governor.before.head.english}")
        features.append(f"governor={context} before={governor.before.head.category} {governor.before.is_plural}")
    if governor.is_a(Category.CONJUNCTION) and governor.before.units:
        features.append(f"first_conjunct={governor.before.units[0].text.lower()} form={form}")
    if chunk.next.is_a(Category.PREPOSITION):
        features.append(f"next={following} {chunk.next.next.head.category} {chunk.next.next.is_bare}")
    if chunk.is_subject and verb.is_a(Category.COPULA):
        features.append(f"copula={verb.head.lemma} form={form}")
    return features


def list_article_features(chunk: Chunk, model: EnglishModel) -> list[str]:
    """Return the features that predict the article but not the number, such as bigram counts of English at large."""
    head, governor = chunk.head, get_governor(chunk)
    noun, verb = head.english.rpartition(" ")[2], find_predicate(chunk)
    indefinite_count = model.get_count("a", noun) + model.get_count("an", noun)
    definite_count = model.get_count("the", noun)
    total_count = definite_count + indefinite_count
    indefinite_rank = round(5 * indefinite_count / total_count) if total_count else "unseen"
    possessive_count = sum(model.get_count(governor.head.english, each) for each in ("my", "your", "his"))
    possessive_rank = _rank_ratio(possessive_count, model.get_count(governor.head.english, "the"))
    governor_rank = _rank_ratio(*(model.get_count(governor.head.english, article) for article in ("a", "the")))
    governor_classes = () if chunk.is_subject else list_classes(governor.head.english)
    has_suffix = head.has(Feature.PLURAL) and head.source.endswith("s")
    return [
        f"indefinite_rank={indefinite_rank} plural={chunk.is_plural}",
        f"indefinite_ratio={_rank_ratio(indefinite_count, definite_count)} role={governor.head.category}",
        f"possessive_ratio={possessive_rank}",
        f"plural_suffix={has_suffix} subject={chunk.is_subject}",
        f"bare_ratio={_rank_ratio(model.get_count('of', noun), total_count)} plural={chunk.is_plural}",
        f"governor_ratio={governor_rank} plural={chunk.is_plural}",
        f"complement={chunk.next.head.lemma if chunk.has_complement else ''} plural={chunk.is_plural}",
        *(f"governor_class={name} plural={chunk.is_plural}" for name in governor_classes),
        f"predicate={verb.after.head.english}" if chunk.is_subject else f"before_verb={verb.before.head.english}",
    ]


def _rank_ratio(first_count: float, second_count: float) -> int:
    return round(math.log((first_count + UNSEEN_BIGRAM_COUNT) / (second_count + UNSEEN_BIGRAM_COUNT)))


def find_predicate(chunk: Chunk) -> Chunk:
    others = chunk.iterate_forward() if chunk.is_subject else chunk.iterate_backward()
    return next((other for other in others if other.is_a(*VERBS)), chunk)


def describe_chunk(chunk: Chunk) -> str:
    return chunk.head.category if chunk.is_a(*OPEN_CATEGORIES) else chunk.head.lemma or chunk.head.english or "end"
