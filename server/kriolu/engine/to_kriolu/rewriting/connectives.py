"""Rewriting of the English words that join clauses, where Kriolu has another word for one of their senses."""

from kriolu.engine.to_kriolu.analysis.noun_spans import find_noun_phrase_end, starts_noun_phrase
from kriolu.engine.to_kriolu.analysis.tagging import set_category
from kriolu.engine.to_kriolu.grammar import PRONOUN_PERSONS
from kriolu.engine.to_kriolu.rules import triggered_by
from kriolu.engine.to_kriolu.words import (
    PAUSE_CATEGORIES,
    Category,
    Inflection,
    Word,
    create_word,
    ends_with_question_mark,
    get_neighbors,
    get_word,
    has_finite_verb,
    matches_texts,
    replace_verb,
    skip_adverbs,
    starts_clause,
)

CLAUSE_OPENERS = {("good", "thing"): "good thing (relief)", ("no", "wonder"): "no wonder (inference)"}
POSSESSIVES_BY_OBJECT_PRONOUN = {
    "you": "your",
    "you all": "your",
    "him": "his",
    "her": "her",
    "them": "their",
    "me": "my",
}


@triggered_by("thing", "wonder")
def _rewrite_evaluative_opener(words: list[Word], index: int) -> None:
    """Read "good thing" and "no wonder" as conjunctions where a clause follows."""
    text = CLAUSE_OPENERS.get((words[index].text, get_word(words, index + 1).text))
    start = index - 3 if index >= 3 and matches_texts(words, index - 3, "it", "is", "a") else index
    if text and starts_clause(words, start):
        end = index + 2 + (get_word(words, index + 2).text == "that")
        subject_end = find_noun_phrase_end(words, end)
        if subject_end > end and get_word(words, skip_adverbs(words, subject_end)).is_finite:
            words[start:end] = [create_word(text, Category.SUBORDINATOR, words[start:end])]


@triggered_by("or")
def _rewrite_warning_or(words: list[Word], index: int) -> None:
    """Read the "or" of "hurry or you will miss it" as "otherwise"."""
    if words[index].text != "or" or ends_with_question_mark(words) or words[0].text == "either":
        return
    start = index + 1 + (get_word(words, index + 1).text == "else")
    verb_index = find_noun_phrase_end(words, start)
    is_predicted = get_word(words, verb_index).text == "will" or matches_texts(words, verb_index + 1, "going", "to")
    is_alternative = words[0].text == "will" or any(word.text in ("will", "whether", "if") for word in words[1:index])
    if verb_index > start and is_predicted and has_finite_verb(words[:index]) and not is_alternative:
        words[index:start] = [create_word("or (warning)", Category.SUBORDINATOR, words[index:start])]


@triggered_by("but")
def _rewrite_exception(words: list[Word], index: int) -> None:
    """Read the "but" of "everyone but Ana" as "except"."""
    previous, word, following = get_neighbors(words, index)
    if word.text != "but" or following.is_in("nominative_pronoun") or not starts_noun_phrase(words, index + 1):
        return
    is_subject = previous.text in ("everyone", "everybody") and starts_clause(words, index - 1)
    is_object = (
        previous.text in ("everyone", "everybody", "everything", "anything", "all")
        or get_word(words, index - 2).text == "every"
    )
    if is_subject or (is_object and following.text != "no" and not has_finite_verb(words[index:])):
        words[index] = create_word("but (exception)", Category.PREPOSITION, [word])


@triggered_by("still")
def _rewrite_concessive_still(words: list[Word], index: int) -> None:
    """Read the "still" of "he was sick but he still went" as "even so"."""
    verb = get_word(words, index + 1)
    is_event = verb.inflection is Inflection.PAST and not verb.is_in("auxiliary", "stative_verb", "mental_verb")
    if words[index].text == "still" and is_event and get_word(words, index - 2).text in ("but", "and"):
        words[index] = create_word("still (concession)", Category.ADVERB, [words[index]])


@triggered_by("want", "like", "mind", "appreciate")
def _rewrite_gerund_with_subject(words: list[Word], index: int) -> None:
    """Turn "want us playing" into "want us to play", and "mind you staying" into "mind if you stay"."""
    verb, pronoun, gerund = get_neighbors(words, index)
    if pronoun.category is not Category.PRONOUN or gerund.inflection is not Inflection.GERUND:
        return
    subject = create_word(PRONOUN_PERSONS.get(pronoun.text, pronoun.text), Category.PRONOUN, [pronoun])
    if verb.lemma in ("want", "like") and verb.category is Category.VERB:
        replace_verb(words, index + 1, gerund.lemma, Inflection.BASE)
        words.insert(index + 1, create_word("to", Category.INFINITIVE))
    elif verb.lemma in ("mind", "appreciate"):
        replace_verb(words, index + 1, gerund.lemma, Inflection.BASE if verb.lemma == "mind" else Inflection.PAST)
        words[index : index + 1] = [
            create_word("if" if verb.lemma == "mind" else "because", Category.SUBORDINATOR),
            subject,
        ]


@triggered_by(classes=["distributive_subject"])
def _mark_third_person_command(words: list[Word], index: int) -> None:
    """Mark the verb of "everybody sit down" as bare, since the present tense would be "sits"."""
    subject, verb = words[index], get_word(words, index + 1)
    is_command = (
        verb.category is Category.VERB
        and verb.inflection is Inflection.BASE
        and not verb.is_in("auxiliary", "invariant_past_verb")
    )
    is_indefinite = subject.is_in("distributive_subject") and subject.category is Category.PRONOUN
    if is_command and is_indefinite and starts_clause(words, index) and not ends_with_question_mark(words):
        if subject.text == "nobody":
            words.insert(index + 1, create_word("not", Category.NEGATION))
        verb.inflection = Inflection.BARE


@triggered_by("of")
def _rewrite_evaluated_agent(words: list[Word], index: int) -> None:
    """Turn "kind of you to come" into "kind of your part come", with a bare verb."""
    adjective, word, pronoun = get_neighbors(words, index)
    possessive = POSSESSIVES_BY_OBJECT_PRONOUN.get(pronoun.text)
    if word.text != "of" or not possessive or not adjective.is_in("conduct_adjective"):
        return
    set_category(adjective, Category.ADJECTIVE)
    if get_word(words, index + 2).category is Category.INFINITIVE:
        del words[index + 2]
        words[index + 2].inflection = Inflection.BARE
    words[index + 1 : index + 2] = [
        create_word(possessive, Category.POSSESSIVE, [pronoun]),
        create_word("part", Category.NOUN),
    ]


@triggered_by("because", "when")
def _rewrite_demonstrative_cleft(words: list[Word], index: int) -> None:
    """Turn "that is because" into "it is because", and "that is when I left" into "it was then that I left"."""
    if not starts_clause(words, index) or words[index].text != "that" or get_word(words, index + 1).lemma != "be":
        return
    conjunction = get_word(words, index + 2)
    if conjunction.text == "because":
        words[index] = create_word("it", Category.PRONOUN, [words[index]])
    elif conjunction.text == "when" and get_word(words, index + 3).category not in PAUSE_CATEGORIES:
        words[index : index + 3] = [
            create_word("that is when (cleft)", Category.SUBORDINATOR, words[index : index + 3])
        ]


@triggered_by("thanks")
def _rewrite_causal_thanks(words: list[Word], index: int) -> None:
    """Read the "thanks to" of "thanks to you we have a roof" as a preposition of cause."""
    if index > 0 or not matches_texts(words, 0, "thanks", "to") or get_word(words, 2).text == "god":
        return
    start = find_noun_phrase_end(words, 2)
    start += get_word(words, start).text == ","
    subject_end = find_noun_phrase_end(words, start)
    if subject_end > start and not words[start].is_in("relative_word") and get_word(words, subject_end).is_finite:
        words[:2] = [create_word("thanks to (cause)", Category.PREPOSITION, words[:2])]


CONNECTIVE_RULES = (
    _rewrite_evaluative_opener,
    _rewrite_warning_or,
    _rewrite_exception,
    _rewrite_concessive_still,
    _rewrite_gerund_with_subject,
    _mark_third_person_command,
    _rewrite_evaluated_agent,
    _rewrite_demonstrative_cleft,
    _rewrite_causal_thanks,
)
