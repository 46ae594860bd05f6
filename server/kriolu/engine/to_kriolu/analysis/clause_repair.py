"""Rules that correct a verb's category or tense from the structure of the whole sentence."""

from collections.abc import Sequence

from kriolu.engine.to_kriolu.analysis.invariant_verbs import align_invariant_tense
from kriolu.engine.to_kriolu.analysis.noun_spans import (
    find_extended_phrase_end,
    find_modified_phrase_end,
    find_noun_phrase_end,
)
from kriolu.engine.to_kriolu.analysis.tagging import set_category
from kriolu.engine.to_kriolu.analysis.verb_forms import can_be_verb, is_past_form
from kriolu.engine.to_kriolu.rules import triggered_by
from kriolu.engine.to_kriolu.words import (
    CLAUSE_SEPARATORS,
    NOMINAL_CATEGORIES,
    PAST_INFLECTIONS,
    SPECIFIER_CATEGORIES,
    WORD_CLASSES,
    Category,
    Inflection,
    Word,
    create_comma,
    create_word,
    find_clause_end,
    find_earlier_verb,
    get_neighbors,
    get_word,
    has_finite_verb,
    skip_adverbs,
    starts_clause,
)


def _repair_verb_after_relative_clause(words: Sequence[Word], index: int) -> None:
    """Find the main verb in "the car that we rented uses gas" and "the man who lived here left it"."""
    if (
        index > 0
        or words[0].category not in (*SPECIFIER_CATEGORIES, Category.PRONOUN)
        or words[0].is_in("question_word", "subject_pronoun")
    ):
        return
    antecedent_end = find_extended_phrase_end(words, 0)
    is_time_adverbial = words[0].is_in("deictic_time") and get_word(words, 1).is_in("time_noun")
    if find_modified_phrase_end(words, 0) == antecedent_end or is_time_adverbial:
        return
    verb_index = skip_adverbs(words, find_modified_phrase_end(words, 0))
    verb = get_word(words, verb_index)
    if (
        not can_be_verb(verb)
        or verb.has_gerund_suffix
        or has_finite_verb(words[verb_index : find_clause_end(words, verb_index)])
    ):
        return
    if verb.inflection in PAST_INFLECTIONS or (verb.category is not Category.VERB and is_past_form(verb)):
        set_category(verb, Category.VERB, Inflection.PAST)
    elif verb.is_plural and words[-1].text == "." and not words[antecedent_end - 1].is_plural:
        set_category(verb, Category.VERB)


@triggered_by("like")
def _repair_conjunction_like(words: Sequence[Word], index: int) -> None:
    """Read "like" as a preposition in "do it like I taught you"."""
    previous, word, following = get_neighbors(words, index)
    has_subject = previous.is_in("nominative_pronoun") or previous.text == "you"
    has_verb = following.text == "you" and get_word(words, index + 2).is_finite
    if word.text == "like" and not has_subject and (following.is_in("nominative_pronoun") or has_verb):
        set_category(word, Category.PREPOSITION)


@triggered_by(classes=["command_verb"])
def _repair_later_command(words: Sequence[Word], index: int) -> None:
    """Read "finish" as a verb in "if you can, finish school", and "rest" in "rest, sir"."""
    previous, word, following = get_neighbors(words, index)
    if word.category not in NOMINAL_CATEGORIES or word.is_plural or not word.is_in("command_verb"):
        return
    lacks_verb = not has_finite_verb(words[index : find_clause_end(words, index)])
    follows_condition = previous.text == "," and words[0].is_in("subjunctive_subordinator") and lacks_verb
    precedes_vocative = following.text == "," and get_word(words, index + 2).is_in("address_noun")
    precedes_place = following.is_in("place_preposition") and lacks_verb
    is_initial = index == 0 and (
        precedes_vocative or precedes_place or following.is_in("word_after_command", "particle")
    )
    is_verbless = not any(each.category is Category.VERB for each in words)
    is_final = following.text in (".", "!") and (previous.text == "least" or (previous.text == "," and is_verbless))
    if is_initial or is_final or follows_condition:
        set_category(word, Category.VERB)


@triggered_by("up")
def _repair_phrasal_command(words: Sequence[Word], index: int) -> None:
    """Read the first word as a verb in "back up a little" and "please top up my phone"."""
    word = words[index]
    is_phrasal = get_word(words, index + 1).text == "up" and word.text in WORD_CLASSES["verb_before_up"]
    if is_phrasal and starts_clause(words, index) and get_word(words, index + 2).text not in ("here", "there"):
        set_category(word, Category.VERB)


@triggered_by("by", "at")
def _repair_emotion_cause(words: list[Word], index: int) -> None:
    """Turn "shocked by the news" into "shocked with the news", which is no passive."""
    if words[index].text in ("by", "at") and get_word(words, index - 1).text in WORD_CLASSES["emotion_participle"]:
        words[index] = create_word("with", Category.PREPOSITION, [words[index]])


@triggered_by("pretty", "downstairs", "upstairs")
def _repair_adverb_as_adjective(words: Sequence[Word], index: int) -> None:
    """Read the adjectives of "looks very pretty" and "the upstairs room"."""
    previous, word, following = get_neighbors(words, index)
    is_predicate = word.text == "pretty" and following.category in (*CLAUSE_SEPARATORS, Category.PREPOSITION)
    if is_predicate or (word.text == "pretty" and following.is_in("present_adverb")):
        set_category(word, Category.ADJECTIVE)
    elif (
        word.text in ("upstairs", "downstairs")
        and previous.category in SPECIFIER_CATEGORIES
        and following.category is Category.NOUN
    ):
        word.text = word.lemma = f"{word.text} (floor)"
        word.category = Category.ADJECTIVE


@triggered_by("and")
def _repair_coordinated_past(words: Sequence[Word], index: int) -> None:
    """Read "cracked" as a past tense in "the wall cracked and is about to fall"."""
    subject, word, following = get_neighbors(words, index)
    continues_past = subject.text == "and" and find_earlier_verb(words, index).inflection is Inflection.PAST
    if continues_past and word.text == "lost" and following.category is Category.NOUN:
        set_category(word, Category.VERB, Inflection.PAST)
    if following.text != "and" or subject.category is not Category.NOUN or not word.text.endswith("ed"):
        return
    if Category.VERB in word.readings and find_noun_phrase_end(words, 0) == index:
        set_category(word, Category.VERB, Inflection.PAST)


@triggered_by("that", "who", "which")
def _repair_relative_verb(words: Sequence[Word], index: int) -> None:
    """A relative pronoun's verb is finite, so "comes" in "a dish that comes fast" is no participle."""
    if not words[index].is_in("relative_word") or words[index].category is Category.DETERMINER:
        return
    verb = get_word(words, skip_adverbs(words, find_noun_phrase_end(words, index + 1)))
    if verb.inflection is Inflection.PARTICIPLE and get_word(words, words.index(verb) + 1).text != "by":
        set_category(verb, Category.VERB, Inflection.PAST)


@triggered_by("in", "at")
def _separate_fronted_phrase(words: list[Word], index: int) -> None:
    """Supply the comma before the subject in "in the old days children walked" and "in Brava people fish"."""
    word, following = words[index], get_word(words, index + 1)
    if (
        index <= 3
        and get_word(words, skip_adverbs(words, index + 2)).is_finite
        and words[0].text in ("in", "at")
        and following.is_plural
        and (word.is_in("time_noun", "month", "destination_noun") or word.is_capitalized)
    ):
        words.insert(index + 1, create_comma())


@triggered_by("got")
def _repair_finite_got(words: Sequence[Word], index: int) -> None:
    """Read "got" as a past tense after a subject with no "have" before it."""
    previous, word, _ = get_neighbors(words, index)
    is_participle = word.text == "got" and word.inflection is Inflection.PARTICIPLE
    if is_participle and previous.category is not Category.VERB and all(each.lemma != "have" for each in words[:index]):
        word.inflection = Inflection.PAST


@triggered_by("lives", "works")
def _repair_residence_verb(words: Sequence[Word], index: int) -> None:
    """Read "lives" as a verb in "the lady I bought it from lives in Achada"."""
    previous, word, following = get_neighbors(words, index)
    is_located = following.is_in("place_preposition", "place_adverb") or following.text == "alone"
    follows_relative_clause = previous.category in (Category.VERB, Category.PREPOSITION, Category.PRONOUN)
    if word.text in ("lives", "works") and is_located and follows_relative_clause and words[0].text in ("the", "one"):
        set_category(word, Category.VERB)


CLAUSE_REPAIR_RULES = (
    _repair_verb_after_relative_clause,
    align_invariant_tense,
    _repair_conjunction_like,
    _repair_later_command,
    _repair_phrasal_command,
    _repair_emotion_cause,
    _repair_adverb_as_adjective,
    _repair_coordinated_past,
    _repair_relative_verb,
    _separate_fronted_phrase,
    _repair_finite_got,
    _repair_residence_verb,
)
