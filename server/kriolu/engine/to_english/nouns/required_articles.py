"""The contexts in which English grammar allows a bare Kriolu noun only one article, or none."""

from kriolu.engine.to_english.nouns.conjuncts import UNCOUNTED_GOODS, is_bare_conjunct
from kriolu.engine.to_english.nouns.generic_subjects import is_generic_in_prose
from kriolu.engine.to_english.nouns.indefinite_articles import is_indefinite
from kriolu.engine.to_english.nouns.noun_features import get_governor, get_governor_english
from kriolu.engine.to_english.syntax.chunks import Chunk
from kriolu.engine.to_english.word_classes import is_in_class
from kriolu.engine.to_english.words import VERBS, Category, Feature

UNIQUE_ADJECTIVES = frozenset({"only", "main", "best", "worst", "whole", "same", "following", "wrong"})
RANKING_ADJECTIVES = frozenset({"first", "second", "third", "fourth", "fifth", "last"})
POSITION_ADJECTIVES = frozenset({"bottom", "top", "upper", "lower", "front", "back"})
PORTION_NOUNS = frozenset(
    {
        "quarter",
        "a third",
        "a quarter",
        "half",
        "rest",
        "part",
        "most",
        "majority",
        "end",
        "beginning",
        "middle",
        "bottom",
        "top",
    }
)
IMMERSION_VERBS = frozenset({"boil", "cook", "fry", "soak", "dissolve", "dip", "work", "pay", "invest", "specialize"})
UTILITY_VERBS = frozenset({"connect", "disconnect", "cut off", "turn on", "turn off", "check", "shut off"})
GENERAL_PREDICATES = frozenset({"everything", "important", "necessary"})


def choose_required_article(chunk: Chunk) -> str | None:
    """Return "the", "a" or "", or None when the context allows several articles."""
    head, previous = chunk.head, chunk.before
    modifiers = {word.english for word in chunk.words if word is not head}
    is_best = not modifiers.isdisjoint(("better", "worse")) and is_superlative(chunk)
    is_best |= "more" in modifiers and len(modifiers) > 1 and is_superlative(chunk)
    if is_best or not modifiers.isdisjoint(UNIQUE_ADJECTIVES) or chunk.next.head.english == "where":
        return "the"
    if _is_known_supply(chunk) or _is_identified(chunk):
        return "the"
    if _is_known_group(chunk) or _is_identified_by_complement(chunk):
        return "the"
    if (
        is_generic_in_prose(chunk)
        or _is_measured_substance(chunk)
        or _is_label_complement(chunk)
        or _is_generic_mass_subject(chunk)
    ):
        return ""
    is_modified = bool(modifiers) or chunk.has_complement
    if head.english == "people" and not is_modified and chunk.after.has(Feature.IMPERFECTIVE):
        return ""
    is_lacking = previous.head.english == "of" and previous.before.head.english in ("lack", "excess")
    if is_lacking or (head.english == "police" and previous.head.lemma == "ten"):
        return ""
    if is_indefinite(chunk):
        return "" if chunk.is_plural or head.has(Feature.MASS) else "a"
    return "" if is_bare_conjunct(chunk) or _is_unspecified_goods(chunk) else None


def is_superlative(chunk: Chunk) -> bool:
    """Return whether "más" or "midjor" in the noun phrase means "most" or "best"."""
    is_indefinite = chunk.has(Feature.INDEFINITE, Feature.QUANTIFIER) or chunk.next.head.english == "than"
    has_indefinite_governor = chunk.before.head.english in ("have", "want", "need", "look for", "and")
    is_sought = chunk.before.head.english in ("buy", "ask for", "get", "find") or chunk.head.english == "size"
    has_indefinite_governor |= is_sought and not chunk.has_complement and chunk.words[0] is chunk.head
    has_indefinite_governor |= chunk.before.head.english == "sell" and not chunk.has_complement
    return not is_indefinite and not (chunk.is_bare and (chunk.is_plural or has_indefinite_governor))


def _is_identified(chunk: Chunk) -> bool:
    """metadi di dinheru -> half of the money; xaropi ki dotor reseta -> the syrup that the doctor prescribed"""
    head, previous, following = chunk.head, chunk.before, chunk.next
    if is_in_class(head, "always_definite") and len(chunk.words) == 1:
        return previous.head.lemma not in ("ten", "sen")
    if is_in_class(previous.head, "enclosing_preposition") and not is_in_class(head, "abstract", "institution"):
        return (chunk.is_plural or head.has(Feature.MASS)) and not head.has(Feature.PERSON) and head.english != "people"
    if previous.head.english.endswith(("careful with", "watch out for")):
        return not head.has(Feature.PERSON) and not is_in_class(head, "illness")
    if previous.head.english == "of":
        return previous.before.head.english in PORTION_NOUNS | RANKING_ADJECTIVES | {"owner"} and not is_in_class(
            head, "abstract", "institution"
        )
    adjectives = {word.english for word in chunk.words if word is not head}
    is_ranked = not adjectives.isdisjoint(RANKING_ADJECTIVES) and (
        following.head.lemma in ("di", "ki", "a") or chunk.is_subject or chunk.is_plural or previous.head.lemma == "na"
    )
    is_positioned = not adjectives.isdisjoint(POSITION_ADJECTIVES) and previous.head.english != "have"
    is_utility = previous.head.english in UTILITY_VERBS and head.english in ("water", "oil", "gas", "electricity")
    is_relative_object = (
        following.head.lemma == "ki" and following.is_a(Category.RELATIVE) and following.after.is_subject
    )
    is_restricted = is_relative_object and not head.has(Feature.PERSON) and not _is_nonspecific_clause(following.after)
    is_collected = previous.head.lemma.endswith("buska") and is_in_class(head, "clothing", "document")
    is_collected &= previous.head.english != "look for"
    return (
        is_ranked
        or is_positioned
        or is_utility
        or is_collected
        or (is_restricted and not previous.is_a(Category.COPULA))
    )


def _is_nonspecific_clause(subject: Chunk) -> bool:
    """kuzas ki N ka ta ntende -> things that I don't understand"""
    verb, governor = subject.after, subject.before.before.before
    is_existential = get_governor_english(governor) == "there be" and not governor.is_negated
    return is_existential or verb.is_negated or verb.has(Feature.MODAL, Feature.IMPERFECTIVE)


def _is_known_group(chunk: Chunk) -> bool:
    """farda di mininus -> the children's uniforms; pergunta pa netus -> ask about the grandchildren"""
    is_possessor = chunk.previous.head.lemma == "di" and chunk.is_subject
    is_familiar = is_in_class(chunk.head, "familiar_group") and len(chunk.words) == 1 and not chunk.is_subject
    is_familiar &= get_governor(chunk).head.english not in ("have", "like", "love", "want", "without", "be")
    is_familiar &= not is_in_class(chunk.before.before.head, "collection") and chunk.before.head.english != "and"
    is_marked = chunk.head.has(Feature.PERSON) and chunk.is_plural and chunk.head.source.endswith("s")
    return is_marked and (is_possessor or (is_familiar and not is_generic_in_prose(chunk)))


def _is_identified_by_complement(chunk: Chunk) -> bool:
    """mudjer di nha vida -> the woman of my life; númeru di konta -> the account number"""
    if chunk.head.english == "number" and chunk.modifiers:
        return chunk.before.head.english not in ("have", "need", "without")
    if chunk.before.head.lemma in ("ten", "tene", "sen"):
        return False
    if chunk.modifiers and is_in_class(chunk.head, "identified_by_modifier"):
        return True
    complement = chunk.next.next
    if chunk.next.head.english != "of" or not complement.is_a(Category.NOUN):
        return False
    has_demonstrative = complement.words[0].english in ("this", "that", "these", "those") and not chunk.head.has(
        Feature.PERSON
    )
    is_changed_time = chunk.head.english == "time" and chunk.before.is_a(Category.VERB, Category.OBJECT)
    if (
        is_changed_time
        or is_in_class(chunk.head, "attribute_noun")
        or (has_demonstrative and chunk.before.is_a(Category.COPULA))
    ):
        return True
    is_ideal = complement.head.english in ("life", "dream") and complement.find_word(Category.POSSESSIVE) is not None
    return is_ideal or (is_in_class(chunk.head, "personal_attribute") and complement.head.has(Feature.PERSON))


def _is_label_complement(chunk: Chunk) -> bool:
    """es ta txoma-m merkanu -> they call me American"""
    is_named = chunk.before.is_a(Category.OBJECT) and chunk.before.before.head.english == "call"
    return is_named and (chunk.head.english.istitle() or is_in_class(chunk.head, "form_of_address"))


def _is_measured_substance(chunk: Chunk) -> bool:
    """dôs mês di saláriu -> two months of salary"""
    measure = chunk.before.before
    is_counted = measure.has(Feature.INDEFINITE) or measure.find_word(Category.NUMBER) is not None
    is_period = measure.head.english in ("hour", "day", "week", "month", "year") and is_counted
    return (
        chunk.before.head.english == "of"
        and is_period
        and chunk.is_unmodified
        and not is_in_class(chunk.head, "unit", "event")
    )


def _is_generic_mass_subject(chunk: Chunk) -> bool:
    """dinheru ka é tudu -> money is not everything"""
    if chunk.is_subject and is_in_class(chunk.head, "assistance_noun") and len(chunk.words) == 1:
        return chunk.after.head.english in ("be", "come", "be on the way")
    is_general = chunk.after.head.lemma == "e" and chunk.after.after.head.english in GENERAL_PREDICATES
    return chunk.is_subject and is_general and is_in_class(chunk.head, "never_counted")


def _is_known_supply(chunk: Chunk) -> bool:
    """pon kaba -> the bread ran out; tra karni di frigorífiku -> take the meat out of the fridge"""
    if chunk.before.head.english in ("in", "to") and is_in_class(chunk.head, "food", "drink"):
        verbs = {each.head.english for each in chunk.iterate_backward() if each.is_a(*VERBS)}
        is_located = chunk.before.head.lemma == "na" and verbs.isdisjoint(IMMERSION_VERBS) and chunk.is_unmodified
        return is_located or not verbs.isdisjoint(("put", "add"))
    if chunk.before.head.english == "about" and chunk.before.before.head.english == "complain":
        return chunk.is_unmodified
    if chunk.is_subject:
        return chunk.after.head.english == "run out" and chunk.previous.head.english != "and"
    is_removed = chunk.before.head.lemma == "tra" and chunk.next.is_a(Category.PREPOSITION)
    is_heated = chunk.before.head.english in ("heat", "heat up") or chunk.next.next.head.english in ("oven", "fridge")
    is_heated |= chunk.before.head.english == "put" and chunk.next.head.english.endswith("to boil")
    is_removed |= is_heated and chunk.before.is_a(Category.VERB) and chunk.before.head.english not in ("have", "be")
    return is_removed and (is_in_class(chunk.head, "food") or chunk.head.english == "milk")


def _is_unspecified_goods(chunk: Chunk) -> bool:
    """traze-bu pexi -> bring you fish; gasta dinheru na ropa -> spend money on clothes"""
    is_uncounted = chunk.is_plural or chunk.head.has(Feature.MASS) or chunk.head.english in UNCOUNTED_GOODS
    is_brought = chunk.before.is_a(Category.OBJECT) and chunk.before.before.head.english in ("bring", "send")
    is_spent = any(each.head.english.startswith("spend") for each in chunk.iterate_backward())
    is_bought = is_spent and chunk.before.head.english == "on"
    if (
        chunk.is_unmodified
        and chunk.before.head.english in ("put", "add")
        and is_in_class(chunk.head, "ingredient", "mass_in_quantity")
    ):
        return chunk.before.is_negated
    return is_uncounted and chunk.is_unmodified and (is_bought or (is_brought and is_in_class(chunk.head, "food")))
