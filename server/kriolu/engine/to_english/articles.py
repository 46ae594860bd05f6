"""Supply the article that a bare Kriolu noun lacks. Each chooser returns "the", "a", "" or, to pass, None."""

from kriolu.engine.rendering import WordStatus
from kriolu.engine.to_english.chunks import Chunk
from kriolu.engine.to_english.classifiers import ARTICLE_CLASSIFIER, Decision
from kriolu.engine.to_english.english_model import EnglishModel
from kriolu.engine.to_english.inflection import pluralize_noun
from kriolu.engine.to_english.noun_features import (
    get_governor,
    get_plural_advantage,
    list_noun_features,
    list_phrase_words,
)
from kriolu.engine.to_english.possessives import choose_implied_possessive, find_subject_possessive
from kriolu.engine.to_english.semantic_classes import SEMANTIC_CLASSES, is_in_class
from kriolu.engine.to_english.word_classes import PREPOSITIONS
from kriolu.engine.to_english.words import VERBS, Category, Feature

ARTICLES = ("the", "a", "an")
INDEFINITE_GOVERNORS = SEMANTIC_CLASSES["indefinite_governor"]
DEFINITE_GOVERNORS = SEMANTIC_CLASSES["definite_governor"]
DETERMINERS = frozenset(
    {*ARTICLES, "what", "which", "no", "any", "some", "much", "many", "every", "this", "my", "your"}
)
SUBSTANCE_VERBS = frozenset({"eat", "drink", "sell", "like"})
UNIQUE_ADJECTIVES = frozenset({"only", "main", "best", "worst", "whole", "same", "following", "wrong"})
DEFINITE_ADJECTIVES = frozenset({"first", "second", "third", "last", "next", "right"})
QUALITY_ADJECTIVES = frozenset({"high", "low", "good", "big", "great", "new", "cheap", "nice", "true", "real"})
CLASSIFYING_NOUNS = frozenset({"type", "kind", "form", "lack"})
MEMBER_NOUNS = frozenset({"member", "friend", "resident", "kind", "type", "form"})
UNIQUE_NOUNS = frozenset({"sun", "moon", "sea", "sky", "world", "internet", "police", "weather", "truth", "rain"})
NAMES_WITH_ARTICLE = (
    "United ",
    "Netherlands",
    "Philippines",
    "European Union",
    "Soviet Union",
    "USA",
    "Atlantic",
    "DJ",
)
# A noun that follows "of" this often, relative to the articles and to "a" alone, is uncountable or abstract.
MIN_ABSTRACT_RATIO = 0.5
MIN_ABSTRACT_INDEFINITE_RATIO = 4
# A bare noun is often the modifier of a compound, so its bigram must be this much likelier than with an article.
MIN_BARE_RATIO = 3
MAX_CONVERSATION_CHUNK_COUNT = 8
INSTRUMENT_INDEFINITE_WEIGHT = 3
# The plural of an uncountable noun is at least this much rarer than its singular, on the Zipf scale.
MAX_UNCOUNTABLE_ADVANTAGE = -1.1


def choose_determiner(chunk: Chunk, model: EnglishModel) -> str:
    """Return "the", "a", "" or an implied possessive. The classifier has the last word over the choosers."""
    if chunk.is_a(Category.NAME):
        return "the" if chunk.head.english.startswith(NAMES_WITH_ARTICLE) else ""
    if possessive := choose_implied_possessive(chunk):
        return possessive
    if _takes_no_article(chunk):
        return ""
    if any(word.english in UNIQUE_ADJECTIVES for word in chunk.words if word is not chunk.head):
        return "the"
    rule_label = _choose_by_rules(chunk, model) or "none"
    if rule_label == "a" and get_governor(chunk).head.english in ("buy", "look for"):
        return "a"
    determiners = {"the": "the"}
    if not chunk.is_plural and not is_in_class(chunk.head, "never_counted"):
        determiners["a"] = "a"
    if _may_be_bare(chunk, rule_label):
        determiners["none"] = ""
    if possessive := find_subject_possessive(chunk):
        determiners["possessive"] = possessive
    features = [*list_noun_features(chunk, rule_label), _describe_article_counts(chunk, model)]
    decision = Decision(list_phrase_words(chunk), features, list(determiners), rule_label)
    return determiners.get(ARTICLE_CLASSIFIER.choose_label(decision), "")


def _describe_article_counts(chunk: Chunk, model: EnglishModel) -> str:
    """Return the share of "a" among the noun's articles in English at large, in fifths, as a feature."""
    noun = chunk.head.english.rpartition(" ")[2]
    definite_count, *indefinite_counts = (model.get_count(each, noun) for each in ARTICLES)
    total_count = definite_count + sum(indefinite_counts)
    rank = round(5 * sum(indefinite_counts) / total_count) if total_count else "unseen"
    return f"indefinite_rank={rank} plural={chunk.is_plural}"


def _may_be_bare(chunk: Chunk, rule_label: str) -> bool:
    """A singular count noun is bare only in fixed uses, such as "at school" and "by bus"."""
    noun, governor = chunk.head.english, get_governor(chunk)
    if chunk.is_plural or chunk.head.has(Feature.MASS) or is_in_class(chunk.head, "never_counted"):
        return True
    if is_in_class(chunk.head, "institution") and len(chunk.words) == 1:
        return True
    is_classifying = governor.head.english == "of" and governor.before.head.english in CLASSIFYING_NOUNS
    if is_classifying or governor.head.english in ("per", "by"):
        return True
    is_uncountable = get_plural_advantage(noun) < MAX_UNCOUNTABLE_ADVANTAGE and not chunk.head.has(Feature.PERSON)
    return is_in_class(chunk.head, "optionally_counted", "food", "drink") or (is_uncountable and rule_label == "none")


def _choose_by_rules(chunk: Chunk, model: EnglishModel) -> str:
    noun = pluralize_noun(chunk.head.english) if chunk.is_plural else chunk.head.english
    article = _choose_by_modifiers(chunk)
    if article is None:
        article = _choose_for_uncountable(chunk, noun, model)
    return _choose_for_singular(chunk, model) if article is None else article


def _takes_no_article(chunk: Chunk) -> bool:
    head, previous = chunk.head, chunk.before
    is_isolated = previous.is_a(Category.BOUNDARY, Category.PHRASE) and not chunk.is_subject
    is_isolated &= not previous.has(Feature.TAKES_OBJECT, Feature.TAKES_PERSON)
    is_set_off = chunk.next.is_a(Category.BOUNDARY, Category.SUBJECT) or previous.is_a(Category.PHRASE)
    is_vocative = head.has(Feature.PERSON) and is_set_off and len(chunk.words) == 1
    is_numbered = chunk.next.is_a(Category.NUMBER) and not is_in_class(head, "business")
    is_label = is_numbered or (head.has(Feature.CAPITALIZED) and chunk.next.is_a(Category.NAME))
    return (
        (is_isolated and (is_vocative or not any(other.is_a(*VERBS) for other in chunk.iterate_forward())))
        or previous.is_a(Category.NUMBER)
        or (previous.is_a(Category.FIXED) and _has_determiner(previous))
        or (
            head.english in ("part", "time", "night", "morning")
            and previous.is_a(Category.COPULA)
            and len(chunk.words) == 1
        )
        or head.english.startswith(("the ", "a ", "an "))
        or (head.english == "half" and len(chunk.words) == 1)
        or (previous.head.lemma == "di" and is_in_class(previous.before.head, "container") and len(chunk.words) == 1)
        or (chunk.is_subject and is_in_class(head, "abstract") and chunk.next.head.lemma not in ("di", "ki"))
        or is_label
        or head.has(Feature.BARE)
        or (is_in_class(head, "articleless") and not chunk.next.is_a(Category.RELATIVE))
        or (previous.head.english == "without" and is_in_class(head, "ingredient"))
        or head.status is WordStatus.UNKNOWN
    )


def _has_determiner(idiom_part: Chunk) -> bool:
    """Return whether the fixed text before a noun ends in its determiner: "what", "a good"."""
    words = idiom_part.head.english.split()
    ends_phrase = not words or words[-1] in PREPOSITIONS
    return idiom_part.has(Feature.POSSESSOR) or (not ends_phrase and not DETERMINERS.isdisjoint(words[-2:]))


def _choose_by_modifiers(chunk: Chunk) -> str | None:
    head, previous, following = chunk.head, chunk.before, chunk.next
    if previous.is_a(Category.COPULA) and head.english in MEMBER_NOUNS and len(chunk.words) == 1:
        return "" if chunk.is_plural else "a"
    if following.is_a(Category.ADJECTIVE) and is_in_class(following.head, "state"):
        return "the"
    is_thanked_for = previous.head.english == "for" and previous.before.head.english.startswith("thank")
    is_fetched_person = (
        previous.head.lemma.endswith("buska") and previous.head.english != "look for" and head.has(Feature.PERSON)
    )
    if is_thanked_for or is_fetched_person:
        return "the"
    if previous.is_a(Category.CONJUNCTION) and previous.before.is_a(Category.NOUN) and not chunk.is_subject:
        if chunk.is_plural or head.has(Feature.MASS):
            return ""
        first_article = previous.before.units[0].text if previous.before.units else ""
        return "a" if first_article in ("a", "an") else "the" if first_article else ""
    adjectives = {word.english for word in chunk.words if word.is_a(Category.ADJECTIVE, Category.DEGREE)}
    if "more" in adjectives or chunk.has(Feature.COMPARATIVE):
        return "" if chunk.is_plural else "the" if is_superlative(chunk) else "" if head.has(Feature.MASS) else "a"
    if adjectives & DEFINITE_ADJECTIVES or chunk.has(Feature.ORDINAL) or head.english in UNIQUE_NOUNS:
        return "the"
    if following.head.lemma in ("di", "ki") and not following.is_hidden and previous.head.english not in ("have", "as"):
        is_specific = following.head.lemma == "di" and (
            not following.next.is_bare
            or following.next.is_a(Category.NAME)
            or (chunk.is_subject and not following.next.is_plural and not following.next.has(Feature.MASS))
        )
        is_specific |= following.head.lemma == "ki" and following.next.is_a(Category.SUBJECT)
        return "" if chunk.is_plural and not is_specific else "the"
    return None if not head.has(Feature.CAPITALIZED) else "" if chunk.is_plural else "the"


def is_superlative(chunk: Chunk) -> bool:
    """Return whether "más" or "midjor" in the noun phrase means "most" or "best"."""
    is_indefinite = chunk.has(Feature.INDEFINITE, Feature.QUANTIFIER) or chunk.next.head.english == "than"
    is_wanted = chunk.before.head.english in ("have", "want", "need", "look for")
    return not is_indefinite and not (chunk.is_bare and (chunk.is_plural or is_wanted))


def _choose_for_uncountable(chunk: Chunk, noun: str, model: EnglishModel) -> str | None:
    governor, verb = get_governor(chunk), chunk.after
    noun = noun.partition(" of ")[0].rpartition(" ")[2]
    definite_count, *indefinite_counts = (model.get_count(article, noun) for article in ARTICLES)
    min_count = max(
        MIN_ABSTRACT_RATIO * (definite_count + sum(indefinite_counts)),
        MIN_ABSTRACT_INDEFINITE_RATIO * sum(indefinite_counts),
    )
    is_abstract = model.get_count("of", noun) > min_count and not chunk.head.has(Feature.PERSON)
    is_abstract |= (
        governor.head.english in SUBSTANCE_VERBS
        and not governor.head.lemma.startswith("kre")
        and governor.is_a(Category.VERB)
    )
    if (
        noun in ("fish", "chicken")
        and not chunk.is_subject
        and governor.head.english in INDEFINITE_GOVERNORS | SUBSTANCE_VERBS
    ):
        return ""
    if not (chunk.is_plural or chunk.head.has(Feature.MASS) or (is_abstract and len(chunk.words) == 1)):
        return None
    if _is_marked_plural_in_conversation(chunk):
        return "the"
    is_generic = verb.has(Feature.IMPERFECTIVE, Feature.MODAL) or noun == "people"
    is_generic |= verb.head.lemma == "e" and (chunk.is_plural or is_abstract)
    return "the" if (chunk.is_subject and not is_generic) or governor.head.english in DEFINITE_GOVERNORS else ""


def _is_marked_plural_in_conversation(chunk: Chunk) -> bool:
    """Everyday Kriolu adds -s to a noun only when it is definite, while formal prose marks every plural."""
    chunk_count = len([*chunk.iterate_backward(), *chunk.iterate_forward()])
    is_marked = chunk.head.has(Feature.PLURAL) and chunk.head.source.endswith("s") and not chunk.is_subject
    governor = get_governor(chunk).head
    is_generic = governor.english in INDEFINITE_GOVERNORS | SUBSTANCE_VERBS or is_in_class(chunk.head, "usually_plural")
    is_generic |= len(chunk.words) > 1 or (governor.lemma == "di" and not chunk.head.has(Feature.PERSON))
    is_generic |= is_in_class(chunk.before.before.head, "collection")
    return is_marked and chunk_count <= MAX_CONVERSATION_CHUNK_COUNT and not is_generic


def _choose_for_singular(chunk: Chunk, model: EnglishModel) -> str:
    governor, noun = get_governor(chunk), chunk.head.english
    english = governor.head.english
    if chunk.is_subject and _is_generic_subject(chunk):
        return "a"
    if chunk.is_subject or english in DEFINITE_GOVERNORS:
        return "the"
    if governor.is_a(Category.PREPOSITION) and _is_bare_after_preposition(chunk, model):
        return ""
    definite_share, *indefinite_shares = (model.get_predecessor_share(article, noun) for article in ARTICLES)
    indefinite_share = sum(indefinite_shares)
    is_instrument = english == "with" and not chunk.head.has(Feature.PERSON)
    is_instrument &= not governor.before.is_a(Category.ADJECTIVE)
    is_any_instrument = " " in noun or INSTRUMENT_INDEFINITE_WEIGHT * indefinite_share > definite_share
    is_new = chunk.words[0].english in QUALITY_ADJECTIVES
    if english in INDEFINITE_GOVERNORS or is_new or (is_instrument and is_any_instrument):
        return "a"
    is_indefinite = model.get_count(english, "a") * indefinite_share > model.get_count(english, "the") * definite_share
    return "a" if is_indefinite and not governor.is_a(Category.PREPOSITION) else "the"


def _is_generic_subject(chunk: Chunk) -> bool:
    """amigu di verdadi ka ta faze kel-la -> a true friend doesn't do that"""
    is_described = chunk.head.has(Feature.PERSON) and chunk.find_word(Category.ADJECTIVE) is not None
    return is_described and chunk.after.has(Feature.IMPERFECTIVE, Feature.MODAL)


def _is_bare_after_preposition(chunk: Chunk, model: EnglishModel) -> bool:
    preposition, noun = chunk.before.head, chunk.head.english
    is_classifying = (
        chunk.before.before.head.english in CLASSIFYING_NOUNS or chunk.words[0].english in QUALITY_ADJECTIVES
    )
    if preposition.english == "per" or (preposition.lemma == "di" and is_classifying):
        return True
    is_simple = len(chunk.words) == 1 and not chunk.modifiers and " " not in noun and not chunk.head.has(Feature.PERSON)
    determined_count = sum(
        model.get_count(preposition.english, article) * model.get_successor_share(article, noun) for article in ARTICLES
    )
    is_usually_bare = model.get_count(preposition.english, noun) > MIN_BARE_RATIO * determined_count > 0
    return is_simple and preposition.lemma != "na" and is_usually_bare
