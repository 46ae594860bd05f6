"""Rewriting of English questions into the declarative order that Kriolu keeps."""

from collections.abc import Sequence

from kriolu.engine.to_kriolu.noun_spans import find_extended_phrase_end
from kriolu.engine.to_kriolu.verb_repair import find_clause_end
from kriolu.engine.to_kriolu.words import (
    CLAUSE_SEPARATORS,
    NOMINAL_CATEGORIES,
    Category,
    Inflection,
    Word,
    get_word,
    skip_adverbs,
    starts_clause,
)


def undo_inversions(words: Sequence[Word]) -> list[Word]:
    """Return the words with each subject before its auxiliary."""
    result = list(words)
    for start in range(len(result)):
        is_run_on = (
            result[start].is_in("question_word")
            and get_word(result, start + 1).is_in("auxiliary")
            and get_word(result, start + 2).is_in("subject_pronoun")
        )
        if (starts_clause(result, start) or is_run_on) and get_word(result, start - 1).text not in (
            "that",
            "if",
            "because",
        ):
            auxiliary_index = _find_question_phrase_end(result, start)
            _move_auxiliary(result, start, auxiliary_index)
            if auxiliary_index > start:
                _front_stranded_preposition(result, start)
    return result


def _find_question_phrase_end(words: Sequence[Word], start: int) -> int:
    index = start + (get_word(words, start).category is Category.PREPOSITION)
    word, following = get_word(words, index), get_word(words, index + 1)
    if not word.is_in("question_word") or word.category is Category.SUBORDINATOR:
        return start
    if word.category is Category.DETERMINER and following.text != "else":
        return find_extended_phrase_end(words, index)
    is_modified = following.text == "else" or (
        word.text == "how" and following.category in (Category.ADJECTIVE, Category.ADVERB)
    )
    return index + 1 + is_modified


def _move_auxiliary(words: list[Word], start: int, auxiliary_index: int) -> None:
    auxiliary = get_word(words, auxiliary_index)
    if not (auxiliary.is_finite and (auxiliary.is_in("auxiliary") or auxiliary.category is Category.MODAL)):
        return
    subject_start = auxiliary_index + 1 + (get_word(words, auxiliary_index + 1).category is Category.NEGATION)
    subject_end = _find_subject_end(words, subject_start, auxiliary)
    if subject_end == subject_start or not _is_inversion(words, start, auxiliary_index, subject_start, subject_end):
        return
    words[auxiliary_index:subject_end] = [*words[subject_start:subject_end], *words[auxiliary_index:subject_start]]


def _find_subject_end(words: Sequence[Word], start: int, auxiliary: Word) -> int:
    end = find_extended_phrase_end(words, start)
    first = get_word(words, start)
    lacks_predicate = auxiliary.lemma == "be" and get_word(words, end).category in CLAUSE_SEPARATORS
    has_question_word = any(word.is_in("question_word") for word in words[:start])
    if lacks_predicate and not has_question_word and end > start + 1:
        if first.is_in("demonstrative"):
            return start + 1
        last = words[end - 1]
        if last.category is Category.NOUN and words[end - 2].category in NOMINAL_CATEGORIES:
            return end - 1
    return end


def _is_inversion(
    words: Sequence[Word], start: int, auxiliary_index: int, subject_start: int, subject_end: int
) -> bool:
    auxiliary, subject = words[auxiliary_index], words[subject_start]
    predicate = get_word(words, skip_adverbs(words, subject_end))
    has_question_word = auxiliary_index > start
    is_question = has_question_word or words[-1].text.startswith("?")
    previous = get_word(words, start - 1)
    if (
        not is_question
        and (previous.category is Category.CONJUNCTION or previous.text == ",")
        and not subject.is_in("subject_pronoun")
    ):
        return False
    if auxiliary.lemma == "be":
        if not has_question_word:
            return auxiliary.text != "be"
        has_verb = predicate.category is Category.VERB and not predicate.is_finite
        is_stranded = (
            predicate.category is Category.PREPOSITION
            and get_word(words, subject_end + 1).category in CLAUSE_SEPARATORS
        )
        is_adjectival = predicate.category is Category.ADJECTIVE
        is_pronoun = subject.category is Category.EXISTENTIAL or (
            subject.is_in("subject_pronoun") and subject.text != "it"
        )
        return has_verb or is_adjectival or is_stranded or is_pronoun or words[start].is_in("circumstance_question")
    if auxiliary.lemma == "have":
        return predicate.inflection is Inflection.PARTICIPLE or predicate.text == "got"
    is_command = auxiliary.text == "do" and not is_question and subject.text not in ("you", "we", "they", "i")
    return not is_command and (
        predicate.category is Category.VERB or subject.is_in("subject_pronoun") and not has_question_word
    )


def _front_stranded_preposition(words: list[Word], start: int) -> None:
    """Turn "where you are from" into "from where you are"."""
    last_index = find_clause_end(words, start) - 1
    last, previous = words[last_index], get_word(words, last_index - 1)
    is_stranded = (
        last.text in ("from", "with", "to", "for", "about", "of") and words[start].category is not Category.PREPOSITION
    )
    if is_stranded and last_index > start and not previous.is_in("prepositional_verb"):
        last.category = Category.PREPOSITION
        words.insert(start, words.pop(last_index))
