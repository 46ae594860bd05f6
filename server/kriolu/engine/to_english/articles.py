"""Supply the article and the plural that a bare Kriolu noun leaves unmarked."""

from kriolu.engine.rendering import WordStatus
from kriolu.engine.to_english.chunks import SPECIFIERS, Chunk
from kriolu.engine.to_english.english_model import EnglishModel, get_zipf_frequency
from kriolu.engine.to_english.inflection import inflect_verb, pluralize_noun
from kriolu.engine.to_english.words import VERBS, Category, Feature

INDEFINITE_GOVERNORS = frozenset(
    {"have", "want", "need", "be", "become", "as", "like", "without", "look like", "look for", "buy", "build", "make"}
)
GENERIC_GOVERNORS = frozenset(
    {"like", "love", "sell", "eat", "hate", "raise", "grow", "plant", "prefer", "drink", "accept"}
)
DEFINITE_GOVERNORS = frozenset(
    {"open", "close", "wash", "clean", "turn on", "turn off", "pass", "pay", "lose", "forget", "find", "fix", "cut"}
    | {"on", "under", "inside", "into", "near", "break", "sweep", "see", "during"}
)
DEFINITE_ADJECTIVES = frozenset(
    {"first", "second", "third", "last", "next", "only", "main", "best", "worst", "whole", "same", "following"}
)
UNIQUE_NOUNS = frozenset({"sun", "moon", "sea", "sky", "world", "internet", "police", "weather", "truth", "rain"})
NAMES_WITH_ARTICLE = ("United ", "Netherlands", "Philippines", "European Union", "Soviet Union", "USA", "Atlantic")
ARTICLELESS_NOUNS = frozenset(
    {"breakfast", "lunch", "dinner", "home", "mom", "dad", "grandma", "grandpa", "percent", "dawn", "noon", "midnight"}
)
BODY_NOUNS = frozenset(
    {"hand", "head", "foot", "leg", "arm", "eye", "face", "hair", "mouth", "tooth", "back", "belly", "finger", "knee"}
    | {"toe", "thumb", "stomach", "chest", "ear", "nose", "neck", "throat", "pocket"}
)
PAIRED_NOUNS = frozenset({"hand", "foot", "eye", "tooth", "ear", "dish", "plate"})
COLLECTION_WORDS = frozenset(
    {"full", "set", "group", "number", "list", "collection", "bag", "box", "kilo", "pair", "dozen", "variety", "lack"}
)
# A noun that follows "of" this often, relative to "a" and "the", is uncountable or abstract.
MIN_ABSTRACT_RATIO = 0.5
# A bare noun is often the modifier of a compound, so its bigram must be this much likelier than with an article.
MIN_BARE_RATIO = 3.0
USUALLY_PLURAL_MARGIN = 0.1


def is_bare(chunk: Chunk) -> bool:
    return not chunk.possessor and not chunk.find_word(*SPECIFIERS, Category.QUESTION)


def is_implicitly_plural(chunk: Chunk) -> bool:
    """Return whether an unmarked noun is generic ("N gosta di banana") or usually plural ("sapatu")."""
    head = chunk.head
    if not chunk.is_a(Category.NOUN) or head.has(Feature.MASS, Feature.BARE, Feature.CAPITALIZED) or not head.entry:
        return False
    if chunk.find_word(Category.DETERMINER, Category.NUMBER) or chunk.before.is_a(Category.COPULA):
        return False
    if chunk.before.head.lemma == "di" and chunk.before.before.head.english in COLLECTION_WORDS and is_bare(chunk):
        return get_zipf_frequency(pluralize_noun(head.english)) > get_zipf_frequency(head.english) - 0.8
    if head.english in PAIRED_NOUNS and chunk.before.head.english in ("wash", "brush", "close", "open", "clean"):
        return True
    if (
        head.has(Feature.PERSON)
        or chunk.find_word(Category.ADJECTIVE)
        or (chunk.is_subject and head.english in BODY_NOUNS)
    ):
        return False
    plural_advantage = get_zipf_frequency(pluralize_noun(head.english)) - get_zipf_frequency(head.english)
    is_generic = is_bare(chunk) and chunk.before.is_a(Category.VERB) and chunk.before.head.english in GENERIC_GOVERNORS
    if is_generic and chunk.next.head.lemma not in ("di", "ki"):
        return plural_advantage > -0.5
    return plural_advantage > (USUALLY_PLURAL_MARGIN if is_bare(chunk) or head.english in BODY_NOUNS else 0.25)


def is_uncountable_after_quantifier(chunk: Chunk) -> bool:
    """Return whether "txeu" precedes a noun that English rarely makes plural, such as "noise"."""
    head = chunk.head
    if not chunk.is_a(Category.NOUN) or chunk.words[0].english not in ("many", "few", "so many", "more", "how much"):
        return False
    is_rarely_plural = get_zipf_frequency(pluralize_noun(head.english)) < get_zipf_frequency(head.english) - 0.75
    return is_rarely_plural and not head.has(Feature.PLURAL, Feature.PERSON)


def choose_article(chunk: Chunk, model: EnglishModel) -> str:
    """Return "the", "a" or "" for a noun phrase without a specifier."""
    head, governor = chunk.head, chunk.before
    if chunk.is_a(Category.NAME):
        return "the" if head.english.startswith(NAMES_WITH_ARTICLE) else ""
    adjectives = {word.english for word in chunk.words if word.is_a(Category.ADJECTIVE, Category.DEGREE)}
    is_isolated = governor.is_a(Category.BOUNDARY, Category.PHRASE) and not chunk.is_subject
    is_vocative = (
        chunk.head.has(Feature.PERSON)
        and (chunk.next.is_a(Category.BOUNDARY, Category.SUBJECT) or governor.is_a(Category.PHRASE))
        and len(chunk.words) == 1
    )
    if is_isolated and (is_vocative or not any(other.is_a(*VERBS) for other in chunk.iterate_forward())):
        return ""
    if (
        governor.is_a(Category.NUMBER, Category.FIXED)
        or (head.english in ("part", "Mr", "Mrs")
        and governor.is_a(Category.COPULA))
    ):
        return ""
    if governor.is_a(Category.COPULA) and head.english in ("member", "friend", "resident", "kind", "type", "form"):
        return "" if chunk.is_plural else "a"
    if head.has(Feature.BARE) or head.english in ARTICLELESS_NOUNS or head.status is WordStatus.UNKNOWN:
        return ""
    if chunk.next.is_a(Category.NUMBER) or (head.has(Feature.CAPITALIZED) and chunk.next.is_a(Category.NAME)):
        return ""
    if governor.is_a(Category.CONJUNCTION) and governor.before.is_a(Category.NOUN) and not chunk.is_subject:
        return "" if is_bare(governor.before) or chunk.is_plural or head.has(Feature.MASS) else "the"
    if (
        adjectives & DEFINITE_ADJECTIVES
        or "more" in adjectives
        or chunk.has(Feature.COMPARATIVE, Feature.ORDINAL)
        or head.english in UNIQUE_NOUNS
    ):
        return "the" if "more" not in adjectives or not chunk.is_plural else ""
    if chunk.next.head.lemma in ("di", "ki") and not chunk.next.is_hidden and governor.head.english != "have":
        is_specific = chunk.next.head.lemma == "di" and (
            not is_bare(chunk.next.next) or chunk.next.next.is_a(Category.NAME)
        )
        return "" if chunk.is_plural and not is_specific else "the"
    if head.has(Feature.CAPITALIZED):
        return "" if chunk.is_plural else "the"
    return _choose_article_by_role(chunk, model)


def _list_governor_forms(governor: Chunk) -> list[str]:
    english = governor.head.english
    if governor.is_a(Category.VERB) and " " not in english:
        return [english, *{inflect_verb(english, tag) for tag in ("VBD", "VBG", "VBZ")} - {english}]
    return [english] if governor.is_a(Category.PREPOSITION) and english != "of" else []


def _choose_article_by_role(chunk: Chunk, model: EnglishModel) -> str:
    head, governor = chunk.head, chunk.before
    if governor.is_a(Category.OBJECT):
        governor = governor.before
    noun = pluralize_noun(head.english) if chunk.is_plural else head.english
    is_simple = len(chunk.words) == 1 and not chunk.modifiers
    forms = [""] if chunk.is_subject else _list_governor_forms(governor)
    if is_simple and (article := model.noun_usage.choose_article(forms, noun)) is not None:
        return article
    definite_share, indefinite_share = model.get_predecessor_share("the", noun), 0.0
    if not chunk.is_plural:
        indefinite_share = model.get_predecessor_share("a", noun) + model.get_predecessor_share("an", noun)
    article_count = sum(model.get_count(article, noun) for article in ("the", "a", "an"))
    is_abstract = model.get_count("of", noun) > MIN_ABSTRACT_RATIO * article_count and not head.has(Feature.PERSON)
    is_abstract &= 4 * (model.get_count("a", noun) + model.get_count("an", noun)) < model.get_count("of", noun)
    is_abstract |= governor.head.english in ("eat", "drink", "sell", "like") and governor.is_a(Category.VERB)
    if chunk.is_plural or head.has(Feature.MASS) or (is_abstract and not chunk.find_word(Category.ADJECTIVE)):
        verb = chunk.after
        is_specific_subject = chunk.is_subject and not verb.has(Feature.IMPERFECTIVE, Feature.MODAL)
        is_specific_subject &= not (verb.head.lemma == "e" and (chunk.is_plural or is_abstract)) and noun != "people"
        return "the" if is_specific_subject or governor.head.english in DEFINITE_GOVERNORS else ""
    if chunk.is_subject:
        return "the"
    determined_count = sum(
        model.get_count(governor.head.english, article) * model.get_successor_share(article, noun)
        for article in ("the", "a", "an")
    )
    if (
        is_simple
        and not head.has(Feature.PERSON)
        and governor.is_a(Category.PREPOSITION)
        and governor.head.lemma != "na"
    ):
        if model.get_count(governor.head.english, noun) > MIN_BARE_RATIO * determined_count > 0:
            return ""
    is_instrument = governor.head.english == "with" and not head.has(Feature.PERSON)
    if governor.head.english in INDEFINITE_GOVERNORS or (
        is_instrument and (indefinite_share * 3 > definite_share or " " in noun)
    ):
        return "a"
    if governor.is_a(Category.PREPOSITION):
        is_classifying = governor.head.lemma == "di" and governor.before.head.english in (
            "type",
            "kind",
            "form",
            "lack",
        )
        is_classifying |= governor.head.lemma == "di" and chunk.words[0].english in (
            "high",
            "low",
            "good",
            "big",
            "great",
        )
        return "" if is_classifying or governor.head.english == "per" else "the"
    verb = governor.head.english
    prefers_indefinite = model.get_count(verb, "a") * indefinite_share > model.get_count(verb, "the") * definite_share
    return "a" if prefers_indefinite and verb not in DEFINITE_GOVERNORS else "the"
