"""Generation of conjunctions and of the infinitive marker."""

from kriolu.engine.rendering import OutputUnit
from kriolu.engine.to_kriolu.generation.clause_particles import ends_in_definite_object
from kriolu.engine.to_kriolu.grammar import Target
from kriolu.engine.to_kriolu.syntax.clauses import (
    find_previous_verb,
    find_subject,
    is_companion_conjunction,
    is_negative_context,
)
from kriolu.engine.to_kriolu.syntax.complements import (
    has_expletive_subject,
    has_own_preposition,
    is_clitic_object,
    is_infinitive_subject,
)
from kriolu.engine.to_kriolu.syntax.phrases import Phrase
from kriolu.engine.to_kriolu.syntax.verb_groups import Tense, analyze_verb_group
from kriolu.engine.to_kriolu.words import SPECIFIER_CATEGORIES, Category, Inflection


def translate_conjunction(phrase: Phrase, target: Target) -> list[OutputUnit]:
    word = phrase.head
    if word.text == "that" and is_relative_that(phrase):
        return [word.create_unit(target.grammar.markers["relative"])]
    if (
        word.text == "when"
        and phrase.previous.head.lemma in ("day", "time", "year")
        and (phrase.previous.first.text == "the" or phrase.previous.previous.previous.head.text == "there")
    ):
        return [word.create_unit(target.grammar.markers["relative"])]
    if _joins_serial_verbs(phrase):
        return []
    verb = next((each for each in phrase.list_following_in_clause() if each.category is Category.VERB), None)
    joins_verbs = phrase.previous.category is Category.VERB and verb is phrase.next
    continues_verb = verb is phrase.next and not verb.first.is_finite_auxiliary
    tensed_verb = verb or find_previous_verb(phrase)
    is_verbal = tensed_verb.category is Category.VERB
    conditions = {
        "companion": word.text == "and" and is_companion_conjunction(phrase),
        "negative": is_negative_context(phrase)
        and (joins_verbs or continues_verb or (phrase.next.category is Category.NOUN and verb is None)),
        "past": is_verbal and analyze_verb_group(tensed_verb).tense in (Tense.PAST, Tense.CONDITIONAL),
    }
    return [target.translate_in_context(word, conditions)]


def translate_infinitive_marker(phrase: Phrase, target: Target) -> list[OutputUnit]:
    """Give nothing, di, ta or pa for "to", as the word that governs the infinitive requires."""
    word, governor = phrase.head, phrase.previous
    if word.text != "to":
        return [word.create_unit()]
    if governor.head.text == "how":
        return [word.create_unit(f"{target.grammar.markers['relative']} {target.grammar.markers['imperfective']}")]
    follows_object = governor.category is Category.NOUN and governor.previous.head.is_in("bare_object_infinitive_verb")
    if follows_object or governor.head.text == "than" or has_expletive_subject(find_previous_verb(phrase)):
        return []
    ordinal = governor.words[-2:][0] if governor.head.text in ("one", "ones") else governor.head
    if governor.category is Category.NOUN and ordinal.text in ("first", "last"):
        return [word.create_unit(target.grammar.markers["relative"])]
    is_extraposed = governor.category is Category.ADJECTIVE and find_subject(governor).head.text == "it"
    if is_extraposed and governor.first.text != "too" and governor.head.text not in ("far", "early", "late"):
        return []
    is_instruction = governor.head.text == "times" and find_previous_verb(phrase).head.is_in("recipient_verb")
    if is_instruction or _states_purpose_of_need(phrase):
        return [word.create_unit()]
    is_verb = governor.category is Category.VERB
    describes_noun = governor.category is Category.ADJECTIVE and find_subject(governor).head.category is Category.NOUN
    is_selected = is_verb and governor.head.lemma == "choose" and analyze_verb_group(governor).is_passive
    is_bare = governor.head.is_in("bare_infinitive_verb" if is_verb else "bare_infinitive_adjective")
    is_bare = is_bare and not describes_noun and not is_selected
    is_equated = governor.head.lemma == "be" and (
        (governor.previous.category is Category.VERB and governor.sentence[0].head.text != "reason")
        or find_subject(governor).head.is_in("equated_noun")
    )
    if is_bare or is_equated or has_own_preposition(governor) or is_infinitive_subject(governor):
        return []
    is_purpose = governor.first.text == "too" or governor.head.lemma == "stop"
    if governor.head.is_in("genitive_infinitive_verb") and not is_purpose:
        return [word.create_unit(target.grammar.markers["genitive"])]
    if is_verb and governor.head.is_in("continuative_verb"):
        return [word.create_unit(target.grammar.markers["imperfective"])]
    return [word.create_unit(), *_repeat_addressee(phrase, target)]


def _repeat_addressee(marker: Phrase, target: Target) -> list[OutputUnit]:
    """Give the infinitive of "told me to wait" its subject, as in "fla-m pa N spera"."""
    addressee = marker.previous
    is_instructed = is_clitic_object(addressee) and addressee.previous.head.is_in("instruction_verb")
    if not is_instructed or marker.next.first.category is Category.ADVERB:
        return []
    return [OutputUnit(target.get_pronoun(addressee.head.text).subject)]


def _states_purpose_of_need(marker: Phrase) -> bool:
    """Recognize "what do I need to open an account", where "what" is the object of "need"."""
    verb = marker.previous
    has_fronted_object = verb.previous.previous.first.text in ("what", "which", "how much", "how many")
    has_own_object = marker.next.next.first.category in SPECIFIER_CATEGORIES or not {"a", "the"}.isdisjoint(
        marker.next.head.lemma.split()
    )
    return verb.head.lemma == "need" and has_fronted_object and has_own_object


def _joins_serial_verbs(phrase: Phrase) -> bool:
    """Recognize "come and eat", which Kriolu says without a conjunction."""
    verb = phrase.next
    is_bare = verb.category is Category.VERB and len(verb.words) == 1
    has_base_form = verb.head.inflection in (Inflection.BASE, Inflection.BARE)
    return phrase.head.text == "and" and phrase.previous.head.lemma in ("go", "come") and is_bare and has_base_form


def is_relative_that(phrase: Phrase) -> bool:
    """Tell "the boat that sank" from "tell her that it sank"."""
    antecedent = phrase.previous
    if (
        (phrase.next.category is Category.VERB and phrase.next.first.inflection is not Inflection.GERUND)
        or _follows_degree(phrase)
        or (antecedent.head.text == "a lot" and antecedent.previous.head.lemma in ("be", "have"))
        or (ends_in_definite_object(antecedent) and not antecedent.head.lemma.endswith(("news", "impression", "truth")))
        or antecedent.head.is_in("relativizer_host")
        or (antecedent.head.is_replacement and antecedent.head.text.endswith(("thing", "pity", "shame", "yesterday")))
        or (antecedent.previous.head.lemma == "be" and antecedent.head.is_in("deictic_time", "place_adverb"))
    ):
        return True
    if antecedent.previous.category is Category.PREPOSITION and antecedent.previous.previous.head.is_in("news_verb"):
        return False
    if antecedent.head.text in ("here", "there") and antecedent.previous.category is Category.NOUN:
        antecedent = antecedent.previous
    if antecedent.category is Category.LITERAL and find_previous_verb(phrase).head.lemma.endswith(("story", "joke")):
        return True
    is_recipient = antecedent.previous.head.is_in("informing_verb")
    verb = phrase.next.next
    has_object_gap = verb.head.lemma in ("have", "give", "keep", "make") and verb.next.head.text in ("", ".")
    is_literal_word = antecedent.head.lemma == "word" and antecedent.first.text in ("a", "the", "this", "that")
    takes_complement = antecedent.head.is_in("complement_noun") and not has_object_gap and not is_literal_word
    return antecedent.category is Category.NOUN and not is_recipient and not takes_complement


def _follows_degree(conjunction: Phrase) -> bool:
    """Recognize the "that" of a result, also where an idiom has absorbed its "so"."""
    antecedent = conjunction.previous
    if antecedent.head.is_in("place_adverb", "present_adverb") and len(antecedent.words) == 1:
        antecedent = antecedent.previous
    if antecedent.category is Category.VERB and antecedent.previous.category is Category.INFINITIVE:
        antecedent = antecedent.previous.previous
    is_absorbed = antecedent.head.is_replacement and "so" in antecedent.head.source_text.split()
    is_quantified = any(each.first.text in ("so many", "so much") for each in conjunction.list_preceding_in_clause())
    return (
        antecedent.first.text == "so" or is_quantified or (is_absorbed and not antecedent.head.is_in("complement_verb"))
    )
