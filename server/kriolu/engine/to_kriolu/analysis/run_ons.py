"""Rules that supply the comma between clauses that a message runs together."""

from collections.abc import Sequence

from kriolu.engine.to_kriolu.analysis.noun_spans import find_noun_phrase_end, starts_noun_phrase
from kriolu.engine.to_kriolu.analysis.tagging import set_category
from kriolu.engine.to_kriolu.rules import triggered_by
from kriolu.engine.to_kriolu.words import (
    NOMINAL_CATEGORIES,
    PAST_INFLECTIONS,
    VERBAL_CATEGORIES,
    WORD_CLASSES,
    Category,
    Inflection,
    Word,
    create_comma,
    find_clause_end,
    find_clause_start,
    find_earlier_verb,
    get_neighbors,
    get_word,
    matches_texts,
    skip_adverbs,
    starts_clause,
)

MAX_FORMULA_LENGTH = 4


def separate_opening_formula(words: list[Word], index: int) -> None:
    """Supply the comma of "good night sleep well" and "happy birthday god bless you"."""
    following = words[index]
    if (
        not 1 < index <= MAX_FORMULA_LENGTH
        or " ".join(word.text for word in words[:index]) not in WORD_CLASSES["opening_formula"]
    ):
        return
    is_command = following.text == following.lemma and following.is_in("command_verb")
    if is_command:
        set_category(following, Category.VERB)
    is_subject = following.is_in("subject_pronoun") or following.text in ("the", "god")
    if is_command or is_subject or following.is_in("auxiliary", "modal"):
        words.insert(index, create_comma())


@triggered_by("not", classes=["command_verb"])
def separate_final_command(words: list[Word], index: int) -> None:
    """Supply the comma of "it is my fault forgive me" and "I will take you do not worry"."""
    verb_index = index + (words[index].text == "just")
    if not _starts_command(words, verb_index) or not _follows_complete_clause(words, index):
        return
    if not _may_follow_subject(words, index):
        set_category(words[verb_index], Category.VERB)
        words.insert(index, create_comma())


def separate_final_statement(words: list[Word], index: int) -> None:
    """Supply the comma of "I missed the bus I will be late", but not of "I missed the bus you took"."""
    previous, subject, _ = get_neighbors(words, index)
    verb = get_word(words, skip_adverbs(words, index + 1))
    is_subject = subject.is_in("nominative_pronoun") or (
        subject.text == "it" and (verb.inflection is Inflection.PRESENT or verb.text == "was")
    )
    is_subject = is_subject or (subject.text == "you" and verb.is_finite_auxiliary)
    is_subject = is_subject and get_word(words, index - 2).text not in ("too", "more", "less")
    if not is_subject or not verb.is_finite or not _follows_complete_clause(words, index):
        return
    takes_clause = (
        previous.is_in("complement_verb", "emotion_adjective", "complement_noun", "adverbial_antecedent", "time_noun")
        or _follows_recipient(words, index)
        or get_word(words, index - 2).text == "so"
    )
    is_antecedent = previous.category in (Category.NOUN, Category.PRONOUN) and not previous.is_in("object_pronoun")
    if not takes_clause and not (is_antecedent and _has_gap(words, index)):
        words.insert(index, create_comma())


@triggered_by("is", "are", "was", "were", "did", "does", "have")
def separate_final_question(words: list[Word], index: int) -> None:
    """Supply the comma of "how is your dad is he better" and "I am hungry is there any bread"."""
    word, subject = words[index], get_word(words, index + 1)
    is_inverted = word.text in ("is", "are", "was", "were", "did", "does", "have") and (
        subject.is_in("nominative_pronoun") or subject.text in ("you", "there")
    )
    has_predicate = find_clause_end(words, index) > index + 2
    if (
        is_inverted
        and has_predicate
        and _follows_complete_clause(words, index)
        and not _has_embedded_subject(words, index)
    ):
        words.insert(index, create_comma())
        if subject.text == "there" and starts_noun_phrase(words, index + 3):
            set_category(subject, Category.EXISTENTIAL)


def _starts_command(words: Sequence[Word], index: int) -> bool:
    word, following = get_word(words, index), get_word(words, index + 1)
    if matches_texts(words, index, "do", "not"):
        return get_word(words, index + 2).category is Category.VERB
    if word.text != word.lemma or not word.is_in("command_verb"):
        return False
    if following.text == "you" and get_word(words, index + 2).is_finite:
        return False
    has_complement = (
        following.is_in("object_pronoun")
        or following.text == "if"
        or (word.text == "stay" and following.is_in("place_adverb"))
    )
    has_object = word.category is Category.ADJECTIVE and following.is_in("article", "possessive_determiner")
    return word.category is Category.VERB or has_complement or has_object


def _follows_complete_clause(words: Sequence[Word], index: int) -> bool:
    """Return whether the sentence has no final period and a clause with a main verb may end before `index`."""
    starts_with_capital = words[0].source_text[:1].isupper()
    if starts_clause(words, index) or (words[-1].text in (".", "?") and starts_with_capital):
        return False
    previous, clause = words[index - 1], words[find_clause_start(words, index) : index]
    verbs = [word for word in clause if word.category in VERBAL_CATEGORIES]
    if not verbs or verbs[-1].category is Category.MODAL or verbs[-1].lemma == "do":
        return False
    if any(word.is_in("question_word") for word in clause[-2:]):
        return False
    if previous.category is Category.VERB:
        is_progressive = previous.inflection is Inflection.GERUND and previous.text not in (
            "going",
            "saying",
            "thinking",
        )
        starts_serial_verb = previous.lemma in ("go", "come") and words[index].is_in("command_verb")
        return is_progressive or (previous.is_in("intransitive_verb") and not starts_serial_verb)
    if matches_texts(words, index - 2, "like", "that") or (
        previous.is_in("particle") and words[index].text in ("i", "it")
    ):
        return True
    is_final_adverb = (
        previous.category is Category.ADVERB
        and not previous.is_in("fronted_adverb", "preverbal_adverb")
        and previous.text != "really"
    )
    is_final_adverb = is_final_adverb or (previous.text == "now" and not verbs[-1].is_in("auxiliary"))
    is_object = previous.category is Category.PRONOUN and not previous.is_in("nominative_pronoun")
    return is_final_adverb or is_object or previous.category in (*NOMINAL_CATEGORIES, Category.ADJECTIVE)


def _may_follow_subject(words: Sequence[Word], index: int) -> bool:
    """Recognize "I hope you come", "let him come" and "the people you call", where the verb has a subject."""
    previous, verb = words[index - 1], find_earlier_verb(words, index)
    if previous.category not in (*NOMINAL_CATEGORIES, Category.PRONOUN):
        return False
    is_object = find_noun_phrase_end(words, words.index(verb) + 1) == index
    if is_object and verb.is_in("causative_verb"):
        return True
    if previous.text != "you" and not previous.is_plural:
        return False
    governor = get_word(words, index - 2)
    is_governed = governor.category is Category.PREPOSITION and not governor.is_in("clausal_preposition")
    return not is_governed and not (is_object and not verb.is_in("complement_verb", "auxiliary"))


def _follows_recipient(words: Sequence[Word], index: int) -> bool:
    """Recognize "tell the kids I love them", where the clause at `index` is the message."""
    verb = find_earlier_verb(words, index)
    return verb.is_in("informing_verb") and find_noun_phrase_end(words, words.index(verb) + 1) == index


def _has_embedded_subject(words: Sequence[Word], index: int) -> bool:
    """Recognize "I think the key is there now" and "the man I saw is there now"."""
    verb = find_earlier_verb(words, index)
    is_reported = verb.is_in("complement_verb") and not get_word(words, words.index(verb) + 1).is_in("object_pronoun")
    return is_reported or words[0].category in (Category.DETERMINER, Category.POSSESSIVE)


def _has_gap(words: Sequence[Word], start: int) -> bool:
    """Return whether the clause at `start` lacks an object, as a relative clause does."""
    end = find_clause_end(words, start)
    verb_index = start + 1
    for index in range(start + 1, end):
        if words[index].category in VERBAL_CATEGORIES:
            verb_index = index
        elif words[index].category not in (Category.ADVERB, Category.NEGATION, Category.INFINITIVE):
            break
    verb = words[verb_index]
    is_passive = verb.inflection in PAST_INFLECTIONS and words[verb_index - 1].lemma == "be"
    if words[end - 1].category is Category.PREPOSITION:
        return True
    if (
        is_passive
        or verb.lemma == "be"
        or (words[start + 1].text == "will" and not verb.is_in("stative_verb"))
        or verb.is_in("intransitive_verb")
    ):
        return False
    object_end = find_noun_phrase_end(words, verb_index + 1)
    if verb.is_in("dative_verb", "benefactive_verb") or verb.lemma in ("ask", "owe", "promise"):
        return not starts_noun_phrase(words, object_end)
    return object_end == verb_index + 1 or words[object_end - 1].is_in("time_noun")
