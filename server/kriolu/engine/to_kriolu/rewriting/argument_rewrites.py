"""Rewriting of subjects, owners and complements that Kriolu marks differently from English."""

from kriolu.engine.to_kriolu.analysis.noun_spans import find_noun_phrase_end
from kriolu.engine.to_kriolu.analysis.tagging import create_verb
from kriolu.engine.to_kriolu.rules import triggered_by
from kriolu.engine.to_kriolu.words import (
    SPECIFIER_CATEGORIES,
    Category,
    Inflection,
    Word,
    create_word,
    find_clause_start,
    get_neighbors,
    get_word,
    join_source_text,
    skip_adverbs,
    starts_clause,
)

VISIT_VERBS = ("stop", "drop", "swing", "go", "come", "pass")


@triggered_by("you all")
def _extend_plural_addressee(words: list[Word], index: int) -> None:
    """Read the second "you" of "you all came, so you can stay" as a plural too."""
    if words[index].text == "you" and any(word.text == "you all" for word in words[:index]):
        words[index] = create_word("you all", Category.PRONOUN, [words[index]])


@triggered_by("their", "each")
def _rewrite_singular_their(words: list[Word], index: int) -> None:
    """Turn "each child has their room" into "each child has his room", and "what they ate" into "what he ate"."""
    is_subject = words[index].text == "they" and get_word(words, index - 1).text == "what"
    if words[index].text != "their" and not is_subject:
        return
    clause = words[find_clause_start(words, index) : index]
    has_singular_subject = any(word.is_in("distributive_subject") for word in clause[:2])
    if has_singular_subject and not any(word.is_plural or word.text in ("they", "them") for word in words[:index]):
        words[index] = create_word("he" if is_subject else "his", words[index].category, [words[index]])


@triggered_by("all")
def _rewrite_exclusive_cleft(words: list[Word], index: int) -> None:
    """Turn "all he thinks about is playing" into "he only thinks about playing", and likewise "all he does is"."""
    subject, verb = get_word(words, index + 1), get_word(words, index + 2)
    if words[index].text != "all" or not starts_clause(words, index) or not subject.is_in("subject_pronoun"):
        return
    copula_index = index + 3 + (get_word(words, index + 3).category is Category.PREPOSITION)
    copula, focus = get_word(words, copula_index), get_word(words, copula_index + 1)
    if not verb.is_finite or copula.lemma != "be":
        return
    adverb = create_word("only", Category.ADVERB, [words[index], copula])
    if copula_index > index + 3:
        words[index : copula_index + 1] = [subject, adverb, *words[index + 2 : copula_index]]
    elif verb.lemma == "do" and Category.VERB in focus.readings:
        main_verb = create_verb(focus.text, [verb, focus])
        main_verb.inflection = verb.inflection
        words[index : copula_index + 2] = [subject, adverb, main_verb]


@triggered_by("leave")
def _mark_departure_place(words: list[Word], index: int) -> None:
    """Turn "I left there last year" into "I left from there last year", unless an earlier word is the object."""
    if words[index].lemma != "leave" or get_word(words, index + 1).text not in ("here", "there"):
        return
    start = find_clause_start(words, index)
    may_have_gap = get_word(words, start - 1).text == "that" or any(
        word.category is Category.NOUN or word.lemma == "be" or word.text in ("what", "which", "everything")
        for word in words[find_noun_phrase_end(words, start) : index]
    )
    has_second_subject = get_word(words, find_noun_phrase_end(words, start)).is_in("subject_pronoun")
    if not may_have_gap and not has_second_subject and words[start].text != "what":
        words.insert(index + 1, create_word("from", Category.PREPOSITION))


@triggered_by("off")
def _mark_source_after_off(words: list[Word], index: int) -> None:
    """Turn "get off the train" into "get off from the train"."""
    verb, word, following = get_neighbors(words, index)
    if word.text == "off" and verb.lemma in ("get", "come") and following.category in SPECIFIER_CATEGORIES:
        head = words[find_noun_phrase_end(words, index + 1) - 1]
        if not head.is_in("time_noun", "weekday") and head.text != "phone":
            words.insert(index + 1, create_word("from", Category.PREPOSITION))


@triggered_by("let")
def _restore_motion_verb(words: list[Word], index: int) -> None:
    """Turn "let the cat into the room" into "let the cat enter into the room"."""
    end = find_noun_phrase_end(words, index + 1) if words[index].lemma == "let" else index
    if end > index + 1 and get_word(words, end).text in ("into", "inside"):
        words.insert(end, create_verb("enter"))


@triggered_by("missing")
def _rewrite_shortage(words: list[Word], index: int) -> None:
    """Turn "we are missing a fork" into "is lacking us a fork"."""
    subject, copula, following = get_word(words, index - 2), get_word(words, index - 1), get_word(words, index + 1)
    is_indefinite = following.text in ("a", "an", "something") or following.category is Category.NUMBER
    if words[index].text == "missing" and copula.lemma == "be" and subject.text in ("i", "we") and is_indefinite:
        experiencer = create_word("me" if subject.text == "i" else "us", Category.PRONOUN, [subject])
        words[index - 2 : index + 1] = [
            create_word("it", Category.PRONOUN),
            copula,
            create_verb("lacking", [words[index]]),
            experiencer,
        ]


@triggered_by("by")
def _rewrite_brief_visit(words: list[Word], index: int) -> None:
    """Turn "stop by the bakery" into "pass at the bakery"."""
    verb = get_word(words, skip_adverbs(words, index - 1, -1))
    is_visit = words[index].text == "by" and verb.category is Category.VERB and verb.lemma in VISIT_VERBS
    if is_visit and verb.inflection is not Inflection.PARTICIPLE:
        end = find_noun_phrase_end(words, index + 1)
        is_destination = get_word(words, index + 1).category in SPECIFIER_CATEGORIES or words[end - 1].text == "'s"
        if is_destination and not words[end - 1].is_in("time_noun"):
            verb.text = verb.lemma = "pass"
            verb.source_text = join_source_text([verb, words[index]])
            words[index] = create_word("at", Category.PREPOSITION)


ARGUMENT_RULES = (
    _extend_plural_addressee,
    _rewrite_singular_their,
    _rewrite_exclusive_cleft,
    _mark_departure_place,
    _mark_source_after_off,
    _restore_motion_verb,
    _rewrite_shortage,
    _rewrite_brief_visit,
)
