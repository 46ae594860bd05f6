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
    WORD_CLASSES,
    Category,
    Inflection,
    Word,
    find_clause_start,
    find_earlier_verb,
    get_neighbors,
    get_word,
    has_finite_verb,
    skip_adverbs,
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
    is_listed = quantifier.text == "and" and governor.category is Category.NOUN and Category.NOUN in word.readings
    is_sole_clause = sum(each.is_finite for each in words[:index]) == 1
    is_listed &= is_sole_clause and (words[0].text in ("there", "i", "we", "they", "you") or words[0].is_finite)
    is_subject = get_word(words, index + 1).text == "be" and Category.NOUN in word.readings
    is_object = is_object or governor.text in ("these", "those")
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


@triggered_by("feel", classes=["adjectival_verb"])
def _repair_resultative_adjective(words: Sequence[Word], index: int) -> None:
    """Read the adjective in "bring it back clean" and "I feel lighter"."""
    previous, word, following = get_neighbors(words, index)
    if previous.lemma == "feel" and word.text.endswith("er") and Category.ADJECTIVE in word.readings:
        set_category(word, Category.ADJECTIVE)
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
    agrees = verb.inflection is (Inflection.PRESENT if word.is_plural else Inflection.BASE)
    is_parallel = agrees and Category.VERB in word.readings
    if is_parallel and following.text != "of" and not has_finite_verb(words[index:]):
        set_category(word, Category.VERB)


@triggered_by("give", "send", "lend", "owe", "bring", "offer")
def _end_recipient_phrase(words: Sequence[Word], index: int) -> None:
    """End the phrase after "dog" in "give the dog food", but not in "give the dog food to Ana"."""
    specifier, recipient, theme = get_neighbors(words, index)
    verb, following = get_word(words, index - 2), get_word(words, index + 2)
    if specifier.category not in SPECIFIER_CATEGORIES or theme.category is not Category.NOUN or theme.is_capitalized:
        return
    is_fed = verb.lemma == "give" and recipient.is_in("dependent_noun")
    is_person = recipient.is_in("person_noun") and not recipient.is_in("dependent_noun")
    is_object = following.category in SPECIFIER_CATEGORIES and not following.is_in("deictic_time")
    has_other_argument = is_object or following.text in ("to", "away")
    if (is_fed or (is_person and (verb.is_in("dative_verb") or verb.lemma == "owe"))) and not has_other_argument:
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


@triggered_by("number")
def _end_numbered_noun(words: Sequence[Word], index: int) -> None:
    """End the phrase after "gate" in "gate number four"."""
    noun, word, number = get_neighbors(words, index)
    if word.text == "number" and number.category is Category.NUMBER and noun.text not in ("phone", "account"):
        noun.ends_phrase = True


@triggered_by("turn")
def _repair_turn_command(words: Sequence[Word], index: int) -> None:
    """Read "turn" as a verb and "left" as an adverb in "go down the street and turn left"."""
    previous, word, following = get_neighbors(words, index)
    if word.text == "turn" and following.text in ("left", "right") and previous.text in ("and", "then", ","):
        set_category(word, Category.VERB)
        set_category(following, Category.ADVERB)


@triggered_by(classes=["object_taking_verb"])
def _repair_bare_object(words: Sequence[Word], index: int) -> None:
    """Read the object as a noun in "this year she has classes" and "to get milk"."""
    verb, word, _ = get_neighbors(words, index)
    if not verb.is_in("object_taking_verb") or not word.is_finite or word.inflection is Inflection.PAST:
        return
    if verb.category is not Category.VERB or Category.NOUN not in word.readings or word.is_in("auxiliary", "modal"):
        return
    clause = words[find_clause_start(words, index) : index]
    has_antecedent = any(
        (each.category in SPECIFIER_CATEGORIES or each.is_in("relative_word", "question_word", "adverbial_antecedent"))
        and not get_word(clause, offset + 1).is_in("time_noun")
        for offset, each in enumerate(clause)
    )
    if not has_antecedent:
        set_category(word, Category.NOUN)


@triggered_by("this", "that")
def _repair_demonstrative_object(words: Sequence[Word], index: int) -> None:
    """Read the last word as a noun in "pay this fine" and "gave me this cross"."""
    previous, word, following = get_neighbors(words, index)
    if previous.text not in ("this", "that") or previous.category is not Category.DETERMINER:
        return
    verb = find_earlier_verb(words, index)
    is_object = verb.category is Category.VERB and not verb.is_in("auxiliary", "complement_verb", "causative_verb")
    is_noun = word.text in WORD_CLASSES["noun_homograph"] and not verb.is_in("linking_verb")
    if is_object and is_noun and following.category in (*CLAUSE_SEPARATORS, Category.PREPOSITION):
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
    has_object = following.category in OBJECT_START_CATEGORIES or verb.is_in("phase_verb")
    is_command = is_likely_verb(verb) and has_base_form(verb) and has_object
    if (
        word.text == "first"
        and starts_clause(words, index)
        and is_command
        and not following.is_in("nominative_pronoun")
    ):
        set_category(word, Category.ADVERB)
        set_category(verb, Category.VERB)


@triggered_by("have", "with")
def _repair_object_participle(words: Sequence[Word], index: int) -> None:
    """Read the participle in "I have some money saved" and "it came with a ribbon tied to it"."""
    subject_index = skip_adverbs(words, index - 1, -1)
    has_subject = get_word(words, subject_index).is_in("subject_pronoun") and starts_clause(words, subject_index)
    is_absolute = words[index].text == "with" and words[0].category is Category.PRONOUN and get_word(words, 1).is_finite
    if not (is_absolute or (words[index].lemma == "have" and has_subject)):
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


NOMINAL_REPAIR_RULES = (
    _repair_turn_command,
    _repair_counted_noun,
    _repair_dish_participle,
    _repair_resultative_adjective,
    _end_fronted_time_phrase,
    _end_recipient_phrase,
    _repair_contrasted_verb,
    _end_antecedent_phrase,
    _end_numbered_noun,
    _repair_bare_object,
    _repair_demonstrative_object,
    _repair_church_mass,
    _repair_sequence_adverb,
    _repair_object_participle,
)
