"""The main verb of a question, which the tagger often reads as the end of the subject."""

from collections.abc import Sequence
from itertools import pairwise

from kriolu.engine.to_kriolu.analysis.noun_spans import (
    find_extended_phrase_end,
    find_modified_phrase_end,
    starts_noun_phrase,
)
from kriolu.engine.to_kriolu.analysis.tagging import set_category
from kriolu.engine.to_kriolu.analysis.verb_forms import can_be_verb, has_base_form
from kriolu.engine.to_kriolu.words import (
    Category,
    Word,
    ends_with_question_mark,
    find_clause_start,
    get_word,
    skip_adverbs,
)


def is_inverted_auxiliary(words: Sequence[Word], index: int) -> bool:
    """Recognize "does" in "when does the boat leave"."""
    word = words[index]
    is_auxiliary_do = word.text in ("does", "did") or (word.text == "do" and ends_with_question_mark(words))
    is_auxiliary_do = is_auxiliary_do and not get_word(words, index - 1).is_in("subject_pronoun")
    if word.category is not Category.MODAL and not is_auxiliary_do:
        return False
    start = find_clause_start(words, index)
    follows_question_phrase = words[start].is_in("question_word") and (
        get_word(words, index - 1).text not in ("who", "to")
        or get_word(words, len(words) - 2).text in ("to", "with", "for")
    )
    return (start == index or follows_question_phrase) and starts_noun_phrase(words, skip_adverbs(words, index + 1))


def restore_question_verb(words: Sequence[Word], auxiliary_index: int) -> None:
    """Find the main verb in "does the boat leave", where it was read as the end of the subject."""
    subject_index = skip_adverbs(words, auxiliary_index + 1)
    subject_end = find_extended_phrase_end(words, subject_index)
    is_lasting = get_word(words, subject_end).text == "last" and not get_word(words, subject_end + 1).is_in("time_noun")
    predicate_index = subject_end if is_lasting else skip_adverbs(words, subject_end)
    last_subject_word = words[predicate_index - 1]
    ends_in_verb = predicate_index > subject_index + 2 and last_subject_word.is_in("question_predicate")
    if (
        last_subject_word.text in ("taste", "smell", "sound", "look")
        and get_word(words, predicate_index).text == "like"
    ):
        set_category(words[predicate_index], Category.PREPOSITION)
        set_category(last_subject_word, Category.VERB)
        return
    if not ends_in_verb and not get_word(words, predicate_index).is_in("question_predicate"):
        predicate_index = skip_adverbs(words, find_modified_phrase_end(words, subject_index))
    predicate = get_word(words, predicate_index)
    second_verb = get_word(words, predicate_index + 1)
    follows_demonstrative = predicate_index == subject_index + 1 and words[subject_index].is_in("demonstrative")
    ends_in_predicate = second_verb.is_in("question_predicate") and not predicate.is_in("bare_infinitive_verb")
    has_second_verb = (second_verb.category is Category.VERB or ends_in_predicate) and has_base_form(second_verb)
    if follows_demonstrative and Category.NOUN in predicate.readings and has_second_verb:
        set_category(predicate, Category.NOUN)
        predicate = second_verb
    if (predicate.category is Category.VERB or predicate.is_in("question_predicate")) and has_base_form(predicate):
        set_category(predicate, Category.VERB)
        return
    candidates = [
        word
        for previous, word in pairwise(words[subject_index : predicate_index + 1])
        if can_be_verb(word) and has_base_form(word) and not previous.is_in("article", "possessive_determiner")
    ]
    if candidates:
        set_category(max(candidates, key=lambda word: word.readings[Category.VERB]), Category.VERB)
