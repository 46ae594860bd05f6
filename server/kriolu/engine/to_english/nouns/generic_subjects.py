"""Recognize a bare noun that names a whole kind in a general statement, where English uses a bare plural or mass."""

from kriolu.engine.to_english.nouns.antecedents import find_subject
from kriolu.engine.to_english.syntax.chunks import Chunk
from kriolu.engine.to_english.word_classes import is_in_class
from kriolu.engine.to_english.words import Category, Feature

MIN_PROSE_CHUNK_COUNT = 11
SUITABILITY_ADJECTIVES = frozenset({"good", "better", "best", "safe", "dangerous", "bad", "free", "suitable"})
ERA_WORDS = frozenset({"nowadays", "these days", "in the old days"})


def is_generic_noun(chunk: Chunk) -> bool:
    """fruta é bon pa bo -> fruit is good for you; mudjer ta vive más ki ómi -> women live longer than men"""
    if chunk.is_bare and (_is_audience(chunk) or _is_habitual_object(chunk)):
        return True
    if not _is_simple_noun(chunk):
        return False
    if chunk.previous.head.english.endswith("than"):
        subject = find_subject(chunk)
        return subject is not None and subject.head.has(Feature.BARE) and subject.head.has(Feature.PLURAL)
    tests = (_is_evaluated, _is_compared_kind, _is_kind_of_era, _is_priced_kind, _is_age_group, _is_nationality)
    return chunk.is_subject and any(test(chunk) for test in tests)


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


def _is_audience(chunk: Chunk) -> bool:
    """é so pa adultu -> it is only for adults; trabadja ku mininu -> work with children"""
    link = chunk.previous
    governor = link.before
    if governor.head.english == "allergy":
        return link.head.english == "to" and is_in_class(chunk.head, "animal_noun", "usually_plural")
    if link.head.lemma == "ku" and governor.head.english in ("work", "mean", "cruel"):
        is_occupation = governor.head.english == "work" and is_in_class(chunk.head, "human_kind", "animal_noun")
        return is_occupation or chunk.head.english in ("computer", "animal")
    if link.head.lemma != "pa" or not is_in_class(chunk.head, "human_kind", "audience_noun"):
        return False
    is_restricted = governor.head.lemma == "e" and (governor.is_negated or link.previous.head.english == "only")
    is_suited = governor.head.english in SUITABILITY_ADJECTIVES and governor.before.head.lemma == "e"
    is_suited |= governor.is_bare and governor.head.english in ("book", "movie", "story", "song", "game", "school")
    return is_restricted or is_suited or governor.head.english.endswith("patience")


def _is_priced_kind(subject: Chunk) -> bool:
    """karu sta karu na Kabu Verdi -> cars are expensive in Cape Verde"""
    predicate = subject.after.after
    is_linked = subject.after.is_a(Category.COPULA) or subject.after.head.lemma == "fika"
    is_priced = is_linked and predicate.head.english in ("expensive", "cheap")
    has_region = predicate.after.head.lemma == "na" and predicate.after.next.is_a(Category.NAME)
    is_goods = is_in_class(subject.head, "vehicle", "machine", "dwelling", "clothing", "furniture")
    if is_priced and subject.head.lemma == "pasajen" and not subject.after.has(Feature.PAST):
        return not any(other.is_a(Category.OBJECT) for other in subject.iterate_forward())
    return is_priced and is_goods and (has_region or predicate.next.head.english in ("here", "there"))


def _is_age_group(subject: Chunk) -> bool:
    """algen grandi ta meste diskansa -> grown-ups need to rest; mininu ku ménus di sinku anu -> children under five"""
    if subject.next.head.english.startswith(("under ", "over ")) or subject.next.head.english in ("under", "over"):
        return subject.head.has(Feature.PERSON)
    is_habitual = subject.after.has(Feature.IMPERFECTIVE) and not subject.after.has(Feature.PAST)
    is_exempt = subject.after.head.lemma == "paga" and subject.after.is_negated and not subject.is_plural
    is_exempt &= is_in_class(subject.head, "generic_payer")
    return is_habitual and (is_exempt or subject.head.english in ("adult", "grown-up", "old person", "young person"))


def _is_nationality(subject: Chunk) -> bool:
    """kabuverdianu gosta di fésta -> Cape Verdeans like parties"""
    verb = subject.after
    is_habitual = verb.has(Feature.IMPERFECTIVE) and not verb.has(Feature.PROGRESSIVE)
    is_habitual &= verb.head.english not in ("arrive", "come", "get here")
    is_described = verb.head.lemma == "e" and not verb.after.find_word(Category.POSSESSIVE, Category.DETERMINER)
    is_general = is_habitual or is_described or verb.head.english in ("like", "love")
    is_demonym = subject.head.has(Feature.PERSON) and subject.head.english.istitle()
    return is_demonym and subject.head.english.endswith("an") and is_general and not verb.has(Feature.PAST)


def _is_habitual_object(chunk: Chunk) -> bool:
    """N ka ta uza óklus -> I don't wear glasses; N gosta di kaza grandi -> I like big houses"""
    verb = chunk.before
    if not verb.is_a(Category.VERB) or chunk.is_subject or chunk.has_complement or chunk.head.has(Feature.MASS):
        return False
    is_habitual = verb.has(Feature.IMPERFECTIVE) and not verb.has(Feature.PROGRESSIVE)
    match verb.head.english:
        case "like" | "love" | "hate" | "prefer":
            is_described = is_in_class(chunk.words[-1], "selective_adjective") and chunk.words[-1].english != "new"
            is_disliked = verb.is_negated and chunk.head.english in ("hospital", "doctor", "dentist", "injection")
            return is_disliked or (is_described and not is_in_class(chunk.head, "food", "drink", "body"))
        case "wear":
            return is_habitual and verb.is_negated and is_in_class(chunk.head, "clothing")
        case "teach":
            return is_habitual and is_in_class(chunk.head, "human_kind") and chunk.next.is_a(Category.BOUNDARY)
        case "sell":
            is_store = is_in_class(verb.before.head, "business") or verb.before.has(Feature.PLURAL)
            return is_habitual and is_store and is_in_class(chunk.head, "machine", "clothing", "household_object")
    return False
