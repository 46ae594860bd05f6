"""The adverbs and prepositions of a clause that say when it happens."""

from itertools import pairwise, starmap, takewhile

from kriolu.engine.to_english.syntax.chunks import Chunk
from kriolu.engine.to_english.syntax.clause_structure import Clause
from kriolu.engine.to_english.verbs.complements import VerbForm
from kriolu.engine.to_english.word_classes import RECURRING_NOUNS
from kriolu.engine.to_english.words import CLAUSE_OPENERS, VERBS, Category, Feature, Word


def list_clause_words(clause: Clause) -> list[Word]:
    earlier = list(takewhile(lambda chunk: not _starts_clause(chunk), clause.verb.iterate_backward()))
    link_index = next((index for index, chunk in enumerate(earlier) if _ends_clause(chunk)), len(earlier))
    if any(map(_marks_duration, earlier[link_index:])):
        del earlier[link_index:]
    later = takewhile(lambda chunk: not _ends_clause(chunk), clause.verb.iterate_forward())
    chunks = (clause.verb, *earlier, *later)
    return [word for chunk in chunks if not _is_reference_point(chunk) for word in chunk.words]


def _marks_duration(chunk: Chunk) -> bool:
    """N sta li desdi onti y N sta kansadu; a date holds for the next coordinated clause, but a duration does not"""
    return chunk.has(Feature.DURATION) or chunk.head.english.startswith(("since", "all "))


def _starts_clause(chunk: Chunk) -> bool:
    """onti, N bai -> yesterday, I went; a comma or conjunction with no verb before it is inside the clause"""
    follows_adverb = chunk.head.english == "," and chunk.previous.is_a(Category.ADVERB)
    has_new_subject = chunk.is_a(Category.CONJUNCTION) and chunk.after.is_subject and chunk.after.is_a(Category.NOUN)
    if follows_adverb or has_new_subject:
        phrase = takewhile(lambda each: not each.is_a(*CLAUSE_OPENERS), chunk.iterate_backward())
        return any(each.is_a(*VERBS) for each in phrase)
    return chunk.is_a(*CLAUSE_OPENERS)


def _ends_clause(chunk: Chunk) -> bool:
    """N kumesa li y gosi N ta manda -> I started here and now I am in charge; "now" dates only the second verb"""
    return chunk.is_a(*CLAUSE_OPENERS) or (chunk.is_a(Category.CONJUNCTION) and chunk.after.is_subject)


def _is_reference_point(chunk: Chunk) -> bool:
    """más di ki onti -> more than yesterday; the adverb does not date the verb"""
    governor = chunk.previous.head
    is_compared = governor.english.rpartition(" ")[2] in ("than", "as", "like")
    is_governed = is_compared or governor.lemma in ("pa", "di", "pamodi", "sobri") or governor.english == "because of"
    is_modifier = governor.lemma == "di" and chunk.has(Feature.FUTURE) and chunk.previous.previous.is_a(Category.NOUN)
    return chunk.is_a(Category.ADVERB) and (is_modifier or (chunk.has(Feature.PAST) and is_governed))


def find_finite_parent(clause: Clause) -> Clause | None:
    """Return the nearest earlier clause that is finite or imperative."""
    parent = clause.parent
    while parent and parent.form not in (VerbForm.FINITE, VerbForm.IMPERATIVE):
        parent = parent.parent
    return parent


def has_starting_point(clause: Clause) -> bool:
    """desdi ki N txiga, N sta duenti -> since I arrived, I have been sick"""
    if clause.opener.lemma.startswith("desdi"):
        day = (clause.subject or clause.verb).previous
        return day.is_a(Category.ADVERB) and day.previous.head.lemma == "desdi"
    next_opener = next((chunk for chunk in clause.verb.iterate_forward() if chunk.is_a(*CLAUSE_OPENERS)), None)
    parent = find_finite_parent(clause)
    is_fronted = parent is not None and parent.parent is None and parent.opener.lemma == "desdi ki" and clause.is_main
    has_phrase = any(word.english.startswith(("since", "ever since")) for word in list_clause_words(clause))
    return is_fronted or has_phrase or (next_opener is not None and next_opener.head.lemma == "desdi ki")


def _asks_start(clause: Clause) -> bool:
    """desdi ki dia bu sta li? -> since when have you been here?"""
    return (clause.subject or clause.verb).previous.previous.head.lemma == "desdi"


def _is_recurrence(quantifier: Word, noun: Word) -> bool:
    """kada mês -> each month, but not "kada irmon" -> each brother"""
    return quantifier.english == "every" or (quantifier.english == "each" and noun.english in RECURRING_NOUNS)


def has_time_cue(clause: Clause, *features: Feature) -> bool:
    words = list_clause_words(clause)
    if (
        clause.opener.is_a(Category.QUESTION)
        and Feature.DURATION in features
        and (clause.opener.has(Feature.DURATION) or clause.opener.english.startswith("since") or _asks_start(clause))
    ):
        return True
    is_held = clause.verb.head.english == "have" and len(clause.verb.words) == 1 and clause.verb.next.is_nominal
    is_elapsed = clause.opener.english == "how long" and (is_held or clause.verb.has(Feature.PERFECT))
    if Feature.DURATION in features and is_elapsed:
        return True
    if Feature.HABITUAL in features and any(starmap(_is_recurrence, pairwise(words))):
        return True
    if (
        Feature.DURATION in features
        and clause.verb.has(Feature.PERFECT)
        and clause.verb.head.english.endswith(" for")
        and clause.verb.next.is_a(Category.NUMBER)
    ):
        return True
    if Feature.DURATION in features and (has_starting_point(clause) or any(word.english == "lately" for word in words)):
        return True
    return any(word.has(*features) for word in words if word.is_a(Category.ADVERB, Category.PREPOSITION, Category.NAME))


def has_closed_interval(clause: Clause) -> bool:
    """N mora la desdi 2010 ti 2015 -> I lived there from 2010 until 2015; N mora la dôs anu -> I lived there ..."""
    if clause.verb.has(Feature.IMPERFECTIVE, Feature.PROGRESSIVE, Feature.PERFECT):
        return False
    words = list_clause_words(clause)
    if any(word.english.endswith(("now", "today", "already")) for word in words):
        return False
    lemmas = {word.lemma for word in words}
    is_residence = clause.verb.head.lemma.partition(" ")[0] in ("mora", "vive")
    has_bare_duration = any(word.has(Feature.DURATION) and word.english == "for" and not word.source for word in words)
    is_bounded = {"desdi", "ti"} <= lemmas and (is_residence or not clause.verb.has(Feature.STATIVE))
    return is_bounded or (is_residence and has_bare_duration)
