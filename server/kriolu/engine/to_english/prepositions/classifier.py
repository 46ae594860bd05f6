"""The classifier that chooses a preposition where no table row or construction does, and its features."""

from kriolu.engine.to_english.classifiers import Classifier, Decision
from kriolu.engine.to_english.prepositions.contexts import get_verb_english, is_human_object, is_place
from kriolu.engine.to_english.syntax.chunks import Chunk
from kriolu.engine.to_english.word_classes import is_in_class
from kriolu.engine.to_english.words import SPECIFIERS, Category

TRANSLATIONS = {
    "na": ("in", "on", "at"),
    "pa": ("for", "to"),
    "di": ("of", "from", "about", "on", "for"),
    "ku": ("with", "to", "about", "at", "by", "in"),
}
PREPOSITION_CLASSIFIER = Classifier(
    "prepositions", tuple(dict.fromkeys(label for labels in TRANSLATIONS.values() for label in labels))
)
OBJECT_CLASSES = ("destination", "surface", "enclosure", "vehicle", "body", "event", "food", "money", "document")


def classify_preposition(preposition: Chunk, rule_label: str) -> str:
    """Return the English of `preposition`. `rule_label` is the choice of the English bigram counts."""
    lemma, target = preposition.head.lemma, preposition.next
    labels = TRANSLATIONS[lemma]
    if rule_label not in labels or not target.is_a(Category.NOUN, Category.NAME, Category.TONIC, Category.PRONOUN):
        return rule_label
    features = [f"{lemma} {feature}" for feature in (f"rule={rule_label}", *_list_features(preposition))]
    words = [*(word.english for word in target.words if word is not target.head), target.head.english]
    return PREPOSITION_CLASSIFIER.choose_label(Decision(words, features, labels, rule_label))


def _list_features(preposition: Chunk) -> list[str]:
    governor, target, verb = preposition.before, preposition.next, get_verb_english(preposition)
    kind = "person" if is_human_object(target) else "place" if is_place(target) else "thing"
    specifier = target.find_word(*SPECIFIERS)
    classes = [name for name in OBJECT_CLASSES if is_in_class(target.head, name)]
    return [
        f"governor={governor.head.english}",
        f"governor={governor.head.english} kind={kind}",
        f"category={governor.head.category} kind={kind}",
        f"verb={verb} kind={kind}",
        f"object={target.head.english}",
        f"object={target.head.english} category={governor.head.category}",
        f"specifier={specifier.category if specifier else 'none'}",
        *(f"class={name} category={governor.head.category}" for name in classes),
    ]
