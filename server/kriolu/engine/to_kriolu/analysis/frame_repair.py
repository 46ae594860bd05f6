"""Rules that read a noun as a verb in the positions where English allows only a verb."""

from collections.abc import Sequence

from kriolu.engine.to_kriolu.analysis.noun_spans import find_modified_phrase_end, find_noun_phrase_end
from kriolu.engine.to_kriolu.analysis.tagging import set_category
from kriolu.engine.to_kriolu.analysis.verb_forms import can_be_verb, has_base_form, is_past_form
from kriolu.engine.to_kriolu.rules import triggered_by
from kriolu.engine.to_kriolu.words import (
    NOMINAL_CATEGORIES,
    OBJECT_START_CATEGORIES,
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


@triggered_by(classes=["causative_verb"])
def _repair_verb_after_causee(words: Sequence[Word], index: int) -> None:
    """Read the last word as a verb in "help your sister study" and "I heard the baby laugh"."""
    causee, word, following = get_neighbors(words, index)
    if word.category is not Category.NOUN or not (causee.is_in("person_noun") or causee.text in ("her", "family")):
        return
    verb = find_earlier_verb(words, index)
    if not verb.is_in("causative_verb") or not can_be_verb(word) or not has_base_form(word) or following.is_finite:
        return
    is_action = word.is_in("serial_complement", "intransitive_verb", "usual_predicate")
    is_permitted = verb.lemma in ("help", "let", "watch") and causee.text != "her"
    if (is_action or is_permitted) and find_noun_phrase_end(words, words.index(verb) + 1) > index:
        set_category(word, Category.VERB)
        causee.category = Category.PRONOUN if causee.text == "her" else causee.category


@triggered_by("to")
def _repair_infinitive(words: Sequence[Word], index: int) -> None:
    """Read the verb in "I sat down to rest", since a count noun after the preposition would have a determiner."""
    marker, word, following = get_neighbors(words, index)
    if marker.text != "to" or word.category is Category.VERB or not can_be_verb(word) or not has_base_form(word):
        return
    governor = get_word(words, index - 2)
    is_range = governor.text == word.text or any(each.text == "from" for each in words[max(index - 4, 0) : index])
    if is_range or word.is_capitalized or governor.is_in("relational_word", "word_before_to"):
        return
    is_evaluated = governor.category is Category.ADJECTIVE or governor.text in ("here", "there", "time")
    has_object = following.category in SPECIFIER_CATEGORIES or (word.text, following.text) == ("hand", "in")
    is_noun = word.is_in("destination_noun", "person_noun") or (word.is_in("bare_noun") and not has_object)
    is_noun = (is_noun and not (is_evaluated and word.text == "work")) or governor.text == "promoted"
    is_modifier = word.category is Category.ADJECTIVE and following.category in NOMINAL_CATEGORIES
    if not is_noun and not is_modifier and not following.is_finite:
        set_category(word, Category.VERB)
        set_category(marker, Category.INFINITIVE)


@triggered_by("say", "hear", "think", "know")
def _repair_reported_past(words: Sequence[Word], index: int) -> None:
    """Read "called" as a past tense in "she said the man called last week"."""
    if words[index].lemma not in ("say", "hear", "think", "know") or words[index].category is not Category.VERB:
        return
    end = find_noun_phrase_end(words, index + 1)
    verb, following = get_word(words, end), get_word(words, end + 1)
    has_subject = end > index + 1 or words[0].is_in("question_word")
    is_participle = following.text == "by" or (verb.text in ("called", "named") and following.is_capitalized)
    if has_subject and is_past_form(verb) and not is_participle and not has_finite_verb(words[end:]):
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
    has_determined_object = get_word(words, index - 3).category in SPECIFIER_CATEGORIES
    follows_predicate |= has_determined_object and get_word(words, index + 1).category is Category.NOUN
    follows_predicate &= not verb.is_in("linking_verb", "auxiliary")
    has_object = get_word(words, index + 1).category in OBJECT_START_CATEGORIES and verb.lemma != "be"
    if verb.inflection is Inflection.PAST and (follows_predicate or has_object):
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
    _repair_infinitive,
    _repair_reported_past,
    _repair_past_after_adverb,
    _repair_questioned_adjective,
)
