"""Rewriting of complements that Kriolu orders differently from English, or must state in full."""

from kriolu.engine.to_kriolu.analysis.noun_spans import find_noun_phrase_end
from kriolu.engine.to_kriolu.analysis.tagging import create_verb, set_category
from kriolu.engine.to_kriolu.rules import triggered_by
from kriolu.engine.to_kriolu.words import (
    CLAUSE_SEPARATORS,
    NOMINAL_CATEGORIES,
    Category,
    Inflection,
    Word,
    create_word,
    find_clause_end,
    find_earlier_verb,
    get_neighbors,
    get_word,
    join_source_text,
    matches_texts,
)


@triggered_by("ask")
def _move_requested_institution(words: list[Word], index: int) -> None:
    """Turn "ask the bank for a loan" into "ask for a loan at the bank"."""
    if words[index].lemma != "ask" or words[index].category is not Category.VERB:
        return
    end = find_noun_phrase_end(words, index + 1)
    is_noun_recipient = end > index + 1 and words[end - 1].is_in("institution_noun")
    if is_noun_recipient and get_word(words, end).text == "for":
        request_end = find_noun_phrase_end(words, end + 1)
        source = [create_word("at", Category.PREPOSITION), *words[index + 1 : end]]
        words[index + 1 : request_end] = [*words[end:request_end], *source]


@triggered_by("one", "ones")
def _expand_reduced_relative(words: list[Word], index: int) -> None:
    """Turn "the one raising you" into "the one that is raising you"."""
    previous, word, following = get_neighbors(words, index)
    is_gerund = (
        following.has_gerund_suffix and Category.VERB in following.readings and not following.is_in("noun_in_ing")
    )
    if previous.text == "the" and word.text in ("one", "ones") and is_gerund:
        set_category(following, Category.VERB)
        words[index + 1 : index + 1] = [create_word("that", Category.SUBORDINATOR), create_verb("is")]


@triggered_by("while")
def _remove_subjectless_while(words: list[Word], index: int) -> None:
    """Turn "I fell while running" into "I fell running", since enkuantu needs a subject."""
    previous, word, following = get_neighbors(words, index)
    is_medial = previous.category not in CLAUSE_SEPARATORS and not previous.is_in("article")
    if word.text == "while" and is_medial and following.inflection is Inflection.GERUND:
        following.source_text = join_source_text([words.pop(index), following])
        previous.ends_phrase = True


@triggered_by("whose")
def _postpose_whose(words: list[Word], index: int) -> None:
    """Turn "whose son are you" into "you are son of who", and "whose car broke" into "car of who broke"."""
    if words[index].text != "whose" or index != (words[0].category is Category.PREPOSITION):
        return
    end = find_noun_phrase_end(words, index)
    verb, subject, following = (get_word(words, end + offset) for offset in range(3))
    if end == index + 1 or not verb.is_finite:
        return
    noun = words[index + 1 : end]
    preposition = create_word("of", Category.PREPOSITION)
    if verb.lemma == "be" and subject.is_in("subject_pronoun") and following.text == "?":
        owner = create_word("who (owner)", Category.PRONOUN, [words[index]])
        words[index : end + 2] = [subject, verb, *noun, preposition, owner]
    elif subject.text != "it" and words[find_clause_end(words, end) - 1].text not in ("on", "in"):
        owner = create_word("who", Category.QUESTION_WORD, [words[index]])
        words[index:end] = [*noun, preposition, owner]


@triggered_by("from", "in", "on")
def _front_origin_preposition(words: list[Word], index: int) -> None:
    """Turn "forget where you came from" into "forget from where you came"."""
    if (
        index == 0
        or words[index].text not in ("where", "which", "what")
        or words[index - 1].category is Category.PREPOSITION
    ):
        return
    start = max(find_noun_phrase_end(words, index), index + 1)
    end = find_noun_phrase_end(words, start)
    preposition = get_word(words, end + 1)
    is_locative = end > start and get_word(words, end).is_in("locative_verb")
    is_stranded = preposition.text == "from" or (preposition.text in ("in", "on") and start > index + 1)
    if is_locative and is_stranded and get_word(words, end + 2).category in CLAUSE_SEPARATORS:
        set_category(preposition, Category.PREPOSITION)
        words.insert(index, words.pop(end + 1))


@triggered_by("not")
def _rewrite_negated_unit(words: list[Word], index: int) -> None:
    """Turn "not a drop has fallen" into "no drop has fallen"."""
    if index == 0 and (matches_texts(words, 0, "not", "a") or matches_texts(words, 0, "not", "one")):
        end = 2 + (get_word(words, 2).text == "single")
        if get_word(words, end).category in NOMINAL_CATEGORIES and any(word.is_finite for word in words):
            words[:end] = [create_word("no", Category.DETERMINER, words[:end])]


@triggered_by(classes=["address_noun"])
def _restore_relative_pronoun(words: list[Word], index: int) -> None:
    """Turn "the house Dad built" into "the house that Dad built"."""
    antecedent, subject, verb = get_neighbors(words, index)
    is_definite = antecedent.category is Category.NOUN and get_word(words, index - 2).text == "the"
    is_past = verb.category is Category.VERB and verb.inflection in (Inflection.PAST, Inflection.PARTICIPLE)
    if is_definite and is_past and subject.is_in("address_noun") and not antecedent.is_in("time_noun"):
        verb.inflection = Inflection.PAST
        words.insert(index, create_word("that", Category.SUBORDINATOR))


@triggered_by("id")
def _expand_id(words: list[Word], index: int) -> None:
    """Turn "your ID" into "your identity card"."""
    if words[index].text == "id" and get_word(words, index + 1).category is not Category.NOUN:
        words[index : index + 1] = [
            create_word("identity", Category.NOUN, [words[index]]),
            create_word("card", Category.NOUN),
        ]


@triggered_by("all")
def _rewrite_sole_remainder(words: list[Word], index: int) -> None:
    """Merge the opening of "all that is missing is the meat" into one adverb."""
    if not matches_texts(words, index, "all", "that") or get_word(words, index + 3).text not in ("left", "missing"):
        return
    if get_word(words, index + 4).lemma == "be":
        end = index + 5 + (get_word(words, index + 5).category is Category.INFINITIVE)
        if end > index + 5:
            words[end].inflection = Inflection.BARE
        words[index:end] = [create_word("all that is left (remainder)", Category.ADVERB, words[index:end])]


@triggered_by("by")
def _mark_means_of_transport(words: list[Word], index: int) -> None:
    """Keep the "by" of "going by car" out of the pattern "go by"."""
    if words[index].text == "by" and get_word(words, index + 1).is_in("vehicle"):
        words[index] = create_word("by (transport)", Category.PREPOSITION, [words[index]])


@triggered_by("unlocked", "locked")
def _mark_result_state(words: list[Word], index: int) -> None:
    """Read "unlocked" as a participle in "leave the door unlocked"."""
    word = words[index]
    if word.text in ("unlocked", "locked") and find_earlier_verb(words, index).lemma in ("leave", "keep"):
        word.inflection = Inflection.PARTICIPLE


@triggered_by("with", "to")
def _front_preposition_before_who(words: list[Word], index: int) -> None:
    """Turn "know who you will stay with" into "know with who you will stay"."""
    previous = get_word(words, index - 1)
    if words[index].text != "who" or not (previous.category is Category.VERB or previous.text in ("with", "me")):
        return
    last_index = find_clause_end(words, index) - 1
    is_infinitive = words[last_index].text == "to" and words[last_index - 1].lemma in ("want", "like", "need", "go")
    if words[last_index].text in ("with", "to") and not is_infinitive:
        preposition = words.pop(last_index)
        set_category(preposition, Category.PREPOSITION)
        words[index - (previous.text == preposition.text) : index] = [preposition]


@triggered_by("put")
def _remove_installation_particle(words: list[Word], index: int) -> None:
    """Turn "put in the pipes" into "put the pipes", since "in" is a particle."""
    verb, particle = words[index], get_word(words, index + 1)
    if verb.text != "put" or particle.text != "in" or verb.inflection is Inflection.PARTICIPLE:
        return
    end = find_noun_phrase_end(words, index + 2)
    if words[end - 1].is_in("fixture_noun") and not words[0].is_in("question_word"):
        verb.source_text = join_source_text([verb, words.pop(index + 1)])


COMPLEMENT_RULES = (
    _mark_result_state,
    _expand_id,
    _rewrite_sole_remainder,
    _mark_means_of_transport,
    _move_requested_institution,
    _expand_reduced_relative,
    _remove_subjectless_while,
    _postpose_whose,
    _front_origin_preposition,
    _rewrite_negated_unit,
    _restore_relative_pronoun,
    _front_preposition_before_who,
    _remove_installation_particle,
)
