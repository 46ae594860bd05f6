"""Conditions under which words that spell a pattern do not have its meaning, as in "come in the morning"."""

from collections.abc import Sequence

from kriolu.engine.to_kriolu.analysis.noun_spans import find_noun_phrase_end, starts_noun_phrase
from kriolu.engine.to_kriolu.grammar import PRONOUN_PERSONS
from kriolu.engine.to_kriolu.rewriting.pattern_matching import Match
from kriolu.engine.to_kriolu.words import (
    CLAUSE_SEPARATORS,
    NOMINAL_CATEGORIES,
    PAUSE_CATEGORIES,
    SPECIFIER_CATEGORIES,
    VERBAL_CATEGORIES,
    Category,
    Inflection,
    Word,
    find_earlier_verb,
    get_neighbors,
    get_word,
    has_finite_verb,
    matches_texts,
    starts_clause,
)
from kriolu.idioms import IdiomKind, Slot

AMBIGUOUS_PARTICLES = ("in", "on", "over", "through", "around", "at", "by", "for", "out", "off")
PLACEMENT_PATTERNS = (("put", "in"), ("put", "on"), ("get", "in"), ("get", "on"))
OBJECT_FRONTING_WORDS = frozenset({"what", "which", "how much", "how many", "anything", "something", "everything"})


def fits_context(match: Match, words: Sequence[Word]) -> bool:
    if match.pattern.kind is IdiomKind.CLAUSE:
        is_embedded = get_word(words, match.start - 1).text in ("if", "when") and match.pattern.literals[-1] == "it"
        return starts_clause(words, match.start) and not is_embedded and _fits_as_clause(match, words)
    if match.pattern.is_verbal:
        return _fits_as_verb(match, words)
    if match.pattern.kind is IdiomKind.NOUN:
        return _fits_as_noun(match, words)
    return not _continues_previous_phrase(match, words) and not _starts_following_phrase(match, words)


def _fits_as_noun(match: Match, words: Sequence[Word]) -> bool:
    """Reject a match that starts with a finite verb, or that ends before the head of its noun phrase."""
    first, last = words[match.start], words[match.end - 1]
    is_inside_name = first.is_capitalized and not starts_clause(words, match.start)
    is_graded = get_word(words, match.start - 1).text == "very" and first.category is Category.ADJECTIVE
    ends_name = last.category is Category.NAME and not get_word(words, match.end).is_capitalized
    is_head = last.category is Category.NOUN or ends_name
    lacks_head = not is_head and find_noun_phrase_end(words, match.start) > match.end
    governs_object = last.text in ("before", "after") and (first.is_plural or starts_noun_phrase(words, match.end))
    is_negated = first.text.startswith("any") and any(
        word.category is Category.NEGATION for word in words[: match.start]
    )
    is_predicate = last.inflection is Inflection.PRESENT and not has_finite_verb(
        [each for each in words if each is not last]
    )
    return (not (first.is_finite or is_predicate) or is_inside_name) and not (
        lacks_head or governs_object or is_negated or is_graded
    )


def _continues_previous_phrase(match: Match, words: Sequence[Word]) -> bool:
    """Recognize "am not yet", "turn right after" and "this kind of"."""
    previous, first, _ = get_neighbors(words, match.start)
    negates_verb = first.category is Category.NEGATION and previous.category in VERBAL_CATEGORIES
    has_subject = previous.is_in("nominative_pronoun") or previous.text in ("all", "both")
    is_predicate_verb = (
        has_subject
        and first.category is Category.VERB
        and not first.is_in("auxiliary")
        and first.inflection is not Inflection.GERUND
    )
    completes_modal = previous.category is Category.MODAL and words[match.end - 1].text == "like"
    is_direction = first.text in ("left", "right") and previous.lemma == "turn"
    is_predicate = (
        previous.lemma == "be"
        and match.pattern.literals == ["so", "far"]
        and get_word(words, match.end).category is not Category.VERB
    )
    return (
        negates_verb
        or is_predicate_verb
        or completes_modal
        or is_direction
        or (first.category is Category.NUMBER and previous.lemma in ("take", "give") and "in" in match.pattern.literals)
        or is_predicate
        or _is_elapsed_period(match, words)
        or (first.category is Category.NOUN and previous.category in SPECIFIER_CATEGORIES)
    )


def _is_elapsed_period(match: Match, words: Sequence[Word]) -> bool:
    """Recognize the "in three months" of "it has not rained in three months", which is no time from now."""
    if match.pattern.elements[:2] not in (("in", Slot.NUMBER), ("in", "an")):
        return False
    if find_earlier_verb(words, match.start).inflection is Inflection.PAST:
        return True
    return any(
        word.lemma == "have" and get_word(words, index + 1).category is Category.NEGATION
        for index, word in enumerate(words[: match.start])
    )


def _starts_following_phrase(match: Match, words: Sequence[Word]) -> bool:
    """Recognize "that is good", "the most beautiful", "kind of you" and "in order of size"."""
    kind = match.pattern.kind
    first, last, following = words[match.start], words[match.end - 1], get_word(words, match.end)
    if kind is IdiomKind.CONJUNCTION:
        if last.text == "like" and not has_finite_verb(words[match.end :]):
            return True
        return following.category in PAUSE_CATEGORIES and following.text != ","
    if not match.slots and any(word.is_finite_auxiliary for word in match.literal_words[1:]):
        return following.category not in CLAUSE_SEPARATORS or not starts_clause(words, match.start)
    if kind is not IdiomKind.ADVERB:
        return last.category is Category.INFINITIVE and kind is IdiomKind.ADJECTIVE and first.category is Category.VERB
    if last.text == "way" and following.text in ("is", "was") and starts_clause(words, match.start):
        return True
    if last.text == "of":
        return starts_noun_phrase(words, match.end)
    if last.text in ("all", "before", "after", "over"):
        return following.is_in("article", "possessive_determiner") or following.text in ("these", "those")
    if (first.text == "the" and last.is_in("degree_adverb")) or (first.text.startswith("a ") and last.text == "more"):
        return following.category is Category.ADJECTIVE
    precedes_noun = following.category in NOMINAL_CATEGORIES and not last.ends_phrase
    continues_noun_phrase = precedes_noun or following.category is Category.GENITIVE or following.text == "of"
    return continues_noun_phrase and last.category in (Category.NOUN, Category.ADJECTIVE, Category.DETERMINER)


def _fits_as_clause(match: Match, words: Sequence[Word]) -> bool:
    """A fixed clause may be followed by a vocative or a time adverb, and a formula by a complement too."""
    if len(match.pattern.elements) == 1:
        return _fits_as_interjection(match, words)
    following = get_word(words, match.end)
    takes_object = words[match.end - 1].category in (Category.VERB, Category.PREPOSITION, Category.POSSESSIVE)
    is_formula = not takes_object and not any(
        word.is_in("nominative_pronoun", "auxiliary") for word in match.literal_words
    )
    if following.category in CLAUSE_SEPARATORS or following.category is Category.LITERAL:
        return is_formula or following.text not in ("that", "if", "when")
    is_vocative = following.category in NOMINAL_CATEGORIES and following.is_person
    if is_formula:
        starts_sentence = following.is_in("nominative_pronoun", "question_word")
        if (
            is_vocative
            or starts_sentence
            or following.text in ("for", "my", "everyone", "everybody")
            or (following.text == "to" and following.category is Category.PREPOSITION)
        ):
            return True
    is_final_vocative = is_vocative and get_word(words, match.end + 1).category in CLAUSE_SEPARATORS
    is_time_adverb = following.category is Category.ADVERB and following.is_in("deictic_time")
    is_location = following.text in ("here", "there") and get_word(words, match.end + 1).category in PAUSE_CATEGORIES
    is_adverbial = following.is_in("deictic_time", "place_preposition") or following.text in ("all", "since")
    is_circumstance = is_adverbial and following.text != "at" and match.pattern.elements[0] == "the"
    return not takes_object and (is_final_vocative or is_time_adverb or is_location or is_circumstance)


def _fits_as_interjection(match: Match, words: Sequence[Word]) -> bool:
    """A greeting always fits. A word such as "right" fits only between pauses, and not when typed alone."""
    previous, word, following = get_neighbors(words, match.start)
    if word.inflection is Inflection.BARE:
        return False
    if word.is_in("greeting"):
        return not matches_texts(words, match.start, "welcome", "to")
    is_coordinated = Category.CONJUNCTION in (previous.category, following.category)
    is_looked_up = len(words) == 1 and word.category is not Category.INTERJECTION and bool(match.pattern.entries)
    return following.category in CLAUSE_SEPARATORS and not is_coordinated and not is_looked_up


def _fits_as_verb(match: Match, words: Sequence[Word]) -> bool:
    last, following = words[match.end - 1], get_word(words, match.end)
    if get_word(words, match.start - 1).category is Category.EXISTENTIAL or _loses_owner(match, words):
        return False
    is_personal = match.pattern.literals[0] == "be" and last.is_in("personal_state")
    if (is_personal or match.pattern.literals == ["come", "for"]) and not _has_human_subject(match, words):
        return False
    if match.pattern.elements == ("ask", "for", Slot.PERSON):
        return not (words[match.start + 2].text in ("a", "an") or words[match.start + 2].category is Category.NUMBER)
    if match.slots and last.text in ("up", "down") and following.text in ("there", "here"):
        return words[match.start].lemma != "get"
    if match.pattern.elements == ("be", "called"):
        is_question = any(word.text in ("what", "how") for word in words[: match.start])
        return is_question or following.is_capitalized or starts_noun_phrase(words, match.end)
    if match.pattern.literals == ["leave", "alone"]:
        return not _describes_solitude(match, words)
    if match.pattern.elements[:2] in PLACEMENT_PATTERNS and _has_earlier_object(match, words):
        return False
    if isinstance(match.pattern.elements[-1], Slot):
        is_date = last.is_in("weekday", "month") and match.pattern.literals[-1] in ("in", "on")
        is_duration = (
            last.is_in("time_noun") and match.pattern.literals[-1] == "for" and words[match.start].is_in("motion_verb")
        )
        is_sequence = match.pattern.literals == ["go", "after"] and last.is_in("time_noun", "scheduled_event")
        return not (is_date or is_duration or is_sequence)
    ends_with_particle = (Slot.OBJECT in match.slots and last.is_in("particle")) or (
        Slot.PERSON in match.slots and last.text in ("in", "on")
    )
    if ends_with_particle and (starts_noun_phrase(words, match.end) or following.is_capitalized):
        is_object = following.text == "this" and not get_word(words, match.end + 1).is_in("time_noun", "weekday")
        return following.is_in("deictic_time", "nominative_pronoun", "degree_adverb") and not is_object
    return not _ends_inside_phrase(match, words)


def _describes_solitude(match: Match, words: Sequence[Word]) -> bool:
    """Tell "I cannot leave her alone" and "they left him alone at home" from the request "leave me alone"."""
    earlier_lemmas = {word.lemma for word in words[: match.start]}
    is_negated = not earlier_lemmas.isdisjoint(("not", "never"))
    has_modality = not earlier_lemmas.isdisjoint(("want", "can", "like", "should", "would", "for"))
    is_command = earlier_lemmas <= {"please", "do", "not", "never", ","}
    is_past = any(word.inflection is Inflection.PAST for word in words[: match.start + 1][-3:])
    has_location = get_word(words, match.end).is_in("place_preposition", "place_adverb")
    return (is_negated and (has_modality or is_command)) or has_location or is_past


def _has_earlier_object(match: Match, words: Sequence[Word]) -> bool:
    """Recognize "what did you put in the bag", "the key I put in the bag" and "it was put in the bag"."""
    subject, antecedent = get_word(words, match.start - 1), get_word(words, match.start - 2)
    if antecedent.text == "that":
        antecedent = get_word(words, match.start - 3)
    is_passive = words[match.start].inflection is Inflection.PARTICIPLE and subject.lemma == "be"
    is_relative = subject.is_in("subject_pronoun") and antecedent.category is Category.NOUN
    is_fronted = any(word.text in OBJECT_FRONTING_WORDS for word in words[: match.start])
    has_location = get_word(words, match.start + 2).category not in CLAUSE_SEPARATORS
    return has_location and (is_passive or is_fronted or (is_relative and not antecedent.is_in("time_noun")))


def _ends_inside_phrase(match: Match, words: Sequence[Word]) -> bool:
    """Recognize "be right behind", "take a shower curtain", "know how you feel" and "fall behind the sofa"."""
    last, following = words[match.end - 1], get_word(words, match.end)
    if last.text == "right" and following.is_in("word_after_right"):
        return match.pattern.literals[0] == "be"
    if last.category in (Category.NOUN, Category.ADJECTIVE):
        has_relative_clause = "the" in match.pattern.literals and (
            following.is_in("relative_word") or following.text in ("i", "you")
        )
        is_compound = following.category in (Category.NOUN, Category.GENITIVE)
        return (is_compound and get_word(words, match.end + 1).text != "ago") or has_relative_clause
    if last.text == "by" and following.is_in("reflexive_pronoun"):
        return True
    if last.text in ("behind", "inside", "outside") and not match.slots:
        has_object = following.is_in("article", "possessive_determiner", "object_pronoun")
        return has_object and words[match.start].lemma != "leave"
    if last.inflection is Inflection.GERUND and len(match.literal_words) > 1:
        return following.text in ("up", "down", "out", "back")
    if last.text == "to" and following.text == "whoever":
        return True
    if last.text == "how":
        return following.category not in (Category.INFINITIVE, *CLAUSE_SEPARATORS)
    if last.text == "to":
        return last.category is not Category.PREPOSITION
    return last.text in AMBIGUOUS_PARTICLES and _heads_adverbial(match, words)


def _loses_owner(match: Match, words: Sequence[Word]) -> bool:
    """Recognize "you braid my hair" where the idiom leaves the owner implicit, which only the subject may be."""
    idiom, possessives = match.pattern.idiom, match.slots.get(Slot.POSSESSIVE)
    if not idiom or not possessives or f"{{{Slot.POSSESSIVE}}}" in idiom.santiago:
        return False
    earlier_texts = (word.text for word in reversed(words[: match.start]) if word.category is not Category.POSSESSIVE)
    subjects = (text for text in earlier_texts if text in (*PRONOUN_PERSONS, "who") and text != "it")
    subject, owner = next(subjects, None), PRONOUN_PERSONS[possessives[0].text]
    if subject is None:
        return owner == "i"
    return owner != PRONOUN_PERSONS.get(subject) and (owner in ("i", "you") or subject == "i")


def _has_human_subject(match: Match, words: Sequence[Word]) -> bool:
    """Tell "I am full" from "the bus is full". A command has no subject, and counts as human."""
    subjects = (
        word
        for word in reversed(words[: match.start])
        if word.category in (*NOMINAL_CATEGORIES, Category.PRONOUN, Category.DETERMINER)
    )
    subject = next(subjects, None)
    return (
        subject is None
        or (subject.is_person and subject.category is not Category.NAME)
        or (subject.is_person and subject is words[0])
    )


def _heads_adverbial(match: Match, words: Sequence[Word]) -> bool:
    """Return whether the pattern's final particle is a preposition of time, place or means."""
    if get_word(words, match.end).is_in("month"):
        return True
    object_end = find_noun_phrase_end(words, match.end)
    if object_end == match.end or words[match.end].text in ("last", "next", "a little", "a bit"):
        return False
    particle, head = words[match.end - 1].text, words[object_end - 1]
    is_time = head.is_in("time_noun", "weekday", "month") or head.category is Category.NUMBER
    if is_time and words[match.end].text in ("this", "every"):
        return False
    verb = words[match.start]
    is_place = (
        (particle in ("in", "on") and verb.is_in("locative_verb") and (verb.lemma, particle) != ("put", "on"))
        or (particle in ("over", "off") and verb.is_in("intransitive_verb") and not is_time)
        or (particle == "out" and head.lemma in ("window", "door"))
    )
    is_means = particle == "by" and head.is_in("vehicle")
    return (is_time and particle not in ("out", "off")) or is_place or is_means
