"""Rewriting of English verb constructions into simpler ones, once questions are in declarative order."""

from itertools import takewhile

from kriolu.engine.to_kriolu.analysis.noun_spans import find_noun_phrase_end
from kriolu.engine.to_kriolu.analysis.numerals import is_whole_number
from kriolu.engine.to_kriolu.analysis.tagging import create_verb
from kriolu.engine.to_kriolu.rules import triggered_by
from kriolu.engine.to_kriolu.words import (
    CLAUSE_SEPARATORS,
    Category,
    Inflection,
    Word,
    create_word,
    find_earlier_verb,
    get_neighbors,
    get_word,
    join_source_text,
    matches_texts,
    replace_verb,
    skip_adverbs,
)

DIMENSIONS_BY_ADJECTIVE = {"high": "height", "tall": "height", "long": "length", "wide": "width", "deep": "depth"}


@triggered_by("going")
def _rewrite_going_to(words: list[Word], index: int) -> None:
    """Turn "is going to" into "will" and "was going to" into "would"."""
    going_index = skip_adverbs(words, index + 1)
    is_future = (
        get_word(words, going_index).text == "going"
        and get_word(words, going_index + 1).category is Category.INFINITIVE
    )
    if words[index].lemma == "be" and is_future:
        modal = "would" if words[index].inflection is Inflection.PAST else "will"
        words[index] = create_word(modal, Category.MODAL, [words[index], *words[going_index : going_index + 2]])
        del words[going_index : going_index + 2]


@triggered_by("used", "use")
def _rewrite_used_to(words: list[Word], index: int) -> None:
    """Turn "used to go" into "would go" and "used to be" into "was"."""
    if matches_texts(words, index, "did", "not", "use", "to"):
        words[index : index + 3] = [words[index + 1], create_verb("used", [words[index], words[index + 2]])]
    elif matches_texts(words, index, "did", "use", "to"):
        words[index : index + 2] = [create_verb("used", words[index : index + 2])]
    if words[index].text != "used" or get_word(words, index + 1).category is not Category.INFINITIVE:
        return
    previous, verb = get_word(words, skip_adverbs(words, index - 1, -1)), get_word(words, index + 2)
    has_other_verb = any(
        word.is_finite and word.inflection is not Inflection.BASE for word in words if word is not words[index]
    )
    is_reduced_relative = (
        previous.category is Category.NOUN and not previous.is_person and has_other_verb and verb.lemma != "be"
    )
    if previous.lemma in ("be", "get") or is_reduced_relative:
        return
    if verb.lemma in ("be", "have", "like", "love") and get_word(words, index + 3).category is not Category.VERB:
        verb.source_text, verb.inflection = join_source_text(words[index : index + 3]), Inflection.PAST
        del words[index : index + 2]
    else:
        words[index : index + 2] = [create_word("would", Category.MODAL, words[index : index + 2])]


@triggered_by("got")
def _rewrite_have_got(words: list[Word], index: int) -> None:
    """Turn "have got" into "have" and "got to" into "have to"."""
    got_index = skip_adverbs(words, index + 1)
    if words[index].text in ("have", "has") and get_word(words, got_index).text == "got":
        complement = get_word(words, got_index + 1)
        if complement.category is not Category.ADJECTIVE and not complement.is_in("arrival_adverb"):
            del words[got_index]
    elif words[index].text == "got" and get_word(words, index + 1).category is Category.INFINITIVE:
        is_achieved = get_word(words, index - 1).text in ("finally", "never", "even", "he", "she")
        words[index] = create_verb("managed" if is_achieved else "have", [words[index]])


@triggered_by("been")
def _rewrite_been_to(words: list[Word], index: int) -> None:
    """Turn "have been to" into "have gone to"."""
    is_counted = (
        get_word(words, index + 2).text in ("once", "twice", "before", ".", "?")
        or get_word(words, index + 3).text == "times"
    )
    is_visit = matches_texts(words, index, "been", "there") and is_counted
    if is_visit or (matches_texts(words, index, "been", "to") and words[index + 1].category is Category.PREPOSITION):
        replace_verb(words, index, "go", Inflection.PARTICIPLE)


@triggered_by("be")
def _rewrite_bare_age(words: list[Word], index: int) -> None:
    """Turn "she is 90" into "she is 90 years old"."""
    subject = get_word(words, index - 1 - (get_word(words, index - 1).category is Category.MODAL))
    is_child = subject.text == "one" and get_word(words, index - 2).lemma in ("old", "young", "little")
    is_person = subject.is_person or subject.is_in("person_noun") or is_child
    if words[index].lemma != "be" or not is_person or subject.text in ("we", "they"):
        return
    end = skip_adverbs(words, index + 1) + 1
    number, following = get_word(words, end - 1), get_word(words, end)
    is_final = (
        following.category in CLAUSE_SEPARATORS or following.is_in("deictic_time") or following.text in ("in", "on")
    )
    if is_whole_number(number) and is_final:
        words[end:end] = [create_word("years", Category.NOUN), create_word("old", Category.ADJECTIVE)]


@triggered_by("sitting", "standing", "lying")
def _rewrite_posture(words: list[Word], index: int) -> None:
    """Read "is sitting" and "is lying on" as states."""
    word, following = words[index], get_word(words, index + 1)
    is_posture = word.text in ("sitting", "standing") or (
        word.text == "lying" and following.text in ("down", "in", "on")
    )
    host = get_word(words, skip_adverbs(words, index - 1, -1))
    is_attribute = host.category in (Category.NOUN, Category.PRONOUN) and word.category is Category.VERB
    if is_posture and (host.lemma in ("be", "stay", "remain") or is_attribute):
        end = index + 1 + (following.text in ("down", "up"))
        words[index:end] = [create_word(f"{word.text} (posture)", Category.ADJECTIVE, words[index:end])]


@triggered_by("already")
def _move_final_already(words: list[Word], index: int) -> None:
    """Turn "you ate already" into "you already ate"."""
    if words[index].text != "already" or get_word(words, index + 1).category not in CLAUSE_SEPARATORS:
        return
    clause_indexes = takewhile(lambda each: words[each].category not in CLAUSE_SEPARATORS, range(index - 1, 0, -1))
    verb_index = min((each for each in clause_indexes if words[each].is_finite), default=None)
    if verb_index:
        words.insert(verb_index, words.pop(index))


@triggered_by("to", "in order to", "so as to")
def _move_infinitive_negation(words: list[Word], index: int) -> None:
    """Turn "told me not to go" into "told me to not go"."""
    previous, word, following = get_neighbors(words, index)
    is_negated = word.text in ("not", "never") and following.category is Category.INFINITIVE
    if is_negated and (matches_texts(words, index - 2, "so", "as") or matches_texts(words, index - 2, "in", "order")):
        words[index - 2 : index + 2] = [
            create_word("in order to", Category.INFINITIVE, [*words[index - 2 : index], following]),
            word,
        ]
    elif is_negated and not previous.is_in("auxiliary"):
        words[index : index + 2] = [following, word]


@triggered_by("to")
def _move_dative_pronoun(words: list[Word], index: int) -> None:
    """Turn "give the book to me" into "give me the book", since the recipient is the clitic."""
    if words[index].category is not Category.VERB or not (
        words[index].is_in("dative_verb") or words[index].lemma == "do"
    ):
        return
    object_end = find_noun_phrase_end(words, index + 1)
    recipient = get_word(words, object_end + 1)
    is_pronoun = recipient.category is Category.PRONOUN and recipient.is_in("object_pronoun")
    is_pronoun = is_pronoun and get_word(words, object_end + 2).text not in ("all", "both", "and")
    if get_word(words, object_end).text == "to" and is_pronoun and not words[object_end - 1].is_in("relational_word"):
        words[index + 1 : object_end + 2] = [recipient, *words[index + 1 : object_end]]


@triggered_by("all", "both")
def _move_floating_quantifier(words: list[Word], index: int) -> None:
    """Turn "we are all" into "we all are"."""
    previous, word, following = get_neighbors(words, index)
    if word.text not in ("all", "both") or find_noun_phrase_end(words, index) != index + 1:
        return
    has_predicate = (
        following.category not in CLAUSE_SEPARATORS
        and following.text != "of"
        and not following.is_in("subject_pronoun")
    )
    follows_negated_auxiliary = previous.category is Category.NEGATION and (
        get_word(words, index - 2).is_in("modal") or get_word(words, index - 2).lemma == "do"
    )
    start = index - 1 - follows_negated_auxiliary
    auxiliary = get_word(words, start)
    if has_predicate and (
        auxiliary.lemma in ("be", "have") or auxiliary.category is Category.MODAL or follows_negated_auxiliary
    ):
        words.insert(start, words.pop(index))


@triggered_by("to")
def _remove_stranded_to(words: list[Word], index: int) -> None:
    """Turn "I don't want to" into "I don't want"."""
    previous, word, following = get_neighbors(words, index)
    if word.text == "to" and previous.lemma == "have" and following.category in CLAUSE_SEPARATORS:
        replace_verb(words, index - 1, "need", previous.inflection)
        del words[index]
        return
    takes_infinitive = previous.is_in("bare_infinitive_verb") and not previous.is_in("motion_verb")
    if word.text == "to" and takes_infinitive and following.category in CLAUSE_SEPARATORS:
        del words[index]


@triggered_by("finished")
def _remove_just_before_finish(words: list[Word], index: int) -> None:
    """Turn "just finished eating" into "finished eating", since Kriolu says both words as kaba di."""
    if matches_texts(words, index, "just", "finished") and get_word(words, index + 2).inflection is Inflection.GERUND:
        words[index].source_text = join_source_text([words.pop(index), words[index]])


@triggered_by(classes=["reflexive_pronoun"])
def _move_reflexive_recipient(words: list[Word], index: int) -> None:
    """Turn "buy yourself a coat" into "buy a coat for yourself"."""
    previous, word, following = get_neighbors(words, index)
    if (
        previous.is_in("benefactive_verb")
        and word.is_in("reflexive_pronoun")
        and following.text in ("a", "an", "some", "something")
    ):
        end = find_noun_phrase_end(words, index + 1)
        words[index:end] = [*words[index + 1 : end], create_word("for", Category.PREPOSITION), word]


@triggered_by("bad", "badly")
def _rewrite_intensive_bad(words: list[Word], index: int) -> None:
    """Turn "it hurts so bad" into "it hurts a lot"."""
    is_intensified = words[index].is_in("intensifier") and get_word(words, index + 1).text in ("bad", "badly")
    is_felt = find_earlier_verb(words, index).lemma in ("hurt", "ache", "itch", "want", "miss", "need")
    if is_intensified and is_felt and get_word(words, index + 2).category is not Category.NOUN:
        words[index : index + 2] = [create_word("a lot", Category.ADVERB, words[index : index + 2])]


@triggered_by(classes=["length_noun", "time_noun"])
def _rewrite_dimension(words: list[Word], index: int) -> None:
    """Turn "is three meters high" into "has three meters of height", and mark the distance in "is a mile from"."""
    if words[index].lemma != "be" or get_word(words, index + 1).category is not Category.NUMBER:
        return
    unit, following = get_word(words, index + 2), get_word(words, index + 3)
    if unit.is_in("length_noun") and following.text in DIMENSIONS_BY_ADJECTIVE:
        replace_verb(words, index, "have", words[index].inflection)
        dimension = create_word(DIMENSIONS_BY_ADJECTIVE[following.text], Category.NOUN, [following])
        words[index + 3 : index + 4] = [create_word("of", Category.PREPOSITION), dimension]
    elif unit.is_in("length_noun", "time_noun") and following.text == "from":
        replace_verb(words, index, "stay", words[index].inflection)
        words.insert(index + 1, create_word("away (distance)", Category.PREPOSITION))


PERIPHRASIS_RULES = (
    _rewrite_dimension,
    _rewrite_going_to,
    _rewrite_used_to,
    _rewrite_have_got,
    _rewrite_been_to,
    _rewrite_bare_age,
    _rewrite_posture,
    _move_final_already,
    _move_infinitive_negation,
    _move_dative_pronoun,
    _move_floating_quantifier,
    _remove_stranded_to,
    _remove_just_before_finish,
    _move_reflexive_recipient,
    _rewrite_intensive_bad,
)
