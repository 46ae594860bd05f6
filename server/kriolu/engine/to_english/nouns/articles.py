"""Supply the article that a bare Kriolu noun lacks. Each chooser returns "the", "a", "" or, to pass, None."""

from kriolu.engine.to_english.classifiers import ARTICLE_CLASSIFIER, Decision
from kriolu.engine.to_english.english_model import EnglishModel
from kriolu.engine.to_english.inflection import get_head_noun, pluralize_noun
from kriolu.engine.to_english.nouns.collocations import NounForm, find_noun_form
from kriolu.engine.to_english.nouns.noun_features import (
    get_governor,
    get_governor_english,
    get_plural_advantage,
    list_article_features,
    list_noun_features,
    list_phrase_words,
)
from kriolu.engine.to_english.nouns.possessives import choose_implied_possessive, find_subject_possessive
from kriolu.engine.to_english.nouns.required_articles import RANKING_ADJECTIVES, choose_required_article, is_superlative
from kriolu.engine.to_english.nouns.zero_articles import takes_no_article
from kriolu.engine.to_english.syntax.chunks import Chunk
from kriolu.engine.to_english.word_classes import SEMANTIC_CLASSES, is_in_class
from kriolu.engine.to_english.words import Category, Feature

ARTICLES = ("the", "a", "an")
FORM_ARTICLES = {
    NounForm.MASS: "",
    NounForm.PLURAL: "",
    NounForm.INDEFINITE: "a",
    NounForm.DEFINITE: "the",
    NounForm.DEFINITE_PLURAL: "the",
}
INDEFINITE_GOVERNORS = SEMANTIC_CLASSES["indefinite_governor"]
DEFINITE_GOVERNORS = SEMANTIC_CLASSES["definite_governor"]
SUBSTANCE_VERBS = frozenset({"eat", "drink", "sell", "like"})
DEFINITE_ADJECTIVES = RANKING_ADJECTIVES | {"next", "right"}
QUALITY_ADJECTIVES = frozenset({"high", "low", "good", "big", "great", "new", "cheap", "nice", "true", "real"})
CLASSIFYING_NOUNS = frozenset({"type", "kind", "form", "lack"})
MEMBER_NOUNS = frozenset({"member", "friend", "resident", "kind", "type", "form"})
UNIQUE_NOUNS = frozenset({"sun", "moon", "sea", "sky", "world", "internet", "police", "weather", "truth", "rain"})
NAME_PREFIXES_WITH_ARTICLE = ("United ", "European Union", "Soviet Union", "Atlantic ")
# These count nouns are bare only after the listed governors.
FIXED_USE_NOUNS = {
    "part": ("be", "become", "as", "in"),
    "place": ("in", "take", "out of"),
    "person": ("in",),
    "hand": ("at", "in", "on"),
    "foot": ("on",),
    "top": ("on",),
    "front": ("in",),
    "line": ("in",),
    "sale": ("on", "for"),
    "fact": ("in",),
    "case": ("in",),
    "vacation": ("on", "of", "for", "from", "during", "after", "before"),
    "holiday": (),
}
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
    """Return "the", "a", "" or an implied possessive. The classifier overrides the choosers."""
    if chunk.is_a(Category.NAME):
        return "the" if _is_name_with_article(chunk) else ""
    form = find_noun_form(chunk)
    may_be_known = chunk.is_plural or chunk.next.head.english == "again"
    if form and not (form is NounForm.INDEFINITE and may_be_known):
        return FORM_ARTICLES[form]
    if possessive := choose_implied_possessive(chunk):
        return possessive
    if takes_no_article(chunk):
        return ""
    if (article := choose_required_article(chunk)) is not None:
        return article
    rule_label = _choose_by_rules(chunk, model) or "none"
    if _is_rule_reliable(chunk, rule_label):
        return rule_label
    determiners = _list_allowed_determiners(chunk, rule_label)
    features = [*list_noun_features(chunk, rule_label), *list_article_features(chunk, model)]
    decision = Decision(list_phrase_words(chunk), features, list(determiners), rule_label)
    return determiners.get(ARTICLE_CLASSIFIER.choose_label(decision), "")


def _list_allowed_determiners(chunk: Chunk, rule_label: str) -> dict[str, str]:
    """Map each classifier label that is grammatical for `chunk` to its English."""
    determiners = {"the": "the"}
    if not chunk.is_plural and not is_in_class(chunk.head, "never_counted"):
        determiners["a"] = "a"
    if _may_be_bare(chunk, rule_label):
        determiners["none"] = ""
    if _is_introduced(chunk) and len(determiners) > 1:
        del determiners["the"]
    if possessive := find_subject_possessive(chunk):
        determiners["possessive"] = possessive
    return determiners


def _is_introduced(chunk: Chunk) -> bool:
    """ten névi -> there is snow; fetu di lata -> made of cans. English excludes "the" after these governors."""
    governor = chunk.before
    is_material = governor.head.english == "of" and governor.before.head.english in ("make", "made", "full")
    is_had = governor.head.english == "have" and chunk.head.has(Feature.PERSON) and governor.is_negated
    is_new = is_material or is_had or get_governor_english(governor) == "there be"
    return is_new and not chunk.is_subject and not chunk.has_complement


def _is_name_with_article(chunk: Chunk) -> bool:
    """Asoris -> the Azores; sugundu dumingu di maiu -> the second Sunday of May"""
    name = chunk.head.english
    if name == "TV":
        return chunk.is_subject or chunk.before.head.english in DEFINITE_GOVERNORS - {"on", "see"}
    is_ranked = chunk.words[0].english in RANKING_ADJECTIVES and (
        chunk.next.head.lemma == "di" or chunk.before.is_a(Category.COPULA)
    )
    return is_ranked or is_in_class(chunk.head, "name_with_article") or name.startswith(NAME_PREFIXES_WITH_ARTICLE)


def _is_rule_reliable(chunk: Chunk, rule_label: str) -> bool:
    if rule_label == "a":
        is_described = chunk.before.is_a(Category.COPULA) and chunk.words[-1].english in QUALITY_ADJECTIVES
        return is_described or get_governor(chunk).head.english in ("buy", "look for", "and")
    if rule_label == "the" and _is_acknowledged(chunk):
        return True
    return rule_label == "the" and chunk.is_subject and not chunk.is_plural and chunk.next.head.english == "of"


def _is_acknowledged(chunk: Chunk) -> bool:
    """gradise-bu pa keju -> thank you for the cheese; diskulpa pa barudju -> sorry for the noise"""
    link = chunk.before
    verb = link.before.before if link.before.is_a(Category.TONIC) else get_governor(link)
    return link.head.english == "for" and verb.head.english.startswith(("thank", "sorry", "apologize"))


def _may_be_bare(chunk: Chunk, rule_label: str) -> bool:
    """A singular count noun is bare only in fixed uses, such as "at school" and "by bus"."""
    noun, governor = chunk.head.english, get_governor(chunk)
    if chunk.is_plural or chunk.head.has(Feature.MASS) or is_in_class(chunk.head, "never_counted"):
        return True
    if is_in_class(chunk.head, "institution") and len(chunk.words) == 1 and not chunk.modifiers:
        return True
    is_classifying = governor.head.english == "of" and governor.before.head.english in CLASSIFYING_NOUNS
    if is_classifying or governor.head.english in ("per", "by"):
        return True
    if noun in FIXED_USE_NOUNS:
        return governor.head.english in FIXED_USE_NOUNS[noun] and len(chunk.words) == 1 and not chunk.modifiers
    is_uncountable = get_plural_advantage(noun) < MAX_UNCOUNTABLE_ADVANTAGE and not chunk.head.has(Feature.PERSON)
    if is_in_class(chunk.head, "counted_food"):
        return False
    return is_in_class(chunk.head, "optionally_counted", "food", "drink") or (is_uncountable and rule_label == "none")


def _choose_by_rules(chunk: Chunk, model: EnglishModel) -> str:
    noun = pluralize_noun(chunk.head.english) if chunk.is_plural else chunk.head.english
    article = _choose_by_modifiers(chunk)
    if article is None:
        article = _choose_for_uncountable(chunk, noun, model)
    return _choose_for_singular(chunk, model) if article is None else article


def _choose_by_modifiers(chunk: Chunk) -> str | None:
    head, previous, following = chunk.head, chunk.before, chunk.next
    if previous.is_a(Category.COPULA) and head.english in MEMBER_NOUNS and len(chunk.words) == 1:
        return "" if chunk.is_plural else "a"
    if following.is_a(Category.ADJECTIVE) and is_in_class(following.head, "state"):
        return "the"
    is_fetched_person = (
        previous.head.lemma.endswith("buska") and previous.head.english != "look for" and head.has(Feature.PERSON)
    )
    if is_fetched_person or _is_acknowledged(chunk):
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
    if chunk.has_complement and not following.is_hidden and previous.head.english not in ("have", "as"):
        is_specific = following.head.lemma == "di" and (
            not following.next.is_bare
            or following.next.is_a(Category.NAME)
            or (chunk.is_subject and not following.next.is_plural and not following.next.has(Feature.MASS))
        )
        is_specific |= following.head.lemma == "ki" and following.next.is_a(Category.SUBJECT)
        return "" if chunk.is_plural and not is_specific else "the"
    return None if not head.has(Feature.CAPITALIZED) else "" if chunk.is_plural else "the"


def _choose_for_uncountable(chunk: Chunk, noun: str, model: EnglishModel) -> str | None:
    governor, verb = get_governor(chunk), chunk.after
    noun = get_head_noun(noun)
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
