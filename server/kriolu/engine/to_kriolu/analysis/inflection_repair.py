"""Rules that tell a past tense from a participle, and a participle from an adjective."""

from collections.abc import Sequence

from kriolu.engine.to_kriolu.analysis.noun_spans import (
    find_extended_phrase_end,
    find_noun_phrase_end,
    find_relative_clause_end,
)
from kriolu.engine.to_kriolu.analysis.tagging import set_category
from kriolu.engine.to_kriolu.analysis.verb_forms import has_base_form
from kriolu.engine.to_kriolu.words import (
    CLAUSE_SEPARATORS,
    NOMINAL_CATEGORIES,
    OBJECT_START_CATEGORIES,
    PAST_INFLECTIONS,
    PAUSE_CATEGORIES,
    SPECIFIER_CATEGORIES,
    WORD_CLASSES,
    Category,
    Inflection,
    Word,
    ends_with_question_mark,
    find_clause_start,
    find_earlier_verb,
    get_neighbors,
    get_word,
    has_finite_verb,
    matches_texts,
    skip_adverbs,
    starts_clause,
)
from kriolu.lexicon import Lexicon, PartOfSpeech, Tag


def repair_participle(words: Sequence[Word], index: int) -> None:
    """After "have" or "be", a past form is a participle, and after "be" an -ing form is a verb."""
    previous, word, following = get_neighbors(words, index)
    if Category.VERB not in word.readings or word.lemma == "be":
        return
    auxiliary = _find_governing_word(words, index).lemma
    if word.category is Category.VERB:
        is_invariant = auxiliary == "have" and word.is_in("invariant_participle")
        if auxiliary in ("be", "have") and (word.inflection is Inflection.PAST or is_invariant):
            word.inflection = Inflection.PARTICIPLE
        elif (
            auxiliary == "be"
            and word.text in ("tiring", "boring", "confusing", "annoying")
            and following.category in CLAUSE_SEPARATORS
        ):
            set_category(word, Category.ADJECTIVE)
    elif auxiliary == "have" and _has_participle_form(word) and following.category is not Category.NOUN:
        set_category(word, Category.VERB, Inflection.PARTICIPLE)
    elif previous.text == "worth" and word.has_gerund_suffix:
        set_category(word, Category.VERB)
    elif auxiliary == "be" and word.has_gerund_suffix:
        is_adjective = previous.is_in("degree_adverb") or word.is_in("gerund_adjective")
        if following.category in OBJECT_START_CATEGORIES or not is_adjective:
            set_category(word, Category.VERB)


def _has_participle_form(word: Word) -> bool:
    return word.text.endswith(("ed", "own", "en")) and not has_base_form(word)


def repair_past_tense(words: Sequence[Word], index: int) -> None:
    """Find the past tense in "she cut" and in "the storm damaged the roof", read as a present or a participle."""
    word = words[index]
    is_main_verb = word.category is Category.VERB and not word.is_in("auxiliary")
    is_present = word.text in ("come", "run", "become") and get_word(words, index - 1).is_plural
    if is_main_verb and is_present and not _find_governing_word(words, index).is_in("auxiliary"):
        word.inflection = Inflection.BASE
    elif is_main_verb and (_is_invariant_past(words, index) or _is_misread_past(words, index)):
        word.inflection = Inflection.PAST


def mark_adjectival_participles(words: Sequence[Word], lexicon: Lexicon) -> None:
    """Read "is closed" as a state, and leave "was stolen" and "is closed by" as passives."""
    for index, word in enumerate(words):
        if word.inflection not in PAST_INFLECTIONS:
            continue
        entries = [entry for entry in lexicon.find_senses(word.text) if entry.pos is PartOfSpeech.ADJECTIVE]
        verb, following = find_earlier_verb(words, index), get_word(words, index + 1)
        has_agent_or_object = following.text == "by" or following.category in SPECIFIER_CATEGORIES
        if not entries or has_agent_or_object:
            continue
        if _describes_object(words, index, verb):
            set_category(word, Category.ADJECTIVE)
        if word.inflection is not Inflection.PARTICIPLE or not verb.is_in("linking_verb") or verb.text == "being":
            continue
        is_temporary = Tag.TEMPORARY in entries[0].tags or word.is_in("temporary_adjective")
        is_required = verb.text == "be" and get_word(words, words.index(verb) - 2).lemma in ("need", "have")
        is_state = (
            is_temporary
            and not word.is_in("event_participle")
            and not (is_required and word.text in WORD_CLASSES["service_participle"])
        )
        if (
            is_state
            or word.text in WORD_CLASSES["emotion_participle"]
            or verb.inflection is Inflection.PRESENT
            or verb.lemma != "be"
        ):
            set_category(word, Category.ADJECTIVE)


def _describes_object(words: Sequence[Word], index: int, verb: Word) -> bool:
    """Recognize "closed" in "keep the door closed" and "with the door closed"."""
    if get_word(words, index - 3).text == "with" and get_word(words, index + 1).category in PAUSE_CATEGORIES:
        return verb.category is Category.VERB and find_noun_phrase_end(words, index - 2) == index
    if verb.lemma not in ("keep", "leave", "want", "prefer"):
        return False
    object_start = words.index(verb) + 1
    return object_start < index == find_noun_phrase_end(words, object_start)


def _find_governing_word(words: Sequence[Word], index: int) -> Word:
    """Return the word before `index`, or the auxiliary before its subject in a question."""
    previous_index = skip_adverbs(words, index - 1, -1)
    previous = get_word(words, previous_index)
    # In "is the baby sleeping", the -ing form may have been read as the end of the subject.
    may_end_subject = words[index].has_gerund_suffix and previous.category in NOMINAL_CATEGORIES
    subject_ends = (previous_index + 1, index + 1) if may_end_subject else (previous_index + 1,)
    for auxiliary_index in range(previous_index):
        auxiliary = words[auxiliary_index]
        if auxiliary.lemma not in ("be", "have") or not auxiliary.is_finite:
            continue
        subject_start = skip_adverbs(words, auxiliary_index + 1)
        subject_end = find_extended_phrase_end(words, subject_start)
        has_modifier = get_word(words, subject_end).category is Category.PREPOSITION and subject_end < index
        if has_modifier and not words[index].has_gerund_suffix:
            subject_end = find_extended_phrase_end(words, subject_end + 1)
        elif auxiliary.lemma == "have" and ends_with_question_mark(words):
            subject_end = find_relative_clause_end(words, subject_end)
        is_inverted = starts_clause(words, auxiliary_index) or any(word.is_in("question_word") for word in words[:2])
        if is_inverted and subject_end > subject_start and subject_end in subject_ends:
            return auxiliary
    return previous


def _is_invariant_past(words: Sequence[Word], index: int) -> bool:
    """Recognize "put" in "she put it there", where the present would be "puts"."""
    if words[index].inflection is not Inflection.BASE or not words[index].is_in("invariant_past_verb"):
        return False
    previous, earlier_verb = get_word(words, skip_adverbs(words, index - 1, -1)), find_earlier_verb(words, index)
    is_singular_subject = (
        previous.category is Category.NOUN
        and not previous.is_plural
        and earlier_verb.category is Category.BOUNDARY
        and (words[index - 1].text in ("never", "always") or not previous.is_in("address_noun"))
    )
    is_singular = previous.text in ("he", "she", "it") or previous.category is Category.NAME or is_singular_subject
    continues_past = previous.text == "and" and earlier_verb.inflection is Inflection.PAST
    is_infinitive = earlier_verb.category is Category.MODAL or earlier_verb.lemma in ("do", "let")
    is_dated = previous.is_in("subject_pronoun") and any(
        word.text in ("yesterday", "ago", "last") or matches_texts(words, each, "this", "morning")
        for each, word in enumerate(words)
        if each > index
    )
    is_noticed = previous.is_in("nominative_pronoun") and earlier_verb.lemma in ("notice", "see", "realize")
    return (is_singular or continues_past or is_dated or is_noticed) and not is_infinitive


def _is_misread_past(words: Sequence[Word], index: int) -> bool:
    """Recognize "damaged" in "the storm damaged the roof"."""
    word, following = words[index], get_word(words, index + 1)
    previous = get_word(words, skip_adverbs(words, index - 1, -1))
    follows_subject = previous.category in NOMINAL_CATEGORIES or previous.text in (")", "]")
    if word.inflection is Inflection.PARTICIPLE and _follows_relative_clause(words, index):
        return True
    is_naming = word.lemma in ("call", "name") and following.category not in PAUSE_CATEGORIES
    if word.inflection is not Inflection.PARTICIPLE or not follows_subject or is_naming:
        return False
    precedes_object = following.category in (*OBJECT_START_CATEGORIES, Category.NOUN, Category.SUBORDINATOR)
    has_object = precedes_object or word.lemma == "help"
    start = find_clause_start(words, index)
    coordinators = (each for each in range(index + 1, len(words)) if _joins_clauses(words, each))
    is_coordinated = following.text in ("and", "but")
    clause = words[: index if is_coordinated else next(coordinators, len(words))]
    if get_word(words, start - 1).text in ("and", "but", "because", "that", ","):
        clause = words[start : index if is_coordinated and words[start - 1].text == "," else None]
    is_only_verb = not has_finite_verb(clause) and following.text != "by"
    ends_contact_clause = (
        get_word(words, skip_adverbs(words, index + 1)).is_finite or following.category is Category.PREPOSITION
    )
    ends_contact_clause = ends_contact_clause and following.text != "by" and _has_two_noun_phrases(words, index)
    has_determined_subject = get_word(words, index - 2).text in ("the", "my", "your", "his", "our")
    follows_antecedent = has_determined_subject and get_word(words, index - 3).category is Category.NOUN
    ends_contact_clause = ends_contact_clause or (follows_antecedent and following.category in PAUSE_CATEGORIES)
    return (has_object or is_only_verb or ends_contact_clause) and not _find_governing_word(words, index).is_in(
        "auxiliary"
    )


def _joins_clauses(words: Sequence[Word], index: int) -> bool:
    return words[index].text in ("and", "but", "so") and get_word(words, index + 1).is_in("nominative_pronoun")


def _follows_relative_clause(words: Sequence[Word], index: int) -> bool:
    """Recognize "arrived" in "the barrel you sent arrived"."""
    previous = get_word(words, index - 1)
    is_main_verb = previous.category is Category.VERB and not previous.is_in("auxiliary", "linking_verb")
    return is_main_verb and _has_two_noun_phrases(words, index - 1)


def _has_two_noun_phrases(words: Sequence[Word], end: int) -> bool:
    """Return whether the words before `end` are two noun phrases, as in "the car my father bought"."""
    first_end = find_noun_phrase_end(words, 0)
    return 0 < first_end < end and find_noun_phrase_end(words, first_end) == end
