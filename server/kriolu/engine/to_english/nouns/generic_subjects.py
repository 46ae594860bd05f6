"""Recognize a bare noun that names a whole kind in a general statement, where English uses a bare plural or mass."""

from kriolu.engine.to_english.nouns.antecedents import find_subject
from kriolu.engine.to_english.syntax.chunks import Chunk
from kriolu.engine.to_english.word_classes import is_in_class
from kriolu.engine.to_english.words import Category, Feature

MIN_PROSE_CHUNK_COUNT = 6
ERA_WORDS = frozenset({"nowadays", "these days", "in the old days"})


def is_generic_noun(chunk: Chunk) -> bool:
    """fruta é bon pa saúdi -> fruit is good for health; mudjer ta vive más ki ómi -> women live longer than men"""
    if not _is_simple_noun(chunk):
        return False
    if chunk.previous.head.english.endswith("than"):
        subject = find_subject(chunk)
        return subject is not None and subject.head.has(Feature.BARE) and subject.head.has(Feature.PLURAL)
    return chunk.is_subject and (_is_evaluated(chunk) or _is_compared_kind(chunk) or _is_kind_of_era(chunk))


def is_generic_in_prose(chunk: Chunk) -> bool:
    """opsons pa famílias -> options for families; múzika é un arti -> music is an art"""
    if chunk.has_complement or chunk.has(Feature.CAPITALIZED, Feature.COMPARATIVE, Feature.ORDINAL):
        return False
    is_marked_plural = chunk.head.has(Feature.PLURAL) and chunk.head.source.endswith("s")
    if chunk.is_subject:
        verb = chunk.after
        is_defined = verb.head.lemma == "e" and not verb.has(Feature.PAST)
        is_defined &= verb.after.is_a(Category.NOUN) or verb.after.head.english == "used"
        return is_defined and (is_marked_plural or is_in_class(chunk.head, "field_noun"))
    governor = chunk.before
    is_purpose = governor.is_a(Category.VERB) and governor.before.head.lemma == "pa"
    is_open = is_purpose or governor.head.lemma in ("pa", "ku", "sima", "entri") or chunk.next.head.english == "and"
    return is_marked_plural and is_open and _is_prose(chunk)


def _is_prose(chunk: Chunk) -> bool:
    """Return whether the sentence is long and has no first or second person."""
    others = [*chunk.iterate_backward(), *chunk.iterate_forward()]
    is_command = any(other.is_a(Category.VERB) and other.previous.is_a(Category.BOUNDARY) for other in others)
    is_personal = is_command or any(other.has(Feature.FIRST, Feature.SECOND) for other in others)
    return len(others) >= MIN_PROSE_CHUNK_COUNT and not is_personal


def _is_simple_noun(chunk: Chunk) -> bool:
    return chunk.is_a(Category.NOUN) and len(chunk.words) == 1 and not chunk.possessor and not chunk.modifiers


def _is_evaluated(subject: Chunk) -> bool:
    copula, predicate = subject.after, subject.after.after
    is_judged = copula.head.lemma == "e" and predicate.head.english in ("good", "bad", "healthy", "harmful")
    return is_judged and predicate.next.head.lemma == "pa" and is_in_class(subject.head, "food", "drink", "fruit")


def _is_compared_kind(subject: Chunk) -> bool:
    is_habitual = subject.after.has(Feature.IMPERFECTIVE) or subject.after.head.lemma == "e"
    standard = next((other.next for other in subject.iterate_forward() if other.head.english.endswith("than")), None)
    if not is_habitual or standard is None or not _is_simple_noun(standard):
        return False
    return all(is_in_class(each.head, "human_kind", "animal_noun") for each in (subject, standard))


def _is_kind_of_era(subject: Chunk) -> bool:
    """oji en dia mininu ka ta obi -> these days children don't listen"""
    return is_in_class(subject.head, "human_kind") and subject.previous.head.english in ERA_WORDS
