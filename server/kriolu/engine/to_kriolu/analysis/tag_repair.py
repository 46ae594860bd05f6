"""Rules that correct the tagger where its written training text misleads it about messages."""

from collections.abc import Sequence

from kriolu.engine.to_kriolu.analysis.chat_repair import (
    expand_plural_subject,
    expand_possessive,
    restore_copula,
    restore_genitive,
    restore_lets,
    restore_locative_copula,
    separate_run_on_command,
    separate_run_on_question,
)
from kriolu.engine.to_kriolu.analysis.clause_repair import CLAUSE_REPAIR_RULES
from kriolu.engine.to_kriolu.analysis.clitics import resolve_clitic
from kriolu.engine.to_kriolu.analysis.frame_repair import FRAME_REPAIR_RULES
from kriolu.engine.to_kriolu.analysis.gerund_repair import repair_depictive_gerund, repair_gerund
from kriolu.engine.to_kriolu.analysis.homographs import resolve_homograph
from kriolu.engine.to_kriolu.analysis.inflection_repair import repair_participle, repair_past_tense
from kriolu.engine.to_kriolu.analysis.nominal_repair import NOMINAL_REPAIR_RULES
from kriolu.engine.to_kriolu.analysis.noun_spans import find_noun_phrase_end
from kriolu.engine.to_kriolu.analysis.plural_you import merge_floating_all, merge_plural_you
from kriolu.engine.to_kriolu.analysis.predicate_repair import remove_second_predicate, restore_predicate
from kriolu.engine.to_kriolu.analysis.run_ons import (
    separate_final_command,
    separate_final_question,
    separate_final_statement,
    separate_opening_formula,
)
from kriolu.engine.to_kriolu.analysis.tagging import UNSEEN_READING_SCORE, set_category
from kriolu.engine.to_kriolu.analysis.verb_repair import move_preverbal_last, repair_verb
from kriolu.engine.to_kriolu.rules import apply_rules, triggered_by
from kriolu.engine.to_kriolu.words import (
    CLAUSE_SEPARATORS,
    NOMINAL_CATEGORIES,
    PAUSE_CATEGORIES,
    WORD_CLASSES,
    Category,
    Inflection,
    Word,
    find_earlier_verb,
    get_neighbors,
    get_word,
    starts_clause,
)

ATTRIBUTE_CATEGORIES = (Category.NOUN, Category.NAME, Category.ADJECTIVE, Category.NUMBER)


def repair_tags(words: list[Word]) -> None:
    """Settle the nouns first, then the verbs, then the closed-class words whose reading depends on both."""
    apply_rules(
        words,
        (
            merge_plural_you,
            merge_floating_all,
            _front_please,
            move_preverbal_last,
            resolve_clitic,
            restore_lets,
            expand_possessive,
            expand_plural_subject,
            restore_copula,
            restore_locative_copula,
            separate_opening_formula,
            separate_run_on_question,
            separate_run_on_command,
            separate_final_question,
            separate_final_command,
            separate_final_statement,
            _resolve_modal,
            _repair_determined_word,
            _repair_question_noun,
            repair_gerund,
            _repair_noun_modifier,
            _repair_attributive_participle,
        ),
    )
    apply_rules(words, (repair_verb, restore_predicate, remove_second_predicate, repair_participle, repair_past_tense))
    apply_rules(words, (_repair_object_noun, _repair_quantified_noun, resolve_homograph, _repair_flat_adverb))
    apply_rules(words, (restore_genitive, repair_depictive_gerund))
    apply_rules(words, (*NOMINAL_REPAIR_RULES, *FRAME_REPAIR_RULES, *CLAUSE_REPAIR_RULES))


@triggered_by("please")
def _front_please(words: list[Word], index: int) -> None:
    """Turn "can you please help" into "please can you help", which keeps the verb group whole."""
    has_inverted_subject = get_word(words, index - 2).category is Category.MODAL and get_word(words, index - 1).is_in(
        "subject_pronoun"
    )
    if words[index].text == "please" and has_inverted_subject:
        set_category(words[index], Category.INTERJECTION)
        words.insert(index - 2, words.pop(index))


@triggered_by("may", "will", "can")
def _resolve_modal(words: Sequence[Word], index: int) -> None:
    """Tell the modal of "she may come" from the noun of "in May" and "a can"."""
    previous, word, following = get_neighbors(words, index)
    if word.text not in ("may", "will", "can"):
        return
    is_noun = (
        previous.is_in("article")
        or previous.category in (Category.POSSESSIVE, Category.PREPOSITION)
        or following.text == "of"
        or _ends_modified_phrase(words, index)
    )
    is_date = word.text == "may" and Category.NUMBER in (previous.category, following.category)
    may_be_name = word.is_capitalized and not starts_clause(words, index)
    if is_noun or is_date:
        set_category(word, Category.NOUN)
    elif len(words) > 1 and not may_be_name:
        set_category(word, Category.MODAL)


def _ends_modified_phrase(words: Sequence[Word], index: int) -> bool:
    """Recognize the noun in "a strong will" and "an empty can"."""
    previous, _, following = get_neighbors(words, index)
    is_compound = previous.category is Category.NOUN and get_word(words, index - 3).is_in("place_preposition")
    is_modified = previous.category is Category.ADJECTIVE or previous.text == "no" or is_compound
    return is_modified and following.category in (*PAUSE_CATEGORIES, Category.PREPOSITION)


def _requires_noun(word: Word) -> bool:
    return word.is_in("article") or (word.category is Category.POSSESSIVE and word.text != "her")


def _repair_determined_word(words: Sequence[Word], index: int) -> None:
    """A word after an article or possessive is no finite verb, and one that ends the phrase is a noun."""
    previous, word, following = get_neighbors(words, index)
    is_determined = _requires_noun(previous) or (previous.text == "this" and word.is_in("time_noun"))
    if not is_determined or Category.NOUN not in word.readings or word.is_in("auxiliary"):
        return
    is_final = following.is_in("place_adverb") or (
        following.category not in ATTRIBUTE_CATEGORIES and following.text not in (",", "and", "or")
    )
    is_present_form = word.inflection in (Inflection.BASE, Inflection.PRESENT)
    is_misread_verb = word.category is Category.VERB and (is_final or is_present_form)
    is_modifier = word.category in (Category.ADVERB, Category.ADJECTIVE, Category.PREPOSITION)
    is_agent_noun = word.text in WORD_CLASSES["comparative_homograph"] and following.category in CLAUSE_SEPARATORS
    if is_misread_verb or is_agent_noun or (is_modifier and is_final and is_present_form):
        set_category(word, Category.NOUN)


@triggered_by("which", "what", "how many")
def _repair_question_noun(words: Sequence[Word], index: int) -> None:
    """Read "counter" as a noun in "which counter should I"."""
    previous, word, following = get_neighbors(words, index)
    precedes_inversion = following.is_finite_auxiliary and get_word(words, index + 2).is_in("subject_pronoun")
    if previous.text in ("which", "what", "how many") and precedes_inversion and Category.NOUN in word.readings:
        set_category(word, Category.NOUN)


@triggered_by("kind", classes=["language_noun"])
def _repair_noun_modifier(words: Sequence[Word], index: int) -> None:
    """Read "English" as a noun in "English class", and "kind" as an adjective in "kind people"."""
    word, following = words[index], get_word(words, index + 1)
    if word.category is Category.ADJECTIVE and word.is_capitalized and following.is_in("language_noun"):
        set_category(word, Category.NOUN)
    if word.text == "kind" and following.category is Category.NOUN:
        set_category(word, Category.ADJECTIVE)


def _repair_attributive_participle(words: Sequence[Word], index: int) -> None:
    """Read "broken" as an adjective in "the broken chair", and "cooking" as a noun in "my cooking"."""
    previous, word, following = get_neighbors(words, index)
    if word.category is not Category.VERB or word.inflection in (Inflection.BASE, Inflection.PRESENT):
        return
    is_gerund = word.inflection is Inflection.GERUND
    follows_modifier = (
        previous.category in (Category.ADJECTIVE, Category.PREPOSITION) and not is_gerund and previous.text != "sorry"
    )
    is_object = (
        previous.is_in("object_taking_verb") and previous.lemma not in ("have", "get") and word.text.endswith("ed")
    )
    follows_recipient = previous.is_in("object_pronoun") and get_word(words, index - 2).is_in("transfer_verb")
    if (follows_recipient or previous.text == "some") and not is_gerund:
        is_object = following.category is Category.NOUN
    if (_requires_noun(previous) or follows_modifier or is_object) and following.category in ATTRIBUTE_CATEGORIES:
        set_category(word, Category.ADJECTIVE)
    elif _requires_noun(previous) and is_gerund:
        set_category(word, Category.NOUN)


def _repair_object_noun(words: Sequence[Word], index: int) -> None:
    """Read "work" as a noun in "give me work", "at work" and "more work"."""
    previous, word, _ = get_neighbors(words, index)
    is_present_verb = word.is_finite and word.inflection is not Inflection.PAST and not word.is_finite_auxiliary
    if not is_present_verb or Category.NOUN not in word.readings:
        return
    is_second_object = previous.text in ("me", "him", "us", "them") and get_word(words, index - 2).is_in("dative_verb")
    is_second_object = is_second_object or (previous.text == "you" and get_word(words, index - 2).lemma == "give")
    is_governed = previous.category is Category.PREPOSITION and previous.text not in ("to", "like", "as", "than")
    if (
        is_second_object
        or _ends_object_compound(words, index)
        or is_governed
        or previous.text in ("more", "much", "so much", "too much", "a lot of", "any", "no")
    ):
        set_category(word, Category.NOUN)


def _ends_object_compound(words: Sequence[Word], index: int) -> bool:
    """Recognize "keys" in "who has the car keys", where the clause already has its verb."""
    word = words[index]
    is_usually_noun = word.readings[Category.NOUN] > word.readings.get(Category.VERB, UNSEEN_READING_SCORE)
    if get_word(words, index - 1).category is not Category.NOUN or not is_usually_noun:
        return False
    verb = find_earlier_verb(words, index)
    is_direct_object = verb.is_finite and find_noun_phrase_end(words, words.index(verb) + 1) == index
    is_relative_verb = (
        is_direct_object and words.index(verb) > 1 and any(each.is_in("relative_word") for each in words[1:index])
    )
    return (
        is_direct_object
        and not is_relative_verb
        and not (
            verb.is_in("complement_verb", "causative_verb") or verb.lemma == "do" or verb.category is Category.MODAL
        )
    )


@triggered_by("more", "some", "any", "enough", "much")
def _repair_quantified_noun(words: Sequence[Word], index: int) -> None:
    """Read "light" as a noun in "the plant needs more light"."""
    previous, word, following = get_neighbors(words, index)
    is_quantified = (
        previous.text in ("more", "some", "any", "enough", "much") and following.category in PAUSE_CATEGORIES
    )
    is_object = get_word(words, index - 2).lemma in ("need", "want", "have", "add", "give", "bring")
    if is_quantified and is_object and word.category is Category.ADJECTIVE and Category.NOUN in word.readings:
        set_category(word, Category.NOUN)


@triggered_by(classes=["flat_adverb"])
def _repair_flat_adverb(words: Sequence[Word], index: int) -> None:
    """Decide between the adjective and the adverb of "early", "late" and "fast" by the verb before it."""
    previous, word, following = get_neighbors(words, index)
    if (
        not word.is_in("flat_adverb")
        or following.category in NOMINAL_CATEGORIES
        or previous.is_in("article")
        or (word.text == "long" and following.category is Category.ADJECTIVE)
    ):
        return
    verb = find_earlier_verb(words, index)
    if verb.category is Category.VERB and previous.category is not Category.INFINITIVE:
        governor = get_word(words, index - 2) if previous.is_in("degree_adverb") else previous
        is_complement = (governor is verb and (word.text, verb.lemma) != ("long", "stay")) or (
            verb.lemma == "be" and not _follows_location(words, index, verb)
        )
        set_category(word, Category.ADJECTIVE if verb.is_in("linking_verb") and is_complement else Category.ADVERB)


def _follows_location(words: Sequence[Word], index: int, copula: Word) -> bool:
    """Recognize "early" in "be at the port early"."""
    complement = get_word(words, words.index(copula) + 1)
    return complement.is_in("place_preposition") and words[index - 1].category in NOMINAL_CATEGORIES
