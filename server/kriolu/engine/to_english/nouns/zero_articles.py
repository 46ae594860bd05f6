"""The bare Kriolu nouns that take no English article: vocatives, labels, measures and fixed uses."""

from kriolu.engine.rendering import WordStatus
from kriolu.engine.to_english.nouns.conjuncts import DETERMINERS
from kriolu.engine.to_english.nouns.required_articles import RANKING_ADJECTIVES
from kriolu.engine.to_english.syntax.chunks import Chunk
from kriolu.engine.to_english.word_classes import DURATION_NOUNS, PREPOSITIONS, is_in_class
from kriolu.engine.to_english.words import VERBS, Category, Feature

DETERMINED_PREFIXES = ("the ", "a ", "an ", "anything", "something", "nothing", "everything", "one more ", "another ")


def takes_no_article(chunk: Chunk) -> bool:
    head, previous = chunk.head, chunk.before
    is_isolated = previous.is_a(Category.BOUNDARY, Category.PHRASE) and not chunk.is_subject
    is_isolated &= not previous.has(Feature.TAKES_OBJECT, Feature.TAKES_PERSON)
    is_isolated &= chunk.previous.head.english != "even"
    is_set_off = chunk.next.is_a(Category.BOUNDARY, Category.SUBJECT) or previous.is_a(Category.PHRASE)
    is_vocative = (head.has(Feature.PERSON) or head.english == "family") and is_set_off and len(chunk.words) == 1
    is_numbered = chunk.next.is_a(Category.NUMBER) and not is_in_class(head, "business")
    is_numbered |= chunk.next.head.english == "number" and chunk.next.next.is_a(Category.NUMBER)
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
        or head.english.startswith(DETERMINED_PREFIXES)
        or (head.english == "half" and len(chunk.words) == 1)
        or (head.english == "part" and len(chunk.words) == 1 and chunk.is_subject and chunk.next.head.english == "of")
        or (previous.head.lemma == "di" and is_in_class(previous.before.head, "container") and len(chunk.words) == 1)
        or (chunk.is_subject and is_in_class(head, "abstract") and not chunk.has_complement)
        or is_label
        or chunk.words[-1].english in ("enough", "sufficient")
        or _is_bare_measure(chunk)
        or (is_in_class(head, "color", "time_of_day") and len(chunk.words) == 1 and chunk.next.head.lemma != "di")
        or (head.has(Feature.BARE) and not _is_identified_institution(chunk))
        or (is_in_class(head, "articleless", "zero_article_noun") and not _has_relative_clause(chunk))
        or (previous.head.english == "without" and is_in_class(head, "ingredient"))
        or head.status is WordStatus.UNKNOWN
    )


def _is_identified_institution(chunk: Chunk) -> bool:
    """na igreja undi nu kaza -> at the church where we got married"""
    is_institution = is_in_class(chunk.head, "institution_building")
    return is_institution and _has_relative_clause(chunk) and chunk.next.after.is_subject


def _is_bare_measure(chunk: Chunk) -> bool:
    """spera mesis -> wait for months; ganha purmeru lugar -> win first place; di tantu medu -> from so much fear"""
    head, previous = chunk.head, chunk.before.head
    is_long_period = head.english in DURATION_NOUNS and head.has(Feature.PLURAL) and chunk.is_unmodified
    is_long_period &= previous.english in ("wait for", "wait", "for", "take", "last", "spend")
    is_rank = head.english in ("place", "class") and chunk.words[0].english in RANKING_ADJECTIVES
    is_rank &= previous.english in ("win", "in", "get", "take") and head.lemma != "aula" and not chunk.has_complement
    return is_long_period or is_rank or previous.english.endswith((" so much", " so many"))


def _has_determiner(idiom_part: Chunk) -> bool:
    """Return whether the fixed text before a noun ends in its determiner: "what", "a good"."""
    words = idiom_part.head.english.split()
    ends_phrase = not words or words[-1] in PREPOSITIONS
    return idiom_part.has(Feature.POSSESSOR) or (not ends_phrase and not DETERMINERS.isdisjoint(words[-2:]))


def _has_relative_clause(chunk: Chunk) -> bool:
    return chunk.next.is_a(Category.RELATIVE) or chunk.next.head.english == "where"
