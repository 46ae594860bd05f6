"""Label the subjects and objects whose own words show them to be persons or things. They need no reference."""

from collections.abc import Iterable, Iterator

from kriolu.engine.to_english.classifiers import ARGUMENT_CLASSIFIER, Decision
from kriolu.engine.to_english.nouns.noun_features import find_predicate
from kriolu.engine.to_english.nouns.pronoun_features import list_argument_features
from kriolu.engine.to_english.syntax.chunks import Chunk
from kriolu.engine.to_english.word_classes import is_in_class
from kriolu.engine.to_english.words import PERSONAL_PRONOUNS, VERBS, Category, Feature
from training.fitting import Sample


def iterate_argument_samples(chunks: Iterable[Chunk]) -> Iterator[Sample]:
    for chunk in filter(_is_argument, chunks):
        if label := _read_argument_label(chunk):
            rule_label = "person" if chunk.is_subject else "thing"
            features = list_argument_features(chunk)
            yield Sample(Decision([chunk.head.english], features, ARGUMENT_CLASSIFIER.labels, rule_label), label)


def _is_argument(chunk: Chunk) -> bool:
    is_oblique = chunk.before.is_a(Category.PREPOSITION) and chunk.before.before.is_a(*VERBS)
    return find_predicate(chunk) is not chunk and (chunk.is_subject or is_oblique or chunk.before.is_a(Category.VERB))


def _read_argument_label(chunk: Chunk) -> str | None:
    head = chunk.head
    if chunk.is_a(*PERSONAL_PRONOUNS):
        return "person" if head.english in ("I", "you", "we") else None
    if chunk.is_a(Category.NOUN, Category.NAME) and head.has(Feature.PERSON):
        return "person"
    if chunk.is_a(Category.NOUN):
        return None if head.has(Feature.TIME) or is_in_class(head, "animal_noun") else "thing"
    return "thing" if chunk.is_a(Category.PRONOUN) and head.english in ("this", "that") else None
