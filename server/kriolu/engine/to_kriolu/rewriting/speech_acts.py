"""Rewriting of suggestions, requests and wishes into plain clauses, once questions are in declarative order."""

from kriolu.engine.to_kriolu.analysis.noun_spans import find_extended_phrase_end, find_noun_phrase_end
from kriolu.engine.to_kriolu.analysis.tagging import create_verb
from kriolu.engine.to_kriolu.rules import triggered_by
from kriolu.engine.to_kriolu.words import (
    CLAUSE_SEPARATORS,
    OBJECT_START_CATEGORIES,
    PAUSE_CATEGORIES,
    Category,
    Inflection,
    Word,
    create_word,
    find_clause_end,
    get_neighbors,
    get_word,
    has_finite_verb,
    join_source_text,
    matches_texts,
    skip_adverbs,
    starts_clause,
)


@triggered_by("let")
def _rewrite_let_us(words: list[Word], index: int) -> None:
    """Turn "let's go" into "we go", with a verb that takes no marker."""
    is_contraction = not get_word(words, index + 1).source_text
    if not matches_texts(words, index, "let", "us") or not (is_contraction or starts_clause(words, index)):
        return
    if get_word(words, index + 2).text == "all" and get_word(words, index + 3).category is Category.VERB:
        adverb = create_word("together", Category.ADVERB, [words.pop(index + 2)])
        if all(word.text != "together" for word in words):
            words.insert(find_clause_end(words, index), adverb)
    verb = get_word(words, skip_adverbs(words, index + 2))
    if verb.category is Category.VERB and verb.text != "know":
        verb.inflection = Inflection.BARE
        words[index : index + 2] = [create_word("we", Category.PRONOUN, words[index : index + 2])]
        _extend_suggestion(words, index)


def _extend_suggestion(words: list[Word], start: int) -> None:
    """Give "rest" its own "we" in "let's eat something and rest"."""
    end = find_clause_end(words, start)
    verb = get_word(words, end + 1)
    is_coordinated = get_word(words, end).text == "and" and words[end - 1].lemma not in ("go", "come")
    if is_coordinated and verb.category is Category.VERB and verb.inflection is Inflection.BASE:
        verb.inflection = Inflection.BARE
        words.insert(end + 1, create_word("we", Category.PRONOUN))


@triggered_by("can", "could", "may")
def _rewrite_requested_object(words: list[Word], index: int) -> None:
    """Turn the question "I can have a towel?" into "you can give me a towel?"."""
    subject, modal, verb = get_neighbors(words, index)
    is_request = modal.is_inverted and modal.text in ("can", "could", "may") and subject.text in ("i", "we")
    object_end = find_noun_phrase_end(words, index + 2)
    is_thing = object_end > index + 2 and not words[object_end - 1].is_in("event_noun", "activity_noun")
    if (
        is_request
        and verb.text in ("have", "get")
        and is_thing
        and get_word(words, object_end).text not in ("at", "in", "here", "to")
        and index == 1
    ):
        recipient = create_word("me" if subject.text == "i" else "us", Category.PRONOUN, [subject])
        words[index - 1 : index + 2] = [
            create_word("you", Category.PRONOUN),
            modal,
            create_verb("give", [verb]),
            recipient,
        ]


@triggered_by("here", "there")
def _rewrite_presentation(words: list[Word], index: int) -> None:
    """Turn "here is your key" into "your key is here", and "there she is" into "she is there"."""
    place, following = words[index], get_word(words, index + 1)
    if place.text not in ("here", "there") or place.category is not Category.ADVERB or not starts_clause(words, index):
        return
    is_inverted = following.lemma == "be"
    subject_start = index + 1 + is_inverted
    subject_end = find_extended_phrase_end(words, subject_start)
    copula, end = (following, subject_end) if is_inverted else (get_word(words, subject_end), subject_end + 1)
    if subject_end > subject_start and copula.lemma == "be" and get_word(words, end).category in CLAUSE_SEPARATORS:
        words[index:end] = [*words[subject_start:subject_end], copula, place]


@triggered_by("nice", "good", "great", "lovely", "wonderful")
def _rewrite_good_wish(words: list[Word], index: int) -> None:
    """Turn the command "have a nice weekend" into "good weekend"."""
    adjective, noun = get_word(words, index + 2), get_word(words, index + 3)
    is_wish = (
        index == 0
        and matches_texts(words, 0, "have", "a")
        and adjective.text in ("nice", "good", "great", "lovely", "wonderful")
    )
    if is_wish and noun.is_in("event_noun", "time_noun", "weekday") and noun.text != "time":
        words[:3] = [create_word("good", Category.ADJECTIVE, words[:3])]


@triggered_by("see")
def _rewrite_farewell(words: list[Word], index: int) -> None:
    """Turn "see you at the party" into "we will see each other at the party"."""
    following = get_word(words, index + 2)
    is_scheduled = following.category in (Category.PREPOSITION, Category.ADVERB) or following.is_in(
        "deictic_time", "weekday"
    )
    if (
        matches_texts(words, index, "see", "you")
        and is_scheduled
        and get_word(words, index - 1).category in PAUSE_CATEGORIES
    ):
        words[index + 1] = create_word("each other", Category.PRONOUN, [words[index + 1]])
        words[index:index] = [create_word("we", Category.PRONOUN), create_word("will", Category.MODAL)]


@triggered_by("no")
def _rewrite_absence(words: list[Word], index: int) -> None:
    """Turn the verbless "still no water" into "there is still no water"."""
    start = index + (words[index].text == "still")
    if index > 0 or get_word(words, start).text != "no" or words[start].category is not Category.DETERMINER:
        return
    following = get_word(words, find_noun_phrase_end(words, start))
    is_located = following.is_in("place_adverb", "place_preposition", "deictic_time") or following.text == "yet"
    if (start > index or is_located) and not has_finite_verb(words[: find_clause_end(words, start)]):
        words[:0] = [create_word("there", Category.EXISTENTIAL), create_verb("is")]


@triggered_by("make")
def _rewrite_attendance(words: list[Word], index: int) -> None:
    """Turn "I can't make it" into "I can't go"."""
    modal = get_word(words, skip_adverbs(words, index - 1, -1))
    if modal.text == "will" and matches_texts(words, index - 1, "not", "make", "it"):
        if get_word(words, index + 2).category in (*CLAUSE_SEPARATORS, Category.PREPOSITION):
            words[index : index + 2] = [create_verb("arrive", words[index : index + 2])]
        return
    has_modal = modal.text in ("can", "could")
    following = get_word(words, index + 2)
    is_complete = (
        following.category in CLAUSE_SEPARATORS
        or following.is_in("deictic_time", "weekday")
        or following.text in ("to", "on")
    )
    if has_modal and is_complete and matches_texts(words, index, "make", "it"):
        words[index : index + 2] = [create_verb("go", words[index : index + 2])]


@triggered_by("doing")
def _rewrite_wellbeing_question(words: list[Word], index: int) -> None:
    """Turn "how your mother is doing at work" into "how your mother is at work"."""
    copula_index = find_extended_phrase_end(words, index + 1) if words[index].text == "how" else index
    if copula_index <= index + 1 or get_word(words, copula_index).lemma != "be":
        return
    following = get_word(words, copula_index + 2)
    has_object = following.category in OBJECT_START_CATEGORIES and not get_word(words, copula_index + 3).is_in(
        "time_noun"
    )
    if get_word(words, copula_index + 1).text == "doing" and not has_object:
        words[copula_index].source_text = join_source_text([words[copula_index], words.pop(copula_index + 1)])


@triggered_by("thank")
def _rewrite_thanks(words: list[Word], index: int) -> None:
    """Read a "thank you" that has no subject as a formula, as in "I got it thank you"."""
    previous = get_word(words, skip_adverbs(words, index - 1, -1))
    has_subject = previous.text in ("i", "we", "to", "and") or previous.category is Category.MODAL
    if matches_texts(words, index, "thank", "you") and not has_subject:
        words[index : index + 2] = [create_word("thank you (formula)", Category.INTERJECTION, words[index : index + 2])]


@triggered_by("about")
def _rewrite_proposal(words: list[Word], index: int) -> None:
    """Turn "how about tomorrow morning" into "and tomorrow morning"."""
    is_proposal = words[index].text in ("how", "what") and get_word(words, index + 1).text == "about"
    if not is_proposal or not starts_clause(words, index):
        return
    verb = get_word(words, index + 3)
    if get_word(words, index + 2).is_in("subject_pronoun") and verb.category is Category.VERB:
        words[index : index + 2] = [
            create_word("how about (proposal)", Category.SUBORDINATOR, words[index : index + 2])
        ]
    else:
        words[index : index + 2] = [create_word("and", Category.CONJUNCTION, words[index : index + 2])]


SPEECH_ACT_RULES = (
    _rewrite_proposal,
    _rewrite_thanks,
    _rewrite_wellbeing_question,
    _rewrite_absence,
    _rewrite_attendance,
    _rewrite_let_us,
    _rewrite_requested_object,
    _rewrite_presentation,
    _rewrite_good_wish,
    _rewrite_farewell,
)
