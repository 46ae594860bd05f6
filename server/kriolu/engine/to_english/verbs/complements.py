"""The English form of a verb that depends on a preposition, an adjective or another verb."""

from enum import Enum, auto

from kriolu.engine.to_english.syntax.chunks import Chunk
from kriolu.engine.to_english.word_classes import MOTION_VERBS, PREPOSITIONS, SEMANTIC_CLASSES, is_in_class
from kriolu.engine.to_english.words import VERBS, Category, Feature

GERUND_VERBS = SEMANTIC_CLASSES["gerund_verb"] | {"regret", "deny", "admit", "stand", "bear", "take turns"}
GERUND_IDIOM_ENDINGS = ("get used to", "be used to", "look forward to")
OUTING_VERBS = frozenset({"fish", "swim", "shop", "dance", "hunt", "camp", "surf", "dive", "hike", "run", "jog"})
GERUND_GOVERNORS = PREPOSITIONS | {"trouble", "worth", "difficulty", "use"}
INFINITIVE_VERBS = SEMANTIC_CLASSES["infinitive_verb"]
BARE_OBJECT_VERBS = frozenset({"make", "let", "see", "hear", "help", "watch", "feel", "do"})
INFINITIVE_OBJECT_VERBS = SEMANTIC_CLASSES["infinitive_object_verb"]
PASSIVE_INFINITIVE_VERBS = frozenset({"need", "want", "deserve", "like", "wait", "wait for", "hope", "prefer", "ask"})
PREVENTING_VERBS = frozenset({"ban", "forbid", "prohibit", "prevent", "stop", "keep"})
REPORTING_VERBS = frozenset({"say", "tell", "know", "think", "believe", "hope", "seem", "mean"})
INFINITIVE_NOUNS = SEMANTIC_CLASSES["infinitive_noun"]
GERUND_PREDICATES = SEMANTIC_CLASSES["gerund_predicate"]
GERUND_PREPOSITIONS = {
    **dict.fromkeys(("guilty", "sorry", "get a fine", "feel guilty", "grateful", "famous", "punish", "blame"), "for"),
    **dict.fromkeys(("worried", "worry", "nervous", "complain"), "about"),
    "insist": "on",
}
# The English of a complement verb that has no object, keyed by its governor and its default English.
OBJECTLESS_COMPLEMENTS = {("without", "let know"): "warn", ("need", "operate"): "have surgery"}


class VerbForm(Enum):
    FINITE = auto()
    IMPERATIVE = auto()
    BASE = auto()
    INFINITIVE = auto()
    GERUND = auto()
    PARTICIPLE = auto()


def choose_complement_form(verb: Chunk, governor: Chunk) -> VerbForm | None:
    """Return the form of `verb` right after `governor`, or None if it is finite. May hide a preposition."""
    _adjust_complement_wording(verb, governor)
    if governor.is_a(Category.OBJECT):
        return VerbForm.BASE
    if governor.is_a(Category.PREPOSITION):
        return _choose_form_after_preposition(governor)
    if governor.head.english in ("accustomed", "used") and governor.is_a(Category.ADJECTIVE):
        governor.set_english("used to")
        return VerbForm.GERUND
    is_manner = is_in_class(verb.head, "motion_manner_verb") and verb.has(Feature.IMPERFECTIVE)
    if governor.head.english in ("come", "come back", "go back") and is_manner:
        return VerbForm.GERUND
    if governor.head.english in ("go back", "come back") and verb.has(Feature.IMPERFECTIVE):
        governor.set_english("go back to")
        return VerbForm.GERUND
    english = governor.head.english
    if verb.is_negated and governor.is_a(Category.ADJECTIVE):
        is_evaluation = governor.before.is_a(Category.COPULA) and governor.before.before.is_a(Category.BOUNDARY)
        return VerbForm.INFINITIVE if is_evaluation else None
    is_auxiliary = english.endswith((" to", "let's", "let me", "better", "rather", "rather than"))
    if governor.head.has(Feature.MODAL) or (is_auxiliary and not governor.is_a(Category.ADJECTIVE)):
        return VerbForm.GERUND if english.endswith(GERUND_IDIOM_ENDINGS) else VerbForm.BASE
    if verb.is_a(Category.PARTICIPLE) and not verb.find_word(Category.COPULA):
        is_planned = (
            english == "go" and governor.has(Feature.PROGRESSIVE) and not is_in_class(verb.head, "posture_verb")
        )
        return VerbForm.INFINITIVE if is_planned or english in PASSIVE_INFINITIVE_VERBS else VerbForm.PARTICIPLE
    if (
        verb.has(Feature.PERFECT)
        or (english == "seem" and verb.has(Feature.PAST))
        or (verb.head.lemma in ("e", "foi", "era") and verb.is_a(Category.COPULA))
    ):
        return None
    return _choose_nonfinite_form(verb, governor)


def _adjust_complement_wording(verb: Chunk, governor: Chunk) -> None:
    """seta ben -> agree to come; sabe nada -> know how to swim; sen aviza -> without warning"""
    if governor.head.english == "accept":
        governor.set_english("agree")
    if governor.head.english == "know":
        governor.set_english("know how")
    if not verb.after.is_nominal and not verb.after.is_a(Category.COMPLEMENTIZER) and not verb.has(Feature.PASSIVE):
        verb.set_english(OBJECTLESS_COMPLEMENTS.get((governor.head.english, verb.head.english), verb.head.english))


def _choose_nonfinite_form(verb: Chunk, governor: Chunk) -> VerbForm | None:
    english = governor.head.english
    if english == "go" and verb.head.english in OUTING_VERBS and not verb.next.is_nominal:
        return VerbForm.GERUND
    is_marked = verb.has(Feature.IMPERFECTIVE, Feature.PROGRESSIVE)
    if english in ("come by", "stop by", "go in", "come in") and not is_marked:
        return VerbForm.INFINITIVE
    if english in GERUND_VERBS or english.rpartition(" ")[2] in GERUND_GOVERNORS:
        return VerbForm.GERUND
    if english == "dream":
        governor.set_english("dream of")
        return VerbForm.GERUND
    if english in ("first", "last") and governor.is_a(Category.ADJECTIVE):
        governor.set_english(f"the {english}" if governor.before.is_a(Category.COPULA) else english)
        return VerbForm.INFINITIVE
    if is_marked and english not in INFINITIVE_VERBS:
        return VerbForm.GERUND if governor.is_a(*VERBS, Category.FIXED) or governor.before.is_a(*VERBS) else None
    is_motion_command = english in ("go", "come") and governor.before.is_a(Category.BOUNDARY, Category.FIXED)
    is_motion_command |= (
        english in ("go", "come") and not governor.is_a(Category.FIXED) and governor.before.before.head.lemma == "pa"
    )
    is_motion_command |= english in ("go", "come") and _is_uninflected(governor) and verb.head.english != "sleep"
    is_motion_command &= not governor.has(Feature.IMPERFECTIVE, Feature.PROGRESSIVE)
    return VerbForm.BASE if is_motion_command or english == "help" else VerbForm.INFINITIVE


def _is_uninflected(verb: Chunk) -> bool:
    """pode bai kunpra -> can go buy"""
    governor = verb.before.head
    is_infinitive = governor.lemma == "pa" or governor.english in ("want", "have to", "need")
    is_infinitive |= verb.before.is_nominal and verb.before.before.head.english == "send" and not verb.before.is_subject
    return (
        is_infinitive
        or (governor.has(Feature.MODAL) and not governor.has(Feature.PAST))
        or verb.head.has(Feature.IMPERATIVE)
    )


def choose_form_after_object(verb: Chunk, parent: Chunk, *, is_parent_main: bool) -> VerbForm | None:
    """Return the form of `verb` after the object of `parent`, or None if it is finite."""
    if verb.is_negated or verb.head.has(Feature.MODAL) or verb.has(Feature.PERFECT):
        return None
    is_ordered = parent.head.lemma in ("manda", "pidi", "obriga") and verb.before.is_a(Category.OBJECT)
    if verb.find_word(Category.COPULA) and verb.words[0].lemma != "ser" and not is_ordered:
        return None
    if verb.has(Feature.IMPERFECTIVE, Feature.PROGRESSIVE):
        return _choose_marked_form_after_object(verb, parent, is_parent_main=is_parent_main)
    is_evaluation = is_parent_main or is_in_class(verb.before.head, "infinitive_predicate_noun")
    if parent.is_a(Category.COPULA) and is_evaluation and verb.is_a(Category.VERB):
        return VerbForm.INFINITIVE
    if parent.head.english == "break" and verb.before.head.english == "heart":
        return VerbForm.INFINITIVE
    if is_parent_main and parent.head.english in MOTION_VERBS and not verb.before.is_a(Category.SUBJECT):
        return VerbForm.INFINITIVE
    is_caused_motion = parent.head.lemma in ("leba", "traze") and (
        verb.before.is_a(Category.OBJECT)
        or verb.before.head.has(Feature.PERSON)
        or is_in_class(verb.before.head, "animal_noun")
    )
    if is_caused_motion and verb.head.english == "know":
        verb.set_english("meet" if verb.next.head.has(Feature.PERSON) else "see")
    if is_caused_motion or (parent.head.english in ("cost", "take") and not parent.before.is_nominal):
        return VerbForm.INFINITIVE
    if parent.head.english in BARE_OBJECT_VERBS:
        return VerbForm.BASE
    return VerbForm.INFINITIVE if parent.head.english in INFINITIVE_OBJECT_VERBS else None


def _choose_marked_form_after_object(verb: Chunk, parent: Chunk, *, is_parent_main: bool) -> VerbForm | None:
    """N odja-l ta kore -> I saw him running; N po-s ta kore -> I made them run"""
    is_animate = verb.before.head.has(Feature.PERSON, Feature.FIRST, Feature.SECOND) or (
        verb.before.is_a(Category.OBJECT) and verb.before.is_plural
    )
    is_animate |= is_in_class(verb.head, "accompanying_verb") and verb.head.english not in ("work", "rest", "play")
    if parent.head.lemma == "poi" and verb.before.is_nominal and not is_animate:
        return VerbForm.INFINITIVE
    if parent.head.english == "put" and verb.before.is_nominal:
        parent.set_english("make")
        return VerbForm.BASE
    is_perceived = parent.head.english in ("see", "hear", "find", "spend", "stay")
    is_perceived |= parent.head.has(Feature.TEMPORARY) and verb.head.english not in REPORTING_VERBS
    return VerbForm.GERUND if is_perceived or (is_parent_main and parent.head.english not in REPORTING_VERBS) else None


def _choose_form_after_preposition(preposition: Chunk) -> VerbForm:
    governor = preposition.before
    lemma, governor_english = preposition.head.lemma, governor.head.english
    if preposition.head.english.endswith("to") and lemma != "dividu a":
        preposition.is_hidden = preposition.head.english == "to"
        return VerbForm.INFINITIVE if preposition.is_hidden else VerbForm.BASE
    is_prevented = lemma == "di" and governor.is_nominal and governor.before.head.english in PREVENTING_VERBS
    if is_prevented or (governor_english in GERUND_PREPOSITIONS and lemma in ("pa", "di", "na", "pur")):
        preposition.set_english("from" if is_prevented else GERUND_PREPOSITIONS[governor_english])
        return VerbForm.GERUND
    if lemma == "pa" and governor.head.lemma == "e" and governor.before.is_a(Category.NOUN):
        is_thing = not governor.before.head.has(Feature.PERSON)
        if is_thing and preposition.next.next.is_a(Category.NOUN):
            preposition.set_english("for")
            return VerbForm.GERUND
    is_memory = (
        governor_english == "remember" and governor.has(Feature.IMPERFECTIVE) and not governor.has(Feature.HABITUAL)
    )
    if (lemma == "di" and (governor_english in GERUND_VERBS or is_memory)) or governor_english == "end up":
        preposition.is_hidden = True
        return VerbForm.GERUND
    is_manner = governor_english == "way" and governor.find_word(Category.POSSESSIVE) is not None
    takes_infinitive = governor.is_a(Category.VERB, Category.ADJECTIVE) or (
        governor_english in INFINITIVE_NOUNS and not is_manner
    )
    is_reason = any(
        chunk.head.english.startswith(("thank", "apologize", "forgive", "sorry"))
        for chunk in (governor, governor.before)
    )
    if (lemma == "pa" and not is_reason) or (
        lemma == "di" and takes_infinitive and governor_english not in GERUND_PREDICATES
    ):
        preposition.is_hidden = True
        return VerbForm.INFINITIVE
    if preposition.head.english == "than" and _follows_evaluation(preposition):
        return VerbForm.INFINITIVE
    if lemma == "na" and governor_english in ("agree", "tend", "hesitate"):
        preposition.is_hidden = True
        return VerbForm.INFINITIVE
    return VerbForm.GERUND


def _follows_evaluation(chunk: Chunk) -> bool:
    """é más baratu kunpra di ki konpo -> it is cheaper to buy than to fix"""
    return any(
        each.is_a(Category.ADJECTIVE) and each.next.is_a(Category.VERB, Category.COPULA)
        for each in chunk.iterate_backward()
    )
