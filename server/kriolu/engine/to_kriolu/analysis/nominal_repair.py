"""Rules that correct where a noun phrase ends and which of its words are nouns."""

from collections.abc import Sequence

from kriolu.engine.to_kriolu.analysis.noun_spans import find_noun_phrase_end
from kriolu.engine.to_kriolu.analysis.tagging import set_category
from kriolu.engine.to_kriolu.analysis.verb_forms import has_base_form, is_likely_verb
from kriolu.engine.to_kriolu.rules import triggered_by
from kriolu.engine.to_kriolu.words import (
    CLAUSE_SEPARATORS,
    NOMINAL_CATEGORIES,
    OBJECT_START_CATEGORIES,
    SPECIFIER_CATEGORIES,
    Category,
    Inflection,
    Word,
    find_clause_start,
    find_earlier_verb,
    get_neighbors,
    get_word,
    has_finite_verb,
    starts_clause,
)


def _repair_counted_noun(words: Sequence[Word], index: int) -> None:
    """Read "bars" as a noun in "bring two bars", "there is soap and bars" and "will the bars be open"."""
    word = words[index]
    if word.inflection is not Inflection.PRESENT or word.is_in("auxiliary"):
        return
    quantifier, governor = get_word(words, index - 1), get_word(words, index - 2)
    is_count = quantifier.category is Category.NUMBER and quantifier.text not in ("one", "1")
    is_object = governor.is_in("object_pronoun") or (
        governor.category is Category.VERB and not governor.is_in("complement_verb")
    )
    is_listed = quantifier.text == "and" and governor.category is Category.NOUN and words[0].text == "there"
    is_listed = is_listed and find_earlier_verb(words, index).lemma == "be"
    is_subject = get_word(words, index + 1).text == "be" and Category.NOUN in word.readings
    if (is_count and is_object) or is_listed or is_subject or quantifier.text in ("some", "several", "many", "a few"):
        set_category(word, Category.NOUN)


@triggered_by(classes=["cooking_participle"])
def _repair_dish_participle(words: Sequence[Word], index: int) -> None:
    """Read "grilled" as an adjective in "we have grilled fish"."""
    word, following = words[index], get_word(words, index + 1)
    governor = get_word(words, index - 1 - (get_word(words, index - 1).text == "you"))
    is_object = governor.lemma == "have" and following.category is Category.NOUN
    if is_object and word.is_in("cooking_participle") and get_word(words, index + 2).text not in ("before", "yet"):
        set_category(word, Category.ADJECTIVE)


def _repair_depictive_gerund(words: Sequence[Word], index: int) -> None:
    """Read the last word as a verb in "is in the field weeding" and "left the faucet running"."""
    previous, word, following = get_neighbors(words, index)
    if word.category is not Category.NOUN or previous.category is not Category.NOUN or not word.has_gerund_suffix:
        return
    if word.is_in("noun_in_ing") or Category.VERB not in word.readings:
        return
    governor = get_word(words, index - 3)
    is_located = governor.is_in("place_preposition") and find_earlier_verb(words, index).lemma == "be"
    is_object = governor.lemma in ("leave", "keep", "hear", "see")
    is_determined = get_word(words, index - 2).category in SPECIFIER_CATEGORIES
    if (is_located or is_object) and is_determined and following.category in CLAUSE_SEPARATORS:
        set_category(word, Category.VERB)


@triggered_by(classes=["adjectival_verb"])
def _repair_resultative_adjective(words: Sequence[Word], index: int) -> None:
    """Read "clean" as an adjective in "bring it back clean"."""
    previous, word, following = get_neighbors(words, index)
    is_final = following.category in CLAUSE_SEPARATORS
    if word.text == word.lemma and word.is_in("adjectival_verb") and previous.text in ("back", "home") and is_final:
        set_category(word, Category.ADJECTIVE)


@triggered_by("this", "last", "next", "every")
def _end_fronted_time_phrase(words: Sequence[Word], index: int) -> None:
    """End the phrase after "month" in "this month things are tight", and find the command in "next time call"."""
    previous, word, following = get_neighbors(words, index)
    is_time = previous.text in ("this", "last", "next", "every") and word.is_in("time_noun")
    if is_time and following.category in NOMINAL_CATEGORIES and starts_clause(words, index - 1):
        word.ends_phrase = True
        if following.is_in("command_verb") and not following.is_plural and not get_word(words, index + 2).is_finite:
            set_category(following, Category.VERB)


@triggered_by("but")
def _repair_contrasted_verb(words: Sequence[Word], index: int) -> None:
    """Read "answer" as a verb in "they understand Kriolu but answer in English"."""
    previous, word, following = get_neighbors(words, index)
    if previous.text != "but" or word.category is not Category.NOUN or following.category is not Category.PREPOSITION:
        return
    verb = find_earlier_verb(words, index)
    is_parallel = verb.inflection is word.inflection is Inflection.BASE and Category.VERB in word.readings
    if is_parallel and following.text != "of" and not has_finite_verb(words[index:]):
        set_category(word, Category.VERB)


@triggered_by("give")
def _end_recipient_phrase(words: Sequence[Word], index: int) -> None:
    """End the phrase after "dog" in "give the dog food", but not in "give the dog food to Ana"."""
    specifier, recipient, theme = get_neighbors(words, index)
    is_object = get_word(words, index - 2).lemma == "give" and specifier.category in SPECIFIER_CATEGORIES
    has_other_argument = get_word(words, index + 2).category in SPECIFIER_CATEGORIES or any(
        word.text in ("to", "away") for word in words[index + 2 : index + 3]
    )
    if is_object and recipient.is_in("dependent_noun") and theme.category is Category.NOUN and not has_other_argument:
        recipient.ends_phrase = True


@triggered_by("the")
def _end_antecedent_phrase(words: Sequence[Word], index: int) -> None:
    """End the phrase after "car" in "the car Djon bought"."""
    article, noun, subject = get_neighbors(words, index)
    if article.text != "the" or noun.category is not Category.NOUN or noun.is_capitalized or noun.is_in("title"):
        return
    is_named = subject.category is Category.NAME or subject.is_in("address_noun")
    has_other_verb = sum(word.category is Category.VERB for word in words) > 1
    if is_named and has_other_verb and get_word(words, index + 2).category is Category.VERB:
        noun.ends_phrase = True
        verb = words[index + 2]
        verb.inflection = Inflection.PAST if verb.inflection is Inflection.PARTICIPLE else verb.inflection


@triggered_by("turn")
def _repair_turn_command(words: Sequence[Word], index: int) -> None:
    """Read "turn" as a verb and "left" as an adverb in "go down the street and turn left"."""
    previous, word, following = get_neighbors(words, index)
    if word.text == "turn" and following.text in ("left", "right") and previous.text in ("and", "then", ","):
        set_category(word, Category.VERB)
        set_category(following, Category.ADVERB)


@triggered_by("put", "have")
def _repair_plural_object(words: Sequence[Word], index: int) -> None:
    """Read "classes" as a noun in "this year I have classes", and "bars" in "we will put bars"."""
    verb, word, _ = get_neighbors(words, index)
    if verb.text not in ("put", "have") or word.inflection is not Inflection.PRESENT or word.is_in("auxiliary"):
        return
    start = find_clause_start(words, index)
    has_antecedent = any(
        each.category in SPECIFIER_CATEGORIES and not get_word(words, start + 1).is_in("time_noun")
        for each in words[start:index]
    )
    if Category.NOUN in word.readings and not has_antecedent:
        set_category(word, Category.NOUN)


@triggered_by("mass")
def _repair_church_mass(words: Sequence[Word], index: int) -> None:
    """Read the capitalized "Mass" as a noun, and a word such as "ends" after it as its verb."""
    word, following = words[index], get_word(words, index + 1)
    if word.text == "mass" and word.is_capitalized:
        set_category(word, Category.NOUN)
        if following.is_in("phase_verb", "usual_predicate"):
            set_category(following, Category.VERB)


@triggered_by("first")
def _repair_sequence_adverb(words: Sequence[Word], index: int) -> None:
    """Read "first" as an adverb and "wash" as a verb in "first wash the rice"."""
    word, verb, following = words[index], get_word(words, index + 1), get_word(words, index + 2)
    is_command = is_likely_verb(verb) and has_base_form(verb) and following.category in OBJECT_START_CATEGORIES
    if (
        word.text == "first"
        and starts_clause(words, index)
        and is_command
        and not following.is_in("nominative_pronoun")
    ):
        set_category(word, Category.ADVERB)
        set_category(verb, Category.VERB)


@triggered_by("have")
def _repair_object_participle(words: Sequence[Word], index: int) -> None:
    """Read "saved" as a participle in "I have some money saved"."""
    if words[index].lemma != "have" or not get_word(words, index - 1).is_in("subject_pronoun") or index > 1:
        return
    end = find_noun_phrase_end(words, index + 1)
    word = get_word(words, end)
    if (
        end > index + 1
        and word.inflection is Inflection.PAST
        and word.text.endswith("ed")
        and words[end - 1].category is Category.NOUN
    ):
        word.inflection = Inflection.PARTICIPLE


@triggered_by("matter", "go", "charge", "cost")
def _repair_final_predicate(words: Sequence[Word], index: int) -> None:
    """Read the verb in "how you say it matters", "the elderly go first" and "customs charges too much"."""
    previous, word, following = get_neighbors(words, index)
    if word.category is not Category.NOUN or word.lemma not in ("matter", "go", "charge", "cost"):
        return
    has_adverbial = following.text in ("first", "too much", "a lot", "more", "less") and not has_finite_verb(words)
    if previous.text == "it" or (has_adverbial and previous.category not in SPECIFIER_CATEGORIES):
        set_category(word, Category.VERB)


NOMINAL_REPAIR_RULES = (
    _repair_turn_command,
    _repair_counted_noun,
    _repair_dish_participle,
    _repair_depictive_gerund,
    _repair_resultative_adjective,
    _end_fronted_time_phrase,
    _end_recipient_phrase,
    _repair_contrasted_verb,
    _end_antecedent_phrase,
    _repair_plural_object,
    _repair_church_mass,
    _repair_sequence_adverb,
    _repair_object_participle,
    _repair_final_predicate,
)
