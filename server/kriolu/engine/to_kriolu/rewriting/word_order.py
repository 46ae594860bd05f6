"""Rewriting of English questions into the declarative order that Kriolu keeps."""

from collections.abc import Sequence

from kriolu.engine.to_kriolu.analysis.noun_spans import (
    find_extended_phrase_end,
    find_modified_phrase_end,
    find_relative_clause_end,
)
from kriolu.engine.to_kriolu.words import (
    CLAUSE_SEPARATORS,
    NO_SENSE,
    NOMINAL_CATEGORIES,
    Category,
    Inflection,
    Word,
    ends_with_question_mark,
    find_clause_end,
    get_word,
    skip_adverbs,
    starts_clause,
)


def undo_inversion(words: list[Word], start: int) -> None:
    """If a question begins at `start`, put its subject before its auxiliary."""
    if _may_start_question(words, start):
        auxiliary_index = _find_question_phrase_end(words, start)
        _move_auxiliary(words, start, auxiliary_index)
        if auxiliary_index > start:
            _front_stranded_preposition(words, start)


def _may_start_question(words: Sequence[Word], index: int) -> bool:
    """A question starts a clause, or runs on without punctuation, as in "I am here where are you"."""
    has_inverted_pronoun = get_word(words, index + 1).is_in("auxiliary") and get_word(words, index + 2).is_in(
        "subject_pronoun"
    )
    is_run_on = words[index].is_in("question_word") and has_inverted_pronoun
    is_run_on = is_run_on or (words[index].text == "who" and get_word(words, index - 1).text == "of")
    is_subordinate = get_word(words, index - 1).text in ("that", "if", "because")
    return (starts_clause(words, index) or is_run_on) and not is_subordinate


def _find_question_phrase_end(words: Sequence[Word], start: int) -> int:
    index = start + (get_word(words, start).category is Category.PREPOSITION)
    word, following = get_word(words, index), get_word(words, index + 1)
    if not word.is_in("question_word") or (word.category is Category.SUBORDINATOR and index == start):
        return start
    if word.category is Category.DETERMINER and following.text != "else":
        return find_extended_phrase_end(words, index)
    is_modified = following.text in ("else", "ago") or (
        word.text == "how" and following.category in (Category.ADJECTIVE, Category.ADVERB)
    )
    return index + 1 + is_modified


def _move_auxiliary(words: list[Word], start: int, auxiliary_index: int) -> None:
    auxiliary = get_word(words, auxiliary_index)
    if not auxiliary.is_finite_auxiliary:
        return
    subject_start = auxiliary_index + 1 + (get_word(words, auxiliary_index + 1).category is Category.NEGATION)
    subject_end = _find_subject_end(words, subject_start, auxiliary)
    if subject_end == subject_start or not _is_inversion(
        words, start, auxiliary_index, range(subject_start, subject_end)
    ):
        return
    auxiliary.is_inverted = True
    if auxiliary_index > start:
        words[auxiliary_index - 1].ends_phrase = True
    words[auxiliary_index:subject_end] = [*words[subject_start:subject_end], *words[auxiliary_index:subject_start]]


def _find_subject_end(words: Sequence[Word], start: int, auxiliary: Word) -> int:
    first = get_word(words, start)
    is_day = first.text in ("today", "tomorrow", "tonight") and start == 1 and auxiliary.lemma == "be"
    end = start + 1 if is_day else find_extended_phrase_end(words, start)
    if first.text in ("it", "they", "we") and get_word(words, end).text == "all" and auxiliary.lemma != "be":
        return end + 1
    is_located = (
        get_word(words, end).text in ("here", "there", "over there")
        and get_word(words, end + 1).category in (Category.VERB, Category.ADJECTIVE)
        and not first.is_in("subject_pronoun")
    )
    if end > start and (is_located or get_word(words, end).text == "o'clock"):
        return end + 1
    if auxiliary.lemma == "be" and get_word(words, end).category is Category.PREPOSITION:
        complement_end = find_extended_phrase_end(words, end + 1)
        predicate = get_word(words, complement_end)
        is_participle = predicate.inflection in (Inflection.PARTICIPLE, Inflection.PAST, Inflection.GERUND)
        is_predicate = predicate.category is Category.ADJECTIVE or is_participle
        is_predicate = is_predicate or (start == 1 and predicate.category is Category.POSSESSIVE)
        if is_predicate and complement_end > end + 1 and not first.is_in("subject_pronoun"):
            return complement_end
    modified_end = find_modified_phrase_end(words, start)
    if auxiliary.lemma != "be" and get_word(words, skip_adverbs(words, modified_end)).category is Category.VERB:
        return modified_end
    has_relative_clause = find_relative_clause_end(words, end) > end
    if (
        auxiliary.lemma == "be"
        and has_relative_clause
        and get_word(words, skip_adverbs(words, modified_end)).category
        in (Category.ADJECTIVE, Category.VERB, Category.POSSESSIVE)
    ):
        return modified_end
    lacks_predicate = auxiliary.lemma == "be" and get_word(words, end).category in CLAUSE_SEPARATORS
    has_question_word = any(word.is_in("question_word") for word in words[:start])
    if lacks_predicate and not has_question_word and end > start + 1:
        if first.is_in("demonstrative"):
            return start + 1
        last = words[end - 1]
        if last.category is Category.NOUN and words[end - 2].category in NOMINAL_CATEGORIES:
            return end - 1
    return end


def _is_inversion(words: Sequence[Word], start: int, auxiliary_index: int, subject_span: range) -> bool:
    auxiliary, subject = words[auxiliary_index], words[subject_span.start]
    predicate = get_word(words, skip_adverbs(words, subject_span.stop))
    has_question_word = auxiliary_index > start
    is_question = has_question_word or ends_with_question_mark(words)
    is_coordinated = get_word(words, start - 1).text in ("and", "but", "or", ",")
    if is_coordinated and not is_question and not subject.is_in("subject_pronoun") and subject.text != "there":
        return False
    if auxiliary.lemma == "be":
        return _is_copula_inversion(words, start, subject_span) if has_question_word else auxiliary.text != "be"
    if auxiliary.lemma == "have":
        is_complex = find_extended_phrase_end(words, subject_span.start) < subject_span.stop
        if is_question and is_complex and predicate.inflection is Inflection.PAST:
            predicate.inflection = Inflection.PARTICIPLE
        return predicate.inflection is Inflection.PARTICIPLE or predicate.text == "got"
    is_command = (
        auxiliary.text == "do" and not is_question and subject.text not in ("you", "you all", "we", "they", "i")
    )
    is_elliptical = subject.is_in("subject_pronoun") and not has_question_word
    return not is_command and (predicate.category is Category.VERB or is_elliptical)


def _is_copula_inversion(words: Sequence[Word], start: int, subject_span: range) -> bool:
    """Kriolu keeps the English order of "who is that man", but not of "where is he" or "why is it open"."""
    subject, predicate = words[subject_span.start], get_word(words, skip_adverbs(words, subject_span.stop))
    has_predicate = predicate.category in (Category.VERB, Category.ADJECTIVE) and not predicate.is_finite
    has_predicate = has_predicate and not (words[start].text in ("who", "what") and predicate.text in ("next", "first"))
    asks_identity = words[start].text == "who" and subject.text in ("that", "this", "those", "the")
    if (
        asks_identity
        and predicate.inflection is Inflection.GERUND
        and words[find_clause_end(words, start) - 1] is not predicate
    ):
        has_predicate = words[find_clause_end(words, start) - 1].text in ("to", "with", "for", "at", "about")
    is_final = get_word(words, subject_span.stop + 1).category in CLAUSE_SEPARATORS
    predicate = get_word(words, subject_span.stop) if is_final else predicate
    is_stranded = (predicate.category is Category.PREPOSITION or predicate.text in ("in", "on")) and is_final
    if words[start].text == "where" and find_relative_clause_end(words, subject_span.stop) > subject_span.stop:
        return False
    is_pronoun = subject.category is Category.EXISTENTIAL or (subject.is_in("subject_pronoun") and subject.text != "it")
    return has_predicate or is_stranded or is_pronoun or words[start].is_in("circumstance_question")


def _front_stranded_preposition(words: list[Word], start: int) -> None:
    """Turn "where you are from" into "from where you are"."""
    last_index = find_clause_end(words, start) - 1
    medial_indexes = (
        index
        for index in range(start + 2, last_index)
        if words[index].text in ("to", "with", "from")
        and words[index + 1].text in ("about", "at", "on", "in", "for", "with")
    )
    last_index = next(medial_indexes, last_index)
    if words[last_index].is_in("time_noun") and get_word(words, last_index - 1).text in ("last", "this"):
        last_index -= 2 * (get_word(words, last_index - 2).text in ("to", "with"))
    elif get_word(words, skip_adverbs(words, last_index, -1)).text in ("to", "with"):
        last_index = skip_adverbs(words, last_index, -1)
    last, previous = words[last_index], get_word(words, last_index - 1)
    is_stranded = (
        last.text in ("from", "with", "to", "for", "about", "of") and words[start].category is not Category.PREPOSITION
    )
    has_question_noun = (
        words[start].category is Category.DETERMINER and get_word(words, start + 1).category is Category.NOUN
    )
    is_stranded = is_stranded or (
        last.text in ("on", "in", "at")
        and (has_question_noun or words[start].text == "which one")
        and previous.is_in("locative_verb")
    )
    if is_stranded and last_index > start and not previous.is_in("prepositional_verb"):
        last.category, last.sense = Category.PREPOSITION, NO_SENSE
        words.insert(start, words.pop(last_index))
        if (
            last.text == "for"
            and previous.lemma == "be"
            and words[start + 1].text == "who"
            and words[start + 2].category is not Category.PRONOUN
        ):
            words.insert(start + 2, words.pop(last_index))  # É cannot end "for who the dress is".
