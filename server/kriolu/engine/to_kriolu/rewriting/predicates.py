"""Rewriting of English predicates that Kriolu builds differently, once questions are in declarative order."""

from kriolu.engine.to_kriolu.analysis.noun_spans import (
    find_extended_phrase_end,
    find_noun_phrase_end,
    starts_noun_phrase,
)
from kriolu.engine.to_kriolu.analysis.tagging import create_verb, set_category
from kriolu.engine.to_kriolu.grammar import PRONOUN_PERSONS
from kriolu.engine.to_kriolu.rules import triggered_by
from kriolu.engine.to_kriolu.words import (
    NOMINAL_CATEGORIES,
    WORD_CLASSES,
    Category,
    Inflection,
    Word,
    create_word,
    find_earlier_verb,
    get_neighbors,
    get_word,
    has_finite_verb,
    matches_texts,
    replace_verb,
    skip_adverbs,
    starts_clause,
)


@triggered_by("able")
def _rewrite_past_ability(words: list[Word], index: int) -> None:
    """Turn "was able to pay" into "did manage to pay"."""
    able_index = skip_adverbs(words, index + 1)
    if words[index].text in ("was", "were") and matches_texts(words, able_index, "able", "to"):
        words[index], words[able_index] = create_verb("did", [words[index]]), create_verb("manage", [words[able_index]])


@triggered_by("call")
def _rewrite_name_question(words: list[Word], index: int) -> None:
    """Turn "what you do call this" into "how you do call this"."""
    is_naming = get_word(words, index + 2).is_inverted and get_word(words, index + 3).text == "call"
    if words[index].text == "what" and is_naming and starts_noun_phrase(words, index + 4):
        words[index] = create_word("how", Category.QUESTION_WORD, [words[index]])


@triggered_by("that")
def _remove_question_cleft(words: list[Word], index: int) -> None:
    """Turn "who was it that called" into "who called"."""
    if not words[index].is_in("question_word") or get_word(words, index + 3).text != "that":
        return
    is_cleft = {words[index + 1].lemma, words[index + 2].lemma} == {"be", "it"}
    if is_cleft and has_finite_verb(words[index + 4 :]):
        words[index].ends_phrase = True
        del words[index + 1 : index + 4]


@triggered_by(classes=["mandative_word"])
def _rewrite_mandative_clause(words: list[Word], index: int) -> None:
    """Turn "I prefer that you stay" into "I prefer so that you stay"."""
    verb, word, _ = get_neighbors(words, index)
    if (
        word.text == "that"
        and word.category is Category.SUBORDINATOR
        and verb.is_in("mandative_word")
        and verb.text != "good"
    ):
        words[index] = create_word("so that", Category.SUBORDINATOR, [word])


@triggered_by(classes=["equated_noun"])
def _mark_equated_gerund(words: list[Word], index: int) -> None:
    """Read the -ing form of "my dream is having a house" as an infinitive, since it is no progressive."""
    subject, copula, verb = get_neighbors(words, index)
    is_equated = subject.is_in("equated_noun") and not subject.is_plural and copula.lemma == "be"
    if not is_equated or subject.text == "thing" or verb.inflection is not Inflection.GERUND:
        return
    following = get_word(words, index + 2)
    is_change = following.inflection is Inflection.COMPARATIVE or following.text in ("worse", "better", "true", "me")
    is_process = subject.text in ("plan", "problem", "idea", "solution") and verb.lemma in ("work", "grow")
    if not is_change and not is_process:
        verb.inflection = Inflection.BARE


@triggered_by("get")
def _rewrite_resultative_get(words: list[Word], index: int) -> None:
    """Turn "get the roof fixed" into "fix the roof"."""
    if words[index].lemma != "get":
        return
    end = find_noun_phrase_end(words, index + 1)
    participle = get_word(words, end)
    if end > index + 1 and participle.text in WORD_CLASSES["service_participle"]:
        verb = create_verb(participle.text, [words[index], words.pop(end)])
        verb.text, verb.inflection = verb.lemma, words[index].inflection
        words[index] = verb


@triggered_by("going")
def _mark_past_intention(words: list[Word], index: int) -> None:
    """Mark the unfulfilled plan in "I was going to call", but not the reported future in "he said he was going to"."""
    is_plan = words[index].text in ("was", "were") and matches_texts(words, index + 1, "going", "to")
    if is_plan and words[index + 2].category is Category.INFINITIVE and not has_finite_verb(words[:index]):
        words[index : index + 3] = [create_word("was going to", Category.MODAL, words[index : index + 3])]


@triggered_by("would")
def _mark_refusal(words: list[Word], index: int) -> None:
    """Turn "the car would not start" into "the car did not want to start"."""
    verb = get_word(words, index + 2)
    if not matches_texts(words, index, "would", "not") or not verb.is_in("refused_verb"):
        return
    subject = get_word(words, index - 1)
    is_third_person = subject.category in NOMINAL_CATEGORIES or subject.text in ("he", "she", "they", "it")
    is_reported = find_earlier_verb(words, index).is_in("complement_verb")
    if is_third_person and not is_reported and not any(word.text in ("if", "without", "so that") for word in words):
        words[index] = create_word("would (refusal)", Category.MODAL, [words[index]])


@triggered_by("only")
def _mark_focused_subject(words: list[Word], index: int) -> None:
    """Turn "only God knows" into "only God that knows"."""
    if words[index].text != "only" or not starts_clause(words, index) or get_word(words, index - 1).text == "if":
        return
    end = find_extended_phrase_end(words, index + 1)
    is_named = get_word(words, index + 1).is_in("subject_pronoun") or words[end - 1].is_capitalized
    if end > index + 1 and is_named and get_word(words, end).is_finite:
        words.insert(end, create_word("that", Category.SUBORDINATOR))


@triggered_by("back")
def _rewrite_homeland_origin(words: list[Word], index: int) -> None:
    """Turn "from back home" into "from homeland"."""
    if matches_texts(words, index, "from", "back", "home"):
        words[index + 1 : index + 3] = [create_word("homeland", Category.NOUN, words[index + 1 : index + 3])]


@triggered_by("you all", "you")
def _remove_prohibition_subject(words: list[Word], index: int) -> None:
    """Turn the command "you all do not go", whose order was a question's, into "do not go"."""
    is_prohibition = (
        words[index].text in ("you all", "you")
        and matches_texts(words, index + 1, "do", "not")
        and words[index + 1].is_inverted
    )
    if is_prohibition and index == 0 and words[-1].text in (".", "!"):
        words[index + 1].is_inverted = False
        del words[index]


@triggered_by("have")
def _rewrite_ordered_service(words: list[Word], index: int) -> None:
    """Turn "had the wall painted" into "ordered to paint the wall"."""
    if words[index].lemma != "have" or get_word(words, index + 1).text not in ("the", "my", "our", "his", "your", "it"):
        return
    end = find_noun_phrase_end(words, index + 1)
    participle = get_word(words, end)
    is_question = words[index].is_inverted or starts_clause(words, index)
    if participle.text in WORD_CLASSES["service_participle"] and not is_question:
        verb = create_verb(participle.text, [words.pop(end)])
        verb.text, verb.inflection = verb.lemma, Inflection.BARE
        replace_verb(words, index, "have (causative)", words[index].inflection)
        words.insert(index + 1, verb)


@triggered_by("prefer")
def _rewrite_preference(words: list[Word], index: int) -> None:
    """Turn "prefer tea to coffee" into "prefer tea than coffee"."""
    end = find_noun_phrase_end(words, index + 1) if words[index].lemma == "prefer" else index
    is_destination = get_word(words, end + 1).is_capitalized and not words[end - 1].is_capitalized
    has_preposition = get_word(words, end).text == "to" and words[end].category is Category.PREPOSITION
    if end > index + 1 and has_preposition and not is_destination:
        words[end] = create_word("than", Category.PREPOSITION, [words[end]])


@triggered_by("know", "fault", "a lot")
def _restore_that(words: list[Word], index: int) -> None:
    """Supply the "that" of "let you know we arrived", "my fault you fell" and "there is a lot I want"."""
    word, subject = words[index], get_word(words, index + 1)
    takes_clause = (
        word.text == "fault"
        or (word.text == "know" and get_word(words, index - 2).lemma == "let")
        or (word.text == "a lot" and get_word(words, index - 1).lemma in ("be", "have"))
    )
    if takes_clause and subject.is_in("subject_pronoun") and get_word(words, skip_adverbs(words, index + 2)).is_finite:
        words.insert(index + 1, create_word("that", Category.SUBORDINATOR))


@triggered_by(classes=["question_word"])
def _expand_infinitive_question(words: list[Word], index: int) -> None:
    """Turn "I do not know what to do" into "I do not know what I will do"."""
    governor, word, marker = get_neighbors(words, index)
    if not word.is_in("question_word") or word.text == "how" or marker.category is not Category.INFINITIVE:
        return
    if not governor.is_in("interrogative_verb", "question_taking_verb", "object_pronoun"):
        return
    nominals = (each for each in reversed(words[:index]) if each.category in (*NOMINAL_CATEGORIES, Category.PRONOUN))
    controller = next((each for each in nominals if each is not governor or each.category is Category.PRONOUN), word)
    if controller.text in PRONOUN_PERSONS and get_word(words, index - 2).lemma != "ask":
        subject = create_word(PRONOUN_PERSONS[controller.text], Category.PRONOUN)
        words[index + 1 : index + 2] = [subject, create_word("will", Category.MODAL, [marker])]


@triggered_by("done", "finished")
def _rewrite_personal_completion(words: list[Word], index: int) -> None:
    """Turn "you are done eating" into "you have finished eating"."""
    subject, copula = get_word(words, index - 1), words[index]
    participle_index = skip_adverbs(words, index + 1)
    participle, following = get_word(words, participle_index), get_word(words, participle_index + 1)
    is_completion = copula.lemma == "be" and participle.text in ("done", "finished") and subject.is_in("human_pronoun")
    is_activity = following.has_gerund_suffix and Category.VERB in following.readings
    if is_completion and copula.inflection is Inflection.PRESENT and (is_activity or following.text == "yet"):
        replace_verb(words, index, "have", Inflection.PRESENT)
        replace_verb(words, participle_index, "finish", Inflection.PARTICIPLE)
        if is_activity:
            set_category(following, Category.VERB)


PREDICATE_RULES = (
    _rewrite_past_ability,
    _rewrite_name_question,
    _remove_question_cleft,
    _rewrite_mandative_clause,
    _mark_equated_gerund,
    _rewrite_resultative_get,
    _mark_past_intention,
    _mark_refusal,
    _mark_focused_subject,
    _rewrite_homeland_origin,
    _remove_prohibition_subject,
    _rewrite_ordered_service,
    _rewrite_preference,
    _restore_that,
    _expand_infinitive_question,
    _rewrite_personal_completion,
)
