"""Rules that correct the tagger where its newspaper training text misleads it."""

from collections.abc import Sequence

from kriolu.engine.to_kriolu.noun_spans import find_noun_phrase_end
from kriolu.engine.to_kriolu.tagging import set_category
from kriolu.engine.to_kriolu.verb_repair import repair_verbs
from kriolu.engine.to_kriolu.words import (
    CLAUSE_SEPARATORS,
    NOMINAL_CATEGORIES,
    VERBAL_CATEGORIES,
    Category,
    Inflection,
    Word,
    get_word,
    skip_adverbs,
    starts_clause,
)

ATTRIBUTE_CATEGORIES = (Category.NOUN, Category.NAME, Category.ADJECTIVE, Category.NUMBER)


def repair_tags(words: Sequence[Word]) -> None:
    for rule in (_repair_clitic, _repair_modal, _repair_nominal, _repair_attributive_participle):
        for index in range(len(words)):
            rule(words, index)
    repair_verbs(words)
    for rule in (
        _repair_like,
        _repair_object_noun,
        _repair_possessive,
        _repair_to,
        _repair_that,
        _repair_adverb,
        _repair_manner_word,
        _repair_clause_word,
    ):
        for index in range(len(words)):
            rule(words, index)


def _replace_text(word: Word, text: str) -> None:
    word.text = text
    set_category(word, Category.VERB)


def _repair_clitic(words: Sequence[Word], index: int) -> None:
    """Resolve 's as a genitive, "is" or "has", and 'd as "would" or "had"."""
    word, following = words[index], get_word(words, skip_adverbs(words, index + 1))
    if word.source_text:
        return
    is_participle = following.category is Category.VERB and following.inflection in (
        Inflection.PARTICIPLE,
        Inflection.PAST,
    )
    has_object = get_word(words, skip_adverbs(words, index + 1) + 1).category in (
        Category.DETERMINER,
        Category.POSSESSIVE,
        Category.PRONOUN,
    )
    if word.text in ("'s", "is") and (following.is_in("perfect_participle") or (is_participle and has_object)):
        _replace_text(word, "has")
    elif word.text == "would" and is_participle and following.text != following.lemma:
        _replace_text(word, "had")
    elif word.text == "'s" and not _precedes_noun(words, index) and following.category not in CLAUSE_SEPARATORS:
        _replace_text(word, "is")
    elif word.text == "'s" and following.is_in("article"):
        _replace_text(word, "is")


def _precedes_noun(words: Sequence[Word], index: int) -> bool:
    end = find_noun_phrase_end(words, index + 1)
    return (
        end > index + 1
        and words[end - 1].category in NOMINAL_CATEGORIES
        and words[index + 1].category is not Category.POSSESSIVE
    )


def _repair_modal(words: Sequence[Word], index: int) -> None:
    word, previous, following = words[index], get_word(words, index - 1), get_word(words, index + 1)
    if word.text not in ("may", "will", "can"):
        return
    is_noun = previous.is_in("article") or previous.category in (Category.POSSESSIVE, Category.PREPOSITION)
    if is_noun or (word.text == "may" and Category.NUMBER in (previous.category, following.category)):
        set_category(word, Category.NOUN)
    elif len(words) > 1 and not (word.is_capitalized and not starts_clause(words, index)):
        set_category(word, Category.MODAL)


def _repair_nominal(words: Sequence[Word], index: int) -> None:
    """A word after an article or possessive is no verb, and one that ends the phrase is a noun."""
    word, previous, following = words[index], get_word(words, index - 1), get_word(words, index + 1)
    is_determined = previous.is_in("article") or (previous.category is Category.POSSESSIVE and previous.text != "her")
    if not is_determined or Category.NOUN not in word.readings or word.is_in("auxiliary"):
        return
    is_final = following.category not in ATTRIBUTE_CATEGORIES and following.text not in (",", "and", "or")
    if word.category is Category.VERB and (is_final or word.inflection in (Inflection.BASE, Inflection.PRESENT)):
        set_category(word, Category.NOUN)
    elif word.category in (Category.ADVERB, Category.ADJECTIVE) and is_final and word.inflection is Inflection.BASE:
        set_category(word, Category.NOUN)


def _repair_attributive_participle(words: Sequence[Word], index: int) -> None:
    word, previous = words[index], get_word(words, index - 1)
    if word.category is not Category.VERB or word.inflection in (Inflection.BASE, Inflection.PRESENT):
        return
    is_determined = previous.is_in("article") or (previous.category is Category.POSSESSIVE and previous.text != "her")
    follows_modifier = (
        previous.category in (Category.ADJECTIVE, Category.PREPOSITION) and word.inflection is not Inflection.GERUND
    )
    if (is_determined or follows_modifier) and get_word(words, index + 1).category in ATTRIBUTE_CATEGORIES:
        set_category(word, Category.ADJECTIVE)
    elif is_determined and word.inflection is Inflection.GERUND:
        set_category(word, Category.NOUN)


def _repair_possessive(words: Sequence[Word], index: int) -> None:
    """Decide whether "her" and "his" determine a noun, and read "its" before no noun as "it's"."""
    word, following = words[index], get_word(words, index + 1)
    if word.text not in ("her", "his"):
        return
    is_recipient = get_word(words, index - 1).lemma in ("give", "tell") and get_word(words, index + 2).text != "to"
    has_noun = _precedes_noun(words, index) and following.category is not Category.DETERMINER
    if (
        not has_noun
        or following.is_in("deictic_time")
        and following.text != "last"
        or (word.text == "her" and is_recipient and following.text in ("money", "food", "water", "time"))
    ):
        word.category = Category.PRONOUN


def _repair_to(words: Sequence[Word], index: int) -> None:
    if words[index].text == "to":
        following = get_word(words, skip_adverbs(words, index + 1))
        previous = get_word(words, index - 1)
        is_directional = previous.is_in("motion_verb") or previous.text in ("close", "next", "back", "way", "late")
        if following.is_in("destination_noun") and is_directional:
            set_category(following, Category.NOUN)
        is_infinitive = following.category is Category.VERB and following.inflection is Inflection.BASE
        words[index].category = Category.INFINITIVE if is_infinitive else Category.PREPOSITION


def _repair_that(words: Sequence[Word], index: int) -> None:
    word, previous = words[index], get_word(words, index - 1)
    if word.text != "that":
        return
    following = get_word(words, index + 1)
    subject_end = find_noun_phrase_end(words, index + 1)
    has_clause = subject_end > index + 1 and any(each.is_finite for each in words[subject_end:])
    follows_noun = previous.category in NOMINAL_CATEGORIES or (
        previous.category is Category.PRONOUN and not previous.is_in("object_pronoun")
    )
    precedes_verb = get_word(words, skip_adverbs(words, index + 1)).category in VERBAL_CATEGORIES
    has_own_determiner = following.category in (
        Category.PRONOUN,
        Category.POSSESSIVE,
        Category.DETERMINER,
        Category.NAME,
        Category.EXISTENTIAL,
    )
    if previous.category in (Category.BOUNDARY, Category.PREPOSITION) or following.category in (
        Category.BOUNDARY,
        Category.PUNCTUATION,
    ):
        word.category = Category.DETERMINER
    elif (follows_noun and precedes_verb) or (
        has_clause and (has_own_determiner or following.inflection is Inflection.PLURAL)
    ):
        word.category = Category.SUBORDINATOR
    elif (
        previous.is_in("complement_verb")
        and not precedes_verb
        and not has_clause
        and following.category is Category.NOUN
        and get_word(words, subject_end).text == ","
    ):
        word.category = Category.SUBORDINATOR
    elif precedes_verb or not any(each.is_finite for each in words[index:]):
        word.category = Category.DETERMINER


def _repair_adverb(words: Sequence[Word], index: int) -> None:
    word, previous, following = words[index], get_word(words, index - 1), get_word(words, index + 1)
    if word.text == "home" and following.category is not Category.NOUN:
        is_noun = previous.category in (
            Category.DETERMINER,
            Category.POSSESSIVE,
            Category.PREPOSITION,
            Category.ADJECTIVE,
            Category.BOUNDARY,
            Category.GENITIVE,
        )
        set_category(word, Category.NOUN if is_noun else Category.ADVERB)
    elif word.text in ("today", "tomorrow", "yesterday", "tonight") and following.category is not Category.GENITIVE:
        set_category(word, Category.ADVERB)
    elif (
        word.text in ("left", "right", "straight")
        and previous.lemma in ("turn", "go", "keep")
        and previous.category is Category.VERB
    ):
        set_category(word, Category.ADVERB)
    elif word.text in ("today", "tomorrow", "yesterday", "tonight"):
        set_category(word, Category.NOUN)
    elif word.text == "only" and previous.category in (Category.DETERMINER, Category.POSSESSIVE, Category.GENITIVE):
        set_category(word, Category.ADJECTIVE)
    elif word.text == "there":
        is_existential = previous.lemma == "be" and starts_clause(words, index - 1) and previous.text != "be"
        precedes_verb = get_word(words, skip_adverbs(words, index + 1)).is_finite and previous.category not in (
            *NOMINAL_CATEGORIES,
            Category.PREPOSITION,
        )
        is_inverted = previous.is_finite and (following.text in ("be", "been") or words[0].text == "how many")
        word.category = Category.EXISTENTIAL if is_existential or precedes_verb or is_inverted else Category.ADVERB


def _repair_clause_word(words: Sequence[Word], index: int) -> None:
    word, following = words[index], get_word(words, index + 1)
    if word.text == "when":
        is_question = (following.is_in("auxiliary") or following.category is Category.MODAL) and following.is_finite
        is_embedded = (
            get_word(words, index - 1).is_in("interrogative_verb") and get_word(words, index - 3).lemma != "let"
        )
        is_alone = following.category in (Category.BOUNDARY, Category.PUNCTUATION)
        word.category = Category.QUESTION_WORD if is_question or is_embedded or is_alone else Category.SUBORDINATOR
    elif word.text == "so":
        is_adverb = following.category in (Category.ADJECTIVE, Category.ADVERB, Category.BOUNDARY, Category.PUNCTUATION)
        word.category = (
            Category.ADVERB
            if is_adverb and index > 0 or following.category is Category.ADJECTIVE
            else Category.SUBORDINATOR
        )
    elif word.text == "no":
        has_noun = find_noun_phrase_end(words, index + 1) > index + 1 and following.category not in (
            Category.PRONOUN,
            Category.POSSESSIVE,
        )
        word.category = Category.DETERMINER if has_noun else Category.INTERJECTION
    elif word.text == "please" and get_word(words, index - 1).text != "to":
        set_category(word, Category.INTERJECTION)
    elif word.text == "neither" and any(each.text == "nor" for each in words[index:]):
        follows_auxiliary = get_word(words, index - 1).category is Category.MODAL
        word.category = Category.NEGATION if follows_auxiliary else Category.CONJUNCTION
    elif word.text == "either" and any(each.text == "or" for each in words[index:]):
        word.category = Category.CONJUNCTION
    elif word.text == "either" and following.category in CLAUSE_SEPARATORS:
        word.category = Category.ADVERB


def _repair_like(words: Sequence[Word], index: int) -> None:
    word, previous = words[index], get_word(words, skip_adverbs(words, index - 1, -1))
    if word.text == "like" and (
        previous.category in CLAUSE_SEPARATORS
        and previous.text not in ("and", "that")
        or previous.lemma == "be"
        or (previous.category is Category.VERB and previous.lemma != "do")
    ):
        set_category(word, Category.PREPOSITION)


def _repair_object_noun(words: Sequence[Word], index: int) -> None:
    """Read "work" as a noun in "give me work" and "more control"."""
    word, previous = words[index], get_word(words, index - 1)
    if word.category is not Category.VERB or Category.NOUN not in word.readings or not word.is_finite:
        return
    is_second_object = previous.text in ("me", "him", "us", "them") and get_word(words, index - 2).is_in("dative_verb")
    follows_preposition = previous.category is Category.PREPOSITION and previous.text not in (
        "to",
        "like",
        "as",
        "than",
    )
    if (
        word.inflection is not Inflection.PAST
        and not word.is_in("auxiliary")
        and (is_second_object or follows_preposition or previous.text in ("more", "much", "any", "no"))
    ):
        set_category(word, Category.NOUN)


def _repair_manner_word(words: Sequence[Word], index: int) -> None:
    """Decide between the adjective and the adverb of "early", "late" and "fast" by the verb before it."""
    word = words[index]
    is_ambiguous = (
        Category.ADJECTIVE in word.readings and Category.ADVERB in word.readings and word.is_in("flat_adverb")
    )
    if not is_ambiguous or get_word(words, index + 1).category in NOMINAL_CATEGORIES:
        return
    verb = next((each for each in reversed(words[:index]) if each.category is Category.VERB), None)
    if verb and not get_word(words, index - 1).is_in("article"):
        previous = get_word(words, index - 1)
        follows_verb = previous is verb or previous.is_in("degree_adverb") or verb.lemma == "be"
        set_category(word, Category.ADJECTIVE if verb.is_in("linking_verb") and follows_verb else Category.ADVERB)
