"""Supply the article that a bare Kriolu noun lacks."""

from kriolu.engine.to_english.classifiers import ARTICLE_CLASSIFIER, Decision
from kriolu.engine.to_english.english_model import EnglishModel
from kriolu.engine.to_english.nouns.collocations import NounForm, find_noun_form
from kriolu.engine.to_english.nouns.noun_features import (
    get_governor,
    get_governor_english,
    list_article_features,
    list_noun_features,
    list_phrase_words,
)
from kriolu.engine.to_english.nouns.possessives import choose_implied_possessive, find_subject_possessive
from kriolu.engine.to_english.nouns.required_articles import RANKING_ADJECTIVES, choose_required_article
from kriolu.engine.to_english.nouns.zero_articles import takes_no_article
from kriolu.engine.to_english.syntax.chunks import Chunk
from kriolu.engine.to_english.word_classes import SEMANTIC_CLASSES, is_in_class
from kriolu.engine.to_english.words import Category, Feature

FORM_ARTICLES = {
    NounForm.MASS: "",
    NounForm.PLURAL: "",
    NounForm.INDEFINITE: "a",
    NounForm.DEFINITE: "the",
    NounForm.DEFINITE_PLURAL: "the",
}
DEFINITE_GOVERNORS = SEMANTIC_CLASSES["definite_governor"]
SUBSTANCE_VERBS = frozenset({"eat", "drink", "sell", "like", "buy"})
CLASSIFYING_NOUNS = frozenset({"type", "kind", "form", "lack"})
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


def choose_determiner(chunk: Chunk, model: EnglishModel) -> str:
    """Return "the", "a", "" or an implied possessive. The classifier decides where no table or rule does."""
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
    if _is_acknowledged(chunk):
        return "the"
    rule_label = _choose_default_label(chunk)
    is_sought = get_governor(chunk).head.english in ("buy", "look for", "and", "or")
    if rule_label == "a" and is_sought and not _may_be_bare(chunk):
        return rule_label
    determiners = _list_allowed_determiners(chunk)
    features = [*list_noun_features(chunk, rule_label), *list_article_features(chunk, model)]
    decision = Decision(list_phrase_words(chunk), features, list(determiners), rule_label)
    return determiners.get(ARTICLE_CLASSIFIER.choose_label(decision), "")


def _choose_default_label(chunk: Chunk) -> str:
    """Return the article that the governor and the countability of `chunk` suggest. It is a classifier feature."""
    governor = get_governor(chunk)
    is_conjunct = governor.head.english in ("and", "or")
    first_article = next((unit.text for unit in governor.before.units), "") if is_conjunct else ""
    is_ranked = chunk.has(Feature.ORDINAL) or chunk.words[0].english in ("next", "last", "right")
    is_known = chunk.is_subject or is_in_class(governor.head, "definite_governor") or chunk.has_complement
    if is_ranked or (is_known and governor.head.english != "have"):
        return "the"
    is_consumed = governor.head.english in SUBSTANCE_VERBS and is_in_class(chunk.head, "food", "drink")
    if chunk.is_plural or chunk.head.has(Feature.MASS) or is_consumed or chunk.head.english == "fish":
        return "none"
    return "a" if is_in_class(governor.head, "indefinite_governor") or first_article in ("a", "an") else "the"


def _list_allowed_determiners(chunk: Chunk) -> dict[str, str]:
    """Map each classifier label that is grammatical for `chunk` to its English."""
    determiners = {"the": "the"}
    is_body_site = chunk.before.head.lemma == "na" and len(chunk.words) == 1 and is_in_class(chunk.head, "body")
    is_uncounted = is_in_class(chunk.head, "never_counted") or chunk.head.english == "fish"
    if not (chunk.is_plural or is_body_site or is_uncounted):
        determiners["a"] = "a"
    if _may_be_bare(chunk):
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


def _is_acknowledged(chunk: Chunk) -> bool:
    """gradise-bu pa keju -> thank you for the cheese; diskulpa pa barudju -> sorry for the noise"""
    link = chunk.before
    verb = link.before.before if link.before.is_a(Category.TONIC) else get_governor(link)
    return link.head.english == "for" and verb.head.english.startswith(("thank", "sorry", "apologize"))


def _may_be_bare(chunk: Chunk) -> bool:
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
    is_uncounted = is_in_class(chunk.head, "optionally_counted", "food", "drink")
    return is_uncounted and not is_in_class(chunk.head, "counted_food") and chunk.head.lemma != "enpreza"
