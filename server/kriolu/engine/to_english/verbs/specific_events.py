"""The arguments that make a verb with "ta" one future event, or a habit."""

from kriolu.engine.to_english.syntax.chunks import Chunk
from kriolu.engine.to_english.syntax.clause_structure import Clause
from kriolu.engine.to_english.verbs.time_cues import has_time_cue, list_clause_words
from kriolu.engine.to_english.word_classes import is_in_class
from kriolu.engine.to_english.words import Category, Feature

MANNER_ADVERBS = frozenset({"badly", "by hand", "on foot"})


def is_specific_event(clause: Clause) -> bool:
    """N ka ta bende nha kaza -> I won't sell my house; bu ta perde otokaru -> you will miss the bus"""
    verb, subject = clause.verb, clause.subject
    if subject is None or not clause.is_main or clause.opener.english in ("how", "why"):
        return False
    if subject.head.english == "nobody":
        return verb.head.english in ("know", "notice", "find out")
    if not subject.is_a(Category.SUBJECT):
        return _is_expected_outcome(verb, subject)
    is_speaker, is_addressee = subject.head.has(Feature.FIRST), subject.head.has(Feature.SECOND)
    is_predicted = is_in_class(verb.head, "predicted_verb") or verb.head.lemma.startswith("perde")
    if is_addressee and not clause.is_inverted and is_predicted:
        return not verb.next.is_plural
    if is_addressee and clause.is_inverted and verb.head.lemma == "fika" and verb.head.english == "stay":
        return True
    if is_speaker and verb.is_negated and is_in_class(verb.head, "departure_verb"):
        return verb.next.head.english in ("without", "here", "on time") or verb.next.next.head.english == "here"
    is_refusal = is_speaker and verb.is_negated and verb.next.head.english == "anything"
    is_opening = is_speaker and verb.head.english in ("open", "close") and verb.next.is_a(Category.NOUN)
    is_telic = is_in_class(verb.head, "telic_verb") and (verb.head.english != "accept" or verb.is_negated)
    return is_opening or (is_telic and (is_refusal or _is_specific_object(verb.next)))


def _is_expected_outcome(verb: Chunk, subject: Chunk) -> bool:
    """kel-li ta pasa -> this will pass; nha tiu ta inpresta-nu karu -> my uncle will lend us the car"""
    if subject.head.english in ("this", "that"):
        return verb.head.english == ("happen" if verb.is_negated else "pass") and verb.next.is_a(Category.BOUNDARY)
    is_service = verb.head.english in ("lend", "operate", "pick up") and verb.next.is_a(Category.OBJECT)
    return is_service and subject.head.has(Feature.PERSON)


def _is_specific_object(chunk: Chunk) -> bool:
    if chunk.is_a(Category.OBJECT, Category.PRONOUN):
        return chunk.head.english not in ("everything", "anything", "nothing")
    has_reference = chunk.possessor is not None or any(
        word.is_a(Category.POSSESSIVE) or word.english in ("this", "that") for word in chunk.words
    )
    return chunk.is_a(Category.NOUN) and has_reference and not chunk.is_plural and not chunk.head.has(Feature.MASS)


def is_generic_activity(clause: Clause) -> bool:
    """N ta bende fruta -> I sell fruit; N ta laba ropa na mon -> I wash clothes by hand"""
    verb, words = clause.verb, list_clause_words(clause)
    if has_time_cue(clause, Feature.FUTURE, Feature.SCHEDULED) or not clause.opener.is_a(Category.BOUNDARY):
        return False
    is_kind = verb.next.is_a(Category.NOUN) and verb.next.is_bare
    is_kind &= is_in_class(verb.next.head, "food", "fruit", "crop", "clothing", "drink")
    has_manner = any(word.english in MANNER_ADVERBS for word in words) and not verb.head.english.startswith(
        ("go", "come")
    )
    return has_manner or (is_kind and verb.head.english == "sell") or verb.head.english in ("exercise", "know", "avoid")


def is_current_search(clause: Clause) -> bool:
    """gosi el ta buska trabadju -> now he is looking for a job"""
    is_search = clause.verb.head.english.startswith(("look for", "wait for"))
    return is_search and any(word.english == "now" for word in list_clause_words(clause))
