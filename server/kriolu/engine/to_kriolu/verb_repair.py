"""Rules that find the verbs which the tagger reads as nouns in commands, questions and short messages."""

from collections.abc import Sequence

from kriolu.engine.to_kriolu.noun_spans import find_extended_phrase_end, find_noun_phrase_end
from kriolu.engine.to_kriolu.tagging import set_category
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

RETAGGABLE_CATEGORIES = (Category.NOUN, Category.ADJECTIVE, Category.ADVERB, Category.VERB)
OBJECT_START_CATEGORIES = (Category.DETERMINER, Category.POSSESSIVE, Category.PRONOUN)
# How far, in nats, a word's verb reading may trail its best reading and still count as likely.
LIKELY_VERB_MARGIN = 2.5


def repair_verbs(words: Sequence[Word]) -> None:
    for index, word in enumerate(words):
        if _can_be_verb(word):
            if _follows_subject_pronoun(words, index):
                _set_finite_verb(words, index)
            elif _has_base_form(word) and (_follows_auxiliary(words, index) or _starts_command(words, index)):
                set_category(word, Category.VERB)
        if _is_inverted_auxiliary(words, index):
            _restore_question_verb(words, index)
    for index in range(len(words)):
        if starts_clause(words, index):
            _restore_missing_predicate(words, index)
        _repair_participle(words, index)
        _repair_past_tense(words, index)


def find_clause_end(words: Sequence[Word], index: int) -> int:
    while get_word(words, index).category not in CLAUSE_SEPARATORS:
        index += 1
    return index


def _can_be_verb(word: Word) -> bool:
    is_retaggable = word.category in RETAGGABLE_CATEGORIES or word.text == "like"
    is_adverb = word.category is Category.ADVERB and not _is_likely_verb(word)
    return is_retaggable and Category.VERB in word.readings and not is_adverb


def _is_likely_verb(word: Word) -> bool:
    return (
        Category.VERB in word.readings
        and word.readings[Category.VERB] >= max(word.readings.values()) - LIKELY_VERB_MARGIN
    )


def _has_base_form(word: Word) -> bool:
    probe = Word(word.text)
    set_category(probe, Category.VERB)
    return probe.inflection is Inflection.BASE


def _follows_subject_pronoun(words: Sequence[Word], index: int) -> bool:
    subject_index = skip_adverbs(words, index - 1, -1)
    subject = get_word(words, subject_index)
    before_subject = get_word(words, skip_adverbs(words, subject_index - 1, -1))
    if before_subject.lemma in ("be", "have") or words[index].text.endswith("ing"):
        return False
    is_subject_position = starts_clause(words, subject_index) and subject.is_in("subject_pronoun")
    is_demonstrative_subject = (
        subject.text in ("this", "that")
        and words[index].inflection is Inflection.PLURAL
        and starts_clause(words, subject_index)
        and subject_index == 0
    )
    return subject.is_in("nominative_pronoun") or is_subject_position or is_demonstrative_subject


def _set_finite_verb(words: Sequence[Word], index: int) -> None:
    word, subject_index = words[index], skip_adverbs(words, index - 1, -1)
    before_subject = get_word(words, skip_adverbs(words, subject_index - 1, -1))
    if before_subject.lemma == "do" or before_subject.category is Category.MODAL:
        set_category(word, Category.VERB)
        return
    is_past = word.inflection in (Inflection.PAST, Inflection.PARTICIPLE) and word.text not in ("come", "run", "become")
    set_category(word, Category.VERB, Inflection.PAST if is_past else None)


def _follows_auxiliary(words: Sequence[Word], index: int) -> bool:
    previous = get_word(words, index - 1)
    auxiliary_index = skip_adverbs(words, index - 1, -1)
    auxiliary = get_word(words, auxiliary_index)
    if auxiliary.category is Category.MODAL:
        return not _is_inverted_auxiliary(words, auxiliary_index)
    if auxiliary.lemma == "do":
        return get_word(words, auxiliary_index + 1).category is Category.NEGATION
    if previous.is_in("object_pronoun") and get_word(words, index - 2).lemma == "let":
        return True
    if previous.text == "to":
        governor = get_word(words, index - 2)
        takes_infinitive = governor.is_in("bare_infinitive_verb") or governor.lemma in ("have", "forget", "how")
        has_object = get_word(words, index + 1).category in OBJECT_START_CATEGORIES
        return (takes_infinitive and not governor.is_in("motion_verb")) or (
            has_object and _is_likely_verb(words[index])
        )
    return False


def _starts_command(words: Sequence[Word], index: int) -> bool:
    word, previous, following = words[index], get_word(words, index - 1), get_word(words, index + 1)
    if not starts_clause(words, index) or previous.category is Category.SUBORDINATOR:
        return False
    if word.text == "like":
        return False
    if previous.text == "please":
        return word.category is not Category.ADVERB
    has_subject_after = following.is_in("nominative_pronoun") or following.text in ("that", "which")
    if following.category in OBJECT_START_CATEGORIES and not has_subject_after:
        return _is_likely_verb(word) or not _has_finite_verb(words, index + 1)
    if previous.category is not Category.BOUNDARY and previous.text not in ("then", "just"):
        return False
    if following.is_in("command_adverb"):
        return _is_likely_verb(word)
    has_complement = following.category not in CLAUSE_SEPARATORS and following.text != "of"
    is_usually_verb = word.readings[Category.VERB] >= max(word.readings.values()) - LIKELY_VERB_MARGIN / 2
    return has_complement and is_usually_verb and not any(each.is_finite for each in words[index + 1 :])


def _has_finite_verb(words: Sequence[Word], start: int) -> bool:
    return any(word.is_finite for word in words[start : find_clause_end(words, start)])


def _is_inverted_auxiliary(words: Sequence[Word], index: int) -> bool:
    word = words[index]
    if word.category is not Category.MODAL and word.text not in ("do", "does", "did"):
        return False
    if word.text == "do" and words[-1].text[0] != "?":
        return False
    start = index
    while not starts_clause(words, start):
        start -= 1
    subject_index = skip_adverbs(words, index + 1)
    has_subject = find_noun_phrase_end(words, subject_index) > subject_index
    return has_subject and (start == index or (words[start].is_in("question_word") and words[index - 1].text != "who"))


def _restore_question_verb(words: Sequence[Word], auxiliary_index: int) -> None:
    """Find the main verb in "does the boat leave", where it was read as the end of the subject."""
    subject_index = skip_adverbs(words, auxiliary_index + 1)
    subject_end = find_extended_phrase_end(words, subject_index)
    after_subject = get_word(words, skip_adverbs(words, subject_end))
    if after_subject.category is Category.VERB and _has_base_form(after_subject):
        set_category(after_subject, Category.VERB)
        return
    candidates = [
        word
        for index, word in enumerate(words[: skip_adverbs(words, subject_end) + 1])
        if index > subject_index and _can_be_verb(word) and _has_base_form(word)
        if not words[index - 1].is_in("article") and words[index - 1].category is not Category.POSSESSIVE
    ]
    if candidates:
        set_category(max(candidates, key=lambda word: word.readings[Category.VERB]), Category.VERB)


def _restore_missing_predicate(words: Sequence[Word], start: int) -> None:
    """Find the verb of "the boat leaves at six" and "my feet hurt" in a clause that has none."""
    end = find_clause_end(words, start)
    subject_end = find_extended_phrase_end(words, start)
    if subject_end == start or any(word.is_finite for word in words[start:end]):
        return
    for index in range(min(skip_adverbs(words, subject_end), end - 1), start, -1):
        word, previous = words[index], words[skip_adverbs(words, index - 1, -1)]
        if not _can_be_verb(word) or previous.category not in (Category.NOUN, Category.NAME, Category.PRONOUN):
            continue
        if word.inflection is Inflection.PARTICIPLE or word.text.endswith("ed"):
            if get_word(words, index + 1).text != "by" and not any(each.is_finite for each in words[end : end + 2]):
                set_category(word, Category.VERB, Inflection.PAST)
            return
        agrees = word.text.endswith("s") != (previous.inflection is Inflection.PLURAL) and not word.text.endswith("ing")
        has_verb_elsewhere = start > 0 and any(each.category in VERBAL_CATEGORIES for each in words[:start])
        is_clause = not has_verb_elsewhere or words[start - 1].category is Category.SUBORDINATOR
        has_complement = index + 1 < end and words[index + 1].text != "of"
        if agrees and is_clause and (has_complement or _is_likely_verb(word)):
            set_category(word, Category.VERB)
            return


def _repair_participle(words: Sequence[Word], index: int) -> None:
    """After "have" or "be", a past form is a participle, and after "be" an -ing form is a verb."""
    word, following = words[index], get_word(words, index + 1)
    auxiliary = _find_governing_auxiliary(words, index)
    if auxiliary not in ("be", "have") or Category.VERB not in word.readings or word.lemma == "be":
        return
    if word.category is Category.VERB:
        is_past_form = word.inflection is Inflection.PAST or (
            auxiliary == "have" and word.is_in("invariant_participle")
        )
        word.inflection = Inflection.PARTICIPLE if is_past_form else word.inflection
    elif auxiliary == "have" and word.text.endswith("ed") and following.category is not Category.NOUN:
        set_category(word, Category.VERB, Inflection.PARTICIPLE)
    elif auxiliary == "be" and word.text.endswith("ing"):
        is_graded = get_word(words, index - 1).is_in("degree_adverb")
        if following.category in OBJECT_START_CATEGORIES or not (is_graded or word.is_in("gerund_adjective")):
            set_category(word, Category.VERB)


def _find_governing_auxiliary(words: Sequence[Word], index: int) -> str:
    """Return the lemma of the word before `index`, or before the subject of a question that precedes it."""
    previous_index = skip_adverbs(words, index - 1, -1)
    for auxiliary_index, word in enumerate(words[:previous_index] if previous_index > 0 else ()):
        is_inverted = starts_clause(words, auxiliary_index) or words[0].is_in("question_word")
        if word.lemma in ("be", "have") and is_inverted and word.is_finite:
            subject_start = skip_adverbs(words, auxiliary_index + 1)
            subject_end = find_extended_phrase_end(words, subject_start)
            is_last_subject_word = (
                subject_end == index + 1
                and words[index].text.endswith("ing")
                and words[previous_index].category in NOMINAL_CATEGORIES
            )
            if subject_end > subject_start and (subject_end == previous_index + 1 or is_last_subject_word):
                return word.lemma
    return get_word(words, previous_index).lemma


def _repair_past_tense(words: Sequence[Word], index: int) -> None:
    """Find the past tense in "she cut" and in "the storm damaged the roof", read as a present or a participle."""
    word, previous = words[index], get_word(words, skip_adverbs(words, index - 1, -1))
    if word.category is not Category.VERB or word.is_in("auxiliary"):
        return
    earlier_verb = next((each for each in reversed(words[:index]) if each.category in VERBAL_CATEGORIES), None)
    if word.inflection is Inflection.BASE and word.is_in("invariant_past_verb"):
        is_singular = previous.text in ("he", "she", "it") or previous.category is Category.NAME
        has_auxiliary = earlier_verb is not None and (
            earlier_verb.category is Category.MODAL or earlier_verb.lemma in ("do", "let")
        )
        continues_past = (
            previous.text == "and" and earlier_verb is not None and earlier_verb.inflection is Inflection.PAST
        )
        if (is_singular or continues_past) and not has_auxiliary:
            word.inflection = Inflection.PAST
    elif word.inflection is Inflection.PARTICIPLE and (
        previous.category in NOMINAL_CATEGORIES or previous.text in (")", "]")
    ):
        following = get_word(words, index + 1)
        has_object = following.category in (*OBJECT_START_CATEGORIES, Category.NOUN, Category.SUBORDINATOR)
        follows_auxiliary = (
            earlier_verb is not None and earlier_verb.lemma in ("have", "be") and words[-1].text[0] == "?"
        )
        is_only_verb = not any(each.is_finite for each in words) and following.text != "by"
        if (has_object or is_only_verb) and not follows_auxiliary and word.lemma not in ("call", "name"):
            word.inflection = Inflection.PAST
