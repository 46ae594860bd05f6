"""Predicates for what a verb governs: clitic objects, infinitives with a subject, and prepositions."""

from kriolu.engine.to_kriolu.syntax.clauses import (
    find_previous_verb,
    is_indefinite_pronoun,
    is_personal_pronoun,
    is_subject_pronoun,
    is_time_adverbial,
    is_time_phrase,
)
from kriolu.engine.to_kriolu.syntax.phrases import Phrase
from kriolu.engine.to_kriolu.syntax.verb_groups import analyze_verb_group
from kriolu.engine.to_kriolu.words import (
    BOUNDARY_WORD,
    CLAUSE_SEPARATORS,
    PAUSE_CATEGORIES,
    WORD_CLASSES,
    Category,
    Word,
)

KRIOLU_PREPOSITIONS = frozenset(
    {"sen", "sima", "moda", "komu", "di", "de", "d'", "ku", "k", "ma", "na", "pa", "sobri", "sobr", "ki", "a", "kontra"}
)
GOVERNED_PREPOSITIONS = frozenset({"on", "of", "to", "with", "about", "in", "from"})
PLACE_COMPLEMENTS = frozenset({"here", "there", "home", "far", "far away", "abroad", "outside", "inside"})
QUANTITY_WORDS = frozenset({"much", "so much", "more", "most", "too much"})


def is_clitic_object(phrase: Phrase) -> bool:
    """Return whether the pronoun is the object of the previous phrase, which then renders it."""
    verb = phrase.previous
    if verb.category is not Category.VERB or not is_personal_pronoun(phrase) or is_subject_pronoun(phrase):
        return False
    return phrase.head.is_in("object_pronoun") and verb.head.lemma != "be" and not is_infinitive_subject(phrase)


def is_infinitive_subject(phrase: Phrase) -> bool:
    """Recognize "you" in "I want you to come" and in "for you to come"."""
    if phrase.category is not Category.NOUN or phrase.next.category is not Category.INFINITIVE:
        return False
    governor = phrase.previous
    is_directed = governor.category is Category.VERB and governor.head.is_in("directive_verb")
    is_definite_agent = (phrase.head.is_person or phrase.head.text == "it") and not is_indefinite_pronoun(phrase)
    is_sought = governor.head.lemma == "need" and (
        phrase.first.text in ("a", "an", "more", "another") or phrase.first.category in (Category.NUMBER, Category.NOUN)
    )
    is_desired_event = governor.head.lemma in ("want", "expect") and (
        Word(phrase.next.next.head.lemma.partition(" ")[0]).is_in(
            "intransitive_verb", "linking_verb", "phase_verb", "usual_predicate"
        )
        or (phrase.head.text in ("someone", "anyone") and phrase.next.next.next.category is Category.NOUN)
    )
    is_evaluated = governor.head.text == "for" and (
        governor.previous.category is Category.ADJECTIVE or governor.previous.head.lemma in ("time", "enough", "wait")
    )
    is_definite_agent |= phrase.head.text in ("family", "anyone", "anybody") and governor.head.lemma in ("want", "like")
    is_agent = (
        is_definite_agent or is_evaluated or (is_desired_event and not phrase.head.is_in("place_noun", "time_noun"))
    )
    return (is_directed or governor.head.text == "for") and is_agent and not is_sought


def has_own_preposition(verb: Phrase) -> bool:
    """Return whether the verb's Kriolu form ends in a preposition, as gosta di does."""
    return verb.category is Category.VERB and verb.head.sense.text.rpartition(" ")[2] in KRIOLU_PREPOSITIONS


def absorbs_preposition(verb: Phrase) -> bool:
    """Return whether the verb's own preposition replaces the English one after it, as in "depend on"."""
    preposition = verb.next
    if not has_own_preposition(verb) or preposition.category is not Category.PREPOSITION:
        return False
    is_place = (
        preposition.head.text in ("in", "on")
        and not verb.head.sense.text.endswith(" na")
        and verb.head.is_in("reciprocal_verb")
    )
    is_governed = (
        preposition.head.text in GOVERNED_PREPOSITIONS and not is_time_phrase(preposition.next) and not is_place
    )
    return is_governed and not verb.head.is_in("stative_verb") and not analyze_verb_group(verb).is_passive


def has_complement(verb: Phrase) -> bool:
    """Return whether anything follows the verb for its own preposition to govern."""
    complement = verb.next
    match complement.category:
        case Category.NOUN:
            is_quantity = len(complement.words) == 1 and complement.head.text in QUANTITY_WORDS
            is_subject = is_subject_pronoun(complement) or is_infinitive_subject(complement)
            return not (is_time_adverbial(complement) or is_quantity or is_subject)
        case Category.VERB:
            return not complement.is_finite
        case Category.QUESTION_WORD:
            return complement.head.text in ("how", "where", "who")
        case Category.ADVERB:
            is_comitative = verb.head.sense.text.endswith((" ku", " k", " ma"))
            return not is_comitative and complement.head.text in PLACE_COMPLEMENTS
        case Category.INFINITIVE | Category.LITERAL:
            return not complement.head.copied_unit
        case _:
            return absorbs_preposition(verb)


def find_personal_antecedent(verb: Phrase) -> Word:
    """Return "lady" for the verb of "the lady I look after", or BOUNDARY_WORD outside such a relative clause."""
    antecedent = verb.previous.previous
    antecedent = (
        antecedent.previous if antecedent.first.is_in("relative_word") and len(antecedent.words) == 1 else antecedent
    )
    is_defined = (
        antecedent.first.is_in("article") and antecedent.head.is_person and verb.previous.category is Category.NOUN
    )
    is_defined = is_defined or (
        verb.previous.category is Category.INFINITIVE and antecedent.head.text.endswith(("one", "body"))
    )
    lacks_object = verb.next.is_finite or verb.next.category in PAUSE_CATEGORIES
    return antecedent.head if is_defined and lacks_object else BOUNDARY_WORD


def list_gerund_linkers(gerund: Phrase) -> list[str]:
    """Return the names of the markers that link an -ing form to what precedes it."""
    previous, previous_verb = gerund.previous, find_previous_verb(gerund)
    match previous.category:
        case Category.CONJUNCTION:
            is_linked = previous_verb.category is Category.VERB and analyze_verb_group(previous_verb).is_progressive
            is_linked = is_linked or (
                previous_verb.head.lemma == "be" and previous.previous.category is Category.ADJECTIVE
            )
        case Category.VERB:
            if previous.head.is_in("genitive_infinitive_verb") and not has_own_preposition(previous):
                return ["genitive"]
            takes_bare_verb = previous.head.is_in("bare_infinitive_verb", "gerund_object_verb") or has_own_preposition(
                previous
            )
            is_linked = previous.head.is_in("continuative_verb") or previous.head.lemma == "come" or not takes_bare_verb
            is_linked = is_linked or (previous.head.lemma == "go" and gerund.head.lemma in ("run", "walk"))
        case Category.NOUN:
            if _is_gerund_antecedent(previous):
                return ["relative", "imperfective"]
            is_linked = previous.previous.head.text != "without"
        case Category.ADJECTIVE if (
            previous.head.is_in("bare_infinitive_adjective") or previous_verb.previous.head.text == "it"
        ):
            is_linked = False
        case Category.LITERAL:
            is_linked = previous_verb.head.lemma.startswith("spend")
        case Category.PUNCTUATION:
            is_linked = previous.head.text == "," and any(each.is_finite for each in gerund.list_preceding())
        case _:
            is_temporal = previous.head.text in ("while", "when")
            is_linked = is_temporal or previous.category in (Category.ADVERB, Category.ADJECTIVE)
    return ["imperfective"] if is_linked else []


def _is_gerund_antecedent(noun: Phrase) -> bool:
    """Tell "ask the woman selling fish" from "I broke a tooth eating corn", where the subject eats."""
    verb = find_previous_verb(noun)
    if noun.head.category is not Category.NOUN or is_time_phrase(noun) or noun.previous.head.text == "without":
        return False
    is_identified = noun.first.is_in("article", "demonstrative") and (
        noun.head.is_person or noun.head.is_in("vehicle", "dependent_noun")
    )
    is_subject = verb.category is not Category.VERB or noun.previous.category in CLAUSE_SEPARATORS
    return is_subject or (is_identified and not verb.head.is_in("depictive_verb"))


def has_expletive_subject(verb: Phrase) -> bool:
    """Recognize the "it" of "it hurts to walk" and "it bothers me that he left", which anticipates a clause."""
    if (
        verb.previous.head.text == "it"
        and verb.head.lemma in ("get", "become")
        and verb.next.next.category is Category.INFINITIVE
    ):
        return True
    if verb.previous.head.text != "it" or verb.head.lemma.partition(" ")[0] not in WORD_CLASSES["reaction_verb"]:
        return False
    return any(
        each.category is Category.INFINITIVE or each.head.text in ("that", "when")
        for each in verb.sentence[verb.index + 1 : verb.index + 5]
    )
