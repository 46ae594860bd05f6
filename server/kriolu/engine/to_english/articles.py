"""Supply the article and the plural that a bare Kriolu noun leaves unmarked."""

from kriolu.engine.rendering import WordStatus
from kriolu.engine.to_english.chunks import SPECIFIERS, Chunk
from kriolu.engine.to_english.english_model import EnglishModel, get_zipf_frequency
from kriolu.engine.to_english.inflection import pluralize_noun
from kriolu.engine.to_english.words import VERBS, Category, Feature

INDEFINITE_GOVERNORS = frozenset(
    {"have", "want", "need", "be", "become", "as", "like", "without", "look like", "look for", "buy", "build", "make"}
)
GENERIC_GOVERNORS = frozenset({"like", "love", "sell", "eat", "hate", "raise", "grow", "plant", "prefer", "drink"})
DEFINITE_GOVERNORS = frozenset(
    {"open", "close", "wash", "clean", "turn on", "turn off", "pass", "pay", "lose", "forget", "find", "fix", "cut"}
    | {"on", "under", "inside", "into", "near", "put", "break", "sweep", "see", "during"}
)
DEFINITE_ADJECTIVES = frozenset(
    {"first", "second", "third", "last", "next", "only", "main", "best", "worst", "whole", "same", "following"}
)
UNIQUE_NOUNS = frozenset({"sun", "moon", "sea", "sky", "world", "internet", "police", "weather", "truth", "rain"})
NAMES_WITH_ARTICLE = ("United ", "Netherlands", "Philippines", "European Union", "Soviet Union", "USA", "Atlantic")
ARTICLELESS_NOUNS = frozenset({"breakfast", "lunch", "dinner", "home", "mom", "dad", "grandma", "grandpa", "percent"})
BODY_NOUNS = frozenset(
    {"hand", "head", "foot", "leg", "arm", "eye", "face", "hair", "mouth", "tooth", "back", "belly", "finger", "knee"}
    | {"stomach", "chest", "ear", "nose", "neck", "throat", "pocket"}
)
# A noun that follows "a" or "the" less often than this is used without an article.
MIN_ARTICLE_SHARE = 0.14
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
    plural_advantage = get_zipf_frequency(pluralize_noun(head.english)) - get_zipf_frequency(head.english)
    is_generic = is_bare(chunk) and chunk.before.is_a(Category.VERB) and chunk.before.head.english in GENERIC_GOVERNORS
    if is_generic and chunk.next.head.lemma not in ("di", "ki"):
        return plural_advantage > -0.5
    return plural_advantage > (USUALLY_PLURAL_MARGIN if is_bare(chunk) or head.english in BODY_NOUNS else 0.25)


def choose_article(chunk: Chunk, model: EnglishModel) -> str:
    """Return "the", "a" or "" for a noun phrase without a specifier."""
    head, governor = chunk.head, chunk.before
    if chunk.is_a(Category.NAME):
        return "the" if head.english.startswith(NAMES_WITH_ARTICLE) else ""
    adjectives = {word.english for word in chunk.words if word.is_a(Category.ADJECTIVE, Category.DEGREE)}
    is_isolated = governor.is_a(Category.BOUNDARY, Category.PHRASE) and not chunk.is_subject
    if is_isolated and not any(other.is_a(*VERBS) for other in chunk.iterate_forward()):
        return ""
    if head.has(Feature.BARE) or head.english in ARTICLELESS_NOUNS or head.status is WordStatus.UNKNOWN:
        return ""
    if chunk.next.is_a(Category.NUMBER) or (head.has(Feature.CAPITALIZED) and chunk.next.is_a(Category.NAME)):
        return ""
    if governor.is_a(Category.CONJUNCTION) and governor.before.is_a(Category.NOUN) and not chunk.is_subject:
        return "" if is_bare(governor.before) or chunk.is_plural or head.has(Feature.MASS) else "the"
    if adjectives & DEFINITE_ADJECTIVES or "more" in adjectives or head.english in UNIQUE_NOUNS:
        return "the" if "more" not in adjectives or not chunk.is_plural else ""
    if chunk.next.head.lemma in ("di", "ki") and not chunk.next.is_hidden and governor.head.english != "have":
        return "" if chunk.is_plural and chunk.next.head.lemma == "ki" and not chunk.is_subject else "the"
    if head.has(Feature.CAPITALIZED):
        return "" if chunk.is_plural else "the"
    return _choose_article_by_role(chunk, model)


def _choose_article_by_role(chunk: Chunk, model: EnglishModel) -> str:
    head, governor = chunk.head, chunk.before
    if governor.is_a(Category.OBJECT):
        governor = governor.before
    noun = pluralize_noun(head.english) if chunk.is_plural else head.english
    definite_share, indefinite_share = model.get_predecessor_share("the", noun), 0.0
    if not chunk.is_plural:
        indefinite_share = model.get_predecessor_share("a", noun) + model.get_predecessor_share("an", noun)
    if chunk.is_plural or head.has(Feature.MASS):
        verb = chunk.after
        is_specific_subject = chunk.is_subject and not verb.has(Feature.IMPERFECTIVE, Feature.MODAL)
        is_specific_subject &= not (verb.head.lemma == "e" and chunk.is_plural) and noun != "people"
        return "the" if is_specific_subject or governor.head.english in DEFINITE_GOVERNORS else ""
    if chunk.is_subject:
        return "the"
    is_abstract = 0 < definite_share + indefinite_share < MIN_ARTICLE_SHARE and indefinite_share < 0.02
    if is_abstract and not head.has(Feature.PERSON):
        return ""
    if governor.head.english in INDEFINITE_GOVERNORS:
        return "a"
    if governor.is_a(Category.PREPOSITION):
        is_classifying = governor.head.lemma == "di" and governor.before.head.english in ("type", "kind", "form", "lack")
        return "" if is_classifying or governor.head.english == "per" else "the"
    verb = governor.head.english
    prefers_indefinite = model.get_count(verb, "a") * indefinite_share > model.get_count(verb, "the") * definite_share
    return "a" if prefers_indefinite and verb not in DEFINITE_GOVERNORS else "the"
