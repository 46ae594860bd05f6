"""Rules that read a noun as a verb in the positions where English allows only a verb."""

from collections.abc import Sequence

from kriolu.engine.to_kriolu.analysis.noun_spans import find_modified_phrase_end, find_noun_phrase_end
from kriolu.engine.to_kriolu.analysis.tagging import set_category
from kriolu.engine.to_kriolu.analysis.verb_forms import can_be_verb, has_base_form, is_past_form
from kriolu.engine.to_kriolu.rules import triggered_by
from kriolu.engine.to_kriolu.words import (
    CLAUSE_SEPARATORS,
    SPECIFIER_CATEGORIES,
    WORD_CLASSES,
    Category,
    Inflection,
    Word,
    ends_with_question_mark,
    find_earlier_verb,
    get_neighbors,
    get_word,
    has_finite_verb,
    skip_adverbs,
    starts_clause,
)

SUBJECT_SEARCH_LIMIT = 4


def _repair_verb_after_person(words: Sequence[Word], index: int) -> None:
    """Read the verb in "Mom needs travel insurance" and "when my father drinks"."""
    word, following = words[index], get_word(words, index + 1)
    if not word.is_plural or Category.VERB not in word.readings or word.is_in("lexical_plural", "person_noun"):
        return
    subject_index = skip_adverbs(words, index - 1, -1)
    subject = get_word(words, subject_index)
    if subject.is_plural or not (subject.is_in("person_noun") or subject.category is Category.NAME):
        return
    if not _starts_subject_before(words, subject_index) or following.is_finite_auxiliary:
        return
    if following.is_finite and following.inflection is Inflection.BASE and Category.NOUN in following.readings:
        set_category(following, Category.NOUN)
    if not has_finite_verb(words[index + 1 : index + 2]):
        set_category(word, Category.VERB)


def _starts_subject_before(words: Sequence[Word], head_index: int) -> bool:
    """Return whether the noun phrase that includes `head_index` starts a clause."""
    for start in range(head_index, max(head_index - SUBJECT_SEARCH_LIMIT, -1), -1):
        opener = get_word(words, start - 1)
        is_listed = opener.text in ("and", "or", ",") and get_word(words, start - 2).category is Category.NOUN
        is_opened = (starts_clause(words, start) and not is_listed) or opener.lemma in ("think", "say", "hope", "when")
        is_opened = is_opened or (opener.is_in("time_noun", "deictic_time") and not has_finite_verb(words[:start]))
        if is_opened and find_modified_phrase_end(words, start) > head_index:
            return True
    return False


@triggered_by("help", "let", "watch")
def _repair_verb_after_causee(words: Sequence[Word], index: int) -> None:
    """Read "study" as a verb in "help your sister study"."""
    causee, word, following = get_neighbors(words, index)
    if not causee.is_in("person_noun") or word.category is not Category.NOUN or Category.VERB not in word.readings:
        return
    start = index - 1 - (get_word(words, index - 2).category in SPECIFIER_CATEGORIES)
    if get_word(words, start - 1).lemma in ("help", "let", "watch") and has_base_form(word) and not following.is_finite:
        set_category(word, Category.VERB)


@triggered_by("to")
def _repair_infinitive_after_adverb(words: Sequence[Word], index: int) -> None:
    """Read the verb in "we came here to work" and "too late to park"."""
    marker, word, _ = get_neighbors(words, index)
    if marker.text != "to" or word.category is Category.VERB or not can_be_verb(word) or not has_base_form(word):
        return
    governor = get_word(words, index - 2)
    follows_goal = governor.text in ("here", "there") and get_word(words, index - 3).text != "from"
    is_excessive = get_word(words, index - 3).text == "too" and governor.text not in ("close", "near")
    is_evaluated = governor.text in ("okay", "ok", "safe", "hard", "easy", "better", "best", "possible", "time")
    if (follows_goal or is_excessive or is_evaluated) and word.text not in (
        "school",
        "church",
        "market",
        "bed",
        "class",
        "people",
    ):
        set_category(word, Category.VERB)
        set_category(marker, Category.INFINITIVE)


@triggered_by("and", "then")
def _repair_coordinated_verb(words: Sequence[Word], index: int) -> None:
    """Read the verb in "she comes early and waters the plants" and "eat first and then shop"."""
    previous, word, following = get_neighbors(words, index)
    if previous.text not in ("and", "then") or word.category is not Category.NOUN or Category.VERB not in word.readings:
        return
    verb = find_earlier_verb(words, index)
    agrees = verb.inflection is (Inflection.PRESENT if word.is_plural else Inflection.BASE)
    if verb.category is not Category.VERB or not agrees or verb.is_in("auxiliary"):
        return
    has_object = following.is_in("article", "possessive_determiner") and not has_finite_verb(words[index + 1 :])
    conjunct = get_word(words, index - 2 - (previous.text == "then"))
    follows_adverb = conjunct.category is Category.ADVERB and following.category is not Category.NOUN
    if has_object or (follows_adverb and not following.is_finite):
        set_category(word, Category.VERB)


@triggered_by("home", "outside", "inside", "upstairs", "downstairs", "work", "church", "school", "bed")
def _repair_gerund_after_place(words: Sequence[Word], index: int) -> None:
    """Read "cooking" as a verb in "she is at home cooking"."""
    place, word, _ = get_neighbors(words, index)
    is_activity = word.has_gerund_suffix and Category.VERB in word.readings and not word.is_in("noun_in_ing")
    is_located = place.is_in("place_adverb") or (
        place.is_in("destination_noun") and get_word(words, index - 2).text in ("at", "in")
    )
    if is_activity and is_located and find_earlier_verb(words, index).lemma in ("be", "stay"):
        set_category(word, Category.VERB)


def _repair_counted_command(words: Sequence[Word], index: int) -> None:
    """Read "book" as a verb in "book two rooms"."""
    word = words[index]
    if index > 0 or get_word(words, 1).category is not Category.NUMBER or not get_word(words, 2).is_plural:
        return
    if can_be_verb(word) and has_base_form(word) and not has_finite_verb(words):
        set_category(word, Category.VERB)


@triggered_by("saw", "found")
def _repair_perceived_compound(words: Sequence[Word], index: int) -> None:
    """Read "plans" as a noun in "I saw the house plans", since the clause has no present tense."""
    previous, word, following = get_neighbors(words, index)
    is_present = (
        word.inflection is Inflection.PRESENT and not word.is_in("auxiliary") and Category.NOUN in word.readings
    )
    is_final = following.category in CLAUSE_SEPARATORS or following.is_in("deictic_time")
    if (
        is_present
        and is_final
        and previous.category is Category.NOUN
        and get_word(words, index - 3).text in ("saw", "found")
    ):
        set_category(word, Category.NOUN)


@triggered_by("say", "hear", "think", "know")
def _repair_reported_past(words: Sequence[Word], index: int) -> None:
    """Read "called" as a past tense in "she said the man called last week"."""
    if words[index].lemma not in ("say", "hear", "think", "know") or words[index].category is not Category.VERB:
        return
    end = find_noun_phrase_end(words, index + 1)
    verb = get_word(words, end)
    is_naming = verb.text in ("called", "named") and get_word(words, end + 1).is_capitalized
    if (
        (end > index + 1 or words[0].is_in("question_word"))
        and is_past_form(verb)
        and not is_naming
        and not has_finite_verb(words[end:])
        and get_word(words, end + 1).text != "by"
    ):
        set_category(verb, Category.VERB, Inflection.PAST)


@triggered_by("and")
def _repair_past_after_adverb(words: Sequence[Word], index: int) -> None:
    """Read "cooked" as a past tense in "he came home and cooked fish"."""
    previous, word, _ = get_neighbors(words, index)
    if previous.text != "and" or word.category is not Category.ADJECTIVE or not is_past_form(word):
        return
    verb = find_earlier_verb(words, index)
    conjunct = get_word(words, index - 2)
    follows_predicate = conjunct.category in (Category.ADVERB, Category.VERB) or conjunct.is_in(
        "object_pronoun", "destination_noun"
    )
    if verb.inflection is Inflection.PAST and not verb.is_in("linking_verb") and follows_predicate:
        set_category(word, Category.VERB, Inflection.PAST)


@triggered_by("be")
def _repair_questioned_adjective(words: Sequence[Word], index: int) -> None:
    """Read "cold" as the predicate of "is the room cold?"."""
    is_question = words[index].lemma == "be" and ends_with_question_mark(words)
    if not is_question or not (starts_clause(words, index) or get_word(words, index - 1).text == "why"):
        return
    if get_word(words, index + 1).text not in ("the", "my", "your", "his", "her", "our", "their"):
        return
    predicate_index = skip_adverbs(words, len(words) - 2, -1)
    predicate_index += get_word(words, predicate_index + 1).is_in("questioned_adjective")
    predicate = words[predicate_index]
    follows_subject = (
        index + 3 <= skip_adverbs(words, predicate_index - 1, -1) + 1 <= find_noun_phrase_end(words, index + 1)
    )
    if follows_subject and predicate.text in WORD_CLASSES["questioned_adjective"]:
        set_category(predicate, Category.ADJECTIVE)


FRAME_REPAIR_RULES = (
    _repair_verb_after_person,
    _repair_verb_after_causee,
    _repair_infinitive_after_adverb,
    _repair_coordinated_verb,
    _repair_gerund_after_place,
    _repair_counted_command,
    _repair_perceived_compound,
    _repair_reported_past,
    _repair_past_after_adverb,
    _repair_questioned_adjective,
)
