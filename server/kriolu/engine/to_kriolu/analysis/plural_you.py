"""Rules that merge the English phrases for a plural "you" into the one pronoun "you all"."""

from collections.abc import Sequence

from kriolu.engine.to_kriolu.analysis.verb_forms import can_be_verb
from kriolu.engine.to_kriolu.rules import triggered_by
from kriolu.engine.to_kriolu.words import (
    Category,
    Word,
    create_word,
    find_clause_end,
    get_neighbors,
    get_word,
    has_finite_verb,
    matches_texts,
    skip_adverbs,
    starts_clause,
)


@triggered_by("you")
def merge_plural_you(words: list[Word], index: int) -> None:
    """Merge "you all" and "you guys", but not the words of "I gave you all the money" or "I owe you two"."""
    previous, word, following = get_neighbors(words, index)
    if word.text != "you":
        return
    is_subject = previous.is_finite_auxiliary and (starts_clause(words, index - 1) or words[0].is_in("question_word"))
    is_quantified = following.text in ("all", "both") and (is_subject or not _starts_object(words, index + 1))
    is_object = previous.is_in("dative_verb") or (
        get_word(words, index + 2).category is Category.NOUN and not starts_clause(words, index)
    )
    is_pair = following.text == "two" and (is_subject or not (is_object or previous.lemma == "owe"))
    if following.text == "guys" or is_quantified or is_pair:
        words[index : index + 2] = [create_word("you all", Category.PRONOUN, words[index : index + 2])]


@triggered_by("all", "both")
def merge_floating_all(words: list[Word], index: int) -> None:
    """Turn "you should all visit" into "you all should visit"."""
    subject, auxiliary = words[index], get_word(words, index + 1)
    if index == 0 and matches_texts(words, 0, "do", "not", "all") and can_be_verb(get_word(words, 3)):
        words[2] = create_word("you all", Category.PRONOUN, [words[2]])
    if subject.text != "you" or not (auxiliary.is_in("modal") or auxiliary.text in ("have", "do")):
        return
    quantifier_index = skip_adverbs(words, index + 2) if get_word(words, index + 2).text == "not" else index + 2
    verb = get_word(words, quantifier_index + 1)
    if get_word(words, quantifier_index).text in ("all", "both") and verb.category is Category.VERB:
        words[index] = create_word("you all", Category.PRONOUN, [subject, words.pop(quantifier_index)])


def _starts_object(words: Sequence[Word], index: int) -> bool:
    """Return whether the "all" or "both" at `index` quantifies the words after it."""
    governor, following, after = get_word(words, index - 2), get_word(words, index + 1), get_word(words, index + 2)
    if following.text == "this" and after.is_in("time_noun", "weekday"):
        return False
    if following.text == "that":
        return not (governor.is_in("informing_verb") or governor.text == "to") or not _has_complete_clause(
            words, index + 2
        )
    if following.category is Category.NOUN:
        return following.is_plural or following.is_in("time_noun")
    return following.category is Category.POSSESSIVE or following.text in ("the", "of", "this")


def _has_complete_clause(words: Sequence[Word], start: int) -> bool:
    """Tell "that I will go" from "that I know", whose verb lacks its object."""
    end = find_clause_end(words, start)
    return has_finite_verb(words[start:end]) and not words[end - 1].is_in("mental_verb", "complement_verb")
