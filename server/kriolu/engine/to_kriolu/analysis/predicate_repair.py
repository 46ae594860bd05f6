"""Rules that give each clause one finite verb, where the tagger found none or two."""

from collections.abc import Sequence

from kriolu.engine.to_kriolu.analysis.noun_spans import find_noun_phrase_end
from kriolu.engine.to_kriolu.analysis.tagging import UNSEEN_READING_SCORE, set_category
from kriolu.engine.to_kriolu.analysis.verb_forms import can_be_verb, has_base_form
from kriolu.engine.to_kriolu.words import (
    NOMINAL_CATEGORIES,
    OBJECT_START_CATEGORIES,
    PAST_INFLECTIONS,
    SPECIFIER_CATEGORIES,
    WORD_CLASSES,
    Category,
    Inflection,
    Word,
    find_clause_end,
    get_neighbors,
    get_word,
    has_finite_verb,
    matches_texts,
    skip_adverbs,
    starts_clause,
)

EMBEDDING_WORDS = WORD_CLASSES["embedding_word"]
# Scores are log odds of the verb reading, in nats. A clause that must have a verb accepts a less likely one.
MIN_SENTENCE_SCORE = -5.0
MIN_FRAGMENT_SCORE = -1.5
OBJECT_BONUS = 4.0
ADVERBIAL_BONUS = 1.5
COMMAND_PENALTY = 1.5
MIN_BARE_CLAUSE_LENGTH = 3


def restore_predicate(words: Sequence[Word], start: int) -> None:
    """Find the verb of "the boat leaves at six" and "spray water on it" in a clause that has none."""
    opener = get_word(words, start - 1)
    is_embedded = start > 1 and opener.text in EMBEDDING_WORDS
    is_embedded = is_embedded or (opener.lemma in ("think", "say") and get_word(words, start).is_in("mass_subject"))
    is_embedded |= _starts_reported_clause(words, start) or matches_texts(words, start - 2, "every", "time")
    if not starts_clause(words, start) and not is_embedded:
        return
    end = _find_matrix_clause_end(words, start)
    has_numeral_subject = opener.text == "," and matches_texts(words, start, "only", "one")
    is_contrast = (opener.text == "but" and get_word(words, start - 2).text == ",") or (
        opener.text == "," and words[start].text in ("this", "that") and words[end - 1].is_in("usual_predicate")
    )
    is_subordinate = is_embedded or is_contrast or has_numeral_subject or opener.category is Category.SUBORDINATOR
    precedes_verb = has_finite_verb(words[end : end + 2]) and get_word(words, end).text != "who"
    is_main_clause = not has_finite_verb(words[:start]) and not precedes_verb
    if has_finite_verb(words[start:end]) or not (is_subordinate or is_main_clause):
        return
    is_sentence = get_word(words, end).text in (".", "!", "who") and (
        end - start >= MIN_BARE_CLAUSE_LENGTH or words[start].category is Category.NAME
    )
    is_sentence = is_sentence or ((is_contrast or is_embedded) and words[end - 1].is_in("usual_predicate"))
    if not (is_sentence or words[start].category in OBJECT_START_CATEGORIES or end - start >= MIN_BARE_CLAUSE_LENGTH):
        return
    scores = {
        index: _score_verb(words, index, start) for index in range(start, end) if _may_be_predicate(words, index, start)
    }
    index = max(scores, key=scores.__getitem__, default=None)
    if index is not None and scores[index] >= (
        MIN_SENTENCE_SCORE if is_sentence or is_subordinate else MIN_FRAGMENT_SCORE
    ):
        previous = get_word(words, index - 1)
        if previous.category is Category.ADJECTIVE and previous.inflection is not Inflection.SUPERLATIVE:
            set_category(previous, Category.NOUN)
        is_past = index > start and _has_past_form(words[index])
        set_category(words[index], Category.VERB, Inflection.PAST if is_past else None)


def _starts_reported_clause(words: Sequence[Word], start: int) -> bool:
    """Recognize "the flight lands" after "say", where the last word of the noun phrase is usually a verb."""
    if get_word(words, start - 1).lemma not in ("think", "say", "hope", "guess", "hear"):
        return False
    end = find_noun_phrase_end(words, start)
    return end > start + 2 and words[end - 1].is_in("usual_predicate", "question_predicate")


def _find_matrix_clause_end(words: Sequence[Word], start: int) -> int:
    """Return the end of the clause at `start`, before an embedded one such as "when it rains"."""
    end = find_clause_end(words, start)
    embedded_starts = (
        index
        for index in range(start + 2, end)
        if (words[index].text in EMBEDDING_WORDS or words[index].text.endswith("than"))
        and get_word(words, index + 1).is_in("subject_pronoun")
    )
    is_relative_final = sum(word.is_finite for word in words) == 1
    relative_starts = (index for index in range(start + 4, end) if is_relative_final and words[index].text == "who")
    return next(embedded_starts, next(relative_starts, end))


def remove_second_predicate(words: Sequence[Word], index: int) -> None:
    """Read one of two adjacent finite verbs as a noun, as in "I hate lies" and "her wish is"."""
    previous, word, following = get_neighbors(words, index)
    if (
        word.category is not Category.VERB
        or not word.is_finite
        or Category.NOUN not in word.readings
        or get_word(words, index - 3).text in ("everything", "all", "what", "whatever")
        or word.is_in("auxiliary")
    ):
        return
    is_subject = previous.text == "her" and starts_clause(words, index - 1)
    is_possessed = (
        previous.text == "her"
        and word.inflection is Inflection.PRESENT
        and get_word(words, index - 2).is_in("dative_verb")
    )
    has_own_subject = (
        previous.is_finite and get_word(words, index - 2).is_in("subject_pronoun") and starts_clause(words, index - 2)
    )
    is_object = has_own_subject and word.inflection is Inflection.PRESENT and not previous.is_finite_auxiliary
    if (
        (is_subject and following.is_finite)
        or is_object
        or is_possessed
        or _is_command_object(words, index)
        or _heads_subject(words, index)
    ):
        set_category(word, Category.NOUN)


def _is_command_object(words: Sequence[Word], index: int) -> bool:
    """Recognize "promises" in "don't make promises"."""
    previous = get_word(words, index - 1)
    follows_main_verb = (
        previous.category is Category.VERB
        and previous.inflection is Inflection.BASE
        and not previous.is_in("auxiliary")
    )
    is_first_clause = not any(word.category in (*NOMINAL_CATEGORIES, Category.DETERMINER) for word in words[:index])
    return follows_main_verb and is_first_clause and words[index].inflection is Inflection.PRESENT


def _heads_subject(words: Sequence[Word], index: int) -> bool:
    """Recognize "work" in "work on the road will start"."""
    if index == 0 and get_word(words, 1).text in ("here", "there"):
        return get_word(words, 2).inflection is Inflection.PRESENT
    if index > 0 or get_word(words, 1).category is not Category.PREPOSITION:
        return False
    end = find_noun_phrase_end(words, 2)
    return (
        end > 2 and get_word(words, end).is_finite_auxiliary and not get_word(words, end + 1).is_in("subject_pronoun")
    )


def _has_past_form(word: Word) -> bool:
    return (
        word.inflection in PAST_INFLECTIONS
        or (word.text.endswith("ed") and not has_base_form(word))
        or word.is_in("invariant_past_verb")
    )


def _may_be_predicate(words: Sequence[Word], index: int, start: int) -> bool:
    word, following = words[index], get_word(words, index + 1)
    if (
        not can_be_verb(word)
        or word.has_gerund_suffix
        or (following.text in ("of", "by") and not word.is_in("prepositional_verb", "verb_before_of_or_by"))
    ):
        return False
    is_unseen = word.readings[Category.VERB] <= UNSEEN_READING_SCORE and not word.is_in("usual_predicate")
    is_complete = following.category in OBJECT_START_CATEGORIES or _precedes_adverbial(words, index, start)
    if is_unseen and not is_complete and not word.text.endswith("ed"):
        return False
    if index == start:
        return start == 0 and has_base_form(word) and word.text != "like"
    previous = get_word(words, skip_adverbs(words, index - 1, -1))
    is_gerund = previous.inflection is Inflection.GERUND and previous is words[start]
    ends_subject = previous.category in (*NOMINAL_CATEGORIES, Category.PRONOUN) or previous.is_in("nominal_determiner")
    ends_subject = ends_subject or (
        previous.category is Category.NUMBER and get_word(words, index - 2).text in ("under", "over")
    )
    is_nominalized = (
        (Category.NOUN in previous.readings or previous.inflection is Inflection.SUPERLATIVE)
        and get_word(words, index - 2).is_in("article")
        and previous.category is Category.ADJECTIVE
    )
    ends_infinitive = index - 2 > start and words[index - 2].text == "to" and words[index - 3].text in ("one", "last")
    if not (ends_subject or is_gerund or is_nominalized or ends_infinitive):
        return False
    head = words[max(min(find_noun_phrase_end(words, start), index) - 1, start)]
    is_plural = (
        head.is_plural
        or head.text in ("i", "you", "we", "they", "clothes")
        or (head.category is Category.NAME and head.text.endswith("s"))
    )
    return _has_past_form(word) or has_base_form(word) == is_plural


def _precedes_adverbial(words: Sequence[Word], index: int, start: int) -> bool:
    """Recognize "docks" in the punctuated statement "the boat docks at ten."."""
    is_statement = words[start].category in SPECIFIER_CATEGORIES and words[-1].text == "."
    ends_subject = words[index - 1].category is Category.NOUN and find_noun_phrase_end(words, start) == index + 1
    return (
        is_statement and ends_subject and get_word(words, index + 1).category in (Category.PREPOSITION, Category.ADVERB)
    )


def _score_verb(words: Sequence[Word], index: int, start: int) -> float:
    word, following = words[index], get_word(words, index + 1)
    if (word.is_in("usual_predicate") and index > start) or _precedes_adverbial(words, index, start):
        return 0.0
    score = word.readings[Category.VERB] - max(word.readings.values())
    if following.category in OBJECT_START_CATEGORIES or following.is_in("question_word"):
        score += OBJECT_BONUS
    elif following.category in (Category.ADVERB, Category.PREPOSITION) or following.is_in("flat_adverb"):
        score += ADVERBIAL_BONUS
    return score - COMMAND_PENALTY * (index == start)
